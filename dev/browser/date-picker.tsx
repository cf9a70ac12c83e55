import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/ui/date-picker-props';

import { createElement, showDialog } from './dialog';

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const pickDate = useEffectEvent(async () => {
    const input = createElement('input', {
      type: 'date',
      required: true,
      ariaLabel: props.title,
      value: props.value,
      min: props.minimumDate ?? '',
      max: props.maximumDate ?? '',
    });
    const isConfirmed = await showDialog({
      role: 'dialog',
      title: props.title,
      content: input,
      confirmLabel: t('common.done'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) props.onConfirm(input.value);
    else props.onCancel();
  });
  useEffect(() => {
    void pickDate();
  }, []);
  return null;
}
