# Breakfast pastries

- source: sr28:18239
  per100g: { protein: 8.2, fiber: 2.6, kcal: 406 }
  rank: 1
  readyToEat: true
  portions: { medium: 57, small: 42, large: 67 }
  default: 1 medium
  en: Croissant | butter croissant
  de: Croissant | Buttercroissant | Gipfeli | Hörnchen | Kipferl
  fr: Croissant | croissant au beurre | viennoiserie
  es: Cruasán | croissant | medialuna | cuernito
  it: Cornetto | croissant | cornetto vuoto
  pt: Croissant

- source: ciqual:7730
  per100g: { protein: 7.47, fiber: 3, kcal: 423 }
  rank: 2
  readyToEat: true
  portions: { piece: 70 }
  default: 1 piece
  en: Chocolate croissant | pain au chocolat
  de: Schokocroissant | Schoggigipfeli | Pain au Chocolat
  fr: Pain au chocolat | chocolatine
  es: Napolitana de chocolate | cruasán de chocolate
  it: Cornetto al cioccolato | saccottino al cioccolato
  pt: Croissant de chocolate | napolitana de chocolate

- source: fndds:51166500
  per100g: { protein: 7.75, fiber: 3, kcal: 396 }
  rank: 4
  readyToEat: true
  portions: { piece: 57 }
  default: 1 piece
  en: Fruit-filled croissant | jam croissant
  de: Croissant mit Fruchtfüllung
  fr: Croissant fourré aux fruits
  es: Cruasán relleno de fruta
  it: Cornetto alla marmellata | brioche alla marmellata
  pt: Croissant com recheio de fruta

- source: ciqual:7650
  per100g: { protein: 7.62, fiber: 3.7, kcal: 449 }
  rank: 4
  readyToEat: true
  portions: { piece: 70 }
  default: 1 piece
  en: Almond croissant
  de: Mandelcroissant | Mandelgipfel
  fr: Croissant aux amandes
  es: Cruasán de almendras
  it: Cornetto alle mandorle
  pt: Croissant de amêndoas

- source: ciqual:7720
  per100g: { protein: 5.81, fiber: 1.4, kcal: 345 }
  rank: 4
  readyToEat: true
  portions: { piece: 113 }
  default: 1 piece
  en: Raisin swirl | pain aux raisins
  de: Rosinenschnecke
  fr: Pain aux raisins | escargot aux raisins
  es: Caracola de pasas
  it: Girella all'uvetta
  pt: Caracol de passas

- source: fndds:51167000
  per100g: { protein: 8.96, fiber: 1.5, kcal: 427 }
  rank: 3
  readyToEat: true
  portions: { piece: 77, slice: 41 }
  default: 1 piece
  en: Brioche
  de: Brioche
  fr: Brioche
  es: Brioche | bollo suizo
  it: Pan brioche | brioche
  pt: Brioche

- source: fndds:53510100
  per100g: { protein: 5.4, fiber: 1.9, kcal: 371 }
  rank: 3
  readyToEat: true
  portions: { medium: 113, small: 56, large: 142 }
  default: 1 medium
  en: Danish pastry with fruit | Danish | pastry
  de: Plundergebäck mit Obst | Plunder | Teilchen | süßes Stückchen
  fr: Viennoiserie aux fruits | danoise
  es: Hojaldre danés con fruta | bollería | factura
  it: Danese alla frutta
  pt: Folhado doce com fruta

- source: fndds:51160110
  per100g: { protein: 4.45, fiber: 1.2, kcal: 452 }
  rank: 3
  readyToEat: true
  portions: { medium: 90, small: 54, large: 153 }
  default: 1 medium
  en: Cinnamon roll | cinnamon bun
  de: Zimtschnecke
  fr: Roulé à la cannelle | brioche à la cannelle
  es: Rollo de canela | rol de canela
  it: Girella alla cannella
  pt: Rolinho de canela | cinnamon roll

- source: ciqual:23480
  per100g: { protein: 4.17, fiber: 3.1, kcal: 360 }
  rank: 4
  readyToEat: true
  portions: { piece: 75 }
  default: 1 piece
  en: Apple turnover
  de: Apfeltasche
  fr: Chausson aux pommes
  es: Hojaldre de manzana | empanada de manzana
  it: Fagottino alle mele
  pt: Folhado de maçã

