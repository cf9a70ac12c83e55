import { type InferType, object } from 'yup';

import type { CoreContext, WriteContext } from '@/core/common/context';
import { createNameKey } from '@/core/common/name-key';
import type { Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import {
  defineOptionalId,
  defineOptionalText,
  defineRange,
  defineRequiredText,
  type InputOf,
  MAX_NOTE_LENGTH,
  requireValidInput,
} from '@/core/common/validation';
import type { Zone } from '@/db/tables/masters';

import { requireMaster, requireUniqueKey, writeMaster } from './master-records';

export const ACRE_DECIMALS = 2;

export const zoneSchema = object({
  name: defineRequiredText(),
  description: defineOptionalText(MAX_NOTE_LENGTH),
  acreHundredths: defineRange(1, 1e8, ACRE_DECIMALS).nullable().default(null),
  currentCostCentreId: defineOptionalId(),
});

export type ZoneInput = InputOf<InferType<typeof zoneSchema>> & { id?: string };

export async function writeZone(context: WriteContext, input: ZoneInput): Promise<Zone> {
  const values = requireValidInput(context, zoneSchema, input);
  await requireUniqueKey(context, 'zones', { nameKey: createNameKey(values.name) }, 'name', input.id);
  if (values.currentCostCentreId) {
    await requireMaster(context, 'costCentres', values.currentCostCentreId, 'currentCostCentreId');
  }
  return writeMaster(context, 'zones', values, input.id);
}

export function saveZone(context: CoreContext, input: ZoneInput): Promise<Result<Zone>> {
  return runWrite(context, (writeContext) => writeZone(writeContext, input));
}
