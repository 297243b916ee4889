import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const eventCounts = sqliteTable(
  "event_counts",
  { day: text().notNull(), name: text().notNull(), count: integer().notNull() },
  (table) => [primaryKey({ columns: [table.day, table.name] })],
);

/** The columns are rate-limiter-flexible's. */
export const limits = sqliteTable("limits", {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: integer(),
});

// WITHOUT ROWID keeps a row in its key's index, so that a count writes one page instead of two.
export const CREATE_TABLES = `
  CREATE TABLE IF NOT EXISTS event_counts (
    day TEXT NOT NULL, name TEXT NOT NULL, count INTEGER NOT NULL, PRIMARY KEY (day, name)
  ) WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS limits (
    key TEXT PRIMARY KEY, points INTEGER NOT NULL, expire INTEGER
  ) WITHOUT ROWID;
`;
