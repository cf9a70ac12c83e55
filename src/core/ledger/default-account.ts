import type { CoreContext } from '@/core/common/context';
import { listMasters } from '@/core/masters/master-records';
import { requireOrganisation } from '@/core/settings/organisation';
import type { Account } from '@/db/tables/masters';

/** The account that a new entry starts with: the organisation's default, or else any unarchived one. */
export async function findDefaultAccount(context: CoreContext): Promise<Account | null> {
  const { defaultAccountId } = await requireOrganisation(context);
  const accounts = (await listMasters(context, 'accounts')).filter(({ isArchived }) => !isArchived);
  return accounts.find(({ id }) => id === defaultAccountId) ?? accounts[0] ?? null;
}
