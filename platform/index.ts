import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import { createRhythmClassifier } from '@/detection/rhythmClassifier';
import type { Adapters } from '@/types/adapters';
import type { SoundModel } from '@/types/detection';

import { AudioSession } from './AudioSession';
import { clipStore } from './clipStore';
import { clock } from './clock';
import { connect } from './database';
import { device } from './device';
import { documents } from './documents';
import { createMicrophone } from './microphone';
import { createNotifier } from './notifier';
import { createPermissions } from './permissions';
import { createChimePlayer, createClipPlayer } from './players';
import { loadSoundModel } from './soundModel';
import { createSurfaces } from './surfaces';

export function createPhoneAdapters(): Adapters {
  const audioSession = new AudioSession();
  let model: SoundModel | undefined;

  return {
    connect,
    createClassifier: async () => createRhythmClassifier((model ??= await loadSoundModel())),
    newId: randomUUID,
    sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes.slice()),
    microphone: createMicrophone(audioSession),
    clock,
    clipStore,
    clipPlayer: createClipPlayer(audioSession),
    chimePlayer: createChimePlayer(audioSession),
    notifier: createNotifier(),
    permissions: createPermissions(),
    surfaces: createSurfaces(),
    device,
    documents,
  };
}
