import { Platform } from 'react-native';

import { NightWatch } from '@/modules/night-watch';
import type { SurfaceCommand, SystemSurfaces } from '@/types/adapters';
import { scoreCard, statusCard } from '@/widgets/cards';
import { redrawScoreWidgets } from '@/widgets/homeScreen';

import { isActive, onForeground } from './appState';
import { LiveActivity, onStopNoticeAction } from './LiveActivity';

export function createSurfaces(): SystemSurfaces {
  // Android's live status is the microphone service's notification, and ends with it.
  const liveActivity = Platform.OS === 'ios' ? new LiveActivity() : null;
  const listeners = new Set<() => void>();
  const announce = () => listeners.forEach((listener) => listener());
  let waiting: SurfaceCommand[] = [];

  NightWatch.addListener('command', announce);
  onForeground(announce);
  onStopNoticeAction(() => {
    waiting.push({ name: 'stop', issuedAtMs: Date.now() });
    announce();
  });

  return {
    async showLiveStatus(status) {
      const card = JSON.stringify(statusCard(status));
      await (liveActivity ? liveActivity.show(card) : NightWatch.showStatus(card));
    },

    endLiveStatus: async () => liveActivity?.end(),

    async publishSnapshot(snapshot) {
      const card = scoreCard(snapshot);
      await NightWatch.saveScore(JSON.stringify(card));
      if (Platform.OS === 'android') await redrawScoreWidgets(card);
    },

    async takeCommands() {
      const stored: SurfaceCommand[] = JSON.parse(await NightWatch.takeCommands());
      const commands = [...waiting, ...stored].sort((a, b) => a.issuedAtMs - b.issuedAtMs);
      // A Start can overtake the app that it is opening, and the microphone opens only in front.
      waiting = isActive() ? [] : commands.filter(({ name }) => name === 'start');
      return commands.filter((command) => !waiting.includes(command));
    },

    onCommand(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
