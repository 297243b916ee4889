import { append } from "../append";
import { forLocale, type Locale } from "../locale";
import { memo } from "../memo";
import { fold } from "../text";
import type { Lexicon } from "./lexicon";
import { listName } from "./name";

/** Names to offer for what has been typed so far, the likeliest first. */
export type Suggester = (typed: string, locale: Locale, limit: number) => string[];

type Option = { key: string; label: string; penalty: number };

function createSuggester(list: (locale: Locale) => Option[]): Suggester {
  // By the first letters of each word, so that a keystroke reads few of the names.
  const indexFor = memo((locale: Locale) => {
    const index = new Map<string, Option[]>();
    for (const option of list(locale)) {
      const starts = new Set(option.key.split(" ").map((word) => word.slice(0, 2)));
      for (const start of starts) append(index, start, option);
    }
    return index;
  });
  return (typed, locale, limit) => {
    const start = fold(typed);
    if (start.length < 2) return [];
    const laterWord = ` ${start}`;
    const ranked = (indexFor(locale).get(start.slice(0, 2).trim()) ?? [])
      .filter(({ key }) => key.startsWith(start) || key.includes(laterWord))
      .map(({ key, label, penalty }) => ({
        label,
        cost: key === start ? 0 : key.length + penalty + (key.startsWith(start) ? 0 : 15),
      }))
      .sort((a, b) => a.cost - b.cost);
    return [...new Set(ranked.map(({ label }) => label))].slice(0, limit);
  };
}

/** Offers foods by the cook's own name for them. `common` foods come before rare ones. */
export const createFoodSuggester = (lexicon: Lexicon, common: readonly string[]): Suggester =>
  createSuggester((locale) => {
    const frequent = new Set(common);
    return [...lexicon.exact(locale)].map(([key, food]) => {
      const label = listName(food, locale);
      const isAlias = key.slice(0, 3) !== label.slice(0, 3).toLowerCase();
      return { key, label, penalty: (isAlias ? 8 : 0) + (frequent.has(food.id) ? 0 : 10) };
    });
  });

/** Each dish's title by locale; a region is listed only where its title differs. */
export type DishTitles = Partial<Record<Locale, string>>[];

export const createDishSuggester = (dishes: DishTitles): Suggester =>
  createSuggester((locale) =>
    dishes.map((titles) => {
      const label = forLocale(titles, locale) ?? "";
      return { key: fold(label), label, penalty: 0 };
    }),
  );
