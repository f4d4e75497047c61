import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import { createClassifier } from '@/detection/classifier';
import type { Adapters } from '@/types/adapters';

import { AudioSession } from './AudioSession';
import { createChimePlayer } from './chimePlayer';
import { createClipPlayer } from './clipPlayer';
import { clipStore } from './clipStore';
import { clock } from './clock';
import { connect } from './database';
import { device } from './device';
import { documents } from './documents';
import { createMicrophone } from './microphone';
import { loadNetwork } from './networks';
import { createNotifier } from './notifier';
import { createPermissions } from './permissions';
import { createSurfaces } from './surfaces';

export function createPhoneAdapters(): Adapters {
  const audioSession = new AudioSession();

  return {
    connect,
    createClassifier: () => createClassifier(loadNetwork),
    loadMeter: () => loadNetwork('meter'),
    newId: randomUUID,
    sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes.slice()),
    microphone: createMicrophone(audioSession),
    clock,
    clipStore,
    clipFormat: { mimeType: 'audio/mp4', extension: 'm4a' },
    clipPlayer: createClipPlayer(audioSession),
    chimePlayer: createChimePlayer(audioSession),
    notifier: createNotifier(),
    permissions: createPermissions(),
    surfaces: createSurfaces(),
    device,
    documents,
  };
}
