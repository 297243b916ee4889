import { type Diet, type Food, fits, type Product } from "@finder/core";
import type { Kitchen } from "../kitchen";

/** What the cook would use for a food that a recipe asks for, and the entry that it comes from. */
export type Holding = { product: Product; entry: string; swapped: boolean };

export type Pantry = {
  /** By the id of the food that a recipe asks for. */
  holdings: ReadonlyMap<string, Holding>;
  /** The distinct foods entered, apart from staples, each with a bit of its own. */
  entries: ReadonlyMap<string, number>;
  /** It holds something for baking, and nothing that belongs in a savoury dish alone. */
  isSweet: boolean;
};

const SAVOURY_GROUPS =
  "meat charcuterie fish seafood vegetables mushrooms pulses pasta sauces stocks preserves".split(
    " ",
  );

export const EMPTY_PANTRY: Pantry = { holdings: new Map(), entries: new Map(), isSweet: false };

/** Works out everything that the entered products can serve as. The closest match wins. */
export function stockPantry(
  kitchen: Kitchen,
  products: readonly Product[],
  diets: readonly Diet[],
): Pantry {
  const holdings = new Map<string, Holding>();
  const hold = (asked: Food, used: Food, entered: Product): void => {
    const product = { food: used, labels: entered.labels };
    if (holdings.has(asked.id) || !fits(product, diets)) return;
    holdings.set(asked.id, { product, entry: entered.food.id, swapped: asked !== used });
  };
  const holdAsParent = (used: Food, entered: Product): void => {
    for (const parent of kitchen.lineage(used.id)) hold(parent, used, entered);
  };
  const holdAsSibling = (used: Food, entered: Product): void => {
    for (const parent of kitchen.lineage(used.id).filter(({ alike }) => alike)) {
      for (const kind of kitchen.descendants(parent.id)) hold(kind, used, entered);
    }
  };
  const covered = (food: Food, depth = 2): Food[] =>
    (depth > 0 ? (food.covers ?? []) : [])
      .map(kitchen.food)
      .flatMap((kind) => [kind, ...covered(kind, depth - 1)]);

  for (const entered of products) hold(entered.food, entered.food, entered);
  for (const entered of products) holdAsParent(entered.food, entered);
  for (const entered of products) {
    // A general word such as "pasta" is taken to mean whichever kind a recipe asks for.
    const { food } = entered;
    const kinds = food.covers ? [...covered(food), ...kitchen.descendants(food.id)] : [];
    for (const kind of kinds) hold(kind, kind, entered);
    for (const kind of covered(food)) holdAsParent(kind, entered);
  }
  for (const entered of products) {
    for (const used of [entered.food, ...covered(entered.food)]) holdAsSibling(used, entered);
  }
  const ids = new Set(products.flatMap(({ food }) => (food.staple ? [] : [food.id])));
  const groups = products.map(({ food }) => food.group);
  const isSweet =
    groups.includes("baking") && !groups.some((group) => SAVOURY_GROUPS.includes(group));
  return { holdings, isSweet, entries: new Map([...ids].map((id, at) => [id, 1 << at])) };
}
