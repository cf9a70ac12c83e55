import { router, useLocalSearchParams } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getWorkerAdvances, type WorkerAdvances } from '@/core/labour/advances/worker-advances';
import { QueryScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { getWorkerHref } from '@/features/labour/labour-href';
import { Button } from '@/ui/button';
import { getRowPosition } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { HeroCard } from '@/ui/hero-card';
import { Screen } from '@/ui/screen';
import { Column, EqualColumns } from '@/ui/stack';
import { SPACING } from '@/ui/theme/metrics';
import { VirtualisedList } from '@/ui/virtualised-list';

import { getSettlementEditorHref } from './advance-hrefs';
import { AdvanceRow, SettlementRow } from './entry-rows';
import { NewEntryButtons } from './new-entry-buttons';

/** One worker's advances, repayments and write-offs. */
export function WorkerAdvancesScreen(): ReactNode {
  const { t } = useTranslation();
  const { personId } = useLocalSearchParams<{ personId: string }>();
  const query = useCoreQuery(['workerAdvances', personId], (context) => getWorkerAdvances(context, personId));
  return (
    <QueryScreen query={query} title={t('advances.title')}>
      {(data) => <WorkerAdvancesContent personId={personId} {...data} />}
    </QueryScreen>
  );
}

function WorkerAdvancesContent(props: WorkerAdvances & { personId: string }): ReactNode {
  const { t } = useTranslation();
  const { personId, personName, outstandingAmount, entries } = props;
  const header = (
    <Column style={{ paddingBottom: SPACING.md }}>
      <HeroCard label={t('advances.worker.owes')} amount={outstandingAmount} />
      <EqualColumns>
        <Button
          variant="secondary"
          label={t('advances.worker.statement')}
          onPress={() => router.navigate(getWorkerHref(personId))}
        />
        {outstandingAmount > 0 && (
          <Button
            variant="secondary"
            label={t('advances.writeOff')}
            onPress={() => router.navigate(getSettlementEditorHref('writeOff', { personId }))}
          />
        )}
      </EqualColumns>
    </Column>
  );
  return (
    <Screen
      title={personName}
      subtitle={t('advances.title')}
      isScrollable={false}
      footer={<NewEntryButtons personId={personId} hasDebt={outstandingAmount > 0} />}
    >
      <VirtualisedList
        data={entries}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={entries.length > 0 ? header : null}
        ListEmptyComponent={
          <EmptyState
            icon={HandCoins}
            title={t('advances.list.emptyTitle')}
            message={t('advances.list.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => {
          const position = getRowPosition(index, entries.length);
          if ('advanceIds' in item) return <SettlementRow settlement={item} position={position} />;
          return <AdvanceRow advance={item} position={position} />;
        }}
      />
    </Screen>
  );
}
