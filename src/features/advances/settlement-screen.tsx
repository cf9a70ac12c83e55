import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { restoreSettlement, voidSettlement } from '@/core/labour/advances/settlement-commands';
import { requireSettlement, type Settlement } from '@/core/labour/advances/settlements';
import { QueryScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { VoidBanner } from '@/features/common/void-banner';
import { useMasterLabel } from '@/features/masters/master-queries';
import { useReconciledGuard } from '@/features/reconciliation/use-reconciled-guard';
import { Chip } from '@/ui/chip';
import { HeroCard } from '@/ui/hero-card';
import { Screen } from '@/ui/screen';

import { getSettlementEditorHref } from './advance-hrefs';
import { EntryDetails } from './entry-details';
import { EntryStatusButton } from './entry-status-button';

/** A repayment or a write-off. */
export function SettlementScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCoreQuery(['settlement', id], (context) => requireSettlement(context, id));
  return (
    <QueryScreen query={query} title={t('advances.title')}>
      {(settlement) => <SettlementContent settlement={settlement} />}
    </QueryScreen>
  );
}

function SettlementContent({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation();
  const { id, kind, amount } = settlement;
  const name = useMasterLabel('people', settlement.personId) ?? '';
  const isVoid = settlement.status === 'void';
  const { confirmEdit } = useReconciledGuard();

  async function openEditor(): Promise<void> {
    if (await confirmEdit(settlement.transactionId)) router.navigate(getSettlementEditorHref(kind, { id }));
  }

  return (
    <Screen
      title={t(`advances.recoveryKinds.${kind}`)}
      subtitle={name}
      headerRight={!isVoid && <Chip icon={Pencil} label={t('common.edit')} onPress={openEditor} />}
    >
      {isVoid && <VoidBanner message={t('advances.detail.voidNotice')} />}
      <HeroCard label={t('advances.fields.amount')} amount={amount} />
      <EntryDetails entry={settlement} />
      <EntryStatusButton
        entry={settlement}
        voidRecord={voidSettlement}
        restoreRecord={restoreSettlement}
        voidConfirmation={{
          title: t(`advances.settlement.voidTitles.${kind}`),
          message: t('advances.settlement.voidMessage', { name, amount }),
        }}
      />
    </Screen>
  );
}
