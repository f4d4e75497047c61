import { currentFormats } from '@/i18n/formats';
import { addNights, nightRecord } from '@/tools/simulation/records';

import { idle } from '../fakes/FakePhone';
import { freshApp } from '../support/app';

/** Hours count from the midnight that begins January 5. */
export const recordingAt = (hour: number, minutes: number, shape = {}) =>
  nightRecord({ start: new Date(2027, 0, 5, 0, 0, hour * 3600), minutes, episodes: 0, ...shape });

export const snoring = (minutes: number, meanDb = 55) => ({
  episodes: minutes,
  episodeSec: 60,
  meanDb,
});

export async function appWith(...recordings) {
  const { phone, app } = await freshApp();
  await addNights(app, recordings);
  await idle();
  return { phone, app, nights: app.nights, ids: recordings.map(({ facts }) => facts.id) };
}

export const clockAt = (night, sec) => currentFormats().nightTime(night, sec);
