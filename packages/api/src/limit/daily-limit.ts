import { DAILY_LIMIT, nextMidnight } from "@finder/core";
import type { RateLimiterAbstract } from "rate-limiter-flexible";

/** Expiring counters, in SQLite or Redis. */
export type LimitStore = { counters: RateLimiterAbstract; close: () => void };

export type Call = { installId: string; requestId: string | null; utcOffset: number };

export type Admission =
  /** `elapsedMs` is the time since the tap's first call: 0 unless this is its retry. */
  { allowed: true; elapsedMs: number } | { allowed: false; retryAfterSeconds: number };

// Well over the 30 s in which the app makes both attempts.
const RETRY_WINDOW_SECONDS = 120;
const RETRY_WINDOW = { customDuration: RETRY_WINDOW_SECONDS };

/** What both stores are made with. A counter's real duration is given when it is created. */
export const COUNTER_OPTIONS = {
  keyPrefix: "finder",
  points: DAILY_LIMIT,
  duration: RETRY_WINDOW_SECONDS,
};

/**
 * Counts a call, unless it is the second of a request id. `penalty` is the library's atomic
 * increment: unlike `consume`, it rejects only when the store fails.
 */
export async function admit(counters: RateLimiterAbstract, call: Call): Promise<Admission> {
  const tap = call.requestId && `${call.installId}:${call.requestId}`;
  const isKnownTap = tap && (await counters.get(tap));
  if (isKnownTap) {
    const { consumedPoints, msBeforeNext } = await counters.penalty(tap, 1, RETRY_WINDOW);
    if (consumedPoints === 2) {
      return { allowed: true, elapsedMs: RETRY_WINDOW_SECONDS * 1000 - msBeforeNext };
    }
  }

  // A live counter keeps its expiry, so a later offset cannot move the day's end.
  const now = Date.now();
  const customDuration = Math.ceil((nextMidnight(now, call.utcOffset) - now) / 1000);
  const today = await counters.penalty(call.installId, 1, { customDuration });
  if (today.consumedPoints > DAILY_LIMIT) {
    return { allowed: false, retryAfterSeconds: Math.max(1, Math.ceil(today.msBeforeNext / 1000)) };
  }

  // Only a call that was let in earns a free retry.
  if (tap && !isKnownTap) await counters.penalty(tap, 1, RETRY_WINDOW);
  return { allowed: true, elapsedMs: 0 };
}
