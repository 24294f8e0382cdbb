# Citrus juices

- source: fndds:61210220
  per100g: { protein: 0.77, fiber: 0.3, kcal: 47 }
  rank: 1
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Orange juice | oj | juice | orange juice from concentrate | Tropicana | orange juice with pulp
  de: Orangensaft | O-Saft | Saft | Apfelsinensaft | Orangenjus | Orangensaft mit Fruchtfleisch
  fr: Jus d'orange | jus | pur jus d'orange | jus d'orange avec pulpe
  es: Zumo de naranja | jugo de naranja | zumo | jugo | jugo de china | zumo de naranja con pulpa
  it: Succo d'arancia | succo di arancia | succo
  pt: Suco de laranja | sumo de laranja | suco | sumo

- source: sr28:09206
  per100g: { protein: 0.7, fiber: 0.2, kcal: 45 }
  rank: 2
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Orange juice, freshly squeezed | fresh orange juice | fresh oj
  de: Orangensaft, frisch gepresst | frischer Orangensaft
  fr: Jus d'orange pressé | orange pressée | jus d'orange frais
  es: Zumo de naranja natural | jugo de naranja natural | naranja exprimida
  it: Spremuta d'arancia | spremuta | spremuta di arance
  pt: Suco de laranja natural | sumo de laranja natural | laranja espremida

- source: fndds:61210250
  per100g: { protein: 0.77, fiber: 0.3, kcal: 47 }
  rank: 4
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Orange juice with calcium | fortified orange juice
  de: Orangensaft mit Calcium | Orangensaft mit Kalzium
  fr: Jus d'orange enrichi en calcium
  es: Zumo de naranja con calcio | jugo de naranja con calcio
  it: Succo d'arancia con calcio
  pt: Suco de laranja com cálcio | sumo de laranja com cálcio

- source: ciqual:2377
  per100g: { protein: 0.63, fiber: 0.68, kcal: 45.6 }
  rank: 4
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Blood orange juice
  de: Blutorangensaft
  fr: Jus d'orange sanguine
  es: Zumo de naranja sanguina | jugo de naranja roja
  it: Succo di arancia rossa | spremuta di arance rosse
  pt: Suco de laranja sanguínea | sumo de laranja sanguínea

- source: sr28:09221
  per100g: { protein: 0.5, fiber: 0.2, kcal: 43 }
  rank: 4
  readyToEat: true
  portions: { glass: 208, cup: 247, flOz: 30.9, ml: 1.04 }
  default: 1 glass
  en: Tangerine juice | mandarin juice | clementine juice
  de: Mandarinensaft | Clementinensaft
  fr: Jus de mandarine | jus de clémentine
  es: Zumo de mandarina | jugo de mandarina
  it: Succo di mandarino | spremuta di clementine
  pt: Suco de tangerina | sumo de tangerina | suco de mexerica | suco de bergamota

- source: fndds:61201220
  per100g: { protein: 0.56, fiber: 0.2, kcal: 40 }
  rank: 3
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Grapefruit juice | pink grapefruit juice
  de: Grapefruitsaft | Pampelmusensaft
  fr: Jus de pamplemousse | jus de pomelo
  es: Zumo de pomelo | jugo de toronja | jugo de pomelo
  it: Succo di pompelmo | spremuta di pompelmo
  pt: Suco de toranja | sumo de toranja | suco de grapefruit

- source: sr28:09152
  per100g: { protein: 0.35, fiber: 0.3, kcal: 22 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 15.3, tsp: 5.1, cup: 244, ml: 1.03 }
  default: 1 tbsp
  en: Lemon juice | fresh lemon juice
  de: Zitronensaft
  fr: Jus de citron
  es: Zumo de limón | jugo de limón
  it: Succo di limone | spremuta di limone
  pt: Suco de limão-siciliano, puro | sumo de limão

- source: sr28:09160
  per100g: { protein: 0.42, fiber: 0.4, kcal: 25 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15.1, tsp: 5, cup: 242, ml: 1.02 }
  default: 1 tbsp
  en: Lime juice
  de: Limettensaft | Limonensaft
  fr: Jus de citron vert | jus de lime
  es: Zumo de lima | jugo de lima | jugo de limón verde
  it: Succo di lime
  pt: Suco de limão-taiti, puro | sumo de lima | suco de limão

# Other fruit juices

- source: sr28:09016
  per100g: { protein: 0.1, fiber: 0.2, kcal: 46 }
  rank: 1
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Apple juice | cloudy apple juice | pressed apple juice
  de: Apfelsaft | A-Saft | naturtrüber Apfelsaft | Süßmost
  fr: Jus de pomme
  es: Zumo de manzana | jugo de manzana
  it: Succo di mela
  pt: Suco de maçã | sumo de maçã

- source: fndds:64101010
  per100g: { protein: 0.1, fiber: 0.2, kcal: 46 }
  rank: 4
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Apple cider, non-alcoholic | apple cider | fresh cider
  de: Apfelmost, alkoholfrei | frischer Most
  fr: Moût de pomme | jus de pomme brut
  es: Mosto de manzana | sidra sin alcohol
  it: Mosto di mele | sidro analcolico
  pt: Mosto de maçã | sidra sem álcool

