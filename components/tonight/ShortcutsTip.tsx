import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '@/components/settings/useSetting';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/utils/attempt';

import { Pointer } from './Pointer';

/** For after the first scored night. It stays until it is followed, dismissed or slept on. */
export function ShortcutsTip() {
  const { t } = useTranslation('tonight', { keyPrefix: 'shortcutsTip' });
  const { settings } = useServices();
  const [dismissed, setDismissed] = useSetting('shortcutsTipDismissed');
  const sleptOn = useAppStore('session', ({ night }) => night !== null) && !dismissed;

  useEffect(() => {
    if (sleptOn) void attempt(() => settings.update({ shortcutsTipDismissed: true }));
  }, [sleptOn, settings]);

  function follow(): void {
    setDismissed(true);
    router.navigate('/shortcuts');
  }

  if (dismissed) return null;
  return (
    <Pointer
      tone="info"
      icon="flash-outline"
      text={t('message')}
      action={{ label: t('action'), onPress: follow, onDismiss: () => setDismissed(true) }}
    />
  );
}
