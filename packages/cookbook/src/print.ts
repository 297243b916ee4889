import { activeDiets, ingredientLine, type Lexicon, type RecipeContent } from "@finder/core";

/** A recipe as plain text, for reading it as a cook would. `*` marks what is from the pantry. */
export function printRecipe(lexicon: Lexicon, recipe: RecipeContent): string {
  const { title, baseServings, totalMinutes, language, country } = recipe;
  const facts = [`${language}-${country}`, `serves ${baseServings}`, `${totalMinutes} min`];
  const lines = recipe.ingredients.map(
    (ingredient) =>
      (ingredient.fromPantry ? "*" : "") +
      ingredientLine(lexicon, ingredient, recipe, baseServings).text,
  );
  return [
    `# ${title} (${[recipe.sourceRef, ...facts, ...activeDiets(recipe.diet)].join(", ")})`,
    lines.join(" | "),
    ...recipe.steps.map((step, at) => `${at + 1}. ${step}`),
    ...recipe.tips.map((tip) => `Tip: ${tip}`),
    ...recipe.substitutions.map(
      ({ from, to, note }) => `Swap: ${from} > ${to}${note ? ` (${note})` : ""}`,
    ),
    ...recipe.servingIdeas.map((idea) => `Serve: ${idea}`),
    "",
  ].join("\n");
}
