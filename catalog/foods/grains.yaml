# Rice

- source: sr28:20045
  per100g: { protein: 2.69, fiber: 0.4, kcal: 130 }
  rank: 1
  readyToEat: true
  portions: { cup: 158, tbsp: 10 }
  default: 1 cup
  en: White rice, cooked | rice | white rice | boiled rice | steamed rice | cooked rice | long-grain rice
  de: Reis, gekocht | Reis | weißer Reis | Langkornreis | Rundkornreis
  fr: Riz blanc, cuit | riz | riz blanc | riz cuit | riz nature | riz rond
  es: Arroz blanco, cocido | arroz | arroz blanco | arroz cocido | arroz hervido | arroz bomba | arroz redondo
  it: Riso bianco, cotto | riso | riso bianco | riso in bianco | riso bollito | riso cotto
  pt: Arroz branco, cozido | arroz | arroz branco | arroz cozido | arroz agulha | arroz carolino

- source: sr28:20044
  per100g: { protein: 7.13, fiber: 1.3, kcal: 365 }
  rank: 3
  readyToEat: false
  portions: { cup: 185, tbsp: 11.6 }
  default: 60 g
  en: White rice, dry | uncooked rice | raw rice | dry rice
  de: Reis, roh | Reis ungekocht | Reis trocken
  fr: Riz blanc, cru | riz cru | riz sec
  es: Arroz blanco, crudo | arroz crudo | arroz en seco
  it: Riso bianco, crudo | riso crudo
  pt: Arroz branco, cru | arroz cru

- source: sr28:20037
  per100g: { protein: 2.74, fiber: 1.6, kcal: 123 }
  rank: 1
  readyToEat: true
  portions: { cup: 202, tbsp: 12.6 }
  default: 1 cup
  en: Brown rice, cooked | brown rice | whole grain rice
  de: Naturreis, gekocht | Naturreis | Vollkornreis | brauner Reis
  fr: Riz complet, cuit | riz complet | riz brun
  es: Arroz integral, cocido | arroz integral
  it: Riso integrale, cotto | riso integrale
  pt: Arroz integral, cozido | arroz integral

- source: sr28:20036
  per100g: { protein: 7.54, fiber: 3.6, kcal: 367 }
  rank: 4
  readyToEat: false
  portions: { cup: 185, tbsp: 11.6 }
  default: 60 g
  en: Brown rice, dry | uncooked brown rice | raw brown rice
  de: Naturreis, roh | Vollkornreis roh
  fr: Riz complet, cru | riz brun sec
  es: Arroz integral, crudo
  it: Riso integrale, crudo
  pt: Arroz integral, cru

- source: uk:11-858
  per100g: { protein: 2.8, fiber: 0.6, kcal: 117 }
  rank: 2
  readyToEat: true
  portions: { cup: 158, tbsp: 10 }
  default: 1 cup
  en: Basmati rice, cooked | basmati | basmati rice
  de: Basmatireis, gekocht | Basmatireis | Basmati
  fr: Riz basmati, cuit | riz basmati
  es: Arroz basmati, cocido | arroz basmati
  it: Riso basmati, cotto | riso basmati
  pt: Arroz basmati, cozido | arroz basmati

- source: uk:11-857
  per100g: { protein: 8.1, fiber: 1.1, kcal: 351 }
  rank: 4
  readyToEat: false
  portions: { cup: 185, tbsp: 11.6 }
  default: 60 g
  en: Basmati rice, dry | uncooked basmati rice
  de: Basmatireis, roh
  fr: Riz basmati, cru
  es: Arroz basmati, crudo
  it: Riso basmati, crudo
  pt: Arroz basmati, cru

- source: uk:11-875
  per100g: { protein: 2.3, fiber: 0, kcal: 133 }
  rank: 3
  readyToEat: true
  portions: { cup: 158, tbsp: 10 }
  default: 1 cup
  en: Jasmine rice, cooked | jasmine rice | Thai rice
  de: Jasminreis, gekocht | Jasminreis | Duftreis
  fr: Riz thaï, cuit | riz thaï | riz au jasmin
  es: Arroz jazmín, cocido | arroz jazmín
  it: Riso jasmine, cotto | riso jasmine | riso thai
  pt: Arroz jasmim, cozido | arroz jasmim

