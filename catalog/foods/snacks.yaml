# Chips

- source: fndds:71200100
  per100g: { protein: 6.39, fiber: 3.1, kcal: 532 }
  rank: 2
  readyToEat: true
  portions: { package: 28, cup: 25 }
  default: 1 package
  en: Potato chips | chips | crisps | potato crisps | Lay's | Walkers
  de: Kartoffelchips | Chips | Pommes Chips | Paprikachips
  fr: Chips de pomme de terre | chips | croustilles
  es: Patatas fritas de bolsa | chips | papitas | papas de bolsa | Sabritas
  it: Patatine in busta | patatine | chips
  pt: Batata chips | batatas fritas de pacote | chips | Ruffles

- source: fndds:71200300
  per100g: { protein: 4.61, fiber: 2.9, kcal: 543 }
  rank: 4
  readyToEat: true
  portions: { serving: 28, can: 185, piece: 2 }
  default: 1 serving
  en: Stacked potato chips | Pringles
  de: Stapelchips | Pringles
  fr: Tuiles de pomme de terre | Pringles
  es: Patatas chips de tubo | Pringles
  it: Patatine in tubo | Pringles
  pt: Batata chips de tubo | Pringles

- source: fndds:54401075
  per100g: { protein: 7.1, fiber: 5.4, kcal: 472 }
  rank: 2
  readyToEat: true
  portions: { package: 28, cup: 30, piece: 3 }
  default: 1 package
  en: Tortilla chips | corn chips | nacho chips | Doritos
  de: Tortillachips | Nachos | Maischips
  fr: Chips de maïs | tortilla chips | nachos
  es: Nachos de maíz | nachos | totopos | Doritos
  it: Nachos di mais | nachos | tortilla chips
  pt: Chips de tortilha | nachos | Doritos

- source: fndds:54401081
  per100g: { protein: 5.46, fiber: 0.8, kcal: 567 }
  rank: 3
  readyToEat: true
  portions: { package: 28, cup: 35 }
  default: 1 package
  en: Cheese puffs | Cheetos | Wotsits | cheese curls
  de: Käseflips | Käsebällchen
  fr: Soufflés de maïs au fromage | Cheetos
  es: Ganchitos de queso | Cheetos | gusanitos | chizitos
  it: Cornetti di mais al formaggio | Fonzies
  pt: Salgadinho de milho sabor queijo | salgadinho | Cheetos

- source: swiss:681
  per100g: { protein: 13.2, fiber: 4.9, kcal: 507 }
  rank: 4
  readyToEat: true
  portions: { package: 28, cup: 35 }
  default: 1 package
  en: Peanut puffs | Bamba
  de: Erdnussflips | Flips | Snips
  fr: Soufflés à la cacahuète | Curly
  es: Ganchitos de cacahuete
  it: Snack di mais alle arachidi
  pt: Salgadinho de amendoim

- source: fndds:71220000
  per100g: { protein: 4.72, fiber: 7.8, kcal: 495 }
  rank: 4
  readyToEat: true
  portions: { package: 28, cup: 30 }
  default: 1 package
  en: Vegetable chips | veggie chips | vegetable crisps
  de: Gemüsechips
  fr: Chips de légumes
  es: Chips de verduras
  it: Chips di verdure
  pt: Chips de legumes

- source: fndds:41310900
  per100g: { protein: 14.6, fiber: 9.7, kcal: 448 }
  rank: 4
  readyToEat: true
  portions: { package: 28, cup: 30 }
  default: 1 package
  en: Bean chips | bean crisps
  de: Bohnenchips
  fr: Chips de haricots
  es: Chips de frijol | chips de legumbres
  it: Chips di fagioli | chips di legumi
  pt: Chips de feijão

- source: sr28:25027
  per100g: { protein: 2.28, fiber: 3.5, kcal: 531 }
  rank: 4
  readyToEat: true
  portions: { package: 28, cup: 30 }
  default: 1 package
  en: Plantain chips
  de: Kochbananenchips
  fr: Chips de banane plantain
  es: Chips de plátano macho | platanitos | chifles
  it: Chips di platano
  pt: Chips de banana-da-terra

- source: ciqual:38104
  per100g: { protein: 3.1, fiber: 1, kcal: 508 }
  rank: 5
  readyToEat: true
  portions: { cup: 40, piece: 6 }
  default: 0.5 cup
  en: Prawn crackers | shrimp chips
  de: Krabbenchips | Krupuk
  fr: Chips de crevette
  es: Pan de gambas
  it: Nuvole di drago | chips di gamberi
  pt: Chips de camarão | hóstias de camarão

