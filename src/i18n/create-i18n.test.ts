import { getCurrency } from '@/core/common/currency';

import { createI18n } from './create-i18n';
import { en } from './en/messages';
import { hi } from './hi/messages';
import { translateError } from './translate-error';

/** Returns `key: parameter` for each parameter except `count`, which a singular form may spell as a word. */
function listParameters(messages, keyPrefix = '') {
  return Object.entries(messages).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listParameters(value, `${keyPrefix}${key}.`);
    const parameters = new Set(value.match(/{{.+?}}/g));
    parameters.delete('{{count}}');
    return [...parameters].map((parameter) => `${keyPrefix}${key}: ${parameter}`);
  });
}

test('uses the same parameters and formats in Hindi as in English', () => {
  expect(listParameters(hi).sort()).toEqual(listParameters(en).sort());
});

test('formats a money parameter in the given currency', () => {
  const { t } = createI18n('en', getCurrency('USD'));

  expect(translateError(t, { code: 'amountTooLarge', params: { amount: 1_234_567_00 } })).toContain(
    '$1,234,567',
  );
});

test('inserts user text into a message without interpreting it', () => {
  const name = '<b> $t(common.save) {{name}}';

  expect(translateError(createI18n('en').t, { code: 'masterArchived', params: { name } })).toContain(name);
});
