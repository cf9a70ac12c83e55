import { requireOptionalNativeModule } from 'expo';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '@/core/common/devices/screen-protection';

const FULL_BLUR_INTENSITY = 1;

/** modules/app-privacy. It is absent in Expo Go, and on Android, where the lock screen covers dialogs. */
const appPrivacy = requireOptionalNativeModule<{ setAlertsHidden(isHidden: boolean): Promise<void> }>(
  'AppPrivacy',
);

export const deviceScreenProtection: ScreenProtection = {
  hideFromAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),
  setDialogsHidden: async (isHidden) => appPrivacy?.setAlertsHidden(isHidden),
};
