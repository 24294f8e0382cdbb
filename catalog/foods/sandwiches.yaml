# Burgers and hot dogs

- source: ciqual:25413
  per100g: { protein: 13.3, fiber: 1.8, kcal: 251 }
  rank: 2
  readyToEat: true
  portions: { piece: 145 }
  default: 1 piece
  en: Hamburger | burger | beef burger in a bun
  de: Hamburger | Burger
  fr: Hamburger | burger
  es: Hamburguesa con pan | hamburguesa
  it: Panino con hamburger | hamburger | burger
  pt: Hambúrguer no pão | hambúrguer | burger

- source: ciqual:25414
  per100g: { protein: 13.7, fiber: 1.4, kcal: 290 }
  rank: 2
  readyToEat: true
  portions: { piece: 165 }
  default: 1 piece
  en: Cheeseburger | quarter pounder with cheese
  de: Cheeseburger
  fr: Cheeseburger | burger au fromage
  es: Hamburguesa con queso | cheeseburger
  it: Cheeseburger
  pt: Cheeseburger | x-burguer | hambúrguer com queijo | x-salada

- source: fndds:27510401
  per100g: { protein: 19.64, fiber: 0.4, kcal: 300 }
  rank: 3
  readyToEat: true
  portions: { piece: 270 }
  default: 1 piece
  en: Double cheeseburger
  de: Doppelter Cheeseburger | Double Cheeseburger
  fr: Double cheeseburger
  es: Hamburguesa doble con queso
  it: Doppio cheeseburger
  pt: Cheeseburger duplo

- source: sr28:21237
  per100g: { protein: 11.82, fiber: 1.6, kcal: 257 }
  rank: 3
  readyToEat: true
  portions: { piece: 219 }
  default: 1 piece
  en: Big Mac
  de: Big Mac
  fr: Big Mac
  es: Big Mac
  it: Big Mac
  pt: Big Mac

- source: fndds:27540146
  per100g: { protein: 12.17, fiber: 1.7, kcal: 281 }
  rank: 2
  readyToEat: true
  portions: { piece: 140, large: 280 }
  default: 1 piece
  en: Crispy chicken sandwich | chicken burger | fried chicken sandwich
  de: Chickenburger | Hähnchenburger | Pouletburger
  fr: Burger au poulet pané | burger au poulet
  es: Hamburguesa de pollo crujiente | hamburguesa de pollo
  it: Panino con pollo fritto | chicken burger
  pt: Sanduíche de frango empanado | x-frango | sandes de panado

- source: fndds:27540196
  per100g: { protein: 21.64, fiber: 0.6, kcal: 235 }
  rank: 3
  readyToEat: true
  portions: { piece: 161, large: 322 }
  default: 1 piece
  en: Grilled chicken sandwich with cheese | grilled chicken sandwich | grilled chicken burger
  de: Burger mit Grillhähnchen und Käse
  fr: Burger au poulet grillé et fromage
  es: Sándwich de pollo a la plancha con queso
  it: Panino con pollo grigliato e formaggio
  pt: Sanduíche de frango grelhado com queijo

- source: fndds:27545100
  per100g: { protein: 20.03, fiber: 0.7, kcal: 234 }
  rank: 4
  readyToEat: true
  portions: { piece: 145 }
  default: 1 piece
  en: Turkey burger on a bun | turkey burger
  de: Putenburger
  fr: Burger de dinde
  es: Hamburguesa de pavo con pan
  it: Panino con hamburger di tacchino
  pt: Hambúrguer de peru no pão

- source: ciqual:25416
  per100g: { protein: 12.2, fiber: 1.5, kcal: 263 }
  rank: 4
  readyToEat: true
  portions: { piece: 130, large: 260 }
  default: 1 piece
  en: Fish sandwich | fish burger | Filet-O-Fish
  de: Fischburger | Backfischbrötchen
  fr: Burger au poisson
  es: Hamburguesa de pescado
  it: Panino con pesce fritto | fish burger
  pt: Sanduíche de peixe empanado | hambúrguer de peixe

