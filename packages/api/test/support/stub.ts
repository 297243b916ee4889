import {
  createLexicon,
  type Food,
  type FoodData,
  identify,
  LANGUAGES,
  NO_DIET,
  type PantryEntry,
  type RecipeContent,
} from "@finder/core";
import type { Generator } from "../../src/generator";

const foods: Food[] = [
  { id: "rice", group: "test", contains: [], names: { en: "rice" } },
  { id: "okra", group: "test", contains: [], names: { en: "okra" } },
  { id: "honey", group: "test", contains: ["honey"], names: { en: "honey" } },
  { id: "stock", group: "test", contains: [], maybe: ["gluten"], names: { en: "stock" } },
];
const wordLists = {
  ...{ neutral: "", homonyms: "", inedible: "", uncooked: "", negations: "" },
  ...{ vegan: "vegan", vegetarian: "", glutenFree: "gluten-free", lactoseFree: "" },
};
const words = Object.fromEntries(LANGUAGES.map((language) => [language, wordLists]));
const lexicon = createLexicon({ foods, words: words as FoodData["words"] });

export const RECIPE: RecipeContent = {
  title: "Plain rice",
  baseServings: 2,
  totalMinutes: 20,
  difficulty: "easy",
  ingredients: [{ name: "rice", quantity: 150, unit: "g", note: null, fromPantry: true }],
  steps: ["Cook the rice with the lid on until it is tender."],
  tips: [],
  substitutions: [],
  servingIdeas: [],
  diet: { vegan: true, vegetarian: true, glutenFree: true, lactoseFree: true },
  language: "en",
  country: "GB",
  sourceRef: "plain-rice",
};

export const REQUEST = {
  mode: "ingredients",
  ingredients: ["rice"],
  servings: 2,
  diet: NO_DIET,
  maxMinutes: null,
  language: "en",
  country: "GB",
};

/** A cookbook of one recipe, for pantries with rice. It knows one dish, which takes too long. */
export const stubGenerator: Generator = {
  lexicon,
  answer(request) {
    if (request.mode === "dish") {
      const reason = request.dishName === "cassoulet" ? "time" : "unknown_dish";
      return { recipes: [], reason, suggestions: [RECIPE.title] };
    }
    const pantry = request.ingredients.map((input): PantryEntry => {
      const food = identify(lexicon, input, "en")?.food.id ?? null;
      return { input, food, status: food ? "usable" : "unknown" };
    });
    return pantry.some(({ food }) => food === "rice")
      ? { recipes: [RECIPE], pantry }
      : { recipes: [], pantry, reason: "no_match", suggestions: [] };
  },
};
