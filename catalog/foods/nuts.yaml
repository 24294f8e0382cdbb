# Nuts
- source: sr28:12135
  per100g: { protein: 19.5, fiber: 6.4, kcal: 607 }
  rank: 1
  readyToEat: true
  portions: { handful: 28, cup: 131, tbsp: 8.2 }
  default: 1 handful
  en: Mixed nuts | nuts | nut mix | unsalted mixed nuts
  de: Nussmischung | Nüsse | Nuss | gemischte Nüsse | Nussmix | Nusskernmischung
  fr: Mélange de fruits à coque | fruits à coque | mélange de noix | noix mélangées | oléagineux
  es: Frutos secos variados | frutos secos | mezcla de frutos secos | nueces mixtas | mix de nueces
  it: Frutta secca mista | frutta secca | frutta a guscio | noci miste
  pt: Mix de castanhas | frutos secos | oleaginosas | mix de nuts | mistura de frutos secos

- source: sr28:12637
  per100g: { protein: 20.04, fiber: 7, kcal: 607 }
  rank: 3
  readyToEat: true
  portions: { handful: 28, cup: 134 }
  default: 1 handful
  en: Mixed nuts, roasted and salted | salted nuts | roasted nuts
  de: Nussmischung, geröstet und gesalzen | gesalzene Nüsse
  fr: Mélange de noix, grillées et salées | noix salées
  es: Frutos secos fritos con sal | cóctel de frutos secos
  it: Frutta secca mista, tostata e salata
  pt: Mix de castanhas, torrado e salgado | frutos secos com sal

- source: sr28:12061
  per100g: { protein: 21.15, fiber: 12.5, kcal: 579 }
  rank: 1
  readyToEat: true
  portions: { handful: 28, piece: 1.2, cup: 143, tbsp: 9 }
  default: 1 handful
  en: Almonds | raw almonds | whole almonds
  de: Mandeln | Mandelkerne
  fr: Amandes | amandes nature
  es: Almendras | almendras crudas | almendras naturales
  it: Mandorle | mandorle sgusciate
  pt: Amêndoas | amêndoas cruas | miolo de amêndoa

- source: sr28:12563
  per100g: { protein: 20.96, fiber: 10.9, kcal: 598 }
  rank: 3
  readyToEat: true
  portions: { handful: 28, piece: 1.2, cup: 138 }
  default: 1 handful
  en: Almonds, roasted and salted | roasted almonds | salted almonds | smoked almonds
  de: Mandeln, geröstet und gesalzen | geröstete Mandeln | Salzmandeln | Rauchmandeln
  fr: Amandes, grillées et salées | amandes grillées | amandes rôties
  es: Almendras tostadas con sal | almendras tostadas | almendras saladas
  it: Mandorle, tostate e salate | mandorle tostate
  pt: Amêndoas, torradas e salgadas | amêndoas torradas

- source: sr28:12062
  per100g: { protein: 21.4, fiber: 9.9, kcal: 590 }
  rank: 4
  readyToEat: true
  portions: { tbsp: 9.1, handful: 28, cup: 145 }
  default: 2 tbsp
  en: Almonds, blanched | slivered almonds | flaked almonds | sliced almonds
  de: Mandeln, blanchiert | Mandelblättchen | Mandelstifte | gehobelte Mandeln
  fr: Amandes mondées | amandes effilées | amandes émondées
  es: Almendras peladas | almendras laminadas | almendras fileteadas
  it: Mandorle pelate | mandorle a lamelle
  pt: Amêndoas sem pele | amêndoas laminadas

- source: ciqual:15041
  per100g: { protein: 21.4, fiber: 9.9, kcal: 631 }
  rank: 4
  readyToEat: false
  portions: { serving: 30 }
  default: 30 g
  en: Almonds, blanched and ground | ground almonds | almond flour | almond meal
  de: Mandeln, blanchiert und gemahlen | gemahlene Mandeln | geriebene Mandeln
  fr: Poudre d'amande | amandes en poudre | farine d'amande
  es: Almendra molida | harina de almendra
  it: Farina di mandorle | mandorle macinate
  pt: Farinha de amêndoa | amêndoa moída

