import { eventSchema } from "@finder/core";
import { Hono } from "hono";
import type { Database } from "../db/client";
import { countEvent } from "../db/events";
import { type NodeEnv, readBody, readInstallId } from "../http/input";

export const eventsRoute = (db: Database): Hono<NodeEnv> =>
  new Hono<NodeEnv>().post("/events", async (c) => {
    // The contract requires the id, but a daily count has no use for it.
    readInstallId(c);
    countEvent(db, (await readBody(c, eventSchema)).name);
    return c.body(null, 204);
  });
