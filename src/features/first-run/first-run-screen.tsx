import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Currency, DEFAULT_CURRENCY, getCurrency } from '@/core/common/currency';
import { FormScreen } from '@/features/common/form/form-containers';
import { LocaleProvider } from '@/ui/locale';
import { Bar } from '@/ui/progress-bar';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';

import { AccountsStep } from './accounts-step';
import { CategoriesStep } from './categories-step';
import { FarmStep } from './farm-step';
import { type StepProps, useFirstRunForm } from './use-first-run-form';
import { WelcomeView } from './welcome-view';

/** Accounts are last, because only the write validates them. `key` names the step's messages. */
const STEPS = [
  { key: 'farm', Fields: FarmStep },
  { key: 'categories', Fields: CategoriesStep },
  { key: 'accounts', Fields: AccountsStep },
] as const satisfies { key: string; Fields: ComponentType<StepProps> }[];

const WELCOME_INDEX = -1;

export function FirstRunScreen(): ReactNode {
  // The form parses amounts in the currency of the enclosing provider.
  const [currency, setCurrency] = useState(DEFAULT_CURRENCY);
  return (
    <LocaleProvider currency={currency}>
      <FirstRunSteps onCurrencyChange={setCurrency} />
    </LocaleProvider>
  );
}

function FirstRunSteps({ onCurrencyChange }: { onCurrencyChange: (currency: Currency) => void }): ReactNode {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(WELCOME_INDEX);
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const form = useFirstRunForm(isLastStep, () => setStepIndex(stepIndex + 1));

  const currencyCode = useWatch({ control: form.control, name: 'currencyCode' });
  useEffect(() => onCurrencyChange(getCurrency(currencyCode)), [currencyCode, onCurrencyChange]);

  function showPreviousStep(): void {
    form.clearFormError();
    setStepIndex(stepIndex - 1);
  }

  if (!step) return <WelcomeView onStart={() => setStepIndex(0)} />;
  return (
    <FormScreen
      key={step.key}
      form={form}
      variant="stack"
      onBack={showPreviousStep}
      headerRight={
        <Text variant="secondary">
          {t('firstRun.progress', { number: stepIndex + 1, total: STEPS.length })}
        </Text>
      }
      toolbar={<Bar fraction={(stepIndex + 1) / STEPS.length} />}
      submitLabel={isLastStep ? t('firstRun.finish') : t('common.continue')}
    >
      <Column gap="xs" style={{ paddingVertical: 8 }}>
        <Text variant="title" role="heading">
          {t(`firstRun.${step.key}.title`)}
        </Text>
        <Text color="textSecondary">{t(`firstRun.${step.key}.message`)}</Text>
      </Column>
      <step.Fields form={form} />
    </FormScreen>
  );
}
