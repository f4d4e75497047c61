import type { Database } from '@/data/database';
import type { Adapters } from '@/types/adapters';
import type { Stores } from '@/types/state';
import type { Listeners } from '@/utils/Listeners';

import type { ClipFolders } from './clipFolders';

/** What every service is built from. */
export interface ServiceContext extends Adapters {
  database: Database;
  stores: Stores;
  clipFolders: ClipFolders;
  /** Called whenever an ended night is added, changed or removed. */
  nightsChanged: Listeners;
}