- source: ciqual:24660
  per100g: { protein: 5.93, fiber: 5.3, kcal: 499 }
  rank: 4
  readyToEat: true
  portions: { serving: 30 }
  default: 1 serving
  en: Palmier | elephant ear pastry
  de: Schweinsohr (Gebäck) | Prussien
  fr: Palmier (biscuit) | palmier
  es: Palmera de hojaldre | palmera | palmerita
  it: Ventaglio di sfoglia | ventaglini
  pt: Palmier

- source: fndds:53521110
  per100g: { protein: 6.14, fiber: 2.1, kcal: 421 }
  rank: 2
  readyToEat: true
  portions: { piece: 60, small: 15 }
  default: 1 piece
  en: Doughnut | donut | glazed doughnut
  de: Donut
  fr: Donut | beigne
  es: Dónut | dona | rosquilla
  it: Ciambella fritta | donut | graffa
  pt: Donut | rosquinha frita

- source: sr28:18256
  per100g: { protein: 5.9, fiber: 0.9, kcal: 340 }
  rank: 3
  readyToEat: true
  portions: { piece: 80 }
  default: 1 piece
  en: Jelly doughnut | jam doughnut
  de: Berliner | Krapfen | Kreppel
  fr: Beignet à la confiture | beignet | boule de Berlin
  es: Berlina | berlinesa | bola de fraile
  it: Bombolone alla marmellata | bombolone | krapfen
  pt: Sonho com geleia | sonho | bola de Berlim

- source: fndds:53520200
  per100g: { protein: 6.05, fiber: 2.6, kcal: 419 }
  rank: 3
  readyToEat: true
  portions: { piece: 45, small: 15 }
  default: 4 small
  en: Churros
  de: Churros
  fr: Churros | chichis
  es: Churros | porras
  it: Churros
  pt: Churros | farturas

- source: fndds:51161270
  per100g: { protein: 8.73, fiber: 2.1, kcal: 374 }
  rank: 3
  readyToEat: true
  portions: { medium: 93, small: 70, large: 116 }
  default: 1 medium
  en: Concha | pan dulce | Mexican sweet bread
  de: Concha | mexikanisches Süßbrötchen
  fr: Concha | brioche mexicaine
  es: Concha | pan dulce
  it: Concha | pane dolce messicano
  pt: Pão doce com açúcar | pão doce

- source: fndds:52302010
  per100g: { protein: 4.49, fiber: 1.1, kcal: 375 }
  rank: 2
  readyToEat: true
  portions: { medium: 130, small: 70, large: 180 }
  default: 1 medium
  en: Blueberry muffin | muffin | fruit muffin
  de: Blaubeermuffin | Muffin | Heidelbeermuffin
  fr: Muffin aux myrtilles | muffin | muffin aux bleuets
  es: Muffin de arándanos | muffin
  it: Muffin ai mirtilli | muffin
  pt: Muffin de mirtilo | muffin | queque

- source: fndds:52302500
  per100g: { protein: 5.77, fiber: 1.8, kcal: 402 }
  rank: 3
  readyToEat: true
  portions: { medium: 130, small: 70, large: 180 }
  default: 1 medium
  en: Chocolate chip muffin | chocolate muffin
  de: Schokomuffin
  fr: Muffin aux pépites de chocolat
  es: Muffin de chocolate
  it: Muffin al cioccolato
  pt: Muffin de chocolate | queque de chocolate

- source: sr28:18283
  per100g: { protein: 7, fiber: 4.6, kcal: 270 }
  rank: 4
  readyToEat: true
  portions: { medium: 113, small: 66, large: 139 }
  default: 1 medium
  en: Oat bran muffin | bran muffin
  de: Haferkleiemuffin
  fr: Muffin au son d'avoine
  es: Muffin de salvado de avena
  it: Muffin alla crusca d'avena
  pt: Muffin de farelo de aveia

- source: uk:11-993
  per100g: { protein: 6.5, fiber: 2.9, kcal: 338 }
  rank: 4
  readyToEat: true
  portions: { piece: 70, small: 20 }
  default: 1 piece
  en: Fruit scone | scone
  de: Scone mit Rosinen | Scone
  fr: Scone aux raisins | scone
  es: Scone con pasas | scone
  it: Scone all'uvetta | scone
  pt: Scone com passas | scone

- source: fndds:53530000
  per100g: { protein: 4.01, fiber: 1.8, kcal: 385 }
  rank: 4
  readyToEat: true
  portions: { piece: 54, package: 108 }
  default: 1 piece
  en: Toaster pastry | Pop-Tart
  de: Toastergebäck | Pop-Tart
  fr: Tartelette pour grille-pain | Pop-Tart
  es: Tartaleta para tostadora | Pop-Tart
  it: Merendina da tostare | Pop-Tart
  pt: Tortinha para torradeira | Pop-Tart

