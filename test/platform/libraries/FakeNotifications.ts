import { Emitter } from './Emitter';

/** expo-notifications. */
export class FakeNotifications {
  readonly AndroidImportance = { LOW: 4, DEFAULT: 5 };
  readonly SchedulableTriggerInputTypes = { DATE: 'date' };
  readonly waiting = new Map<string, any>();
  readonly shown = new Map<string, any>();
  readonly everShown: string[] = [];
  readonly channels = new Map<string, any>();
  private readonly categories = new Map<string, any[]>();
  private readonly responses = new Emitter();
  status = 'granted';

  showDue() {
    for (const request of this.waiting.values()) {
      if (request.trigger.date > Date.now()) continue;
      this.waiting.delete(request.identifier);
      this.show(request);
    }
  }

  tapAction(identifier: string) {
    const [action] = this.categories.get(this.shown.get(identifier).content.categoryIdentifier)!;
    this.responses.emit('response', { actionIdentifier: action.identifier });
  }

  scheduleNotificationAsync = async (request: any) => {
    const date = request.trigger?.date;
    if (!date) return this.show(request);
    if (Math.floor(date / 1000) * 1000 <= Date.now()) {
      throw new Error('time interval must be greater than 0');
    }
    this.waiting.set(request.identifier, request);
  };

  cancelScheduledNotificationAsync = async (id: string) => this.waiting.delete(id);
  dismissNotificationAsync = async (id: string) => this.shown.delete(id);
  setNotificationChannelAsync = async (id: string, channel: any) => this.channels.set(id, channel);
  setNotificationCategoryAsync = async (id: string, list: any[]) => this.categories.set(id, list);
  getPermissionsAsync = async () => ({ status: this.status });
  requestPermissionsAsync = this.getPermissionsAsync;
  setNotificationHandler = () => {};
  addNotificationResponseReceivedListener = (listener: any) =>
    this.responses.addListener('response', listener);

  private show(request: any) {
    this.shown.set(request.identifier, request);
    this.everShown.push(request.identifier);
  }
}
