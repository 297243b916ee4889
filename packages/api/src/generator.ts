import type { Writable } from "node:stream";
import type { Answer, GenerateRequest, Lexicon } from "@finder/core";

/** The first generator, which the engine makes from a cookbook. */
export type Generator = { lexicon: Lexicon; answer(request: GenerateRequest): Answer };

/** Whoever waits for an answer: `connection` closes when they leave. */
export type Caller = { connection: Writable; elapsedMs: number };

export type Generate = (request: GenerateRequest, caller: Caller) => Answer | Promise<Answer>;
