import * as z from "zod";
import { dietFlagsSchema } from "./diet";
import { countrySchema, languageSchema, servingsSchema } from "./input";

export const MAX_RECIPES = 3;

/** Starts the `sourceRef` of a recipe that an operator's model wrote. */
export const MODEL_SOURCE = "model:";

const text = z.string().trim().min(1);

export const ingredientSchema = z.object({
  name: text,
  quantity: z.number().min(0.0001).max(100_000).nullable(),
  unit: text.nullable(),
  note: text.nullable(),
  fromPantry: z.boolean(),
  /** For a counted food whose note agrees with its number: "picada", "picadas". */
  noteForms: z.object({ one: text, many: text }).optional(),
});
export type RecipeIngredient = z.infer<typeof ingredientSchema>;

export const substitutionSchema = z.object({ from: text, to: text, note: text.nullable() });
export type Substitution = z.infer<typeof substitutionSchema>;

export const DIFFICULTIES = ["easy", "medium", "hard"] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** A recipe before it is given an identity. */
export const recipeContentSchema = z.object({
  title: text,
  baseServings: servingsSchema,
  totalMinutes: z.int().positive().nullable(),
  difficulty: z.enum(DIFFICULTIES).nullable(),
  ingredients: z.array(ingredientSchema).min(1),
  steps: z.array(text).min(1),
  tips: z.array(text),
  substitutions: z.array(substitutionSchema),
  servingIdeas: z.array(text),
  diet: dietFlagsSchema,
  language: languageSchema,
  country: countrySchema,
  sourceRef: text.nullable(),
});
export type RecipeContent = z.infer<typeof recipeContentSchema>;

export const recipeSchema = recipeContentSchema.extend({
  id: z.uuid(),
  requestId: z.uuid().nullable(),
  createdAt: z.iso.datetime(),
});
export type Recipe = z.infer<typeof recipeSchema>;