- source: sr28:20047
  per100g: { protein: 2.91, fiber: 0.9, kcal: 123 }
  rank: 3
  readyToEat: true
  portions: { cup: 158, tbsp: 10 }
  default: 1 cup
  en: Parboiled rice, cooked | parboiled rice | easy-cook rice
  de: Parboiled-Reis, gekocht | Kochbeutelreis
  fr: Riz étuvé, cuit | riz étuvé | riz incollable
  es: Arroz vaporizado, cocido | arroz parboil
  it: Riso parboiled, cotto
  pt: Arroz parboilizado, cozido | arroz vaporizado

- source: sr28:20055
  per100g: { protein: 2.02, fiber: 1, kcal: 97 }
  rank: 4
  readyToEat: true
  portions: { cup: 174 }
  default: 1 cup
  en: Sticky rice, cooked | sticky rice | glutinous rice
  de: Klebreis, gekocht
  fr: Riz gluant, cuit | riz collant
  es: Arroz glutinoso, cocido
  it: Riso glutinoso, cotto
  pt: Arroz glutinoso, cozido

- source: uk:11-878
  per100g: { protein: 6.4, fiber: 1.4, kcal: 354 }
  rank: 4
  readyToEat: false
  portions: { cup: 200, tbsp: 12.5 }
  default: 80 g
  en: Risotto rice, dry | arborio rice
  de: Risottoreis, roh | Arborio
  fr: Riz à risotto, cru | riz arborio
  es: Arroz arborio, crudo | arroz para risotto
  it: Riso per risotti, crudo | riso arborio | riso carnaroli
  pt: Arroz arbóreo, cru | arroz para risoto

- source: sr28:20089
  per100g: { protein: 3.99, fiber: 1.8, kcal: 101 }
  rank: 4
  readyToEat: true
  portions: { cup: 164 }
  default: 1 cup
  en: Wild rice, cooked | wild rice
  de: Wildreis, gekocht | Wildreis
  fr: Riz sauvage, cuit | riz sauvage
  es: Arroz salvaje, cocido | arroz salvaje
  it: Riso selvatico, cotto | riso selvaggio
  pt: Arroz selvagem, cozido | arroz selvagem

- source: ciqual:9110
  per100g: { protein: 3.45, fiber: 4, kcal: 141 }
  rank: 4
  readyToEat: true
  portions: { cup: 195 }
  default: 1 cup
  en: Red rice, cooked | red rice
  de: Roter Reis, gekocht
  fr: Riz rouge, cuit
  es: Arroz rojo integral, cocido
  it: Riso rosso, cotto
  pt: Arroz vermelho, cozido

# Other grains

- source: sr28:20137
  per100g: { protein: 4.4, fiber: 2.8, kcal: 120 }
  rank: 2
  readyToEat: true
  portions: { cup: 185, tbsp: 11.6 }
  default: 1 cup
  en: Quinoa, cooked | quinoa
  de: Quinoa, gekocht | Quinoa
  fr: Quinoa, cuit | quinoa
  es: Quinoa, cocida | quinoa | quinua
  it: Quinoa, cotta | quinoa
  pt: Quinoa, cozida | quinoa | quinua

- source: sr28:20035
  per100g: { protein: 14.12, fiber: 7, kcal: 368 }
  rank: 4
  readyToEat: false
  portions: { cup: 170, tbsp: 10.6 }
  default: 60 g
  en: Quinoa, dry | uncooked quinoa | raw quinoa
  de: Quinoa, roh
  fr: Quinoa, cru
  es: Quinoa, cruda | quinua cruda
  it: Quinoa, cruda
  pt: Quinoa, crua

- source: swiss:14191
  per100g: { protein: 5, fiber: 2.3, kcal: 158 }
  rank: 2
  readyToEat: true
  portions: { cup: 157, tbsp: 10 }
  default: 1 cup
  en: Couscous, cooked | couscous
  de: Couscous, gekocht | Couscous
  fr: Semoule de couscous, cuite | couscous | semoule | graine de couscous
  es: Cuscús, cocido | cuscús | couscous
  it: Couscous, cotto | couscous | cuscus
  pt: Cuscuz marroquino, cozido | cuscuz | couscous

