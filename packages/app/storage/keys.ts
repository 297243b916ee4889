export const PREFERENCES_KEY = "preferences";
export const INSTALL_KEY = "install";
export const USAGE_KEY = "usage";

type Table = "request" | "recipe" | "favorite";

/** A favorite's id is its recipe's. */
export const keyOf = (table: Table, id: string): string => `${table}.${id}`;

export function idsIn(table: Table, keys: readonly string[]): string[] {
  const prefix = keyOf(table, "");
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
