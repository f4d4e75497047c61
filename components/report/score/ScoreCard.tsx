import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, XStack, YStack } from 'tamagui';

import { Body, Caption, Card, Display, Heading, Icon, IconButton, Overline } from '@/components/ui';
import { VoiceCaveat } from '@/components/voices';
import { useLargeText } from '@/hooks/useLargeText';
import { loudestFirst } from '@/services/statistics/loudestClips';
import { likelyWaking, usualFor } from '@/services/statistics/usual';
import { loudRoomOf } from '@/services/statistics/verdict';
import type { Night, NightReport } from '@/types/records';

import { PlayLoudest } from './PlayLoudest';
import { RoomCaveat } from './RoomCaveat';
import { ScoreDial } from './ScoreDial';
import { ScoreWorking } from './ScoreWorking';
import { UsualComparison } from './UsualComparison';
import { useScoreWords } from './useScoreWords';
import { VerdictTag } from './VerdictTag';

const BesideDial = styled(YStack, { flexShrink: 1, alignItems: 'flex-start', gap: 6 });

interface ScoreCardProps {
  report: NightReport;
  /** The nights that make the usual. */
  earlier: Night[];
}

function TooShort() {
  const { t } = useTranslation();
  return (
    <>
      <ScoreDial score={null} label={t('snoreScore')}>
        <Icon name="hourglass-outline" size={36} color="periwinkle" />
      </ScoreDial>
      <BesideDial>
        <Overline aria-hidden>{t('snoreScore')}</Overline>
        <Heading>{t('tooShort')}</Heading>
      </BesideDial>
    </>
  );
}

function Scored({ report, score, earlier }: ScoreCardProps & { score: number }) {
  const { t } = useTranslation(['report', 'common']);
  const { night } = report;
  const usual = usualFor(night, earlier);
  const mayBeTooLow =
    night.state === 'interrupted' || Boolean(loudRoomOf(report) ?? likelyWaking(report, earlier));
  return (
    <>
      <ScoreDial score={score} usualScore={usual?.score} label={t('score.spoken', { score })}>
        <Display testID="score" maxFontSizeMultiplier={1}>
          {score}
        </Display>
        <Caption marginTop={-8} maxFontSizeMultiplier={1.2}>
          {t('score.scale')}
        </Caption>
      </ScoreDial>
      <BesideDial>
        <Overline aria-hidden>{t('common:snoreScore')}</Overline>
        <VerdictTag report={report} />
        {!night.isNap && <UsualComparison score={score} usual={usual} mayBeTooLow={mayBeTooLow} />}
      </BesideDial>
    </>
  );
}

/** How bad the night was, against the user's own nights, and how it sounded. */
export function ScoreCard({ report, earlier }: ScoreCardProps) {
  const { t } = useTranslation('report');
  const [explaining, setExplaining] = useState(false);
  const words = useScoreWords(report);
  const stacked = useLargeText();
  const { night, clips } = report;
  const [loudest] = loudestFirst(clips);

  return (
    <Card hero padding="4">
      <XStack flexDirection={stacked ? 'column' : 'row'} alignItems="center" gap="4">
        {night.score === null ? (
          <TooShort />
        ) : (
          <Scored report={report} score={night.score} earlier={earlier} />
        )}
      </XStack>
      <XStack alignItems="center" gap="3" paddingLeft="1">
        <Body flex={1}>{words}</Body>
        {night.score !== null && (
          <IconButton
            plain
            icon="information-circle-outline"
            color="periwinkle"
            label={t('working.title')}
            onPress={() => setExplaining(true)}
            style={{ margin: -8 }}
          />
        )}
      </XStack>
      <VoiceCaveat report={report} />
      {loudest && <PlayLoudest clip={loudest} />}
      <RoomCaveat report={report} />
      <ScoreWorking night={night} visible={explaining} onClose={() => setExplaining(false)} />
    </Card>
  );
}