- source: sr28:20028
  per100g: { protein: 12.76, fiber: 5, kcal: 376 }
  rank: 4
  readyToEat: false
  portions: { cup: 173, tbsp: 10.8 }
  default: 60 g
  en: Couscous, dry | uncooked couscous
  de: Couscous, roh | Couscous trocken
  fr: Semoule de couscous, crue
  es: Cuscús, crudo
  it: Couscous, crudo
  pt: Cuscuz marroquino, cru

- source: ciqual:9685
  per100g: { protein: 4.28, fiber: 3.7, kcal: 142 }
  rank: 4
  readyToEat: true
  portions: { cup: 157 }
  default: 1 cup
  en: Whole wheat couscous, cooked | wholemeal couscous
  de: Vollkorn-Couscous, gekocht
  fr: Couscous complet, cuit | semoule complète
  es: Cuscús integral, cocido
  it: Couscous integrale, cotto
  pt: Cuscuz marroquino integral, cozido

- source: sr28:20013
  per100g: { protein: 3.08, fiber: 4.5, kcal: 83 }
  rank: 2
  readyToEat: true
  portions: { cup: 182, tbsp: 8.4 }
  default: 1 cup
  en: Bulgur, cooked | bulgur | bulgur wheat | cracked wheat
  de: Bulgur, gekocht | Bulgur | Weizengrütze
  fr: Boulgour, cuit | boulgour | boulghour
  es: Bulgur, cocido | bulgur | trigo burgol
  it: Bulgur, cotto | bulgur | grano spezzato
  pt: Bulgur, cozido | bulgur | triguilho

- source: sr28:20012
  per100g: { protein: 12.29, fiber: 12.5, kcal: 342 }
  rank: 4
  readyToEat: false
  portions: { cup: 140 }
  default: 60 g
  en: Bulgur, dry | uncooked bulgur
  de: Bulgur, roh
  fr: Boulgour, cru
  es: Bulgur, crudo
  it: Bulgur, crudo
  pt: Bulgur, cru | trigo para quibe

- source: sr28:20006
  per100g: { protein: 2.26, fiber: 3.8, kcal: 123 }
  rank: 3
  readyToEat: true
  portions: { cup: 157, tbsp: 10 }
  default: 1 cup
  en: Pearl barley, cooked | barley | pearl barley
  de: Graupen, gekocht | Graupen | Gerste | Rollgerste | Perlgraupen
  fr: Orge perlé, cuit | orge | orge perlé
  es: Cebada perlada, cocida | cebada | cebada perlada
  it: Orzo perlato, cotto | orzo | orzo perlato
  pt: Cevadinha, cozida | cevada | cevadinha

- source: sr28:20005
  per100g: { protein: 9.91, fiber: 15.6, kcal: 352 }
  rank: 5
  readyToEat: false
  portions: { cup: 200 }
  default: 50 g
  en: Pearl barley, dry | uncooked barley
  de: Graupen, roh | Rollgerste roh
  fr: Orge perlé, cru
  es: Cebada perlada, cruda
  it: Orzo perlato, crudo
  pt: Cevadinha, crua

- source: sr28:20010
  per100g: { protein: 3.38, fiber: 2.7, kcal: 92 }
  rank: 3
  readyToEat: true
  portions: { cup: 168 }
  default: 1 cup
  en: Buckwheat, cooked | buckwheat | kasha | buckwheat groats
  de: Buchweizen, gekocht | Buchweizen
  fr: Sarrasin, cuit | sarrasin | blé noir | kasha
  es: Trigo sarraceno, cocido | trigo sarraceno | alforfón
  it: Grano saraceno, cotto | grano saraceno
  pt: Trigo-sarraceno, cozido | trigo-sarraceno | trigo-mourisco

- source: sr28:20008
  per100g: { protein: 13.25, fiber: 10, kcal: 343 }
  rank: 5
  readyToEat: false
  portions: { cup: 170 }
  default: 50 g
  en: Buckwheat, dry
  de: Buchweizen, roh
  fr: Sarrasin, cru
  es: Trigo sarraceno, crudo
  it: Grano saraceno, crudo
  pt: Trigo-sarraceno, cru

