import { isUnit, type Lexicon, UNITS, type Unit } from "@finder/core";
import { type Item, ROLES, type Role } from "@finder/engine";

/** What an item line may refer to. */
export type Vocabulary = { lexicon: Lexicon; preps: Record<string, unknown> };

const FOODS_AND_AMOUNT =
  /^(or )?([a-z][a-z0-9-]*(?: or [a-z][a-z0-9-]*)*)? ?(?:([\d.]+)(?: ([a-z]+))?)?$/;

// Recipes are written in metric and converted for the US.
const IMPERIAL = ["cup", "oz", "lb", "floz"];

function readUnit(unit: string | undefined): Unit | null {
  if (unit === undefined) return null;
  if (isUnit(unit) && !IMPERIAL.includes(unit)) return unit;
  throw new Error(
    `"${unit}" is not one of ${UNITS.filter((it) => !IMPERIAL.includes(it)).join(", ")}`,
  );
}

function checkFood({ lexicon }: Vocabulary, id: string): void {
  if (lexicon.food(id)) return;
  const known = lexicon.exact("en").get(id.replaceAll("-", " "));
  throw new Error(`no food "${id}"${known ? `; did you mean ${known.id}?` : ""}`);
}

/** Reads `[FOOD [or FOOD…]] [AMOUNT [UNIT]][, ROLE][, PREP…][, keep][, N min][, as TAG]`. */
export function parseItem(key: string, line: string, role: Role, vocabulary: Vocabulary): Item {
  const item: Item = { key, foods: [key], quantity: null, unit: null, role, preps: [] };
  for (const [at, part] of line
    .split(",")
    .map((text) => text.trim())
    .entries()) {
    if (part === "") continue;
    if (ROLES.includes(part as Role)) item.role = part as Role;
    else if (part === "keep") item.keep = true;
    else if (part in vocabulary.preps) item.preps.push(part);
    else if (/^[\d.]+ min$/.test(part)) item.minutes = Number.parseFloat(part);
    else if (part.startsWith("as ")) item.tag = part.slice(3);
    else {
      const match = at === 0 ? FOODS_AND_AMOUNT.exec(part) : null;
      if (!match)
        throw new Error(`"${part}" is no ${at === 0 ? "food and amount" : "role or prep"}`);
      const [, orKey, foods, quantity, unit] = match;
      if (foods) item.foods = [...(orKey ? [key] : []), ...foods.split(" or ")];
      item.quantity = quantity ? Number(quantity) : null;
      item.unit = readUnit(unit);
    }
  }
  for (const id of item.foods) checkFood(vocabulary, id);
  return item;
}
