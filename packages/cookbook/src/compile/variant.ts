import { LANGUAGES, LOCALES } from "@finder/core";
import type { RecordSource, TextSource, VariantSource } from "./record-schema";
import { splitLocales } from "./schemas";

/** New items take the place of the first dropped one, so that the list keeps its order. */
function mergeItems(base: Record<string, string>, { drop, items }: VariantSource) {
  const unknown = drop.find((key) => !(key in base));
  if (unknown) throw new Error(`cannot drop "${unknown}", which is no item`);
  const added = Object.entries(items).filter(([key]) => !(key in base));
  const merged = Object.entries(base).flatMap(([key, line]) =>
    drop.includes(key) ? added.splice(0) : [[key, items[key] ?? line]],
  );
  return Object.fromEntries([...merged, ...added]);
}

/** A variant as a record of its own. */
export function applyVariant(base: RecordSource, variant: VariantSource): RecordSource {
  const untitled = LANGUAGES.filter((language) => !variant[language]?.title);
  if (untitled.length > 0) throw new Error(`needs its own title in ${untitled.join(", ")}`);
  const { drop: _drop, steps = base.steps, ...facts } = splitLocales(variant).rest;
  const texts = LOCALES.flatMap((locale) => {
    // A region's wording of the base must not win over what the variant rewrote.
    const rewritten = Object.keys(variant[locale.slice(0, 2) as "en"] ?? {});
    const inherited = Object.entries(base[locale] ?? {}).filter(
      ([field]) =>
        field !== "aka" && !rewritten.includes(field) && (field in steps || !(field in base.steps)),
    );
    const text = { ...Object.fromEntries(inherited), ...variant[locale] } as TextSource;
    return Object.keys(text).length > 0 ? [[locale, text]] : [];
  });
  return {
    ...splitLocales(base).rest,
    ...facts,
    steps,
    items: mergeItems(base.items, variant),
    ...Object.fromEntries(texts),
  };
}
