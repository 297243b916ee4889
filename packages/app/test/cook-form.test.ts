import { MAX_INGREDIENTS, NO_DIET } from "@finder/core";
import {
  addEntriesAtom,
  canGenerateAtom,
  dishNameAtom,
  entryAtom,
  fillFormAtom,
  ingredientsAtom,
  modeAtom,
  submitFormAtom,
} from "../atoms/cook-form";
import { cookOptionsAtom, defaultOptionsAtom } from "../atoms/search-options";
import { launch } from "./support/launch";

beforeEach(() => jest.useFakeTimers());

it("counts text that is still in the field", () => {
  const { store } = launch();
  store.set(entryAtom, { text: "Rice, 1,5 kg de batata; rice" });
  expect(store.set(submitFormAtom)?.ingredients).toEqual(["Rice", "1,5 kg de batata"]);
});

it("leaves a refused entry in the field, and does not search without it", () => {
  const { store } = launch();
  const long = "x".repeat(41);
  store.set(entryAtom, { text: `rice, ${long}` });
  expect(store.set(submitFormAtom)).toBeUndefined();
  expect(store.get(ingredientsAtom)).toEqual(["rice"]);
  expect(store.get(entryAtom)).toEqual({ text: long, refusal: "too_long" });
});

it("refuses the 21st ingredient", () => {
  const { store } = launch();
  store.set(addEntriesAtom, Array.from({ length: 21 }, (_, n) => `food ${n + 1}`).join("\n"));
  expect(store.get(ingredientsAtom)).toHaveLength(MAX_INGREDIENTS);
  expect(store.get(entryAtom)).toEqual({ text: "food 21", refusal: "too_many" });
});

it.each([
  [" a ", false],
  ["ab", true],
  ["x".repeat(80), true],
  ["x".repeat(81), false],
])("judges the dish name %j as valid: %s", (name, valid) => {
  const { store } = launch();
  store.set(modeAtom, "dish");
  store.set(dishNameAtom, name);
  expect(store.get(canGenerateAtom)).toBe(valid);
});

it("keeps Cook's changes from the defaults, and passes a changed default to Cook", () => {
  const { store } = launch();
  store.set(cookOptionsAtom, { servings: 6, maxMinutes: 15 });
  expect(store.get(defaultOptionsAtom)).toMatchObject({ servings: 2, maxMinutes: null });
  store.set(defaultOptionsAtom, { servings: 3 });
  expect(store.get(cookOptionsAtom)).toMatchObject({ servings: 3, maxMinutes: 15 });
});

it("copies a past request into the form", async () => {
  const { store, search } = launch();
  const query = {
    mode: "dish" as const,
    dishName: "paella",
    ingredients: [],
    servings: 5,
    diet: { ...NO_DIET, glutenFree: true },
    maxMinutes: 90,
  };
  store.set(fillFormAtom, await search({ ...query, exclude: ["shown"] }));
  expect(store.set(submitFormAtom)).toEqual({ ...query, exclude: [] });
});
