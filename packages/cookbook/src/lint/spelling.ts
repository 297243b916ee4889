import { createRequire } from "node:module";
import { fold, LANGUAGES, type Language, type Locale, memo, wordsOf } from "@finder/core";
import { agree, allNodes, type Formula, type Node, parseTemplate } from "@finder/engine";
import { getDictionary, mergeSettings, readSettings } from "cspell-lib";
import * as z from "zod";
import type { Compiled } from "../compile/compile";
import { readYaml } from "../compile/files";
import { perLanguage } from "../compile/schemas";
import { tableFile } from "../compile/tables";
import { type Problem, reporter } from "../problems";

const DICTIONARIES: Record<Language, string[]> = {
  en: ["en-gb"],
  es: ["es-es"],
  fr: ["fr-fr"],
  pt: ["pt-br", "pt-pt"],
  de: ["de-de"],
  it: ["it-it"],
};

async function loadDictionary(language: Language): Promise<(word: string) => boolean> {
  const { resolve } = createRequire(import.meta.url);
  const settings = await Promise.all(
    DICTIONARIES[language].map((id) => readSettings(resolve(`@cspell/dict-${id}/cspell-ext.json`))),
  );
  const merged = mergeSettings({}, ...settings);
  const dictionaries = merged.dictionaryDefinitions?.map(({ name }) => name);
  const dictionary = await getDictionary({ ...merged, dictionaries, caseSensitive: true });
  return (word) => dictionary.has(word) || dictionary.has(word.toLowerCase());
}

/** What a node can print besides names and figures: its text, or every form of an agreement. */
function proseOf(node: Node, language: Language): string[] {
  if (node.type === "text") return [node.text];
  if (node.type === "pick") return node.forms;
  if (node.type !== "agree") return [];
  return (["m", "f"] as const).flatMap((gender) =>
    [false, true].map((plural) => agree(node.words, { gender, plural }, language)),
  );
}

/** The words that an author spelt out in a language, apart from titles, which are often foreign. */
function wordsIn({ text }: Formula, language: Language): string[] {
  const own = (Object.keys(text) as Locale[]).filter((locale) => locale.startsWith(language));
  return own
    .flatMap((locale) => {
      const { steps = {}, tips = [], serve = [] } = text[locale] ?? {};
      return [...Object.values(steps), ...tips, ...serve];
    })
    .flatMap((template) =>
      allNodes(
        parseTemplate(template.replace(/\}\p{L}+|\p{L}+\{/gu, (it) => it.replace(/\p{L}/gu, ""))),
      ),
    )
    .flatMap((node) => proseOf(node, language))
    .flatMap((prose) => prose.match(/\p{L}{4,}(?!['\p{L}])/gu) ?? []);
}

/** Checks prose against each language's dictionary, our food and dish names, and `spelling.yaml`. */
export async function lintSpelling({ cookbook, kitchen, fileOf }: Compiled): Promise<Problem[]> {
  const problems: Problem[] = [];
  const accepted = perLanguage(z.string()).parse(readYaml(tableFile("spelling")));
  for (const language of LANGUAGES) {
    const isListed = await loadDictionary(language);
    const names = cookbook.recipes.flatMap((formula) => formula.names[language].flatMap(wordsOf));
    const ours = new Set([
      ...kitchen.lexicon.vocabulary(language),
      ...names,
      ...wordsOf(accepted[language]),
    ]);
    const isKnown = (word: string): boolean => ours.has(fold(word)) || isListed(word);
    // German joins words freely, and no dictionary lists them all.
    const isCompound = (word: string): boolean =>
      [...word].some((_, at) => {
        const [head, tail] = [word.slice(0, at), word.slice(at)];
        const parts = [head.replace(/s$/, ""), head, `${head}en`];
        const isNoun = (part: string): boolean =>
          isKnown(part.replace(/^./, (it) => it.toUpperCase()));
        return head.length >= 3 && tail.length >= 3 && isNoun(tail) && parts.some(isNoun);
      });
    // Spanish joins pronouns to an imperative, which gains an accent: "gírala".
    const hasPronoun = (word: string): boolean =>
      /l[oa]s?$/.test(word) &&
      isKnown(
        word
          .replace(/l[oa]s?$/, "")
          .normalize("NFD")
          .replace(/\u0301/g, "")
          .normalize(),
      );
    const isDerived = { de: isCompound, es: hasPronoun }[language as "de" | "es"];
    const passes = memo((word: string) => isKnown(word) || (isDerived?.(word) ?? false));

    for (const formula of cookbook.recipes) {
      for (const word of wordsIn(formula, language)) {
        if (passes(word)) continue;
        const report = reporter(problems, fileOf.get(formula) as string);
        report(language, `"${word}" is misspelt, or belongs in data/spelling.yaml`);
      }
    }
  }
  return problems;
}
