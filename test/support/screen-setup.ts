import './unmount-after-each';
import './network-guard';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// A `findBy` query may wait for a screen's modules to be transformed and loaded.
configure({ asyncUtilTimeout: 15_000 });

// The garbage collection timers of the query cache last minutes, and would keep a finished file's modules in memory.
const queryTimers = new Set<NodeJS.Timeout>();

function trackTimer(timer: NodeJS.Timeout) {
  queryTimers.add(timer);
  return timer.unref();
}

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => trackTimer(setTimeout(callback, delay)),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval: (callback, delay) => trackTimer(setInterval(callback, delay)),
  clearInterval: (intervalId) => clearInterval(intervalId),
});

afterAll(() => queryTimers.forEach((timer) => clearTimeout(timer)));
