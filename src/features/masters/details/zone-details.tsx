import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/ui/card';
import { FieldsCard } from '@/ui/fields-card';

import { useMasterLabel } from '../master-queries';
import { type DetailsProps, HistoryRow } from './detail-parts';

export function ZoneDetails({ record }: DetailsProps<'zones'>): ReactNode {
  const { t } = useTranslation();
  const costCentreName = useMasterLabel('costCentres', record.currentCostCentreId);
  return (
    <>
      <FieldsCard
        fields={[
          [t('masters.fields.currentCostCentreId'), costCentreName],
          [t('masters.fields.description'), record.description],
        ]}
      />
      <ListCard>
        <HistoryRow name={record.name} filter={{ zoneId: record.id }} />
      </ListCard>
    </>
  );
}
