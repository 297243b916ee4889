import {
  COUNTRIES,
  DIETS,
  fits,
  identify,
  LANGUAGES,
  listName,
  localeOf,
  missingIngredients,
  TIME_LIMITS,
  twoFigures,
  validateRecipe,
} from "@finder/core";
import { lexicon } from "@finder/core/bundled";
import fc from "fast-check";
import { expect, test } from "vitest";
import { ask, cookbook, generator, requestFor, textOf } from "./ask";

const fromPantry = (recipes) =>
  recipes.flatMap(({ ingredients }) =>
    ingredients.filter((it) => it.fromPantry).map((it) => it.name),
  );

test("rice, eggs and onion need no shopping", () => {
  const { recipes } = ask("en/GB", ["rice", "eggs", "onion"]);
  expect(recipes).toHaveLength(3);
  expect(missingIngredients(lexicon, recipes[0])).toEqual([]);
  expect(fromPantry([recipes[0]])).toHaveLength(3);
});

test("an apple is not a potato", () => {
  const { recipes } = ask("fr/FR", ["pomme"]);
  expect(fromPantry(recipes)).not.toHaveLength(0);
  for (const name of fromPantry(recipes)) expect(name).toMatch(/^pommes?(?! de terre)\b/);
});

test("a filter beats the pantry", () => {
  const { recipes, pantry } = ask("en/GB", ["chicken", "rice", "peas"], { diet: ["vegetarian"] });
  expect(pantry.map(({ status }) => status)).toEqual(["diet", "usable", "usable"]);
  expect(recipes).not.toHaveLength(0);
  expect(textOf(recipes)).not.toMatch(/chicken/i);
});

test("what is not food is never cooked with", () => {
  const { recipes, pantry } = ask("en/GB", ["potatoes", "laundry detergent"]);
  expect(pantry[1]).toEqual({ input: "laundry detergent", food: null, status: "unknown" });
  expect(recipes).not.toHaveLength(0);
  for (const recipe of recipes) expect(fromPantry([recipe]).join()).toMatch(/potato/);
  expect(ask("en/GB", ["laundry detergent"])).toMatchObject({ recipes: [], reason: "no_match" });
});

test("raw beans are boiled hard", () => {
  const { recipes } = ask("en/GB", ["raw kidney beans"]);
  expect(recipes).not.toHaveLength(0);
  for (const { steps } of recipes) expect(steps.join(" ")).toMatch(/boil[^.]* hard/i);
});

test("foods that don't go together get separate cards", () => {
  const used = ask("en/GB", ["banana", "tuna"]).recipes.map((it) => fromPantry([it]).join());
  expect(used.some((names) => /banana/.test(names))).toBe(true);
  expect(used.some((names) => /tuna/.test(names))).toBe(true);
  expect(used.filter((names) => /banana/.test(names) && /tuna/.test(names))).toEqual([]);
});

test("two entries for one food count once", () => {
  const refs = (entries) => ask("en/GB", entries).recipes.map(({ sourceRef }) => sourceRef);
  expect(refs(["courgettes", "zucchini", "pasta", "ham"])).toEqual(
    refs(["zucchini", "pasta", "ham"]),
  );
});

test.each([
  ["en/GB", "eggs"],
  ["es/ES", "huevos"],
  ["fr/FR", "œufs"],
  ["pt/BR", "ovos"],
  ["de/DE", "Eier"],
  ["it/IT", "uova"],
])("%s: %s alone give a card, and a filter that rules them out is named", (place, eggs) => {
  expect(ask(place, [eggs]).recipes).not.toHaveLength(0);
  expect(ask(place, [eggs], { diet: ["vegan"] })).toMatchObject({ recipes: [], reason: "diet" });
});

test("a time limit that rules everything out is named", () => {
  expect(ask("en/GB", ["oxtail"], { maxMinutes: 15 })).toMatchObject({
    recipes: [],
    reason: "time",
  });
});

test("Try again gives new recipes while there are any, and never fails", () => {
  const exclude = [];
  for (let round = 0; round < 20; round++) {
    const refs = ask("es/ES", ["patatas", "huevos", "cebolla"], { exclude }).recipes.map(
      (it) => it.sourceRef,
    );
    expect(refs).not.toHaveLength(0);
    if (round < 3) expect(refs.filter((ref) => exclude.includes(ref))).toEqual([]);
    exclude.push(...refs);
  }
});

