# Tofu, tempeh and seitan
- source: sr28:16160
  per100g: { protein: 12.68, fiber: 0.6, kcal: 145 }
  rank: 1
  readyToEat: true
  portions: { serving: 100, slice: 30, cup: 252 }
  default: 100 g
  en: Tofu, firm | tofu | bean curd | extra firm tofu | plain tofu | pressed tofu
  de: Tofu, fest | Tofu | Naturtofu | Tofu natur
  fr: Tofu ferme | tofu | tofu nature
  es: Tofu firme | tofu | tofu natural | queso de soja | queso de soya
  it: Tofu al naturale | tofu | tofu compatto | formaggio di soia
  pt: Tofu firme | tofu | tofu natural | queijo de soja

- source: sr28:16126
  per100g: { protein: 9.04, fiber: 0.9, kcal: 78 }
  rank: 3
  readyToEat: true
  portions: { serving: 85, cup: 252, slice: 30 }
  default: 1 serving
  en: Tofu, water-packed | regular tofu
  de: Tofu, in Wasser eingelegt | Asia-Tofu
  fr: Tofu, conservé dans l'eau
  es: Tofu, envasado en agua | tofu fresco
  it: Tofu, conservato in acqua | tofu fresco
  pt: Tofu, conservado em água | tofu fresco

- source: ciqual:20906
  per100g: { protein: 4.57, fiber: 0.6, kcal: 54.3 }
  rank: 3
  readyToEat: true
  portions: { serving: 100, cup: 248, tbsp: 15.5 }
  default: 100 g
  en: Silken tofu | soft tofu
  de: Seidentofu | weicher Tofu
  fr: Tofu soyeux | tofu mou
  es: Tofu sedoso | tofu blando | tofu suave
  it: Tofu vellutato | tofu morbido | tofu silken
  pt: Tofu macio | tofu sedoso | tofu soft

- source: ciqual:20912
  per100g: { protein: 14.9, fiber: 0, kcal: 164 }
  rank: 3
  readyToEat: true
  portions: { serving: 100, slice: 30 }
  default: 100 g
  en: Smoked tofu
  de: Räuchertofu | geräucherter Tofu
  fr: Tofu fumé
  es: Tofu ahumado
  it: Tofu affumicato
  pt: Tofu defumado | tofu fumado

- source: sr28:16129
  per100g: { protein: 18.82, fiber: 3.9, kcal: 270 }
  rank: 3
  readyToEat: true
  portions: { piece: 13, serving: 100 }
  default: 100 g
  en: Tofu, fried | crispy tofu | tofu puffs
  de: Tofu, frittiert | gebratener Tofu
  fr: Tofu frit | tofu poêlé
  es: Tofu frito | tofu crujiente
  it: Tofu fritto | tofu croccante
  pt: Tofu frito | tofu crocante

- source: fineli:31249
  per100g: { protein: 18.5, fiber: 4.3, kcal: 201 }
  rank: 3
  readyToEat: false
  portions: { serving: 100, cup: 166 }
  default: 100 g
  en: Tempeh | tempe
  de: Tempeh
  fr: Tempeh | tempé
  es: Tempeh | tempe
  it: Tempeh
  pt: Tempeh | tempê

- source: ciqual:25598
  per100g: { protein: 20.6, fiber: 0.9, kcal: 134 }
  rank: 3
  readyToEat: true
  portions: { serving: 100, slice: 30 }
  default: 100 g
  en: Seitan | wheat meat | mock duck
  de: Seitan | Weizenfleisch
  fr: Seitan
  es: Seitán | carne de gluten
  it: Seitan | muscolo di grano
  pt: Seitan | carne de glúten

- source: sr28:16113
  per100g: { protein: 19.4, fiber: 5.4, kcal: 211 }
  rank: 5
  readyToEat: true
  portions: { package: 45, cup: 175, tbsp: 11 }
  default: 1 package
  en: Natto | fermented soybeans
  de: Natto | fermentierte Sojabohnen
  fr: Natto | soja fermenté
  es: Natto | soja fermentada
  it: Natto | soia fermentata
  pt: Natto | soja fermentada

# Textured protein and mycoprotein
- source: ciqual:20591
  per100g: { protein: 18.6, fiber: 5.61, kcal: 150 }
  rank: 3
  readyToEat: true
  portions: { serving: 100 }
  default: 100 g
  en: Textured soy protein, cooked | TVP | textured vegetable protein | soya mince | soy chunks | soy curls
  de: Sojaschnetzel, eingeweicht | Sojaschnetzel | Sojagranulat | Sojahack | Sojafleisch
  fr: Protéines de soja texturées, réhydratées | protéines de soja texturées | PST | PVT
  es: Soja texturizada, hidratada | soja texturizada | soya texturizada | carne de soya | carne de soja
  it: Soia ristrutturata, reidratata | granulare di soia | bocconcini di soia | spezzatino di soia
  pt: Proteína de soja texturizada, cozida | carne de soja | PTS | PVT | soja granulada

