# Pasta

- source: sr28:20121
  per100g: { protein: 5.8, fiber: 1.8, kcal: 158 }
  rank: 1
  readyToEat: true
  portions: { plate: 220, cup: 140 }
  default: 1 plate
  en: Pasta, cooked | pasta | penne | macaroni | fusilli | rigatoni | farfalle | plain pasta | orzo | rotini | pasta shells
  de: Nudeln, gekocht | Nudeln | Pasta | Teigwaren | Penne | Makkaroni | Fusilli | Hörnli | Spirelli | Farfalle | Rigatoni
  fr: Pâtes, cuites | pâtes | coquillettes | penne | macaroni | fusilli | pâtes nature | torsades | farfalle
  es: Pasta, cocida | pasta | macarrones | fideos | espirales | coditos | plumas | tirabuzones
  it: Pasta, cotta | pasta | penne | fusilli | maccheroni | rigatoni | farfalle | pasta in bianco | orecchiette | trofie | paccheri | mezze maniche
  pt: Macarrão, cozido | macarrão | massa | massa cozida | penne | parafuso

- source: sr28:20421
  per100g: { protein: 5.8, fiber: 1.8, kcal: 158 }
  rank: 2
  readyToEat: true
  portions: { plate: 220, cup: 124 }
  default: 1 plate
  en: Spaghetti, cooked | spaghetti | linguine | angel hair
  de: Spaghetti, gekocht | Spaghetti | Linguine
  fr: Spaghettis, cuits | spaghettis | linguine
  es: Espaguetis, cocidos | espaguetis | spaghetti | tallarines
  it: Spaghetti, cotti | spaghetti | linguine | bucatini
  pt: Espaguete, cozido | espaguete | esparguete

- source: sr28:20120
  per100g: { protein: 13.04, fiber: 3.2, kcal: 371 }
  rank: 3
  readyToEat: false
  portions: { serving: 80, cup: 91 }
  default: 1 serving
  en: Pasta, dry | uncooked pasta | raw pasta | dry spaghetti | lasagna sheets
  de: Nudeln, roh | Nudeln ungekocht | Nudeln trocken | Spaghetti roh | Teigwaren roh | Lasagneplatten
  fr: Pâtes, crues | pâtes sèches | spaghettis crus
  es: Pasta, cruda | pasta seca | espaguetis crudos | macarrones crudos | fideos secos
  it: Pasta, cruda | pasta secca | pasta di semola | spaghetti crudi | pastina
  pt: Macarrão, cru | massa crua | massa seca | esparguete cru

- source: sr28:20125
  per100g: { protein: 5.99, fiber: 3.9, kcal: 149 }
  rank: 2
  readyToEat: true
  portions: { plate: 220, cup: 140 }
  default: 1 plate
  en: Whole wheat pasta, cooked | whole wheat pasta | wholemeal pasta | whole grain pasta | whole wheat spaghetti | brown pasta
  de: Vollkornnudeln, gekocht | Vollkornnudeln | Vollkornspaghetti | Vollkornpasta | Vollkornteigwaren
  fr: Pâtes complètes, cuites | pâtes complètes | pâtes de blé entier | spaghettis complets
  es: Pasta integral, cocida | pasta integral | espaguetis integrales | macarrones integrales | fideos integrales
  it: Pasta integrale, cotta | pasta integrale | spaghetti integrali | penne integrali
  pt: Macarrão integral, cozido | macarrão integral | massa integral | esparguete integral

- source: sr28:20124
  per100g: { protein: 13.87, fiber: 9.2, kcal: 352 }
  rank: 4
  readyToEat: false
  portions: { serving: 80, cup: 91 }
  default: 1 serving
  en: Whole wheat pasta, dry | uncooked wholemeal pasta
  de: Vollkornnudeln, roh | Vollkornspaghetti roh
  fr: Pâtes complètes, crues
  es: Pasta integral, cruda
  it: Pasta integrale, cruda
  pt: Macarrão integral, cru | massa integral crua

- source: uk:11-727
  per100g: { protein: 5.8, fiber: 2, kcal: 152 }
  rank: 3
  readyToEat: true
  portions: { plate: 220, cup: 160 }
  default: 1 plate
  en: Fresh egg pasta, cooked | fresh pasta | tagliatelle | fettuccine | pappardelle
  de: Frische Pasta, gekocht | frische Nudeln | Tagliatelle | Fettuccine
  fr: Pâtes fraîches, cuites | pâtes fraîches | tagliatelles
  es: Pasta fresca al huevo, cocida | pasta fresca | tagliatelle | fetuchini
  it: Pasta fresca all'uovo, cotta | pasta fresca | tagliatelle | fettuccine | pappardelle | tagliolini
  pt: Massa fresca, cozida | massa fresca | talharim | tagliatelle

