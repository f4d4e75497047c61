import { Platform } from 'react-native';

import { nextOccurrence } from '@/utils/timeOfDay';

import { Emitter } from './Emitter';

const dueAt = ({ type, timestamp, hour, minute }: any) =>
  type === 'daily' ? nextOccurrence(`${hour}:${minute}`, Date.now()) : timestamp;

/** The native modules of expo-notifications, as one. */
export class FakeNotifications extends Emitter {
  readonly waiting = new Map<string, any>();
  readonly shown = new Map<string, any>();
  readonly everShown: string[] = [];
  readonly channels = new Map<string, any>();
  private readonly categories = new Map<string, any[]>();
  status = 'granted';
  askedFor: unknown;

  showDue() {
    for (const request of this.waiting.values()) {
      if (request.dueAtMs > Date.now()) continue;
      if (request.trigger.type === 'daily') request.dueAtMs = dueAt(request.trigger);
      else this.waiting.delete(request.identifier);
      this.show(request);
    }
  }

  tapAction(identifier: string) {
    const request = this.shown.get(identifier);
    const [action] = this.categories.get(request.content.categoryIdentifier)!;
    const response = { actionIdentifier: action.identifier, notification: { request } };
    this.emit('onDidReceiveNotificationResponse', response);
  }

  async scheduleNotificationAsync(identifier: string, content: object, trigger: any) {
    const request = { identifier, content, trigger, dueAtMs: trigger && dueAt(trigger) };
    if (!request.dueAtMs) return this.show(request);
    if (Platform.OS === 'ios' && Math.floor(request.dueAtMs / 1000) * 1000 <= Date.now()) {
      throw new Error('time interval must be greater than 0');
    }
    this.waiting.set(identifier, request);
  }

  async requestPermissionsAsync(askedFor: unknown) {
    Object.assign(this, { askedFor, status: 'granted' });
    return this.getPermissionsAsync();
  }

  getPermissionsAsync = async () => ({ status: this.status });
  getAllScheduledNotificationsAsync = async () => [...this.waiting.values()];
  getPresentedNotificationsAsync = async () =>
    [...this.shown.values()].map((request) => ({ request }));
  cancelScheduledNotificationAsync = async (id: string) => this.waiting.delete(id);
  dismissNotificationAsync = async (id: string) => this.shown.delete(id);
  setNotificationChannelAsync = async (id: string, channel: any) => this.channels.set(id, channel);
  setNotificationCategoryAsync = async (id: string, list: any[]) => this.categories.set(id, list);

  private show(request: any) {
    this.shown.set(request.identifier, request);
    this.everShown.push(request.identifier);
  }
}