- source: fndds:41440000
  per100g: { protein: 51.1, fiber: 17.5, kcal: 366 }
  rank: 5
  readyToEat: false
  portions: { cup: 68, tbsp: 4.3 }
  default: 0.5 cup
  en: Textured soy protein, dry | dry TVP | dried soya mince | dry soya chunks
  de: Sojaschnetzel, trocken | Sojagranulat trocken
  fr: Protéines de soja texturées, sèches | PST sèches
  es: Soja texturizada, seca | soya texturizada seca
  it: Soia ristrutturata, secca | granulare di soia secco | soia disidratata
  pt: Proteína de soja texturizada, crua | PTS crua | soja granulada seca

- source: swiss:14112
  per100g: { protein: 13.4, fiber: 6, kcal: 92 }
  rank: 3
  readyToEat: false
  portions: { serving: 100 }
  default: 100 g
  en: Mycoprotein pieces or mince | Quorn | Quorn mince | Quorn pieces | Quorn fillet | mycoprotein
  de: Mykoprotein, Stücke oder Hack | Quorn | Pilzprotein
  fr: Mycoprotéine, émincé ou haché | Quorn
  es: Micoproteína, en trozos o picada | Quorn
  it: Micoproteine, bocconcini o macinato | Quorn
  pt: Micoproteína, em pedaços ou moída | Quorn

# Meat substitutes
- source: sr28:16147
  per100g: { protein: 15.7, fiber: 4.9, kcal: 177 }
  rank: 2
  readyToEat: true
  portions: { patty: 70 }
  default: 1 patty
  en: Veggie burger patty | soy burger | vegetarian patty | garden burger
  de: Veggie-Bratling | Bratling | Sojaburger | vegetarische Frikadelle | Veggie-Patty
  fr: Steak de soja | galette végétale | steak végétarien | galette de soja
  es: Hamburguesa de soja, sin pan | hamburguesa de soya | medallón de soja
  it: Burger di soia | medaglione vegetale | hamburger di soia
  pt: Hambúrguer de soja, sem pão | hambúrguer de soja

- source: swiss:14115
  per100g: { protein: 18, fiber: 4.3, kcal: 197 }
  rank: 3
  readyToEat: false
  portions: { patty: 113 }
  default: 1 patty
  en: Plant-based burger patty, raw | Beyond Burger | Impossible Burger | Beyond Meat | vegan patty | pea protein burger
  de: Veganes Burger-Patty, roh | Beyond Burger | Beyond Meat | Erbsenprotein-Burger
  fr: Steak végétal, cru | steak végétal | steak vegan | Beyond Meat
  es: Hamburguesa vegana, cruda, sin pan | Beyond Burger | burger vegetal
  it: Burger vegetale, crudo | burger vegano | Beyond Burger
  pt: Hambúrguer vegetal, cru, sem pão | Futuro Burger | Beyond Burger | hambúrguer vegano

- source: swiss:14145
  per100g: { protein: 14.8, fiber: 6.2, kcal: 167 }
  rank: 3
  readyToEat: false
  portions: { serving: 100 }
  default: 100 g
  en: Plant-based ground meat, raw | vegan mince | veggie mince | meatless crumbles | veggie ground | meat substitute
  de: Veganes Hack, roh | veganes Hack | Veggie-Hack | veganes Hackfleisch | veganes Faschiertes | Fleischersatz
  fr: Haché végétal, cru | haché végétal | viande végétale | sans-viande hachée
  es: Picada vegetal, cruda | carne picada vegana | carne molida vegetal | carne vegetal
  it: Macinato vegetale, crudo | macinato vegano | carne vegetale
  pt: Carne moída vegetal, crua | picado vegetal | carne vegetal

- source: swiss:14146
  per100g: { protein: 20.7, fiber: 6.5, kcal: 139 }
  rank: 3
  readyToEat: false
  portions: { serving: 100 }
  default: 100 g
  en: Plant-based chicken pieces, raw | vegan chicken | meatless chicken | vegan strips
  de: Veganes Geschnetzeltes, roh | veganes Hähnchen | Like Chicken | Planted
  fr: Émincés végétaux, crus | poulet végétal | aiguillettes végétales
  es: Bocados vegetales, crudos | pollo vegetal | pollo vegano | Heura | tiras vegetales
  it: Straccetti vegetali, crudi | pollo vegetale | bocconcini vegetali
  pt: Tiras vegetais, cruas | frango vegetal | frango vegano

