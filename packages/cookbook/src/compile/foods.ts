import { basename } from "node:path";
import { countrySchema, DIETS, FACTS, type Food } from "@finder/core";
import * as z from "zod";
import { FOODS_DIR } from "../paths";
import { attempt, type Problem, reporter } from "../problems";
import { readYaml, yamlUnder } from "./files";
import { idSchema, localeFields, splitLocales } from "./schemas";

const facts = z.array(z.enum(FACTS));

const foodSchema = z.strictObject({
  contains: facts,
  maybe: facts.optional(),
  soldAs: z.array(z.enum(DIETS)).optional(),
  twin: z.partialRecord(z.enum(DIETS), idSchema).optional(),
  is: idSchema.optional(),
  alike: z.boolean().optional(),
  covers: z.array(idSchema).optional(),
  pieceG: z.number().positive().optional(),
  byWeight: z.boolean().optional(),
  cupG: z.number().positive().optional(),
  safety: z.enum(["done", "boil", "cook"]).optional(),
  sold: z.array(countrySchema).optional(),
  staple: z.boolean().optional(),
  ...localeFields(z.string(), true),
});

/** Reads every food, with the file that each comes from. */
export function compileFoods(problems: Problem[]): { foods: Food[]; fileOf: Map<Food, string> } {
  const byId = new Map<string, Food>();
  const fileOf = new Map<Food, string>();
  for (const file of yamlUnder(FOODS_DIR)) {
    const report = reporter(problems, file);
    const records = attempt(report, "", () =>
      z.record(idSchema, z.unknown()).parse(readYaml(file)),
    );
    for (const [id, record] of Object.entries(records ?? {})) {
      const parsed = attempt(report, id, () => foodSchema.parse(record));
      const earlier = byId.get(id);
      if (earlier) {
        report(id, `is already in ${earlier.group}.yaml`);
        reporter(problems, fileOf.get(earlier) as string)(id, `is also in ${basename(file)}`);
      } else if (parsed) {
        const { localized, rest } = splitLocales(parsed);
        const food = { id, group: basename(file, ".yaml"), ...rest, names: localized };
        byId.set(id, food);
        fileOf.set(food, file);
      }
    }
  }

  // A broken link is reported and cut, so that the other checks can still run.
  for (const [food, file] of fileOf) {
    const exists = (field: string, id: string): boolean => {
      if (!byId.has(id)) reporter(problems, file)(`${food.id}.${field}`, `no food "${id}"`);
      return byId.has(id);
    };
    if (food.is && !exists("is", food.is)) food.is = undefined;
    food.covers &&= food.covers.filter((id) => exists("covers", id));
    if (!Object.values(food.twin ?? {}).every((id) => exists("twin", id))) food.twin = undefined;
  }
  return { foods: [...byId.values()], fileOf };
}
