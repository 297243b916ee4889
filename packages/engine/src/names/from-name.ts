import {
  append,
  type Diet,
  fits,
  type GenerateRequest,
  localeOf,
  MAX_RECIPES,
  takeLabels,
  wordsOf,
} from "@finder/core";
import type { Formula } from "../cookbook";
import type { Kitchen } from "../kitchen";
import type { Outcome } from "../planning/from-pantry";
import { stockPantry } from "../planning/pantry";
import { type Plan, sourceRefOf } from "../planning/plan";
import { minutesOf } from "../planning/timing";
import { createDishIndex } from "./dish-index";
import { echoes, type Option, optionsFor } from "./options";
import { type Reading, readName } from "./read-name";

type Request = Pick<
  GenerateRequest,
  "language" | "country" | "maxMinutes" | "servings" | "exclude"
>;

/** Different dishes first, which a general name has; then the variants of a named one. */
function deal(ranked: Option[]): Plan[] {
  const firstOf = (same: (a: Formula, b: Formula) => boolean) => (option: Option) =>
    ranked.find(({ plan }) => same(plan.formula, option.plan.formula)) === option;
  const isGeneral = ranked.some(({ reading }) => !reading.specific && reading.foods.length === 0);
  const named = ranked.filter(({ reading }) => reading.specific).filter(firstOf((a, b) => a === b));
  const dishes = ranked.filter(firstOf((a, b) => a.dish === b.dish));
  const [best] = ranked;
  const cards = new Set(isGeneral ? [...dishes, ...named] : [...named, ...dishes]);
  // A far weaker match would be padding.
  for (const card of cards)
    if (!isGeneral && best && card.merit < best.merit - 3) cards.delete(card);
  return [...cards].slice(0, MAX_RECIPES).map(({ plan }) => plan);
}

export function createNamePlanner(kitchen: Kitchen) {
  const indexFor = createDishIndex(kitchen);
  const versions = new Map<string, Formula[]>();
  for (const formula of kitchen.cookbook.recipes) append(versions, formula.dish, formula);

  /** A shared name means the dish of the cook's country, with all its variants. */
  function meant({ formulas, specific }: Reading, country: string): Formula[] {
    if (!specific) return formulas;
    const closeness = ({ home }: Formula): number => kitchen.closeness(home, country);
    const closest = Math.max(...formulas.map(closeness));
    const dishes = formulas.filter((formula) => closest < 0.6 || closeness(formula) === closest);
    return [...new Set(dishes.flatMap(({ dish }) => versions.get(dish) ?? []))];
  }

  function options(readings: Reading[], diets: readonly Diet[], country: string): Option[] {
    const namesADish = readings.some(({ specific, foods }) => specific && foods.length === 0);
    return readings
      .filter(({ foods }) => foods.every((product) => fits(product, diets)))
      .flatMap((reading) => {
        const pantry = stockPantry(kitchen, reading.foods, diets);
        const situation = { kitchen, diets, country, pantry };
        return meant(reading, country)
          .filter((formula) => !namesADish || echoes(formula, reading))
          .flatMap((formula) => optionsFor(situation, formula, reading));
      })
      .sort((a, b) => b.merit - a.merit);
  }

  return (dishName: string, diets: readonly Diet[], request: Request): Outcome => {
    const { country, maxMinutes, servings, exclude } = request;
    const words = wordsOf(dishName);
    // A diet label is a filter, unless it is part of a title.
    const isTitle = indexFor(request.language).spelt.has(words.join(" "));
    const rest = isTitle ? words : takeLabels(kitchen.lexicon, words, request.language).rest;

    for (const readings of readName(kitchen, indexFor, rest, localeOf(request))) {
      const suitable = options(readings, diets, country);
      if (suitable.length === 0) {
        const known = diets.length > 0 && options(readings, [], country).length > 0;
        if (known) return { plans: [], reason: "diet" };
        continue;
      }
      const inTime = suitable.filter(
        ({ plan }) => minutesOf(plan, servings) <= (maxMinutes ?? Infinity),
      );
      if (inTime.length === 0) return { plans: [], reason: "time" };
      const fresh = inTime.filter(({ plan }) => !exclude.includes(sourceRefOf(plan)));
      return { plans: deal(fresh.length > 0 ? fresh : inTime) };
    }
    return { plans: [], reason: "unknown_dish" };
  };
}
