import { breaks, type Product } from "../foods/food";
import type { Lexicon } from "../foods/lexicon";
import { identify } from "../foods/resolve";
import { scanFoods } from "../foods/scan";
import type { Locale } from "../locale";
import type { Diet } from "../schema/diet";
import type { RecipeIngredient } from "../schema/recipe";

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

/** Checks a recipe by the foods that it names, whatever flags it declares. */
export function checkDiets(
  lexicon: Lexicon,
  ingredients: readonly RecipeIngredient[],
  diets: readonly Diet[],
  locale: Locale,
): DietCheck {
  if (diets.length === 0) return { listed: undefined, inText: () => undefined };
  const products = ingredients.flatMap(({ name }) => productsNamed(lexicon, name, locale));

  // Steps say "the pasta" for the gluten-free spaghetti of the list.
  const isListedVersion = ({ food }: Product, diet: Diet): boolean =>
    products.some(
      (listed) =>
        listed.food.id === food.twin?.[diet] ||
        (breaks({ food: listed.food, labels: [] }, diet) && isKindOf(listed, food.id)),
    );
  const isKindOf = ({ food }: Product, id: string): boolean => {
    const parent = lexicon.food(food.is ?? "");
    const covered = lexicon.food(id)?.covers?.includes(food.id) ?? false;
    return food.id === id || covered || (!!parent && isKindOf({ food: parent, labels: [] }, id));
  };
  const inText = (text: string): Product | undefined =>
    scanFoods(lexicon, text, locale, "prose").find((mention) =>
      diets.some((diet) => breaks(mention, diet) && !isListedVersion(mention, diet)),
    );

  const listed =
    products.find((product) => diets.some((diet) => breaks(product, diet))) ??
    inText(ingredients.map(({ note }) => note ?? "").join(";"));
  return { listed, inText };
}
