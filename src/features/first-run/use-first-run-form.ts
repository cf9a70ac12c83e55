import { useTranslation } from 'react-i18next';

import { DEFAULT_CURRENCY } from '@/core/common/currency';
import { createSuccess, type Result } from '@/core/common/result';
import { validateInput } from '@/core/common/validation';
import { completeFirstRun } from '@/core/ledger/complete-first-run';
import { organisationSchema } from '@/core/settings/organisation';
import type { AccountKind } from '@/db/tables/masters';
import type { Organisation } from '@/db/tables/settings';
import { type CommandForm, useCommandForm } from '@/features/common/form/use-command-form';

import { STARTER_CATEGORIES, STARTER_CATEGORY_KEYS, type StarterCategoryKey } from './starter-categories';

export type FirstRunValues = {
  name: string;
  currencyCode: string;
  fyStartMonth: number;
  categoryKeys: StarterCategoryKey[];
  accounts: { name: string; kind: AccountKind; openingBalance: string; openingDate: string }[];
};

export type FirstRunForm = CommandForm<FirstRunValues>;
export type StepProps = { form: FirstRunForm };

const DEFAULT_VALUES: FirstRunValues = {
  name: '',
  currencyCode: DEFAULT_CURRENCY.code,
  fyStartMonth: organisationSchema.getDefault().fyStartMonth,
  categoryKeys: STARTER_CATEGORY_KEYS,
  accounts: [],
};

/** One form spans all steps. Submitting the last step writes everything; an earlier step only validates. */
export function useFirstRunForm(isLastStep: boolean, onStepValid: () => void): FirstRunForm {
  const { t } = useTranslation();
  return useCommandForm({
    defaultValues: DEFAULT_VALUES,
    asksBeforeLeaving: false,
    command: async (context, values, { parseMoney }): Promise<Result<Organisation | null>> => {
      if (!isLastStep) {
        const result = validateInput(organisationSchema, values);
        return result.ok ? createSuccess(null) : result;
      }
      return completeFirstRun(context, {
        ...values,
        accounts: values.accounts.map((account, index) => ({
          ...account,
          openingBalance: parseMoney(`accounts.${index}.openingBalance`) ?? 0,
        })),
        starterCategories: values.categoryKeys.map((key) => ({
          ...STARTER_CATEGORIES[key],
          name: t(`firstRun.starterCategories.${key}`),
        })),
        systemCategoryNames: t('firstRun.systemCategories', { returnObjects: true }),
      });
    },
    isSaved: (organisation) => organisation !== null,
    // Once the organisation exists, the root layout replaces this route with the Dashboard.
    onSuccess: (organisation) => organisation === null && onStepValid(),
  });
}
