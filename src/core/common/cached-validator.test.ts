import { object } from 'yup';

import {
  createCachedValidator,
  defineAmount,
  defineEntryDate,
  defineOptionalText,
  validateInput,
} from './validation';

const schema = object({ date: defineEntryDate(), amount: defineAmount(), note: defineOptionalText(5) });
const context = { latestDate: '2026-05-01' };
const validInput = { date: '2026-04-30', amount: 100, note: 'seed' };

test.each([
  ['a repeated value', {}],
  ['an absent value', { note: undefined }],
  ['text to trim', { note: ' oil ' }],
  ['an unknown key', { colour: 'green' }],
  ['a value that is valid only in another field', { date: 'seed' }],
  ['a date after the latest', { date: '2026-05-02' }],
  ['two invalid fields', { amount: 0, note: 'compost' }],
])('gives the result of validateInput for %s', (_description, overrides) => {
  const validate = createCachedValidator(schema, context);
  validate(validInput);
  const input = { ...validInput, ...overrides };

  expect(validate(input)).toEqual(validateInput(schema, input, context));
});
