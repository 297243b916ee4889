import type { Diet, Difficulty, FoodData, Language, Locale, Unit } from "@finder/core";

export const ROLES = ["core", "main", "minor", "optional"] as const;
export type Role = (typeof ROLES)[number];

/** One line of an ingredient list, or one filler of a slot. */
export type Item = {
  key: string;
  /** The food, then others that cook the same way here. */
  foods: string[];
  quantity: number | null;
  unit: Unit | null;
  role: Role;
  preps: string[];
  /** Nothing but the listed foods will do. */
  keep?: boolean;
  /** The word of the title that names this item, which a stand-in must share. */
  titled?: string;
  /** How long a filler takes to cook. */
  minutes?: number;
  /** The part of its slot that a filler belongs to, for steps that treat the parts differently. */
  tag?: string;
};

export type Slot = {
  key: string;
  min: number;
  max: number;
  /** How many to pick when there is no pantry to pick from. */
  usually: number;
  /** Its fillers come from one palette, and each keeps its whole amount. */
  seasoning: boolean;
  fillers: Item[];
};

/** A range of minutes, or the key of the fillers whose slowest sets the time. */
export type Duration = [number, number] | string;

export type Step = {
  id: string;
  times: Duration[];
  /** Degrees Celsius. */
  temps: number[];
  /** Runs while the step before it does. */
  during?: boolean;
  /** Cooks one large piece, such as a joint, so its longest time follows the piece's size. */
  bySize?: boolean;
  /** Fries vegetables, which goes faster in an emptier pan. */
  byLoad?: boolean;
  /** The step is left out unless one of these keys has a food. */
  onlyWith?: string[];
  /** What `{x}` means in a shared step. */
  subject?: string;
};

export type Text = {
  title: string;
  steps: Record<string, string>;
  tips: string[];
  serve: string[];
};

/** A dish, one of its variants, or a technique: all that is needed to write the recipe. */
export type Formula = {
  /** `dish` or `dish/variant`. */
  id: string;
  dish: string;
  variant?: string;
  /** The diets that its name promises, which hold whether or not a filter is on. */
  diets: Diet[];
  kind: "dish" | "technique";
  home: string[];
  family: string;
  classic: boolean;
  /** It is made for another dish, as pastry is, so no pantry is answered with it. */
  component: boolean;
  serves: number;
  /** The fewest servings that can be cooked. */
  least: number;
  /** Its ratios are chemistry, so the whole batch follows the whole eggs. */
  exact: boolean;
  difficulty: Difficulty;
  prepMinutes: number;
  items: Item[];
  /** Keys of the dish that this variant leaves out. */
  dropped: string[];
  slots: Slot[];
  /** At least one of these slots must be filled. */
  needs: string[];
  /** With fewer foods than this, staples aside, it is hardly a recipe and comes last. */
  fewest: number;
  /** Pairs of slots, tags or foods that never go together. */
  apart: [string, string][];
  palettes: string[];
  steps: Step[];
  /** Complete for each language; a region holds only what differs. */
  text: Partial<Record<Locale, Partial<Text>>>;
  /** What cooks call it. A technique's names are heads that take a food: "soup". */
  names: Record<Language, string[]>;
};

/** Seasonings that go together. A recipe made in the palette's style adds the `signature`. */
export type Palette = { signature: string[]; foods: string[] };

export type Cuisine = { countries: string[]; near: string[]; palette: string; starters: string[] };

type Localized = Partial<Record<Locale, string>>;

/** Everything that the generator knows, as the cookbook's compiler writes it. */
export type Cookbook = FoodData & {
  recipes: Formula[];
  preps: Record<string, Localized>;
  /** For a prep, the foods or groups of foods that some languages word differently. */
  prepWording: Record<string, (Localized & { for: string[] })[]>;
  sharedSteps: Record<string, Localized>;
  families: Record<string, Record<Language, string>>;
  searchWords: Record<Language, { filler: string; joiners: string }>;
  wording: Partial<Record<Locale, Record<string, string>>>;
  cuisines: Record<string, Cuisine>;
  palettes: Record<string, Palette>;
};
