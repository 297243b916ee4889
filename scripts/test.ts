import { run } from "./run";
import { installSystemTools } from "./system-tools";

installSystemTools();
run("npm run cookbook -- build");
run("biome ci");
run("tsc");
run("tsc -p apps/expo");
run("depcruise apps packages");
run("npm run cookbook -- lint");
run("vitest run");
run("npm test -w @finder/expo");
run("npm run build");
run("npm run export:native -w @finder/expo");
run("tsx scripts/check-bundles.ts");
run("playwright test -c e2e");
