import { counted } from "./counted";
import type { Messages } from "./en";

export const fr: Messages = {
  common: {
    done: "Terminé",
    cancel: "Annuler",
    back: "Retour",
    search: "Rechercher",
    toCook: "Trouver une recette",
  },
  tabs: {
    cook: "Cuisiner",
    favorites: "Favoris",
    history: "Historique",
    settings: "Réglages",
  },
  onboarding: {
    title: "Cuisinez avec ce que vous avez",
    body: "Votre pays détermine les plats, le nom des aliments et les unités. Vous pouvez en changer à tout moment.",
    continue: "Continuer",
  },
  place: {
    title: "Langue et pays",
    language: "Langue",
    country: "Pays",
    languageIs: "Langue\u00a0: {{name}}",
    countryIs: "Pays\u00a0: {{name}}",
    search: "Chercher un pays",
    noMatch: "Aucun pays ne correspond. Essayez une autre orthographe.",
  },
  cook: {
    title: "On cuisine quoi\u00a0?",
    mode: "Type de recherche",
    modes: {
      ingredients: "Par ingrédients",
      dish: "Par nom de plat",
    },
    ingredientLabel: "Qu’avez-vous chez vous\u00a0?",
    ingredientPlaceholder: "Ingrédient",
    add: "Ajouter",
    addNamed: "Ajouter {{name}}",
    removeNamed: "Retirer {{name}}",
    refused: {
      too_long: "{{max}} caractères au plus par ingrédient. Séparez-les par des virgules.",
      too_many:
        "La liste est limitée à {{max}} ingrédients. Retirez-en un pour en ajouter un autre.",
    },
    starters: "Touchez ce que vous avez",
    suggestions: "Suggestions de saisie",
    dishLabel: "Quel plat vous fait envie\u00a0?",
    dishPlaceholder: "Nom du plat",
    dishTooLong: "Le nom du plat est limité à {{max}} caractères.",
    generate: "Générer des recettes",
  },
  options: {
    servings: "Portions",
    fewer: "Moins de portions",
    more: "Plus de portions",
    diet: "Régime",
    noDiet: "Aucun filtre",
    lockedByVegan: "Inclus dans végan",
    maxTime: "Temps maximum",
    anyTime: "Sans limite",
  },
  diets: {
    vegan: "végan",
    vegetarian: "végétarien",
    glutenFree: "sans gluten",
    lactoseFree: "sans lactose",
  },
  counts: {
    ...counted("ingredients", "{{count}} ingrédient", "{{count}} ingrédients"),
    ...counted("people", "{{count}} personne", "{{count}} personnes"),
    ...counted("recipes", "{{count}} recette", "{{count}} recettes"),
  },
  time: {
    minutes: "{{minutes}} min",
    hours: "{{hours}} h",
    unknown: "Durée inconnue",
  },
  difficulty: {
    easy: "Facile",
    medium: "Moyen",
    hard: "Difficile",
  },
  results: {
    title: "Des idées pour vous",
    failedTitle: "Votre recherche",
    loading: "Recherche de recettes…",
    haveEverything: "Vous avez tout",
    missing: "Il vous manque\u00a0: {{names}}",
    unused: {
      unknown: "Non utilisé, car non reconnu comme aliment\u00a0: {{names}}",
      diet: "Écarté en raison de votre régime\u00a0: {{names}}",
      spare: "Inutile pour ces recettes\u00a0: {{names}}",
    },
    tryAgain: "D’autres idées",
    retry: "Réessayer",
    otherPlace: "Langue et pays de cette recherche\u00a0: {{place}}",
    searchHere: "Relancer pour {{place}}",
    suggestions: "Ces plats conviendraient\u00a0:",
    edit: "Modifier la recherche",
  },
  errors: {
    offline: {
      title: "Vous êtes hors ligne\u00a0: les favoris et l’historique restent accessibles",
      body: "Connectez-vous à Internet, puis réessayez.",
    },
    timeout: {
      title: "La recherche a pris trop de temps",
      body: "Aucune réponse n’est arrivée à temps. Vérifiez votre connexion et réessayez.",
    },
    rate_limited: {
      title: "Limite du jour atteinte, réessayez demain",
      body: "Vous disposez de {{limit}} recherches par jour. Les favoris et l’historique restent accessibles.",
    },
    invalid_output: {
      title: "Aucune recette utilisable",
      body: "La réponse n’a pas passé nos vérifications. Réessayez ou modifiez votre recherche.",
    },
    server: {
      title: "Les recettes sont inaccessibles",
      body: "Le serveur ne répond pas correctement. Réessayez dans un instant.",
    },
    unknown_dish: {
      title: "Nous ne connaissons pas ce plat",
      body: "Vérifiez l’orthographe ou cherchez par ingrédients.",
    },
    no_match: {
      title: "Aucune recette avec ces ingrédients",
      body: "Ajoutez un aliment de base, comme du riz, des pâtes ou un légume.",
    },
    diet: {
      title: "Aucune version pour votre régime",
      body: "Vos filtres excluent toutes les recettes\u00a0: {{diets}}.",
    },
    time: {
      title: "Il faut plus de temps que prévu",
      body: "Rien n’est prêt en {{minutes}} minutes. Prévoyez plus de temps.",
    },
  },
  recipe: {
    writtenFor: "Les temps et les astuces valent pour {{people}}.",
    ingredients: "Ingrédients",
    steps: "Préparation",
    tips: "Astuces",
    substitutions: "Remplacements",
    servingIdeas: "Pour servir",
    have: "Vous en avez",
    save: "Ajouter {{title}} aux favoris",
    unsave: "Retirer {{title}} des favoris",
    share: "Partager",
    machineGenerated: "Générée par IA",
    madeWith: "Créé avec {{app}}",
  },
  favorites: {
    filter: "Filtrer par titre",
    empty: "Pas encore de favoris",
    emptyBody: "Touchez le cœur d’une recette pour la retrouver ici, même hors ligne.",
    noMatch: "Aucun favori ne porte ce titre",
    showAll: "Tout afficher",
    damaged: "Recette illisible",
  },
  history: {
    empty: "Vos recherches apparaîtront ici",
    runAgain: "Relancer",
    delete: "Supprimer la recherche\u00a0: {{query}}",
    clear: "Tout effacer",
    clearTitle: "Effacer l’historique\u00a0?",
    clearBody:
      "Toutes les recherches et leurs résultats seront supprimés. Vos favoris sont conservés.",
  },
  settings: {
    defaults: "Choix par défaut",
    privacy: "Confidentialité",
    analytics: "Statistiques d’usage anonymes",
    analyticsHint:
      "Indique les fonctions utilisées, avec un identifiant aléatoire. Jamais ce que vous saisissez.",
    delete: "Supprimer toutes les données",
    deleteTitle: "Supprimer toutes les données\u00a0?",
    deleteBody:
      "Les favoris, l’historique et les réglages seront supprimés définitivement. Seuls l’identifiant aléatoire et le nombre de recherches du jour sont conservés, pour la limite quotidienne.",
    deleteConfirm: "Supprimer",
  },
  notices: {
    favoriteRemoved: "Retirée des favoris",
    undo: "Annuler",
    copied: "Recette copiée, prête à être collée",
    shareFailed: "Impossible de partager la recette. Sélectionnez son texte pour le copier.",
    storageFull:
      "Enregistrement impossible\u00a0: le stockage est plein. Effacez l’historique pour faire de la place.",
  },
  fallback: {
    missingTitle: "Il n’y a rien ici",
    missingBody: "Cet élément a été supprimé ou n’est pas enregistré sur cet appareil.",
    crashTitle: "Un problème est survenu",
    crashBody: "Vos favoris et votre historique sont intacts.",
  },
};
