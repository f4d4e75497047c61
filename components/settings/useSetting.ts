import { startTransition, useOptimistic } from 'react';

import { useSave } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { Settings } from '@/types/settings';

/**
 * A setting, and a function that saves it and tells the user if that fails. A change shows while it
 * is being saved, so that a quick second tap builds on the first.
 */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const { settings } = useServices();
  const save = useSave();
  const [value, show] = useOptimistic(useAppStore('settings', (state) => state[key]));

  function change(next: Settings[Key]): void {
    startTransition(async () => {
      show(next);
      await save(settings.update({ [key]: next }));
    });
  }

  return [value, change] as const;
}
