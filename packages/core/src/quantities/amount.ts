import type { Language, Place } from "../locale";
import { memo } from "../memo";

export const twoFigures = (value: number): number =>
  Number.isInteger(value) && (value < 100 || (value < 1000 && value % 10 === 0))
    ? value
    : Number(value.toPrecision(2));

/** The spec's formula. It always starts from the stored amount, so rounding never piles up. */
export const scaleQuantity = (quantity: number, baseServings: number, servings: number): number =>
  // Twelve digits first, or float noise would tip an exact half such as 1.15 the wrong way.
  twoFigures(Number(((quantity * servings) / baseServings).toPrecision(12)) * (1 + 1e-13));

/** French and Portuguese keep the singular below two: "1,5 litre". */
export const takesPlural = (value: number, language: Language): boolean =>
  language === "fr" || language === "pt" ? value >= 2 : value > 1;

const numberFormat = memo(
  (tag: string) => new Intl.NumberFormat(tag, { maximumSignificantDigits: 3, useGrouping: false }),
);

export const formatNumber = (value: number, { language, country }: Place): string =>
  numberFormat(`${language}-${country}`).format(value);

const FRACTIONS: [number, string][] = [
  [1 / 4, "¼"],
  [1 / 3, "⅓"],
  [1 / 2, "½"],
  [2 / 3, "⅔"],
  [3 / 4, "¾"],
];

/** "2½" for a value that a kitchen fraction equals at two figures, the nearest to `exact`. */
export function asFraction(rounded: number, exact = rounded): string | undefined {
  if (Number.isInteger(rounded)) return undefined;
  const whole = Math.floor(rounded);
  const [nearest] = FRACTIONS.filter(([part]) => twoFigures(whole + part) === rounded).sort(
    ([a], [b]) => Math.abs(whole + a - exact) - Math.abs(whole + b - exact),
  );
  return nearest && `${whole || ""}${nearest[1]}`;
}

const LARGER: Record<string, string> = { g: "kg", ml: "l" };
const SMALLER: Record<string, string> = { kg: "g", l: "ml" };

/** 1200 g as 1.2 kg, and 0.3 l as 300 ml. */
export function inHandyUnit(value: number, unit: string | null): [number, string | null] {
  const larger = unit === "g" || unit === "ml" ? LARGER[unit] : undefined;
  const smaller = unit === "kg" || unit === "l" ? SMALLER[unit] : undefined;
  if (larger && value >= 1000) return [twoFigures(value / 1000), larger];
  if (smaller && value < 1) return [twoFigures(value * 1000), smaller];
  return [value, unit];
}
