import { ingredientLine, localeOf, type RecipeContent } from "@finder/core";
import { lexicon } from "@finder/core/bundled";
import { APP_NAME, i18n } from "../../translations/i18n";

/** What Share sends: the recipe at the servings on screen, all in its own language. */
export function recipeAsText(recipe: RecipeContent, servings: number): string {
  const t = i18n.getFixedT(localeOf(recipe));
  const ingredients = recipe.ingredients.map(
    (ingredient) => `- ${ingredientLine(lexicon, ingredient, recipe, servings).text}`,
  );
  return [
    [recipe.title, t("counts.people", { count: servings })],
    [t("recipe.ingredients"), ...ingredients],
    [t("recipe.steps"), ...recipe.steps.map((step, index) => `${index + 1}. ${step}`)],
    [t("recipe.madeWith", { app: APP_NAME })],
  ]
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}
