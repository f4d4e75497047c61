import { resources } from '@/i18n';

/** Each key, without its plural suffix, with the names that its texts interpolate. */
function placeholdersByKey(texts, prefix = '', found = {}) {
  for (const [name, text] of Object.entries(texts)) {
    const key = prefix + name.replace(/_(zero|one|other)$/, '');
    if (typeof text !== 'string') placeholdersByKey(text, `${key}.`, found);
    else found[key] = [...new Set([...(found[key] ?? []), ...(text.match(/{{\w+/g) ?? [])])].sort();
  }
  return found;
}

test('Korean has every English text, with the same values in it', () => {
  expect(placeholdersByKey(resources.ko)).toEqual(placeholdersByKey(resources.en));
});

test.each([
  ['en', 'noisy room'],
  ['ko', '시끄러운 방'],
])('in %s, only High sensitivity is advised for a noisy room', (language, noisyRoom) => {
  const advice = Object.entries(resources[language].settings.sensitivity);
  expect(advice.filter(([, text]) => text.includes(noisyRoom)).map(([key]) => key)).toEqual([
    'high',
  ]);
});