- source: ciqual:2016
  per100g: { protein: 0.25, fiber: 0.14, kcal: 69.2 }
  rank: 2
  readyToEat: true
  portions: { glass: 214, cup: 253, flOz: 31.6, ml: 1.07 }
  default: 1 glass
  en: Grape juice | red grape juice | white grape juice
  de: Traubensaft | Weintraubensaft
  fr: Jus de raisin
  es: Zumo de uva | jugo de uva | mosto
  it: Succo d'uva | succo di uva
  pt: Suco de uva | sumo de uva | suco de uva integral

- source: sr28:09273
  per100g: { protein: 0.36, fiber: 0.2, kcal: 53 }
  rank: 2
  readyToEat: true
  portions: { glass: 212, cup: 250, flOz: 31.2, ml: 1.06 }
  default: 1 glass
  en: Pineapple juice
  de: Ananassaft
  fr: Jus d'ananas
  es: Zumo de piña | jugo de piña | jugo de ananá
  it: Succo d'ananas | succo di ananas
  pt: Suco de abacaxi | sumo de ananás | suco de abacaxi com hortelã

- source: fndds:64100200
  per100g: { protein: 0.12, fiber: 0.2, kcal: 46 }
  rank: 2
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Cranberry juice blend | cranberry juice | cranberry apple juice
  de: Cranberry-Mischsaft | Cranberrysaft
  fr: Jus de cranberry en mélange | jus de canneberge | jus de cranberry
  es: Zumo de arándano rojo, mezcla | jugo de arándano rojo | zumo de arándano rojo
  it: Succo misto di mirtillo rosso | succo di mirtillo rosso | succo di cranberry
  pt: Suco misto de cranberry | suco de cranberry | sumo de arando

- source: fndds:64105400
  per100g: { protein: 0, fiber: 0.1, kcal: 32 }
  rank: 4
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Cranberry juice, unsweetened | pure cranberry juice
  de: Cranberrysaft, ungesüßt | Cranberry-Muttersaft
  fr: Jus de cranberry, non sucré | jus de canneberge pur
  es: Zumo de arándano rojo, sin azúcar | jugo de arándano rojo puro
  it: Succo di mirtillo rosso, puro
  pt: Suco de cranberry, sem açúcar | sumo de arando puro

- source: sr28:09442
  per100g: { protein: 0.15, fiber: 0.1, kcal: 54 }
  rank: 3
  readyToEat: true
  portions: { glass: 210, cup: 249, flOz: 31.1, ml: 1.05 }
  default: 1 glass
  en: Pomegranate juice
  de: Granatapfelsaft
  fr: Jus de grenade
  es: Zumo de granada | jugo de granada
  it: Succo di melograno | succo di melagrana
  pt: Suco de romã | sumo de romã

- source: sr28:09294
  per100g: { protein: 0.61, fiber: 1, kcal: 71 }
  rank: 3
  readyToEat: true
  portions: { glass: 216, cup: 256, flOz: 32, ml: 1.08 }
  default: 1 glass
  en: Prune juice | plum juice
  de: Pflaumensaft | Trockenpflaumensaft | Zwetschgensaft
  fr: Jus de pruneau
  es: Zumo de ciruela pasa | jugo de ciruela | zumo de ciruela
  it: Succo di prugna | succo di prugne secche
  pt: Suco de ameixa | sumo de ameixa

- source: swiss:562
  per100g: { protein: 0.4, fiber: 0, kcal: 50 }
  rank: 4
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Pear juice
  de: Birnensaft
  fr: Jus de poire
  es: Zumo de pera | jugo de pera
  it: Succo di pera, puro
  pt: Suco de pera | sumo de pera

- source: ciqual:2023
  per100g: { protein: 0.19, fiber: 0, kcal: 38.8 }
  rank: 4
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Mango juice, fresh
  de: Mangosaft, frisch
  fr: Jus de mangue frais
  es: Zumo de mango natural | jugo de mango natural
  it: Succo di mango fresco
  pt: Suco de manga natural | sumo de manga natural

- source: sr28:09233
  per100g: { protein: 0.67, fiber: 0.2, kcal: 60 }
  rank: 3
  readyToEat: true
  portions: { glass: 208, cup: 247, flOz: 30.9, ml: 1.04 }
  default: 1 glass
  en: Passion fruit juice
  de: Maracujasaft | Passionsfruchtsaft
  fr: Jus de fruit de la passion | jus de maracuja
  es: Zumo de maracuyá | jugo de maracuyá | jugo de parchita | jugo de chinola
  it: Succo di frutto della passione | succo di maracuja
  pt: Suco de maracujá, puro | suco de maracujá | sumo de maracujá

- source: fndds:64133100
  per100g: { protein: 0.61, fiber: 0.4, kcal: 30 }
  rank: 4
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Watermelon juice
  de: Wassermelonensaft
  fr: Jus de pastèque | jus de melon d'eau
  es: Zumo de sandía | jugo de sandía | jugo de patilla
  it: Succo di anguria | succo di cocomero
  pt: Suco de melancia | sumo de melancia

