import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FILTER_TABLES,
  getFilterField,
  REPORT_OPTIONS,
  type ReportFilterKey,
} from '@/core/reports/report-request';
import { MASTER_TABLE_STYLES } from '@/features/masters/master-badge';
import { useMasterLabel } from '@/features/masters/master-queries';
import { MasterPicker } from '@/features/masters/pickers/master-picker';
import { Chip } from '@/ui/chip';
import { ChipBar } from '@/ui/chip-bar';

import type { RequestProps } from './report-toolbar';

function FilterChip({
  filterKey,
  request,
  onChange,
}: RequestProps & { filterKey: ReportFilterKey }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const table = FILTER_TABLES[filterKey];
  const id = request.filters?.[filterKey];
  const field = getFilterField(request.kind, filterKey);
  const label = t(`reports.fields.${field}`);
  const name = useMasterLabel(table, id);
  const setFilter = (value: string | undefined): void =>
    onChange({ filters: { ...request.filters, [filterKey]: value } });
  const isApplied = id !== undefined;
  const description = t('reports.filterChip', { label, value: name ?? t('reports.labels.none') });
  return (
    <>
      <Chip
        icon={MASTER_TABLE_STYLES[table].icon}
        label={id === null ? description : (name ?? t(`reports.all.${field}`))}
        accessibilityLabel={isApplied ? description : t('reports.filterBy', { label })}
        variant={isApplied ? 'tinted' : 'outlined'}
        onPress={() => setIsOpen(true)}
        onRemove={isApplied ? () => setFilter(undefined) : undefined}
      />
      {isOpen && (
        <MasterPicker
          table={table}
          title={label}
          role={field === 'worker' ? 'isWorker' : undefined}
          isOptional
          noneLabel={t(`reports.all.${field}`)}
          showsArchived
          value={id}
          onChange={(value) => setFilter(value ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The applied filters come first, so that none of them is scrolled out of view. */
export function ReportFilterBar(props: RequestProps): ReactNode {
  const { kind, filters } = props.request;
  const { filterKeys } = REPORT_OPTIONS[kind];
  if (filterKeys.length === 0) return null;
  const appliedKeys = filterKeys.filter((key) => filters?.[key] !== undefined);
  const otherKeys = filterKeys.filter((key) => !appliedKeys.includes(key));
  return (
    <ChipBar key={appliedKeys.join()}>
      {[...appliedKeys, ...otherKeys].map((key) => (
        <FilterChip key={key} filterKey={key} {...props} />
      ))}
    </ChipBar>
  );
}
