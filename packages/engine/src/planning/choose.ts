import { breaks, type Diet, dependsOnBrand, type Food, fits, type Product } from "@finder/core";
import type { Item } from "../cookbook";
import type { Kitchen } from "../kitchen";
import type { Holding, Pantry } from "./pantry";

/** Who a recipe is planned for. */
export type Situation = {
  kitchen: Kitchen;
  diets: readonly Diet[];
  country: string;
  pantry: Pantry;
};

/** The product that fills an item. */
export type Choice = {
  item: Item;
  product: Product;
  /** The food that the item's amount was written for. */
  asked: Food;
  /** The pantry entry that supplies it. */
  entry?: string;
  /** The slot that it fills, and the part of its amount that it keeps there. */
  slot?: string;
  share: number;
};

export const isSoldIn = (food: Food, country: string): boolean =>
  food.sold?.includes(country) ?? true;

/** The food, or the labelled version or twin of it that fits the diets. */
function adapt(situation: Situation, food: Food, depth = 2): Product | undefined {
  const { kitchen, diets } = situation;
  const labels: Diet[] = [];
  for (const diet of diets) {
    const product = { food, labels };
    const twin = food.twin?.[diet] ?? (diet === "vegan" ? food.twin?.vegetarian : undefined);
    const label = [diet, ...(diet === "vegetarian" ? (["vegan"] as const) : [])].find((name) =>
      food.soldAs?.includes(name),
    );
    const broken = breaks(product, diet);
    if (!broken && !(twin && dependsOnBrand(product, diet))) continue;
    if (twin && depth > 0) {
      return adapt(situation, kitchen.food(twin), depth - 1);
    }
    if (!label) return undefined;
    labels.push(label);
  }
  return { food, labels };
}

function mayStandIn({ diets }: Situation, item: Item, { product, swapped }: Holding): boolean {
  if (!fits(product, diets)) return false;
  if (!swapped) return true;
  return !item.keep && (!item.titled || (product.food.names.en ?? "").includes(item.titled));
}

/** What the cook has for an item, if anything. */
export function chooseHeld(situation: Situation, item: Item, slot?: string): Choice | undefined {
  const { kitchen, pantry } = situation;
  for (const id of item.foods) {
    const holding = pantry.holdings.get(id);
    if (holding && mayStandIn(situation, item, holding)) {
      const asked = kitchen.food(item.foods[0] as string);
      return { item, product: holding.product, asked, entry: holding.entry, slot, share: 1 };
    }
  }
  return undefined;
}

/** What to buy for an item: a food that fits as it is before an adapted one, and local first. */
export function chooseToBuy(situation: Situation, item: Item, slot?: string): Choice | undefined {
  const { kitchen, diets, country, pantry } = situation;
  const foods = item.foods.map(kitchen.food);
  const suits = (food: Food): boolean => fits({ food, labels: [] }, diets);
  let product: Product | undefined;
  for (const food of [...foods.filter(suits), ...(item.keep ? [] : foods)]) {
    const adapted = adapt(situation, food);
    const isLocal = adapted && isSoldIn(adapted.food, country);
    product = isLocal ? adapted : (product ?? adapted);
    if (isLocal) break;
  }
  if (!product) return undefined;
  // The twin that a diet calls for may itself be at home.
  const holding = pantry.holdings.get(product.food.id);
  const held = holding && mayStandIn(situation, item, holding) ? holding : undefined;
  return {
    item,
    product: held?.product ?? product,
    asked: foods[0] as Food,
    entry: held?.entry,
    slot,
    share: 1,
  };
}
