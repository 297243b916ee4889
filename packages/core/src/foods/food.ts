import type { Locale } from "../locale";
import type { Diet } from "../schema/diet";

export const FACTS = ["meat", "fish", "rennet", "milk", "egg", "honey", "gluten"] as const;
export type Fact = (typeof FACTS)[number];

/** One record of `foods/*.yaml`; docs/foods.md explains the fields. */
export type Food = {
  id: string;
  /** The name of its file: "spices". */
  group: string;
  contains: Fact[];
  maybe?: Fact[];
  soldAs?: Diet[];
  twin?: Partial<Record<Diet, string>>;
  is?: string;
  alike?: boolean;
  covers?: string[];
  pieceG?: number;
  byWeight?: boolean;
  cupG?: number;
  safety?: "done" | "boil" | "cook";
  sold?: string[];
  staple?: boolean;
  names: Partial<Record<Locale, string>>;
};

/** A food, with the diets that its label promises: "gluten-free pasta". */
export type Product = { food: Food; labels: readonly Diet[] };

const FORBIDDEN: Record<Diet, readonly Fact[]> = {
  vegan: ["meat", "fish", "rennet", "milk", "egg", "honey"],
  vegetarian: ["meat", "fish", "rennet"],
  glutenFree: ["gluten"],
  lactoseFree: ["milk"],
};

function offends(facts: readonly Fact[], labels: readonly Diet[], diet: Diet): boolean {
  // Lactose-free milk is still milk and vegetarian bacon may hold egg, so only "vegan" says more.
  const rulesOut = (label: Diet, fact: Fact): boolean =>
    FORBIDDEN[label].includes(fact) && (label === diet || label === "vegan");
  return facts.some(
    (fact) => FORBIDDEN[diet].includes(fact) && !labels.some((label) => rulesOut(label, fact)),
  );
}

export const breaks = ({ food, labels }: Product, diet: Diet): boolean =>
  offends(food.contains, labels, diet);

/** Whether only some brands of this product fit the diet. */
export const dependsOnBrand = ({ food, labels }: Product, diet: Diet): boolean =>
  offends(food.maybe ?? [], labels, diet);

export const fits = (product: Product, diets: readonly Diet[]): boolean =>
  !diets.some((diet) => breaks(product, diet));
