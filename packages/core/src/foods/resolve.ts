import { LANGUAGES, type Language, type Locale, languageOf } from "../locale";
import type { Diet } from "../schema/diet";
import { wordsOf } from "../text";
import { breaks, dependsOnBrand, type Food, type Product } from "./food";
import { labelAt, takeLabels } from "./labels";
import type { Lexicon } from "./lexicon";
import { readings, splitCompound } from "./readings";
import { isLink, looseKey, stem } from "./stem";

function trimLinks(words: string[]): string[] {
  const first = words.findIndex((word) => !isLink(word));
  return first < 0 ? [] : words.slice(first);
}

function lookUp(lexicon: Lexicon, words: string[], locale: Locale): Food | undefined {
  const language = languageOf(locale);
  const find = (reading: string[]): Food | undefined =>
    lexicon.exact(locale).get(reading.join(" ")) ??
    lexicon.exact(locale).get(trimLinks(reading).join(" ")) ??
    lexicon.loose(locale).get(looseKey(reading, language)) ??
    lexicon.exact(locale).get(reading.join(""));
  const verbatim = lexicon.exact(locale).get(words.join(" "));
  if (verbatim) return verbatim;
  const all = readings(lexicon, words, language);
  for (const reading of all) {
    const food = reading.length > 0 && find(reading);
    if (food) return food;
  }
  if (language !== "de") return undefined;
  return find((all.at(-1) ?? []).flatMap((word) => splitCompound(lexicon, word)));
}

function correct(lexicon: Lexicon, words: string[], locale: Locale): Food | undefined {
  const language = languageOf(locale);
  const bare = trimLinks(readings(lexicon, words, language).at(-1) ?? []);
  // A phrase of real food words is another food, not a slip: "duck sausage".
  if (bare.every((word) => lexicon.vocabulary(language).has(word))) return undefined;
  return lexicon.speller(locale)(words.join(" ")) ?? lexicon.speller(locale)(bare.join(" "));
}

/** A label is never ignored: "vegan chicken" is some other food, not chicken. */
function labelled(lexicon: Lexicon, food: Food, labels: Diet[]): Product | undefined {
  const unmet = labels.find(
    (label) => breaks({ food, labels: [] }, label) && !food.soldAs?.includes(label),
  );
  const matters = (label: Diet): boolean =>
    breaks({ food, labels: [] }, label) || dependsOnBrand({ food, labels: [] }, label);
  if (!unmet) return { food, labels: [...new Set(labels)].filter(matters) };
  const twin = lexicon.food(food.twin?.[unmet] ?? "");
  return twin && labelled(lexicon, twin, labels);
}

/**
 * "Kidney beans" and "yesterday's chicken" are the cooked ones. An entry that says raw means
 * another food, which is not safe to eat as it is.
 */
function asItComes(lexicon: Lexicon, food: Food, words: string[], language: Language): Food {
  const raw = lexicon.food(/^(?:cooked|boiled)-(.+)/.exec(food.id)?.[1] ?? "");
  if (!raw && (food.group !== "pulses" || food.safety)) return food;
  const { uncookedStems } = lexicon.words(language);
  if (!words.some((word) => uncookedStems.has(stem(word, language)))) return food;
  const dried = raw ?? lexicon.food(`dried-${food.id}`);
  return dried ?? (food.id.endsWith("bean") ? lexicon.food("dried-beans") : undefined) ?? food;
}

function read(
  lexicon: Lexicon,
  words: string[],
  locale: Locale,
  search: typeof lookUp,
): Product | undefined {
  const find = (some: string[]): Food | undefined => {
    const food = search(lexicon, some, locale);
    return food && asItComes(lexicon, food, some, languageOf(locale));
  };
  const whole = find(words);
  const { labels, rest } = takeLabels(lexicon, words, languageOf(locale));
  const named = whole && labelled(lexicon, whole, labels);
  if (named || labels.length === 0) return named;
  // The label that is nearest to the food may be part of its name: "gluten-free vegan cheese".
  const outer = labelAt(lexicon, words, 0, languageOf(locale))?.length;
  const inner = outer ? find(words.slice(outer)) : undefined;
  const food = inner ?? find(rest);
  return food && labelled(lexicon, food, labels);
}

/** The product that a name means in one locale, however it is inflected or measured. */
export const identify = (lexicon: Lexicon, name: string, locale: Locale): Product | undefined =>
  read(lexicon, wordsOf(name), locale, lookUp);

/** What a cook's entry means: in their own words, else in another language's, else misspelt. */
export function resolveEntry(lexicon: Lexicon, entry: string, locale: Locale): Product | undefined {
  const words = wordsOf(entry);
  const own = languageOf(locale);
  const { inedible } = lexicon.words(own);
  if (inedible.has(words.join(" "))) return undefined;
  const product = read(lexicon, words, locale, lookUp);
  if (product || words.some((word) => inedible.has(word))) return product;

  const others = LANGUAGES.filter((language) => language !== own);
  // Exact names first: stems of different languages collide.
  for (const language of others) {
    const food = lexicon.exact(language).get(words.join(" "));
    if (food) return { food, labels: [] };
  }
  const corrected = read(lexicon, words, locale, correct);
  if (corrected || words.length === 1) return corrected;
  for (const language of others) {
    const foreign = read(lexicon, words, language, lookUp);
    if (foreign) return foreign;
  }
  return undefined;
}
