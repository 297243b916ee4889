import { once } from "node:events";
import { createServer } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { createApp } from "./app";
import { openDatabase } from "./db/client";
import type { Generate, Generator } from "./generator";
import { openRedisStore } from "./limit/redis-store";
import { openSqliteStore } from "./limit/sqlite-store";
import { kindOf } from "./log";
import { createModelClient } from "./model/client";
import { withModel } from "./model/fallback";
import { SettingError, type Settings } from "./settings";

const RECEIVE_MS = 10_000;
const SILENCE_MS = 30_000;
const SHUTDOWN_GRACE_MS = 5000;

export type RunningServer = { url: string; close: () => Promise<void> };

export async function startServer(
  settings: Settings,
  generator: Generator,
  webRoot?: string,
): Promise<RunningServer> {
  const { PORT, HOST, DATA_DIR, REDIS_URL, MODEL_URL, MODEL_NAME, MODEL_API_KEY } = settings;
  const db = openDatabase(DATA_DIR);
  const store = REDIS_URL ? await openRedisStore(REDIS_URL) : openSqliteStore(db);
  const closeStores = (): void => {
    store.close();
    db.$client.close();
  };
  const generate: Generate =
    MODEL_URL && MODEL_NAME
      ? withModel(generator, createModelClient(MODEL_URL, MODEL_NAME, MODEL_API_KEY))
      : (request) => generator.answer(request);

  const app = createApp({ generate, counters: store.counters, db, webRoot });
  const server = createServer(
    { requestTimeout: RECEIVE_MS, connectionsCheckingInterval: 1000 },
    getRequestListener(app.fetch),
  ).setTimeout(SILENCE_MS);
  await once(server.listen(PORT, HOST), "listening").catch((error: unknown) => {
    closeStores();
    throw new SettingError(`HOST or PORT: cannot listen there (${kindOf(error)})`);
  });

  return {
    url: `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      // Requests in flight may finish, but their connections are not kept for another.
      server.keepAliveTimeout = 1;
      const cutOff = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await once(server.close(), "close");
      clearTimeout(cutOff);
      closeStores();
    },
  };
}
