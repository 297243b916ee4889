import type { Formula, Step } from "../cookbook";
import { type Choice, chooseHeld, chooseToBuy, type Situation } from "./choose";

/** A formula with every food decided: what is ranked, and then written out. */
export type Plan = {
  formula: Formula;
  choices: Choice[];
  /** Optional items that the cook lacks. */
  extras: Choice[];
  /** The palette that seasons a technique. */
  palette?: string;
};

/** Without a pantry the cook is going shopping anyway, so optional items are kept. */
export const isShopping = ({ pantry }: Situation): boolean => pantry.holdings.size === 0;

/** A vegan variant is vegan for everyone. */
export const forFormula = (situation: Situation, { diets }: Formula): Situation =>
  diets.length === 0
    ? situation
    : { ...situation, diets: [...new Set([...diets, ...situation.diets])] };

/** Chooses a formula's fixed items. Nothing, when a diet rules one out. */
export function planItems(
  asked: Situation,
  formula: Formula,
  withOptional = isShopping(asked),
): Plan | undefined {
  const situation = forFormula(asked, formula);
  const plan: Plan = { formula, choices: [], extras: [] };
  for (const item of formula.items) {
    const choice = chooseHeld(situation, item) ?? chooseToBuy(situation, item);
    if (!choice) {
      if (item.role === "optional") continue;
      return undefined;
    }
    const leftOut = item.role === "optional" && !withOptional && isMissing(choice);
    (leftOut ? plan.extras : plan.choices).push(choice);
  }
  return plan;
}

export const isMissing = ({ entry, product }: Choice): boolean =>
  entry === undefined && !product.food.staple;

/** The keys that name a choice: its item, its slot, and its tag within the slot. */
export const namesOf = ({ item, slot }: Choice): (string | undefined)[] => [
  item.key,
  slot,
  item.tag,
];

// As `namesOf`, without building the list: planning asks this more than anything else.
const isNamed = ({ item, slot }: Choice, key: string): boolean =>
  item.key === key || slot === key || item.tag === key;

export const chosenFor = (choices: readonly Choice[], key: string): Choice[] =>
  choices.filter((choice) => isNamed(choice, key));

export const isChosen = (choices: readonly Choice[], key: string): boolean =>
  choices.some((choice) => isNamed(choice, key));

export const stepsOf = ({ formula, choices }: Plan): Step[] =>
  formula.steps.filter(({ onlyWith }) => onlyWith?.some((key) => isChosen(choices, key)) ?? true);

/** Names the dish or technique and its variant, the same in every language. */
export function sourceRefOf({ formula, choices, palette }: Plan): string {
  const stars = choices.filter(({ slot, item }) => slot && item.role === "core");
  const variant = [stars.map(({ item }) => item.key).join("+"), palette].filter(Boolean);
  return [`${formula.kind}:${formula.id}`, ...variant].join("/");
}
