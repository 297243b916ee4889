import { LANGUAGES, NO_DIET } from "@finder/core";
import { createKitchen, EMPTY_PANTRY, minutesOf, planItems } from "@finder/engine";
import { describe, expect, test } from "vitest";
import { ask, cookbook, textOf } from "./ask";

const firstRef = (...args) => ask(...args).recipes[0]?.sourceRef;
const dishes = cookbook.recipes.filter(({ kind, variant }) => kind === "dish" && !variant);

test("the cookbook holds 600 dishes, of which 35% can be vegan and 30% are quick", () => {
  const kitchen = createKitchen(cookbook);
  const shareThat = (diets, holds) => {
    const situation = { kitchen, diets, country: "GB", pantry: EMPTY_PANTRY };
    const plans = cookbook.recipes
      .filter(({ kind }) => kind === "dish")
      .flatMap((formula) => planItems(situation, formula) ?? []);
    return new Set(plans.filter(holds).map(({ formula }) => formula.dish)).size / dishes.length;
  };
  expect(dishes.length).toBeGreaterThanOrEqual(600);
  expect(shareThat(["vegan", "vegetarian"], () => true)).toBeGreaterThanOrEqual(0.35);
  expect(shareThat([], (plan) => minutesOf(plan, 4) <= 30)).toBeGreaterThanOrEqual(0.3);
});

test.each(LANGUAGES)("every dish is found by its title in %s", (language) => {
  const lost = dishes.filter(({ dish, names, home }) => {
    const { recipes } = ask(`${language}/${home[0]}`, names[language][0].slice(0, 80));
    return !recipes.some(({ sourceRef }) => sourceRef.split("/")[0] === `dish:${dish}`);
  });
  expect(lost.map(({ names }) => names[language][0])).toEqual([]);
});

test.each([
  ["pt/BR", "pao de queijo", "dish:pao-de-queijo"],
  ["pt/BR", "RECEITA DE PÃES DE QUEIJO", "dish:pao-de-queijo"],
  ["en/GB", "easy carbonarra recipe", "dish:spaghetti-alla-carbonara"],
  ["de/DE", "Spanish omelette", "dish:tortilla-de-patatas"],
  ["es/ES", "tortilla", "dish:tortilla-de-patatas"],
  ["es/MX", "tortilla", "dish:tortillas-de-maiz"],
  ["pt/BR", "feijoada", "dish:feijoada"],
  ["pt/PT", "feijoada", "dish:feijoada-a-transmontana"],
  ["en/GB", "Brazilian feijoada", "dish:feijoada/abroad"],
])("%s: “%s” is %s", (place, name, sourceRef) => {
  expect(firstRef(place, name)).toBe(sourceRef);
});

test.each([
  ["en/GB", "leek soup", /leek.*soup/i],
  ["en/US", "cream of mushroom soup for 2", /mushroom soup/i],
  ["de/DE", "Zucchinisuppe", /Zucchini.*suppe/],
  ["it/IT", "risotto ai funghi", /risotto.*funghi/i],
  ["fr/FR", "tarte aux poireaux", /poireaux/],
  ["es/ES", "ensalada de garbanzos", /ensalada de garbanzos/i],
  ["pt/BR", "bolo de banana", /bolo de banana/i],
])("%s: “%s” is a family and a food", (place, name, title) => {
  const { recipes } = ask(place, name);
  expect(recipes[0].title).toMatch(title);
  expect(recipes.flatMap(({ ingredients }) => ingredients).some((it) => it.fromPantry)).toBe(false);
});

test.each(["pizza", "curry", "soup"])("“%s” gives three different dishes", (name) => {
  const found = ask("en/GB", name).recipes.map(({ sourceRef }) => sourceRef.split("/")[0]);
  expect(new Set(found).size).toBe(3);
});

describe("an empty answer says why, and offers names that work", () => {
  test.each([
    ["gravel soup", {}, "unknown_dish"],
    ["wibble pie", { diet: ["vegan"], maxMinutes: 30 }, "unknown_dish"],
    [`${"rice 1 ".repeat(11)}zz`, {}, "unknown_dish"],
    ["coq au vin", { diet: ["vegan"] }, "diet"],
    ["coq au vin", { maxMinutes: 15 }, "time"],
  ])("%s %j", (name, filters, reason) => {
    const answer = ask("en/GB", name, filters);
    expect(answer).toMatchObject({ recipes: [], reason });
    expect(answer.suggestions).not.toHaveLength(0);
    for (const suggestion of answer.suggestions) {
      expect(ask("en/GB", suggestion, filters).recipes, suggestion).not.toHaveLength(0);
    }
  });
});

test("a time limit leads to the quick variant", () => {
  expect(firstRef("pt/BR", "feijoada", { maxMinutes: 45 })).toBe("dish:feijoada/quick");
});

test("an adapted dish says so in its title", () => {
  const [recipe] = ask("it/IT", "carbonara", { diet: ["glutenFree"] }).recipes;
  expect(recipe.title).toMatch(/\(senza glutine\)$/);
  expect(recipe.ingredients.map(({ name }) => name)).toContain("spaghetti senza glutine");
});

test("a diet in the name, or in a variant's title, holds with no filter on", () => {
  const { recipes } = ask("en/US", "vegan pancakes", { diet: [] });
  expect(recipes[0].diet).not.toEqual(NO_DIET);
  for (const { diet } of recipes) expect(diet.vegan).toBe(true);
  const variants = ask("en/US", "American pancakes").recipes.filter(({ title }) =>
    /vegan/i.test(title),
  );
  expect(variants.map(({ diet }) => diet.vegan)).toEqual([true]);
});

test("lentils get enough liquid", () => {
  const [{ ingredients }] = ask("es/ES", "lentejas").recipes;
  const amount = (pattern) => {
    const { quantity, unit } = ingredients.find(({ name }) => pattern.test(name));
    return quantity * (unit === "l" || unit === "kg" ? 1000 : 1);
  };
  expect(amount(/^(?:agua|caldo)/) / amount(/^lentejas/)).toBeGreaterThanOrEqual(2.5);
});

test("steps hold no amounts, so they read the same at any servings", () => {
  const figures = (servings) =>
    textOf(ask("en/GB", "mushroom risotto", { servings }).recipes.slice(0, 1)).match(/\d+/g);
  expect(figures(2)).toEqual(figures(4));
});
