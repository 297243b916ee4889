import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { lexicon } from "../src/bundled";
import {
  missingIngredients,
  NO_DIET,
  recipeContentSchema,
  validateAnswer,
  validateRecipe,
} from "../src/index";

const ALL_DIETS = { vegan: true, vegetarian: true, glutenFree: true, lactoseFree: true };
const item = (name, more = {}) => ({
  name,
  quantity: 1,
  unit: null,
  note: null,
  fromPantry: false,
  ...more,
});
const recipe = (changes = {}) => ({
  title: "Test",
  baseServings: 2,
  totalMinutes: 20,
  difficulty: "easy",
  ingredients: [item("rice")],
  steps: ["Boil the rice until it is tender."],
  tips: [],
  substitutions: [],
  servingIdeas: [],
  diet: ALL_DIETS,
  language: "en",
  country: "GB",
  sourceRef: null,
  ...changes,
});
const wishes = (changes = {}) => ({
  servings: 2,
  diet: NO_DIET,
  maxMinutes: null,
  language: "en",
  country: "GB",
  ...changes,
});
const under = (diet, changes, language = "en") =>
  validateRecipe(
    lexicon,
    recipe(changes),
    wishes({ language, diet: { ...NO_DIET, [diet]: true } }),
  );

describe("a recipe's shape", () => {
  test("a valid recipe passes untouched", () => {
    expect(validateRecipe(lexicon, recipe(), wishes())).toEqual(recipe());
  });

  test("invalid fields are dropped", () => {
    const damaged = recipe({
      totalMinutes: "soon",
      difficulty: "epic",
      ingredients: [item("rice", { quantity: -1 }), { name: 7 }],
      tips: ["Rinse it.", 4, ""],
      servingIdeas: "hot",
    });
    expect(validateRecipe(lexicon, damaged, wishes())).toEqual(
      recipe({
        totalMinutes: null,
        difficulty: null,
        ingredients: [item("rice", { quantity: null })],
        tips: ["Rinse it."],
      }),
    );
  });

  test.each([{ title: " " }, { ingredients: [] }, { steps: [null] }])(
    "%j is discarded",
    (changes) => {
      expect(validateRecipe(lexicon, recipe(changes), wishes())).toBeUndefined();
    },
  );

  test("a recipe over the time limit is discarded, and an unknown time passes", () => {
    const limit = wishes({ maxMinutes: 15 });
    expect(validateRecipe(lexicon, recipe(), limit)).toBeUndefined();
    expect(validateRecipe(lexicon, recipe({ totalMinutes: null }), limit)).toBeDefined();
  });

  test("steps in another language are discarded", () => {
    expect(validateRecipe(lexicon, recipe(), wishes({ language: "it" }))).toBeUndefined();
  });

  test("whatever comes in, at most three valid recipes come out", () => {
    const field = fc.constantFrom(...Object.keys(recipe()));
    const damaged = fc.tuple(field, fc.jsonValue()).map(([key, value]) => recipe({ [key]: value }));
    const output = fc.oneof(fc.jsonValue(), fc.record({ recipes: fc.array(damaged) }));
    fc.assert(
      fc.property(output, (answer) => {
        const { recipes } = validateAnswer(lexicon, answer, wishes());
        expect(recipes.length).toBeLessThanOrEqual(3);
        for (const valid of recipes) expect(recipeContentSchema.parse(valid)).toEqual(valid);
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});

describe("diets", () => {
  test("a declared flag that is false discards", () => {
    expect(under("glutenFree", { diet: NO_DIET })).toBeUndefined();
  });

  test.each([
    "honey",
    "dashi",
    "lard",
    "2 tbsp best runny honey from the market",
    "lactose-free milk",
  ])("a recipe declared vegan that lists %s is discarded", (name) => {
    expect(under("vegan", { ingredients: [item("rice"), item(name)] })).toBeUndefined();
  });

  test.each([
    ["vegan", "en", "Stir the coconut, milk and sugar into the rice."],
    ["vegan", "en", "Fry the rice in butter until golden."],
    ["vegetarian", "de", "Die Speckwürfel in der Pfanne auslassen."],
    ["vegan", "de", "Bauernschinken und Landeier in der Pfanne braten."],
    ["vegan", "en", "Top with non-vegan cheese."],
    ["vegan", "en", "Add the ｈｏｎｅｙ."],
    ["vegetarian", "es", "Añade el jamón y remueve."],
    ["glutenFree", "fr", "Ajoutez la farine de blé et mélangez."],
    ["glutenFree", "it", "Unite la salsa di soia."],
    ["lactoseFree", "pt", "Junte o leite e mexa."],
  ])("%s in %s: a step that says “%s” discards", (diet, language, step) => {
    expect(under(diet, { steps: [step] }, language)).toBeUndefined();
  });

  test.each([
    ["vegan", "en", "Pour in the coconut milk and the peanut butter."],
    ["vegan", "en", "Spread with vegan butter."],
    ["vegetarian", "de", "Die Fleischtomate würfeln und braten."],
    ["vegetarian", "es", "Fríe hasta que la cebolla esté dorada."],
    ["vegetarian", "fr", "Versez dans le moule."],
    ["glutenFree", "fr", "Ajoutez la farine de blé noir et mélangez."],
    ["lactoseFree", "pt", "Junte o leite sem lactose e mexa."],
  ])("%s in %s: a step that says “%s” is fine", (diet, language, step) => {
    expect(under(diet, { steps: [step] }, language)?.steps).toEqual([step]);
  });

  test("a title, a unit or another language is no way past a filter", () => {
    const steps = ["Add the fish sauce to the rice."];
    expect(under("vegetarian", { title: "Rice with fish sauce", steps })).toBeUndefined();
    expect(under("vegan", { ingredients: [item("rice", { unit: "tbsp lard" })] })).toBeUndefined();
    expect(under("vegan", { ingredients: [item("rice"), item("pollo")] })).toBeUndefined();
  });

  test("steps may call a labelled product by its plain name", () => {
    const steps = ["Boil the pasta until it is tender."];
    expect(
      under("glutenFree", { steps, ingredients: [item("gluten-free spaghetti")] }),
    ).toBeDefined();
    expect(under("glutenFree", { steps })).toBeUndefined();
  });

  test("a breach in an extra drops that extra alone", () => {
    const kept = under("vegan", {
      tips: ["Add an egg.", "Rinse it first."],
      substitutions: [{ from: "rice", to: "chicken", note: null }],
      servingIdeas: ["With yogurt.", "With lime."],
    });
    expect(kept).toMatchObject({
      tips: ["Rinse it first."],
      substitutions: [],
      servingIdeas: ["With lime."],
    });
  });
});

test("water, salt, pepper and oil are never missing", () => {
  const names = [
    "water",
    "salt",
    "black pepper",
    "olive oil",
    "sunflower oil",
    "sesame oil",
    "leeks",
  ];
  const ingredients = [item("rice", { fromPantry: true }), ...names.map((name) => item(name))];
  const missing = missingIngredients(lexicon, recipe({ ingredients }));
  expect(missing.map(({ name }) => name)).toEqual(["sesame oil", "leeks"]);
});
