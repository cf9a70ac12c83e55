import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CoreContext } from '@/core/common/context';
import type { Currency } from '@/core/common/currency';
import { formatMoneyInput } from '@/core/common/money';
import { type AdvanceView, requireAdvanceView } from '@/core/labour/advances/advance-details';
import { saveAdvance } from '@/core/labour/advances/save-advance';
import { ADVANCE_KINDS } from '@/db/tables/labour';
import { parseAmountParam } from '@/features/common/amount-param';
import { FormMoneyField } from '@/features/common/form/form-text-fields';
import { QueryScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useCheckedForm } from '@/features/transactions/editor/use-checked-form';
import { ReferenceField } from '@/features/transactions/shared-fields';
import { Banner } from '@/ui/banner';
import { useCurrency } from '@/ui/locale';
import { goBack } from '@/ui/navigation';
import { SegmentedControl } from '@/ui/segmented-control';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';

import {
  AllocationAndNoteFields,
  DateAndAccountFields,
  useOutstandingAmount,
  WorkerField,
} from './entry-fields';
import { EntryFormScreen } from './entry-form-screen';
import {
  type EntryRouteParams,
  type EntryValues,
  hasAllocation,
  loadNewEntryValues,
  loadSavedEntryValues,
} from './entry-values';

type AdvanceParams = EntryRouteParams & { instalment?: string };
type AdvanceEditorProps = { params: AdvanceParams; isInitiallyDirty?: boolean };
type AdvanceFormState = { advance: AdvanceView | null; defaultValues: EntryValues };

async function loadFormState(
  context: CoreContext,
  params: AdvanceParams,
  currency: Currency,
): Promise<AdvanceFormState> {
  const advance = params.id ? await requireAdvanceView(context, params.id) : null;
  const values = advance
    ? await loadSavedEntryValues(context, advance, currency)
    : await loadNewEntryValues(context, params, currency);
  const instalment = formatMoneyInput(parseAmountParam(params.instalment) ?? advance?.instalment, currency);
  return { advance, defaultValues: { ...values, kind: advance?.kind ?? 'cash', instalment } };
}

export function AdvanceEditorScreen(): ReactNode {
  return <AdvanceEditor params={useLocalSearchParams<AdvanceParams>()} />;
}

export function AdvanceEditor(props: AdvanceEditorProps): ReactNode {
  const { params } = props;
  const { t } = useTranslation();
  const currency = useCurrency();
  const query = useCoreQuery(['advanceForm', params], (context) => loadFormState(context, params, currency));
  const title = t(params.id ? 'advances.editor.editTitle' : 'advances.editor.newTitle');
  return (
    <QueryScreen query={query} variant="modal" title={title}>
      {(state) => <AdvanceForm {...props} {...state} title={title} />}
    </QueryScreen>
  );
}

type AdvanceFormProps = AdvanceEditorProps & AdvanceFormState & { title: string };

function AdvanceForm({
  params,
  isInitiallyDirty,
  advance,
  defaultValues,
  title,
}: AdvanceFormProps): ReactNode {
  const { t } = useTranslation();
  const { form, duplicatePrompt } = useCheckedForm({
    defaultValues,
    isInitiallyDirty,
    isEdit: advance !== null,
    getMovement: ({ kind, date, accountId }) => ({ date, accountId: kind === 'cash' ? accountId : null }),
    command: (context, values, { parseMoney }, { allowsDuplicate }) =>
      saveAdvance(context, {
        ...values,
        id: advance?.id,
        amount: parseMoney('amount'),
        instalment: parseMoney('instalment'),
        allowsDuplicate,
      }),
    successMessage: t('advances.editor.saved'),
    onSaved: goBack,
  });
  const kind = useWatch({ control: form.control, name: 'kind' }) ?? 'cash';
  const outstandingAmount = useOutstandingAmount({ form });
  const recoveredAmount = advance?.recoveredAmount ?? 0;
  const isRecovered = recoveredAmount > 0;
  return (
    <EntryFormScreen form={form} duplicatePrompt={duplicatePrompt} title={title}>
      {isRecovered && (
        <Banner tone="info" message={t('advances.editor.recoveredNotice', { amount: recoveredAmount })} />
      )}
      {!advance && (
        <Column gap="sm">
          <SegmentedControl
            label={t('advances.fields.kind')}
            options={ADVANCE_KINDS.map((value) => ({ value, label: t(`advances.kinds.${value}`) }))}
            value={kind}
            onChange={(value) => form.setValue('kind', value)}
          />
          <Text variant="secondary">{t(`advances.kindHints.${kind}`)}</Text>
        </Column>
      )}
      <WorkerField
        form={form}
        isReadOnly={isRecovered}
        keepsAllocation={hasAllocation(params)}
        showsArchived={kind !== 'cash'}
        hint={
          !advance && outstandingAmount > 0
            ? t('advances.fields.owes', { amount: outstandingAmount })
            : undefined
        }
      />
      <FormMoneyField form={form} name="amount" label={t('advances.fields.amount')} />
      <DateAndAccountFields
        form={form}
        accountLabel={kind === 'cash' ? t('advances.fields.paidFrom') : null}
        isDateReadOnly={isRecovered}
      />
      <FormMoneyField
        form={form}
        name="instalment"
        label={t('advances.fields.instalment')}
        placeholder={t('common.optional')}
        hint={t('advances.fields.instalmentHint')}
      />
      <AllocationAndNoteFields form={form} />
      {kind === 'cash' && <ReferenceField form={form} />}
    </EntryFormScreen>
  );
}
