import { append, MIN_SERVINGS, memo } from "@finder/core";
import type { Formula, Item } from "../cookbook";
import type { Kitchen } from "../kitchen";
import type { Situation } from "./choose";
import { isNeeded } from "./fill-slots";
import { type Candidate, localness, scoreOf, WEIGHT } from "./rank";
import { minutesOf } from "./timing";

/** An item or a slot, reduced to what a count needs. */
type Part = {
  foods: Set<string>;
  least: number;
  most: number;
  weight: number;
  /** One of the slots that a technique cannot do without. */
  needed: boolean;
};

// Between a plain technique's localness and that of one seasoned in the country's style.
const LIKELY_LOCAL = 0.6;

function partsOf(kitchen: Kitchen, { items, slots, needs }: Formula): Part[] {
  const partOf = (from: Item[], least: number, most: number, needed: boolean): Part => ({
    foods: new Set(from.flatMap(({ foods }) => foods)),
    least: kitchen.food(from[0]?.foods[0] ?? "water").staple ? 0 : least,
    most,
    weight: WEIGHT[from[0]?.role ?? "minor"],
    needed,
  });
  return [
    ...items.map((item) => partOf([item], item.role === "optional" ? 0 : 1, 1, false)),
    ...slots.map((slot) => partOf(slot.fillers, slot.min, slot.max, isNeeded(slot, needs))),
  ];
}

/**
 * Counts, for every formula at once, what a pantry would give it and what it would lack. That is
 * far cheaper than planning, so that only the few formulas that could win a card are planned.
 */
export function createEstimator(kitchen: Kitchen) {
  const recipes = kitchen.cookbook.recipes.filter(({ component }) => !component);
  let partCount = 0;
  // For each food, the parts that take it: pairs of a place among all parts and a formula's index.
  const partsByFood = new Map<string, number[]>();
  const outlines = recipes.map((formula, index) => {
    const firstPart = partCount;
    const parts = partsOf(kitchen, formula).map(({ foods, ...part }) => {
      for (const id of foods)
        for (const value of [partCount, index]) append(partsByFood, id, value);
      partCount++;
      return part;
    });
    return {
      formula,
      firstPart,
      parts,
      minutes: minutesOf({ formula, choices: [], extras: [] }, MIN_SERVINGS),
    };
  });
  const required = Uint8Array.from(outlines, ({ parts }) =>
    parts.reduce((sum, { least }) => sum + least, 0),
  );
  const leastOf = Uint8Array.from(outlines.flatMap(({ parts }) => parts.map(({ least }) => least)));
  const localIn = memo((country: string) =>
    Float32Array.from(recipes, (formula: Formula) => {
      const local = localness(formula, kitchen.closeness(formula.home, country), false);
      return formula.palettes.length > 0 ? Math.max(local, LIKELY_LOCAL) : local;
    }),
  );

  // Scratch space: the entries that could fill each part, and how many parts each formula lacks.
  const offered = new Int32Array(partCount);
  const lacking = new Uint8Array(recipes.length);

  function estimate(index: number, local: number): Candidate | undefined {
    const { formula, firstPart, parts, minutes } = outlines[index] as (typeof outlines)[number];
    const fit: Candidate = {
      formula,
      used: 0,
      has: 0,
      lacks: 0,
      missing: lacking[index] as number,
      missingCore: 0,
      hardToGet: 0,
      anchored: false,
      local,
      minutes,
      score: 0,
      plan: undefined,
    };
    let applies = formula.needs.length === 0;
    let at = firstPart;
    for (const { least, most, weight, needed } of parts) {
      const bits = offered[at++] as number;
      if (bits === 0) {
        fit.lacks += least * weight;
        if (weight === WEIGHT.core) fit.missingCore += least;
        continue;
      }
      let free = bits & ~fit.used;
      for (let taken = 0; free !== 0 && taken < most; taken++) {
        fit.used |= free & -free;
        free &= free - 1;
        fit.has += weight;
      }
      fit.anchored ||= weight >= WEIGHT.main;
      applies ||= needed;
    }
    return applies && fit.used !== 0 ? fit : undefined;
  }

  return ({ pantry, country }: Situation, mostMissing: number): Candidate[] => {
    offered.fill(0);
    lacking.set(required);
    const touched = new Uint8Array(recipes.length);
    for (const [id, { entry }] of pantry.holdings) {
      const bit = pantry.entries.get(entry) ?? 0;
      const pairs = bit === 0 ? [] : (partsByFood.get(id) ?? []);
      for (let pair = 0; pair < pairs.length; pair += 2) {
        const part = pairs[pair] as number;
        const index = pairs[pair + 1] as number;
        if (offered[part] === 0)
          lacking[index] = (lacking[index] as number) - (leastOf[part] as number);
        offered[part] = (offered[part] as number) | bit;
        touched[index] = 1;
      }
    }
    const local = localIn(country);
    const estimates: Candidate[] = [];
    for (let index = 0; index < recipes.length; index++) {
      if (!touched[index] || (lacking[index] as number) > mostMissing) continue;
      const candidate = estimate(index, local[index] as number);
      if (!candidate) continue;
      candidate.score = scoreOf(candidate, pantry);
      estimates.push(candidate);
    }
    return estimates;
  };
}
