home: [AU, NZ]
family: sweets
serves: 10
least: 5
prep: 5
aka: [Aussie rum balls]
items:
  biscuit: plain-biscuit 250 g, core, crushed
  milk: condensed-milk 395 g, core
  cocoa: 30 g
  coconut: desiccated-coconut 140 g
  rum: 3 tbsp, core
steps: { mix: 4 + 20, roll: 12, chill: 1h }
en:
  title: Australian rum balls
  aka: [rum balls]
  mix: "Stir {the biscuit+cocoa+milk+rum} with half of {the coconut}. Leave in the fridge for {time2} to firm up."
  roll: "With damp hands, roll into {3 cm} balls and coat in the rest of {the coconut}."
  tips: "They taste better the next day and keep for a week in the fridge. The alcohol is not cooked off, so they are for adults."
es:
  title: Bolitas de ron australianas
  mix: "Mezcla {el biscuit+cocoa+milk+rum} con la mitad {del coconut}. Refrigera la masa {time2} para que tome cuerpo."
  roll: "Con las manos húmedas, forma bolas de {3 cm} y rebózalas en el resto {del coconut}."
  tips: "Mejoran al día siguiente y duran una semana en frío. El alcohol no se evapora, así que son para adultos."
pt:
  title: Bolinhas de rum australianas
  mix: "Misture {o biscuit+cocoa+milk+rum} com metade {do coconut}. Deixe firmar na geladeira por {time2}."
  roll: "Com as mãos úmidas, faça bolinhas de {3 cm} e passe-as no restante {do coconut}."
  tips: "As bolinhas ficam melhores no dia seguinte e duram uma semana na geladeira. Como o álcool não evapora, sirva-as só a adultos."
pt-PT:
  roll: "Com as mãos húmidas, faça bolinhas de {3 cm} e passe-as pelo resto {do coconut}."
fr:
  title: Boules au rhum australiennes
  mix: "Mélangez {le biscuit+cocoa+milk+rum} avec la moitié {du coconut}. Laissez raffermir {time2} au frais."
  roll: "Les mains humides, formez des boules de {3 cm} et roulez-les dans le reste {du coconut}."
  tips: "Meilleures le lendemain, ces boules se gardent une semaine au frais. Comme l'alcool ne s'évapore pas, réservez-les aux adultes."
de:
  title: Australische Rumkugeln
  mix: "Die Hälfte {vom coconut} mit {dem biscuit+cocoa+milk+rum} verrühren. Die Masse im Kühlschrank {time2} fest werden lassen."
  roll: "Mit feuchten Händen {3 cm} große Kugeln formen und im Rest {vom coconut} wälzen."
  tips: "Die Kugeln schmecken am nächsten Tag besser und halten gekühlt eine Woche. Der Alkohol bleibt erhalten, sie sind also nichts für Kinder."
it:
  title: Palline al rum australiane
  mix: "Mescolate {il biscuit+cocoa+milk+rum} con metà {del coconut}. Fate rassodare {time2} in frigorifero."
  roll: "Con le mani umide formate palline di {3 cm} e rotolatele nel resto {del coconut}."
  tips: "Le palline sono più buone il giorno dopo e si conservano per una settimana in frigorifero. L'alcol non evapora, quindi sono adatte solo agli adulti."