- source: fndds:64132500
  per100g: { protein: 0.42, fiber: 1.2, kcal: 23 }
  rank: 4
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Strawberry juice
  de: Erdbeersaft
  fr: Jus de fraise
  es: Zumo de fresa | jugo de fresa | jugo de frutilla
  it: Succo di fragola
  pt: Suco de morango | sumo de morango

- source: fndds:64104610
  per100g: { protein: 0.46, fiber: 1.6, kcal: 42 }
  rank: 4
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Blueberry juice
  de: Heidelbeersaft | Blaubeersaft
  fr: Jus de myrtille | jus de bleuet
  es: Zumo de arándano azul | jugo de arándano azul
  it: Succo di mirtillo
  pt: Suco de mirtilo | sumo de mirtilo

- source: sr28:09043
  per100g: { protein: 0.3, fiber: 0.1, kcal: 38 }
  rank: 5
  readyToEat: true
  portions: { glass: 212, cup: 250, flOz: 31.2, ml: 1.06 }
  default: 1 glass
  en: Blackberry juice
  de: Brombeersaft
  fr: Jus de mûre
  es: Zumo de mora | jugo de mora
  it: Succo di more
  pt: Suco de amora | sumo de amora

- source: fineli:462
  per100g: { protein: 0.2, fiber: 0, kcal: 36 }
  rank: 4
  readyToEat: true
  portions: { glass: 200, cup: 237, flOz: 29.6, ml: 1 }
  default: 1 glass
  en: Blackcurrant juice drink | blackcurrant juice
  de: Johannisbeersaft, verdünnt | Johannisbeersaft | Johannisbeernektar | Ribiselsaft
  fr: Boisson au jus de cassis | jus de cassis
  es: Bebida de grosella negra | zumo de grosella negra | jugo de grosella negra
  it: Bevanda al ribes nero | succo di ribes nero
  pt: Bebida de groselha-preta | suco de groselha-preta | sumo de groselha-preta

- source: fineli:34835
  per100g: { protein: 0.5, fiber: 0, kcal: 51 }
  rank: 5
  readyToEat: true
  portions: { glass: 200, cup: 237, flOz: 29.6, ml: 1 }
  default: 0.5 glass
  en: Lingonberry juice
  de: Preiselbeersaft
  fr: Jus d'airelle
  es: Zumo de arándano rojo silvestre
  it: Succo di mirtillo rosso selvatico
  pt: Suco de airela | sumo de arando-vermelho

- source: fineli:474
  per100g: { protein: 0.7, fiber: 0, kcal: 33 }
  rank: 5
  readyToEat: true
  portions: { glass: 200, cup: 237, flOz: 29.6, ml: 1 }
  default: 1 glass
  en: Mixed berry juice, unsweetened | berry juice
  de: Beerensaft, ungesüßt | Beerensaft
  fr: Jus de fruits rouges, non sucré | jus de fruits rouges
  es: Zumo de frutos rojos, sin azúcar | jugo de frutos rojos
  it: Succo ai frutti di bosco, puro | succo ai frutti rossi
  pt: Suco de frutas vermelhas, sem açúcar | sumo de frutos vermelhos

- source: fineli:35601
  per100g: { protein: 0.6, fiber: 0.2, kcal: 47 }
  rank: 5
  readyToEat: false
  portions: { glass: 200, cup: 237, flOz: 29.6, ml: 1 }
  default: 0.25 glass
  en: Sea buckthorn juice
  de: Sanddornsaft
  fr: Jus d'argousier
  es: Zumo de espino amarillo | jugo de espino amarillo
  it: Succo di olivello spinoso
  pt: Suco de espinheiro-marítimo | sumo de espinheiro-marítimo

- source: sr28:09002
  per100g: { protein: 0.4, fiber: 0.3, kcal: 23 }
  rank: 4
  readyToEat: true
  portions: { glass: 204, cup: 242, flOz: 30.2, ml: 1.02 }
  default: 1 glass
  en: Acerola juice
  de: Acerolasaft
  fr: Jus d'acérola
  es: Zumo de acerola | jugo de acerola
  it: Succo di acerola
  pt: Suco de acerola | sumo de acerola

# Juice blends

- source: ciqual:2002
  per100g: { protein: 0.48, fiber: 0.25, kcal: 48.4 }
  rank: 2
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Multivitamin juice | multifruit juice | tropical juice
  de: Multivitaminsaft | Multisaft | Mehrfruchtsaft | ACE-Saft
  fr: Jus multivitaminé | jus multifruit | jus multivitamines
  es: Zumo multivitaminas | zumo multifrutas | jugo multifruta
  it: Succo multivitaminico | succo multifrutta | succo tropicale | succo ACE
  pt: Suco multivitaminas | sumo multifrutos | sumo multivitaminas

- source: ciqual:2004
  per100g: { protein: 0.53, fiber: 0.28, kcal: 46.8 }
  rank: 2
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Fruit juice | mixed fruit juice | fruit juice blend
  de: Fruchtsaft | Obstsaft
  fr: Jus de fruits
  es: Zumo de frutas | jugo de frutas | zumo de piña y uva
  it: Succo di frutta
  pt: Suco de frutas | sumo de fruta

