import { runCli } from "../../src/cli";
import { stubGenerator } from "./stub";

await runCli(() => stubGenerator);
