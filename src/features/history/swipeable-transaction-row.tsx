import Ban from 'lucide-react-native/icons/ban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryRow } from '@/core/ledger/history';
import { TransactionRow } from '@/features/transactions/transaction-row';
import { openTransaction } from '@/features/transactions/use-transaction-actions';
import { ListCard, type RowPosition } from '@/ui/card';
import { SwipeAction } from '@/ui/swipe-action';

type SwipeableTransactionRowProps = {
  row: HistoryRow;
  position: RowPosition;
  /** Voids an active row and restores a void one. */
  onSwipe: (row: HistoryRow) => void;
};

export const SwipeableTransactionRow = memo(function SwipeableTransactionRow(
  props: SwipeableTransactionRowProps,
): ReactNode {
  const { row, position, onSwipe } = props;
  const { t } = useTranslation();
  const isVoid = row.status === 'void';
  const actionLabel = t(isVoid ? 'transactions.restore.action' : 'transactions.void.action');
  return (
    <ListCard position={position}>
      <SwipeAction
        itemKey={row.id}
        label={actionLabel}
        icon={isVoid ? RotateCcw : Ban}
        color={isVoid ? 'primary' : 'danger'}
        onSwipe={() => onSwipe(row)}
      >
        <TransactionRow
          transaction={row}
          transferAmount={row.netAmount}
          onPress={() => openTransaction(row.id)}
          accessibilityActions={[{ name: 'swipe', label: actionLabel }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'swipe' && onSwipe(row)}
        />
      </SwipeAction>
    </ListCard>
  );
});
