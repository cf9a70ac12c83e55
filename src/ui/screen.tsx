import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoider } from './keyboard-avoider';
import { goBack } from './navigation';
import { ScreenBody, type ScreenBodyProps } from './screen-body';
import { ScreenHeader } from './screen-header';
import { createStyles } from './theme/create-styles';
import { useBackPress } from './use-back-press';

const NAVIGATION_BUTTONS = { stack: 'back', modal: 'close', tab: undefined } as const;

export type ScreenProps = ScreenBodyProps & {
  /** `stack` has Back, `modal` has Close, `tab` has a large title above the tab bar. */
  variant?: keyof typeof NAVIGATION_BUTTONS;
  title?: string;
  subtitle?: string;
  headerRight?: ReactNode;
  /** Replaces the navigation of the Back or Close button, and of Android's Back. */
  onBack?: () => void;
  /** Omits the header and the top inset, for content that starts with the `header` colour. */
  isEdgeToEdge?: boolean;
};

export function Screen(props: ScreenProps): ReactNode {
  return <ScreenFrame {...props} isFocused={useIsFocused()} />;
}

/** A Screen that is rendered outside the router, such as the database error screen. */
export function StandaloneScreen(props: ScreenProps): ReactNode {
  return <ScreenFrame {...props} isFocused />;
}

function ScreenFrame({
  isFocused,
  variant = 'stack',
  title,
  subtitle,
  headerRight,
  onBack,
  isEdgeToEdge = false,
  ...bodyProps
}: ScreenProps & { isFocused: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = variant === 'tab' ? 0 : insets.bottom;
  useBackPress(isFocused ? onBack : undefined);
  return (
    <SafeAreaView edges={isEdgeToEdge ? ['left', 'right'] : ['top', 'left', 'right']} style={styles.screen}>
      {!isEdgeToEdge && (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          isLarge={variant === 'tab'}
          navigationButton={NAVIGATION_BUTTONS[variant]}
          onNavigate={onBack ?? goBack}
          right={headerRight}
        />
      )}
      <KeyboardAvoider bottomInset={bottomInset} enabled={isFocused}>
        <ScreenBody {...bodyProps} bottomInset={bottomInset} isActive={isFocused} />
      </KeyboardAvoider>
      {isEdgeToEdge && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
      {isEdgeToEdge && isFocused && <StatusBar style="light" />}
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.header },
}));