# Pancakes and waffles

- source: fndds:55101000
  per100g: { protein: 7.41, fiber: 2.1, kcal: 282 }
  rank: 2
  readyToEat: true
  portions: { medium: 50, small: 20, large: 90 }
  default: 2 medium
  en: Pancakes | American pancakes | hotcakes | Scotch pancakes
  de: Pancakes | amerikanische Pfannkuchen
  fr: Pancakes
  es: Tortitas | hot cakes | pancakes | panquecas
  it: Pancake
  pt: Panquecas americanas | pancakes

- source: swiss:1487
  per100g: { protein: 9.4, fiber: 0.7, kcal: 234 }
  rank: 2
  readyToEat: true
  portions: { piece: 65 }
  default: 2 piece
  en: Crepe, plain | crepe | thin pancake
  de: Pfannkuchen | Eierkuchen | Crêpe | Palatschinke
  fr: Crêpe nature | crêpe
  es: Crepe | crepa | panqueque | filloa
  it: Crêpe | crespella
  pt: Panqueca | crepe

- source: swiss:1494
  per100g: { protein: 7.9, fiber: 1.7, kcal: 377 }
  rank: 3
  readyToEat: true
  portions: { piece: 80 }
  default: 1 piece
  en: Crepe with chocolate spread | Nutella crepe
  de: Crêpe mit Nuss-Nougat-Creme | Pfannkuchen mit Nutella
  fr: Crêpe à la pâte à tartiner | crêpe au Nutella | crêpe au chocolat
  es: Crepe con crema de cacao | crepa de Nutella
  it: Crêpe alla crema di nocciole | crêpe alla Nutella
  pt: Crepe com creme de avelã | crepe de Nutella

- source: swiss:14016
  per100g: { protein: 8, fiber: 1.9, kcal: 301 }
  rank: 3
  readyToEat: true
  portions: { medium: 75, small: 40, large: 125 }
  default: 1 medium
  en: Waffle | Belgian waffle
  de: Waffel | belgische Waffel
  fr: Gaufre
  es: Gofre | waffle
  it: Waffle | gaufre
  pt: Waffle

- source: fndds:55301000
  per100g: { protein: 10.36, fiber: 1.2, kcal: 273 }
  rank: 3
  readyToEat: true
  portions: { slice: 65 }
  default: 2 slice
  en: French toast | eggy bread
  de: Arme Ritter | French Toast | Fotzelschnitte | Pofesen
  fr: Pain perdu | pain doré
  es: Torrija | tostada francesa
  it: French toast
  pt: Rabanada | fatia dourada

# Cookies

- source: fndds:53206000
  per100g: { protein: 5.1, fiber: 2, kcal: 492 }
  rank: 2
  readyToEat: true
  portions: { small: 10.5, medium: 30, large: 45 }
  default: 1 medium
  en: Chocolate chip cookie | cookie
  de: Cookie mit Schokostückchen | Cookie | Schokokeks
  fr: Cookie aux pépites de chocolat | cookie
  es: Galleta con pepitas de chocolate | cookie | galleta con chispas
  it: Biscotto con gocce di cioccolato | cookie | Gocciole
  pt: Cookie com gotas de chocolate | cookie

- source: fndds:53209015
  per100g: { protein: 5.21, fiber: 2.9, kcal: 464 }
  rank: 3
  readyToEat: true
  portions: { piece: 11 }
  default: 3 piece
  en: Chocolate sandwich cookie | Oreo
  de: Kakao-Doppelkeks | Oreo | Doppelkeks
  fr: Biscuit fourré au cacao | Oreo
  es: Galleta de cacao rellena | Oreo
  it: Biscotto farcito al cacao | Oreo | Ringo
  pt: Biscoito recheado de chocolate | bolacha recheada | Oreo

- source: fndds:53233000
  per100g: { protein: 6.2, fiber: 2.8, kcal: 450 }
  rank: 3
  readyToEat: true
  portions: { medium: 30, small: 20, large: 45 }
  default: 1 medium
  en: Oatmeal cookie | oat biscuit
  de: Haferkeks | Haferflockenkeks
  fr: Biscuit à l'avoine
  es: Galleta de avena
  it: Biscotto all'avena
  pt: Biscoito de aveia | bolacha de aveia

