# Apples and pears
- source: sr28:09003
  per100g: { protein: 0.26, fiber: 2.4, kcal: 52 }
  rank: 1
  readyToEat: true
  portions: { medium: 182, small: 149, large: 223, cup: 125 }
  default: 1 medium
  en: Apple | red apple | green apple | Granny Smith | Gala apple | Fuji apple | Pink Lady
  de: Apfel | grüner Apfel | Elstar | Braeburn
  fr: Pomme | pomme verte | pomme golden
  es: Manzana | manzana verde | manzana roja
  it: Mela | mele | mela verde | mela golden
  pt: Maçã | maçã verde | maçã gala | maçã fuji

- source: sr28:09004
  per100g: { protein: 0.27, fiber: 1.3, kcal: 48 }
  rank: 3
  readyToEat: true
  portions: { medium: 161, small: 132, large: 216 }
  default: 1 medium
  en: Apple, peeled | apple without skin
  de: Apfel, geschält | Apfel ohne Schale
  fr: Pomme, épluchée | pomme pelée | pomme sans peau
  es: Manzana, pelada | manzana sin piel
  it: Mela, sbucciata | mela senza buccia
  pt: Maçã, sem casca | maçã descascada

- source: sr28:09005
  per100g: { protein: 0.26, fiber: 2.4, kcal: 53 }
  rank: 4
  readyToEat: true
  portions: { cup: 171, tbsp: 11 }
  default: 1 cup
  en: Apple, cooked, no sugar | stewed apple
  de: Apfel, gedünstet, ohne Zucker | gekochter Apfel
  fr: Pomme, cuite, sans sucre | pomme cuite
  es: Manzana, cocida, sin azúcar | manzana cocida
  it: Mela, cotta, senza zucchero | mela cotta | mele cotte
  pt: Maçã, cozida, sem açúcar | maçã cozida

- source: sr28:09252
  per100g: { protein: 0.36, fiber: 3.1, kcal: 57 }
  rank: 1
  readyToEat: true
  portions: { medium: 178, small: 148, large: 230, cup: 140 }
  default: 1 medium
  en: Pear | Conference pear | Bartlett pear
  de: Birne
  fr: Poire
  es: Pera
  it: Pera | pere
  pt: Pera

- source: sr28:09340
  per100g: { protein: 0.5, fiber: 3.6, kcal: 42 }
  rank: 5
  readyToEat: true
  portions: { small: 122, large: 275 }
  default: 1 small
  en: Asian pear | nashi
  de: Nashi-Birne | Nashi
  fr: Nashi | poire asiatique
  es: Pera asiática | nashi
  it: Nashi | pera asiatica
  pt: Pera asiática | nashi

- source: sr28:09296
  per100g: { protein: 0.4, fiber: 1.9, kcal: 57 }
  rank: 5
  readyToEat: false
  portions: { piece: 92 }
  default: 1 piece
  en: Quince, raw | quince
  de: Quitte, roh | Quitte
  fr: Coing, cru | coing
  es: Membrillo, crudo | membrillo
  it: Mela cotogna, cruda | cotogna
  pt: Marmelo, cru | marmelo

# Citrus
- source: sr28:09200
  per100g: { protein: 0.94, fiber: 2.4, kcal: 47 }
  rank: 1
  readyToEat: true
  portions: { medium: 131, small: 96, large: 184, cup: 180 }
  default: 1 medium
  en: Orange | navel orange | blood orange
  de: Orange | Apfelsine | Blutorange
  fr: Orange | orange sanguine
  es: Naranja
  it: Arancia | arance | arancio | arancia rossa
  pt: Laranja | laranja-pera | laranja-baía

- source: sr28:09218
  per100g: { protein: 0.81, fiber: 1.8, kcal: 53 }
  rank: 2
  readyToEat: true
  portions: { medium: 88, small: 76, large: 120 }
  default: 1 medium
  en: Mandarin | tangerine | satsuma | mandarin orange
  de: Mandarine | Satsuma | Mandarinli
  fr: Mandarine | tangerine
  es: Mandarina
  it: Mandarino | mandarini
  pt: Tangerina | mexerica | bergamota | ponkan | mandarina

- source: sr28:09433
  per100g: { protein: 0.85, fiber: 1.7, kcal: 47 }
  rank: 2
  readyToEat: true
  portions: { piece: 74 }
  default: 2 piece
  en: Clementine | easy peeler | Cuties
  de: Clementine | Klementine
  fr: Clémentine
  es: Clementina
  it: Clementina | clementine | mandarancio
  pt: Clementina

- source: sr28:09112
  per100g: { protein: 0.77, fiber: 1.6, kcal: 42 }
  rank: 3
  readyToEat: true
  portions: { half: 123, piece: 246, cup: 230 }
  default: 1 half
  en: Grapefruit | pink grapefruit
  de: Grapefruit | Pampelmuse
  fr: Pamplemousse | pomelo
  es: Pomelo | toronja
  it: Pompelmo | pompelmo rosa
  pt: Toranja | grapefruit

- source: sr28:09295
  per100g: { protein: 0.76, fiber: 1, kcal: 38 }
  rank: 5
  readyToEat: true
  portions: { cup: 190, piece: 609 }
  default: 1 cup
  en: Pomelo | pummelo
  de: Pomelo | Honigpomelo
  fr: Pamplemousse chinois | chadèque
  es: Pomelo chino | pampelmusa
  it: Pomelo
  pt: Pomelo

- source: sr28:09150
  per100g: { protein: 1.1, fiber: 2.8, kcal: 29 }
  rank: 3
  readyToEat: false
  portions: { piece: 58, wedge: 7 }
  default: 1 wedge
  en: Lemon
  de: Zitrone
  fr: Citron | citron jaune
  es: Limón | limón amarillo
  it: Limone | limoni
  pt: Limão-siciliano | limão

