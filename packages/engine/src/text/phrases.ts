import type { Diet, Language } from "@finder/core";

type Phrases = {
  /** A diet in a product's name. `{x=…}` agrees with the product. */
  label: Record<Diet, string>;
  /** A diet in the title of an adapted dish. */
  version: Record<Diet, string>;
  /** Asks for the right brand; `%` stands for the labels. */
  brand: string;
  extras: string;
  /** `%` stands for the servings of the smallest batch. */
  smallestBatch: string;
  /** `%` stands for the servings of a batch that was rounded up to its eggs. */
  roundedUp: string;
  otherTime: string;
  /** `%` stands for the number of joints. */
  joints: string;
  crowdedPan: string;
};

/** The few sentences that the generator adds by itself. */
export const PHRASES: Record<Language, Phrases> = {
  en: {
    label: {
      vegan: "vegan",
      vegetarian: "vegetarian",
      glutenFree: "gluten-free",
      lactoseFree: "lactose-free",
    },
    version: {
      vegan: "vegan",
      vegetarian: "vegetarian",
      glutenFree: "gluten-free",
      lactoseFree: "lactose-free",
    },
    brand: "check that the brand is %",
    extras: "The full recipe also includes {x}, but it works well as it is.",
    smallestBatch: "This is the smallest batch that works well. It makes about % servings.",
    roundedUp:
      "The amounts have been rounded up to keep the proportions right, so this makes about % servings.",
    otherTime:
      "Cooking time varies with the size of the batch, so check for doneness rather than relying on the clock.",
    joints:
      "For this many servings, cook % smaller ones instead of one very large one. The times given are for that size.",
    crowdedPan:
      "This amount may not fit in one pan. Use two, or cook in batches and allow extra time.",
  },
  es: {
    label: {
      vegan: "{x=vegano}",
      vegetarian: "{x=vegetariano}",
      glutenFree: "sin gluten",
      lactoseFree: "sin lactosa",
    },
    version: {
      vegan: "versión vegana",
      vegetarian: "versión vegetariana",
      glutenFree: "sin gluten",
      lactoseFree: "sin lactosa",
    },
    brand: "comprueba que {x=sea} %",
    extras: "La receta completa lleva también {x}, aunque así queda igual de bien.",
    smallestBatch:
      "Esta es la cantidad mínima para que la receta salga bien. Da para unas % personas.",
    roundedUp:
      "Las cantidades están redondeadas al alza para que la receta salga bien. Da para unas % personas.",
    otherTime: "El tiempo puede variar con la cantidad: guíate por el aspecto y la textura.",
    joints:
      "Para tantas personas, usa % piezas enteras más pequeñas en vez de una muy grande. Los tiempos están calculados para ese tamaño.",
    crowdedPan:
      "Esta cantidad quizá no quepa en una sola sartén: usa dos o cocina por tandas y calcula algo más de tiempo.",
  },
  fr: {
    label: {
      vegan: "{x=végane}",
      vegetarian: "{x|végétarien|végétarienne|végétariens|végétariennes}",
      glutenFree: "sans gluten",
      lactoseFree: "sans lactose",
    },
    version: {
      vegan: "version végane",
      vegetarian: "version végétarienne",
      glutenFree: "sans gluten",
      lactoseFree: "sans lactose",
    },
    brand: "vérifiez {x=qu'il est} %",
    extras: "La recette complète comprend aussi {du x}, mais on peut s'en passer.",
    smallestBatch:
      "Cette recette ne se prête pas à de plus petites quantités : vous obtiendrez environ % parts.",
    roundedUp:
      "Les quantités sont arrondies pour respecter les proportions : elles donnent environ % parts.",
    otherTime: "Le temps peut varier avec la quantité : fiez-vous à l'aspect et à la texture.",
    joints:
      "Pour autant de convives, prenez % pièces entières plus petites plutôt qu'une très grosse : les temps indiqués valent pour cette taille.",
    crowdedPan:
      "Cette quantité risque de ne pas tenir dans une seule poêle : prenez-en deux, ou procédez en plusieurs fois.",
  },
  pt: {
    label: {
      vegan: "{x=vegano}",
      vegetarian: "{x=vegetariano}",
      glutenFree: "sem glúten",
      lactoseFree: "sem lactose",
    },
    version: {
      vegan: "versão vegana",
      vegetarian: "versão vegetariana",
      glutenFree: "sem glúten",
      lactoseFree: "sem lactose",
    },
    brand: "confirme se {x=é/são} %",
    extras: "A receita completa leva também {x}, mas fica boa mesmo assim.",
    smallestBatch: "Esta é a quantidade mínima para a receita sair bem. Rende cerca de % porções.",
    roundedUp:
      "As quantidades foram arredondadas para manter as proporções. Rende cerca de % porções.",
    otherTime: "O tempo pode variar com a quantidade: guie-se pela aparência e pela textura.",
    joints:
      "Para tantas pessoas, use % peças inteiras menores em vez de uma muito grande. Os tempos indicados valem para esse tamanho.",
    crowdedPan:
      "Esta quantidade pode não caber em uma só frigideira: use duas ou cozinhe por etapas.",
  },
  de: {
    label: {
      vegan: "vegan",
      vegetarian: "vegetarisch",
      glutenFree: "glutenfrei",
      lactoseFree: "laktosefrei",
    },
    version: {
      vegan: "vegan",
      vegetarian: "vegetarisch",
      glutenFree: "glutenfrei",
      lactoseFree: "laktosefrei",
    },
    brand: "darauf achten, dass {x=er} % {x=ist}",
    extras: "Das vollständige Rezept enthält außerdem {x}, es gelingt aber auch ohne.",
    smallestBatch: "Das ist die kleinste Menge, die gut gelingt. Sie ergibt etwa % Portionen.",
    roundedUp:
      "Die Mengen sind aufgerundet, damit die Verhältnisse stimmen. Sie ergeben etwa % Portionen.",
    otherTime: "Die Garzeit kann je nach Menge abweichen, deshalb auf Farbe und Konsistenz achten.",
    joints:
      "Für so viele Portionen lieber % kleinere Braten statt eines sehr großen zubereiten. Die Garzeiten gelten für diese Größe.",
    crowdedPan:
      "Diese Menge passt kaum in eine Pfanne. Am besten zwei Pfannen nehmen oder in zwei Durchgängen arbeiten.",
  },
  it: {
    label: {
      vegan: "{x=vegano}",
      vegetarian: "{x=vegetariano}",
      glutenFree: "senza glutine",
      lactoseFree: "senza lattosio",
    },
    version: {
      vegan: "versione vegana",
      vegetarian: "versione vegetariana",
      glutenFree: "senza glutine",
      lactoseFree: "senza lattosio",
    },
    brand: "verificate che {x=sia} %",
    extras: "La ricetta completa prevede anche {il x}, ma se ne può fare a meno.",
    smallestBatch: "Questa è la dose minima per una buona riuscita: basta per circa % porzioni.",
    roundedUp:
      "Le dosi sono arrotondate per rispettare le proporzioni e bastano per circa % porzioni.",
    otherTime:
      "Il tempo di cottura può variare con le dosi: regolatevi in base all'aspetto e alla consistenza.",
    joints:
      "Per tante persone usate % pezzi interi più piccoli invece di uno molto grande: i tempi indicati valgono per quella grandezza.",
    crowdedPan:
      "Questa dose potrebbe non stare in una sola padella: usatene due, oppure cuocete in più riprese.",
  },
};
