import { silenceWarnings } from '../support/faults';
import { BOTH, type Os } from './libraries';
import { newPhone, sine } from './support';

const SOUND = sine(200, 16_000);
const ZEROS = new Float32Array(16_000);

silenceWarnings();

async function openMicrophone(os: Os) {
  const phone = newPhone(os);
  const heard = { samples: 0, pauses: 0 };
  const listener = {
    onAudio: async ({ length }: Float32Array) => void (heard.samples += length),
    onBusy: () => void heard.pauses++,
  };
  await phone.microphone.open(listener, 'night');
  return { ...phone, heard, listener, stream: phone.system.audio.stream! };
}

describe.each(BOTH)('on %s', (os) => {
  test('a stream that dies without a word is rebuilt on a heartbeat', async () => {
    const { system, heard, stream } = await openMicrophone(os);
    await system.pass(20, SOUND);
    expect(stream.starts).toBe(1);
    system.audio.dieSilently();
    await system.pass(10, SOUND);
    expect(stream.starts).toBe(2);
    expect(heard.samples).toBe(25 * 16_000);
  });

  test('a call is one pause, with a new try every five seconds', async () => {
    const { system, heard, stream } = await openMicrophone(os);
    system.beginCall();
    await system.pass(60, SOUND);
    expect(heard).toEqual({ samples: 0, pauses: 1 });
    expect(stream.starts).toBe(13);
    system.audio.refusing = false;
    await system.pass(6, SOUND);
    expect(heard).toEqual({ samples: 16_000, pauses: 1 });
  });

  test('coming to the front tries at once, but leaves a working stream alone', async () => {
    const { system, stream } = await openMicrophone(os);
    await system.moveApp('active');
    expect(stream.starts).toBe(1);
    stream.interrupt();
    await system.moveApp('active');
    expect(stream.delivering).toBe(true);
  });

  test('closing during a new try leaves the microphone off', async () => {
    const { system, microphone, stream } = await openMicrophone(os);
    stream.interrupt();
    await Promise.all([system.moveApp('active'), microphone.close()]);
    await system.moveApp('active');
    expect(stream).toMatchObject({ starts: 2, delivering: false, released: true });
    expect(system.nightWatch.beating).toBe(false);
  });

  test('a microphone that cannot open holds nothing, and can open later', async () => {
    const { system, microphone, listener } = await openMicrophone(os);
    await microphone.close();
    system.audio.refusing = true;
    await Promise.all([
      expect(microphone.open(listener, 'night')).rejects.toThrow('held by a call'),
      system.pass(4),
    ]);
    expect(system.audio.stream!.released).toBe(true);
    expect(system.nightWatch).toMatchObject({ beating: false, status: null });
    system.audio.refusing = false;
    await microphone.open(listener, 'night');
    expect(system.audio.stream!.delivering).toBe(true);
  });

  test('a sound check starts no service', async () => {
    const { system, microphone } = newPhone(os);
    await microphone.open({ onAudio: async () => {}, onBusy() {} }, 'soundCheck');
    expect(system.audio.stream!.delivering).toBe(true);
    expect(system.nightWatch).toMatchObject({ beating: false, status: null });
  });
});

test('sustained zeros are a pause and never reach the detector', async () => {
  const { system, heard, stream } = await openMicrophone('android');
  await system.pass(30, ZEROS);
  await system.pass(1, SOUND);
  expect(heard).toEqual({ samples: 16_000, pauses: 1 });
  expect(stream.starts).toBe(1);
});

test('a moment of zeros keeps its place in time', async () => {
  const { system, heard } = await openMicrophone('android');
  system.audio.deliver(new Float32Array(1600));
  await system.pass(1, SOUND);
  expect(heard).toEqual({ samples: 17_600, pauses: 0 });
});

test('a sample rate that changes in the night still gives 16,000 samples a second', async () => {
  const { system, heard } = await openMicrophone('android');
  for (const rate of [16_000, 48_000, 44_100, 16_000]) await system.pass(2, sine(200, rate));
  expect(heard.samples / 16_000).toBeCloseTo(8, 2);
});

test('an iPhone gets time to save when audio stops', async () => {
  const { system, microphone, stream } = await openMicrophone('ios');
  await system.moveApp('background');
  await system.pass(60, ZEROS);
  stream.interrupt();
  await system.pass(15);
  expect(system.suspended).toBe(false);
  await system.pass(60, SOUND);
  await microphone.close();
  await system.pass(15);
  expect(system.suspended).toBe(false);
});

test('a locked iPhone stays awake to rebuild a stream that dies without a word', async () => {
  const { system, stream } = await openMicrophone('ios');
  await system.moveApp('background');
  await system.pass(60, SOUND);
  system.audio.dieSilently();
  await system.pass(10, SOUND);
  expect(stream.delivering).toBe(true);
});

test('a night begun by voice waits for Siri to let the microphone go', async () => {
  const { system, microphone } = newPhone('ios');
  system.audio.refusing = true;
  const opening = microphone.open({ onAudio: async () => {}, onBusy() {} }, 'night');
  await system.pass(2);
  system.audio.refusing = false;
  await Promise.all([opening, system.pass(1)]);
  expect(system.audio.stream!.delivering).toBe(true);
});
