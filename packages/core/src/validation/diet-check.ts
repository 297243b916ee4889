import { breaks, type Product } from "../foods/food";
import { isKindOf } from "../foods/kind";
import type { Lexicon } from "../foods/lexicon";
import { formsOf, nameOf } from "../foods/name";
import { identify } from "../foods/resolve";
import { type Mention, scanFoods } from "../foods/scan";
import type { Locale } from "../locale";
import type { Diet } from "../schema/diet";
import type { RecipeContent } from "../schema/recipe";
import { fold } from "../text";

/** The products that an ingredient's name stands for. */
export function productsNamed(lexicon: Lexicon, name: string, locale: Locale): Product[] {
  const product = identify(lexicon, name, locale);
  return product ? [product] : scanFoods(lexicon, name, locale, "name");
}

export type DietCheck = {
  /** The first food in the ingredient list that breaks a diet. */
  listed: Product | undefined;
  /** The first food in a sentence of this recipe that breaks a diet. */
  inText: (text: string) => Product | undefined;
};

// Kinds of food that a recipe may itself be making: "turn the crêpes".
const MADE_AT_HOME = ["prepared", "breads", "pasta", "sauces"];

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
    MADE_AT_HOME.includes(food.group) &&
    scanFoods(lexicon, title, locale, "name").some((titled) => titled.food === food);
  const inText: DietCheck["inText"] = (text) =>
    scanFoods(lexicon, text, locale, "prose").find((mention) =>
      diets.some(
        (diet) => breaks(mention, diet) && !meansListed(mention, diet) && !meansDish(mention),
      ),
    );

  const listed =
    products.find((product) => diets.some((diet) => breaks(product, diet))) ??
    inText(ingredients.map(({ note }) => note ?? "").join(";"));
  return { listed, inText };
}
