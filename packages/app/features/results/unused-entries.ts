import {
  type Food,
  identify,
  type Lexicon,
  localeOf,
  type PantryEntry,
  type RecipeContent,
} from "@finder/core";

export const UNUSED_REASONS = ["unknown", "diet", "spare"] as const;
type UnusedReason = (typeof UNUSED_REASONS)[number];

/** A food and the kinds above it: hake, white fish, fish. */
function lineage(lexicon: Lexicon, food: Food | undefined): Food[] {
  return food ? [food, ...lineage(lexicon, lexicon.food(food.is ?? ""))] : [];
}

/** Whether a recipe may have written `listed` for what the cook entered. */
function standsFor(lexicon: Lexicon, entered: Food, listed: Food): boolean {
  const isKindOf = (food: Food, kind: Food): boolean =>
    lineage(lexicon, food).some(({ id }) => id === kind.id || kind.covers?.includes(id));
  return (
    isKindOf(entered, listed) ||
    isKindOf(listed, entered) ||
    Object.values(entered.twin ?? {}).includes(listed.id)
  );
}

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