- source: sr28:28351
  per100g: { protein: 7.05, fiber: 3.5, kcal: 406 }
  rank: 2
  readyToEat: true
  portions: { piece: 5.6 }
  default: 4 piece
  en: Marie biscuit | rich tea | Maria cookie
  de: Marie-Keks
  fr: Biscuit Marie
  es: Galleta María | galleta | galletita
  it: Biscotto secco | biscotto | Oro Saiwa
  pt: Biscoito Maria | biscoito | bolacha | bolacha Maria | biscoito maisena

- source: ciqual:24015
  per100g: { protein: 7.78, fiber: 2.54, kcal: 450 }
  rank: 2
  readyToEat: true
  portions: { piece: 8.3, small: 5 }
  default: 3 piece
  en: Butter biscuit | petit beurre
  de: Butterkeks | Keks | Guetzli | Kekse
  fr: Petit-beurre | biscuit | biscuit sec
  es: Galleta petit beurre | galleta de mantequilla
  it: Biscotto petit beurre
  pt: Biscoito petit beurre | bolacha de manteiga

- source: fndds:53239000
  per100g: { protein: 5.37, fiber: 1.3, kcal: 514 }
  rank: 3
  readyToEat: true
  portions: { small: 20, medium: 30 }
  default: 1 small
  en: Shortbread | butter cookie
  de: Mürbeteigkeks | Plätzchen | Shortbread | Spritzgebäck
  fr: Sablé | palet breton | shortbread
  es: Pasta de té | shortbread
  it: Frollino | biscotto al burro
  pt: Biscoito amanteigado

- source: uk:11-799
  per100g: { protein: 6.2, fiber: 3.8, kcal: 463 }
  rank: 2
  readyToEat: true
  portions: { piece: 15 }
  default: 2 piece
  en: Digestive biscuit | biscuit | digestive
  de: Digestive-Keks | Vollkornkeks
  fr: Biscuit digestive
  es: Galleta digestive | galleta integral
  it: Biscotto digestive | biscotto integrale
  pt: Biscoito digestivo | bolacha digestiva

- source: uk:11-807
  per100g: { protein: 6.3, fiber: 2.1, kcal: 488 }
  rank: 3
  readyToEat: true
  portions: { piece: 17 }
  default: 2 piece
  en: Chocolate digestive | chocolate biscuit
  de: Digestive-Keks mit Schokolade
  fr: Biscuit nappé de chocolat | biscuit au chocolat
  es: Galleta digestive con chocolate | galleta de chocolate
  it: Biscotto digestive al cioccolato
  pt: Biscoito digestivo com chocolate

- source: fineli:29749
  per100g: { protein: 3.8, fiber: 1.1, kcal: 380 }
  rank: 4
  readyToEat: true
  portions: { piece: 13 }
  default: 2 piece
  en: Jaffa cake
  de: Soft Cake mit Orange | Jaffa Cake
  fr: Biscuit génoise à l'orange | Pim's
  es: Galleta Jaffa
  it: Biscotto Jaffa
  pt: Biscoito Jaffa

- source: fndds:54102010
  per100g: { protein: 6.69, fiber: 3.4, kcal: 430 }
  rank: 4
  readyToEat: true
  portions: { piece: 15 }
  default: 2 piece
  en: Graham cracker
  de: Graham-Cracker
  fr: Biscuit Graham
  es: Galleta Graham
  it: Graham cracker
  pt: Biscoito Graham

- source: fndds:53242000
  per100g: { protein: 3.84, fiber: 1.6, kcal: 502 }
  rank: 4
  readyToEat: true
  portions: { piece: 8 }
  default: 3 piece
  en: Wafer cookie | wafer
  de: Waffelschnitte | Neapolitaner | Manner
  fr: Gaufrette
  es: Barquillo relleno | galleta wafer | oblea
  it: Wafer
  pt: Biscoito wafer | wafer

- source: ciqual:24009
  per100g: { protein: 5.63, fiber: 3, kcal: 476 }
  rank: 4
  readyToEat: true
  portions: { piece: 7.8 }
  default: 2 piece
  en: Speculoos | Biscoff
  de: Spekulatius | Karamellkeks
  fr: Spéculoos
  es: Galleta speculoos | galleta Lotus
  it: Biscotto speculoos
  pt: Biscoito speculoos

