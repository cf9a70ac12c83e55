import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseDecimal } from '@/core/common/decimal';
import { formatMoneyInput, parseMoney } from '@/core/common/money';
import { calculatePieceworkPay } from '@/core/labour/calculate-pay';
import { saveExtraPay, voidExtraPay } from '@/core/labour/extra-pay';
import { formatQuantity, QUANTITY_DECIMALS } from '@/core/ledger/quantity';
import { type CostAllocation, EXTRA_PAY_KINDS, type ExtraPay, type ExtraPayKind } from '@/db/tables/labour';
import { FormChoiceField, FormDateField } from '@/features/common/form/form-choice-fields';
import { FormScreen } from '@/features/common/form/form-containers';
import { FormDecimalField, FormMoneyField, FormTextField } from '@/features/common/form/form-text-fields';
import { type FormHandle, useCommandForm } from '@/features/common/form/use-command-form';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';
import { useMasters } from '@/features/masters/master-queries';
import { FormMasterField } from '@/features/masters/pickers/master-picker';
import { AllocationFields } from '@/features/transactions/shared-fields';
import { useToday } from '@/services/today';
import { Amount } from '@/ui/amount';
import { Button } from '@/ui/button';
import { KeyValueRow } from '@/ui/key-value-row';
import { useCurrency } from '@/ui/locale';
import { goBack } from '@/ui/navigation';
import { EqualColumns } from '@/ui/stack';

type ExtraPayValues = CostAllocation & { personId: string | null; kind: ExtraPayKind } & Record<
    'date' | 'amount' | 'quantityThousandths' | 'unit' | 'unitRate' | 'reason',
    string
  >;

type ExtraPayFormProps = { defaults: Partial<ExtraPay>; record: ExtraPay | undefined };

export function ExtraPayForm({ defaults, record }: ExtraPayFormProps): ReactNode {
  const { t } = useTranslation();
  const currency = useCurrency();
  const today = useToday();
  const zones = useMasters('zones').data;

  const defaultValues: ExtraPayValues = {
    personId: defaults.personId ?? null,
    kind: defaults.kind ?? 'piecework',
    date: defaults.date ?? today,
    amount: formatMoneyInput(defaults.amount, currency),
    quantityThousandths: formatQuantity(defaults.quantityThousandths),
    unit: defaults.unit ?? '',
    unitRate: formatMoneyInput(defaults.unitRate, currency),
    reason: defaults.reason ?? '',
    zoneId: defaults.zoneId ?? null,
    costCentreId: defaults.costCentreId ?? null,
  };
  const form = useCommandForm({
    defaultValues,
    command: (context, values, parsers) => {
      const isPiecework = values.kind === 'piecework';
      return saveExtraPay(context, {
        ...values,
        id: record?.id,
        amount: isPiecework ? null : parsers.parseMoney('amount'),
        quantityThousandths: isPiecework
          ? parsers.parseDecimal('quantityThousandths', QUANTITY_DECIMALS)
          : null,
        unitRate: isPiecework ? parsers.parseMoney('unitRate') : null,
      });
    },
    successMessage: t('extraPay.saved'),
    onSuccess: goBack,
  });
  const kind = useWatch({ control: form.control, name: 'kind' });

  function selectZone(zoneId: string | null): void {
    form.setValue('zoneId', zoneId);
    form.setValue('costCentreId', zones?.find(({ id }) => id === zoneId)?.currentCostCentreId ?? null);
  }

  return (
    <FormScreen
      form={form}
      title={t(record ? 'extraPay.title' : 'extraPay.newTitle')}
      footer={kind === 'piecework' && <PieceworkTotal form={form} />}
    >
      <FormMasterField
        form={form}
        name="personId"
        table="people"
        role="isWorker"
        label={t('labour.worker')}
        onChange={(_personId, person) => selectZone(person?.zoneId ?? null)}
      />
      <FormChoiceField
        form={form}
        name="kind"
        label={t('extraPay.kind')}
        options={EXTRA_PAY_KINDS.map((value) => ({ value, label: t(`extraPay.kinds.${value}`) }))}
      />
      {kind === 'piecework' ? (
        <>
          <EqualColumns>
            <FormDecimalField
              form={form}
              name="quantityThousandths"
              label={t('extraPay.quantity')}
              placeholder="0"
            />
            <FormTextField
              form={form}
              name="unit"
              label={t('extraPay.unit')}
              placeholder={t('extraPay.unitExample')}
              autoCapitalize="none"
            />
          </EqualColumns>
          <FormMoneyField form={form} name="unitRate" label={t('extraPay.unitRate')} />
        </>
      ) : (
        <FormMoneyField form={form} name="amount" label={t('extraPay.amount')} />
      )}
      <FormTextField
        form={form}
        name="reason"
        label={t('extraPay.reason')}
        placeholder={t(`extraPay.reasonExamples.${kind}`)}
      />
      <FormDateField form={form} name="date" label={t('labour.date')} hint={t('extraPay.dateHint')} />
      <AllocationFields form={form} onZoneChange={(zone) => selectZone(zone?.id ?? null)} />
      {record && <VoidButton record={record} />}
    </FormScreen>
  );
}

function PieceworkTotal({ form }: { form: FormHandle<ExtraPayValues> }): ReactNode {
  const { t } = useTranslation();
  const [quantityText, rateText] = useWatch({
    control: form.control,
    name: ['quantityThousandths', 'unitRate'],
  });
  const quantity = parseDecimal(quantityText, QUANTITY_DECIMALS);
  const rate = parseMoney(rateText, useCurrency());
  const amount = quantity.ok && rate.ok ? calculatePieceworkPay(quantity.value, rate.value) : 0;
  if (!Number.isSafeInteger(amount)) return null;
  return <KeyValueRow label={t('extraPay.amount')} value={<Amount amount={amount} size="tile" />} />;
}

/** The editor stays open and shows the void record, with Restore. */
function VoidButton({ record }: { record: ExtraPay }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, isPending } = useCommand(voidExtraPay, { successMessage: t('extraPay.voided') });

  async function confirmAndVoid(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('extraPay.voidTitle'),
      message: t('extraPay.voidMessage', { amount: record.amount }),
      confirmLabel: t('transactions.void.action'),
      isDestructive: true,
    });
    if (isConfirmed) await run(record.id);
  }

  return (
    <Button
      variant="danger"
      icon={Ban}
      label={t('extraPay.void')}
      isLoading={isPending}
      onPress={confirmAndVoid}
    />
  );
}
