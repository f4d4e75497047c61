import { Platform } from 'react-native';

import { newPhone, testOn } from './support';

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const FOLDER = Platform.select({
  ios: 'file:///picked',
  android: 'content://documents/tree/picked',
});

describe('clips', () => {
  test('are encoded from just the samples given, listed, read and removed', async () => {
    const { system, clipStore } = newPhone();
    const size = await clipStore.encode(
      'a/1.m4a',
      Float32Array.of(9, 0.5, -0.25, 9).subarray(1, 3),
    );
    expect([...new Float32Array(system.nightWatch.lastPcm!.buffer)]).toEqual([0.5, -0.25]);
    expect(await clipStore.read('a/1.m4a')).toHaveLength(size);
    await clipStore.write('a/2.m4a', BYTES);
    await clipStore.remove('a/1.m4a');
    expect(await clipStore.list('a')).toEqual(['2.m4a']);
    await clipStore.remove('a');
    await clipStore.remove('a');
    expect(await clipStore.list('a')).toEqual([]);
    expect(system.files.contents.size).toBe(0);
  });

  test('leave no half-written file on a full disk', async () => {
    const { system, clipStore } = newPhone();
    system.files.full = true;
    await expect(clipStore.encode('a/1.m4a', new Float32Array(99))).rejects.toThrow('No space');
    await expect(clipStore.write('a/2.m4a', BYTES)).rejects.toThrow('No space');
    expect(system.files.contents.size).toBe(0);
  });

  testOn('ios')('and the database are kept out of iCloud before anything is stored', async () => {
    const { system, connect } = newPhone();
    const connecting = connect();
    expect(system.nightWatch.outsideBackups).toEqual([
      'file:///app/Documents/SQLite/',
      'file:///app/Documents/clips/',
    ]);
    await connecting;
  });
});

describe('documents', () => {
  test('a cancelled picker is no error and leaves nothing', async () => {
    const { system, documents } = newPhone();
    expect(await documents.create('nights.csv', 'text/csv')).toBeNull();
    expect(await documents.open()).toBeNull();
    expect(await documents.savePdf('summary.pdf', '<p>')).toBe(false);
    expect(system.files.contents.size).toBe(0);
  });

  test('a file is written in pieces, and never over another', async () => {
    const { system, documents } = newPhone();
    system.files.picked = FOLDER;
    system.files.plant(`${FOLDER}/nights.csv`, Uint8Array.of(9));
    const sink = (await documents.create('nights.csv', 'text/csv'))!;
    await sink.write(BYTES.subarray(0, 2));
    await sink.write(BYTES.subarray(2));
    await sink.close();
    expect([...system.files.contents.values()]).toEqual([Uint8Array.of(9), BYTES]);
    expect(system.files.openHandles).toBe(0);
  });

  test('a PDF leaves no copy in the cache, and nothing at all if it fails', async () => {
    const { system, documents } = newPhone();
    system.files.picked = FOLDER;
    expect(await documents.savePdf('summary.pdf', '<p>')).toBe(true);
    system.files.full = true;
    await expect(documents.savePdf('second.pdf', '<p>')).rejects.toThrow('No space');
    expect([...system.files.contents.keys()]).toEqual([`${FOLDER}/summary.pdf`]);
  });
});

const PICKED = Platform.select({
  ios: [
    ['file:///app/tmp/app.hushmoon-Inbox/backup', false],
    ['file:///picked/backup', true],
  ],
  android: [['content://documents/document/backup', true]],
});

test.each(PICKED)('%s is read at any offset (kept: %s)', async (uri, kept) => {
  const { system, documents } = newPhone();
  system.files.plant(uri, BYTES);
  system.files.picked = uri;
  const source = (await documents.open())!;
  expect(source.sizeBytes).toBe(5);
  expect([...(await source.read(3, 10))]).toEqual([4, 5]);
  expect([...(await source.read(0, 2))]).toEqual([1, 2]);
  expect(system.files.contents.has(uri)).toBe(kept);
});

test('text, numbers, nulls and blobs come back from the database as they went in', async () => {
  const { query } = await newPhone().connect();
  const row = ["코골이'; --", 1.5, null, BYTES.subarray(1, 3)];
  expect(await query('SELECT ?, ?, ?, ? FROM (VALUES (1), (2))', row)).toEqual([row, row]);
  await expect(query('SELECT nothing', [])).rejects.toThrow();
});

test('a checksum covers just the bytes given', async () => {
  const digest = await newPhone().sha256(new TextEncoder().encode('-abc-').subarray(1, 4));
  expect(Buffer.from(digest).toString('hex')).toMatch(/^ba7816bf8f01cfea/);
});
