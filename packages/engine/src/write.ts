import {
  breaks,
  DIETS,
  type Diet,
  type DietFlags,
  dependsOnBrand,
  forLocale,
  localeOf,
  type Place,
  type RecipeContent,
} from "@finder/core";
import { batchOf } from "./batch";
import type { Step, Text } from "./cookbook";
import { writeIngredient } from "./ingredient";
import type { Choice, Situation } from "./planning/choose";
import { forFormula, type Plan, sourceRefOf, stepsOf } from "./planning/plan";
import { minutesOf, type Range, timesOf } from "./planning/timing";
import { scopeOf, withAnyFood } from "./scope";
import { writeSubstitution } from "./substitution";
import { textOf } from "./text/layers";
import { type Scope, writeSentence } from "./text/sentence";
import { addedTips } from "./tips";
import { writeTitle } from "./title";

const MOST_SUBSTITUTIONS = 4;

function writeStep(
  { kitchen }: Situation,
  step: Step,
  times: Range[],
  text: Text,
  scope: Scope,
): string {
  const shared = kitchen.cookbook.sharedSteps[step.id] ?? {};
  const template = text.steps[step.id] ?? forLocale(shared, localeOf(scope.place));
  const sentence =
    template &&
    writeSentence(template, {
      ...scope,
      foods: (key) => scope.foods(key === "x" ? (step.subject ?? key) : key),
      times,
      temps: step.temps,
    });
  if (sentence === undefined) throw new Error(`step "${step.id}" names a food that is left out`);
  return sentence;
}

function flagsOf({ diets }: Situation, { choices }: Plan): DietFlags {
  // Under a filter, the note says which brand to buy. Without one, "maybe" is no promise.
  const holds = (diet: Diet): boolean =>
    choices.every(
      ({ product }) =>
        !breaks(product, diet) && (diets.includes(diet) || !dependsOnBrand(product, diet)),
    );
  return Object.fromEntries(DIETS.map((diet) => [diet, holds(diet)])) as DietFlags;
}

const ORDER = { core: 0, main: 1, minor: 2, optional: 2 };

/** A dish lists its items as written. A technique's slots are sorted in among its items. */
const listed = ({ formula, choices }: Plan): Choice[] =>
  formula.kind === "dish"
    ? choices
    : [...choices].sort(
        (a, b) =>
          Number(a.product.food.staple ?? false) - Number(b.product.food.staple ?? false) ||
          ORDER[a.item.role] - ORDER[b.item.role],
      );

/** Writes a plan out as a recipe for a place and a number of servings. */
export function writeRecipe(
  asked: Situation,
  plan: Plan,
  place: Place,
  servings: number,
): RecipeContent {
  const situation = forFormula(asked, plan.formula);
  const locale = localeOf(place);
  const text = textOf(plan.formula, locale);
  const scope = scopeOf(situation, plan, place, batchOf(plan, servings));
  const extraScope = withAnyFood(situation, plan, scope);
  const sentences = (templates: string[]): string[] =>
    templates.flatMap((template) => writeSentence(template, extraScope) || []);
  const recipe: RecipeContent = {
    title: writeTitle(situation, plan, place),
    baseServings: servings,
    totalMinutes: minutesOf(plan, servings),
    difficulty: plan.formula.difficulty,
    ingredients: listed(plan).map((choice) => writeIngredient(situation, choice, scope)),
    steps: stepsOf(plan).flatMap(
      (step) => writeStep(situation, step, timesOf(plan, step, servings), text, scope) || [],
    ),
    tips: [...sentences(text.tips), ...addedTips(plan, scope, servings)],
    substitutions: plan.choices
      .flatMap((choice) => writeSubstitution(situation, choice, plan.choices, scope) ?? [])
      .slice(0, MOST_SUBSTITUTIONS),
    servingIdeas: sentences(text.serve),
    diet: flagsOf(situation, plan),
    language: place.language,
    country: place.country,
    sourceRef: sourceRefOf(plan),
  };
  return locale === "de-CH"
    ? JSON.parse(
        JSON.stringify(recipe).replaceAll("ß", "ss").replaceAll("„", "«").replaceAll("“", "»"),
      )
    : recipe;
}
