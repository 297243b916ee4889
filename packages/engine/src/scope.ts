import { fits, localeOf, memo, nameOf, type Place } from "@finder/core";
import type { Formula } from "./cookbook";
import { isSeveral } from "./ingredient";
import { measure } from "./measure";
import type { Choice, Situation } from "./planning/choose";
import { chosenFor, type Plan } from "./planning/plan";
import type { Mentioned, Scope } from "./text/sentence";

/** Every key that a formula's sentences can use for its own foods. */
export const keysOf = memo(({ items, dropped, slots }: Formula): string[] => [
  ...new Set([
    ...dropped,
    ...items.map(({ key }) => key),
    ...slots.flatMap(({ key, fillers }) => [key, ...fillers.flatMap(({ tag }) => tag ?? [])]),
  ]),
]);

/** A core food keeps the number that it was written in, because the sentences are built on it. */
export function mention(choice: Choice, place: Place, batch: number): Mentioned {
  const { food } = choice.product;
  const followsBatch = choice.item.role !== "core" && (choice.item.unit === null || choice.slot);
  const amount = measure(choice, followsBatch ? batch : 1, "");
  return { name: nameOf(food, localeOf(place)), plural: isSeveral(amount, food) };
}

/** What the placeholders of a plan's steps mean. */
export const scopeOf = (
  { kitchen }: Situation,
  plan: Plan,
  place: Place,
  batch: number,
): Scope => ({
  place,
  foods: memo((key: string) =>
    chosenFor(plan.choices, key).map((choice) => mention(choice, place, batch)),
  ),
  times: [],
  temps: [],
  batch,
  reword: kitchen.rewording(localeOf(place)),
});

/** Titles and tips may also name foods that are not in the recipe, unless a diet rules them out. */
export function withAnyFood({ kitchen, diets }: Situation, { formula }: Plan, scope: Scope): Scope {
  function foods(key: string): Mentioned[] {
    const own = scope.foods(key);
    const food = kitchen.lexicon.food(key);
    if (own.length > 0 || !food || keysOf(formula).includes(key)) return own;
    if (!fits({ food, labels: [] }, diets)) return [];
    const name = nameOf(food, localeOf(scope.place));
    const plural = isSeveral({ quantity: null, unit: null }, food);
    return [{ name: food.covers ? name : { ...name, short: name.full }, plural }];
  }
  return { ...scope, foods };
}
