import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getHistorySummary } from '@/core/ledger/history';
import { useCoreQuery } from '@/features/common/use-core-query';
import { ListCard } from '@/ui/card';
import { FieldsCard } from '@/ui/fields-card';
import { HeroCard } from '@/ui/hero-card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';

import { getPurchaseHref, useOpenSaleEditor } from '../asset-transactions';
import { useMasterLabel } from '../master-queries';
import { type DetailsProps, HistoryRow } from './detail-parts';

export function AssetDetails({ record }: DetailsProps<'assets'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const zoneName = useMasterLabel('zones', record.zoneId);
  const openSaleEditor = useOpenSaleEditor(router.navigate);
  const { data: linked } = useCoreQuery(['assetTransactions', record.id], async (context) => ({
    purchases: await getHistorySummary(context, { assetId: record.id, type: 'investment' }),
    sales: await getHistorySummary(context, { assetId: record.id, type: 'income', isOperating: false }),
  }));
  const addBadge = <IconBadge icon={Plus} tint="amber" />;
  return (
    <>
      <HeroCard label={t('masters.fields.cost')} amount={record.cost} />
      <FieldsCard
        fields={[
          [t('masters.fields.purchaseDate'), formatDate(record.purchaseDate)],
          [t('masters.fields.disposedDate'), record.disposedDate && formatDate(record.disposedDate)],
          [t('masters.fields.categoryText'), record.categoryText],
          [t('masters.tables.zones.singular'), zoneName],
          [t('masters.fields.notes'), record.notes],
        ]}
      />
      <ListCard>
        <HistoryRow name={record.name} filter={{ assetId: record.id }} />
        {!record.isArchived && linked?.purchases.transactionCount === 0 && (
          <ListRow
            title={t('masters.asset.recordPurchase')}
            leading={addBadge}
            hasChevron
            onPress={() => router.navigate(getPurchaseHref(record))}
          />
        )}
        {!record.isArchived && record.status === 'disposed' && linked?.sales.transactionCount === 0 && (
          <ListRow
            title={t('masters.asset.recordSale')}
            leading={addBadge}
            hasChevron
            onPress={() => openSaleEditor(record)}
          />
        )}
      </ListCard>
    </>
  );
}
