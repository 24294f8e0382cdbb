# Pasta dishes

- source: uk:19-628
  per100g: { protein: 8.1, fiber: 1.2, kcal: 151 }
  rank: 2
  readyToEat: true
  portions: { plate: 300, cup: 250 }
  default: 1 plate
  en: Spaghetti bolognese | spaghetti with meat sauce | pasta with meat sauce | spag bol | pasta bolognese
  de: Spaghetti Bolognese | Nudeln mit Hackfleischsoße | Spaghetti Bolo | Pasta asciutta
  fr: Spaghettis à la bolognaise | pâtes bolognaise | spaghetti bolo | spaghetti sauce à la viande
  es: Espaguetis a la boloñesa | pasta boloñesa | macarrones con carne | fideos con boloñesa
  it: Pasta al ragù | spaghetti alla bolognese | tagliatelle al ragù
  pt: Espaguete à bolonhesa | esparguete à bolonhesa | macarrão à bolonhesa | macarrão com carne moída

- source: fndds:58146222
  per100g: { protein: 3.69, fiber: 1.8, kcal: 106 }
  rank: 2
  readyToEat: true
  portions: { plate: 300, cup: 250 }
  default: 1 plate
  en: Pasta with tomato sauce | spaghetti marinara | pasta pomodoro | penne arrabbiata
  de: Nudeln mit Tomatensoße | Spaghetti Napoli | Pasta mit Tomatensauce | Penne Arrabbiata
  fr: Pâtes à la sauce tomate | spaghetti napolitaine | penne arrabbiata
  es: Pasta con tomate | macarrones con tomate | espagueti rojo | fideos con tuco
  it: Pasta al pomodoro | spaghetti al pomodoro | pasta al sugo | penne all'arrabbiata
  pt: Macarrão ao molho de tomate | massa com tomate | macarrão ao sugo | macarronada

- source: fndds:58146602
  per100g: { protein: 3.78, fiber: 2.9, kcal: 102 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 250 }
  default: 1 plate
  en: Whole wheat pasta with tomato sauce | wholemeal pasta with tomato sauce
  de: Vollkornnudeln mit Tomatensoße
  fr: Pâtes complètes à la sauce tomate
  es: Pasta integral con tomate
  it: Pasta integrale al pomodoro
  pt: Macarrão integral ao molho de tomate | massa integral com tomate

- source: fineli:34470
  per100g: { protein: 10.4, fiber: 0.6, kcal: 213 }
  rank: 2
  readyToEat: true
  portions: { plate: 300, cup: 250 }
  default: 1 plate
  en: Pasta carbonara | carbonara | spaghetti carbonara
  de: Spaghetti Carbonara | Carbonara | Nudeln Carbonara
  fr: Pâtes à la carbonara | carbonara | pâtes carbo | spaghetti carbonara
  es: Pasta a la carbonara | carbonara | espaguetis carbonara
  it: Pasta alla carbonara | carbonara | spaghetti alla carbonara
  pt: Macarrão à carbonara | carbonara | massa carbonara | esparguete à carbonara

- source: fndds:58147110
  per100g: { protein: 5.23, fiber: 3, kcal: 125 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 227 }
  default: 1 plate
  en: Pasta with beans or lentils | pasta e fagioli
  de: Nudeln mit Bohnen oder Linsen | Nudeln mit Linsenbolognese
  fr: Pâtes aux haricots ou aux lentilles
  es: Pasta con alubias o lentejas | pasta con frijoles
  it: Pasta e fagioli | pasta e lenticchie | pasta e legumi
  pt: Macarrão com feijão ou lentilhas | massa com feijão

- source: fndds:58146382
  per100g: { protein: 4.03, fiber: 0.9, kcal: 154 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 250 }
  default: 1 plate
  en: Pasta with cream sauce | fettuccine Alfredo | creamy pasta
  de: Nudeln mit Sahnesoße | Pasta mit Rahmsauce | Fettuccine Alfredo
  fr: Pâtes à la crème | fettuccine Alfredo
  es: Pasta con nata | pasta con crema | pasta Alfredo | espagueti blanco
  it: Pasta alla panna | fettuccine Alfredo
  pt: Macarrão ao molho branco | massa com natas | fettuccine Alfredo

- source: fndds:58146422
  per100g: { protein: 6.32, fiber: 0.9, kcal: 157 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 250 }
  default: 1 plate
  en: Creamy pasta with chicken | chicken Alfredo | chicken pasta
  de: Nudeln mit Hähnchen und Sahnesoße | Hähnchenpasta
  fr: Pâtes au poulet à la crème | poulet Alfredo
  es: Pasta con pollo y nata | pasta Alfredo con pollo
  it: Pasta con pollo e panna
  pt: Macarrão com frango ao molho branco | massa com frango e natas

- source: fndds:58146362
  per100g: { protein: 5.58, fiber: 1.6, kcal: 113 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 250 }
  default: 1 plate
  en: Seafood pasta in tomato sauce | seafood pasta | shrimp pasta | prawn linguine
  de: Nudeln mit Meeresfrüchten | Spaghetti Frutti di Mare | Pasta mit Garnelen
  fr: Pâtes aux fruits de mer | pâtes aux crevettes
  es: Pasta con marisco | espaguetis a la marinera | pasta con camarones
  it: Spaghetti allo scoglio | pasta ai frutti di mare | pasta con gamberi
  pt: Macarrão com frutos do mar | massa de marisco | macarrão com camarão

- source: fndds:58145110
  per100g: { protein: 8.68, fiber: 1.2, kcal: 223 }
  rank: 2
  readyToEat: true
  portions: { cup: 230, plate: 300 }
  default: 1 cup
  en: Macaroni and cheese | mac and cheese | macaroni cheese | mac n cheese
  de: Käsemakkaroni | Mac and Cheese | Käsenudeln | Nudeln mit Käsesoße
  fr: Macaronis au fromage | mac and cheese | pâtes au fromage
  es: Macarrones con queso | mac and cheese
  it: Maccheroni al formaggio | pasta ai formaggi
  pt: Macarrão com queijo | massa com queijo | mac and cheese

- source: fndds:58145112
  per100g: { protein: 4.64, fiber: 1, kcal: 179 }
  rank: 3
  readyToEat: true
  portions: { cup: 230 }
  default: 1 cup
  en: Macaroni and cheese, from a box | boxed mac and cheese | Kraft Dinner
  de: Käsemakkaroni, Fertigmischung
  fr: Macaronis au fromage, en sachet | Kraft Dinner
  es: Macarrones con queso, de caja
  it: Maccheroni al formaggio, da preparato
  pt: Macarrão com queijo, de caixinha

- source: swiss:1664
  per100g: { protein: 8.8, fiber: 1.4, kcal: 141 }
  rank: 2
  readyToEat: true
  portions: { plate: 300, piece: 232, cup: 250 }
  default: 1 plate
  en: Lasagna with meat | lasagna | lasagne | beef lasagne
  de: Lasagne Bolognese | Lasagne | Fleischlasagne
  fr: Lasagnes à la bolognaise | lasagnes | lasagne à la viande
  es: Lasaña de carne | lasaña | lasaña boloñesa | pasticho
  it: Lasagne al ragù | lasagne | lasagne al forno | lasagne alla bolognese
  pt: Lasanha à bolonhesa | lasanha | lasanha de carne

- source: ciqual:25131
  per100g: { protein: 4.38, fiber: 2.25, kcal: 120 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, piece: 232, cup: 250 }
  default: 1 plate
  en: Vegetable lasagna | veggie lasagne | vegetarian lasagna
  de: Gemüselasagne | vegetarische Lasagne
  fr: Lasagnes aux légumes | lasagnes végétariennes
  es: Lasaña de verduras | lasaña vegetariana
  it: Lasagne alle verdure | lasagne vegetariane
  pt: Lasanha de legumes | lasanha vegetariana

- source: swiss:1644
  per100g: { protein: 9.5, fiber: 1.6, kcal: 178 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 208 }
  default: 1 plate
  en: Cannelloni with meat | cannelloni
  de: Cannelloni mit Hackfleisch | Cannelloni
  fr: Cannellonis à la viande | cannellonis
  es: Canelones de carne | canelones
  it: Cannelloni di carne | cannelloni
  pt: Canelone de carne | canelone | cannelloni

- source: swiss:1646
  per100g: { protein: 7.8, fiber: 1.5, kcal: 221 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 208 }
  default: 1 plate
  en: Spinach and ricotta cannelloni | manicotti
  de: Cannelloni mit Spinat und Ricotta
  fr: Cannellonis ricotta-épinards
  es: Canelones de espinacas y ricota
  it: Cannelloni ricotta e spinaci
  pt: Canelone de ricota e espinafre

- source: ciqual:25019
  per100g: { protein: 4.22, fiber: 1.41, kcal: 95.3 }
  rank: 4
  readyToEat: true
  portions: { cup: 251, can: 425 }
  default: 1 cup
  en: Meat ravioli in tomato sauce, canned | tinned ravioli
  de: Ravioli in Tomatensoße, Dose | Dosenravioli
  fr: Raviolis à la sauce tomate, en conserve | raviolis en boîte
  es: Raviolis con tomate, en lata
  it: Ravioli al sugo, in scatola
  pt: Ravióli ao molho de tomate, em lata

