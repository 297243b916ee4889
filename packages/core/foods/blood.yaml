chicken-blood:
  contains: [meat]
  safety: cook
  en: chicken blood > blood
  es: sangre de pollo f > sangre f
  pt: sangue de galinha m > sangue m | sangue de frango
  fr: sang de volaille m > sang m
  de: Hühnerblut n > Blut n
  it: sangue di pollo m > sangue m