- source: sr28:09443
  per100g: { protein: 0.16, fiber: 0.2, kcal: 50 }
  rank: 4
  readyToEat: true
  portions: { glass: 212, cup: 250, flOz: 31.2, ml: 1.06 }
  default: 1 glass
  en: Apple and grape juice
  de: Apfel-Trauben-Saft
  fr: Jus pomme-raisin
  es: Zumo de manzana y uva | jugo de manzana y uva
  it: Succo di mela e uva
  pt: Suco de maçã e uva | sumo de maçã e uva

- source: sr28:09452
  per100g: { protein: 0.41, fiber: 0.2, kcal: 51 }
  rank: 4
  readyToEat: true
  portions: { glass: 208, cup: 246, flOz: 30.8, ml: 1.04 }
  default: 1 glass
  en: Orange and pineapple juice
  de: Orangen-Ananas-Saft
  fr: Jus orange-ananas
  es: Zumo de naranja y piña | jugo de naranja y piña
  it: Succo di arancia e ananas
  pt: Suco de laranja com abacaxi | sumo de laranja e ananás

- source: sr28:09217
  per100g: { protein: 0.6, fiber: 0.1, kcal: 43 }
  rank: 5
  readyToEat: true
  portions: { glass: 208, cup: 247, flOz: 30.9, ml: 1.04 }
  default: 1 glass
  en: Orange and grapefruit juice | citrus juice
  de: Orangen-Grapefruit-Saft | Zitrussaft
  fr: Jus orange-pamplemousse | jus d'agrumes
  es: Zumo de naranja y pomelo | jugo de naranja y toronja
  it: Succo di arancia e pompelmo | succo di agrumi
  pt: Suco de laranja com toranja | sumo de citrinos

- source: ciqual:2052
  per100g: { protein: 0.85, fiber: 0.7, kcal: 42.8 }
  rank: 3
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Fruit and vegetable juice
  de: Obst-Gemüse-Saft | Frucht-Gemüse-Saft
  fr: Jus de fruits et légumes
  es: Zumo de frutas y verduras | jugo de frutas y verduras
  it: Succo di frutta e verdura | centrifugato | estratto di frutta e verdura
  pt: Suco de frutas e legumes | sumo de fruta e legumes

- source: swiss:1131
  per100g: { protein: 0.3, fiber: 0.1, kcal: 28 }
  rank: 4
  readyToEat: true
  portions: { glass: 204, cup: 242, flOz: 30.2, ml: 1.02 }
  default: 1 glass
  en: Fruit juice diluted with water | diluted juice
  de: Fruchtsaft mit Wasser | verdünnter Saft | Saftschorle | Apfelschorle | Rhabarberschorle | Johannisbeerschorle
  fr: Jus de fruits coupé d'eau | jus dilué
  es: Zumo rebajado con agua | jugo con agua
  it: Succo di frutta diluito
  pt: Suco diluído em água | sumo diluído

- source: ciqual:18343
  per100g: { protein: 0.68, fiber: 0.53, kcal: 47.7 }
  rank: 4
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Fruit juice and milk drink
  de: Fruchtsaft-Milch-Getränk
  fr: Boisson au jus de fruits et au lait | Danao
  es: Bebida de zumo y leche | Bifrutas | jugo con leche
  it: Bevanda al succo di frutta e latte
  pt: Bebida de suco com leite | sumo com leite

# Vegetable juices

- source: fndds:74301100
  per100g: { protein: 0.86, fiber: 0.4, kcal: 23 }
  rank: 3
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Tomato juice
  de: Tomatensaft | Paradeisersaft
  fr: Jus de tomate
  es: Zumo de tomate | jugo de tomate | jugo de jitomate
  it: Succo di pomodoro
  pt: Suco de tomate | sumo de tomate

- source: swiss:566
  per100g: { protein: 0.6, fiber: 0.8, kcal: 30 }
  rank: 3
  readyToEat: true
  portions: { glass: 200, cup: 236, flOz: 29.5, ml: 1 }
  default: 1 glass
  en: Carrot juice
  de: Karottensaft | Möhrensaft | Rüeblisaft
  fr: Jus de carotte
  es: Zumo de zanahoria | jugo de zanahoria
  it: Succo di carota | centrifugato di carote
  pt: Suco de cenoura | sumo de cenoura

- source: fndds:74303000
  per100g: { protein: 0.93, fiber: 0.5, kcal: 22 }
  rank: 3
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Vegetable juice, tomato-based | vegetable juice | V8 | veggie juice
  de: Gemüsesaft | Tomaten-Gemüse-Saft
  fr: Jus de légumes | cocktail de légumes
  es: Zumo de verduras | jugo de verduras | jugo de vegetales
  it: Succo di verdura
  pt: Suco de legumes | sumo de legumes | suco de vegetais

- source: fndds:75132000
  per100g: { protein: 0.72, fiber: 1.2, kcal: 28 }
  rank: 4
  readyToEat: true
  portions: { glass: 208, cup: 246, flOz: 30.8, ml: 1.04 }
  default: 1 glass
  en: Mixed vegetable juice | green juice
  de: Gemüsesaft, gemischt | grüner Saft
  fr: Jus de légumes variés | jus vert
  es: Zumo de verduras variadas | jugo verde | zumo verde
  it: Succo di verdure miste | succo verde | estratto di verdure
  pt: Suco verde | sumo verde | suco detox

