import type { Formula, Item, Slot } from "../cookbook";
import { type Choice, chooseHeld, chooseToBuy, isSoldIn, type Situation } from "./choose";
import { isChosen, isNamed, isShopping, type Plan, planItems } from "./plan";
import { minutesOf } from "./timing";

// A pantry with several meats gives a candidate for each, up to this many.
const MOST_LEADS = 3;

type Style = { palette?: string; withSignature: boolean };

type Options = {
  maxMinutes: number | null;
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

function clashes(formula: Formula, chosen: readonly Choice[], choice: Choice): boolean {
  const repeats = chosen.some(
    (other) =>
      other.product.food === choice.product.food ||
      (other.entry !== undefined && other.entry === choice.entry),
  );
  const splits = (a: string, b: string): boolean => isNamed(choice, a) && isChosen(chosen, b);
  return repeats || formula.apart.some(([a, b]) => splits(a, b) || splits(b, a));
}

function fillSlots(
  situation: Situation,
  base: Plan,
  held: Choice[][],
  style: Style,
  shopping: boolean,
): Plan | undefined {
  const { formula } = base;
  const palette = situation.kitchen.cookbook.palettes[style.palette ?? ""];
  const choices = [...base.choices];
  const counts = new Map<Slot, number>();
  const count = (slot: Slot): number => counts.get(slot) ?? 0;
  const suits = (slot: Slot, filler: Item): boolean =>
    !slot.seasoning || !palette || palette.foods.includes(filler.key);
  const add = (slot: Slot, choice: Choice, upTo: number): void => {
    if (count(slot) >= upTo || clashes(formula, choices, choice)) return;
    choices.push(choice);
    counts.set(slot, count(slot) + 1);
  };
  const buy = (slot: Slot, fillers: Item[], upTo: number): void => {
    for (const filler of fillers) {
      if (count(slot) >= upTo) return;
      const choice = suits(slot, filler) && chooseToBuy(situation, filler, slot.key);
      if (choice && isSoldIn(choice.product.food, situation.country)) {
        add(slot, choice, upTo);
      }
    }
  };

  formula.slots.forEach((slot, at) => {
    for (const choice of held[at] ?? []) if (suits(slot, choice.item)) add(slot, choice, slot.max);
  });
  const filled = (key: string): boolean => isChosen(choices, key);
  const needed = formula.slots.find(({ key }) => formula.needs.includes(key));
  if (needed && !formula.needs.some(filled)) {
    if (!isShopping(situation)) return undefined;
    buy(needed, needed.fillers, 1);
  }

  for (const slot of formula.slots) {
    if (slot.seasoning && style.withSignature) {
      const signature = slot.fillers.filter(({ key }) => palette?.signature.includes(key));
      buy(slot, signature, slot.max);
    }
    buy(slot, slot.fillers, shopping ? Math.max(slot.min, slot.usually) : slot.min);
    if (count(slot) < slot.min) return undefined;
  }

  const slotOf = (choice: Choice): Slot | undefined =>
    formula.slots.find(({ key }) => key === choice.slot);
  const shared = choices.map((choice) => {
    const slot = slotOf(choice);
    return slot && !slot.seasoning && count(slot) > 1
      ? { ...choice, share: 1 / count(slot) }
      : choice;
  });
  const styled = choices.some(
    (choice) => slotOf(choice)?.seasoning && palette?.signature.includes(choice.item.key),
  );
  return { ...base, choices: shared, palette: styled ? style.palette : undefined };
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
  const uses = (id = ""): number =>
    seasonings.filter(({ item }) => kitchen.cookbook.palettes[id]?.foods.includes(item.key)).length;
  let handiest = local;
  for (const id of seasonings.length > 0 ? formula.palettes : []) {
    if (uses(id) > uses(handiest)) handiest = id;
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
  { maxMinutes, shopping }: Options,
): Plan | undefined {
  const plan = fillSlots(situation, base, held, style, shopping);
  if (!plan || maxMinutes === null || minutesOf(plan) <= maxMinutes) return plan;
  const slowest = Math.max(0, ...held.flat().map(({ item }) => item.minutes ?? 0));
  if (slowest === 0) return undefined;
  const quicker = held.map((fillers) => fillers.filter(({ item }) => item.minutes !== slowest));
  return fillInTime(situation, base, quicker, style, { maxMinutes, shopping });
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
