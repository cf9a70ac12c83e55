import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from './card';
import type { Option } from './choice-chips';
import { FieldButton, type FieldButtonProps } from './field-button';
import { IconBadge } from './icon-badge';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

type OptionSheetProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  /** Omit for a menu of actions, whose rows are buttons. */
  value?: Value | null;
  onSelect: (value: Value) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
};

/** A short list of options, open while it is mounted. */
export function OptionSheet<Value extends string | number>(props: OptionSheetProps<Value>): ReactNode {
  const { title, options, value, onSelect, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            leading={option.icon && <IconBadge icon={option.icon} tint="green" />}
            isSelected={value === undefined ? undefined : option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

export type SelectFieldProps<Value> = Omit<FieldButtonProps, 'value' | 'onPress'> & {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        placeholder={t('common.choose')}
        {...props}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
