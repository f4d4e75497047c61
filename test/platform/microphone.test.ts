import { tone } from '../support/app';
import { silenceWarnings } from '../support/faults';
import { newPhone, settle, testOn } from './support';

const SOUND = tone(60);
const ZEROS = new Float32Array(16_000);

silenceWarnings();

async function openMicrophone() {
  const phone = newPhone();
  const heard = { samples: 0, pauses: 0 };
  const listener = {
    onAudio: async ({ length }: Float32Array) => void (heard.samples += length),
    onBusy: () => void heard.pauses++,
  };
  await phone.microphone.open(listener, 'night');
  return { ...phone, heard, listener, stream: phone.system.audio.stream! };
}

describe('the stream', () => {
  test('a stream that dies without a word is rebuilt on a heartbeat', async () => {
    const { system, heard, stream } = await openMicrophone();
    await system.pass(20, SOUND);
    expect(stream.starts).toBe(1);
    system.audio.dieSilently();
    await system.pass(10, SOUND);
    expect(stream.starts).toBe(2);
    expect(heard.samples).toBe(25 * 16_000);
  });

  test('a call is one pause, with a new try every five seconds', async () => {
    const { system, heard, stream } = await openMicrophone();
    system.beginCall();
    await system.pass(60, SOUND);
    expect(heard).toEqual({ samples: 0, pauses: 1 });
    expect(stream.starts).toBe(13);
    system.audio.refusing = false;
    await system.pass(6, SOUND);
    expect(heard).toEqual({ samples: 16_000, pauses: 1 });
  });

  test('coming to the front tries at once, but leaves a working stream alone', async () => {
    const { system, stream } = await openMicrophone();
    await system.moveApp('active');
    expect(stream.starts).toBe(1);
    stream.interrupt();
    await system.moveApp('active');
    expect(stream.delivering).toBe(true);
  });

  test('closing during a new try leaves the microphone off', async () => {
    const { system, microphone, stream } = await openMicrophone();
    stream.interrupt();
    await Promise.all([system.moveApp('active'), microphone.close()]);
    await system.moveApp('active');
    expect(stream).toMatchObject({ starts: 2, delivering: false, released: true });
    expect(system.nightWatch.beating).toBe(false);
  });

  test('a microphone that cannot open holds nothing, and can open later', async () => {
    const { system, microphone, listener } = await openMicrophone();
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

  test('closing stops it at once, and keeps a locked app running until the night is saved', async () => {
    const { system, microphone, clock, stream } = await openMicrophone();
    await system.moveApp('background');
    const heartbeat = jest.fn();
    clock.onHeartbeat(heartbeat);
    let failToSave;
    const closed = microphone.close(new Promise((_, reject) => (failToSave = reject)));
    await settle();
    expect(stream).toMatchObject({ delivering: false, released: true });
    await system.pass(25);
    expect(heartbeat).toHaveBeenCalledTimes(25);
    failToSave(new Error('Disk I/O error'));
    await closed;
    expect(system.nightWatch.beating).toBe(false);
  });

  test('a night asks the system for 16 kHz, a second at a time', async () => {
    const { stream } = await openMicrophone();
    expect(stream.options).toMatchObject({ sampleRate: 16_000, bufferDurationMs: 1000 });
  });

  test('a sound check starts no service', async () => {
    const { system, microphone } = newPhone();
    await microphone.open({ onAudio: async () => {}, onBusy() {} }, 'soundCheck');
    expect(system.audio.stream!.delivering).toBe(true);
    expect(system.nightWatch).toMatchObject({ beating: false, status: null });
  });
});

test('sustained zeros are a pause and never reach the detector', async () => {
  const { system, heard, stream } = await openMicrophone();
  await system.pass(30, ZEROS);
  await system.pass(1, SOUND);
  expect(heard).toEqual({ samples: 16_000, pauses: 1 });
  expect(stream.starts).toBe(1);
});

test('a moment of zeros keeps its place in time', async () => {
  const { system, heard } = await openMicrophone();
  system.audio.deliver(new Float32Array(1600));
  await system.pass(1, SOUND);
  expect(heard).toEqual({ samples: 17_600, pauses: 0 });
});

test('a call that begins and ends amid buffers leaves none of its zeros', async () => {
  const { system, heard } = await openMicrophone();
  await system.pass(1, SOUND.slice().fill(0, 4800));
  await system.pass(1, SOUND.slice().fill(0, 0, 8000));
  expect(heard).toEqual({ samples: 4800 + 8000, pauses: 1 });
});

test('a room so quiet that most samples are zero loses none', async () => {
  const { system, heard } = await openMicrophone();
  await system.pass(
    5,
    ZEROS.map((_, at) => (at % 100 === 99 ? 2 ** -15 : 0)),
  );
  await system.pass(1, SOUND);
  expect(heard).toEqual({ samples: 6 * 16_000, pauses: 0 });
});

testOn('ios')(
  'a stream that came back natively is not taken for dead as the app wakes',
  async () => {
    const { system, stream } = await openMicrophone();
    await system.moveApp('background');
    system.beginCall();
    await system.pass(540);
    await system.endCall();
    const { starts } = stream;
    await system.pass(1);
    expect(stream).toMatchObject({ starts, delivering: true });
  },
);

testOn('ios')('an iPhone gets time to save when audio stops', async () => {
  const { system, microphone, stream } = await openMicrophone();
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

testOn('ios')(
  'a locked iPhone stays awake to rebuild a stream that dies without a word',
  async () => {
    const { system, stream } = await openMicrophone();
    await system.moveApp('background');
    await system.pass(60, SOUND);
    system.audio.dieSilently();
    await system.pass(10, SOUND);
    expect(stream.delivering).toBe(true);
  },
);

testOn('ios')('a night begun by voice waits for Siri to let the microphone go', async () => {
  const { system, microphone } = newPhone();
  system.audio.refusing = true;
  const opening = microphone.open({ onAudio: async () => {}, onBusy() {} }, 'night');
  await system.pass(2);
  system.audio.refusing = false;
  await Promise.all([opening, system.pass(1)]);
  expect(system.audio.stream!.delivering).toBe(true);
});
