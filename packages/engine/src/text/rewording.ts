import { capitalize, type Locale, localeChain, memo } from "@finder/core";
import type { Cookbook } from "../cookbook";

const escapeRegExp = (text: string): string => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

/** Puts a region's own words for tools and actions into a sentence of the base language. */
export function createRewording(
  wording: Cookbook["wording"],
  locale: Locale,
): (text: string) => string {
  const pairs = localeChain(locale)
    .reverse()
    .flatMap((key) => Object.entries(wording[key] ?? {}));
  if (pairs.length === 0) return (text) => text;
  const bare = (phrase: string): string => phrase.replace(/-$/, "");
  // A final hyphen marks the start of a German compound.
  const keyOf = (phrase: string): string => phrase.toLowerCase();
  const swaps = new Map(pairs.map(([from, to]) => [keyOf(from), bare(to)]));
  const alternatives = [...swaps.keys()]
    .sort((a, b) => b.length - a.length)
    .map(
      (from) => escapeRegExp(bare(from)) + (from.endsWith("-") ? "(?=[\\p{L}-])" : "(?!\\p{L})"),
    );
  const pattern = new RegExp(`(?<!\\p{L})(?:${alternatives.join("|")})`, "giu");
  // The cookbook's phrases are a fixed set.
  return memo((text: string) =>
    text.replace(pattern, (found: string, at: number) => {
      const inCompound = /[\p{L}-]/u.test(text.charAt(at + found.length));
      const swap =
        (inCompound && swaps.get(`${keyOf(found)}-`)) || swaps.get(keyOf(found)) || found;
      return found === capitalize(found) ? capitalize(swap) : swap;
    }),
  );
}
