import { COUNTRIES, fold, forLocale, LOCALES } from "@finder/core";
import type { Formula } from "@finder/engine";
import type { Compiled } from "../compile/compile";
import { tableFile } from "../compile/tables";
import { type Problem, type Report, reporter } from "../problems";
import { lintFoods } from "./foods";
import { lintRendered } from "./rendered";
import { lintStructure } from "./structure";
import { lintText } from "./text";

function lintTables({ cookbook, kitchen }: Compiled, problems: Problem[]): void {
  const inCuisines = reporter(problems, tableFile("cuisines"));
  const checkFoods = (report: Report, field: string, ids: string[]): void => {
    for (const id of ids) if (!kitchen.lexicon.food(id)) report(field, `no food "${id}"`);
  };
  for (const country of COUNTRIES)
    if (!kitchen.cuisineOf(country)) inCuisines(country, "has no cuisine");
  for (const [id, { palette, starters, near }] of Object.entries(cookbook.cuisines)) {
    if (!cookbook.palettes[palette]) inCuisines(id, `no palette "${palette}"`);
    for (const other of near)
      if (!cookbook.cuisines[other]) inCuisines(id, `no cuisine "${other}"`);
    checkFoods(inCuisines, id, starters);
  }
  for (const [id, { signature, foods }] of Object.entries(cookbook.palettes)) {
    checkFoods(reporter(problems, tableFile("palettes")), id, [...signature, ...foods]);
  }
}

function lintTitles({ titles }: Compiled, reportOn: (formula: Formula) => Report): void {
  for (const locale of LOCALES) {
    const owners = new Map<string, Formula>();
    for (const [formula, names] of titles) {
      const title = forLocale(names, locale) ?? "";
      const owner = owners.get(fold(title));
      if (owner) reportOn(formula)("title", `"${title}" is also the title of ${owner.id}`);
      else owners.set(fold(title), formula);
    }
  }
}

const reporterFor =
  ({ fileOf }: Compiled, problems: Problem[]) =>
  (formula: Formula): Report =>
  (field, cause) => {
    const where = formula.variant ? `${field}: variants.${formula.variant}` : field;
    reporter(problems, fileOf.get(formula) as string)(where, cause);
  };

/** The problems of compiling, of the foods and tables, and between recipes. */
export function lintShared(compiled: Compiled): Problem[] {
  const { kitchen, fileOf } = compiled;
  const problems = [...compiled.problems];
  lintTables(compiled, problems);
  lintFoods(kitchen, (food, field, cause) =>
    reporter(problems, fileOf.get(food) as string)(`${food.id}.${field}`, cause),
  );
  lintTitles(compiled, reporterFor(compiled, problems));
  return problems;
}

/** The problems that each recipe has by itself. */
export function lintRecipes(compiled: Compiled): Problem[] {
  const problems: Problem[] = [];
  for (const formula of compiled.cookbook.recipes) {
    const report = reporterFor(compiled, problems)(formula);
    for (const check of [lintStructure, lintText, lintRendered])
      check(compiled.kitchen, formula, report);
  }
  return problems;
}

/** Every problem of a compiled cookbook, but for spelling. */
export const lint = (compiled: Compiled): Problem[] => [
  ...lintShared(compiled),
  ...lintRecipes(compiled),
];
