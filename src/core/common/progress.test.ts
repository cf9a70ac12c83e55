import { yieldToEventLoop } from './progress';

/** Returns whether a timer that was due ran during `yieldToEventLoop` at `timeMs`. */
async function hasYieldedAt(timeMs) {
  jest.spyOn(performance, 'now').mockReturnValue(timeMs);
  const onTimeout = jest.fn();
  const timer = setTimeout(onTimeout, 0);
  await yieldToEventLoop();
  clearTimeout(timer);
  return onTimeout.mock.calls.length > 0;
}

afterEach(() => jest.restoreAllMocks());

test('does not yield within 40 ms of the previous yield', async () => {
  await hasYieldedAt(1000);

  expect(await hasYieldedAt(1039)).toBe(false);
});

test('yields 40 ms after the previous yield', async () => {
  await hasYieldedAt(2000);

  expect(await hasYieldedAt(2040)).toBe(true);
});
