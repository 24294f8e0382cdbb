# Beer and cider

- source: fndds:93101000
  per100g: { protein: 0.46, fiber: 0, kcal: 43 }
  rank: 1
  readyToEat: false
  portions: { bottle: 330, glass: 250, large: 500, ml: 1 }
  default: 1 bottle
  en: Beer | lager | pilsner | ale
  de: Bier | Pils | Helles | Weizenbier | Weißbier
  fr: Bière | bière blonde | demi
  es: Cerveza | caña | chela
  it: Birra | birra chiara | birra bionda
  pt: Cerveja | chope | imperial | fino

- source: fndds:93102000
  per100g: { protein: 0.24, fiber: 0, kcal: 29 }
  rank: 3
  readyToEat: false
  portions: { can: 355, glass: 250, ml: 1 }
  default: 1 can
  en: Light beer
  de: Leichtbier
  fr: Bière légère
  es: Cerveza light
  it: Birra leggera
  pt: Cerveja light

- source: fndds:93102300
  per100g: { protein: 0.9, fiber: 0, kcal: 58 }
  rank: 4
  readyToEat: false
  portions: { bottle: 330, glass: 250, large: 500, ml: 1 }
  default: 1 bottle
  en: Strong beer | IPA | craft beer
  de: Starkbier | Bockbier | IPA
  fr: Bière forte | IPA | bière triple
  es: Cerveza fuerte | IPA | cerveza artesanal
  it: Birra doppio malto | IPA | birra artigianale
  pt: Cerveja forte | IPA | cerveja artesanal

- source: uk:17-767
  per100ml: { protein: 0.4, fiber: 0, kcal: 37 }
  rank: 4
  readyToEat: false
  portions: { can: 440, glass: 250, large: 568, ml: 1 }
  default: 1 can
  en: Stout | Guinness | dark beer
  de: Stout | Guinness | Schwarzbier
  fr: Stout | Guinness | bière brune
  es: Cerveza negra | stout | Guinness
  it: Birra scura | stout | Guinness
  pt: Cerveja preta | stout | Guinness

- source: swiss:13420
  per100g: { protein: 0.4, fiber: 0, kcal: 23 }
  rank: 3
  readyToEat: false
  portions: { bottle: 330, glass: 250, large: 500, ml: 1 }
  default: 1 bottle
  en: Non-alcoholic beer | alcohol-free beer
  de: Alkoholfreies Bier | alkoholfreies Weizen
  fr: Bière sans alcool
  es: Cerveza sin alcohol
  it: Birra analcolica
  pt: Cerveja sem álcool

- source: swiss:1183
  per100g: { protein: 0.2, fiber: 0, kcal: 39 }
  rank: 4
  readyToEat: false
  portions: { bottle: 330, glass: 250, large: 500, ml: 1 }
  default: 1 bottle
  en: Shandy
  de: Radler | Alster | Panaché
  fr: Panaché
  es: Clara de cerveza | cerveza con limón
  it: Radler | panaché
  pt: Cerveja com limonada | panaché | radler

- source: ciqual:5006
  per100g: { protein: 0, fiber: 0, kcal: 35.9 }
  rank: 4
  readyToEat: false
  portions: { glass: 250, bottle: 330, large: 500, ml: 1 }
  default: 1 glass
  en: Hard cider | cider
  de: Cidre | Apfelwein | Cider
  fr: Cidre brut | cidre
  es: Sidra
  it: Sidro
  pt: Sidra

# Wine

- source: fndds:93401010
  per100g: { protein: 0.07, fiber: 0, kcal: 85 }
  rank: 2
  readyToEat: false
  portions: { glass: 147, bottle: 743, ml: 0.99 }
  default: 1 glass
  en: Red wine | wine
  de: Rotwein | Wein
  fr: Vin rouge | vin
  es: Vino tinto | vino
  it: Vino rosso | vino
  pt: Vinho tinto | vinho

- source: fndds:93401020
  per100g: { protein: 0.07, fiber: 0, kcal: 82 }
  rank: 2
  readyToEat: false
  portions: { glass: 147, bottle: 743, ml: 0.99 }
  default: 1 glass
  en: White wine
  de: Weißwein
  fr: Vin blanc
  es: Vino blanco
  it: Vino bianco
  pt: Vinho branco | vinho verde

- source: ciqual:5216
  per100g: { protein: 0.15, fiber: 0, kcal: 69.2 }
  rank: 3
  readyToEat: false
  portions: { glass: 147, bottle: 743, ml: 0.99 }
  default: 1 glass
  en: Rosé wine | rosé
  de: Roséwein | Rosé
  fr: Vin rosé | rosé
  es: Vino rosado
  it: Vino rosato | rosé
  pt: Vinho rosé | rosé

- source: ciqual:5207
  per100g: { protein: 0.3, fiber: 0, kcal: 76.1 }
  rank: 3
  readyToEat: false
  portions: { glass: 125, bottle: 750, ml: 1 }
  default: 1 glass
  en: Sparkling wine | champagne | prosecco | cava
  de: Sekt | Champagner | Prosecco | Schaumwein
  fr: Champagne | crémant | vin mousseux | prosecco
  es: Vino espumoso | cava | champán
  it: Spumante | prosecco | champagne
  pt: Espumante | champanhe | prosecco

- source: swiss:10478
  per100g: { protein: 0.1, fiber: 0, kcal: 36 }
  rank: 4
  readyToEat: false
  portions: { glass: 250, ml: 1 }
  default: 1 glass
  en: White wine spritzer
  de: Weinschorle | Weißweinschorle | Spritzer | Gespritzter
  fr: Vin blanc à l'eau gazeuse
  es: Vino blanco con soda
  it: Spritz bianco
  pt: Vinho branco com água com gás

