import {
  append,
  createSpeller,
  isLink,
  LANGUAGES,
  type Language,
  memo,
  stem,
  wordsOf,
} from "@finder/core";
import type { Formula } from "../cookbook";
import type { Kitchen } from "../kitchen";

/** The names of dishes and families in one language, by keys that ignore how they are inflected. */
function indexLanguage({ cookbook }: Kitchen, language: Language) {
  const stems = (list: string): Set<string> =>
    new Set(wordsOf(list).map((word) => stem(word, language)));
  const filler = stems(cookbook.searchWords[language].filler);
  const joiners = new Set(wordsOf(cookbook.searchWords[language].joiners));
  const isGlue = (word: string): boolean => isLink(word) || joiners.has(word);
  const stemsOf = (words: readonly string[]): string[] =>
    words.filter((word) => !isGlue(word)).map((word) => stem(word, language));
  const keyOf = (words: readonly string[]): string => stemsOf(words).join("");
  const withoutFiller = (words: readonly string[]): string[] =>
    words.filter((word) => !filler.has(stem(word, language)) && !/^\d+$/.test(word));

  const spelt = new Map<string, Formula[]>();
  const dishes = new Map<string, Formula[]>();
  /** What a general word leads to: "soup", "risotto". */
  const heads = new Map<string, Formula[]>();
  const keysOf = new Map<Formula, string[]>();
  const byWord = new Map<string, { formula: Formula; stems: string[] }[]>();
  for (const formula of cookbook.recipes) {
    const family = (cookbook.families[formula.family]?.[language] ?? "").split(",");
    const own = formula.names[language].map(wordsOf);
    keysOf.set(formula, own.map(keyOf));
    const general = [...family.map(wordsOf), ...(formula.kind === "technique" ? own : [])];
    for (const key of new Set(general.map(keyOf))) if (key) append(heads, key, formula);
    if (formula.kind === "technique") continue;
    for (const key of new Set(own.map(keyOf))) append(dishes, key, formula);
    for (const name of new Set(own.map((words) => words.join(" ")))) append(spelt, name, formula);
    const title = stemsOf(own[0] ?? []);
    for (const word of new Set(title)) append(byWord, word, { formula, stems: title });
  }
  // Spaghettieis is two letters from spaghetti, so only a long name may hold two slips.
  const speller = createSpeller(
    [...dishes.keys(), ...heads.keys()].map((key) => [key, key]),
    16,
  );
  const techniques = cookbook.recipes.filter(({ kind }) => kind === "technique");
  return {
    language,
    techniques,
    spelt,
    dishes,
    heads,
    keysOf,
    byWord,
    speller,
    isGlue,
    stemsOf,
    keyOf,
    withoutFiller,
  };
}

export type NameIndex = ReturnType<typeof indexLanguage>;

export function createDishIndex(kitchen: Kitchen): (language: Language) => NameIndex {
  const indexFor = memo((language: Language) => indexLanguage(kitchen, language));
  for (const language of LANGUAGES) indexFor(language);
  return indexFor;
}
