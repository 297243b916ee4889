import type { ZodType } from "zod";

/** The part of MMKV that the app uses. */
export type KeyValueStore = {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
};

/** Every record carries this. One in any other format is left as it is, like a damaged one. */
export const FORMAT = 1;

function decode<T>(text: string, schema: ZodType<T>): T | undefined {
  try {
    const { format, data } = JSON.parse(text);
    return format === FORMAT ? schema.safeParse(data).data : undefined;
  } catch {
    return undefined;
  }
}

/** Validated JSON records, one to a key, so that damage to one costs no other. */
export function createRecords(store: KeyValueStore, onWriteFailed: () => void) {
  const damaged = new Map<string, string>();

  return {
    has: (key: string): boolean => store.getString(key) !== undefined,

    keys: (): string[] => store.getAllKeys(),

    read<T>(key: string, schema: ZodType<T>): T | undefined {
      const text = store.getString(key);
      if (text === undefined) return undefined;
      const record = decode(text, schema);
      if (record === undefined) damaged.set(key, text);
      return record;
    },

    /** Whether the record was stored. A damaged one in its place is first moved aside. */
    write(key: string, data: unknown): boolean {
      try {
        const unreadable = damaged.get(key);
        if (unreadable !== undefined) store.set(`damaged.${key}`, unreadable);
        store.set(key, JSON.stringify({ format: FORMAT, data }));
        damaged.delete(key);
        return true;
      } catch {
        onWriteFailed();
        return false;
      }
    },

    remove(key: string): void {
      store.remove(key);
      damaged.delete(key);
    },
  };
}

export type Records = ReturnType<typeof createRecords>;
