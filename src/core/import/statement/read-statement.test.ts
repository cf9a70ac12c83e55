import { insertAccount } from '@test/support/factories';
import { type BankContext, createBankContext } from '@test/support/reconciliation-factories';
import {
  previewStatementText,
  readStatementText,
  requireReadyStatement,
} from '@test/support/statement-factories';

import { commitStatement } from './commit-statement';
import { previewStatement, type ReadyStatement } from './preview-statement';

let context: BankContext;

beforeEach(async () => {
  context = await createBankContext();
});

async function readMovements(...lines: string[]) {
  const { rows } = await requireReadyStatement(context, lines.join('\n'));
  return rows.map(({ date, narration, netAmount }) => [date, narration, netAmount]);
}

const EXPECTED_MOVEMENTS = [
  ['2026-04-14', 'DIESEL', -1_200_50],
  ['2026-04-15', 'MILK', 300_00],
];

// prettier-ignore
test.each([
  ['credit before debit', ['Post Date,Details,Deposits,Withdrawals,Running Balance', '14/04/2026,DIESEL,,1200.50,8799.50', '15/04/2026,MILK,300,,9099.50']],
  ['a serial number and the value date first', ['S No.,Value Date,Transaction Date,Cheque Number,Transaction Remarks,Withdrawal Amount (INR ),Deposit Amount (INR ),Balance (INR )', '1,13/04/2026,14/04/2026,-,DIESEL,1200.50,0.0,8799.50', '2,13/04/2026,15/04/2026,-,MILK,0.0,300.0,9099.50']],
  ['one signed amount', ['Booking date;Description;Amount', '14.04.2026;DIESEL;-1.200,50', '15.04.2026;MILK;300,00']],
  ['a trailing minus', ['Date,Memo,Amt', '2026-04-14,DIESEL,1200.50-', '2026-04-15,MILK,300.00']],
  ['a marker in the amount cell', ['Date,Narration,Withdrawal (Dr)/Deposit (Cr),Balance', '14-Apr-26,DIESEL,"1,200.50(Dr)","8,799.50(Cr)"', '15-Apr-26,MILK,300.00(Cr),"9,099.50(Cr)"']],
  ['a marker on credits only', ['Date,Merchant,Amount (Rs.)', '14/04/2026,DIESEL,1200.50', '15/04/2026,MILK,300.00 CR']],
  ['marker columns for the amount and an overdrawn balance', ['Sl. No.,Date,Description,Amount,Dr / Cr,Balance,Dr / Cr', '1,14/04/2026,DIESEL,1200.50,DR,200.50,DR', '2,15/04/2026,MILK,300.00,CR,99.50,CR']],
  ['a marker column named Type', ['TxnDate\tType\tParticulars\tAmount in INR', '14/04/2026\tDebit\tDIESEL\t1200.50', '15/04/2026\tCredit\tMILK\t300']],
  ['a Type column that is no marker', ['Date,Type,Description,Amount', '14/04/2026,POS,DIESEL,-1200.50', '15/04/2026,UPI,MILK,300']],
  ['negative withdrawals', ['Date,Details,Money Out,Money In', '14/04/2026,DIESEL,-1200.50,', '15/04/2026,MILK,,300']],
  ['the newest row first', ['Date,Narration,Debit,Credit,Balance', '15/04/2026,MILK,,300,9099.50', '14/04/2026,DIESEL,1200.50,,8799.50']],
  ['Hindi headers', ['दिनांक,विवरण,निकासी,जमा,शेष', '14/04/2026,DIESEL,1200.50,-,8799.50 Cr', '15/04/2026,MILK,-,300,9099.50 Cr']],
  ['opening, total and closing rows', ['Date,Narration,Debit,Credit,Balance', '01/04/2026,B/F,,10000,10000', '14/04/2026,DIESEL,1200.50,,8799.50', ',Page total,1200.50,0,', 'Page 2 of 2', '15/04/2026,MILK,,300,9099.50', ',,1200.50,300,', ',Closing Balance,,,9099.50']],
  ['a summary table above and below', ['Statement Date,Total Amount', '30/04/2026,5', 'Date,Narration,Debit,Credit,Balance', '14/04/2026,DIESEL,1200.50,,8799.50', '15/04/2026,MILK,,300,9099.50', '*****,*****,*****', 'Opening Balance,Dr Count,Debits,Credits', '10000.00,1,1200.50,300', '30/04/2026 10:15,Printed']],
])('reads a layout with %s', async (_, lines) => {
  expect(await readMovements(...lines)).toEqual(EXPECTED_MOVEMENTS);
});

const HEADER = 'Date,Narration,Debit,Credit,Balance';

test('joins a narration that continues on the next row', async () => {
  expect(await readMovements(HEADER, '14/04/2026,NEFT SAHYADRI,50,,950', ',AGRO,,,')).toEqual([
    ['2026-04-14', 'NEFT SAHYADRI AGRO', -50_00],
  ]);
});

test.each(['TOTAL', 'CLOSING BALANCE TRANSFER'])(
  'keeps a payment with the narration %s',
  async (narration) => {
    expect(await readMovements(HEADER, `14/04/2026,${narration},50,,950`)).toHaveLength(1);
  },
);

test('reads a negative withdrawal among positive ones as a reversal', async () => {
  const movements = await readMovements(
    HEADER,
    '14/04/2026,FEE,50,,950',
    '15/04/2026,FEE REVERSED,-50,,1000',
  );

  expect(movements[1]).toEqual(['2026-04-15', 'FEE REVERSED', 50_00]);
});

