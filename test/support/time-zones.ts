import { runInThisContext } from 'node:vm';

/** A half-hour offset, a zone behind UTC with daylight saving time, and the zone furthest ahead of UTC. */
export const APRIL_OFFSET_MINUTES_BY_TIME_ZONE = {
  'Asia/Kolkata': -330,
  'America/Los_Angeles': 420,
  'Pacific/Kiritimati': -840,
};

/** Jest gives a test a copy of `process.env`, in which `TZ` has no effect. This sets the original. */
function setTimeZone(timeZone: string | undefined) {
  const { env } = runInThisContext('process');
  if (timeZone === undefined) delete env.TZ;
  else env.TZ = timeZone;
}

/** Runs the tests of `defineTests` in each time zone. A `Date` must be created inside a test, not in its table. */
export function describeInTimeZones(defineTests: (timeZone: string) => void) {
  describe.each(Object.keys(APRIL_OFFSET_MINUTES_BY_TIME_ZONE))('in %s', (timeZone) => {
    beforeAll(() => setTimeZone(timeZone));
    afterAll(() => setTimeZone(process.env.TZ));
    defineTests(timeZone);
  });
}