- source: fndds:58131520
  per100g: { protein: 3.98, fiber: 1.2, kcal: 98 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 250 }
  default: 1 plate
  en: Cheese ravioli with tomato sauce
  de: Käseravioli mit Tomatensoße
  fr: Raviolis au fromage, sauce tomate
  es: Raviolis de queso con tomate | ravioles con tuco
  it: Ravioli di ricotta al pomodoro
  pt: Ravióli de queijo ao molho de tomate

- source: fndds:58134660
  per100g: { protein: 5.82, fiber: 0.5, kcal: 153 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 250 }
  default: 1 plate
  en: Cheese tortellini with cream sauce
  de: Käsetortellini in Sahnesoße | Tortellini mit Sahnesoße
  fr: Tortellinis au fromage à la crème
  es: Tortellini de queso con nata
  it: Tortellini al formaggio con panna
  pt: Tortellini de queijo ao molho branco

- source: swiss:1611
  per100g: { protein: 10.2, fiber: 1, kcal: 163 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 224 }
  default: 1 plate
  en: Pasta bake with ham | pasta bake | ham and noodle casserole
  de: Nudelauflauf mit Schinken | Nudelauflauf | Schinkenfleckerl | Hörnligratin
  fr: Gratin de pâtes au jambon | gratin de pâtes | gratin de coquillettes
  es: Pasta gratinada con jamón | macarrones gratinados
  it: Pasta al forno con prosciutto | pasta al forno | pasta gratinata
  pt: Macarrão de forno com presunto | macarrão de forno | massa gratinada com fiambre

- source: fndds:27250610
  per100g: { protein: 10.12, fiber: 0.7, kcal: 168 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 224 }
  default: 1 plate
  en: Tuna noodle casserole | tuna pasta bake | tuna casserole
  de: Thunfisch-Nudelauflauf
  fr: Gratin de pâtes au thon
  es: Pasta gratinada con atún
  it: Pasta al forno con tonno
  pt: Macarrão de forno com atum | massa de atum gratinada

- source: swiss:1478
  per100g: { protein: 6, fiber: 1.7, kcal: 180 }
  rank: 5
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Swiss Alpine macaroni
  de: Älplermagronen | Älplermakkaronen
  fr: Macaronis du chalet | macaronis de l'alpage
  es: Macarrones alpinos
  it: Maccheroni dell'alpigiano
  pt: Macarrão dos Alpes

# Rice and noodle dishes

- source: swiss:1585
  per100g: { protein: 4, fiber: 1.5, kcal: 128 }
  rank: 3
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Mushroom risotto
  de: Pilzrisotto | Steinpilzrisotto | Schwammerlrisotto
  fr: Risotto aux champignons
  es: Risotto de setas | risotto de hongos | risotto de champiñones
  it: Risotto ai funghi | risotto ai porcini
  pt: Risoto de cogumelos | risoto de funghi

- source: uk:11-999
  per100g: { protein: 3.3, fiber: 0.9, kcal: 184 }
  rank: 3
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Risotto, plain | risotto
  de: Risotto, natur | Risotto | Safranrisotto
  fr: Risotto nature | risotto
  es: Risotto blanco | risotto
  it: Risotto bianco | risotto | risotto allo zafferano | risotto alla milanese
  pt: Risoto simples | risoto | risotto

- source: ciqual:25188
  per100g: { protein: 5.47, fiber: 1.15, kcal: 130 }
  rank: 4
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Seafood risotto
  de: Meeresfrüchterisotto
  fr: Risotto aux fruits de mer
  es: Risotto de marisco | arroz meloso de marisco
  it: Risotto ai frutti di mare | risotto alla pescatora
  pt: Risoto de frutos do mar | risoto de marisco | risoto de camarão

- source: ciqual:25031
  per100g: { protein: 7.86, fiber: 1.85, kcal: 148 }
  rank: 2
  readyToEat: true
  portions: { plate: 350, cup: 240 }
  default: 1 plate
  en: Paella | seafood paella | chicken paella
  de: Paella | spanische Reispfanne
  fr: Paëlla
  es: Paella | paella mixta | paella de marisco
  it: Paella | paella di pesce
  pt: Paella | paelha | arroz à valenciana

- source: sr28:36401
  per100g: { protein: 12.02, fiber: 1.2, kcal: 174 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 141 }
  default: 1 plate
  en: Chicken and rice | arroz con pollo
  de: Reis mit Hähnchen | Hähnchen-Reispfanne | Hühnchen mit Reis | Huhn mit Reis | Poulet mit Reis
  fr: Riz au poulet
  es: Arroz con pollo
  it: Riso con pollo
  pt: Arroz com frango | galinhada | arroz de frango

- source: fndds:58160110
  per100g: { protein: 6.5, fiber: 3.7, kcal: 164 }
  rank: 2
  readyToEat: true
  portions: { plate: 300, cup: 170 }
  default: 1 plate
  en: Rice and beans | red beans and rice | rice and peas
  de: Reis mit Bohnen
  fr: Riz aux haricots | riz haricots rouges
  es: Arroz con frijoles | gallo pinto | moros y cristianos | arroz con habichuelas | congrí
  it: Riso e fagioli
  pt: Arroz com feijão | arroz e feijão | arroz de feijão

- source: fndds:58160805
  per100g: { protein: 5.5, fiber: 4.1, kcal: 150 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 207 }
  default: 1 plate
  en: Rice and lentils | mujadara
  de: Reis mit Linsen | Linsenreis
  fr: Riz aux lentilles
  es: Arroz con lentejas
  it: Riso e lenticchie
  pt: Arroz com lentilhas | mjadra

- source: fndds:58163410
  per100g: { protein: 2.87, fiber: 1.1, kcal: 115 }
  rank: 3
  readyToEat: true
  portions: { cup: 243 }
  default: 0.75 cup
  en: Mexican rice | Spanish rice | tomato rice
  de: Tomatenreis | mexikanischer Reis
  fr: Riz à la mexicaine | riz à la tomate
  es: Arroz rojo | arroz a la mexicana | arroz con tomate
  it: Riso alla messicana | riso al pomodoro
  pt: Arroz de tomate | arroz mexicano

- source: fndds:58162310
  per100g: { protein: 3.29, fiber: 0.4, kcal: 137 }
  rank: 4
  readyToEat: true
  portions: { cup: 206 }
  default: 0.75 cup
  en: Rice pilaf | pilaf | pilau rice
  de: Pilaw | Pilawreis
  fr: Riz pilaf | pilaf
  es: Arroz pilaf
  it: Riso pilaf
  pt: Arroz pilaf | arroz pilau

- source: fndds:58150110
  per100g: { protein: 3.84, fiber: 1.1, kcal: 174 }
  rank: 2
  readyToEat: true
  portions: { cup: 166, plate: 300 }
  default: 1 cup
  en: Fried rice | egg fried rice | vegetable fried rice
  de: Gebratener Reis | Eierreis | Bratreis
  fr: Riz sauté | riz frit
  es: Arroz frito | arroz chino
  it: Riso saltato | riso fritto
  pt: Arroz frito | yakimeshi

- source: fndds:58150320
  per100g: { protein: 7.28, fiber: 0.9, kcal: 173 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 198 }
  default: 1 plate
  en: Chicken fried rice
  de: Gebratener Reis mit Hähnchen
  fr: Riz sauté au poulet | riz frit au poulet
  es: Arroz frito con pollo | arroz chaufa
  it: Riso saltato con pollo
  pt: Arroz frito com frango

- source: ciqual:25088
  per100g: { protein: 5.46, fiber: 1.74, kcal: 164 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 166 }
  default: 1 plate
  en: Cantonese rice | special fried rice
  de: Kantonesischer Reis
  fr: Riz cantonais
  es: Arroz tres delicias | arroz cantonés
  it: Riso alla cantonese
  pt: Arroz chau-chau | arroz chop suey

- source: swiss:1579
  per100g: { protein: 10.8, fiber: 0.5, kcal: 124 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 198 }
  default: 1 plate
  en: Nasi goreng | Indonesian fried rice
  de: Nasi Goreng
  fr: Nasi goreng
  es: Nasi goreng
  it: Nasi goreng
  pt: Nasi goreng

- source: uk:19-454
  per100g: { protein: 8.5, fiber: 1.2, kcal: 163 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 196 }
  default: 1 plate
  en: Chicken biryani | biryani
  de: Hähnchen-Biryani | Biryani
  fr: Biryani au poulet | biryani
  es: Biryani de pollo | biryani
  it: Biryani di pollo | biryani
  pt: Biryani de frango | biryani

- source: fndds:27363100
  per100g: { protein: 13.76, fiber: 0.7, kcal: 161 }
  rank: 5
  readyToEat: true
  portions: { plate: 300, cup: 244 }
  default: 1 plate
  en: Jambalaya
  de: Jambalaya
  fr: Jambalaya
  es: Jambalaya
  it: Jambalaya
  pt: Jambalaya

- source: ciqual:25456
  per100g: { protein: 6.69, fiber: 0.9, kcal: 171 }
  rank: 2
  readyToEat: true
  portions: { piece: 30 }
  default: 8 piece
  en: Sushi, assorted | sushi | sushi roll | maki
  de: Sushi, gemischt | Sushi | Maki
  fr: Sushis assortis | sushi | maki
  es: Sushi variado | sushi | maki | rollo de sushi
  it: Sushi misto | sushi | maki | uramaki
  pt: Sushi variado | sushi | maki | uramaki | combinado de sushi