- source: sr28:09159
  per100g: { protein: 0.7, fiber: 2.8, kcal: 30 }
  rank: 4
  readyToEat: false
  portions: { piece: 67, half: 33.5 }
  default: 1 half
  en: Lime
  de: Limette
  fr: Citron vert | lime
  es: Lima | limón verde
  it: Lime | limetta
  pt: Limão-taiti | lima

- source: sr28:09149
  per100g: { protein: 1.88, fiber: 6.5, kcal: 71 }
  rank: 5
  readyToEat: true
  portions: { piece: 19 }
  default: 5 piece
  en: Kumquats
  de: Kumquats | Zwergorangen
  fr: Kumquats
  es: Kumquats | naranja enana | quinoto
  it: Kumquat | mandarini cinesi
  pt: Kinkan | kumquat | cunquate

# Berries and grapes
- source: sr28:09316
  per100g: { protein: 0.67, fiber: 2, kcal: 32 }
  rank: 1
  readyToEat: true
  portions: { cup: 152, piece: 12, handful: 80 }
  default: 1 cup
  en: Strawberries | strawberry
  de: Erdbeeren
  fr: Fraises
  es: Fresas | frutillas | fresones
  it: Fragole | fragola
  pt: Morangos

- source: sr28:09318
  per100g: { protein: 0.43, fiber: 2.1, kcal: 35 }
  rank: 3
  readyToEat: true
  portions: { cup: 149, handful: 80 }
  default: 1 cup
  en: Strawberries, frozen
  de: Erdbeeren, tiefgekühlt | TK-Erdbeeren
  fr: Fraises, surgelées | fraises congelées
  es: Fresas, congeladas | frutillas congeladas
  it: Fragole, surgelate
  pt: Morangos, congelados

- source: sr28:09050
  per100g: { protein: 0.74, fiber: 2.4, kcal: 57 }
  rank: 1
  readyToEat: true
  portions: { cup: 148, handful: 40, tbsp: 9.3 }
  default: 0.5 cup
  en: Blueberries | blueberry
  de: Heidelbeeren | Blaubeeren | Schwarzbeeren | Heubeeren
  fr: Myrtilles | bleuets
  es: Arándanos | arándanos azules | moras azules | blueberries
  it: Mirtilli | mirtillo
  pt: Mirtilos | blueberry

- source: sr28:09054
  per100g: { protein: 0.42, fiber: 2.7, kcal: 51 }
  rank: 3
  readyToEat: true
  portions: { cup: 155, handful: 40 }
  default: 0.5 cup
  en: Blueberries, frozen
  de: Heidelbeeren, tiefgekühlt | TK-Heidelbeeren | TK-Blaubeeren
  fr: Myrtilles, surgelées | bleuets congelés
  es: Arándanos, congelados
  it: Mirtilli, surgelati
  pt: Mirtilos, congelados

- source: sr28:09302
  per100g: { protein: 1.2, fiber: 6.5, kcal: 52 }
  rank: 1
  readyToEat: true
  portions: { cup: 123, handful: 40, piece: 1.9 }
  default: 1 cup
  en: Raspberries | raspberry
  de: Himbeeren
  fr: Framboises
  es: Frambuesas
  it: Lamponi | lampone
  pt: Framboesas

- source: sr28:09518
  per100g: { protein: 1.2, fiber: 6.5, kcal: 52 }
  rank: 3
  readyToEat: true
  portions: { cup: 140, handful: 40 }
  default: 1 cup
  en: Raspberries, frozen
  de: Himbeeren, tiefgekühlt | TK-Himbeeren
  fr: Framboises, surgelées | framboises congelées
  es: Frambuesas, congeladas
  it: Lamponi, surgelati
  pt: Framboesas, congeladas

- source: sr28:09042
  per100g: { protein: 1.39, fiber: 5.3, kcal: 43 }
  rank: 2
  readyToEat: true
  portions: { cup: 144, handful: 40 }
  default: 1 cup
  en: Blackberries | blackberry | brambles
  de: Brombeeren
  fr: Mûres
  es: Moras | zarzamoras
  it: More | mora | more di rovo
  pt: Amoras | amora-preta | amoras silvestres

- source: fndds:63200100
  per100g: { protein: 0.66, fiber: 2, kcal: 44 }
  rank: 2
  readyToEat: true
  portions: { cup: 150, handful: 40 }
  default: 1 cup
  en: Mixed berries | berries | fresh berries | summer fruits
  de: Beerenmischung | Beeren | gemischte Beeren | Waldfrüchte
  fr: Fruits rouges | baies | petits fruits | fruits des bois
  es: Frutos rojos | frutas del bosque | bayas | berries
  it: Frutti di bosco | frutti rossi | bacche
  pt: Frutas vermelhas | frutos vermelhos | frutos silvestres

- source: fndds:63200110
  per100g: { protein: 0.76, fiber: 4.1, kcal: 52 }
  rank: 2
  readyToEat: true
  portions: { cup: 150, handful: 40 }
  default: 1 cup
  en: Mixed berries, frozen | frozen berries
  de: Beerenmischung, tiefgekühlt | TK-Beeren | gefrorene Beeren
  fr: Fruits rouges, surgelés | petits fruits congelés
  es: Frutos rojos, congelados | frutas del bosque congeladas
  it: Frutti di bosco, surgelati
  pt: Frutas vermelhas, congeladas | frutos vermelhos congelados

