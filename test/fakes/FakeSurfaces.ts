import type { LiveStatus, SurfaceCommand, SystemSurfaces } from '@/types/adapters';
import type { WidgetSnapshot } from '@/types/records';

import { Listeners } from '@/utils/Listeners';

export class FakeSurfaces implements SystemSurfaces {
  liveStatus: LiveStatus | null = null;
  liveUpdates = 0;
  widget: WidgetSnapshot | null = null;
  readonly listeners = new Listeners();
  private readonly commands: SurfaceCommand[] = [];

  async showLiveStatus(status: LiveStatus) {
    this.liveStatus = status;
    this.liveUpdates++;
  }

  async endLiveStatus() {
    this.liveStatus = null;
  }

  async publishSnapshot(snapshot: WidgetSnapshot) {
    this.widget = snapshot;
  }

  async takeCommands() {
    return this.commands.splice(0);
  }

  onCommand(listener: () => void) {
    return this.listeners.add(listener);
  }

  issue(command: SurfaceCommand) {
    this.commands.push(command);
    this.listeners.call();
  }
}
