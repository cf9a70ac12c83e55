import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isSameYear } from '@/core/common/calendar-date';
import type { ReconciliationRow } from '@/core/reconciliation/reconciliation-rows';
import { getTransactionTitle } from '@/features/transactions/transaction-row';
import { openTransaction } from '@/features/transactions/use-transaction-actions';
import { useToday } from '@/services/today';
import { Amount } from '@/ui/amount';
import { Divider, ListCard, type RowPosition } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { useFormatter } from '@/ui/locale';
import { SplitLine } from '@/ui/split-line';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';
import { Touchable } from '@/ui/touchable';

import { getCounterpartyName } from './reconciliation-text';

type TickRowProps = {
  row: ReconciliationRow;
  position: RowPosition;
  onToggle: (row: ReconciliationRow) => void;
};

export const TickRow = memo(function TickRow({ row, position, onToggle }: TickRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormatter();
  const isThisYear = isSameYear(row.date, useToday());
  const title = getTransactionTitle(t, row);
  const details = [
    isThisYear ? formatShortDate(row.date) : formatDate(row.date),
    getCounterpartyName(row, row.netAmount) ?? row.note,
    row.reference,
  ];
  return (
    <ListCard position={position}>
      <View style={styles.divider}>
        <Divider />
      </View>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={row.isCleared}
          onPress={() => onToggle(row)}
          style={styles.toggle}
        >
          <View style={[styles.box, row.isCleared && styles.checkedBox]}>
            {row.isCleared && <Icon icon={Check} size={18} color="onPrimary" />}
          </View>
          <View style={styles.body}>
            <SplitLine minStartWidth={96} end={<Amount amount={row.netAmount} isSigned />}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {title}
              </Text>
            </SplitLine>
            <Text variant="secondary" numberOfLines={2}>
              {details.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          size={18}
          color="textSecondary"
          label={t('reconciliation.draft.open', { title })}
          onPress={() => openTransaction(row.id)}
        />
      </View>
    </ListCard>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  divider: { paddingHorizontal: spacing.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.card,
    paddingVertical: 10,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.switchTrack,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  body: { flex: 1 },
}));