- source: fndds:41901010
  per100g: { protein: 12.96, fiber: 3.5, kcal: 224 }
  rank: 3
  readyToEat: true
  portions: { piece: 160 }
  default: 1 piece
  en: Veggie burger on a bun
  de: Veggie-Burger im Brötchen
  fr: Burger végétarien avec pain
  es: Hamburguesa vegetal con pan
  it: Panino con burger vegetale
  pt: Hambúrguer vegetariano no pão

- source: fndds:27564060
  per100g: { protein: 10.85, fiber: 0.8, kcal: 296 }
  rank: 2
  readyToEat: true
  portions: { piece: 102 }
  default: 1 piece
  en: Hot dog in a bun | hot dog
  de: Hotdog im Brötchen | Hotdog
  fr: Hot-dog
  es: Perrito caliente | hot dog | pancho | jocho
  it: Hot dog | panino con würstel
  pt: Cachorro-quente | hot dog | cachorro

- source: sr28:22973
  per100g: { protein: 8.57, fiber: 1, kcal: 250 }
  rank: 4
  readyToEat: true
  portions: { piece: 78, small: 17 }
  default: 1 piece
  en: Corn dog
  de: Corn Dog | Würstchen im Maisteig
  fr: Corn dog | pogo
  es: Banderilla de salchicha | corn dog
  it: Corn dog
  pt: Corn dog | salsicha empanada

# Sandwiches

- source: fndds:27520220
  per100g: { protein: 14.08, fiber: 1, kcal: 213 }
  rank: 1
  readyToEat: true
  portions: { piece: 135, large: 205, small: 70 }
  default: 1 piece
  en: Ham and cheese sandwich | sandwich
  de: Schinken-Käse-Sandwich | Sandwich | belegtes Brot | belegtes Brötchen
  fr: Sandwich jambon-fromage | sandwich | sandwich mixte
  es: Sándwich de jamón y queso | sándwich | sándwich mixto | torta de jamón y queso
  it: Panino prosciutto e formaggio | panino imbottito | sandwich | tramezzino
  pt: Sanduíche de presunto e queijo | sanduíche | sandes | sandes mista | misto frio

- source: fndds:27520210
  per100g: { protein: 12.94, fiber: 1.2, kcal: 187 }
  rank: 2
  readyToEat: true
  portions: { piece: 115, large: 175, small: 60 }
  default: 1 piece
  en: Ham sandwich
  de: Schinkensandwich | Schinkenbrot | Schinkenbrötchen | Schinkensemmel
  fr: Sandwich au jambon
  es: Sándwich de jamón cocido | sándwich de jamón
  it: Panino al prosciutto cotto | panino al prosciutto
  pt: Sanduíche de presunto cozido | sandes de fiambre

- source: ciqual:25633
  per100g: { protein: 10.4, fiber: 1.4, kcal: 254 }
  rank: 3
  readyToEat: true
  portions: { piece: 175 }
  default: 1 piece
  en: Ham and butter baguette | ham baguette
  de: Schinkenbaguette
  fr: Sandwich jambon-beurre | jambon-beurre | sandwich parisien
  es: Bocadillo de jamón york | bocadillo | bocata
  it: Baguette al prosciutto cotto
  pt: Baguete com presunto e manteiga | baguete de fiambre

- source: ciqual:25536
  per100g: { protein: 12.5, fiber: 1.82, kcal: 381 }
  rank: 3
  readyToEat: true
  portions: { piece: 175 }
  default: 1 piece
  en: Salami sandwich | salami baguette
  de: Salamibaguette | Salamibrötchen | Salamibrot | Wurstbrot | Wurstbrötchen | Wurstsemmel
  fr: Sandwich au salami | sandwich au saucisson
  es: Bocadillo de salami | bocadillo de salchichón
  it: Panino al salame
  pt: Sanduíche de salame | sandes de salame

- source: ciqual:25488
  per100g: { protein: 11.5, fiber: 2.4, kcal: 268 }
  rank: 4
  readyToEat: true
  portions: { piece: 175 }
  default: 1 piece
  en: Smoked salmon sandwich
  de: Lachsbaguette | Lachsbrötchen
  fr: Sandwich au saumon fumé
  es: Bocadillo de salmón ahumado
  it: Panino al salmone affumicato
  pt: Sanduíche de salmão defumado

