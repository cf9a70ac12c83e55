import { StatusBar } from 'expo-status-bar';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Action, Button } from '@/ui/button';
import { Icon, type IconComponent } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';
import { MIN_TOUCH_SIZE } from '@/ui/theme/metrics';
import { useIsWindowTall } from '@/ui/use-is-window-tall';

export type LockLayoutProps = {
  icon?: IconComponent;
  title?: string;
  message?: string;
  /** Below the title. */
  children?: ReactNode;
  keypad?: ReactNode;
  action?: Action;
  /** Text buttons in one row at the bottom. */
  secondaryActions?: (Action | undefined)[];
};

export function LockLayout({
  icon = Sprout,
  title,
  message,
  children,
  keypad,
  action,
  secondaryActions = [],
}: LockLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTall = useIsWindowTall();
  const logoSize = isTall || !keypad ? 80 : 56;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.spaceAbove} />
        <View style={styles.heading}>
          <View style={[styles.logo, { width: logoSize, height: logoSize, borderRadius: logoSize * 0.3 }]}>
            <Icon icon={icon} size={logoSize * 0.55} color="onAccent" />
          </View>
          {title !== undefined && (
            <Text role="heading" variant="key" weight={700} color="onHeader" align="center">
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text color="onHeaderSecondary" align="center">
              {message}
            </Text>
          )}
          {children}
        </View>
        <View style={styles.spaceBelow} />
        {keypad}
        {action && <Button {...action} variant="accent" />}
        <View style={styles.secondaryActions}>
          {secondaryActions.map((item) => item && <Button {...item} key={item.label} variant="accentText" />)}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1, padding: spacing.screen },
  spaceAbove: { flexGrow: 2 },
  spaceBelow: { flexGrow: 3, minHeight: spacing.sm },
  heading: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.sm },
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    backgroundColor: colors.accent,
  },
  secondaryActions: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginTop: spacing.sm,
  },
}));