- source: sr28:12155
  per100g: { protein: 15.23, fiber: 6.7, kcal: 654 }
  rank: 1
  readyToEat: true
  portions: { handful: 28, piece: 4, half: 2, cup: 100 }
  default: 1 handful
  en: Walnuts | walnut halves | chopped walnuts
  de: Walnüsse | Walnuss | Walnusskerne | Baumnüsse
  fr: Noix | cerneaux de noix | noix de Grenoble
  es: Nueces | nuez | nuez de Castilla
  it: Noci | gherigli di noce
  pt: Nozes | noz | miolo de noz

- source: sr28:12087
  per100g: { protein: 18.22, fiber: 3.3, kcal: 553 }
  rank: 2
  readyToEat: true
  portions: { handful: 28, piece: 1.5, cup: 130 }
  default: 1 handful
  en: Cashews | cashew nuts | raw cashews
  de: Cashewkerne | Cashews | Cashewnüsse
  fr: Noix de cajou | cajous | anacardes
  es: Anacardos | nueces de la India | marañón | castañas de cajú | merey
  it: Anacardi
  pt: Castanha-de-caju | cajus

- source: sr28:12586
  per100g: { protein: 16.84, fiber: 3.3, kcal: 581 }
  rank: 3
  readyToEat: true
  portions: { handful: 28, piece: 1.5, cup: 129 }
  default: 1 handful
  en: Cashews, roasted and salted | roasted cashews | salted cashews
  de: Cashewkerne, geröstet und gesalzen | geröstete Cashews
  fr: Noix de cajou, grillées et salées | cajous salées
  es: Anacardos fritos con sal | anacardos tostados | nueces de la India saladas
  it: Anacardi, tostati e salati | anacardi tostati
  pt: Castanha-de-caju, torrada e salgada | caju torrado

- source: sr28:16390
  per100g: { protein: 24.35, fiber: 8.4, kcal: 587 }
  rank: 1
  readyToEat: true
  portions: { handful: 28, cup: 146, tbsp: 9, piece: 1 }
  default: 1 handful
  en: Peanuts, roasted | peanuts | dry roasted peanuts | unsalted peanuts | groundnuts | monkey nuts
  de: Erdnüsse, geröstet | Erdnüsse | Erdnuss | Erdnusskerne | Aschanti | spanische Nüssli
  fr: Cacahuètes, grillées | cacahuètes | arachides | cacahouètes | pinottes
  es: Cacahuetes, tostados | cacahuetes | cacahuates | maní
  it: Arachidi, tostate | arachidi | noccioline | noccioline americane | spagnolette
  pt: Amendoim, torrado | amendoim | amendoins

- source: uk:14-834
  per100g: { protein: 24.7, fiber: 8, kcal: 602 }
  rank: 2
  readyToEat: true
  portions: { handful: 28, cup: 144, package: 50 }
  default: 1 handful
  en: Peanuts, salted | cocktail peanuts | roasted salted peanuts
  de: Erdnüsse, gesalzen | gesalzene Erdnüsse
  fr: Cacahuètes, salées | arachides salées
  es: Cacahuetes fritos con sal | cacahuates salados | maní salado
  it: Arachidi, salate | noccioline salate
  pt: Amendoim, salgado | amendoim com sal

- source: fndds:42111500
  per100g: { protein: 20.7, fiber: 7.1, kcal: 574 }
  rank: 4
  readyToEat: true
  portions: { handful: 28, package: 50 }
  default: 1 handful
  en: Peanuts, honey roasted
  de: Erdnüsse, mit Honig geröstet | Honigerdnüsse
  fr: Cacahuètes, grillées au miel | arachides au miel
  es: Cacahuetes con miel | maní con miel
  it: Arachidi, tostate al miele
  pt: Amendoim, torrado com mel

