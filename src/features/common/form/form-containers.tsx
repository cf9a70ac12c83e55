import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Screen, type ScreenProps } from '@/ui/screen';
import { Sheet, type SheetProps } from '@/ui/sheet';

import type { FormStatus } from './use-command-form';

type FormFooterProps = {
  form: FormStatus & { submit: () => Promise<void> };
  submitLabel?: string;
  /** Further content above the Save button. */
  footer?: ReactNode;
};

export function FormErrorBanner({ form }: { form: FormStatus }): ReactNode {
  return form.formError && <Banner tone="error" message={form.formError.message} />;
}

/** The banner is beside the Save button, where it is visible at any scroll position. */
export function FormFooter({ form, submitLabel, footer }: FormFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormErrorBanner form={form} />
      {footer}
      <Button label={submitLabel ?? t('common.save')} isLoading={form.isSaving} onPress={form.submit} />
    </>
  );
}

export function FormScreen({
  form,
  submitLabel,
  footer,
  ...props
}: ScreenProps & FormFooterProps): ReactNode {
  return (
    <Screen
      variant="modal"
      {...props}
      footer={<FormFooter form={form} submitLabel={submitLabel} footer={footer} />}
    />
  );
}

export function FormSheet({
  form,
  submitLabel,
  footer,
  onClose,
  ...props
}: SheetProps & FormFooterProps): ReactNode {
  async function closeSheet(): Promise<void> {
    if (await form.confirmDiscard()) onClose();
  }
  return (
    <Sheet
      {...props}
      onClose={closeSheet}
      footer={<FormFooter form={form} submitLabel={submitLabel} footer={footer} />}
    />
  );
}
