import type { Food, RecipeContent } from "@finder/core";
import type { Choice, Kitchen, Plan } from "@finder/engine";
import type { Report } from "../problems";

const SAFETY: Record<NonNullable<Food["safety"]>, { cue: RegExp; advice: string }> = {
  done: {
    cue: /cooked (?:right |all the way )?through|(?:no|no longer|no trace of) pink|juices run clear|tender|falls?(?:ing)? (?:apart|off|from|away)|(?:shreds|pulls? apart|comes? away)|reach(?:es)? \d+ °|reads \d+ °|\d+ °C (?:in|at) the|crisp/i,
    advice: 'needs a doneness cue such as "cooked through", "no longer pink" or "tender"',
  },
  boil: {
    cue: /boil[^.]{0,40} hard|hard boil|rolling boil|pressure/i,
    advice: 'needs a hard boil: say "boil hard"',
  },
  cook: {
    cue: /boil|simmer|fry|fried|bake|roast|cook|steam|grill|sear|poach|brown|blanch|sauté|heat|toast/i,
    advice: "must be cooked",
  },
};

const RAW_ADVICE = /(?:been|previously) frozen|sushi|sashimi|for eating raw/i;

const GRAMS: Record<string, number> = {
  g: 1,
  kg: 1000,
  ml: 1,
  l: 1000,
  tsp: 5,
  tbsp: 15,
  can: 400,
  slice: 30,
  pinch: 0.4,
};

function gramsOf({ item, asked, share }: Choice): number {
  const each = item.unit === null ? (asked.pieceG ?? 100) : (GRAMS[item.unit] ?? 4);
  return (item.quantity ?? 0) * each * share;
}

const CONDIMENTS = ["sauce", "dip", "dressing", "pickle", "jam", "sweets", "cookie", "snack"];
const WET = /^(?:water|stock|.*-stock|.*milk|canned-tomato|passata|.*-wine|beer|dashi)$/;

// Millilitres of liquid that a gram needs to cook, when it is not boiled in plenty and drained.
const THIRST: Record<string, number> = {
  lentil: 2.5,
  "red-lentil": 2.5,
  "split-pea": 2.5,
  "risotto-rice": 2.8,
  "paella-rice": 2,
  rice: 1.2,
  polenta: 3,
};

function lintRatios(kitchen: Kitchen, { formula, choices }: Plan, report: Report): void {
  const total = (test: (choice: Choice) => boolean): number =>
    choices.filter(test).reduce((sum, choice) => sum + gramsOf(choice), 0);
  const isWet = ({ asked }: Choice): boolean => WET.test(asked.id);
  const all = total(() => true);
  const portion = total((choice) => !isWet(choice)) / formula.serves;
  const least = CONDIMENTS.includes(formula.family) ? 8 : 35;
  if (portion > 850 || all / formula.serves < least) {
    report("items", `a serving would be ${Math.round(portion)} g of food`);
  }
  const salt = total(({ asked }) => asked.id === "salt") * 1.2;
  if (salt > 0.025 * all && !CONDIMENTS.includes(formula.family)) {
    report("items", `salt is ${((100 * salt) / all).toFixed(1)}% of the weight`);
  }
  const measuredWater = choices.some((choice) => isWet(choice) && choice.item.quantity !== null);
  const drained = choices.some(({ asked, item }) => asked.id === "water" && item.quantity === null);
  for (const choice of measuredWater && !drained ? choices : []) {
    const thirst = kitchen
      .lineage(choice.asked.id)
      .map(({ id }) => THIRST[id])
      .find(Boolean);
    const boiledApart = formula.steps.some(({ subject }) => subject === choice.item.key);
    if (thirst && !boiledApart && total(isWet) < thirst * gramsOf(choice)) {
      report(
        `items.${choice.item.key}`,
        `needs ${thirst} ml of liquid a gram, or an unmeasured water item if it is drained`,
      );
    }
  }
}

/** Checks a plan as a cook would, given its English recipe. */
export function lintCooking(
  kitchen: Kitchen,
  plan: Plan,
  english: RecipeContent,
  report: Report,
): void {
  const steps = english.steps.join(" ");
  const prose = [steps, ...english.tips].join(" ");
  for (const { product, item } of plan.choices) {
    const { safety, id, pieceG } = product.food;
    // Fish and fillet of beef may be cured or raw where the recipe says how to make that safe.
    const mayBeRaw = product.food.contains.includes("fish") || id === "beef-fillet";
    const isCured = mayBeRaw && RAW_ADVICE.test(prose);
    if (safety && !isCured && !SAFETY[safety].cue.test(steps))
      report(`items.${item.key}`, `${id} ${SAFETY[safety].advice}`);
    if (
      item.quantity !== null &&
      item.unit === null &&
      !product.food.names.en?.includes("/") &&
      !pieceG
    ) {
      report(`items.${item.key}`, `${id} cannot be counted; give a unit`);
    }
  }
  if (
    plan.choices.some(
      ({ item }) => item.unit === null && item.quantity !== null && item.foods[0] === "garlic",
    )
  ) {
    report("items.garlic", "is counted in cloves");
  }
  if (plan.formula.least > 2 && /per (?:person|serving)/.test(steps)) {
    report("en", 'shapes "per person", though a small order cooks a larger batch; give a size');
  }
  lintRatios(kitchen, plan, report);
}
