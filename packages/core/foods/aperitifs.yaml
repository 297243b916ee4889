bitter-aperitif:
  contains: []
  en: red bitter aperitif | Aperol, Campari
  es: aperitivo amargo m | Aperol, Campari
  pt: aperitivo amargo m | Aperol, Campari
  fr: apéritif amer m | Aperol, Campari
  de: Bitteraperitif m | Aperol, Campari
  it: bitter da aperitivo m | Aperol, Campari
