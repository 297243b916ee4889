import type { KeyValueStore } from "../../storage/records";
import type { Seed } from "./seed";

/** MMKV in memory, which can fill up or lose power. */
export class MemoryStorage implements KeyValueStore {
  readonly entries: Map<string, string>;
  full = false;
  /** How many more changes reach the disk. Later ones are lost, as after a kill. */
  changesLeft = Number.POSITIVE_INFINITY;

  constructor(stored: Seed = {}) {
    this.entries = new Map(Object.entries(stored));
  }

  getString(key: string): string | undefined {
    return this.entries.get(key);
  }

  getAllKeys(): string[] {
    return [...this.entries.keys()];
  }

  set(key: string, value: string): void {
    if (this.full) throw new Error("The store is full");
    if (this.changesLeft-- > 0) this.entries.set(key, value);
  }

  remove(key: string): void {
    if (this.changesLeft-- > 0) this.entries.delete(key);
  }

  /** The records of a table, as they are on disk. */
  table<T>(name: string): T[] {
    return [...this.entries]
      .filter(([key]) => key.startsWith(`${name}.`))
      .map(([, text]) => JSON.parse(text).data);
  }
}
