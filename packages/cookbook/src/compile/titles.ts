import { type DishTitles, forLocale, LANGUAGES, LOCALES } from "@finder/core";
import { EMPTY_PANTRY, type Formula, type Kitchen, planItems, writeTitle } from "@finder/engine";
import { placeOf } from "../places";

/** A dish's title in each language, and in each region where it differs. */
export function titlesOf(kitchen: Kitchen, formula: Formula): DishTitles[number] {
  const titles: DishTitles[number] = {};
  for (const locale of LOCALES) {
    const place = placeOf(locale);
    const situation = { kitchen, diets: [], country: place.country, pantry: EMPTY_PANTRY };
    const plan = planItems(situation, formula);
    const title = plan && writeTitle(situation, plan, place);
    if (title !== forLocale(titles, locale)) titles[locale] = title;
  }
  return titles;
}

/** Puts the titles first among a dish's names. */
export function addTitles(formula: Formula, titles: DishTitles[number]): void {
  for (const language of LANGUAGES) {
    const own = Object.entries(titles).filter(([locale]) => locale.startsWith(language));
    formula.names[language] = [
      ...new Set([...own.map(([, title]) => title), ...formula.names[language]]),
    ];
  }
}
