import { fits, localeOf, nameOf, type Place } from "@finder/core";
import type { Formula } from "./cookbook";
import { isSeveral } from "./ingredient";
import { measure } from "./measure";
import type { Choice, Situation } from "./planning/choose";
import { chosenFor, type Plan } from "./planning/plan";
import type { Mentioned, Scope } from "./text/sentence";

/** Every key that a formula's sentences can use for its own foods. */
export const keysOf = ({ items, dropped, slots }: Formula): string[] => [
  ...dropped,
  ...items.map(({ key }) => key),
  ...slots.flatMap(({ key, fillers }) => [key, ...fillers.flatMap(({ tag }) => tag ?? [])]),
];

/** A core food keeps the number that it was written in, because the sentences are built on it. */
export function mention(choice: Choice, place: Place, batch: number): Mentioned {
  const { food } = choice.product;
  const amount = measure(choice, choice.item.role === "core" ? 1 : batch, "");
  const written = amount.unit === null ? amount : measure(choice, 1, "");
  return { name: nameOf(food, localeOf(place)), plural: isSeveral(written, food) };
}

/** What the placeholders of a plan's sentences mean. */
export function scopeOf(situation: Situation, plan: Plan, place: Place, batch: number): Scope {
  const { kitchen, diets } = situation;
  const locale = localeOf(place);
  const { items, slots } = plan.formula;
  const isOwn = (key: string): boolean =>
    items.some((item) => item.key === key) || slots.some((slot) => slot.key === key);

  function foods(key: string): Mentioned[] {
    const chosen = chosenFor(plan.choices, key);
    if (chosen.length > 0 || isOwn(key))
      return chosen.map((choice) => mention(choice, place, batch));
    // A tip may name any food, unless a diet rules it out.
    const food = kitchen.lexicon.food(key);
    if (!food || keysOf(plan.formula).includes(key) || !fits({ food, labels: [] }, diets))
      return [];
    const name = nameOf(food, locale);
    const plural = isSeveral({ quantity: null, unit: null }, food);
    return [{ name: food.covers ? name : { ...name, short: name.full }, plural }];
  }
  return { place, foods, times: [], temps: [], batch, reword: kitchen.rewording(locale) };
}
