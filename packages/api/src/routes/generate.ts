import { randomUUID } from "node:crypto";
import { type Answer, generateRequestSchema, type Recipe } from "@finder/core";
import { Hono } from "hono";
import type { RateLimiterAbstract } from "rate-limiter-flexible";
import type { Generate } from "../generator";
import { ApiError } from "../http/errors";
import { type NodeEnv, readBody, readInstallId, readRequestId, readUtcOffset } from "../http/input";
import { admit } from "../limit/daily-limit";

export const generateRoute = (generate: Generate, counters: RateLimiterAbstract): Hono<NodeEnv> =>
  new Hono<NodeEnv>().post("/generate", async (c) => {
    const installId = readInstallId(c);
    const requestId = readRequestId(c);
    const utcOffset = readUtcOffset(c);
    const request = await readBody(c, generateRequestSchema);

    const admission = await admit(counters, { installId, requestId, utcOffset });
    if (!admission.allowed) {
      throw new ApiError("rate_limited", "Daily limit reached, try tomorrow", {
        "Retry-After": String(admission.retryAfterSeconds),
      });
    }

    const caller = { connection: c.env.outgoing, elapsedMs: admission.elapsedMs };
    const answer = await generate(request, caller);
    const createdAt = new Date().toISOString();
    const recipes = answer.recipes.map((recipe) => ({
      ...recipe,
      id: randomUUID(),
      requestId,
      createdAt,
    }));
    return c.json({ ...answer, recipes } satisfies Answer<Recipe>);
  });
