import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { createStyles } from './theme/create-styles';
import { COMPACT_MAX_FONT_SCALE } from './theme/metrics';

type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  isLarge?: boolean;
  navigationButton?: 'back' | 'close';
  onNavigate: () => void;
  right?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  isLarge = false,
  navigationButton,
  onNavigate,
  right,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      style={[
        styles.header,
        navigationButton && styles.headerWithButton,
        subtitle !== undefined && styles.headerWithSubtitle,
      ]}
    >
      {navigationButton && (
        <IconButton
          icon={navigationButton === 'back' ? ArrowLeft : X}
          label={t(`common.${navigationButton}`)}
          onPress={onNavigate}
        />
      )}
      <View style={styles.titles}>
        {title !== undefined && (
          <Text
            role="heading"
            variant={isLarge ? 'title' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
      </View>
      {right && <View style={styles.right}>{right}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  headerWithButton: { paddingLeft: spacing.xs },
  headerWithSubtitle: { paddingBottom: spacing.sm },
  titles: { flex: 1, paddingVertical: spacing.xs },
  right: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: spacing.sm },
}));
