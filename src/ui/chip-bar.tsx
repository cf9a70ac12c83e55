import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createStyles } from './theme/create-styles';

/** One line of chips that scrolls horizontally from screen edge to screen edge. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
}));
