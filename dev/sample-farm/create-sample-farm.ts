import type { CoreContext } from '@/core/common/context';

import { createSampleAttendance } from './attendance';
import { createSampleLedger } from './ledger';
import { createSampleMasters } from './masters';
import { createSamplePayroll } from './payroll';
import { createSampleReconciliations } from './reconciliations';
import { createSampleContext, type SampleOptions } from './sample-context';

/** Fills an empty database. Apart from ids, the result depends only on today's date and `options`. */
export async function createSampleFarm(coreContext: CoreContext, options: SampleOptions): Promise<void> {
  const context = createSampleContext(coreContext, options);
  const masters = await createSampleMasters(context);
  await createSampleLedger(context, masters);
  const workers = await createSampleAttendance(context, masters);
  await createSamplePayroll(context, masters, workers);
  await createSampleReconciliations(context, masters);
}
