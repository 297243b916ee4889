dried-peach:
  contains: []
  pieceG: 22
  en: dried peach/dried peaches
  es: melocotón seco/melocotones secos m | orejones de melocotón
  es-419: durazno seco/duraznos secos m | duraznos deshidratados, mocochinchi
  es-CL: huesillo/huesillos m | descarozados
  pt: pêssego seco/pêssegos secos m
  fr: pêche séchée/pêches séchées f
  de: getrockneter Pfirsich/getrocknete Pfirsiche m
  it: pesca secca/pesche secche f
purple-corn:
  contains: []
  safety: cook
  en: dried purple corn > purple corn | purple maize
  es: maíz morado m | maíz morado seco
  pt: milho roxo m | milho roxo seco
  fr: maïs violet m | maïs violet séché
  de: violetter Mais m | Purpurmais, lila Mais
  it: mais viola m | mais morado
matambre:
  contains: [meat]
  safety: cook
  sold: [AR, UY, PY]
  en: beef rose meat > beef | matambre
  es: matambre de ternera m > matambre m
  pt: matambre m
  fr: matambre de bœuf m > viande f
  de: Matambre n > Fleisch n
  it: matambre di manzo m > carne f
