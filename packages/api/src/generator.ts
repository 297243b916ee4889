import type { Answer, GenerateRequest, Lexicon } from "@finder/core";

/** The first generator, which the engine makes from a cookbook. */
export type Generator = { lexicon: Lexicon; answer(request: GenerateRequest): Answer };

/** Whoever waits for an answer: `signal` fires when they leave, `elapsedMs` they have waited. */
export type Caller = { signal: AbortSignal; elapsedMs: number };

export type Generate = (request: GenerateRequest, caller: Caller) => Answer | Promise<Answer>;
