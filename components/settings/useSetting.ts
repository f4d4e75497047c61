import { useSave } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { Settings } from '@/types/settings';

/** A setting, and a function that saves it and tells the user if that fails. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const { settings } = useServices();
  const save = useSave();
  const value = useAppStore('settings', (state) => state[key]);
  const change = (next: Settings[Key]) => void save(settings.update({ [key]: next }));
  return [value, change] as const;
}
