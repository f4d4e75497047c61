import type { Permissions, PermissionState } from '@/types/adapters';

import { closeStream, openRawStream } from './liveSound';
import { isRoomSynthesised } from './microphone';
import { changePhone, phone } from './phone';

async function askBrowser(): Promise<PermissionState> {
  try {
    closeStream(await openRawStream());
  } catch (error) {
    // A missing or broken microphone is no refusal. Start reports it.
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
  }
  return 'granted';
}

export const permissions: Permissions = {
  async microphone() {
    const { microphone } = phone.getState();
    if (isRoomSynthesised()) return microphone;
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'denied' ? state : microphone;
  },

  async requestMicrophone() {
    const { microphone, quietRoom, answer } = phone.getState();
    if (microphone === 'undetermined') {
      changePhone({ microphone: quietRoom || answer === 'denied' ? answer : await askBrowser() });
    }
    return phone.getState().microphone;
  },

  async requestNotifications() {
    const { notifications, answer } = phone.getState();
    if (notifications === 'undetermined') changePhone({ notifications: answer });
    return phone.getState().notifications;
  },

  async openSettings() {
    if (window.confirm('Phone Settings: allow the microphone and notifications?')) {
      changePhone({ microphone: 'granted', notifications: 'granted' });
    }
  },
};
