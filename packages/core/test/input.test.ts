import fc from "fast-check";
import { expect, test } from "vitest";
import { addEntries, fold, localeOf, nextMidnight, splitEntries } from "../src/index";

test.each([
  ["rice, eggs;onion\r\ngarlic", ["rice", "eggs", "onion", "garlic"]],
  ["1,5 kg de batata", ["1,5 kg de batata"]],
  ["arroz,2 ovos", ["arroz", "2 ovos"]],
  ["- rice\n• eggs\n3. onion\n[x] leek", ["rice", "eggs", "onion", "leek"]],
  ["- [ ] eggs\u2028leek", ["eggs", "leek"]],
  [" ,\u200b, \n", []],
])("splits %j", (text, entries) => {
  expect(splitEntries(text)).toEqual(entries);
});

test("ignores duplicates, and says why it refuses an entry", () => {
  const long = "x".repeat(41);
  expect(addEntries(["Limón"], `limon, LIMÓN , ajo, ${long}`)).toEqual({
    ingredients: ["Limón", "ajo"],
    refused: [{ entry: long, reason: "too_long" }],
  });
  const full = Array.from({ length: 20 }, (_, at) => `food ${at}`);
  expect(addEntries(full, "leek").refused).toEqual([{ entry: "leek", reason: "too_many" }]);
});

test("splits at “and” only between two foods", () => {
  const isFood = (name) => ["eggs", "onion", "sweet and sour sauce"].includes(name);
  const { ingredients } = addEntries(
    [],
    "eggs and onion, sweet and sour sauce, mac & cheese",
    isFood,
  );
  expect(ingredients).toEqual(["eggs", "onion", "sweet and sour sauce", "mac & cheese"]);
});

test("any text keeps the list within its limits, and adding it twice changes nothing", () => {
  const text = fc.array(fc.string({ unit: "grapheme", maxLength: 50 }), { maxLength: 30 });
  fc.assert(
    fc.property(text, (parts) => {
      const { ingredients } = addEntries([], parts.join(","));
      expect(ingredients.length).toBeLessThanOrEqual(20);
      expect(ingredients.filter((it) => it.length > 40 || it === "" || it !== it.trim())).toEqual(
        [],
      );
      expect(addEntries(ingredients, parts.join(",")).ingredients).toEqual(ingredients);
    }),
    { seed: 3 },
  );
});

test("folds case, accents and ligatures", () => {
  expect(fold("  PÃO-de-Queijo, Œufs & Soße ")).toBe("pao de queijo oeufs sosse");
});

test.each([
  ["es", "MX", "es-MX"],
  ["es", "UY", "es-AR"],
  ["es", "US", "es-419"],
  ["pt", "AO", "pt-PT"],
  ["en", "JP", "en"],
  ["it", "CH", "it"],
])("%s in %s reads %s", (language, country, locale) => {
  expect(localeOf({ language, country })).toBe(locale);
});

test("a day ends at the cook's midnight", () => {
  const now = Date.parse("2027-01-06T22:30:00Z");
  expect(nextMidnight(now, 0)).toBe(Date.parse("2027-01-07T00:00:00Z"));
  expect(nextMidnight(now, 120)).toBe(Date.parse("2027-01-07T22:00:00Z"));
  expect(nextMidnight(now, -360)).toBe(Date.parse("2027-01-07T06:00:00Z"));
});
