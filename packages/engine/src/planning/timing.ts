import { batchOf, jointsOf } from "../batch";
import type { Duration, Step } from "../cookbook";
import type { Choice } from "./choose";
import { chosenFor, type Plan, stepsOf } from "./plan";

export type Range = [number, number];

const MINUTES_PER_FILLER = 1.5;
const ROASTING_CELSIUS = 160;

function rangeOf(duration: Duration, choices: readonly Choice[]): Range {
  if (typeof duration !== "string") return duration;
  const slowest = chosenFor(choices, duration).reduce(
    (most, { item }) => Math.max(most, item.minutes ?? 0),
    0,
  );
  return [slowest, slowest];
}

/** The oven's setting during a step, or 0. Readings below boiling are a thermometer's. */
function ovenAt({ formula: { steps } }: Plan, step: Step): number {
  const settings = steps.slice(0, steps.indexOf(step) + 1).flatMap(({ temps }) => temps);
  return settings.filter((celsius) => celsius >= 100).at(-1) ?? 0;
}

/** A step's times. They are the same for any batch, but for a joint or a pan of vegetables. */
export function timesOf(plan: Plan, step: Step, servings: number): Range[] {
  const times = step.times.map((time) => rangeOf(time, plan.choices));
  if (step.byLoad) {
    // Past the written batch a tip asks for a second pan, so times only shrink.
    const factor = Math.cbrt(Math.min(1, batchOf(plan, servings)));
    const shorter = (minutes: number): number => Math.min(minutes, Math.ceil(minutes * factor));
    return times.map(([from, to]) => [shorter(from), shorter(to)]);
  }
  const size = step.bySize ? jointsOf(plan, batchOf(plan, servings)).size : 1;
  if (size === 1) return times;
  // Roasting goes by the square of the thickness. Slow cooking mostly waits for meat to soften.
  const isRoast = ovenAt(plan, step) >= ROASTING_CELSIUS;
  const factor = size ** (isRoast ? 2 / 3 : 1 / 3);
  const longest = Math.max(...times.map(([, to]) => to));
  const dial = longest * factor >= 90 ? 15 : 5;
  const scaled = (minutes: number): number =>
    Math.max(1, Math.round((minutes * factor) / dial)) * dial;
  return times.map(([from, to]) => (to === longest ? [scaled(from), scaled(to)] : [from, to]));
}

/** All elapsed time, rounded up to five minutes. */
export function minutesOf(plan: Plan, servings: number): number {
  const cut = plan.choices.filter(({ slot, item }) => slot && item.preps.length > 0).length;
  let total = plan.formula.prepMinutes + cut * MINUTES_PER_FILLER;
  let slack = 0;
  for (const step of stepsOf(plan)) {
    const minutes = timesOf(plan, step, servings).reduce((sum, [, to]) => sum + to, 0);
    const overlap = step.during ? Math.min(slack, minutes) : 0;
    total += minutes - overlap;
    slack = step.during ? slack - overlap : minutes;
  }
  return Math.max(5, Math.ceil(total / 5) * 5);
}
