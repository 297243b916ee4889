import type { Language } from "../locale";
import type { Lexicon } from "./lexicon";
import { stem } from "./stem";

// Bounds the readings of one entry at 2^5.
const MOST_OPTIONAL_WORDS = 5;

const isAmount = (word: string): boolean => /^x?\d+(?:k?g|gr|[mcd]?l|oz|lbs?|x|er)?$/.test(word);

/** "Knoblauchzehen" and "Biotomaten" as a food and a neutral word. */
export function splitCompound(lexicon: Lexicon, word: string): string[] {
  for (const part of lexicon.words("de").neutral) {
    if (part.length < 3 || word.length - part.length < 3) continue;
    const rest = word.endsWith(part)
      ? word.slice(0, -part.length)
      : word.startsWith(part) && word.slice(part.length);
    if (rest && lexicon.loose("de").has(stem(rest, "de"))) return [rest];
  }
  return [word];
}

/** The entry with its neutral words left out, the fewest first: "ground beef" before "beef". */
export function readings(lexicon: Lexicon, words: string[], language: Language): string[][] {
  const { neutral, neutralStems, negations } = lexicon.words(language);
  // Italian "latte" is milk before it is the plural of a tin.
  const isNeutral = (word: string): boolean =>
    neutral.has(word) ||
    (neutralStems.has(stem(word, language)) && !lexicon.exact(language).get(word)?.contains[0]);
  // What a food is without ("pollo sin piel") leaves it the same food.
  const isWithout = (at: number): boolean =>
    at > 0 && negations.has(words[at] as string) && !neutral.has(words[at] as string);
  const optional = words.flatMap((word, at) =>
    isAmount(word) || isNeutral(word) || isWithout(at) || isWithout(at - 1) ? [at] : [],
  );
  // A figure with its unit is never part of a name: "200 g oat milk" is not goat milk.
  const unitAt = words.findIndex(
    (word, at) => !isAmount(word) && isAmount(`${words[at - 1]}${word}`),
  );
  const isMeasure = (at: number): boolean =>
    at === unitAt || (at < unitAt && isAmount(words[at] as string));
  const always = optional.filter(
    (at, index) => isMeasure(at) || index < optional.length - MOST_OPTIONAL_WORDS,
  );
  let omissions = [always];
  for (const at of optional.filter((it) => !always.includes(it))) {
    omissions = omissions.flatMap((omitted) => [omitted, [...omitted, at]]);
  }
  // A negation goes only with the word after it: "pasta sin huevo" is not "pasta al huevo".
  const keepsSense = (omitted: number[]): boolean =>
    omitted.every((at) => !negations.has(words[at] as string) || omitted.includes(at + 1));
  return omissions
    .filter(keepsSense)
    .sort((a, b) => a.length - b.length)
    .map((omitted) => words.filter((_, at) => !omitted.includes(at)));
}
