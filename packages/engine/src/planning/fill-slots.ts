import { append, memo } from "@finder/core";
import type { Formula, Item, Palette, Slot } from "../cookbook";
import { type Choice, chooseToBuy, isSoldIn, type Situation } from "./choose";
import { isChosen, isShopping, namesOf, type Plan } from "./plan";

export type Style = { palette?: string; withSignature: boolean };

/** For each slot, tag or food of a technique, those that it never meets. */
const foesOf = memo(({ apart }: Formula) => {
  const foes = new Map<string | undefined, string[]>();
  for (const [a, b] of apart) {
    append(foes, a, b);
    append(foes, b, a);
  }
  return foes;
});

export const foodsOf = memo(({ foods }: Palette): ReadonlySet<string> => new Set(foods));

/** Whether a technique's `needs` name the slot, or a tag within it. */
export const isNeeded = ({ key, fillers }: Slot, needs: string[]): boolean =>
  needs.includes(key) || fillers.some(({ tag }) => needs.includes(tag ?? ""));

/** A list of choices that refuses a food or an entry twice, and what must be kept apart. */
function createBasket({ formula, choices: fixed }: Plan) {
  const foes = foesOf(formula);
  const choices: Choice[] = [];
  const barred = new Set<string | undefined>();
  const put = (choice: Choice): void => {
    choices.push(choice);
    for (const name of namesOf(choice)) for (const foe of foes.get(name) ?? []) barred.add(foe);
  };
  const takes = (choice: Choice): boolean =>
    !namesOf(choice).some((name) => barred.has(name)) &&
    !choices.some(
      ({ product, entry }) =>
        product.food === choice.product.food || (entry !== undefined && entry === choice.entry),
    );
  for (const choice of fixed) put(choice);
  return { choices, put, takes };
}

/** Fills a technique's slots, from `held` (a list for each slot) and then from the shops. */
export function fillSlots(
  situation: Situation,
  base: Plan,
  held: Choice[][],
  style: Style,
  shopping: boolean,
): Plan | undefined {
  const { slots, needs } = base.formula;
  const palette = situation.kitchen.cookbook.palettes[style.palette ?? ""];
  const seasonings = palette && foodsOf(palette);
  const { choices, put, takes } = createBasket(base);
  const counts = new Map<string | undefined, number>();
  const count = (slot: Slot): number => counts.get(slot.key) ?? 0;
  const suits = (slot: Slot, filler: Item): boolean =>
    !slot.seasoning || !seasonings || seasonings.has(filler.key);
  const add = (slot: Slot, choice: Choice): void => {
    if (!takes(choice)) return;
    put(choice);
    counts.set(slot.key, count(slot) + 1);
  };
  const buy = (slot: Slot, fillers: Item[], upTo: number): void => {
    for (const filler of fillers) {
      if (count(slot) >= upTo) return;
      const choice = suits(slot, filler) && chooseToBuy(situation, filler, slot.key);
      if (choice && isSoldIn(choice.product.food, situation.country)) add(slot, choice);
    }
  };

  slots.forEach((slot, at) => {
    for (const choice of held[at] ?? []) {
      if (count(slot) < slot.max && suits(slot, choice.item)) add(slot, choice);
    }
  });
  const needed = slots.find(({ key }) => needs.includes(key));
  if (needed && !needs.some((key) => isChosen(choices, key))) {
    if (!isShopping(situation)) return undefined;
    buy(needed, needed.fillers, 1);
  }

  const isSignature = ({ key }: Item): boolean => palette?.signature.includes(key) ?? false;
  for (const slot of slots) {
    if (slot.seasoning && style.withSignature)
      buy(slot, slot.fillers.filter(isSignature), slot.max);
    buy(slot, slot.fillers, shopping ? Math.max(slot.min, slot.usually) : slot.min);
    if (count(slot) < slot.min) return undefined;
  }

  const isSeasoning = ({ slot }: Choice): boolean =>
    slots.some(({ key, seasoning }) => seasoning && key === slot);
  const shared = choices.map((choice) => {
    const sharers = counts.get(choice.slot) ?? 1;
    return sharers > 1 && !isSeasoning(choice) ? { ...choice, share: 1 / sharers } : choice;
  });
  const styled = choices.some((choice) => isSignature(choice.item) && isSeasoning(choice));
  return { ...base, choices: shared, palette: styled ? style.palette : undefined };
}
