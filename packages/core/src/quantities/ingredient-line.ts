import type { Lexicon } from "../foods/lexicon";
import { formOf, formsOf, nameOf } from "../foods/name";
import { identify } from "../foods/resolve";
import { type Language, localeOf, type Place } from "../locale";
import type { RecipeContent, RecipeIngredient } from "../schema/recipe";
import { elidesInFrench } from "../text";
import { asFraction, formatNumber, inHandyUnit, scaleQuantity, takesPlural } from "./amount";
import { isUnit, unitName } from "./units";

/** `text` is the whole line; the parts are for showing the amount in bold. */
export type IngredientLine = { amount: string; name: string; note: string | null; text: string };

const DECIMAL_UNITS = ["g", "kg", "ml", "l"];

// "¼ de cebolla", but "½ cebolla".
const PARTS = ["¼", "⅓", "⅔", "¾"];

/** The word between a unit and its food: "200 g de riz", "2 gousses d'ail". */
function linkTo(name: string, language: Language): string {
  if (language === "fr" && elidesInFrench(name)) return "d'";
  if (language === "it" && name === "aglio") return "d'";
  return { en: "", de: "", es: "de ", pt: "de ", fr: "de ", it: "di " }[language];
}

/** A counted food in the right number. A name that we don't know is never given an invented one. */
function counted(lexicon: Lexicon, name: string, plural: boolean, place: Place): string {
  const locale = localeOf(place);
  const product = identify(lexicon, name, locale);
  if (!product) return name;
  const noun = nameOf(product.food, locale).full;
  const written = formsOf(noun).find((form) => ` ${name} `.includes(` ${form} `));
  return written ? name.replace(written, formOf(noun, plural)) : name;
}

/** An ingredient at the chosen servings, in the recipe's own language and country. */
export function ingredientLine(
  lexicon: Lexicon,
  ingredient: RecipeIngredient,
  recipe: Pick<RecipeContent, "baseServings" | "language" | "country">,
  servings: number,
): IngredientLine {
  const { quantity, noteForms } = ingredient;
  const { baseServings, language } = recipe;
  let { name, note } = ingredient;
  let amount = "";
  if (quantity !== null) {
    const [value, unit] = inHandyUnit(
      scaleQuantity(quantity, baseServings, servings),
      ingredient.unit,
    );
    const plural = takesPlural(value, language);
    const fraction = DECIMAL_UNITS.includes(unit ?? "")
      ? undefined
      : asFraction(value, (quantity * servings) / baseServings);
    amount = fraction ?? formatNumber(value, recipe);
    note = noteForms?.[plural ? "many" : "one"] ?? note;
    const linked = (word: string): string =>
      (PARTS.includes(amount) ? linkTo(word, language) : "") + word;
    if (unit === null) name = linked(counted(lexicon, name, plural, recipe));
    else if (unit === "leaf" && language === "en") name += ` ${unitName(unit, plural, recipe)}`;
    else if (unit === "clove" && name === "Knoblauch")
      name += unitName(unit, plural, recipe).toLowerCase();
    else {
      amount += ` ${linked(unitName(unit, plural, recipe))}`;
      if (isUnit(unit)) name = linkTo(name, language) + name;
    }
  }
  const text = `${amount} ${name}`.trim() + (note ? `, ${note}` : "");
  return { amount, name, note, text };
}
