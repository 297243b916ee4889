import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { type BetterSQLite3Database, drizzle } from "drizzle-orm/better-sqlite3";
import { kindOf } from "../log";
import { SettingError } from "../settings";
import { CREATE_TABLES } from "./schema";

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

// The driver blocks the whole server while it waits for another process's lock.
const LOCK_WAIT_MS = 250;

export function openDatabase(dataDir: string): Database {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const sqlite = new Sqlite(join(dataDir, "finder.db"));
    // A commit reaches the kernel without waiting for the disk. It survives kill -9; a power cut
    // can lose the last counts but cannot damage the file.
    sqlite.pragma("journal_mode = WAL");
    sqlite.pragma("synchronous = NORMAL");
    sqlite.exec(CREATE_TABLES);
    sqlite.pragma(`busy_timeout = ${LOCK_WAIT_MS}`);
    return drizzle(sqlite);
  } catch (error) {
    throw new SettingError(`DATA_DIR: cannot open the database there (${kindOf(error)})`);
  }
}
