import { distance } from "fastest-levenshtein";
import { append } from "../append";

/** From 0 for texts with nothing in common to 1 for the same text. */
export const similarity = (a: string, b: string): number =>
  1 - distance(a, b) / Math.max(a.length, b.length);

const sorted = (text: string): string => [...text].sort().join("");

/** Edits between two texts, where two letters in the wrong order count as one. */
function slips(typed: string, known: string): number {
  const edits = distance(typed, known);
  if (edits !== 2 || typed.length !== known.length || sorted(typed) !== sorted(known)) return edits;
  const first = [...typed].findIndex((letter, at) => letter !== known[at]);
  return typed.slice(first + 2) === known.slice(first + 2) ? 1 : 2;
}

/** Finds what a misspelt key clearly means. A word of `longWord` letters may hold two slips. */
export function createSpeller<T>(
  entries: Iterable<[string, T]>,
  longWord = 10,
): (typed: string) => T | undefined {
  const buckets = new Map<string, [string, T][]>();
  for (const entry of entries) append(buckets, `${entry[0][0]}${entry[0].length}`, entry);
  return (typed) => {
    // Short words lie one letter from other real words: soap and soup.
    if (typed.length < 5) return undefined;
    let best = typed.split(" ").some((word) => word.length >= longWord) ? 2 : 1;
    const meanings = new Set<T>();
    for (let length = typed.length - best; length <= typed.length + best; length++) {
      for (const [known, value] of buckets.get(`${typed[0]}${length}`) ?? []) {
        // One slip cannot change both ends.
        if (best === 1 && known[1] !== typed[1] && known.slice(-1) !== typed.slice(-1)) continue;
        const edits = slips(typed, known);
        if (edits < best) meanings.clear();
        if (edits <= best) meanings.add(value);
        best = Math.min(best, edits);
      }
    }
    return meanings.size === 1 ? [...meanings][0] : undefined;
  };
}
