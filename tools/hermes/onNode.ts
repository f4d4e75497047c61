import initSqlJs from 'sql.js';

import { loadNetwork } from '@/tools/cli/networks';
import { chunksOf, type Scene, snore } from '@/tools/simulation/sounds';

import type { Job } from './onHermes';
import { type Natives, playNight } from './playNight';
import { type Tape, taping, toBytes } from './tape';

/** Plays a night with the real graphs and SQLite. The job lets Hermes play the same night. */
export async function playOnNode(scene: Scene) {
  const sqlite = new (await initSqlJs()).Database();
  const seconds = Math.round(scene.seconds);
  const chunks = chunksOf({ ...scene, seconds });
  const natives: Natives = {
    loadNetwork,
    query: async (sql, params) => sqlite.exec(sql, params)[0]?.values ?? [],
    nextBuffer: () => chunks.next().value?.slice().buffer,
  };
  const tape: Tape = { outputs: {}, rows: {} };
  const stored = await playNight(taping(natives, tape));
  const job: Job = { tape, seconds, sound: toBytes(snore(1)) };
  return { stored, job };
}