- source: sr28:19041
  per100g: { protein: 61.3, fiber: 0, kcal: 544 }
  rank: 4
  readyToEat: true
  portions: { package: 28 }
  default: 1 package
  en: Pork rinds | pork scratchings | chicharrones
  de: Schweinekrusten | Schwartenchips
  fr: Couennes de porc soufflées
  es: Cortezas de cerdo | chicharrón
  it: Cotenne di maiale soffiate
  pt: Pururuca | torresmo de pacote

- source: uk:17-764
  per100g: { protein: 18.8, fiber: 8.8, kcal: 503 }
  rank: 5
  readyToEat: true
  portions: { handful: 30 }
  default: 1 handful
  en: Bombay mix
  de: Bombay-Mix
  fr: Mélange Bombay
  es: Mezcla Bombay
  it: Bombay mix
  pt: Mistura Bombaim

# Popcorn and pretzels

- source: uk:17-692
  per100g: { protein: 9, fiber: 9.3, kcal: 470 }
  rank: 2
  readyToEat: true
  portions: { cup: 14, package: 85 }
  default: 2.5 cup
  en: Popcorn, salted | popcorn
  de: Popcorn, salzig | Popcorn
  fr: Pop-corn salé | pop-corn | maïs soufflé
  es: Palomitas con sal | palomitas | palomitas de maíz | pochoclo | cabritas | crispetas
  it: Popcorn salati | popcorn
  pt: Pipoca salgada | pipoca

- source: sr28:19034
  per100g: { protein: 12.94, fiber: 14.5, kcal: 387 }
  rank: 3
  readyToEat: true
  portions: { cup: 8 }
  default: 3 cup
  en: Popcorn, air-popped | plain popcorn
  de: Popcorn, ohne Fett
  fr: Pop-corn nature, sans huile
  es: Palomitas sin aceite | palomitas naturales
  it: Popcorn senza olio
  pt: Pipoca sem óleo

- source: fndds:54403056
  per100g: { protein: 9.13, fiber: 10.2, kcal: 518 }
  rank: 3
  readyToEat: true
  portions: { cup: 14, package: 85 }
  default: 2.5 cup
  en: Microwave popcorn, butter flavor | buttered popcorn
  de: Mikrowellenpopcorn mit Butter
  fr: Pop-corn au beurre, micro-ondes
  es: Palomitas de microondas | palomitas con mantequilla
  it: Popcorn al burro per microonde
  pt: Pipoca de micro-ondas | pipoca com manteiga

- source: fndds:54403110
  per100g: { protein: 3.77, fiber: 5.2, kcal: 428 }
  rank: 4
  readyToEat: true
  portions: { cup: 35, package: 57 }
  default: 1 cup
  en: Caramel popcorn | sweet popcorn | toffee popcorn
  de: Popcorn, süß | Karamellpopcorn
  fr: Pop-corn au caramel | pop-corn sucré
  es: Palomitas dulces | palomitas de caramelo
  it: Popcorn caramellati | popcorn dolci
  pt: Pipoca doce | pipoca caramelizada

- source: fndds:54408016
  per100g: { protein: 10.04, fiber: 3.4, kcal: 384 }
  rank: 3
  readyToEat: true
  portions: { package: 28, cup: 40, piece: 3, stick: 1 }
  default: 1 package
  en: Pretzels, hard | pretzels | pretzel sticks
  de: Salzstangen | Salzbrezeln | Soletti | Salzstängeli
  fr: Bretzels apéritifs | sticks salés
  es: Pretzels crujientes | palitos salados
  it: Salatini | mini pretzel
  pt: Pretzels crocantes | palitos salgados

# Crackers

- source: fndds:54325000
  per100g: { protein: 9.46, fiber: 2.8, kcal: 418 }
  rank: 2
  readyToEat: true
  portions: { piece: 3 }
  default: 6 piece
  en: Saltine crackers | crackers | saltines | soda crackers
  de: Salzcracker | Cracker | Kräcker
  fr: Crackers salés | crackers | craquelins | biscuits soda
  es: Galletas saladas | crackers | galletas de soda | galletitas de agua
  it: Cracker salati | cracker
  pt: Biscoito água e sal | bolacha de água e sal | cream cracker | cracker