- source: sr28:16087
  per100g: { protein: 25.8, fiber: 8.5, kcal: 567 }
  rank: 4
  readyToEat: true
  portions: { handful: 28, cup: 146 }
  default: 1 handful
  en: Peanuts, raw | unroasted peanuts
  de: Erdnüsse, roh | ungeröstete Erdnüsse
  fr: Cacahuètes, crues | arachides crues
  es: Cacahuetes, crudos | maní crudo | cacahuates crudos
  it: Arachidi, crude
  pt: Amendoim, cru

- source: sr28:12120
  per100g: { protein: 14.95, fiber: 9.7, kcal: 628 }
  rank: 2
  readyToEat: true
  portions: { handful: 28, piece: 1.4, cup: 135, tbsp: 7.2 }
  default: 1 handful
  en: Hazelnuts | filberts | cobnuts
  de: Haselnüsse | Haselnuss | Haselnusskerne
  fr: Noisettes | avelines
  es: Avellanas
  it: Nocciole | granella di nocciole
  pt: Avelãs

- source: sr28:12152
  per100g: { protein: 21.05, fiber: 10.3, kcal: 572 }
  rank: 2
  readyToEat: true
  portions: { handful: 28, piece: 0.7, cup: 123 }
  default: 1 handful
  en: Pistachios, shelled | pistachios | pistachio nuts | roasted pistachios | salted pistachios
  de: Pistazien, ohne Schale | Pistazien | Pistazienkerne
  fr: Pistaches, décortiquées | pistaches | pistaches grillées
  es: Pistachos, sin cáscara | pistachos | pistaches
  it: Pistacchi, sgusciati | pistacchi | pistacchio | granella di pistacchio
  pt: Pistache, sem casca | pistache | pistácios | pistachos

- source: sr28:12142
  per100g: { protein: 9.17, fiber: 9.6, kcal: 691 }
  rank: 2
  readyToEat: true
  portions: { handful: 28, half: 1.5, cup: 99 }
  default: 1 handful
  en: Pecans | pecan nuts
  de: Pekannüsse | Pekannuss | Pecannüsse
  fr: Noix de pécan | pacanes
  es: Nueces pecanas | pecanas | pacanas | nuez pecán
  it: Noci pecan | pecan
  pt: Noz-pecã | nozes pecan | pecã

- source: sr28:12078
  per100g: { protein: 14.32, fiber: 7.5, kcal: 659 }
  rank: 3
  readyToEat: true
  portions: { piece: 5, handful: 28, cup: 133 }
  default: 2 piece
  en: Brazil nuts
  de: Paranüsse | Paranuss
  fr: Noix du Brésil
  es: Nueces de Brasil | coquitos de Brasil | castañas de Pará
  it: Noci del Brasile | noci brasiliane | noci amazzoniche
  pt: Castanha-do-pará | castanha-do-brasil

- source: sr28:12131
  per100g: { protein: 7.91, fiber: 8.6, kcal: 718 }
  rank: 3
  readyToEat: true
  portions: { handful: 28, piece: 2.5, cup: 134 }
  default: 1 handful
  en: Macadamia nuts | macadamias
  de: Macadamianüsse | Macadamia
  fr: Noix de macadamia | macadamia
  es: Nueces de macadamia | macadamias
  it: Noci di macadamia | macadamia
  pt: Macadâmias | noz de macadâmia

- source: sr28:12147
  per100g: { protein: 13.69, fiber: 3.7, kcal: 673 }
  rank: 3
  readyToEat: true
  portions: { tbsp: 8.4, handful: 28, cup: 135 }
  default: 1 tbsp
  en: Pine nuts | pine kernels | pignoli
  de: Pinienkerne
  fr: Pignons de pin | pignons | noix de pin
  es: Piñones
  it: Pinoli
  pt: Pinoli | pinhões | snoubar

