import type { EmptyReason, GenerateRequest } from "@finder/core";
import type { Formula } from "../cookbook";
import type { Kitchen } from "../kitchen";
import type { Situation } from "./choose";
import { deal, GATES } from "./deal";
import { createEstimator } from "./estimate";
import { type Plan, planItems } from "./plan";
import { assess, type Candidate } from "./rank";
import { planTechnique } from "./techniques";

export type Outcome = { plans: Plan[]; reason?: EmptyReason };

type Limits = Pick<GenerateRequest, "maxMinutes" | "servings" | "exclude">;

// The most that a card may lack, and the most as a last resort.
const FEW_MISSING = 3;
const MANY_MISSING = 6;

export function createPantryPlanner(kitchen: Kitchen) {
  const estimate = createEstimator(kitchen);

  function find(situation: Situation, { maxMinutes, servings, exclude }: Limits): Plan[] {
    const limit = maxMinutes === null ? undefined : { maxMinutes, servings };
    const inTime = ({ minutes }: Candidate): boolean => minutes <= (maxMinutes ?? Infinity);
    const planOut = (formula: Formula): Candidate[] => {
      const plans =
        formula.kind === "technique"
          ? planTechnique(situation, formula, { limit, shopping: false })
          : [planItems(situation, formula) ?? []].flat();
      return plans.map((plan) => assess(situation, plan, servings)).filter(inTime);
    };
    const entries = situation.pantry.entries.size;
    const near = estimate(situation, FEW_MISSING).filter(inTime);

    if (exclude.length > 0) {
      // The same technique with other seasoning is no new idea.
      const shown = new Set(exclude.map((sourceRef) => sourceRef.split("/")[0]));
      const fresh = near.filter(({ formula }) => !shown.has(`${formula.kind}:${formula.dish}`));
      const plans = deal(fresh, entries, GATES.slice(0, 2), planOut);
      if (plans.length > 0) return plans;
    }
    const plans = deal(near, entries, GATES, planOut);
    if (plans.length > 0) return plans;
    return deal(estimate(situation, MANY_MISSING).filter(inTime), entries, GATES, planOut);
  }

  return (situation: Situation, limits: Limits): Outcome => {
    const plans = find(situation, limits);
    if (plans.length > 0) return { plans };
    const unlimited = { ...limits, maxMinutes: null, exclude: [] };
    if (limits.maxMinutes !== null && find(situation, unlimited).length > 0) {
      return { plans, reason: "time" };
    }
    const dietMatters =
      situation.diets.length > 0 && find({ ...situation, diets: [] }, unlimited).length > 0;
    return { plans, reason: dietMatters ? "diet" : "no_match" };
  };
}