- source: fndds:14640008
  per100g: { protein: 15.14, fiber: 1.4, kcal: 325 }
  rank: 2
  readyToEat: true
  portions: { piece: 102 }
  default: 1 piece
  en: Cheese sandwich
  de: Käsesandwich | Käsebrot | Käsesemmel
  fr: Sandwich au fromage
  es: Sándwich de queso | bocadillo de queso
  it: Panino al formaggio
  pt: Sanduíche de queijo | sandes de queijo | pão com queijo

- source: fndds:14640105
  per100g: { protein: 11.03, fiber: 1.2, kcal: 343 }
  rank: 2
  readyToEat: true
  portions: { piece: 116 }
  default: 1 piece
  en: Grilled cheese sandwich | grilled cheese | cheese toastie
  de: Käsetoast
  fr: Croque au fromage | grilled cheese
  es: Sándwich de queso a la plancha | tostado de queso
  it: Toast al formaggio
  pt: Queijo-quente | tosta de queijo

- source: ciqual:25547
  per100g: { protein: 10.6, fiber: 1.98, kcal: 253 }
  rank: 2
  readyToEat: true
  portions: { piece: 135 }
  default: 1 piece
  en: Toasted ham and cheese sandwich | croque monsieur | ham and cheese toastie
  de: Schinken-Käse-Toast | Croque Monsieur
  fr: Croque-monsieur
  es: Sándwich mixto a la plancha | tostado de jamón y queso | bikini
  it: Toast prosciutto e formaggio | toast farcito
  pt: Misto-quente | tosta mista

- source: ciqual:25434
  per100g: { protein: 14.2, fiber: 1.4, kcal: 237 }
  rank: 3
  readyToEat: true
  portions: { piece: 205 }
  default: 1 piece
  en: Ham and mozzarella panini | panini
  de: Panini mit Schinken und Mozzarella | Panini
  fr: Panini jambon cru-mozzarella | panini
  es: Panini de jamón y mozzarella | panini
  it: Panino caldo crudo e mozzarella
  pt: Panini de presunto e muçarela | panini

- source: fndds:27540030
  per100g: { protein: 13.05, fiber: 2.8, kcal: 187 }
  rank: 2
  readyToEat: true
  portions: { piece: 115, large: 175, small: 60 }
  default: 1 piece
  en: Turkey sandwich on wheat | turkey sandwich
  de: Vollkornsandwich mit Pute
  fr: Sandwich à la dinde, pain complet
  es: Sándwich integral de pavo
  it: Panino integrale al tacchino
  pt: Sanduíche integral de peito de peru

- source: fndds:27540010
  per100g: { protein: 12.03, fiber: 1.2, kcal: 189 }
  rank: 3
  readyToEat: true
  portions: { piece: 115, large: 175, small: 60 }
  default: 1 piece
  en: Turkey sandwich on white | turkey sub
  de: Putensandwich | Sandwich mit Putenbrust
  fr: Sandwich à la dinde
  es: Sándwich de pavo | bocadillo de pavo
  it: Panino al tacchino
  pt: Sanduíche de peito de peru | sandes de peru

- source: uk:11-964
  per100g: { protein: 10.7, fiber: 1.4, kcal: 172 }
  rank: 2
  readyToEat: true
  portions: { piece: 180, large: 270, small: 90 }
  default: 1 piece
  en: Chicken sandwich with salad | chicken sandwich
  de: Hähnchensandwich | Pouletsandwich
  fr: Sandwich poulet-crudités | sandwich au poulet
  es: Sándwich de pollo | bocadillo de pollo
  it: Panino al pollo | tramezzino al pollo
  pt: Sanduíche de frango | sanduíche natural | sandes de frango

- source: fndds:27540120
  per100g: { protein: 12.42, fiber: 1, kcal: 246 }
  rank: 3
  readyToEat: true
  portions: { piece: 180, large: 270, small: 90 }
  default: 1 piece
  en: Chicken mayo sandwich | chicken salad sandwich
  de: Sandwich mit Geflügelsalat
  fr: Sandwich poulet-mayonnaise
  es: Sándwich de pollo con mayonesa
  it: Tramezzino pollo e maionese
  pt: Sanduíche de frango com maionese

