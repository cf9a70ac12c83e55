import type { Clock } from '@/core/common/context';

export interface FakeClock extends Clock {
  /** `localTime` is `YYYY-MM-DDTHH:mm` in the process's time zone. */
  setTime(localTime: string): void;
  advanceTime(milliseconds: number): void;
}

export function createFakeClock(initialLocalTime = '2026-04-30T10:00'): FakeClock {
  let time = new Date(initialLocalTime).getTime();
  return {
    now: () => new Date(time),
    setTime(localTime) {
      time = new Date(localTime).getTime();
    },
    advanceTime(milliseconds) {
      time += milliseconds;
    },
  };
}
