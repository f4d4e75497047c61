import { factorAliases } from '@/i18n/factorNames';
import { MAX_FACTOR_NAME_LENGTH, type Factor } from '@/types/records';

export type FactorNameProblem = 'empty' | 'tooLong' | 'duplicate' | 'duplicateOfHidden';

export function tidyFactorName(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Equal for names that read the same, whatever their case, width or invisible marks. */
function comparable(name: string): string {
  const visible = name.normalize('NFKC').replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  return tidyFactorName(visible).toUpperCase().toLowerCase();
}

export function findFactorNamed(name: string, factors: Factor[]): Factor | undefined {
  const wanted = comparable(name);
  return factors.find((factor) => factorAliases(factor).map(comparable).includes(wanted));
}

export function checkFactorName(name: string, others: Factor[]): FactorNameProblem | null {
  if ([...name].length > MAX_FACTOR_NAME_LENGTH) return 'tooLong';
  if (comparable(name) === '') return 'empty';
  const twin = findFactorNamed(name, others);
  if (!twin) return null;
  return twin.hidden ? 'duplicateOfHidden' : 'duplicate';
}
