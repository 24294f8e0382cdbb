# Mixed vegetables
- source: sr28:11584
  per100g: { protein: 2.86, fiber: 4.4, kcal: 65 }
  rank: 1
  readyToEat: true
  portions: { cup: 182, tbsp: 11.4 }
  default: 1 cup
  en: Mixed vegetables, cooked | vegetables | veggies | veg | mixed veg | frozen vegetables | steamed vegetables
  de: Mischgemüse, gekocht | Gemüse | Mischgemüse | TK-Gemüse | Gemüsemischung
  fr: Légumes mélangés, cuits | légumes | macédoine de légumes | jardinière de légumes | légumes surgelés
  es: Verduras variadas, cocidas | verduras | vegetales | menestra | verduras mixtas | verduras congeladas
  it: Verdure miste, cotte | verdure | verdura | verdure lesse | verdure surgelate
  pt: Legumes variados, cozidos | legumes | vegetais | seleta de legumes | legumes cozidos | macedónia de legumes

- source: uk:15-364
  per100g: { protein: 1.8, fiber: 2.1, kcal: 52 }
  rank: 2
  readyToEat: true
  portions: { serving: 150, cup: 150 }
  default: 1 serving
  en: Stir-fried vegetables | sautéed vegetables | wok vegetables
  de: Wokgemüse, gebraten | Pfannengemüse | Gemüsepfanne | Asia-Gemüse
  fr: Légumes sautés | poêlée de légumes | wok de légumes
  es: Verduras salteadas | salteado de verduras | wok de verduras
  it: Verdure saltate | verdure in padella
  pt: Legumes salteados | legumes refogados

- source: fineli:34461
  per100g: { protein: 1.1, fiber: 3.8, kcal: 80 }
  rank: 3
  readyToEat: true
  portions: { serving: 150 }
  default: 1 serving
  en: Root vegetables, roasted | roasted vegetables | roast veg
  de: Wurzelgemüse aus dem Ofen | Ofengemüse
  fr: Légumes racines, rôtis | légumes rôtis | légumes au four
  es: Hortalizas de raíz, asadas | verduras asadas | verduras al horno
  it: Ortaggi a radice, al forno | verdure al forno
  pt: Legumes de raiz, assados | legumes assados

- source: fndds:75100250
  per100g: { protein: 1.19, fiber: 2, kcal: 30 }
  rank: 3
  readyToEat: true
  portions: { serving: 100, handful: 80 }
  default: 1 serving
  en: Mixed vegetables, raw | raw vegetables | crudités | veggie sticks
  de: Gemüse, roh | Rohkost | Gemüsesticks
  fr: Légumes crus | bâtonnets de légumes
  es: Verduras variadas, crudas | crudités | palitos de verdura
  it: Verdure miste, crude | crudité
  pt: Legumes variados, crus | palitos de legumes

# Salad leaves
- source: sr28:11253
  per100g: { protein: 1.36, fiber: 1.3, kcal: 15 }
  rank: 1
  readyToEat: true
  portions: { cup: 36, bowl: 72, leaf: 10 }
  default: 1 bowl
  en: Lettuce, green leaf | lettuce | leaf lettuce
  de: Blattsalat | Pflücksalat | Bataviasalat | Eichblattsalat | Lollo bionda | grüner Salat
  fr: Laitue | batavia | feuille de chêne | salade verte
  es: Lechuga | lechuga de hoja verde
  it: Lattuga | lattuga gentile | lattughino | insalata verde
  pt: Alface | alface crespa | alface frisada

- source: fndds:75114000
  per100g: { protein: 1.31, fiber: 1.4, kcal: 21 }
  rank: 2
  readyToEat: true
  portions: { cup: 35, bowl: 70, handful: 20 }
  default: 1 bowl
  en: Mixed salad greens | mixed greens | salad leaves | spring mix | mesclun
  de: Blattsalatmischung | Salatmix | Salatmischung
  fr: Mesclun | jeunes pousses | salade mélangée
  es: Mezcla de lechugas | mézclum | brotes tiernos | hojas verdes | ensalada verde
  it: Misticanza | insalata in busta
  pt: Mix de folhas | folhas verdes | verduras | mistura de alfaces | salada verde | salada de folhas

- source: sr28:11251
  per100g: { protein: 1.23, fiber: 2.1, kcal: 17 }
  rank: 2
  readyToEat: true
  portions: { cup: 47, bowl: 94, leaf: 28 }
  default: 1 bowl
  en: Romaine lettuce | romaine | cos lettuce | little gem
  de: Römersalat | Romanasalat | Lattich | Salatherzen
  fr: Laitue romaine | romaine | sucrine
  es: Lechuga romana | cogollos | lechuga orejona
  it: Lattuga romana
  pt: Alface-romana

- source: sr28:11252
  per100g: { protein: 0.9, fiber: 1.2, kcal: 14 }
  rank: 2
  readyToEat: true
  portions: { cup: 72, leaf: 8, head: 539 }
  default: 1 cup
  en: Iceberg lettuce | iceberg
  de: Eisbergsalat | Eissalat
  fr: Laitue iceberg | salade iceberg
  es: Lechuga iceberg
  it: Lattuga iceberg | insalata iceberg
  pt: Alface-americana | alface iceberg

- source: sr28:11250
  per100g: { protein: 1.35, fiber: 1.1, kcal: 13 }
  rank: 3
  readyToEat: true
  portions: { cup: 55, leaf: 7.5, head: 163 }
  default: 1 cup
  en: Butterhead lettuce | butter lettuce | Boston lettuce | round lettuce | Bibb lettuce
  de: Kopfsalat | Häuptelsalat
  fr: Laitue pommée | laitue beurre | laitue Boston
  es: Lechuga francesa | lechuga mantecosa | lechuga trocadero
  it: Lattuga cappuccio | lattuga cappuccina
  pt: Alface lisa | alface-manteiga

- source: sr28:11959
  per100g: { protein: 2.58, fiber: 1.6, kcal: 25 }
  rank: 2
  readyToEat: true
  portions: { handful: 20, cup: 20 }
  default: 1 handful
  en: Arugula | rocket | rucola
  de: Rucola | Rauke
  fr: Roquette
  es: Rúcula | arúgula
  it: Rucola | rughetta
  pt: Rúcula

- source: ciqual:20099
  per100g: { protein: 2, fiber: 2.3, kcal: 15 }
  rank: 3
  readyToEat: true
  portions: { handful: 20, bowl: 50 }
  default: 1 bowl
  en: Lamb's lettuce | mâche | corn salad
  de: Feldsalat | Vogerlsalat | Nüsslisalat | Ackersalat | Rapunzel
  fr: Mâche | doucette | rampon | salade de blé
  es: Canónigos
  it: Valerianella | songino | valeriana
  pt: Canônigos | alface-de-cordeiro

- source: sr28:11213
  per100g: { protein: 1.25, fiber: 3.1, kcal: 17 }
  rank: 4
  readyToEat: true
  portions: { cup: 50, bowl: 100 }
  default: 1 cup
  en: Curly endive | escarole | frisée
  de: Endiviensalat | Endivie | Friséesalat
  fr: Chicorée frisée | frisée | scarole
  es: Escarola
  it: Indivia riccia | scarola | indivia
  pt: Escarola | chicória

- source: fndds:72116220
  per100g: { protein: 1.12, fiber: 2.7, kcal: 37 }
  rank: 4
  readyToEat: true
  portions: { cup: 135 }
  default: 1 cup
  en: Escarole, cooked
  de: Endivie, gegart
  fr: Scarole, cuite
  es: Escarola, cocida
  it: Scarola, cotta | scarola in padella
  pt: Escarola, cozida | escarola refogada

- source: ciqual:20026
  per100g: { protein: 1.19, fiber: 1.1, kcal: 16.6 }
  rank: 3
  readyToEat: true
  portions: { cup: 90, small: 53 }
  default: 1 cup
  en: Belgian endive, raw | endive | chicory | witloof
  de: Chicorée, roh | Chicorée | Brüsseler Salat
  fr: Endive, crue | endives | chicons
  es: Endibia, cruda | endibias | endivias
  it: Indivia belga, cruda | insalata belga
  pt: Endívia, crua | endívias

- source: sr28:11952
  per100g: { protein: 1.43, fiber: 0.9, kcal: 23 }
  rank: 4
  readyToEat: true
  portions: { cup: 40, leaf: 8 }
  default: 1 cup
  en: Radicchio, raw | radicchio
  de: Radicchio, roh | Radicchio | Cicorino rosso
  fr: Trévise, crue | trévise | chicorée rouge | radicchio
  es: Achicoria roja, cruda | achicoria roja | radicchio
  it: Radicchio, crudo | radicchio | radicchio rosso
  pt: Radicchio, cru | radicchio | chicória roxa

- source: sr28:11591
  per100g: { protein: 2.3, fiber: 0.5, kcal: 11 }
  rank: 4
  readyToEat: true
  portions: { cup: 34, handful: 20 }
  default: 1 cup
  en: Watercress
  de: Brunnenkresse
  fr: Cresson | cresson de fontaine
  es: Berros
  it: Crescione
  pt: Agrião | agriões

- source: sr28:11203
  per100g: { protein: 2.6, fiber: 1.1, kcal: 32 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 3, cup: 50 }
  default: 2 tbsp
  en: Garden cress | cress
  de: Gartenkresse | Kresse
  fr: Cresson alénois
  es: Mastuerzo | berro de jardín
  it: Crescione inglese
  pt: Agrião-de-jardim | mastruço

# Leafy greens
- source: sr28:11458
  per100g: { protein: 2.97, fiber: 2.4, kcal: 23 }
  rank: 1
  readyToEat: true
  portions: { cup: 180, tbsp: 11.3 }
  default: 0.5 cup
  en: Spinach, cooked | spinach | boiled spinach | steamed spinach
  de: Spinat, gekocht | Spinat | Blattspinat
  fr: Épinards, cuits | épinards
  es: Espinacas, cocidas | espinacas
  it: Spinaci, cotti | spinaci | spinaci lessi
  pt: Espinafre, cozido | espinafres

