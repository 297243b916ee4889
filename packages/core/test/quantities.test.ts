import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { lexicon } from "../src/bundled";
import { COUNTRIES, ingredientLine, LANGUAGES, scaleQuantity, UNITS } from "../src/index";

function line(place, quantity, unit, name, baseServings, servings, more = {}) {
  const [language, country] = place.split("/");
  const ingredient = { name, quantity, unit, note: null, fromPantry: false, ...more };
  return ingredientLine(lexicon, ingredient, { baseServings, language, country }, servings).text;
}

describe("an ingredient line", () => {
  test.each([
    ["halves", "en/GB", 200, "g", "rice", 4, 2, "100 g rice"],
    ["keeps a tiny amount", "en/US", 0.25, "tsp", "salt", 12, 1, "0.021 tsp salt"],
    ["has no float noise", "en/GB", 0.1, "l", "milk", 1, 3, "300 ml milk"],
    ["has no float noise", "en/GB", 200, "g", "rice", 4, 5, "250 g rice"],
    ["rounds to two figures", "en/GB", 100, "g", "rice", 3, 1, "33 g rice"],
    ["rounds a half up", "en/GB", 2.3, "kg", "beef", 4, 2, "1.2 kg beef"],
    ["writes a mixed number", "en/US", 2.5, "cup", "flour", 4, 4, "2½ cups flour"],
    ["doubles a mixed number", "en/US", 2.5, "cup", "flour", 4, 8, "5 cups flour"],
    ["takes the nearer fraction", "en/US", 2.5, "cup", "flour", 4, 2, "1¼ cups flour"],
    ["keeps a part of a cup singular", "en/US", 1, "cup", "milk", 3, 1, "⅓ cup milk"],
    ["moves to kilos", "it/IT", 400, "g", "farina", 4, 12, "1,2 kg di farina"],
    ["leaves a mass noun alone", "en/US", 1, "cup", "rice", 2, 4, "2 cups rice"],
    ["makes a counted food plural", "en/US", 1, null, "lemon", 2, 4, "2 lemons"],
    ["invents no singular", "fr/FR", 2, null, "noix", 4, 2, "1 noix"],
    ["knows an irregular singular", "it/IT", 2, null, "uova", 4, 2, "1 uovo"],
    ["leaves an unknown name alone", "en/GB", 2, null, "glorbs", 4, 2, "1 glorbs"],
    ["uses Austria's comma", "de/AT", 1, "l", "Wasser", 2, 3, "1,5 l Wasser"],
    ["uses Switzerland's point", "de/CH", 1, "l", "Wasser", 2, 3, "1.5 l Wasser"],
    ["uses Mexico's point", "es/MX", 1, "l", "agua", 2, 3, "1.5 l de agua"],
    ["uses Spain's comma", "es/ES", 1, "l", "agua", 2, 3, "1,5 l de agua"],
    ["links a part in Spanish", "es/ES", 1, null, "cebolla", 4, 1, "¼ de cebolla"],
    ["writes pounds as fractions", "en/US", 1, "lb", "beef", 2, 3, "1½ lb beef"],
    ["puts English leaves last", "en/GB", 6, "leaf", "basil", 2, 2, "6 basil leaves"],
    ["keeps spoons", "de/DE", 2, "tbsp", "Öl", 4, 4, "2 EL Öl"],
    ["joins German cloves to garlic", "de/DE", 1, "clove", "Knoblauch", 2, 6, "3 Knoblauchzehen"],
    ["elides in French", "fr/FR", 1, "clove", "ail", 2, 4, "2 gousses d'ail"],
    ["keeps an aspirated h", "fr/FR", 200, "g", "haricots", 2, 2, "200 g de haricots"],
    ["shows an unknown unit as it is", "en/GB", 1, "knob", "butter", 2, 4, "2 knob butter"],
    ["leaves an item with no amount", "en/GB", null, null, "salt", 2, 7, "salt"],
  ])("%s (%s)", (_, place, quantity, unit, name, base, servings, expected) => {
    expect(line(place, quantity, unit, name, base, servings)).toBe(expected);
  });

  test("makes its note agree with the number", () => {
    const notes = { note: "picada", noteForms: { one: "picada", many: "picadas" } };
    expect(line("es/ES", 1, null, "cebolla", 2, 4, notes)).toBe("2 cebollas, picadas");
  });

  test("never shows zero, noise or an exponent", () => {
    const servings = fc.integer({ min: 1, max: 12 });
    fc.assert(
      fc.property(
        fc.double({ min: 0.001, max: 9000, noNaN: true }),
        fc.constantFrom(null, ...UNITS),
        fc.constantFrom(...LANGUAGES),
        fc.constantFrom(...COUNTRIES),
        servings,
        servings,
        (quantity, unit, language, country, base, chosen) => {
          const [amount] = line(`${language}/${country}`, quantity, unit, "x", base, chosen).split(
            " ",
          );
          expect(amount).toMatch(/^(?:\d+(?:[.,]\d+)?|\d*[¼⅓½⅔¾])$/);
          expect(amount).not.toBe("0");
          expect(amount.replace(/\D/g, "").replace(/^0+|0+$/g, "").length).toBeLessThanOrEqual(2);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

test("scaling stays within the rounding of the exact amount", () => {
  const servings = fc.integer({ min: 1, max: 12 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5000 }), servings, servings, (quantity, base, chosen) => {
      const ratio = scaleQuantity(quantity, base, chosen) / ((quantity * chosen) / base);
      expect(Math.abs(ratio - 1)).toBeLessThanOrEqual(0.05);
    }),
    { seed: 2 },
  );
});