- source: sr28:12167
  per100g: { protein: 3.17, fiber: 5.1, kcal: 245 }
  rank: 3
  readyToEat: true
  portions: { piece: 8.4, cup: 143 }
  default: 10 piece
  en: Chestnuts, roasted | chestnuts
  de: Maronen, geröstet | Maronen | Maroni | Marroni | Esskastanien | Kastanien
  fr: Châtaignes, grillées | châtaignes | marrons | marrons chauds
  es: Castañas, asadas | castañas
  it: Caldarroste | castagne | castagne arrosto | marroni
  pt: Castanhas portuguesas, assadas | castanhas | castanhas assadas

- source: ciqual:15020
  per100g: { protein: 2, fiber: 4.5, kcal: 123 }
  rank: 4
  readyToEat: true
  portions: { piece: 10, serving: 100 }
  default: 100 g
  en: Chestnuts, boiled | cooked chestnuts
  de: Maronen, gekocht | Esskastanien gekocht
  fr: Châtaignes, cuites à l'eau | marrons cuits
  es: Castañas, cocidas
  it: Castagne, lesse | castagne bollite | ballotte
  pt: Castanhas portuguesas, cozidas | castanhas cozidas

- source: uk:14-849
  per100g: { protein: 9.1, fiber: 5.1, kcal: 432 }
  rank: 2
  readyToEat: true
  portions: { handful: 30, cup: 150 }
  default: 1 handful
  en: Trail mix with nuts and fruit | trail mix | fruit and nut mix | nuts and raisins | gorp
  de: Studentenfutter | Nuss-Frucht-Mischung
  fr: Mélange de noix et fruits secs | mélange étudiant | mélange montagnard | mélange du randonneur
  es: Frutos secos con fruta deshidratada | frutos secos con pasas | trail mix
  it: Mix di frutta secca e disidratata | misto studente | trail mix
  pt: Mix de castanhas e frutas secas | trail mix | frutos secos com passas

# Coconut
- source: sr28:12104
  per100g: { protein: 3.33, fiber: 9, kcal: 354 }
  rank: 3
  readyToEat: true
  portions: { piece: 45, cup: 80 }
  default: 1 piece
  en: Coconut, fresh | coconut | coconut meat
  de: Kokosnuss, frisch | Kokosnuss | Kokos
  fr: Noix de coco, fraîche | noix de coco | coco
  es: Coco, fresco | coco | pulpa de coco
  it: Cocco, fresco | cocco | noce di cocco
  pt: Coco, fresco | coco | polpa de coco

- source: sr28:12108
  per100g: { protein: 6.88, fiber: 16.3, kcal: 660 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 5, cup: 83 }
  default: 2 tbsp
  en: Coconut, dried, unsweetened | desiccated coconut | coconut flakes | shredded coconut | coconut chips
  de: Kokosraspeln | Kokosflocken | Kokoschips | Kokosette
  fr: Noix de coco râpée | coco râpée | copeaux de coco
  es: Coco rallado | coco deshidratado
  it: Cocco rapè | cocco grattugiato | cocco disidratato | scaglie di cocco
  pt: Coco ralado | coco em flocos | coco desidratado

- source: sr28:12109
  per100g: { protein: 3.13, fiber: 9.9, kcal: 456 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 5.3, cup: 85 }
  default: 2 tbsp
  en: Coconut flakes, sweetened | sweetened shredded coconut
  de: Kokosflocken, gesüßt
  fr: Noix de coco râpée, sucrée
  es: Coco rallado, azucarado
  it: Cocco in scaglie, zuccherato
  pt: Coco ralado, adoçado

