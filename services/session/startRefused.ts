import type { StartProblem } from '@/types/state';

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