- source: uk:11-967
  per100g: { protein: 12.5, fiber: 1.4, kcal: 237 }
  rank: 2
  readyToEat: true
  portions: { piece: 180, large: 270, small: 90 }
  default: 1 piece
  en: Tuna sandwich | tuna salad sandwich | tuna mayo sandwich
  de: Thunfischsandwich | Thonsandwich
  fr: Sandwich au thon
  es: Sándwich de atún | bocadillo de atún
  it: Panino al tonno | tramezzino al tonno
  pt: Sanduíche de atum | sandes de atum

- source: fndds:27550730
  per100g: { protein: 10.96, fiber: 0.9, kcal: 233 }
  rank: 4
  readyToEat: true
  portions: { piece: 200, large: 300, small: 100 }
  default: 1 piece
  en: Tuna and cheese sandwich | tuna melt
  de: Thunfisch-Käse-Sandwich
  fr: Sandwich thon-fromage
  es: Sándwich de atún y queso
  it: Panino tonno e formaggio
  pt: Sanduíche de atum com queijo

- source: uk:11-966
  per100g: { protein: 8.8, fiber: 1.5, kcal: 243 }
  rank: 3
  readyToEat: true
  portions: { piece: 180, large: 270, small: 90 }
  default: 1 piece
  en: Egg salad sandwich | egg sandwich | egg mayo sandwich
  de: Eiersandwich | Eibrötchen
  fr: Sandwich aux œufs
  es: Sándwich de huevo
  it: Tramezzino all'uovo
  pt: Sanduíche de ovo | sandes de ovo

- source: fndds:42302015
  per100g: { protein: 11.42, fiber: 2.8, kcal: 361 }
  rank: 2
  readyToEat: true
  portions: { piece: 112, half: 56 }
  default: 1 piece
  en: Peanut butter and jelly sandwich | PB&J | PBJ | peanut butter and jam sandwich
  de: Erdnussbutter-Marmeladen-Sandwich
  fr: Sandwich beurre de cacahuète-confiture
  es: Sándwich de crema de cacahuete y mermelada
  it: Panino con burro d'arachidi e marmellata
  pt: Sanduíche de pasta de amendoim e geleia

- source: fndds:42301020
  per100g: { protein: 15.16, fiber: 5.3, kcal: 380 }
  rank: 3
  readyToEat: true
  portions: { piece: 92, half: 46 }
  default: 1 piece
  en: Peanut butter sandwich on wheat | peanut butter sandwich
  de: Vollkornsandwich mit Erdnussbutter | Erdnussbutter-Sandwich | Erdnussbutterbrot
  fr: Sandwich complet au beurre de cacahuète
  es: Sándwich integral de crema de cacahuete | sándwich de mantequilla de maní
  it: Panino integrale con burro d'arachidi
  pt: Sanduíche integral de pasta de amendoim

- source: fndds:27520610
  per100g: { protein: 10.89, fiber: 1.7, kcal: 231 }
  rank: 3
  readyToEat: true
  portions: { piece: 105 }
  default: 1 piece
  en: BLT sandwich | BLT | bacon lettuce and tomato sandwich
  de: BLT-Sandwich | Bacon-Sandwich
  fr: Sandwich BLT | sandwich au bacon
  es: Sándwich de beicon, lechuga y tomate | sándwich de tocino
  it: Sandwich BLT | panino al bacon
  pt: Sanduíche de bacon, alface e tomate

- source: fndds:27540127
  per100g: { protein: 15.99, fiber: 0.8, kcal: 234 }
  rank: 3
  readyToEat: true
  portions: { piece: 145, large: 290 }
  default: 1 piece
  en: Club sandwich | club sub
  de: Club-Sandwich
  fr: Club sandwich
  es: Sándwich club
  it: Club sandwich
  pt: Sanduíche club | club sandwich

