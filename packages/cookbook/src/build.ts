import { mkdirSync, statSync } from "node:fs";
import { dirname } from "node:path";
import type { BundledNames } from "@finder/core/bundled";
import writeFileAtomic from "write-file-atomic";
import { type Compiled, compile } from "./compile/compile";
import { filesUnder } from "./compile/files";
import { COOKBOOK_FILE, NAMES_FILE, SOURCE_DIRS, WORDS_FILE } from "./paths";
import { describe, type Problem } from "./problems";

const COMMON_FOODS = 200;

function namesFor({ cookbook, titles }: Compiled): BundledNames {
  const uses = new Map<string, number>();
  for (const { items, slots } of cookbook.recipes) {
    for (const { foods } of [...items, ...slots.flatMap(({ fillers }) => fillers)]) {
      for (const id of foods) uses.set(id, (uses.get(id) ?? 0) + 1);
    }
  }
  const cuisines = Object.values(cookbook.cuisines);
  const mostUsed = [...uses].sort(([, a], [, b]) => b - a).slice(0, COMMON_FOODS);
  return {
    foods: cookbook.foods,
    words: cookbook.words,
    dishes: [...titles].flatMap(([{ variant }, names]) => (variant ? [] : [names])),
    common: [
      ...new Set([...cuisines.flatMap(({ starters }) => starters), ...mostUsed.map(([id]) => id)]),
    ],
    starters: cuisines.map(({ countries, starters }) => ({ countries, foods: starters })),
  };
}

/** A reader never sees half a file. */
function writeJson(file: string, value: unknown): void {
  mkdirSync(dirname(file), { recursive: true });
  writeFileAtomic.sync(file, JSON.stringify(value));
}

/** Writes the server's cookbook and the phone's names, leaving out the files with problems. */
export function build(): Problem[] {
  const compiled = compile();
  writeJson(NAMES_FILE, namesFor(compiled));
  writeJson(COOKBOOK_FILE, compiled.cookbook);
  return compiled.problems;
}

const changedAt = (file: string): number => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

export function buildIfStale(): void {
  const built = Math.min(changedAt(COOKBOOK_FILE), changedAt(NAMES_FILE));
  const sources = [WORDS_FILE, ...SOURCE_DIRS, ...SOURCE_DIRS.flatMap(filesUnder)];
  if (sources.every((file) => changedAt(file) < built)) return;
  for (const line of describe(build())) console.error(line);
}
