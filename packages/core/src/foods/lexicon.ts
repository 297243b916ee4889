import { type Language, LOCALES, type Locale, languageOf, localeChain } from "../locale";
import { memo } from "../memo";
import { DIETS, type Diet } from "../schema/diet";
import { fold, wordsOf } from "../text";
import type { Food } from "./food";
import { formsOf, parseName } from "./name";
import { looseKey, stem } from "./stem";
import { createSpeller } from "./typos";

/** The words of one language that stand around food names, from `words.yaml`. */
export type WordLists = {
  /** Amounts, packs, cuts and adjectives that leave the food what it is. */
  neutral: string;
  /** Food names that in a sentence usually mean something else: "moule", "dorada". */
  homonyms: string;
  /** Things in a home that lie one typo from a food. */
  inedible: string;
} & Record<Diet, string>;

export type FoodData = { foods: Food[]; words: Record<Language, WordLists> };

const phrasesIn = (list: string): string[] => list.split(",").map(fold).filter(Boolean);

/** Own region first, and within a region printed names before aliases. */
function* namesFor(foods: Food[], locale: Locale): Generator<[string, Food]> {
  const chain = localeChain(locale);
  const others = LOCALES.filter(
    (key) => key.startsWith(languageOf(locale)) && !chain.includes(key),
  );
  for (const key of [...chain, ...others]) {
    const named = foods.flatMap((food) => {
      const line = food.names[key];
      return line ? [{ food, name: parseName(line) }] : [];
    });
    for (const { food, name } of named) for (const form of formsOf(name.full)) yield [form, food];
    for (const { food, name } of named) for (const alias of name.aliases) yield [alias, food];
  }
}

/** Food lookups. Every index is built on first use, so that an app can start without them. */
export function createLexicon({ foods, words }: FoodData) {
  const byId = new Map(foods.map((food) => [food.id, food]));
  const foldName = memo(fold);

  /** Folded names and aliases. */
  const exact = memo((locale: Locale) => {
    const index = new Map<string, Food>();
    for (const [name, food] of namesFor(foods, locale)) {
      if (!index.has(foldName(name))) index.set(foldName(name), food);
    }
    return index;
  });

  const looseKeyIn = memo((language: Language) =>
    memo((phrase: string) => looseKey(phrase.split(" "), language)),
  );
  const loose = memo((locale: Locale) => {
    const index = new Map<string, Food>();
    const keyOf = looseKeyIn(languageOf(locale));
    for (const [phrase, food] of exact(locale)) {
      if (!index.has(keyOf(phrase))) index.set(keyOf(phrase), food);
    }
    return index;
  });

  return {
    foods,
    food: (id: string): Food | undefined => byId.get(id),
    exact,
    loose,
    speller: memo((locale: Locale) => createSpeller(exact(locale))),
    /** Every word that occurs in a name. */
    vocabulary: memo(
      (language: Language) =>
        new Set([...exact(language).keys()].flatMap((name) => name.split(" "))),
    ),
    /** The most words that a name has, by its first word. */
    reach: memo((language: Language) => {
      const index = new Map<string, number>();
      for (const name of exact(language).keys()) {
        const [first = "", ...rest] = name.split(" ");
        index.set(first, Math.max(index.get(first) ?? 0, rest.length + 1));
      }
      return index;
    }),
    words: memo((language: Language) => {
      const lists = words[language];
      const neutral = wordsOf(lists.neutral);
      return {
        neutral,
        neutralStems: new Set(neutral.map((word) => stem(word, language))),
        homonyms: new Set(phrasesIn(lists.homonyms)),
        inedible: new Set(phrasesIn(lists.inedible)),
        labels: new Map(
          DIETS.flatMap((diet) => phrasesIn(lists[diet]).map((phrase) => [phrase, diet] as const)),
        ),
      };
    }),
  };
}

export type Lexicon = ReturnType<typeof createLexicon>;
