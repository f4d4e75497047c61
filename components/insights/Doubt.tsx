import { useTranslation } from 'react-i18next';

import { Caption, Notice, Strong } from '@/components/ui';
import { factorLabel } from '@/i18n/factorNames';
import { describeRange, isClear, NUDGE } from '@/services/insights';
import type { TriedInsight } from '@/services/trials';

/** How sure a difference is, and what else could explain it. */
export function Doubt({ row }: { row: TriedInsight }) {
  const { factor, tagged, effect, sure, tangledWith, companions, tried } = row;
  const { t, i18n } = useTranslation(['insights', 'trials']);
  if (tried === 'running') return <Notice icon="flask" message={t('doubt.underTrial')} />;
  if (tried) {
    const verdict = t(`trials:verdict.${tried}`);
    return <Notice icon="flask" message={t('doubt.tried', { verdict })} />;
  }

  function reason(): string {
    if (tangledWith) return t(`doubt.${tangledWith}`);
    if (!effect) return t('doubt.unknown');
    const range = describeRange(effect, i18n.language);
    return t(isClear(effect) && !sure ? 'doubt.reversed' : 'doubt.range', { range });
  }

  const names = companions.map((each) =>
    t('doubt.companion', {
      name: factorLabel(each.factor, i18n.language),
      nights: each.nights,
      total: tagged.nights,
    }),
  );

  return (
    <>
      <Caption>
        <Strong fontSize={13}>{t(sure ? 'doubt.sure' : 'doubt.unsure')}</Strong> {reason()}
      </Caption>
      {names.length > 0 && (
        <Notice icon="link" message={t('doubt.together', { names: names.join(', ') })} />
      )}
      {tangledWith && factor.id === NUDGE.id && (
        <Notice icon="shuffle" message={t('doubt.tryNudge')} />
      )}
    </>
  );
}
