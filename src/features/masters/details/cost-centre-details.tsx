import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/ui/card';
import { FieldsCard } from '@/ui/fields-card';

import { useMasters } from '../master-queries';
import { type DetailsProps, HistoryRow } from './detail-parts';

export function CostCentreDetails({ record }: DetailsProps<'costCentres'>): ReactNode {
  const { t } = useTranslation();
  const zones = useMasters('zones').data?.filter((zone) => zone.currentCostCentreId === record.id);
  return (
    <>
      <FieldsCard fields={[[t('masters.tables.zones.plural'), zones?.map((zone) => zone.name).join(', ')]]} />
      <ListCard>
        <HistoryRow name={record.name} filter={{ costCentreId: record.id }} />
      </ListCard>
    </>
  );
}