- source: sr28:09084
  per100g: { protein: 1.4, fiber: 4.3, kcal: 56 }
  rank: 4
  readyToEat: true
  portions: { cup: 112, handful: 40 }
  default: 1 cup
  en: Red currants | currants
  de: Rote Johannisbeeren | Johannisbeeren | Ribisel | Meertrübeli | Träuble
  fr: Groseilles | gadelles
  es: Grosellas rojas | grosellas
  it: Ribes rosso | ribes
  pt: Groselhas vermelhas | groselhas

- source: fineli:444
  per100g: { protein: 1.4, fiber: 5.8, kcal: 74 }
  rank: 4
  readyToEat: true
  portions: { cup: 112, handful: 40 }
  default: 1 cup
  en: Black currants
  de: Schwarze Johannisbeeren | schwarze Ribisel | Cassis
  fr: Cassis | gadelles noires
  es: Grosellas negras | casis
  it: Ribes nero
  pt: Groselhas negras | cassis | groselha-preta

- source: sr28:09107
  per100g: { protein: 0.88, fiber: 4.3, kcal: 44 }
  rank: 5
  readyToEat: true
  portions: { cup: 150, handful: 50 }
  default: 1 cup
  en: Gooseberries
  de: Stachelbeeren | Agrasel
  fr: Groseilles à maquereau
  es: Grosellas espinosas | uva espina
  it: Uva spina
  pt: Groselhas-espinhosas | uva-espim

- source: sr28:09078
  per100g: { protein: 0.46, fiber: 3.6, kcal: 46 }
  rank: 5
  readyToEat: false
  portions: { cup: 100, tbsp: 6.3 }
  default: 0.5 cup
  en: Cranberries, fresh | raw cranberries
  de: Cranberrys, frisch | Moosbeeren
  fr: Canneberges, fraîches | atocas
  es: Arándanos rojos, frescos
  it: Mirtilli rossi, freschi
  pt: Cranberries, frescas | oxicoco

- source: sr28:09190
  per100g: { protein: 1.44, fiber: 1.7, kcal: 43 }
  rank: 5
  readyToEat: true
  portions: { cup: 140, handful: 40 }
  default: 1 cup
  en: Mulberries
  de: Maulbeeren
  fr: Mûres de mûrier
  es: Moras de morera | moras de árbol
  it: More di gelso | gelsi
  pt: Amoras de amoreira

- source: sr28:09132
  per100g: { protein: 0.72, fiber: 0.9, kcal: 69 }
  rank: 1
  readyToEat: true
  portions: { cup: 151, handful: 80, piece: 4.9 }
  default: 1 cup
  en: Grapes | red grapes | green grapes | seedless grapes
  de: Weintrauben | Trauben | Tafeltrauben
  fr: Raisin | raisin blanc | raisin noir | raisins frais
  es: Uvas | uva blanca | uva negra | uvas verdes
  it: Uva | uva bianca | uva nera
  pt: Uvas | uva verde | uva roxa

# Stone fruit
- source: sr28:09236
  per100g: { protein: 0.91, fiber: 1.5, kcal: 39 }
  rank: 2
  readyToEat: true
  portions: { medium: 150, small: 130, large: 175, cup: 154 }
  default: 1 medium
  en: Peach | flat peach
  de: Pfirsich | Plattpfirsich | Weinbergpfirsich
  fr: Pêche | pêche plate
  es: Melocotón | durazno | paraguayo
  it: Pesca | pesche | pesca tabacchiera | percoca
  pt: Pêssego

- source: sr28:09191
  per100g: { protein: 1.06, fiber: 1.7, kcal: 44 }
  rank: 2
  readyToEat: true
  portions: { medium: 142, small: 129, large: 156 }
  default: 1 medium
  en: Nectarine
  de: Nektarine
  fr: Nectarine | brugnon
  es: Nectarina | pelón
  it: Pesca noce | nettarina | nocepesca
  pt: Nectarina

- source: sr28:09021
  per100g: { protein: 1.4, fiber: 2, kcal: 48 }
  rank: 2
  readyToEat: true
  portions: { piece: 35, cup: 155 }
  default: 3 piece
  en: Apricot
  de: Aprikose | Marille
  fr: Abricot
  es: Albaricoque | chabacano | damasco
  it: Albicocca | albicocche
  pt: Damasco, fresco | damasco | alperce

- source: sr28:09279
  per100g: { protein: 0.7, fiber: 1.4, kcal: 46 }
  rank: 2
  readyToEat: true
  portions: { piece: 66, cup: 165 }
  default: 2 piece
  en: Plum
  de: Pflaume | Zwetschge | Zwetschke
  fr: Prune | quetsche
  es: Ciruela
  it: Susina | prugna | prugne | susine
  pt: Ameixa | ameixa fresca

- source: ciqual:13027
  per100g: { protein: 0.63, fiber: 2.2, kcal: 74.6 }
  rank: 5
  readyToEat: true
  portions: { handful: 80, cup: 165 }
  default: 1 handful
  en: Mirabelle plums | mirabelles
  de: Mirabellen
  fr: Mirabelles
  es: Ciruelas mirabel
  it: Susine mirabelle | mirabelle
  pt: Ameixas mirabela

- source: ciqual:13041
  per100g: { protein: 0.94, fiber: 1.7, kcal: 69 }
  rank: 5
  readyToEat: true
  portions: { handful: 80, cup: 165 }
  default: 1 handful
  en: Greengages
  de: Renekloden | Ringlotten | Reineclauden
  fr: Reines-claudes
  es: Ciruelas claudias
  it: Susine Regina Claudia
  pt: Ameixas rainha-cláudia

