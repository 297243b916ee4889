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

const createScanner = (lexicon: Lexicon, locale: Locale) => {
  const language = languageOf(locale);
  const names = lexicon.exact(locale);
  const reach = lexicon.reach(language);
  const { homonyms } = lexicon.words(language);
  const named = (phrase: string): Food | undefined =>
    names.get(phrase) ??
    (phrase.length > 3 && PLURAL_ENDINGS[language].includes(phrase.charAt(phrase.length - 1))
      ? names.get(phrase.slice(0, -1))
      : undefined);

  /** The food that an unlisted German compound starts with: "Speckwürfel", "Sahnesoße". */
  function compoundHead(word: string): Food | undefined {
    for (let end = word.length - SHORTEST_PART; end >= SHORTEST_PART; end--) {
      const head = word.slice(0, end);
      if (homonyms.has(head)) return undefined;
      if (names.has(head)) return names.get(head);
    }
    return undefined;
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
      const match = phraseAt(words, at);
      const label = match ? undefined : labelAt(lexicon, words, at, language);
      at += match?.length ?? label?.length ?? 1;
      if (label) {
        labels.push(label.diet);
        continue;
      }
      const phrase = match?.phrase ?? word;
      const meant = match ? match.food : language === "de" ? compoundHead(word) : undefined;
      const food = inProse && meant && homonyms.has(phrase) ? undefined : meant;
      if (afterFood || (!food && labels.length > 0)) labels = [];
      if (food) mentions.push({ food, labels, phrase });
      afterFood = food !== undefined;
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
