home: [US, CA, GB]
family: sauce
component: true
serves: 8
prep: 3
aka: [cranberry sauce]
items:
  cranberry: 340 g, core
  sugar: 170 g
  orange: 1, optional, zested-juiced
  water: 150 ml
  cinnamon: cinnamon-stick 1, optional
steps: { syrup: 3, simmer: 10-12, cool: 10 }
en:
  title: Cranberry sauce
  syrup: "Bring {the sugar+water+cinnamon} to the boil[ with the zest and juice of {the orange}]."
  simmer: "Add {the cranberry} and simmer for {time}, stirring now and then, until the fruit has burst and the sauce is jammy."
  cool: "Pour into a bowl and cool for at least {time}: it thickens as it stands."
  tips: "It keeps for a week in the fridge."
es:
  title: "Salsa de {cranberry.pl}"
  aka: [salsa de arándanos]
  syrup: "Lleva a ebullición {el sugar+water+cinnamon}[ con la ralladura y el zumo {del orange}]."
  simmer: "Añade {el cranberry} y cuece {time} a fuego suave, hasta que la fruta reviente y la salsa espese."
  cool: "Pásala a un bol y déjala templar al menos {time}: espesa al reposar."
  tips: "La salsa se conserva una semana en la nevera."
pt:
  title: "Molho de {cranberry.sg}"
  syrup: "Ferva {o sugar+water+cinnamon}[ com as raspas e o suco {do orange}]."
  simmer: "Junte {o cranberry} e cozinhe em fogo baixo por {time}, até a fruta estourar e o molho engrossar."
  cool: "Passe para uma tigela e deixe amornar por pelo menos {time}: o molho engrossa ao descansar."
  tips: "O molho dura uma semana na geladeira."
pt-PT:
  title: "Molho de {cranberry.pl}"
fr:
  title: "Sauce {au cranberry.pl}"
  aka: [sauce aux canneberges, sauce aux atocas]
  syrup: "Portez {le sugar+water+cinnamon} à ébullition[ avec le zeste et le jus {du orange}]."
  simmer: "Ajoutez {le cranberry} et laissez compoter {time}, jusqu'à ce que les fruits éclatent."
  cool: "Versez la sauce dans un bol et laissez-la tiédir au moins {time} : elle épaissit en reposant."
  tips: "Cette sauce se conserve une semaine au réfrigérateur."
de:
  title: Cranberrysauce
  aka: [Cranberry-Soße]
  syrup: "{Den sugar+water+cinnamon}[ mit Schale und Saft {vom orange}] aufkochen."
  simmer: "{Den cranberry} zugeben und {time} köcheln, bis die Früchte platzen."
  cool: "Die Sauce in einer Schüssel mindestens {time} abkühlen lassen, dabei dickt sie nach."
  tips: "Im Kühlschrank hält sich die Sauce eine Woche."
it:
  title: Salsa di mirtilli rossi
  syrup: "In un pentolino portate a bollore {il sugar+water+cinnamon}[ con la scorza e il succo {del orange}]."
  simmer: "Unite {il cranberry} e fate sobbollire per {time}, finché i frutti scoppiano."
  cool: "Versate la salsa in una ciotola e fatela intiepidire per almeno {time}: riposando si addensa."
  tips: "Si conserva una settimana in frigorifero."
