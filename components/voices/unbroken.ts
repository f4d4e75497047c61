/** Keeps a time on one line. */
export const unbroken = (text: string) => text.replaceAll(' ', '\u00a0');
