import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkerEntry } from '@/core/labour/advances/worker-entry';
import { useMasterLabel } from '@/features/masters/master-queries';
import { getTransactionHref } from '@/features/transactions/transaction-hrefs';
import { ListCard } from '@/ui/card';
import { KeyValueRow } from '@/ui/key-value-row';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';

type EntryDetailsProps = {
  entry: WorkerEntry & { transactionId: string | null };
  /** Further rows. */
  children?: ReactNode;
};

/** The fields that an advance, a repayment and a write-off share. */
export function EntryDetails({ entry, children }: EntryDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const zoneName = useMasterLabel('zones', entry.zoneId);
  const costCentreName = useMasterLabel('costCentres', entry.costCentreId);
  const { transactionId, note } = entry;
  return (
    <ListCard>
      <KeyValueRow label={t('advances.fields.date')} value={formatDate(entry.date)} />
      {children}
      {zoneName && <KeyValueRow label={t('masters.tables.zones.singular')} value={zoneName} />}
      {costCentreName && (
        <KeyValueRow label={t('masters.tables.costCentres.singular')} value={costCentreName} />
      )}
      {note && <KeyValueRow label={t('advances.fields.note')} value={note} />}
      {transactionId && (
        <ListRow
          title={t('advances.detail.viewTransaction')}
          hasChevron
          onPress={() => router.navigate(getTransactionHref(transactionId))}
        />
      )}
    </ListCard>
  );
}
