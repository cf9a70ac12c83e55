import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listWorkerDebts, type WorkerDebt } from '@/core/labour/advances/advance-details';
import { sumOutstanding } from '@/core/labour/advances/outstanding-advances';
import { useCoreQuery } from '@/features/common/use-core-query';
import { LabourFrame } from '@/features/labour/labour-frame';
import { Amount } from '@/ui/amount';
import { getRowPosition, type RowPosition } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { HeroCard } from '@/ui/hero-card';
import { Avatar } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { GroupHeader } from '@/ui/section-header';
import { VirtualisedList } from '@/ui/virtualised-list';

import { getWorkerAdvancesHref } from './advance-hrefs';
import { NewEntryButtons } from './new-entry-buttons';

export function AdvancesSegment(): ReactNode {
  const query = useCoreQuery(['workerDebts'], listWorkerDebts);
  const hasDebt = query.data?.some(({ outstandingAmount }) => outstandingAmount > 0) ?? false;
  return (
    <LabourFrame isScrollable={false} footer={<NewEntryButtons hasDebt={hasDebt} />}>
      <QueryView query={query}>{(debts) => <DebtList debts={debts} />}</QueryView>
    </LabourFrame>
  );
}

/** `debts` has the workers who owe something first. */
function DebtList({ debts }: { debts: WorkerDebt[] }): ReactNode {
  const { t } = useTranslation();
  const debtorCount = debts.filter(({ outstandingAmount }) => outstandingAmount > 0).length;
  const label =
    debtorCount > 0 ? t('advances.list.owedBy', { count: debtorCount }) : t('advances.list.nothingOwed');

  function renderDebt({ item, index }: { item: WorkerDebt; index: number }): ReactElement {
    const isDebtor = index < debtorCount;
    const groupIndex = isDebtor ? index : index - debtorCount;
    const position = getRowPosition(groupIndex, isDebtor ? debtorCount : debts.length - debtorCount);
    return (
      <>
        {groupIndex === 0 && (
          <GroupHeader title={t(isDebtor ? 'advances.list.owing' : 'advances.list.settled')} />
        )}
        <DebtRow debt={item} position={position} />
      </>
    );
  }

  return (
    <VirtualisedList
      data={debts}
      keyExtractor={({ personId }) => personId}
      ListHeaderComponent={
        debts.length > 0 ? <HeroCard label={label} amount={sumOutstanding(debts)} /> : null
      }
      ListEmptyComponent={
        <EmptyState
          icon={HandCoins}
          title={t('advances.list.emptyTitle')}
          message={t('advances.list.emptyMessage')}
        />
      }
      renderItem={renderDebt}
    />
  );
}

function DebtRow({ debt, position }: { debt: WorkerDebt; position: RowPosition }): ReactNode {
  const { t } = useTranslation();
  const { personId, personName, oldestDate, outstandingCount, outstandingAmount } = debt;
  return (
    <ListRow
      position={position}
      leading={<Avatar name={personName} />}
      title={personName}
      subtitle={oldestDate && t('advances.list.since', { count: outstandingCount, date: oldestDate })}
      trailing={outstandingAmount > 0 && <Amount amount={outstandingAmount} />}
      hasChevron={outstandingAmount === 0}
      onPress={() => router.navigate(getWorkerAdvancesHref(personId))}
    />
  );
}
