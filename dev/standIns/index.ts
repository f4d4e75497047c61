import { connectToExpoSqlite } from '@/data/expoSqlite';
import { createClassifier } from '@/detection/classifier';
import type { Adapters } from '@/types/adapters';

import { clipStore } from './clipStore';
import { clock } from './clock';
import { device } from './device';
import { documents } from './documents';
import { microphone } from './microphone';
import { loadNetwork } from './networks';
import { notifier } from './notifier';
import { permissions } from './permissions';
import { chimePlayer, clipPlayer } from './players';
import { surfaces } from './surfaces';

export const browserAdapters: Adapters = {
  connect: connectToExpoSqlite,
  createClassifier: () => createClassifier(loadNetwork),
  loadMeter: () => loadNetwork('meter'),
  newId: () => crypto.randomUUID(),
  sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes.slice()),
  microphone,
  clock,
  clipStore,
  clipFormat: { mimeType: 'audio/wav', extension: 'wav' },
  clipPlayer,
  chimePlayer,
  notifier,
  permissions,
  surfaces,
  device,
  documents,
};