- source: fndds:73105000
  per100g: { protein: 0.72, fiber: 1.1, kcal: 25 }
  rank: 3
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Beet juice | beetroot juice
  de: Rote-Bete-Saft | Randensaft | Rote-Rüben-Saft
  fr: Jus de betterave
  es: Zumo de remolacha | jugo de remolacha | jugo de betabel
  it: Succo di barbabietola | succo di rapa rossa
  pt: Suco de beterraba | sumo de beterraba

- source: fndds:75132100
  per100g: { protein: 0.49, fiber: 1.6, kcal: 17 }
  rank: 4
  readyToEat: true
  portions: { glass: 200, cup: 236, flOz: 29.5, ml: 1 }
  default: 1 glass
  en: Celery juice
  de: Selleriesaft
  fr: Jus de céleri
  es: Zumo de apio | jugo de apio
  it: Succo di sedano
  pt: Suco de aipo | sumo de aipo | suco de salsão

- source: fndds:75200700
  per100g: { protein: 0, fiber: 0, kcal: 15 }
  rank: 5
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Aloe vera drink | aloe vera juice
  de: Aloe-vera-Getränk | Aloe-vera-Saft
  fr: Boisson à l'aloe vera | jus d'aloe vera
  es: Bebida de aloe vera | jugo de sábila
  it: Bevanda all'aloe vera | succo di aloe
  pt: Bebida de aloe vera | suco de babosa

- source: fndds:92612010
  per100g: { protein: 0, fiber: 0, kcal: 74 }
  rank: 4
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Sugar cane juice
  de: Zuckerrohrsaft
  fr: Jus de canne à sucre
  es: Jugo de caña | zumo de caña de azúcar | guarapo
  it: Succo di canna da zucchero
  pt: Caldo de cana | garapa

# Nectars

- source: ciqual:2061
  per100g: { protein: 0.3, fiber: 0.3, kcal: 49.7 }
  rank: 3
  readyToEat: true
  portions: { glass: 212, cup: 250, flOz: 31.2, ml: 1.06 }
  default: 1 glass
  en: Mixed fruit nectar | nectar | fruit nectar
  de: Mehrfruchtnektar | Nektar | Fruchtnektar | Multivitaminnektar
  fr: Nectar multifruit | nectar | nectar de fruits
  es: Néctar multifrutas | néctar | néctar de frutas
  it: Nettare di frutta | nettare
  pt: Néctar de frutas | néctar | suco de caixinha | Compal

- source: ciqual:2064
  per100g: { protein: 0.17, fiber: 0.11, kcal: 23.2 }
  rank: 5
  readyToEat: true
  portions: { glass: 204, cup: 242, flOz: 30.2, ml: 1.02 }
  default: 1 glass
  en: Fruit nectar, reduced sugar | light nectar
  de: Fruchtnektar, zuckerreduziert | Nektar light
  fr: Nectar de fruits allégé en sucres | nectar light
  es: Néctar de frutas light
  it: Nettare di frutta light
  pt: Néctar de frutas light

- source: ciqual:2375
  per100g: { protein: 0.32, fiber: 0.2, kcal: 41.6 }
  rank: 4
  readyToEat: true
  portions: { glass: 212, cup: 250, flOz: 31.2, ml: 1.06 }
  default: 1 glass
  en: Orange nectar
  de: Orangennektar
  fr: Nectar d'orange
  es: Néctar de naranja
  it: Nettare di arancia
  pt: Néctar de laranja

- source: ciqual:2076
  per100g: { protein: 0.14, fiber: 0.1, kcal: 44.9 }
  rank: 5
  readyToEat: true
  portions: { glass: 212, cup: 250, flOz: 31.2, ml: 1.06 }
  default: 1 glass
  en: Apple nectar
  de: Apfelnektar
  fr: Nectar de pomme
  es: Néctar de manzana
  it: Nettare di mela
  pt: Néctar de maçã

- source: ciqual:2371
  per100g: { protein: 0.22, fiber: 0.33, kcal: 50.3 }
  rank: 3
  readyToEat: true
  portions: { glass: 210, cup: 249, flOz: 31.1, ml: 1.05 }
  default: 1 glass
  en: Peach nectar | peach juice
  de: Pfirsichnektar | Pfirsichsaft
  fr: Nectar de pêche | jus de pêche
  es: Néctar de melocotón | zumo de melocotón | jugo de durazno | néctar de durazno
  it: Nettare di pesca | succo di pesca | succo alla pesca
  pt: Néctar de pêssego | suco de pêssego | sumo de pêssego