- source: sr28:20032
  per100g: { protein: 3.51, fiber: 1.3, kcal: 119 }
  rank: 3
  readyToEat: true
  portions: { cup: 174 }
  default: 1 cup
  en: Millet, cooked | millet
  de: Hirse, gekocht | Hirse
  fr: Millet, cuit | millet
  es: Mijo, cocido | mijo
  it: Miglio, cotto | miglio
  pt: Painço, cozido | painço | milhete | millet

- source: sr28:20031
  per100g: { protein: 11.02, fiber: 8.5, kcal: 378 }
  rank: 5
  readyToEat: false
  portions: { cup: 200 }
  default: 50 g
  en: Millet, dry
  de: Hirse, roh
  fr: Millet, cru
  es: Mijo, crudo
  it: Miglio, crudo
  pt: Painço, cru

- source: sr28:20141
  per100g: { protein: 5.5, fiber: 3.9, kcal: 127 }
  rank: 3
  readyToEat: true
  portions: { cup: 194 }
  default: 1 cup
  en: Spelt, cooked | spelt | farro
  de: Dinkel, gekocht | Dinkel | Dinkelreis
  fr: Épeautre, cuit | épeautre
  es: Espelta, cocida | espelta | escanda
  it: Farro, cotto | farro | spelta
  pt: Espelta, cozida | espelta | farro

- source: sr28:20140
  per100g: { protein: 14.57, fiber: 10.7, kcal: 338 }
  rank: 5
  readyToEat: false
  portions: { cup: 174 }
  default: 60 g
  en: Spelt, dry | dry farro
  de: Dinkel, roh | Dinkelkörner
  fr: Épeautre, cru
  es: Espelta, cruda
  it: Farro, crudo
  pt: Espelta, crua

- source: ciqual:9081
  per100g: { protein: 5.36, fiber: 3.5, kcal: 153 }
  rank: 4
  readyToEat: true
  portions: { cup: 172 }
  default: 1 cup
  en: Wheat berries, cooked | wheat berries | wheat
  de: Weizenkörner, gekocht | Weizen | Zartweizen | Ebly
  fr: Blé, cuit | blé | Ebly
  es: Trigo en grano, cocido | trigo
  it: Grano, cotto | grano | frumento
  pt: Trigo em grão, cozido | trigo

- source: sr28:20002
  per100g: { protein: 3.8, fiber: 2.1, kcal: 102 }
  rank: 4
  readyToEat: true
  portions: { cup: 246 }
  default: 0.5 cup
  en: Amaranth, cooked | amaranth
  de: Amarant, gekocht | Amaranth
  fr: Amarante, cuite | amarante
  es: Amaranto, cocido | amaranto | kiwicha
  it: Amaranto, cotto | amaranto
  pt: Amaranto, cozido | amaranto

- source: sr28:20143
  per100g: { protein: 3.87, fiber: 2.8, kcal: 101 }
  rank: 5
  readyToEat: true
  portions: { cup: 252 }
  default: 0.5 cup
  en: Teff, cooked | teff
  de: Teff, gekocht | Zwerghirse
  fr: Teff, cuit
  es: Teff, cocido
  it: Teff, cotto
  pt: Teff, cozido

- source: ciqual:9615
  per100g: { protein: 1.38, fiber: 1.6, kcal: 76.1 }
  rank: 3
  readyToEat: true
  portions: { cup: 240 }
  default: 1 cup
  en: Polenta, cooked | polenta | cornmeal mush
  de: Polenta, gekocht | Polenta | Maisbrei | Sterz
  fr: Polenta, cuite | polenta
  es: Polenta, cocida | polenta
  it: Polenta, cotta | polenta
  pt: Polenta, cozida | polenta | angu | xerém

- source: sr28:20030
  per100g: { protein: 1.48, fiber: 2.5, kcal: 72 }
  rank: 5
  readyToEat: true
  portions: { cup: 165 }
  default: 0.5 cup
  en: Hominy, canned | hominy
  de: Hominy-Mais, Dose
  fr: Maïs lessivé, en conserve | hominy
  es: Maíz pozolero, en lata | mote | maíz cacahuazintle
  it: Mais hominy, in scatola
  pt: Milho nixtamalizado, em lata | hominy

# Flours and starches

