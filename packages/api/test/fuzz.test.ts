import { readFileSync } from "node:fs";
import { buildIfStale, COOKBOOK_FILE } from "@finder/cookbook";
import {
  type Answer,
  COUNTRIES,
  EVENT_NAMES,
  LANGUAGES,
  listName,
  recipeSchema,
} from "@finder/core";
import { createGenerator } from "@finder/engine";
import fc from "fast-check";
import { expect, test } from "vitest";
import { PORTS, post, serve } from "./support/harness";

const RUNS = { seed: 7, numRuns: 1000 };

buildIfStale();
const generator = createGenerator(JSON.parse(readFileSync(COOKBOOK_FILE, "utf8")));

const foodNames = generator.lexicon.foods.flatMap((food) =>
  LANGUAGES.map((language) => listName(food, language)),
);
const typed = fc
  .oneof(
    { arbitrary: fc.constantFrom(...foodNames), weight: 4 },
    {
      arbitrary: fc.constantFrom("__proto__", "constructor", "(.*", "1,5 kg", "\ud800"),
      weight: 1,
    },
    { arbitrary: fc.string({ unit: "binary" }), weight: 1 },
  )
  .map((text) => text.slice(0, 40))
  .filter((text) => [...text.trim()].length >= 2);
const flag = fc.boolean();
const validRequest = fc.record({
  mode: fc.constantFrom("ingredients", "dish"),
  ingredients: fc.array(typed, { minLength: 1, maxLength: 20, size: "max" }),
  dishName: fc
    .array(typed, { minLength: 1, maxLength: 2 })
    .map((parts) => parts.join(" ").slice(0, 80)),
  servings: fc.integer({ min: 1, max: 12 }),
  diet: fc.record({ vegan: flag, vegetarian: flag, glutenFree: flag, lactoseFree: flag }),
  maxMinutes: fc.option(fc.integer({ min: 1, max: 200 }), { freq: 2 }),
  language: fc.constantFrom(...LANGUAGES),
  country: fc.constantFrom(...COUNTRIES),
  exclude: fc.array(typed),
});

test("any valid request gets recipes in the schema, or a reason", async () => {
  const { url } = await serve(PORTS.fuzz, { generator });
  const property = fc.asyncProperty(validRequest, async (request) => {
    const response = await post(`${url}/generate`, request);
    expect(response.status).toBe(200);
    const { recipes, reason } = (await response.json()) as Answer<unknown>;
    expect(recipes.map((recipe) => recipeSchema.parse(recipe))).toEqual(recipes);
    expect(reason === undefined).toBe(recipes.length > 0);
  });
  await fc.assert(property, RUNS);
});

test.each([
  ["/generate", validRequest],
  ["/events", fc.record({ name: fc.constantFrom(...EVENT_NAMES) })],
])("%s never answers 500 to a damaged request", async (path, valid: fc.Arbitrary<object>) => {
  const { url } = await serve(PORTS.fuzz, { generator });
  const oneFieldWrong = fc.tuple(valid, fc.nat(), fc.jsonValue()).map(([body, at, value]) => {
    const keys = Object.keys(body);
    return JSON.stringify({ ...body, [keys[at % keys.length] as string]: value });
  });
  const truncated = fc
    .tuple(valid, fc.nat(300))
    .map(([body, end]) => JSON.stringify(body).slice(0, end));
  const bodies = fc.oneof(oneFieldWrong, truncated, fc.json(), fc.string({ unit: "binary" }));
  const headers = fc.dictionary(
    fc.constantFrom("x-install-id", "x-request-id", "x-utc-offset", "content-type"),
    fc.oneof(fc.string(), fc.uuid(), fc.integer({ min: -900, max: 900 }).map(String)),
    { maxKeys: 1, noNullPrototype: true },
  );
  const property = fc.asyncProperty(bodies, headers, async (body, fields) => {
    const response = await post(url + path, body, fields);
    await response.arrayBuffer();
    expect(response.status).toBeOneOf([200, 204, 400]);
  });
  await fc.assert(property, RUNS);
});
