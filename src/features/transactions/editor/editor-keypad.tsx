import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import type { CommandForm } from '@/features/common/form/use-command-form';
import { Button } from '@/ui/button';
import { Keypad, type KeypadKey } from '@/ui/keypad';
import { useCurrency } from '@/ui/locale';
import { Row } from '@/ui/stack';
import { COMPACT_MAX_FONT_SCALE } from '@/ui/theme/metrics';

import { applyKeypadKey } from './amount-input';
import type { EditorValues } from './editor-values';
import type { SaveOptions } from './use-checked-form';

type EditorKeypadProps = { form: CommandForm<EditorValues, SaveOptions>; isNew: boolean };

/** The amount keypad and the Save buttons. */
export const EditorKeypad = memo(function EditorKeypad({ form, isNew }: EditorKeypadProps): ReactNode {
  const { t } = useTranslation();
  const currency = useCurrency();
  const type = useWatch({ control: form.control, name: 'type' });

  function setAmount(text: string): void {
    form.setValue('amount', text, { shouldDirty: true });
    if (form.getFieldState('amount').invalid) form.clearErrors('amount');
  }

  const pressKey = useLatestCallback((key: KeypadKey) =>
    setAmount(applyKeypadKey(form.getValues('amount'), key, currency)),
  );
  const clearAmount = useLatestCallback(() => setAmount(''));

  return (
    <>
      <Keypad hasDecimalPoint={currency.decimals > 0} onKeyPress={pressKey} onClear={clearAmount} />
      <Row style={{ alignItems: 'stretch' }}>
        {isNew && (
          <Button
            variant="secondary"
            label={t('transactions.editor.saveAndAddAnother')}
            onPress={() => form.submit({ addsAnother: true })}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={{ flex: 2 }}
          />
        )}
        <Button
          label={t(`transactions.editor.save.${type}`)}
          isLoading={form.isSaving}
          onPress={() => form.submit({})}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={{ flex: 3 }}
        />
      </Row>
    </>
  );
});