- source: sr28:11457
  per100g: { protein: 2.86, fiber: 2.2, kcal: 23 }
  rank: 3
  readyToEat: true
  portions: { cup: 30, handful: 30, bowl: 60 }
  default: 2 cup
  en: Spinach, raw | baby spinach | fresh spinach
  de: Spinat, roh | Babyspinat | frischer Spinat
  fr: Épinards, crus | pousses d'épinard
  es: Espinacas, crudas | espinacas baby | espinacas frescas
  it: Spinaci, crudi | spinacino
  pt: Espinafre, cru | espinafre baby

- source: sr28:11464
  per100g: { protein: 4.01, fiber: 3.7, kcal: 34 }
  rank: 3
  readyToEat: true
  portions: { cup: 190, tbsp: 12 }
  default: 0.5 cup
  en: Spinach, frozen, cooked | frozen spinach
  de: Tiefkühlspinat, gekocht | TK-Spinat
  fr: Épinards surgelés, cuits
  es: Espinacas congeladas, cocidas
  it: Spinaci surgelati, cotti
  pt: Espinafre congelado, cozido

- source: fndds:72125230
  per100g: { protein: 2.39, fiber: 1.2, kcal: 90 }
  rank: 3
  readyToEat: true
  portions: { cup: 200, serving: 150 }
  default: 1 serving
  en: Creamed spinach
  de: Rahmspinat | Cremespinat
  fr: Épinards à la crème
  es: Espinacas a la crema
  it: Spinaci alla panna
  pt: Espinafre cremoso | esparregado

- source: uk:13-649
  per100g: { protein: 2.7, fiber: 3.5, kcal: 26 }
  rank: 2
  readyToEat: true
  portions: { cup: 130 }
  default: 1 cup
  en: Kale, cooked | kale | curly kale
  de: Grünkohl, gekocht | Grünkohl | Federkohl
  fr: Chou kale, cuit | kale | chou kale | chou frisé
  es: Kale, cocido | kale | col rizada
  it: Cavolo riccio, cotto | cavolo riccio | cavolo nero | kale
  pt: Couve kale, cozida | kale | couve-frisada | couve crespa

- source: ciqual:20346
  per100g: { protein: 2.92, fiber: 4.1, kcal: 34.6 }
  rank: 4
  readyToEat: true
  portions: { cup: 16, bowl: 64, handful: 20 }
  default: 1 bowl
  en: Kale, raw | baby kale
  de: Grünkohl, roh | Federkohl roh
  fr: Chou kale, cru | chou frisé cru
  es: Kale, crudo | col rizada cruda
  it: Cavolo riccio, crudo
  pt: Couve kale, crua

- source: sr28:11162
  per100g: { protein: 2.71, fiber: 4, kcal: 33 }
  rank: 3
  readyToEat: true
  portions: { cup: 190, tbsp: 12 }
  default: 0.5 cup
  en: Collard greens, cooked | collards | spring greens | greens
  de: Blattkohl, gekocht
  fr: Chou cavalier, cuit
  es: Berza, cocida | berza
  it: Cavolo da foglia, cotto
  pt: Couve-manteiga, cozida | couve | couve-galega | couve-portuguesa

- source: fndds:72107227
  per100g: { protein: 3.14, fiber: 4.2, kcal: 61 }
  rank: 3
  readyToEat: true
  portions: { cup: 135, tbsp: 8.4 }
  default: 0.5 cup
  en: Collard greens, sautéed
  de: Blattkohl, gebraten
  fr: Chou cavalier, sauté
  es: Berza, salteada | berza rehogada
  it: Cavolo da foglia, saltato
  pt: Couve refogada | couve à mineira | couve salteada

- source: sr28:11161
  per100g: { protein: 3.02, fiber: 4, kcal: 32 }
  rank: 5
  readyToEat: false
  portions: { cup: 36 }
  default: 1 cup
  en: Collard greens, raw
  de: Blattkohl, roh
  fr: Chou cavalier, cru
  es: Berza, cruda
  it: Cavolo da foglia, crudo
  pt: Couve-manteiga, crua | couve crua

- source: sr28:11148
  per100g: { protein: 1.88, fiber: 2.1, kcal: 20 }
  rank: 3
  readyToEat: true
  portions: { cup: 175 }
  default: 1 cup
  en: Swiss chard, cooked | chard | Swiss chard | silverbeet
  de: Mangold, gekocht | Mangold | Krautstiel
  fr: Blettes, cuites | blettes | bettes | bette à carde
  es: Acelgas, cocidas | acelgas
  it: Bietole, cotte | bietole | bieta | coste | erbette
  pt: Acelga, cozida | acelga

- source: sr28:11087
  per100g: { protein: 2.57, fiber: 2.9, kcal: 27 }
  rank: 5
  readyToEat: true
  portions: { cup: 144 }
  default: 1 cup
  en: Beet greens, cooked | beetroot leaves
  de: Rote-Bete-Blätter, gekocht
  fr: Fanes de betterave, cuites
  es: Hojas de remolacha, cocidas
  it: Foglie di barbabietola, cotte
  pt: Folhas de beterraba, cozidas

- source: sr28:11097
  per100g: { protein: 3.83, fiber: 2.8, kcal: 33 }
  rank: 4
  readyToEat: true
  portions: { serving: 150, bunch: 437 }
  default: 1 serving
  en: Broccoli rabe, cooked | rapini
  de: Stängelkohl, gekocht | Cime di Rapa
  fr: Brocoli-rave, cuit | rapini
  es: Rapini, cocido
  it: Cime di rapa, cotte | cime di rapa | friarielli | broccoletti
  pt: Grelos, cozidos | grelos

- source: sr28:11569
  per100g: { protein: 1.14, fiber: 3.5, kcal: 20 }
  rank: 4
  readyToEat: true
  portions: { cup: 144 }
  default: 1 cup
  en: Turnip greens, cooked | turnip tops
  de: Stielmus, gekocht | Rübstiel
  fr: Fanes de navet, cuites
  es: Grelos, cocidos | grelos | nabizas
  it: Foglie di rapa, cotte
  pt: Nabiças, cozidas | nabiças | folhas de nabo

- source: sr28:11271
  per100g: { protein: 2.56, fiber: 2, kcal: 26 }
  rank: 5
  readyToEat: true
  portions: { cup: 140 }
  default: 1 cup
  en: Mustard greens, cooked
  de: Senfblätter, gekocht | Blattsenf
  fr: Feuilles de moutarde, cuites
  es: Hojas de mostaza, cocidas
  it: Foglie di senape, cotte
  pt: Folhas de mostarda, cozidas

- source: sr28:11152
  per100g: { protein: 1.7, fiber: 4, kcal: 23 }
  rank: 5
  readyToEat: true
  portions: { cup: 29, bowl: 58 }
  default: 1 bowl
  en: Chicory greens, raw
  de: Blattzichorie, roh | Catalogna
  fr: Chicorée amère, crue
  es: Achicoria, cruda | radicheta
  it: Cicoria, cruda | cicoria | catalogna | puntarelle
  pt: Almeirão, cru | almeirão

# Cabbage family
- source: sr28:11091
  per100g: { protein: 2.38, fiber: 3.3, kcal: 35 }
  rank: 1
  readyToEat: true
  portions: { cup: 156, floret: 10, stalk: 37 }
  default: 1 cup
  en: Broccoli, cooked | broccoli | steamed broccoli | boiled broccoli
  de: Brokkoli, gekocht | Brokkoli | Broccoli
  fr: Brocoli, cuit | brocoli | brocoli vapeur
  es: Brócoli, cocido | brócoli | brécol | brócoli al vapor
  it: Broccoli, cotti | broccoli | broccolo | broccoli lessi
  pt: Brócolis, cozidos | brócolis | brócolos

- source: sr28:11090
  per100g: { protein: 2.82, fiber: 2.6, kcal: 34 }
  rank: 3
  readyToEat: true
  portions: { cup: 91, floret: 10 }
  default: 1 cup
  en: Broccoli, raw
  de: Brokkoli, roh | Broccoli roh
  fr: Brocoli, cru
  es: Brócoli, crudo
  it: Broccoli, crudi
  pt: Brócolis, crus | brócolos crus

- source: sr28:11093
  per100g: { protein: 3.1, fiber: 3, kcal: 28 }
  rank: 3
  readyToEat: true
  portions: { cup: 184 }
  default: 1 cup
  en: Broccoli, frozen, cooked | frozen broccoli
  de: Tiefkühlbrokkoli, gekocht | TK-Brokkoli
  fr: Brocoli surgelé, cuit
  es: Brócoli congelado, cocido
  it: Broccoli surgelati, cotti
  pt: Brócolis congelados, cozidos | brócolos congelados

- source: sr28:11136
  per100g: { protein: 1.84, fiber: 2.3, kcal: 23 }
  rank: 2
  readyToEat: true
  portions: { cup: 124, floret: 18 }
  default: 1 cup
  en: Cauliflower, cooked | cauliflower | steamed cauliflower
  de: Blumenkohl, gekocht | Blumenkohl | Karfiol
  fr: Chou-fleur, cuit | chou-fleur
  es: Coliflor, cocida | coliflor
  it: Cavolfiore, cotto | cavolfiore
  pt: Couve-flor, cozida | couve-flor

- source: sr28:11135
  per100g: { protein: 1.92, fiber: 2, kcal: 25 }
  rank: 4
  readyToEat: true
  portions: { cup: 107, floret: 13, head: 588 }
  default: 1 cup
  en: Cauliflower, raw | cauliflower rice | riced cauliflower
  de: Blumenkohl, roh | Karfiol roh | Blumenkohlreis
  fr: Chou-fleur, cru | riz de chou-fleur
  es: Coliflor, cruda | arroz de coliflor
  it: Cavolfiore, crudo | riso di cavolfiore
  pt: Couve-flor, crua | arroz de couve-flor

