import type { Factor } from '@/types/records';

import { i18n, resources } from './index';

type NamedFactor = Pick<Factor, 'id' | 'name'>;
type Names = Partial<Record<string, string>>;
type Translations = Partial<Record<string, { factors: { names: Names } }>>;

const translations: Translations = resources;

/** A built-in factor is translated until the user renames it. */
export function factorLabel({ id, name }: NamedFactor, language = i18n.language): string {
  if (translations.en?.factors.names[id] !== name) return name;
  return translations[language]?.factors.names[id] ?? name;
}

/** Every name that a factor goes by, in any language. */
export function factorAliases(factor: NamedFactor): string[] {
  return Object.keys(resources).map((language) => factorLabel(factor, language));
}
