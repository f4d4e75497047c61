// Exponential Golomb codes: a value under 2 ** usualBits takes one bit more than that, and each
// doubling two more. A checksum of the values closes the run.

const CHECK_MODULUS = 65_521;
const CHECK_BITS = 16;
const MAX_VALUE_BITS = 24;

export class BitWriter {
  private readonly bytes: number[] = [];
  private pending = 0;
  private pendingBits = 0;
  private check = 0;

  /** The value is rounded, and below zero counts as zero. */
  write(value: number, usualBits: number): void {
    const whole = value > 0 ? (value + 0.5) | 0 : 0;
    const code = whole + (1 << usualBits);
    const bits = whole >> usualBits === 0 ? usualBits + 1 : 32 - Math.clz32(code);
    if (bits > MAX_VALUE_BITS) throw new RangeError(`${value} is too large to pack.`);
    if (bits > usualBits + 1) this.put(0, bits - usualBits - 1);
    this.put(code, bits);
    this.check = (this.check * 31 + whole + 1) % CHECK_MODULUS;
  }

  finish(): number[] {
    this.put(this.check, CHECK_BITS);
    this.put(0, 7);
    return this.bytes;
  }

  private put(code: number, bits: number): void {
    const pending = (this.pending << bits) | code;
    let left = this.pendingBits + bits;
    while (left >= 8) this.bytes.push((pending >> (left -= 8)) & 0xff);
    this.pending = pending & ((1 << left) - 1);
    this.pendingBits = left;
  }
}

export class BitReader {
  private position = 0;
  private pending = 0;
  private pendingBits = 0;
  private check = 0;

  constructor(private readonly bytes: Uint8Array) {}

  read(usualBits: number): number {
    let bits = usualBits;
    while (this.take(1) === 0) {
      if (++bits >= MAX_VALUE_BITS) throw new Error('A packed number is too large.');
    }
    const value = ((1 << bits) | this.take(bits)) - (1 << usualBits);
    this.check = (this.check * 31 + value + 1) % CHECK_MODULUS;
    return value;
  }

  finish(): void {
    if (this.take(CHECK_BITS) !== this.check || this.position !== this.bytes.length) {
      throw new Error('Packed numbers do not match their checksum.');
    }
  }

  private take(bits: number): number {
    while (this.pendingBits < bits) {
      const byte = this.bytes[this.position++];
      if (byte === undefined) throw new Error('Packed numbers end too early.');
      this.pending = (this.pending << 8) | byte;
      this.pendingBits += 8;
    }
    const taken = this.pending >> (this.pendingBits -= bits);
    this.pending &= (1 << this.pendingBits) - 1;
    return taken;
  }
}
