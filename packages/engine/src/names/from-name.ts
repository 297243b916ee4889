import {
  type Diet,
  fits,
  type GenerateRequest,
  localeOf,
  MAX_RECIPES,
  type Product,
  takeLabels,
  wordsOf,
} from "@finder/core";
import type { Formula } from "../cookbook";
import { append, type Kitchen } from "../kitchen";
import { isSoldIn, type Situation } from "../planning/choose";
import type { Outcome } from "../planning/from-pantry";
import { stockPantry } from "../planning/pantry";
import { chosenFor, minutesOf, type Plan, planItems, sourceRefOf } from "../planning/plan";
import { planTechnique } from "../planning/techniques";
import { allNodes, parseTemplate } from "../text/template";
import { createDishIndex } from "./dish-index";
import { type Reading, readName } from "./read-name";

type Request = Pick<GenerateRequest, "language" | "country" | "maxMinutes" | "exclude">;

/** Whether the named foods are what the recipe is about. A technique must have them in its title. */
function features({ formula, choices }: Plan, foods: Product[], specific: boolean): boolean {
  const titled = (): Plan["choices"] =>
    allNodes(parseTemplate(formula.text.en?.title ?? "")).flatMap((node) =>
      "of" in node ? node.of.keys.flatMap((key) => chosenFor(choices, key)) : [],
    );
  const stars =
    formula.kind === "technique"
      ? titled()
      : choices.filter(({ item }) => specific || item.role === "core");
  return foods.every(({ food }) => stars.some(({ entry }) => entry === food.id));
}

function plansFor(situation: Situation, formula: Formula, reading: Reading): Plan[] {
  const plans =
    formula.kind === "technique"
      ? planTechnique(situation, formula, { maxMinutes: null, shopping: true }).slice(-1)
      : [planItems(situation, formula, true) ?? []].flat();
  return plans.filter((plan) => features(plan, reading.foods, reading.specific));
}

function merit({ kitchen, country }: Situation, plan: Plan, reading: Reading): number {
  const { formula, choices } = plan;
  const { index, head, foods, specific } = reading;
  const unsold = choices.filter(({ product }) => !isSoldIn(product.food, country)).length;
  const adapted = choices.filter(
    ({ product, asked }) => product.food !== asked || product.labels[0],
  );
  const echoes =
    specific ||
    formula.names[index.language].some((name) => index.keyOf(wordsOf(name)).includes(head));
  const askedFor = specific && reading.formulas.includes(formula);
  // "Leek soup" is the technique's plain one; "soup" is best answered with named dishes.
  const kindFits = (formula.kind === "technique") === foods.length > 0;
  return (
    (specific ? 8 : 0) +
    (askedFor && formula.variant ? 1 : 0) +
    (echoes ? 1.5 : 0) +
    (kindFits ? 1 : 0) +
    2 * kitchen.closeness(formula.home, country) +
    (formula.classic ? 0.4 : 0) -
    (formula.variant && !askedFor ? 0.5 : 0) -
    (formula.variant === "abroad" || unsold === 0 ? 0 : 0.6) -
    0.01 * adapted.length
  );
}

/** The best, then its own variants; for a general name, different dishes. */
function deal(ranked: { plan: Plan; reading: Reading }[]): Plan[] {
  const cards: typeof ranked = [];
  for (const option of ranked) {
    const { formula } = option.plan;
    const siblings = cards.filter(({ plan }) => plan.formula.dish === formula.dish);
    const repeats = option.reading.specific
      ? siblings.some(({ plan }) => plan.formula === formula)
      : siblings.length > 0;
    if (!repeats) cards.push(option);
    if (cards.length === MAX_RECIPES) break;
  }
  return cards.map(({ plan }) => plan);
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

  function options(readings: Reading[], diets: readonly Diet[], country: string) {
    return readings
      .filter(({ foods }) => foods.every((product) => fits(product, diets)))
      .flatMap((reading) => {
        const pantry = stockPantry(kitchen, reading.foods, diets);
        const situation = { kitchen, diets, country, pantry };
        return meant(reading, country)
          .flatMap((formula) => plansFor(situation, formula, reading))
          .map((plan) => ({ plan, reading, merit: merit(situation, plan, reading) }));
      })
      .sort((a, b) => b.merit - a.merit);
  }

  /** `diets` gains any that the name itself asks for: "vegan lasagne". */
  return (
    dishName: string,
    asked: readonly Diet[],
    request: Request,
  ): Outcome & { diets: Diet[] } => {
    const { country, maxMinutes, exclude } = request;
    const { labels, rest } = takeLabels(kitchen.lexicon, wordsOf(dishName), request.language);
    const implied: Diet[] = labels.includes("vegan") ? ["vegetarian"] : [];
    const diets = [...new Set([...labels, ...asked, ...implied])];

    for (const readings of readName(kitchen, indexFor, rest, localeOf(request))) {
      const suitable = options(readings, diets, country);
      if (suitable.length === 0) {
        const known = diets.length > 0 && options(readings, [], country).length > 0;
        if (known) return { plans: [], reason: "diet", diets };
        continue;
      }
      const inTime = suitable.filter(({ plan }) => minutesOf(plan) <= (maxMinutes ?? Infinity));
      if (inTime.length === 0) return { plans: [], reason: "time", diets };
      const fresh = inTime.filter(({ plan }) => !exclude.includes(sourceRefOf(plan)));
      return { plans: deal(fresh.length > 0 ? fresh : inTime), diets };
    }
    return { plans: [], reason: "unknown_dish", diets };
  };
}