- source: sr28:09070
  per100g: { protein: 1.06, fiber: 2.1, kcal: 63 }
  rank: 2
  readyToEat: true
  portions: { cup: 138, handful: 80, piece: 8.2 }
  default: 1 cup
  en: Cherries | cherry | sweet cherries
  de: Kirschen | Süßkirschen | Chriesi
  fr: Cerises
  es: Cerezas | picotas
  it: Ciliegie | ciliegia
  pt: Cerejas

- source: sr28:09063
  per100g: { protein: 1, fiber: 1.6, kcal: 50 }
  rank: 4
  readyToEat: true
  portions: { cup: 103, handful: 80 }
  default: 1 cup
  en: Sour cherries | tart cherries | morello cherries
  de: Sauerkirschen | Weichseln | Schattenmorellen
  fr: Griottes | cerises acides
  es: Guindas | cerezas ácidas
  it: Amarene | visciole
  pt: Ginjas | cerejas ácidas

# Melons
- source: sr28:09326
  per100g: { protein: 0.61, fiber: 0.4, kcal: 30 }
  rank: 2
  readyToEat: true
  portions: { wedge: 286, cup: 152 }
  default: 1 wedge
  en: Watermelon
  de: Wassermelone
  fr: Pastèque | melon d'eau
  es: Sandía | patilla
  it: Anguria | cocomero
  pt: Melancia

- source: sr28:09181
  per100g: { protein: 0.84, fiber: 0.9, kcal: 34 }
  rank: 2
  readyToEat: true
  portions: { cup: 160, wedge: 69, half: 276 }
  default: 1 cup
  en: Cantaloupe | melon | rockmelon | muskmelon
  de: Cantaloupe-Melone | Melone | Zuckermelone | Netzmelone
  fr: Melon | cantaloup | melon charentais
  es: Melón cantalupo | melón
  it: Melone | melone retato | cantalupo
  pt: Melão cantalupo | melão | meloa

- source: sr28:09184
  per100g: { protein: 0.54, fiber: 0.8, kcal: 36 }
  rank: 3
  readyToEat: true
  portions: { cup: 170, wedge: 160 }
  default: 1 wedge
  en: Honeydew melon | honeydew
  de: Honigmelone
  fr: Melon miel | melon jaune | melon vert
  es: Melón verde | melón blanco | melón piel de sapo
  it: Melone d'inverno | melone giallo | melone bianco
  pt: Melão amarelo | melão verde | melão branco

# Tropical and Mediterranean fruit
- source: sr28:09040
  per100g: { protein: 1.09, fiber: 2.6, kcal: 89 }
  rank: 1
  readyToEat: true
  portions: { medium: 118, small: 101, large: 136, cup: 150 }
  default: 1 medium
  en: Banana
  de: Banane
  fr: Banane
  es: Plátano | banana | banano | guineo | cambur
  it: Banana | banane
  pt: Banana | banana-prata | banana-nanica

- source: sr28:09037
  per100g: { protein: 2, fiber: 6.7, kcal: 160 }
  rank: 1
  readyToEat: true
  portions: { half: 75, piece: 150, slice: 15, cup: 150 }
  default: 1 half
  en: Avocado | avo | mashed avocado
  de: Avocado
  fr: Avocat
  es: Aguacate | palta
  it: Avocado
  pt: Abacate | avocado | pera-abacate

- source: sr28:09148
  per100g: { protein: 1.14, fiber: 3, kcal: 61 }
  rank: 1
  readyToEat: true
  portions: { piece: 69, cup: 180 }
  default: 1 piece
  en: Kiwi | kiwifruit | green kiwi
  de: Kiwi
  fr: Kiwi
  es: Kiwi
  it: Kiwi
  pt: Kiwi | quivi

- source: sr28:09520
  per100g: { protein: 1.02, fiber: 1.4, kcal: 63 }
  rank: 4
  readyToEat: true
  portions: { piece: 81 }
  default: 1 piece
  en: Gold kiwi | yellow kiwi | SunGold
  de: Goldkiwi | gelbe Kiwi
  fr: Kiwi jaune | kiwi gold
  es: Kiwi amarillo | kiwi gold
  it: Kiwi giallo | kiwi gold
  pt: Kiwi amarelo | kiwi gold

- source: sr28:09176
  per100g: { protein: 0.82, fiber: 1.6, kcal: 60 }
  rank: 2
  readyToEat: true
  portions: { cup: 165, piece: 210, slice: 25 }
  default: 1 cup
  en: Mango
  de: Mango
  fr: Mangue
  es: Mango
  it: Mango
  pt: Manga

- source: fndds:63129050
  per100g: { protein: 0.82, fiber: 1.6, kcal: 60 }
  rank: 4
  readyToEat: true
  portions: { cup: 150 }
  default: 1 cup
  en: Mango, frozen
  de: Mango, tiefgekühlt | TK-Mango
  fr: Mangue, surgelée
  es: Mango, congelado
  it: Mango, surgelato
  pt: Manga, congelada

- source: sr28:09266
  per100g: { protein: 0.54, fiber: 1.4, kcal: 50 }
  rank: 2
  readyToEat: true
  portions: { cup: 165, slice: 84, thinSlice: 56 }
  default: 1 cup
  en: Pineapple
  de: Ananas
  fr: Ananas
  es: Piña | ananá
  it: Ananas
  pt: Abacaxi | ananás

- source: sr28:09226
  per100g: { protein: 0.47, fiber: 1.7, kcal: 43 }
  rank: 3
  readyToEat: true
  portions: { small: 157, cup: 145, large: 781 }
  default: 1 small
  en: Papaya | pawpaw
  de: Papaya
  fr: Papaye
  es: Papaya | lechosa | fruta bomba
  it: Papaya | papaia
  pt: Mamão | papaia | mamão papaia | mamão formosa

