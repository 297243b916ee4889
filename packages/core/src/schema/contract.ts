import * as z from "zod";
import { dietFlagsSchema, effectiveDiet } from "./diet";
import {
  countrySchema,
  dishNameSchema,
  ingredientsSchema,
  languageSchema,
  maxMinutesSchema,
  servingsSchema,
} from "./input";
import type { RecipeContent } from "./recipe";

export const MAX_EXCLUDED = 100;

const options = {
  servings: servingsSchema,
  diet: dietFlagsSchema.transform(effectiveDiet),
  maxMinutes: maxMinutesSchema.default(null),
  language: languageSchema,
  country: countrySchema,
  exclude: z.array(z.string()).max(MAX_EXCLUDED).default([]),
};

/** The body of `POST /generate`. The field that the mode does not use is ignored. */
export const generateRequestSchema = z.discriminatedUnion("mode", [
  z.object({ mode: z.literal("ingredients"), ingredients: ingredientsSchema, ...options }),
  z.object({ mode: z.literal("dish"), dishName: dishNameSchema, ...options }),
]);
export type GenerateRequest = z.infer<typeof generateRequestSchema>;

export const pantryEntrySchema = z.object({
  input: z.string(),
  food: z.string().nullable(),
  status: z.enum(["usable", "diet", "unknown"]),
});
export type PantryEntry = z.infer<typeof pantryEntrySchema>;

export const emptyReasonSchema = z.enum(["unknown_dish", "no_match", "diet", "time"]);
export type EmptyReason = z.infer<typeof emptyReasonSchema>;

/** What a generator answers. `reason` and `suggestions` come only with no recipes. */
export type Answer<R = RecipeContent> = {
  recipes: R[];
  pantry?: PantryEntry[];
  reason?: EmptyReason;
  suggestions?: string[];
};

export const EVENT_NAMES = [
  "app_opened",
  "search_done",
  "search_failed",
  "recipe_opened",
  "recipe_shared",
  "favorite_added",
  "locale_changed",
] as const;
export type EventName = (typeof EVENT_NAMES)[number];

export const eventSchema = z.object({ name: z.enum(EVENT_NAMES) });
