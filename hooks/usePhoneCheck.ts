import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { attempt } from '@/utils/attempt';

import { isInFront, onFrontChange } from './useInFront';

/**
 * Asks the phone something each time the screen or the app comes into view, or `active` turns
 * true. `ask` must keep its identity. The answer is undefined until there is one.
 */
export function usePhoneCheck<T>(ask: () => Promise<T>, active = true): T | undefined {
  const [answer, setAnswer] = useState<T>();

  useFocusEffect(
    useCallback(() => {
      if (!active) return;
      function check(): void {
        if (isInFront()) void attempt(async () => setAnswer(await ask()));
      }
      check();
      return onFrontChange(check);
    }, [ask, active]),
  );

  return answer;
}
