import { Redis } from "ioredis";
import { RateLimiterRedis } from "rate-limiter-flexible";
import { logFailure } from "../log";
import { COUNTER_OPTIONS, type LimitStore } from "./daily-limit";

const PATIENCE_MS = 1000;
const RECONNECT_MS = 500;

export async function openRedisStore(url: string): Promise<LimitStore> {
  const redis = new Redis(url, {
    lazyConnect: true,
    // While Redis is away a call fails at once. Nothing is queued, or replayed and counted later.
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    commandTimeout: PATIENCE_MS,
    socketTimeout: 2 * PATIENCE_MS,
    connectTimeout: 2 * PATIENCE_MS,
    retryStrategy: () => RECONNECT_MS,
  });

  let outageLogged = false;
  redis.on("ready", () => {
    outageLogged = false;
  });
  redis.on("error", (error) => {
    if (!outageLogged) logFailure("REDIS_URL cannot be used", error);
    outageLogged = true;
  });
  // An outage at the start is like any other: logged above, and retried until it ends.
  await redis.connect().catch(() => undefined);

  return {
    counters: new RateLimiterRedis({ ...COUNTER_OPTIONS, storeClient: redis }),
    close: () => redis.disconnect(),
  };
}
