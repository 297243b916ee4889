import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { lexicon, starterFoods, suggestDishes, suggestFoods } from "../src/bundled";
import { COUNTRIES, fits, LOCALES, listName, resolveEntry } from "../src/index";

const foodOf = (entry, locale) => resolveEntry(lexicon, entry, locale)?.food.id;

describe("an entry", () => {
  test.each([
    ["EGGS", "en", "egg"],
    ["2 large ripe tomatoes", "en", "tomato"],
    ["½ cup of chopped onions", "en-US", "onion"],
    ["fresh ground beef", "en-US", "ground-beef"],
    ["200 g oat milk", "en", "oat-milk"],
    ["bread crumbs", "en", "breadcrumbs"],
    ["1,5 kg de batata", "pt", "potato"],
    ["500g pommes de terre", "fr", "potato"],
    ["pomme", "fr", "apple"],
    ["oeufs", "fr", "egg"],
    ["champinones", "es", "mushroom"],
    ["Moehren", "de", "carrot"],
    ["Biotomaten", "de", "tomato"],
    ["Zwiebelwürfel", "de", "onion"],
    ["gefrorene Erbsen", "de", "pea"],
    ["2 spicchi d'aglio", "it", "garlic"],
    ["brocoli", "en", "broccoli"],
    ["chikcen", "en", "chicken"],
    ["zucchini", "en", "zucchini"],
    ["Kartoffeln", "it", "potato"],
    ["manteca", "es-AR", "butter"],
    ["limón", "es", "lemon"],
    ["limón", "es-MX", "lime"],
    ["burro", "it", "butter"],
    ["prune", "fr", "plum"],
    ["prune", "en", "prune"],
    ["raw kidney beans", "en", "dried-kidney-bean"],
    ["rohe Kidneybohnen", "de", "dried-kidney-bean"],
    ["pollo sin piel", "es", "chicken"],
    ["pasta sin huevo", "es", "pasta"],
    ["free range chicken", "en", "chicken"],
    ["Peperoni", "de", "chilli"],
    ["Peperoni", "de-CH", "bell-pepper"],
  ])("%s in %s is %s", (entry, locale, id) => {
    expect(foodOf(entry, locale)).toBe(id);
  });

  test.each([
    ["wilted lettuce", "en", "lettuce"],
    ["the end of the bottle of ketchup", "en", "ketchup"],
    ["snags", "en-AU", "sausage"],
    ["lechuga mustia", "es", "lettuce"],
    ["cenoura murcha", "pt", "carrot"],
    ["pão de ontem", "pt", "bread"],
    ["bananes trop mûres", "fr", "banana"],
    ["fond de ketchup", "fr-CA", "ketchup"],
    ["fond de volaille", "fr", "chicken-stock"],
    ["blé d'inde en canne", "fr-CA", "sweetcorn"],
    ["curry", "fr", "curry-powder"],
    ["tomates en canne", "fr-CA", "canned-tomato"],
    ["schrumpelige Äpfel", "de", "apple"],
    ["carote mosce", "it", "carrot"],
    ["crosta di parmigiano", "it", "parmesan-rind"],
  ])("%s in %s, as people say it, is %s", (entry, locale, id) => {
    expect(foodOf(entry, locale)).toBe(id);
  });

  test.each([
    ["last night's rice", "en", "cooked-rice"],
    ["pollo de ayer", "es", "cooked-chicken"],
    ["papas que sobraron", "es-MX", "boiled-potato"],
    ["macarrão que sobrou", "pt", "cooked-pasta"],
    ["un restant de poulet", "fr-CA", "cooked-chicken"],
    ["Reis von gestern", "de", "cooked-rice"],
    ["pollo avanzato", "it", "cooked-chicken"],
    ["leftover raw chicken", "en", "chicken"],
    ["frango cru do dia anterior", "pt", "chicken"],
    ["rohes Hähnchen von gestern", "de", "chicken"],
    ["restant de poulet cru", "fr", "chicken"],
  ])("the leftover %s in %s is %s", (entry, locale, id) => {
    expect(foodOf(entry, locale)).toBe(id);
  });

  test.each([
    ["laundry detergent", "en"],
    ["baby oil", "en"],
    ["soap", "en"],
    ["egg-free pasta", "en"],
    ["pasta de dientes", "es"],
    ["no onion", "en"],
    ["vegan pork belly", "en"],
    ["duck rice cakes", "en"],
    ["latte di cammello", "it"],
    ["200 g", "de"],
    ["🍅", "fr"],
  ])("%s in %s is unknown", (entry, locale) => {
    expect(foodOf(entry, locale)).toBeUndefined();
  });

  test.each([
    ["farine de blé noir", "fr", "glutenFree", true],
    ["farine de blé", "fr", "glutenFree", false],
    ["gluten-free spaghetti", "en", "glutenFree", true],
    ["soy sauce", "en", "glutenFree", false],
    ["beer", "en", "glutenFree", false],
    ["laktosefreie Milch", "de", "lactoseFree", true],
    ["laktosefreie Milch", "de", "vegan", false],
    ["mayonesa vegana", "es", "vegan", true],
    ["coconut milk", "en", "vegan", true],
    ["Fleischtomate", "de", "vegetarian", true],
    ["Parmigiano Reggiano", "it", "vegetarian", false],
    ["Worcestershire sauce", "en", "vegetarian", false],
    ["gelatine", "en", "vegetarian", false],
  ])("%s (%s) fits %s: %s", (entry, locale, diet, expected) => {
    expect(fits(resolveEntry(lexicon, entry, locale), [diet])).toBe(expected);
  });

  test("is the same food in any case, without accents and with an amount", () => {
    const stripAccents = (text) => text.normalize("NFD").replace(/\p{M}/gu, "");
    fc.assert(
      fc.property(
        fc.constantFrom(...lexicon.foods),
        fc.constantFrom(...LOCALES),
        (food, locale) => {
          const name = listName(food, locale);
          for (const typed of [name.toUpperCase(), stripAccents(name), ` 200 g  ${name} `]) {
            expect(foodOf(typed, locale), typed).toBe(food.id);
          }
        },
      ),
      { seed: 4, numRuns: 1000 },
    );
  });
});

describe("suggestions", () => {
  test("use the cook's own word, the everyday food first", () => {
    expect(suggestFoods("zucc", "en", 3)[0]).toBe("courgettes");
    expect(suggestFoods("toma", "es", 3)[0]).toBe("tomates");
    expect(suggestFoods("t", "en", 3)).toEqual([]);
  });

  test("find a dish by any of its words", () => {
    expect(suggestDishes("feijo", "en", 5)).toContain("Brazilian feijoada");
  });

  test("every country has foods to start from", () => {
    const short = COUNTRIES.filter(
      (country) => starterFoods({ language: "de", country }).length < 6,
    );
    expect(short).toEqual([]);
  });
});