- source: sr28:20081
  per100g: { protein: 10.33, fiber: 2.7, kcal: 364 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 7.8, cup: 125 }
  default: 2 tbsp
  en: All-purpose flour | flour | plain flour | white flour | wheat flour
  de: Weizenmehl | Mehl | Weißmehl | Mehl Type 405 | Mehl Type 550
  fr: Farine de blé | farine | farine blanche | farine T45 | farine T55 | farine tout usage
  es: Harina de trigo | harina | harina blanca
  it: Farina di frumento | farina | farina 00 | farina 0 | farina bianca
  pt: Farinha de trigo | farinha | farinha branca

- source: sr28:20080
  per100g: { protein: 13.21, fiber: 10.7, kcal: 340 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 7.5, cup: 120 }
  default: 2 tbsp
  en: Whole wheat flour | wholemeal flour | whole grain flour
  de: Weizenvollkornmehl | Vollkornmehl
  fr: Farine complète | farine de blé entier | farine T150
  es: Harina integral
  it: Farina integrale
  pt: Farinha de trigo integral | farinha integral

- source: sr28:20083
  per100g: { protein: 11.98, fiber: 2.4, kcal: 361 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 8.6, cup: 137 }
  default: 2 tbsp
  en: Bread flour | strong flour
  de: Brotmehl, hell | Pizzamehl
  fr: Farine à pain | farine de gruau
  es: Harina de fuerza
  it: Farina manitoba | farina forte
  pt: Farinha para pão | farinha forte

- source: sr28:20082
  per100g: { protein: 9.89, fiber: 2.7, kcal: 354 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 7.8, cup: 125 }
  default: 2 tbsp
  en: Self-rising flour | self-raising flour
  de: Mehl mit Backpulver
  fr: Farine à gâteaux avec levure | farine fermentante
  es: Harina leudante | harina bizcochona
  it: Farina autolievitante
  pt: Farinha com fermento

- source: swiss:1043
  per100g: { protein: 13.3, fiber: 4, kcal: 348 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 7.8, cup: 125 }
  default: 2 tbsp
  en: Spelt flour, white | spelt flour
  de: Dinkelmehl, hell | Dinkelmehl | Dinkelmehl 630
  fr: Farine d'épeautre blanche | farine d'épeautre
  es: Harina de espelta blanca | harina de espelta
  it: Farina di farro bianca | farina di farro
  pt: Farinha de espelta branca | farinha de espelta

- source: sr28:20064
  per100g: { protein: 10.88, fiber: 11.8, kcal: 349 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 6.4, cup: 102 }
  default: 2 tbsp
  en: Rye flour
  de: Roggenmehl
  fr: Farine de seigle
  es: Harina de centeno
  it: Farina di segale
  pt: Farinha de centeio

- source: sr28:20132
  per100g: { protein: 14.66, fiber: 6.5, kcal: 404 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 6.5, cup: 104 }
  default: 2 tbsp
  en: Oat flour
  de: Hafermehl
  fr: Farine d'avoine
  es: Harina de avena
  it: Farina d'avena | farina di avena
  pt: Farinha de aveia

- source: sr28:20011
  per100g: { protein: 12.62, fiber: 10, kcal: 335 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 7.5, cup: 120 }
  default: 2 tbsp
  en: Buckwheat flour, whole grain | buckwheat flour
  de: Buchweizenvollkornmehl | Buchweizenmehl
  fr: Farine de sarrasin complète | farine de sarrasin | farine de blé noir
  es: Harina integral de trigo sarraceno
  it: Farina integrale di grano saraceno
  pt: Farinha integral de trigo-sarraceno

- source: sr28:20061
  per100g: { protein: 5.95, fiber: 2.4, kcal: 366 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 9.9, cup: 158 }
  default: 2 tbsp
  en: Rice flour
  de: Reismehl
  fr: Farine de riz
  es: Harina de arroz
  it: Farina di riso
  pt: Farinha de arroz

- source: sr28:16157
  per100g: { protein: 22.39, fiber: 10.8, kcal: 387 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 5.8, cup: 92 }
  default: 2 tbsp
  en: Chickpea flour | gram flour | besan
  de: Kichererbsenmehl
  fr: Farine de pois chiche
  es: Harina de garbanzo
  it: Farina di ceci
  pt: Farinha de grão-de-bico

