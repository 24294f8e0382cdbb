# Sugar

- source: sr28:19335
  per100g: { protein: 0, fiber: 0, kcal: 387 }
  rank: 1
  readyToEat: false
  portions: { tsp: 4.2, tbsp: 12.6, sachet: 3.5, cup: 200 }
  default: 1 tsp
  en: Sugar | white sugar | granulated sugar | caster sugar
  de: Zucker | Kristallzucker | Haushaltszucker
  fr: Sucre | sucre blanc | sucre en poudre
  es: Azúcar | azúcar blanco
  it: Zucchero | zucchero bianco | zucchero semolato
  pt: Açúcar | açúcar branco | açúcar refinado | açúcar cristal

- source: sr28:19334
  per100g: { protein: 0.12, fiber: 0, kcal: 380 }
  rank: 3
  readyToEat: false
  portions: { tsp: 4.6, tbsp: 13.8, cup: 220 }
  default: 1 tsp
  en: Brown sugar | demerara sugar | muscovado
  de: Brauner Zucker | Rohrzucker
  fr: Sucre roux | cassonade | sucre de canne
  es: Azúcar moreno | azúcar mascabado | azúcar rubia
  it: Zucchero di canna | zucchero grezzo
  pt: Açúcar mascavo | açúcar mascavado | açúcar amarelo | açúcar demerara

- source: uk:17-062
  per100g: { protein: 0, fiber: 0, kcal: 393 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 8, tsp: 2.5, cup: 120 }
  default: 1 tbsp
  en: Powdered sugar | icing sugar | confectioners' sugar
  de: Puderzucker | Staubzucker
  fr: Sucre glace | sucre impalpable
  es: Azúcar glas | azúcar impalpable | azúcar flor
  it: Zucchero a velo
  pt: Açúcar de confeiteiro | açúcar em pó

- source: fndds:91108000
  per100g: { protein: 0, fiber: 0, kcal: 0 }
  rank: 3
  readyToEat: false
  portions: { sachet: 1, tsp: 3, tablet: 0.1 }
  default: 1 sachet
  en: Stevia sweetener | sweetener | stevia
  de: Stevia-Süßstoff | Süßstoff | Stevia
  fr: Édulcorant à la stévia | édulcorant | stévia
  es: Edulcorante de estevia | edulcorante | stevia
  it: Dolcificante alla stevia | dolcificante | stevia
  pt: Adoçante de estévia | adoçante | stevia

# Chocolate

- source: uk:17-648
  per100g: { protein: 7.3, fiber: 2.3, kcal: 519 }
  rank: 1
  readyToEat: true
  portions: { square: 5, bar: 100 }
  default: 4 square
  en: Milk chocolate | chocolate | chocolate bar
  de: Vollmilchschokolade | Schokolade | Milchschokolade | Schoggi | Schoko
  fr: Chocolat au lait | chocolat
  es: Chocolate con leche | chocolate
  it: Cioccolato al latte | cioccolato | cioccolata
  pt: Chocolate ao leite | chocolate | chocolate de leite

- source: sr28:19904
  per100g: { protein: 7.79, fiber: 10.9, kcal: 598 }
  rank: 2
  readyToEat: true
  portions: { square: 10, bar: 100 }
  default: 2 square
  en: Dark chocolate, 70–85% cocoa | dark chocolate
  de: Bitterschokolade, 70–85 % Kakao | dunkle Schokolade | Bitterschokolade | Edelbitterschokolade
  fr: Chocolat noir, 70–85 % de cacao | chocolat noir
  es: Chocolate negro, 70–85 % de cacao | chocolate negro | chocolate amargo | chocolate oscuro
  it: Cioccolato fondente, 70–85% di cacao | cioccolato fondente | extra fondente
  pt: Chocolate amargo, 70–85% de cacau | chocolate amargo | chocolate negro | chocolate preto

- source: ciqual:31005
  per100g: { protein: 5.98, fiber: 8.31, kcal: 521 }
  rank: 3
  readyToEat: true
  portions: { square: 5, bar: 100 }
  default: 4 square
  en: Dark chocolate, 50% cocoa | semisweet chocolate | plain chocolate | chocolate chips
  de: Zartbitterschokolade, 50 % Kakao | Zartbitterschokolade | Schokotropfen
  fr: Chocolat noir, 50 % de cacao | chocolat pâtissier | pépites de chocolat
  es: Chocolate negro, 50 % de cacao | chocolate semiamargo | pepitas de chocolate
  it: Cioccolato fondente, 50% di cacao | gocce di cioccolato
  pt: Chocolate meio amargo, 50% de cacau | chocolate meio amargo | gotas de chocolate