- source: ciqual:20290
  per100g: { protein: 3, fiber: 4.3, kcal: 34.5 }
  rank: 4
  readyToEat: true
  portions: { cup: 124, floret: 18 }
  default: 1 cup
  en: Romanesco, cooked
  de: Romanesco, gekocht
  fr: Chou romanesco, cuit
  es: Romanesco, cocido | romanescu
  it: Broccolo romanesco, cotto | cavolo romano
  pt: Couve romanesco, cozida

- source: fndds:75209011
  per100g: { protein: 3.51, fiber: 3.9, kcal: 45 }
  rank: 2
  readyToEat: true
  portions: { cup: 155, piece: 20 }
  default: 1 cup
  en: Brussels sprouts, cooked | Brussels sprouts | sprouts
  de: Rosenkohl, gekocht | Rosenkohl | Kohlsprossen
  fr: Choux de Bruxelles, cuits | choux de Bruxelles
  es: Coles de Bruselas, cocidas | coles de Bruselas | repollitos de Bruselas
  it: Cavoletti di Bruxelles, cotti | cavoletti di Bruxelles | cavolini
  pt: Couve-de-bruxelas, cozida | couve-de-bruxelas

- source: sr28:11110
  per100g: { protein: 1.27, fiber: 1.9, kcal: 23 }
  rank: 2
  readyToEat: true
  portions: { cup: 150 }
  default: 1 cup
  en: Cabbage, cooked | cabbage | white cabbage | green cabbage
  de: Weißkohl, gekocht | Kohl | Weißkohl | Weißkraut | Kraut | Kabis | Spitzkohl
  fr: Chou blanc, cuit | chou | chou blanc | chou cabus
  es: Repollo, cocido | repollo | col | col blanca
  it: Cavolo cappuccio, cotto | cavolo | cavolo cappuccio
  pt: Repolho, cozido | repolho | couve-branca | couve-coração

- source: sr28:11109
  per100g: { protein: 1.28, fiber: 2.5, kcal: 25 }
  rank: 4
  readyToEat: true
  portions: { cup: 70, leaf: 23 }
  default: 1 cup
  en: Cabbage, raw | shredded cabbage
  de: Weißkohl, roh | Weißkraut roh | Spitzkohl roh
  fr: Chou blanc, cru
  es: Repollo, crudo | col cruda
  it: Cavolo cappuccio, crudo
  pt: Repolho, cru

- source: sr28:11113
  per100g: { protein: 1.51, fiber: 2.6, kcal: 29 }
  rank: 3
  readyToEat: true
  portions: { serving: 150, cup: 150 }
  default: 1 serving
  en: Red cabbage, cooked | red cabbage | purple cabbage
  de: Rotkohl, gekocht | Rotkohl | Rotkraut | Blaukraut | Rotkabis | Apfelrotkohl
  fr: Chou rouge, cuit | chou rouge
  es: Lombarda, cocida | lombarda | col morada | repollo morado
  it: Cavolo rosso, cotto | cavolo rosso | cavolo viola
  pt: Repolho roxo, cozido | repolho roxo | couve-roxa

- source: sr28:11112
  per100g: { protein: 1.43, fiber: 2.1, kcal: 31 }
  rank: 5
  readyToEat: true
  portions: { cup: 70, leaf: 23 }
  default: 1 cup
  en: Red cabbage, raw
  de: Rotkohl, roh | Rotkraut roh
  fr: Chou rouge, cru
  es: Lombarda, cruda | col morada cruda
  it: Cavolo rosso, crudo
  pt: Repolho roxo, cru | couve-roxa crua

- source: sr28:11115
  per100g: { protein: 1.8, fiber: 2.8, kcal: 24 }
  rank: 3
  readyToEat: true
  portions: { cup: 145 }
  default: 1 cup
  en: Savoy cabbage, cooked | savoy cabbage
  de: Wirsing, gekocht | Wirsing | Wirz
  fr: Chou de Milan, cuit | chou vert | chou de Savoie
  es: Col de Milán, cocida | repollo rizado
  it: Verza, cotta | verza | cavolo verza
  pt: Couve-lombarda, cozida | couve-lombarda | repolho crespo

- source: sr28:11119
  per100g: { protein: 1.2, fiber: 1.2, kcal: 16 }
  rank: 4
  readyToEat: true
  portions: { cup: 76 }
  default: 1 cup
  en: Napa cabbage, raw | Chinese cabbage | Chinese leaf
  de: Chinakohl, roh | Chinakohl
  fr: Chou chinois, cru | chou chinois | pé-tsaï
  es: Col china, cruda | col china | repollo chino
  it: Cavolo cinese, crudo | cavolo cinese
  pt: Couve-chinesa, crua | couve-chinesa | acelga japonesa

- source: sr28:11117
  per100g: { protein: 1.56, fiber: 1, kcal: 12 }
  rank: 4
  readyToEat: true
  portions: { cup: 170 }
  default: 1 cup
  en: Bok choy, cooked | bok choy | pak choi
  de: Pak Choi, gekocht | Pak Choi | Senfkohl
  fr: Pak-choï, cuit | bok choy
  es: Pak choi, cocido | bok choy
  it: Pak choi, cotto | bok choy
  pt: Pak choi, cozido | bok choy | acelga chinesa

- source: sr28:11439
  per100g: { protein: 0.91, fiber: 2.9, kcal: 19 }
  rank: 3
  readyToEat: true
  portions: { serving: 142, cup: 142, tbsp: 9 }
  default: 1 serving
  en: Sauerkraut | kraut
  de: Sauerkraut | Sauerkohl
  fr: Choucroute nature | chou fermenté
  es: Chucrut | col fermentada
  it: Crauti
  pt: Chucrute

- source: swiss:449
  per100g: { protein: 1.9, fiber: 1.4, kcal: 27 }
  rank: 3
  readyToEat: true
  portions: { cup: 135, slice: 16 }
  default: 1 cup
  en: Kohlrabi, raw | kohlrabi
  de: Kohlrabi, roh | Kohlrabi | Rübkohl
  fr: Chou-rave, cru | chou-rave
  es: Colirrábano, crudo | colirrábano
  it: Cavolo rapa, crudo | cavolo rapa
  pt: Couve-rábano, crua | couve-rábano

- source: swiss:1014
  per100g: { protein: 2, fiber: 1.5, kcal: 28 }
  rank: 4
  readyToEat: true
  portions: { cup: 165 }
  default: 1 cup
  en: Kohlrabi, cooked
  de: Kohlrabi, gegart | Kohlrabi gekocht
  fr: Chou-rave, cuit
  es: Colirrábano, cocido
  it: Cavolo rapa, cotto
  pt: Couve-rábano, cozida

# Tomatoes, peppers and cucumbers
- source: sr28:11529
  per100g: { protein: 0.88, fiber: 1.2, kcal: 18 }
  rank: 1
  readyToEat: true
  portions: { medium: 123, large: 182, slice: 20, cup: 180 }
  default: 1 medium
  en: Tomato | fresh tomato | raw tomato | Roma tomato | vine tomato
  de: Tomate | Paradeiser | Rispentomate | Fleischtomate
  fr: Tomate | tomate crue
  es: Tomate | jitomate | tomate rojo | tomate pera | tomate de rama
  it: Pomodoro | pomodori
  pt: Tomate | tomate cru

- source: uk:13-519
  per100g: { protein: 1.1, fiber: 1.3, kcal: 22 }
  rank: 2
  readyToEat: true
  portions: { piece: 17, cup: 149, handful: 80 }
  default: 1 handful
  en: Cherry tomatoes | grape tomatoes | baby tomatoes
  de: Kirschtomaten | Cherrytomaten | Cocktailtomaten | Datteltomaten
  fr: Tomates cerises
  es: Tomates cherry | jitomates cherry | tomatitos
  it: Pomodorini | ciliegini | datterini | pachino
  pt: Tomate-cereja | tomate cherry | tomatinhos

- source: fndds:99997410
  per100g: { protein: 1.1, fiber: 1.5, kcal: 22 }
  rank: 3
  readyToEat: true
  portions: { medium: 110, cup: 240 }
  default: 1 medium
  en: Tomatoes, cooked | grilled tomato | roasted tomatoes
  de: Tomaten, gegart | gekochte Tomaten | Grilltomate
  fr: Tomates, cuites | tomates au four
  es: Tomate, cocido | tomate asado | jitomate cocido
  it: Pomodori, cotti | pomodori al forno
  pt: Tomate, cozido | tomate assado

- source: sr28:11531
  per100g: { protein: 0.79, fiber: 1.9, kcal: 16 }
  rank: 3
  readyToEat: false
  portions: { can: 400, cup: 240 }
  default: 0.5 can
  en: Tomatoes, canned | tinned tomatoes | chopped tomatoes | diced tomatoes | peeled tomatoes
  de: Tomaten, Dose | Dosentomaten | gehackte Tomaten | geschälte Tomaten | Pelati
  fr: Tomates pelées en conserve | tomates en boîte | tomates concassées
  es: Tomate pelado en conserva | tomate de lata | tomate troceado
  it: Pomodori pelati | pelati
  pt: Tomate pelado em lata | tomate pelado

- source: sr28:11955
  per100g: { protein: 14.11, fiber: 12.3, kcal: 258 }
  rank: 4
  readyToEat: false
  portions: { piece: 2, cup: 54 }
  default: 5 piece
  en: Sun-dried tomatoes, dry | dried tomatoes
  de: Tomaten, getrocknet, ohne Öl
  fr: Tomates séchées, sans huile
  es: Tomates secos, sin aceite | tomates deshidratados
  it: Pomodori secchi, al naturale
  pt: Tomate seco, sem óleo | tomate desidratado

