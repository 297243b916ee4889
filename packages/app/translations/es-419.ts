import type { Overlay } from "./overlay";

export const es419: Overlay = {
  cook: {
    add: "Agregar",
    addNamed: "Agregar {{name}}",
    refused: { too_many: "Caben {{max}} ingredientes como máximo. Quita uno para agregar otro." },
    dishLabel: "¿Qué plato se te antoja?",
  },
  options: { servings: "Porciones", fewer: "Menos porciones", more: "Más porciones" },
  results: { haveEverything: "Tienes todo", suggestions: "Estos platos sí funcionan:" },
  errors: {
    timeout: { title: "Tardó demasiado" },
    unknown_dish: { body: "Revisa cómo lo escribiste o busca por sus ingredientes." },
    no_match: {
      title: "No hay recetas con estos ingredientes",
      body: "Agrega algo básico, como arroz, pasta o una verdura.",
    },
  },
};
