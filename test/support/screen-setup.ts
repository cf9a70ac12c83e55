import './unmount-after-each';
import './network-guard';

import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// A `findBy` query may wait for a screen's modules to be transformed and loaded.
configure({ asyncUtilTimeout: 15_000 });

// The default, a zero timeout, delivers a query's result after the `act` scope that caused it has ended.
notifyManager.setScheduler(queueMicrotask);

// Garbage collection timers of the query cache would otherwise keep the process alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (intervalId) => clearInterval(intervalId),
});
