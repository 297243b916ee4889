import {
  identify,
  LANGUAGES,
  type Language,
  type Locale,
  languageOf,
  type Product,
  resolveEntry,
} from "@finder/core";
import type { Formula } from "../cookbook";
import type { Kitchen } from "../kitchen";
import type { NameIndex } from "./dish-index";

/** One way to understand a dish name. */
export type Reading = {
  formulas: Formula[];
  /** Foods that the name adds to a family or a dish. All must be in the result. */
  foods: Product[];
  /** The name is a dish's own, not a family's. */
  specific: boolean;
  /** The key of the words that named the dish or family, and their language. */
  head: string;
  index: NameIndex;
  typed: string[];
};

const MOST_WORDS = 10;
const LONGEST_HEAD = 4;
const LONGEST_FOOD = 4;
const SHORTEST_CORRECTED = 6;

type Identify = (name: string) => Product | undefined;

/** The foods that a run of words names, if every word belongs to one or may be skipped. */
function foodsIn(
  words: string[],
  maySkip: (word: string) => boolean,
  find: Identify,
): Product[] | undefined {
  // From the end, so that each tail is read once.
  const tails: (Product[] | undefined)[] = [...words.map(() => undefined), []];
  for (let at = words.length - 1; at >= 0; at--) {
    if (maySkip(words[at] as string)) tails[at] = tails[at + 1];
    for (let end = Math.min(at + LONGEST_FOOD, words.length); end > at && !tails[at]; end--) {
      const rest = tails[end];
      const product = rest && find(words.slice(at, end).join(" "));
      if (rest && product) tails[at] = [product, ...rest];
    }
  }
  return tails[0];
}

function whole(typed: string[], index: NameIndex, key = index.keyOf(typed)): Reading[] {
  const reading = (formulas: Formula[] | undefined, specific: boolean): Reading[] =>
    formulas ? [{ formulas, foods: [], specific, head: key, index, typed }] : [];
  // Stems of short names collide (pavê, pav), so a name as it is spelt comes first.
  const dishes = index.spelt.get(typed.join(" ")) ?? index.dishes.get(key);
  return [...reading(dishes, true), ...reading(index.heads.get(key), false)];
}

/** "Zucchinisuppe" as "zucchini suppe". */
function splitCompounds(words: string[], index: NameIndex): string[] {
  return words.flatMap((word) => {
    if (whole([word], index).length > 0) return [word];
    for (let at = 2; at < word.length - 3; at++) {
      if (index.heads.has(index.keyOf([word.slice(at)])))
        return [word.slice(0, at), word.slice(at)];
    }
    return [word];
  });
}

/** A dish or a family with foods around it: "leek soup", "risotto ai funghi". */
function withFoods(typed: string[], index: NameIndex, find: Identify): Reading[] {
  const words = index.language === "de" ? splitCompounds(typed, index) : typed;
  const readings: Reading[] = [];
  for (let length = Math.min(LONGEST_HEAD, words.length - 1); length > 0; length--) {
    for (let at = 0; at + length <= words.length; at++) {
      const heads = whole(words.slice(at, at + length), index);
      if (heads.length === 0) continue;
      // The family may be named twice: "cream of mushroom soup".
      const maySkip = (word: string): boolean =>
        index.isGlue(word) ||
        index.heads.get(index.keyOf([word]))?.[0] === heads.at(-1)?.formulas[0];
      const before = foodsIn(words.slice(0, at), maySkip, find);
      const after = before && foodsIn(words.slice(at + length), maySkip, find);
      if (before && after && before.length + after.length > 0) {
        readings.push(...heads.map((head) => ({ ...head, typed, foods: [...before, ...after] })));
      }
    }
  }
  return readings;
}

/** Dishes whose title is a longer form of the words: "fabada" for "fabada asturiana". */
function shortened(words: string[], index: NameIndex, isFood: boolean): Reading[] {
  const stems = index.stemsOf(words);
  const head = stems.join("");
  const holders = index.byWord.get(stems[0] ?? "") ?? [];
  const isRare = new Set(holders.map(({ formula }) => formula.dish)).size <= 2 && head.length >= 6;
  const headComesLast = index.language === "en" || index.language === "de";
  const formulas = holders
    .filter(({ stems: name }) => {
      const part = headComesLast ? name.slice(-stems.length) : name.slice(0, stems.length);
      const holdsAll = stems.every((word) => name.includes(word));
      return (
        (part.join("") === head && head.length >= 4) ||
        (holdsAll && (isFood || (isRare && stems.length === 1)))
      );
    })
    .map(({ formula }) => formula);
  return formulas.length > 0
    ? [{ formulas: [...new Set(formulas)], foods: [], specific: false, head, index, typed: words }]
    : [];
}

/** Foods with no word for the dish: "salmon with asparagus". Any technique may answer. */
function foodsAlone(typed: string[], index: NameIndex, find: Identify): Reading[] {
  const foods = foodsIn(typed, index.isGlue, find);
  if (!foods?.length) return [];
  return [{ formulas: index.techniques, foods, specific: false, head: "", index, typed }];
}

/** The ways to understand a dish name, the likeliest first. Each is worked out only if needed. */
export function* readName(
  { lexicon }: Kitchen,
  indexFor: (language: Language) => NameIndex,
  typed: string[],
  locale: Locale,
): Generator<Reading[]> {
  const own = indexFor(languageOf(locale));
  const others = LANGUAGES.filter((language) => language !== own.language).map(indexFor);
  const plain = own.withoutFiller(typed);
  const spellings = plain.length < typed.length ? [typed, plain] : [typed];
  const findIn =
    (key: Locale): Identify =>
    (name) =>
      identify(lexicon, name, key);

  for (const words of spellings) yield whole(words, own);
  for (const words of spellings) {
    yield others.flatMap((index) => whole(words, index).filter((it) => it.specific));
  }
  if (plain.length > MOST_WORDS) return;
  yield withFoods(plain, own, findIn(locale));
  const food = findIn(locale)(plain.join(" "));
  yield shortened(plain, own, food !== undefined);
  for (const index of others) {
    const words = index.withoutFiller(plain);
    yield whole(words, index);
    yield withFoods(words, index, findIn(index.language));
  }
  yield foodsAlone(plain, own, findIn(locale));
  // A food is not a misspelt dish.
  if (food) return;
  // Short names of different dishes differ in one letter: mandu and mangú.
  const key = own.keyOf(plain);
  const corrected = own.speller(key) ?? "";
  if (key.length >= SHORTEST_CORRECTED || corrected.length !== key.length)
    yield whole(plain, own, corrected);
  yield withFoods(plain, own, (name) => resolveEntry(lexicon, name, locale));
}
