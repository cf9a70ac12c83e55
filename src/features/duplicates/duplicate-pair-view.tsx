import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DuplicatePair } from '@/core/ledger/duplicate-review';
import type { TransactionDetail } from '@/core/ledger/transaction-detail';
import { listDisplayFields } from '@/features/transactions/transaction-fields';
import { TransactionRow } from '@/features/transactions/transaction-row';
import { openTransaction, useTransactionActions } from '@/features/transactions/use-transaction-actions';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { KeyValueRow } from '@/ui/key-value-row';
import { useFormatter } from '@/ui/locale';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';

type RecordCardProps = { title: string; record: TransactionDetail; otherRecord: TransactionDetail };

function RecordCard({ title, record, otherRecord }: RecordCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAndVoid, isPending } = useTransactionActions();
  const otherFields = listDisplayFields(t, formatter, otherRecord);
  // The row already shows the accounts and the party.
  const rowValues = [record.accountName, record.toAccountName, record.personName];
  const fields = listDisplayFields(t, formatter, record)
    .map((field, index) => ({ ...field, isDifferent: field.value !== otherFields[index]?.value }))
    .filter(({ value, isDifferent }) => isDifferent || (value !== null && !rowValues.includes(value)));
  return (
    <Card>
      <Column gap="sm">
        <Text variant="secondary" weight={500}>
          {title}
        </Text>
        <TransactionRow transaction={record} hasBadges={false} onPress={() => openTransaction(record.id)} />
        {record.amount !== otherRecord.amount && (
          <KeyValueRow
            label={t('transactions.fields.amount')}
            value={formatter.formatMoney(record.amount)}
            isHighlighted
          />
        )}
        {fields.map(({ label, value, isDifferent }) => (
          <KeyValueRow
            key={label}
            label={label}
            value={value ?? t('common.none')}
            isHighlighted={isDifferent}
          />
        ))}
      </Column>
      <Button
        variant="danger"
        label={t('duplicates.voidThisOne')}
        accessibilityLabel={`${t('duplicates.voidThisOne')}: ${title}`}
        isLoading={isPending}
        onPress={() => confirmAndVoid(record)}
      />
    </Card>
  );
}

export function DuplicatePairView({ pair: { suspect, match, reason } }: { pair: DuplicatePair }): ReactNode {
  const { t } = useTranslation();
  const [earlierRecord, laterRecord] =
    suspect.sequence < match.sequence ? [suspect, match] : [match, suspect];
  const distance = t(suspect.date === match.date ? 'duplicates.sameDay' : 'duplicates.oneDayApart');
  return (
    <>
      <Text color="textSecondary">{t(`duplicates.${reason}`, { distance })}</Text>
      <RecordCard title={t('duplicates.recordedFirst')} record={earlierRecord} otherRecord={laterRecord} />
      <RecordCard title={t('duplicates.recordedLater')} record={laterRecord} otherRecord={earlierRecord} />
    </>
  );
}
