home: [FR, BE, CH]
family: salad
serves: 4
prep: 8
aka: [salade d'endives aux noix, salade de chicons]
items:
  endive: belgian-endive 500 g, core, sliced
  walnut: 60 g, core, chopped-rough
  apple: 1, optional, diced
  cheese: roquefort or comte 80 g, optional, diced
  mustard: dijon-mustard 2 tsp, minor
  vinegar: 1 tbsp
  oil: or walnut-oil 4 tbsp
  salt: to-taste
steps: { dress: 2, toss: 2 }
en:
  title: "{Endive.sg} and walnut salad"
  dress: "Whisk {the mustard+vinegar+salt} in a salad bowl, then slowly whisk in {the oil}."
  toss: "Add {the endive+apple+walnut+cheese} and toss just before serving."
  tips: "Cut out the cone-shaped core at the base of each head, as this is the bitter part."
es:
  title: "Ensalada de {endive} con nueces"
  dress: "Bate {el mustard+vinegar+salt} en una ensaladera y añade {el oil} en un hilo fino, sin dejar de batir."
  toss: "Agrega {el endive+apple+walnut+cheese} y mezcla justo antes de servir."
  tips: "Retira el corazón duro de la base {del endive}, que es la parte más amarga."
pt:
  title: "Salada de {endive} com nozes"
  dress: "Bata {o mustard+vinegar+salt} em uma saladeira e junte {o oil} em fio."
  toss: "Acrescente {o endive+apple+walnut+cheese} e misture só na hora de servir."
  tips: "Retire o miolo duro da base {do endive}, que é a parte mais amarga."
fr:
  title: Salade d'endives aux noix
  dress: "Fouettez {le mustard+vinegar+salt} dans un saladier, puis versez {le oil} en filet."
  toss: "Ajoutez {le endive+apple+walnut+cheese} et mélangez au moment de servir."
  tips: "Ôtez le petit cône à la base {du endive.pl} : c'est lui qui concentre l'amertume."
de:
  title: "{Endive~salat} mit Walnüssen"
  dress: "{Den mustard+vinegar+salt} in einer Schüssel verrühren und {den oil} langsam unterschlagen."
  toss: "{Den endive+apple+walnut+cheese} zugeben und erst kurz vor dem Servieren mischen."
  tips: "Den bitteren Strunk {vom endive} keilförmig herausschneiden."
it:
  title: Insalata di indivia belga e noci
  dress: "Sbattete {il mustard+vinegar+salt} in un'insalatiera e versate {il oil} a filo."
  toss: "Unite {il endive+apple+walnut+cheese} e mescolate al momento di servire."
  tips: "Eliminate il torsolo alla base {del endive}: è la parte più amara."