- source: ciqual:31010
  per100g: { protein: 6.16, fiber: 1, kcal: 563 }
  rank: 3
  readyToEat: true
  portions: { square: 5, bar: 100 }
  default: 4 square
  en: White chocolate
  de: Weiße Schokolade
  fr: Chocolat blanc
  es: Chocolate blanco
  it: Cioccolato bianco
  pt: Chocolate branco

- source: swiss:612
  per100g: { protein: 8.7, fiber: 3, kcal: 568 }
  rank: 3
  readyToEat: true
  portions: { square: 5, bar: 100 }
  default: 4 square
  en: Milk chocolate with nuts | hazelnut chocolate
  de: Nussschokolade | Haselnussschokolade
  fr: Chocolat au lait aux noisettes
  es: Chocolate con frutos secos | chocolate con avellanas | chocolate con almendras
  it: Cioccolato alle nocciole
  pt: Chocolate com avelãs | chocolate com castanhas

- source: ciqual:31066
  per100g: { protein: 6.53, fiber: 3.88, kcal: 558 }
  rank: 3
  readyToEat: true
  portions: { piece: 8 }
  default: 3 piece
  en: Chocolates with praline filling | pralines | chocolate truffle
  de: Praline mit Nougatfüllung | Praline | Konfekt
  fr: Bonbon de chocolat au praliné | praliné | rocher
  es: Bombón de praliné | bombón
  it: Cioccolatino pralinato | cioccolatino | pralina
  pt: Bombom de praliné | bombom

- source: sr28:19155
  per100g: { protein: 7.53, fiber: 2.3, kcal: 491 }
  rank: 3
  readyToEat: true
  portions: { bar: 57, small: 15 }
  default: 1 bar
  en: Peanut caramel chocolate bar | Snickers
  de: Erdnuss-Karamell-Riegel | Snickers
  fr: Barre chocolatée aux cacahuètes | Snickers
  es: Chocolatina de cacahuete y caramelo | Snickers
  it: Barretta arachidi e caramello | Snickers
  pt: Barra de chocolate com amendoim | Snickers

- source: uk:17-668
  per100g: { protein: 4.1, fiber: 1.5, kcal: 404 }
  rank: 3
  readyToEat: true
  portions: { bar: 51, small: 18 }
  default: 1 bar
  en: Caramel chocolate bar | candy bar | Mars bar
  de: Schokoriegel mit Karamell | Schokoriegel | Mars
  fr: Barre chocolatée au caramel | barre chocolatée | Mars
  es: Chocolatina de caramelo | chocolatina | Mars
  it: Barretta al cioccolato e caramello | Mars
  pt: Barra de chocolate com caramelo | Mars

- source: fndds:91705080
  per100g: { protein: 5.71, fiber: 1, kcal: 510 }
  rank: 3
  readyToEat: true
  portions: { bar: 45, small: 15 }
  default: 1 bar
  en: Chocolate wafer or cookie bar | KitKat | Twix
  de: Schoko-Keksriegel | Waffelriegel | KitKat | Twix
  fr: Barre chocolatée biscuitée | KitKat | Twix
  es: Chocolatina con galleta | KitKat | Twix
  it: Barretta di wafer al cioccolato | KitKat | Twix
  pt: Wafer coberto de chocolate | KitKat | Twix | Bis

- source: fndds:91705530
  per100g: { protein: 7.82, fiber: 2.8, kcal: 487 }
  rank: 4
  readyToEat: true
  portions: { package: 45, small: 15 }
  default: 1 package
  en: Peanut butter cups | Reese's
  de: Erdnussbutter-Pralinen | Reese's
  fr: Chocolats au beurre de cacahuète | Reese's
  es: Bombones de crema de cacahuete | Reese's
  it: Cioccolatini al burro d'arachidi | Reese's
  pt: Bombons de pasta de amendoim | Reese's

- source: fndds:91746110
  per100g: { protein: 11.02, fiber: 3.4, kcal: 506 }
  rank: 4
  readyToEat: true
  portions: { package: 45, piece: 2 }
  default: 1 package
  en: Candy-coated chocolate peanuts | peanut M&M's
  de: Schoko-Erdnüsse, dragiert | M&M's
  fr: Cacahuètes enrobées de chocolat | M&M's
  es: Cacahuetes con chocolate | M&M's
  it: Arachidi ricoperte di cioccolato | M&M's
  pt: Amendoim coberto de chocolate | M&M's

# Candy

