import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';
import { requestPermissionsAsync } from 'expo-notifications';

import type { Permissions } from '@/types/adapters';

export function createPermissions(): Permissions {
  let justRefused = false;

  return {
    async microphone() {
      const { status, canAskAgain } = await getRecordingPermissionsAsync();
      // Android also says "denied" once an "Only this time" has run out, and expects a new question.
      return status === 'denied' && canAskAgain && !justRefused ? 'undetermined' : status;
    },

    async requestMicrophone() {
      const { status } = await requestRecordingPermissionsAsync();
      justRefused = status === 'denied';
      return status;
    },

    async requestNotifications() {
      const ios = { allowAlert: true, allowSound: true, allowBadge: false };
      return (await requestPermissionsAsync({ ios })).status;
    },

    openSettings,
  };
}
