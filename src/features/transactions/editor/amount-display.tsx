import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormField } from '@/features/common/form/use-form-field';
import { useCurrency } from '@/ui/locale';
import { Text } from '@/ui/text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/ui/theme/metrics';
import { FONT_FAMILIES } from '@/ui/theme/typography';

import { formatAmountInput } from './amount-input';
import type { EditorValues } from './editor-values';
import { type BalanceProps, useBalanceAfter } from './use-balance-after';

const CHARACTER_WIDTH_EM = 0.6;
const FONT_SIZES = { regular: 48, compact: 38 };

export const AmountDisplay = memo(function AmountDisplay({
  isCompact,
  ...props
}: BalanceProps & { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const currency = useCurrency();
  const { width } = useWindowDimensions();
  const { value, error } = useFormField<string, EditorValues>(props.form, 'amount');
  const type = useWatch({ control: props.form.control, name: 'type' });
  const balanceAfter = useBalanceAfter(props, 'accountId');

  const digits = formatAmountInput(value, currency);
  const maxFontSize = isCompact ? FONT_SIZES.compact : FONT_SIZES.regular;
  const widthEm = (currency.symbol + digits).length * CHARACTER_WIDTH_EM;
  const fontSize = Math.min(maxFontSize, (width - 2 * SPACING.screen) / widthEm);
  const style = {
    fontSize,
    lineHeight: maxFontSize * 1.2,
    fontFamily: FONT_FAMILIES[700],
    fontWeight: 'normal',
  } as const;
  const balanceText =
    balanceAfter && type !== 'transfer'
      ? t('transactions.editor.balanceAfter', {
          account: balanceAfter.accountName,
          amount: balanceAfter.balance,
        })
      : ' ';

  return (
    <View style={{ alignItems: 'center', paddingVertical: isCompact ? 0 : SPACING.sm }}>
      <Text
        allowFontScaling={false}
        aria-label={t('transactions.editor.amountLabel', { amount: currency.symbol + digits })}
        aria-live="polite"
        color="textSecondary"
        style={style}
      >
        {currency.symbol}
        <Text allowFontScaling={false} color={value ? 'text' : 'textSecondary'} style={style}>
          {digits}
        </Text>
      </Text>
      <Text
        variant="secondary"
        align="center"
        color={error ? 'danger' : 'textSecondary'}
        role={error ? 'alert' : undefined}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {error && value === '' ? t('transactions.editor.amountRequired') : (error ?? balanceText)}
      </Text>
    </View>
  );
});
