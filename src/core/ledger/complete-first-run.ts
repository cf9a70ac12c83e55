import { writeAuditEntries } from '@/core/common/audit';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { InvalidInputError, rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { requireValidInput } from '@/core/common/validation';
import { type AccountInput, writeAccount } from '@/core/masters/accounts';
import { type CategoryInput, writeCategory } from '@/core/masters/categories';
import { insertSystemCategories } from '@/core/masters/system-categories';
import { getOrganisation, type OrganisationInput, organisationSchema } from '@/core/settings/organisation';
import type { SystemCategoryKey } from '@/db/tables/masters';
import type { Organisation } from '@/db/tables/settings';

export interface FirstRunInput extends OrganisationInput {
  /** The first becomes the default account. An error's field is, for example, `accounts.0.name`. */
  accounts: AccountInput[];
  starterCategories: CategoryInput[];
  systemCategoryNames: Record<SystemCategoryKey, string>;
}

async function insertAccounts(context: WriteContext, inputs: AccountInput[]): Promise<string[]> {
  const accountIds: string[] = [];
  for (const [index, input] of inputs.entries()) {
    try {
      accountIds.push((await writeAccount(context, input)).id);
    } catch (error) {
      if (!(error instanceof InvalidInputError)) throw error;
      rejectInput(...error.errors.map((cause) => ({ ...cause, field: `accounts.${index}.${cause.field}` })));
    }
  }
  return accountIds;
}

/** Creates the organisation with its accounts and categories. */
export function completeFirstRun(context: CoreContext, input: FirstRunInput): Promise<Result<Organisation>> {
  return runWrite(context, async (writeContext) => {
    if (await getOrganisation(writeContext)) rejectInput({ code: 'alreadySetUp' });
    const values = requireValidInput(writeContext, organisationSchema, input);
    const [defaultAccountId] = await insertAccounts(writeContext, input.accounts);
    if (!defaultAccountId) rejectInput({ code: 'accountRequired', field: 'accounts' });
    await insertSystemCategories(writeContext, input.systemCategoryNames);
    for (const category of input.starterCategories) await writeCategory(writeContext, category);

    const createdAt = context.clock.now().toISOString();
    const organisation = { ...values, id: context.generateId(), defaultAccountId, createdAt };
    await writeContext.database.insertInto('organisation').values(organisation).execute();
    await writeAuditEntries(writeContext, [
      { entityType: 'organisation', entityId: organisation.id, action: 'create', after: organisation },
    ]);
    return organisation;
  });
}
