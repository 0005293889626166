/** A clock that runs in real time from an adjustable offset. */
export const createTestClock = () => {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    /** `milliseconds` may be negative. */
    advance: (milliseconds: number) => {
      offsetMs += milliseconds;
    },
    reset: () => {
      offsetMs = 0;
    }
  };
};