- source: sr28:09036
  per100g: { protein: 0.37, fiber: 0.6, kcal: 56 }
  rank: 3
  readyToEat: true
  portions: { glass: 212, cup: 251, flOz: 31.4, ml: 1.06 }
  default: 1 glass
  en: Apricot nectar | apricot juice
  de: Aprikosennektar | Aprikosensaft | Marillennektar | Marillensaft
  fr: Nectar d'abricot | jus d'abricot
  es: Néctar de albaricoque | zumo de albaricoque | jugo de damasco | néctar de chabacano
  it: Nettare di albicocca | succo di albicocca | succo all'albicocca
  pt: Néctar de damasco | néctar de alperce | suco de damasco

- source: ciqual:2054
  per100g: { protein: 0.19, fiber: 0.45, kcal: 62.5 }
  rank: 3
  readyToEat: true
  portions: { glass: 212, cup: 250, flOz: 31.2, ml: 1.06 }
  default: 1 glass
  en: Pear nectar
  de: Birnennektar
  fr: Nectar de poire
  es: Néctar de pera
  it: Nettare di pera | succo di pera | succo alla pera
  pt: Néctar de pera

- source: sr28:09436
  per100g: { protein: 0.11, fiber: 0.3, kcal: 51 }
  rank: 3
  readyToEat: true
  portions: { glass: 212, cup: 251, flOz: 31.4, ml: 1.06 }
  default: 1 glass
  en: Mango nectar | mango juice
  de: Mangonektar | Mangosaft
  fr: Nectar de mangue | jus de mangue
  es: Néctar de mango | zumo de mango | jugo de mango
  it: Nettare di mango | succo di mango
  pt: Néctar de manga | suco de manga | sumo de manga

- source: sr28:09435
  per100g: { protein: 0.09, fiber: 1, kcal: 63 }
  rank: 4
  readyToEat: true
  portions: { glass: 212, cup: 251, flOz: 31.4, ml: 1.06 }
  default: 1 glass
  en: Guava nectar | guava juice
  de: Guavennektar | Guavensaft
  fr: Nectar de goyave | jus de goyave
  es: Néctar de guayaba | jugo de guayaba | zumo de guayaba
  it: Nettare di guava | succo di guava
  pt: Néctar de goiaba | suco de goiaba | sumo de goiaba

- source: ciqual:2366
  per100g: { protein: 0.23, fiber: 0.51, kcal: 53.8 }
  rank: 4
  readyToEat: true
  portions: { glass: 212, cup: 250, flOz: 31.2, ml: 1.06 }
  default: 1 glass
  en: Banana nectar | banana juice
  de: Bananennektar | Bananensaft
  fr: Nectar de banane | jus de banane
  es: Néctar de plátano | jugo de banana
  it: Nettare di banana | succo di banana
  pt: Néctar de banana | suco de banana

- source: sr28:09229
  per100g: { protein: 0.17, fiber: 0.6, kcal: 57 }
  rank: 4
  readyToEat: true
  portions: { glass: 212, cup: 250, flOz: 31.2, ml: 1.06 }
  default: 1 glass
  en: Papaya nectar | papaya juice
  de: Papayanektar | Papayasaft
  fr: Nectar de papaye | jus de papaye
  es: Néctar de papaya | jugo de papaya | jugo de lechosa
  it: Nettare di papaya | succo di papaya
  pt: Néctar de mamão | suco de mamão | sumo de papaia

- source: fndds:64213010
  per100g: { protein: 0.16, fiber: 0.1, kcal: 69 }
  rank: 4
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Passion fruit nectar
  de: Maracujanektar
  fr: Nectar de fruit de la passion
  es: Néctar de maracuyá
  it: Nettare di frutto della passione
  pt: Néctar de maracujá

- source: ciqual:2374
  per100g: { protein: 0.1, fiber: 0, kcal: 52.4 }
  rank: 5
  readyToEat: true
  portions: { glass: 212, cup: 250, flOz: 31.2, ml: 1.06 }
  default: 1 glass
  en: Pineapple nectar
  de: Ananasnektar
  fr: Nectar d'ananas
  es: Néctar de piña
  it: Nettare di ananas
  pt: Néctar de abacaxi | néctar de ananás

- source: ciqual:2022
  per100g: { protein: 0.3, fiber: 0.1, kcal: 47.5 }
  rank: 5
  readyToEat: true
  portions: { glass: 212, cup: 250, flOz: 31.2, ml: 1.06 }
  default: 1 glass
  en: Strawberry nectar
  de: Erdbeernektar
  fr: Nectar de fraise
  es: Néctar de fresa | néctar de frutilla
  it: Nettare di fragola
  pt: Néctar de morango

- source: sr28:09434
  per100g: { protein: 0.11, fiber: 0.1, kcal: 59 }
  rank: 5
  readyToEat: true
  portions: { glass: 212, cup: 251, flOz: 31.4, ml: 1.06 }
  default: 1 glass
  en: Soursop nectar | soursop juice | guanabana juice
  de: Stachelannonennektar | Graviolasaft
  fr: Nectar de corossol | jus de corossol
  es: Néctar de guanábana | jugo de guanábana
  it: Nettare di graviola | succo di guanabana
  pt: Néctar de graviola | suco de graviola

