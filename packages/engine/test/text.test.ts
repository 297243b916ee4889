import { parseName } from "@finder/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatDuration, formatTemperature } from "../src/text/facts";
import { createRewording } from "../src/text/rewording";
import { writeSentence } from "../src/text/sentence";
import { parseTemplate } from "../src/text/template";

/** Foods are name lines; a leading "+" makes one plural. */
function write(place, template, foods = {}, more = {}) {
  const [language, country = "FR"] = place.split("/");
  return writeSentence(template, {
    place: { language, country },
    foods: (key) =>
      [foods[key] ?? []].flat().map((line) => ({
        name: parseName(line.replace("+", "")),
        plural: line.startsWith("+"),
      })),
    has: (key) => key in foods,
    times: [
      [5, 5],
      [20, 25],
    ],
    temps: [180],
    batch: 1,
    reword: (text) => text,
    ...more,
  });
}

describe("articles and agreement", () => {
  test.each([
    ["es", "Añade {el a+b}.", { a: "agua f", b: "+papa/papas f" }, "Añade el agua y las papas."],
    ["es", "Con {a+b}", { a: "sal f", b: "hinojo m" }, "Con sal e hinojo"],
    [
      "es",
      "Hasta que {a=esté dorado}; {a=córtalo}.",
      { a: "+papa/papas f" },
      "Hasta que estén doradas; córtalas.",
    ],
    ["pt", "Passe {no a} e {a=corte-o}.", { a: "+gema/gemas f" }, "Passe nas gemas e corte-as."],
    [
      "fr",
      "{du a}, {le b}, {de c}",
      { a: "huile f", b: "houmous m", c: "+œuf/œufs m" },
      "De l'huile, le houmous, d'œufs",
    ],
    ["fr", "Pour {a=qu'il soit doré}", { a: "+pomme/pommes f" }, "Pour qu'elles soient dorées"],
    [
      "it",
      "Unite {il a+b+c}.",
      { a: "zucchero m", b: "+uovo/uova m", c: "spinaci mp" },
      "Unite lo zucchero, le uova e gli spinaci.",
    ],
    ["it", "{nel a} {a=caldo}", { a: "acqua f" }, "Nell'acqua calda"],
    [
      "de",
      "{Den a} mit {dem b} mischen.",
      { a: "brauner Zucker m", b: "+Ei/Eier n" },
      "Den braunen Zucker mit den Eiern mischen.",
    ],
    ["de", "Mit {a} würzen.", { a: "weißer Pfeffer m" }, "Mit weißem Pfeffer würzen."],
    ["de", "{a~suppe}", { a: "Tomate/Tomaten f" }, "Tomatensuppe"],
    ["de", "{a~suppe}", { a: ["Kartoffel/Kartoffeln f", "Lauch m"] }, "Kartoffel-Lauch-Suppe"],
    ["en", "Add {the a+b+c}.", { a: "salt", c: "+egg/eggs" }, "Add the salt and eggs."],
  ])("%s: %s", (language, template, foods, expected) => {
    expect(write(language, template, foods)).toBe(expected);
  });
});

describe("brackets", () => {
  test("take the first option that can be written, or none", () => {
    const template = "[Add {the a}//Stir][ and {the b}].[{!b} Serve.]";
    expect(write("en", template, { a: "rice", b: "salt" })).toBe("Add the rice and the salt.");
    expect(write("en", template)).toBe("Stir. Serve.");
  });

  test("an absent food outside them leaves the sentence unwritten", () => {
    expect(write("en", "Add {the a}.")).toBeUndefined();
  });

  test("any text is either read or refused with a cause", () => {
    const piece = fc.constantFrom(
      "{",
      "}",
      "[",
      "]",
      "//",
      "a",
      "the ",
      "+",
      "=",
      "time",
      " ",
      "2 cm",
    );
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        let outcome = "read";
        try {
          const texts = parseTemplate(pieces.join("")).map((node) => node.text ?? "");
          if (/[{}[\]]/.test(texts.join(""))) outcome = "left markup";
        } catch (error) {
          outcome = error.message;
        }
        expect(outcome).toMatch(/^read$|cannot read|not closed|outside brackets/);
      }),
      { seed: 6, numRuns: 500 },
    );
  });
});

describe("facts", () => {
  test.each([
    [180, "US", "350 °F"],
    [200, "US", "400 °F"],
    [74, "US", "165 °F"],
    [180, "CA", "180 °C (350 °F)"],
    [180, "GB", "180 °C"],
  ])("%i °C in %s is %s", (celsius, country, expected) => {
    expect(formatTemperature(celsius, country)).toBe(expected);
  });

  test.each([
    [[0.5, 0.5], "de", "30 Sekunden"],
    [[1, 1], "es", "1 minuto"],
    [[20, 25], "en", "20–25 minutes"],
    [[90, 120], "en", "1½–2 hours"],
    [[90, 90], "fr", "1 h 30"],
    [[105, 105], "es", "1 hora y 45 minutos"],
    [[100, 100], "en", "1 hour 40 minutes"],
    [[90, 120], "pt", "1½–2 horas"],
    [[210, 240], "fr", "3 h 30 à 4 h"],
    [[4320, 4320], "de", "3 Tage"],
    [[480, 480], "it", "8 ore"],
  ])("%j minutes in %s", (range, language, expected) => {
    expect(formatDuration(range, language)).toBe(expected);
  });

  test("lengths follow the country, and pans the batch", () => {
    const template = "Cut {2 cm} cubes, {5 mm} thick, into a {pan 24} tin.";
    expect(write("en/US", template)).toBe("Cut ¾-inch cubes, ¼ inch thick, into a 9-inch tin.");
    expect(write("en/GB", template, {}, { batch: 0.5 })).toBe(
      "Cut 2 cm cubes, 5 mm thick, into a 16 cm tin.",
    );
  });
});

test("a region rewords whole phrases and compound starts, over its parent's", () => {
  const wording = {
    "es-419": { "la nevera": "el refrigerador", bol: "tazón" },
    "es-AR": { "la nevera": "la heladera" },
    "de-AT": { "Kartoffel-": "Erdäpfel-" },
  };
  expect(createRewording(wording, "es-AR")("La nevera, un bol, una bola")).toBe(
    "La heladera, un tazón, una bola",
  );
  expect(createRewording(wording, "de-AT")("Den Kartoffelteig")).toBe("Den Erdäpfelteig");
});
