import { breaks, type Food, type Product } from "../foods/food";
import { isKindOf } from "../foods/kind";
import type { Lexicon } from "../foods/lexicon";
import { formsOf, nameOf } from "../foods/name";
import { identify, resolveEntry } from "../foods/resolve";
import { type Mention, scanFoods } from "../foods/scan";
import type { Locale } from "../locale";
import { isUnit } from "../quantities/units";
import type { Diet } from "../schema/diet";
import type { RecipeContent, RecipeIngredient } from "../schema/recipe";
import { fold } from "../text";

/** The products that an ingredient's name stands for. */
function productsNamed(lexicon: Lexicon, name: string, locale: Locale): Product[] {
  const product = identify(lexicon, name, locale);
  const named = product ? [product] : scanFoods(lexicon, name, locale, "name");
  // A name in another language, or misspelt, is no way past a filter.
  return named.length > 0 ? named : [resolveEntry(lexicon, name, locale) ?? []].flat();
}

export type DietCheck = {
  /** The first food in the ingredient list that breaks a diet. */
  listed: Product | undefined;
  /** The first food in a sentence of this recipe that breaks a diet. */
  inText: (text: string) => Product | undefined;
};

/** Whether a recipe may itself be making the food: "turn the crêpes", but never fish sauce. */
const isMadeAtHome = ({ group, contains }: Food): boolean =>
  ["prepared", "breads", "pasta"].includes(group) ||
  (group === "sauces" && !contains.includes("fish") && !contains.includes("gluten"));

const wordsAround = ({ unit, note, noteForms }: RecipeIngredient): string[] =>
  [unit && !isUnit(unit) ? unit : "", note, noteForms?.one, noteForms?.many].flatMap(
    (text) => text || [],
  );

/** Checks a recipe by the foods that it names, whatever flags it declares. */
export function checkDiets(
  lexicon: Lexicon,
  { title, ingredients }: Pick<RecipeContent, "title" | "ingredients">,
  diets: readonly Diet[],
  locale: Locale,
): DietCheck {
  if (diets.length === 0) return { listed: undefined, inText: () => undefined };
  const products = ingredients.flatMap(({ name }) => productsNamed(lexicon, name, locale));

  // Steps say "the pasta" for the gluten-free spaghetti of the list, "the tortillas" for corn ones.
  const meansListed = ({ food, phrase }: Mention, diet: Diet): boolean =>
    products.some(
      (listed) =>
        formsOf(nameOf(listed.food, locale).short).some((form) => fold(form) === phrase) ||
        (breaks({ food: listed.food, labels: [] }, diet) && isKindOf(lexicon, listed.food, food)),
    );
  const meansDish = ({ food }: Mention): boolean =>
    isMadeAtHome(food) &&
    scanFoods(lexicon, title, locale, "name").some((titled) => titled.food === food);
  const inText: DietCheck["inText"] = (text) =>
    scanFoods(lexicon, text, locale, "prose").find((mention) =>
      diets.some(
        (diet) => breaks(mention, diet) && !meansListed(mention, diet) && !meansDish(mention),
      ),
    );

  const listed =
    products.find((product) => diets.some((diet) => breaks(product, diet))) ??
    inText(ingredients.flatMap(wordsAround).join(";"));
  return { listed, inText };
}
