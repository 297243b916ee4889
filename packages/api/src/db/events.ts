import type { EventName } from "@finder/core";
import { sql } from "drizzle-orm";
import type { Database } from "./client";
import { eventCounts } from "./schema";

/** Adds one to today's (UTC) count. Who sent the event is not kept. */
export function countEvent(db: Database, name: EventName): void {
  db.insert(eventCounts)
    .values({ day: new Date().toISOString().slice(0, 10), name, count: 1 })
    .onConflictDoUpdate({
      target: [eventCounts.day, eventCounts.name],
      set: { count: sql`${eventCounts.count} + 1` },
    })
    .run();
}

export const listEventCounts = (db: Database): (typeof eventCounts.$inferSelect)[] =>
  db.select().from(eventCounts).orderBy(eventCounts.day, eventCounts.name).all();
