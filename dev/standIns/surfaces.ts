import { i18n } from '@/i18n';
import type { SurfaceCommand, SystemSurfaces } from '@/types/adapters';

import { changePhone, phone, phoneTimeMs } from './phone';

export const surfaces: SystemSurfaces = {
  showLiveStatus: async (liveStatus) => changePhone({ liveStatus }),
  endLiveStatus: async () => changePhone({ liveStatus: null }),
  publishSnapshot: async (snapshot) => changePhone({ snapshot, language: i18n.language }),
  async takeCommands() {
    const taken = phone.getState().commands;
    changePhone(({ commands }) => ({ commands: commands.slice(taken.length) }));
    return taken;
  },
  onCommand: (listener) => phone.subscribe(({ commands }) => commands.length > 0 && listener()),
};

/** What a system button does: the command waits in storage until the app takes it. */
export function sendCommand(name: SurfaceCommand['name']): void {
  changePhone(({ commands }) => ({ commands: [...commands, { name, issuedAtMs: phoneTimeMs() }] }));
}
