import * as Haptics from 'expo-haptics';

import { attempt } from '@/utils/attempt';

export const haptics = {
  select: () => void attempt(Haptics.selectionAsync),
  tap: () => void attempt(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: () =>
    void attempt(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