- source: fndds:53203500
  per100g: { protein: 7.63, fiber: 1.4, kcal: 373 }
  rank: 4
  readyToEat: true
  portions: { piece: 32 }
  default: 1 piece
  en: Biscotti | cantucci
  de: Cantuccini
  fr: Croquant aux amandes | cantuccini
  es: Carquiñoli | cantuccini
  it: Cantucci | cantuccini | tozzetti
  pt: Cantuccini

- source: swiss:880
  per100g: { protein: 6.5, fiber: 4.2, kcal: 404 }
  rank: 4
  readyToEat: true
  portions: { piece: 30 }
  default: 1 piece
  en: Lebkuchen | gingerbread
  de: Lebkuchen | Pfefferkuchen
  fr: Pain d'épices allemand | lebkuchen
  es: Pan de especias alemán | lebkuchen
  it: Panpepato tedesco | lebkuchen
  pt: Pão de mel alemão | lebkuchen

- source: ciqual:23200
  per100g: { protein: 3.14, fiber: 3.78, kcal: 318 }
  rank: 4
  readyToEat: true
  portions: { serving: 30 }
  default: 1 serving
  en: French spice bread
  de: Honigkuchen
  fr: Pain d'épices
  es: Pan de especias francés
  it: Pan di spezie
  pt: Pão de especiarias

- source: ciqual:23024
  per100g: { protein: 11, fiber: 2.9, kcal: 448 }
  rank: 4
  readyToEat: true
  portions: { piece: 20 }
  default: 2 piece
  en: Macaron
  de: Macaron | Luxemburgerli
  fr: Macaron
  es: Macaron
  it: Macaron
  pt: Macaron

- source: uk:11-814
  per100g: { protein: 5.1, fiber: 5.2, kcal: 434 }
  rank: 4
  readyToEat: true
  portions: { bar: 60 }
  default: 1 bar
  en: Flapjack | oat flapjack
  de: Flapjack | Haferschnitte
  fr: Flapjack à l'avoine
  es: Flapjack de avena
  it: Flapjack di avena
  pt: Flapjack de aveia

# Cakes

- source: ciqual:23588
  per100g: { protein: 5.88, fiber: 2.7, kcal: 409 }
  rank: 2
  readyToEat: true
  portions: { slice: 65 }
  default: 1 slice
  en: Plain cake | cake | yogurt cake | loaf cake
  de: Rührkuchen | Kuchen | Joghurtkuchen | Gugelhupf
  fr: Gâteau au yaourt | gâteau
  es: Bizcocho de yogur | bizcocho | queque | budín
  it: Torta allo yogurt | torta | ciambellone | plumcake
  pt: Bolo simples | bolo | bolo de iogurte | bolo caseiro

- source: fndds:53116000
  per100g: { protein: 5, fiber: 0.6, kcal: 353 }
  rank: 4
  readyToEat: true
  portions: { slice: 65, thickSlice: 115 }
  default: 1 slice
  en: Pound cake | Madeira cake
  de: Sandkuchen
  fr: Quatre-quarts
  es: Bizcocho de mantequilla | panqué
  it: Torta quattro quarti | torta paradiso
  pt: Bolo inglês | bolo de manteiga

- source: fndds:53610170
  per100g: { protein: 4.2, fiber: 1.2, kcal: 322 }
  rank: 4
  readyToEat: true
  portions: { piece: 75, slice: 65 }
  default: 1 piece
  en: Crumb cake with fruit | crumb cake
  de: Streuselkuchen mit Obst | Streuselkuchen
  fr: Gâteau streusel aux fruits
  es: Bizcocho de fruta con streusel | kuchen de migas
  it: Torta sbriciolata alla frutta
  pt: Cuca de frutas | cuca

- source: fndds:53118100
  per100g: { protein: 5.4, fiber: 0.5, kcal: 290 }
  rank: 4
  readyToEat: true
  portions: { slice: 65 }
  default: 1 slice
  en: Sponge cake
  de: Biskuitkuchen | Biskuit
  fr: Génoise | gâteau de Savoie
  es: Bizcocho genovés | bizcochuelo
  it: Pan di Spagna | torta margherita
  pt: Pão de ló

- source: swiss:898
  per100g: { protein: 7.4, fiber: 1.3, kcal: 356 }
  rank: 3
  readyToEat: true
  portions: { slice: 65 }
  default: 1 slice
  en: Marble cake
  de: Marmorkuchen
  fr: Gâteau marbré | marbré
  es: Bizcocho marmolado
  it: Torta marmorizzata
  pt: Bolo mármore | bolo mesclado

