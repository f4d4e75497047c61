import { BUILT_IN_FACTORS } from '@/data/factors';
import { mayBeRemedy } from '@/services/trials';

import { appWith, nightsOf, tabOf } from './nights';

describe('only remedies are tried', () => {
  test('of the built-in factors, the strip and the tape', async () => {
    const { app } = await appWith(
      nightsOf([60, 50, 64], 'alcohol'),
      nightsOf([40, 52, 45], 'nasalStrip'),
    );
    const offered = (await tabOf(app)).rows.filter(({ offersTrial }) => offersTrial);
    expect(offered).toMatchObject([{ factor: { id: 'nasalStrip' } }]);
    expect(BUILT_IN_FACTORS.filter(mayBeRemedy)).toMatchObject([
      { id: 'nasalStrip' },
      { id: 'mouthTape' },
    ]);
    await expect(app.trials.start('alcohol', 14)).rejects.toThrow('remedy');
  });

  test.each([
    [true, ['Mouthguard', 'Wedge pillow', 'Ginger tea', '옆으로 자기', '입술 테이프']],
    [
      false,
      ['CPAP', 'C-PAP', 'No alcohol', 'Two beers', 'Sleeping pill', '양압기', '술자리', '비염약'],
    ],
  ])('renamed or added: %s for %j', (answer, names) => {
    const renamed = names.map((name) => ({ ...BUILT_IN_FACTORS[4], name }));
    expect(renamed.map(mayBeRemedy)).toEqual(names.map(() => answer));
  });
});
