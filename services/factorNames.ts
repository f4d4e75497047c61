import { factorAliases } from '@/i18n/factorNames';
import { MAX_FACTOR_NAME_LENGTH, type Factor } from '@/types/records';
import { comparable } from '@/utils/text';

export type FactorNameProblem = 'empty' | 'tooLong' | 'duplicate' | 'duplicateOfHidden';

export function tidyFactorName(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Every name that a factor goes by, as `comparable` gives it. */
export const nameKeysOf = (factor: Pick<Factor, 'id' | 'name'>) =>
  [...new Set(factorAliases(factor))].map(comparable);

export function findFactorNamed(name: string, factors: Factor[]): Factor | undefined {
  const wanted = comparable(name);
  return factors.find((factor) => nameKeysOf(factor).includes(wanted));
}

export function checkFactorName(name: string, others: Factor[]): FactorNameProblem | null {
  if ([...name].length > MAX_FACTOR_NAME_LENGTH) return 'tooLong';
  if (comparable(name) === '') return 'empty';
  const twin = findFactorNamed(name, others);
  if (!twin) return null;
  return twin.hidden ? 'duplicateOfHidden' : 'duplicate';
}