- source: ciqual:23103
  per100g: { protein: 6.81, fiber: 1, kcal: 411 }
  rank: 4
  readyToEat: true
  portions: { slice: 65 }
  default: 1 slice
  en: Lemon cake | lemon drizzle
  de: Zitronenkuchen
  fr: Cake au citron | gâteau au citron
  es: Bizcocho de limón
  it: Torta al limone
  pt: Bolo de limão

- source: ciqual:23585
  per100g: { protein: 5.88, fiber: 3.7, kcal: 445 }
  rank: 2
  readyToEat: true
  portions: { slice: 65 }
  default: 1 slice
  en: Chocolate cake
  de: Schokoladenkuchen | Schokokuchen
  fr: Gâteau au chocolat | moelleux au chocolat | fondant au chocolat
  es: Bizcocho de chocolate
  it: Torta al cioccolato
  pt: Bolo de chocolate

- source: fndds:53105270
  per100g: { protein: 3.29, fiber: 1.6, kcal: 345 }
  rank: 3
  readyToEat: true
  portions: { slice: 115, thickSlice: 175, small: 90 }
  default: 1 slice
  en: Chocolate cake with frosting | chocolate cupcake | chocolate fudge cake
  de: Schokoladentorte | Schokotorte
  fr: Gâteau au chocolat avec glaçage
  es: Tarta de chocolate | pastel de chocolate | torta de chocolate
  it: Torta al cioccolato glassata
  pt: Bolo de chocolate com cobertura

- source: fndds:53120270
  per100g: { protein: 2.4, fiber: 0.4, kcal: 359 }
  rank: 3
  readyToEat: true
  portions: { slice: 115, thickSlice: 175, small: 90 }
  default: 1 slice
  en: Vanilla cake with frosting | birthday cake | cupcake
  de: Cremetorte | Torte | Geburtstagstorte | Cupcake
  fr: Gâteau à la vanille avec glaçage | gâteau d'anniversaire | cupcake
  es: Tarta de vainilla con cobertura | tarta | pastel | pastel de cumpleaños | cupcake
  it: Torta alla vaniglia glassata | torta di compleanno | cupcake
  pt: Bolo de baunilha com cobertura | bolo de aniversário | cupcake

- source: fndds:53104260
  per100g: { protein: 2.49, fiber: 1.1, kcal: 374 }
  rank: 3
  readyToEat: true
  portions: { slice: 115, thickSlice: 200 }
  default: 1 slice
  en: Carrot cake
  de: Karottenkuchen | Möhrenkuchen | Rüeblitorte
  fr: Gâteau aux carottes | carrot cake
  es: Tarta de zanahoria | pastel de zanahoria
  it: Torta di carote
  pt: Bolo de cenoura

- source: fineli:31559
  per100g: { protein: 4.8, fiber: 1.4, kcal: 342 }
  rank: 3
  readyToEat: true
  portions: { slice: 65, thinSlice: 41 }
  default: 1 slice
  en: Banana bread | banana cake
  de: Bananenbrot | Bananenkuchen
  fr: Cake à la banane | banana bread | pain aux bananes
  es: Bizcocho de plátano | pan de plátano | budín de banana
  it: Banana bread | torta alla banana
  pt: Bolo de banana

- source: swiss:883
  per100g: { protein: 3.9, fiber: 0.9, kcal: 248 }
  rank: 4
  readyToEat: true
  portions: { slice: 115, thickSlice: 200 }
  default: 1 slice
  en: Black Forest cake | Black Forest gateau
  de: Schwarzwälder Kirschtorte
  fr: Forêt-noire
  es: Tarta Selva Negra
  it: Torta Foresta Nera
  pt: Bolo Floresta Negra

- source: ciqual:23001
  per100g: { protein: 5.44, fiber: 0.7, kcal: 337 }
  rank: 3
  readyToEat: true
  portions: { slice: 115, thickSlice: 175 }
  default: 1 slice
  en: Cheesecake
  de: Cheesecake | Frischkäsetorte | New York Cheesecake
  fr: Cheesecake | gâteau au fromage
  es: Tarta de queso | cheesecake | pay de queso
  it: Cheesecake
  pt: Cheesecake

