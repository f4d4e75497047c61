/** Every colour in the app, as plain values, so that charts and widgets need no Tamagui. */
export const palette = {
  black: '#000000',
  ground: '#0b0f19',
  surface: '#11151f',
  raised: '#191e2a',
  tabBar: 'rgba(11, 15, 25, 0.8)',

  skyIndigo: '#1f1850',
  skyNavy: '#0f1834',
  skyTeal: '#08303d',

  glass: 'rgba(255, 255, 255, 0.08)',
  glassEdge: 'rgba(255, 255, 255, 0.15)',
  glassSelected: 'rgba(255, 255, 255, 0.18)',
  glassSelectedEdge: 'rgba(255, 255, 255, 0.3)',
  hairline: 'rgba(255, 255, 255, 0.1)',
  well: 'rgba(5, 8, 16, 0.4)',

  text: '#ffffff',
  textSoft: '#d5dbec',
  textMuted: '#adb5cb',
  /** Secondary text on paper. */
  slate: '#52586b',

  blue: '#456eea',
  /** White text on `blue` falls just short of WCAG AA, so filled controls use this. */
  blueFill: '#3f66df',
  blueBright: '#6c8cf7',
  blueTint: 'rgba(69, 110, 234, 0.24)',
  peach: '#ffb59b',
  peachTint: 'rgba(255, 181, 155, 0.14)',
  periwinkle: '#b4c5ff',
  moon: '#fff3e2',
  moonShade: '#e88f86',

  light: '#22c55e',
  moderate: '#eab308',
  heavy: '#ef4444',
  lightText: '#6ee7a0',
  moderateText: '#fad34f',
  heavyText: '#ff9d9d',
  lightTint: 'rgba(34, 197, 94, 0.16)',
  moderateTint: 'rgba(234, 179, 8, 0.16)',
  heavyTint: 'rgba(239, 68, 68, 0.2)',
} as const;

export type ColorName = keyof typeof palette;

export const MODERATE_FROM_SCORE = 30;
export const HEAVY_FROM_SCORE = 60;

export type ScoreBand = 'light' | 'moderate' | 'heavy';

export function scoreBand(score: number): ScoreBand {
  if (score >= HEAVY_FROM_SCORE) return 'heavy';
  return score >= MODERATE_FROM_SCORE ? 'moderate' : 'light';
}

/** For dials, bars and dots. */
export function scoreColor(score: number) {
  return palette[scoreBand(score)];
}

/** A lighter shade, which keeps its contrast as text on every fill. */
export function scoreTextColor(score: number) {
  return palette[`${scoreBand(score)}Text`];
}
