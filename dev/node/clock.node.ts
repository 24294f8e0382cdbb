import type { Clock } from '../../src/platform/platform.interface';

export interface SettableClock extends Clock {
  /** A string with a time and no offset, such as `2027-01-07T12:30`, is local time. */
  setNow(now: Date | string): void;
}

/** Creates a clock that advances only through `setNow`. */
export function createSettableClock(initialNow: Date | string): SettableClock {
  let currentTime = new Date(initialNow);

  return {
    getNow: () => new Date(currentTime),
    setNow(now) {
      currentTime = new Date(now);
    },
  };
}
