home: [BR, PT]
family: drink
classic: true
serves: 2
prep: 3
aka: [caipirinha]
items:
  lime: 2, core, wedges
  sugar: 3 tbsp
  cachaca: or vodka 120 ml, core
  ice: 250 g, minor
steps: { muddle: 2, stir: 1 }
en:
  title: "Caipirinha"
  muddle: "Cut the white core out of {the lime}. Divide between tumblers with {the sugar} and press with a muddler, just enough to release the juice."
  stir: "Fill with {ice}, pour in {the cachaca} and stir well."
  tips: "Crushing the peel too hard makes the drink bitter."
es:
  title: "Caipiriña"
  muddle: "Retira la parte blanca del centro {del lime}. Reparte los gajos en vasos bajos con {el sugar} y presiónalos con una mano de mortero, lo justo para que suelten el zumo."
  stir: "Llena los vasos de {ice}, vierte {el cachaca} y mezcla bien."
  tips: "No machaques demasiado la cáscara, o el cóctel quedará amargo."
pt:
  title: "Caipirinha"
  aka: [caipirinha de limão, caipiroska]
  muddle: "Retire o miolo branco {do lime}. Distribua os gomos em copos baixos, junte {o sugar} e amasse com um pilão, só até soltarem o suco."
  stir: "Complete com {ice}, junte {o cachaca} e mexa bem."
  tips: "Esmagar demais a casca deixa a bebida amarga."
pt-PT:
  muddle: "Retire o miolo branco {do lime}. Distribua os gomos por copos baixos, junte {o sugar} e esmague-os com um pilão, só até largarem o sumo."
  stir: "Encha os copos com {ice}, junte {o cachaca} e mexa bem."
  tips: "Não esmague demasiado a casca, senão a bebida fica amarga."
fr:
  title: "Caïpirinha"
  muddle: "Retirez la partie blanche au centre {du lime}. Répartissez les quartiers dans des verres bas avec {le sugar} et pilez-les juste assez pour en extraire le jus."
  stir: "Remplissez les verres {de ice}, versez {le cachaca} et remuez bien."
  tips: "Trop écrasée, l'écorce rend le cocktail amer."
de:
  title: "Caipirinha"
  aka: [Caipi]
  muddle: "{Den lime} vom weißen Mittelstrang befreien, mit {dem sugar} auf Gläser verteilen und mit dem Stößel nur so weit andrücken, dass der Saft austritt."
  stir: "Mit {ice} auffüllen, {den cachaca} zugießen und gut umrühren."
  tips: "Zu stark gequetschte Schale macht den Drink bitter."
it:
  title: "Caipirinha"
  muddle: "Eliminate la parte bianca centrale {del lime}. Distribuite gli spicchi nei bicchieri con {il sugar} e pestateli quanto basta per estrarne il succo."
  stir: "Riempite i bicchieri di {ice}, versate {il cachaca} e mescolate bene."
  tips: "Se pestate troppo la buccia, il cocktail diventa amaro."
