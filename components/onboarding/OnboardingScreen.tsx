import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { XStack } from 'tamagui';

import { StartProblemNotice } from '@/components/shell/StartProblemNotice';
import { Button, Screen, useSave } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useMotion } from '@/hooks/useMotion';
import { useServices } from '@/hooks/useServices';

import { Dots } from './Dots';
import { Page } from './Page';
import type { Topic } from './Pictures';

const CARDS: Topic[] = ['listens', 'privacy', 'medical'];
/** The requests stand outside the carousel, so that a swipe cannot pass over one. */
const STEPS: Topic[] = [...CARDS, 'microphone', 'notifications'];

/** How long a flick carries on: enough to turn one card, and too little to pass over the next. */
const FLICK_SEC = 0.12;

/** Leaves upright drags to a card whose large text scrolls. */
function swipeSidewaysOnly(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
}

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const { access, session, settings } = useServices();
  const save = useSave();
  const motion = useMotion();
  const startedEarly = useAppStore('session', ({ startProblem }) => startProblem === 'onboarding');
  const carousel = useRef<CarouselRef>(null);
  const [step, setStep] = useState(0);
  const [asking, setAsking] = useState(false);
  const topic = STEPS[step] ?? 'notifications';
  const onCard = step < CARDS.length;
  useAnnouncement(step > 0 ? t(`${topic}.title`) : null);

  function turnCard(): void {
    if (step + 1 < CARDS.length) carousel.current?.scrollTo({ index: step + 1, animated: motion });
    setStep(step + 1);
  }

  async function ask(): Promise<void> {
    setAsking(true);
    if (topic === 'microphone') {
      await access.requestMicrophone();
      setStep(step + 1);
    } else {
      await access.requestNotifications();
      session.dismissStartProblem();
      await save(settings.update({ onboardingDone: true }));
    }
    setAsking(false);
  }

  const footer = (
    <>
      {startedEarly && (
        <StartProblemNotice problem="onboarding" onDismiss={session.dismissStartProblem} />
      )}
      <XStack alignItems="center" justifyContent="space-between" gap="4" paddingBottom="2">
        <Dots count={STEPS.length} index={step} />
        <Button
          label={t(onCard ? 'next' : 'continue')}
          disabled={asking}
          onPress={onCard ? turnCard : () => void ask()}
          style={{ minWidth: 144, flexShrink: 1 }}
        />
      </XStack>
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      {onCard ? (
        <Carousel
          ref={carousel}
          data={CARDS}
          loop={false}
          // Paging would spring back from a finger that rests, however far it had dragged.
          snapMode="nearest"
          snapMomentum={FLICK_SEC}
          overscrollEnabled={false}
          style={{ flex: 1 }}
          onConfigurePanGesture={swipeSidewaysOnly}
          onSnapToItem={(card) => setStep((now) => (now < CARDS.length ? card : now))}
          renderItem={({ item }) => <Page topic={item} current={item === topic} />}
        />
      ) : (
        <Page key={topic} topic={topic} />
      )}
    </Screen>
  );
}
