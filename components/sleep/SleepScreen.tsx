import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Caption, ConfirmDialog, MoonScene, Overline, screenContentStyle } from '@/components/ui';
import { MIN_SCORED_MIN } from '@/detection/score';
import { useReadinessQuery } from '@/hooks/queries/useReadinessQuery';
import { useAppStore } from '@/hooks/useAppStore';
import { useMotion } from '@/hooks/useMotion';
import { useServices } from '@/hooks/useServices';
import { palette } from '@/theme/palette';

import { Dimmed } from './Dimmed';
import { HoldToStop } from './HoldToStop';
import { ElapsedTime, StatusLine } from './NightStatus';
import { SleepTags } from './SleepTags';
import { SleepTopBar } from './SleepTopBar';
import { useLight } from './useLight';

/** A link, or a night that could not be saved, leaves this screen with nothing to show. */
function useLeaveWithoutNight(): void {
  const empty = useAppStore('session', ({ night, unreadNightId }) => !night && !unreadNightId);
  useFocusEffect(
    useCallback(() => {
      if (empty) router.dismissTo('/');
    }, [empty]),
  );
}

export function SleepScreen() {
  const { t } = useTranslation(['sleep', 'tonight']);
  const { session } = useServices();
  const insets = useSafeAreaInsets();
  const motion = useMotion();
  const { lit, brighten } = useLight();
  const [confirming, setConfirming] = useState(false);
  const { warnings } = useReadinessQuery();
  const running = useAppStore('session', ({ night }) => night !== null);
  const tooShort = useAppStore(
    'session',
    ({ night }) => night !== null && night.listenedMin < MIN_SCORED_MIN,
  );
  useLeaveWithoutNight();

  return (
    <View
      testID="sleep"
      style={[styles.screen, { paddingTop: insets.top + 8, paddingBottom: insets.bottom }]}
      onStartShouldSetResponderCapture={() => {
        brighten();
        return false;
      }}
    >
      {running && (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[screenContentStyle, { paddingBottom: 0 }]}
        >
          <Dimmed lit={lit} holds="smallText">
            <SleepTopBar />
          </Dimmed>
          <Dimmed lit={lit} holds="picture" style={styles.moon}>
            <MoonScene minHeight={72} floating={motion && lit} />
          </Dimmed>
          <Dimmed lit={lit} holds="smallText">
            <Overline role="heading" aria-level={1} textAlign="center">
              {t('elapsed')}
            </Overline>
          </Dimmed>
          <Dimmed lit={lit} holds="largeText">
            <ElapsedTime />
          </Dimmed>
          <Dimmed lit={lit} holds="smallText" style={styles.status}>
            <StatusLine />
            {warnings.map((name) => (
              <Caption key={name} color="peach" textAlign="center">
                {t(`tonight:warning.${name}.line`)}
              </Caption>
            ))}
            <SleepTags />
          </Dimmed>
        </ScrollView>
      )}
      {/* Outside the scroll view, where large text cannot hide it nor a scroll end the hold. */}
      {running && (
        <Dimmed lit={lit} holds="smallText" style={styles.stop}>
          <HoldToStop onHeld={() => setConfirming(true)} />
        </Dimmed>
      )}
      <ConfirmDialog
        visible={confirming}
        title={t('stop.title')}
        message={tooShort ? t('stop.tooShort', { minutes: MIN_SCORED_MIN }) : t('stop.message')}
        confirmLabel={t('stop.confirm')}
        cancelLabel={t('stop.cancel')}
        onConfirm={session.stop}
        onClose={() => setConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.black },
  moon: { flexGrow: 4 },
  status: { flexGrow: 1, paddingVertical: 12 },
  stop: { flexGrow: 0.08, paddingBottom: 24 },
});
