import type { Href } from 'expo-router';

import type { Money } from '@/core/common/money';
import type { ReferenceField } from '@/core/ledger/transaction-references';

/** `id` edits a record and `repeatId` copies one. The others prefill a new one. */
export type TransactionEditorParams = Partial<
  Record<'id' | 'repeatId' | 'type' | 'date' | ReferenceField, string>
> & { amount?: Money };

export function getTransactionHref(id: string): Href {
  return { pathname: '/transactions/[id]', params: { id } };
}

export function getTransactionEditorHref(params: TransactionEditorParams = {}): Href {
  return { pathname: '/transactions/edit', params };
}
