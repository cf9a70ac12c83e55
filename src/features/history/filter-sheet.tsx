import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { DUPLICATE_FLAGS, RECORD_STATUSES, TRANSACTION_TYPES } from '@/db/tables/ledger';
import { DateRangeSheet } from '@/features/common/date-range-sheet';
import { CategoryField } from '@/features/masters/pickers/category-picker';
import { MasterField } from '@/features/masters/pickers/master-picker';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { FieldButton } from '@/ui/field-button';
import { FieldFrame } from '@/ui/field-frame';
import { useFormatter } from '@/ui/locale';
import { Sheet } from '@/ui/sheet';
import { EqualColumns, Row } from '@/ui/stack';

type FilterFieldProps = { filter: TransactionFilter; onChange: (changes: TransactionFilter) => void };

type ToggleChipsProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** At most one chip is selected; a second press clears it. */
function ToggleChips<Value>({ label, options, value, onChange }: ToggleChipsProps<Value>): ReactNode {
  return (
    <FieldFrame label={label}>
      <Row isWrapping>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="checkbox"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value === value ? undefined : option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

function PeriodField({ filter: { startDate, endDate }, onChange }: FilterFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const range = startDate && endDate ? { start: startDate, end: endDate } : null;
  return (
    <>
      <FieldButton
        label={t('common.period.title')}
        placeholder={t('common.period.allTime')}
        value={range && formatDateRange(range)}
        icon={Calendar}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          value={range}
          onSelect={({ start, end }) => onChange({ startDate: start, endDate: end })}
          onClear={() => onChange({ startDate: undefined, endDate: undefined })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function MasterFilters({ filter, onChange }: FilterFieldProps): ReactNode {
  const { t } = useTranslation();
  const pickerProps = {
    isOptional: true,
    showsArchived: true,
    allowsAdding: false,
    noneLabel: t('history.any'),
  };
  const accountCount = filter.accountIds?.length ?? 0;
  return (
    <EqualColumns>
      <MasterField
        {...pickerProps}
        table="accounts"
        placeholder={
          accountCount > 1 ? t('history.chips.accountCount', { count: accountCount }) : t('history.any')
        }
        value={accountCount === 1 ? filter.accountIds?.[0] : null}
        onChange={(id) => onChange({ accountIds: id ? [id] : undefined })}
      />
      <CategoryField
        {...pickerProps}
        value={filter}
        onChange={({ categoryId, subcategoryId }) =>
          onChange({ categoryId: categoryId ?? undefined, subcategoryId: subcategoryId ?? undefined })
        }
      />
      <MasterField
        {...pickerProps}
        table="people"
        label={t('transactions.fields.personId')}
        value={filter.personId}
        onChange={(id) => onChange({ personId: id ?? undefined })}
      />
      <MasterField
        {...pickerProps}
        table="zones"
        value={filter.zoneId}
        onChange={(id) => onChange({ zoneId: id ?? undefined })}
      />
      <MasterField
        {...pickerProps}
        table="costCentres"
        value={filter.costCentreId}
        onChange={(id) => onChange({ costCentreId: id ?? undefined })}
      />
      <MasterField
        {...pickerProps}
        table="assets"
        value={filter.assetId}
        onChange={(id) => onChange({ assetId: id ?? undefined })}
      />
    </EqualColumns>
  );
}

type FilterSheetProps = {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
  onClose: () => void;
};

/** Each change applies at once. */
export function FilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  // A narrowed list no longer adds up to a balance.
  const applyChanges = (changes: TransactionFilter): void =>
    onChange({ ...filter, ...changes, isBalance: undefined });
  return (
    <Sheet
      title={t('history.filters')}
      onClose={onClose}
      headerRight={<Button variant="text" label={t('common.clearFilters')} onPress={() => onChange({})} />}
      footer={<Button label={t('history.showResults')} onPress={onClose} />}
    >
      <PeriodField filter={filter} onChange={applyChanges} />
      <MasterFilters filter={filter} onChange={applyChanges} />
      <ToggleChips
        label={t('transactions.fields.type')}
        options={TRANSACTION_TYPES.map((value) => ({ value, label: t(`transactions.types.${value}`) }))}
        value={filter.type}
        onChange={(type) => applyChanges({ type })}
      />
      <ToggleChips
        label={t('history.status')}
        options={[...RECORD_STATUSES, 'all' as const].map((value) => ({
          value,
          label: t(`history.statuses.${value}`),
        }))}
        value={filter.status ?? 'active'}
        onChange={(status) => applyChanges({ status: status === 'active' ? undefined : status })}
      />
      <ToggleChips
        label={t('history.operating')}
        options={[
          { value: true, label: t('history.operatingOnly') },
          { value: false, label: t('history.otherOnly') },
        ]}
        value={filter.isOperating}
        onChange={(isOperating) => applyChanges({ isOperating })}
      />
      <ToggleChips
        label={t('transactions.fields.duplicateFlag')}
        options={DUPLICATE_FLAGS.map((value) => ({
          value,
          label: t(`transactions.duplicateFlags.${value}`),
        }))}
        value={filter.duplicateFlag}
        onChange={(duplicateFlag) => applyChanges({ duplicateFlag })}
      />
    </Sheet>
  );
}
