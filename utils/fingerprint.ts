/** A 32-bit number that tells texts apart, and from which none can be read. It is stored. */
export function fingerprintOf(text: string): number {
  return [...text].reduce(
    (hash, letter) => (Math.imul(hash, 65_599) + letter.codePointAt(0)!) >>> 0,
    0,
  );
}
