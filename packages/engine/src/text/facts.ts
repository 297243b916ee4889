import {
  asFraction,
  formatNumber,
  type Language,
  type Place,
  takesPlural,
  twoFigures,
  usesImperial,
} from "@finder/core";
import { joinList } from "./articles";

type Word = "second" | "minute" | "hour" | "day" | "inch";

const WORDS: Record<Language, Record<Word, string>> = {
  en: {
    second: "second/seconds",
    minute: "minute/minutes",
    hour: "hour/hours",
    day: "day/days",
    inch: "inch/inches",
  },
  es: {
    second: "segundo/segundos",
    minute: "minuto/minutos",
    hour: "hora/horas",
    day: "día/días",
    inch: "pulgada/pulgadas",
  },
  fr: {
    second: "seconde/secondes",
    minute: "minute/minutes",
    hour: "heure/heures",
    day: "jour/jours",
    inch: "pouce/pouces",
  },
  pt: {
    second: "segundo/segundos",
    minute: "minuto/minutos",
    hour: "hora/horas",
    day: "dia/dias",
    inch: "polegada/polegadas",
  },
  de: {
    second: "Sekunde/Sekunden",
    minute: "Minute/Minuten",
    hour: "Stunde/Stunden",
    day: "Tag/Tage",
    inch: "Zoll/Zoll",
  },
  it: {
    second: "secondo/secondi",
    minute: "minuto/minuti",
    hour: "ora/ore",
    day: "giorno/giorni",
    inch: "pollice/pollici",
  },
};

const word = (name: Word, value: number, language: Language): string =>
  WORDS[language][name].split("/")[takesPlural(value, language) ? 1 : 0] as string;

const figure = (value: number): string =>
  (value < 10 ? asFraction(twoFigures(value), value) : undefined) ?? String(Math.round(value));

const DAY = 24 * 60;

function inUnit(range: number[], unit: Word, scale: number, language: Language): string {
  const figures = range.map((minutes) => figure(minutes * scale));
  return `${figures.join("–")} ${word(unit, (range.at(-1) ?? 0) * scale, language)}`;
}

/** "1 h 30" in French, and "1 hora y 30 minutos" in the others. */
function onTheClock(minutes: number, language: Language): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (language === "fr") return rest ? `${hours} h ${String(rest).padStart(2, "0")}` : `${hours} h`;
  const parts = [inUnit([hours], "hour", 1, language)];
  if (rest) parts.push(inUnit([rest], "minute", 1, language));
  return ["en", "de"].includes(language) ? parts.join(" ") : joinList(parts, language);
}

export function formatDuration([from, to]: [number, number], language: Language): string {
  const range = from === to ? [to] : [from, to];
  const allFill = (unit: number): boolean => range.every((minutes) => minutes % unit === 0);
  if (from < 1) return inUnit(range, "second", 60, language);
  if (from >= 2 * DAY && allFill(DAY)) return inUnit(range, "day", 1 / DAY, language);
  if (allFill(60)) return inUnit(range, "hour", 1 / 60, language);
  if (from < 60 || to < 90) return inUnit(range, "minute", 1, language);
  // English and German write "1½ hours". The others do so only to keep a range short.
  const takesFractions = ["en", "de"].includes(language) || (from < to && language !== "fr");
  if (takesFractions && allFill(15)) return inUnit(range, "hour", 1 / 60, language);
  if (from < to && language !== "fr") return inUnit(range, "minute", 1, language);
  return range.map((minutes) => onTheClock(minutes, language)).join(" à ");
}

/** Ovens and frying oil go by the dial's steps of 25 °F; lower readings are a thermometer's. */
function fahrenheit(celsius: number): number {
  const step = celsius >= 125 ? 25 : 5;
  return Math.round((celsius * 1.8 + 32) / step) * step;
}

export function formatTemperature(celsius: number, country: string): string {
  const imperial = `${fahrenheit(celsius)} °F`;
  if (usesImperial(country)) return imperial;
  return country === "CA" ? `${celsius} °C (${imperial})` : `${celsius} °C`;
}

function inches(cm: number): number {
  const exact = cm / 2.54;
  if (exact < 0.19) return exact < 0.09 ? 1 / 16 : 1 / 8;
  const step = exact < 1 ? 0.25 : exact < 3 ? 0.5 : 1;
  return Math.round(exact / step) * step;
}

const inchFigure = (value: number): string =>
  value < 0.25 ? (value < 0.1 ? "1/16" : "⅛") : figure(value);

// After these, English says "2 inches thick"; before a noun, "2-inch pieces".
const NOT_A_NOUN =
  /^(?:$|[^ ]| (?:thick|thin|wide|long|deep|high|tall|apart|across|of|from|in|and|or|above|below|under|beneath|beyond|larger|wider|clear|off|per|so|then|each|square|round\b(?! )|between|to|on|at|up|over|all|around|short|by|with|free)\b)/;

/** A length, or the two sides of a pan, between the texts `before` and `after`. */
export function formatLength(sides: number[], place: Place, before: string, after: string): string {
  const longest = Math.max(...sides);
  if (!usesImperial(place.country)) {
    const [scale, unit] = longest < 1 ? [10, "mm"] : [1, "cm"];
    return `${sides.map((cm) => formatNumber(cm * scale, place)).join(" × ")} ${unit}`;
  }
  const size = sides.map((cm) => inchFigure(inches(cm))).join(" × ");
  const isAdjective = /\ban? $/.test(before) || !NOT_A_NOUN.test(after);
  if (place.language === "en" && isAdjective) return `${size}-inch`;
  return `${size} ${word("inch", inches(longest), place.language)}`;
}
