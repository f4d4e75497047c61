import type { SqlValue } from '@/types/adapters';
import type { NetworkName } from '@/types/classifier';

import type { Natives } from './playNight';

// The Hermes command line has no LiteRT and no SQLite, so their answers are taped on Node.

/** Two bytes a character, which Hermes loads without parsing. */
type Bytes = string;
type TapedValue = Exclude<SqlValue, Uint8Array> | number[];

export interface Tape {
  outputs: Partial<Record<NetworkName, Bytes[]>>;
  /** By statement. */
  rows: Record<string, TapedValue[][][]>;
}

export function toBytes(values: Float32Array): Bytes {
  return String.fromCharCode(...new Uint16Array(values.slice().buffer));
}

export function toValues(bytes: Bytes): Float32Array {
  const pairs = new Uint16Array(bytes.length);
  for (let i = 0, n = bytes.length; i < n; i++) pairs[i] = bytes.charCodeAt(i);
  return new Float32Array(pairs.buffer);
}

export function taping(natives: Natives, tape: Tape): Natives {
  return {
    ...natives,
    async loadNetwork(name) {
      const network = await natives.loadNetwork(name);
      const outputs = (tape.outputs[name] ??= []);
      return async (input) => {
        const output = await network(input);
        outputs.push(toBytes(output));
        return output;
      };
    },
    async query(sql, params) {
      const rows = await natives.query(sql, params);
      const taped = rows.map((row) =>
        row.map((each) => (each instanceof Uint8Array ? [...each] : each)),
      );
      (tape.rows[sql] ??= []).push(taped);
      return rows;
    },
  };
}

function inTurn<T>(answers: T[] = []): () => T {
  let next = 0;
  return () => answers[Math.min(next++, answers.length - 1)]!;
}

export function replaying({ outputs, rows }: Tape): Omit<Natives, 'nextBuffer'> {
  const nextOutput = new Map(
    Object.entries(outputs).map(([name, all]) => [name, inTurn(all.map(toValues))]),
  );
  const nextRows = new Map(Object.entries(rows).map(([sql, all]) => [sql, inTurn(all)]));
  return {
    async loadNetwork(name) {
      const next = nextOutput.get(name)!;
      return () => new Float32Array(next().buffer);
    },
    query: async (sql) =>
      nextRows.get(sql)!().map((row) =>
        row.map((each) => (Array.isArray(each) ? Uint8Array.from(each) : each)),
      ),
  };
}
