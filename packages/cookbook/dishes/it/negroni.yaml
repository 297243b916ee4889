home: [IT]
family: drink
classic: true
serves: 2
prep: 2
aka: [negroni]
items:
  gin: 60 ml, core
  bitter: bitter-aperitif 60 ml, core
  vermouth: sweet-vermouth 60 ml, core
  orange: 0.5, optional, sliced
  ice: 200 g
steps: { stir: 30s }
en:
  title: Negroni
  stir: "Fill tumblers with {the ice}. Divide {the gin+bitter+vermouth} among them and stir for {time}, until very cold.[ Garnish each glass with a slice of {orange.sg}.]"
es:
  title: Negroni
  stir: "Reparte {el ice} en vasos bajos. Vierte {el gin+bitter+vermouth} y remueve {time}, hasta que la bebida esté muy fría.[ Decora cada vaso con una rodaja de {orange.sg}.]"
pt:
  title: Negroni
  stir: "Encha copos baixos com {o ice}. Despeje {o gin+bitter+vermouth} e mexa por {time}, até a bebida ficar bem gelada.[ Junte uma fatia de {orange.sg}.]"
fr:
  title: Negroni
  stir: "Remplissez des verres bas {de ice}. Versez {le gin+bitter+vermouth} et remuez {time} à la cuillère.[ Ajoutez une tranche {de orange.sg}.]"
de:
  title: Negroni
  stir: "Tumbler mit {dem ice} füllen. {Den gin+bitter+vermouth} eingießen und {time} kalt rühren.[ Mit einer {orange~scheibe} garnieren.]"
it:
  title: Negroni
  stir: "Riempite dei bicchieri bassi con {il ice}. Versate {il gin+bitter+vermouth} e mescolate per {time}.[ Completate con una fetta di {orange.sg}.]"
