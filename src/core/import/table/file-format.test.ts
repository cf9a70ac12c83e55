import { DEFAULT_CURRENCY, getCurrency } from '@/core/common/currency';

import { decideFileFormat } from './file-format';

function decideFormat({
  dates = [],
  amounts = [],
  quantities = [],
  currency = DEFAULT_CURRENCY,
  answers = {},
}) {
  const createSamples = (texts) => texts.map((text, index) => ({ rowNumber: index + 2, text }));
  return decideFileFormat(
    { dates: createSamples(dates), amounts: createSamples(amounts), quantities: createSamples(quantities) },
    currency,
    answers,
  );
}

test.each([
  [['02/04/2026', '28/04/2026'], 'dayFirst'],
  [['04/02/2026', '04/28/2026'], 'monthFirst'],
  [['04/04/2026', '2026-04-02', '2 Apr 2026', '31/02/2026'], 'dayFirst'],
])('decides the order of %j', (dates, dateOrder) => {
  expect(decideFormat({ dates })).toMatchObject({ format: { dateOrder } });
});

test('asks for the date order with both readings of a cell', () => {
  expect(decideFormat({ dates: ['04/04/2026', '02/04/2026'] }).question).toEqual({
    kind: 'dateOrder',
    options: [
      { answer: 'dayFirst', rowNumber: 3, text: '02/04/2026', reading: '2026-04-02' },
      { answer: 'monthFirst', rowNumber: 3, text: '02/04/2026', reading: '2026-02-04' },
    ],
  });
});

test('asks with an example of each order when dates conflict', () => {
  const { options } = decideFormat({ dates: ['04/28/2026', '29/04/2026'] }).question;

  expect(options.map(({ text }) => text)).toEqual(['29/04/2026', '04/28/2026']);
});

test('uses the answer to a question', () => {
  expect(decideFormat({ dates: ['02/04/2026'], answers: { dateOrder: 'monthFirst' } })).toMatchObject({
    format: { dateOrder: 'monthFirst' },
  });
});

test.each([
  [['1200.50', '12.345'], 'point'],
  [['1,200', '50'], 'point'],
  [['1.200', '45,50'], 'comma'],
  [['1.200.000'], 'comma'],
])('decides the decimal mark of %j', (amounts, decimalMark) => {
  expect(decideFormat({ amounts })).toMatchObject({ format: { decimalMark } });
});

test.each([
  ['a lone point before three digits', { amounts: ['12.345', '50'] }],
  ['conflicting marks', { amounts: ['1,200', '1,20'] }],
  ['a comma in a currency with three decimals', { amounts: ['1,200'], currency: getCurrency('KWD') }],
  ['a comma in a quantity', { amounts: ['50'], quantities: ['1,250'] }],
])('asks for the decimal mark given %s', (_, samples) => {
  expect(decideFormat(samples)).toMatchObject({ question: { kind: 'decimalMark' } });
});
