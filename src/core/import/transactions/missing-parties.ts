import type { WriteContext } from '@/core/common/context';
import { groupBy } from '@/core/common/group-by';
import { processInChunks } from '@/core/common/progress';
import { validateInput } from '@/core/common/validation';
import type { MastersById } from '@/core/ledger/transaction-references';
import { insertMasters, type MasterValues } from '@/core/masters/master-records';
import { getPersonLabel, personSchema } from '@/core/masters/people';
import type { TransactionFields } from '@/db/tables/ledger';
import type { Person } from '@/db/tables/masters';

import { WRITE_CHUNK_SIZE } from '../import-plan';
import { createLookupKey } from '../name-index';
import { splitPersonLabel } from '../person-label';
import type { RowNotice } from '../preview-row';
import type { RowReader } from '../row-reader';

type PersonValues = MasterValues<'people'>;

/** The parties that a file names and the database lacks. Each has a provisional id until it is inserted. */
export interface MissingParties {
  /** Returns the same id for every spelling of one name, or null after recording why `text` is no name. */
  reserveId(reader: RowReader, text: string): string | null;
  listNotices(personId: string | null): RowNotice[];
  /** Inserts the missing parties of `transactions`, and maps their provisional ids to the stored ones. */
  insertParties(
    context: WriteContext,
    transactions: TransactionFields[],
  ): Promise<Map<string | null, string>>;
}

function assignRoles(person: PersonValues, transactions: TransactionFields[]): PersonValues {
  const isCustomer = transactions.some(({ type }) => type === 'income');
  const isSupplier = transactions.some(({ type }) => type === 'expense' || type === 'investment');
  return { ...person, isCustomer, isSupplier, isOther: !isCustomer && !isSupplier };
}

/** Adds each reserved party to `mastersById`, so that `checkReferences` accepts it. */
export function createMissingParties(mastersById: MastersById): MissingParties {
  const peopleById = new Map<string | null, PersonValues>();

  function reserveId(reader: RowReader, text: string): string | null {
    const id = `provisional:${createLookupKey(text)}`;
    if (peopleById.has(id)) return id;
    // Two ditto marks (") make one quoted cell of everything between them, the next row included.
    if (text.includes('\n')) return reader.addError('party', { code: 'invalidValue' });
    const result = validateInput(personSchema, { ...splitPersonLabel(text), isOther: true });
    if (!result.ok) {
      reader.addFieldErrors(result.errors, { name: 'party', disambiguationLabel: 'party' });
      return null;
    }
    peopleById.set(id, result.value);
    mastersById.set(id, { id, name: text, isArchived: false });
    return id;
  }

  function listNotices(personId: string | null): RowNotice[] {
    const person = peopleById.get(personId);
    return person ? [{ code: 'newParty', params: { name: getPersonLabel(person) } }] : [];
  }

  async function insertParties(
    context: WriteContext,
    transactions: TransactionFields[],
  ): Promise<Map<string | null, string>> {
    const parties = [...groupBy(transactions, ({ personId }) => personId)].flatMap(
      ([provisionalId, group]) => {
        const person = peopleById.get(provisionalId);
        return person ? { provisionalId, values: assignRoles(person, group) } : [];
      },
    );
    const storedIds = new Map<string | null, string>();
    await processInChunks(parties, WRITE_CHUNK_SIZE, async (chunk) => {
      const people = await insertMasters(
        context,
        'people',
        chunk.map(({ values }) => values),
        'import',
      );
      chunk.forEach(({ provisionalId }, index) => storedIds.set(provisionalId, (people[index] as Person).id));
    });
    return storedIds;
  }

  return { reserveId, listNotices, insertParties };
}
