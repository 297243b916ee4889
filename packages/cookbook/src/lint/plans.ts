import type { Diet, Food } from "@finder/core";
import {
  type Formula,
  type Kitchen,
  type Plan,
  planItems,
  planTechnique,
  type Situation,
  stockPantry,
} from "@finder/engine";

export type Case = { situation: Situation; plan: Plan };

function casesFor(
  kitchen: Kitchen,
  formula: Formula,
  ids: string[],
  diets: Diet[],
  country: string,
): Case[] {
  const products = ids.map((id): { food: Food; labels: Diet[] } => ({
    food: kitchen.food(id),
    labels: [],
  }));
  const situation = { kitchen, diets, country, pantry: stockPantry(kitchen, products, diets) };
  const plans =
    formula.kind === "dish"
      ? [planItems(situation, formula) ?? []].flat()
      : planTechnique(situation, formula, { shopping: ids.length === 0 });
  return plans.map((plan) => ({ situation, plan }));
}

/** The least that makes a technique apply: one filler of a slot that it needs. */
const minimum = ({ slots, needs }: Formula): string[] =>
  slots.find(({ key }) => needs.includes(key))?.fillers[0]?.foods.slice(0, 1) ?? [];

/** The recipe as it is by name, with and without its optional items. */
export const usualCases = (
  kitchen: Kitchen,
  formula: Formula,
  diets: Diet[],
  country: string,
): Case[] => [
  ...casesFor(kitchen, formula, minimum(formula), diets, country).slice(-1),
  ...(formula.items.some(({ role }) => role === "optional")
    ? casesFor(kitchen, formula, [...minimum(formula), "water"], diets, country).slice(0, 1)
    : []),
];

/** Every other food that an item allows, every filler, and every pair of slots and of tags. */
export function fillerCases(kitchen: Kitchen, formula: Formula, country: string): Case[] {
  const fillers = formula.slots.flatMap((slot) => slot.fillers);
  const kinds = formula.slots.flatMap((slot) => [
    ...new Map(slot.fillers.map((filler) => [filler.tag, filler.foods[0] as string])).values(),
  ]);
  const pantries = [
    ...formula.items.flatMap(({ foods }) => foods.slice(1).map((id) => [id])),
    ...fillers.map(({ foods }) => foods.slice(0, 1)),
    ...kinds.flatMap((a, at) => kinds.slice(at + 1).map((b) => [a, b])),
  ];
  return pantries.flatMap((ids) => {
    const alone = casesFor(kitchen, formula, ids, [], country);
    const cases = alone[0]
      ? alone
      : casesFor(kitchen, formula, [...ids, ...minimum(formula)], [], country);
    return cases.slice(0, 1);
  });
}
