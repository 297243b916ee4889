// The phone gets food and dish names, never recipes.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { COOKBOOK_FILE } from "@finder/cookbook";

const EXPORTS = "apps/expo/dist";
const SAMPLE_SIZE = 500;

/** Runs of plain words, which read the same in JSON, in JavaScript and in Hermes bytecode. */
const phrasesIn = (text: string, length: number): string[] =>
  text.match(new RegExp(`[A-Za-z ]{${length},}`, "g")) ?? [];

function sample(phrases: string[]): string[] {
  const step = Math.ceil(phrases.length / SAMPLE_SIZE);
  return phrases.filter((_, at) => at % step === 0);
}

// Hermes stores a string that has any accent in it as UTF-16.
const holds = (bundle: Buffer, phrase: string): boolean =>
  bundle.includes(phrase) || bundle.includes(phrase, "utf16le");

const names = readFileSync("packages/core/generated/names.json", "utf8");
const prose = sample(phrasesIn(readFileSync(COOKBOOK_FILE, "utf8"), 40)).filter(
  (phrase) => !names.includes(phrase),
);
assert(prose.length > 0, "Found no recipe text to look for");

const files = readdirSync(EXPORTS, { recursive: true, encoding: "utf8" });
for (const platform of ["ios", "android"]) {
  const isBundle = new RegExp(`js[\\\\/]${platform}[\\\\/].*\\.(?:hbc|js)$`);
  const bundle = Buffer.concat(
    files.filter((file) => isBundle.test(file)).map((file) => readFileSync(join(EXPORTS, file))),
  );
  assert(
    sample(phrasesIn(names, 20)).some((name) => holds(bundle, name)),
    `Found no ${platform} bundle with readable food names under ${EXPORTS}`,
  );
  const leaked = prose.filter((phrase) => holds(bundle, phrase));
  assert.deepEqual(leaked, [], `The ${platform} bundle holds recipe text`);
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, no recipe text`);
}
