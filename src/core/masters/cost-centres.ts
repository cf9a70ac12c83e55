import { type InferType, object } from 'yup';

import type { CoreContext, WriteContext } from '@/core/common/context';
import { createNameKey } from '@/core/common/name-key';
import type { Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { defineRequiredText, type InputOf, requireValidInput } from '@/core/common/validation';
import type { CostCentre } from '@/db/tables/masters';

import { requireUniqueKey, writeMaster } from './master-records';

export const costCentreSchema = object({ name: defineRequiredText(), code: defineRequiredText() });

export type CostCentreInput = InputOf<InferType<typeof costCentreSchema>> & { id?: string };

export async function writeCostCentre(context: WriteContext, input: CostCentreInput): Promise<CostCentre> {
  const values = requireValidInput(context, costCentreSchema, input);
  const codeKey = createNameKey(values.code);
  await requireUniqueKey(context, 'costCentres', { codeKey }, 'code', input.id);
  return writeMaster(context, 'costCentres', { ...values, codeKey }, input.id);
}

export function saveCostCentre(context: CoreContext, input: CostCentreInput): Promise<Result<CostCentre>> {
  return runWrite(context, (writeContext) => writeCostCentre(writeContext, input));
}
