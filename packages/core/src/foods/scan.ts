import { type Language, type Locale, languageOf } from "../locale";
import { memo } from "../memo";
import type { Diet } from "../schema/diet";
import { foldLetters } from "../text";
import type { Food, Product } from "./food";
import { labelAt } from "./labels";
import type { Lexicon } from "./lexicon";

/** A food named in a text, and the folded words that name it. */
export type Mention = Product & { phrase: string };

// What a plural adds to a name. Italian plurals change the vowel, and both forms are in the index.
const PLURAL_ENDINGS: Record<Language, string> = {
  en: "s",
  es: "s",
  pt: "s",
  fr: "sx",
  de: "n",
  it: "",
};

const SHORTEST_PART = 4;
const NONE: Food[] = [];

const createScanner = (lexicon: Lexicon, locale: Locale) => {
  const language = languageOf(locale);
  const names = lexicon.exact(locale);
  const reach = lexicon.reach(language);
  const { homonyms, negations } = lexicon.words(language);
  const named = (phrase: string): Food | undefined =>
    names.get(phrase) ??
    (phrase.length > 3 && PLURAL_ENDINGS[language].includes(phrase.charAt(phrase.length - 1))
      ? names.get(phrase.slice(0, -1))
      : undefined);

  /** The foods that an unlisted German compound starts and ends with: "Speckwürfel", "Landeier". */
  function compoundParts(word: string): Food[] {
    const longest = (part: (length: number) => string): Food[] => {
      for (let length = word.length - SHORTEST_PART; length >= SHORTEST_PART; length--) {
        const text = part(length);
        const food = names.get(text);
        if (homonyms.has(text)) return [];
        if (food) return [food];
      }
      return [];
    };
    return [
      ...longest((length) => word.slice(0, length)),
      ...longest((length) => word.slice(-length)),
    ];
  }

  /** The longest phrase at a word that is a food's name, or is known not to be ("papel-manteiga"). */
  function phraseAt(words: string[], at: number) {
    const word = words[at] as string;
    for (let length = Math.min(reach.get(word) ?? 1, words.length - at); length > 0; length--) {
      const phrase = length === 1 ? word : words.slice(at, at + length).join(" ");
      const food = named(phrase);
      if (food || homonyms.has(phrase)) return { food, phrase, length };
    }
    return undefined;
  }

  return (words: string[], inProse: boolean): Mention[] => {
    const mentions: Mention[] = [];
    // A label belongs to the food that it touches, before or after.
    let labels: Diet[] = [];
    let afterFood = false;
    for (let at = 0; at < words.length; ) {
      const word = words[at] as string;
      // "Non-vegan cheese" is cheese.
      const denied = negations.has(words[at - 1] ?? "") && labelAt(lexicon, words, at, language);
      if (denied) {
        at += denied.length;
        continue;
      }
      const match = phraseAt(words, at);
      const label = match ? undefined : labelAt(lexicon, words, at, language);
      at += match?.length ?? label?.length ?? 1;
      if (label) {
        labels.push(label.diet);
        continue;
      }
      const phrase = match?.phrase ?? word;
      const isCompound = !match && language === "de" && word.length >= 2 * SHORTEST_PART;
      const meant = match?.food && !(inProse && homonyms.has(phrase)) ? [match.food] : NONE;
      const foods = isCompound ? compoundParts(word) : meant;
      if (afterFood || (foods.length === 0 && labels.length > 0)) labels = [];
      for (const food of foods) mentions.push({ food, labels, phrase });
      afterFood = foods.length > 0;
    }
    return mentions;
  };
};

const scanners = memo((lexicon: Lexicon) =>
  memo((locale: Locale) => createScanner(lexicon, locale)),
);

// A mark that ends a clause is kept as a word, so that no phrase is read across it.
const WORD_OR_STOP = /[a-z\d]+|[.,;:!?()/]/g;

/**
 * The foods that a text names, by whole phrases and the longest first, so that coconut milk is not
 * milk. In prose, words that usually mean something else are passed over.
 */
export const scanFoods = (
  lexicon: Lexicon,
  text: string,
  locale: Locale,
  kind: "prose" | "name",
): Mention[] =>
  scanners(lexicon)(locale)(foldLetters(text).match(WORD_OR_STOP) ?? [], kind === "prose");
