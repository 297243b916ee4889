import { mkdtempSync, readFileSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { lexicon } from "@finder/core/bundled";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { compile } from "../src/compile/compile";
import { parseItem } from "../src/compile/item-line";
import { parseStep } from "../src/compile/step-line";
import { lint } from "../src/lint/lint";
import { DISHES_DIR } from "../src/paths";

const vocabulary = { lexicon, preps: { diced: {} } };

test("an item line reads back as it was written", () => {
  const food = fc.constantFrom(...lexicon.foods.map(({ id }) => id));
  fc.assert(
    fc.property(
      fc.array(food, { minLength: 1, maxLength: 3 }),
      fc.integer({ min: 1, max: 4000 }).map((quarters) => quarters / 4),
      fc.constantFrom(null, "g", "tbsp", "clove"),
      fc.constantFrom("core", "minor", "optional"),
      (foods, quantity, unit, role) => {
        const line = `${foods.join(" or ")} ${quantity} ${unit ?? ""}, ${role}, diced`;
        const expected = { key: "it", foods, quantity, unit, role, preps: ["diced"] };
        expect(parseItem("it", line, "main", vocabulary)).toEqual(expected);
      },
    ),
    { seed: 7 },
  );
});

test("a step line holds times, temperatures and flags", () => {
  expect(parseStep("bake", "30s + 20-25 + 2h + firm, 180C, during, if firm leafy")).toEqual({
    id: "bake",
    times: [[0.5, 0.5], [20, 25], [120, 120], "firm"],
    temps: [180],
    during: true,
    onlyWith: ["firm", "leafy"],
  });
});

describe("the lint names the field and the cause", () => {
  const sound = readFileSync(join(DISHES_DIR, "es/tortilla-de-patatas.yaml"), "utf8");
  const file = join(mkdtempSync(join(tmpdir(), "cookbook-")), "sample.yaml");
  const problemsOf = (text) => {
    writeFileSync(file, text);
    const problems = lint(compile([file])).filter((problem) => problem.file === file);
    return problems.map(({ field, cause }) => `${field}: ${cause}`).join("\n");
  };

  test("of nothing in a sound dish", () => {
    expect(problemsOf(sound)).toBe("");
  });

  test.each([
    ["egg: 6, core", "egg: 6 cups, core", /items\.egg: "cups" is not one of/],
    ["potato: 600 g", "potato: spuds 600 g", /items\.potato: no food "spuds"; did you mean potato/],
    ["potato: 600 g", "potato: 6000 g", /items: a serving would be/],
    ["salt: 1 tsp", "salt: 1 tsp\n  ham: 50 g", /en: no step uses \{ham\}/],
    ["potato: 600 g", "potato: chicken-breast 600 g", /chicken-breast needs a doneness cue/],
    ["leave for {time}", "leave for 10 minutes", /en\.mix: holds a figure/],
    ["mit {dem salt} verquirlen", "verquirlen", /de\.mix: lacks salt/],
    ["Bate {el egg}", "Bate {la egg}", /es: "la" is not one of el, del, al/],
    ["pour in the mixture", "pour in the mixture and bacon", /"bacon" reads as bacon/],
    ["vierte la mezcla", "vierte las patatas", /"patatas" has regional names/],
    ["serves: 4", "serves: four", /serves: Invalid input/],
  ])("when “%s” becomes “%s”", (from, to, expected) => {
    expect(sound).toContain(from);
    expect(problemsOf(sound.replace(from, to))).toMatch(expected);
  });
});
