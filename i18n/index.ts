import { createInstance } from 'i18next';

import * as locales from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof locales.en;
  }
}

export const resources = { ...locales };

export type Language = keyof typeof resources;
export const LANGUAGES = Object.keys(resources) as Language[];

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