- source: sr28:09286
  per100g: { protein: 1.67, fiber: 4, kcal: 83 }
  rank: 3
  readyToEat: true
  portions: { cup: 174, piece: 282, tbsp: 11 }
  default: 0.5 cup
  en: Pomegranate | pomegranate seeds | pomegranate arils
  de: Granatapfel | Granatapfelkerne
  fr: Grenade | graines de grenade
  es: Granada
  it: Melagrana | melograno
  pt: Romã

- source: sr28:09089
  per100g: { protein: 0.75, fiber: 2.9, kcal: 74 }
  rank: 3
  readyToEat: true
  portions: { medium: 50, small: 40, large: 64 }
  default: 2 medium
  en: Fig, fresh | figs
  de: Feige, frisch | Feigen
  fr: Figue, fraîche | figues
  es: Higo, fresco | higos | brevas
  it: Fico, fresco | fico | fichi
  pt: Figo, fresco | figos

- source: sr28:09263
  per100g: { protein: 0.58, fiber: 3.6, kcal: 70 }
  rank: 3
  readyToEat: true
  portions: { piece: 168 }
  default: 1 piece
  en: Persimmon | kaki | Sharon fruit
  de: Kaki | Sharonfrucht | Persimone
  fr: Kaki | plaquemine
  es: Caqui | kaki | persimón | pérsimo
  it: Cachi | caco | kaki
  pt: Caqui | dióspiro

- source: sr28:09231
  per100g: { protein: 2.2, fiber: 10.4, kcal: 97 }
  rank: 3
  readyToEat: true
  portions: { piece: 18, cup: 236 }
  default: 2 piece
  en: Passion fruit
  de: Passionsfrucht | Maracuja
  fr: Fruit de la passion | maracuja
  es: Maracuyá | fruta de la pasión | parchita | chinola
  it: Frutto della passione | maracuja
  pt: Maracujá

- source: sr28:09139
  per100g: { protein: 2.55, fiber: 5.4, kcal: 68 }
  rank: 3
  readyToEat: true
  portions: { piece: 55, cup: 165 }
  default: 2 piece
  en: Guava
  de: Guave
  fr: Goyave
  es: Guayaba
  it: Guava | guaiava
  pt: Goiaba

- source: sr28:09164
  per100g: { protein: 0.83, fiber: 1.3, kcal: 66 }
  rank: 4
  readyToEat: true
  portions: { piece: 9.6, cup: 190 }
  default: 10 piece
  en: Lychees | litchi
  de: Litschis | Lychee
  fr: Litchis
  es: Lichis
  it: Litchi
  pt: Lichias

- source: fndds:63116010
  per100g: { protein: 0.68, fiber: 1.8, kcal: 68 }
  rank: 4
  readyToEat: true
  portions: { cup: 180 }
  default: 1 cup
  en: Dragon fruit | pitaya
  de: Drachenfrucht | Pitahaya
  fr: Fruit du dragon | pitaya
  es: Pitahaya | pitaya | fruta del dragón
  it: Frutto del drago | pitaya
  pt: Pitaia | pitaya | fruta-do-dragão

- source: sr28:09287
  per100g: { protein: 0.73, fiber: 3.6, kcal: 41 }
  rank: 4
  readyToEat: true
  portions: { piece: 103, cup: 149 }
  default: 1 piece
  en: Prickly pear | cactus fruit
  de: Kaktusfeige
  fr: Figue de Barbarie
  es: Higo chumbo | tuna
  it: Fico d'India | fichi d'India
  pt: Figo-da-índia

- source: sr28:09062
  per100g: { protein: 1.57, fiber: 3, kcal: 75 }
  rank: 4
  readyToEat: true
  portions: { piece: 235, cup: 160 }
  default: 1 piece
  en: Cherimoya | custard apple
  de: Cherimoya
  fr: Chérimole | anone
  es: Chirimoya
  it: Cirimoia | annona
  pt: Cherimoia | anona

- source: sr28:09321
  per100g: { protein: 2.06, fiber: 4.4, kcal: 94 }
  rank: 5
  readyToEat: true
  portions: { piece: 155 }
  default: 1 piece
  en: Sugar apple | sweetsop
  de: Zimtapfel
  fr: Pomme cannelle | atte
  es: Anón | saramuyo
  it: Annona squamosa
  pt: Fruta-do-conde | pinha | ata

- source: sr28:09315
  per100g: { protein: 1, fiber: 3.3, kcal: 66 }
  rank: 5
  readyToEat: true
  portions: { cup: 225 }
  default: 0.5 cup
  en: Soursop
  de: Stachelannone | Sauersack
  fr: Corossol
  es: Guanábana
  it: Graviola | guanabana
  pt: Graviola

- source: sr28:09174
  per100g: { protein: 0.43, fiber: 1.7, kcal: 47 }
  rank: 4
  readyToEat: true
  portions: { piece: 16, cup: 149 }
  default: 5 piece
  en: Loquats
  de: Japanische Mispeln | Mispeln | Loquats
  fr: Nèfles du Japon | nèfles | bibasses
  es: Nísperos
  it: Nespole | nespola
  pt: Nêsperas | ameixa-amarela

- source: sr28:09144
  per100g: { protein: 1.72, fiber: 1.5, kcal: 95 }
  rank: 5
  readyToEat: true
  portions: { cup: 165 }
  default: 1 cup
  en: Jackfruit, ripe | jackfruit
  de: Jackfrucht, reif | Jackfruit
  fr: Jacquier, mûr | jaque
  es: Yaca, madura | jaca
  it: Jackfruit, maturo | giaca
  pt: Jaca

