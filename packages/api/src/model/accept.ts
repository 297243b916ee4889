import {
  activeDiets,
  dependsOnBrand,
  fold,
  type GenerateRequest,
  identify,
  type Lexicon,
  localeOf,
  MODEL_SOURCE,
  type PantryEntry,
  type RecipeContent,
  type RecipeIngredient,
  takeLabels,
  validateRecipe,
  wordsOf,
} from "@finder/core";
import * as z from "zod";

const replySchema = z.object({ recipe: z.unknown() });

/** The recipe in a model's reply, if it passes the usual validation and a stricter diet check. */
export function acceptReply(
  lexicon: Lexicon,
  reply: unknown,
  request: GenerateRequest,
  pantry: PantryEntry[],
): RecipeContent | undefined {
  const recipe = validateRecipe(lexicon, replySchema.safeParse(reply).data?.recipe, request);
  if (!recipe) return undefined;
  const locale = localeOf(request);

  // The usual check finds known offenders. A model can also name a food that nobody vouched for.
  const isVouchedFor = ({ name, note }: RecipeIngredient): boolean => {
    const product = identify(lexicon, name, locale);
    const noted = takeLabels(lexicon, wordsOf(note ?? ""), request.language).labels;
    return activeDiets(request.diet).every(
      (diet) =>
        product && !dependsOnBrand({ ...product, labels: [...product.labels, ...noted] }, diet),
    );
  };
  if (!recipe.ingredients.every(isVouchedFor)) return undefined;

  const isAtHome = (name: string): boolean => {
    const food = identify(lexicon, name, locale)?.food;
    return pantry.some((entry) => entry.food === food?.id || entry.food === food?.is);
  };
  return {
    ...recipe,
    baseServings: request.servings,
    ingredients: recipe.ingredients.map((item) => ({ ...item, fromPantry: isAtHome(item.name) })),
    sourceRef: MODEL_SOURCE + fold(recipe.title).replaceAll(" ", "-"),
  };
}
