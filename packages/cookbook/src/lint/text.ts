import { forLocale, LANGUAGES, type Locale } from "@finder/core";
import {
  allNodes,
  type Formula,
  type Kitchen,
  keysOf,
  type Node,
  parseTemplate,
  type Step,
  textOf,
} from "@finder/engine";
import { attempt, type Report } from "../problems";

const keysIn = (nodes: Node[], step?: Step): string[] =>
  nodes
    .flatMap((node) => ("of" in node ? node.of.keys : []))
    .map((key) => (key === "x" ? (step?.subject ?? key) : key));

/** The facts that a step prints, which must be the same in every language. */
const factsIn = (nodes: Node[]): string[] =>
  nodes.flatMap((node) => {
    if (node.type === "time" || node.type === "temp")
      return `{${node.type}${node.index ? node.index + 1 : ""}}`;
    return node.type === "length" || node.type === "pan" ? `{${node.cm} cm}` : [];
  });

function readTemplate(template: string, field: string, report: Report): Node[] {
  const nodes = allNodes(attempt(report, field, () => parseTemplate(template)) ?? []);
  const literal = nodes.map((node) => (node.type === "text" ? node.text : " ")).join("");
  if (!field.endsWith("title") && /\d|°/.test(literal)) {
    report(field, "holds a figure; use {time}, {temp}, {2 cm} or words such as half");
  }
  return nodes;
}

function lintSteps(kitchen: Kitchen, formula: Formula, locale: Locale, report: Report): void {
  const { steps } = textOf(formula, locale);
  const english = textOf(formula, "en").steps;
  const shared = (id: string, key: Locale) =>
    forLocale(kitchen.cookbook.sharedSteps[id] ?? {}, key);
  const known = [
    ...keysOf(formula),
    ...formula.slots.flatMap((slot) => slot.fillers.map(({ key }) => key)),
  ];
  const used = new Set<string>();

  for (const step of formula.steps) {
    const field = `${locale}.${step.id}`;
    const template = steps[step.id] ?? shared(step.id, locale);
    if (template === undefined) {
      report(field, "is missing");
      continue;
    }
    const nodes = readTemplate(template, field, report);
    for (const key of keysIn(nodes, step)) {
      used.add(key);
      if (!known.includes(key)) report(field, `{${key}} is no item`);
    }
    const model = english[step.id] ?? shared(step.id, "en") ?? "";
    const modelNodes = readTemplate(model, `en.${step.id}`, report);
    const named = (list: Node[]): Set<string> =>
      new Set([
        ...keysIn(
          list.filter(({ type }) => type === "foods"),
          step,
        ),
        ...factsIn(list),
      ]);
    const [ours, theirs] = [named(nodes), named(modelNodes)];
    // A language may name a food again where English says "it", so only omissions count.
    const lacks = [...theirs].filter((part) => !ours.has(part) && !used.has(part));
    const adds = factsIn(nodes).filter((part) => !theirs.has(part));
    if (lacks.length > 0) report(field, `lacks ${lacks.join(", ")}, which English has`);
    if (adds.length > 0) report(field, `has ${adds.join(", ")}, which English lacks`);
  }

  const unused = [
    ...formula.items.filter(({ key }) => !used.has(key)),
    ...formula.slots.filter(
      ({ key, fillers }) => !used.has(key) && !fillers.every(({ tag }) => used.has(tag ?? "")),
    ),
  ];
  if (unused.length > 0)
    report(locale, `no step uses {${unused.map(({ key }) => key).join("}, {")}}`);
  for (const id of Object.keys(steps)) {
    if (!formula.steps.some((step) => step.id === id)) report(`${locale}.${id}`, "is not in steps");
  }
}

function lintExtras(kitchen: Kitchen, formula: Formula, locale: Locale, report: Report): void {
  const { title, tips, serve } = textOf(formula, locale);
  const english = textOf(formula, "en");
  if (!title) report(`${locale}.title`, "is missing");
  if (tips.length !== english.tips.length || serve.length !== english.serve.length) {
    report(locale, "has not as many tips and serving ideas as English");
  }
  for (const [name, templates] of Object.entries({ title: [title ?? ""], tips, serve })) {
    const field = `${locale}.${name}`;
    const nodes = templates.flatMap((template) => readTemplate(template, field, report));
    const unknown = keysIn(nodes).find(
      (key) => !keysOf(formula).includes(key) && !kitchen.lexicon.food(key),
    );
    if (unknown) report(field, `{${unknown}} is no item or food`);
    if (nodes.some(({ type }) => type === "time" || type === "temp")) {
      report(field, "{time} and {temp} belong to steps");
    }
  }
}

/** Checks the sentences as written: complete, well formed, and the same facts in every language. */
export function lintText(kitchen: Kitchen, formula: Formula, report: Report): void {
  for (const locale of new Set([...LANGUAGES, ...(Object.keys(formula.text) as Locale[])])) {
    lintSteps(kitchen, formula, locale, report);
    lintExtras(kitchen, formula, locale, report);
  }
}
