import { basename, resolve } from "node:path";
import { parseArgs } from "node:util";
import {
  activeDiets,
  type GenerateRequest,
  generateRequestSchema,
  type Locale,
  NO_DIET,
  splitEntries,
} from "@finder/core";
import { createGenerator, writeRecipe } from "@finder/engine";
import { build } from "./build";
import { type Compiled, compile, recipeFiles } from "./compile/compile";
import { lintEverything } from "./lint/everything";
import { lint } from "./lint/lint";
import { usualCases } from "./lint/plans";
import { TECHNIQUES_DIR } from "./paths";
import { placeOf } from "./places";
import { printRecipe } from "./print";
import { describe, type Problem } from "./problems";

const USAGE = `npm run cookbook -- COMMAND
  build             compile the cookbook
  lint [PATH...]    check everything, or these files and folders (without spelling)
  show ID...        print dishes or techniques with their variants
  name NAME...      answer each dish name
  pantry LIST...    answer each list of ingredients
Options for the last three: --in es-MX,de  --servings 4  --diet vegan,glutenFree  --minutes 30
  --titles  print titles only      --techniques  leave the dishes out`;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    in: { type: "string", default: "en" },
    servings: { type: "string", default: "4" },
    diet: { type: "string", default: "" },
    minutes: { type: "string" },
    titles: { type: "boolean" },
    techniques: { type: "boolean" },
  },
});
const [command, ...args] = positionals;

function finish(problems: Problem[], success: string): void {
  const lines = describe(problems);
  console.log(lines.length > 0 ? `${lines.join("\n")}\n${lines.length} problems` : success);
  if (lines.length > 0) process.exitCode = 1;
}

const requestsFor = (input: object): GenerateRequest[] =>
  options.in.split(",").map((locale) =>
    generateRequestSchema.parse({
      ...input,
      ...placeOf(locale as Locale),
      servings: Number(options.servings),
      maxMinutes: options.minutes ? Number(options.minutes) : null,
      diet: {
        ...NO_DIET,
        ...Object.fromEntries(options.diet.split(",").map((name) => [name, true])),
      },
    }),
  );

function lintPaths(): { compiled: Compiled; problems: Problem[] } {
  const paths = args.map((path) => resolve(path));
  const isAsked = (file: string): boolean =>
    paths.some((path) => file === path || file.startsWith(`${path}/`));
  const compiled = compile(recipeFiles().filter(isAsked));
  return { compiled, problems: lint(compiled).filter(({ file }) => isAsked(file)) };
}

async function check(): Promise<void> {
  const { compiled, problems } = args.length > 0 ? lintPaths() : await lintEverything();
  const { foods, recipes } = compiled.cookbook;
  const count = (kind: string): number =>
    recipes.filter((it) => it.kind === kind && !it.variant).length;
  finish(
    problems,
    `No problems in ${foods.length} foods, ${count("dish")} dishes and ${count("technique")} techniques`,
  );
}

function show(): void {
  const files = recipeFiles().filter((file) => args.includes(basename(file, ".yaml")));
  const { kitchen, cookbook, problems } = compile(files);
  for (const formula of cookbook.recipes) {
    for (const request of requestsFor({ mode: "dish", dishName: formula.id })) {
      const [first] = usualCases(kitchen, formula, activeDiets(request.diet), request.country);
      const recipe = first && writeRecipe(first.situation, first.plan, request, request.servings);
      if (recipe) console.log(printRecipe(kitchen.lexicon, recipe));
    }
  }
  finish(
    problems.filter(({ file }) => files.includes(file)),
    files.length > 0 ? "" : "No such dish or technique",
  );
}

function answer(toInput: (text: string) => object): void {
  const files = recipeFiles().filter(
    (file) => !options.techniques || file.startsWith(TECHNIQUES_DIR),
  );
  const generator = createGenerator(compile(files).cookbook);
  for (const text of args) {
    for (const request of requestsFor(toInput(text))) {
      const { recipes, reason, suggestions, pantry = [] } = generator.answer(request);
      const unused = pantry
        .filter(({ status }) => status !== "usable")
        .map(({ input, status }) => `${input} (${status})`);
      const outcome = reason
        ? `${reason}; try ${suggestions?.join(", ")}`
        : recipes.map(({ title }) => title).join(" | ");
      console.log(`== ${text} > ${[outcome, ...unused].join("; ")}`);
      if (!options.titles)
        for (const recipe of recipes) console.log(printRecipe(generator.lexicon, recipe));
    }
  }
}

const COMMANDS: Record<string, () => void | Promise<void>> = {
  build: () => finish(build(), "Built the cookbook"),
  lint: check,
  show,
  name: () => answer((dishName) => ({ mode: "dish", dishName })),
  pantry: () => answer((list) => ({ mode: "ingredients", ingredients: splitEntries(list) })),
};

const run = COMMANDS[command ?? ""];
if (run) await run();
else {
  console.error(USAGE);
  process.exitCode = 2;
}