- source: uk:16-361
  per100g: { protein: 8.7, fiber: 1.2, kcal: 152 }
  rank: 3
  readyToEat: true
  portions: { piece: 35 }
  default: 6 piece
  en: Salmon nigiri | nigiri | salmon sushi
  de: Lachs-Nigiri | Nigiri | Lachs-Sushi
  fr: Nigiri au saumon | nigiri | sushi saumon
  es: Nigiri de salmón | nigiri | sushi de salmón
  it: Nigiri al salmone | nigiri | sushi al salmone
  pt: Niguiri de salmão | nigiri | sushi de salmão

- source: fndds:58151180
  per100g: { protein: 2.92, fiber: 1, kcal: 94 }
  rank: 4
  readyToEat: true
  portions: { piece: 30 }
  default: 8 piece
  en: California roll
  de: California Roll
  fr: California roll | maki californien
  es: Rollo California | California roll
  it: California roll
  pt: Uramaki Califórnia | California roll

- source: uk:15-617
  per100g: { protein: 3.4, fiber: 1.6, kcal: 148 }
  rank: 4
  readyToEat: true
  portions: { piece: 22 }
  default: 8 piece
  en: Vegetable sushi | avocado roll | cucumber roll
  de: Gemüse-Sushi | vegetarisches Sushi | Avocado-Maki
  fr: Makis aux légumes | sushi végétarien | maki avocat
  es: Sushi vegetal | maki de aguacate
  it: Sushi vegetariano | maki di avocado
  pt: Sushi vegetariano | maki de pepino

- source: fndds:58137230
  per100g: { protein: 8.13, fiber: 1.2, kcal: 154 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 200 }
  default: 1 plate
  en: Pad Thai with chicken | pad Thai
  de: Pad Thai mit Hähnchen | Pad Thai
  fr: Pad thaï au poulet | pad thaï
  es: Pad thai de pollo | pad thai
  it: Pad thai con pollo | pad thai
  pt: Pad thai de frango | pad thai

- source: uk:19-321
  per100g: { protein: 8.5, fiber: 1.5, kcal: 147 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 200 }
  default: 1 plate
  en: Chicken chow mein | chow mein | chicken lo mein | chicken noodles
  de: Gebratene Nudeln mit Hähnchen | Chow Mein | Chinanudeln
  fr: Nouilles sautées au poulet | chow mein
  es: Tallarines salteados con pollo | chow mein | yakisoba
  it: Noodles saltati con pollo | chow mein
  pt: Yakisoba de frango | yakisoba | chow mein | massa chinesa com frango

- source: fndds:58136120
  per100g: { protein: 4.77, fiber: 1.3, kcal: 121 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 200 }
  default: 1 plate
  en: Vegetable lo mein | lo mein | stir-fried noodles
  de: Gebratene Nudeln mit Gemüse | gebratene Nudeln | Bratnudeln
  fr: Nouilles sautées aux légumes | nouilles sautées
  es: Tallarines salteados con verduras | fideos salteados
  it: Noodles saltati con verdure | spaghetti saltati
  pt: Yakisoba de legumes | massa chinesa com legumes

- source: ciqual:25243
  per100g: { protein: 3.75, fiber: 1, kcal: 164 }
  rank: 3
  readyToEat: true
  portions: { cup: 200, plate: 300 }
  default: 1 cup
  en: Instant noodles, cooked | instant noodles
  de: Instantnudeln, gekocht | Instantnudeln
  fr: Nouilles instantanées, cuites | nouilles instantanées
  es: Fideos instantáneos, cocidos | fideos instantáneos
  it: Noodles istantanei, cotti | noodles istantanei
  pt: Macarrão instantâneo, cozido | macarrão instantâneo | miojo

- source: fndds:58150100
  per100g: { protein: 5.5, fiber: 1.1, kcal: 76 }
  rank: 5
  readyToEat: true
  portions: { bowl: 350, cup: 162 }
  default: 1 bowl
  en: Bibimbap | Korean rice bowl
  de: Bibimbap
  fr: Bibimbap
  es: Bibimbap
  it: Bibimbap
  pt: Bibimbap

# Curries and stir-fries

- source: ciqual:25174
  per100g: { protein: 10.6, fiber: 1.1, kcal: 125 }
  rank: 2
  readyToEat: true
  portions: { cup: 240, plate: 300 }
  default: 1 cup
  en: Chicken curry | curry | coconut chicken curry
  de: Hähnchencurry | Curry | Hühnercurry | Pouletcurry
  fr: Curry de poulet | poulet au curry | poulet coco | cari de poulet
  es: Pollo al curry | curry de pollo
  it: Pollo al curry | curry di pollo
  pt: Frango ao curry | caril de frango

- source: uk:19-296
  per100g: { protein: 12.4, fiber: 1.4, kcal: 156 }
  rank: 3
  readyToEat: true
  portions: { cup: 240, plate: 300 }
  default: 1 cup
  en: Chicken tikka masala | tikka masala
  de: Chicken Tikka Masala | Hähnchen Tikka Masala
  fr: Poulet tikka masala
  es: Pollo tikka masala
  it: Pollo tikka masala
  pt: Frango tikka masala

- source: fineli:34422
  per100g: { protein: 10.9, fiber: 0.6, kcal: 161 }
  rank: 3
  readyToEat: true
  portions: { cup: 240, plate: 300 }
  default: 1 cup
  en: Butter chicken | murgh makhani
  de: Butter Chicken | Butterhähnchen
  fr: Poulet au beurre | butter chicken
  es: Pollo a la mantequilla | butter chicken
  it: Pollo al burro indiano | butter chicken
  pt: Frango na manteiga indiano | butter chicken

- source: uk:19-565
  per100g: { protein: 14.6, fiber: 0.7, kcal: 127 }
  rank: 4
  readyToEat: true
  portions: { cup: 240, plate: 300 }
  default: 1 cup
  en: Chicken korma | korma
  de: Hähnchen-Korma | Korma
  fr: Poulet korma | korma
  es: Pollo korma | korma
  it: Pollo korma | korma
  pt: Frango korma | korma

- source: uk:19-465
  per100g: { protein: 8.8, fiber: 2.6, kcal: 119 }
  rank: 4
  readyToEat: true
  portions: { cup: 240, plate: 300 }
  default: 1 cup
  en: Thai green curry with chicken | Thai curry | green curry
  de: Grünes Thai-Curry mit Hähnchen | Thai-Curry
  fr: Curry vert thaï au poulet | curry thaï
  es: Curry verde tailandés con pollo | curry tailandés
  it: Curry verde thai con pollo | curry thailandese
  pt: Curry verde tailandês com frango | caril verde

- source: uk:19-595
  per100g: { protein: 14.4, fiber: 1.8, kcal: 149 }
  rank: 4
  readyToEat: true
  portions: { cup: 240, plate: 300 }
  default: 1 cup
  en: Lamb curry | rogan josh
  de: Lammcurry | Rogan Josh
  fr: Curry d'agneau | rogan josh
  es: Curry de cordero | rogan josh
  it: Curry di agnello | rogan josh
  pt: Curry de cordeiro | caril de borrego | rogan josh

- source: fndds:75440600
  per100g: { protein: 1.6, fiber: 1.8, kcal: 86 }
  rank: 3
  readyToEat: true
  portions: { cup: 240, plate: 300 }
  default: 1 cup
  en: Vegetable curry | veggie curry
  de: Gemüsecurry
  fr: Curry de légumes | cari de légumes
  es: Curry de verduras
  it: Curry di verdure
  pt: Curry de legumes | caril de legumes

- source: fndds:41311030
  per100g: { protein: 3.68, fiber: 3.4, kcal: 111 }
  rank: 3
  readyToEat: true
  portions: { cup: 240, plate: 300 }
  default: 1 cup
  en: Lentil curry | dal | dhal | daal | dahl | tarka dal
  de: Linsencurry | Dal | Linsen-Dal | Dhal
  fr: Curry de lentilles | dahl | dahl de lentilles | dal | dhal
  es: Curry de lentejas | dal | dhal
  it: Curry di lenticchie | dahl | dahl di lenticchie | dhal
  pt: Curry de lentilhas | caril de lentilhas | dal | dahl

- source: fndds:41305050
  per100g: { protein: 8.6, fiber: 7.5, kcal: 145 }
  rank: 4
  readyToEat: true
  portions: { cup: 240, plate: 300 }
  default: 1 cup
  en: Dal, thick
  de: Dal, dick eingekocht
  fr: Dahl épais
  es: Dal espeso
  it: Dahl denso
  pt: Dal espesso

- source: fndds:72125310
  per100g: { protein: 5.42, fiber: 0.9, kcal: 101 }
  rank: 4
  readyToEat: true
  portions: { cup: 200, plate: 300 }
  default: 1 cup
  en: Palak paneer | saag paneer
  de: Palak Paneer
  fr: Palak paneer
  es: Palak paneer
  it: Palak paneer
  pt: Palak paneer

- source: fndds:27445110
  per100g: { protein: 8.18, fiber: 0.9, kcal: 95 }
  rank: 2
  readyToEat: true
  portions: { plate: 300, cup: 217 }
  default: 1 plate
  en: Chicken and vegetable stir-fry | stir-fry | chicken stir-fry
  de: Hähnchen-Gemüse-Pfanne | Wokpfanne mit Hähnchen | Chop Suey
  fr: Wok de poulet aux légumes | sauté de poulet | chop suey
  es: Salteado de pollo con verduras | wok de pollo | chop suey
  it: Pollo saltato con verdure | wok di pollo
  pt: Frango salteado com legumes | chop suey de frango

