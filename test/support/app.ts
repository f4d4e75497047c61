import type { OpenApp } from '@/services';
import { SAMPLE_RATE } from '@/types/detection';
import type { Settings } from '@/types/settings';

import { FakePhone, idle } from '../fakes/FakePhone';

/** One second of a 100 Hz square wave at an exact level. */
export function tone(db: number): Float32Array {
  const samples = new Float32Array(SAMPLE_RATE).fill(10 ** ((db - 100) / 20));
  for (let at = 80; at < SAMPLE_RATE; at += 160) samples.fill(-samples[0]!, at, at + 80);
  return samples;
}

export const QUIET = tone(30);

/** A launched app past onboarding. Chimes are off, so that every second is analysed. */
export async function freshApp(settings: Partial<Settings> = {}) {
  const phone = await FakePhone.create();
  const app = await phone.launch();
  await app.settings.update({ onboardingDone: true, chimesOn: false, ...settings });
  return { phone, app };
}

export async function startedNight(
  settings: Partial<Settings> = {},
  prepare: (phone: FakePhone) => unknown = () => {},
) {
  const { phone, app } = await freshApp(settings);
  prepare(phone);
  const problem = await app.session.start();
  if (problem) throw new Error(problem);
  await idle();
  return { phone, app };
}

/** One episode, with enough quiet around it to stand alone. It takes `seconds` + 7 s. */
export async function snoreOnce(phone: FakePhone, db = 55, seconds = 2) {
  await phone.hear(QUIET, 2);
  await phone.hear(tone(db), seconds);
  await phone.hear(QUIET, 5);
}

export const sessionOf = (app: OpenApp) => app.context.stores.session.getState();

export async function allReports(app: OpenApp) {
  const nights = await app.nights.list(10_000);
  return Promise.all(nights.map(async ({ id }) => (await app.nights.report(id))!));
}

export async function lastReport(app: OpenApp) {
  const [night] = await app.nights.list(1);
  if (!night) throw new Error('There is no night');
  return (await app.nights.report(night.id))!;
}

export async function stopAndReport(app: OpenApp) {
  await app.session.stop();
  return lastReport(app);
}
