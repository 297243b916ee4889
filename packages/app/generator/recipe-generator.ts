import type { ErrorCode, GenerateRequest } from "@finder/core";

export type GeneratorCall = {
  installId: string;
  /** The same for a request's automatic retry, which the server then does not count. */
  requestId: string;
  body: GenerateRequest;
  signal: AbortSignal;
};

export interface RecipeGenerator {
  /** Whether the device has a connection. It says nothing about the server. */
  isOnline(): Promise<boolean>;
  /** The answer as it came, for the caller to validate. Rejects with a `GeneratorError`. */
  generate(call: GeneratorCall): Promise<unknown>;
}

export class GeneratorError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(code);
    this.code = code;
  }
}

/** For both attempts of one request together. */
export const TIMEOUT_MS = 30_000;
