/** Runs work that the app can live without, and says whether it succeeded. */
export async function attempt(work: () => unknown): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    console.warn(error);
    return false;
  }
}
