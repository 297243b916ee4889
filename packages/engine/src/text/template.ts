import { memo } from "@finder/core";

/** A reference to foods: `{el onion+garlic}`, `{lemon.sg}`. */
export type Reference = { keys: string[]; number?: "sg" | "pl" };

export type Node =
  | { type: "text"; text: string }
  | { type: "time" | "temp"; index: number }
  | { type: "length"; cm: number }
  | { type: "pan"; cm: number[] }
  | { type: "foods"; of: Reference; article?: string }
  | { type: "agree"; of: Reference; words: string }
  | { type: "pick"; of: Reference; forms: string[] }
  | { type: "compound"; of: Reference; ending: string }
  | { type: "guard"; of: Reference; present: boolean }
  | { type: "options"; options: Node[][] };

const REFERENCE = "([a-z][a-z0-9-]*(?:\\+[a-z][a-z0-9-]*)*)(?:\\.(sg|pl))?";
const FOODS = new RegExp(`^(?:([\\p{L}]+) |([?!]))?${REFERENCE}(?:([=|~])(.+))?$`, "u");

const parsePlaceholder = memo((token: string): Node => {
  const source = token.slice(1, -1);
  const fact = /^(time|temp)(\d?)$/.exec(source);
  if (fact) return { type: fact[1] as "time" | "temp", index: Number(fact[2] || 1) - 1 };
  const length = /^([\d.]+) (cm|mm)$/.exec(source);
  if (length) return { type: "length", cm: Number(length[1]) / (length[2] === "mm" ? 10 : 1) };
  const pan = /^pan (\d+(?:x\d+)?)$/.exec(source)?.[1];
  if (pan) return { type: "pan", cm: pan.split("x").map(Number) };

  // A placeholder that opens a sentence may be written with a capital.
  const [, article, guard, keys, number, operator, rest = ""] =
    FOODS.exec(source.charAt(0).toLowerCase() + source.slice(1)) ?? [];
  if (!keys || (operator && (article || guard))) throw new Error(`cannot read {${source}}`);
  const of = { keys: keys.split("+"), number: number as Reference["number"] };
  if (guard) return { type: "guard", of, present: guard === "?" };
  if (operator === "=") return { type: "agree", of, words: rest };
  if (operator === "|") return { type: "pick", of, forms: rest.split("|") };
  if (operator === "~") return { type: "compound", of, ending: rest };
  return { type: "foods", of, article };
});

function parse(template: string): Node[] {
  const root: Node[] = [];
  const open: Node[][][] = [];
  for (const token of template.split(/(\{[^{}]*\}|\[|\]|\/\/)/)) {
    const options = open.at(-1);
    const nodes = options?.at(-1) ?? root;
    if (token === "[") {
      const added: Node[][] = [[]];
      nodes.push({ type: "options", options: added });
      open.push(added);
    } else if (token === "]" || token === "//") {
      if (!options) throw new Error(`"${token}" stands outside brackets`);
      if (token === "]") open.pop();
      else options.push([]);
    } else if (token.startsWith("{") && token.endsWith("}")) nodes.push(parsePlaceholder(token));
    else if (/[{}]/.test(token)) throw new Error("a brace is not closed");
    else if (token) nodes.push({ type: "text", text: token });
  }
  if (open.length > 0) throw new Error("a bracket is not closed");
  return root;
}

// Enough for every technique in every language. All the dishes would take tens of megabytes.
const TEMPLATES_KEPT = 12_000;

/** Reads a sentence of the cookbook; docs/cookbook.md gives the syntax. */
export const parseTemplate = memo(parse, TEMPLATES_KEPT);

/** Every node of a template, those inside brackets included. */
export const allNodes = (nodes: Node[]): Node[] =>
  nodes.flatMap((node) => (node.type === "options" ? allNodes(node.options.flat()) : [node]));
