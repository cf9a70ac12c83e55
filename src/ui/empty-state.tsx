import SearchX from 'lucide-react-native/icons/search-x';
import Sprout from 'lucide-react-native/icons/sprout';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Action, Button } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles } from './theme/create-styles';

const ICON_COLORS = { accent: 'onAccent', neutral: 'textSecondary', warning: 'warning' } as const;

type EmptyStateProps = {
  icon?: IconComponent;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  tone?: keyof typeof ICON_COLORS;
  /** Omits the illustration and the vertical padding, so that `action` fits below other content. */
  isCompact?: boolean;
};

export function EmptyState({
  icon = Sprout,
  title,
  message,
  action,
  secondaryAction,
  tone = 'accent',
  isCompact = false,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {!isCompact && (
        <View style={styles.illustration}>
          <View style={[styles.outerCircle, styles[tone]]} />
          <View style={[styles.innerCircle, styles[tone]]}>
            <Icon icon={icon} size={40} color={ICON_COLORS[tone]} />
          </View>
        </View>
      )}
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {action && <Button {...action} variant={tone === 'neutral' ? 'secondary' : 'primary'} />}
        {secondaryAction && <Button {...secondaryAction} variant="text" />}
      </View>
    </View>
  );
}

export function NoMatchState({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="neutral"
      icon={SearchX}
      title={t('common.noMatch.title')}
      message={t('common.noMatch.message')}
      action={{ label: t('common.clearFilters'), onPress: onClear }}
    />
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="warning"
      icon={TriangleAlert}
      title={t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  container: { gap: spacing.xs, paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  compact: { paddingVertical: 0 },
  illustration: {
    width: 120,
    height: 120,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  outerCircle: { position: 'absolute', inset: 0, borderRadius: radius.pill, opacity: 0.28 },
  innerCircle: {
    width: 84,
    height: 84,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  accent: { backgroundColor: colors.accent },
  neutral: { backgroundColor: colors.surfaceMuted },
  warning: { backgroundColor: colors.warningSurface },
  actions: { marginTop: spacing.lg, gap: spacing.xs },
}));
