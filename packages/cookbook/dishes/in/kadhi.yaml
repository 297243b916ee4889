home: [IN, PK]
family: curry
serves: 4
prep: 5
aka: [kadhi, Punjabi kadhi, kadhi chawal]
items:
  yogurt: 400 g, core
  besan: chickpea-flour 60 g, core
  turmeric: 0.5 tsp, minor
  ginger: 15 g, optional, grated
  cumin: cumin-seed 1 tsp, minor
  fenugreek: 0.25 tsp, optional
  hot: dried-chilli 2, minor
  fat: ghee or oil 2 tbsp
  water: 900 ml
  salt: 1.25 tsp
steps: { whisk: 3, simmer: 8 + 30, temper: 2 }
en:
  title: Kadhi
  whisk: "Whisk {the yogurt+besan+turmeric+ginger+salt} until free of lumps, then thin with {the water}."
  simmer: "Bring the mixture to the boil, stirring all the time so that it does not split. Simmer gently for {time2}, until it coats the spoon."
  temper: "Sizzle {the cumin+fenugreek+hot} in {the fat} and pour everything over the kadhi."
  tips: "It should taste distinctly sour. If it is mild, add a squeeze of {lemon.sg} at the end."
  serve: "Over {rice}. For kadhi pakora, drop in pakoras shortly before serving."
es:
  title: Kadhi
  whisk: "Bate {el yogurt+besan+turmeric+ginger+salt} hasta que no queden grumos y aligera la mezcla con {el water}."
  simmer: "Llévala a ebullición sin dejar de remover, para que no se corte. Cuece {time2} a fuego suave, hasta que cubra el dorso de una cuchara."
  temper: "Fríe {el cumin+fenugreek+hot} en {el fat} y vierte el sofrito por encima."
  tips: "El kadhi debe tener un sabor bien ácido. Si le falta acidez, añade unas gotas de {lemon.sg} al final."
  serve: "Sobre {rice}. Para un kadhi pakora, añade pakoras al final."
pt:
  title: Kadhi
  whisk: "Bata {o yogurt+besan+turmeric+ginger+salt} sem deixar grumos e dilua com {o water}."
  simmer: "Leve ao fogo e deixe ferver, mexendo sempre para não talhar. Cozinhe em fogo baixo por {time2}, até o kadhi cobrir as costas da colher."
  temper: "Frite {o cumin+fenugreek+hot} {no fat} e despeje por cima."
  tips: "O kadhi deve ficar bem ácido. Se estiver suave, junte umas gotas de {lemon.sg} no fim."
  serve: "Sobre {rice}. Para um kadhi pakora, junte pakoras no fim."
pt-PT:
  temper: "Frite {o cumin+fenugreek+hot} {no fat} e deite tudo sobre o kadhi."
fr:
  title: Kadhi
  whisk: "Fouettez {le yogurt+besan+turmeric+ginger+salt} sans laisser de grumeaux, puis délayez avec {le water}."
  simmer: "Portez à ébullition en remuant sans cesse, pour éviter que le mélange ne tourne. Laissez frémir {time2}, jusqu'à ce que la sauce nappe la cuillère."
  temper: "Faites grésiller {le cumin+fenugreek+hot} dans {le fat}, puis versez le tout sur le kadhi."
  tips: "Le kadhi doit être franchement acidulé. S'il est trop doux, ajoutez un filet {de lemon.sg} à la fin."
  serve: "Sur {du rice}. Pour un kadhi pakora, ajoutez des pakoras à la fin."
de:
  title: Kadhi
  whisk: "{Den yogurt+besan+turmeric+ginger+salt} klümpchenfrei verquirlen und mit {dem water} verdünnen."
  simmer: "Unter ständigem Rühren aufkochen, damit nichts gerinnt. {time2} leise köcheln lassen, bis das Kadhi sämig ist."
  temper: "{Den cumin+fenugreek+hot} {im fat} anrösten und samt dem Fett über das Kadhi gießen."
  tips: "Das Kadhi soll deutlich säuerlich schmecken. Ist es zu mild, zuletzt einen Spritzer {lemon~saft} zugeben."
  serve: "Mit {rice}. Für Kadhi Pakora zuletzt Pakoras hineingeben."
it:
  title: Kadhi
  whisk: "Sbattete {il yogurt+besan+turmeric+ginger+salt} senza lasciare grumi e diluite con {il water}."
  simmer: "Portate a bollore mescolando sempre, perché il composto non si separi. Fate sobbollire {time2}, finché la salsa vela il cucchiaio."
  temper: "Fate sfrigolare {il cumin+fenugreek+hot} {nel fat} e versate il condimento sul kadhi."
  tips: "Il kadhi deve essere decisamente acidulo. Se non lo è abbastanza, unite alla fine qualche goccia di {lemon.sg}."
  serve: "Con {rice}. Per il kadhi pakora, unite dei pakora alla fine."
