import { insertPerson, insertZone } from '@test/support/factories';
import { createTestContext } from '@test/support/test-context';

import { listPeople } from './list-people';
import { findMaster } from './master-records';
import { ROLE_COLUMNS } from './people';

test('returns each person exactly as stored', async () => {
  const context = await createTestContext();
  const zone = await insertZone(context);
  const { id } = await insertPerson(context, {
    name: 'राम "Bhau" \\',
    disambiguationLabel: 'Wadi',
    phone: '0123',
    taxId: 'ABCDE1234F',
    zoneId: zone.id,
    joinDate: '2026-01-05',
  });
  await context.database.updateTable('people').set({ updatedAt: '2026-05-01T00:00:00.000Z' }).execute();

  expect(await listPeople(context)).toEqual([{ ...(await findMaster(context, 'people', id)) }]);
});

test.each(ROLE_COLUMNS)('returns the role %s in its own property', async (role) => {
  const context = await createTestContext();
  const roles = Object.fromEntries(ROLE_COLUMNS.map((column) => [column, column === role]));
  await insertPerson(context, roles);

  expect(await listPeople(context)).toMatchObject([roles]);
});

test('returns people in name order', async () => {
  const context = await createTestContext();
  for (const name of ['Sita', 'anil', 'Ramesh']) await insertPerson(context, { name });

  expect((await listPeople(context)).map(({ name }) => name)).toEqual(['anil', 'Ramesh', 'Sita']);
});
