import { type Food, inHandyUnit, twoFigures, type Unit, usesImperial } from "@finder/core";
import type { Choice } from "./planning/choose";

export type Amount = { quantity: number | null; unit: string | null };

const ML_PER = { tsp: 5, tbsp: 15, floz: 29.6, cup: 240 };
const G_PER_OZ = 28.35;
const G_PER: Record<string, number> = { g: 1, kg: 1000, oz: G_PER_OZ, lb: 16 * G_PER_OZ };
// Grams in a cup of what is spooned in small amounts, such as yeast and chopped herbs.
const SPOONED_CUP_G: Record<string, number> = { baking: 150, spices: 120, herbs: 50, sauces: 240 };
// A quarter of an ounce is the least that a US list weighs.
const LEAST_WEIGHED_G = 5;
const LOOSE_CUP_G = 120;
const COLD_CUTS = ["charcuterie", "cheeses"];
const PRODUCE = ["vegetables", "fruit"];

/** An amount's weight, if it is one. */
export function gramsOf({ quantity, unit }: Amount): number | undefined {
  const each = G_PER[unit ?? ""];
  return each && quantity ? quantity * each : undefined;
}

const toStep = (value: number, step: number): number =>
  twoFigures(Math.max(step, Math.round(value / step) * step));

const isClose = (rounded: number, exact: number, within = 0.08): boolean =>
  Math.abs(rounded / exact - 1) <= within;

function spoons(ml: number, food: Food): Amount {
  const tsp = ml / ML_PER.tsp;
  if (tsp < 0.18 && food.group === "spices") return { quantity: 1, unit: "pinch" };
  const tbsp = toStep(tsp / 3, tsp < 9 ? 0.5 : 1);
  if (tsp >= 5.5 || (tbsp >= 1 && isClose(tbsp, tsp / 3))) return { quantity: tbsp, unit: "tbsp" };
  const quantity = toStep(tsp, tsp < 1 ? 0.25 : tsp < 3 ? 0.5 : 1);
  return quantity === 3 ? { quantity: 1, unit: "tbsp" } : { quantity, unit: "tsp" };
}

/** A measure that a set of cups and spoons can make closely enough, if there is one. */
function cups(ml: number, food: Food): Amount | undefined {
  const exact = ml / ML_PER.cup;
  if (exact < 0.23) return spoons(ml, food);
  if (exact > 6 && food.group === "vegetables") return undefined;
  const whole = Math.floor(exact);
  // 1¼ and 1⅓ are the same at two figures, and are shown as 1⅓.
  const parts = whole === 0 ? [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1] : [0, 1 / 3, 1 / 2, 3 / 4, 1];
  const nearest = (whole >= 4 ? [0, 1 / 2, 1] : parts)
    .map((part) => whole + part)
    .reduce((a, b) => (Math.abs(b - exact) < Math.abs(a - exact) ? b : a));
  if (isClose(nearest, exact, exact < 1 ? 0.13 : 0.08))
    return { quantity: twoFigures(nearest), unit: "cup" };
  return exact < 0.5 ? spoons(ml, food) : undefined;
}

function ounces(grams: number): Amount {
  const oz = grams / G_PER_OZ;
  if (oz >= 14.5) return { quantity: toStep(oz / 16, oz < 32 ? 0.25 : 0.5), unit: "lb" };
  return { quantity: toStep(oz, oz < 1 ? 0.25 : oz < 4 ? 0.5 : 1), unit: "oz" };
}

function metric(value: number, unit: "g" | "ml", food: Food): Amount {
  const step =
    value < (["baking", "spices"].includes(food.group) ? 20 : 8)
      ? 1
      : value < 100
        ? 5
        : value < 500
          ? 10
          : 50;
  const [quantity, handy] = inHandyUnit(toStep(value, step), unit);
  return { quantity, unit: handy };
}

