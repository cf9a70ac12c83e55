import type { Href } from 'expo-router';

import type { ImportBatch } from '@/db/tables/import';
import { getHistoryHref } from '@/features/history/history-href';

/** The screen that lists what `batch` imported. */
export function getBatchHref({ id, target, undoneAt }: ImportBatch): Href {
  if (target !== 'transactions' && target !== 'statement')
    return { pathname: '/masters', params: { table: target } };
  return getHistoryHref({ sourceRef: id, status: undoneAt ? 'all' : undefined });
}