# Seeds
- source: sr28:12006
  per100g: { protein: 16.54, fiber: 34.4, kcal: 486 }
  rank: 1
  readyToEat: true
  portions: { tbsp: 10, tsp: 3.3 }
  default: 1 tbsp
  en: Chia seeds | chia
  de: Chiasamen | Chia
  fr: Graines de chia | chia
  es: Semillas de chía | chía
  it: Semi di chia | chia
  pt: Sementes de chia | chia

- source: sr28:12220
  per100g: { protein: 18.29, fiber: 27.3, kcal: 534 }
  rank: 1
  readyToEat: true
  portions: { tbsp: 7, tsp: 2.5 }
  default: 1 tbsp
  en: Flaxseed, ground | flaxseed | flax | linseed | milled flaxseed | flax meal | ground linseed
  de: Leinsamen, geschrotet | Leinsamen | Leinsaat | gemahlene Leinsamen | Goldleinsamen
  fr: Graines de lin, moulues | graines de lin | lin | lin moulu
  es: Linaza, molida | linaza | semillas de lino | lino | lino molido | harina de linaza
  it: Semi di lino, macinati | semi di lino | lino
  pt: Linhaça, moída | linhaça | sementes de linhaça | linhaça dourada | linhaça triturada | farinha de linhaça

- source: ciqual:15052
  per100g: { protein: 18, fiber: 26.9, kcal: 533 }
  rank: 3
  readyToEat: true
  portions: { tbsp: 10.3, tsp: 3.4 }
  default: 1 tbsp
  en: Flaxseed, whole | whole linseed
  de: Leinsamen, ganz | ganze Leinsamen
  fr: Graines de lin, entières
  es: Linaza, entera | semillas de lino enteras
  it: Semi di lino, interi
  pt: Linhaça, inteira | linhaça em grão

- source: sr28:12014
  per100g: { protein: 30.23, fiber: 6, kcal: 559 }
  rank: 2
  readyToEat: true
  portions: { tbsp: 10, handful: 28, cup: 129 }
  default: 2 tbsp
  en: Pumpkin seeds | pepitas | pumpkin seed kernels
  de: Kürbiskerne
  fr: Graines de courge | graines de citrouille
  es: Pipas de calabaza | semillas de calabaza | pepitas | semillas de zapallo
  it: Semi di zucca
  pt: Sementes de abóbora | pevides

- source: sr28:12663
  per100g: { protein: 18.55, fiber: 18.4, kcal: 446 }
  rank: 4
  readyToEat: true
  portions: { handful: 20, cup: 64 }
  default: 1 handful
  en: Pumpkin seeds, roasted, with shell | whole pumpkin seeds
  de: Kürbiskerne mit Schale, geröstet
  fr: Graines de courge grillées, avec coque
  es: Pipas de calabaza tostadas, con cáscara | pepitas con cáscara
  it: Semi di zucca tostati, con guscio
  pt: Sementes de abóbora torradas, com casca

- source: sr28:12036
  per100g: { protein: 20.78, fiber: 8.6, kcal: 584 }
  rank: 2
  readyToEat: true
  portions: { tbsp: 9, handful: 28, cup: 140 }
  default: 2 tbsp
  en: Sunflower seeds | sunflower kernels
  de: Sonnenblumenkerne
  fr: Graines de tournesol
  es: Pipas de girasol, peladas | pipas | pipas de girasol | semillas de girasol | semillas de maravilla
  it: Semi di girasole
  pt: Sementes de girassol

- source: sr28:12537
  per100g: { protein: 19.33, fiber: 9, kcal: 582 }
  rank: 4
  readyToEat: true
  portions: { handful: 28, tbsp: 8, cup: 128 }
  default: 1 handful
  en: Sunflower seeds, roasted and salted | salted sunflower seeds
  de: Sonnenblumenkerne, geröstet, gesalzen
  fr: Graines de tournesol, grillées et salées | pipas
  es: Pipas tostadas con sal, peladas | pipas saladas
  it: Semi di girasole, tostati e salati
  pt: Sementes de girassol, torradas com sal