- source: sr28:09060
  per100g: { protein: 1.04, fiber: 2.8, kcal: 31 }
  rank: 5
  readyToEat: true
  portions: { piece: 91, cup: 132 }
  default: 1 piece
  en: Star fruit | carambola
  de: Sternfrucht | Karambole
  fr: Carambole
  es: Carambola | fruta de estrella
  it: Carambola
  pt: Carambola

- source: sr28:09314
  per100g: { protein: 1.45, fiber: 5.4, kcal: 124 }
  rank: 5
  readyToEat: true
  portions: { cup: 175 }
  default: 1 cup
  en: Mamey sapote | mamey
  de: Große Sapote | Mamey
  fr: Sapote mamey
  es: Mamey | zapote mamey
  it: Sapote mamey
  pt: Mamei | sapota

- source: sr28:09001
  per100g: { protein: 0.4, fiber: 1.1, kcal: 32 }
  rank: 5
  readyToEat: true
  portions: { cup: 98, piece: 4.8 }
  default: 1 cup
  en: Acerola
  de: Acerola | Acerolakirsche
  fr: Acérola
  es: Acerola | semeruco
  it: Acerola
  pt: Acerola

- source: sr28:09322
  per100g: { protein: 2.8, fiber: 5.1, kcal: 239 }
  rank: 5
  readyToEat: false
  portions: { piece: 2, cup: 120 }
  default: 30 g
  en: Tamarind
  de: Tamarinde
  fr: Tamarin
  es: Tamarindo
  it: Tamarindo
  pt: Tamarindo

# Mixed and cooked fruit
- source: fndds:63311050
  per100g: { protein: 0.71, fiber: 1.7, kcal: 56 }
  rank: 2
  readyToEat: true
  portions: { cup: 150, bowl: 225 }
  default: 1 cup
  en: Fruit salad, fresh | fruit | fruit salad | mixed fruit
  de: Obstsalat | Obst | Fruchtsalat | Früchte
  fr: Salade de fruits frais | fruits | salade de fruits
  es: Macedonia de frutas | fruta | macedonia | ensalada de frutas | fruta picada
  it: Macedonia di frutta | frutta | macedonia | frutta fresca
  pt: Salada de frutas | fruta | frutas picadas

- source: sr28:09019
  per100g: { protein: 0.17, fiber: 1.1, kcal: 42 }
  rank: 2
  readyToEat: true
  portions: { cup: 244, pot: 100, tbsp: 15 }
  default: 1 pot
  en: Applesauce, unsweetened | applesauce | apple puree
  de: Apfelmark, ungesüßt | Apfelmark | Apfelmus ohne Zucker
  fr: Compote de pommes, sans sucres ajoutés | compote | compote de pommes | purée de pommes | Pom'Potes
  es: Compota de manzana, sin azúcar | compota | puré de manzana | compota de manzana
  it: Purea di mela, senza zucchero | purea di mela | mousse di mela
  pt: Purê de maçã, sem açúcar | purê de maçã

- source: sr28:09020
  per100g: { protein: 0.16, fiber: 1.2, kcal: 68 }
  rank: 3
  readyToEat: true
  portions: { cup: 246, pot: 100, tbsp: 15 }
  default: 1 pot
  en: Applesauce, sweetened | apple compote
  de: Apfelmus, gezuckert | Apfelmus | Apfelkompott | Apfelbrei
  fr: Compote de pommes, sucrée
  es: Compota de manzana, con azúcar
  it: Purea di mela, zuccherata | composta di mele
  pt: Purê de maçã, com açúcar

- source: swiss:13477
  per100g: { protein: 0.7, fiber: 2.1, kcal: 84 }
  rank: 4
  readyToEat: true
  portions: { cup: 240, tbsp: 15 }
  default: 0.5 cup
  en: Rhubarb, stewed with sugar | rhubarb | rhubarb compote
  de: Rhabarberkompott | Rhabarber
  fr: Compote de rhubarbe | rhubarbe
  es: Compota de ruibarbo | ruibarbo
  it: Composta di rabarbaro | rabarbaro
  pt: Ruibarbo, cozido com açúcar | ruibarbo

- source: sr28:09307
  per100g: { protein: 0.9, fiber: 1.8, kcal: 21 }
  rank: 5
  readyToEat: false
  portions: { stalk: 51, cup: 122 }
  default: 1 cup
  en: Rhubarb, raw
  de: Rhabarber, roh
  fr: Rhubarbe, crue
  es: Ruibarbo, crudo
  it: Rabarbaro, crudo
  pt: Ruibarbo, cru

# Canned fruit
- source: sr28:09240
  per100g: { protein: 0.45, fiber: 1.3, kcal: 54 }
  rank: 3
  readyToEat: true
  portions: { cup: 251, half: 98 }
  default: 0.5 cup
  en: Peaches, canned in light syrup | canned peaches | tinned peaches
  de: Pfirsiche, Dose, leicht gezuckert | Dosenpfirsiche
  fr: Pêches au sirop léger | pêches en conserve
  es: Melocotón en almíbar ligero | duraznos en almíbar
  it: Pesche sciroppate
  pt: Pêssego em calda | pêssego em lata

- source: sr28:09254
  per100g: { protein: 0.34, fiber: 1.6, kcal: 50 }
  rank: 4
  readyToEat: true
  portions: { cup: 248, half: 76 }
  default: 0.5 cup
  en: Pears, canned in juice | canned pears | tinned pears
  de: Birnen, Dose, in Saft | Dosenbirnen
  fr: Poires en conserve, au jus
  es: Peras en conserva, en su jugo
  it: Pere in scatola, al naturale
  pt: Peras em conserva, no suco | peras em lata

