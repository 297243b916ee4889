import OpenAI from "openai";
import type { Caller } from "../generator";
import { logFailure } from "../log";
import type { Prompt } from "./prompt";

// Shared by a tap's two attempts, and short enough for the answer to arrive in the app's 30 s.
export const MODEL_DEADLINE_MS = 25_000;
export const MAX_MODEL_CALLS = 2;
const MAX_TOKENS = 2000;

class IncompleteReply extends Error {}

/** The model's JSON, or nothing when it is busy, late or failing. Never rejects. */
export type AskModel = (prompt: Prompt, caller: Caller) => Promise<unknown>;

export function createModelClient(baseURL: string, model: string, apiKey?: string): AskModel {
  // Left out, these options would be taken from OPENAI_* variables meant for another service.
  const client = new OpenAI({
    baseURL,
    apiKey: apiKey ?? "unused",
    defaultHeaders: apiKey ? {} : { Authorization: null },
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: "off",
    maxRetries: 0,
    fetchOptions: { redirect: "error" },
  });

  async function complete(prompt: Prompt, signal: AbortSignal): Promise<unknown> {
    const { choices } = await client.chat.completions.create(
      {
        model,
        messages: [
          { role: "system", content: prompt.instructions },
          { role: "user", content: prompt.data },
        ],
        response_format: {
          type: "json_schema",
          json_schema: { name: "recipe", strict: true, schema: prompt.schema },
        },
        // Ollama reads this field and not its successor, max_completion_tokens.
        max_tokens: MAX_TOKENS,
        temperature: 0.4,
      },
      { signal },
    );
    const [choice] = choices;
    // A reply that ran out of tokens comes with status 200.
    if (choice?.finish_reason !== "stop") throw new IncompleteReply();
    return JSON.parse(choice.message.content ?? "");
  }

  let calls = 0;
  return async (prompt, { connection, elapsedMs }) => {
    const remainingMs = MODEL_DEADLINE_MS - elapsedMs;
    if (calls >= MAX_MODEL_CALLS || remainingMs <= 0 || connection.destroyed) return undefined;
    calls++;
    // The client's own timeout stops at the reply's headers; this one covers its body too.
    const call = new AbortController();
    const deadline = setTimeout(() => call.abort(), remainingMs);
    connection.once("close", () => call.abort());
    try {
      return await complete(prompt, call.signal);
    } catch (error) {
      logFailure(call.signal.aborted ? "model call cancelled" : "model call failed", error);
      return undefined;
    } finally {
      clearTimeout(deadline);
      calls--;
    }
  };
}
