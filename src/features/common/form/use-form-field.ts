import { type RefObject, useEffect, useRef } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { useScrollIntoView, type ViewInstance } from '@/ui/screen-body';

import type { FormHandle } from './use-command-form';

export type FormFieldProps<Values extends FieldValues> = {
  form: FormHandle<Values>;
  name: FieldPath<Values>;
};

type FormField<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** Attach one of the two refs, so that a failed save can lead to the field. */
  viewRef: RefObject<ViewInstance | null>;
  inputRef: RefObject<{ focus: () => void } | null>;
};

/** Connects a control to the field `name`. While it is mounted, the control must show `error`. */
export function useFormField<Value, Values extends FieldValues>(
  { control, clearErrors, registerField }: FormHandle<Values>,
  name: FieldPath<Values>,
): FormField<Value> {
  const { field, fieldState } = useController({ control, name });
  const scrollIntoView = useScrollIntoView();
  const viewRef = useRef<ViewInstance>(null);
  const inputRef = useRef<{ focus: () => void }>(null);

  useEffect(
    () =>
      registerField(name, () => {
        inputRef.current?.focus();
        if (viewRef.current) scrollIntoView?.(viewRef.current);
      }),
    [registerField, name, scrollIntoView],
  );

  function onChange(value: Value): void {
    field.onChange(value);
    if (fieldState.error) clearErrors(name);
  }

  return { value: field.value, onChange, error: fieldState.error?.message, viewRef, inputRef };
}

/** The props of a controlled component without those that the form supplies; `onChange` becomes a listener. */
export type BoundProps<
  Values extends FieldValues,
  Props extends { onChange: unknown },
> = FormFieldProps<Values> &
  Omit<Props, 'value' | 'onChange' | 'error' | 'ref'> &
  Partial<Pick<Props, 'onChange'>>;

type Binding<Value> = Pick<FormField<Value>, 'value' | 'onChange' | 'error'> & {
  ref: FormField<Value>['viewRef'];
};

/** Returns the props that `BoundProps` omits. */
export function useFieldBinding<Value, Values extends FieldValues>(
  { form, name }: FormFieldProps<Values>,
  listener?: (value: Value) => void,
): Binding<Value> {
  const { value, onChange, error, viewRef } = useFormField<Value, Values>(form, name);
  return {
    value,
    error,
    ref: viewRef,
    onChange: (newValue) => {
      onChange(newValue);
      listener?.(newValue);
    },
  };
}
