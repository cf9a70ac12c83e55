import { router, useLocalSearchParams } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listWageRates } from '@/core/labour/wage-rates';
import { getWorkerBalance } from '@/core/labour/worker-balance';
import { findMaster, requireMaster } from '@/core/masters/master-records';
import { getPersonLabel } from '@/core/masters/people';
import { getWorkerAdvancesHref } from '@/features/advances/advance-hrefs';
import { FallbackScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { getExtraPayEditorHref } from '@/features/labour/labour-href';
import { getMasterEditorHref } from '@/features/masters/master-routes';
import { WageHistory } from '@/features/wages/wage-history';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Screen } from '@/ui/screen';
import { EqualColumns } from '@/ui/stack';

import { BalanceCard } from './balance-card';
import { useWorkerMonth, WorkerMonth } from './worker-month';

export function WorkerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: personId } = useLocalSearchParams<{ id: string }>();
  const query = useCoreQuery(['worker', personId], async (context) => {
    const person = await requireMaster(context, 'people', personId);
    return {
      person,
      zone: person.zoneId ? await findMaster(context, 'zones', person.zoneId) : null,
      rates: await listWageRates(context, personId),
      balance: await getWorkerBalance(context, personId),
    };
  });
  const month = useWorkerMonth(personId);
  if (!query.data || query.error || (month.query.isPending && !month.query.isFetched)) {
    return <FallbackScreen query={query} title={t('labour.worker')} />;
  }

  const { person, zone, rates, balance } = query.data;
  const openEditor = (): void => router.navigate(getMasterEditorHref('people', { id: personId }));
  return (
    <Screen
      title={getPersonLabel(person)}
      subtitle={person.isArchived ? t('common.archived') : zone?.name}
      headerRight={<Chip icon={Pencil} label={t('common.edit')} onPress={openEditor} />}
    >
      {rates.length === 0 && <WageHistory personId={personId} rates={rates} />}
      <BalanceCard balance={balance} />
      <EqualColumns>
        <Button
          variant="secondary"
          icon={HandCoins}
          label={t('workers.advances')}
          onPress={() => router.navigate(getWorkerAdvancesHref(personId))}
        />
        <Button
          variant="secondary"
          icon={Plus}
          label={t('extraPay.title')}
          accessibilityLabel={t('extraPay.add')}
          onPress={() => router.navigate(getExtraPayEditorHref({ personId }))}
        />
      </EqualColumns>
      <WorkerMonth personId={personId} {...month} />
      {rates.length > 0 && <WageHistory personId={personId} rates={rates} />}
    </Screen>
  );
}
