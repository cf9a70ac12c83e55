import { insertPerson, insertZone } from '@test/support/factories';
import { createTestContext } from '@test/support/test-context';

import { listPeople } from './list-people';
import { findMaster } from './master-records';

test('returns each person exactly as stored', async () => {
  const context = await createTestContext();
  const zone = await insertZone(context);
  const { id } = await insertPerson(context, { name: 'राम "Bhau" \\', phone: '0123', zoneId: zone.id });

  expect(await listPeople(context)).toEqual([{ ...(await findMaster(context, 'people', id)) }]);
});

test('returns people in name order', async () => {
  const context = await createTestContext();
  for (const name of ['Sita', 'anil', 'Ramesh']) await insertPerson(context, { name });

  expect((await listPeople(context)).map(({ name }) => name)).toEqual(['anil', 'Ramesh', 'Sita']);
});
