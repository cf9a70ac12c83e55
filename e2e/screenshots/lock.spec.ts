import { test } from '../support/app-fixture';
import { backgroundApp, enterDigits, PIN } from '../support/lock-steps';

test('lock with a PIN', async ({ app }) => {
  await app.open('/', { sample: 'farm', authentication: 'not-enrolled' });
  await app.capture('lock-pin-required');
  await app.press(app.t('lock.setup.start'));
  await app.capture('lock-choose-pin');
  await enterDigits(app, `${PIN}000000`);
  await app.capture('lock-pin-mismatch');
  await enterDigits(app, PIN + PIN);
  await app.capture('lock-recovery-code');
  await app.press(app.t('lock.setup.recoveryDone'));

  await backgroundApp(app, 6);
  await enterDigits(app, '000000111111' + '48');
  await app.capture('lock-wrong-pin');
  await app.press(app.t('lock.pin.forgot'));
  await enterDigits(app, '48219');
  await app.capture('lock-enter-recovery-code');
  await app.press(app.t('lock.recoveryCode.usePin'));
  await enterDigits(app, '0'.repeat(18));
  await app.capture('lock-wait');
});

test('lock after a cancelled prompt', async ({ app }) => {
  await app.open('/', { sample: 'farm', authentication: 'failure' });
  await app.capture('lock-prompt-cancelled');
});
