ackee:
  contains: []
  en: tinned ackee > ackee | akee
  en-US: canned ackee > ackee
  es: akí en conserva m > akí m | ackee, seso vegetal
  pt: ackee em conserva m > ackee m | aqui em lata
  fr: akée en conserve m > akée m | ackee, aki, akée en canne
  de: Dosen-Ackee f > Ackee f | Akee
  it: ackee in scatola m > ackee m | akee