- source: sr28:09437
  per100g: { protein: 0.09, fiber: 0.5, kcal: 57 }
  rank: 5
  readyToEat: true
  portions: { glass: 212, cup: 251, flOz: 31.4, ml: 1.06 }
  default: 1 glass
  en: Tamarind nectar | tamarind juice
  de: Tamarindennektar | Tamarindensaft
  fr: Nectar de tamarin | jus de tamarin
  es: Néctar de tamarindo | jugo de tamarindo
  it: Nettare di tamarindo | succo di tamarindo
  pt: Néctar de tamarindo | suco de tamarindo

- source: fndds:64202010
  per100g: { protein: 0.33, fiber: 0.3, kcal: 65 }
  rank: 5
  readyToEat: true
  portions: { glass: 210, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Cantaloupe nectar | melon juice
  de: Melonennektar | Melonensaft
  fr: Nectar de melon | jus de melon
  es: Néctar de melón | jugo de melón
  it: Nettare di melone | succo di melone
  pt: Néctar de melão | suco de melão

# Smoothies

- source: fndds:64134015
  per100g: { protein: 0.61, fiber: 1.5, kcal: 54 }
  rank: 2
  readyToEat: true
  portions: { glass: 228, cup: 216, flOz: 27, ml: 0.91 }
  default: 1 glass
  en: Fruit smoothie | smoothie | homemade smoothie
  de: Frucht-Smoothie | Smoothie | Obst-Smoothie
  fr: Smoothie aux fruits | smoothie | smoothie maison
  es: Smoothie de frutas | smoothie | batido de frutas
  it: Smoothie alla frutta | smoothie | frullato di frutta | frullato
  pt: Smoothie de frutas | smoothie

- source: ciqual:2500
  per100g: { protein: 0.62, fiber: 1.08, kcal: 60.2 }
  rank: 3
  readyToEat: true
  portions: { glass: 262, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Fruit smoothie, bottled | Innocent smoothie
  de: Frucht-Smoothie aus der Flasche | Fertig-Smoothie
  fr: Smoothie aux fruits en bouteille
  es: Smoothie de frutas envasado
  it: Smoothie alla frutta in bottiglia
  pt: Smoothie de frutas engarrafado

- source: fndds:11553110
  per100g: { protein: 2.32, fiber: 1.1, kcal: 66 }
  rank: 2
  readyToEat: true
  portions: { glass: 228, cup: 216, flOz: 27, ml: 0.91 }
  default: 1 glass
  en: Fruit smoothie with milk or yogurt | yogurt smoothie | banana smoothie
  de: Frucht-Smoothie mit Milch oder Joghurt | Joghurt-Smoothie | Bananen-Smoothie
  fr: Smoothie au lait ou au yaourt | smoothie à la banane
  es: Batido de frutas con leche | licuado | licuado de plátano | batido de plátano
  it: Frullato con latte o yogurt | frullato di banana
  pt: Vitamina de frutas | vitamina de banana | batido de fruta

- source: fndds:64134025
  per100g: { protein: 1.45, fiber: 1.1, kcal: 60 }
  rank: 3
  readyToEat: true
  portions: { glass: 228, cup: 216, flOz: 27, ml: 0.91 }
  default: 1 glass
  en: Fruit smoothie with plant milk | vegan smoothie
  de: Frucht-Smoothie mit Pflanzendrink | veganer Smoothie
  fr: Smoothie au lait végétal
  es: Batido de frutas con bebida vegetal | licuado con leche vegetal
  it: Frullato con bevanda vegetale
  pt: Vitamina de frutas com bebida vegetal | batido com leite vegetal

- source: fndds:11553120
  per100g: { protein: 7.35, fiber: 1.1, kcal: 79 }
  rank: 3
  readyToEat: true
  portions: { glass: 228, cup: 216, flOz: 27, ml: 0.91 }
  default: 1 glass
  en: Protein smoothie with fruit and milk | protein smoothie
  de: Protein-Smoothie mit Obst und Milch | Protein-Smoothie | Eiweiß-Smoothie
  fr: Smoothie protéiné aux fruits et au lait | smoothie protéiné
  es: Smoothie proteico con fruta y leche | smoothie proteico | licuado con proteína
  it: Smoothie proteico con frutta e latte | smoothie proteico
  pt: Vitamina de frutas com proteína | smoothie proteico | vitamina com whey

- source: fndds:64134020
  per100g: { protein: 6.23, fiber: 1.6, kcal: 76 }
  rank: 4
  readyToEat: true
  portions: { glass: 228, cup: 216, flOz: 27, ml: 0.91 }
  default: 1 glass
  en: Protein smoothie, dairy-free
  de: Protein-Smoothie ohne Milch
  fr: Smoothie protéiné sans lait
  es: Smoothie proteico sin leche
  it: Smoothie proteico senza latte
  pt: Smoothie proteico sem leite

- source: fndds:78101125
  per100g: { protein: 1.09, fiber: 1, kcal: 63 }
  rank: 3
  readyToEat: true
  portions: { glass: 228, cup: 216, flOz: 27, ml: 0.91 }
  default: 1 glass
  en: Green smoothie | fruit and vegetable smoothie | spinach smoothie | kale smoothie
  de: Grüner Smoothie | Obst-Gemüse-Smoothie
  fr: Smoothie vert | smoothie fruits et légumes
  es: Batido verde | smoothie verde | licuado verde
  it: Smoothie verde | frullato di frutta e verdura
  pt: Smoothie verde | batido verde

- source: fndds:78101110
  per100g: { protein: 7.49, fiber: 1.1, kcal: 86 }
  rank: 4
  readyToEat: true
  portions: { glass: 228, cup: 216, flOz: 27, ml: 0.91 }
  default: 1 glass
  en: Green smoothie with protein
  de: Grüner Smoothie mit Protein
  fr: Smoothie vert protéiné
  es: Batido verde con proteína
  it: Smoothie verde proteico
  pt: Smoothie verde com proteína

- source: fndds:78101120
  per100g: { protein: 0.6, fiber: 0.7, kcal: 53 }
  rank: 4
  readyToEat: true
  portions: { glass: 262, cup: 248, flOz: 31, ml: 1.05 }
  default: 1 glass
  en: Green smoothie, bottled
  de: Grüner Smoothie aus der Flasche
  fr: Smoothie vert en bouteille
  es: Batido verde envasado
  it: Smoothie verde in bottiglia
  pt: Smoothie verde engarrafado

- source: fineli:34475
  per100g: { protein: 2.2, fiber: 2.2, kcal: 81 }
  rank: 4
  readyToEat: true
  portions: { glass: 250, cup: 237, flOz: 29.6, ml: 1 }
  default: 1 glass
  en: Green smoothie with avocado | avocado smoothie
  de: Grüner Smoothie mit Avocado
  fr: Smoothie vert à l'avocat
  es: Batido verde con aguacate | licuado verde con palta
  it: Smoothie verde con avocado
  pt: Smoothie verde com abacate

- source: fndds:78101130
  per100g: { protein: 2.75, fiber: 2.8, kcal: 89 }
  rank: 4
  readyToEat: true
  portions: { glass: 228, cup: 216, flOz: 27, ml: 0.91 }
  default: 1 glass
  en: Vegetable smoothie
  de: Gemüse-Smoothie
  fr: Smoothie de légumes
  es: Batido de verduras | licuado de verduras
  it: Frullato di verdure
  pt: Smoothie de legumes | batido de legumes

- source: fineli:33472
  per100g: { protein: 0.8, fiber: 1.4, kcal: 59 }
  rank: 3
  readyToEat: true
  portions: { glass: 250, cup: 237, flOz: 29.6, ml: 1 }
  default: 1 glass
  en: Berry smoothie | blueberry smoothie
  de: Beeren-Smoothie
  fr: Smoothie aux fruits rouges | smoothie aux petits fruits
  es: Smoothie de frutos rojos | batido de frutos rojos
  it: Smoothie ai frutti di bosco
  pt: Smoothie de frutas vermelhas | batido de frutos vermelhos

- source: sr28:09531
  per100g: { protein: 0.48, fiber: 0.6, kcal: 50 }
  rank: 3
  readyToEat: true
  portions: { glass: 240, cup: 228, flOz: 28.5, ml: 0.96 }
  default: 1 glass
  en: Strawberry banana smoothie, bottled | strawberry banana smoothie | strawberry smoothie
  de: Erdbeer-Bananen-Smoothie, Flasche | Erdbeer-Smoothie
  fr: Smoothie fraise-banane en bouteille
  es: Smoothie de fresa y plátano envasado
  it: Smoothie fragola e banana in bottiglia
  pt: Smoothie de morango e banana, garrafa

- source: fineli:34547
  per100g: { protein: 1.6, fiber: 0.7, kcal: 75 }
  rank: 4
  readyToEat: true
  portions: { glass: 250, cup: 237, flOz: 29.6, ml: 1 }
  default: 1 glass
  en: Mango smoothie with yogurt | mango smoothie
  de: Mango-Smoothie mit Joghurt | Mango-Smoothie
  fr: Smoothie mangue et yaourt
  es: Batido de mango con yogur | licuado de mango
  it: Frullato di mango e yogurt
  pt: Vitamina de manga com iogurte | batido de manga

- source: fineli:34549
  per100g: { protein: 4.5, fiber: 1.9, kcal: 105 }
  rank: 4
  readyToEat: true
  portions: { glass: 250, cup: 237, flOz: 29.6, ml: 1 }
  default: 1 glass
  en: Berry smoothie with oat bran and seeds | breakfast smoothie
  de: Beeren-Smoothie mit Haferkleie | Frühstücks-Smoothie
  fr: Smoothie fruits rouges et son d'avoine
  es: Batido de frutos rojos con salvado
  it: Frullato di frutti di bosco e crusca
  pt: Vitamina de frutas vermelhas com farelo

- source: fndds:95342000
  per100g: { protein: 0.83, fiber: 1.2, kcal: 62 }
  rank: 5
  readyToEat: true
  portions: { glass: 210, ml: 1.05 }
  default: 1 glass
  en: Açaí juice blend | açaí juice
  de: Açaí-Mischsaft | Açaísaft
  fr: Jus de fruits à l'açaï
  es: Zumo de frutas con açaí | jugo de açaí
  it: Succo di frutta con açaí
  pt: Suco misto de açaí | sumo de açaí
