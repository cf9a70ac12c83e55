import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/core/common/devices/haptics';

/** A device without a vibrator rejects the call, which must not fail the action that it accompanies. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const deviceHaptics: Haptics = {
  notifySuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
  notifyError: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Error)),
  notifySelection: () => ignoreRejection(selectionAsync()),
};
