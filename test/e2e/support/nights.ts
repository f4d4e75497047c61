/** It scores 20 for loudness, and 20 more for each 12 minutes of snoring. */
export const night = (daysAgo: number, snoreMin: number, ...factorIds: string[]) => ({
  daysAgo,
  snoreMin,
  factorIds,
  hours: 2,
  meanDb: 55,
  episodes: 1,
  clips: 0,
});
