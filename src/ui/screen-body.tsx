import { type ComponentRef, createContext, type ReactNode, use, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { createStyles } from './theme/create-styles';
import { SPACING } from './theme/metrics';
import { ToastOutlet } from './toast';

export type ViewInstance = ComponentRef<typeof View>;

/** Content padding for a list in a body with `isScrollable={false}`. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xl };

const ScrollIntoViewContext = createContext<((view: ViewInstance) => void) | null>(null);

/** Returns a function that scrolls the enclosing Screen or Sheet to `view`, or null if it does not scroll. */
export function useScrollIntoView(): ((view: ViewInstance) => void) | null {
  return use(ScrollIntoViewContext);
}

export function useIsInScrollingContent(): boolean {
  return useScrollIntoView() !== null;
}

export type ScreenBodyProps = {
  /** Stays between the header and the scrolling content. */
  toolbar?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Draws `footer` on the screen background, without a divider. */
  isFooterPlain?: boolean;
  /** Pass false for content that scrolls by itself. Such content gets no padding. */
  isScrollable?: boolean;
  children?: ReactNode;
};

type LayoutProps = {
  bottomInset: number;
  isActive: boolean;
  /** Takes the height of the content instead of the available height. */
  isContentSized?: boolean;
};

/** Must be inside a KeyboardAvoider. */
export function ScreenBody({
  toolbar,
  footer,
  isFooterPlain = false,
  isScrollable = true,
  bottomInset,
  isActive,
  isContentSized = false,
  children,
}: ScreenBodyProps & LayoutProps): ReactNode {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const needsFooterHeight = isScrollable && !isContentSized;
  const sizeStyle = isContentSized ? styles.contentSized : styles.fill;
  return (
    <>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={[sizeStyle, !footer && { marginBottom: bottomInset }]}>
        {isScrollable ? (
          <ScrollingContent footerHeight={footerHeight} isContentSized={isContentSized}>
            {children}
          </ScrollingContent>
        ) : (
          <ScrollIntoViewContext value={null}>{children}</ScrollIntoViewContext>
        )}
        {isActive && <ToastOutlet />}
      </View>
      {footer && (
        <View
          onLayout={
            needsFooterHeight ? (event) => setFooterHeight(event.nativeEvent.layout.height) : undefined
          }
          style={[
            styles.footer,
            !isFooterPlain && styles.raisedFooter,
            { paddingBottom: bottomInset + SPACING.md },
          ]}
        >
          {footer}
        </View>
      )}
    </>
  );
}

type ScrollingContentProps = { footerHeight: number; isContentSized: boolean; children: ReactNode };

function ScrollingContent({ footerHeight, isContentSized, children }: ScrollingContentProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [scrollIntoView] = useState(() => (view: ViewInstance) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(top - SPACING.xxl, 0) });
    });
  });
  const content = (
    <View ref={contentRef} collapsable={false} style={styles.content}>
      <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
    </View>
  );
  // KeyboardAwareScrollView always grows. Android's ScrollView keeps the focused input visible when it shrinks.
  if (isContentSized) {
    return (
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" style={styles.contentSized}>
        {content}
      </ScrollView>
    );
  }
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContainer}
    >
      {content}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  contentSized: { flexGrow: 0, flexShrink: 1 },
  toolbar: { gap: 10, paddingHorizontal: spacing.screen, paddingBottom: 10 },
  scrollContainer: { flexGrow: 1 },
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  raisedFooter: {
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
