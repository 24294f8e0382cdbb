# Hard and semi-hard

- source: uk:12-604
  per100g: { protein: 24.9, fiber: 0, kcal: 411 }
  rank: 1
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Cheese, hard or semi-hard | cheese | hard cheese | sliced cheese
  de: Käse (Schnitt- oder Hartkäse) | Käse | Schnittkäse | Hartkäse | Käsescheibe
  fr: Fromage à pâte pressée | fromage | fromage à pâte dure | fromage en tranches
  es: Queso curado o semicurado | queso | queso curado | queso semicurado | queso en lonchas | queso en rebanadas
  it: Formaggio stagionato | formaggio | formaggio a pasta dura | formaggio a fette
  pt: Queijo curado ou meia cura | queijo | queijo curado | queijo meia cura | queijo fatiado

- source: sr28:01009
  per100g: { protein: 22.87, fiber: 0, kcal: 404 }
  rank: 1
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Cheddar | cheddar cheese | sharp cheddar | mature cheddar | mild cheddar
  de: Cheddar | Cheddarkäse
  fr: Cheddar | fromage cheddar
  es: Queso cheddar | cheddar
  it: Cheddar | formaggio cheddar
  pt: Queijo cheddar | cheddar

- source: sr28:01260
  per100g: { protein: 27.35, fiber: 0, kcal: 309 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Cheddar, reduced-fat | reduced-fat cheese | light cheddar
  de: Cheddar, fettreduziert
  fr: Cheddar allégé
  es: Queso cheddar light
  it: Cheddar light
  pt: Queijo cheddar light

- source: sr28:01022
  per100g: { protein: 24.94, fiber: 0, kcal: 356 }
  rank: 1
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Gouda | gouda cheese
  de: Gouda | Goudakäse | junger Gouda
  fr: Gouda
  es: Queso gouda | gouda
  it: Gouda
  pt: Queijo gouda | gouda | queijo prato

- source: uk:12-355
  per100g: { protein: 26.7, fiber: 0, kcal: 341 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Edam | edam cheese
  de: Edamer
  fr: Édam
  es: Queso edam | edam | queso de bola
  it: Edam | edamer
  pt: Queijo edam | edam | queijo flamengo

- source: ciqual:12115
  per100g: { protein: 27.9, fiber: 0, kcal: 373 }
  rank: 1
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Swiss cheese (Emmental) | Swiss cheese | Emmental
  de: Emmentaler | Schweizer Käse
  fr: Emmental | emmenthal | fromage suisse
  es: Queso emmental | emmental | queso suizo
  it: Emmental | emmentaler | formaggio svizzero
  pt: Queijo emmental | emmental | queijo suíço

- source: ciqual:12118
  per100g: { protein: 27.6, fiber: 0.042, kcal: 368 }
  rank: 2
  readyToEat: true
  portions: { handful: 30, cup: 108, tbsp: 7 }
  default: 1 handful
  en: Grated cheese (Emmental) | grated cheese
  de: Reibekäse (Emmentaler) | Reibekäse | geriebener Käse | Streukäse | Gratinkäse
  fr: Emmental râpé | fromage râpé | gruyère râpé
  es: Queso rallado (emmental) | queso rallado
  it: Emmental grattugiato
  pt: Queijo emmental ralado

- source: ciqual:12741
  per100g: { protein: 25.5, fiber: 0, kcal: 359 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Maasdam | Leerdammer
  de: Maasdamer | Leerdammer
  fr: Maasdam | Leerdammer
  es: Queso maasdam | maasdam
  it: Maasdam | Leerdammer
  pt: Queijo maasdam | maasdam

- source: fineli:33556
  per100g: { protein: 30, fiber: 0, kcal: 260 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Light cheese, semi-hard | light cheese | low-fat cheese
  de: Schnittkäse, fettreduziert | Käse light | fettarmer Käse | Käse 30 %
  fr: Fromage allégé à pâte pressée | fromage allégé
  es: Queso light en lonchas | queso light | queso bajo en grasa
  it: Formaggio light a fette | formaggio light
  pt: Queijo light fatiado | queijo light | queijo magro

- source: swiss:530
  per100g: { protein: 26.4, fiber: 0, kcal: 396 }
  rank: 2
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Gruyère | gruyère cheese
  de: Gruyère | Greyerzer
  fr: Gruyère
  es: Queso gruyer | gruyer | gruyère
  it: Groviera | gruviera | gruyère
  pt: Queijo gruyère | gruyère

- source: ciqual:12110
  per100g: { protein: 27.8, fiber: 0, kcal: 413 }
  rank: 2
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Comté
  de: Comté
  fr: Comté
  es: Queso comté | comté
  it: Comté
  pt: Queijo comté | comté

- source: ciqual:12105
  per100g: { protein: 26.7, fiber: 0.063, kcal: 404 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Beaufort
  de: Beaufort
  fr: Beaufort
  es: Queso beaufort
  it: Beaufort
  pt: Queijo beaufort

- source: ciqual:12724
  per100g: { protein: 25.3, fiber: 0, kcal: 378 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Cantal
  de: Cantal
  fr: Cantal
  es: Queso cantal
  it: Cantal
  pt: Queijo cantal

- source: swiss:1211
  per100g: { protein: 27.1, fiber: 0, kcal: 453 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Alpine cheese | mountain cheese
  de: Bergkäse | Alpkäse | Almkäse
  fr: Fromage d'alpage | fromage de montagne
  es: Queso alpino | queso de montaña
  it: Formaggio d'alpeggio | formaggio di malga
  pt: Queijo alpino

- source: swiss:553
  per100g: { protein: 24.3, fiber: 0, kcal: 384 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Appenzeller
  de: Appenzeller
  fr: Appenzeller | appenzell
  es: Queso appenzeller
  it: Appenzeller
  pt: Queijo appenzeller

- source: swiss:556
  per100g: { protein: 24.1, fiber: 0, kcal: 351 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Tilsit | havarti
  de: Tilsiter | Havarti
  fr: Tilsit | havarti
  es: Queso tilsit | queso havarti
  it: Tilsiter
  pt: Queijo tilsit

- source: ciqual:12749
  per100g: { protein: 23.4, fiber: 0, kcal: 342 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 28 }
  default: 3 deliSlice
  en: Raclette cheese | raclette
  de: Raclettekäse | Raclette
  fr: Fromage à raclette | raclette
  es: Queso raclette | raclette
  it: Formaggio da raclette | raclette
  pt: Queijo raclette | raclette

- source: ciqual:12758
  per100g: { protein: 21.6, fiber: 0, kcal: 364 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Tomme
  de: Tomme
  fr: Tomme | tomme de Savoie
  es: Queso tomme
  it: Toma | tomme
  pt: Queijo tomme

- source: ciqual:12743
  per100g: { protein: 22.8, fiber: 0, kcal: 355 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Morbier
  de: Morbier
  fr: Morbier
  es: Queso morbier
  it: Morbier
  pt: Queijo morbier

- source: ciqual:12752
  per100g: { protein: 23.5, fiber: 0, kcal: 342 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Saint-Nectaire
  de: Saint-Nectaire
  fr: Saint-nectaire
  es: Queso saint-nectaire
  it: Saint-Nectaire
  pt: Queijo saint-nectaire

- source: ciqual:12740
  per100g: { protein: 25.8, fiber: 0, kcal: 319 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Mimolette
  de: Mimolette
  fr: Mimolette
  es: Queso mimolette
  it: Mimolette
  pt: Queijo mimolette

- source: ciqual:12755
  per100g: { protein: 22.3, fiber: 0, kcal: 327 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Semi-soft cheese (Saint-Paulin) | Port Salut | Saint-Paulin
  de: Halbfester Schnittkäse (Saint-Paulin) | Butterkäse
  fr: Saint-paulin | Port-Salut
  es: Queso tierno (tipo saint-paulin) | queso tierno | queso port salut | queso mantecoso
  it: Formaggio semimorbido (Saint-Paulin) | caciotta
  pt: Queijo semimole (tipo saint-paulin)

- source: ciqual:12720
  per100g: { protein: 21.5, fiber: 0, kcal: 303 }
  rank: 3
  readyToEat: true
  portions: { piece: 20 }
  default: 1 piece
  en: Mini cheese in wax | Babybel
  de: Minikäse in Wachshülle | Babybel
  fr: Mini-fromage sous cire | Babybel
  es: Miniqueso en cera | Babybel
  it: Mini formaggio in cera | Babybel
  pt: Miniqueijo em cera | Babybel

- source: sr28:01033
  per100g: { protein: 35.75, fiber: 0, kcal: 392 }
  rank: 1
  readyToEat: false
  portions: { tbsp: 5, serving: 30, cup: 100 }
  default: 2 tbsp
  en: Parmesan | parmesan cheese | Parmigiano Reggiano | parm
  de: Parmesan | Parmigiano Reggiano
  fr: Parmesan | parmigiano reggiano
  es: Queso parmesano | parmesano
  it: Parmigiano Reggiano | parmigiano | parmigiano grattugiato
  pt: Queijo parmesão | parmesão

- source: sr28:01032
  per100g: { protein: 28.42, fiber: 0, kcal: 420 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 5, cup: 100 }
  default: 2 tbsp
  en: Parmesan, grated, packaged | grated parmesan | shaker parmesan
  de: Parmesan, gerieben, abgepackt | geriebener Parmesan
  fr: Parmesan râpé en sachet | parmesan râpé
  es: Queso parmesano rallado | parmesano rallado
  it: Formaggio grattugiato in busta | formaggio grattugiato
  pt: Queijo parmesão ralado | queijo ralado | parmesão ralado

- source: ciqual:12123
  per100g: { protein: 33.9, fiber: 0, kcal: 399 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 5, serving: 30 }
  default: 2 tbsp
  en: Grana Padano
  de: Grana Padano
  fr: Grana padano
  es: Queso grana padano | grana padano
  it: Grana Padano | grana
  pt: Queijo grana padano | grana padano

- source: ciqual:12122
  per100g: { protein: 25.5, fiber: 0, kcal: 383 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, tbsp: 5 }
  default: 1 serving
  en: Pecorino | pecorino romano | romano cheese
  de: Pecorino
  fr: Pecorino
  es: Queso pecorino | pecorino
  it: Pecorino | pecorino romano | pecorino sardo | pecorino toscano
  pt: Queijo pecorino | pecorino

- source: ciqual:12747
  per100g: { protein: 22.3, fiber: 0, kcal: 393 }
  rank: 2
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Sheep cheese, firm | sheep cheese | manchego
  de: Schafskäse, fest | Manchego
  fr: Fromage de brebis | tomme de brebis | brebis des Pyrénées | manchego
  es: Queso de oveja | queso manchego | manchego
  it: Formaggio di pecora | manchego
  pt: Queijo de ovelha | queijo de ovelha curado | manchego

- source: ciqual:12850
  per100g: { protein: 22.1, fiber: 0, kcal: 344 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, deliSlice: 28 }
  default: 1 serving
  en: Goat cheese, firm | goat gouda
  de: Ziegenschnittkäse | Ziegengouda
  fr: Tomme de chèvre
  es: Queso de cabra semicurado
  it: Caprino stagionato
  pt: Queijo de cabra curado

- source: sr28:01035
  per100g: { protein: 25.58, fiber: 0, kcal: 351 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Provolone | provolone cheese
  de: Provolone
  fr: Provolone
  es: Queso provolone | provolone | provoleta
  it: Provolone | caciocavallo | scamorza
  pt: Queijo provolone | provolone

- source: sr28:01020
  per100g: { protein: 25.6, fiber: 0, kcal: 389 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Fontina
  de: Fontina
  fr: Fontina | fontine
  es: Queso fontina
  it: Fontina
  pt: Queijo fontina

- source: ciqual:12761
  per100g: { protein: 32.1, fiber: 0, kcal: 356 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Asiago
  de: Asiago
  fr: Asiago
  es: Queso asiago
  it: Asiago
  pt: Queijo asiago

- source: sr28:01025
  per100g: { protein: 24.48, fiber: 0, kcal: 373 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Monterey Jack | pepper jack | jack cheese
  de: Monterey Jack
  fr: Monterey Jack
  es: Queso Monterey Jack
  it: Monterey Jack
  pt: Queijo Monterey Jack

- source: fndds:14104250
  per100g: { protein: 23.19, fiber: 0, kcal: 393 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Colby Jack | colby | marble cheese
  de: Colby Jack
  fr: Colby Jack | fromage marbré
  es: Queso Colby Jack
  it: Colby Jack
  pt: Queijo Colby Jack

- source: sr28:01030
  per100g: { protein: 23.41, fiber: 0, kcal: 368 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Muenster, American | muenster cheese | muenster
  de: Muenster (US-Schnittkäse)
  fr: Muenster américain
  es: Queso muenster americano
  it: Muenster americano
  pt: Queijo muenster americano

- source: uk:12-485
  per100g: { protein: 25, fiber: 0, kcal: 403 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Red Leicester
  de: Red Leicester
  fr: Red Leicester
  es: Queso Red Leicester
  it: Red Leicester
  pt: Queijo Red Leicester

- source: uk:12-489
  per100g: { protein: 23.7, fiber: 0, kcal: 381 }
  rank: 5
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Wensleydale
  de: Wensleydale
  fr: Wensleydale
  es: Queso wensleydale
  it: Wensleydale
  pt: Queijo wensleydale

- source: sr28:01251
  per100g: { protein: 23.54, fiber: 0, kcal: 358 }
  rank: 3
  readyToEat: true
  portions: { cup: 112, tbsp: 7 }
  default: 0.25 cup
  en: Shredded cheese, Mexican blend | shredded cheese | taco cheese
  de: Reibekäse, mexikanische Mischung
  fr: Mélange de fromages râpés tex-mex
  es: Mezcla mexicana de quesos rallados
  it: Mix messicano di formaggi grattugiati
  pt: Mistura mexicana de queijos ralados

- source: sr28:01167
  per100g: { protein: 21.56, fiber: 0, kcal: 374 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Chihuahua cheese
  de: Chihuahua-Käse
  fr: Fromage chihuahua
  es: Queso chihuahua | queso menonita
  it: Formaggio chihuahua
  pt: Queijo chihuahua

- source: sr28:01166
  per100g: { protein: 22.6, fiber: 0, kcal: 356 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Asadero cheese | Oaxaca cheese
  de: Asadero-Käse
  fr: Fromage asadero
  es: Queso asadero | queso Oaxaca | quesillo
  it: Formaggio asadero
  pt: Queijo asadero

- source: fndds:14134000
  per100g: { protein: 23.84, fiber: 0, kcal: 351 }
  rank: 4
  readyToEat: true
  portions: { tbsp: 6.2, cup: 100 }
  default: 2 tbsp
  en: Cotija cheese | cotija
  de: Cotija-Käse
  fr: Fromage cotija
  es: Queso cotija
  it: Formaggio cotija
  pt: Queijo cotija

# Fresh

- source: uk:12-360
  per100g: { protein: 18.6, fiber: 0, kcal: 257 }
  rank: 1
  readyToEat: true
  portions: { ball: 125, deliSlice: 28 }
  default: 0.5 ball
  en: Mozzarella, fresh | mozzarella | mozzarella cheese | bocconcini
  de: Mozzarella
  fr: Mozzarella | mozza | bocconcini
  es: Mozzarella fresca | mozzarella | queso mozzarella
  it: Mozzarella | fior di latte | bocconcini
  pt: Muçarela fresca | mozzarella | mozarela fresca

- source: ciqual:19591
  per100g: { protein: 14.5, fiber: 0.063, kcal: 260 }
  rank: 3
  readyToEat: true
  portions: { ball: 125, deliSlice: 28 }
  default: 0.5 ball
  en: Buffalo mozzarella
  de: Büffelmozzarella
  fr: Mozzarella de bufflonne | mozzarella di bufala
  es: Mozzarella de búfala
  it: Mozzarella di bufala | bufala
  pt: Muçarela de búfala | mussarela de búfala

- source: sr28:01027
  per100g: { protein: 21.6, fiber: 0, kcal: 318 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 21, cube: 17, cup: 113 }
  default: 1 deliSlice
  en: Mozzarella, low-moisture | pizza cheese | whole milk mozzarella
  de: Pizza-Mozzarella | Pizzakäse | geriebener Mozzarella
  fr: Mozzarella à pizza | mozzarella râpée
  es: Mozzarella para pizza | mozzarella rallada | muzzarella
  it: Mozzarella per pizza
  pt: Queijo muçarela | muçarela | mussarela | queijo mussarela | mozarela

- source: sr28:01029
  per100g: { protein: 23.75, fiber: 0, kcal: 295 }
  rank: 2
  readyToEat: true
  portions: { cup: 113, deliSlice: 28 }
  default: 0.25 cup
  en: Mozzarella, part-skim | shredded mozzarella | grated mozzarella
  de: Pizza-Mozzarella, teilentrahmt
  fr: Mozzarella à pizza partiellement écrémée
  es: Mozzarella semidescremada para pizza
  it: Mozzarella per pizza semigrassa
  pt: Queijo muçarela light | mussarela light

- source: ciqual:12111
  per100g: { protein: 23.8, fiber: 0, kcal: 307 }
  rank: 3
  readyToEat: true
  portions: { stick: 28 }
  default: 1 stick
  en: String cheese | cheese stick | Cheestrings
  de: Käsestick zum Abziehen | Cheestrings
  fr: Fromage à effilocher | Ficello
  es: Palito de queso deshebrable | queso en tiras
  it: Bastoncino di formaggio filante
  pt: Queijo palito

- source: ciqual:12072
  per100g: { protein: 10.8, fiber: 0, kcal: 259 }
  rank: 3
  readyToEat: true
  portions: { ball: 125 }
  default: 0.5 ball
  en: Burrata
  de: Burrata
  fr: Burrata
  es: Burrata
  it: Burrata
  pt: Burrata

- source: sr28:01019
  per100g: { protein: 14.21, fiber: 0, kcal: 264 }
  rank: 1
  readyToEat: true
  portions: { serving: 30, cup: 150, cube: 17, package: 200 }
  default: 1 serving
  en: Feta | feta cheese
  de: Feta | Fetakäse | Schafskäse
  fr: Feta
  es: Queso feta | feta
  it: Feta | formaggio greco
  pt: Queijo feta | feta

- source: ciqual:12060
  per100g: { protein: 15.4, fiber: 0, kcal: 273 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cup: 150, cube: 17, package: 200 }
  default: 1 serving
  en: Salad cheese, feta-style | salad cheese
  de: Hirtenkäse | Salzlakenkäse | Balkankäse
  fr: Fromage de vache type feta
  es: Queso para ensalada tipo feta
  it: Formaggio vaccino tipo feta
  pt: Queijo para salada tipo feta

- source: fineli:33119
  per100g: { protein: 16, fiber: 0, kcal: 169 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cup: 150, cube: 17, package: 200 }
  default: 1 serving
  en: Salad cheese, light | reduced-fat feta | light feta
  de: Hirtenkäse light | Feta light
  fr: Fromage type feta allégé
  es: Queso tipo feta light
  it: Formaggio tipo feta light
  pt: Queijo tipo feta light

- source: uk:12-496
  per100g: { protein: 23.9, fiber: 0, kcal: 313 }
  rank: 3
  readyToEat: false
  portions: { deliSlice: 28, package: 225 }
  default: 2 deliSlice
  en: Halloumi | grilling cheese
  de: Halloumi | Grillkäse
  fr: Halloumi | fromage à griller
  es: Queso halloumi | halloumi | queso para asar
  it: Halloumi
  pt: Queijo halloumi | halloumi | queijo para grelhar | queijo coalho

- source: uk:12-495
  per100g: { protein: 26, fiber: 0, kcal: 328 }
  rank: 4
  readyToEat: true
  portions: { serving: 50, cube: 17 }
  default: 1 serving
  en: Paneer
  de: Paneer | Panir
  fr: Paneer | panir
  es: Queso paneer | paneer
  it: Paneer
  pt: Queijo paneer | paneer

- source: sr28:01012
  per100g: { protein: 11.12, fiber: 0, kcal: 98 }
  rank: 1
  readyToEat: true
  portions: { cup: 225, pot: 200, tbsp: 14 }
  default: 0.5 cup
  en: Cottage cheese | cottage cheese 4% | full-fat cottage cheese
  de: Hüttenkäse | körniger Frischkäse | Cottage Cheese
  fr: Cottage cheese | fromage cottage
  es: Queso cottage | cottage
  it: Fiocchi di latte | cottage cheese | Jocca
  pt: Queijo cottage | cottage

- source: sr28:01015
  per100g: { protein: 10.45, fiber: 0, kcal: 81 }
  rank: 2
  readyToEat: true
  portions: { cup: 226, pot: 200, tbsp: 14 }
  default: 0.5 cup
  en: Cottage cheese 2% | low-fat cottage cheese | reduced-fat cottage cheese
  de: Hüttenkäse 2 % | Hüttenkäse fettarm
  fr: Cottage cheese 2 % | fromage cottage allégé
  es: Queso cottage 2 % | queso cottage bajo en grasa
  it: Fiocchi di latte 2% | fiocchi di latte light
  pt: Queijo cottage 2% | cottage light

- source: sr28:01016
  per100g: { protein: 12.39, fiber: 0, kcal: 72 }
  rank: 3
  readyToEat: true
  portions: { cup: 226, pot: 200, tbsp: 14 }
  default: 0.5 cup
  en: Cottage cheese 1%
  de: Hüttenkäse 1 % | Hüttenkäse light | körniger Frischkäse light
  fr: Cottage cheese 1 %
  es: Queso cottage 1 % | queso cottage light
  it: Fiocchi di latte 1% | fiocchi di latte magri
  pt: Queijo cottage 1%

- source: sr28:01014
  per100g: { protein: 10.34, fiber: 0, kcal: 72 }
  rank: 4
  readyToEat: true
  portions: { cup: 145, tbsp: 9 }
  default: 0.5 cup
  en: Cottage cheese, nonfat, dry curd | fat-free cottage cheese
  de: Hüttenkäse, fettfrei
  fr: Cottage cheese 0 %
  es: Queso cottage sin grasa
  it: Fiocchi di latte senza grassi
  pt: Queijo cottage zero gordura

- source: fndds:14201500
  per100g: { protein: 9.6, fiber: 0, kcal: 148 }
  rank: 2
  readyToEat: true
  portions: { cup: 248, tbsp: 15.5, package: 250 }
  default: 0.25 cup
  en: Ricotta | ricotta cheese
  de: Ricotta
  fr: Ricotta
  es: Requesón | ricota | ricotta
  it: Ricotta | ricotta vaccina
  pt: Ricota | queijo ricota

- source: ciqual:12071
  per100g: { protein: 9.38, fiber: 0, kcal: 142 }
  rank: 4
  readyToEat: true
  portions: { serving: 60, tbsp: 15.5, package: 250 }
  default: 1 serving
  en: Sheep ricotta (brousse)
  de: Schafsricotta (Brousse)
  fr: Brousse de brebis | brousse
  es: Requesón de oveja
  it: Ricotta di pecora
  pt: Ricota de ovelha | requeijão de ovelha

- source: fineli:650
  per100g: { protein: 20.2, fiber: 0, kcal: 199 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 28, serving: 40 }
  default: 1 serving
  en: Fresh white cheese, firm | farmer cheese
  de: Schnittfester Frischkäse
  fr: Fromage frais à trancher
  es: Queso blanco firme | queso blanco | queso panela
  it: Formaggio fresco da taglio | formaggio fresco
  pt: Queijo branco firme | queijo branco | queijo minas

- source: sr28:01228
  per100g: { protein: 18.09, fiber: 0, kcal: 299 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cup: 122 }
  default: 1 serving
  en: Queso fresco, Mexican | queso fresco
  de: Queso fresco, mexikanisch
  fr: Queso fresco mexicain
  es: Queso fresco mexicano | queso fresco | queso ranchero | queso de Burgos
  it: Queso fresco messicano
  pt: Queijo fresco mexicano

- source: sr28:01017
  per100g: { protein: 6.15, fiber: 0, kcal: 350 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 14.5, cup: 232 }
  default: 2 tbsp
  en: Cream cheese | Philadelphia | Philly
  de: Frischkäse, amerikanische Art
  fr: Fromage à la crème américain | fromage à la crème | cream cheese
  es: Queso crema
  it: Formaggio cremoso americano
  pt: Cream cheese

- source: uk:12-551
  per100g: { protein: 5.3, fiber: 0, kcal: 252 }
  rank: 1
  readyToEat: false
  portions: { tbsp: 14.5, serving: 30 }
  default: 2 tbsp
  en: Soft cheese spread, full-fat | soft cheese | cream cheese spread
  de: Frischkäse | Doppelrahmfrischkäse | Philadelphia
  fr: Fromage frais à tartiner | fromage frais | fromage à tartiner | St Môret | Philadelphia
  es: Queso de untar | queso untable | Philadelphia
  it: Formaggio spalmabile | Philadelphia
  pt: Queijo creme para barrar | queijo creme | Philadelphia

- source: uk:12-538
  per100g: { protein: 9.8, fiber: 0, kcal: 153 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, serving: 30 }
  default: 2 tbsp
  en: Soft cheese spread, light | light cream cheese | Philadelphia light
  de: Frischkäse light | fettarmer Frischkäse
  fr: Fromage frais à tartiner allégé
  es: Queso de untar light | queso crema light
  it: Formaggio spalmabile light | Philadelphia light
  pt: Queijo creme light | cream cheese light

- source: ciqual:12070
  per100g: { protein: 8.03, fiber: 0, kcal: 320 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 14.5, serving: 30 }
  default: 2 tbsp
  en: Garlic and herb cheese spread | Boursin
  de: Kräuterfrischkäse | Frischkäse mit Kräutern
  fr: Fromage ail et fines herbes | Boursin
  es: Queso de untar con ajo y hierbas
  it: Formaggio spalmabile aglio ed erbe
  pt: Queijo creme com alho e ervas

- source: ciqual:12805
  per100g: { protein: 12, fiber: 0.000017, kcal: 194 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, tbsp: 14.5 }
  default: 1 serving
  en: Goat cheese, fresh
  de: Ziegenfrischkäse
  fr: Chèvre frais | fromage de chèvre frais
  es: Queso fresco de cabra
  it: Caprino fresco | caprino
  pt: Queijo fresco de cabra

- source: uk:12-490
  per100g: { protein: 4.6, fiber: 0, kcal: 435 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, package: 250 }
  default: 2 tbsp
  en: Mascarpone
  de: Mascarpone
  fr: Mascarpone
  es: Mascarpone | queso mascarpone
  it: Mascarpone
  pt: Mascarpone | queijo mascarpone

# Soft and blue

- source: ciqual:12001
  per100g: { protein: 19.5, fiber: 0, kcal: 280 }
  rank: 2
  readyToEat: true
  portions: { wedge: 31, cube: 17 }
  default: 1 wedge
  en: Camembert
  de: Camembert | Weichkäse
  fr: Camembert
  es: Queso camembert | camembert
  it: Camembert
  pt: Queijo camembert | camembert

- source: sr28:01006
  per100g: { protein: 20.75, fiber: 0, kcal: 334 }
  rank: 2
  readyToEat: true
  portions: { wedge: 30, cube: 17 }
  default: 1 wedge
  en: Brie | brie cheese
  de: Brie
  fr: Brie
  es: Queso brie | brie
  it: Brie
  pt: Queijo brie | brie

- source: ciqual:12010
  per100g: { protein: 18.8, fiber: 0.043, kcal: 280 }
  rank: 4
  readyToEat: true
  portions: { wedge: 30, cube: 17 }
  default: 1 wedge
  en: Coulommiers
  de: Coulommiers
  fr: Coulommiers
  es: Queso coulommiers
  it: Coulommiers
  pt: Queijo coulommiers

- source: ciqual:12008
  per100g: { protein: 16.6, fiber: 0.041, kcal: 346 }
  rank: 4
  readyToEat: true
  portions: { wedge: 30 }
  default: 1 wedge
  en: Soft-ripened cheese, extra creamy
  de: Doppelrahm-Weichkäse | Géramont
  fr: Fromage à pâte molle double crème | Caprice des Dieux
  es: Queso de pasta blanda extracremoso
  it: Formaggio molle a doppia crema
  pt: Queijo de pasta mole extracremoso

- source: ciqual:12049
  per100g: { protein: 15.1, fiber: 0, kcal: 280 }
  rank: 4
  readyToEat: true
  portions: { serving: 30 }
  default: 1 serving
  en: Saint-Marcellin
  de: Saint-Marcellin
  fr: Saint-marcellin
  es: Queso Saint-Marcellin
  it: Saint-Marcellin
  pt: Queijo Saint-Marcellin

- source: ciqual:12812
  per100g: { protein: 18.8, fiber: 0, kcal: 285 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 28, cube: 17 }
  default: 1 deliSlice
  en: Goat cheese log | goat cheese | goat's cheese | chèvre
  de: Ziegenkäserolle | Ziegenkäse | Geisskäse
  fr: Bûche de chèvre | fromage de chèvre | chèvre
  es: Rulo de queso de cabra | queso de cabra | rulo de cabra
  it: Formaggio di capra | tronchetto di capra
  pt: Queijo de cabra | chèvre

- source: ciqual:12833
  per100g: { protein: 22.4, fiber: 0, kcal: 344 }
  rank: 4
  readyToEat: true
  portions: { serving: 30 }
  default: 1 serving
  en: Crottin
  de: Crottin
  fr: Crottin de chèvre | crottin
  es: Queso Crottin
  it: Crottin
  pt: Queijo Crottin

- source: ciqual:12045
  per100g: { protein: 20.3, fiber: 0, kcal: 322 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Reblochon
  de: Reblochon
  fr: Reblochon
  es: Queso reblochon
  it: Reblochon
  pt: Queijo reblochon

- source: ciqual:12051
  per100g: { protein: 17.9, fiber: 0, kcal: 293 }
  rank: 4
  readyToEat: true
  portions: { serving: 30 }
  default: 1 serving
  en: Mont d'Or
  de: Mont d'Or
  fr: Mont d'Or
  es: Queso Mont d'Or
  it: Mont d'Or
  pt: Queijo Mont d'Or

- source: ciqual:12039
  per100g: { protein: 20.4, fiber: 0.19, kcal: 324 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Munster, French
  de: Munsterkäse | Münsterkäse
  fr: Munster
  es: Queso munster francés
  it: Munster francese
  pt: Queijo munster francês

- source: ciqual:12036
  per100g: { protein: 21.9, fiber: 0, kcal: 325 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Maroilles
  de: Maroilles
  fr: Maroilles
  es: Queso Maroilles
  it: Maroilles
  pt: Queijo Maroilles

- source: ciqual:12034
  per100g: { protein: 20, fiber: 0.087, kcal: 313 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Washed-rind soft cheese | taleggio
  de: Rotschmierkäse | Taleggio
  fr: Fromage à croûte lavée | taleggio
  es: Queso de corteza lavada | taleggio
  it: Formaggio a crosta lavata | taleggio
  pt: Queijo de casca lavada | taleggio

- source: sr28:01024
  per100g: { protein: 20.05, fiber: 0, kcal: 327 }
  rank: 5
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Limburger
  de: Limburger | Romadur
  fr: Limbourg | herve
  es: Queso limburger
  it: Limburger
  pt: Queijo limburger

- source: sr28:01004
  per100g: { protein: 21.4, fiber: 0, kcal: 353 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cup: 135, cube: 17 }
  default: 1 serving
  en: Blue cheese | bleu cheese | Danish blue
  de: Blauschimmelkäse | Edelpilzkäse | Schimmelkäse
  fr: Fromage bleu | bleu
  es: Queso azul
  it: Formaggio erborinato
  pt: Queijo azul

- source: ciqual:12524
  per100g: { protein: 19.5, fiber: 0, kcal: 318 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Gorgonzola
  de: Gorgonzola
  fr: Gorgonzola
  es: Queso gorgonzola | gorgonzola
  it: Gorgonzola | zola
  pt: Queijo gorgonzola | gorgonzola

- source: ciqual:12500
  per100g: { protein: 19.5, fiber: 0, kcal: 384 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Roquefort
  de: Roquefort
  fr: Roquefort
  es: Queso roquefort | roquefort
  it: Roquefort
  pt: Queijo roquefort | roquefort

- source: ciqual:12522
  per100g: { protein: 20.6, fiber: 0, kcal: 339 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Fourme d'Ambert
  de: Fourme d'Ambert
  fr: Fourme d'Ambert
  es: Queso Fourme d'Ambert
  it: Fourme d'Ambert
  pt: Queijo Fourme d'Ambert

- source: uk:12-367
  per100g: { protein: 23.7, fiber: 0, kcal: 410 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Stilton | blue stilton
  de: Stilton
  fr: Stilton
  es: Queso stilton
  it: Stilton
  pt: Queijo stilton

# Processed and plant-based

- source: fndds:14410110
  per100g: { protein: 16.79, fiber: 0, kcal: 340 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 21, cup: 113 }
  default: 1 deliSlice
  en: American cheese | processed cheese | cheese singles | burger cheese | Kraft Singles
  de: Schmelzkäsescheiben | Scheibletten | Toastkäse
  fr: Fromage fondu en tranches | Toastinette | fromage à burger
  es: Queso fundido en lonchas | queso amarillo | queso americano | tranchetes
  it: Formaggio fuso a fette | sottilette
  pt: Queijo processado em fatias | queijo fundido

- source: ciqual:12303
  per100g: { protein: 11.2, fiber: 0.13, kcal: 238 }
  rank: 3
  readyToEat: true
  portions: { wedge: 17.5 }
  default: 1 wedge
  en: Cheese triangles | Laughing Cow | Dairylea
  de: Schmelzkäseecken | Käseecken
  fr: Fromage fondu en portions | Vache qui rit
  es: Quesitos | queso en porciones | La vaca que ríe
  it: Formaggino | formaggini
  pt: Queijo fundido em porções | Polenguinho | A vaca que ri

- source: uk:12-540
  per100g: { protein: 11.3, fiber: 0, kcal: 237 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 16 }
  default: 2 tbsp
  en: Processed cheese spread | cheese spread
  de: Schmelzkäse | Streichkäse
  fr: Fromage fondu à tartiner | fromage fondu
  es: Queso fundido para untar
  it: Formaggio fuso spalmabile
  pt: Queijo fundido cremoso | requeijão | requeijão cremoso

- source: uk:12-537
  per100g: { protein: 15, fiber: 0, kcal: 154 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 16 }
  default: 2 tbsp
  en: Processed cheese spread, light
  de: Schmelzkäse light
  fr: Fromage fondu à tartiner allégé
  es: Queso fundido para untar light
  it: Formaggio fuso spalmabile light
  pt: Queijo fundido cremoso light | requeijão light

- source: ciqual:12325
  per100g: { protein: 13.8, fiber: 0, kcal: 151 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 16 }
  default: 2 tbsp
  en: Cancoillotte
  de: Cancoillotte | Kochkäse
  fr: Cancoillotte
  es: Queso cancoillotte
  it: Cancoillotte
  pt: Queijo cancoillotte

- source: ciqual:1029
  per100g: { protein: 0.25, fiber: 2.3, kcal: 271 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 21, cup: 113 }
  default: 1 deliSlice
  en: Vegan cheese | dairy-free cheese | plant-based cheese
  de: Veganer Käse | Käseersatz
  fr: Fromage végétal | fromage végan | fauxmage
  es: Queso vegano
  it: Formaggio vegano
  pt: Queijo vegano

- source: ciqual:1028
  per100g: { protein: 14.5, fiber: 2.6, kcal: 441 }
  rank: 5
  readyToEat: true
  portions: { serving: 30, cube: 17 }
  default: 1 serving
  en: Cashew cheese
  de: Cashewkäse
  fr: Fromage végétal à la noix de cajou
  es: Queso vegano de anacardos
  it: Formaggio vegano di anacardi
  pt: Queijo de castanha de caju
