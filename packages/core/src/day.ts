export const DAILY_LIMIT = 30;

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** The cook's next midnight in epoch milliseconds, given their minutes east of UTC. */
export function nextMidnight(now: number, utcOffsetMinutes: number): number {
  const offset = utcOffsetMinutes * MINUTE_MS;
  return (Math.floor((now + offset) / DAY_MS) + 1) * DAY_MS - offset;
}
