import { localeOf } from "../locale";
import type { RecipeContent, RecipeIngredient } from "../schema/recipe";
import type { Lexicon } from "./lexicon";
import { identify } from "./resolve";

/** What the cook would have to get: not entered, and not water, salt, pepper or oil. */
export const missingIngredients = (lexicon: Lexicon, recipe: RecipeContent): RecipeIngredient[] =>
  recipe.ingredients.filter(
    ({ name, fromPantry }) =>
      !fromPantry && !identify(lexicon, name, localeOf(recipe))?.food.staple,
  );
