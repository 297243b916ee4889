import { type Language, type Locale, languageOf } from "../locale";
import type { Diet } from "../schema/diet";
import { wordsOf } from "../text";
import type { Food, Product } from "./food";
import { labelAt } from "./labels";
import type { Lexicon } from "./lexicon";

/** A food named in a text, and the folded words that name it. */
export type Mention = Product & { phrase: string };

// Italian plurals change the vowel, and both forms are in the index.
const PLURAL: Record<Language, RegExp | null> = {
  en: /(?<=...)s$/,
  es: /(?<=...)s$/,
  pt: /(?<=...)s$/,
  fr: /(?<=...)[sx]$/,
  de: /(?<=...)n$/,
  it: null,
};

function phraseAt(lexicon: Lexicon, words: string[], at: number, locale: Locale) {
  const language = languageOf(locale);
  const names = lexicon.exact(locale);
  const plural = PLURAL[language];
  const reach = lexicon.reach(language).get(words[at] as string) ?? 1;
  for (let length = Math.min(reach, words.length - at); length > 0; length--) {
    const phrase = words.slice(at, at + length).join(" ");
    const food = names.get(phrase) ?? (plural ? names.get(phrase.replace(plural, "")) : undefined);
    if (food) return { food, phrase, length };
  }
  return undefined;
}

const SHORTEST_PART = 4;

/** The food that an unlisted German compound starts with: "Speckwürfel", "Sahnesoße". */
function compoundHead(lexicon: Lexicon, word: string, locale: Locale): Food | undefined {
  const { homonyms } = lexicon.words("de");
  for (let end = word.length - SHORTEST_PART; end >= SHORTEST_PART; end--) {
    const head = word.slice(0, end);
    if (homonyms.has(head)) return undefined;
    const food = lexicon.exact(locale).get(head);
    if (food) return food;
  }
  return undefined;
}

function scanClause(
  lexicon: Lexicon,
  words: string[],
  locale: Locale,
  inProse: boolean,
): Mention[] {
  const language = languageOf(locale);
  const { homonyms } = lexicon.words(language);
  const mentions: Mention[] = [];
  // A label belongs to the food that it touches, before or after.
  let labels: Diet[] = [];
  let afterFood = false;
  for (let at = 0; at < words.length; ) {
    const word = words[at] as string;
    const match = phraseAt(lexicon, words, at, locale);
    // "Papel-manteiga" is baking paper.
    if (!match && homonyms.has(`${word} ${words[at + 1]}`)) {
      at += 2;
      continue;
    }
    const label = match ? undefined : labelAt(lexicon, words, at, language);
    at += match?.length ?? label?.length ?? 1;
    if (label) {
      labels.push(label.diet);
      continue;
    }
    const phrase = match?.phrase ?? word;
    const food =
      inProse && homonyms.has(phrase)
        ? undefined
        : (match?.food ?? (language === "de" ? compoundHead(lexicon, word, locale) : undefined));
    if (!food || afterFood) labels = [];
    if (food) mentions.push({ food, labels, phrase });
    afterFood = food !== undefined;
  }
  return mentions;
}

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
  text
    .split(/[.,;:!?()/]/)
    .flatMap((clause) => scanClause(lexicon, wordsOf(clause), locale, kind === "prose"));
