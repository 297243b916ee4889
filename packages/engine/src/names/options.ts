import { similarity, wordsOf } from "@finder/core";
import type { Formula } from "../cookbook";
import { type Choice, isSoldIn, type Situation } from "../planning/choose";
import { type Plan, planItems } from "../planning/plan";
import { planTechnique } from "../planning/techniques";
import { plainTitle, writeTitle } from "../title";
import type { Reading } from "./read-name";

/** A recipe that could answer a name, and how well. */
export type Option = { plan: Plan; reading: Reading; merit: number };

/** Whether the dish goes by the very word that was asked for, and not only by its family's. */
export const echoes = (formula: Formula, { index, head, specific }: Reading): boolean =>
  specific || (index.keysOf.get(formula) ?? []).some((key) => key.includes(head));

/** Whether the named foods are what the recipe is about, so that garlic soup is not any soup. */
function features(situation: Situation, plan: Plan, { foods, specific, index }: Reading): boolean {
  const place = { language: index.language, country: situation.country };
  const titleWith = (choices: Choice[]) => plainTitle(situation, { ...plan, choices }, place);
  const isInTitle = (choice: Choice): boolean =>
    titleWith(plan.choices.filter((other) => other !== choice)) !== titleWith(plan.choices);
  return foods.every(({ food }) =>
    plan.choices.some(
      (choice) =>
        choice.entry === food.id && (specific || choice.item.role === "core" || isInTitle(choice)),
    ),
  );
}

/** The stems of a recipe's title, in the language of the name. */
const titleStems = (situation: Situation, plan: Plan, { index }: Reading): string[] =>
  index.stemsOf(
    wordsOf(writeTitle(situation, plan, { language: index.language, country: situation.country })),
  );

/** With no word for the dish, only a title that repeats the name shows that it is the one meant. */
function repeatsName(situation: Situation, plan: Plan, reading: Reading): boolean {
  if (reading.head !== "") return true;
  const title = titleStems(situation, plan, reading).join("");
  return reading.index.stemsOf(reading.typed).every((word) => title.includes(word));
}

/** From 0 to 1: how much the recipe's title reads like the name. */
function likeness(situation: Situation, plan: Plan, reading: Reading): number {
  const title = titleStems(situation, plan, reading);
  const name = reading.index.stemsOf(reading.typed);
  return Math.max(
    similarity(title.join(""), name.join("")),
    similarity(title.sort().join(""), name.sort().join("")),
  );
}

function merit(situation: Situation, plan: Plan, reading: Reading): number {
  const { kitchen, country } = situation;
  const { formula, choices } = plan;
  const closeness = kitchen.closeness(formula.home, country);
  const askedFor = reading.specific && reading.formulas.includes(formula);
  const variant = askedFor ? 1 : formula.variant === "abroad" ? -0.45 : -0.5;
  const unsold = choices.some(({ product }) => !isSoldIn(product.food, country));
  const adapted = choices.filter(
    ({ product, asked }) => product.food !== asked || product.labels[0],
  );
  // "Rührei" is plain scrambled eggs before it is any named dish of that family.
  const isPlainForm = (): boolean => likeness(situation, plan, reading) === 1;
  const kind = formula.kind === "dish" ? 1 : isPlainForm() ? 6 : 0;
  const fit =
    reading.foods.length > 0 && !reading.specific
      ? 6 * likeness(situation, plan, reading) + closeness
      : (echoes(formula, reading) ? 1.5 : 0) + kind + 2 * closeness;
  return (
    (reading.specific ? 8 : 0) +
    fit +
    (formula.classic ? 0.4 : 0) +
    (formula.variant ? variant : 0) -
    (unsold ? 0.48 : 0) -
    0.001 * adapted.length
  );
}

/** A formula as an answer to one reading of a name, if it is one. */
export function optionsFor(situation: Situation, formula: Formula, reading: Reading): Option[] {
  const plans =
    formula.kind === "technique"
      ? planTechnique(situation, formula, { shopping: true }).slice(-1)
      : [planItems(situation, formula, true) ?? []].flat();
  return plans
    .filter((plan) => features(situation, plan, reading) && repeatsName(situation, plan, reading))
    .map((plan) => ({ plan, reading, merit: merit(situation, plan, reading) }));
}