- source: ciqual:9570
  per100g: { protein: 5.69, fiber: 12.6, kcal: 362 }
  rank: 5
  readyToEat: false
  portions: { serving: 30 }
  default: 30 g
  en: Chestnut flour
  de: Kastanienmehl | Maronenmehl
  fr: Farine de châtaigne
  es: Harina de castaña
  it: Farina di castagne
  pt: Farinha de castanha portuguesa

- source: uk:11-898
  per100g: { protein: 34.3, fiber: 18, kcal: 409 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 5.2, cup: 84 }
  default: 2 tbsp
  en: Soy flour, full-fat | soya flour
  de: Sojamehl, vollfett
  fr: Farine de soja, entière
  es: Harina de soja, entera | harina de soya
  it: Farina di soia, non sgrassata
  pt: Farinha de soja, integral

- source: sr28:20022
  per100g: { protein: 7.11, fiber: 3.9, kcal: 370 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 9.8, cup: 157 }
  default: 50 g
  en: Cornmeal, dry | cornmeal | dry polenta | maize meal
  de: Maisgrieß, roh | Maisgrieß | Maismehl | Polenta roh
  fr: Semoule de maïs, crue | farine de maïs | polenta crue
  es: Harina de maíz | sémola de maíz | polenta cruda
  it: Farina di mais | farina per polenta | farina gialla
  pt: Fubá | farinha de milho | sêmola de milho

- source: sr28:20017
  per100g: { protein: 8.46, fiber: 6.4, kcal: 363 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 7.1, cup: 114 }
  default: 0.25 cup
  en: Masa harina | corn masa flour
  de: Masa Harina | Tortillamehl
  fr: Masa harina | farine de maïs nixtamalisée
  es: Harina de maíz nixtamalizado | Maseca | masa harina
  it: Masa harina | farina per tortillas
  pt: Farinha de milho nixtamalizado | masa harina

- source: sr28:20066
  per100g: { protein: 12.68, fiber: 3.9, kcal: 360 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 10.4, cup: 167 }
  default: 3 tbsp
  en: Semolina, dry | semolina
  de: Hartweizengrieß, roh | Grieß | Weizengrieß
  fr: Semoule de blé dur, crue | semoule fine
  es: Sémola de trigo, cruda | sémola
  it: Semola di grano duro | semola | semolino
  pt: Semolina, crua | sêmola de trigo | semolina

- source: sr28:20027
  per100g: { protein: 0.26, fiber: 0.9, kcal: 381 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 8, tsp: 2.7, cup: 128 }
  default: 1 tbsp
  en: Cornstarch | cornflour | starch
  de: Speisestärke | Maisstärke | Maizena | Mondamin
  fr: Fécule de maïs | Maïzena | amidon de maïs
  es: Almidón de maíz | maicena | fécula de maíz
  it: Amido di mais | maizena
  pt: Amido de milho | maisena

- source: uk:11-899
  per100g: { protein: 0.7, fiber: 4.6, kcal: 361 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 9.5 }
  default: 2 tbsp
  en: Cassava flour, toasted | cassava flour | manioc flour
  de: Maniokmehl, geröstet
  fr: Farine de manioc torréfiée
  es: Harina de yuca tostada | fariña | harina de mandioca
  it: Farina di manioca tostata
  pt: Farinha de mandioca | farinha de pau

- source: sr28:20068
  per100g: { protein: 0.19, fiber: 0.9, kcal: 358 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 9.5, cup: 152 }
  default: 2 tbsp
  en: Tapioca pearls, dry | sago
  de: Tapiokaperlen, roh | Sago
  fr: Perles de tapioca, crues | perles du Japon
  es: Perlas de tapioca, crudas
  it: Perle di tapioca, crude
  pt: Sagu, cru | pérolas de tapioca

- source: fineli:30104
  per100g: { protein: 0.2, fiber: 0.9, kcal: 373 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 8 }
  default: 3 tbsp
  en: Tapioca starch | tapioca flour
  de: Tapiokastärke | Tapiokamehl
  fr: Fécule de manioc | fécule de tapioca
  es: Almidón de yuca | fécula de mandioca
  it: Amido di tapioca
  pt: Polvilho | fécula de mandioca | polvilho doce
