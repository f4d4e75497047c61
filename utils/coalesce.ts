import { attempt } from './attempt';

/**
 * Wraps work that brings something up to date. Calls made while it runs share one further run, so
 * slow work never piles up. The promise never rejects.
 */
export function coalesce(work: () => Promise<unknown>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let wanted = false;

  async function run(): Promise<void> {
    while (wanted) {
      wanted = false;
      await attempt(work);
    }
    running = null;
  }

  return () => {
    wanted = true;
    running ??= Promise.resolve().then(run);
    return running;
  };
}
