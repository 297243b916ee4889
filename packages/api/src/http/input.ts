import type { Readable } from "node:stream";
import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";
import * as z from "zod";
import { ApiError } from "./errors";

export type NodeEnv = { Bindings: HttpBindings };

const MAX_BODY_KB = 16;
const MAX_OFFSET_MINUTES = 14 * 60;

function parse<T>(schema: z.ZodType<T>, value: unknown, name: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError("invalid_request", `${issue?.path.join(".") || name}: ${issue?.message}`);
}

// Hono's bodyLimit and json() go through web streams, which cost more than the rest of a request.
async function readJson(incoming: Readable): Promise<unknown> {
  const chunks: Buffer[] = [];
  let size = 0;
  // Destroying the stream would close the socket before the 413 is sent.
  for await (const chunk of incoming.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > MAX_BODY_KB * 1024) throw new ApiError("too_large", `body: over ${MAX_BODY_KB} KB`);
    chunks.push(chunk);
  }
  return JSON.parse(Buffer.concat(chunks).toString());
}

export async function readBody<T>(c: Context<NodeEnv>, schema: z.ZodType<T>): Promise<T> {
  const body = await readJson(c.env.incoming).catch((error: unknown) => {
    throw error instanceof ApiError
      ? error
      : new ApiError("invalid_request", "body: expected JSON");
  });
  return parse(schema, body, "body");
}

const header =
  <T>(name: string, schema: z.ZodType<T>) =>
  (c: Context): T =>
    parse(schema, c.req.header(name), name);

// One case, or a single install could count as many.
const uuid = z.uuid().toLowerCase();

export const readInstallId = header("X-Install-Id", uuid);
export const readRequestId = header("X-Request-Id", uuid.nullable().default(null));
export const readUtcOffset = header(
  "X-Utc-Offset",
  z.coerce.number().int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES).default(0),
);