- source: sr28:12012
  per100g: { protein: 31.56, fiber: 4, kcal: 553 }
  rank: 3
  readyToEat: true
  portions: { tbsp: 10, tsp: 3.3 }
  default: 3 tbsp
  en: Hemp seeds, hulled | hemp seeds | hemp hearts | hemp
  de: Hanfsamen, geschält | Hanfsamen | Hanfnüsse
  fr: Graines de chanvre, décortiquées | graines de chanvre | chanvre
  es: Semillas de cáñamo, peladas | semillas de cáñamo | hemp
  it: Semi di canapa, decorticati | semi di canapa
  pt: Sementes de cânhamo, descascadas | sementes de cânhamo

- source: fineli:33121
  per100g: { protein: 24.6, fiber: 27.6, kcal: 455 }
  rank: 5
  readyToEat: true
  portions: { tbsp: 10, tsp: 3 }
  default: 1 tbsp
  en: Hemp seeds, unhulled | whole hemp seeds
  de: Hanfsamen, ungeschält
  fr: Graines de chanvre, entières
  es: Semillas de cáñamo, con cáscara
  it: Semi di canapa, integrali
  pt: Sementes de cânhamo, com casca

- source: sr28:12023
  per100g: { protein: 17.73, fiber: 11.8, kcal: 573 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 9, tsp: 3 }
  default: 1 tbsp
  en: Sesame seeds | sesame
  de: Sesam | Sesamsamen | Sesamkörner
  fr: Graines de sésame | sésame
  es: Semillas de sésamo | sésamo | ajonjolí
  it: Semi di sesamo | sesamo
  pt: Gergelim | sementes de sésamo | sésamo | sementes de gergelim

- source: fineli:35221
  per100g: { protein: 21.1, fiber: 19.5, kcal: 545 }
  rank: 4
  readyToEat: false
  portions: { tsp: 2.8, tbsp: 8.8 }
  default: 1 tsp
  en: Poppy seeds
  de: Mohn | Mohnsamen | Blaumohn
  fr: Graines de pavot | pavot
  es: Semillas de amapola
  it: Semi di papavero
  pt: Sementes de papoula | sementes de papoila

- source: fndds:43107000
  per100g: { protein: 21.96, fiber: 10, kcal: 580 }
  rank: 3
  readyToEat: true
  portions: { tbsp: 9, handful: 28 }
  default: 2 tbsp
  en: Mixed seeds | seeds | seed mix
  de: Kernemix | Saaten | Kerne | Saatenmischung | Salatkerne
  fr: Mélange de graines | graines
  es: Mezcla de semillas | semillas | mix de semillas
  it: Semi misti | semi | mix di semi
  pt: Mix de sementes | sementes | mistura de sementes

# Nut and seed butters
- source: sr28:16098
  per100g: { protein: 22.21, fiber: 5, kcal: 598 }
  rank: 1
  readyToEat: true
  portions: { tbsp: 16, tsp: 5.3 }
  default: 2 tbsp
  en: Peanut butter | smooth peanut butter | creamy peanut butter | PB
  de: Erdnussbutter | Erdnusscreme
  fr: Beurre de cacahuète | beurre d'arachide | beurre de pinotte
  es: Crema de cacahuete | mantequilla de cacahuete | mantequilla de maní | crema de cacahuate | manteca de maní
  it: Burro di arachidi | burro d'arachidi | crema di arachidi | burro di noccioline
  pt: Pasta de amendoim | manteiga de amendoim | creme de amendoim

