import { isDeepStrictEqual } from "node:util";
import {
  activeDiets,
  checkDiets,
  DIETS,
  LANGUAGES,
  LOCALES,
  type Locale,
  languageOf,
  MAX_SERVINGS,
  MIN_SERVINGS,
  NO_DIET,
  type RecipeContent,
  twoFigures,
  validateRecipe,
  withImplied,
} from "@finder/core";
import { type Formula, type Kitchen, writeRecipe } from "@finder/engine";
import { placeOf } from "../places";
import { attempt, type Report } from "../problems";
import { lintCooking } from "./cooking";
import { type Case, fillerCases, usualCases } from "./plans";
import { lintProse, lintUsed } from "./prose";
import { lintRegionalWords } from "./regional";

/** The phone must accept the recipe whole, also under every diet that it declares. */
function lintAccepted(
  { lexicon }: Kitchen,
  recipe: RecipeContent,
  locale: Locale,
  report: Report,
): void {
  const { listed, inText } = checkDiets(lexicon, recipe, activeDiets(recipe.diet), locale);
  const breach = listed ?? inText(recipe.steps.join(";"));
  if (breach) {
    const words = "phrase" in breach ? `"${breach.phrase}"` : "an ingredient's name";
    report(
      recipe.language,
      `${words} reads as ${breach.food.id}, which breaks a diet that the recipe keeps; reword it`,
    );
  }
  const wishes = {
    ...placeOf(locale),
    servings: recipe.baseServings,
    diet: NO_DIET,
    maxMinutes: null,
  };
  if (!isDeepStrictEqual(validateRecipe(lexicon, recipe, wishes), recipe)) {
    report(recipe.language, "fails validation: an empty field, or steps in another language");
  }
}

function write({ situation, plan }: Case, locale: Locale, servings: number, report: Report) {
  const field = locale.slice(0, 2);
  return attempt(report, field, () => writeRecipe(situation, plan, placeOf(locale), servings));
}

function lintCase(
  kitchen: Kitchen,
  one: Case,
  locale: Locale,
  report: Report,
): RecipeContent | undefined {
  const recipe = write(one, locale, 4, report);
  if (!recipe) return undefined;
  lintAccepted(kitchen, recipe, locale, report);
  lintProse(recipe, report);
  if (one.plan.formula.kind === "technique") lintUsed(one.plan, recipe, locale, report);
  if (locale === "en") lintCooking(kitchen, one.plan, recipe, report);
  return recipe;
}

function lintAmounts(one: Case, locale: Locale, report: Report): void {
  for (let servings = MIN_SERVINGS; servings <= MAX_SERVINGS; servings++) {
    for (const { name, quantity } of write(one, locale, servings, report)?.ingredients ?? []) {
      if (quantity !== null && !(quantity > 0 && twoFigures(quantity) === quantity)) {
        report("items", `${quantity} of ${name} cannot be measured at ${servings} servings`);
      }
    }
  }
}

const fingerprint = ({ plan }: Case): string =>
  plan.choices
    .map(({ item, product }) => `${item.key}=${product.food.id}:${product.labels}`)
    .join();

/** Writes a formula in every locale, under every diet and with every filler, and reads the results. */
export function lintRendered(kitchen: Kitchen, formula: Formula, report: Report): void {
  for (const locale of LOCALES) {
    const cases = usualCases(kitchen, formula, [], placeOf(locale).country);
    if (cases.length === 0) report("slots", "cannot be filled");
    // Leaving out optional items is a matter of syntax, which is the same in every region.
    for (const one of cases.slice(0, locale === languageOf(locale) ? undefined : 1)) {
      const recipe = lintCase(kitchen, one, locale, report);
      if (recipe) lintRegionalWords(kitchen.lexicon, formula, recipe, locale, report);
    }
    // One serving may have sentences of its own.
    const single = formula.kind === "technique" && cases[0] && write(cases[0], locale, 1, report);
    if (single) lintProse(single, report);
    if (cases[0] && (locale === "en" || locale === "en-US")) lintAmounts(cases[0], locale, report);
  }
  for (const language of LANGUAGES) {
    const { country } = placeOf(language);
    const cases = [
      ...DIETS.flatMap((diet) =>
        usualCases(kitchen, formula, withImplied([diet]), country).slice(0, 1),
      ),
      ...fillerCases(kitchen, formula, country),
    ];
    // Most diets change nothing in most dishes, and the usual case has been read above.
    const seen = new Set(usualCases(kitchen, formula, [], country).map(fingerprint));
    for (const one of cases) {
      if (!seen.has(fingerprint(one))) lintCase(kitchen, one, language, report);
      seen.add(fingerprint(one));
    }
  }
}
