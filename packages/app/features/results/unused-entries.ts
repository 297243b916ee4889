import {
  type Food,
  identify,
  isKindOf,
  type Lexicon,
  localeOf,
  type PantryEntry,
  type RecipeContent,
} from "@finder/core";

export const UNUSED_REASONS = ["unknown", "diet", "spare"] as const;
type UnusedReason = (typeof UNUSED_REASONS)[number];

/** Whether a recipe may have written `listed` for what the cook entered. */
const standsFor = (lexicon: Lexicon, entered: Food, listed: Food): boolean =>
  isKindOf(lexicon, entered, listed) ||
  isKindOf(lexicon, listed, entered) ||
  Object.values(entered.twin ?? {}).includes(listed.id) ||
  // "Meat" covers chicken, which in turn covers its cuts.
  (entered.covers ?? []).some((id) => isKindOf(lexicon, listed, lexicon.food(id) ?? entered));

/** The cook's entries that no recipe uses, by why. With no recipes, nothing is merely spare. */
export function unusedEntries(
  lexicon: Lexicon,
  pantry: readonly PantryEntry[],
  recipes: readonly RecipeContent[],
): Record<UnusedReason, string[]> {
  const listed = recipes.flatMap((recipe) =>
    recipe.ingredients
      .filter(({ fromPantry }) => fromPantry)
      .flatMap(({ name }) => identify(lexicon, name, localeOf(recipe))?.food ?? []),
  );
  const isSpare = ({ food: id }: PantryEntry): boolean => {
    // A food that only a newer server knows cannot be judged here.
    const entered = lexicon.food(id ?? "");
    if (!entered || entered.staple || recipes.length === 0) return false;
    return !listed.some((food) => standsFor(lexicon, entered, food));
  };
  const inputs = (test: (entry: PantryEntry) => boolean): string[] =>
    pantry.filter(test).map(({ input }) => input);
  return {
    unknown: inputs(({ status }) => status === "unknown"),
    diet: inputs(({ status }) => status === "diet"),
    spare: inputs((entry) => entry.status === "usable" && isSpare(entry)),
  };
}
