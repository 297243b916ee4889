import type { Context } from "hono";
import { logFailure } from "../log";

const STATUS = {
  invalid_request: 400,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  server: 500,
} as const;

/** A refusal that the caller is told about. */
export class ApiError extends Error {
  constructor(
    readonly code: keyof typeof STATUS,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function respondToError(error: Error, c: Context): Response {
  if (error instanceof ApiError) {
    return c.json({ error: error.code, message: error.message }, STATUS[error.code], error.headers);
  }
  logFailure("request failed", error);
  return respondToError(new ApiError("server", "The server could not answer"), c);
}
