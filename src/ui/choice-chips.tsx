import Check from 'lucide-react-native/icons/check';
import type { ReactNode, Ref } from 'react';

import { Chip } from './chip';
import { FieldFrame, type FieldMessages } from './field-frame';
import type { IconComponent } from './icon';
import type { ViewInstance } from './screen-body';
import { Row } from './stack';

export type Option<Value> = { value: Value; label: string; description?: string; icon?: IconComponent };

type ChipGroupProps<Value> = FieldMessages & {
  label: string;
  options: readonly Option<Value>[];
  isDisabled?: boolean;
  ref?: Ref<ViewInstance>;
};

export type ChoiceChipsProps<Value> = ChipGroupProps<Value> & {
  value: Value | null;
  onChange: (value: Value) => void;
};

export type MultiChoiceChipsProps<Value> = ChipGroupProps<Value> & {
  value: Value[];
  onChange: (values: Value[]) => void;
};

export function ChoiceChips<Value extends string | number>(props: ChoiceChipsProps<Value>): ReactNode {
  return <ChipGroup {...props} role="radio" selectedValues={[props.value]} onPress={props.onChange} />;
}

export function MultiChoiceChips<Value extends string | number>(
  props: MultiChoiceChipsProps<Value>,
): ReactNode {
  const { value: values, onChange } = props;
  function toggleValue(value: Value): void {
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  }
  return <ChipGroup {...props} role="checkbox" selectedValues={values} onPress={toggleValue} />;
}

type SelectionProps<Value> = {
  role: 'radio' | 'checkbox';
  selectedValues: (Value | null)[];
  onPress: (value: Value) => void;
};

function ChipGroup<Value extends string | number>(
  props: ChipGroupProps<Value> & SelectionProps<Value>,
): ReactNode {
  const { label, options, isDisabled, error, hint, ref, role, selectedValues, onPress } = props;
  return (
    <FieldFrame ref={ref} label={label} error={error} hint={hint}>
      <Row isWrapping role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={role}
            label={option.label}
            icon={role === 'checkbox' && selectedValues.includes(option.value) ? Check : option.icon}
            isSelected={selectedValues.includes(option.value)}
            isDisabled={isDisabled && !selectedValues.includes(option.value)}
            onPress={() => !isDisabled && onPress(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
