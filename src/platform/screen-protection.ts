import { requireOptionalNativeModule } from 'expo';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '@/core/common/devices/screen-protection';

const FULL_BLUR_INTENSITY = 1;

/** modules/app-privacy. It is absent in Expo Go, and on Android, where the lock screen covers dialogs. */
const appPrivacy = requireOptionalNativeModule<{ setAlertsHidden(isHidden: boolean): Promise<void> }>(
  'AppPrivacy',
);

let protectedActivityCount = 0;

function hideFromAppSwitcher(): Promise<void> {
  if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY);
  // Android can recreate the activity within one process, and the module ignores a key that it has seen.
  protectedActivityCount += 1;
  return preventScreenCaptureAsync(`activity-${protectedActivityCount}`);
}

export const deviceScreenProtection: ScreenProtection = {
  hideFromAppSwitcher,
  setDialogsHidden: async (isHidden) => appPrivacy?.setAlertsHidden(isHidden),
};
