import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "yaml";

export const readYaml = (file: string): unknown => parse(readFileSync(file, "utf8"));

export const filesUnder = (dir: string): string[] =>
  readdirSync(dir, { recursive: true, encoding: "utf8" })
    .sort()
    .map((name) => join(dir, name));

export const yamlUnder = (dir: string): string[] =>
  filesUnder(dir).filter((file) => file.endsWith(".yaml"));