- source: fndds:54301010
  per100g: { protein: 6.64, fiber: 2.3, kcal: 510 }
  rank: 3
  readyToEat: true
  portions: { piece: 3, package: 45 }
  default: 6 piece
  en: Butter crackers | Ritz | TUC | snack crackers
  de: Buttercracker | TUC | Ritz
  fr: Biscuits apéritifs | TUC | gâteaux apéro
  es: Galletas saladas de mantequilla | Ritz | TUC
  it: Cracker da aperitivo | Ritz | TUC
  pt: Biscoito salgado amanteigado | Club Social | TUC

- source: sr28:18235
  per100g: { protein: 10.58, fiber: 10.3, kcal: 427 }
  rank: 3
  readyToEat: true
  portions: { piece: 4.6 }
  default: 6 piece
  en: Whole wheat crackers | whole grain crackers | wholemeal crackers | Triscuit
  de: Vollkorncracker
  fr: Crackers au blé complet | craquelins de blé entier
  es: Crackers integrales | galletas saladas integrales
  it: Cracker integrali
  pt: Biscoito salgado integral | cream cracker integral

- source: fndds:54304020
  per100g: { protein: 10.93, fiber: 2.3, kcal: 489 }
  rank: 3
  readyToEat: true
  portions: { package: 45, cup: 50 }
  default: 0.5 cup
  en: Cheese crackers | Goldfish | Cheez-It | Mini Cheddars
  de: Käsecracker
  fr: Crackers au fromage
  es: Galletas saladas de queso
  it: Cracker al formaggio
  pt: Biscoito salgado de queijo

- source: uk:11-823
  per100g: { protein: 9.3, fiber: 9.4, kcal: 453 }
  rank: 4
  readyToEat: true
  portions: { piece: 10 }
  default: 3 piece
  en: Oatcake | oat cracker
  de: Hafercracker
  fr: Cracker à l'avoine
  es: Cracker de avena
  it: Cracker d'avena
  pt: Biscoito salgado de aveia

- source: fndds:54318500
  per100g: { protein: 7.1, fiber: 4.2, kcal: 392 }
  rank: 2
  readyToEat: true
  portions: { piece: 9, small: 3 }
  default: 2 piece
  en: Rice cake
  de: Reiswaffel
  fr: Galette de riz soufflé | galette de riz
  es: Tortita de arroz | galleta de arroz
  it: Galletta di riso | gallette
  pt: Biscoito de arroz | bolacha de arroz | tortita de arroz

- source: ciqual:7354
  per100g: { protein: 7.02, fiber: 3, kcal: 387 }
  rank: 3
  readyToEat: true
  portions: { piece: 9 }
  default: 2 piece
  en: Corn cake | corn thins
  de: Maiswaffel
  fr: Galette de maïs soufflé
  es: Tortita de maíz
  it: Galletta di mais
  pt: Biscoito de milho tufado | tortita de milho | bolacha de milho

# Bars

- source: fndds:53712100
  per100g: { protein: 10.1, fiber: 5.3, kcal: 471 }
  rank: 2
  readyToEat: true
  portions: { bar: 43 }
  default: 1 bar
  en: Granola bar, crunchy | granola bar | oat bar | Nature Valley
  de: Knusper-Müsliriegel | Haferriegel
  fr: Barre d'avoine croquante | barre granola
  es: Barrita de avena crujiente | barra de granola
  it: Barretta croccante di avena
  pt: Barra de granola crocante | barra de aveia

- source: ciqual:31113
  per100g: { protein: 5.49, fiber: 3.8, kcal: 379 }
  rank: 2
  readyToEat: true
  portions: { bar: 24 }
  default: 1 bar
  en: Cereal bar with fruit | cereal bar | muesli bar | chewy granola bar
  de: Müsliriegel mit Frucht | Müsliriegel | Getreideriegel | Corny
  fr: Barre de céréales aux fruits | barre de céréales | barre tendre
  es: Barrita de cereales con fruta | barrita de cereales | barra de cereal
  it: Barretta ai cereali e frutta | barretta ai cereali
  pt: Barra de cereais com fruta | barra de cereais | barrinha de cereal

- source: ciqual:31106
  per100g: { protein: 6.55, fiber: 4.5, kcal: 451 }
  rank: 3
  readyToEat: true
  portions: { bar: 24 }
  default: 1 bar
  en: Cereal bar with chocolate | chocolate granola bar
  de: Müsliriegel mit Schokolade
  fr: Barre de céréales au chocolat
  es: Barrita de cereales con chocolate
  it: Barretta ai cereali e cioccolato
  pt: Barra de cereais com chocolate