- source: uk:11-726
  per100g: { protein: 10.6, fiber: 3.3, kcal: 282 }
  rank: 5
  readyToEat: false
  portions: { serving: 125 }
  default: 1 serving
  en: Fresh egg pasta, uncooked
  de: Frische Pasta, roh
  fr: Pâtes fraîches, crues
  es: Pasta fresca al huevo, cruda
  it: Pasta fresca all'uovo, cruda
  pt: Massa fresca, crua

- source: sr28:20657
  per100g: { protein: 3.2, fiber: 1.4, kcal: 179 }
  rank: 3
  readyToEat: true
  portions: { plate: 220, cup: 141 }
  default: 1 plate
  en: Gluten-free pasta, cooked | gluten-free pasta
  de: Glutenfreie Nudeln, gekocht | glutenfreie Nudeln
  fr: Pâtes sans gluten, cuites | pâtes sans gluten
  es: Pasta sin gluten, cocida | pasta sin gluten | fideos sin TACC
  it: Pasta senza glutine, cotta | pasta senza glutine
  pt: Macarrão sem glúten, cozido | macarrão sem glúten | massa sem glúten

- source: ciqual:9874
  per100g: { protein: 6.06, fiber: 1, kcal: 358 }
  rank: 5
  readyToEat: false
  portions: { serving: 80, cup: 105 }
  default: 1 serving
  en: Gluten-free pasta, dry
  de: Glutenfreie Nudeln, roh
  fr: Pâtes sans gluten, crues
  es: Pasta sin gluten, cruda
  it: Pasta senza glutine, cruda
  pt: Macarrão sem glúten, cru

- source: ciqual:9876
  per100g: { protein: 11.7, fiber: 4.9, kcal: 168 }
  rank: 3
  readyToEat: true
  portions: { cup: 140, plate: 220 }
  default: 1 cup
  en: Red lentil pasta, cooked | lentil pasta | red lentil pasta | legume pasta
  de: Rote-Linsen-Nudeln, gekocht | Linsennudeln
  fr: Pâtes de lentilles corail, cuites | pâtes de lentilles
  es: Pasta de lentejas rojas, cocida | pasta de lentejas | pasta de legumbres
  it: Pasta di lenticchie rosse, cotta | pasta di lenticchie | pasta di legumi
  pt: Macarrão de lentilha, cozido | massa de lentilhas

- source: sr28:20523
  per100g: { protein: 8.86, fiber: 2, kcal: 164 }
  rank: 4
  readyToEat: true
  portions: { plate: 220, cup: 140 }
  default: 1 plate
  en: Protein pasta, cooked | protein pasta | high-protein pasta
  de: Proteinnudeln, gekocht | Eiweißnudeln
  fr: Pâtes protéinées, cuites
  es: Pasta proteica, cocida
  it: Pasta proteica, cotta
  pt: Macarrão proteico, cozido | massa proteica

- source: sr28:20106
  per100g: { protein: 4.53, fiber: 4.3, kcal: 128 }
  rank: 4
  readyToEat: true
  portions: { plate: 220, cup: 134 }
  default: 1 plate
  en: Tricolor pasta, cooked | vegetable pasta | spinach pasta
  de: Bunte Nudeln, gekocht | grüne Nudeln
  fr: Pâtes tricolores, cuites
  es: Pasta tricolor, cocida | pasta de colores
  it: Pasta tricolore, cotta
  pt: Macarrão tricolor, cozido | massa tricolor

# Filled pasta and gnocchi

- source: uk:11-728
  per100g: { protein: 10.5, fiber: 2.2, kcal: 216 }
  rank: 3
  readyToEat: true
  portions: { serving: 250 }
  default: 1 serving
  en: Cheese-filled pasta, cooked | tortellini | cheese tortellini | cheese ravioli
  de: Pasta mit Käsefüllung, gekocht | Tortellini | Käsetortellini
  fr: Pâtes farcies au fromage, cuites | tortellinis | raviolis au fromage | ravioles
  es: Pasta rellena de queso, cocida | tortellini | ravioles de queso
  it: Pasta ripiena al formaggio, cotta | ravioli al formaggio
  pt: Massa recheada com queijo, cozida | tortellini | ravióli de queijo

- source: uk:11-732
  per100g: { protein: 10.1, fiber: 1.9, kcal: 200 }
  rank: 3
  readyToEat: true
  portions: { serving: 250 }
  default: 1 serving
  en: Meat-filled pasta, cooked | meat tortellini | meat ravioli
  de: Pasta mit Fleischfüllung, gekocht | Fleischtortellini
  fr: Pâtes farcies à la viande, cuites | raviolis frais à la viande
  es: Pasta rellena de carne, cocida | ravioles de carne | capeletis
  it: Pasta ripiena di carne, cotta | tortellini | cappelletti | agnolotti
  pt: Massa recheada com carne, cozida | capeletti | ravióli de carne

