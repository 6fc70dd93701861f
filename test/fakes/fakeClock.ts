/** Follows real time, plus an offset that tests advance. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
