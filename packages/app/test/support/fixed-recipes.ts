import type { Language, Place, RecipeContent } from "@finder/core";

type Words = {
  titles: [string, string, string];
  foods: [rice: string, onions: string, peas: string, salt: string];
  steps: string[];
  tip: string;
};

const WORDS: Record<Language, Words> = {
  en: {
    titles: ["Rice with onion", "Rice with peas", "Slow-cooked rice"],
    foods: ["rice", "onions", "peas", "salt"],
    steps: ["Soften the onion over a low heat.", "Add the rice and cook with water until tender."],
    tip: "Rinse the rice first.",
  },
  es: {
    titles: ["Arroz con cebolla", "Arroz con guisantes", "Arroz a fuego lento"],
    foods: ["arroz", "cebollas", "guisantes", "sal"],
    steps: [
      "Sofríe la cebolla a fuego lento.",
      "Añade el arroz y el agua y cocina hasta el punto.",
    ],
    tip: "Lava antes el arroz.",
  },
  fr: {
    titles: ["Riz à l’oignon", "Riz aux petits pois", "Riz mijoté"],
    foods: ["riz", "oignons", "petits pois", "sel"],
    steps: ["Faites fondre l’oignon à feu doux.", "Ajoutez le riz et laissez cuire dans l’eau."],
    tip: "Rincez d’abord le riz.",
  },
  pt: {
    titles: ["Arroz com cebola", "Arroz com ervilhas", "Arroz de fogão"],
    foods: ["arroz", "cebolas", "ervilhas", "sal"],
    steps: ["Refogue a cebola em fogo baixo.", "Junte o arroz e cozinhe com água até ficar macio."],
    tip: "Lave o arroz antes.",
  },
  de: {
    titles: ["Zwiebelreis", "Erbsenreis", "Langsam gegarter Reis"],
    foods: ["Reis", "Zwiebeln", "Erbsen", "Salz"],
    steps: ["Die Zwiebel bei kleiner Hitze dünsten.", "Den Reis dazugeben und mit Wasser garen."],
    tip: "Den Reis vorher abspülen.",
  },
  it: {
    titles: ["Riso alla cipolla", "Riso e piselli", "Riso a fuoco lento"],
    foods: ["riso", "cipolle", "piselli", "sale"],
    steps: [
      "Fate appassire la cipolla a fuoco basso.",
      "Aggiungete il riso e cuocete con l’acqua.",
    ],
    tip: "Sciacquate prima il riso.",
  },
};

const MINUTES = [25, null, 60];

/** Three recipes for four: one that needs nothing, one of unknown time, and one that takes an hour. */
export function fixedRecipes({ language, country }: Place): RecipeContent[] {
  const { titles, foods, steps, tip } = WORDS[language];
  const [rice, onions, peas, salt] = foods;
  const item = (
    name: string,
    quantity: number | null,
    unit: string | null,
    fromPantry: boolean,
  ) => ({
    name,
    quantity,
    unit,
    note: null,
    fromPantry,
  });
  return titles.map((title, index) => ({
    title,
    baseServings: 4,
    totalMinutes: MINUTES[index] ?? null,
    difficulty: "easy",
    ingredients: [
      item(rice, 200, "g", true),
      item(onions, 2, null, true),
      ...(index > 0 ? [item(peas, 150, "g", false)] : []),
      item(salt, null, null, false),
    ],
    steps,
    tips: [tip],
    substitutions: [],
    servingIdeas: [],
    diet: { vegan: true, vegetarian: true, glutenFree: true, lactoseFree: true },
    language,
    country,
    sourceRef: `fixed/${index}`,
  }));
}
