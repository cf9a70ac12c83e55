import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBackPress` is defined, it replaces the default action of Android's Back. */
export function useBackPress(onBackPress: (() => void) | undefined): void {
  const isEnabled = Platform.OS === 'android' && onBackPress !== undefined;
  const handleBackPress = useEffectEvent(() => {
    onBackPress?.();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isEnabled]);
}
