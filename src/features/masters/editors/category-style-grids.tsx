import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CATEGORY_COLOURS,
  CATEGORY_ICONS,
  type CategoryColour,
  type CategoryIcon,
} from '@/core/common/category-style';
import { Card } from '@/ui/card';
import { CategoryBadge, getCategoryIcon } from '@/ui/category-badge';
import { FieldFrame } from '@/ui/field-frame';
import { Icon } from '@/ui/icon';
import { createStyles } from '@/ui/theme/create-styles';
import { MIN_TOUCH_SIZE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/theme';
import { Touchable } from '@/ui/touchable';

type SelectionProps<Value> = { value: Value; onChange: (value: Value) => void };

type RadioGridProps<Value> = SelectionProps<Value> & {
  label: string;
  values: readonly Value[];
  columnCount: number;
  getLabel: (value: Value) => string;
  renderValue: (value: Value) => ReactNode;
};

function RadioGrid<Value extends string>(props: RadioGridProps<Value>): ReactNode {
  const { label, values, columnCount, getLabel, renderValue, onChange } = props;
  const styles = useStyles();
  return (
    <FieldFrame label={label}>
      <Card role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={getLabel(value)}
            aria-checked={value === props.value}
            onPress={() => onChange(value)}
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            {renderValue(value)}
          </Touchable>
        ))}
      </Card>
    </FieldFrame>
  );
}

export function ColourGrid(props: SelectionProps<CategoryColour>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tints } = useTheme();
  return (
    <RadioGrid
      {...props}
      label={t('masters.fields.colour')}
      values={CATEGORY_COLOURS}
      columnCount={4}
      getLabel={(colour) => t(`masters.colours.${colour}`)}
      renderValue={(colour) => (
        <View style={[styles.swatch, { backgroundColor: tints[colour].foreground }]}>
          {colour === props.value && <Icon icon={Check} color="surface" />}
        </View>
      )}
    />
  );
}

export function IconGrid({
  colour,
  ...props
}: SelectionProps<CategoryIcon> & { colour: CategoryColour }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tints } = useTheme();
  return (
    <RadioGrid
      {...props}
      label={t('masters.fields.icon')}
      values={CATEGORY_ICONS}
      columnCount={6}
      getLabel={(icon) => t(`masters.icons.${icon}`)}
      renderValue={(icon) =>
        icon === props.value ? (
          <View style={[styles.selectedIcon, { borderColor: tints[colour].foreground }]}>
            <CategoryBadge icon={icon} colour={colour} />
          </View>
        ) : (
          <Icon icon={getCategoryIcon(icon)} size={22} color="textSecondary" />
        )
      }
    />
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  cell: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: '88%',
    height: 38,
    borderRadius: radius.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIcon: { borderWidth: 2, borderRadius: radius.control },
}));
