import { EMPTY_PANTRY, type Formula, type Kitchen, keysOf, planItems } from "@finder/engine";
import type { Report } from "../problems";

// Words such as "chicken" stand for many cuts, and a recipe must say which.
const TOO_GENERAL =
  "meat chicken turkey beef veal pork lamb fish seafood vegetables fruit beans".split(" ");

/** Checks the facts of a formula, apart from its sentences. */
export function lintStructure(kitchen: Kitchen, formula: Formula, report: Report): void {
  const { families, palettes } = kitchen.cookbook;
  const fillers = formula.slots.flatMap((slot) => slot.fillers);
  const keys = [...keysOf(formula), ...fillers.map(({ key }) => key)];
  if (!families[formula.family]) report("family", `no family "${formula.family}"`);
  if (formula.kind === "dish" && formula.home.length === 0) report("home", "is missing");
  if (![...formula.items, ...fillers].some(({ role }) => role === "core"))
    report("items", "none is core");
  for (const { key, foods } of [...formula.items, ...fillers]) {
    const general = foods.find((id) => TOO_GENERAL.includes(id));
    if (general) report(`items.${key}`, `${general} is too general; name a cut or kind`);
  }
  for (const id of formula.palettes) if (!palettes[id]) report("palettes", `no palette "${id}"`);

  const referred = formula.steps.flatMap(({ times, onlyWith = [], subject }) => [
    ...times.filter((time) => typeof time === "string"),
    ...onlyWith,
    ...(subject ? [subject] : []),
  ]);
  for (const key of [...referred, ...formula.needs, ...formula.apart.flat()]) {
    if (!keys.includes(key)) report("steps", `"${key}" is no item, slot or tag`);
  }

  const joint = formula.items.find(({ role }) => role === "core");
  if (formula.steps.some(({ bySize }) => bySize) && !["g", "kg"].includes(joint?.unit ?? ""))
    report("steps", "by-size needs a weight on the first core item");

  const unfiltered = { kitchen, diets: [], country: "GB", pantry: EMPTY_PANTRY };
  if (!planItems(unfiltered, formula)) report("items", `an item is not ${formula.diets[0]}`);
}
