import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { Controls } from '../controls';
import { chooseFile } from '../standIns/documents';
import { phoneTimeMs } from '../standIns/phone';
import { decodeAudioFile } from './decodeAudioFile';

/** Long enough for the bedtime chime to end and the room's level to be known. */
const SETTLING_MIN = 0.1;

function skipOnboarding(app: Controls): Promise<void> {
  if (app.state().phone.notifications === 'undetermined')
    app.setPhone({ notifications: 'granted' });
  return app.setSettings({ onboardingDone: true });
}

/** Feeds the microphone if it is open. Otherwise the sound gets a night of its own. */
async function inANight(app: Controls, feed: () => Promise<void>): Promise<void> {
  const { microphoneOpen, phone, settings } = app.state();
  if (microphoneOpen) return feed();
  await skipOnboarding(app);
  app.setPhone({ quietRoom: true });
  const problem = await app.start();
  app.setPhone({ quietRoom: phone.quietRoom });
  if (problem) throw new Error(`The night did not start: ${problem}.`);
  await app.feedQuiet(settings.delayMin + SETTLING_MIN);
  await feed();
  await app.stop();
}

function skipToBedtime(app: Controls): void {
  const today = set(phoneTimeMs(), { hours: 23, minutes: 0, seconds: 0 });
  const bedtime = +today > phoneTimeMs() ? today : addDays(today, 1);
  app.setPhone({ clockAheadMs: +bedtime - Date.now() });
}

export const ACTIONS: Record<string, (app: Controls) => Promise<unknown>> = {
  'Run a whole night': (app) => {
    if (!app.state().microphoneOpen) skipToBedtime(app);
    const seed = Math.ceil(Math.random() * 1000);
    return inANight(app, () =>
      app.feedNight({ hours: 7.5, snoreShare: 0.06 + seed / 10_000, seed }),
    );
  },
  'Load sample history': (app) => Promise.all([skipOnboarding(app), app.loadSampleHistory()]),
  'Load a sample trial': (app) => Promise.all([skipOnboarding(app), app.loadSampleTrial()]),
  'Snore for 10 s': (app) => inANight(app, () => app.feedSound('snoring', 10)),
  'Feed an audio file': async (app) => {
    const file = await chooseFile('audio/*');
    if (!file) return;
    const samples = await decodeAudioFile(file);
    await inANight(app, () => app.feedSamples(samples));
  },
};