- source: sr28:11956
  per100g: { protein: 5.06, fiber: 5.8, kcal: 213 }
  rank: 3
  readyToEat: false
  portions: { piece: 3, cup: 110 }
  default: 5 piece
  en: Sun-dried tomatoes in oil | sun-dried tomatoes
  de: Getrocknete Tomaten in Öl | getrocknete Tomaten | Dörrtomaten
  fr: Tomates séchées à l'huile | tomates séchées
  es: Tomates secos en aceite | tomates secos
  it: Pomodori secchi sott'olio | pomodori secchi
  pt: Tomate seco em óleo | tomate seco

- source: sr28:11954
  per100g: { protein: 0.96, fiber: 1.9, kcal: 32 }
  rank: 5
  readyToEat: false
  portions: { piece: 34, cup: 132 }
  default: 2 piece
  en: Tomatillo
  de: Tomatillo
  fr: Tomatille
  es: Tomatillo | tomate verde
  it: Tomatillo
  pt: Tomatillo | tomate mexicano

- source: sr28:11205
  per100g: { protein: 0.65, fiber: 0.5, kcal: 15 }
  rank: 1
  readyToEat: true
  portions: { cup: 104, piece: 301, slice: 7, small: 65 }
  default: 1 cup
  en: Cucumber | English cucumber | mini cucumber
  de: Gurke | Salatgurke | Schlangengurke | Snackgurke
  fr: Concombre
  es: Pepino
  it: Cetriolo | cetrioli
  pt: Pepino

- source: sr28:11821
  per100g: { protein: 0.99, fiber: 2.1, kcal: 31 }
  rank: 1
  readyToEat: true
  portions: { medium: 119, large: 164, cup: 149 }
  default: 1 medium
  en: Red bell pepper, raw | bell pepper | peppers | red pepper | sweet pepper | capsicum
  de: Paprika, rot, roh | Paprika | rote Paprika | Paprikaschote | Spitzpaprika
  fr: Poivron rouge, cru | poivron | poivron rouge
  es: Pimiento rojo, crudo | pimiento | pimiento rojo | pimiento morrón | morrón
  it: Peperone rosso, crudo | peperone | peperoni
  pt: Pimentão vermelho, cru | pimentão | pimento | pimento vermelho

- source: sr28:11333
  per100g: { protein: 0.86, fiber: 1.7, kcal: 20 }
  rank: 3
  readyToEat: true
  portions: { medium: 119, large: 164, cup: 149 }
  default: 1 medium
  en: Green bell pepper, raw | green pepper
  de: Paprika, grün, roh | grüne Paprika
  fr: Poivron vert, cru | poivron vert
  es: Pimiento verde, crudo | pimiento verde | morrón verde
  it: Peperone verde, crudo
  pt: Pimentão verde, cru | pimento verde

- source: fineli:388
  per100g: { protein: 0.9, fiber: 2, kcal: 30 }
  rank: 3
  readyToEat: true
  portions: { medium: 119, large: 186, cup: 149 }
  default: 1 medium
  en: Yellow bell pepper, raw | yellow pepper
  de: Paprika, gelb, roh | gelbe Paprika
  fr: Poivron jaune, cru | poivron jaune
  es: Pimiento amarillo, crudo | morrón amarillo
  it: Peperone giallo, crudo
  pt: Pimentão amarelo, cru | pimento amarelo

- source: sr28:11823
  per100g: { protein: 0.92, fiber: 1.2, kcal: 28 }
  rank: 3
  readyToEat: true
  portions: { cup: 135, tbsp: 11.6 }
  default: 1 cup
  en: Bell pepper, cooked | cooked peppers
  de: Paprika, gegart | Paprikagemüse
  fr: Poivron, cuit
  es: Pimiento, cocido
  it: Peperoni, cotti
  pt: Pimentão, cozido | pimento cozido

- source: sr28:11921
  per100g: { protein: 1.04, fiber: 1.8, kcal: 133 }
  rank: 4
  readyToEat: true
  portions: { cup: 106 }
  default: 1 cup
  en: Bell pepper, sautéed | fried peppers
  de: Paprika, gebraten
  fr: Poivron, poêlé | poivrons sautés
  es: Pimientos fritos | pimiento salteado
  it: Peperoni in padella | peperoni fritti | peperoni saltati
  pt: Pimentão, refogado | pimentos salteados

- source: sr28:11943
  per100g: { protein: 1.1, fiber: 1.9, kcal: 23 }
  rank: 4
  readyToEat: true
  portions: { piece: 66, cup: 192, tbsp: 12 }
  default: 1 piece
  en: Red peppers, jarred | roasted red peppers | pimentos
  de: Paprika im Glas | geröstete Paprika
  fr: Poivrons rouges en bocal | poivrons grillés
  es: Pimientos rojos en conserva | pimientos del piquillo | pimientos asados
  it: Peperoni rossi in vasetto | peperoni arrostiti
  pt: Pimentão vermelho em conserva | pimentos assados

- source: sr28:11819
  per100g: { protein: 1.87, fiber: 1.5, kcal: 40 }
  rank: 4
  readyToEat: false
  portions: { piece: 45, tbsp: 9.4 }
  default: 1 tbsp
  en: Chili pepper, fresh | chilli pepper | red chili | hot pepper
  de: Chilischote | Peperoni
  fr: Piment, frais | piment | piment rouge
  es: Chile, fresco | chile | guindilla | ají
  it: Peperoncino, fresco
  pt: Pimenta vermelha, fresca | malagueta | dedo-de-moça

- source: sr28:11979
  per100g: { protein: 0.91, fiber: 2.8, kcal: 29 }
  rank: 4
  readyToEat: false
  portions: { piece: 14, cup: 90 }
  default: 1 piece
  en: Jalapeño, fresh | jalapeño
  de: Jalapeño, frisch | Jalapeño
  fr: Jalapeño, frais | jalapeño
  es: Jalapeño, fresco | jalapeño | chile jalapeño | chile verde
  it: Jalapeño, fresco | jalapeño
  pt: Jalapeño, fresco | jalapeño

# Squash and eggplant
- source: ciqual:20021
  per100g: { protein: 0.93, fiber: 1.5, kcal: 15.5 }
  rank: 1
  readyToEat: true
  portions: { cup: 180, slice: 10 }
  default: 1 cup
  en: Zucchini, cooked | zucchini | courgette
  de: Zucchini, gegart | Zucchini | Zucchetti | Zucchini gekocht
  fr: Courgette, cuite | courgette | zucchini
  es: Calabacín, cocido | calabacín | calabacita | zapallito | zucchini
  it: Zucchine, cotte | zucchine | zucchina | zucchine lesse
  pt: Abobrinha, cozida | abobrinha | curgete | courgette

- source: sr28:11477
  per100g: { protein: 1.21, fiber: 1, kcal: 17 }
  rank: 3
  readyToEat: false
  portions: { medium: 196, small: 118, large: 323, cup: 124 }
  default: 1 medium
  en: Zucchini, raw | raw courgette | zoodles | courgetti
  de: Zucchini, roh | Zoodles | Zucchetti roh
  fr: Courgette, crue
  es: Calabacín, crudo | calabacita cruda
  it: Zucchine, crude
  pt: Abobrinha, crua | curgete crua

- source: ciqual:20313
  per100g: { protein: 1.5, fiber: 1.7, kcal: 20.3 }
  rank: 3
  readyToEat: true
  portions: { cup: 180, slice: 10 }
  default: 1 cup
  en: Zucchini, roasted | grilled zucchini | roasted courgette
  de: Zucchini aus dem Ofen | gegrillte Zucchini
  fr: Courgette, rôtie | courgettes grillées
  es: Calabacín, asado | calabacín a la plancha
  it: Zucchine, al forno | zucchine grigliate
  pt: Abobrinha, assada | abobrinha grelhada

- source: sr28:11468
  per100g: { protein: 1.04, fiber: 1.1, kcal: 23 }
  rank: 4
  readyToEat: true
  portions: { cup: 180 }
  default: 1 cup
  en: Yellow squash, cooked | summer squash | crookneck squash | pattypan squash
  de: Gelber Sommerkürbis, gekocht | Patisson
  fr: Courge d'été jaune, cuite | pâtisson
  es: Calabacín amarillo, cocido
  it: Zucchine gialle, cotte
  pt: Abobrinha amarela, cozida

- source: sr28:11417
  per100g: { protein: 1.09, fiber: 0.9, kcal: 15 }
  rank: 5
  readyToEat: true
  portions: { cup: 134 }
  default: 0.5 cup
  en: Squash blossoms, cooked | zucchini flowers | courgette flowers
  de: Kürbisblüten, gegart | Zucchiniblüten
  fr: Fleurs de courge, cuites | fleurs de courgette
  es: Flor de calabaza, cocida | flor de calabacín
  it: Fiori di zucca, cotti | fiori di zucchina
  pt: Flor de abóbora, cozida

- source: sr28:11210
  per100g: { protein: 0.83, fiber: 2.5, kcal: 35 }
  rank: 2
  readyToEat: true
  portions: { cup: 99, serving: 150 }
  default: 1 serving
  en: Eggplant, cooked | eggplant | aubergine | brinjal
  de: Aubergine, gegart | Aubergine | Melanzani
  fr: Aubergine, cuite | aubergine
  es: Berenjena, cocida | berenjena
  it: Melanzane, cotte | melanzane | melanzana
  pt: Berinjela, cozida | berinjela | beringela

- source: ciqual:20300
  per100g: { protein: 1.31, fiber: 1.9, kcal: 31.1 }
  rank: 3
  readyToEat: true
  portions: { cup: 99, serving: 150 }
  default: 1 serving
  en: Eggplant, roasted | grilled eggplant | roasted aubergine
  de: Aubergine aus dem Ofen | gegrillte Aubergine
  fr: Aubergine, rôtie | aubergines grillées
  es: Berenjena, asada | berenjena a la plancha
  it: Melanzane, al forno | melanzane grigliate
  pt: Berinjela, assada | beringela grelhada

