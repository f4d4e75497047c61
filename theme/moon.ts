/** Our moon, drawn in a 200 × 200 box: a plump crescent, asleep. The app and its icons share it. */
export const MOON = {
  body: 'M93.5 44.4C97 44 98.6 47.6 97 50.5A38 38 0 0 0 149.5 103C152.4 101.4 156 103 155.6 106.5A56 56 0 1 1 93.5 44.4Z',
  eyes: 'M62.5 104.5Q66.5 114 76.5 111M94 119Q98 128.5 108 125.5',
  mouth: 'M75.5 128.5Q77.5 133 82.5 131.8',
  cheeks: [
    { cx: 60, cy: 117, r: 5.5 },
    { cx: 101, cy: 136, r: 5.5 },
  ],
  craters: [
    { cx: 72, cy: 70, r: 6 },
    { cx: 59, cy: 85, r: 3.2 },
    { cx: 133, cy: 124, r: 4.5 },
  ],
} as const;

/** A four-pointed star that reaches `r` from its centre. */
export function sparklePath(x: number, y: number, r: number): string {
  const waist = r * 0.14;
  return (
    `M${x} ${y - r}Q${x + waist} ${y - waist} ${x + r} ${y}Q${x + waist} ${y + waist} ${x} ${y + r}` +
    `Q${x - waist} ${y + waist} ${x - r} ${y}Q${x - waist} ${y - waist} ${x} ${y - r}Z`
  );
}

/** The stars that the crescent cradles. */
export const MOON_STARS = sparklePath(131, 69, 13) + sparklePath(152, 50, 6);