- source: swiss:13498
  per100g: { protein: 7.5, fiber: 2.3, kcal: 177 }
  rank: 3
  readyToEat: true
  portions: { serving: 250 }
  default: 1 serving
  en: Spinach and ricotta ravioli, cooked | spinach tortelloni
  de: Tortelloni Spinat-Ricotta, gekocht | Tortelloni | Spinatravioli
  fr: Raviolis ricotta-épinards, cuits
  es: Raviolis de ricota y espinacas, cocidos | ravioles de espinaca
  it: Ravioli ricotta e spinaci, cotti | tortelloni | ravioli di magro
  pt: Ravióli de ricota e espinafre, cozido

- source: swiss:14197
  per100g: { protein: 5, fiber: 2, kcal: 177 }
  rank: 3
  readyToEat: true
  portions: { serving: 200 }
  default: 1 serving
  en: Potato gnocchi, cooked | gnocchi
  de: Gnocchi, gekocht | Gnocchi | Kartoffelgnocchi
  fr: Gnocchis, cuits | gnocchis | gnocchis de pommes de terre
  es: Ñoquis, cocidos | ñoquis | ñoquis de papa | gnocchi
  it: Gnocchi di patate, cotti | gnocchi | gnocchi di patate
  pt: Nhoque, cozido | nhoque | gnocchi | nhoque de batata

# Noodles

- source: sr28:20110
  per100g: { protein: 4.54, fiber: 1.2, kcal: 138 }
  rank: 2
  readyToEat: true
  portions: { cup: 160, plate: 220 }
  default: 1 cup
  en: Egg noodles, cooked | noodles | egg noodles | wheat noodles
  de: Eiernudeln, gekocht | Eiernudeln | Bandnudeln | Mie-Nudeln | Eierteigwaren
  fr: Nouilles aux œufs, cuites | nouilles | pâtes aux œufs | nouilles chinoises
  es: Fideos al huevo, cocidos | noodles | fideos chinos | pasta al huevo
  it: Noodles all'uovo, cotti | noodles | pasta all'uovo
  pt: Macarrão com ovos, cozido | noodles | massa com ovo

- source: sr28:20109
  per100g: { protein: 14.16, fiber: 3.3, kcal: 384 }
  rank: 4
  readyToEat: false
  portions: { serving: 80, cup: 38 }
  default: 1 serving
  en: Egg noodles, dry
  de: Eiernudeln, roh | Mie-Nudeln roh
  fr: Nouilles aux œufs, crues
  es: Fideos al huevo, crudos
  it: Pasta all'uovo secca, cruda
  pt: Macarrão com ovos, cru

- source: swiss:14180
  per100g: { protein: 6.7, fiber: 1.2, kcal: 146 }
  rank: 3
  readyToEat: true
  portions: { serving: 200 }
  default: 1 serving
  en: Spaetzle, cooked | spaetzle
  de: Spätzle, gekocht | Spätzle | Spätzli | Knöpfle | Nockerl
  fr: Spätzle, cuits | spaetzle
  es: Spätzle, cocidos
  it: Spätzle, cotti | gnocchetti tirolesi
  pt: Spätzle, cozido

- source: sr28:20134
  per100g: { protein: 1.79, fiber: 1, kcal: 108 }
  rank: 3
  readyToEat: true
  portions: { cup: 176 }
  default: 1 cup
  en: Rice noodles, cooked | rice noodles | rice vermicelli
  de: Reisnudeln, gekocht | Reisnudeln
  fr: Nouilles de riz, cuites | nouilles de riz | vermicelles de riz
  es: Fideos de arroz, cocidos | fideos de arroz
  it: Spaghetti di riso, cotti | spaghetti di riso | noodles di riso
  pt: Macarrão de arroz, cozido | macarrão de arroz | bifum | massa de arroz

- source: sr28:20133
  per100g: { protein: 5.95, fiber: 1.6, kcal: 364 }
  rank: 5
  readyToEat: false
  portions: { serving: 57 }
  default: 1 serving
  en: Rice noodles, dry
  de: Reisnudeln, roh
  fr: Nouilles de riz, crues
  es: Fideos de arroz, crudos
  it: Spaghetti di riso, crudi
  pt: Macarrão de arroz, cru

- source: fndds:56116990
  per100g: { protein: 0.04, fiber: 0.1, kcal: 84 }
  rank: 4
  readyToEat: true
  portions: { cup: 190 }
  default: 1 cup
  en: Glass noodles, cooked | glass noodles | cellophane noodles
  de: Glasnudeln, gekocht | Glasnudeln
  fr: Vermicelles de soja, cuits | vermicelles chinois
  es: Fideos de cristal, cocidos | fideos celofán
  it: Spaghetti di soia, cotti | vermicelli di soia
  pt: Macarrão de feijão-mungo, cozido | harusame
