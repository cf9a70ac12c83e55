import { writeAuditEntries } from '@/core/common/audit';
import { getToday } from '@/core/common/calendar-date';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { validateInput } from '@/core/common/validation';
import { calculateOvertimeRate } from '@/core/labour/calculate-pay';
import { wageRateSchema } from '@/core/labour/wage-rates';
import { insertMasters, listMasters, type MasterValues } from '@/core/masters/master-records';
import { getPersonLabel, personSchema, type RoleColumn } from '@/core/masters/people';
import { requireOrganisation } from '@/core/settings/organisation';
import { insertRows } from '@/db/insert-rows';
import type { WageRate } from '@/db/tables/labour';
import type { Organisation } from '@/db/tables/settings';

import { ROLE_CHOICES } from '../choices';
import type { ImportPlan, PlanRequest } from '../import-plan';
import { createNameIndex } from '../name-index';
import { splitPersonLabel } from '../person-label';
import type { FieldColumns, RowReader } from '../row-reader';
import { planMasters } from './plan-masters';

type Wage = Pick<WageRate, 'dailyWage' | 'overtimeRate'>;

interface PersonRow {
  person: MasterValues<'people'>;
  wage: Wage | null;
}

const FIELD_COLUMNS: FieldColumns = {
  name: 'name',
  disambiguationLabel: 'label',
  roles: 'roles',
  phone: 'phone',
  taxId: 'tax_id',
  joinDate: 'join_date',
  dailyWage: 'daily_wage',
  overtimeRate: 'overtime_rate',
};

const ROLE_SEPARATOR_PATTERN = /(?:[\s,;/|&+]|\band\b)+/i;
/** A spreadsheet saves a long number as `9.87654E+11`, and its last digits are lost. */
const EXPONENT_PATTERN = /^\d([.,]\d+)?e\+?\d+$/i;

const wageSchema = wageRateSchema.pick(['dailyWage', 'overtimeRate']);

function readWage(reader: RowReader, organisation: Organisation): Wage | null {
  // A list of customers and workers often has 0 in the wage columns of those who have no wage.
  const dailyWage = reader.readAmount('daily_wage') || null;
  const overtimeRate = reader.readAmount('overtime_rate');
  if (dailyWage === null && !overtimeRate) return null;
  const input = { dailyWage, overtimeRate: overtimeRate ?? 0 };
  const wage = reader.acceptResult(validateInput(wageSchema, input), FIELD_COLUMNS);
  return (
    wage && { ...wage, overtimeRate: overtimeRate ?? calculateOvertimeRate(wage.dailyWage, organisation) }
  );
}

function readRoles(reader: RowReader, hasWage: boolean): Record<RoleColumn, boolean> {
  const roleNames = reader.readText('roles')?.split(ROLE_SEPARATOR_PATTERN) ?? [hasWage ? 'worker' : 'other'];
  const roles = roleNames
    .filter(Boolean)
    .map((roleName) => reader.readChoice('roles', ROLE_CHOICES, roleName));
  reader.setValue('roles', roles.filter(Boolean).join(', '));
  if (hasWage && !roles.includes('worker')) reader.addError('roles', { code: 'wageWithoutWorkerRole' });
  return {
    isCustomer: roles.includes('customer'),
    isSupplier: roles.includes('supplier'),
    isWorker: roles.includes('worker'),
    isOther: roles.includes('other'),
  };
}

function readPhone(reader: RowReader): string | null {
  const phone = reader.readText('phone');
  return phone && EXPONENT_PATTERN.test(phone) ? reader.addError('phone', { code: 'digitsLost' }) : phone;
}

async function insertPeople(context: WriteContext, rows: PersonRow[]): Promise<void> {
  const people = await insertMasters(
    context,
    'people',
    rows.map(({ person }) => person),
    'import',
  );
  const today = getToday(context.clock);
  const rates = people.flatMap(({ id: personId, joinDate }, index) => {
    const wage = rows[index]?.wage;
    return wage ? { id: context.generateId(), personId, effectiveFrom: joinDate ?? today, ...wage } : [];
  });
  await insertRows(context.database, 'wageRates', rates);
  await writeAuditEntries(
    context,
    rates.map((after) => ({ entityType: 'wageRates', entityId: after.id, action: 'import', after })),
  );
}

export async function planPeople(context: CoreContext, request: PlanRequest): Promise<ImportPlan> {
  const people = await listMasters(context, 'people');
  const zones = createNameIndex(await listMasters(context, 'zones'));
  const organisation = await requireOrganisation(context);
  return planMasters<PersonRow>(request, {
    // A bare name counts as the stored person of that name, as it does in a transaction's party column.
    storedIdentities: people.flatMap((person) => [getPersonLabel(person), person.name]),
    readRow(reader) {
      const name = reader.readText('name') ?? '';
      const disambiguationLabel = reader.readText('label');
      const wage = readWage(reader, organisation);
      const input = {
        ...(disambiguationLabel ? { name, disambiguationLabel } : splitPersonLabel(name)),
        ...readRoles(reader, wage !== null),
        phone: readPhone(reader),
        taxId: reader.readText('tax_id'),
        zoneId: reader.readMaster('zone', zones)?.id,
        joinDate: reader.readDate('join_date'),
      };
      const person = reader.acceptResult(validateInput(personSchema, input), FIELD_COLUMNS);
      return person && { person, wage };
    },
    listIdentities: ({ person }) => [getPersonLabel(person)],
    insertRecords: insertPeople,
  });
}
