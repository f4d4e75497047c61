/** Gives work that must not fail by chance a second try. */
export function twice<T>(work: () => Promise<T>): Promise<T> {
  return work().catch((error: unknown) => {
    console.warn(error);
    return work();
  });
}
