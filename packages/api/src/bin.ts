#!/usr/bin/env node
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { createGenerator } from "@finder/engine";
import { runCli } from "./cli";

// This file runs as dist/server.js. A checkout and an installed package have the same layout.
const fromRoot = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));
const cookbookFile = fromRoot("packages/cookbook/generated/cookbook.json");

await runCli(
  () => createGenerator(JSON.parse(readFileSync(cookbookFile, "utf8"))),
  fromRoot("apps/expo/dist/web"),
);