- source: fndds:53713010
  per100g: { protein: 13.89, fiber: 5.8, kcal: 502 }
  rank: 3
  readyToEat: true
  portions: { bar: 40 }
  default: 1 bar
  en: Fruit and nut bar | nut bar | KIND bar
  de: Frucht-Nuss-Riegel | Nussriegel
  fr: Barre aux fruits secs | barre aux noix
  es: Barrita de frutos secos
  it: Barretta di frutta secca
  pt: Barra de castanhas e frutas | barra de frutos secos | barra de nuts

- source: sr28:25045
  per100g: { protein: 5, fiber: 22.5, kcal: 350 }
  rank: 3
  readyToEat: true
  portions: { bar: 40 }
  default: 1 bar
  en: High-fiber bar | fiber bar | fibre bar | Fiber One bar
  de: Ballaststoffriegel
  fr: Barre riche en fibres
  es: Barrita rica en fibra | barra de fibra
  it: Barretta ricca di fibre
  pt: Barra rica em fibras | barra de fibras

- source: sr28:25067
  per100g: { protein: 30.34, fiber: 7.3, kcal: 412 }
  rank: 2
  readyToEat: true
  portions: { bar: 60, small: 30, large: 80 }
  default: 1 bar
  en: Protein bar, 30% protein | protein bar | Quest bar
  de: Proteinriegel, 30 % Eiweiß | Proteinriegel | Eiweißriegel
  fr: Barre protéinée, 30 % de protéines | barre protéinée
  es: Barrita proteica, 30 % de proteína | barrita proteica | barrita de proteínas | barra de proteína
  it: Barretta proteica, 30% di proteine | barretta proteica
  pt: Barra proteica, 30% de proteína | barra proteica | barra de proteína

- source: fineli:35012
  per100g: { protein: 40.7, fiber: 8.2, kcal: 375 }
  rank: 4
  readyToEat: true
  portions: { bar: 60, small: 30, large: 80 }
  default: 1 bar
  en: Protein bar, 40% protein
  de: Proteinriegel, 40 % Eiweiß
  fr: Barre protéinée, 40 % de protéines
  es: Barrita proteica, 40 % de proteína
  it: Barretta proteica, 40% di proteine
  pt: Barra proteica, 40% de proteína

- source: fineli:34992
  per100g: { protein: 22.2, fiber: 2.9, kcal: 378 }
  rank: 3
  readyToEat: true
  portions: { bar: 60, small: 30, large: 80 }
  default: 1 bar
  en: Protein bar, 20% protein | meal replacement bar
  de: Proteinriegel, 20 % Eiweiß | Mahlzeitenriegel
  fr: Barre protéinée, 20 % de protéines | barre repas
  es: Barrita proteica, 20 % de proteína | barrita sustitutiva
  it: Barretta proteica, 20% di proteine | barretta sostitutiva
  pt: Barra proteica, 20% de proteína

- source: fineli:33403
  per100g: { protein: 55.9, fiber: 2.9, kcal: 418 }
  rank: 4
  readyToEat: true
  portions: { bar: 60, small: 30, large: 80 }
  default: 1 bar
  en: Protein bar, 54% protein | protein bar 50%
  de: Proteinriegel, 54 % Eiweiß | Eiweißriegel 50 %
  fr: Barre protéinée, 54 % de protéines | barre hyperprotéinée
  es: Barrita proteica, 54 % de proteína | barrita proteica 50 %
  it: Barretta proteica, 54% di proteine | barretta proteica 50%
  pt: Barra proteica, 54% de proteína | barra proteica 50%

- source: fndds:53720200
  per100g: { protein: 14.71, fiber: 7.4, kcal: 346 }
  rank: 4
  readyToEat: true
  portions: { bar: 68, small: 28 }
  default: 1 bar
  en: Energy bar | Clif Bar
  de: Energieriegel | Clif Bar
  fr: Barre énergétique | Clif Bar
  es: Barrita energética | Clif Bar
  it: Barretta energetica | Clif Bar
  pt: Barra energética | Clif Bar

- source: sr28:19415
  per100g: { protein: 6.7, fiber: 3.4, kcal: 522 }
  rank: 4
  readyToEat: true
  portions: { serving: 28, cup: 36 }
  default: 1 serving
  en: Potato sticks | shoestring potato snack
  de: Kartoffelsticks
  fr: Pommes paille
  es: Patatas paja | papas hilo | papas pay
  it: Patatine a fiammifero
  pt: Batata palha
