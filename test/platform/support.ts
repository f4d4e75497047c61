import './libraries/install';

import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import { createPhoneAdapters } from '@/platform';
import { openServices } from '@/services';
import { createStores } from '@/stores';
import { ONE_BAND_METER } from '@/tools/simulation/oneBandMeter';
import type { Settings } from '@/types/settings';

import { scriptedClassifier } from '../fakes/scriptedClassifier';
import { tone } from '../support/app';
import { FakeSystem, settle } from './libraries/FakeSystem';

export { settle };

/** Each file runs under both of jest-expo's presets. This leaves a test out of the other's run. */
export const testOn = (os: 'ios' | 'android') => (os === Platform.OS ? test : () => {});

export function newPhone() {
  const system = new FakeSystem();
  void i18n.changeLanguage('en');
  return { system, ...createPhoneAdapters() };
}

/** The real services over the real adapters, past onboarding. Any sound is a snore. */
export async function launchedPhone(settings: Partial<Settings> = {}) {
  const { system, ...adapters } = newPhone();
  const createClassifier = async () => scriptedClassifier(() => 'snore');
  const loadMeter = async () => ONE_BAND_METER;
  const app = await openServices({ ...adapters, createClassifier, loadMeter }, createStores());
  await app.settings.update({ onboardingDone: true, ...settings });
  await settle();
  return { system, app };
}

export async function lockedNight(settings: Partial<Settings> = {}) {
  const { system, app } = await launchedPhone(settings);
  expect(await app.session.start()).toBeNull();
  await settle();
  await system.moveApp('background');
  const at = (db: number) => tone(db + 100 - app.context.microphone.dbOffset);
  return { system, app, room: at(30), snore: at(55) };
}