- source: fndds:27513010
  per100g: { protein: 13.87, fiber: 1.2, kcal: 194 }
  rank: 4
  readyToEat: true
  portions: { piece: 115, large: 175 }
  default: 1 piece
  en: Roast beef sandwich
  de: Roastbeef-Sandwich
  fr: Sandwich au rosbif
  es: Sándwich de rosbif
  it: Panino al roast beef
  pt: Sanduíche de rosbife

- source: fndds:27514030
  per100g: { protein: 18.39, fiber: 1, kcal: 270 }
  rank: 4
  readyToEat: true
  portions: { piece: 145, large: 220 }
  default: 1 large
  en: Cheesesteak | Philly cheesesteak | steak and cheese sub
  de: Steak-Sandwich mit Käse | Cheesesteak
  fr: Sandwich steak-fromage
  es: Bocadillo de ternera con queso | pepito con queso
  it: Panino con manzo e formaggio
  pt: Sanduíche de carne com queijo | prego com queijo

- source: fndds:27520510
  per100g: { protein: 14.97, fiber: 0.8, kcal: 243 }
  rank: 4
  readyToEat: true
  portions: { piece: 180, large: 270 }
  default: 1 piece
  en: Pulled pork sandwich | barbecue pork sandwich
  de: Pulled-Pork-Burger
  fr: Sandwich au porc effiloché
  es: Sándwich de cerdo desmechado
  it: Panino con pulled pork
  pt: Sanduíche de porco desfiado

- source: fndds:27520520
  per100g: { protein: 17.73, fiber: 1.2, kcal: 226 }
  rank: 4
  readyToEat: true
  portions: { piece: 115 }
  default: 1 piece
  en: Pork sandwich
  de: Brötchen mit Schweinebraten
  fr: Sandwich au rôti de porc
  es: Bocadillo de lomo | torta de pierna
  it: Panino con arrosto di maiale | panino con porchetta
  pt: Sanduíche de pernil | bifana

- source: fndds:27510700
  per100g: { protein: 11.3, fiber: 1.2, kcal: 207 }
  rank: 4
  readyToEat: true
  portions: { piece: 180, large: 270, small: 90 }
  default: 1 large
  en: Meatball sandwich | meatball sub
  de: Sandwich mit Hackbällchen
  fr: Sandwich aux boulettes
  es: Bocadillo de albóndigas
  it: Panino con polpette
  pt: Sanduíche de almôndegas

- source: fndds:27510100
  per100g: { protein: 11.32, fiber: 1.1, kcal: 185 }
  rank: 4
  readyToEat: true
  portions: { piece: 185 }
  default: 1 piece
  en: Sloppy joe
  de: Sloppy Joe
  fr: Sloppy joe
  es: Sloppy joe
  it: Sloppy joe
  pt: Sloppy joe

- source: fndds:34001310
  per100g: { protein: 12.89, fiber: 1.2, kcal: 264 }
  rank: 3
  readyToEat: true
  portions: { piece: 180 }
  default: 1 piece
  en: Sausage and egg muffin | breakfast sandwich | breakfast muffin
  de: Frühstücksmuffin mit Ei und Wurst
  fr: Muffin œuf-saucisse
  es: Muffin de huevo y salchicha
  it: Muffin con uovo e salsiccia
  pt: Muffin de ovo e linguiça

- source: fndds:34001320
  per100g: { protein: 14.08, fiber: 1.4, kcal: 255 }
  rank: 3
  readyToEat: true
  portions: { piece: 150, large: 225 }
  default: 1 piece
  en: Bacon and egg muffin | bacon and egg sandwich | bacon egg and cheese
  de: Frühstücksmuffin mit Ei und Bacon
  fr: Muffin œuf-bacon
  es: Muffin de huevo y beicon
  it: Muffin con uovo e bacon
  pt: Muffin de ovo e bacon

- source: fndds:51136000
  per100g: { protein: 4.29, fiber: 1.5, kcal: 171 }
  rank: 4
  readyToEat: true
  portions: { slice: 43 }
  default: 2 slice
  en: Bruschetta
  de: Bruschetta
  fr: Bruschetta
  es: Bruschetta | tostada con tomate | pan con tomate
  it: Bruschetta al pomodoro | bruschetta
  pt: Bruschetta | brusqueta