- source: fndds:75412010
  per100g: { protein: 3.66, fiber: 2, kcal: 218 }
  rank: 4
  readyToEat: true
  portions: { serving: 110, cup: 220 }
  default: 1 serving
  en: Eggplant, battered and fried | fried eggplant
  de: Aubergine, im Teig frittiert | gebackene Melanzani
  fr: Beignets d'aubergine
  es: Berenjena, rebozada y frita | berenjenas rebozadas
  it: Melanzane, fritte in pastella
  pt: Berinjela, empanada e frita

- source: sr28:11209
  per100g: { protein: 0.98, fiber: 3, kcal: 25 }
  rank: 4
  readyToEat: false
  portions: { cup: 82, piece: 548 }
  default: 1 cup
  en: Eggplant, raw | raw aubergine
  de: Aubergine, roh | Melanzani roh
  fr: Aubergine, crue
  es: Berenjena, cruda
  it: Melanzane, crude
  pt: Berinjela, crua | beringela crua

- source: ciqual:20096
  per100g: { protein: 0.81, fiber: 2, kcal: 26.1 }
  rank: 2
  readyToEat: true
  portions: { cup: 245, serving: 150 }
  default: 1 serving
  en: Pumpkin, cooked | pumpkin
  de: Kürbis, gegart | Kürbis | Kürbis gekocht
  fr: Potiron, cuit | potiron | citrouille | courge
  es: Calabaza, cocida | calabaza | zapallo | auyama | ayote
  it: Zucca, cotta | zucca
  pt: Abóbora, cozida | abóbora | jerimum | moranga

- source: swiss:480
  per100g: { protein: 1.1, fiber: 2.2, kcal: 28 }
  rank: 4
  readyToEat: false
  portions: { cup: 116 }
  default: 1 cup
  en: Pumpkin, raw
  de: Kürbis, roh
  fr: Potiron, cru | courge crue
  es: Calabaza, cruda | zapallo crudo
  it: Zucca, cruda
  pt: Abóbora, crua

- source: sr28:11424
  per100g: { protein: 1.1, fiber: 2.9, kcal: 34 }
  rank: 4
  readyToEat: false
  portions: { cup: 245, tbsp: 15 }
  default: 0.5 cup
  en: Pumpkin puree, canned | canned pumpkin
  de: Kürbispüree, Dose
  fr: Purée de citrouille en conserve
  es: Puré de calabaza en conserva
  it: Purea di zucca in scatola
  pt: Purê de abóbora em lata

- source: sr28:11486
  per100g: { protein: 0.9, fiber: 3.2, kcal: 40 }
  rank: 3
  readyToEat: true
  portions: { cup: 205 }
  default: 1 cup
  en: Butternut squash, baked | butternut squash | squash | roasted butternut
  de: Butternut-Kürbis, gebacken | Butternut | Butternusskürbis
  fr: Courge butternut, au four | butternut | courge musquée | doubeurre
  es: Calabaza cacahuete, asada | calabaza asada | calabaza violín | zapallo anco
  it: Zucca violina, al forno | zucca butternut | zucca al forno
  pt: Abóbora-manteiga, assada | abóbora assada | abóbora butternut

- source: ciqual:20331
  per100g: { protein: 1.06, fiber: 1.8, kcal: 38.6 }
  rank: 4
  readyToEat: true
  portions: { cup: 205, serving: 150 }
  default: 1 serving
  en: Red kuri squash, cooked | Hokkaido pumpkin | kabocha
  de: Hokkaido-Kürbis, gekocht | Hokkaido
  fr: Potimarron, cuit | potimarron
  es: Calabaza Hokkaido, cocida
  it: Zucca Hokkaido, cotta
  pt: Abóbora Hokkaido, cozida | abóbora cabotiá | abóbora japonesa

- source: sr28:11483
  per100g: { protein: 1.12, fiber: 4.4, kcal: 56 }
  rank: 4
  readyToEat: true
  portions: { cup: 205 }
  default: 1 cup
  en: Acorn squash, baked
  de: Eichelkürbis, gebacken
  fr: Courge poivrée, au four
  es: Calabaza bellota, asada
  it: Zucca ghianda, al forno
  pt: Abóbora-bolota, assada

- source: sr28:11493
  per100g: { protein: 0.66, fiber: 1.4, kcal: 27 }
  rank: 4
  readyToEat: true
  portions: { cup: 155 }
  default: 1 cup
  en: Spaghetti squash, cooked
  de: Spaghettikürbis, gegart
  fr: Courge spaghetti, cuite
  es: Calabaza espagueti, cocida
  it: Zucca spaghetti, cotta
  pt: Abóbora-espaguete, cozida

- source: sr28:11150
  per100g: { protein: 0.62, fiber: 2.8, kcal: 24 }
  rank: 3
  readyToEat: true
  portions: { cup: 160 }
  default: 1 cup
  en: Chayote, cooked | chayote | chocho | mirliton
  de: Chayote, gekocht
  fr: Chayote, cuite | christophine | chouchou
  es: Chayote, cocido | chayote | güisquil
  it: Chayote, cotto | zucchina spinosa
  pt: Chuchu, cozido | chuchu

# Roots
- source: sr28:11124
  per100g: { protein: 0.93, fiber: 2.8, kcal: 41 }
  rank: 1
  readyToEat: true
  portions: { medium: 61, large: 72, small: 50, cup: 110 }
  default: 1 medium
  en: Carrot, raw | carrot | carrot sticks | grated carrot
  de: Karotte, roh | Karotte | Möhre | Mohrrübe | Rüebli | gelbe Rübe
  fr: Carotte, crue | carotte
  es: Zanahoria, cruda | zanahoria | zanahoria rallada
  it: Carota, cruda | carota | carote
  pt: Cenoura, crua | cenoura | cenoura ralada

- source: sr28:11125
  per100g: { protein: 0.76, fiber: 3, kcal: 35 }
  rank: 2
  readyToEat: true
  portions: { cup: 156, piece: 46, tbsp: 9.7 }
  default: 0.5 cup
  en: Carrots, cooked | boiled carrots | steamed carrots | roasted carrots
  de: Karotten, gekocht | Möhren gekocht | Möhrengemüse | Rüebli gekocht | Ofenkarotten
  fr: Carottes, cuites | carottes vapeur | carottes rôties
  es: Zanahorias, cocidas | zanahorias hervidas | zanahorias asadas
  it: Carote, cotte | carote lesse | carote al forno
  pt: Cenoura, cozida | cenoura assada

- source: ciqual:20261
  per100g: { protein: 0.88, fiber: 3.1, kcal: 30.1 }
  rank: 4
  readyToEat: true
  portions: { serving: 150 }
  default: 1 serving
  en: Carrot puree | mashed carrots
  de: Karottenpüree | Möhrenpüree
  fr: Purée de carottes
  es: Puré de zanahoria
  it: Purea di carote | purè di carote
  pt: Purê de cenoura

- source: sr28:11960
  per100g: { protein: 0.64, fiber: 2.9, kcal: 35 }
  rank: 2
  readyToEat: true
  portions: { piece: 10, handful: 80 }
  default: 8 piece
  en: Baby carrots
  de: Babykarotten | Snackmöhren
  fr: Mini-carottes | petites carottes
  es: Zanahorias baby | minizanahorias
  it: Carotine baby | carotine
  pt: Minicenouras | cenoura baby

- source: sr28:11081
  per100g: { protein: 1.68, fiber: 2, kcal: 44 }
  rank: 2
  readyToEat: true
  portions: { piece: 50, cup: 170, slice: 8 }
  default: 0.5 cup
  en: Beets, cooked | beets | beetroot
  de: Rote Bete, gekocht | Rote Bete | Rote Beete | Rote Rüben | Randen | Rohnen
  fr: Betterave, cuite | betterave | betterave rouge
  es: Remolacha, cocida | remolacha | betabel | betarraga
  it: Barbabietola, cotta | barbabietola | rapa rossa | rape rosse
  pt: Beterraba, cozida | beterraba

- source: sr28:11080
  per100g: { protein: 1.61, fiber: 2.8, kcal: 43 }
  rank: 4
  readyToEat: true
  portions: { piece: 82, cup: 136 }
  default: 1 piece
  en: Beets, raw | raw beetroot
  de: Rote Bete, roh | Randen roh
  fr: Betterave, crue
  es: Remolacha, cruda | betabel crudo
  it: Barbabietola, cruda
  pt: Beterraba, crua | beterraba ralada

- source: sr28:11429
  per100g: { protein: 0.68, fiber: 1.6, kcal: 16 }
  rank: 3
  readyToEat: true
  portions: { piece: 4.5, large: 9, cup: 116 }
  default: 10 piece
  en: Radishes
  de: Radieschen | Radiesli
  fr: Radis | radis roses
  es: Rabanitos | rábanos
  it: Ravanelli | rapanelli
  pt: Rabanetes

- source: sr28:11430
  per100g: { protein: 0.6, fiber: 1.6, kcal: 18 }
  rank: 4
  readyToEat: true
  portions: { cup: 116, piece: 338 }
  default: 0.5 cup
  en: Daikon radish | daikon | mooli | white radish
  de: Rettich | Radi | Daikon
  fr: Radis blanc | daikon
  es: Rábano blanco | daikon
  it: Daikon | ravanello bianco
  pt: Nabo japonês | daikon | rábano

