import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** An edit that shows at once. Once released it follows what is stored again, whoever changes that. */
export function useDraft<T extends NonNullable<unknown>>(stored: T) {
  const client = useQueryClient();
  const [draft, set] = useState<T | null>(null);

  /** Waits for the reads that a save set off, so that the old value never flashes back. */
  async function release(saved: T): Promise<void> {
    await client.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
    set((latest) => (latest === saved ? null : latest));
  }

  return { value: draft ?? stored, set, release };
}