# Wraps and kebabs

- source: fineli:30200
  per100g: { protein: 9, fiber: 1.1, kcal: 194 }
  rank: 2
  readyToEat: true
  portions: { piece: 350, small: 200, large: 450 }
  default: 1 piece
  en: Doner kebab | kebab | doner | shawarma
  de: Döner Kebab | Döner | Kebap | Dürüm
  fr: Kebab | sandwich grec | döner | shawarma
  es: Kebab | döner | shawarma
  it: Panino kebab | kebab | döner
  pt: Kebab no pão | kebab | shawarma | churrasco grego

- source: fndds:27516010
  per100g: { protein: 11.24, fiber: 1, kcal: 184 }
  rank: 4
  readyToEat: true
  portions: { piece: 200 }
  default: 1 piece
  en: Gyro | gyros pita
  de: Gyros-Pita
  fr: Pita gyros
  es: Gyros en pita
  it: Pita gyros
  pt: Gyros no pão pita

- source: fndds:41901030
  per100g: { protein: 6.22, fiber: 2.5, kcal: 265 }
  rank: 4
  readyToEat: true
  portions: { piece: 215 }
  default: 1 piece
  en: Falafel sandwich | falafel wrap | falafel pita
  de: Falafel-Sandwich | Falafeltasche
  fr: Sandwich falafel
  es: Pita de falafel
  it: Panino con falafel
  pt: Sanduíche de falafel

- source: ciqual:25647
  per100g: { protein: 9.57, fiber: 2.87, kcal: 222 }
  rank: 2
  readyToEat: true
  portions: { piece: 161 }
  default: 1 piece
  en: Chicken wrap
  de: Hähnchen-Wrap | Chicken Wrap
  fr: Wrap au poulet
  es: Wrap de pollo
  it: Wrap di pollo
  pt: Wrap de frango

- source: ciqual:25646
  per100g: { protein: 9.28, fiber: 3.67, kcal: 246 }
  rank: 3
  readyToEat: true
  portions: { piece: 165 }
  default: 1 piece
  en: Vegetarian wrap | veggie wrap
  de: Vegetarischer Wrap | Veggie-Wrap
  fr: Wrap végétarien
  es: Wrap vegetariano
  it: Wrap vegetariano
  pt: Wrap vegetariano

# Tacos and burritos

- source: fndds:58102220
  per100g: { protein: 15.15, fiber: 2.2, kcal: 243 }
  rank: 2
  readyToEat: true
  portions: { piece: 100, small: 50, large: 150 }
  default: 2 piece
  en: Meat taco | taco | street taco
  de: Taco mit Fleisch | Taco | Tacos
  fr: Taco mexicain à la viande | taco | tacos
  es: Taco de carne | taco | taco de bistec | taco de asada | taco al pastor
  it: Taco di carne | taco | tacos
  pt: Taco de carne | taco

- source: fndds:58102010
  per100g: { protein: 15.47, fiber: 2.1, kcal: 249 }
  rank: 3
  readyToEat: true
  portions: { piece: 105, small: 50, large: 160 }
  default: 2 piece
  en: Beef and cheese taco | beef taco
  de: Taco mit Rindfleisch und Käse
  fr: Taco bœuf-fromage
  es: Taco de res con queso
  it: Taco con manzo e formaggio
  pt: Taco de carne com queijo

- source: fndds:58102050
  per100g: { protein: 16.23, fiber: 2.1, kcal: 211 }
  rank: 3
  readyToEat: true
  portions: { piece: 105, small: 50, large: 160 }
  default: 2 piece
  en: Chicken and cheese taco | chicken taco
  de: Taco mit Hähnchen und Käse
  fr: Taco poulet-fromage
  es: Taco de pollo con queso | taco de pollo
  it: Taco con pollo e formaggio
  pt: Taco de frango com queijo

