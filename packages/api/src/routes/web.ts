import { extname } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono, type MiddlewareHandler } from "hono";
import { compress } from "hono/compress";
import { etag } from "hono/etag";

// Expo puts a hash of the content in the name of every file in these folders.
const HASHED = /^\/(?:_expo\/static|assets)\//;

const revalidate = etag({ weak: true });

const cache: MiddlewareHandler = async (c, next) => {
  const hashed = HASHED.test(c.req.path);
  await (hashed ? next() : revalidate(c, next));
  if (c.res.status >= 400) return;
  c.header("Cache-Control", hashed ? "public, max-age=31536000, immutable" : "no-cache");
};

/** The app's web build. A path that names no file is one of the app's own routes. */
export function webRoute(root: string): Hono {
  const page = serveStatic({ root, path: "index.html" });
  return new Hono().get("*", compress(), cache, serveStatic({ root }), (c, next) =>
    extname(c.req.path) || HASHED.test(c.req.path) ? next() : page(c, next),
  );
}
