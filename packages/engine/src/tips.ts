import { memo } from "@finder/core";
import { jointsOf } from "./batch";
import type { Formula } from "./cookbook";
import { type Plan, stepsOf } from "./planning/plan";
import { inFull, mention } from "./scope";
import { PHRASES } from "./text/phrases";
import { type Scope, writeSentence } from "./text/sentence";

const MOST_EXTRAS = 3;
// From here on, a batch no longer behaves as the written one does.
const LARGE_BATCH = 1.4;
const SMALL_BATCH = 0.7;

const IN_BATCHES = /\bbatch|at a time|one by one|\brepeat\b|\b(?:per|each) (?:person|serving)/i;

/** The steps that fry in one pan, and whether a tin is sized. English stands for all languages. */
const vesselsOf = memo(({ text }: Formula) => {
  const steps = Object.entries(text.en?.steps ?? {});
  const isInBatches = steps.some(([, step]) => IN_BATCHES.test(step));
  const fries = (step: string): boolean => !isInBatches && /\b(?:frying pan|wok)\b/.test(step);
  return {
    frying: new Set(steps.flatMap(([id, step]) => (fries(step) ? [id] : []))),
    hasTin: steps.some(([, step]) => step.includes("{pan ")),
  };
});

/** What changes when the batch is not the written one. */
function batchTip(plan: Plan, { place, batch }: Scope, servings: number): string | undefined {
  const phrases = PHRASES[place.language];
  const makes = Math.round(batch * plan.formula.serves);
  if (makes >= servings * 1.3) {
    const isSmallest = servings < plan.formula.serves;
    return (isSmallest ? phrases.smallestBatch : phrases.roundedUp).replace("%", String(makes));
  }
  const { count } = jointsOf(plan, batch);
  if (count > 1) return phrases.joints.replace("%", String(count));

  const steps = stepsOf(plan);
  const { frying, hasTin } = vesselsOf(plan.formula);
  const isLarge = batch > LARGE_BATCH;
  if (steps.some(({ temps }) => temps.length > 0)) {
    return isLarge || (batch < SMALL_BATCH && hasTin) ? phrases.otherTime : undefined;
  }
  const crowds = isLarge && servings > 4 && !hasTin && steps.some(({ id }) => frying.has(id));
  return crowds ? phrases.crowdedPan : undefined;
}

/** The tips that the generator adds to a recipe's own: on its size, and on what the cook lacks. */
export function addedTips(plan: Plan, scope: Scope, servings: number): string[] {
  const extras = plan.extras
    .slice(0, MOST_EXTRAS)
    .map((choice) => inFull(mention(plan.formula, choice, scope.place, 1)));
  return [
    scope.reword(batchTip(plan, scope, servings) ?? ""),
    writeSentence(PHRASES[scope.place.language].extras, { ...scope, foods: () => extras }),
  ].flatMap((tip) => tip || []);
}
