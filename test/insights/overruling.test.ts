import { withTrials } from '@/services/trials';

test.each([
  ['helps', true],
  ['needsMoreNights', true],
  ['worse', false],
])('after the verdict "%s", a row that says "helps" is sure: %s', (verdict, sure) => {
  const factor = { id: 'nasalStrip' };
  const row = { factor, mark: 'helps', sure: true, tangledWith: null };
  expect(withTrials([row], [{ factor, result: { verdict } }])).toMatchObject([{ sure }]);
});
