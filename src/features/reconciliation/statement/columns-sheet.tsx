import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementFile } from '@/core/import/statement/preview-statement';
import {
  hasRequiredColumns,
  type StatementColumns,
  type StatementField,
} from '@/core/import/statement/statement-columns';
import { truncateText } from '@/features/import/describe-row';
import { Button } from '@/ui/button';
import { SegmentedControl } from '@/ui/segmented-control';
import { SelectField } from '@/ui/select-field';
import { Sheet } from '@/ui/sheet';

const LAYOUTS = ['separate', 'single'] as const;
type Layout = (typeof LAYOUTS)[number];

const LAYOUT_FIELDS: Record<Layout, StatementField[]> = {
  separate: ['date', 'narration', 'debit', 'credit', 'balance', 'reference'],
  single: ['date', 'narration', 'amount', 'direction', 'balance', 'reference'],
};
const REQUIRED_FIELDS: StatementField[] = ['date', 'debit', 'credit', 'amount'];
const NO_COLUMN = -1;
const MAX_COLUMN_COUNT = 50;

type ColumnsSheetProps = {
  file: StatementFile;
  onApply: (columns: StatementColumns) => void;
  onClose: () => void;
};

export function ColumnsSheet({ file, onApply, onClose }: ColumnsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [columns, setColumns] = useState(file.columns);
  const [layout, setLayout] = useState<Layout>(columns.amount === undefined ? 'separate' : 'single');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { header, rows } = file.table;
  const columnOptions = header.cells.slice(0, MAX_COLUMN_COUNT).map((name, index) => ({
    value: index,
    label: truncateText(name) || t('statement.columns.unnamed', { number: index + 1 }),
    description: truncateText(rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
  }));

  /** A column has one meaning, so the field that had `index` loses it. */
  function chooseColumn(field: StatementField, index: number): void {
    const otherEntries = Object.entries(columns).filter(([, otherIndex]) => otherIndex !== index);
    setColumns({ ...Object.fromEntries(otherEntries), [field]: index === NO_COLUMN ? undefined : index });
  }

  function applyColumns(): void {
    const layoutColumns = Object.fromEntries(LAYOUT_FIELDS[layout].map((field) => [field, columns[field]]));
    setIsSubmitted(true);
    if (hasRequiredColumns(layoutColumns)) onApply(layoutColumns);
  }

  return (
    <Sheet
      title={t('statement.columns.title')}
      onClose={onClose}
      footer={<Button label={t('common.apply')} onPress={applyColumns} />}
    >
      <SegmentedControl
        label={t('statement.columns.layout')}
        options={LAYOUTS.map((value) => ({ value, label: t(`statement.columns.layouts.${value}`) }))}
        value={layout}
        onChange={setLayout}
      />
      {LAYOUT_FIELDS[layout].map((field) => {
        const isRequired = REQUIRED_FIELDS.includes(field);
        return (
          <SelectField
            key={field}
            label={t(`statement.columns.fields.${field}`)}
            options={
              isRequired
                ? columnOptions
                : [...columnOptions, { value: NO_COLUMN, label: t('statement.columns.absent') }]
            }
            value={columns[field] ?? NO_COLUMN}
            error={
              isSubmitted && isRequired && columns[field] === undefined ? t('errors.required') : undefined
            }
            onChange={(index) => chooseColumn(field, index)}
          />
        );
      })}
    </Sheet>
  );
}
