import {
  breaths,
  CERTAIN,
  FAINTLY_LIKELY,
  isSnore,
  LIKELY,
  paced,
  snoresAmong,
  startsOf,
  startsWhere,
  SURE,
} from './scriptedFrames';

describe('proof', () => {
  const provenAmong = (frames) => startsWhere(frames, (each) => isSnore(each) && !each.awaitsProof);
  const unlike = { bands: [-1, 1] };

  it('comes from the second plain snore', async () => {
    expect(await provenAmong(breaths([0, 4, 8], SURE))).toEqual([5, 8, 8.5, 9]);
  });

  it.each([
    [3, 90],
    [4, 92],
    [8, 96],
    [14, 140],
  ])('comes from a likely snore every %d s after %d s', async (everySec, provenSec) => {
    const frames = breaths(paced(0, 40, everySec), LIKELY);
    const proven = await provenAmong(frames);
    expect(proven).toEqual(startsOf(frames).filter((sec) => sec >= provenSec));
  });

  it('comes within minutes for a sleeper who snores twice and then rests', async () => {
    const frames = paced(0, 20, 60).flatMap((atSec) => breaths(paced(atSec, 2), LIKELY));
    expect((await provenAmong(frames))[0]).toBe(420);
  });

  it('never comes from faintly likely sounds, as of a heavy breather, however long', async () => {
    const frames = breaths(paced(0, 500), FAINTLY_LIKELY);
    expect((await snoresAmong(frames)).length).toBeGreaterThan(900);
    expect(await provenAmong(frames)).toEqual([]);
  });

  it('does not come from one growl, however plain', async () => {
    const growl = breaths([0, 3], CERTAIN);
    expect(await snoresAmong(growl)).toEqual(startsOf(growl));
    expect(await provenAmong(growl)).toEqual([]);
  });

  it('never comes from short runs of different sounds, however many the night holds', async () => {
    const runs = paced(0, 30, 700).flatMap((atSec, index) =>
      breaths(paced(atSec, 12), LIKELY, { bands: [index, -index] }),
    );
    expect(await snoresAmong(runs)).toEqual(startsOf(runs));
    expect(await provenAmong(runs)).toEqual([]);
  });

  it('comes from short bouts of the same sound, even hours apart', async () => {
    const bouts = [0, 7000].flatMap((atSec) => breaths(paced(atSec, 12), LIKELY));
    expect((await provenAmong(bouts))[0]).toBe(7005);
  });

  it.each([
    ['holds for a sleeper who then turns over and sounds different', 12, 200, unlike, 9],
    ['lets a short bout within half an hour prove itself', 3, 1700, unlike, 9],
    ['runs out for other sounds', 12, 1900, unlike, 0],
    ['holds all night for the same sound', 12, 9000, {}, 4],
    ['does not hold all night after three snores', 3, 9000, {}, 0],
  ])('%s', async (_, snores, atSec, more, count) => {
    const later = breaths(paced(atSec, 3), [0.9, 0.9, 0.9], more);
    const proven = await provenAmong([...breaths(paced(0, snores), CERTAIN), ...later]);
    expect(proven.filter((sec) => sec >= atSec)).toHaveLength(count);
  });

  it('reaches only five minutes into heavy breathing that follows without a pause', async () => {
    const frames = [
      ...breaths([0, 4, 8], CERTAIN),
      ...breaths(paced(12, 200), FAINTLY_LIKELY, unlike),
    ];
    expect((await provenAmong(frames)).at(-1)).toBeCloseTo(300, -2);
  });

  it('is not handed on all night from one creak to the next', async () => {
    const creaks = paced(1500, 10, 1500).flatMap((atSec) =>
      breaths([atSec, atSec + 4], LIKELY, { bands: [atSec, -atSec] }),
    );
    expect((await provenAmong([...breaths([0, 4, 8], CERTAIN), ...creaks])).at(-1)).toBe(1505);
  });

  it('comes as surely from a slow breather’s short snores', async () => {
    const frames = breaths(paced(0, 20, 12), [0.87, 0.87]);
    expect((await provenAmong(frames))[0]).toBe(120);
  });

  describe('in a busy room', () => {
    const noises = (untilSec, more?) => breaths(paced(0, untilSec / 4), [0.01, 0.01, 0.01], more);
    const bout = (atSec, more?) => breaths(paced(atSec, 8), [0.98, 0.98, 0.98], more);
    const allNight = [...noises(4100, { loudness: -9 }), ...bout(602)];

    it.each([
      ['does not come from one short bout', noises(600), bout(620), false],
      ['comes from a still plainer one', noises(600), breaths(paced(620, 3), CERTAIN), true],
      ['is as easy as before, once the room is quiet', noises(600), bout(2400), true],
      ['is no harder after breathing', noises(600, { breathing: 0.95 }), bout(620), true],
      ['is no harder after talk', noises(600, { speech: 0.95 }), bout(620), true],
      ['comes when the same sound returns', allNight, bout(4002), true],
      ['does not come from a second, different sound', allNight, bout(4002, unlike), false],
    ])('%s', async (_, before, snores, isProven) => {
      expect((await provenAmong([...before, ...snores])).length > 0).toBe(isProven);
    });
  });
});
