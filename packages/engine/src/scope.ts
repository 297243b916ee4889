import { type FoodName, fits, formOf, localeOf, memo, nameOf, type Place } from "@finder/core";
import type { Formula } from "./cookbook";
import { measure } from "./measure";
import type { Choice, Situation } from "./planning/choose";
import { chosenFor, isChosen, type Plan } from "./planning/plan";
import { isSeveral } from "./plural";
import type { Mentioned, Scope } from "./text/sentence";

// The guard `{?single}` holds when the recipe makes one serving.
const SINGLE = "single";

/** Every key that a formula's sentences can use for its own foods. */
export const keysOf = memo(({ items, dropped, slots }: Formula): string[] => [
  ...new Set([
    SINGLE,
    ...dropped,
    ...items.map(({ key }) => key),
    ...slots.flatMap(({ key, fillers }) => [key, ...fillers.flatMap(({ tag }) => tag ?? [])]),
  ]),
]);

/** Whether a step goes on about a food in the plural: "stuff the peppers and bake them". */
const restsOnPlural = memo(({ text }: Formula) =>
  memo((key: string): boolean => {
    const phrase = new RegExp(`[ {]${key}\\}[^{]*\\b(?:them|they|their|each|are)\\b`);
    return Object.values(text.en?.steps ?? {}).some((step) => phrase.test(step));
  }),
);

/** A food in the number that the list gives it, unless the sentences rest on its plural. */
export function mention(formula: Formula, choice: Choice, place: Place, batch: number): Mentioned {
  const { food } = choice.product;
  const isSeveralAt = (size: number): boolean =>
    isSeveral(measure(choice, size, ""), food, place.language);
  const plural =
    isSeveralAt(batch) || (batch < 1 && restsOnPlural(formula)(choice.item.key) && isSeveralAt(1));
  return { name: nameOf(food, localeOf(place)), plural };
}

export const inFull = ({ name, plural }: Mentioned): Mentioned => ({
  name: { ...name, short: name.full },
  plural,
});

const shortKey = memo(({ short }: FoodName): string => formOf(short, true).toLowerCase());

/** What the placeholders of a plan's steps mean. */
export function scopeOf({ kitchen }: Situation, plan: Plan, place: Place, batch: number): Scope {
  const locale = localeOf(place);
  // No one takes "the chicken" for the chicken stock.
  const rivals = plan.choices.filter(({ product }) => product.food.group !== "stocks");
  const shorts = rivals.map(({ product: { food } }) => ({
    food,
    short: shortKey(nameOf(food, locale)),
  }));
  // Two kinds of beans cannot both be "the beans", nor is it "the oil" beside sesame oil.
  const isAmbiguous = ({ product }: Choice, name: FoodName): boolean =>
    shorts.some(({ food, short }) => food !== product.food && short.includes(shortKey(name)));
  const foods = memo((key: string) =>
    chosenFor(plan.choices, key).map((choice) => {
      const mentioned = mention(plan.formula, choice, place, batch);
      const { full, short } = mentioned.name;
      return full.one !== short.one && isAmbiguous(choice, mentioned.name)
        ? inFull(mentioned)
        : mentioned;
    }),
  );
  const has = (key: string): boolean =>
    key === SINGLE ? Math.round(batch * plan.formula.serves) <= 1 : isChosen(plan.choices, key);
  return { place, foods, has, times: [], temps: [], batch, reword: kitchen.rewording(locale) };
}

/** Titles and tips may also name foods that are not in the recipe, unless a diet rules them out. */
export function withAnyFood({ kitchen, diets }: Situation, { formula }: Plan, scope: Scope): Scope {
  function foods(key: string): Mentioned[] {
    const own = scope.foods(key);
    const food = kitchen.lexicon.food(key);
    if (own.length > 0 || !food || keysOf(formula).includes(key)) return own;
    if (!fits({ food, labels: [] }, diets)) return [];
    const name = nameOf(food, localeOf(scope.place));
    const plural = isSeveral({ quantity: null, unit: null }, food, scope.place.language);
    return [food.covers ? { name, plural } : inFull({ name, plural })];
  }
  return { ...scope, foods };
}