- source: sr28:11299
  per100g: { protein: 1.32, fiber: 3.6, kcal: 71 }
  rank: 3
  readyToEat: true
  portions: { cup: 156, piece: 160 }
  default: 0.5 cup
  en: Parsnips, cooked | parsnips
  de: Pastinaken, gekocht | Pastinaken
  fr: Panais, cuit | panais
  es: Chirivía, cocida | chirivía
  it: Pastinaca, cotta | pastinaca
  pt: Pastinaca, cozida | cherovia

- source: sr28:11565
  per100g: { protein: 0.71, fiber: 2, kcal: 22 }
  rank: 3
  readyToEat: true
  portions: { cup: 156 }
  default: 1 cup
  en: Turnips, cooked | turnips
  de: Speiserüben, gekocht | Mairüben | weiße Rüben | Räben
  fr: Navets, cuits | navets
  es: Nabo, cocido | nabo
  it: Rape, cotte | rapa | rape
  pt: Nabo, cozido | nabo

- source: sr28:11436
  per100g: { protein: 0.93, fiber: 1.8, kcal: 30 }
  rank: 4
  readyToEat: true
  portions: { cup: 170 }
  default: 1 cup
  en: Rutabaga, cooked | rutabaga | swede | neeps
  de: Steckrübe, gekocht | Steckrübe | Kohlrübe | Bodenkohlrabi
  fr: Rutabaga, cuit | chou-navet
  es: Colinabo, cocido | rutabaga
  it: Navone, cotto | rutabaga
  pt: Rutabaga, cozida | couve-nabo

- source: sr28:11142
  per100g: { protein: 0.96, fiber: 1.2, kcal: 27 }
  rank: 4
  readyToEat: true
  portions: { cup: 155 }
  default: 1 cup
  en: Celeriac, cooked | celeriac | celery root
  de: Knollensellerie, gekocht | Knollensellerie | Zeller
  fr: Céleri-rave, cuit | céleri-rave
  es: Apionabo, cocido | apionabo
  it: Sedano rapa, cotto | sedano rapa
  pt: Aipo-rábano, cozido | raiz de aipo

- source: sr28:11141
  per100g: { protein: 1.5, fiber: 1.8, kcal: 42 }
  rank: 5
  readyToEat: false
  portions: { cup: 156 }
  default: 0.5 cup
  en: Celeriac, raw | raw celery root
  de: Knollensellerie, roh | Zeller roh
  fr: Céleri-rave, cru
  es: Apionabo, crudo
  it: Sedano rapa, crudo
  pt: Aipo-rábano, cru

- source: ciqual:20333
  per100g: { protein: 2.63, fiber: 4.5, kcal: 56.9 }
  rank: 5
  readyToEat: true
  portions: { cup: 135 }
  default: 1 cup
  en: Salsify, cooked
  de: Schwarzwurzeln, gekocht | Haferwurzel
  fr: Salsifis, cuits | salsifis
  es: Salsifí, cocido
  it: Scorzonera, cotta | scorzobianca
  pt: Escorcioneira, cozida | cercefi

- source: ciqual:20050
  per100g: { protein: 1.8, fiber: 2.2, kcal: 69.3 }
  rank: 5
  readyToEat: true
  portions: { cup: 150 }
  default: 1 cup
  en: Jerusalem artichoke, cooked | sunchoke
  de: Topinambur, gekocht
  fr: Topinambour, cuit
  es: Tupinambo, cocido | topinambur
  it: Topinambur, cotto
  pt: Tupinambo, cozido | alcachofra-de-jerusalém

- source: sr28:11603
  per100g: { protein: 0.72, fiber: 4.9, kcal: 38 }
  rank: 4
  readyToEat: true
  portions: { cup: 120, slice: 6 }
  default: 1 cup
  en: Jicama
  de: Jicama | Yambohne
  fr: Jicama | pois patate
  es: Jícama
  it: Jicama | patata messicana
  pt: Jacatupé | jicama

# Onion family
- source: sr28:11282
  per100g: { protein: 1.1, fiber: 1.7, kcal: 40 }
  rank: 1
  readyToEat: false
  portions: { medium: 110, large: 150, tbsp: 10, slice: 14 }
  default: 0.5 medium
  en: Onion, raw | onion | yellow onion | white onion
  de: Zwiebel, roh | Zwiebel
  fr: Oignon, cru | oignon | ognon
  es: Cebolla, cruda | cebolla
  it: Cipolla, cruda | cipolla | cipolle
  pt: Cebola, crua | cebola

- source: ciqual:20238
  per100g: { protein: 1.31, fiber: 2.5, kcal: 35 }
  rank: 3
  readyToEat: false
  portions: { medium: 110, tbsp: 10, slice: 14 }
  default: 0.5 medium
  en: Red onion, raw | red onion
  de: Rote Zwiebel, roh | rote Zwiebel
  fr: Oignon rouge, cru | oignon rouge
  es: Cebolla morada, cruda | cebolla roja
  it: Cipolla rossa, cruda | cipolla di Tropea
  pt: Cebola roxa, crua

- source: sr28:11283
  per100g: { protein: 1.36, fiber: 1.4, kcal: 44 }
  rank: 3
  readyToEat: false
  portions: { medium: 94, tbsp: 15, cup: 210 }
  default: 1 medium
  en: Onion, boiled | cooked onion
  de: Zwiebel, gekocht | gedünstete Zwiebeln
  fr: Oignon, cuit à l'eau
  es: Cebolla, cocida
  it: Cipolla, lessa | cipolle cotte
  pt: Cebola, cozida

- source: sr28:11286
  per100g: { protein: 0.95, fiber: 1.7, kcal: 132 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 5.4, cup: 87 }
  default: 0.5 cup
  en: Onions, sautéed | fried onions | grilled onions
  de: Zwiebeln, gebraten | Schmorzwiebeln
  fr: Oignons, poêlés | oignons sautés
  es: Cebolla, sofrita | cebolla pochada | cebolla salteada
  it: Cipolle, soffritte | cipolle rosolate
  pt: Cebola, refogada

- source: sr28:21130
  per100g: { protein: 3.86, fiber: 2.7, kcal: 411 }
  rank: 3
  readyToEat: true
  portions: { serving: 100 }
  default: 1 serving
  en: Onion rings, fried | onion rings
  de: Zwiebelringe, frittiert | Onion Rings
  fr: Rondelles d'oignon, frites | onion rings | beignets d'oignon
  es: Aros de cebolla, fritos | aros de cebolla
  it: Anelli di cipolla, fritti | anelli di cipolla
  pt: Anéis de cebola, fritos | onion rings | cebola empanada

- source: sr28:11291
  per100g: { protein: 1.83, fiber: 2.6, kcal: 32 }
  rank: 3
  readyToEat: false
  portions: { piece: 15, tbsp: 6, cup: 100 }
  default: 1 piece
  en: Green onions | scallions | spring onions
  de: Frühlingszwiebeln | Lauchzwiebeln | Jungzwiebeln
  fr: Oignons nouveaux | cébettes | oignons verts | ciboule
  es: Cebolleta | cebolla de verdeo | cebollín | cebolla cambray
  it: Cipollotti | cipollotto
  pt: Cebolinha verde | cebola nova

- source: sr28:11677
  per100g: { protein: 2.5, fiber: 3.2, kcal: 72 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 10, piece: 25 }
  default: 1 piece
  en: Shallot
  de: Schalotte
  fr: Échalote | échalote française
  es: Chalota | echalote
  it: Scalogno
  pt: Chalota | echalota

- source: sr28:11215
  per100g: { protein: 6.36, fiber: 2.1, kcal: 149 }
  rank: 3
  readyToEat: false
  portions: { clove: 3, tsp: 2.8 }
  default: 1 clove
  en: Garlic | garlic clove
  de: Knoblauch | Knoblauchzehe | Knofi
  fr: Ail | gousse d'ail
  es: Ajo | diente de ajo
  it: Aglio | spicchio d'aglio
  pt: Alho | dente de alho

- source: uk:13-625
  per100g: { protein: 1.2, fiber: 1.9, kcal: 16 }
  rank: 3
  readyToEat: true
  portions: { piece: 124, cup: 104 }
  default: 1 piece
  en: Leeks, cooked | leeks
  de: Lauch, gekocht | Lauch | Porree
  fr: Poireaux, cuits | poireau | poireaux
  es: Puerro, cocido | puerro | poro
  it: Porri, cotti | porri | porro
  pt: Alho-poró, cozido | alho-poró | alho-francês

- source: uk:13-624
  per100g: { protein: 1.5, fiber: 2.8, kcal: 23 }
  rank: 5
  readyToEat: false
  portions: { piece: 89, cup: 89 }
  default: 1 piece
  en: Leeks, raw
  de: Lauch, roh | Porree roh
  fr: Poireau, cru
  es: Puerro, crudo
  it: Porri, crudi
  pt: Alho-poró, cru | alho-francês cru

# Stalks and buds
- source: sr28:11012
  per100g: { protein: 2.4, fiber: 2, kcal: 22 }
  rank: 2
  readyToEat: true
  portions: { stalk: 15, cup: 180 }
  default: 6 stalk
  en: Green asparagus, cooked | asparagus | grilled asparagus | roasted asparagus
  de: Grüner Spargel, gekocht | Grünspargel | grüner Spargel
  fr: Asperges vertes, cuites | asperges
  es: Espárragos verdes, cocidos | espárragos | espárragos trigueros | espárragos a la plancha
  it: Asparagi verdi, cotti | asparagi
  pt: Aspargos verdes, cozidos | aspargos | espargos

- source: ciqual:20277
  per100g: { protein: 1.44, fiber: 1.3, kcal: 17.3 }
  rank: 3
  readyToEat: true
  portions: { serving: 250, cup: 180 }
  default: 1 serving
  en: White asparagus, cooked
  de: Weißer Spargel, gekocht | Spargel | Bleichspargel
  fr: Asperges blanches, cuites
  es: Espárragos blancos, cocidos
  it: Asparagi bianchi, cotti
  pt: Aspargos brancos, cozidos | espargos brancos

