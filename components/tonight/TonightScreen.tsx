import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import {
  Body,
  Card,
  ErrorState,
  Heading,
  Icon,
  IconButton,
  LoadingState,
  MoonScene,
  Screen,
  Strong,
  Touch,
} from '@/components/ui';
import { useLastNightQuery } from '@/hooks/queries/useLastNightQuery';
import { useAppStore } from '@/hooks/useAppStore';
import { useLargeText } from '@/hooks/useLargeText';
import { useMotion } from '@/hooks/useMotion';
import { useShortScreen } from '@/hooks/useShortScreen';

import { LastNightCard } from './LastNightCard';
import { ShortcutsTip } from './ShortcutsTip';
import { StartPanel } from './StartPanel';

function SoundCheckLink() {
  const { t } = useTranslation('soundCheck');
  const largeText = useLargeText();
  const open = () => router.navigate('/sound-check');
  if (largeText)
    return <IconButton icon="pulse" color="periwinkle" label={t('title')} onPress={open} />;
  return (
    <Touch onPress={open}>
      <Card
        flexDirection="row"
        alignItems="center"
        gap={6}
        paddingVertical="2"
        paddingHorizontal="3"
      >
        <Icon name="pulse" size={16} color="periwinkle" />
        <Strong fontSize={13} maxFontSizeMultiplier={1.1}>
          {t('title')}
        </Strong>
      </Card>
    </Touch>
  );
}

function NoNightsYet() {
  const { t } = useTranslation('tonight');
  return (
    <YStack gap="2" alignItems="center" paddingBottom="2" flexGrow={0.35}>
      <Heading role="heading" aria-level={2} textAlign="center">
        {t('noNights.title')}
      </Heading>
      <Body color="textMuted" textAlign="center" maxWidth={290}>
        {t('noNights.message')}
      </Body>
    </YStack>
  );
}

export function TonightScreen() {
  const { t } = useTranslation();
  const motion = useMotion();
  const running = useAppStore('session', ({ night }) => night !== null);
  const { data: report, isError, refetch } = useLastNightQuery();
  // On a short screen the score comes first, or the rest would push it out of view.
  const short = useShortScreen();
  const tip = report && report.night.score !== null && <ShortcutsTip />;
  const card = report && <LastNightCard report={report} />;

  return (
    <Screen
      title={t('tabs.tonight')}
      action={!running && <SoundCheckLink />}
      footer={<StartPanel />}
    >
      {report === undefined &&
        (isError ? <ErrorState onRetry={() => void refetch()} /> : <LoadingState />)}
      {report !== undefined && (
        <>
          {short && card}
          {tip}
          <MoonScene minHeight={72} floating={motion} />
          {report ? !short && card : <NoNightsYet />}
        </>
      )}
    </Screen>
  );
}
