import { countrySchema, DIFFICULTIES } from "@finder/core";
import { ROLES } from "@finder/engine";
import * as z from "zod";
import { idSchema, localeFields } from "./schemas";

/** An item's or a step's line. YAML reads `6` as a number and an empty value as null. */
const line = z.union([z.string(), z.number(), z.null()]).transform((value) => String(value ?? ""));
const lines = z.record(idSchema, line);

const oneOrMore = z.union([z.array(z.string()), z.string().transform((text) => [text])]);

const textSchema = z
  .object({
    title: z.string().optional(),
    aka: oneOrMore.optional(),
    tips: oneOrMore.optional(),
    serve: oneOrMore.optional(),
  })
  .catchall(z.string());
export type TextSource = z.infer<typeof textSchema>;

const slotSchema = z.strictObject({
  pick: line.pipe(z.string().regex(/^\d(-\d)?$/, "expected a count or a range such as 1-3")),
  usually: z.int().default(0),
  role: z.enum(ROLES).optional(),
  seasoning: z.boolean().default(false),
  /** Lists of `data/fillers/`, which follow the slot's own fillers. */
  use: z.array(idSchema).default([]),
  from: lines.default({}),
});
export type SlotSource = z.infer<typeof slotSchema>;

const adjustable = {
  difficulty: z.enum(DIFFICULTIES).optional(),
  prep: z.number().optional(),
  least: z.int().optional(),
  home: z.array(countrySchema).optional(),
  aka: z.array(z.string()).default([]),
};

const variantSchema = z.strictObject({
  ...adjustable,
  drop: z.array(idSchema).default([]),
  items: lines.default({}),
  steps: lines.optional(),
  ...localeFields(textSchema, false),
});
export type VariantSource = z.infer<typeof variantSchema>;

export const recordSchema = z.strictObject({
  ...adjustable,
  family: idSchema,
  classic: z.boolean().default(false),
  serves: z.int().min(1).max(24),
  items: lines.default({}),
  slots: z.record(idSchema, slotSchema).default({}),
  component: z.boolean().default(false),
  fewest: z.int().positive().default(2),
  needs: z.array(idSchema).default([]),
  apart: z.array(z.tuple([idSchema, idSchema])).default([]),
  palettes: z.array(idSchema).default([]),
  steps: lines,
  variants: z.record(idSchema, variantSchema).default({}),
  ...localeFields(textSchema, true),
});
export type RecordSource = z.infer<typeof recordSchema>;

export const fillerListsSchema = z.record(idSchema, lines);
export type FillerLists = z.infer<typeof fillerListsSchema>;
