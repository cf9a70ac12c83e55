import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Money } from '@/core/common/money';
import { Amount } from '@/ui/amount';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { SplitLine } from '@/ui/split-line';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';

const MESSAGE_STYLES = {
  error: { icon: CircleAlert, color: 'danger' },
  warning: { icon: CircleAlert, color: 'warning' },
  info: { icon: Info, color: 'textSecondary' },
} as const;

export type RowMessage = { tone: keyof typeof MESSAGE_STYLES; text: string };

export type RowCardProps = {
  rowNumber: number;
  /** Shown on one line, without the empty ones. */
  details: (string | null | undefined)[];
  amount?: Money;
  /** Shows a positive `amount` as money in. */
  isSigned?: boolean;
  messages: RowMessage[];
  /** The row's controls. */
  children?: ReactNode;
};

/** One row of a file, as an item of a virtualised list. */
export function RowCard({
  rowNumber,
  details,
  amount,
  isSigned,
  messages,
  children,
}: RowCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const subtitle = details.filter(Boolean).join(' · ');
  return (
    <Card style={styles.card}>
      <View>
        <SplitLine end={amount !== undefined && <Amount amount={amount} isSigned={isSigned} />}>
          <Text variant="bodyStrong">{t('import.preview.row', { rowNumber })}</Text>
        </SplitLine>
        {subtitle !== '' && (
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {messages.map(({ tone, text }, index) => (
        <View key={index} style={styles.message}>
          <View style={styles.messageIcon}>
            <Icon {...MESSAGE_STYLES[tone]} size={18} />
          </View>
          <Text variant="label" weight={400} color={MESSAGE_STYLES[tone].color} style={styles.messageText}>
            {text}
          </Text>
        </View>
      ))}
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, marginBottom: spacing.sm, paddingVertical: spacing.md },
  message: { flexDirection: 'row', gap: spacing.sm },
  messageIcon: { paddingTop: 1 },
  messageText: { flex: 1 },
}));
