import Ban from 'lucide-react-native/icons/ban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { HistoryRow } from '@/core/ledger/history';
import { TransactionRow } from '@/features/transactions/transaction-row';
import { openTransaction } from '@/features/transactions/use-transaction-actions';
import { ListCard, type RowPosition } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';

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
  const styles = useStyles();
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The icon and label are native views, which most rows never show.
  const [hasBeenDragged, setHasBeenDragged] = useState(false);
  const isVoid = row.status === 'void';
  const actionLabel = t(isVoid ? 'transactions.restore.action' : 'transactions.void.action');
  const color = isVoid ? 'primary' : 'danger';

  function renderAction(): ReactNode {
    return (
      <View aria-hidden style={[styles.action, isVoid && styles.restoreAction]}>
        {hasBeenDragged && (
          <>
            <Icon icon={isVoid ? RotateCcw : Ban} color={color} />
            <Text variant="badge" color={color} align="center">
              {actionLabel}
            </Text>
          </>
        )}
      </View>
    );
  }

  // The row never stays open, because the list recycles it for other transactions.
  function completeSwipe(): void {
    swipeableRef.current?.close();
    onSwipe(row);
  }

  return (
    <ListCard position={position}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        rightThreshold={72}
        renderRightActions={renderAction}
        onSwipeableOpenStartDrag={() => setHasBeenDragged(true)}
        onSwipeableOpen={completeSwipe}
      >
        <TransactionRow
          transaction={row}
          transferAmount={row.netAmount}
          onPress={() => openTransaction(row.id)}
          accessibilityActions={[{ name: 'swipe', label: actionLabel }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'swipe' && onSwipe(row)}
        />
      </Swipeable>
    </ListCard>
  );
});

const useStyles = createStyles(({ colors }) => ({
  action: {
    width: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.dangerSurface,
  },
  restoreAction: { backgroundColor: colors.primarySurface },
}));
