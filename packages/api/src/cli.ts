import { existsSync } from "node:fs";
import { openDatabase } from "./db/client";
import { listEventCounts } from "./db/events";
import type { Generator } from "./generator";
import { startServer } from "./server";
import { readSettings, SettingError, type Settings } from "./settings";

const HELP = `Usage: ingredient-recipe-finder [events | --help]

Serves the recipe API and the web app on one port.
  events         Print the daily event counts (day, name, count) and exit

Settings come from the environment, and all are optional:
  PORT           Port to listen on (8787)
  HOST           Address to listen on (127.0.0.1)
  DATA_DIR       Folder of the SQLite file (.data)
  REDIS_URL      Share the daily limit between instances
  MODEL_URL      Your OpenAI-compatible server, ending in /v1, for what the cookbook lacks
  MODEL_NAME     The model to ask there
  MODEL_API_KEY  Its key, if it needs one`;

function printEvents({ DATA_DIR }: Settings): void {
  const db = openDatabase(DATA_DIR);
  for (const { day, name, count } of listEventCounts(db)) console.log(`${day}\t${name}\t${count}`);
  db.$client.close();
}

async function serve(settings: Settings, generator: Generator, webRoot?: string): Promise<void> {
  const hasWeb = webRoot !== undefined && existsSync(webRoot);
  const server = await startServer(settings, generator, hasWeb ? webRoot : undefined);
  // The listeners stay, because under npm one Ctrl-C arrives twice.
  const stopped = new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));
  console.log(`Ingredient Recipe Finder is at ${server.url}${hasWeb ? "" : " (API only)"}`);
  await stopped;
  await server.close();
}

export async function runCli(loadGenerator: () => Generator, webRoot?: string): Promise<void> {
  const args = process.argv.slice(2);
  const command = args.join(" ");
  try {
    if (args.includes("--help") || args.includes("-h")) console.log(HELP);
    else if (command === "events") printEvents(readSettings(process.env));
    else if (command === "") await serve(readSettings(process.env), loadGenerator(), webRoot);
    else throw new SettingError(`Unknown argument: ${command}\n\n${HELP}`);
  } catch (error) {
    if (!(error instanceof SettingError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
