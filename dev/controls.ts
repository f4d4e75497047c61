import { router, type Href } from 'expo-router';

import { loadSettings } from '@/data/settings';
import type { Services } from '@/services';
import type { ServiceContext } from '@/services/context';
import type { LaunchStore } from '@/stores/launch';
import {
  breathing,
  chunksOf,
  snoring,
  speech,
  synthesiseNight,
  type NightOptions,
  type Scene,
  type SoundOptions,
} from '@/tools/simulation/sounds';
import { SAMPLE_RATE } from '@/types/detection';
import type { Recording } from '@/types/recordings';
import type { Settings } from '@/types/settings';

import { sampleHistory } from './samples/history';
import { sampleNight, type SampleNight } from './samples/night';
import { storeNights } from './samples/storeNights';
import { storeSampleTrial, type SampleTrial } from './samples/trial';
import { BUFFER_SEC } from './standIns/liveSound';
import { feedMicrophone, isMicrophoneOpen } from './standIns/microphone';
import { changePhone, phone, type PhoneState } from './standIns/phone';
import { chimeBegun } from './standIns/players';
import { sendCommand } from './standIns/surfaces';

export type Controls = ReturnType<typeof createControls>;

declare global {
  interface Window {
    /** There once the app has opened its database. */
    hushmoon?: Controls;
  }
}

/** Room tone on both sides of a sound, so that the detector has a baseline and sees the end. */
const MARGIN_SEC = 4;

const SOUNDS = {
  snoring,
  breathing,
  speech: (atSec: number, seconds: number, options?: SoundOptions) => [
    { atSec, samples: speech(seconds, options) },
  ],
};

/** What the panel, the browser tests and the console can do to the running app. */
function createControls({ session, settings, nights, trials }: Services, context: ServiceContext) {
  const { stores, clock, clipStore, database } = context;

  async function feed(scene: Scene): Promise<void> {
    if (!stores.session.getState().night) return feedMicrophone(chunksOf(scene, BUFFER_SEC));
    await chimeBegun();
    // Locked, as by a bed: drawing each second of a night would take longer than analysing it.
    const { locked } = phone.getState();
    changePhone({ locked: true });
    await feedMicrophone(chunksOf(scene)).finally(() => changePhone({ locked }));
    // Saving lags behind fed audio: wait for the save under way, and for the one that it held up.
    for (let saves = 0; saves < 2; saves++) await database.read(loadSettings);
  }

  /** Resolves with the nights' ids. */
  async function addNights(list: (SampleNight | Recording)[]): Promise<string[]> {
    const records = list.map((night) =>
      'facts' in night ? night : sampleNight(night, clock.now()),
    );
    await storeNights(context, records);
    return records.map(({ facts }) => facts.id);
  }

  return {
    addNights,
    /** Leaves out the dates that have a night already. */
    async loadSampleHistory(count = 60): Promise<string[]> {
      const taken = new Set((await nights.list(2 * count)).map(({ nightDate }) => nightDate));
      const records = sampleHistory(count).map((night) => sampleNight(night, clock.now()));
      return addNights(records.filter(({ facts }) => !taken.has(facts.nightDate)));
    },
    /** Ends any trial that runs. Resolves with the id of the night that waits for its answer. */
    loadSampleTrial: (sample: SampleTrial = {}) =>
      trials.stop().then(() => storeSampleTrial(context, sample)),
    setSettings: (change: Partial<Settings>) => settings.update(change),
    setPhone: (change: Partial<PhoneState>) => changePhone(change),
    goTo: (path: string) => router.navigate(path as Href),
    sendCommand,
    start: session.start,
    stop: session.stop,

    feedQuiet: (minutes: number) => feed({ seconds: minutes * 60 }),
    feedSound: (sound: keyof typeof SOUNDS, seconds: number, options?: SoundOptions) =>
      feed({
        seconds: seconds + 2 * MARGIN_SEC,
        cues: SOUNDS[sound](MARGIN_SEC, seconds, options),
      }),
    feedNight: (options: NightOptions) => feed(synthesiseNight(options)),
    feedSamples: (samples: Float32Array) =>
      feed({ seconds: samples.length / SAMPLE_RATE, roomDb: 0, cues: [{ atSec: 0, samples }] }),

    state: () => ({
      session: stores.session.getState(),
      settings: stores.settings.getState(),
      playback: stores.playback.getState(),
      phone: phone.getState(),
      microphoneOpen: isMicrophoneOpen(),
    }),
    /** Newest first. */
    listNights: (limit = 100) => nights.list(limit),
    report: nights.report,
    clipFiles: (nightId: string) => clipStore.list(nightId),
  };
}

export function exposeControls(launched: LaunchStore): void {
  launched.subscribe((state) => {
    if (state.status === 'ready') window.hushmoon = createControls(state.services, state.context);
  });
}
