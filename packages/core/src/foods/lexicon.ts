import { type Language, LOCALES, type Locale, languageOf, localeChain } from "../locale";
import { memo } from "../memo";
import { DIETS, type Diet } from "../schema/diet";
import { fold, wordsOf } from "../text";
import type { Food } from "./food";
import { type FoodName, formsOf, type Noun, parseName } from "./name";
import { looseKey, stem } from "./stem";
import { createSpeller } from "./typos";

/** The words of one language that stand around food names, from `words.yaml`. */
export type WordLists = {
  /** Amounts, packs, cuts and adjectives that leave the food what it is. */
  neutral: string;
  /** Food names that in a sentence usually mean something else: "moule", "dorada". */
  homonyms: string;
  /** Things in a home that would pass for a food, or for a typo of one. */
  inedible: string;
  /** Words that make a pulse the dried one, which is not safe to eat as it is. */
  uncooked: string;
  negations: string;
} & Record<Diet, string>;

export type FoodData = { foods: Food[]; words: Record<Language, WordLists> };

const phrasesIn = (list: string): string[] => list.split(",").map(fold).filter(Boolean);

/** The name lines of a language, by region, the reader's own first. */
function linesFor(foods: Food[], locale: Locale): { food: Food; name: FoodName }[][] {
  const chain = localeChain(locale);
  const others = LOCALES.filter(
    (key) => key.startsWith(languageOf(locale)) && !chain.includes(key),
  );
  return [...chain, ...others].map((key) =>
    foods.flatMap((food) => {
      const line = food.names[key];
      return line ? [{ food, name: parseName(line) }] : [];
    }),
  );
}

/** A German name as sentences have it: "saure Sahne" is also "sauren Sahne", and is not cream. */
const declensionsOf = (name: string): string[] =>
  /^[a-zäöü]\S*e[rs]? /.test(name)
    ? [name, ...["e", "en", "er", "em"].map((ending) => name.replace(/e[rs]? /, `${ending} `))]
    : [name];

/** Food lookups. Every index is built on first use, so that an app can start without them. */
export function createLexicon({ foods, words }: FoodData) {
  const byId = new Map(foods.map((food) => [food.id, food]));
  const foldName = memo(fold);

  const looseKeyIn = memo((language: Language) =>
    memo((phrase: string) => looseKey(phrase.split(" "), language)),
  );

  const indexes = memo((locale: Locale) => {
    const keyOf = looseKeyIn(languageOf(locale));
    const exact = new Map<string, Food>();
    const loose = new Map<string, Food>();
    const add = (name: string, food: Food): void => {
      const phrase = foldName(name);
      if (!exact.has(phrase)) exact.set(phrase, food);
      if (!loose.has(keyOf(phrase))) loose.set(keyOf(phrase), food);
    };
    const forms = (noun: Noun): string[] =>
      locale.startsWith("de") ? formsOf(noun).flatMap(declensionsOf) : formsOf(noun);
    const regions = linesFor(foods, locale);
    for (const lines of regions) {
      for (const { food, name } of lines) for (const form of forms(name.full)) add(form, food);
      for (const { food, name } of lines) for (const alias of name.aliases) add(alias, food);
    }
    // Last, what steps call a food: "yogurt". Many are "beans", but that word has its own meaning.
    for (const { food, name } of regions.flat()) {
      for (const form of forms(name.short)) add(form, loose.get(keyOf(foldName(form))) ?? food);
    }
    return { exact, loose };
  });
  /** By folded name, alias or short form. */
  const exact = (locale: Locale): ReadonlyMap<string, Food> => indexes(locale).exact;
  /** By the loose key of the same. */
  const loose = (locale: Locale): ReadonlyMap<string, Food> => indexes(locale).loose;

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
    /** The most words that a name or a homonym has, by its first word. */
    reach: memo((language: Language) => {
      const index = new Map<string, number>();
      for (const name of [...exact(language).keys(), ...phrasesIn(words[language].homonyms)]) {
        const [first = "", ...rest] = name.split(" ");
        index.set(first, Math.max(index.get(first) ?? 0, rest.length + 1));
      }
      return index;
    }),
    words: memo((language: Language) => {
      const lists = words[language];
      const neutral = new Set(wordsOf(lists.neutral));
      const labels = DIETS.flatMap((diet) =>
        phrasesIn(lists[diet]).map((it) => [it, diet] as const),
      );
      return {
        neutral,
        neutralStems: new Set([...neutral].flatMap((word) => [word, stem(word, language)])),
        homonyms: new Set(phrasesIn(lists.homonyms)),
        uncookedStems: new Set(
          wordsOf(lists.uncooked).flatMap((word) => [word, stem(word, language)]),
        ),
        negations: new Set(wordsOf(lists.negations)),
        inedible: new Set(phrasesIn(lists.inedible)),
        labels: new Map(labels),
        labelStarts: new Set(labels.map(([phrase]) => phrase.split(" ")[0])),
      };
    }),
  };
}

export type Lexicon = ReturnType<typeof createLexicon>;
