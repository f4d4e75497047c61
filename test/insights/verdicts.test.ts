import { simulateTrials } from '@/tools/simulation/trials';

describe('among simulated sleepers', () => {
  const crowd = { wander: 1.5, nights: 14, seed: 5000 };

  test('looking every night and extending give a useless remedy a verdict for at most 7%', () => {
    const shareOf = simulateTrials({ ...crowd, sleepers: 1000, effect: 0, looksEarly: true });
    expect(shareOf('last', 'helps', 'worse')).toBeLessThanOrEqual(0.07);
  });

  test('the nights before a trial spare it the cost of allowing for other factors', () => {
    const found = (hasHistory) =>
      simulateTrials({ ...crowd, sleepers: 500, effect: -12, hasHabits: true, hasHistory })(
        'planned',
        'helps',
      );
    expect(found(true)).toBeGreaterThan(found(false) + 0.05);
  });

  test('a 12-point remedy is mostly found in two weeks, and nearly always in the end', () => {
    const shareOf = simulateTrials({ ...crowd, sleepers: 500, effect: -12 });
    expect(shareOf('planned', 'helps')).toBeGreaterThan(0.6);
    expect(shareOf('last', 'helps')).toBeGreaterThan(0.85);
  });
});
