import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isOwnedByLabour } from '@/core/ledger/transaction-commands';
import { TRANSACTION_TYPES, type TransactionType } from '@/db/tables/ledger';
import { AdvanceEditor } from '@/features/advances/advance-editor-screen';
import { LabourTransactionEditor } from '@/features/advances/labour-transaction-editor';
import { SettlementEditor } from '@/features/advances/settlement-editor-screen';
import { FormErrorBanner } from '@/features/common/form/form-containers';
import { FallbackScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useCurrency } from '@/ui/locale';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { useIsWindowTall } from '@/ui/use-is-window-tall';

import { MissingTransaction } from '../missing-transaction';
import { AmountDisplay } from './amount-display';
import { DuplicatePrompt } from './duplicate-prompt';
import { EditorFields } from './editor-fields';
import { EditorKeypad } from './editor-keypad';
import { useAreFieldsLoaded } from './editor-queries';
import { EditorSkeleton } from './editor-skeleton';
import { type EditorProps, type EditorRouteParams, type EditorState, loadEditorState } from './editor-values';
import { type LabourEntry, useLabourCategory } from './use-labour-category';
import { useTransactionForm } from './use-transaction-form';

const TypeControl = memo(function TypeControl({ form }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const type = useWatch({ control: form.control, name: 'type' });

  function changeType(newType: TransactionType): void {
    if (newType === type) return;
    form.setValue('type', newType, { shouldDirty: true });
    for (const name of ['categoryId', 'subcategoryId', 'toAccountId'] as const) form.setValue(name, null);
    form.clearErrors();
  }

  const options = TRANSACTION_TYPES.map((value) => ({ value, label: t(`transactions.types.${value}`) }));
  return (
    <SegmentedControl
      label={t('transactions.fields.type')}
      options={options}
      value={type}
      onChange={changeType}
    />
  );
});

type TransactionEditorProps = {
  title: string;
  state: EditorState;
  onChooseLabourCategory: (entry: LabourEntry) => void;
};

function TransactionEditor({ title, state, onChooseLabourCategory }: TransactionEditorProps): ReactNode {
  const { form, duplicatePrompt } = useTransactionForm(state);
  const { editedTransaction } = state;
  useLabourCategory({ form }, editedTransaction ? undefined : onChooseLabourCategory);
  const isCompact = !useIsWindowTall();
  const toolbar = (
    <>
      <TypeControl form={form} />
      <AmountDisplay form={form} editedTransaction={editedTransaction} isCompact={isCompact} />
    </>
  );
  const footer = (
    <>
      <FormErrorBanner form={form} />
      {duplicatePrompt ? (
        <DuplicatePrompt {...duplicatePrompt} isSaving={form.isSaving} />
      ) : (
        <EditorKeypad form={form} isNew={!editedTransaction} />
      )}
    </>
  );
  return (
    <Screen variant="modal" title={title} toolbar={toolbar} footer={footer} isFooterPlain={!duplicatePrompt}>
      <EditorFields form={form} editedTransaction={editedTransaction} isCompact={isCompact} />
    </Screen>
  );
}

export function TransactionEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const currency = useCurrency();
  const areFieldsLoaded = useAreFieldsLoaded();
  const params = useLocalSearchParams<EditorRouteParams>();
  const query = useCoreQuery(['transactionEditor', params], (context) =>
    loadEditorState(context, params, currency),
  );
  const title = t(params.id ? 'transactions.editor.editTitle' : 'transactions.editor.newTitle');
  const [labourEntry, setLabourEntry] = useState<LabourEntry | null>(null);
  const editedTransaction = query.data?.editedTransaction;
  if (labourEntry?.kind === 'advance') return <AdvanceEditor params={labourEntry.params} isInitiallyDirty />;
  if (labourEntry) return <SettlementEditor kind="repayment" params={labourEntry.params} isInitiallyDirty />;
  if (editedTransaction && isOwnedByLabour(editedTransaction)) {
    return <LabourTransactionEditor title={title} transaction={editedTransaction} />;
  }
  if (query.data && areFieldsLoaded)
    return <TransactionEditor title={title} state={query.data} onChooseLabourCategory={setLabourEntry} />;
  if (query.data === null && !query.error) {
    return (
      <Screen variant="modal" title={title}>
        <MissingTransaction />
      </Screen>
    );
  }
  return <FallbackScreen variant="modal" title={title} query={query} skeleton={<EditorSkeleton />} />;
}
