sweet-vermouth:
  contains: []
  en: sweet vermouth | red vermouth
  es: vermut rojo m | vermut dulce, vermú rojo
  pt: vermute tinto m | vermute doce
  fr: vermouth rouge m | vermouth doux
  de: roter Wermut m | süßer Wermut
  it: vermut rosso m | vermouth rosso
