import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/core/common/calendar-date';
import type { Money } from '@/core/common/money';
import type { StatementRow } from '@/core/import/statement/preview-statement';
import type { TransactionView } from '@/core/ledger/transaction-views';
import { RowCard, type RowMessage } from '@/features/import/preview/row-card';
import { getTransactionTitle, TransactionBadge } from '@/features/transactions/transaction-row';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';

import { getCounterpartyName } from '../reconciliation-text';
import type { ClassificationLabel } from './use-classification-labels';

/** A match whose dates are further apart is pointed out. */
const CLOSE_MATCH_DAYS = 7;

type StatementRowCardProps = {
  row: StatementRow;
  label: ClassificationLabel;
  onClassify: () => void;
  onChangeMatch: (isMatchUndone: boolean) => void;
};

function listMessages(t: TFunction, { status, date, match }: StatementRow): RowMessage[] {
  if (status === 'imported' || status === 'beforeOpening')
    return [{ tone: 'info', text: t(`statement.preview.${status}`) }];
  if (!match) return [];
  if (status === 'new') return [{ tone: 'info', text: t('statement.preview.matchUndone') }];
  const count = countDaysBetween(match.date, date);
  return count > CLOSE_MATCH_DAYS
    ? [{ tone: 'warning', text: t('statement.preview.distant', { count }) }]
    : [];
}

type MatchRowProps = { match: TransactionView; netAmount: Money; onUndo: () => void };

function MatchRow({ match, netAmount, onUndo }: MatchRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  return (
    <ListRow
      leading={<TransactionBadge transaction={match} />}
      title={getTransactionTitle(t, match)}
      subtitle={[formatShortDate(match.date), getCounterpartyName(match, netAmount)]
        .filter(Boolean)
        .join(' · ')}
      trailing={<Button variant="secondary" label={t('statement.preview.undoMatch')} onPress={onUndo} />}
    />
  );
}

export function StatementRowCard({
  row,
  label,
  onClassify,
  onChangeMatch,
}: StatementRowCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { status, match } = row;
  return (
    <RowCard
      rowNumber={row.rowNumber}
      details={[formatDate(row.date), row.narration]}
      amount={row.netAmount}
      isSigned
      messages={listMessages(t, row)}
    >
      {status === 'matched' && match && (
        <>
          <Divider />
          <MatchRow match={match} netAmount={row.netAmount} onUndo={() => onChangeMatch(true)} />
        </>
      )}
      {status === 'new' && (
        <>
          <Divider />
          <ListRow {...label} actionLabel={t('common.change')} onPress={onClassify} />
          {match && (
            <Button
              variant="secondary"
              label={t('statement.preview.redoMatch')}
              onPress={() => onChangeMatch(false)}
            />
          )}
        </>
      )}
    </RowCard>
  );
}
