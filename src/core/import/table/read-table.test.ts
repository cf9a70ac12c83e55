import { unwrapResult } from '@/core/common/result';
import { encodeCsv } from '@test/support/import-factories';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../limits';
import { createRowWidthCheck, readTable } from './read-table';

function readContent(content) {
  return readTable(
    encodeCsv(content),
    (cells) => cells.filter((cell) => cell === 'date' || cell === 'note').length,
  );
}

async function readRows(content) {
  return unwrapResult(await readContent(content)).rows;
}

function createLines(rowCount) {
  return ['date,note', ...Array.from({ length: rowCount }, (_, index) => `${index},"a, b"`)];
}

test.each([
  ['a byte-order mark', '\uFEFFdate,note\n1,"a, b"\n2,c'],
  ['CRLF', 'date,note\r\n1,"a, b"\r\n2,c\r\n'],
  ['CR', 'date,note\r1,"a, b"\r2,c'],
  ['mixed line endings', 'date,note\r\n1,"a, b"\n2,c\r'],
  ['semicolons', 'date;note\n1;a, b\n2;c'],
  ['tabs', 'date\tnote\n1\ta, b\n2\tc'],
  ['spaces after delimiters', 'date, note\n1, "a, b"\n2, c'],
  ['a title with another delimiter', 'Farm, Pune, April\n\ndate;note\n1;a, b\n2;c'],
  ['empty and ruled rows', 'date,note\n-----,---\n1,"a, b"\n,\n  \n2,c\n,\n'],
  ['a repeated header', 'date,note\n1,"a, b"\ndate,note\n2,c'],
])('reads the same cells with %s', async (_, content) => {
  expect((await readRows(content)).map(({ cells }) => cells)).toEqual([
    ['1', 'a, b'],
    ['2', 'c'],
  ]);
});

test('keeps a space before a quote inside a quoted cell', async () => {
  expect((await readRows(['date,note', '1,"a, ""b"", c"']))[0].cells[1]).toBe('a, "b", c');
});

test('numbers rows as a spreadsheet does', async () => {
  const rows = await readRows(['Title', '', 'date,note', '1,"two', 'lines"', '', '2,c']);

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

test('reads every row of a file at the row limit', async () => {
  const rows = await readRows(createLines(MAX_IMPORT_ROW_COUNT));

  expect(rows.map(({ rowNumber, cells }) => rowNumber - Number(cells[0]))).toEqual(
    Array(MAX_IMPORT_ROW_COUNT).fill(2),
  );
});

test('reads a file at the size limit', async () => {
  expect(await readRows('date,note\n1,a'.padEnd(MAX_IMPORT_BYTES, '\n'))).toHaveLength(1);
});

test.each([
  ['one row over the limit', createLines(MAX_IMPORT_ROW_COUNT + 1), 'tooManyRows'],
  ['one byte over the limit', new Uint8Array(MAX_IMPORT_BYTES + 1), 'importTooLarge'],
  ['an .xlsx workbook', 'PK\x03\x04rest', 'fileIsWorkbook'],
  ['an .xls workbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1), 'fileIsWorkbook'],
  ['an HTML table', '<html><table></table></html>', 'fileIsWorkbook'],
  ['a PDF', '%PDF-1.7', 'fileIsPdf'],
  ['Windows-1252', Buffer.from('date,note\n1,café au lait', 'latin1'), 'fileNotUtf8'],
  ['UTF-16', Buffer.from('\uFEFFdate,note\n1,a', 'utf16le'), 'fileNotUtf8'],
  ['UTF-16 without a byte-order mark', Buffer.from('date,note\n1,a', 'utf16le'), 'fileNotUtf8'],
  ['an empty file', '', 'fileEmpty'],
  ['a file without a header', '1,a', 'headerNotFound'],
  ['a file without rows', 'date,note\n,\n', 'fileHasNoRows'],
])('refuses %s', async (_, content, code) => {
  expect(await readContent(content)).toMatchObject({ errors: [{ code }] });
});

test.each([
  ['at the end of the file', ['date,note', '1,a', '2,"open', '3,c'], 3],
  ['before another quoted cell', ['date,note', '1,"open', '2,"a, b"'], 2],
  ['in a later chunk', [...createLines(700), '1,"open'], 702],
])('names the row of an unclosed quote %s', async (_, lines, rowNumber) => {
  expect(await readContent(lines)).toMatchObject({
    errors: [{ code: 'unclosedQuote', params: { rowNumber } }],
  });
});

test.each([
  ['rejects a value beyond the header', ['date,note', '1,a,b'], [1]],
  ['rejects the one row with an extra empty cell', ['date,note', '1,a', '1,200,'], [0, 1]],
  ['accepts a trailing delimiter on every row', ['date,note', '1,a,', '2,b,'], [0, 0]],
  ['accepts a short row', ['date,note', '1', '2,b'], [0, 0]],
])('the width check %s', async (_, lines, errorCounts) => {
  const table = unwrapResult(await readContent(lines));

  expect(table.rows.map(createRowWidthCheck(table)).map((errors) => errors.length)).toEqual(errorCounts);
});
