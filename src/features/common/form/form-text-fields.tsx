import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/icon-button';
import { useCurrency } from '@/ui/locale';
import { TextField, type TextFieldProps } from '@/ui/text-field';

import { memoiseField } from './memoise-field';
import { type FormFieldProps, useFormField } from './use-form-field';

type FormTextFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  Omit<TextFieldProps, 'value' | 'error' | 'ref'>;

export const FormTextField = memoiseField(function FormTextField<Values extends FieldValues>({
  form,
  name,
  onChangeText,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { value, onChange, error, inputRef } = useFormField<string | null, Values>(form, name);
  return (
    <TextField
      {...props}
      ref={inputRef}
      value={value ?? ''}
      error={error}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
});

export function FormDecimalField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  return <FormTextField inputMode="decimal" autoCorrect={false} {...props} />;
}

export function FormMoneyField<Values extends FieldValues>({
  allowsNegative = false,
  ...props
}: FormTextFieldProps<Values> & { allowsNegative?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { symbol } = useCurrency();
  const { form, name } = props;

  // The decimal keyboard of iOS has no minus key.
  function toggleSign(): void {
    const text: string = form.getValues(name) ?? '';
    const toggledText = text.startsWith('-') ? text.slice(1) : `-${text}`;
    form.setValue(name, toggledText as Values[typeof name], { shouldDirty: true });
  }

  const signButton = (
    <IconButton
      icon={Diff}
      size={20}
      color="textSecondary"
      label={t('common.toggleSign')}
      onPress={toggleSign}
    />
  );
  return (
    <FormDecimalField prefix={symbol} placeholder="0" accessory={allowsNegative && signButton} {...props} />
  );
}
