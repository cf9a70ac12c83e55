/** Fails any screen test in which the app tries to use the network, even if the app catches the error. */
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

let networkCalls: string[] = [];

for (const name of NETWORK_GLOBALS) {
  Object.defineProperty(globalThis, name, {
    configurable: true,
    value: function rejectNetworkCall() {
      networkCalls.push(name);
      throw new Error(`${name} was called, but the app must not use the network`);
    },
  });
}

/** Returns the names of the network globals called since the previous call. */
export function takeNetworkCalls() {
  const calls = networkCalls;
  networkCalls = [];
  return calls;
}

afterEach(() => {
  expect(takeNetworkCalls()).toEqual([]);
});
