import { identify, ingredientLine } from "@finder/core";
import { expect, test } from "vitest";
import { ask, generator } from "./ask";

const first = (name, more, place = "en/GB") => ask(place, name, more).recipes[0];
const linesOf = (recipe) =>
  recipe.ingredients.map(
    (ingredient) => ingredientLine(generator.lexicon, ingredient, recipe, recipe.baseServings).text,
  );

test("a heavier bird roasts for longer, and the time limit knows it", () => {
  const [usual, large] = [4, 6].map((servings) => first("poulet rôti", { servings }));
  // Half as heavy again needs about a third more time in the oven.
  expect(large.totalMinutes - usual.totalMinutes).toBeGreaterThanOrEqual(20);
  expect(large.steps).not.toEqual(usual.steps);
  const limit = { maxMinutes: usual.totalMinutes };
  expect(first("poulet rôti", { servings: 4, ...limit }).title).toBe(usual.title);
  expect(first("poulet rôti", { servings: 6, ...limit })?.title).not.toBe(usual.title);
});

test("a bird too heavy to buy becomes two, each with its own time", () => {
  const [one, two] = [4, 8].map((servings) => first("poulet rôti", { servings }));
  expect(two.tips.join()).toContain("2 smaller ones");
  expect(two.steps).toEqual(one.steps);
});

test("a stew's time is the same for any batch", () => {
  const minutes = [4, 12].map((servings) => first("feijoada", { servings }).totalMinutes);
  expect(minutes[1]).toBe(minutes[0]);
});

test("only a batch that would crowd the pan says so", () => {
  const warns = (servings) =>
    first("tortilla de patatas", { servings }).tips.some((tip) => tip.includes("one pan"));
  expect([2, 4].map(warns)).toEqual([false, false]);
  expect(first("egg fried rice", { servings: 10 }).tips.join()).toContain("one pan");
});

test("less than a piece by weight is named in the singular", () => {
  expect(linesOf(first("tempura", { servings: 2 })).join()).toMatch(/\d g sweet potato,/);
  expect(linesOf(first("tempura", { servings: 8 })).join()).toMatch(/\d g sweet potatoes,/);
});

test("an adjective joins its food's name, which the phone still knows", () => {
  const { ingredients } = first("halifax donair", {}, "es/ES");
  const herb = ingredients.find(({ name }) => name.startsWith("orégano"));
  expect(herb).toMatchObject({ name: "orégano seco", note: null });
  expect(identify(generator.lexicon, herb.name, "es").food.id).toBe("oregano");
});

test("a note never repeats what the name says", () => {
  const [plantains] = linesOf(first("kelewele", {}, "es/CO"));
  expect(plantains.match(/maduro/g)).toHaveLength(1);
});

test("a pantry finds a joint whose smaller size fits the time", () => {
  const pantry = ["roasting beef", "onion", "mustard powder", "flour", "beef stock"];
  const [roast] = ask("en/GB", pantry, { servings: 4 }).recipes;
  expect(roast.sourceRef).toBe("dish:roast-beef");
  const limited = ask("en/GB", pantry, { servings: 4, maxMinutes: roast.totalMinutes });
  expect(limited.recipes[0].title).toBe(roast.title);
});

test("a few grams are spooned in the US, not rounded up to a weight", () => {
  expect(linesOf(first("miso soup", { servings: 1 }, "en/US")).join()).toMatch(/tsp [^,]*wakame/);
});
