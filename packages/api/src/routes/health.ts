import { Hono } from "hono";

export const healthRoute = (): Hono =>
  new Hono().get("/health", (c) => c.json({ status: "ok" }, 200, { "Cache-Control": "no-store" }));
