import type { ClipPlayer } from '@/types/adapters';

import type { AudioSession } from './AudioSession';
import { clipFile } from './clipStore';
import { playOnce, type Sound } from './playOnce';

export function createClipPlayer(session: AudioSession): ClipPlayer {
  let sound: Sound | null = null;
  let turn = 0;

  function stop(): void {
    turn++;
    sound?.stop();
    sound = null;
  }

  return {
    async play(path, fromSec, listener) {
      stop();
      const myTurn = turn;
      await session.prepare();
      if (turn !== myTurn) return;
      sound = playOnce({ uri: clipFile(path).uri }, fromSec, listener);
      await sound.begun;
    },
    stop,
  };
}