- source: sr28:09268
  per100g: { protein: 0.42, fiber: 0.8, kcal: 60 }
  rank: 3
  readyToEat: true
  portions: { cup: 249, slice: 47 }
  default: 2 slice
  en: Pineapple, canned in juice | canned pineapple | tinned pineapple
  de: Ananas, Dose, in Saft | Dosenananas
  fr: Ananas en conserve, au jus | ananas en boîte
  es: Piña en su jugo | piña de lata
  it: Ananas in scatola, al naturale
  pt: Abacaxi em conserva, no suco | ananás em lata

- source: sr28:09270
  per100g: { protein: 0.35, fiber: 0.8, kcal: 78 }
  rank: 4
  readyToEat: true
  portions: { cup: 254, slice: 49 }
  default: 2 slice
  en: Pineapple, canned in syrup
  de: Ananas, Dose, gezuckert
  fr: Ananas au sirop
  es: Piña en almíbar
  it: Ananas sciroppato
  pt: Abacaxi em calda | ananás em calda

- source: sr28:09220
  per100g: { protein: 0.45, fiber: 0.7, kcal: 61 }
  rank: 4
  readyToEat: true
  portions: { cup: 252, pot: 113 }
  default: 0.5 cup
  en: Mandarins, canned in light syrup | canned mandarin oranges | tinned mandarins
  de: Mandarinen, Dose, leicht gezuckert | Dosenmandarinen
  fr: Mandarines au sirop léger
  es: Mandarinas en almíbar ligero
  it: Mandarini sciroppati
  pt: Tangerina em calda

- source: sr28:09099
  per100g: { protein: 0.4, fiber: 1, kcal: 57 }
  rank: 3
  readyToEat: true
  portions: { cup: 242, pot: 113 }
  default: 0.5 cup
  en: Fruit cocktail, canned in light syrup | fruit cocktail | fruit cup | canned fruit | tinned fruit
  de: Fruchtcocktail, Dose | Dosenobst | Obstcocktail
  fr: Cocktail de fruits au sirop | fruits au sirop
  es: Cóctel de frutas en almíbar | fruta en almíbar
  it: Macedonia sciroppata | frutta sciroppata
  pt: Coquetel de frutas em calda | fruta em calda

- source: sr28:09065
  per100g: { protein: 0.74, fiber: 0.8, kcal: 75 }
  rank: 4
  readyToEat: true
  portions: { cup: 252, tbsp: 16 }
  default: 0.5 cup
  en: Sour cherries, canned in light syrup | canned cherries
  de: Sauerkirschen im Glas | Kirschkompott | Schattenmorellen im Glas
  fr: Griottes au sirop | cerises au sirop
  es: Guindas en almíbar ligero | cerezas en almíbar
  it: Amarene in sciroppo leggero | ciliegie sciroppate
  pt: Ginjas em calda | cerejas em calda

# Dried fruit
- source: sr28:09298
  per100g: { protein: 3.07, fiber: 3.7, kcal: 299 }
  rank: 2
  readyToEat: true
  portions: { handful: 30, tbsp: 9, cup: 145, package: 43 }
  default: 1 handful
  en: Raisins | dried grapes
  de: Rosinen | Weinbeeren | Zibeben
  fr: Raisins secs
  es: Pasas | uvas pasas | pasitas | pasas de uva
  it: Uvetta | uva passa
  pt: Uvas-passas | passas

- source: sr28:09297
  per100g: { protein: 3.39, fiber: 4, kcal: 302 }
  rank: 3
  readyToEat: true
  portions: { handful: 30, tbsp: 9, cup: 145 }
  default: 1 handful
  en: Golden raisins | sultanas
  de: Sultaninen | helle Rosinen
  fr: Raisins secs blonds | sultanines
  es: Pasas sultanas | pasas rubias
  it: Uva sultanina
  pt: Uvas-passas brancas | sultanas

- source: sr28:09085
  per100g: { protein: 4.08, fiber: 6.8, kcal: 283 }
  rank: 5
  readyToEat: true
  portions: { tbsp: 9, cup: 144 }
  default: 2 tbsp
  en: Currants, dried | Zante currants
  de: Korinthen
  fr: Raisins de Corinthe
  es: Pasas de Corinto
  it: Uvetta di Corinto
  pt: Passas de Corinto | corintos

- source: sr28:09291
  per100g: { protein: 2.18, fiber: 7.1, kcal: 240 }
  rank: 2
  readyToEat: true
  portions: { piece: 9.5, cup: 174 }
  default: 5 piece
  en: Prunes | dried plums
  de: Trockenpflaumen | Backpflaumen | Dörrpflaumen | Dörrzwetschken | getrocknete Pflaumen
  fr: Pruneaux | prunes séchées
  es: Ciruelas pasas | ciruelas secas
  it: Prugne secche
  pt: Ameixas secas | ameixa-preta

- source: sr28:09292
  per100g: { protein: 0.96, fiber: 3.1, kcal: 107 }
  rank: 4
  readyToEat: true
  portions: { cup: 248, tbsp: 15.5 }
  default: 0.5 cup
  en: Prunes, stewed
  de: Trockenpflaumen, gekocht | Backpflaumenkompott
  fr: Pruneaux, cuits | compote de pruneaux
  es: Ciruelas pasas, cocidas | compota de ciruelas
  it: Prugne secche, cotte | prugne cotte
  pt: Ameixas secas, cozidas

