import {
  breaks,
  type Diet,
  type Food,
  isLarge,
  type Language,
  localeOf,
  type Place,
} from "@finder/core";
import type { Situation } from "./planning/choose";
import { chosenFor, type Plan } from "./planning/plan";
import { inFull, scopeOf, withAnyFood } from "./scope";
import { textOf } from "./text/layers";
import { PHRASES } from "./text/phrases";
import { type Mentioned, writeSentence } from "./text/sentence";

/** The diets for which a food of the dish had to be changed, unless its own title says so. */
function adaptedFor({ diets }: Situation, { formula, choices }: Plan): Diet[] {
  const changed = diets.filter((diet) =>
    choices.some(({ asked, slot }) => !slot && breaks({ food: asked, labels: [] }, diet)),
  );
  const vegan = changed.includes("vegan") || formula.diets.includes("vegan");
  return changed.filter(
    (diet) =>
      !formula.diets.includes(diet) &&
      !(vegan && (diet === "vegetarian" || diet === "lactoseFree")),
  );
}

/** A title's number goes by custom, not by amount: "con zucchine", but "con calabacín". */
function isPluralInTitles(food: Food, language: Language): boolean {
  if (food.byWeight && food.group !== "breads") return false;
  if (food.group === "charcuterie" && language !== "en" && language !== "fr") return false;
  if (language !== "es" && language !== "pt") return !isLarge(food);
  return (food.pieceG ?? 0) < 40 || (language === "es" && (food.is ?? food.id) === "potato");
}

/** German steps call most cuts "das Fleisch", which makes no title. */
const specific = ({ name, plural }: Mentioned): Mentioned =>
  name.short.one === "Fleisch"
    ? inFull({ name: { ...name, stem: name.stem ?? "Fleisch" }, plural })
    : { name, plural };

/** The title without its diets. Nothing, when it names a food that the plan lacks. */
export function plainTitle(situation: Situation, plan: Plan, place: Place): string | undefined {
  const scope = withAnyFood({ ...situation, diets: [] }, plan, scopeOf(situation, plan, place, 1));
  function foods(key: string): Mentioned[] {
    const choices = chosenFor(plan.choices, key);
    return scope.foods(key).map(({ name, plural }, at) => {
      const { slot, product } = choices[at] ?? {};
      const byCustom = slot && product && !["meat", "fish"].includes(product.food.group);
      return specific({
        name: slot && name.titled ? { ...name, short: name.titled } : name,
        plural: byCustom ? isPluralInTitles(product.food, place.language) : plural,
      });
    });
  }
  return writeSentence(textOf(plan.formula, localeOf(place)).title, { ...scope, foods });
}

export function writeTitle(situation: Situation, plan: Plan, place: Place): string {
  const title = plainTitle(situation, plan, place);
  if (!title) throw new Error("the title names a food that is left out");
  const versions = adaptedFor(situation, plan).map((diet) => PHRASES[place.language].version[diet]);
  return versions.length > 0 ? `${title} (${versions.join(", ")})` : title;
}
