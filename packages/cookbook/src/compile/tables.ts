import { join } from "node:path";
import { countrySchema, LOCALES } from "@finder/core";
import type { Cookbook } from "@finder/engine";
import * as z from "zod";
import { DATA_DIR, WORDS_FILE } from "../paths";
import { attempt, type Problem, reporter } from "../problems";
import { readYaml, yamlUnder } from "./files";
import { type FillerLists, fillerListsSchema } from "./record-schema";
import { idSchema, localeFields, localizedSchema, perLanguage } from "./schemas";

const text = z.string();
const ids = z.array(idSchema);
const byId = <T extends z.ZodType>(value: T) => z.record(idSchema, value);

const wordsSchema = perLanguage(
  z.strictObject({
    neutral: text,
    homonyms: text,
    inedible: text,
    uncooked: text,
    negations: text,
    vegan: text,
    vegetarian: text,
    glutenFree: text,
    lactoseFree: text,
  }),
);
const cuisineSchema = z.strictObject({
  countries: z.array(countrySchema),
  near: ids,
  palette: idSchema,
  starters: ids,
});

export const tableFile = (name: string): string => join(DATA_DIR, `${name}.yaml`);

export type Tables = Omit<Cookbook, "foods" | "recipes">;

/** Reads the lists that recipes and lookups share. One that is broken is reported and left empty. */
export function compileTables(problems: Problem[]): { tables: Tables; fillerLists: FillerLists } {
  const read = <T>(file: string, schema: z.ZodType<T>): T =>
    attempt(reporter(problems, file), "", () => schema.parse(readYaml(file))) ?? ({} as T);
  const tables = {
    words: read(WORDS_FILE, wordsSchema),
    preps: read(tableFile("preps"), byId(localizedSchema)),
    prepWording: read(
      tableFile("prep-wording"),
      byId(z.array(z.strictObject({ for: ids, ...localeFields(text, false) }))),
    ),
    sharedSteps: read(tableFile("steps"), byId(localizedSchema)),
    families: read(tableFile("families"), byId(perLanguage(text))),
    searchWords: read(
      tableFile("search-words"),
      perLanguage(z.strictObject({ filler: text, joiners: text })),
    ),
    wording: read(tableFile("wording"), z.partialRecord(z.enum(LOCALES), z.record(text, text))),
    cuisines: read(tableFile("cuisines"), byId(cuisineSchema)),
    palettes: read(tableFile("palettes"), byId(z.strictObject({ signature: ids, foods: ids }))),
  };
  const lists = yamlUnder(join(DATA_DIR, "fillers")).map((file) => read(file, fillerListsSchema));
  return { tables, fillerLists: Object.assign({}, ...lists) };
}
