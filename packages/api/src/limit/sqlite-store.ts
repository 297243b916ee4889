import { memo } from "@finder/core";
import { getTableName, lte } from "drizzle-orm";
import { RateLimiterSQLite } from "rate-limiter-flexible";
import type { Database } from "../db/client";
import { limits } from "../db/schema";
import { logFailure } from "../log";
import { COUNTER_OPTIONS, type LimitStore } from "./daily-limit";

const SWEEP_EVERY_MS = 60_000;

export function openSqliteStore(db: Database): LimitStore {
  const atomically = db.$client.transaction((work: () => unknown) => work());
  const counters = new RateLimiterSQLite({
    ...COUNTER_OPTIONS,
    storeType: "better-sqlite3",
    // The library would compile its statement and its transaction again on every call.
    storeClient: {
      prepare: memo((source: string) => db.$client.prepare(source)),
      transaction: (work: () => unknown) => () => atomically(work),
    },
    tableName: getTableName(limits),
    tableCreated: true,
  });

  // The library's own sweep ends the process when it meets a locked or full database.
  const sweep = (): void => {
    try {
      db.delete(limits).where(lte(limits.expire, Date.now())).run();
    } catch (error) {
      logFailure("removing expired counts failed", error);
    }
  };
  sweep();
  const timer = setInterval(sweep, SWEEP_EVERY_MS).unref();

  return { counters, close: () => clearInterval(timer) };
}