- source: uk:17-234
  per100ml: { protein: 0.1, fiber: 0, kcal: 157 }
  rank: 5
  readyToEat: false
  portions: { glass: 50, ml: 1 }
  default: 1 glass
  en: Port wine | port
  de: Portwein
  fr: Porto
  es: Vino de Oporto | oporto
  it: Porto
  pt: Vinho do Porto

- source: swiss:514
  per100g: { protein: 0.1, fiber: 0, kcal: 139 }
  rank: 5
  readyToEat: false
  portions: { glass: 50, ml: 1 }
  default: 1 glass
  en: Vermouth
  de: Wermut
  fr: Vermouth
  es: Vermut
  it: Vermut
  pt: Vermute

- source: ciqual:1017
  per100g: { protein: 0, fiber: 0, kcal: 88.7 }
  rank: 4
  readyToEat: false
  portions: { glass: 250, ml: 1 }
  default: 1 glass
  en: Sangria
  de: Sangria
  fr: Sangria
  es: Sangría | tinto de verano
  it: Sangria
  pt: Sangria

- source: uk:17-812
  per100ml: { protein: 0.3, fiber: 0.4, kcal: 155 }
  rank: 5
  readyToEat: false
  portions: { cup: 200, ml: 1 }
  default: 1 cup
  en: Mulled wine
  de: Glühwein
  fr: Vin chaud
  es: Vino caliente
  it: Vin brulé
  pt: Vinho quente

# Spirits and cocktails

- source: fndds:93505000
  per100g: { protein: 0, fiber: 0, kcal: 231 }
  rank: 3
  readyToEat: false
  portions: { shot: 42, ml: 0.94 }
  default: 1 shot
  en: Vodka | spirits | liquor
  de: Wodka | Schnaps | Korn
  fr: Vodka | eau-de-vie
  es: Vodka | aguardiente
  it: Vodka | superalcolico
  pt: Vodca | vodka | aguardente

- source: fndds:93503000
  per100g: { protein: 0, fiber: 0, kcal: 231 }
  rank: 4
  readyToEat: false
  portions: { shot: 42, ml: 0.94 }
  default: 1 shot
  en: Gin
  de: Gin
  fr: Gin
  es: Ginebra | gin
  it: Gin
  pt: Gim | gin

- source: fndds:93502000
  per100g: { protein: 0, fiber: 0, kcal: 231 }
  rank: 3
  readyToEat: false
  portions: { shot: 42, ml: 0.94 }
  default: 1 shot
  en: Whiskey | whisky | bourbon | Scotch
  de: Whisky | Bourbon
  fr: Whisky | bourbon
  es: Whisky | güisqui
  it: Whisky | bourbon
  pt: Uísque | whisky

- source: fndds:93504000
  per100g: { protein: 0, fiber: 0, kcal: 231 }
  rank: 4
  readyToEat: false
  portions: { shot: 42, ml: 0.94 }
  default: 1 shot
  en: Rum
  de: Rum
  fr: Rhum
  es: Ron
  it: Rum
  pt: Rum | cachaça

- source: fndds:93505100
  per100g: { protein: 0, fiber: 0, kcal: 231 }
  rank: 4
  readyToEat: false
  portions: { shot: 42, ml: 0.94 }
  default: 1 shot
  en: Tequila
  de: Tequila
  fr: Tequila
  es: Tequila | mezcal
  it: Tequila
  pt: Tequila

- source: fndds:93501000
  per100g: { protein: 0, fiber: 0, kcal: 231 }
  rank: 4
  readyToEat: false
  portions: { shot: 42, ml: 0.94 }
  default: 1 shot
  en: Brandy | cognac
  de: Weinbrand | Cognac
  fr: Cognac | armagnac | brandy
  es: Brandy | coñac | pisco
  it: Brandy | cognac | grappa
  pt: Conhaque | brandy

- source: ciqual:1003
  per100g: { protein: 0.1, fiber: 0, kcal: 225 }
  rank: 4
  readyToEat: false
  portions: { shot: 42, ml: 1.05 }
  default: 1 shot
  en: Liqueur
  de: Likör
  fr: Liqueur
  es: Licor
  it: Liquore | limoncello | amaro
  pt: Licor | ginjinha

- source: ciqual:1000
  per100g: { protein: 0, fiber: 0, kcal: 274 }
  rank: 5
  readyToEat: false
  portions: { shot: 19, ml: 0.95 }
  default: 1 shot
  en: Pastis | anise spirit
  de: Pastis | Anisschnaps | Ouzo
  fr: Pastis | Ricard
  es: Pastis
  it: Pastis
  pt: Pastis

- source: fndds:93301060
  per100g: { protein: 0, fiber: 0, kcal: 84 }
  rank: 4
  readyToEat: false
  portions: { glass: 225, ml: 1 }
  default: 1 glass
  en: Gin and tonic | G&T
  de: Gin Tonic
  fr: Gin tonic
  es: Gin-tonic
  it: Gin tonic
  pt: Gim-tônica | gin tónico

- source: fndds:93301100
  per100g: { protein: 0.08, fiber: 0, kcal: 122 }
  rank: 4
  readyToEat: false
  portions: { glass: 225, ml: 1 }
  default: 1 glass
  en: Margarita cocktail | margarita
  de: Margarita-Cocktail
  fr: Cocktail margarita
  es: Cóctel margarita | margarita
  it: Cocktail margarita
  pt: Coquetel margarita

- source: fndds:93301125
  per100g: { protein: 0.09, fiber: 0.2, kcal: 61 }
  rank: 4
  readyToEat: false
  portions: { glass: 225, ml: 1 }
  default: 1 glass
  en: Mojito
  de: Mojito
  fr: Mojito
  es: Mojito
  it: Mojito
  pt: Mojito
