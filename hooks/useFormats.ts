import { useSyncExternalStore } from 'react';

import { i18n } from '@/i18n';
import { currentFormats, type Formats } from '@/i18n/formats';

import { onFrontChange } from './useInFront';

/** The region can change only while the user is away in the system's settings. */
function subscribe(notify: () => void): () => void {
  i18n.on('languageChanged', notify);
  const unsubscribe = onFrontChange(notify);
  return () => {
    i18n.off('languageChanged', notify);
    unsubscribe();
  };
}

export function useFormats(): Formats {
  return useSyncExternalStore(subscribe, currentFormats);
}
