import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMonthRange } from '@/core/common/date-range';
import { listExtraPayViews, sumActiveExtraPay } from '@/core/labour/extra-pay-views';
import { MonthStepper } from '@/features/common/month-stepper';
import { useCoreQuery } from '@/features/common/use-core-query';
import { getExtraPayEditorHref } from '@/features/labour/labour-href';
import { useLatestEntryDate, useToday } from '@/services/today';
import { Button } from '@/ui/button';
import { getRowPosition } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { HeroCard } from '@/ui/hero-card';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SPACING } from '@/ui/theme/metrics';
import { VirtualisedList } from '@/ui/virtualised-list';

import { ExtraPayRow } from './extra-pay-row';

export function ExtraPayScreen(): ReactNode {
  const { t } = useTranslation();
  const latestDate = useLatestEntryDate();
  const [month, setMonth] = useState(getMonthRange(useToday()));
  const query = useCoreQuery(['extraPayList', month], async (context) => {
    const records = await listExtraPayViews(context, { range: month });
    return { records, total: sumActiveExtraPay(records) };
  });
  return (
    <Screen
      title={t('extraPay.title')}
      isScrollable={false}
      toolbar={<MonthStepper latestDate={latestDate} month={month} onChange={setMonth} />}
      footer={
        <Button
          icon={Plus}
          label={t('extraPay.add')}
          onPress={() => router.navigate(getExtraPayEditorHref())}
        />
      }
    >
      <QueryView query={query}>
        {({ records, total }) => (
          <VirtualisedList
            data={records}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <ExtraPayRow record={item} showsWorker position={getRowPosition(index, records.length)} />
            )}
            ListHeaderComponent={
              records.length > 0 ? (
                <View style={{ marginBottom: SPACING.md }}>
                  <HeroCard label={t('extraPay.total', { month: month.start })} amount={total} />
                </View>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon={Gift}
                title={t('extraPay.emptyTitle', { month: month.start })}
                message={t('extraPay.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
