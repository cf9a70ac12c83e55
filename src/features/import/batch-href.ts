import type { Href } from 'expo-router';

import type { ImportBatch } from '@/db/tables/import';
import { getHistoryHref } from '@/features/history/history-href';
import { getMastersHref } from '@/features/masters/master-routes';

/** The screen that lists what `batch` imported. */
export function getBatchHref({ id, target, fileName, undoneAt }: ImportBatch): Href {
  if (target !== 'transactions' && target !== 'statement') return getMastersHref(target);
  return getHistoryHref({ sourceRef: id, status: undoneAt ? 'all' : undefined }, fileName);
}
