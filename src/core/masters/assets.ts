import { type InferType, object } from 'yup';

import type { CoreContext } from '@/core/common/context';
import { createNameKey } from '@/core/common/name-key';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import {
  defineAmount,
  defineChoice,
  defineEntryDate,
  defineOptionalId,
  defineOptionalText,
  defineRequiredText,
  type InputOf,
  MAX_NOTE_LENGTH,
  requireValidInput,
} from '@/core/common/validation';
import { type Asset, ASSET_STATUSES } from '@/db/tables/masters';

import { requireMaster, requireUniqueKey, writeMaster } from './master-records';

const assetSchema = object({
  name: defineRequiredText(),
  tag: defineRequiredText(),
  categoryText: defineOptionalText(),
  purchaseDate: defineEntryDate(),
  cost: defineAmount(),
  zoneId: defineOptionalId(),
  status: defineChoice(ASSET_STATUSES).default('in-use'),
  disposedDate: defineEntryDate().nullable().default(null),
  notes: defineOptionalText(MAX_NOTE_LENGTH),
});

type AssetValues = InferType<typeof assetSchema>;
export type AssetInput = InputOf<AssetValues> & { id?: string };

function getDisposedDate({ status, disposedDate, purchaseDate }: AssetValues): string | null {
  if (status !== 'disposed') return null;
  if (!disposedDate) rejectInput({ code: 'required', field: 'disposedDate' });
  if (disposedDate < purchaseDate) rejectInput({ code: 'disposalBeforePurchase', field: 'disposedDate' });
  return disposedDate;
}

export function saveAsset(context: CoreContext, input: AssetInput): Promise<Result<Asset>> {
  return runWrite(context, async (writeContext) => {
    const values = requireValidInput(writeContext, assetSchema, input);
    const disposedDate = getDisposedDate(values);
    const tagKey = createNameKey(values.tag);
    await requireUniqueKey(writeContext, 'assets', { tagKey }, 'tag', input.id);
    if (values.zoneId) await requireMaster(writeContext, 'zones', values.zoneId, 'zoneId');
    return writeMaster(writeContext, 'assets', { ...values, disposedDate, tagKey }, input.id);
  });
}
