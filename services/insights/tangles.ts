import { sumOf } from '@/utils/numbers';

import type { Observation } from './effects';

// What else could explain a factor's difference. Each takes the places of the factor's nights.

// A companion is on nearly all of a factor's nights. One that is on most other nights as well
// weighs on both sides alike, and so cannot explain the difference.
const COMPANION_SHARE = { leastWith: 0.8, mostWithout: 0.5 };
const LONG_STRETCHES = { mostSwitches: 7, leastNightsPerSwitch: 5 };

/** How often a night with the factor is next to one without. */
function switchesOf(places: number[], total: number): number {
  let stretches = 1;
  for (let at = 1; at < places.length; at++) if (places[at]! > places[at - 1]! + 1) stretches++;
  return 2 * stretches - Number(places[0] === 0) - Number(places.at(-1) === total - 1);
}

/** It was taken up or left off no more than once. */
export const isOneStretch = (places: number[], total: number) => switchesOf(places, total) <= 2;

export function isTangledWithTime(places: number[], total: number): boolean {
  const switches = switchesOf(places, total);
  const smallerSide = Math.min(places.length, total - places.length);
  return (
    isOneStretch(places, total) ||
    (switches <= LONG_STRETCHES.mostSwitches &&
      smallerSide >= LONG_STRETCHES.leastNightsPerSwitch * switches)
  );
}

/** No night without the factor was measured the way that one with it was. */
export function isTangledWithSetUp(
  places: number[],
  nights: Observation[],
  placesOf: Map<string, number[]>,
): boolean {
  const setUps = new Set(places.map((place) => nights[place]!.setUp));
  return sumOf([...setUps], (setUp) => placesOf.get(setUp)!.length) === places.length;
}

/** The causes that nearly always come with the factor, itself included, and on how many nights. */
export function companionsOf(
  places: number[],
  nights: Observation[],
  placesOf: Map<string, number[]>,
): [cause: string, nights: number][] {
  const counts = new Map<string, number>();
  for (const place of places) {
    for (const cause of nights[place]!.causes) counts.set(cause, (counts.get(cause) ?? 0) + 1);
  }
  return [...counts].filter(
    ([cause, together]) =>
      together / places.length >= COMPANION_SHARE.leastWith &&
      (placesOf.get(cause)!.length - together) / (nights.length - places.length) <
        COMPANION_SHARE.mostWithout,
  );
}