- source: swiss:951
  per100g: { protein: 6.6, fiber: 0, kcal: 341 }
  rank: 2
  readyToEat: true
  portions: { piece: 2, handful: 30, package: 60 }
  default: 1 handful
  en: Gummy bears | gummies | jelly sweets | Haribo | jelly babies
  de: Gummibärchen | Fruchtgummi | Haribo | Weingummi
  fr: Bonbons gélifiés | oursons | Haribo | jujubes
  es: Gominolas | gomitas | chuches | ositos de goma
  it: Caramelle gommose | orsetti gommosi | Haribo
  pt: Balas de gelatina | gomas | ursinhos de goma

- source: fndds:91745025
  per100g: { protein: 0, fiber: 0, kcal: 394 }
  rank: 3
  readyToEat: true
  portions: { piece: 5 }
  default: 1 piece
  en: Hard candy | candy | sweets | boiled sweet | lollipop
  de: Bonbon | Zuckerl | Lutscher | Süßigkeiten
  fr: Bonbon dur | bonbon | sucette
  es: Caramelo duro | caramelo | piruleta | dulces
  it: Caramella dura | caramella | lecca-lecca
  pt: Bala dura | bala | rebuçado | pirulito

- source: fndds:91723030
  per100g: { protein: 3.1, fiber: 0, kcal: 384 }
  rank: 4
  readyToEat: true
  portions: { piece: 5 }
  default: 3 piece
  en: Soft caramel | toffee
  de: Karamellbonbon | Toffee
  fr: Caramel mou
  es: Caramelo blando | tofe
  it: Caramella mou
  pt: Bala de caramelo | toffee

- source: fndds:91723000
  per100g: { protein: 1.8, fiber: 0.1, kcal: 318 }
  rank: 4
  readyToEat: true
  portions: { piece: 8, cup: 40 }
  default: 4 piece
  en: Marshmallow
  de: Marshmallow | Mäusespeck
  fr: Guimauve | Chamallow | marshmallow
  es: Nube de azúcar | malvavisco | marshmallow
  it: Marshmallow
  pt: Marshmallow

- source: fineli:8
  per100g: { protein: 3.5, fiber: 1.4, kcal: 329 }
  rank: 4
  readyToEat: true
  portions: { piece: 5, handful: 30 }
  default: 1 handful
  en: Licorice | liquorice
  de: Lakritz | Lakritzschnecke
  fr: Bonbon à la réglisse | réglisse
  es: Regaliz
  it: Liquirizia
  pt: Bala de alcaçuz | alcaçuz

- source: fndds:91802000
  per100g: { protein: 0, fiber: 2.4, kcal: 268 }
  rank: 4
  readyToEat: false
  portions: { piece: 1.6, stick: 3 }
  default: 1 piece
  en: Chewing gum, sugar-free | gum | chewing gum
  de: Kaugummi, zuckerfrei | Kaugummi
  fr: Chewing-gum sans sucres | chewing-gum | gomme à mâcher
  es: Chicle sin azúcar | chicle
  it: Gomma da masticare senza zucchero | chewing gum
  pt: Chiclete sem açúcar | chiclete | pastilha elástica

- source: swiss:496
  per100g: { protein: 8, fiber: 4.9, kcal: 474 }
  rank: 4
  readyToEat: true
  portions: { piece: 20 }
  default: 1 piece
  en: Marzipan
  de: Marzipan
  fr: Pâte d'amande | massepain
  es: Mazapán
  it: Marzapane | pasta di mandorle
  pt: Marzipã | maçapão

- source: ciqual:31127
  per100g: { protein: 6.98, fiber: 3.27, kcal: 437 }
  rank: 4
  readyToEat: true
  portions: { piece: 15 }
  default: 2 piece
  en: Nougat
  de: Weißer Nougat | türkischer Honig
  fr: Nougat
  es: Nougat | turrón de miel
  it: Torrone morbido | torrone
  pt: Torrone | nogado

- source: fineli:34
  per100g: { protein: 16.4, fiber: 8.6, kcal: 407 }
  rank: 5
  readyToEat: true
  portions: { piece: 30 }
  default: 1 piece
  en: Halva | sesame halva
  de: Halva
  fr: Halva
  es: Halva
  it: Halva
  pt: Halva | halawi

- source: ciqual:24520
  per100g: { protein: 4.82, fiber: 0, kcal: 396 }
  rank: 5
  readyToEat: true
  portions: { piece: 10 }
  default: 1 piece
  en: Meringue
  de: Baiser | Meringue
  fr: Meringue
  es: Merengue
  it: Meringa
  pt: Suspiro | merengue