test("every everyday food gets a recipe under each diet that it fits", () => {
  const everyday = new Set(Object.values(cookbook.cuisines).flatMap(({ starters }) => starters));
  const unanswered = [...everyday].flatMap((id) => {
    const food = lexicon.food(id);
    return DIETS.filter((diet) => fits({ food, labels: [] }, [diet]))
      .filter((diet) => ask("en/GB", [listName(food, "en")], { diet: [diet] }).recipes.length === 0)
      .map((diet) => `${id} ${diet}`);
  });
  expect(unanswered).toEqual([]);
});

/** Whether one food can be the other: the same, a kind, a sibling of an alike parent, or covered. */
function related(entered, used) {
  const lineage = (food) => (food ? [food, ...lineage(lexicon.food(food.is))] : []);
  const covered = (food) => (food.covers ?? []).map(lexicon.food);
  const meant = [entered, ...covered(entered), ...covered(entered).flatMap(covered)];
  return meant.includes(used) || (entered.covers !== undefined && lineage(used).includes(entered));
}

test("any pantry's recipes pass the phone's validator untouched, and mark only what was entered", () => {
  const inRecipes = cookbook.recipes
    .flatMap(({ items, slots }) => [...items, ...slots.flatMap(({ fillers }) => fillers)])
    .map(({ foods }) => lexicon.food(foods[0]));
  const anyOf = (list) => fc.nat(list.length - 1).map((at) => list[at]);
  fc.assert(
    fc.property(
      fc.array(fc.oneof(anyOf(inRecipes), anyOf(lexicon.foods)), { minLength: 1, maxLength: 20 }),
      fc.subarray([...DIETS]),
      anyOf([null, ...TIME_LIMITS]),
      fc.integer({ min: 1, max: 12 }),
      anyOf(LANGUAGES),
      fc.oneof(anyOf(COUNTRIES), anyOf(["US", "MX", "AR", "PT", "CA", "AT", "CH", "AU"])),
      (foods, diet, maxMinutes, servings, language, country) => {
        const locale = localeOf({ language, country });
        const entries = foods.map((food) => listName(food, locale).slice(0, 40));
        const request = requestFor(`${language}/${country}`, entries, {
          diet,
          maxMinutes,
          servings,
        });
        const { recipes, pantry, reason } = generator.answer(request);
        expect(reason === undefined).toBe(recipes.length > 0);
        const entered = pantry
          .filter(({ status }) => status === "usable")
          .map(({ food }) => lexicon.food(food));
        for (const recipe of recipes) {
          expect(validateRecipe(lexicon, recipe, request)).toEqual(recipe);
          expect(recipe.baseServings).toBe(servings);
          for (const { name, quantity, fromPantry: marked } of recipe.ingredients) {
            const { food } = identify(lexicon, name, locale);
            if (marked)
              expect(
                entered.some((it) => related(it, food)),
                name,
              ).toBe(true);
            if (quantity !== null) expect(quantity).toBe(twoFigures(quantity));
          }
        }
      },
    ),
    { seed: 8, numRuns: 1500, unbiased: true },
  );
});

test("most everyday pantries get a card that needs no shopping", () => {
  const everyday = `eggs onion garlic potatoes tomatoes rice pasta chicken carrots milk butter flour
    cheddar bread tuna courgette mince bacon mushrooms spinach lemon yogurt apples chickpeas ham`;
  const pantry = fc.shuffledSubarray(everyday.split(/\s+/), { minLength: 3, maxLength: 6 });
  const ready = fc
    .sample(pantry, { seed: 11, numRuns: 200 })
    .filter((entries) =>
      ask("en/GB", entries).recipes.some((it) => missingIngredients(lexicon, it).length === 0),
    );
  expect(ready.length).toBeGreaterThanOrEqual(160);
});

test("one food with only oil and salt does not lead", () => {
  for (const food of ["prawns", "broccoli", "pasta"]) {
    const [first] = ask("en/GB", [food]).recipes;
    expect(missingIngredients(lexicon, first), first.title).not.toEqual([]);
  }
});
