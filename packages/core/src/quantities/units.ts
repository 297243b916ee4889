import { forLocale, type Language, type Locale, localeOf, type Place } from "../locale";

const everywhere = (symbol: string): Record<Language, string> => ({
  en: symbol,
  es: symbol,
  fr: symbol,
  pt: symbol,
  de: symbol,
  it: symbol,
});

const forms = (list: string): Record<Language, string> => {
  const [en = "", es = "", fr = "", pt = "", de = "", it = ""] = list.split(", ");
  return { en, es, fr, pt, de, it };
};

// In the order en, es, fr, pt, de, it, as singular/plural where the two differ.
const UNIT_NAMES = {
  g: everywhere("g"),
  kg: everywhere("kg"),
  ml: everywhere("ml"),
  l: everywhere("l"),
  oz: everywhere("oz"),
  lb: everywhere("lb"),
  floz: everywhere("fl oz"),
  tsp: forms(
    "tsp, cucharadita/cucharaditas, c. à café, colher de chá/colheres de chá, TL, cucchiaino/cucchiaini",
  ),
  tbsp: forms(
    "tbsp, cucharada/cucharadas, c. à soupe, colher de sopa/colheres de sopa, EL, cucchiaio/cucchiai",
  ),
  cup: forms("cup/cups, taza/tazas, tasse/tasses, xícara/xícaras, Cup/Cups, tazza/tazze"),
  pinch: forms(
    "pinch/pinches, pizca/pizcas, pincée/pincées, pitada/pitadas, Prise/Prisen, pizzico/pizzichi",
  ),
  clove: forms(
    "clove/cloves, diente/dientes, gousse/gousses, dente/dentes, Zehe/Zehen, spicchio/spicchi",
  ),
  slice: forms(
    "slice/slices, rebanada/rebanadas, tranche/tranches, fatia/fatias, Scheibe/Scheiben, fetta/fette",
  ),
  // A slice of ham or cheese, which Spanish tells from a slice of bread.
  rasher: forms(
    "slice/slices, loncha/lonchas, tranche/tranches, fatia/fatias, Scheibe/Scheiben, fetta/fette",
  ),
  can: forms("can/cans, lata/latas, boîte/boîtes, lata/latas, Dose/Dosen, scatola/scatole"),
  bunch: forms("bunch/bunches, manojo/manojos, botte/bottes, maço/maços, Bund, mazzetto/mazzetti"),
  sprig: forms(
    "sprig/sprigs, ramita/ramitas, brin/brins, ramo/ramos, Zweig/Zweige, rametto/rametti",
  ),
  stalk: forms(
    "stalk/stalks, tallo/tallos, branche/branches, talo/talos, Stange/Stangen, gambo/gambi",
  ),
  leaf: forms(
    "leaf/leaves, hoja/hojas, feuille/feuilles, folha/folhas, Blatt/Blätter, foglia/foglie",
  ),
  sheet: forms(
    "sheet/sheets, lámina/láminas, feuille/feuilles, folha/folhas, Blatt/Blätter, foglio/fogli",
  ),
  // A sheet of pastry as it is sold, rolled up.
  roll: forms(
    "sheet/sheets, lámina/láminas, rouleau/rouleaux, rolo/rolos, Rolle/Rollen, rotolo/rotoli",
  ),
  handful: forms(
    "handful/handfuls, puñado/puñados, poignée/poignées, punhado/punhados, Handvoll, manciata/manciate",
  ),
};

export type Unit = keyof typeof UNIT_NAMES;
export const UNITS = Object.keys(UNIT_NAMES) as Unit[];

export const isUnit = (unit: string): unit is Unit => (UNITS as string[]).includes(unit);

/** Whether the country cooks in cups, ounces, inches and °F. */
export const usesImperial = (country: string): boolean => country === "US";

const REGIONAL_NAMES: Partial<Record<Unit, Partial<Record<Locale, string>>>> = {
  tsp: { "fr-CA": "c. à thé" },
  rasher: { "es-419": "rebanada/rebanadas", "es-AR": "feta/fetas" },
};

/** A unit code in the reader's words. Any other string is shown as it is. */
export function unitName(unit: string, plural: boolean, place: Place): string {
  if (!isUnit(unit)) return unit;
  const regional = forLocale(REGIONAL_NAMES[unit] ?? {}, localeOf(place));
  const [one = unit, many = one] = (regional ?? UNIT_NAMES[unit][place.language]).split("/");
  return plural ? many : one;
}
