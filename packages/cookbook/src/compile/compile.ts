import { basename } from "node:path";
import type { DishTitles, Food } from "@finder/core";
import { type Cookbook, createKitchen, type Formula, type Kitchen } from "@finder/engine";
import { DISHES_DIR, TECHNIQUES_DIR } from "../paths";
import { attempt, type Problem, type Report, reporter } from "../problems";
import { readYaml, yamlUnder } from "./files";
import { compileFoods } from "./foods";
import { type Context, compileFormula } from "./formula";
import { recordSchema } from "./record-schema";
import { compileTables } from "./tables";
import { addTitles, titlesOf } from "./titles";
import { applyVariant } from "./variant";

export type Compiled = {
  cookbook: Cookbook;
  kitchen: Kitchen;
  titles: Map<Formula, DishTitles[number]>;
  fileOf: Map<Food | Formula, string>;
  /** A file with a problem adds no recipe to the cookbook. */
  problems: Problem[];
};

function compileFile(file: string, context: Context, report: Report): Formula[] {
  const source = attempt(report, "", () => recordSchema.parse(readYaml(file)));
  if (!source) return [];
  const kind = file.startsWith(TECHNIQUES_DIR) ? "technique" : "dish";
  const dish = basename(file, ".yaml");
  const variants = Object.entries(source.variants).flatMap(([variant, changes]) => {
    const field = `variants.${variant}`;
    const merged = attempt(report, field, () => applyVariant(source, changes));
    const within: Report = (path, cause) => report(`${path}: ${field}`, cause);
    return merged
      ? [compileFormula(merged, { dish, variant, kind, dropped: changes.drop }, context, within)]
      : [];
  });
  return [compileFormula(source, { dish, kind, dropped: [] }, context, report), ...variants];
}

export const recipeFiles = (): string[] => [...yamlUnder(DISHES_DIR), ...yamlUnder(TECHNIQUES_DIR)];

/** Compiles the foods, the shared tables and the given recipe files. */
export function compile(files = recipeFiles()): Compiled {
  const problems: Problem[] = [];
  const { foods, fileOf: foodFiles } = compileFoods(problems);
  const { tables, fillerLists } = compileTables(problems);
  const cookbook: Cookbook = { foods, ...tables, recipes: [] };
  const kitchen = createKitchen(cookbook);
  const context = { lexicon: kitchen.lexicon, preps: tables.preps, fillerLists };
  const fileOf = new Map<Food | Formula, string>(foodFiles);
  const titles: Compiled["titles"] = new Map();
  const everyFile = recipeFiles();

  for (const file of files) {
    const before = problems.length;
    const report = reporter(problems, file);
    const namesake = everyFile.find(
      (other) => other !== file && basename(other) === basename(file),
    );
    if (namesake) report("", `has the same name as ${namesake.split("/").slice(-2).join("/")}`);
    const formulas = compileFile(file, context, report);
    const dishes = problems.length > before ? [] : formulas.filter(({ kind }) => kind === "dish");
    const written = dishes.map((dish) => attempt(report, "title", () => titlesOf(kitchen, dish)));
    if (problems.length > before) continue;
    for (const [at, dish] of dishes.entries()) {
      titles.set(dish, written[at] ?? {});
      addTitles(dish, written[at] ?? {});
    }
    for (const formula of formulas) fileOf.set(formula, file);
    cookbook.recipes.push(...formulas);
  }
  return { cookbook, kitchen, titles, fileOf, problems };
}
