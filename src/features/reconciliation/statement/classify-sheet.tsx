import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementRow } from '@/core/import/statement/preview-statement';
import type { Classification } from '@/core/import/statement/suggest-classifications';
import { isAdvanceCategory } from '@/core/masters/system-categories';
import type { TransactionType } from '@/db/tables/ledger';
import { useMasters } from '@/features/masters/master-queries';
import { MasterField } from '@/features/masters/pickers/master-picker';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { useFormatter } from '@/ui/locale';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet } from '@/ui/sheet';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

const DEPOSIT_TYPES = ['income', 'transfer'] as const;
const WITHDRAWAL_TYPES = ['expense', 'investment', 'transfer'] as const;

type ClassifySheetProps = {
  accountId: string;
  row: StatementRow;
  similarRows: StatementRow[];
  onApply: (rows: StatementRow[], classification: Classification) => void;
  onClose: () => void;
};

/** Chooses the category and party of a new row, or marks it as a transfer. */
export function ClassifySheet({
  accountId,
  row,
  similarRows,
  onApply,
  onClose,
}: ClassifySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  const categories = useMasters('categories').data ?? [];
  const [values, setValues] = useState(row.classification);
  const [chosenType, setChosenType] = useState<TransactionType | null>(
    values.transferAccountId ? 'transfer' : null,
  );
  const [includesSimilarRows, setIncludesSimilarRows] = useState(true);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const isDeposit = row.netAmount > 0;
  const types = isDeposit ? DEPOSIT_TYPES : WITHDRAWAL_TYPES;
  const category = categories.find(({ id }) => id === values.categoryId);
  const type = chosenType ?? category?.appliesTo ?? types[0];
  const categoryId = category?.appliesTo === type ? category.id : null;
  const isComplete = Boolean(type === 'transfer' ? values.transferAccountId : categoryId);
  const error = isSubmitted && !isComplete ? t('errors.required') : undefined;

  function applyValues(): void {
    setIsSubmitted(true);
    if (!isComplete) return;
    const rows = includesSimilarRows ? [row, ...similarRows] : [row];
    onApply(rows, { ...values, transferAccountId: type === 'transfer' ? values.transferAccountId : null });
    onClose();
  }

  return (
    <Sheet
      title={formatMoney(row.netAmount, { hasPlusSign: true })}
      onClose={onClose}
      footer={<Button label={t('common.apply')} onPress={applyValues} />}
    >
      <Text variant="secondary">{[formatDate(row.date), row.narration].filter(Boolean).join(' · ')}</Text>
      <SegmentedControl<TransactionType>
        label={t('transactions.fields.type')}
        options={types.map((value) => ({ value, label: t(`transactions.types.${value}`) }))}
        value={type}
        onChange={setChosenType}
      />
      {type === 'transfer' ? (
        <MasterField
          table="accounts"
          label={t(
            isDeposit
              ? 'statement.classify.otherAccount.deposit'
              : 'statement.classify.otherAccount.withdrawal',
          )}
          excludedIds={[accountId]}
          value={values.transferAccountId}
          error={error}
          onChange={(transferAccountId) => setValues({ ...values, transferAccountId })}
        />
      ) : (
        <>
          <MasterField
            table="categories"
            categoryType={type}
            excludedIds={categories.filter(isAdvanceCategory).map(({ id }) => id)}
            value={categoryId}
            error={error}
            onChange={(id) => setValues({ ...values, categoryId: id })}
          />
          <MasterField
            table="people"
            label={t('transactions.fields.personId')}
            isOptional
            defaultRole={isDeposit ? 'isCustomer' : 'isSupplier'}
            value={values.personId}
            onChange={(personId) => setValues({ ...values, personId })}
          />
        </>
      )}
      {similarRows.length > 0 && (
        <ListCard>
          <SwitchRow
            title={t('statement.classify.similar', { count: similarRows.length })}
            value={includesSimilarRows}
            onChange={setIncludesSimilarRows}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
