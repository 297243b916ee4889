import type { Language } from "../locale";
import { activeDiets, type Diet, type DietFlags, withImplied } from "../schema/diet";
import { wordsOf } from "../text";
import type { Lexicon } from "./lexicon";

const LONGEST_LABEL = 3;

/** The diet label ("sin gluten", "vegan") that starts at a word, with its length in words. */
export function labelAt(
  lexicon: Lexicon,
  words: readonly string[],
  at: number,
  language: Language,
): { diet: Diet; length: number } | undefined {
  const { labels, labelStarts } = lexicon.words(language);
  if (!labelStarts.has(words[at])) return undefined;
  let phrase = "";
  for (let length = 1; length <= LONGEST_LABEL && at + length <= words.length; length++) {
    phrase += `${length > 1 ? " " : ""}${words[at + length - 1]}`;
    const diet = labels.get(phrase);
    if (diet) return { diet, length };
  }
  return undefined;
}

/** The diets that a dish must fit: the filters', and any in its name ("vegan lasagne"). */
export function dietsFor(
  lexicon: Lexicon,
  dishName: string,
  filters: DietFlags,
  language: Language,
): Diet[] {
  const { labels } = takeLabels(lexicon, wordsOf(dishName), language);
  return withImplied([...labels, ...activeDiets(filters)]);
}

/** Parts a name into its diet labels and its other words. */
export function takeLabels(
  lexicon: Lexicon,
  words: readonly string[],
  language: Language,
): { labels: Diet[]; rest: string[] } {
  const labels: Diet[] = [];
  const rest: string[] = [];
  for (let at = 0; at < words.length; ) {
    const label = labelAt(lexicon, words, at, language);
    if (label) labels.push(label.diet);
    else rest.push(words[at] as string);
    at += label?.length ?? 1;
  }
  return { labels, rest };
}
