import type { Overlay } from "./overlay";

export const ptPT: Overlay = {
  common: { done: "Concluído", search: "Pesquisar", toCook: "Procurar uma receita" },
  tabs: { settings: "Definições" },
  onboarding: {
    title: "Cozinhe com o que tem",
    body: "O seu país define os pratos, os nomes dos alimentos e as medidas. Pode mudá-lo quando quiser.",
  },
  place: { search: "Procurar país" },
  cook: {
    mode: "Tipo de pesquisa",
    ingredientLabel: "O que tem em casa?",
    starters: "Toque no que tem",
    dishLabel: "Que prato lhe apetece?",
  },
  options: { servings: "Doses", fewer: "Menos doses", more: "Mais doses" },

  results: {
    title: "Ideias para si",
    failedTitle: "A sua pesquisa",
    loading: "A procurar receitas…",
    haveEverything: "Tem tudo",
    retry: "Tentar novamente",
    otherPlace: "Idioma e país desta pesquisa: {{place}}",
    suggestions: "Estes pratos resultam:",
    edit: "Alterar a pesquisa",
  },
  errors: {
    offline: {
      title: "Está sem ligação — os favoritos e o histórico continuam a funcionar",
      body: "Ligue-se à internet e tente novamente.",
    },
    timeout: {
      title: "Demorou demasiado",
      body: "A resposta não chegou a tempo. Verifique a ligação e tente novamente.",
    },
    rate_limited: {
      body: "Tem {{limit}} pesquisas por dia. Os favoritos e o histórico continuam a funcionar.",
    },
    invalid_output: {
      body: "A resposta não passou nas nossas verificações. Tente novamente ou altere a pesquisa.",
    },
    server: {
      title: "Não conseguimos aceder às receitas",
      body: "O servidor não está a responder. Tente novamente daqui a pouco.",
    },
    time: { title: "Demora mais do que o seu limite" },
  },
  recipe: {
    steps: "Preparação",
    have: "Já tem",
    save: "Guardar {{title}} nos favoritos",
    share: "Partilhar",
  },
  history: {
    empty: "As suas pesquisas vão aparecer aqui",
    delete: "Eliminar a pesquisa: {{query}}",
    clearBody: "Todas as pesquisas e os seus resultados serão eliminados. Os favoritos ficam.",
  },
  settings: {
    defaults: "Predefinições",
    analytics: "Estatísticas de utilização anónimas",
    analyticsHint:
      "Envia as funções utilizadas, com um identificador aleatório. Nunca o que escreve.",
    delete: "Eliminar todos os dados",
    deleteTitle: "Eliminar todos os dados?",
    deleteBody:
      "Os favoritos, o histórico e as definições serão eliminados para sempre. Ficam apenas o identificador aleatório e o número de pesquisas de hoje, para o limite diário.",
    deleteConfirm: "Eliminar",
  },
  notices: {
    undo: "Anular",
    shareFailed: "Não foi possível partilhar a receita. Selecione o texto para o copiar.",
    storageFull: "Não foi guardado por falta de espaço. Limpe o histórico para libertar espaço.",
  },
  fallback: {
    missingBody: "Foi eliminado ou não está guardado neste dispositivo.",
    crashTitle: "Algo correu mal",
  },
};
