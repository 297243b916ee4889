import * as z from "zod";

export const DIETS = ["vegan", "vegetarian", "glutenFree", "lactoseFree"] as const;
export type Diet = (typeof DIETS)[number];

export const dietFlagsSchema = z.object({
  vegan: z.boolean(),
  vegetarian: z.boolean(),
  glutenFree: z.boolean(),
  lactoseFree: z.boolean(),
});
export type DietFlags = z.infer<typeof dietFlagsSchema>;

export const NO_DIET: DietFlags = {
  vegan: false,
  vegetarian: false,
  glutenFree: false,
  lactoseFree: false,
};

/** The flags as they apply: vegan implies vegetarian. */
export const effectiveDiet = (diet: DietFlags): DietFlags => ({
  ...diet,
  vegetarian: diet.vegetarian || diet.vegan,
});

export const flagsFor = (diets: readonly Diet[]): DietFlags =>
  effectiveDiet({ ...NO_DIET, ...Object.fromEntries(diets.map((diet) => [diet, true])) });

/** The given diets with those that they imply. */
export const withImplied = (diets: readonly Diet[]): Diet[] => activeDiets(flagsFor(diets));

export const activeDiets = (diet: DietFlags): Diet[] => DIETS.filter((name) => diet[name]);
