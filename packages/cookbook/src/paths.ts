import { fileURLToPath } from "node:url";

const inPackages = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const FOODS_DIR = inPackages("core/foods");
export const WORDS_FILE = inPackages("core/words.yaml");
export const DATA_DIR = inPackages("cookbook/data");
export const DISHES_DIR = inPackages("cookbook/dishes");
export const TECHNIQUES_DIR = inPackages("cookbook/techniques");

export const COOKBOOK_FILE = inPackages("cookbook/generated/cookbook.json");
export const NAMES_FILE = inPackages("core/generated/names.json");

/** Everything that the compiled cookbook depends on. */
export const SOURCE_DIRS = [
  FOODS_DIR,
  DATA_DIR,
  DISHES_DIR,
  TECHNIQUES_DIR,
  inPackages("cookbook/src"),
  inPackages("engine/src"),
];
