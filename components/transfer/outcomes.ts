import { i18n } from '@/i18n';
import type { BackedUp } from '@/services/transfer/backup/writer';
import type { Restored } from '@/services/transfer/restore';
import { sentences } from '@/services/transfer/summary/tables';

const COUNTED = ['nights', 'clips', 'trials'] as const;

const t = i18n.getFixedT(null, 'transfer');

/** "2 nights, 3 clips and 1 trial", or nothing where all are zero. */
function inWords(counts: Partial<Record<(typeof COUNTED)[number], number>>): string {
  const items = COUNTED.flatMap((name) => (counts[name] ? t(name, { count: counts[name] }) : []));
  const last = items.pop() ?? '';
  return items.length > 0 ? t('and', { first: items.join(', '), last }) : last;
}

export function wordBackup({ omissions, ...counts }: BackedUp): string {
  return sentences(
    t('holds', { contents: inWords(counts) || t('nights', { count: 0 }) }),
    omissions.length > 0 && t('omissions.outcome', { count: omissions.length }),
  );
}

export function wordRestore(restored: Restored): string {
  const contents = inWords(restored);
  const changes = sentences(
    contents !== '' && t('restore.added', { contents }),
    restored.updatedNights > 0 && t('restore.updated', { count: restored.updatedNights }),
    restored.changedFactors && t('restore.factors'),
    restored.changedSettings && t('restore.settings'),
  );
  return changes || t('restore.nothingNew');
}
