import { useTranslation } from 'react-i18next';

import { Caption, Card, Overline, Subheading } from '@/components/ui';
import { factorLabel } from '@/i18n/factorNames';
import type { Headline } from '@/services/trials';

export function HeadlineCard({ headline }: { headline: Headline | null }) {
  const { t, i18n } = useTranslation('insights', { keyPrefix: 'headline' });

  function sentenceOf({ factor, effect: { points }, fromTrial }: Headline): string {
    const keys = fromTrial
      ? (['triedLower', 'triedHigher'] as const)
      : (['lower', 'higher'] as const);
    const count = Math.max(1, Math.round(Math.abs(points)));
    return t(keys[points < 0 ? 0 : 1], { name: factorLabel(factor, i18n.language), count });
  }

  return (
    <Card hero gap="2" testID="headline">
      <Overline role="heading" aria-level={2} color="peach">
        {t('title')}
      </Overline>
      <Subheading fontSize={19}>{headline ? sentenceOf(headline) : t('none')}</Subheading>
      {headline && !headline.fromTrial && <Caption>{t('adjusted')}</Caption>}
    </Card>
  );
}