- source: fndds:58102210
  per100g: { protein: 11.62, fiber: 2.5, kcal: 275 }
  rank: 4
  readyToEat: true
  portions: { piece: 100, small: 50, large: 150 }
  default: 2 piece
  en: Fish taco
  de: Fisch-Taco
  fr: Taco au poisson
  es: Taco de pescado
  it: Taco di pesce
  pt: Taco de peixe

- source: fndds:58104835
  per100g: { protein: 12.53, fiber: 3.3, kcal: 269 }
  rank: 4
  readyToEat: true
  portions: { piece: 70, small: 35, large: 105 }
  default: 2 piece
  en: Chicken taquito | taquito | flauta
  de: Taquito mit Hähnchen
  fr: Taquito au poulet
  es: Taco dorado de pollo | flauta de pollo | taquito
  it: Taquito di pollo
  pt: Taquito de frango

- source: fndds:58102330
  per100g: { protein: 11.12, fiber: 2.5, kcal: 219 }
  rank: 2
  readyToEat: true
  portions: { piece: 220, large: 330, small: 110 }
  default: 1 piece
  en: Beef and bean burrito | burrito | beef burrito
  de: Burrito mit Rindfleisch und Bohnen | Burrito
  fr: Burrito bœuf-haricots | burrito
  es: Burrito de carne y frijoles | burrito
  it: Burrito con manzo e fagioli | burrito
  pt: Burrito de carne e feijão | burrito

- source: fndds:58102540
  per100g: { protein: 11.1, fiber: 2, kcal: 209 }
  rank: 3
  readyToEat: true
  portions: { piece: 220, large: 330, small: 110 }
  default: 1 piece
  en: Chicken burrito with rice and beans | chicken burrito
  de: Burrito mit Hähnchen
  fr: Burrito au poulet
  es: Burrito de pollo
  it: Burrito di pollo
  pt: Burrito de frango

- source: fndds:58102610
  per100g: { protein: 8.1, fiber: 4.9, kcal: 196 }
  rank: 3
  readyToEat: true
  portions: { piece: 190, large: 285, small: 95 }
  default: 1 piece
  en: Bean and cheese burrito | bean burrito | veggie burrito
  de: Burrito mit Bohnen und Käse
  fr: Burrito haricots-fromage
  es: Burrito de frijoles con queso
  it: Burrito con fagioli e formaggio
  pt: Burrito de feijão e queijo

- source: fndds:34003120
  per100g: { protein: 11.27, fiber: 1.3, kcal: 257 }
  rank: 4
  readyToEat: true
  portions: { piece: 190 }
  default: 1 piece
  en: Breakfast burrito | egg and sausage burrito
  de: Frühstücksburrito
  fr: Burrito œuf-saucisse
  es: Burrito de huevo con salchicha
  it: Burrito con uova e salsiccia
  pt: Burrito de ovo e linguiça

- source: fndds:58104710
  per100g: { protein: 13.36, fiber: 2, kcal: 316 }
  rank: 2
  readyToEat: true
  portions: { piece: 120, half: 60, wedge: 30 }
  default: 1 piece
  en: Cheese quesadilla | quesadilla
  de: Käse-Quesadilla | Quesadilla
  fr: Quesadilla au fromage | quesadilla
  es: Quesadilla de queso | quesadilla
  it: Quesadilla al formaggio | quesadilla
  pt: Quesadilla de queijo | quesadilla

- source: fndds:58104740
  per100g: { protein: 14.45, fiber: 1.9, kcal: 287 }
  rank: 3
  readyToEat: true
  portions: { piece: 140, half: 70, wedge: 35 }
  default: 1 piece
  en: Chicken quesadilla
  de: Hähnchen-Quesadilla
  fr: Quesadilla au poulet
  es: Quesadilla de pollo
  it: Quesadilla di pollo
  pt: Quesadilla de frango

- source: fndds:58105000
  per100g: { protein: 11.33, fiber: 1.5, kcal: 206 }
  rank: 3
  readyToEat: true
  portions: { piece: 95 }
  default: 2 piece
  en: Chicken fajita | fajita
  de: Hähnchen-Fajita | Fajita
  fr: Fajita au poulet | fajita
  es: Fajita de pollo | fajita
  it: Fajita di pollo | fajita
  pt: Fajita de frango | fajita
