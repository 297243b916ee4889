import names from "../generated/names.json";
import { fits } from "./foods/food";
import { createLexicon, type FoodData } from "./foods/lexicon";
import { listName } from "./foods/name";
import { createDishSuggester, createFoodSuggester, type DishTitles } from "./foods/suggest";
import { localeOf, type Place } from "./locale";
import type { Diet } from "./schema/diet";

/** What the cookbook's build gives the phone: names, and never recipes. */
export type BundledNames = FoodData & {
  dishes: DishTitles;
  /** Ids of the foods that recipes use most. */
  common: string[];
  /** Ids of everyday foods, for the countries that share them. */
  starters: { countries: string[]; foods: string[] }[];
};

const bundled = names as unknown as BundledNames;

export const lexicon = createLexicon(bundled);
export const suggestFoods = createFoodSuggester(lexicon, bundled.common);
export const suggestDishes = createDishSuggester(bundled.dishes);

/** A few foods that most homes in the country hold, in the cook's words and diets. */
export function starterFoods(place: Place, diets: readonly Diet[] = []): string[] {
  const ids = bundled.starters.find(({ countries }) => countries.includes(place.country))?.foods;
  return (ids ?? []).flatMap((id) => {
    const food = lexicon.food(id);
    return food && fits({ food, labels: [] }, diets) ? [listName(food, localeOf(place))] : [];
  });
}
