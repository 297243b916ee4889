import { MAX_RECIPES } from "@finder/core";
import type { Formula } from "../cookbook";
import type { Plan } from "./plan";
import { type Candidate, countBits, isBare } from "./rank";

type Gate = { cardsBelow: number; passes: (candidate: Candidate) => boolean };

/** From strict to lenient. A later gate is tried only while there are too few cards. */
export const GATES: Gate[] = [
  {
    cardsBelow: MAX_RECIPES,
    passes: (it) => it.anchored && it.missingCore === 0 && it.missing <= 2 && !isBare(it),
  },
  { cardsBelow: 2, passes: (it) => it.anchored && it.missingCore <= 1 && it.missing <= 3 },
  { cardsBelow: 2, passes: (it) => it.used !== 0 && it.missing <= 3 && it.hardToGet === 0 },
  { cardsBelow: 1, passes: (it) => it.used !== 0 },
];

/** Picks the cards from a pool of estimates. `planOut` turns an estimate into real candidates. */
export function deal(
  estimates: Candidate[],
  entries: number,
  gates: Gate[],
  planOut: (formula: Formula) => Candidate[],
): Plan[] {
  const pool = [...estimates];
  const cards: Candidate[] = [];
  let shown = 0;

  const bonusPerEntry = Math.max(0.06, 0.3 / entries);
  /** Later cards favour the entries that no card has used yet. */
  const worth = ({ score, used }: Candidate): number =>
    cards.length === 0 ? score : score + bonusPerEntry * Math.min(3, countBits(used & ~shown));

  /** An entry that is on no card yet is worth one everyday purchase: eggs for the tuna. */
  const isRescue = (it: Candidate): boolean =>
    it.anchored &&
    !isBare(it) &&
    (it.used & ~shown) !== 0 &&
    it.missingCore === 1 &&
    it.missing <= 2 &&
    it.hardToGet === 0;

  /** The best candidate that passes. Estimates are planned out until a real one leads. */
  function best(passes: Gate["passes"]): Candidate | undefined {
    for (;;) {
      let topAt = -1;
      let topWorth = -Infinity;
      for (let at = 0; at < pool.length; at++) {
        const candidate = pool[at] as Candidate;
        const value = worth(candidate);
        if (value <= topWorth || !passes(candidate)) continue;
        topAt = at;
        topWorth = value;
      }
      const top = pool[topAt];
      if (!top || top.plan) return top;
      pool.splice(topAt, 1, ...planOut(top.formula));
    }
  }

  /** A recipe that needs no shopping leads, unless it leaves out much of what the best one uses. */
  function first(passes: Gate["passes"]): Candidate | undefined {
    const top = best(passes);
    if (!top || top.missing === 0) return top;
    const enough = 0.7 * countBits(top.used);
    const isReady = (it: Candidate): boolean =>
      it.missing === 0 && countBits(it.used) >= enough && !isBare(it);
    return best((it) => isReady(it) && passes(it)) ?? top;
  }

  const isNewFamily = ({ formula }: Candidate): boolean =>
    cards.every((card) => card.formula.family !== formula.family);

  for (const { cardsBelow, passes } of gates) {
    while (cards.length < cardsBelow) {
      const card =
        cards.length === 0
          ? first(passes)
          : best((it) => (passes(it) || isRescue(it)) && isNewFamily(it));
      if (!card) break;
      cards.push(card);
      shown |= card.used;
    }
  }
  return cards.flatMap(({ plan }) => plan ?? []);
}
