import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

import { connectToExpoSqlite } from '@/data/expoSqlite';
import { NightWatch } from '@/modules/night-watch';
import type { SqlConnection } from '@/types/adapters';

import { clipsFolder } from './clipStore';

/** Nothing is stored until it is safe from iCloud. Android's manifest rules backups out. */
export async function connect(): Promise<SqlConnection> {
  if (Platform.OS === 'ios') {
    NightWatch.excludeFromBackup(new Directory(`file://${defaultDatabaseDirectory}`).uri);
    NightWatch.excludeFromBackup(clipsFolder().uri);
  }
  return connectToExpoSqlite();
}
