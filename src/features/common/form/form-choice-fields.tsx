import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ListCard } from '@/ui/card';
import {
  ChoiceChips,
  type ChoiceChipsProps,
  MultiChoiceChips,
  type MultiChoiceChipsProps,
} from '@/ui/choice-chips';
import { FieldFrame } from '@/ui/field-frame';
import { SelectField, type SelectFieldProps } from '@/ui/select-field';
import { SwitchRow } from '@/ui/switch-row';

import { DateField, type DateFieldProps } from '../date-field';
import { memoiseField } from './memoise-field';
import { type BoundProps, type FormFieldProps, useFieldBinding } from './use-form-field';

export const FormDateField = memoiseField(function FormDateField<Values extends FieldValues>(
  props: BoundProps<Values, DateFieldProps>,
): ReactNode {
  return <DateField {...props} {...useFieldBinding(props, props.onChange)} />;
});

export function FormChoiceField<Values extends FieldValues, Value extends string | number>(
  props: BoundProps<Values, ChoiceChipsProps<Value>>,
): ReactNode {
  return <ChoiceChips {...props} {...useFieldBinding(props, props.onChange)} />;
}

export function FormMultiChoiceField<Values extends FieldValues, Value extends string | number>(
  props: BoundProps<Values, MultiChoiceChipsProps<Value>>,
): ReactNode {
  return <MultiChoiceChips {...props} {...useFieldBinding(props, props.onChange)} />;
}

export function FormSelectField<Values extends FieldValues, Value extends string | number>(
  props: BoundProps<Values, SelectFieldProps<Value>>,
): ReactNode {
  return <SelectField {...props} {...useFieldBinding(props, props.onChange)} />;
}

type FormSwitchFieldProps<Values extends FieldValues> = FormFieldProps<Values> & {
  label: string;
  hint?: string;
  isDisabled?: boolean;
  onChange?: (value: boolean) => void;
};

export function FormSwitchField<Values extends FieldValues>(props: FormSwitchFieldProps<Values>): ReactNode {
  const { label, hint, isDisabled } = props;
  const { value, onChange, error, ref } = useFieldBinding(props, props.onChange);
  return (
    <FieldFrame ref={ref} error={error}>
      <ListCard>
        <SwitchRow title={label} subtitle={hint} value={value} onChange={onChange} isDisabled={isDisabled} />
      </ListCard>
    </FieldFrame>
  );
}
