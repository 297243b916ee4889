import * as z from "zod";
import type { Lexicon } from "../foods/lexicon";
import { localeOf } from "../locale";
import {
  type Answer,
  emptyReasonSchema,
  type GenerateRequest,
  pantryEntrySchema,
} from "../schema/contract";
import { activeDiets, effectiveDiet, NO_DIET } from "../schema/diet";
import {
  ingredientSchema,
  MAX_RECIPES,
  type RecipeContent,
  recipeContentSchema,
  substitutionSchema,
} from "../schema/recipe";
import { checkDiets } from "./diet-check";
import { isInOtherLanguage } from "./language-check";

/** The valid elements of a list, or none when it is no list. */
const validOf = <T>(element: z.ZodType<T>) =>
  z
    .array(element.nullable().catch(null))
    .transform((list) => list.filter((value): value is T => value !== null))
    .catch([]);

const recipeFields = recipeContentSchema.shape;
const ingredientFields = ingredientSchema.shape;
const sentences = validOf(recipeFields.steps.element);

// The Recipe schema, where a field that fails is dropped instead of failing the whole.
const salvagedRecipe = z.object({
  title: recipeFields.title,
  baseServings: recipeFields.baseServings.nullable().catch(null),
  totalMinutes: recipeFields.totalMinutes.catch(null),
  difficulty: recipeFields.difficulty.catch(null),
  ingredients: validOf(
    ingredientSchema.extend({
      quantity: ingredientFields.quantity.catch(null),
      unit: ingredientFields.unit.catch(null),
      note: ingredientFields.note.catch(null),
      fromPantry: ingredientFields.fromPantry.catch(false),
      noteForms: ingredientFields.noteForms.catch(undefined),
    }),
  ),
  steps: sentences,
  tips: sentences,
  substitutions: validOf(
    substitutionSchema.extend({ note: substitutionSchema.shape.note.catch(null) }),
  ),
  servingIdeas: sentences,
  diet: recipeFields.diet.catch(NO_DIET),
  sourceRef: recipeFields.sourceRef.catch(null),
});

const salvagedAnswer = z
  .object({
    recipes: z.array(z.unknown()).catch([]),
    pantry: z.array(pantryEntrySchema).optional().catch(undefined),
    reason: emptyReasonSchema.optional().catch(undefined),
    suggestions: z.array(z.string()).optional().catch(undefined),
  })
  .catch({ recipes: [] });

/** What a recipe is held to. */
export type Wishes = Pick<
  GenerateRequest,
  "servings" | "diet" | "maxMinutes" | "language" | "country"
>;

/** A well-formed recipe without the extras that break a diet, or nothing if it must not be shown. */
export function holdToWishes(
  lexicon: Lexicon,
  recipe: RecipeContent,
  wishes: Wishes,
): RecipeContent | undefined {
  const { language, maxMinutes } = wishes;
  if (maxMinutes !== null && (recipe.totalMinutes ?? 0) > maxMinutes) return undefined;

  const diets = activeDiets(effectiveDiet(wishes.diet));
  if (diets.some((diet) => !recipe.diet[diet])) return undefined;
  const steps = recipe.steps.join(";");
  if (isInOtherLanguage(steps, language)) return undefined;
  const { listed, inText } = checkDiets(lexicon, recipe, diets, localeOf(wishes));
  if (listed || inText(steps)) return undefined;

  return {
    ...recipe,
    tips: recipe.tips.filter((tip) => !inText(tip)),
    substitutions: recipe.substitutions.filter(
      ({ from, to, note }) => !inText([from, to, note].join(";")),
    ),
    servingIdeas: recipe.servingIdeas.filter((idea) => !inText(idea)),
  };
}

/** A generator's output without its invalid parts, or nothing if it must not be shown. */
export function validateRecipe(
  lexicon: Lexicon,
  output: unknown,
  wishes: Wishes,
): RecipeContent | undefined {
  const recipe = salvagedRecipe.safeParse(output).data;
  if (!recipe?.ingredients.length || !recipe.steps.length) return undefined;
  const { language, country, servings } = wishes;
  const baseServings = recipe.baseServings ?? servings;
  return holdToWishes(lexicon, { ...recipe, baseServings, language, country }, wishes);
}

/** Validates a whole answer of any shape. One that is not an answer at all has no recipes. */
export function validateAnswer(lexicon: Lexicon, output: unknown, wishes: Wishes): Answer {
  const answer = salvagedAnswer.parse(output);
  const recipes = answer.recipes.flatMap((recipe) => validateRecipe(lexicon, recipe, wishes) ?? []);
  return { ...answer, recipes: recipes.slice(0, MAX_RECIPES) };
}
