import { FakeSystem, settle, type Os } from './libraries';

import { i18n } from '@/i18n';
import { createPhoneAdapters } from '@/platform';
import { openServices } from '@/services';
import { createStores } from '@/stores';
import type { Settings } from '@/types/settings';

export function newPhone(os: Os) {
  const system = new FakeSystem(os);
  void i18n.changeLanguage('en');
  return { system, ...createPhoneAdapters() };
}

/** The real services over the real adapters, past onboarding. */
export async function launchedPhone(os: Os, settings: Partial<Settings> = {}) {
  const { system, ...adapters } = newPhone(os);
  const app = await openServices(adapters, createStores());
  await app.settings.update({ onboardingDone: true, ...settings });
  await settle();
  return { system, app };
}

export function sine(hertz: number, sampleRate: number, seconds = 1): Float32Array {
  const step = (2 * Math.PI * hertz) / sampleRate;
  return new Float32Array(sampleRate * seconds).map((_, i) => 0.5 * Math.sin(i * step));
}
