export const minuteMs = 60_000;
export const weekMs = 7 * 24 * 60 * minuteMs;

const getRealTime = Date.now;

afterEach(() => {
  Date.now = getRealTime;
});

/** Lasts until the end of the test. The server's clock is in another process. */
export function shiftPhoneClock(offsetMs) {
  Date.now = () => getRealTime() + offsetMs;
}
