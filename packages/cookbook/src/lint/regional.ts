import {
  type Food,
  fold,
  formsOf,
  identify,
  type Lexicon,
  type Locale,
  localeChain,
  nameOf,
  parseName,
  type RecipeContent,
  scanFoods,
} from "@finder/core";
import type { Formula } from "@finder/engine";
import type { Report } from "../problems";

/** Things that a recipe makes along the way, which have no item to stand for them. */
const isMade = ({ group, id }: Food): boolean =>
  ["prepared", "sauces"].includes(group) || id.startsWith("egg-") || id.endsWith("-pastry");

/** Catches a food spelt out in the base language's word where the region has its own. */
export function lintRegionalWords(
  lexicon: Lexicon,
  formula: Formula,
  recipe: RecipeContent,
  locale: Locale,
  report: Report,
): void {
  const [, ...parents] = localeChain(locale);
  if (parents.length === 0) return;
  // A name that the dish has in English too is a proper name: "Bolo de fubá".
  const isProper = formula.names.en.some((name) => fold(name) === fold(recipe.title));
  const text = [
    isProper ? "" : recipe.title,
    ...recipe.steps,
    ...recipe.tips,
    ...recipe.servingIdeas,
  ].join(";");
  const listed = recipe.ingredients.flatMap(({ name }) => {
    const food = identify(lexicon, name, locale)?.food;
    return food ? [name, ...formsOf(nameOf(food, locale).short)] : [name];
  });
  const optional = formula.items.flatMap(({ foods: [id = ""], role }) => {
    const food = role === "optional" && lexicon.food(id);
    return food ? formsOf(nameOf(food, locale).full) : [];
  });
  const printed = fold([...listed, ...optional].join(" "));
  for (const { food, phrase } of scanFoods(lexicon, text, locale, "prose")) {
    const own = nameOf(food, locale);
    const ours = [...formsOf(own.full), ...formsOf(own.short), ...own.aliases].map(fold);
    const theirs = parents.flatMap((parent) => {
      const line = food.names[parent];
      return line ? formsOf(parseName(line).full).map(fold) : [];
    });
    const isOurs =
      ours.some((form) => ` ${form} `.includes(` ${phrase} `)) || printed.includes(phrase);
    if (theirs.includes(phrase) && !isOurs && !isMade(food)) {
      report(
        parents.at(-1) as string,
        `"${phrase}" has regional names; write {${food.id}} or its item`,
      );
    }
  }
}