- source: fndds:27416400
  per100g: { protein: 10.73, fiber: 1, kcal: 102 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 162 }
  default: 1 plate
  en: Beef and vegetable stir-fry | beef stir-fry
  de: Rindfleisch-Gemüse-Pfanne | Wokpfanne mit Rind
  fr: Wok de bœuf aux légumes | bœuf sauté
  es: Salteado de ternera con verduras | salteado de res | wok de ternera
  it: Manzo saltato con verdure
  pt: Carne salteada com legumes | chop suey de vaca

- source: fndds:41812500
  per100g: { protein: 4.11, fiber: 1.2, kcal: 92 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 217 }
  default: 1 plate
  en: Tofu and vegetable stir-fry | tofu stir-fry
  de: Tofu-Gemüse-Pfanne
  fr: Wok de tofu aux légumes | sauté de tofu
  es: Salteado de tofu con verduras
  it: Tofu saltato con verdure
  pt: Tofu salteado com legumes

- source: fndds:27415110
  per100g: { protein: 10.43, fiber: 1.3, kcal: 160 }
  rank: 4
  readyToEat: true
  portions: { cup: 217, plate: 300 }
  default: 1 cup
  en: Beef and broccoli
  de: Rindfleisch mit Brokkoli
  fr: Bœuf au brocoli
  es: Ternera con brócoli | res con brócoli
  it: Manzo con broccoli
  pt: Carne com brócolis | vaca com brócolos

- source: fndds:27146100
  per100g: { protein: 10.1, fiber: 1, kcal: 250 }
  rank: 3
  readyToEat: true
  portions: { cup: 252 }
  default: 0.75 cup
  en: Sweet and sour chicken
  de: Hähnchen süß-sauer | Huhn süß-sauer
  fr: Poulet à l'aigre-douce
  es: Pollo agridulce
  it: Pollo in agrodolce
  pt: Frango agridoce

- source: fndds:27146350
  per100g: { protein: 14.46, fiber: 0.8, kcal: 262 }
  rank: 4
  readyToEat: true
  portions: { cup: 252 }
  default: 0.75 cup
  en: Orange chicken
  de: Orangenhähnchen
  fr: Poulet à l'orange
  es: Pollo a la naranja
  it: Pollo all'arancia
  pt: Frango com laranja

- source: fndds:27445150
  per100g: { protein: 12.9, fiber: 0.9, kcal: 295 }
  rank: 4
  readyToEat: true
  portions: { cup: 146 }
  default: 1 cup
  en: General Tso's chicken | General Tso
  de: Hähnchen General Tso
  fr: Poulet général Tao
  es: Pollo General Tso
  it: Pollo del generale Tso
  pt: Frango General Tso

- source: sr28:36619
  per100g: { protein: 9.76, fiber: 1.5, kcal: 129 }
  rank: 4
  readyToEat: true
  portions: { cup: 217, plate: 300 }
  default: 1 cup
  en: Kung pao chicken
  de: Kung-Pao-Hähnchen | Gong Bao
  fr: Poulet kung pao | poulet impérial
  es: Pollo kung pao
  it: Pollo kung pao
  pt: Frango xadrez | frango kung pao

# Stews and casseroles

- source: fndds:27111406
  per100g: { protein: 9.8, fiber: 3, kcal: 118 }
  rank: 2
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Chili con carne | chili | chilli con carne | beef chili with beans
  de: Chili con Carne
  fr: Chili con carne | chili
  es: Chili con carne | chile con carne
  it: Chili con carne | chili
  pt: Chili com carne | chili

