import type { Writable } from "node:stream";
import type { Answer, GenerateRequest } from "@finder/core";

export type { Generator } from "@finder/engine";

/** Whoever waits for an answer: `connection` closes when they leave. */
export type Caller = { connection: Writable; elapsedMs: number };

export type Generate = (request: GenerateRequest, caller: Caller) => Answer | Promise<Answer>;
