import Papa from 'papaparse';

import { insertCategory, insertExpense, insertPerson, insertSubcategory } from '@test/support/factories';
import { createWritableFile } from '@test/support/fake-files';
import { APRIL, buildTestReport, createTestLocale, ENGLISH_LOCALE } from '@test/support/report-helpers';
import { createTestContext } from '@test/support/test-context';

import { buildReport } from '../build-report';
import type { Report } from '../report';
import { isPrintable, MAX_PRINT_ROW_COUNT, renderReportDocument } from './render-report-document';
import { writeReportCsv } from './write-report-csv';

/** The statement of one expense of 1,23,456.50, filtered by its party. */
async function buildStatement({ note = '', partyName = 'रमेश खाद भंडार' } = {}) {
  const context = await createTestContext();
  const categoryId = (await insertCategory(context, { name: 'Compost' })).id;
  const personId = (await insertPerson(context, { name: partyName })).id;
  await insertExpense(context, { categoryId, personId, amount: 1_23_456_50, note });
  return buildTestReport(context, 'accountStatement', { filters: { accountId: context.cash.id, personId } });
}

function repeatLastRow(report: Report, rowCount: number): Report {
  const section = report.sections[0]!;
  return { ...report, sections: [{ ...section, rows: Array(rowCount).fill(section.rows.at(-1)) }] };
}

async function readCsvRows(report: Report) {
  const file = createWritableFile();
  await writeReportCsv(report, ENGLISH_LOCALE, file);
  return Papa.parse<string[]>(file.text, { delimiter: ',', skipEmptyLines: true }).data;
}

async function renderHtml(report: Report) {
  return (await renderReportDocument(report, ENGLISH_LOCALE)).html;
}

describe('CSV', () => {
  test('has the heading, the figures and the table, with plain numbers and dates', async () => {
    expect(await readCsvRows(await buildStatement())).toEqual([
      ['Green Valley Farm'],
      ['Account statement'],
      ['Period', '2026-04-01', '2026-04-30'],
      ['Account', 'Cash'],
      ['Party', 'रमेश खाद भंडार'],
      ['Currency', 'INR'],
      ['The filters hide some transactions. The balance still counts all of them.'],
      ['Closing balance', '-123456.50'],
      ['Money in', '0.00'],
      ['Money out', '123456.50'],
      ['Transactions'],
      ['Date', 'Details', 'Party', 'Reference', 'Note', 'Money in', 'Money out', 'Balance'],
      ['2026-04-01', 'Balance brought forward', '', '', '', '', '', '0.00'],
      ['2026-04-30', 'Compost', 'रमेश खाद भंडार', '', '', '', '123456.50', '-123456.50'],
      ['', 'Closing balance', '', '', '', '0.00', '123456.50', '-123456.50'],
    ]);
  });

  test('escapes a formula in a note and in a filter', async () => {
    const cells = (await readCsvRows(await buildStatement({ note: '=1+1', partyName: '@Ravi' }))).flat();

    expect(cells.filter((cell) => /1\+1|Ravi/.test(cell))).toEqual(["'@Ravi", "'@Ravi", "'=1+1"]);
  });

  test('names the category of a subcategory row', async () => {
    const context = await createTestContext();
    const categoryId = (await insertCategory(context, { name: 'Fuel' })).id;
    const subcategoryId = (await insertSubcategory(context, { name: 'Diesel', categoryId })).id;
    await insertExpense(context, { categoryId, subcategoryId });

    expect((await readCsvRows(await buildTestReport(context, 'incomeExpense'))).slice(-3)).toEqual([
      ['Fuel', '100%', '1', '100.00'],
      ['Fuel › Diesel', '', '1', '100.00'],
      ['Total', '', '1', '100.00'],
    ]);
  });

  test('has every row of a report that is too long to print', async () => {
    const rows = await readCsvRows(repeatLastRow(await buildStatement(), MAX_PRINT_ROW_COUNT + 1));

    expect(rows.filter((row) => row[1] === 'Compost')).toHaveLength(MAX_PRINT_ROW_COUNT + 1);
  });
});

describe('PDF', () => {
  test('names the organisation, the period and the filters in its heading', async () => {
    const [heading] = /<header>.*<\/header>/.exec(await renderHtml(await buildStatement())) ?? [];

    expect(heading).toMatch(/April 2026.*Account: Cash.*Party: रमेश खाद भंडार.*Green Valley Farm/);
  });

  test('shows markup in a note and in a name as text', async () => {
    const html = await renderHtml(await buildStatement({ note: '<b>A & B</b>', partyName: '<img src=x>' }));

    expect(html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
    expect(html).not.toContain('<img');
  });

  test('is in Hindi for a Hindi locale', async () => {
    const context = await createTestContext();
    await insertExpense(context);
    const locale = createTestLocale('hi');

    const report = await buildReport({ ...context, locale }, { kind: 'incomeExpense', range: APRIL });

    expect((await renderReportDocument(report, locale)).html).toMatch(/lang="hi".*<h1>आमदनी और ख़र्च<\/h1>/s);
  });

  test('prints a report at the row limit and no longer one', async () => {
    const report = await buildStatement();

    expect(isPrintable(repeatLastRow(report, MAX_PRINT_ROW_COUNT))).toBe(true);
    expect(isPrintable(repeatLastRow(report, MAX_PRINT_ROW_COUNT + 1))).toBe(false);
  });
});

test('reports the progress of a PDF document by its rows', async () => {
  const report = repeatLastRow(await buildStatement(), 250);
  const onProgress = jest.fn();

  await renderReportDocument(report, ENGLISH_LOCALE, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual(
    [100, 200, 250].map((completedCount) => ({ completedCount, totalCount: 250 })),
  );
});
