import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

function ignoreBackPress(): void {}

/**
 * Shows `children` above every screen, native modal and sheet. On Android, the newest modal is on top and
 * receives Back. iOS refuses to present a modal beside an open one, so there it is a view of the window.
 */
export function LockWindow({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);

  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={ignoreBackPress}>
      {children}
    </Modal>
  );
}
