import { getCalendars, getLocales } from 'expo-localization';

import type { Settings } from '@/types/settings';

import { setRegion } from './formats';
import { i18n, resources } from './index';

function phoneLanguage(): string {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find((code) => code !== null && code in resources) ?? 'en';
}

export function applyLanguage(choice: Settings['language']): void {
  setRegion({
    code: getLocales()[0].regionCode,
    uses24hourClock: getCalendars()[0].uses24hourClock,
  });
  const language = choice === 'system' ? phoneLanguage() : choice;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
