import { saveSettings } from '@/data/settings';
import type { Settings } from '@/types/settings';

import type { ServiceContext } from './context';

export function createSettings({ database, stores }: ServiceContext) {
  return {
    /** Rejects, changing nothing, if the change cannot be saved. */
    async update(change: Partial<Settings>): Promise<void> {
      await database.write((db) => saveSettings(db, change));
      stores.settings.setState(change);
    },
  };
}