- source: fineli:1184
  per100g: { protein: 7.8, fiber: 1.1, kcal: 295 }
  rank: 3
  readyToEat: true
  portions: { slice: 120, thinSlice: 80, thickSlice: 160 }
  default: 1 slice
  en: Quark cheesecake | German cheesecake
  de: Käsekuchen | Quarkkuchen | Topfenkuchen
  fr: Tarte au fromage blanc
  es: Tarta de queso quark
  it: Crostata al quark
  pt: Torta de queijo quark

- source: fndds:53204010
  per100g: { protein: 4.8, fiber: 2.1, kcal: 405 }
  rank: 3
  readyToEat: true
  portions: { medium: 50, small: 30, large: 90 }
  default: 1 medium
  en: Brownie
  de: Brownie
  fr: Brownie
  es: Brownie
  it: Brownie
  pt: Brownie

- source: ciqual:24632
  per100g: { protein: 5.55, fiber: 1.4, kcal: 441 }
  rank: 3
  readyToEat: true
  portions: { piece: 25 }
  default: 2 piece
  en: Madeleine
  de: Madeleine
  fr: Madeleine
  es: Magdalena | mantecada
  it: Madeleine
  pt: Madalena | madeleine

- source: swiss:202
  per100g: { protein: 6.4, fiber: 2.8, kcal: 354 }
  rank: 4
  readyToEat: true
  portions: { slice: 65, thickSlice: 115 }
  default: 1 slice
  en: Panettone
  de: Panettone
  fr: Panettone
  es: Panetone | panetón
  it: Panettone
  pt: Panetone

- source: swiss:14023
  per100g: { protein: 4.3, fiber: 1.2, kcal: 240 }
  rank: 3
  readyToEat: true
  portions: { piece: 175, pot: 100 }
  default: 1 piece
  en: Tiramisu
  de: Tiramisu
  fr: Tiramisu
  es: Tiramisú
  it: Tiramisù
  pt: Tiramisu

# Pies and tarts

- source: fndds:53301000
  per100g: { protein: 2.7, fiber: 1.8, kcal: 296 }
  rank: 3
  readyToEat: true
  portions: { slice: 150, thinSlice: 75 }
  default: 1 slice
  en: Apple pie | pie
  de: Gedeckter Apfelkuchen | Apple Pie
  fr: Tourte aux pommes | apple pie
  es: Pay de manzana | pie de manzana
  it: Torta di mele americana | apple pie
  pt: Torta de maçã americana | apple pie

- source: ciqual:23490
  per100g: { protein: 2.52, fiber: 3.3, kcal: 227 }
  rank: 3
  readyToEat: true
  portions: { piece: 150, thinSlice: 75 }
  default: 1 piece
  en: Apple tart | fruit tart
  de: Apfelkuchen | Apfeltarte | Apfelwähe | Obstkuchen
  fr: Tarte aux pommes | tarte
  es: Tarta de manzana
  it: Crostata di mele | torta di mele
  pt: Torta de maçã | tarte de maçã

- source: ciqual:23491
  per100g: { protein: 3.19, fiber: 1.5, kcal: 318 }
  rank: 4
  readyToEat: true
  portions: { slice: 150, thinSlice: 75 }
  default: 1 slice
  en: Strawberry tart
  de: Erdbeerkuchen | Erdbeertarte
  fr: Tarte aux fraises
  es: Tarta de fresas
  it: Crostata di fragole
  pt: Torta de morango | tarte de morango

- source: ciqual:23485
  per100g: { protein: 5.56, fiber: 0.97, kcal: 319 }
  rank: 4
  readyToEat: true
  portions: { slice: 150, thinSlice: 75 }
  default: 1 thinSlice
  en: Lemon tart
  de: Zitronentarte
  fr: Tarte au citron
  es: Tarta de limón | pay de limón
  it: Crostata al limone
  pt: Torta de limão | tarte de limão

- source: uk:11-846
  per100g: { protein: 3.2, fiber: 1.4, kcal: 353 }
  rank: 4
  readyToEat: true
  portions: { slice: 75 }
  default: 1 slice
  en: Jam tart
  de: Marmeladentarte
  fr: Tarte à la confiture
  es: Tarta de mermelada | pastafrola
  it: Crostata alla marmellata | crostata | crostatina
  pt: Torta de geleia | tarte de compota

- source: sr28:18354
  per100g: { protein: 3.3, fiber: 2.2, kcal: 274 }
  rank: 4
  readyToEat: true
  portions: { piece: 71, large: 142 }
  default: 1 piece
  en: Apple strudel | strudel
  de: Apfelstrudel | Strudel
  fr: Strudel aux pommes | strudel
  es: Strudel de manzana | strudel
  it: Strudel di mele | strudel
  pt: Strudel de maçã | strudel

