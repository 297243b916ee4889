import {
  type Answer,
  activeDiets,
  type Diet,
  dietsFor,
  fits,
  type GenerateRequest,
  holdToWishes,
  LANGUAGES,
  type Lexicon,
  localeOf,
  type PantryEntry,
  type Product,
  type RecipeContent,
  resolveEntry,
  takeLabels,
  wordsOf,
} from "@finder/core";
import type { Cookbook } from "./cookbook";
import { createKitchen } from "./kitchen";
import { createNamePlanner } from "./names/from-name";
import { createSuggester } from "./names/suggestions";
import type { Situation } from "./planning/choose";
import { createPantryPlanner } from "./planning/from-pantry";
import { EMPTY_PANTRY, stockPantry } from "./planning/pantry";
import type { Plan } from "./planning/plan";
import { writeTitle } from "./title";
import { writeRecipe } from "./write";

export type Generator = { lexicon: Lexicon; answer: (request: GenerateRequest) => Answer };

function statusOf(product: Product | undefined, diets: Diet[]): PantryEntry["status"] {
  if (!product) return "unknown";
  return fits(product, diets) ? "usable" : "diet";
}

/** Indexes a cookbook, and answers requests from it with validated recipes. */
export function createGenerator(cookbook: Cookbook): Generator {
  const kitchen = createKitchen(cookbook);
  const { lexicon } = kitchen;
  const fromPantry = createPantryPlanner(kitchen);
  const fromName = createNamePlanner(kitchen);
  const suggest = createSuggester(kitchen);
  for (const language of LANGUAGES) lexicon.speller(language);

  const write = (situation: Situation, plans: Plan[], request: GenerateRequest): RecipeContent[] =>
    plans.flatMap((plan) => {
      const recipe = writeRecipe(situation, plan, request, request.servings);
      return holdToWishes(lexicon, recipe, request) ?? [];
    });

  /** Titles that a tap would find. Each names any diet that the filters don't already apply. */
  function suggestions(situation: Situation, name: string, request: GenerateRequest): string[] {
    const { rest } = takeLabels(lexicon, wordsOf(name), request.language);
    const diets = situation.diets.filter((diet) => !request.diet[diet]);
    return suggest({ ...situation, pantry: EMPTY_PANTRY }, rest.join(" "), request).map((plan) =>
      writeTitle({ ...situation, diets }, plan, request),
    );
  }

  function byIngredients(entries: string[], request: GenerateRequest): Answer {
    const diets = activeDiets(request.diet);
    const products = entries.map((entry) => resolveEntry(lexicon, entry, localeOf(request)));
    const pantry = entries.map((input, at) => ({
      input,
      food: products[at]?.food.id ?? null,
      status: statusOf(products[at], diets),
    }));
    const usable = products.flatMap((product) =>
      product && fits(product, diets) ? [product] : [],
    );
    const stocked = stockPantry(kitchen, usable, diets);
    const situation = { kitchen, diets, country: request.country, pantry: stocked };
    const { plans, reason = "no_match" } = fromPantry(situation, request);
    const recipes = write(situation, plans, request);
    if (recipes.length > 0) return { recipes, pantry };
    const ruledOut = reason === "no_match" && pantry.some(({ status }) => status === "diet");
    return {
      recipes,
      pantry,
      reason: ruledOut ? "diet" : reason,
      suggestions: suggestions(situation, "", request),
    };
  }

  function byName(name: string, request: GenerateRequest): Answer {
    const diets = dietsFor(lexicon, name, request.diet, request.language);
    const { plans, reason = "no_match" } = fromName(name, diets, request);
    const situation = { kitchen, diets, country: request.country, pantry: EMPTY_PANTRY };
    // Foods in a dish name say what to cook, not what is at home.
    const toBuy = plans.map((plan) => ({
      ...plan,
      choices: plan.choices.map((choice) => ({ ...choice, entry: undefined })),
    }));
    const recipes = write(situation, toBuy, request);
    if (recipes.length > 0) return { recipes };
    return { recipes, reason, suggestions: suggestions(situation, name, request) };
  }

  return {
    lexicon,
    answer: (request) =>
      request.mode === "dish"
        ? byName(request.dishName, request)
        : byIngredients(request.ingredients, request),
  };
}