- source: sr28:11015
  per100g: { protein: 2.14, fiber: 1.6, kcal: 19 }
  rank: 4
  readyToEat: true
  portions: { stalk: 18, can: 248 }
  default: 5 stalk
  en: Asparagus, canned, drained
  de: Spargel im Glas, abgetropft | Dosenspargel
  fr: Asperges en conserve, égouttées
  es: Espárragos en conserva, escurridos | espárragos de lata
  it: Asparagi in conserva, sgocciolati
  pt: Aspargos em conserva, escorridos

- source: sr28:11143
  per100g: { protein: 0.69, fiber: 1.6, kcal: 16 }
  rank: 2
  readyToEat: true
  portions: { stalk: 40, cup: 101, stick: 4 }
  default: 2 stalk
  en: Celery | celery sticks
  de: Staudensellerie | Sellerie | Stangensellerie | Bleichsellerie
  fr: Céleri branche | céleri
  es: Apio
  it: Sedano
  pt: Salsão | aipo

- source: sr28:11957
  per100g: { protein: 1.24, fiber: 3.1, kcal: 31 }
  rank: 3
  readyToEat: true
  portions: { cup: 87, piece: 234 }
  default: 1 cup
  en: Fennel, raw | fennel | fennel bulb
  de: Fenchel, roh | Fenchel
  fr: Fenouil, cru | fenouil
  es: Hinojo, crudo | hinojo
  it: Finocchio, crudo | finocchio | finocchi
  pt: Funcho, cru | funcho | bulbo de erva-doce

- source: ciqual:20118
  per100g: { protein: 1.13, fiber: 2, kcal: 11.7 }
  rank: 4
  readyToEat: true
  portions: { serving: 150 }
  default: 1 serving
  en: Fennel, cooked
  de: Fenchel, gekocht | Fenchelgemüse
  fr: Fenouil, cuit
  es: Hinojo, cocido
  it: Finocchi, cotti | finocchi lessi
  pt: Funcho, cozido

- source: sr28:11008
  per100g: { protein: 2.89, fiber: 5.7, kcal: 53 }
  rank: 3
  readyToEat: true
  portions: { piece: 120, cup: 168 }
  default: 1 piece
  en: Artichoke, cooked | artichoke | globe artichoke
  de: Artischocke, gekocht | Artischocke
  fr: Artichaut, cuit | artichaut
  es: Alcachofa, cocida | alcachofa | alcaucil
  it: Carciofi, cotti | carciofi | carciofo
  pt: Alcachofra, cozida | alcachofra

- source: ciqual:20155
  per100g: { protein: 1.8, fiber: 3.2, kcal: 24.2 }
  rank: 4
  readyToEat: true
  portions: { cup: 168, can: 240 }
  default: 0.5 cup
  en: Artichoke hearts, canned | artichoke hearts
  de: Artischockenherzen, Dose
  fr: Cœurs d'artichaut en conserve
  es: Corazones de alcachofa en conserva
  it: Cuori di carciofo al naturale | carciofini
  pt: Corações de alcachofra em conserva

- source: sr28:11961
  per100g: { protein: 2.52, fiber: 2.4, kcal: 28 }
  rank: 3
  readyToEat: true
  portions: { piece: 33, cup: 146 }
  default: 2 piece
  en: Hearts of palm
  de: Palmherzen | Palmito
  fr: Cœurs de palmier
  es: Palmitos
  it: Cuori di palma
  pt: Palmito | palmito pupunha

- source: sr28:11123
  per100g: { protein: 0.76, fiber: 1.7, kcal: 22 }
  rank: 5
  readyToEat: true
  portions: { serving: 150 }
  default: 1 serving
  en: Cardoon, cooked
  de: Kardy, gekocht | Karde
  fr: Cardons, cuits
  es: Cardo, cocido
  it: Cardi, cotti | gobbi
  pt: Cardo, cozido

- source: sr28:11028
  per100g: { protein: 1.72, fiber: 1.4, kcal: 19 }
  rank: 5
  readyToEat: false
  portions: { cup: 131 }
  default: 0.5 cup
  en: Bamboo shoots, canned
  de: Bambussprossen, Dose
  fr: Pousses de bambou en conserve
  es: Brotes de bambú en conserva
  it: Germogli di bambù in scatola
  pt: Broto de bambu em conserva | rebentos de bambu

- source: sr28:11590
  per100g: { protein: 0.88, fiber: 2.5, kcal: 50 }
  rank: 5
  readyToEat: false
  portions: { cup: 140, piece: 7 }
  default: 0.5 cup
  en: Water chestnuts, canned | water chestnuts
  de: Wasserkastanien, Dose
  fr: Châtaignes d'eau en conserve
  es: Castañas de agua en conserva
  it: Castagne d'acqua in scatola
  pt: Castanhas-d'água em conserva

- source: sr28:11964
  per100g: { protein: 1.35, fiber: 2, kcal: 15 }
  rank: 4
  readyToEat: true
  portions: { cup: 149, piece: 29 }
  default: 1 cup
  en: Cactus pads, cooked | nopales
  de: Kaktusblätter, gekocht | Nopales
  fr: Nopal, cuit | raquettes de cactus
  es: Nopales, cocidos | nopales | nopal | nopalitos
  it: Pale di fico d'India, cotte | nopales
  pt: Palma, cozida | nopal

# Pods, corn and sprouts
- source: sr28:11053
  per100g: { protein: 1.89, fiber: 3.2, kcal: 35 }
  rank: 1
  readyToEat: true
  portions: { cup: 125, handful: 60 }
  default: 1 cup
  en: Green beans, cooked | green beans | string beans | French beans | snap beans
  de: Grüne Bohnen, gekocht | grüne Bohnen | Fisolen | Brechbohnen | Prinzessbohnen | Buschbohnen
  fr: Haricots verts, cuits | haricots verts | fèves vertes
  es: Judías verdes, cocidas | judías verdes | ejotes | chauchas | vainitas | porotos verdes
  it: Fagiolini, cotti | fagiolini | tegoline
  pt: Vagem, cozida | vagem | feijão-verde

- source: sr28:11056
  per100g: { protein: 1.12, fiber: 1.9, kcal: 22 }
  rank: 3
  readyToEat: true
  portions: { cup: 135, can: 262 }
  default: 1 cup
  en: Green beans, canned, drained | canned green beans
  de: Grüne Bohnen, Dose, abgetropft
  fr: Haricots verts en conserve, égouttés
  es: Judías verdes en conserva, escurridas | ejotes de lata
  it: Fagiolini in scatola, sgocciolati
  pt: Vagem em conserva, escorrida

- source: sr28:11052
  per100g: { protein: 1.83, fiber: 2.7, kcal: 31 }
  rank: 4
  readyToEat: false
  portions: { cup: 100 }
  default: 1 cup
  en: Green beans, raw
  de: Grüne Bohnen, roh | Fisolen roh
  fr: Haricots verts, crus
  es: Judías verdes, crudas | ejotes crudos
  it: Fagiolini, crudi
  pt: Vagem, crua | feijão-verde cru

- source: sr28:11724
  per100g: { protein: 1.89, fiber: 3.3, kcal: 35 }
  rank: 5
  readyToEat: true
  portions: { cup: 125 }
  default: 1 cup
  en: Wax beans, cooked | yellow beans
  de: Wachsbohnen, gekocht | gelbe Bohnen
  fr: Haricots beurre, cuits | haricots jaunes
  es: Judías amarillas, cocidas
  it: Fagiolini gialli, cotti
  pt: Vagem amarela, cozida

- source: uk:13-654
  per100g: { protein: 1.1, fiber: 2.2, kcal: 16 }
  rank: 4
  readyToEat: true
  portions: { cup: 125 }
  default: 1 cup
  en: Runner beans, cooked | flat beans
  de: Stangenbohnen, gekocht | breite Bohnen
  fr: Haricots plats, cuits | cocos plats
  es: Judías verdes planas, cocidas
  it: Fagiolini piatti, cotti | piattoni
  pt: Vagem-manteiga, cozida

- source: sr28:11301
  per100g: { protein: 3.27, fiber: 2.8, kcal: 42 }
  rank: 3
  readyToEat: true
  portions: { cup: 160 }
  default: 0.5 cup
  en: Snow peas, cooked | snow peas | mangetout
  de: Zuckerschoten, gekocht | Zuckerschoten | Kaiserschoten | Kefen
  fr: Pois gourmands, cuits | pois gourmands | pois mange-tout
  es: Tirabeques, cocidos | tirabeques | chícharos chinos
  it: Taccole, cotte | taccole
  pt: Ervilha-torta, cozida | ervilha-torta

- source: sr28:11300
  per100g: { protein: 2.8, fiber: 2.6, kcal: 42 }
  rank: 3
  readyToEat: true
  portions: { cup: 63, piece: 3.4 }
  default: 1 cup
  en: Sugar snap peas, raw | snap peas | sugar snaps
  de: Zuckererbsen, roh | Knackerbsen
  fr: Pois mange-tout, crus | pois sucrés
  es: Tirabeques, crudos
  it: Taccole, crude
  pt: Ervilha-torta, crua

- source: sr28:11279
  per100g: { protein: 1.87, fiber: 2.5, kcal: 22 }
  rank: 3
  readyToEat: true
  portions: { cup: 160, piece: 10.6 }
  default: 0.5 cup
  en: Okra, cooked | okra | bhindi
  de: Okraschoten, gekocht | Okra
  fr: Gombos, cuits | gombos | okra
  es: Okra, cocida | okra | quimbombó
  it: Okra, cotta | okra | gombo
  pt: Quiabo, cozido | quiabo

