import { createInstance } from 'i18next';

import { en } from '@/locales/en';
import { ko } from '@/locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const resources = { en, ko };

export const i18n = createInstance({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it shows, and the HTML summary escapes its own text.
  interpolation: { escapeValue: false },
});

void i18n.init();
