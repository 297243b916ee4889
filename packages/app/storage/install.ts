import { DAILY_LIMIT, nextMidnight } from "@finder/core";
import * as z from "zod";
import { INSTALL_KEY, USAGE_KEY } from "./keys";
import type { Records } from "./records";

const usageSchema = z.object({ count: z.int().nonnegative(), endsAt: z.number() });

export const utcOffsetMinutes = (): number => -new Date().getTimezoneOffset();

/** The random id that calls carry, made at the first launch. */
export function loadInstallId(records: Records, newId: () => string): string {
  const stored = records.read(INSTALL_KEY, z.uuid());
  if (stored) return stored;
  const id = newId();
  records.write(INSTALL_KEY, id);
  return id;
}

/** Counts one generation, or refuses it. As on the server, the first one fixes the day's end. */
export function spendGeneration(records: Records): boolean {
  const now = Date.now();
  const stored = records.read(USAGE_KEY, usageSchema);
  const today =
    stored && now < stored.endsAt
      ? stored
      : { count: 0, endsAt: nextMidnight(now, utcOffsetMinutes()) };
  if (today.count >= DAILY_LIMIT) return false;
  records.write(USAGE_KEY, { ...today, count: today.count + 1 });
  return true;
}
