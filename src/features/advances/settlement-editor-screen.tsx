import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoneyInput } from '@/core/common/money';
import { saveSettlement } from '@/core/labour/advances/settlement-commands';
import { requireSettlement, type SettlementKind } from '@/core/labour/advances/settlements';
import { FormMoneyField } from '@/features/common/form/form-text-fields';
import { QueryScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useCheckedForm } from '@/features/transactions/editor/use-checked-form';
import { ReferenceField } from '@/features/transactions/shared-fields';
import { Banner } from '@/ui/banner';
import { Chip } from '@/ui/chip';
import { useCurrency } from '@/ui/locale';
import { goBack } from '@/ui/navigation';
import { Row } from '@/ui/stack';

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

type SettlementParams = EntryRouteParams & { advanceId?: string };
type SettlementEditorProps = { kind: SettlementKind; params: SettlementParams; isInitiallyDirty?: boolean };

export function SettlementEditorScreen(): ReactNode {
  const { kind, ...params } = useLocalSearchParams<SettlementParams & { kind?: string }>();
  return <SettlementEditor kind={kind === 'writeOff' ? 'writeOff' : 'repayment'} params={params} />;
}

export function SettlementEditor(props: SettlementEditorProps): ReactNode {
  const { kind, params } = props;
  const { t } = useTranslation();
  const currency = useCurrency();
  const query = useCoreQuery(['settlementForm', params], async (context) =>
    params.id
      ? loadSavedEntryValues(context, await requireSettlement(context, params.id), currency)
      : loadNewEntryValues(context, params, currency),
  );
  const title = t(`advances.settlement.${params.id ? 'editTitles' : 'newTitles'}.${kind}`);
  return (
    <QueryScreen query={query} variant="modal" title={title}>
      {(defaultValues) => <SettlementForm {...props} defaultValues={defaultValues} title={title} />}
    </QueryScreen>
  );
}

type SettlementFormProps = SettlementEditorProps & { defaultValues: EntryValues; title: string };

function SettlementForm({
  kind,
  params,
  isInitiallyDirty,
  defaultValues,
  title,
}: SettlementFormProps): ReactNode {
  const { t } = useTranslation();
  const currency = useCurrency();
  const { id, advanceId } = params;
  const isRepayment = kind === 'repayment';
  const { form, duplicatePrompt } = useCheckedForm({
    defaultValues,
    isInitiallyDirty,
    isEdit: id !== undefined,
    getMovement: ({ date, accountId }) => ({ date, accountId: isRepayment ? accountId : null }),
    command: (context, values, { parseMoney }, { allowsDuplicate }) =>
      saveSettlement(context, {
        ...values,
        id,
        kind,
        advanceId,
        amount: parseMoney('amount'),
        allowsDuplicate,
      }),
    successMessage: t(`advances.settlement.saved.${kind}`),
    onSaved: goBack,
  });
  const outstandingAmount = useOutstandingAmount({ form }, id);

  function enterFullAmount(): void {
    form.setValue('amount', formatMoneyInput(outstandingAmount, currency), { shouldDirty: true });
    form.clearErrors('amount');
  }

  return (
    <EntryFormScreen form={form} duplicatePrompt={duplicatePrompt} title={title}>
      {!isRepayment && <Banner tone="info" message={t('advances.settlement.writeOffHint')} />}
      <WorkerField form={form} keepsAllocation={hasAllocation(params)} showsArchived />
      <FormMoneyField form={form} name="amount" label={t('advances.fields.amount')} />
      {outstandingAmount > 0 && (
        <Row isWrapping>
          <Chip
            variant="tinted"
            label={t('advances.settlement.fullAmount', { amount: outstandingAmount })}
            onPress={enterFullAmount}
          />
        </Row>
      )}
      <DateAndAccountFields form={form} accountLabel={isRepayment ? t('advances.fields.paidInto') : null} />
      <AllocationAndNoteFields form={form} />
      {isRepayment && <ReferenceField form={form} />}
    </EntryFormScreen>
  );
}
