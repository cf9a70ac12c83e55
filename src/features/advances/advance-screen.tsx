import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type AdvanceView,
  listAdvanceRecoveries,
  type RecoveryView,
  requireAdvanceView,
} from '@/core/labour/advances/advance-details';
import type { SettlementKind } from '@/core/labour/advances/settlements';
import { QueryScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { VoidBanner } from '@/features/common/void-banner';
import { getLineHref } from '@/features/payroll/payroll-hrefs';
import { useRunTitle } from '@/features/payroll/run-queries';
import { useReconciledGuard } from '@/features/reconciliation/use-reconciled-guard';
import { Amount } from '@/ui/amount';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { HeroCard } from '@/ui/hero-card';
import { IconBadge } from '@/ui/icon-badge';
import { KeyValueRow } from '@/ui/key-value-row';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { EqualColumns } from '@/ui/stack';

import { getAdvanceEditorHref, getSettlementEditorHref, getSettlementHref } from './advance-hrefs';
import { EntryDetails } from './entry-details';
import { RECOVERY_STYLES } from './entry-rows';
import { UndoAdvanceButton } from './undo-advance-button';

type AdvanceData = { advance: AdvanceView; recoveries: RecoveryView[] };

export function AdvanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCoreQuery(['advance', id], async (context) => ({
    advance: await requireAdvanceView(context, id),
    recoveries: await listAdvanceRecoveries(context, id),
  }));
  return (
    <QueryScreen query={query} title={t('advances.detail.title')}>
      {(data) => <AdvanceContent {...data} />}
    </QueryScreen>
  );
}

function AdvanceContent({ advance, recoveries }: AdvanceData): ReactNode {
  const { t } = useTranslation();
  const { id, personId, amount, recoveredAmount, accountName, instalment } = advance;
  const isVoid = advance.status === 'void';
  const isEditable = !isVoid && !advance.refundId;
  const outstandingAmount = isVoid ? 0 : amount - recoveredAmount;
  const openSettlementEditor = (kind: SettlementKind): void =>
    router.navigate(getSettlementEditorHref(kind, { personId, advanceId: id, amount: outstandingAmount }));
  const { confirmEdit } = useReconciledGuard();

  async function openEditor(): Promise<void> {
    if (await confirmEdit(advance.transactionId)) router.navigate(getAdvanceEditorHref({ id }));
  }

  return (
    <Screen
      title={t(`advances.kinds.${advance.kind}`)}
      subtitle={advance.personName}
      headerRight={isEditable && <Chip icon={Pencil} label={t('common.edit')} onPress={openEditor} />}
      footer={
        outstandingAmount > 0 && (
          <EqualColumns>
            <Button
              variant="secondary"
              style={{ flexGrow: 1 }}
              label={t('advances.writeOff')}
              onPress={() => openSettlementEditor('writeOff')}
            />
            <Button label={t('advances.repay')} onPress={() => openSettlementEditor('repayment')} />
          </EqualColumns>
        )
      }
    >
      {isVoid && <VoidBanner message={t('advances.detail.voidNotice')} />}
      {advance.refundId && <Banner tone="info" message={t('advances.detail.cancelledNotice', { amount })} />}
      <HeroCard
        label={t('advances.detail.outstanding')}
        amount={outstandingAmount}
        tiles={[
          { label: t('advances.detail.given'), amount },
          { label: t('advances.recovered'), amount: recoveredAmount },
        ]}
      />
      <EntryDetails entry={advance}>
        {accountName && <KeyValueRow label={t('advances.fields.paidFrom')} value={accountName} />}
        {instalment !== null && (
          <KeyValueRow label={t('advances.fields.instalment')} value={<Amount amount={instalment} />} />
        )}
      </EntryDetails>
      {recoveries.length > 0 && (
        <>
          <SectionHeader title={t('advances.detail.recoveries')} />
          <ListCard>
            {recoveries.map((recovery) => (
              <RecoveryRow key={recovery.id} recovery={recovery} personId={personId} />
            ))}
          </ListCard>
        </>
      )}
      {!advance.refundId && <UndoAdvanceButton advance={advance} recoveries={recoveries} />}
    </Screen>
  );
}

function RecoveryRow({ recovery, personId }: { recovery: RecoveryView; personId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const getRunTitle = useRunTitle();
  const { kind, date, amount, periodStart, payrollRunId, settlementId } = recovery;
  return (
    <ListRow
      leading={<IconBadge {...RECOVERY_STYLES[kind]} />}
      title={t(`advances.recoveryKinds.${kind}`)}
      subtitle={periodStart ? getRunTitle({ periodStart, periodEnd: date }) : formatDate(date)}
      trailing={<Amount amount={amount} />}
      onPress={() =>
        router.navigate(
          payrollRunId ? getLineHref(payrollRunId, personId) : getSettlementHref(settlementId as string),
        )
      }
    />
  );
}
