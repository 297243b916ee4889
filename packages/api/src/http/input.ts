import type { Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import * as z from "zod";
import { ApiError } from "./errors";

const MAX_BODY_KB = 16;
const MAX_OFFSET_MINUTES = 14 * 60;

export const limitBody = bodyLimit({
  maxSize: MAX_BODY_KB * 1024,
  onError: () => {
    throw new ApiError("too_large", `body: over ${MAX_BODY_KB} KB`);
  },
});

function parse<T>(schema: z.ZodType<T>, value: unknown, name: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError("invalid_request", `${issue?.path.join(".") || name}: ${issue?.message}`);
}

export async function readBody<T>(c: Context, schema: z.ZodType<T>): Promise<T> {
  const body: unknown = await c.req.json().catch(() => {
    throw new ApiError("invalid_request", "body: expected JSON");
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
