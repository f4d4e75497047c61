import type { Database } from '@/data/database';
import type { Adapters } from '@/types/adapters';
import type { Stores } from '@/types/state';

import type { ClipFolders } from './clipFolders';

/** What every service is built from. */
export interface ServiceContext extends Adapters {
  database: Database;
  stores: Stores;
  clipFolders: ClipFolders;
}

/** Tells the screens and the widget that the stored nights are no longer as they last read them. */
export function announceNightsChanged(stores: Stores): void {
  stores.nights.setState(({ revision }) => ({ revision: revision + 1 }));
}
