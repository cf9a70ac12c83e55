import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { REFERENCE_TABLES } from '@/core/ledger/transaction-references';
import type { MasterTable } from '@/db/tables/masters';
import { useMasterLabel } from '@/features/masters/master-queries';
import type { Formatter } from '@/i18n/formatter';
import { Chip } from '@/ui/chip';
import { useFormatter } from '@/ui/locale';

const MASTER_FIELDS = [
  'categoryId',
  'subcategoryId',
  'personId',
  'zoneId',
  'costCentreId',
  'assetId',
] as const;

/** One applied condition. `properties` are those that removing it deletes from the filter. */
type AppliedCondition = {
  properties: (keyof TransactionFilter)[];
  label: string | { table: MasterTable; id: string };
};

function describeDates(
  t: TFunction,
  formatter: Formatter,
  { startDate, endDate }: TransactionFilter,
): string | undefined {
  if (startDate && endDate) return formatter.formatDateRange({ start: startDate, end: endDate });
  if (startDate) return t('history.chips.since', { date: startDate });
  return endDate && t('history.chips.until', { date: endDate });
}

function listConditions(t: TFunction, formatter: Formatter, filter: TransactionFilter): AppliedCondition[] {
  const { type, accountIds, isOperating, duplicateFlag, status } = filter;
  const conditions: AppliedCondition[] = [];
  function addCondition(
    properties: AppliedCondition['properties'],
    label: AppliedCondition['label'] | undefined,
  ): void {
    if (label) conditions.push({ properties, label });
  }

  addCondition(['startDate', 'endDate'], describeDates(t, formatter, filter));
  addCondition(['type'], type && t(`transactions.types.${type}`));
  if (accountIds) {
    const [id] = accountIds;
    const countLabel = t('history.chips.accountCount', { count: accountIds.length });
    addCondition(
      ['accountIds', 'isBalance'],
      id && accountIds.length === 1 ? { table: 'accounts', id } : countLabel,
    );
  }
  for (const field of MASTER_FIELDS) {
    const id = filter[field];
    if (id === null)
      addCondition([field], t('history.chips.none', { field: t(`transactions.fields.${field}`) }));
    if (id) addCondition([field], { table: REFERENCE_TABLES[field], id });
  }
  if (isOperating !== undefined)
    addCondition(['isOperating'], t(isOperating ? 'history.operatingOnly' : 'history.otherOnly'));
  addCondition(['duplicateFlag'], duplicateFlag && t(`transactions.duplicateFlags.${duplicateFlag}`));
  addCondition(['status'], status && t(`history.statuses.${status}`));
  // The profit report excludes both; the sales report excludes a category alone.
  if (filter.excludedSources) {
    addCondition(['excludedCategoryIds', 'excludedSources'], t('history.chips.withoutPayroll'));
  } else if (filter.excludedCategoryIds) {
    addCondition(['excludedCategoryIds'], t('history.chips.withoutAdjustments'));
  }
  if (filter.excludesInvestments)
    addCondition(['excludesInvestments'], t('history.chips.withoutInvestments'));
  if (filter.isFarmInput) addCondition(['isFarmInput'], t('history.chips.farmInputs'));
  addCondition(
    ['flow'],
    filter.flow && t(filter.flow === 'in' ? 'reports.fields.moneyIn' : 'reports.fields.moneyOut'),
  );
  if (filter.units === null) addCondition(['units'], t('history.chips.noQuantity'));
  if (filter.units)
    addCondition(['units'], t('history.chips.unit', { unit: filter.units[0] || t('common.none') }));
  addCondition(['sourceRef'], filter.sourceRef && t('history.chips.linked'));
  return conditions;
}

type ChipActions = { onPress: () => void; onRemove: () => void };

function MasterChip({ table, id, ...actions }: { table: MasterTable; id: string } & ChipActions): ReactNode {
  const label = useMasterLabel(table, id);
  return label && <Chip variant="tinted" label={label} {...actions} />;
}

type FilterChipsProps = {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
  onPress: () => void;
};

/** One removable chip for each condition of `filter`. */
export function FilterChips({ filter, onChange, onPress }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return listConditions(t, formatter, filter).map(({ properties, label }) => {
    function removeCondition(): void {
      const remainingFilter = { ...filter };
      for (const property of properties) delete remainingFilter[property];
      onChange(remainingFilter);
    }
    const actions = { onPress, onRemove: removeCondition };
    return typeof label === 'string' ? (
      <Chip key={properties[0]} variant="tinted" label={label} {...actions} />
    ) : (
      <MasterChip key={properties[0]} {...label} {...actions} />
    );
  });
}
