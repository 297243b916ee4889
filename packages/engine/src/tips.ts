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

const IN_BATCHES =
  /\bbatch|(?<!handful )at a time|one by one|\brepeat\b|\b(?:per|each) (?:person|serving)/i;

/** The steps whose English speaks of each thing. English stands for all languages. */
const stepsSaying = memo(({ text }: Formula) => {
  const matching = (words: RegExp): Set<string> =>
    new Set(
      Object.entries(text.en?.steps ?? {}).flatMap(([id, step]) => (words.test(step) ? [id] : [])),
    );
  return {
    pan: matching(/\b(?:frying pan|wok)\b/),
    batches: matching(IN_BATCHES),
    tin: matching(/\{pan /),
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
  const says = (thing: "pan" | "batches" | "tin"): boolean =>
    steps.some(({ id }) => stepsSaying(plan.formula)[thing].has(id));
  const isLarge = batch > LARGE_BATCH;
  if (steps.some(({ temps }) => temps.length > 0)) {
    return isLarge || (batch < SMALL_BATCH && says("tin")) ? phrases.otherTime : undefined;
  }
  const crowds = isLarge && servings > 4 && says("pan") && !says("tin") && !says("batches");
  return crowds ? phrases.crowdedPan : undefined;
}

/** The tips that the generator adds to a recipe's own: on its size, and on what the cook lacks. */
export function addedTips(plan: Plan, scope: Scope, servings: number): string[] {
  const extras = plan.extras.slice(0, MOST_EXTRAS).map((choice) => {
    const mentioned = mention(plan.formula, choice, scope.place, 1);
    // One of a thing would need an article: "cinnamon", not "cinnamon stick".
    return choice.item.unit === null && !mentioned.plural ? mentioned : inFull(mentioned);
  });
  return [
    scope.reword(batchTip(plan, scope, servings) ?? ""),
    writeSentence(PHRASES[scope.place.language].extras, { ...scope, foods: () => extras }),
  ].flatMap((tip) => tip || []);
}
