- source: fndds:58106225
  per100g: { protein: 11.39, fiber: 2.3, kcal: 266 }
  rank: 1
  readyToEat: true
  portions: { slice: 119, small: 480, medium: 691, large: 954 }
  default: 2 slice
  en: Cheese pizza | pizza | plain pizza
  de: Pizza mit Käse | Käsepizza | amerikanische Pizza
  fr: Pizza au fromage
  es: Pizza de queso | pizza | pizza de muzzarella
  it: Pizza al formaggio, all'americana | pizza al trancio
  pt: Pizza de muçarela | pizza | pizza de queijo

- source: swiss:1535
  per100g: { protein: 9.9, fiber: 1.7, kcal: 238 }
  rank: 1
  readyToEat: true
  portions: { piece: 320, half: 160, slice: 80 }
  default: 1 piece
  en: Pizza Margherita | margherita | cheese and tomato pizza
  de: Pizza Margherita | Pizza | Margherita
  fr: Pizza margherita | pizza | pizza marguerite
  es: Pizza margarita
  it: Pizza margherita | pizza | margherita
  pt: Pizza marguerita | pizza margherita

- source: fndds:58106555
  per100g: { protein: 11.74, fiber: 2.3, kcal: 282 }
  rank: 2
  readyToEat: true
  portions: { slice: 124, small: 516, medium: 707, large: 996 }
  default: 2 slice
  en: Pepperoni pizza
  de: Pizza mit Peperoniwurst | Pepperoni-Pizza
  fr: Pizza au pepperoni
  es: Pizza de pepperoni
  it: Pizza al salamino, all'americana
  pt: Pizza de pepperoni

- source: ciqual:25462
  per100g: { protein: 9.88, fiber: 2.09, kcal: 236 }
  rank: 2
  readyToEat: true
  portions: { piece: 320, half: 160, slice: 80 }
  default: 1 piece
  en: Salami pizza | chorizo pizza
  de: Pizza Salami | Salamipizza | Pizza Diavola
  fr: Pizza au chorizo | pizza au salami
  es: Pizza de salami | pizza de chorizo
  it: Pizza al salame | pizza diavola
  pt: Pizza de salame | pizza de calabresa | pizza de chouriço

- source: swiss:1538
  per100g: { protein: 10.6, fiber: 1.6, kcal: 218 }
  rank: 3
  readyToEat: true
  portions: { piece: 320, half: 160, slice: 80 }
  default: 1 piece
  en: Ham pizza
  de: Pizza Schinken | Schinkenpizza | Pizza Prosciutto
  fr: Pizza au jambon | pizza jambon-fromage
  es: Pizza de jamón y queso | pizza de jamón
  it: Pizza al prosciutto
  pt: Pizza de presunto | pizza de fiambre

- source: swiss:1537
  per100g: { protein: 10.7, fiber: 1.6, kcal: 204 }
  rank: 3
  readyToEat: true
  portions: { piece: 320, half: 160, slice: 80 }
  default: 1 piece
  en: Ham and mushroom pizza
  de: Pizza mit Schinken und Pilzen | Pizza Prosciutto e Funghi | Pizza Capricciosa
  fr: Pizza reine | pizza jambon-champignons | pizza regina
  es: Pizza de jamón y champiñones
  it: Pizza prosciutto e funghi | pizza capricciosa
  pt: Pizza de presunto e cogumelos

- source: swiss:1534
  per100g: { protein: 9.5, fiber: 1.5, kcal: 195 }
  rank: 3
  readyToEat: true
  portions: { piece: 320, half: 160, slice: 80 }
  default: 1 piece
  en: Hawaiian pizza | ham and pineapple pizza
  de: Pizza Hawaii
  fr: Pizza hawaïenne
  es: Pizza hawaiana
  it: Pizza prosciutto e ananas | pizza hawaiana
  pt: Pizza havaiana

- source: swiss:1539
  per100g: { protein: 12.3, fiber: 1.8, kcal: 297 }
  rank: 3
  readyToEat: true
  portions: { piece: 320, half: 160, slice: 80 }
  default: 1 piece
  en: Four cheese pizza | quattro formaggi
  de: Pizza Quattro Formaggi | Vier-Käse-Pizza
  fr: Pizza quatre fromages | pizza 4 fromages
  es: Pizza cuatro quesos | pizza 4 quesos
  it: Pizza quattro formaggi | pizza 4 formaggi
  pt: Pizza quatro queijos | pizza 4 queijos

- source: swiss:1532
  per100g: { protein: 11.9, fiber: 1.5, kcal: 225 }
  rank: 3
  readyToEat: true
  portions: { piece: 320, half: 160, slice: 80 }
  default: 1 piece
  en: Tuna pizza
  de: Pizza Tonno | Thunfischpizza
  fr: Pizza au thon
  es: Pizza de atún
  it: Pizza al tonno | pizza tonno e cipolla
  pt: Pizza de atum

