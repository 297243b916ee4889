import * as z from "zod";
import { emptyReasonSchema, pantryEntrySchema } from "./contract";
import { dietFlagsSchema } from "./diet";
import { countrySchema, languageSchema, maxMinutesSchema, servingsSchema } from "./input";

export const preferencesSchema = z.object({
  language: languageSchema,
  country: countrySchema,
  defaultServings: servingsSchema,
  defaultDiet: dietFlagsSchema,
  defaultMaxMinutes: maxMinutesSchema,
  analyticsEnabled: z.boolean(),
  onboarded: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const errorCodeSchema = z.enum(["offline", "timeout", "rate_limited", "invalid_output", "server"]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const searchRequestSchema = z.object({
  id: z.uuid(),
  mode: z.enum(["ingredients", "dish"]),
  ingredients: z.array(z.string()),
  dishName: z.string().nullable(),
  servings: servingsSchema,
  diet: dietFlagsSchema,
  maxMinutes: maxMinutesSchema,
  language: languageSchema,
  country: countrySchema,
  status: z.enum(["pending", "done", "failed"]),
  errorCode: errorCodeSchema.nullable(),
  createdAt: z.iso.datetime(),
  resultIds: z.array(z.uuid()),
  // What Results needs to explain an answer, and to ask for different recipes.
  pantry: z.array(pantryEntrySchema),
  reason: emptyReasonSchema.nullable(),
  suggestions: z.array(z.string()),
  exclude: z.array(z.string()),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

export const favoriteSchema = z.object({ recipeId: z.uuid(), savedAt: z.iso.datetime() });
export type Favorite = z.infer<typeof favoriteSchema>;
