import { memo } from "@finder/core";
import type { Formula, Item } from "../cookbook";
import { append, type Kitchen } from "../kitchen";
import type { Situation } from "./choose";
import { minutesOf } from "./plan";
import { type Candidate, localness, scoreOf, WEIGHT } from "./rank";

/** An item or a slot, reduced to what a count needs. */
type Part = {
  /** Its place in the table of all parts. */
  at: number;
  least: number;
  most: number;
  weight: number;
  /** One of the slots that a technique cannot do without. */
  needed: boolean;
};

// Between a plain technique's localness and that of one seasoned in the country's style.
const LIKELY_LOCAL = 0.6;

/**
 * Counts, for every formula at once, what a pantry would give it and what it would lack. That is
 * far cheaper than planning, so that only the few formulas that could win a card are planned.
 */
export function createEstimator(kitchen: Kitchen) {
  const { recipes } = kitchen.cookbook;
  const partsByFood = new Map<string, number[]>();
  let partCount = 0;

  function partOf(items: Item[], least: number, most: number, needed: boolean): Part {
    for (const id of new Set(items.flatMap(({ foods }) => foods)))
      append(partsByFood, id, partCount);
    const isStaple = kitchen.food(items[0]?.foods[0] ?? "water").staple;
    const weight = WEIGHT[items[0]?.role ?? "minor"];
    return { at: partCount++, least: isStaple ? 0 : least, most, weight, needed };
  }
  const outlines = recipes.map((formula) => ({
    formula,
    minutes: minutesOf({ formula, choices: [], extras: [] }),
    parts: [
      ...formula.items.map((item) => partOf([item], item.role === "optional" ? 0 : 1, 1, false)),
      ...formula.slots.map(({ key, fillers, min, max }) =>
        partOf(fillers, min, max, formula.needs.includes(key)),
      ),
    ],
  }));
  const localIn = memo((country: string) =>
    Float32Array.from(recipes, (formula: Formula) => {
      const local = localness(formula, kitchen.closeness(formula.home, country), false);
      return formula.palettes.length > 0 ? Math.max(local, LIKELY_LOCAL) : local;
    }),
  );

  return ({ pantry, country }: Situation, mostMissing: number): Candidate[] => {
    const offered = new Int32Array(partCount);
    for (const [id, { entry }] of pantry.holdings) {
      const bit = pantry.entries.get(entry) ?? 0;
      for (const at of partsByFood.get(id) ?? []) offered[at] = (offered[at] as number) | bit;
    }
    const local = localIn(country);
    const estimates: Candidate[] = [];
    outlines.forEach(({ formula, parts, minutes }, index) => {
      let used = 0;
      let has = 0;
      let lacks = 0;
      let missing = 0;
      let missingCore = 0;
      let heaviest = 0;
      let applies = formula.needs.length === 0;
      for (const { at, least, most, weight, needed } of parts) {
        const bits = offered[at] as number;
        if (bits === 0) {
          lacks += least * weight;
          missing += least;
          if (weight === WEIGHT.core) missingCore += least;
          if (missing > mostMissing) return;
          continue;
        }
        let free = bits & ~used;
        for (let taken = 0; free !== 0 && taken < most; taken++) {
          used |= free & -free;
          free &= free - 1;
          has += weight;
        }
        heaviest = Math.max(heaviest, weight);
        applies ||= needed;
      }
      if (!applies || used === 0) return;
      const estimate: Candidate = {
        formula,
        used,
        has,
        lacks,
        missing,
        missingCore,
        hardToGet: 0,
        anchored: heaviest >= WEIGHT.main,
        local: local[index] as number,
        minutes,
        score: 0,
        plan: undefined,
      };
      estimate.score = scoreOf(estimate, pantry);
      estimates.push(estimate);
    });
    return estimates;
  };
}
