import type { TFunction } from 'i18next';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Money } from '@/core/common/money';
import type { TransactionView } from '@/core/ledger/transaction-views';
import { Amount, type AmountProps } from '@/ui/amount';
import { Badge } from '@/ui/badge';
import { CategoryBadge } from '@/ui/category-badge';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import type { RowFrameProps } from '@/ui/row-frame';
import { Row } from '@/ui/stack';

type TransactionProps = { transaction: TransactionView };

export function getTransactionTitle(t: TFunction, { categoryName }: TransactionView): string {
  return categoryName ?? t('transactions.types.transfer');
}

function getSubtitle({ accountName, toAccountName, personName, note }: TransactionView): string {
  if (toAccountName) return `${accountName} → ${toAccountName}`;
  const description = personName ?? note?.split('\n')[0]?.slice(0, 60);
  return description ? `${description} · ${accountName}` : accountName;
}

export function TransactionBadge({ transaction, size }: TransactionProps & { size?: number }): ReactNode {
  if (transaction.type === 'transfer') return <IconBadge icon={ArrowLeftRight} size={size} />;
  return <CategoryBadge icon={transaction.categoryIcon} colour={transaction.categoryColour} size={size} />;
}

type TransactionAmountProps = TransactionProps &
  Pick<AmountProps, 'size'> & {
    /** The signed amount of a transfer, as seen from one of its accounts. Zero leaves it unsigned. */
    transferAmount?: Money;
  };

export function TransactionAmount({
  transaction,
  transferAmount = 0,
  size,
}: TransactionAmountProps): ReactNode {
  const { type, amount, status } = transaction;
  const signedAmounts = { income: amount, expense: -amount, investment: -amount, transfer: transferAmount };
  const signedAmount = signedAmounts[type];
  const isVoid = status === 'void';
  return (
    <Amount
      amount={signedAmount || amount}
      size={size}
      isSigned={signedAmount !== 0}
      isStruckThrough={isVoid}
      color={isVoid ? 'textSecondary' : undefined}
    />
  );
}

type TransactionRowProps = TransactionProps &
  RowFrameProps &
  Pick<TransactionAmountProps, 'transferAmount'> & {
    hasBadges?: boolean;
    /** Replaces the status badges. */
    children?: ReactNode;
  };

export function TransactionRow({
  transaction,
  transferAmount,
  hasBadges = true,
  children,
  ...frameProps
}: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const isVoid = transaction.status === 'void';
  const isSuspected = transaction.duplicateFlag === 'suspected';
  const badges = hasBadges && (isVoid || isSuspected || transaction.isBeforeOpening) && (
    <Row gap="xs" isWrapping>
      {isVoid && <Badge label={t('transactions.voidBadge')} tint="rose" />}
      {isSuspected && <Badge label={t('transactions.duplicateFlags.suspected')} tint="amber" />}
      {transaction.isBeforeOpening && <Badge label={t('transactions.beforeOpeningBadge')} />}
    </Row>
  );
  return (
    <ListRow
      {...frameProps}
      leading={<TransactionBadge transaction={transaction} />}
      title={getTransactionTitle(t, transaction)}
      subtitle={getSubtitle(transaction)}
      trailing={<TransactionAmount transaction={transaction} transferAmount={transferAmount} />}
    >
      {children ?? badges}
    </ListRow>
  );
}