- source: uk:11-1020
  per100g: { protein: 2.4, fiber: 2.3, kcal: 219 }
  rank: 4
  readyToEat: true
  portions: { serving: 150 }
  default: 1 serving
  en: Fruit crumble | crumble | apple crumble | apple crisp
  de: Crumble mit Obst | Crumble | Apfel-Crumble
  fr: Crumble aux fruits | crumble | crumble aux pommes
  es: Crumble de fruta | crumble
  it: Crumble di frutta | crumble
  pt: Crumble de fruta | crumble

- source: sr28:18326
  per100g: { protein: 3.9, fiber: 1.8, kcal: 243 }
  rank: 4
  readyToEat: true
  portions: { slice: 133 }
  default: 1 slice
  en: Pumpkin pie
  de: Kürbiskuchen | Pumpkin Pie
  fr: Tarte à la citrouille | tarte au potiron
  es: Tarta de calabaza | pay de calabaza
  it: Crostata di zucca
  pt: Torta de abóbora | tarte de abóbora

- source: sr28:18324
  per100g: { protein: 4.5, fiber: 2.1, kcal: 407 }
  rank: 5
  readyToEat: true
  portions: { slice: 133 }
  default: 1 slice
  en: Pecan pie
  de: Pekannusskuchen
  fr: Tarte aux noix de pécan | tarte aux pacanes
  es: Tarta de nueces pecanas | pay de nuez
  it: Torta di noci pecan
  pt: Torta de noz-pecã

- source: uk:12-461
  per100g: { protein: 6.7, fiber: 1.1, kcal: 263 }
  rank: 3
  readyToEat: true
  portions: { piece: 75 }
  default: 1 piece
  en: Custard tart | egg tart
  de: Puddingtörtchen
  fr: Tartelette au flan
  es: Tartaleta de crema
  it: Tortino alla crema
  pt: Tortinha de creme | pastel de nata | pastel de Belém

- source: ciqual:23525
  per100g: { protein: 3.97, fiber: 0.48, kcal: 211 }
  rank: 4
  readyToEat: true
  portions: { slice: 150 }
  default: 1 slice
  en: Parisian flan | custard pie
  de: Pariser Flan | Puddingkuchen
  fr: Flan pâtissier | flan parisien
  es: Tarta de flan
  it: Flan parigino
  pt: Flan parisiense

- source: ciqual:23684
  per100g: { protein: 7.6, fiber: 2, kcal: 438 }
  rank: 5
  readyToEat: true
  portions: { slice: 115 }
  default: 1 slice
  en: Galette des rois | frangipane king cake
  de: Galette des Rois
  fr: Galette des rois | galette à la frangipane
  es: Galette de Reyes
  it: Galette des rois
  pt: Galette des rois

- source: fndds:53420200
  per100g: { protein: 4.41, fiber: 0.9, kcal: 334 }
  rank: 4
  readyToEat: true
  portions: { piece: 102 }
  default: 1 piece
  en: Éclair | cream puff
  de: Eclair | Liebesknochen | Windbeutel
  fr: Éclair | éclair au chocolat | chou à la crème
  es: Éclair | petisú | profiterol
  it: Éclair | bignè alla crema
  pt: Bomba de creme | éclair | carolina

- source: uk:11-848
  per100g: { protein: 3.8, fiber: 2.6, kcal: 377 }
  rank: 5
  readyToEat: true
  portions: { serving: 60 }
  default: 1 serving
  en: Mince pie, sweet | mince pie
  de: Mince Pie
  fr: Mince pie
  es: Mince pie
  it: Mince pie
  pt: Mince pie

- source: fineli:34306
  per100g: { protein: 3.6, fiber: 0.8, kcal: 388 }
  rank: 4
  readyToEat: true
  portions: { piece: 125, small: 80 }
  default: 1 piece
  en: Mille-feuille | Napoleon pastry | vanilla slice
  de: Cremeschnitte | Millefeuille
  fr: Mille-feuille
  es: Milhojas
  it: Millefoglie
  pt: Mil-folhas

- source: uk:11-842
  per100g: { protein: 6.7, fiber: 2, kcal: 456 }
  rank: 4
  readyToEat: true
  portions: { piece: 80 }
  default: 1 piece
  en: Baklava
  de: Baklava
  fr: Baklava
  es: Baklava
  it: Baklava
  pt: Baklava
