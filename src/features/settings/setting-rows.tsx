import { type ReactNode, useState } from 'react';

import type { Option } from '@/ui/choice-chips';
import type { IconComponent } from '@/ui/icon';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { OptionSheet } from '@/ui/select-field';
import type { TintName } from '@/ui/theme/colors';

type RowAppearance = { title: string; icon: IconComponent; tint: TintName };

type SettingRowProps = RowAppearance & { currentValue: string | undefined; onPress: () => void };

export function SettingRow({ title, icon, tint, currentValue, onPress }: SettingRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={currentValue}
      leading={<IconBadge icon={icon} tint={tint} />}
      hasChevron
      onPress={onPress}
    />
  );
}

type OptionRowProps<Value> = RowAppearance & {
  options: readonly Option<Value>[];
  value: Value;
  /** Called only with a value that differs from `value`. */
  onChange: (value: Value) => void;
};

export function OptionRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...appearance
}: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const currentValue = options.find((option) => option.value === value)?.label;
  return (
    <>
      <SettingRow {...appearance} currentValue={currentValue} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={appearance.title}
          options={options}
          value={value}
          onSelect={(newValue) => newValue !== value && onChange(newValue)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
