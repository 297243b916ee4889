import type { Formula, Slot } from "../cookbook";
import { type Choice, chooseHeld, type Situation } from "./choose";
import { fillSlots, foodsOf, type Style } from "./fill-slots";
import { type Plan, planItems } from "./plan";
import { minutesOf } from "./timing";

// A pantry with several meats gives a candidate for each, up to this many.
const MOST_LEADS = 3;

type Options = {
  /** The time limit, and the servings that it is for. */
  limit?: { maxMinutes: number; servings: number };
  /** The foods come from a dish name, so the rest is bought as the recipe usually has it. */
  shopping: boolean;
};

/** The fillers of a slot that the cook has; an entry takes the filler that is closest to it. */
function heldFillers(situation: Situation, slot: Slot): Choice[] {
  const byEntry = new Map<string | undefined, Choice>();
  // "Feijão" is whichever bean the country keeps at home.
  const usual = situation.kitchen.cuisineOf(situation.country)?.starters ?? [];
  const closeness = ({ product: { food }, asked, entry }: Choice): number =>
    4 * Number(food.id === entry) + 2 * Number(food === asked) + Number(usual.includes(food.id));
  for (const filler of slot.fillers) {
    const choice = chooseHeld(situation, filler, slot.key);
    const rival = choice && byEntry.get(choice.entry);
    if (choice && (!rival || closeness(choice) > closeness(rival))) {
      byEntry.set(choice.entry, choice);
    }
  }
  return [...byEntry.values()];
}

/** The palette that uses most of the cook's seasonings as they are, and the country's own. */
function stylesFor(situation: Situation, formula: Formula, held: Choice[][]): Style[] {
  if (formula.palettes.length === 0) return [{ withSignature: false }];
  const { kitchen, country } = situation;
  const cuisine = kitchen.cuisineOf(country);
  const nearby = (cuisine?.near ?? []).map((id) => kitchen.cookbook.cuisines[id]?.palette);
  const local =
    [cuisine?.palette, ...nearby].find((id) => formula.palettes.includes(id ?? "")) ??
    formula.palettes[0];
  const seasonings = formula.slots.flatMap((slot, at) => (slot.seasoning ? (held[at] ?? []) : []));
  const uses = (id = ""): number => {
    const palette = kitchen.cookbook.palettes[id];
    const foods = palette && foodsOf(palette);
    return seasonings.reduce((sum, { item }) => sum + Number(foods?.has(item.key) ?? 0), 0);
  };
  let [handiest, most] = [local, uses(local)];
  for (const id of most < seasonings.length ? formula.palettes : []) {
    if (uses(id) > most) [handiest, most] = [id, uses(id)];
  }
  return [
    { palette: handiest, withSignature: false },
    { palette: local, withSignature: true },
  ];
}

/** The same fillers with each candidate for the single star of the dish put first in turn. */
function leads(formula: Formula, held: Choice[][]): Choice[][][] {
  const at = formula.slots.findIndex(
    (slot, index) => slot.max === 1 && slot.fillers[0]?.role === "core" && held[index]?.[1],
  );
  if (at < 0) return [held];
  return (held[at] ?? [])
    .slice(0, MOST_LEADS)
    .map((lead) => held.map((fillers, index) => (index === at ? [lead] : fillers)));
}

/** Fills the slots, giving up the slowest fillers until the recipe fits the time. */
function fillInTime(
  situation: Situation,
  base: Plan,
  held: Choice[][],
  style: Style,
  options: Options,
): Plan | undefined {
  const plan = fillSlots(situation, base, held, style, options.shopping);
  const { limit } = options;
  if (!plan || !limit || minutesOf(plan, limit.servings) <= limit.maxMinutes) return plan;
  const slowest = Math.max(0, ...held.flat().map(({ item }) => item.minutes ?? 0));
  if (slowest === 0) return undefined;
  const quicker = held.map((fillers) => fillers.filter(({ item }) => item.minutes !== slowest));
  return fillInTime(situation, base, quicker, style, options);
}

/** The ways to cook a technique from a pantry: as it is, and in the style of the country. */
export function planTechnique(situation: Situation, formula: Formula, options: Options): Plan[] {
  const base = planItems(situation, formula, options.shopping);
  if (!base) return [];
  const held = formula.slots.map((slot) => heldFillers(situation, slot));
  const styles = stylesFor(situation, formula, held);
  return leads(formula, held).flatMap((fillers) =>
    styles.flatMap((style) => fillInTime(situation, base, fillers, style, options) ?? []),
  );
}
