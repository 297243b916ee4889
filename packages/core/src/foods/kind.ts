import type { Food } from "./food";
import type { Lexicon } from "./lexicon";

/** Whether a food is the general one, or falls under it: hake is a kind of fish. */
export function isKindOf(lexicon: Lexicon, food: Food, general: Food): boolean {
  const parent = lexicon.food(food.is ?? "");
  if (food === general || general.covers?.includes(food.id)) return true;
  return parent !== undefined && isKindOf(lexicon, parent, general);
}
