import { Mutex } from 'async-mutex';

import { RECORDING_DB_OFFSET } from '@/tools/cli/dbOffset';
import type { Microphone, MicrophoneListener } from '@/types/adapters';
import { SAMPLE_RATE } from '@/types/detection';

import { clock, jumpAhead, shareClock } from './clock';
import { hearComputer, hearQuietRoom } from './liveSound';
import { phone } from './phone';

const BUSY_AT_MOST_MS = 40;

interface Opened {
  listener: MicrophoneListener;
  quietRoom: boolean;
  realTime: boolean;
  stopHearing(): void;
}

let opened: Opened | null = null;
/** Where on the steady clock the sound so far ends, so that fed sound follows with no gap. */
let heardUntilMs = 0;
const feeding = new Mutex();

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export const microphone: Microphone = {
  dbOffset: RECORDING_DB_OFFSET,

  async open(listener, purpose) {
    const { inCall, quietRoom } = phone.getState();
    if (inCall) throw new Error('A call has the microphone.');
    const stopHearing = await (quietRoom ? hearQuietRoom : hearComputer)((samples) => {
      if (feeding.isLocked()) return;
      heardUntilMs = clock.steadyMs();
      void deliver(listener, samples);
    });
    heardUntilMs = clock.steadyMs();
    opened = { listener, quietRoom, realTime: purpose === 'soundCheck', stopHearing };
  },

  async close() {
    opened?.stopHearing();
    opened = null;
  },
};

export function isMicrophoneOpen(): boolean {
  return opened !== null;
}

/** An open microphone keeps the source that it was opened with. */
export function isRoomSynthesised(): boolean {
  return (opened ?? phone.getState()).quietRoom;
}

async function deliver(listener: MicrophoneListener, samples: Float32Array): Promise<void> {
  const state = phone.getState();
  if (state.inCall || state.microphone !== 'granted') return listener.onBusy();
  await listener.onAudio(samples);
}

/**
 * Plays sound into the open microphone in place of the live one. A night takes it as fast as the
 * detector can, with the clock kept in step; a sound check takes it in real time.
 */
export function feedMicrophone(chunks: Iterable<Float32Array>): Promise<void> {
  return feeding.runExclusive(async () => {
    const target = opened;
    if (!target) throw new Error('The microphone is closed. Start a night first.');
    let restedAtMs = performance.now();
    for (const chunk of chunks) {
      if (opened !== target) break;
      heardUntilMs += (1000 * chunk.length) / SAMPLE_RATE;
      const earlyMs = Math.max(0, heardUntilMs - clock.steadyMs());
      if (target.realTime) await pause(earlyMs);
      else jumpAhead(earlyMs);
      await deliver(target.listener, chunk);
      if (performance.now() - restedAtMs < BUSY_AT_MOST_MS) continue;
      // The database's worker and the screen need their turns.
      shareClock();
      await pause(0);
      restedAtMs = performance.now();
    }
    shareClock();
  });
}
