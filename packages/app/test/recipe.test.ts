import type { PantryEntry } from "@finder/core";
import { lexicon } from "@finder/core/bundled";
import { recipeAsText } from "../features/recipe/plain-text";
import { unusedEntries } from "../features/results/unused-entries";
import { fixedRecipes } from "./support/fixed-recipes";

it("shares the servings on screen, in the recipe's language", () => {
  const [recipe] = fixedRecipes({ language: "de", country: "DE" });
  expect(recipeAsText(recipe, 2)).toBe(`Zwiebelreis
2 Personen

Zutaten
- 100 g Reis
- 1 Zwiebel
- Salz

Zubereitung
1. Die Zwiebel bei kleiner Hitze dünsten.
2. Den Reis dazugeben und mit Wasser garen.

Erstellt mit Ingredient Recipe Finder`);
});

describe("entries that were not used", () => {
  const recipes = fixedRecipes({ language: "en", country: "GB" });
  const usable = (food: string): PantryEntry => ({ input: food, food, status: "usable" });
  const pantry: PantryEntry[] = [
    ...["rice", "red-onion", "banana", "salt"].map(usable),
    { input: "chicken", food: "chicken", status: "diet" },
    { input: "laundry detergent", food: null, status: "unknown" },
  ];

  it("are told apart by reason, allowing for kinds of a food and for staples", () => {
    expect(unusedEntries(lexicon, pantry, recipes)).toEqual({
      unknown: ["laundry detergent"],
      diet: ["chicken"],
      spare: ["banana"],
    });
  });

  it("are never merely spare when there is no recipe", () => {
    expect(unusedEntries(lexicon, pantry, []).spare).toEqual([]);
  });
});
