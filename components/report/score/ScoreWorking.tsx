import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Button, Caption, Dialog, DialogActions, Meter, RowDivider, Strong } from '@/components/ui';
import { SCORE_SCALE, scoreParts } from '@/detection/score';
import { useFormats } from '@/hooks/useFormats';
import { HEAVY_FROM_SCORE, MODERATE_FROM_SCORE } from '@/theme/palette';
import type { Night } from '@/types/records';

interface TermProps {
  label: string;
  points: number;
  most: number;
  children: string;
}

function Term({ label, points, most, children }: TermProps) {
  const { t } = useTranslation('report');
  const formats = useFormats();
  return (
    <YStack gap="2" marginBottom="1">
      <XStack gap="3">
        <Strong flex={1}>{label}</Strong>
        <Strong color="periwinkle">
          {t('working.points', { points: formats.number(points, 1), most })}
        </Strong>
      </XStack>
      <Meter share={points / most} />
      <Caption>{children}</Caption>
    </YStack>
  );
}

interface ScoreWorkingProps {
  night: Night;
  visible: boolean;
  onClose(): void;
}

/** The score's two terms, with this night's own figures. */
export function ScoreWorking({ night, visible, onClose }: ScoreWorkingProps) {
  const { t } = useTranslation(['report', 'common']);
  const formats = useFormats();
  const { time, loudness } = scoreParts(night.snorePct, night.meanDb);

  return (
    <Dialog visible={visible} title={t('working.title')} onClose={onClose}>
      <Term label={t('working.time')} points={time} most={SCORE_SCALE.timePoints}>
        {t('working.timeRule', { ...SCORE_SCALE, share: formats.percent(night.snorePct) })}
      </Term>
      <Term label={t('working.loudness')} points={loudness} most={SCORE_SCALE.loudnessPoints}>
        {night.meanDb === null
          ? t('working.noLoudness')
          : t('working.loudnessRule', { ...SCORE_SCALE, db: formats.number(night.meanDb, 1) })}
      </Term>
      <RowDivider marginHorizontal={0} />
      <Term label={t('common:snoreScore')} points={night.score ?? 0} most={100}>
        {t('working.total', { moderate: MODERATE_FROM_SCORE, heavy: HEAVY_FROM_SCORE })}
      </Term>
      <DialogActions>
        <Button label={t('common:done')} variant="secondary" onPress={onClose} />
      </DialogActions>
    </Dialog>
  );
}
