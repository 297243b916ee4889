import { COUNTRIES, ingredientLine, LANGUAGES } from "@finder/core";
import { lexicon } from "@finder/core/bundled";
import { expect, test } from "vitest";
import { ask, cookbook, textOf } from "./ask";

const unitsOf = (recipes) =>
  recipes.flatMap(({ ingredients }) => ingredients.map(({ unit }) => unit));

test.each(LANGUAGES)("%s gives recipes in every country, in its units", (language) => {
  for (const country of COUNTRIES) {
    const { recipes } = ask(`${language}/${country}`, [
      "rice",
      "eggs",
      "onion",
      "potato",
      "tomato",
    ]);
    const foreign = country === "US" ? ["g", "kg", "ml", "l"] : ["cup", "oz", "lb", "floz"];
    expect(recipes, country).toHaveLength(3);
    expect(recipes[0]).toMatchObject({ language, country });
    expect(unitsOf(recipes).filter((unit) => foreign.includes(unit))).toEqual([]);
  }
});

test.each([
  ["en/GB", "zucchini", /courgette/, /zucchini/i],
  ["en/AU", "bell pepper", /capsicum/, /bell pepper/i],
  ["es/AR", "aguacate", /palta/, /aguacate/i],
  ["es/MX", "guisantes", /chícharos/, /guisante/i],
  ["pt/PT", "abacaxi", /ananás/, /abacaxi/i],
  ["fr/CA", "myrtilles", /bleuets/, /myrtille/i],
  ["de/AT", "Blumenkohl", /Karfiol/, /Blumenkohl/],
  ["de/CH", "Karotten", /Rüebli/, /Karotte|ß/],
])("%s writes %s in its own word", (place, entry, own, foreign) => {
  const text = textOf(ask(place, [entry]).recipes);
  expect(text).toMatch(own);
  expect(text).not.toMatch(foreign);
});

test("English in Japan gives Japanese home dishes, in metric", () => {
  const { recipes } = ask("en/JP", ["tofu", "spring onion", "egg"]);
  const isJapanese = ({ sourceRef }) =>
    sourceRef.endsWith("/japanese") ||
    cookbook.recipes.find(({ id }) => sourceRef === `dish:${id}`)?.home.includes("JP");
  expect(recipes.filter(isJapanese).length).toBeGreaterThanOrEqual(2);
  expect(unitsOf(recipes)).not.toContain("cup");
});

test("a cake has dial temperatures and each country's measures", () => {
  const [us, gb, ca] = ["US", "GB", "CA"].map((code) =>
    ask(`en/${code}`, "banana cake").recipes.slice(0, 1),
  );
  expect(textOf(us)).toContain("350 °F");
  expect(textOf(us)).not.toContain("°C");
  expect(unitsOf(us)).toContain("cup");
  expect(textOf(gb)).toMatch(/180 °C(?! \()/);
  expect(unitsOf(gb)).toContain("g");
  expect(textOf(ca)).toContain("180 °C (350 °F)");
});

test("a German dressing keeps its spoons", () => {
  const [recipe] = ask("de/DE", ["Tomaten"], { servings: 2, maxMinutes: 15 }).recipes;
  const lines = recipe.ingredients.map((it) => ingredientLine(lexicon, it, recipe, 2).text);
  expect(lines.join("\n")).toMatch(/^\S+ EL \S*öl/m);
});