- source: sr28:09087
  per100g: { protein: 2.45, fiber: 8, kcal: 282 }
  rank: 2
  readyToEat: true
  portions: { piece: 7.1, cup: 147 }
  default: 5 piece
  en: Dates | dried dates | Deglet Nour
  de: Datteln | getrocknete Datteln
  fr: Dattes | dattes séchées | Deglet Nour
  es: Dátiles | dátil
  it: Datteri | dattero
  pt: Tâmaras

- source: sr28:09421
  per100g: { protein: 1.81, fiber: 6.7, kcal: 277 }
  rank: 3
  readyToEat: true
  portions: { piece: 24 }
  default: 2 piece
  en: Medjool dates
  de: Medjool-Datteln
  fr: Dattes Medjool
  es: Dátiles Medjool
  it: Datteri Medjoul
  pt: Tâmaras Medjool | tâmara jumbo

- source: sr28:09032
  per100g: { protein: 3.39, fiber: 7.3, kcal: 241 }
  rank: 2
  readyToEat: true
  portions: { piece: 7, half: 3.5, cup: 130 }
  default: 5 piece
  en: Apricots, dried
  de: Aprikosen, getrocknet | getrocknete Marillen | Dörraprikosen
  fr: Abricots secs | abricots séchés
  es: Orejones de albaricoque | orejones | albaricoques secos | chabacanos secos | damascos secos
  it: Albicocche secche | albicocche disidratate
  pt: Damascos secos | alperces secos

- source: uk:14-392
  per100g: { protein: 2.2, fiber: 5.3, kcal: 161 }
  rank: 4
  readyToEat: true
  portions: { handful: 40 }
  default: 1 handful
  en: Apricots, soft dried | ready-to-eat apricots
  de: Softaprikosen | Softmarillen
  fr: Abricots moelleux
  es: Orejones tiernos
  it: Albicocche secche morbide
  pt: Damascos secos macios

- source: sr28:09094
  per100g: { protein: 3.3, fiber: 9.8, kcal: 249 }
  rank: 3
  readyToEat: true
  portions: { small: 8.4, handful: 40, cup: 149 }
  default: 1 handful
  en: Figs, dried
  de: Feigen, getrocknet | Trockenfeigen | Dörrfeigen
  fr: Figues sèches | figues séchées
  es: Higos secos
  it: Fichi secchi
  pt: Figos secos

- source: sr28:09079
  per100g: { protein: 0.17, fiber: 5.3, kcal: 308 }
  rank: 3
  readyToEat: true
  portions: { tbsp: 10, handful: 30, cup: 160 }
  default: 1 handful
  en: Cranberries, dried, sweetened | cranberries | dried cranberries | Craisins
  de: Cranberrys, getrocknet, gesüßt | Cranberrys | Cranberries
  fr: Canneberges, séchées, sucrées | canneberges | cranberries
  es: Arándanos rojos, secos, con azúcar | arándanos rojos | arándanos deshidratados | arándanos secos
  it: Mirtilli rossi, secchi, zuccherati | mirtilli rossi | cranberry
  pt: Cranberries, secas, adoçadas | cranberry | arandos

- source: sr28:09011
  per100g: { protein: 0.93, fiber: 8.7, kcal: 243 }
  rank: 4
  readyToEat: true
  portions: { slice: 6.4, cup: 86 }
  default: 5 slice
  en: Apple rings, dried | dried apple
  de: Apfelringe, getrocknet | getrocknete Äpfel | Dörräpfel
  fr: Pommes séchées
  es: Manzana deshidratada | manzana seca
  it: Mele essiccate | mele secche
  pt: Maçã desidratada | maçã seca

- source: sr28:09178
  per100g: { protein: 2.45, fiber: 2.4, kcal: 319 }
  rank: 4
  readyToEat: true
  portions: { slice: 8, handful: 30 }
  default: 1 handful
  en: Mango, dried, sweetened | dried mango
  de: Mango, getrocknet, gesüßt
  fr: Mangue séchée, sucrée
  es: Mango deshidratado, con azúcar | mango seco
  it: Mango essiccato, zuccherato | mango disidratato
  pt: Manga desidratada, adoçada | manga seca

- source: sr28:19400
  per100g: { protein: 2.3, fiber: 7.7, kcal: 519 }
  rank: 4
  readyToEat: true
  portions: { handful: 28 }
  default: 1 handful
  en: Banana chips
  de: Bananenchips
  fr: Chips de banane
  es: Chips de banana | chips de plátano dulce
  it: Chips di banana
  pt: Chips de banana | banana chips

- source: sr28:09110
  per100g: { protein: 14.26, fiber: 13, kcal: 349 }
  rank: 4
  readyToEat: true
  portions: { tbsp: 5.6, handful: 28 }
  default: 2 tbsp
  en: Goji berries, dried | goji | wolfberries
  de: Gojibeeren, getrocknet | Goji
  fr: Baies de goji, séchées | goji
  es: Bayas de goji, secas | goji
  it: Bacche di goji, essiccate | goji
  pt: Goji berries, secas | goji | bagas goji

- source: fndds:62101050
  per100g: { protein: 2.28, fiber: 4.8, kcal: 298 }
  rank: 3
  readyToEat: true
  portions: { handful: 40, cup: 160 }
  default: 1 handful
  en: Dried fruit, mixed | dried fruit
  de: Trockenobst, gemischt | Trockenobst | Trockenfrüchte | Dörrobst | Backobst
  fr: Fruits séchés, mélangés | fruits secs | fruits séchés
  es: Fruta deshidratada, variada | fruta deshidratada | fruta seca | fruta desecada
  it: Frutta disidratata, mista | frutta disidratata | frutta essiccata
  pt: Frutas secas, variadas | frutas secas | fruta desidratada
