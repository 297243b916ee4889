import { MAX_RECIPES } from "@finder/core";
import type { Role } from "../cookbook";
import { isSoldIn, type Situation } from "./choose";
import { isMissing, minutesOf, type Plan, sourceRefOf } from "./plan";

const WEIGHT: Record<Role, number> = { core: 3, main: 2, minor: 0.5, optional: 0.5 };

// Someone asking what to cook wants a meal before a sauce or a drink.
const ACCOMPANIMENTS = new Set(["sauce", "dip", "dressing", "pickle", "jam", "drink", "sweets"]);

export type Candidate = {
  plan: Plan;
  sourceRef: string;
  minutes: number;
  /** The pantry entries that it uses. */
  used: Set<string>;
  missing: number;
  missingCore: number;
  /** Whether something that the cook entered is more than a seasoning in it. */
  anchored: boolean;
  score: number;
};

function localness({ kitchen, country }: Situation, { formula, palette }: Plan): number {
  const closeness = kitchen.closeness(formula.home, country);
  if (formula.kind === "dish") return closeness;
  const styled = palette !== undefined && palette === kitchen.cuisineOf(country)?.palette;
  return Math.max(styled ? 0.9 : 0, formula.home.length > 0 ? 0.8 * closeness : 0.3);
}

export function assess(situation: Situation, plan: Plan): Candidate {
  const { pantry, country } = situation;
  const { formula } = plan;
  const foods = plan.choices.filter(({ product }) => !product.food.staple);
  const lacking = foods.filter(isMissing);
  const weigh = (choices: typeof foods): number =>
    choices.reduce((sum, { item }) => sum + WEIGHT[item.role], 0);
  const used = new Set(foods.flatMap(({ entry }) => entry ?? []));
  const minutes = minutesOf(plan);
  const missing = new Set(lacking.map(({ product }) => product.food)).size;
  const unsold = lacking.filter(({ product }) => !isSoldIn(product.food, country)).length;
  const named = formula.kind === "dish" ? (formula.classic ? 1 : 0.7) : 0;

  const score =
    0.3 * (1 - weigh(lacking) / (weigh(foods) || 1)) +
    0.45 * (used.size / Math.min(Math.max(pantry.entries.size, 1), 8)) +
    0.2 * localness(situation, plan) +
    0.1 * named +
    0.05 * Math.max(-2, 1 - minutes / 60) -
    0.07 * missing -
    0.15 * unsold -
    (formula.variant ? 0.03 : 0) -
    (ACCOMPANIMENTS.has(formula.family) ? 0.12 : 0);
  return {
    plan,
    sourceRef: sourceRefOf(plan),
    minutes,
    used,
    missing,
    missingCore: lacking.filter(({ item }) => item.role === "core").length,
    anchored: foods.some(({ entry, item }) => entry !== undefined && WEIGHT[item.role] >= 2),
    score,
  };
}

const best = (candidates: Candidate[], value: (candidate: Candidate) => number) =>
  candidates.reduce<Candidate | undefined>(
    (top, candidate) => (!top || value(candidate) > value(top) ? candidate : top),
    undefined,
  );

/** A recipe that needs no shopping leads, unless it leaves out most of what the best one uses. */
function firstCard(candidates: Candidate[]): Candidate | undefined {
  const top = best(candidates, ({ score }) => score);
  const enough = Math.max(Math.min(2, top?.used.size ?? 0), (top?.used.size ?? 0) / 2);
  const ready = candidates.filter(({ missing, used }) => missing === 0 && used.size >= enough);
  return best(ready, ({ score }) => score) ?? top;
}

/** Adds cards up to three: one per family, favouring entries that no card has used yet. */
export function pickCards(candidates: Candidate[], picked: Candidate[] = []): Candidate[] {
  if (picked.length >= MAX_RECIPES) return picked;
  const others = candidates.filter(({ plan }) =>
    picked.every((card) => card.plan.formula.family !== plan.formula.family),
  );
  const unused = ({ used }: Candidate): number =>
    [...used].filter((entry) => picked.every((card) => !card.used.has(entry))).length;
  const next =
    picked.length === 0
      ? firstCard(others)
      : best(others, (candidate) => candidate.score + 0.06 * Math.min(3, unused(candidate)));
  return next ? pickCards(others, [...picked, next]) : picked;
}