- source: ciqual:25227
  per100g: { protein: 15.5, fiber: 5.38, kcal: 251 }
  rank: 3
  readyToEat: true
  portions: { piece: 20 }
  default: 5 piece
  en: Plant-based nuggets | vegan nuggets | veggie nuggets | meatless nuggets
  de: Vegane Nuggets | Veggie-Nuggets | vegetarische Nuggets
  fr: Nuggets végétaux | nuggets vegan | croquettes végé
  es: Nuggets vegetales | nuggets veganos
  it: Nuggets vegetali | nuggets vegani | crocchette di soia
  pt: Nuggets vegetais | nuggets veganos

- source: ciqual:25229
  per100g: { protein: 16.9, fiber: 5.41, kcal: 245 }
  rank: 3
  readyToEat: true
  portions: { piece: 90 }
  default: 1 piece
  en: Plant-based schnitzel | vegan schnitzel | breaded veggie cutlet | meatless chicken patty
  de: Veganes Schnitzel | Veggie-Schnitzel | vegetarisches Schnitzel | Sojaschnitzel
  fr: Escalope végétale panée | pané végétal
  es: Milanesa de soja | escalope vegetal | milanesa vegana
  it: Cotoletta vegetale | cotoletta di soia
  pt: Empanado vegetal | panado vegetal | milanesa de soja

- source: sr28:16107
  per100g: { protein: 20.28, fiber: 2.8, kcal: 255 }
  rank: 3
  readyToEat: true
  portions: { piece: 50, small: 25, patty: 38 }
  default: 2 piece
  en: Vegetarian sausage | veggie sausage | vegan sausage | meatless sausage | plant-based sausage
  de: Vegetarische Bratwurst | vegane Bratwurst | Veggie-Wurst | Sojawurst
  fr: Saucisse végétale | saucisse végétarienne | saucisse vegan
  es: Salchicha vegetal | salchicha vegana | salchicha vegetariana
  it: Salsiccia vegetale | salsiccia vegana
  pt: Linguiça vegetal | linguiça vegana | linguiça de soja

- source: sr28:43130
  per100g: { protein: 19.61, fiber: 3.9, kcal: 233 }
  rank: 4
  readyToEat: true
  portions: { piece: 70 }
  default: 1 piece
  en: Vegetarian frankfurter | veggie dog | tofu dog | vegan frankfurter
  de: Vegetarische Wiener | vegane Würstchen | Tofuwürstchen
  fr: Knack végétale | saucisse de tofu
  es: Salchicha vegetal tipo Frankfurt | salchicha de tofu | salchicha de soya
  it: Würstel vegetale | würstel di tofu | würstel di soia
  pt: Salsicha vegetal | salsicha de soja | salsicha vegana

- source: ciqual:25589
  per100g: { protein: 17.6, fiber: 5.45, kcal: 211 }
  rank: 4
  readyToEat: true
  portions: { piece: 18, cup: 144 }
  default: 5 piece
  en: Plant-based meatballs | veggie balls | vegan meatballs | vegetarian meatballs
  de: Veggie-Bällchen | vegane Hackbällchen | vegetarische Köttbullar
  fr: Boulettes végétales | boulettes de soja | boulettes végétariennes
  es: Albóndigas vegetales | albóndigas veganas | albóndigas de soja
  it: Polpette vegetali | polpette di soia | polpette vegane
  pt: Almôndegas vegetais | almôndegas de soja | almôndegas veganas

- source: sr28:43131
  per100g: { protein: 17.78, fiber: 1.1, kcal: 189 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 14 }
  default: 3 deliSlice
  en: Vegetarian deli slices | vegan ham | meatless lunch meat | Tofurky
  de: Vegetarischer Aufschnitt | veganer Aufschnitt | veganer Schinken
  fr: Tranches végétales | jambon végétal
  es: Fiambre vegetal | embutido vegano | jamón vegano
  it: Affettato vegetale | affettato vegano
  pt: Frios vegetais fatiados | presunto vegano | fiambre vegetal

- source: sr28:16104
  per100g: { protein: 11.69, fiber: 2.6, kcal: 309 }
  rank: 5
  readyToEat: true
  portions: { deliSlice: 5 }
  default: 3 deliSlice
  en: Vegetarian bacon | vegan bacon | veggie bacon | facon
  de: Vegetarischer Bacon | veganer Speck
  fr: Bacon végétal | lardons végétaux
  es: Beicon vegetal | tocino vegano | bacon vegano
  it: Bacon vegetale | pancetta vegana
  pt: Bacon vegetal | bacon vegano

- source: ciqual:25571
  per100g: { protein: 8.25, fiber: 7.7, kcal: 252 }
  rank: 2
  readyToEat: true
  portions: { piece: 17, serving: 100 }
  default: 5 piece
  en: Falafel | falafel balls | chickpea fritters
  de: Falafel | Falafelbällchen | Kichererbsenbällchen
  fr: Falafels | boulettes de pois chiches
  es: Falafel | croquetas de garbanzo
  it: Falafel | polpette di ceci
  pt: Falafel | bolinho de grão-de-bico
