import { capitalize, type FoodName, type Place } from "@finder/core";
import { agree, jointFeatures, pickForm } from "./agreement";
import { isAnd, listTerms } from "./articles";
import { formatDuration, formatLength, formatTemperature } from "./facts";
import { caseAfter, compound, governsGenitive } from "./german";
import { type Node, parseTemplate, type Reference } from "./template";
import { type Term, termOf } from "./term";

/** A food that a key stands for, and whether there is more than one of it. */
export type Mentioned = { name: FoodName; plural: boolean };

/** What the placeholders of one sentence mean. */
export type Scope = {
  place: Place;
  foods: (key: string) => Mentioned[];
  /** What a guard asks: whether the recipe has a food for the key, or the key holds of it. */
  has: (key: string) => boolean;
  times: [number, number][];
  temps: number[];
  /** The size of the batch against the one that was written; pans grow with its root. */
  batch: number;
  reword: (text: string) => string;
};

const TIME = "{time}";

function termsOf({ keys, number }: Reference, scope: Scope): Term[] {
  const terms: Term[] = [];
  for (const key of keys) {
    for (const { name, plural } of scope.foods(key)) {
      const term = termOf(name.short, number ? number === "pl" : plural);
      if (!terms.some(({ text }) => text === term.text)) terms.push(term);
    }
  }
  return terms;
}

function fact<T>(values: T[], { type, index }: { type: string; index: number }): T {
  const value = values[index];
  if (value === undefined) throw new Error(`the step has no ${type} number ${index + 1}`);
  return value;
}

const panSide = (cm: number, batch: number): number =>
  batch === 1 ? cm : 2 * Math.round((cm * Math.sqrt(batch)) / 2);

function writeNode(nodes: Node[], at: number, scope: Scope, before: string): string | undefined {
  const node = nodes[at] as Node;
  const next = nodes[at + 1];
  const after = next?.type === "text" ? next.text : "";
  const { place } = scope;
  const { language } = place;
  switch (node.type) {
    case "text":
      // A rewording may depend on what follows: Portugal says "durante {time}".
      return next?.type === "time"
        ? scope.reword(node.text + TIME).slice(0, -TIME.length)
        : scope.reword(node.text);
    case "time":
      return formatDuration(fact(scope.times, node), language);
    case "temp":
      return formatTemperature(fact(scope.temps, node), place.country);
    case "length":
      return formatLength([node.cm], place, before, after);
    case "pan":
      return formatLength(
        node.cm.map((cm) => panSide(cm, scope.batch)),
        place,
        before,
        after,
      );
    case "options":
      for (const option of node.options) {
        const text = writeNodes(option, scope, before);
        if (text !== undefined) return text;
      }
      return "";
  }
  if (node.type === "guard") return node.of.keys.some(scope.has) === node.present ? "" : undefined;
  const terms = termsOf(node.of, scope);
  if (terms.length === 0) return undefined;
  switch (node.type) {
    case "agree":
      return scope.reword(agree(node.words, jointFeatures(terms), language));
    case "pick":
      return scope.reword(pickForm(node.forms, jointFeatures(terms), language));
    case "compound":
      return compound(
        node.of.keys.flatMap((key) => scope.foods(key).map(({ name }) => name)),
        node.ending,
      );
    case "foods": {
      const bareCase = language === "de" && !node.article ? caseAfter(before) : "accusative";
      const article = node.article === "vom" && governsGenitive(before) ? "des" : node.article;
      const continues = isAnd(after, language) && nodes[at + 2]?.type === "foods";
      return listTerms(terms, language, article, bareCase, continues);
    }
  }
}

function writeNodes(nodes: Node[], scope: Scope, before: string): string | undefined {
  let text = "";
  for (let at = 0; at < nodes.length; at++) {
    const part = writeNode(nodes, at, scope, before + text);
    if (part === undefined) return undefined;
    text += part;
  }
  return text;
}

/** Fills a template. Nothing, when it names a food that is absent outside brackets. */
export function writePhrase(template: string, scope: Scope): string | undefined {
  const text = writeNodes(parseTemplate(template), scope, "")
    ?.replace(/ +([ ,.])/g, "$1")
    .trim();
  return scope.place.language === "en"
    ? text?.replace(/\ba (?=(?:8|11|18)(?:-inch| cm| ×))/g, "an ")
    : text;
}

/** A phrase with a capital wherever a sentence starts. */
export function writeSentence(template: string, scope: Scope): string | undefined {
  const text = writePhrase(template, scope);
  return (
    text &&
    capitalize(text).replace(
      /[.!?] [a-zà-ÿœ](?<!\b(?:ca|bzw|evtl|ggf|z|B|env|aprox)\. .)/g,
      (start) => start.toUpperCase(),
    )
  );
}
