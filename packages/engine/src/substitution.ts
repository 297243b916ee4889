import { fits, localeOf, nameOf, type Product, type Substitution } from "@finder/core";
import { measure } from "./measure";
import { type Choice, isSoldIn, type Situation } from "./planning/choose";
import { isSeveral } from "./plural";
import { about, brandNote, productName } from "./product";
import type { Scope } from "./text/sentence";

/** Another food that the item allows, to offer in place of the chosen one. */
export function writeSubstitution(
  { kitchen, diets, country }: Situation,
  choice: Choice,
  chosen: readonly Choice[],
  scope: Scope,
): Substitution | undefined {
  if (choice.item.foods.length < 2) return undefined;
  const other = choice.item.foods
    .map((id): Product => ({ food: kitchen.food(id), labels: [] }))
    .find(
      (product) =>
        chosen.every((it) => it.product.food !== product.food) &&
        !kitchen.lineage(choice.product.food.id).includes(product.food) &&
        // "Cheese" is no advice to someone without mozzarella.
        !product.food.covers &&
        fits(product, diets) &&
        isSoldIn(product.food, country),
    );
  if (!other) return undefined;
  const several = (product: Product): boolean =>
    isSeveral(measure({ ...choice, product }, 1, ""), product.food, scope.place.language);
  const subject = about(nameOf(other.food, localeOf(scope.place)).full, several(other), scope);
  return {
    from: productName(choice.product, several(choice.product), scope),
    to: productName(other, several(other), scope),
    note: brandNote(other, diets, subject),
  };
}
