import * as fc from 'fast-check';

import { createDecimalCell, escapeFormula, formatCsvFile, formatCsvRows, unescapeFormula } from './csv-text';

test('starts a file with a byte-order mark and terminates each line', () => {
  expect(
    formatCsvFile([
      ['name', 'count'],
      ['खाद', 2],
    ]),
  ).toBe('\uFEFFname,count\r\nखाद,2\r\n');
});

test('quotes commas, quotes and line breaks', () => {
  expect(formatCsvRows([['a,"b"', 'c\nd', null]])).toBe('"a,""b""","c\nd",\r\n');
});

test('formats no rows as no text', () => {
  expect(formatCsvRows([])).toBe('');
});

test.each(['=SUM(A1)', '-2 bags', '+919800000000', '@home', '-2'])('escapes the text %s', (text) => {
  expect(formatCsvRows([[text]])).toBe(`'${text}\r\n`);
});

test('leaves a negative decimal numeric', () => {
  expect(formatCsvRows([[createDecimalCell(-1_200_50, 2)]])).toBe('-1200.50\r\n');
});

test.each(["'quoted'", '-2 bags', "'"])('does not unescape %s, which was never escaped', (text) => {
  expect(unescapeFormula(text)).toBe(text);
});

test('unescapes any escaped text to the original', () => {
  const text = fc.string({ unit: fc.constantFrom(..."'=+-@\t\r aक") });
  fc.assert(
    fc.property(text, (original) => unescapeFormula(escapeFormula(original)) === original),
    { seed: 1, numRuns: 1000 },
  );
});