- source: fndds:27141500
  per100g: { protein: 10.2, fiber: 3, kcal: 99 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Chicken chili with beans | turkey chili
  de: Chili mit Hähnchen und Bohnen
  fr: Chili au poulet et aux haricots
  es: Chili de pollo con frijoles
  it: Chili di pollo con fagioli
  pt: Chili de frango com feijão

- source: fndds:41221020
  per100g: { protein: 6.28, fiber: 6, kcal: 119 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Vegetarian chili | veggie chilli
  de: Chili sin Carne | vegetarisches Chili
  fr: Chili sin carne | chili végétarien
  es: Chili vegetariano | chili sin carne
  it: Chili vegetariano | chili di fagioli
  pt: Chili vegetariano | chili de feijão

- source: fndds:27311410
  per100g: { protein: 8.76, fiber: 1.3, kcal: 107 }
  rank: 2
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Beef stew with vegetables | stew | beef stew | beef casserole
  de: Rindfleischeintopf | Eintopf | Pichelsteiner
  fr: Ragoût de bœuf aux légumes | ragoût | mijoté de bœuf
  es: Estofado de ternera | estofado | guiso de carne | carne guisada | guisado de res
  it: Spezzatino con patate | spezzatino | stufato di manzo
  pt: Ensopado de carne | ensopado | jardineira | carne de panela com batata | carne guisada

- source: fndds:27341520
  per100g: { protein: 9.24, fiber: 1.3, kcal: 84 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Chicken stew | chicken casserole
  de: Hühnereintopf | Hähncheneintopf
  fr: Ragoût de poulet | mijoté de poulet
  es: Pollo guisado | estofado de pollo | guiso de pollo
  it: Spezzatino di pollo | pollo in umido
  pt: Frango ensopado | frango guisado | frango estufado

- source: fndds:27330210
  per100g: { protein: 8.19, fiber: 1.3, kcal: 117 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Lamb stew | Irish stew
  de: Lammeintopf | Irish Stew
  fr: Navarin d'agneau | ragoût d'agneau
  es: Estofado de cordero | caldereta de cordero
  it: Spezzatino di agnello
  pt: Ensopado de cordeiro | ensopado de borrego

- source: fndds:27151070
  per100g: { protein: 7.63, fiber: 0.5, kcal: 46 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Fish stew
  de: Fischeintopf
  fr: Ragoût de poisson | marmite de poisson
  es: Guiso de pescado | caldereta de pescado | suquet
  it: Pesce in umido
  pt: Ensopado de peixe | caldeirada | peixada | moqueca de peixe

- source: uk:19-471
  per100g: { protein: 13.8, fiber: 0.4, kcal: 140 }
  rank: 3
  readyToEat: true
  portions: { serving: 200, cup: 244 }
  default: 1 serving
  en: Beef bourguignon | beef burgundy
  de: Bœuf bourguignon | Rinderragout in Rotwein
  fr: Bœuf bourguignon | bourguignon | daube de bœuf
  es: Ternera al vino tinto | boeuf bourguignon
  it: Manzo alla borgognona | spezzatino al vino rosso
  pt: Boeuf bourguignon | carne ao vinho tinto

- source: fineli:34448
  per100g: { protein: 10.4, fiber: 0.5, kcal: 71 }
  rank: 3
  readyToEat: true
  portions: { serving: 200, plate: 300, cup: 237 }
  default: 1 serving
  en: Beef goulash | goulash
  de: Rindergulasch | Gulasch | Rindsgulasch
  fr: Goulasch de bœuf | goulasch
  es: Gulash de ternera | gulash
  it: Gulasch di manzo | gulasch
  pt: Goulash de carne | goulash

- source: uk:19-551
  per100g: { protein: 15.3, fiber: 0.6, kcal: 171 }
  rank: 3
  readyToEat: true
  portions: { serving: 200, cup: 244 }
  default: 1 serving
  en: Beef stroganoff | stroganoff
  de: Bœuf Stroganoff | Stroganoff | Rindergeschnetzeltes in Rahm
  fr: Bœuf Stroganoff | stroganoff
  es: Ternera Stroganoff | strogonoff
  it: Manzo alla Stroganoff | stroganoff
  pt: Estrogonofe de carne | estrogonofe | strogonoff

- source: fineli:32154
  per100g: { protein: 8.8, fiber: 0.7, kcal: 79 }
  rank: 3
  readyToEat: true
  portions: { serving: 200 }
  default: 1 serving
  en: Chicken stroganoff
  de: Hähnchen Stroganoff
  fr: Poulet Stroganoff
  es: Pollo Stroganoff | strogonoff de pollo
  it: Pollo alla Stroganoff
  pt: Estrogonofe de frango | strogonoff de frango

- source: uk:19-564
  per100g: { protein: 17, fiber: 0.1, kcal: 168 }
  rank: 3
  readyToEat: true
  portions: { serving: 200, cup: 241 }
  default: 1 serving
  en: Chicken in cream sauce | chicken fricassee | creamy chicken
  de: Hähnchen in Rahmsoße | Hühnerfrikassee | Geschnetzeltes | Hähnchengeschnetzeltes | Frikassee | Hähnchen in Sahnesoße
  fr: Poulet à la crème | fricassée de poulet | blanquette de poulet
  es: Pollo en salsa blanca | pollo a la crema
  it: Pollo in salsa bianca | pollo alla panna
  pt: Frango ao molho branco | fricassê de frango | frango com natas

- source: ciqual:25001
  per100g: { protein: 15.4, fiber: 0.8, kcal: 113 }
  rank: 4
  readyToEat: true
  portions: { serving: 200, plate: 300 }
  default: 1 serving
  en: Veal blanquette | veal stew in white sauce
  de: Kalbsfrikassee | Kalbsblankett
  fr: Blanquette de veau | blanquette
  es: Blanqueta de ternera
  it: Blanquette di vitello
  pt: Blanquette de vitela

- source: ciqual:25121
  per100g: { protein: 13, fiber: 1, kcal: 133 }
  rank: 4
  readyToEat: true
  portions: { serving: 200, plate: 300 }
  default: 1 serving
  en: Coq au vin | chicken in red wine
  de: Coq au Vin | Hähnchen in Rotwein
  fr: Coq au vin
  es: Pollo al vino tinto | coq au vin
  it: Pollo al vino rosso | coq au vin
  pt: Frango ao vinho tinto | coq au vin

- source: fndds:27141000
  per100g: { protein: 13.19, fiber: 1.1, kcal: 174 }
  rank: 4
  readyToEat: true
  portions: { cup: 244, plate: 300 }
  default: 1 cup
  en: Chicken cacciatore
  de: Hähnchen Cacciatore
  fr: Poulet cacciatore
  es: Pollo a la cazadora
  it: Pollo alla cacciatora
  pt: Frango à caçadora

- source: ciqual:25190
  per100g: { protein: 9.3, fiber: 1.3, kcal: 107 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, serving: 200 }
  default: 1 plate
  en: Basque chicken
  de: Hähnchen auf baskische Art
  fr: Poulet basquaise
  es: Pollo a la vasca
  it: Pollo alla basca
  pt: Frango à basca

- source: ciqual:25013
  per100g: { protein: 10.9, fiber: 1.5, kcal: 77.5 }
  rank: 4
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Pot-au-feu | boiled beef with vegetables
  de: Suppenfleisch mit Gemüse | Pot-au-feu | Siedfleisch mit Gemüse
  fr: Pot-au-feu | bouilli
  es: Carne cocida con verduras | puchero | pot-au-feu
  it: Bollito con verdure | bollito
  pt: Cozido de carne com legumes

- source: ciqual:25071
  per100g: { protein: 7.28, fiber: 2.1, kcal: 115 }
  rank: 4
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Sausage and cabbage stew
  de: Kohleintopf mit Wurst | Kohleintopf
  fr: Potée auvergnate | potée | potée au chou
  es: Pote de col con embutido
  it: Stufato di verza e salsiccia | verzata
  pt: Cozido de repolho com linguiça | cozido de couve com enchidos

- source: ciqual:25164
  per100g: { protein: 12.5, fiber: 0.6, kcal: 102 }
  rank: 5
  readyToEat: true
  portions: { serving: 200, plate: 300 }
  default: 1 serving
  en: Osso buco
  de: Ossobuco | geschmorte Kalbshaxe
  fr: Osso buco
  es: Osobuco guisado | ossobuco
  it: Ossobuco alla milanese | ossobuco
  pt: Ossobuco

- source: ciqual:25002
  per100g: { protein: 8.06, fiber: 3.55, kcal: 129 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 260 }
  default: 1 plate
  en: Cassoulet
  de: Cassoulet
  fr: Cassoulet
  es: Cassoulet
  it: Cassoulet
  pt: Cassoulet

- source: ciqual:25098
  per100g: { protein: 8.3, fiber: 4, kcal: 132 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 260 }
  default: 1 plate
  en: White bean and pork stew | sausage and bean casserole
  de: Weiße-Bohnen-Eintopf mit Schwein
  fr: Cassoulet au porc
  es: Alubias guisadas con cerdo | judías con chorizo | guiso de porotos | fabada | alubias con chorizo
  it: Fagioli in umido con maiale | fagioli con le cotiche | fagioli e salsiccia
  pt: Feijoada de feijão-branco | feijoada branca

- source: fndds:41208100
  per100g: { protein: 10.7, fiber: 7.1, kcal: 184 }
  rank: 3
  readyToEat: true
  portions: { cup: 260, plate: 300 }
  default: 1 cup
  en: Beans stewed with meat | feijoada
  de: Bohnen mit Fleisch, geschmort
  fr: Haricots mijotés à la viande
  es: Frijoles con carne | frijoles charros | frijol con puerco
  it: Fagioli stufati con carne
  pt: Feijão com carne | feijão com linguiça | feijão gordo | feijoada

- source: ciqual:25010
  per100g: { protein: 8.24, fiber: 2.83, kcal: 118 }
  rank: 3
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Lentils with salt pork | lentil and pork stew
  de: Linsen mit Speck
  fr: Petit salé aux lentilles | petit salé | saucisses lentilles
  es: Lentejas con panceta | lentejas con tocino
  it: Lenticchie con pancetta
  pt: Lentilhas com carne de porco

- source: ciqual:25003
  per100g: { protein: 5.06, fiber: 2.71, kcal: 109 }
  rank: 4
  readyToEat: true
  portions: { plate: 350 }
  default: 1 plate
  en: Sauerkraut with sausage and pork | choucroute garnie
  de: Sauerkraut mit Wurst und Fleisch | Schlachtplatte
  fr: Choucroute garnie
  es: Chucrut con salchichas y cerdo
  it: Crauti con würstel e maiale
  pt: Chucrute com salsicha e porco

- source: ciqual:25127
  per100g: { protein: 7.69, fiber: 2.1, kcal: 132 }
  rank: 3
  readyToEat: true
  portions: { plate: 350 }
  default: 1 plate
  en: Couscous with meat and vegetables | couscous royal
  de: Couscous mit Fleisch und Gemüse
  fr: Couscous royal | couscous à la viande | couscous merguez
  es: Cuscús con carne y verduras
  it: Cous cous con carne e verdure
  pt: Cuscuz marroquino com carne

- source: ciqual:25150
  per100g: { protein: 4.32, fiber: 2.24, kcal: 108 }
  rank: 4
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Couscous with vegetables
  de: Couscous mit Gemüse
  fr: Couscous aux légumes
  es: Cuscús con verduras
  it: Cous cous di verdure
  pt: Cuscuz marroquino com legumes

- source: ciqual:25204
  per100g: { protein: 7.54, fiber: 3, kcal: 127 }
  rank: 4
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Chicken tagine | tagine
  de: Hähnchen-Tajine | Tajine
  fr: Tajine de poulet | tajine
  es: Tajín de pollo | tajine
  it: Tajine di pollo | tajine
  pt: Tajine de frango | tajine

- source: fndds:27141050
  per100g: { protein: 11.98, fiber: 0.4, kcal: 120 }
  rank: 4
  readyToEat: true
  portions: { cup: 244, plate: 300 }
  default: 1 cup
  en: Mexican chicken in tomato sauce | chicken tinga
  de: Mexikanisches Hähnchen in Tomatensoße
  fr: Poulet à la mexicaine
  es: Pollo entomatado | tinga de pollo | pollo en salsa roja
  it: Pollo alla messicana
  pt: Frango ao molho mexicano

- source: fndds:27146160
  per100g: { protein: 18.97, fiber: 0.3, kcal: 137 }
  rank: 4
  readyToEat: true
  portions: { cup: 244, plate: 300 }
  default: 1 cup
  en: Chicken mole
  de: Hähnchen mit Mole
  fr: Poulet au mole
  es: Pollo con mole
  it: Pollo al mole
  pt: Frango com mole

- source: fndds:27211550
  per100g: { protein: 10.42, fiber: 0.8, kcal: 137 }
  rank: 4
  readyToEat: true
  portions: { cup: 222 }
  default: 1 cup
  en: Picadillo with potatoes | picadillo
  de: Hackfleisch-Kartoffel-Pfanne | Picadillo
  fr: Picadillo aux pommes de terre
  es: Picadillo con papas | picadillo | picadillo de res
  it: Picadillo con patate
  pt: Carne moída com batata

# Meat and fish dishes

- source: uk:19-613
  per100g: { protein: 10, fiber: 0.9, kcal: 123 }
  rank: 3
  readyToEat: true
  portions: { piece: 43, cup: 235 }
  default: 5 piece
  en: Meatballs in tomato sauce
  de: Hackbällchen in Tomatensoße | Fleischbällchen in Tomatensauce
  fr: Boulettes à la sauce tomate
  es: Albóndigas en salsa de tomate
  it: Polpette al sugo
  pt: Almôndegas ao molho de tomate

- source: fndds:27113300
  per100g: { protein: 12.48, fiber: 0.2, kcal: 170 }
  rank: 4
  readyToEat: true
  portions: { piece: 45, cup: 246 }
  default: 4 piece
  en: Meatballs in cream sauce | Swedish meatballs
  de: Fleischbällchen in Rahmsoße | Köttbullar
  fr: Boulettes à la suédoise
  es: Albóndigas suecas
  it: Polpette svedesi
  pt: Almôndegas suecas

- source: fndds:27214100
  per100g: { protein: 17.48, fiber: 0.4, kcal: 199 }
  rank: 3
  readyToEat: true
  portions: { slice: 108, thinSlice: 86, thickSlice: 144 }
  default: 1 slice
  en: Meatloaf
  de: Hackbraten | falscher Hase | faschierter Braten
  fr: Pain de viande
  es: Rollo de carne picada | pan de carne | albondigón
  it: Polpettone
  pt: Bolo de carne | rolo de carne | rocambole de carne

- source: fndds:27146300
  per100g: { protein: 16.25, fiber: 0.8, kcal: 174 }
  rank: 4
  readyToEat: true
  portions: { piece: 182, cup: 209 }
  default: 1 piece
  en: Chicken parmesan | chicken parm | chicken parmigiana
  de: Hähnchen Parmigiana | überbackenes Hähnchenschnitzel
  fr: Poulet parmigiana
  es: Pollo a la parmesana | milanesa de pollo napolitana
  it: Pollo alla parmigiana
  pt: Frango à parmegiana | parmegiana

- source: fndds:27440130
  per100g: { protein: 13.04, fiber: 0.8, kcal: 104 }
  rank: 4
  readyToEat: true
  portions: { piece: 202, cup: 154 }
  default: 1 piece
  en: Chicken and vegetable skewer | chicken kebab | chicken kabob | chicken shish
  de: Hähnchenspieß mit Gemüse | Hähnchenspieß
  fr: Brochette de poulet aux légumes
  es: Brocheta de pollo con verduras | pincho de pollo
  it: Spiedino di pollo e verdure
  pt: Espetinho de frango com legumes | espetada de frango

- source: fndds:27410250
  per100g: { protein: 14.8, fiber: 0.8, kcal: 122 }
  rank: 4
  readyToEat: true
  portions: { piece: 202, cup: 154 }
  default: 1 piece
  en: Beef and vegetable skewer | shish kebab | beef kabob
  de: Rindfleischspieß mit Gemüse | Fleischspieß | Schaschlik
  fr: Brochette de bœuf aux légumes | brochette
  es: Brocheta de ternera con verduras | brocheta
  it: Spiedino di manzo e verdure | spiedino
  pt: Espetinho de carne com legumes | espetada de vaca

- source: swiss:1650
  per100g: { protein: 23.2, fiber: 0.6, kcal: 241 }
  rank: 3
  readyToEat: true
  portions: { piece: 229 }
  default: 1 piece
  en: Pork cordon bleu
  de: Cordon bleu vom Schwein | Cordon bleu
  fr: Cordon bleu de porc
  es: Cordon bleu de cerdo
  it: Cordon bleu di maiale
  pt: Cordon bleu de porco

- source: ciqual:25089
  per100g: { protein: 14, fiber: 0.78, kcal: 226 }
  rank: 3
  readyToEat: true
  portions: { piece: 100 }
  default: 1 piece
  en: Cordon bleu, packaged | cordon bleu
  de: Cordon bleu, Fertigprodukt
  fr: Cordon bleu, préemballé | cordon bleu
  es: Cordon bleu, envasado | cordon bleu
  it: Cordon bleu, confezionato | cordon bleu
  pt: Cordon bleu, embalado | cordon bleu

- source: swiss:1680
  per100g: { protein: 17.9, fiber: 0.2, kcal: 172 }
  rank: 5
  readyToEat: true
  portions: { serving: 150 }
  default: 1 serving
  en: Vitello tonnato | veal with tuna sauce
  de: Vitello tonnato
  fr: Vitello tonnato
  es: Vitel toné | vitello tonnato
  it: Vitello tonnato
  pt: Vitello tonnato

- source: swiss:14280
  per100g: { protein: 16.1, fiber: 0.6, kcal: 125 }
  rank: 4
  readyToEat: false
  portions: { serving: 150 }
  default: 1 serving
  en: Steak tartare | beef tartare
  de: Rindertatar | Tatar | Beef Tatar
  fr: Steak tartare | tartare de bœuf | filet américain
  es: Steak tartar | tartar de ternera
  it: Tartare di manzo | tartare | battuta di manzo
  pt: Steak tartare | bife tártaro

- source: ciqual:25538
  per100g: { protein: 15.2, fiber: 0.36, kcal: 271 }
  rank: 4
  readyToEat: false
  portions: { serving: 100 }
  default: 1 serving
  en: Beef carpaccio | carpaccio
  de: Rindercarpaccio | Carpaccio
  fr: Carpaccio de bœuf | carpaccio
  es: Carpaccio de ternera | carpaccio
  it: Carpaccio di manzo | carpaccio
  pt: Carpaccio de carne | carpaccio

- source: swiss:1687
  per100g: { protein: 28.8, fiber: 0, kcal: 216 }
  rank: 5
  readyToEat: true
  portions: { serving: 150 }
  default: 1 serving
  en: Saltimbocca
  de: Saltimbocca
  fr: Saltimbocca
  es: Saltimbocca
  it: Saltimbocca alla romana | saltimbocca
  pt: Saltimbocca

- source: fndds:27135020
  per100g: { protein: 18.71, fiber: 0.4, kcal: 241 }
  rank: 4
  readyToEat: true
  portions: { slice: 96 }
  default: 1 slice
  en: Veal scallopini
  de: Kalbsschnitzelchen in Soße | Scaloppine
  fr: Escalopines de veau en sauce
  es: Escalopines de ternera en salsa
  it: Scaloppine di vitello | scaloppine | scaloppine al limone
  pt: Escalopes de vitela ao molho

- source: ciqual:25213
  per100g: { protein: 22, fiber: 0.9, kcal: 276 }
  rank: 4
  readyToEat: true
  portions: { serving: 120 }
  default: 1 serving
  en: Veal paupiette, roasted | veal olive
  de: Kalbsroulade, gebraten | Kalbsvogel
  fr: Paupiette de veau, rôtie | paupiette
  es: Rollito de ternera relleno, asado
  it: Involtino di vitello, arrosto
  pt: Rolinho de vitela recheado, assado

- source: ciqual:25009
  per100g: { protein: 5.99, fiber: 1.43, kcal: 138 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 200 }
  default: 1 plate
  en: Shepherd's pie | cottage pie
  de: Kartoffel-Hackfleisch-Auflauf | Shepherd's Pie
  fr: Hachis parmentier | parmentier | pâté chinois
  es: Pastel de carne y patata | pastel de papa
  it: Pasticcio di carne e patate | shepherd's pie
  pt: Escondidinho de carne | escondidinho | empadão de carne

- source: uk:16-458
  per100g: { protein: 11.3, fiber: 0.7, kcal: 235 }
  rank: 4
  readyToEat: true
  portions: { piece: 85 }
  default: 2 piece
  en: Cod fishcake | fishcake | fish cake
  de: Fischfrikadelle
  fr: Croquette de cabillaud | galette de poisson
  es: Croqueta de bacalao | tortita de pescado
  it: Polpetta di merluzzo | polpetta di pesce
  pt: Bolinho de peixe | bolinho de bacalhau fresco

- source: uk:16-460
  per100g: { protein: 8.6, fiber: 1, kcal: 101 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 200 }
  default: 1 plate
  en: Fish pie | fisherman's pie
  de: Fischauflauf mit Kartoffelpüree | Fischauflauf
  fr: Parmentier de poisson
  es: Pastel de pescado y patata
  it: Pasticcio di pesce e patate
  pt: Escondidinho de peixe | empadão de peixe

- source: ciqual:25086
  per100g: { protein: 14.8, fiber: 1, kcal: 176 }
  rank: 4
  readyToEat: true
  portions: { serving: 200 }
  default: 1 serving
  en: Fish bordelaise
  de: Schlemmerfilet à la Bordelaise | Schlemmerfilet
  fr: Poisson à la bordelaise
  es: Pescado a la bordelesa
  it: Pesce gratinato alla bordolese
  pt: Peixe à bordalesa

- source: ciqual:25154
  per100g: { protein: 6.39, fiber: 1.1, kcal: 117 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 200 }
  default: 1 plate
  en: Cod brandade | brandade
  de: Brandade | Stockfischpüree
  fr: Brandade de morue | brandade
  es: Brandada de bacalao | brandada
  it: Brandade di baccalà
  pt: Brandade de bacalhau | empadão de bacalhau

- source: fndds:27351040
  per100g: { protein: 9.2, fiber: 1.9, kcal: 190 }
  rank: 4
  readyToEat: true
  portions: { plate: 300, cup: 175 }
  default: 1 plate
  en: Salt cod stewed with tomato
  de: Stockfisch in Tomatensoße
  fr: Morue à la biscaïenne
  es: Bacalao a la vizcaína | bacalao con tomate
  it: Baccalà in umido | baccalà al pomodoro
  pt: Bacalhau guisado com tomate

- source: fndds:27151030
  per100g: { protein: 10.53, fiber: 0.5, kcal: 63 }
  rank: 3
  readyToEat: true
  portions: { cup: 250 }
  default: 1 cup
  en: Ceviche
  de: Ceviche
  fr: Ceviche
  es: Ceviche | cebiche | ceviche de pescado
  it: Ceviche
  pt: Ceviche

# Vegetable, cheese and side dishes

- source: ciqual:25018
  per100g: { protein: 1.22, fiber: 2.03, kcal: 57.1 }
  rank: 3
  readyToEat: true
  portions: { cup: 215, plate: 300 }
  default: 1 cup
  en: Ratatouille
  de: Ratatouille
  fr: Ratatouille
  es: Pisto | ratatouille | samfaina
  it: Ratatouille | ratatuia
  pt: Ratatouille

- source: fndds:75412060
  per100g: { protein: 7.02, fiber: 1.9, kcal: 155 }
  rank: 3
  readyToEat: true
  portions: { plate: 300, cup: 198 }
  default: 1 plate
  en: Eggplant parmesan | aubergine parmigiana | eggplant parm
  de: Auberginenauflauf | Parmigiana
  fr: Aubergines à la parmigiana | parmigiana
  es: Berenjenas a la parmesana
  it: Parmigiana di melanzane | parmigiana
  pt: Berinjela à parmegiana | beringela à parmegiana

- source: uk:19-507
  per100g: { protein: 8.3, fiber: 1.9, kcal: 140 }
  rank: 4
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Moussaka
  de: Moussaka
  fr: Moussaka
  es: Musaka | moussaka
  it: Moussaka
  pt: Moussaka | mussacá

- source: fndds:58162110
  per100g: { protein: 7.83, fiber: 0.7, kcal: 178 }
  rank: 3
  readyToEat: true
  portions: { piece: 298, half: 149 }
  default: 1 piece
  en: Stuffed pepper with meat and rice | stuffed pepper
  de: Gefüllte Paprika | gefüllte Peperoni
  fr: Poivron farci
  es: Pimiento relleno | morrón relleno
  it: Peperone ripieno
  pt: Pimentão recheado | pimento recheado

- source: ciqual:25103
  per100g: { protein: 6, fiber: 2.1, kcal: 127 }
  rank: 4
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Stuffed tomatoes
  de: Gefüllte Tomaten
  fr: Tomates farcies
  es: Tomates rellenos de carne
  it: Pomodori ripieni di carne
  pt: Tomates recheados

- source: fndds:27315250
  per100g: { protein: 8.3, fiber: 1.3, kcal: 114 }
  rank: 4
  readyToEat: true
  portions: { piece: 103 }
  default: 2 piece
  en: Cabbage roll | stuffed cabbage
  de: Kohlroulade | Krautwickel | Krautroulade
  fr: Chou farci | cigare au chou
  es: Rollito de col relleno | niño envuelto de repollo
  it: Involtino di verza
  pt: Charuto de repolho | rolinho de couve

- source: fndds:58161510
  per100g: { protein: 2.28, fiber: 3.1, kcal: 168 }
  rank: 5
  readyToEat: true
  portions: { piece: 56 }
  default: 2 piece
  en: Stuffed grape leaves | dolmas | dolmades | stuffed vine leaves
  de: Gefüllte Weinblätter | Dolma
  fr: Feuilles de vigne farcies | dolmas
  es: Hojas de parra rellenas | dolmas
  it: Foglie di vite ripiene | dolmades
  pt: Charuto de folha de uva | dolmas

- source: uk:15-711
  per100g: { protein: 5.3, fiber: 1.3, kcal: 102 }
  rank: 4
  readyToEat: true
  portions: { serving: 200 }
  default: 1 serving
  en: Cauliflower cheese | cauliflower gratin
  de: Blumenkohlauflauf | Karfiolauflauf | Blumenkohlgratin
  fr: Gratin de chou-fleur
  es: Coliflor gratinada
  it: Cavolfiore gratinato
  pt: Couve-flor gratinada

- source: ciqual:25238
  per100g: { protein: 3.15, fiber: 1.7, kcal: 107 }
  rank: 4
  readyToEat: true
  portions: { serving: 200, plate: 300 }
  default: 1 serving
  en: Vegetable gratin | vegetable bake
  de: Gemüseauflauf | Gemüsegratin | Auflauf
  fr: Gratin de légumes | gratin de courgettes
  es: Verduras gratinadas
  it: Verdure gratinate
  pt: Legumes gratinados

- source: ciqual:25073
  per100g: { protein: 7.44, fiber: 1.5, kcal: 109 }
  rank: 4
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Endive and ham gratin
  de: Chicorée-Schinken-Auflauf
  fr: Endives au jambon | chicons au gratin
  es: Endibias con jamón gratinadas
  it: Indivia gratinata al prosciutto
  pt: Endívias gratinadas com presunto

- source: ciqual:25137
  per100g: { protein: 6, fiber: 0.8, kcal: 161 }
  rank: 4
  readyToEat: true
  portions: { plate: 300 }
  default: 1 plate
  en: Tartiflette
  de: Tartiflette
  fr: Tartiflette
  es: Tartiflette
  it: Tartiflette
  pt: Tartiflette

- source: sr28:18082
  per100g: { protein: 2.73, fiber: 0.8, kcal: 195 }
  rank: 4
  readyToEat: true
  portions: { cup: 200 }
  default: 0.5 cup
  en: Bread stuffing | stuffing
  de: Brotfüllung
  fr: Farce au pain
  es: Relleno de pan
  it: Ripieno di pane
  pt: Recheio de pão

- source: swiss:1475
  per100g: { protein: 16.7, fiber: 0, kcal: 291 }
  rank: 4
  readyToEat: true
  portions: { serving: 200 }
  default: 1 serving
  en: Cheese fondue | fondue
  de: Käsefondue | Fondue
  fr: Fondue au fromage | fondue | fondue savoyarde | fondue moitié-moitié
  es: Fondue de queso | fondue
  it: Fonduta di formaggio | fonduta
  pt: Fondue de queijo | fondue

# Savory pies

- source: ciqual:25405
  per100g: { protein: 8.39, fiber: 1.39, kcal: 269 }
  rank: 3
  readyToEat: true
  portions: { slice: 192, small: 113 }
  default: 1 slice
  en: Quiche Lorraine | quiche | bacon quiche
  de: Quiche Lorraine | Quiche | Speckkuchen
  fr: Quiche lorraine | quiche
  es: Quiche lorraine | quiche
  it: Quiche lorraine | quiche
  pt: Quiche lorraine | quiche

- source: ciqual:25417
  per100g: { protein: 5, fiber: 1.7, kcal: 216 }
  rank: 3
  readyToEat: true
  portions: { slice: 192, small: 113 }
  default: 1 slice
  en: Vegetable tart | vegetable quiche
  de: Gemüsequiche | Gemüsekuchen | Gemüsewähe
  fr: Tarte aux légumes | tarte salée | quiche aux légumes
  es: Tarta de verduras | quiche de verduras
  it: Torta salata di verdure | torta salata | torta rustica
  pt: Torta de legumes | quiche de legumes | torta salgada

- source: ciqual:25553
  per100g: { protein: 5.29, fiber: 2.12, kcal: 229 }
  rank: 4
  readyToEat: true
  portions: { slice: 192, small: 113 }
  default: 1 slice
  en: Leek tart | leek quiche
  de: Lauchquiche | Lauchkuchen
  fr: Tarte aux poireaux | quiche aux poireaux
  es: Quiche de puerros | tarta de puerros
  it: Torta salata ai porri
  pt: Quiche de alho-poró | quiche de alho-francês

- source: swiss:1615
  per100g: { protein: 4.8, fiber: 1.6, kcal: 186 }
  rank: 4
  readyToEat: true
  portions: { slice: 192, small: 113 }
  default: 1 slice
  en: Onion tart
  de: Zwiebelkuchen | Zwiebelwähe
  fr: Tarte à l'oignon
  es: Tarta de cebolla
  it: Torta salata di cipolle
  pt: Torta de cebola | tarte de cebola

- source: fndds:27347100
  per100g: { protein: 9.24, fiber: 2, kcal: 255 }
  rank: 3
  readyToEat: true
  portions: { slice: 210, small: 250, cup: 200 }
  default: 1 slice
  en: Chicken pot pie | chicken pie | pot pie
  de: Hähnchenpastete
  fr: Tourte au poulet | pâté au poulet
  es: Pastel de pollo | tarta de pollo
  it: Torta salata di pollo
  pt: Empadão de frango | torta de frango | empada de galinha

- source: fndds:27317010
  per100g: { protein: 8.92, fiber: 2, kcal: 271 }
  rank: 4
  readyToEat: true
  portions: { slice: 210, small: 250, cup: 200 }
  default: 1 slice
  en: Beef pie | meat pie | steak pie | beef pot pie
  de: Rindfleischpastete
  fr: Tourte à la viande | tourtière
  es: Pastel de carne con masa
  it: Torta salata di carne
  pt: Torta de carne | empada de carne

- source: uk:19-468
  per100g: { protein: 8.4, fiber: 3.4, kcal: 352 }
  rank: 3
  readyToEat: true
  portions: { piece: 85, small: 20 }
  default: 1 piece
  en: Sausage roll
  de: Würstchen im Blätterteig | Würstchen im Schlafrock | Wurstweggen
  fr: Friand à la saucisse | friand
  es: Hojaldre de salchicha
  it: Rustico alla salsiccia
  pt: Folhado de salsicha

- source: uk:19-635
  per100g: { protein: 12, fiber: 2.4, kcal: 285 }
  rank: 5
  readyToEat: true
  portions: { serving: 200 }
  default: 1 serving
  en: Toad in the hole
  de: Toad in the Hole
  fr: Toad in the hole
  es: Toad in the hole
  it: Toad in the hole
  pt: Toad in the hole

- source: uk:19-466
  per100g: { protein: 7, fiber: 2.9, kcal: 278 }
  rank: 5
  readyToEat: true
  portions: { piece: 150, small: 90 }
  default: 1 piece
  en: Cornish pasty | pasty
  de: Cornish Pasty
  fr: Chausson à la viande de Cornouailles
  es: Empanada de Cornualles
  it: Fagottino di carne della Cornovaglia
  pt: Pastel da Cornualha

- source: ciqual:25410
  per100g: { protein: 9.83, fiber: 1.77, kcal: 179 }
  rank: 4
  readyToEat: true
  portions: { piece: 155 }
  default: 1 piece
  en: Ham and cheese crepe | savory crepe
  de: Crêpe mit Schinken und Käse | herzhafter Pfannkuchen
  fr: Crêpe jambon-fromage | galette jambon-fromage | crêpe salée
  es: Crepe de jamón y queso | crepa salada
  it: Crespella prosciutto e formaggio | crespelle
  pt: Crepe de presunto e queijo | crepe misto

- source: ciqual:25562
  per100g: { protein: 15.3, fiber: 4.5, kcal: 219 }
  rank: 4
  readyToEat: true
  portions: { piece: 155 }
  default: 1 piece
  en: Buckwheat crepe with egg, ham and cheese
  de: Galette mit Ei, Schinken und Käse
  fr: Galette complète | galette œuf-jambon-fromage
  es: Galette de huevo, jamón y queso
  it: Galette con uovo, prosciutto e formaggio
  pt: Galette de ovo, presunto e queijo

# Latin American dishes

- source: fndds:58102830
  per100g: { protein: 10.03, fiber: 2.3, kcal: 178 }
  rank: 3
  readyToEat: true
  portions: { piece: 150 }
  default: 2 piece
  en: Chicken enchilada | enchilada
  de: Enchilada mit Hähnchen | Enchilada
  fr: Enchilada au poulet | enchilada
  es: Enchilada de pollo | enchilada | enchiladas verdes | enchiladas rojas
  it: Enchilada di pollo | enchilada
  pt: Enchilada de frango | enchilada

- source: sr28:36412
  per100g: { protein: 7.35, fiber: 2.4, kcal: 174 }
  rank: 3
  readyToEat: true
  portions: { piece: 142 }
  default: 1 piece
  en: Pork tamale | tamale
  de: Tamale mit Schweinefleisch | Tamale
  fr: Tamal au porc | tamal
  es: Tamal de cerdo | tamal | tamal de puerco
  it: Tamal di maiale | tamal
  pt: Tamal de porco | tamal

- source: fndds:58100360
  per100g: { protein: 10.63, fiber: 2.1, kcal: 195 }
  rank: 4
  readyToEat: true
  portions: { cup: 170, plate: 300 }
  default: 1 cup
  en: Chilaquiles
  de: Chilaquiles
  fr: Chilaquiles
  es: Chilaquiles | chilaquiles verdes | chilaquiles rojos
  it: Chilaquiles
  pt: Chilaquiles

- source: fndds:75410500
  per100g: { protein: 7.84, fiber: 0.7, kcal: 228 }
  rank: 4
  readyToEat: true
  portions: { piece: 143 }
  default: 1 piece
  en: Chile relleno
  de: Chile relleno | gefüllte Chilischote
  fr: Piment farci au fromage | chile relleno
  es: Chile relleno de queso | chile relleno
  it: Chile relleno
  pt: Chile relleno | pimenta recheada

- source: sr28:36409
  per100g: { protein: 11.72, fiber: 2.9, kcal: 256 }
  rank: 5
  readyToEat: true
  portions: { piece: 117 }
  default: 2 piece
  en: Cheese pupusa | pupusa
  de: Pupusa mit Käse | Pupusa
  fr: Pupusa au fromage | pupusa
  es: Pupusa de queso | pupusa
  it: Pupusa al formaggio | pupusa
  pt: Pupusa de queijo | pupusa

- source: fndds:58104130
  per100g: { protein: 10.73, fiber: 1.4, kcal: 265 }
  rank: 4
  readyToEat: true
  portions: { plate: 250, cup: 135 }
  default: 1 plate
  en: Nachos with meat and cheese | nachos | loaded nachos
  de: Überbackene Nachos mit Fleisch
  fr: Nachos gratinés à la viande
  es: Nachos con carne y queso
  it: Nachos con carne e formaggio
  pt: Nachos com carne e queijo

- source: fndds:58102780
  per100g: { protein: 13.03, fiber: 1, kcal: 145 }
  rank: 3
  readyToEat: true
  portions: { bowl: 315 }
  default: 1 bowl
  en: Chicken burrito bowl | burrito bowl | Chipotle bowl
  de: Burrito-Bowl mit Hähnchen
  fr: Burrito bowl au poulet
  es: Bol de burrito con pollo | burrito bowl
  it: Burrito bowl con pollo
  pt: Burrito bowl de frango

- source: sr28:36403
  per100g: { protein: 11.31, fiber: 2, kcal: 335 }
  rank: 3
  readyToEat: true
  portions: { piece: 89 }
  default: 2 piece
  en: Beef empanada | empanada
  de: Empanada mit Rindfleisch | Empanada
  fr: Empanada au bœuf | empanada
  es: Empanada de carne | empanada | empanadilla
  it: Empanada di carne | empanada
  pt: Pastel de carne | pastel | empanada de carne

- source: fndds:58116125
  per100g: { protein: 12.57, fiber: 1.6, kcal: 309 }
  rank: 4
  readyToEat: true
  portions: { piece: 89, small: 35, large: 130 }
  default: 2 piece
  en: Chicken empanada
  de: Empanada mit Hähnchen
  fr: Empanada au poulet
  es: Empanada de pollo
  it: Empanada di pollo
  pt: Pastel de frango | empanada de frango

# Dumplings, batters and fritters

- source: fndds:58112510
  per100g: { protein: 6.9, fiber: 1.2, kcal: 113 }
  rank: 3
  readyToEat: true
  portions: { piece: 25 }
  default: 6 piece
  en: Dumplings, steamed | dumplings | dim sum | wontons
  de: Teigtaschen, gedämpft | Dumplings | Dim Sum | Wan Tan
  fr: Raviolis chinois à la vapeur | dim sum | dumplings
  es: Empanadillas chinas al vapor | dumplings | dim sum
  it: Ravioli cinesi al vapore | dim sum
  pt: Dumplings no vapor | dumplings | dim sum

- source: fndds:58111110
  per100g: { protein: 8.76, fiber: 1.5, kcal: 192 }
  rank: 3
  readyToEat: true
  portions: { piece: 25 }
  default: 6 piece
  en: Pot stickers | gyoza | fried dumplings
  de: Gyoza, gebraten | Gyoza | gebratene Teigtaschen
  fr: Gyozas grillés | gyoza | raviolis japonais
  es: Gyozas a la plancha | gyoza | wantán frito
  it: Ravioli cinesi alla piastra | gyoza
  pt: Guioza frito | guioza | gyoza

- source: swiss:14061
  per100g: { protein: 6.5, fiber: 2.5, kcal: 224 }
  rank: 3
  readyToEat: true
  portions: { piece: 64, small: 13 }
  default: 2 piece
  en: Spring roll, fried | spring roll | egg roll
  de: Frühlingsrolle
  fr: Rouleau impérial | pâté impérial
  es: Rollito de primavera | arrollado primavera
  it: Involtino primavera
  pt: Rolinho primavera | crepe chinês

- source: ciqual:25583
  per100g: { protein: 6.88, fiber: 2.4, kcal: 237 }
  rank: 4
  readyToEat: true
  portions: { serving: 100 }
  default: 1 serving
  en: Vietnamese pork spring roll | nem
  de: Vietnamesische Frühlingsrolle | Nem
  fr: Nem au porc | nems
  es: Rollito vietnamita de cerdo | nem
  it: Involtino vietnamita di maiale | nem
  pt: Rolinho vietnamita de porco

- source: fndds:58124500
  per100g: { protein: 5.14, fiber: 1.8, kcal: 310 }
  rank: 4
  readyToEat: true
  portions: { piece: 100, small: 25 }
  default: 1 piece
  en: Samosa
  de: Samosa
  fr: Samoussa | samosa
  es: Samosa
  it: Samosa
  pt: Chamuça | samosa

- source: uk:15-620
  per100g: { protein: 8.4, fiber: 3.3, kcal: 293 }
  rank: 5
  readyToEat: true
  portions: { piece: 12 }
  default: 4 piece
  en: Pakora | vegetable pakora
  de: Pakora
  fr: Pakora
  es: Pakora
  it: Pakora
  pt: Pakora

- source: uk:11-1146
  per100g: { protein: 6.7, fiber: 1.1, kcal: 211 }
  rank: 4
  readyToEat: true
  portions: { piece: 31 }
  default: 2 piece
  en: Yorkshire pudding
  de: Yorkshire Pudding
  fr: Yorkshire pudding
  es: Pudin de Yorkshire
  it: Yorkshire pudding
  pt: Pudim de Yorkshire

- source: fndds:58121610
  per100g: { protein: 5.26, fiber: 0.9, kcal: 195 }
  rank: 4
  readyToEat: true
  portions: { piece: 40 }
  default: 5 piece
  en: Pierogi | perogies
  de: Piroggen | Pierogi
  fr: Pierogi
  es: Pierogi
  it: Pierogi
  pt: Pierogi

- source: fndds:27220080
  per100g: { protein: 17.97, fiber: 0.2, kcal: 273 }
  rank: 4
  readyToEat: true
  portions: { large: 62, small: 35 }
  default: 3 small
  en: Ham croquette
  de: Schinkenkrokette
  fr: Croquette au jambon
  es: Croqueta de jamón picado (EE. UU.) | croqueta
  it: Crocchetta al prosciutto
  pt: Croquete de presunto | croquete

- source: fndds:58161710
  per100g: { protein: 3.35, fiber: 0.9, kcal: 154 }
  rank: 4
  readyToEat: true
  portions: { piece: 62 }
  default: 2 piece
  en: Rice croquette | fried rice ball
  de: Reiskrokette | Reisbällchen
  fr: Croquette de riz
  es: Croqueta de arroz
  it: Crocchetta di riso | polpetta di riso
  pt: Bolinho de arroz

- source: ciqual:25433
  per100g: { protein: 12.4, fiber: 3, kcal: 275 }
  rank: 4
  readyToEat: true
  portions: { piece: 35 }
  default: 3 piece
  en: Salt cod fritter | saltfish fritter
  de: Stockfischbällchen
  fr: Acras de morue | accras
  es: Buñuelo de bacalao | bacalaíto
  it: Frittella di baccalà
  pt: Patanisca de bacalhau | patanisca
