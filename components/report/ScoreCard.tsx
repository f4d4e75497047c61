import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Body, Button, Card, Heading, Icon, Overline, ScoreText, Tag } from '@/components/ui';
import { intensityOf, MIN_SCORED_MIN } from '@/detection/score';
import { useFormats } from '@/hooks/useFormats';
import { scoreBand } from '@/theme/palette';
import type { Night, NightReport } from '@/types/records';

import { shownListenedSec } from './Figures';
import { ScoreDial } from './ScoreDial';
import { ScoreWorking } from './ScoreWorking';

function TooShort({ report }: { report: NightReport }) {
  const { t } = useTranslation(['report', 'common']);
  const formats = useFormats();
  const listenedSec = shownListenedSec(report);
  return (
    <Card hero alignItems="center">
      <ScoreDial score={null} label={t('common:tooShort')}>
        <Icon name="hourglass-outline" size={32} color="periwinkle" />
        <Heading marginTop="2" textAlign="center" maxFontSizeMultiplier={1.2}>
          {t('common:tooShort')}
        </Heading>
      </ScoreDial>
      <Body textAlign="center">
        {t(listenedSec < 1 ? 'score.unheard' : 'score.tooShort', {
          needed: formats.minutes(MIN_SCORED_MIN),
          listened: formats.duration(listenedSec),
        })}
      </Body>
    </Card>
  );
}

function Scored({ night, score }: { night: Night; score: number }) {
  const { t } = useTranslation(['report', 'common']);
  const formats = useFormats();
  const [explaining, setExplaining] = useState(false);
  const band = scoreBand(score);
  const verdict = night.meanDb === null ? t('noSnoring') : t(`common:band.${band}`);

  return (
    <Card hero alignItems="center" paddingBottom="2">
      <ScoreDial score={score} label={t('score.spoken', { score })}>
        <ScoreText testID="score">{score}</ScoreText>
        <Overline marginTop={-6} maxFontSizeMultiplier={1.2}>
          {t('common:snoreScore')}
        </Overline>
      </ScoreDial>
      <YStack marginTop={-42} maxWidth={120}>
        <Tag tone={band} label={verdict} />
      </YStack>
      <Body textAlign="center">
        {night.meanDb === null
          ? t('score.silent')
          : t(`score.meaning.${band}`, {
              share: formats.percent(Math.max(0.1, night.snorePct)),
              volume: t(`score.volume.${intensityOf(Math.round(night.meanDb))}`),
            })}
      </Body>
      <Button
        compact
        variant="text"
        label={t('working.title')}
        onPress={() => setExplaining(true)}
        style={{ marginTop: -8 }}
      />
      <ScoreWorking night={night} visible={explaining} onClose={() => setExplaining(false)} />
    </Card>
  );
}

export function ScoreCard({ report }: { report: NightReport }) {
  const { night } = report;
  if (night.score === null) return <TooShort report={report} />;
  return <Scored night={night} score={night.score} />;
}
