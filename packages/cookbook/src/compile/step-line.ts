import type { Duration, Step } from "@finder/engine";

const MINUTES_PER = { s: 1 / 60, "": 1, h: 60 };

function parseDuration(text: string): Duration {
  if (/^[a-z][a-z0-9-]*$/.test(text)) return text;
  const [, from, to = from, unit = ""] = /^([\d.]+)(?:-([\d.]+))?([sh])?$/.exec(text) ?? [];
  if (from === undefined) throw new Error(`"${text}" is no time, temperature or flag`);
  const scale = MINUTES_PER[unit as keyof typeof MINUTES_PER];
  return [Number(from) * scale, Number(to) * scale];
}

/** Reads `[TIME + TIME…][, 180C…][, during][, by-size][, by-load][, of KEY][, if KEY…]`. */
export function parseStep(id: string, line: string): Step {
  const step: Step = { id, times: [], temps: [] };
  for (const part of line.split(",").map((text) => text.trim())) {
    if (part === "") continue;
    if (part === "during") step.during = true;
    else if (part === "by-size") step.bySize = true;
    else if (part === "by-load") step.byLoad = true;
    else if (/^\d+C$/.test(part)) step.temps.push(Number.parseInt(part, 10));
    else if (part.startsWith("of ")) step.subject = part.slice(3);
    else if (part.startsWith("if ")) step.onlyWith = part.slice(3).split(" ");
    else step.times.push(...part.split("+").map((text) => parseDuration(text.trim())));
  }
  return step;
}
