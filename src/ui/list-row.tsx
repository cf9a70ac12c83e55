import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { RowFrame, type RowFrameProps } from './row-frame';
import { SplitLine } from './split-line';
import { Text } from './text';
import type { ColorRole } from './theme/colors';
import { createStyles } from './theme/create-styles';

export type ListRowProps = RowFrameProps & {
  title: string;
  titleColor?: ColorRole;
  subtitle?: string | null;
  /** An IconBadge or an Avatar. */
  leading?: ReactNode;
  /** An Amount, a Badge or a control. */
  trailing?: ReactNode;
  /** Trailing secondary text, such as the current value of a setting. */
  value?: string;
  /** Trailing link text that names what `onPress` does. */
  actionLabel?: string;
  hasChevron?: boolean;
  /** Makes the row a radio button, with a check mark while true. */
  isSelected?: boolean;
  /** Badges or further lines below the subtitle. */
  children?: ReactNode;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  value,
  actionLabel,
  hasChevron = false,
  isSelected,
  children,
  ...frameProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const radioProps = isSelected !== undefined && ({ role: 'radio', 'aria-checked': isSelected } as const);
  const trailingText = value ?? actionLabel;
  const end = trailingText ? (
    <Text variant="label" weight={value ? 400 : 600} color={value ? 'textSecondary' : 'link'} align="right">
      {trailingText}
    </Text>
  ) : (
    trailing
  );
  return (
    <RowFrame {...radioProps} {...frameProps}>
      {leading}
      <SplitLine end={end} style={styles.body}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </SplitLine>
      {isSelected && <Icon icon={Check} color="link" />}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </RowFrame>
  );
}

const useStyles = createStyles(() => ({
  body: { flex: 1 },
  details: { alignItems: 'flex-start', gap: 2, marginTop: 2 },
}));
