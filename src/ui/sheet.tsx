import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Concealable } from './concealable';
import { KeyboardAvoider } from './keyboard-avoider';
import { ScreenBody, type ScreenBodyProps } from './screen-body';
import { ScreenHeader } from './screen-header';
import { createStyles } from './theme/create-styles';
import { SPACING } from './theme/metrics';
import { useTheme } from './theme/theme';

export type SheetProps = ScreenBodyProps & {
  title: string;
  subtitle?: string;
  headerRight?: ReactNode;
  onClose: () => void;
};

/** A page sheet on iOS and a bottom sheet elsewhere, open while it is mounted. */
export function Sheet({ title, subtitle, headerRight, onClose, ...bodyProps }: SheetProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isPageSheet = Platform.OS === 'ios';
  const isContentSized = !isPageSheet && bodyProps.isScrollable !== false;

  const content = (
    <>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        navigationButton="close"
        onNavigate={onClose}
        right={headerRight}
      />
      <ScreenBody {...bodyProps} bottomInset={insets.bottom} isActive isContentSized={isContentSized} />
    </>
  );

  if (isPageSheet) {
    return (
      <Modal
        presentationStyle="pageSheet"
        backdropColor={colors.background}
        animationType={isMotionReduced ? 'fade' : 'slide'}
        onRequestClose={onClose}
      >
        <Concealable>
          <KeyboardAvoider automaticOffset bottomInset={insets.bottom} style={styles.pageSheet}>
            {content}
          </KeyboardAvoider>
        </Concealable>
      </Modal>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Concealable>
        <KeyboardAvoider
          bottomInset={insets.bottom}
          style={[styles.scrim, { paddingTop: insets.top + SPACING.xl }]}
        >
          <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.backdrop} />
          <View style={[styles.bottomSheet, !isContentSized && styles.fullHeight]}>{content}</View>
        </KeyboardAvoider>
      </Concealable>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  pageSheet: { paddingTop: spacing.sm },
  scrim: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  backdrop: { position: 'absolute', inset: 0 },
  bottomSheet: {
    flexShrink: 1,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  fullHeight: { flex: 1 },
}));
