import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEntry } from '@/core/common/audit';
import type { CoreContext } from '@/core/common/context';
import { getAuditTrail } from '@/core/ledger/audit-trail';
import { isOwnedByLabour } from '@/core/ledger/transaction-commands';
import { findTransactionDetail, type TransactionDetail } from '@/core/ledger/transaction-detail';
import {
  listReconciliationStatuses,
  type TransactionSideStatus,
} from '@/core/reconciliation/reconciliation-status';
import { useCoreQuery } from '@/features/common/use-core-query';
import { VoidBanner } from '@/features/common/void-banner';
import { LabourSourceLink } from '@/features/payroll/labour-source-link';
import { ReconciliationStatusCard } from '@/features/reconciliation/reconciliation-status-card';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { KeyValueRow } from '@/ui/key-value-row';
import { useFormatter } from '@/ui/locale';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Column, EqualColumns } from '@/ui/stack';
import { Text } from '@/ui/text';

import { AuditTrail } from './audit-trail';
import { MissingTransaction } from './missing-transaction';
import { listDisplayFields } from './transaction-fields';
import { getTransactionEditorHref } from './transaction-hrefs';
import { getTransactionTitle, TransactionAmount, TransactionBadge } from './transaction-row';
import { useTransactionActions } from './use-transaction-actions';

type DetailProps = { transaction: TransactionDetail };

type DetailData = DetailProps & { sides: TransactionSideStatus[]; auditEntries: AuditEntry[] };

/** One query, so that the screen is drawn once and no card moves the others. */
async function loadDetailData(context: CoreContext, id: string): Promise<DetailData | null> {
  const transaction = await findTransactionDetail(context, id);
  if (!transaction) return null;
  return {
    transaction,
    sides: await listReconciliationStatuses(context, id),
    auditEntries: await getAuditTrail(context, id),
  };
}

function Notices({ transaction }: DetailProps): ReactNode {
  const { t } = useTranslation();
  const openReview = (): void => router.navigate({ pathname: '/duplicates', params: { id: transaction.id } });
  return (
    <>
      {transaction.status === 'void' && <VoidBanner message={t('transactions.detail.voidNotice')} />}
      {transaction.duplicateFlag === 'suspected' && (
        <Banner
          message={t('transactions.detail.duplicateNotice')}
          action={{ label: t('transactions.detail.review'), onPress: openReview }}
        />
      )}
      {transaction.isBeforeOpening && (
        <Banner tone="info" message={t('transactions.detail.beforeOpeningNotice')} />
      )}
    </>
  );
}

function DetailContent({ transaction, sides, auditEntries }: DetailData): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAndVoid, isPending } = useTransactionActions();
  return (
    <>
      <Column gap="xs" style={{ alignItems: 'center', paddingVertical: 8 }}>
        <TransactionBadge transaction={transaction} size={56} />
        <Text variant="section" align="center" style={{ marginTop: 4 }}>
          {getTransactionTitle(t, transaction)}
        </Text>
        <TransactionAmount transaction={transaction} size="total" />
      </Column>
      <Notices transaction={transaction} />
      <LabourSourceLink transaction={transaction} />
      <ListCard>
        {listDisplayFields(t, formatter, transaction).map(
          ({ label, value }) => value !== null && <KeyValueRow key={label} label={label} value={value} />,
        )}
      </ListCard>
      <ReconciliationStatusCard sides={sides} />
      <AuditTrail entries={auditEntries} />
      {transaction.status === 'active' && (
        <Button
          variant="danger"
          icon={Ban}
          label={t('transactions.void.action')}
          isLoading={isPending}
          onPress={() => confirmAndVoid(transaction)}
        />
      )}
    </>
  );
}

function DetailFooter({ transaction }: DetailProps): ReactNode {
  const { t } = useTranslation();
  const { openEditor, restore, isPending } = useTransactionActions();
  const repeatTransaction = (): void =>
    router.navigate(getTransactionEditorHref({ repeatId: transaction.id }));
  if (transaction.status === 'void') {
    return (
      <Button
        icon={RotateCcw}
        label={t('transactions.restore.action')}
        isLoading={isPending}
        onPress={() => restore(transaction)}
      />
    );
  }
  return (
    <EqualColumns>
      {!isOwnedByLabour(transaction) && (
        <Button
          variant="secondary"
          icon={Repeat}
          label={t('transactions.detail.repeat')}
          onPress={repeatTransaction}
          style={{ flexGrow: 1 }}
        />
      )}
      <Button icon={Pencil} label={t('common.edit')} onPress={() => openEditor(transaction)} />
    </EqualColumns>
  );
}

export function TransactionDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCoreQuery(['transaction', id], (context) => loadDetailData(context, id));
  const transaction = query.data?.transaction;
  return (
    <Screen
      title={transaction ? t(`transactions.types.${transaction.type}`) : t('transactions.detail.title')}
      footer={transaction && <DetailFooter transaction={transaction} />}
    >
      <QueryView query={query}>
        {(data) => (data ? <DetailContent {...data} /> : <MissingTransaction />)}
      </QueryView>
    </Screen>
  );
}
