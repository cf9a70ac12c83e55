import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ROLE_COLUMNS, type RoleColumn } from '@/core/masters/people';
import { ACCOUNT_KINDS, CATEGORY_TYPES } from '@/db/tables/masters';
import {
  FormChoiceField,
  FormDateField,
  FormMultiChoiceField,
} from '@/features/common/form/form-choice-fields';
import { FormMoneyField, FormTextField } from '@/features/common/form/form-text-fields';
import type { FormFieldProps } from '@/features/common/form/use-form-field';

// The fields that the editors share with "Add new" in a picker and with first run.

export function NameField<Values extends FieldValues>(
  props: FormFieldProps<Values> & { autoFocus?: boolean },
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField {...props} label={t('masters.fields.name')} autoCapitalize="words" autoCorrect={false} />
  );
}

export function IdentifierField<Values extends FieldValues>({
  kind,
  ...props
}: FormFieldProps<Values> & { kind: 'code' | 'tag' }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t(`masters.fields.${kind}`)}
      hint={t(`masters.hints.${kind}`)}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

export function AccountKindField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const options = ACCOUNT_KINDS.map((kind) => ({
    value: kind,
    label: t(`masters.accountKinds.${kind}`),
  }));
  return <FormChoiceField {...props} label={t('masters.fields.kind')} options={options} />;
}

export function OpeningBalanceField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormMoneyField
      {...props}
      label={t('masters.fields.openingBalance')}
      hint={t('masters.hints.openingBalance')}
      allowsNegative
    />
  );
}

export function OpeningDateField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormDateField {...props} label={t('masters.fields.openingDate')} hint={t('masters.hints.openingDate')} />
  );
}

export function CategoryTypeField<Values extends FieldValues>(
  props: FormFieldProps<Values> & { isDisabled?: boolean; hint?: string },
): ReactNode {
  const { t } = useTranslation();
  const options = CATEGORY_TYPES.map((type) => ({ value: type, label: t(`masters.categoryTypes.${type}`) }));
  return <FormChoiceField {...props} label={t('masters.fields.appliesTo')} options={options} />;
}

export function DisambiguationField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('masters.fields.disambiguationLabel')}
      hint={t('masters.hints.disambiguationLabel')}
      placeholder={t('common.optional')}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

export function RolesField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const options = ROLE_COLUMNS.map((role) => ({
    value: role,
    label: t(`masters.roles.${role}`),
    icon: Plus,
  }));
  return <FormMultiChoiceField {...props} label={t('masters.fields.roles')} options={options} />;
}

export function convertRolesToColumns(roles: RoleColumn[]): Partial<Record<RoleColumn, boolean>> {
  return Object.fromEntries(ROLE_COLUMNS.map((role) => [role, roles.includes(role)]));
}
