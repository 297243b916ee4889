import { buildIfStale } from "@finder/cookbook";
import { bundle } from "./bundle";

buildIfStale();
bundle("packages/api/src/bin.ts", "dist/server.js");
