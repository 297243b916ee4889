home: [ES, FR, PT]
family: soup
classic: true
serves: 4
prep: 12
aka: [gazpacho, gazpacho andaluz]
items:
  tomato: 1 kg, core, very-ripe, chunks
  cucumber: 150 g, peeled-chunks
  green-pepper: 80 g, seeded-chopped
  garlic: 1 clove, minor
  bread: 40 g, optional, stale
  vinegar: sherry-vinegar or vinegar 2 tbsp, minor
  oil: olive-oil 5 tbsp
  water: 200 ml, cold
  salt: 1 tsp
steps: { blend: 3, emulsify: 2, strain: 3, chill: 2h }
en:
  title: Gazpacho
  aka: [cold tomato soup]
  blend: "Blend {the tomato+cucumber+green-pepper+garlic+bread} with {the vinegar+salt} at full speed for {time}."
  emulsify: "With the motor running, trickle in {the oil}, until the soup turns orange and creamy."
  strain: "Press the soup through a sieve and thin it to your liking with {the water}."
  tips: "Taste again once cold, as chilling dulls the seasoning."
es:
  title: Gazpacho andaluz
  blend: "Tritura {el tomato+cucumber+green-pepper+garlic+bread} con {el vinegar+salt} durante {time} a máxima potencia."
  emulsify: "Sin dejar de batir, añade {el oil} en un hilo fino, hasta que el gazpacho quede anaranjado y cremoso."
  strain: "Pásalo por un colador y aligéralo a tu gusto con {el water}."
  tips: "Pruébalo de nuevo antes de servir: el frío atenúa los sabores."
pt:
  title: Gaspacho andaluz
  aka: [gaspacho, sopa fria de tomate]
  blend: "Triture {o tomato+cucumber+green-pepper+garlic+bread} com {o vinegar+salt} no liquidificador por {time}."
  emulsify: "Sem parar de triturar, junte {o oil} em fio, até a sopa ficar alaranjada e cremosa."
  strain: "Passe por uma peneira e dilua a gosto com {o water}."
  tips: "Prove de novo antes de servir: o frio suaviza o tempero."
pt-PT:
  strain: "Passe a sopa por um passador e dilua-a a gosto com {o water}."
fr:
  title: Gaspacho andalou
  aka: [gaspacho, soupe froide de tomates]
  blend: "Mixez {le tomato+cucumber+green-pepper+garlic+bread} avec {le vinegar+salt} pendant {time} à pleine puissance."
  emulsify: "Sans cesser de mixer, versez {le oil} en filet, jusqu'à ce que la soupe soit orangée et onctueuse."
  strain: "Passez au tamis et allongez à votre goût avec {le water}."
  tips: "Goûtez de nouveau avant de servir : le froid atténue l'assaisonnement."
de:
  title: Gazpacho
  aka: [kalte Tomatensuppe]
  blend: "{Den tomato+cucumber+green-pepper+garlic+bread} mit {dem vinegar+salt} auf höchster Stufe {time} pürieren."
  emulsify: "Bei laufendem Mixer {den oil} einlaufen lassen, bis die Suppe orange und cremig ist."
  strain: "Durch ein Sieb streichen und nach Belieben mit {dem water} verdünnen."
  tips: "Vor dem Servieren noch einmal abschmecken, Kälte dämpft die Würze."
it:
  title: Gazpacho andaluso
  aka: [zuppa fredda di pomodoro]
  blend: "Frullate {il tomato+cucumber+green-pepper+garlic+bread} con {il vinegar+salt} per {time} alla massima velocità."
  emulsify: "Continuando a frullare, versate {il oil} a filo, finché la zuppa è arancione e cremosa."
  strain: "Passate al setaccio e allungate a piacere con {il water}."
  tips: "Riassaggiate prima di servire: il freddo smorza i sapori."
