import type { StartProblem } from '@/types/state';

import type { ServiceContext } from '../context';

// A Start by voice may be refused before the app is quite in front.
const PROBLEM_HOLDS_MS = 60_000;

export class StartRefused extends Error {
  constructor(readonly problem: StartProblem) {
    super(problem);
  }
}

/** Names what a step's failure means to the user. */
export function orRefuse<T>(problem: StartProblem, step: Promise<T>): Promise<T> {
  return step.catch((error: unknown) => {
    console.warn(error);
    throw new StartRefused(problem);
  });
}

export async function problemOf(start: Promise<void>): Promise<StartProblem | null> {
  try {
    await start;
    return null;
  } catch (error) {
    if (error instanceof StartRefused) return error.problem;
    throw error;
  }
}

/**
 * The call or the full disk that refused a Start is no news when the app is next opened. Returns
 * the same check, for a screen that stays in view.
 */
export function forgetOldProblems({ stores, clock, device }: ServiceContext): () => void {
  let answeredAtMs = 0;
  stores.session.subscribe(({ startsAnswered }, before) => {
    if (startsAnswered !== before.startsAnswered) answeredAtMs = clock.now();
  });
  function forgetIfOld(): void {
    const isOld = Math.abs(clock.now() - answeredAtMs) > PROBLEM_HOLDS_MS;
    if (isOld) stores.session.setState({ startProblem: null });
  }
  device.onForeground(forgetIfOld);
  return forgetIfOld;
}
