import { customType } from 'drizzle-orm/sqlite-core';

import { NO_CORRECTIONS, type Corrections } from '@/types/recordings';

/** One damaged value must not fail the query for every row beside it. */
export function parseStored(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

// Drizzle's own blob type needs Node's Buffer.
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

export const jsonList = <Item>() =>
  customType<{ data: Item[]; driverData: string }>({
    dataType: () => 'text',
    toDriver: (list) => JSON.stringify(list),
    fromDriver(json) {
      const list = parseStored(json);
      return Array.isArray(list) ? list : [];
    },
  })();

/** Only what differs from no correction is stored. */
export const jsonCorrections = customType<{ data: Corrections; driverData: string }>({
  dataType: () => 'text',
  toDriver(corrections) {
    const made = Object.entries(corrections).filter(
      ([key, value]) =>
        JSON.stringify(value) !== JSON.stringify(NO_CORRECTIONS[key as keyof Corrections]),
    );
    return JSON.stringify(Object.fromEntries(made));
  },
  fromDriver: (json) =>
    json === '{}'
      ? NO_CORRECTIONS
      : { ...NO_CORRECTIONS, ...(parseStored(json) as Partial<Corrections>) },
});
