import * as fc from 'fast-check';
import { sql } from 'kysely';

import { formatDecimal, formatFixedDecimal } from '@/core/common/decimal';
import { MAX_AMOUNT } from '@/core/common/money';
import { createEmptyContext } from '@test/support/test-context';

import { buildDecimalCell, buildFixedDecimalCell } from './csv-cell-sql';

/** Zeros are frequent, because both formats pad and trim them. */
const anyValue = fc.oneof(
  fc.integer({ min: 0, max: MAX_AMOUNT }),
  fc.string({ unit: fc.constantFrom(...'00019'), minLength: 1, maxLength: 12 }).map(Number),
);

test.each([
  ['formatFixedDecimal', buildFixedDecimalCell, formatFixedDecimal],
  ['formatDecimal', buildDecimalCell, formatDecimal],
])('writes the text of %s for any value and count of decimals', async (_name, buildCell, formatValue) => {
  const { database } = await createEmptyContext();

  await fc.assert(
    fc.asyncProperty(anyValue, fc.nat(3), async (value, decimals) => {
      const { rows } = await sql`
        select concat(${sql.raw(buildCell('value', decimals))}) as cell
        from (select cast(${value} as integer) as value)`.execute(database);

      expect(rows[0].cell).toBe(`${formatValue(value, decimals)},`);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
