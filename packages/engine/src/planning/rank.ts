import type { Formula, Role } from "../cookbook";
import { isSoldIn, type Situation } from "./choose";
import type { Pantry } from "./pantry";
import { isMissing, type Plan } from "./plan";
import { minutesOf } from "./timing";

export const WEIGHT: Record<Role, number> = { core: 3, main: 2, minor: 0.5, optional: 0.5 };

// Someone asking what to cook wants a meal before a sauce or a drink.
const ACCOMPANIMENTS = new Set(["sauce", "dip", "dressing", "pickle", "jam", "drink", "sweets"]);

const SWEET = new Set(
  `pancake waffle porridge cake cheesecake muffin tart crumble cookie brownie pastry doughnut sweet-bread
  pudding custard mousse ice-cream compote fruit-salad dessert sweets smoothie jam drink`.split(
    /\s+/,
  ),
);

// No dish is expected to use more of a large pantry than this.
const FULL_USE = 8;

/** How a recipe stands against a pantry. Staples are not counted. */
export type Fit = {
  formula: Formula;
  /** The pantry entries that it uses, one bit each. */
  used: number;
  /** The weights of the foods that the cook has, and of those that are lacking. */
  has: number;
  lacks: number;
  missing: number;
  missingCore: number;
  /** Lacking foods that the country's shops don't sell, or core ones that few homes keep. */
  hardToGet: number;
  /** Whether something that the cook entered is more than a seasoning in it. */
  anchored: boolean;
  /** From 0 to 1: how much at home it is in the cook's country. */
  local: number;
  minutes: number;
};

/** A scored recipe. Without a plan it is an estimate, made before the formula is filled. */
export type Candidate = Fit & { score: number; plan?: Plan };

export function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** Mince with onion and water can be eaten, but is no stew. */
export const isBare = ({ plan, used, missing }: Candidate): boolean =>
  plan?.formula.kind === "technique" && countBits(used) + missing < plan.formula.fewest;

export function scoreOf(fit: Fit, { entries, isSweet }: Pantry): number {
  const { formula, has, lacks } = fit;
  const named = formula.kind === "dish" ? (formula.classic ? 1 : 0.7) : 0;
  return (
    0.3 * (has / (has + lacks || 1)) +
    0.45 * (countBits(fit.used) / Math.min(entries.size || 1, FULL_USE)) +
    0.2 * fit.local +
    0.14 * named * (0.2 + 0.8 * fit.local) +
    0.05 * Math.max(-2, 1 - fit.minutes / 60) -
    0.07 * fit.missing -
    0.15 * fit.hardToGet -
    (formula.variant ? 0.03 : 0) -
    (isSweet && !SWEET.has(formula.family) ? 0.2 : 0) -
    (ACCOMPANIMENTS.has(formula.family) ? 0.12 : 0)
  );
}

/** A technique belongs everywhere a little, and more so in the country's own seasoning. */
export function localness(formula: Formula, closeness: number, inLocalStyle: boolean): number {
  if (formula.kind === "dish") return closeness;
  return Math.max(inLocalStyle ? 0.9 : 0, formula.home.length > 0 ? 0.8 * closeness : 0.3);
}

export function assess(
  { kitchen, pantry, country }: Situation,
  plan: Plan,
  servings: number,
): Candidate {
  const { formula, palette } = plan;
  const cuisine = kitchen.cuisineOf(country);
  const inLocalStyle = palette !== undefined && palette === cuisine?.palette;
  const fit: Candidate = {
    formula,
    used: 0,
    has: 0,
    lacks: 0,
    missing: 0,
    missingCore: 0,
    hardToGet: 0,
    anchored: false,
    local: localness(formula, kitchen.closeness(formula.home, country), inLocalStyle),
    minutes: minutesOf(plan, servings),
    score: 0,
    plan,
  };
  const toBuy = new Set<string>();
  for (const choice of plan.choices) {
    const { item, product, entry = "" } = choice;
    if (product.food.staple) continue;
    if (isMissing(choice)) {
      toBuy.add(product.food.id);
      fit.lacks += WEIGHT[item.role];
      if (item.role === "core") fit.missingCore++;
      if (item.role === "core" && !cuisine?.starters.includes(product.food.id)) fit.hardToGet++;
      if (!isSoldIn(product.food, country)) fit.hardToGet++;
    } else {
      fit.used |= pantry.entries.get(entry) ?? 0;
      fit.has += WEIGHT[item.role];
      fit.anchored ||= WEIGHT[item.role] >= WEIGHT.main;
    }
  }
  fit.missing = toBuy.size;
  fit.score = scoreOf(fit, pantry) - (isBare(fit) ? 0.25 : 0);
  return fit;
}
