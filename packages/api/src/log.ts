/** An error's class and code. Its message is left out: it may quote a search, an address or a key. */
export function kindOf(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const { code, status } = error as { code?: unknown; status?: unknown };
  return [error.constructor.name, status ?? code].filter(Boolean).join(" ");
}

function originOf(error: unknown): string {
  if (!(error instanceof Error)) return "";
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  // The first frame with a line number: built-ins have none.
  return /\n\s+(at .*:\d+.*)/.exec(frames ?? "")?.[1] ?? "";
}

export function logFailure(what: string, error: unknown): void {
  console.error(`${new Date().toISOString()} ${what}: ${kindOf(error)} ${originOf(error)}`);
}
