home: [DE, AT, CH, NL]
family: compote
serves: 4
least: 2
prep: 10
aka: [Apfelmus, appelmoes]
items:
  apple: 1 kg, core, peeled-chunks
  water: 100 ml
  sugar: 40 g, optional
  lemon: lemon-juice 1 tbsp, minor
  cinnamon: cinnamon-stick 1, optional
steps: { stew: 15, mash: 3 }
en:
  title: Homemade apple sauce
  aka: [applesauce]
  stew: "Bring {the apple+water+lemon+cinnamon} to the boil, cover and stew over a low heat for {time}, stirring once or twice, until collapsing."
  mash: "[Remove {the cinnamon}. ]Mash, or blend for a smooth finish.[ Sweeten to taste with {the sugar}.] Serve warm or cold."
  tips: "A mix of tart and sweet varieties has the most flavour."
es:
  title: Puré de manzana casero
  aka: [puré de manzana]
  stew: "Lleva a ebullición {el apple+water+lemon+cinnamon}, tapa y cuece {time} a fuego suave, removiendo alguna vez, hasta que la fruta se deshaga."
  mash: "[Retira {el cinnamon}. ]Aplasta o tritura la fruta hasta obtener un puré.[ Endúlzalo al gusto con {el sugar}.] Sírvelo tibio o frío."
  tips: "El puré sabe mejor si combinas variedades de manzana ácidas y dulces."
pt:
  title: Purê de maçã caseiro
  aka: [purê de maçã]
  stew: "Leve ao fogo {o apple+water+lemon+cinnamon}. Quando ferver, tampe e cozinhe em fogo baixo por {time}, mexendo de vez em quando, até a fruta se desfazer."
  mash: "[Retire {o cinnamon}. ]Amasse ou triture a fruta até obter um purê liso.[ Adoce a gosto com {o sugar}.] Sirva morno ou frio."
  tips: "O purê fica mais saboroso se misturar {apple.pl} de variedades ácidas e doces."
pt-PT:
  mash: "[Retire {o cinnamon}. ]Esmague ou triture a fruta até obter um puré liso.[ Adoce a gosto com {o sugar}.] Sirva morno ou frio."
fr:
  title: "Compote de pommes maison"
  aka: [purée de pommes]
  stew: "Mettez {le apple+water+lemon+cinnamon} dans une casserole. Portez à ébullition, couvrez et laissez compoter {time} à feu doux, en remuant de temps en temps."
  mash: "[Retirez {le cinnamon}. ]Écrasez ou mixez les fruits.[ Ajoutez {le sugar} selon votre goût.] Servez la compote tiède ou froide."
  tips: "Un mélange de variétés acidulées et douces donne plus de goût."
de:
  title: Selbst gemachtes Apfelmus
  aka: [Apfelbrei, Apfelmark]
  stew: "{Den apple+water+lemon+cinnamon} aufkochen und zugedeckt bei kleiner Hitze {time} dünsten, bis die Stücke zerfallen. Ab und zu umrühren."
  mash: "[{Den cinnamon} entfernen. ]{Den apple} zerstampfen oder fein pürieren.[ Nach Geschmack mit {dem sugar} süßen.] Warm oder kalt servieren."
  tips: "Am aromatischsten wird das Mus mit einer Mischung aus säuerlichen und süßen Sorten."
it:
  title: Purea di mele fatta in casa
  aka: [purea di mele, mousse di mele]
  stew: "Portate a bollore {il apple+water+lemon+cinnamon}, coprite e stufate {time} a fuoco dolce, mescolando ogni tanto, finché la frutta si disfa."
  mash: "[Eliminate {il cinnamon}. ]Schiacciate o frullate la frutta.[ Addolcite a piacere con {il sugar}.] Servite la purea tiepida o fredda."
  tips: "La purea viene più profumata se usate insieme varietà acidule e dolci."
