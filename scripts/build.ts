import { run } from "./run";

// First, since it compiles the cookbook, whose food and dish names the app bundles.
run("tsx scripts/build-server.ts");
run("npm run export:web -w @finder/expo");
