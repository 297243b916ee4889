import { type Food, isLarge, type Language } from "@finder/core";
import { type Amount, gramsOf } from "./measure";

const MEASURES = ["tsp", "tbsp", "cup", "ml", "l", "can", "handful", "bunch"];

/** "2 onions" and "600 g potatoes", but "1 onion", "600 g pumpkin" and "75 g cucumber". */
export function isSeveral(amount: Amount, food: Food, language: Language): boolean {
  const { quantity, unit } = amount;
  const { pieceG = 0 } = food;
  if (quantity === null) return !isLarge(food);
  if (unit === null || (["sheet", "leaf"].includes(unit) && pieceG < 60)) return quantity > 1;
  const grams = gramsOf(amount);
  if (grams === undefined) return MEASURES.includes(unit) && pieceG < 60;
  // These say "100 g Tomaten" even of less than one.
  const keepsPlural = ["de", "fr", "it"].includes(language) && pieceG < 250;
  return !isLarge(food) && !food.byWeight && (keepsPlural || grams > 1.3 * pieceG);
}