- source: sr28:11179
  per100g: { protein: 2.55, fiber: 2.4, kcal: 81 }
  rank: 2
  readyToEat: true
  portions: { cup: 165, tbsp: 10.3 }
  default: 0.5 cup
  en: Sweet corn, cooked | corn | sweet corn | corn kernels | frozen corn
  de: Mais, gekocht | Mais | Zuckermais | Maiskörner | Kukuruz
  fr: Maïs doux, cuit | maïs | maïs en grains
  es: Maíz dulce, cocido | maíz | granos de elote | choclo desgranado
  it: Mais dolce, cotto | mais | granoturco
  pt: Milho verde, cozido | milho | milho verde | milho doce

- source: sr28:11172
  per100g: { protein: 2.29, fiber: 2, kcal: 67 }
  rank: 2
  readyToEat: true
  portions: { cup: 164, tbsp: 10.3, can: 285 }
  default: 0.5 cup
  en: Sweet corn, canned, drained | canned corn | tinned sweetcorn
  de: Mais, Dose, abgetropft | Dosenmais
  fr: Maïs en conserve, égoutté | maïs en boîte
  es: Maíz dulce en conserva, escurrido | maíz de lata | elote en lata | choclo en lata
  it: Mais in scatola, sgocciolato
  pt: Milho em conserva, escorrido | milho em lata

- source: sr28:11168
  per100g: { protein: 3.41, fiber: 2.4, kcal: 96 }
  rank: 2
  readyToEat: true
  portions: { ear: 103, cup: 149 }
  default: 1 ear
  en: Corn on the cob | ear of corn
  de: Maiskolben, gekocht | Maiskolben
  fr: Épi de maïs, cuit | blé d'Inde
  es: Mazorca de maíz, cocida | elote | choclo | mazorca | jojoto
  it: Pannocchia, lessa | pannocchia
  pt: Espiga de milho, cozida | maçaroca

- source: uk:13-634
  per100g: { protein: 2.2, fiber: 2.4, kcal: 31 }
  rank: 4
  readyToEat: true
  portions: { handful: 80 }
  default: 1 handful
  en: Baby corn, cooked | baby corn | baby sweetcorn
  de: Babymais, gekocht | Maiskölbchen
  fr: Mini-épis de maïs, cuits
  es: Minimazorcas, cocidas | elotitos | maíz baby
  it: Pannocchiette, cotte | mais baby
  pt: Minimilho, cozido

- source: sr28:11174
  per100g: { protein: 1.74, fiber: 1.2, kcal: 72 }
  rank: 4
  readyToEat: true
  portions: { cup: 256 }
  default: 0.5 cup
  en: Creamed corn | cream-style corn
  de: Cremiger Mais, Dose
  fr: Maïs en crème
  es: Maíz cremoso en conserva
  it: Mais cremoso in scatola
  pt: Milho cremoso em lata

- source: sr28:11043
  per100g: { protein: 3.04, fiber: 1.8, kcal: 30 }
  rank: 3
  readyToEat: false
  portions: { cup: 104, handful: 40 }
  default: 0.5 cup
  en: Bean sprouts, raw | bean sprouts | mung bean sprouts
  de: Mungbohnensprossen, roh | Sojasprossen | Sprossen
  fr: Pousses de haricot mungo, crues | pousses de soja | germes de soja | fèves germées
  es: Brotes de judía mungo, crudos | brotes de soja | germinado de soya
  it: Germogli di fagioli mung, crudi | germogli di soia
  pt: Broto de feijão, cru | moyashi | rebentos de soja

- source: sr28:11001
  per100g: { protein: 3.99, fiber: 1.9, kcal: 23 }
  rank: 5
  readyToEat: false
  portions: { cup: 33, tbsp: 3 }
  default: 0.5 cup
  en: Alfalfa sprouts
  de: Alfalfasprossen
  fr: Pousses de luzerne | graines germées | alfalfa
  es: Brotes de alfalfa | germinado de alfalfa
  it: Germogli di alfalfa | germogli di erba medica
  pt: Broto de alfafa | rebentos de alfafa

# Mushrooms
- source: sr28:11261
  per100g: { protein: 2.17, fiber: 2.2, kcal: 28 }
  rank: 2
  readyToEat: true
  portions: { cup: 156, piece: 12 }
  default: 0.5 cup
  en: Mushrooms, cooked | mushrooms | button mushrooms | white mushrooms | cremini | baby bella | chestnut mushrooms
  de: Champignons, gegart | Pilze | Champignons | Schwammerl | braune Champignons | Egerlinge
  fr: Champignons de Paris, cuits | champignons | champignons de Paris
  es: Champiñones, cocidos | champiñones | setas | hongos
  it: Funghi champignon, cotti | funghi | champignon | prataioli
  pt: Cogumelos, cozidos | cogumelos | champignon | cogumelo-paris

- source: sr28:11260
  per100g: { protein: 3.09, fiber: 1, kcal: 22 }
  rank: 4
  readyToEat: false
  portions: { cup: 70, piece: 18 }
  default: 1 cup
  en: Mushrooms, raw | fresh mushrooms
  de: Champignons, roh | Pilze roh
  fr: Champignons de Paris, crus
  es: Champiñones, crudos
  it: Funghi champignon, crudi
  pt: Cogumelos, crus | cogumelos frescos

- source: fndds:75219033
  per100g: { protein: 3.5, fiber: 2.1, kcal: 70 }
  rank: 3
  readyToEat: true
  portions: { cup: 160, piece: 13 }
  default: 0.5 cup
  en: Mushrooms, fried in oil | sautéed mushrooms | fried mushrooms
  de: Champignons, gebraten | Pilzpfanne | gebratene Pilze
  fr: Champignons, poêlés | champignons sautés
  es: Champiñones, salteados | champiñones al ajillo
  it: Funghi trifolati | funghi in padella
  pt: Cogumelos, salteados | cogumelos refogados

- source: sr28:11264
  per100g: { protein: 1.87, fiber: 2.4, kcal: 25 }
  rank: 4
  readyToEat: true
  portions: { cup: 156, can: 132 }
  default: 0.5 cup
  en: Mushrooms, canned, drained | tinned mushrooms
  de: Champignons, Dose, abgetropft | Dosenpilze
  fr: Champignons en conserve, égouttés
  es: Champiñones en conserva, escurridos | champiñones de lata
  it: Funghi in scatola, sgocciolati
  pt: Cogumelos em conserva, escorridos | champignon em conserva

- source: sr28:11243
  per100g: { protein: 3.28, fiber: 2.2, kcal: 29 }
  rank: 4
  readyToEat: true
  portions: { cup: 121 }
  default: 1 cup
  en: Portobello mushroom, grilled | portobello | portabella
  de: Portobello-Pilz, gegrillt | Riesenchampignon
  fr: Portobello, grillé
  es: Portobello, a la plancha
  it: Fungo portobello, grigliato
  pt: Cogumelo portobello, grelhado

- source: sr28:11267
  per100g: { protein: 3.45, fiber: 3.6, kcal: 39 }
  rank: 4
  readyToEat: true
  portions: { cup: 97, piece: 19 }
  default: 1 cup
  en: Shiitake mushrooms, stir-fried | shiitake
  de: Shiitake, gebraten | Shiitake
  fr: Shiitakés, sautés | shiitaké
  es: Shiitake, salteado | shiitake
  it: Funghi shiitake, saltati | shiitake
  pt: Shiitake, salteado | shiitake

- source: sr28:11987
  per100g: { protein: 3.31, fiber: 2.3, kcal: 33 }
  rank: 4
  readyToEat: false
  portions: { cup: 86, piece: 15 }
  default: 1 cup
  en: Oyster mushrooms, raw
  de: Austernpilze, roh | Austernseitlinge | Seitlinge
  fr: Pleurotes, crus | pleurotes
  es: Setas de ostra, crudas | gírgolas | orellanas
  it: Funghi pleurotus, crudi | orecchioni | geloni
  pt: Cogumelo-ostra, cru | pleurotus | shimeji

- source: sr28:11239
  per100g: { protein: 1.49, fiber: 3.8, kcal: 38 }
  rank: 5
  readyToEat: false
  portions: { cup: 54, piece: 5.4 }
  default: 100 g
  en: Chanterelles, raw
  de: Pfifferlinge, roh | Pfifferlinge | Eierschwammerl | Eierschwämme
  fr: Girolles, crues | chanterelles
  es: Rebozuelos, crudos | chantarelas
  it: Finferli, crudi | gallinacci
  pt: Cantarelos, crus | chanterelle

- source: ciqual:20160
  per100g: { protein: 3.23, fiber: 2.12, kcal: 28.8 }
  rank: 5
  readyToEat: false
  portions: { serving: 100 }
  default: 100 g
  en: Porcini mushrooms, raw | ceps
  de: Steinpilze, roh | Steinpilze | Herrenpilze
  fr: Cèpes, crus | cèpes | bolets
  es: Boletus, crudos
  it: Funghi porcini, crudi | porcini
  pt: Cogumelos porcini, crus | boletos

# Seaweed
- source: swiss:13466
  per100g: { protein: 31.5, fiber: 36.3, kcal: 255 }
  rank: 4
  readyToEat: true
  portions: { leaf: 2.6 }
  default: 1 leaf
  en: Nori seaweed, dried | seaweed | nori | seaweed sheets
  de: Nori-Algen, getrocknet | Algen | Nori | Noriblatt | Seetang
  fr: Algue nori, séchée | algues | nori
  es: Alga nori, seca | algas | nori
  it: Alga nori, essiccata | alghe | nori
  pt: Alga nori, seca | algas | nori

- source: sr28:11669
  per100g: { protein: 3.03, fiber: 0.5, kcal: 45 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 5, cup: 80 }
  default: 2 tbsp
  en: Wakame seaweed, fresh | wakame
  de: Wakame-Algen, frisch | Wakame
  fr: Algue wakamé, fraîche | wakamé
  es: Alga wakame, fresca | wakame
  it: Alga wakame, fresca | wakame
  pt: Alga wakame, fresca | wakame