test.each([
  ['one day, newest first', ['14/04/2026,B,20,,930', '14/04/2026,A,50,,950']],
  [
    'days newest first and each day oldest first',
    ['15/04/2026,B,5,,945', '15/04/2026,C,15,,930', '14/04/2026,A,50,,950'],
  ],
  [
    'a balance at the end of each day only',
    ['14/04/2026,A,50,,950', '15/04/2026,B,5,,', '15/04/2026,C,15,,930'],
  ],
])('finds the closing balance with %s', async (_, lines) => {
  expect((await requireReadyStatement(context, [HEADER, ...lines].join('\n'))).closingBalance).toBe(930_00);
});

test('reads the balance of a card as money owed', async () => {
  const cardContext = { ...context, accountId: (await insertAccount(context, { kind: 'card' })).id };

  const statement = await requireReadyStatement(
    cardContext,
    `${HEADER}\n14/04/2026,A,50,,150\n15/04/2026,B,20,,170`,
  );

  expect(statement.closingBalance).toBe(-170_00);
});

// prettier-ignore
test.each([
  ['a missing row', ['14/04/2026,A,50,,950', '16/04/2026,C,10,,900'], 'balanceMismatch', 3],
  ['a wrong amount, newest first', ['16/04/2026,C,10,,920', '15/04/2026,B,25,,930', '14/04/2026,A,50,,950'], 'balanceMismatch', 3],
  ['swapped withdrawals and deposits', ['14/04/2026,A,,50,950', '15/04/2026,B,,20,930'], 'balanceMismatch', 3],
  ['an unreadable date on the last row', ['14/04/2026,A,50,,950', 'soon,B,20,,930'], 'dateUnreadable', 3],
  ['a missing date', ['14/04/2026,A,50,,950', ',B,20,,930'], 'statementRowHasNoDate', 3],
  ['a date that does not exist', ['31/04/2026,A,50,,950'], 'dateDoesNotExist', 2],
  ['a future date', ['14/05/2026,A,50,,950'], 'dateInFuture', 2],
  ['an unreadable amount on the last row', ['14/04/2026,A,50,,950', '15/04/2026,B,2O,,930'], 'numberUnreadable', 3],
  ['a last row that is cut off', ['14/04/2026,A,50,,950', '15/04/2026,B'], 'statementRowHasNoAmount', 3],
  ['a missing amount on the oldest row', ['14/04/2026,A,,,950', '15/04/2026,B,20,,930'], 'statementRowHasNoAmount', 2],
  ['a withdrawal and a deposit on one row', ['14/04/2026,A,50,20,950'], 'statementRowHasTwoAmounts', 2],
  ['an unquoted comma', ['14/04/2026,A,50,,950', '15/04/2026,B,1,200,,930'], 'tooManyCells', 3],
  ['an amount above the limit', ['14/04/2026,A,10000000000.01,,'], 'amountTooLarge', 2],
])('stops at %s', async (_, lines, code, rowNumber) => {
  expect(await previewStatementText(context, [HEADER, ...lines].join('\n'))).toMatchObject({
    status: 'unreadable', error: { code, params: { rowNumber } },
  });
});

test('stops when no amount has a sign or a marker', async () => {
  const preview = await previewStatementText(context, 'Date,Narration,Amount\n14/04/2026,A,50');

  expect(preview).toMatchObject({ error: { code: 'directionUnknown' } });
});

test('stops at an unmarked amount when both markers occur', async () => {
  const text = 'Date,Amount\n14/04/2026,50 Dr\n15/04/2026,20 Cr\n16/04/2026,5';

  expect(await previewStatementText(context, text)).toMatchObject({
    error: { code: 'directionUnreadable', params: { rowNumber: 4 } },
  });
});

test('asks for the date order when the file is ambiguous', async () => {
  const preview = await previewStatementText(context, `${HEADER}\n03/04/2026,A,50,,950`);

  expect(preview).toMatchObject({ status: 'question', question: { kind: 'dateOrder' } });
});

describe('a header with unknown words', () => {
  const TEXT = 'Gramin Bank\nDin,Tapshil,Nave,Jama\n14/04/2026,DIESEL,1200.50,\n15/04/2026,MILK,,300';

  async function importWithColumns() {
    const file = {
      ...(await readStatementText(context, TEXT)),
      columns: { date: 0, narration: 1, debit: 2, credit: 3 },
    };
    const statement = (await previewStatement(context, file)) as ReadyStatement;
    await commitStatement(context, { fileName: 'statement.csv', file, statement });
  }

  test('asks for the columns', async () => {
    expect(await previewStatementText(context, TEXT)).toEqual({ status: 'columnsMissing' });
  });

  test('is remembered for the account after an import', async () => {
    await importWithColumns();

    expect(await readMovements(TEXT)).toEqual(EXPECTED_MOVEMENTS);
  });

  test('is not remembered for another account', async () => {
    await importWithColumns();

    const otherContext = { ...context, accountId: (await insertAccount(context)).id };
    expect(await previewStatementText(otherContext, TEXT)).toEqual({ status: 'columnsMissing' });
  });

  test('does not apply its columns to another layout', async () => {
    await importWithColumns();

    expect(await readMovements('Date,Details,Credit,Debit', '20/04/2026,FEE,,5')).toEqual([
      ['2026-04-20', 'FEE', -5_00],
    ]);
  });
});
