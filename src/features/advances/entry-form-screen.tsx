import type { ReactNode } from 'react';

import { FormErrorBanner, FormFooter } from '@/features/common/form/form-containers';
import { DuplicatePrompt } from '@/features/transactions/editor/duplicate-prompt';
import type { CheckedForm } from '@/features/transactions/editor/use-checked-form';
import { Screen } from '@/ui/screen';

import type { EntryValues } from './entry-values';

type EntryFormScreenProps = CheckedForm<EntryValues> & { title: string; children: ReactNode };

/** A FormScreen whose Save button is replaced by the duplicate prompt. */
export function EntryFormScreen({ form, duplicatePrompt, ...props }: EntryFormScreenProps): ReactNode {
  const footer = duplicatePrompt ? (
    <>
      <FormErrorBanner form={form} />
      <DuplicatePrompt {...duplicatePrompt} isSaving={form.isSaving} />
    </>
  ) : (
    <FormFooter form={{ ...form, submit: () => form.submit({}) }} />
  );
  return <Screen variant="modal" footer={footer} {...props} />;
}
