berbere:
  contains: []
  en: berbere | berbere spice, berbere seasoning
  es: berbere m | especias berbere
  pt: berbere m | tempero berbere
  fr: berbéré m | épices berbéré
  de: Berbere n | Berbere-Gewürz
  it: berberè m
