import type { Plan } from "./planning/plan";

const EGGS = ["egg", "egg-yolk", "egg-white"];
const SURFACE_PREPS = ["for-brushing", "for-coating"];

/** How many times the written amounts to cook, for the servings asked for. */
export function batchOf({ formula, choices }: Plan, servings: number): number {
  const batch = Math.max(servings, formula.least) / formula.serves;
  if (formula.kind === "technique" && !formula.exact) return batch;
  const eggs = choices.find(
    ({ asked, item }) =>
      EGGS.includes(asked.id) &&
      item.unit === null &&
      !item.preps.some((prep) => SURFACE_PREPS.includes(prep)),
  )?.item.quantity;
  if (!eggs) return batch;
  // One egg binds meatballs for two, but would drown those for one.
  if (!formula.exact) return Math.max(batch, 0.5 / eggs);
  // Rounding up early, because a little too much is better than a guest going short.
  return Math.max(1, Math.ceil(eggs * batch - 0.25)) / eggs;
}

// A bird or joint much larger than the written one is not sold, or does not fit the oven.
const LARGEST_JOINT = 1.6;

/** How many joints a batch takes, and the size of each against the written one. */
export function jointsOf({ formula }: Plan, batch: number): { count: number; size: number } {
  if (!formula.steps.some(({ bySize }) => bySize)) return { count: 1, size: 1 };
  const count = Math.ceil(batch / LARGEST_JOINT);
  return { count, size: batch / count };
}
