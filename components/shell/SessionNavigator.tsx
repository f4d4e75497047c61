import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useInFront } from '@/hooks/useInFront';
import { useServices } from '@/hooks/useServices';

/**
 * The screens follow the session, never the other way round, so a night that a system surface
 * starts or stops looks the same as one from a button, and no link can open the microphone.
 */
export function SessionNavigator() {
  const { stores } = useServices();
  const pathname = usePathname();
  const inFront = useInFront();
  const startsAnswered = useAppStore('session', (session) => session.startsAnswered);
  const unreadNightId = useAppStore('session', (session) => session.unreadNightId);

  const showOverTabs = useEffectEvent((path: '/sleep' | `/night/${string}`) => {
    if (pathname === path) return;
    if (pathname === '/sleep') return router.replace(path);
    if (router.canDismiss()) router.dismissAll();
    router.push(path);
  });

  useEffect(() => {
    if (startsAnswered === 0) return;
    const { night, startProblem } = stores.session.getState();
    if (night) showOverTabs('/sleep');
    else if (startProblem && stores.settings.getState().onboardingDone) {
      if (router.canDismiss()) router.dismissAll();
      router.navigate('/');
    }
  }, [startsAnswered, stores]);

  useEffect(() => {
    if (unreadNightId && inFront) showOverTabs(`/night/${unreadNightId}`);
  }, [unreadNightId, inFront]);

  return null;
}