export function weight(grams: number, food: Food, country: string): Amount {
  if (!usesImperial(country)) return metric(grams, "g", food);
  const spooned = grams < 15 ? SPOONED_CUP_G[food.group] : undefined;
  const cupG = food.cupG ?? spooned ?? (grams < LEAST_WEIGHED_G ? LOOSE_CUP_G : undefined);
  return (cupG && cups((grams / cupG) * ML_PER.cup, food)) || ounces(grams);
}

function volume(ml: number, food: Food, country: string): Amount {
  if (ml <= 30) return spoons(ml, food);
  if (!usesImperial(country)) return metric(ml, "ml", food);
  return cups(ml, food) ?? { quantity: toStep(ml / ML_PER.floz, 1), unit: "floz" };
}

/** Whole eggs and sausages, but half an onion or a quarter of a habanero. */
function pieces(count: number, { id, group, pieceG = 0, is = id }: Food): Amount {
  const isChilli = count < 0.75 && is.endsWith("chilli");
  const cuttable = PRODUCE.includes(group) && (pieceG >= 60 || isChilli);
  const inQuarters = count < 0.4 && (pieceG >= 200 || isChilli);
  const step = cuttable && count < 1 ? (inQuarters ? 0.25 : 0.5) : 1;
  return { quantity: toStep(count, step), unit: null };
}

function measureIn(value: number, unit: Unit | null, food: Food, country: string): Amount {
  switch (unit) {
    case null:
      return pieces(value, food);
    case "g":
    case "kg":
      return weight(unit === "kg" ? value * 1000 : value, food, country);
    case "ml":
    case "l":
      return volume(unit === "l" ? value * 1000 : value, food, country);
    case "tsp":
    case "tbsp": {
      const ml = value * ML_PER[unit];
      if (ml <= (usesImperial(country) ? 3 : 8) * ML_PER.tbsp) return spoons(ml, food);
      const isDry = food.cupG !== undefined && food.group !== "fats";
      return isDry
        ? weight((ml / ML_PER.cup) * (food.cupG as number), food, country)
        : volume(ml, food, country);
    }
    case "slice":
      return { quantity: toStep(value, 1), unit: COLD_CUTS.includes(food.group) ? "rasher" : unit };
    case "clove":
      return { quantity: toStep(value, value < 0.6 ? 0.5 : 1), unit };
    default: {
      const halves = (unit === "bunch" || unit === "can") && value < 1.75;
      return { quantity: toStep(value, halves ? (value < 0.4 ? 0.25 : 0.5) : 1), unit };
    }
  }
}

/** A choice's amount as a cook in the country can measure it. */
export function measure(
  { item, product, asked, share, slot }: Choice,
  batch: number,
  country: string,
): Amount {
  if (item.quantity === null) return { quantity: null, unit: null };
  const { food } = product;
  // One egg glazes far more than one batch.
  const isGlaze = item.unit === null && item.preps.includes("for-brushing");
  const value = item.quantity * share * (isGlaze ? Math.sqrt(batch) : batch);
  if (item.unit === null && food !== asked && asked.pieceG) {
    // Two tomatoes are not two cherry tomatoes.
    const grams = value * asked.pieceG;
    const count = grams / (food.pieceG ?? Number.MIN_VALUE);
    if (count > Math.max(3 * value, 8)) return weight(grams, food, country);
    if (count > 1.8 * value || count < 0.55 * value) return pieces(count, food);
  }
  // A piece of cheese or a slice of ginger fills no cup.
  const isLoose = item.preps.some((prep) => /grated|crumbled|chopped/.test(prep));
  const isSolid = (food.group === "cheeses" || food.id === "ginger") && !isLoose;
  if (item.unit === "g" && isSolid && value >= LEAST_WEIGHED_G && usesImperial(country))
    return ounces(value);
  const { pieceG = 0 } = food;
  if (slot && item.unit === "g" && PRODUCE.includes(food.group) && pieceG >= 60 && pieceG <= 320) {
    const count = value / pieceG;
    // "1 potato" says too little about what a meal is made of.
    const isVague =
      item.role === "core" && food.group === "vegetables" && pieceG < 200 && count < 1.5;
    if (count <= 4.5 && !isVague) return pieces(count, food);
  }
  return measureIn(value, item.unit, food, country);
}