- source: ciqual:25463
  per100g: { protein: 9.67, fiber: 1.8, kcal: 215 }
  rank: 4
  readyToEat: true
  portions: { piece: 320, half: 160, slice: 80 }
  default: 1 piece
  en: Seafood pizza
  de: Pizza Frutti di Mare | Meeresfrüchtepizza
  fr: Pizza aux fruits de mer
  es: Pizza de marisco
  it: Pizza ai frutti di mare
  pt: Pizza de frutos do mar

- source: fndds:58106325
  per100g: { protein: 10.31, fiber: 2.2, kcal: 242 }
  rank: 3
  readyToEat: true
  portions: { slice: 133, piece: 320, half: 160 }
  default: 2 slice
  en: Vegetable pizza | veggie pizza | mushroom pizza
  de: Gemüsepizza | Pizza Vegetaria | Pizza Funghi
  fr: Pizza aux légumes | pizza végétarienne
  es: Pizza de verduras | pizza vegetariana
  it: Pizza alle verdure | pizza ortolana | pizza ai funghi
  pt: Pizza de legumes | pizza vegetariana

- source: fndds:58107050
  per100g: { protein: 7.46, fiber: 1.8, kcal: 276 }
  rank: 4
  readyToEat: true
  portions: { piece: 306, half: 153, slice: 75 }
  default: 1 piece
  en: Pizza without cheese
  de: Pizza ohne Käse | Pizza Marinara
  fr: Pizza sans fromage
  es: Pizza sin queso
  it: Pizza senza formaggio | pizza marinara | pizza rossa
  pt: Pizza sem queijo

- source: ciqual:26272
  per100g: { protein: 9.88, fiber: 2.07, kcal: 211 }
  rank: 4
  readyToEat: true
  portions: { piece: 320, half: 160, slice: 80 }
  default: 1 piece
  en: Chicken pizza
  de: Pizza mit Hähnchen
  fr: Pizza au poulet
  es: Pizza de pollo
  it: Pizza al pollo
  pt: Pizza de frango

- source: fndds:58106625
  per100g: { protein: 11.5, fiber: 2.3, kcal: 280 }
  rank: 3
  readyToEat: true
  portions: { slice: 138, piece: 320, half: 160 }
  default: 2 slice
  en: Sausage pizza | meat pizza
  de: Pizza mit Hackfleisch oder Wurst
  fr: Pizza à la viande | pizza à la saucisse
  es: Pizza de carne | pizza de salchicha
  it: Pizza alla salsiccia
  pt: Pizza de carne | pizza de linguiça

- source: fndds:58106725
  per100g: { protein: 11.5, fiber: 2, kcal: 248 }
  rank: 3
  readyToEat: true
  portions: { slice: 144, small: 477, medium: 818, large: 1156 }
  default: 2 slice
  en: Supreme pizza | meat and vegetable pizza
  de: Pizza mit Fleisch und Gemüse | Pizza Speciale
  fr: Pizza viande et légumes | pizza toute garnie
  es: Pizza suprema | pizza de carne y verduras
  it: Pizza con carne e verdure
  pt: Pizza de carne e legumes | pizza suprema

- source: fndds:58106200
  per100g: { protein: 11.91, fiber: 3, kcal: 263 }
  rank: 3
  readyToEat: true
  portions: { piece: 320, half: 160, slice: 97 }
  default: 1 piece
  en: Frozen cheese pizza, baked | frozen pizza
  de: Tiefkühlpizza mit Käse, gebacken | Tiefkühlpizza | TK-Pizza
  fr: Pizza surgelée au fromage, cuite | pizza surgelée
  es: Pizza congelada de queso, horneada | pizza congelada
  it: Pizza surgelata al formaggio, cotta | pizza surgelata
  pt: Pizza congelada de queijo, assada | pizza congelada

- source: swiss:1533
  per100g: { protein: 11.4, fiber: 1.5, kcal: 224 }
  rank: 4
  readyToEat: true
  portions: { piece: 424, half: 212 }
  default: 1 piece
  en: Calzone
  de: Calzone | Pizza Calzone
  fr: Calzone | pizza chausson
  es: Calzone
  it: Calzone
  pt: Calzone

- source: swiss:1504
  per100g: { protein: 7.8, fiber: 2, kcal: 254 }
  rank: 4
  readyToEat: true
  portions: { piece: 320, half: 160, slice: 80 }
  default: 1 piece
  en: Tarte flambée | Flammkuchen
  de: Flammkuchen
  fr: Tarte flambée | flammekueche
  es: Tarta flambeada | flammkuchen
  it: Tarte flambée | flammkuchen
  pt: Tarte flambée | flammkuchen
