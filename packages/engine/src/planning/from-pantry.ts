import type { EmptyReason, GenerateRequest } from "@finder/core";
import type { Formula } from "../cookbook";
import { append, type Kitchen } from "../kitchen";
import { chooseHeld, type Situation } from "./choose";
import { type Plan, planItems } from "./plan";
import { assess, type Candidate, pickCards } from "./rank";
import { planTechnique } from "./techniques";

export type Outcome = { plans: Plan[]; reason?: EmptyReason };

type Limits = Pick<GenerateRequest, "maxMinutes" | "exclude">;

/** From strict to lenient. A later gate is tried only while there are too few cards. */
const GATES: { cardsBelow: number; passes: (candidate: Candidate) => boolean }[] = [
  { cardsBelow: 3, passes: (it) => it.anchored && it.missingCore === 0 && it.missing <= 2 },
  { cardsBelow: 2, passes: (it) => it.anchored && it.missingCore <= 1 && it.missing <= 3 },
  { cardsBelow: 2, passes: (it) => it.used.size > 0 && it.missing <= 3 },
  { cardsBelow: 1, passes: (it) => it.used.size > 0 && it.missing <= 6 },
];

export function createPantryPlanner(kitchen: Kitchen) {
  const formulasByFood = new Map<string, Formula[]>();
  for (const formula of kitchen.cookbook.recipes) {
    const items = [...formula.items, ...formula.slots.flatMap(({ fillers }) => fillers)];
    for (const id of new Set(items.flatMap(({ foods }) => foods))) {
      if (!kitchen.food(id).staple) append(formulasByFood, id, formula);
    }
  }
  const toBuy = new Map(
    kitchen.cookbook.recipes.map((formula) => [
      formula,
      formula.items.filter(
        ({ role, foods }) => role !== "optional" && !kitchen.food(foods[0] as string).staple,
      ),
    ]),
  );

  /** A count that is cheap enough to take for every dish, before any is planned in full. */
  function lacksAtMost(situation: Situation, formula: Formula, most: number): boolean {
    let lacking = 0;
    return (toBuy.get(formula) ?? []).every(
      (item) => chooseHeld(situation, item) !== undefined || ++lacking <= most,
    );
  }

  function candidates(situation: Situation, maxMinutes: number | null, most: number): Candidate[] {
    const related = new Set<Formula>();
    for (const id of situation.pantry.holdings.keys()) {
      for (const formula of formulasByFood.get(id) ?? []) related.add(formula);
    }
    return [...related]
      .filter((formula) => lacksAtMost(situation, formula, most))
      .flatMap((formula) =>
        formula.kind === "technique"
          ? planTechnique(situation, formula, { maxMinutes, shopping: false })
          : (planItems(situation, formula) ?? []),
      )
      .map((plan) => assess(situation, plan))
      .filter(({ minutes }) => maxMinutes === null || minutes <= maxMinutes);
  }

  function deal(pool: Candidate[], gates: typeof GATES): Candidate[] {
    let cards: Candidate[] = [];
    for (const { cardsBelow, passes } of gates) {
      if (cards.length < cardsBelow) cards = pickCards(pool.filter(passes), cards);
    }
    return cards;
  }

  function find(situation: Situation, { maxMinutes, exclude }: Limits): Candidate[] {
    const near = candidates(situation, maxMinutes, 3);
    if (exclude.length > 0) {
      // The same technique with other seasoning is no new idea.
      const shown = new Set(exclude.map((sourceRef) => sourceRef.split("/")[0]));
      const fresh = near.filter(({ sourceRef }) => !shown.has(sourceRef.split("/")[0]));
      const cards = deal(fresh, GATES.slice(0, 2));
      if (cards.length > 0) return cards;
    }
    const cards = deal(near, GATES);
    return cards.length > 0 ? cards : deal(candidates(situation, maxMinutes, 6), GATES);
  }

  return (situation: Situation, limits: Limits): Outcome => {
    const plans = find(situation, limits).map(({ plan }) => plan);
    if (plans.length > 0) return { plans };
    const unlimited = { maxMinutes: null, exclude: [] };
    if (limits.maxMinutes !== null && find(situation, unlimited).length > 0) {
      return { plans, reason: "time" };
    }
    const dietMatters =
      situation.diets.length > 0 && find({ ...situation, diets: [] }, unlimited).length > 0;
    return { plans, reason: dietMatters ? "diet" : "no_match" };
  };
}