- source: fndds:91501010
  per100g: { protein: 1.22, fiber: 0, kcal: 60 }
  rank: 3
  readyToEat: true
  portions: { pot: 95, cup: 240 }
  default: 1 pot
  en: Gelatin dessert | Jell-O | jello | jelly pot
  de: Götterspeise | Wackelpudding
  fr: Dessert en gelée | Jell-O
  es: Gelatina de sabores, preparada | postre de gelatina | gelatina
  it: Dessert di gelatina
  pt: Gelatina de sobremesa, pronta | gelatina

# Ice cream

- source: sr28:19095
  per100g: { protein: 3.5, fiber: 0.7, kcal: 207 }
  rank: 2
  readyToEat: true
  portions: { iceCreamScoop: 66, cup: 132 }
  default: 2 iceCreamScoop
  en: Vanilla ice cream | ice cream | gelato
  de: Vanilleeis | Eis | Eiscreme | Speiseeis | Glace
  fr: Glace à la vanille | glace | crème glacée
  es: Helado de vainilla | helado
  it: Gelato alla vaniglia | gelato | gelato alla crema | gelato fiordilatte
  pt: Sorvete de baunilha | sorvete | gelado | sorvete de creme

- source: sr28:19270
  per100g: { protein: 3.8, fiber: 1.2, kcal: 216 }
  rank: 3
  readyToEat: true
  portions: { iceCreamScoop: 66, cup: 132 }
  default: 2 iceCreamScoop
  en: Chocolate ice cream
  de: Schokoladeneis | Schokoeis
  fr: Glace au chocolat
  es: Helado de chocolate
  it: Gelato al cioccolato
  pt: Sorvete de chocolate | gelado de chocolate

- source: sr28:19271
  per100g: { protein: 3.2, fiber: 0.9, kcal: 192 }
  rank: 4
  readyToEat: true
  portions: { iceCreamScoop: 66, cup: 132 }
  default: 2 iceCreamScoop
  en: Strawberry ice cream
  de: Erdbeereis
  fr: Glace à la fraise
  es: Helado de fresa | helado de frutilla
  it: Gelato alla fragola
  pt: Sorvete de morango | gelado de morango

- source: fndds:13120790
  per100g: { protein: 5.21, fiber: 1, kcal: 354 }
  rank: 3
  readyToEat: true
  portions: { piece: 95 }
  default: 1 piece
  en: Ice cream cone, packaged | ice cream cone
  de: Eistüte | Waffeleis | Cornet
  fr: Cône glacé | cornet de glace
  es: Cono de helado | cucurucho
  it: Cono gelato
  pt: Sorvete de casquinha | gelado de cone

- source: ciqual:39503
  per100g: { protein: 3.3, fiber: 1.21, kcal: 329 }
  rank: 3
  readyToEat: true
  portions: { piece: 75, small: 50 }
  default: 1 piece
  en: Chocolate-coated ice cream bar | ice cream bar | choc ice | Magnum
  de: Stieleis mit Schokolade | Eis am Stiel | Magnum
  fr: Bâtonnet glacé au chocolat | esquimau | Magnum
  es: Bombón helado | Magnum
  it: Gelato su stecco ricoperto | Magnum
  pt: Picolé com cobertura de chocolate | Magnum

- source: uk:12-393
  per100g: { protein: 0.2, fiber: 1, kcal: 97 }
  rank: 4
  readyToEat: true
  portions: { iceCreamScoop: 66, cup: 132 }
  default: 2 iceCreamScoop
  en: Fruit sorbet | sorbet
  de: Fruchtsorbet | Sorbet | Fruchteis
  fr: Sorbet aux fruits | sorbet
  es: Sorbete de fruta | sorbete | nieve
  it: Sorbetto alla frutta | sorbetto
  pt: Sorbet de fruta | sorbet

- source: fndds:91611000
  per100g: { protein: 0, fiber: 0, kcal: 79 }
  rank: 4
  readyToEat: true
  portions: { piece: 50 }
  default: 1 piece
  en: Ice pop | Popsicle | ice lolly
  de: Wassereis
  fr: Glace à l'eau
  es: Polo de hielo | paleta de hielo
  it: Ghiacciolo
  pt: Picolé de fruta | picolé | gelado de gelo

- source: fndds:11460000
  per100g: { protein: 3, fiber: 0, kcal: 127 }
  rank: 4
  readyToEat: true
  portions: { cup: 175 }
  default: 1 cup
  en: Frozen yogurt | froyo
  de: Frozen Yogurt | Joghurteis
  fr: Yaourt glacé
  es: Helado de yogur | yogur helado
  it: Gelato allo yogurt | frozen yogurt
  pt: Sorvete de iogurte | frozen yogurt | iogurte gelado