- source: sr28:16097
  per100g: { protein: 24.06, fiber: 8, kcal: 589 }
  rank: 3
  readyToEat: true
  portions: { tbsp: 16, tsp: 5.3 }
  default: 2 tbsp
  en: Peanut butter, crunchy | chunky peanut butter
  de: Erdnussbutter, crunchy | Erdnussbutter mit Stückchen
  fr: Beurre de cacahuète, crunchy | beurre d'arachide croquant
  es: Crema de cacahuete, crujiente | mantequilla de maní con trozos
  it: Burro di arachidi, croccante | burro di arachidi crunchy
  pt: Pasta de amendoim, crocante | manteiga de amendoim crocante

- source: fineli:34667
  per100g: { protein: 25.6, fiber: 8.5, kcal: 551 }
  rank: 3
  readyToEat: true
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Peanut butter, natural | unsalted peanut butter | 100% peanut butter | peanut paste
  de: Erdnussmus | Erdnussbutter natur
  fr: Purée de cacahuète | pâte d'arachide | beurre d'arachide naturel
  es: Crema de cacahuete, natural | pasta de maní | mantequilla de maní natural
  it: Burro di arachidi, naturale | crema di arachidi 100%
  pt: Pasta de amendoim, integral | manteiga de amendoim natural

- source: sr28:16099
  per100g: { protein: 52.2, fiber: 15.8, kcal: 327 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 3.8, cup: 60 }
  default: 15 g
  en: Peanut powder, defatted | powdered peanut butter | peanut butter powder | peanut flour | PB2
  de: Erdnusspulver, entölt | Erdnussmehl | Erdnussbutterpulver
  fr: Poudre de cacahuète, dégraissée | beurre de cacahuète en poudre | farine d'arachide
  es: Cacahuete en polvo, desgrasado | harina de cacahuete | maní en polvo
  it: Arachidi in polvere, sgrassate | farina di arachidi | burro di arachidi in polvere
  pt: Amendoim em pó, desengordurado | farinha de amendoim

- source: sr28:12195
  per100g: { protein: 20.96, fiber: 10.3, kcal: 614 }
  rank: 2
  readyToEat: true
  portions: { tbsp: 16, tsp: 5.3 }
  default: 2 tbsp
  en: Almond butter | nut butter
  de: Mandelmus | Mandelbutter | Nussmus
  fr: Purée d'amande | beurre d'amande
  es: Crema de almendras | mantequilla de almendra
  it: Crema di mandorle | burro di mandorle
  pt: Pasta de amêndoa | manteiga de amêndoa

- source: sr28:12088
  per100g: { protein: 17.56, fiber: 2, kcal: 587 }
  rank: 4
  readyToEat: true
  portions: { tbsp: 16, tsp: 5.3 }
  default: 2 tbsp
  en: Cashew butter
  de: Cashewmus | Cashewbutter
  fr: Purée de noix de cajou | beurre de cajou
  es: Crema de anacardos | mantequilla de nuez de la India
  it: Crema di anacardi | burro di anacardi
  pt: Pasta de castanha-de-caju | manteiga de caju

- source: sr28:12040
  per100g: { protein: 17.28, fiber: 5.7, kcal: 617 }
  rank: 4
  readyToEat: true
  portions: { tbsp: 16, tsp: 5.3 }
  default: 2 tbsp
  en: Sunflower seed butter | SunButter
  de: Sonnenblumenkernmus
  fr: Purée de graines de tournesol | beurre de tournesol
  es: Crema de pipas de girasol | mantequilla de girasol
  it: Crema di semi di girasole
  pt: Pasta de semente de girassol

- source: sr28:12166
  per100g: { protein: 17, fiber: 9.3, kcal: 595 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Tahini | sesame paste | tahina | sesame butter
  de: Tahin | Tahini | Sesammus | Sesampaste
  fr: Tahini | tahin | tahiné | purée de sésame | crème de sésame
  es: Tahini | tahín | tahina | pasta de sésamo | pasta de ajonjolí
  it: Tahina | tahin | tahini | crema di sesamo
  pt: Tahine | tahini | pasta de gergelim | pasta de sésamo
