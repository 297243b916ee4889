home: [CO]
family: soup
classic: true
serves: 6
prep: 20
aka: [ajiaco, ajiaco santafereño, ajiaco bogotano]
items:
  chicken: chicken-breast 700 g, core
  potato: 1 kg, core, peeled-sliced
  criolla: andean-yellow-potato or new-potato 500 g, halved
  corn: corn-cob 3, halved
  scallion: spring-onion 3, whole
  garlic: 2 clove, minor, crushed
  guascas: or oregano 4 tsp, minor
  water: 2.5 l
  salt: 2.5 tsp
  cream: 120 ml, optional
  caper: 3 tbsp, optional
  avocado: 2, optional, sliced
steps: { poach: 25, thicken: 45, finish: 5 }
en:
  title: Ajiaco santafereño
  aka: [Colombian chicken and potato soup]
  poach: "Simmer {the chicken+corn+scallion+garlic+salt} in {the water} for {time}, until the meat is cooked through. Lift it out and shred it; discard {the scallion}."
  thicken: "Add the sliced {potato} and {the criolla} and simmer uncovered for {time}, stirring often, until many of the pieces have broken down and thickened the soup."
  finish: "Add {the guascas} for the last {time}. Ladle into bowls and top with the meat.[ Pass {the cream+caper+avocado} at the table.]"
  tips: "If the soup stays thin, mash a ladleful and stir it back in."
es:
  title: Ajiaco santafereño
  aka: [ajiaco colombiano, ajiaco de pollo]
  poach: "Cocina {el chicken+corn+scallion+garlic+salt} en {el water} {time}, hasta que la carne esté bien cocida. Sácala y desmenúzala; desecha {el scallion}."
  thicken: "Agrega {el potato+criolla} y cocina {time} sin tapar, removiendo a menudo, hasta que buena parte {del potato} se deshaga y la sopa espese."
  finish: "Añade {el guascas} y hierve {time} más. Sirve con la carne encima.[ Lleva a la mesa {el cream+caper+avocado}.]"
  tips: "Si el ajiaco queda muy líquido, saca un cucharón de {potato.pl}, aplástalas y devuélvelas a la olla."
pt:
  title: Ajiaco colombiano
  poach: "Cozinhe {o chicken+corn+scallion+garlic+salt} {no water} por {time}, até a carne estar bem cozida. Retire-a e desfie; descarte {o scallion}."
  thicken: "Junte {o potato+criolla} e cozinhe sem tampa por {time}, mexendo sempre, até boa parte desmanchar e engrossar a sopa."
  finish: "Acrescente {o guascas} e ferva mais {time}. Sirva com a carne por cima.[ Leve à mesa {o cream+caper+avocado}.]"
  tips: "Se a sopa ficar rala, retire uma concha, amasse bem e devolva à panela."
pt-PT:
  poach: "Coza {o chicken+corn+scallion+garlic+salt} {no water} durante {time}, até a carne estar bem cozida. Retire-a e desfie-a; deite fora {o scallion}."
  thicken: "Junte {o potato+criolla} e deixe cozer sem tampa durante {time}, mexendo sempre, até boa parte se desfazer e engrossar a sopa."
  tips: "Se a sopa ficar muito líquida, retire uma concha, esmague bem e volte a deitar na panela."
fr:
  title: Ajiaco de Bogota
  poach: "Faites frémir {le chicken+corn+scallion+garlic+salt} dans {le water} {time}, jusqu'à ce que la viande soit cuite à cœur. Sortez-la et effilochez-la ; jetez {le scallion}."
  thicken: "Ajoutez {le potato+criolla} et cuisez {time} à découvert en remuant souvent : une bonne partie doit se défaire et lier la soupe."
  finish: "Ajoutez {le guascas} et poursuivez la cuisson {time}. Servez la soupe garnie de viande effilochée.[ Proposez à table {le cream+caper+avocado}.]"
  tips: "Si la soupe reste trop liquide, prélevez une louche de légumes, écrasez-les et remettez-les dans la marmite."
de:
  title: Kolumbianischer Ajiaco
  poach: "{Den chicken+corn+scallion+garlic+salt} {im water} {time} köcheln lassen, bis das Fleisch durchgegart ist. Das Fleisch herausnehmen und zerzupfen, {den scallion} entfernen."
  thicken: "{Den potato+criolla} zugeben und offen {time} kochen, dabei oft rühren, bis ein guter Teil davon zerfallen und die Suppe sämig ist."
  finish: "{Den guascas} noch {time} mitkochen. Die Suppe mit dem Fleisch anrichten.[ {Den cream+caper+avocado} dazu reichen.]"
  tips: "Ist die Suppe zu dünn, einen Teil {vom potato} herausnehmen, zerstampfen und wieder einrühren."
it:
  title: Ajiaco colombiano
  poach: "Fate sobbollire {il chicken+corn+scallion+garlic+salt} {nel water} per {time}, finché la carne è ben cotta. Toglietela e sfilacciatela; eliminate {il scallion}."
  thicken: "Unite {il potato+criolla} e cuocete per {time} senza coperchio, mescolando spesso, finché si disfano in buona parte e addensano la zuppa."
  finish: "Aggiungete {il guascas} e cuocete altri {time}. Servite con la carne sopra.[ Portate in tavola {il cream+caper+avocado}.]"
  tips: "Se la zuppa resta liquida, schiacciate un mestolo di patate e rimettetelo in pentola."
