# Oats and other rolled grains, dry

- source: sr28:08120
  per100g: { protein: 13.15, fiber: 10.1, kcal: 379 }
  rank: 1
  readyToEat: false
  portions: { serving: 40, cup: 81, tbsp: 5 }
  default: 1 serving
  en: Rolled oats, dry | oats | rolled oats | oat flakes | porridge oats | old-fashioned oats | quick oats | jumbo oats | dry oatmeal | raw oats | steel-cut oats | Quaker oats
  de: Haferflocken | Hafer | zarte Haferflocken | kernige Haferflocken | Haferflöckli
  fr: Flocons d'avoine | avoine | gruau sec
  es: Copos de avena | avena | hojuelas de avena | avena en hojuelas | avena arrollada | avena cruda | avena Quaker
  it: Fiocchi d'avena | avena | fiocchi di avena
  pt: Aveia em flocos | aveia | flocos de aveia | aveia Quaker

- source: sr28:08122
  per100g: { protein: 11.92, fiber: 10, kcal: 362 }
  rank: 3
  readyToEat: false
  portions: { sachet: 28, cup: 81, tbsp: 5 }
  default: 1 sachet
  en: Instant oats, plain, dry | instant oats | instant oatmeal packet | Oat So Simple
  de: Instant-Haferflocken | Schmelzflocken
  fr: Flocons d'avoine instantanés | gruau instantané sec
  es: Avena instantánea, seca | avena instantánea
  it: Avena istantanea, secca | avena istantanea
  pt: Aveia instantânea, seca | aveia instantânea | aveia em flocos finos

- source: uk:11-792
  per100g: { protein: 11, fiber: 8.5, kcal: 352 }
  rank: 4
  readyToEat: false
  portions: { serving: 30 }
  default: 1 serving
  en: Smooth oat cereal, dry | Ready Brek
  de: Feiner Instant-Haferbrei, trocken
  fr: Avoine fine pour bouillie, sèche
  es: Avena molida instantánea, seca
  it: Avena solubile, secca
  pt: Aveia solúvel para mingau, seca

- source: sr28:08130
  per100g: { protein: 9.2, fiber: 7.2, kcal: 368 }
  rank: 4
  readyToEat: false
  portions: { sachet: 43 }
  default: 1 sachet
  en: Instant oatmeal, maple, dry | maple and brown sugar oatmeal packet
  de: Instant-Porridge Ahornsirup, trocken
  fr: Gruau instantané à l'érable, sec
  es: Avena instantánea con arce, seca | avena con maple
  it: Porridge istantaneo all'acero, secco
  pt: Aveia instantânea sabor bordo, seca

- source: sr28:08124
  per100g: { protein: 8.62, fiber: 8.3, kcal: 366 }
  rank: 4
  readyToEat: false
  portions: { sachet: 43 }
  default: 1 sachet
  en: Instant oatmeal, apple cinnamon, dry
  de: Instant-Porridge Apfel-Zimt, trocken
  fr: Gruau instantané pomme cannelle, sec
  es: Avena instantánea manzana y canela, seca
  it: Porridge mela e cannella, secco
  pt: Aveia instantânea maçã e canela, seca

- source: sr28:08225
  per100g: { protein: 8.3, fiber: 6, kcal: 379 }
  rank: 4
  readyToEat: false
  portions: { sachet: 35 }
  default: 1 sachet
  en: Instant oatmeal, fruit and cream, dry | strawberries and cream oatmeal | peaches and cream oatmeal
  de: Instant-Porridge Frucht, trocken
  fr: Gruau instantané aux fruits, sec
  es: Avena instantánea con frutas, seca
  it: Porridge istantaneo alla frutta, secco
  pt: Aveia instantânea com frutas, seca

- source: sr28:08688
  per100g: { protein: 8.79, fiber: 22.3, kcal: 366 }
  rank: 4
  readyToEat: false
  portions: { sachet: 45 }
  default: 1 sachet
  en: Instant oatmeal, high-fiber, dry | high fibre porridge
  de: Ballaststoff-Porridge, trocken
  fr: Gruau instantané riche en fibres, sec
  es: Avena instantánea alta en fibra, seca
  it: Porridge ricco di fibre, secco
  pt: Aveia instantânea rica em fibras, seca

- source: fineli:11005
  per100g: { protein: 11.1, fiber: 11.5, kcal: 336 }
  rank: 3
  readyToEat: false
  portions: { serving: 40, cup: 71, tbsp: 4.5 }
  default: 1 serving
  en: Multigrain flakes, dry | four-grain flakes | multigrain hot cereal, dry
  de: Mehrkornflocken | Vierkornflocken | Getreideflocken
  fr: Flocons multicéréales | flocons 4 céréales
  es: Copos multicereales | hojuelas multigrano
  it: Fiocchi multicereali | fiocchi ai 4 cereali
  pt: Flocos multicereais | flocos de 4 cereais

- source: swiss:739
  per100g: { protein: 8.5, fiber: 10.3, kcal: 333 }
  rank: 4
  readyToEat: false
  portions: { serving: 40, cup: 81, tbsp: 5 }
  default: 1 serving
  en: Barley flakes, dry | rolled barley
  de: Gerstenflocken
  fr: Flocons d'orge
  es: Copos de cebada | hojuelas de cebada
  it: Fiocchi d'orzo
  pt: Flocos de cevada

- source: fineli:103
  per100g: { protein: 9.6, fiber: 13.9, kcal: 294 }
  rank: 4
  readyToEat: false
  portions: { serving: 40, cup: 71, tbsp: 4.5 }
  default: 1 serving
  en: Rye flakes, dry | rolled rye
  de: Roggenflocken
  fr: Flocons de seigle
  es: Copos de centeno | hojuelas de centeno
  it: Fiocchi di segale
  pt: Flocos de centeio

- source: swiss:939
  per100g: { protein: 13.5, fiber: 13.3, kcal: 335 }
  rank: 4
  readyToEat: false
  portions: { serving: 40, cup: 81, tbsp: 5 }
  default: 1 serving
  en: Rolled wheat, dry | spelt flakes
  de: Weizenflocken | Dinkelflocken
  fr: Flocons de blé | flocons d'épeautre
  es: Copos de trigo | copos de espelta
  it: Fiocchi di frumento | fiocchi di grano | fiocchi di farro
  pt: Flocos de trigo | flocos de espelta

- source: swiss:938
  per100g: { protein: 10.6, fiber: 3.9, kcal: 360 }
  rank: 4
  readyToEat: false
  portions: { serving: 40, cup: 81, tbsp: 5 }
  default: 1 serving
  en: Millet flakes, dry
  de: Hirseflocken
  fr: Flocons de millet
  es: Copos de mijo
  it: Fiocchi di miglio
  pt: Flocos de painço | flocos de milhete | flocos de millet

- source: fineli:31237
  per100g: { protein: 13.6, fiber: 6.7, kcal: 369 }
  rank: 5
  readyToEat: false
  portions: { serving: 40, cup: 81, tbsp: 5 }
  default: 1 serving
  en: Amaranth flakes, dry
  de: Amaranthflocken
  fr: Flocons d'amarante
  es: Copos de amaranto | hojuelas de kiwicha
  it: Fiocchi di amaranto
  pt: Amaranto em flocos

- source: sr28:08104
  per100g: { protein: 11.6, fiber: 4.2, kcal: 360 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 11, cup: 176 }
  default: 3 tbsp
  en: Farina hot cereal, dry | Cream of Wheat, dry
  de: Weizengrieß für Grießbrei, trocken
  fr: Crème de blé, sèche
  es: Crema de trigo, seca
  it: Crema di grano, secca
  pt: Sêmola para mingau, seca

- source: sr28:08090
  per100g: { protein: 7.65, fiber: 4.6, kcal: 370 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 9.7, cup: 156 }
  default: 0.25 cup
  en: Grits, dry | hominy grits, uncooked
  de: Maisgrütze, trocken
  fr: Gruau de maïs, sec
  es: Grits de maíz, secos
  it: Grits di mais, secchi
  pt: Canjiquinha, crua | quirera de milho

# Brans and germ

- source: ciqual:9640
  per100g: { protein: 16.8, fiber: 16.7, kcal: 361 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 5.9, cup: 94 }
  default: 2 tbsp
  en: Oat bran, dry | oat bran
  de: Haferkleie
  fr: Son d'avoine
  es: Salvado de avena
  it: Crusca d'avena | crusca di avena
  pt: Farelo de aveia

- source: sr28:20077
  per100g: { protein: 15.55, fiber: 42.8, kcal: 216 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 3.6, cup: 58 }
  default: 2 tbsp
  en: Wheat bran | bran | miller's bran
  de: Weizenkleie | Kleie | Speisekleie
  fr: Son de blé | son
  es: Salvado de trigo | salvado | afrecho
  it: Crusca di frumento | crusca | crusca di grano
  pt: Farelo de trigo | farelo

- source: fineli:29237
  per100g: { protein: 15, fiber: 39, kcal: 279 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 2.5, cup: 40 }
  default: 2 tbsp
  en: Rye bran
  de: Roggenkleie
  fr: Son de seigle
  es: Salvado de centeno
  it: Crusca di segale
  pt: Farelo de centeio

- source: sr28:20060
  per100g: { protein: 13.35, fiber: 21, kcal: 316 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 7.4, cup: 118 }
  default: 2 tbsp
  en: Rice bran
  de: Reiskleie
  fr: Son de riz
  es: Salvado de arroz
  it: Crusca di riso
  pt: Farelo de arroz

- source: sr28:20078
  per100g: { protein: 23.15, fiber: 13.2, kcal: 360 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 7.2, cup: 115 }
  default: 2 tbsp
  en: Wheat germ
  de: Weizenkeime
  fr: Germe de blé
  es: Germen de trigo
  it: Germe di grano
  pt: Gérmen de trigo | germe de trigo

- source: sr28:08084
  per100g: { protein: 29.1, fiber: 15.1, kcal: 382 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 7.1, cup: 113 }
  default: 2 tbsp
  en: Wheat germ, toasted
  de: Weizenkeime, geröstet
  fr: Germe de blé grillé
  es: Germen de trigo tostado
  it: Germe di grano tostato
  pt: Gérmen de trigo tostado

# Porridges, cooked

- source: sr28:08121
  per100g: { protein: 2.54, fiber: 1.7, kcal: 71 }
  rank: 1
  readyToEat: true
  portions: { bowl: 234, cup: 234, tbsp: 14.6 }
  default: 1 bowl
  en: Oatmeal, cooked with water | oatmeal | cooked oats | porridge with water | steel-cut oatmeal
  de: Haferbrei mit Wasser | Porridge mit Wasser | Haferschleim | gekochte Haferflocken
  fr: Porridge à l'eau | gruau | gruau d'avoine | flocons d'avoine cuits
  es: Avena cocida con agua | avena cocida | gachas de avena con agua
  it: Porridge con acqua | avena cotta
  pt: Mingau de aveia com água | papas de aveia com água | aveia cozida

- source: fineli:33448
  per100g: { protein: 4.9, fiber: 1.5, kcal: 101 }
  rank: 1
  readyToEat: true
  portions: { bowl: 240, cup: 240, tbsp: 15 }
  default: 1 bowl
  en: Oatmeal, cooked with low-fat milk | porridge | porridge with milk | oatmeal with milk | porridge with semi-skimmed milk
  de: Haferbrei mit fettarmer Milch | Porridge | Haferbrei | Porridge mit Milch
  fr: Porridge au lait demi-écrémé | porridge | bouillie d'avoine | gruau au lait
  es: Avena cocida con leche semidesnatada | avena con leche | gachas de avena | gachas | porridge
  it: Porridge con latte | porridge | pappa d'avena
  pt: Mingau de aveia com leite | mingau de aveia | papas de aveia | mingau

- source: swiss:1511
  per100g: { protein: 6.2, fiber: 1.8, kcal: 147 }
  rank: 3
  readyToEat: true
  portions: { bowl: 240, cup: 240, tbsp: 15 }
  default: 1 bowl
  en: Oatmeal, cooked with whole milk | porridge with whole milk
  de: Haferbrei mit Vollmilch | Porridge mit Vollmilch
  fr: Porridge au lait entier
  es: Avena cocida con leche entera
  it: Porridge con latte intero
  pt: Mingau de aveia com leite integral | papas de aveia com leite gordo

- source: fineli:34684
  per100g: { protein: 4.9, fiber: 1.5, kcal: 90 }
  rank: 4
  readyToEat: true
  portions: { bowl: 240, cup: 240, tbsp: 15 }
  default: 1 bowl
  en: Oatmeal, cooked with skim milk | porridge with skimmed milk
  de: Haferbrei mit Magermilch | Porridge mit Magermilch
  fr: Porridge au lait écrémé
  es: Avena cocida con leche desnatada | avena con leche descremada
  it: Porridge con latte scremato
  pt: Mingau de aveia com leite desnatado | papas de aveia com leite magro

- source: fndds:56203076
  per100g: { protein: 3.35, fiber: 1.8, kcal: 95 }
  rank: 3
  readyToEat: true
  portions: { bowl: 240, cup: 240, tbsp: 15 }
  default: 1 bowl
  en: Oatmeal, cooked with plant milk | vegan porridge | dairy-free oatmeal
  de: Haferbrei mit Pflanzendrink | veganes Porridge
  fr: Porridge au lait végétal | porridge végan
  es: Avena cocida con bebida vegetal | porridge vegano
  it: Porridge con bevanda vegetale | porridge vegano
  pt: Mingau de aveia com bebida vegetal | papas de aveia vegan

- source: fndds:56203086
  per100g: { protein: 2.26, fiber: 1.9, kcal: 68 }
  rank: 3
  readyToEat: true
  portions: { sachet: 148, cup: 240, pot: 210 }
  default: 1 sachet
  en: Instant oatmeal, plain, prepared | instant oatmeal | instant porridge
  de: Instant-Porridge, zubereitet
  fr: Gruau instantané nature, préparé | porridge instantané
  es: Avena instantánea, preparada
  it: Porridge istantaneo, pronto
  pt: Aveia instantânea, preparada

- source: fndds:56203130
  per100g: { protein: 2.44, fiber: 1.9, kcal: 102 }
  rank: 3
  readyToEat: true
  portions: { sachet: 163, cup: 240, pot: 210 }
  default: 1 sachet
  en: Instant oatmeal, maple, prepared | maple brown sugar oatmeal | flavored oatmeal
  de: Instant-Porridge Ahornsirup, zubereitet
  fr: Gruau instantané à l'érable, préparé
  es: Avena instantánea con arce, preparada
  it: Porridge istantaneo all'acero, pronto
  pt: Aveia instantânea sabor bordo, pronta

- source: fndds:56203155
  per100g: { protein: 2.34, fiber: 1.9, kcal: 100 }
  rank: 3
  readyToEat: true
  portions: { sachet: 163, cup: 240, pot: 210 }
  default: 1 sachet
  en: Instant oatmeal, fruit, prepared | fruit porridge
  de: Instant-Porridge Frucht, zubereitet
  fr: Gruau instantané aux fruits, préparé
  es: Avena instantánea con frutas, preparada
  it: Porridge istantaneo alla frutta, pronto
  pt: Aveia instantânea com frutas, pronta

- source: fineli:34508
  per100g: { protein: 5.6, fiber: 1.3, kcal: 119 }
  rank: 2
  readyToEat: true
  portions: { jar: 230, cup: 237, tbsp: 15 }
  default: 1 jar
  en: Overnight oats with yogurt | overnight oats
  de: Overnight Oats mit Joghurt | Overnight Oats
  fr: Overnight oats au yaourt | porridge froid | gruau du lendemain
  es: Avena remojada con yogur | avena nocturna | avena trasnochada | overnight oats
  it: Overnight oats allo yogurt | porridge freddo
  pt: Aveia adormecida com iogurte | aveia dormida | overnight oats

- source: swiss:1198
  per100g: { protein: 2.6, fiber: 1.5, kcal: 86 }
  rank: 3
  readyToEat: true
  portions: { bowl: 230, cup: 237, tbsp: 15 }
  default: 1 bowl
  en: Bircher muesli, prepared | Bircher muesli
  de: Birchermüsli, zubereitet | Birchermüsli | Birchermüesli
  fr: Bircher préparé | bircher | bircher muesli
  es: Muesli Bircher, preparado
  it: Bircher muesli, pronto
  pt: Muesli Bircher, preparado

- source: sr28:20034
  per100g: { protein: 3.21, fiber: 2.6, kcal: 40 }
  rank: 4
  readyToEat: true
  portions: { bowl: 219, cup: 219 }
  default: 1 bowl
  en: Oat bran, cooked | oat bran porridge
  de: Haferkleiebrei
  fr: Porridge de son d'avoine
  es: Salvado de avena cocido
  it: Porridge di crusca d'avena
  pt: Mingau de farelo de aveia

- source: fineli:1564
  per100g: { protein: 1.7, fiber: 1.7, kcal: 51 }
  rank: 4
  readyToEat: true
  portions: { bowl: 240, cup: 240, tbsp: 15 }
  default: 1 bowl
  en: Multigrain porridge with water | multigrain hot cereal, cooked
  de: Mehrkornbrei mit Wasser | Getreidebrei
  fr: Porridge multicéréales à l'eau
  es: Gachas multicereales con agua
  it: Porridge multicereali con acqua
  pt: Mingau multicereais com água | papas multicereais

- source: sr28:08105
  per100g: { protein: 1.82, fiber: 0.8, kcal: 55 }
  rank: 3
  readyToEat: true
  portions: { bowl: 240, cup: 240, tbsp: 15 }
  default: 1 bowl
  en: Cream of Wheat, cooked with water | Cream of Wheat | cooked farina
  de: Grießbrei mit Wasser
  fr: Crème de blé cuite à l'eau | crème de blé
  es: Crema de trigo cocida con agua | crema de trigo
  it: Semolino cotto in acqua
  pt: Mingau de sêmola com água

- source: fineli:1567
  per100g: { protein: 4.3, fiber: 0.4, kcal: 82 }
  rank: 3
  readyToEat: true
  portions: { bowl: 240, cup: 240, tbsp: 15 }
  default: 1 bowl
  en: Semolina porridge with milk | Cream of Wheat with milk
  de: Grießbrei | Grießkoch | Grießbrei mit Milch
  fr: Bouillie de semoule au lait
  es: Gachas de sémola con leche | sémola con leche
  it: Semolino al latte
  pt: Mingau de sêmola com leite | papas de sêmola

- source: sr28:08091
  per100g: { protein: 1.71, fiber: 0.8, kcal: 71 }
  rank: 3
  readyToEat: true
  portions: { cup: 257, tbsp: 16 }
  default: 1 cup
  en: Grits, cooked | grits | hominy grits
  de: Maisgrütze, gekocht | Grits
  fr: Gruau de maïs, cuit | grits
  es: Grits de maíz, cocidos | gachas de maíz
  it: Grits di mais, cotti
  pt: Canjiquinha, cozida | canjiquinha

- source: fndds:56201091
  per100g: { protein: 3.6, fiber: 0.7, kcal: 97 }
  rank: 4
  readyToEat: true
  portions: { cup: 240 }
  default: 1 cup
  en: Cheese grits
  de: Maisgrütze mit Käse
  fr: Gruau de maïs au fromage
  es: Grits de maíz con queso
  it: Grits di mais al formaggio
  pt: Canjiquinha com queijo

- source: fineli:30159
  per100g: { protein: 3.9, fiber: 0.3, kcal: 93 }
  rank: 4
  readyToEat: true
  portions: { bowl: 240, cup: 240, tbsp: 15 }
  default: 1 bowl
  en: Rice porridge with milk
  de: Reisbrei mit Milch, ungesüßt | Reisbrei
  fr: Bouillie de riz, non sucrée
  es: Gachas de arroz sin azúcar
  it: Porridge di riso
  pt: Mingau de arroz com leite | papas de arroz

- source: sr28:08101
  per100g: { protein: 0.9, fiber: 0.1, kcal: 52 }
  rank: 4
  readyToEat: true
  portions: { cup: 244, tbsp: 15 }
  default: 1 cup
  en: Cream of rice, cooked | cream of rice
  de: Reisgrießbrei mit Wasser | Cream of Rice
  fr: Crème de riz, cuite | crème de riz
  es: Crema de arroz, cocida | crema de arroz
  it: Crema di riso, cotta | crema di riso
  pt: Creme de arroz, cozido | creme de arroz

- source: fineli:1545
  per100g: { protein: 5, fiber: 1, kcal: 98 }
  rank: 5
  readyToEat: true
  portions: { bowl: 240, cup: 240, tbsp: 15 }
  default: 1 bowl
  en: Buckwheat porridge with milk
  de: Buchweizenbrei mit Milch
  fr: Bouillie de sarrasin au lait
  es: Gachas de trigo sarraceno con leche
  it: Porridge di grano saraceno al latte
  pt: Mingau de trigo-sarraceno com leite

- source: fineli:1542
  per100g: { protein: 4.2, fiber: 0.4, kcal: 86 }
  rank: 5
  readyToEat: true
  portions: { bowl: 240, cup: 240, tbsp: 15 }
  default: 1 bowl
  en: Millet porridge with milk
  de: Hirsebrei mit Milch | Hirsebrei
  fr: Bouillie de millet au lait
  es: Gachas de mijo con leche
  it: Porridge di miglio al latte
  pt: Mingau de painço com leite

- source: fineli:1563
  per100g: { protein: 1.1, fiber: 1.6, kcal: 35 }
  rank: 5
  readyToEat: true
  portions: { bowl: 240, cup: 240, tbsp: 15 }
  default: 1 bowl
  en: Rye porridge with water
  de: Roggenbrei mit Wasser
  fr: Porridge de seigle à l'eau
  es: Gachas de centeno con agua
  it: Porridge di segale con acqua
  pt: Mingau de centeio com água

- source: fineli:33585
  per100g: { protein: 4, fiber: 0.8, kcal: 86 }
  rank: 4
  readyToEat: true
  portions: { bowl: 240, cup: 240, tbsp: 15 }
  default: 1 bowl
  en: Cornmeal porridge with milk | maize porridge
  de: Maisbrei mit Milch
  fr: Bouillie de maïs au lait
  es: Gachas de maíz con leche
  it: Pappa di mais al latte
  pt: Mingau de fubá | mingau de milho

# Mueslis

- source: uk:11-780
  per100g: { protein: 9.2, fiber: 8.8, kcal: 366 }
  rank: 1
  readyToEat: true
  portions: { serving: 45, cup: 106, tbsp: 7 }
  default: 1 serving
  en: Muesli | Swiss-style muesli | Alpen
  de: Müsli | Müesli | Müslimischung
  fr: Muesli | musli | muesli floconneux
  es: Muesli | musli
  it: Muesli | musli
  pt: Muesli | musli

- source: fineli:34994
  per100g: { protein: 11.8, fiber: 10.9, kcal: 353 }
  rank: 2
  readyToEat: true
  portions: { serving: 45, cup: 106, tbsp: 7 }
  default: 1 serving
  en: Muesli, no added sugar | unsweetened muesli
  de: Müsli ohne Zuckerzusatz | ungesüßtes Müsli | Müsli ohne Zucker
  fr: Muesli sans sucres ajoutés
  es: Muesli sin azúcar añadido
  it: Muesli senza zuccheri aggiunti
  pt: Muesli sem açúcar adicionado

- source: fineli:29785
  per100g: { protein: 9.8, fiber: 8.7, kcal: 351 }
  rank: 3
  readyToEat: true
  portions: { serving: 45, cup: 106, tbsp: 7 }
  default: 1 serving
  en: Muesli base | plain muesli
  de: Basismüsli | Flockenmüsli
  fr: Muesli nature
  es: Muesli básico
  it: Muesli semplice
  pt: Muesli simples

- source: fineli:1348
  per100g: { protein: 7.9, fiber: 7.3, kcal: 321 }
  rank: 2
  readyToEat: true
  portions: { serving: 45, cup: 95, tbsp: 6 }
  default: 1 serving
  en: Fruit muesli | muesli with dried fruit
  de: Früchtemüsli | Müsli mit Trockenfrüchten
  fr: Muesli aux fruits
  es: Muesli con frutas
  it: Muesli alla frutta
  pt: Muesli com frutas

- source: ciqual:32138
  per100g: { protein: 10.6, fiber: 9.8, kcal: 371 }
  rank: 3
  readyToEat: true
  portions: { serving: 45, cup: 106, tbsp: 7 }
  default: 1 serving
  en: Fruit and nut muesli | nut muesli
  de: Frucht-Nuss-Müsli | Nussmüsli
  fr: Muesli aux fruits et aux noix | muesli aux fruits secs | muesli aux noix
  es: Muesli con frutas y frutos secos | muesli con frutos secos
  it: Muesli con frutta e frutta secca | muesli alla frutta secca
  pt: Muesli com frutas e castanhas | muesli com fruta e frutos secos | muesli com castanhas

- source: fineli:35169
  per100g: { protein: 11.6, fiber: 10.8, kcal: 358 }
  rank: 4
  readyToEat: true
  portions: { serving: 45, cup: 95, tbsp: 6 }
  default: 1 serving
  en: Berry muesli
  de: Beerenmüsli
  fr: Muesli aux fruits rouges
  es: Muesli con frutos rojos
  it: Muesli ai frutti di bosco
  pt: Muesli com frutas vermelhas | muesli com frutos vermelhos

- source: fineli:35168
  per100g: { protein: 18.2, fiber: 9.4, kcal: 409 }
  rank: 3
  readyToEat: true
  portions: { serving: 45, cup: 106, tbsp: 7 }
  default: 1 serving
  en: Protein muesli | high-protein muesli
  de: Proteinmüsli | Eiweißmüsli
  fr: Muesli protéiné
  es: Muesli proteico
  it: Muesli proteico
  pt: Muesli proteico

- source: fineli:31543
  per100g: { protein: 9, fiber: 12.2, kcal: 351 }
  rank: 5
  readyToEat: true
  portions: { serving: 45, cup: 95, tbsp: 6 }
  default: 1 serving
  en: Muesli, gluten-free
  de: Müsli, glutenfrei
  fr: Muesli sans gluten
  es: Muesli sin gluten
  it: Muesli senza glutine
  pt: Muesli sem glúten

# Granolas

- source: fndds:57227000
  per100g: { protein: 9.82, fiber: 7.4, kcal: 420 }
  rank: 1
  readyToEat: true
  portions: { serving: 45, cup: 110, tbsp: 7 }
  default: 1 serving
  en: Granola | crunchy muesli | oats and honey granola
  de: Knuspermüsli | Granola | Crunchy Müsli | Knuspermüesli
  fr: Granola | muesli croustillant | Cruesli
  es: Granola | muesli crujiente
  it: Granola | muesli croccante
  pt: Granola | muesli crocante

- source: ciqual:32109
  per100g: { protein: 9.25, fiber: 6.8, kcal: 446 }
  rank: 2
  readyToEat: true
  portions: { serving: 45, cup: 110, tbsp: 7 }
  default: 1 serving
  en: Chocolate granola | chocolate muesli
  de: Schoko-Knuspermüsli | Schokomüsli | Schoko-Granola
  fr: Granola au chocolat | muesli croustillant au chocolat
  es: Granola con chocolate | muesli con chocolate
  it: Granola al cioccolato | muesli al cioccolato
  pt: Granola com chocolate | muesli de chocolate

- source: ciqual:32108
  per100g: { protein: 8.69, fiber: 7.1, kcal: 442 }
  rank: 3
  readyToEat: true
  portions: { serving: 45, cup: 110, tbsp: 7 }
  default: 1 serving
  en: Fruit granola | raisin granola
  de: Früchte-Knuspermüsli | Früchte-Granola
  fr: Granola aux fruits | muesli croustillant aux fruits
  es: Granola con frutas | granola con pasas
  it: Granola alla frutta
  pt: Granola com frutas | granola com passas

- source: swiss:944
  per100g: { protein: 11.3, fiber: 8.2, kcal: 432 }
  rank: 3
  readyToEat: true
  portions: { serving: 45, cup: 110, tbsp: 7 }
  default: 1 serving
  en: Nut and seed granola | nutty granola
  de: Nuss-Knuspermüsli | Nuss-Granola
  fr: Granola aux noix et aux graines | muesli croustillant aux noix
  es: Granola con frutos secos y semillas
  it: Granola con frutta secca e semi
  pt: Granola com castanhas e sementes | granola com frutos secos

- source: sr28:08037
  per100g: { protein: 13.67, fiber: 8.9, kcal: 489 }
  rank: 3
  readyToEat: true
  portions: { cup: 122, serving: 45, tbsp: 7.6 }
  default: 1 serving
  en: Granola, homemade
  de: Granola, selbst gemacht
  fr: Granola maison
  es: Granola casera
  it: Granola fatta in casa
  pt: Granola caseira

- source: sr28:08220
  per100g: { protein: 8.42, fiber: 9.6, kcal: 388 }
  rank: 4
  readyToEat: true
  portions: { cup: 83, serving: 45 }
  default: 1 serving
  en: Granola, low-fat
  de: Knuspermüsli, fettarm
  fr: Granola allégé
  es: Granola baja en grasa | granola light
  it: Granola light
  pt: Granola light

- source: fineli:35253
  per100g: { protein: 10.4, fiber: 18.7, kcal: 426 }
  rank: 4
  readyToEat: true
  portions: { serving: 45, cup: 118, tbsp: 7.5 }
  default: 1 serving
  en: Granola, high-fiber, no added sugar | high fibre granola
  de: Ballaststoff-Granola ohne Zuckerzusatz
  fr: Granola riche en fibres sans sucre ajouté
  es: Granola alta en fibra sin azúcar añadido
  it: Granola ricca di fibre senza zuccheri
  pt: Granola rica em fibras sem açúcar

- source: fineli:34898
  per100g: { protein: 20, fiber: 9.6, kcal: 409 }
  rank: 4
  readyToEat: true
  portions: { serving: 45, cup: 118, tbsp: 7.5 }
  default: 1 serving
  en: Protein granola with fava beans | protein granola
  de: Protein-Knuspermüsli mit Ackerbohnen | Protein-Granola
  fr: Granola protéiné aux fèves | granola protéiné
  es: Granola proteica con habas | granola proteica
  it: Granola proteica con fave | granola proteica
  pt: Granola proteica com favas | granola proteica

- source: uk:11-938
  per100g: { protein: 7.2, fiber: 7.2, kcal: 399 }
  rank: 3
  readyToEat: true
  portions: { serving: 45, cup: 110, tbsp: 7 }
  default: 1 serving
  en: Crunchy oat clusters | cluster cereal
  de: Hafer-Crunchy | Knusper-Cluster
  fr: Pépites d'avoine croustillantes
  es: Avena crujiente | avena crunchy
  it: Croccantini di avena
  pt: Crocante de aveia

# Bran and whole wheat cereals

- source: uk:11-763
  per100g: { protein: 9.6, fiber: 13.4, kcal: 333 }
  rank: 2
  readyToEat: true
  portions: { serving: 30, cup: 40 }
  default: 1 serving
  en: Bran flakes | bran cereal | high-fiber cereal | high fibre cereal
  de: Kleieflakes | Bran Flakes
  fr: Pétales de blé au son | flocons de son | bran flakes | céréales riches en fibres
  es: Copos de salvado | hojuelas de salvado | bran flakes | cereales con fibra
  it: Fiocchi di crusca | bran flakes | cereali ricchi di fibre
  pt: Flocos de farelo de trigo | bran flakes | cereal de fibras

- source: sr28:08001
  per100g: { protein: 13.14, fiber: 29.3, kcal: 259 }
  rank: 2
  readyToEat: true
  portions: { cup: 62, serving: 40 }
  default: 0.5 cup
  en: Bran sticks (All-Bran) | All-Bran
  de: Kleie-Sticks (All-Bran) | All-Bran
  fr: Bâtonnets de son (All-Bran) | All-Bran
  es: Palitos de salvado (All-Bran) | All-Bran
  it: Bastoncini di crusca (All-Bran) | All-Bran
  pt: Palitos de farelo (All-Bran) | All-Bran

- source: sr28:08005
  per100g: { protein: 8.9, fiber: 42.5, kcal: 257 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cup: 90, tbsp: 5.6 }
  default: 1 serving
  en: Bran Buds | All-Bran Buds
  de: Bran Buds
  fr: All-Bran Buds
  es: Cereales Bran Buds
  it: Cereali Bran Buds
  pt: Cereal Bran Buds

- source: sr28:08244
  per100g: { protein: 6.59, fiber: 46.2, kcal: 207 }
  rank: 3
  readyToEat: true
  portions: { cup: 60 }
  default: 0.5 cup
  en: Fiber One bran cereal | Fiber One
  de: Fiber One Kleie-Cerealien
  fr: Céréales au son Fiber One
  es: Cereales de salvado Fiber One
  it: Cereali di crusca Fiber One
  pt: Cereal de farelo Fiber One

- source: sr28:08598
  per100g: { protein: 7.69, fiber: 19, kcal: 323 }
  rank: 4
  readyToEat: true
  portions: { cup: 52 }
  default: 1 cup
  en: Fiber One Honey Clusters
  de: Fiber One Honey Clusters
  fr: Céréales Fiber One au miel
  es: Cereales Fiber One con miel
  it: Cereali Fiber One al miele
  pt: Cereal Fiber One com mel

- source: sr28:08060
  per100g: { protein: 7.72, fiber: 11.4, kcal: 318 }
  rank: 2
  readyToEat: true
  portions: { cup: 59 }
  default: 1 cup
  en: Raisin bran | sultana bran
  de: Kleieflakes mit Rosinen | Raisin Bran
  fr: Pétales au son et aux raisins secs | Raisin Bran
  es: Copos de salvado con pasas | Raisin Bran
  it: Fiocchi di crusca con uvetta
  pt: Flocos de farelo com passas

- source: uk:11-779
  per100g: { protein: 8, fiber: 8.6, kcal: 348 }
  rank: 3
  readyToEat: true
  portions: { serving: 40, cup: 55 }
  default: 1 serving
  en: Fruit and fiber flakes | Fruit 'n Fibre | fruit and fibre
  de: Vollkornflakes mit Früchten
  fr: Pétales de blé fruits et fibres | Fruit 'n Fibre
  es: Cereales con fruta y fibra
  it: Cereali frutta e fibre
  pt: Cereal com frutas e fibras

- source: uk:11-773
  per100g: { protein: 10.5, fiber: 9.7, kcal: 332 }
  rank: 2
  readyToEat: true
  portions: { piece: 18 }
  default: 2 piece
  en: Wheat biscuits (Weetabix) | Weetabix | Weet-Bix | wheat bisks
  de: Weetabix
  fr: Weetabix | biscuits de blé complet pour petit-déjeuner
  es: Weetabix | cereal de trigo prensado
  it: Weetabix | mattonelle di frumento integrale
  pt: Weetabix | cereal de trigo prensado

- source: fineli:32077
  per100g: { protein: 9.9, fiber: 8.1, kcal: 366 }
  rank: 4
  readyToEat: true
  portions: { serving: 40 }
  default: 1 serving
  en: Weetabix Minis, chocolate
  de: Weetabix Minis Schoko
  fr: Weetabix Minis au chocolat
  es: Weetabix Minis con chocolate
  it: Weetabix Minis al cioccolato
  pt: Weetabix Minis com chocolate

- source: sr28:08147
  per100g: { protein: 11.37, fiber: 12.4, kcal: 337 }
  rank: 3
  readyToEat: true
  portions: { piece: 23.5, cup: 49 }
  default: 2 piece
  en: Shredded wheat
  de: Shredded Wheat | Vollkornweizenkissen
  fr: Blé filamenté | Shredded Wheat
  es: Almohadillas de trigo integral | Shredded Wheat
  it: Cuscinetti di frumento integrale | Shredded Wheat
  pt: Almofadas de trigo integral | Shredded Wheat

- source: sr28:08319
  per100g: { protein: 9.19, fiber: 10.8, kcal: 350 }
  rank: 3
  readyToEat: true
  portions: { serving: 54, piece: 2.57 }
  default: 1 serving
  en: Frosted shredded wheat | Frosted Mini-Wheats | Mini-Wheats | frosted wheats
  de: Weizenkissen mit Zuckerglasur | Toppas
  fr: Blé filamenté givré | Mini-Wheats
  es: Almohadillas de trigo azucaradas | Mini-Wheats
  it: Cuscinetti di frumento glassati
  pt: Almofadas de trigo açucaradas

- source: uk:11-777
  per100g: { protein: 8.4, fiber: 8.8, kcal: 326 }
  rank: 5
  readyToEat: true
  portions: { serving: 45 }
  default: 1 serving
  en: Shredded wheat with fruit | raisin wheats | fruit wheats
  de: Weizenkissen mit Fruchtfüllung
  fr: Blé filamenté fourré aux fruits
  es: Almohadillas de trigo con fruta
  it: Cuscinetti di frumento alla frutta
  pt: Almofadas de trigo com fruta

- source: uk:11-761
  per100g: { protein: 8.7, fiber: 8.6, kcal: 339 }
  rank: 3
  readyToEat: true
  portions: { serving: 40 }
  default: 1 serving
  en: Malted wheat squares (Shreddies) | Shreddies | malted wheats
  de: Malz-Weizenquadrate | Shreddies
  fr: Carrés de blé malté | Shreddies
  es: Cuadritos de trigo malteado
  it: Quadratini di frumento maltato
  pt: Quadradinhos de trigo maltado

- source: sr28:08089
  per100g: { protein: 8.3, fiber: 10.1, kcal: 353 }
  rank: 4
  readyToEat: true
  portions: { cup: 36, serving: 30 }
  default: 1 cup
  en: Whole wheat flakes | Wheaties | whole grain cereal
  de: Vollkornflakes | Weizenflakes
  fr: Pétales de blé complet | céréales complètes
  es: Cereales de trigo integral | cereales integrales
  it: Fiocchi di frumento integrale tostati | cereali integrali
  pt: Cereal de trigo integral | cereais integrais | cereal integral

- source: sr28:08038
  per100g: { protein: 11.22, fiber: 13, kcal: 361 }
  rank: 4
  readyToEat: true
  portions: { cup: 116, tbsp: 7.3 }
  default: 0.5 cup
  en: Grape-Nuts cereal | Grape-Nuts
  de: Grape-Nuts-Cerealien
  fr: Céréales Grape-Nuts
  es: Cereales Grape-Nuts
  it: Cereali Grape-Nuts
  pt: Cereal Grape-Nuts

- source: sr28:08023
  per100g: { protein: 9.2, fiber: 12.7, kcal: 395 }
  rank: 5
  readyToEat: true
  portions: { cup: 65 }
  default: 0.75 cup
  en: Cracklin' Oat Bran
  de: Haferkleie-Knusperringe
  fr: Anneaux croustillants au son d'avoine
  es: Aros crujientes de salvado de avena
  it: Anelli croccanti di crusca d'avena
  pt: Anéis crocantes de farelo de aveia

- source: sr28:08656
  per100g: { protein: 11.91, fiber: 16.6, kcal: 350 }
  rank: 5
  readyToEat: true
  portions: { cup: 40, serving: 30 }
  default: 1 cup
  en: Multigrain flax flakes | Flax Plus
  de: Mehrkornflakes mit Leinsamen
  fr: Pétales multicéréales au lin
  es: Cereales multigrano con linaza
  it: Fiocchi multicereali ai semi di lino
  pt: Cereal multigrãos com linhaça

- source: sr28:08393
  per100g: { protein: 24.89, fiber: 20.1, kcal: 311 }
  rank: 4
  readyToEat: true
  portions: { cup: 52 }
  default: 1 cup
  en: Protein and fiber cereal (Kashi Go) | Kashi | Kashi GoLean
  de: Protein-Ballaststoff-Cerealien (Kashi)
  fr: Céréales protéines et fibres (Kashi)
  es: Cereales con proteína y fibra (Kashi)
  it: Cereali con proteine e fibre (Kashi)
  pt: Cereal com proteína e fibras (Kashi)

- source: sr28:08386
  per100g: { protein: 16.7, fiber: 14.5, kcal: 367 }
  rank: 5
  readyToEat: true
  portions: { cup: 71 }
  default: 0.75 cup
  en: Kashi Go Crunch | Kashi GoLean Crunch
  de: Kashi Go Crunch
  fr: Céréales Kashi Go Crunch
  es: Cereales Kashi Go Crunch
  it: Cereali Kashi Go Crunch
  pt: Cereal Kashi Go Crunch

# Flakes

- source: fndds:57100100
  per100g: { protein: 7.74, fiber: 6.6, kcal: 379 }
  rank: 2
  readyToEat: true
  portions: { cup: 35, serving: 30 }
  default: 1 cup
  en: Breakfast cereal | cereal | cold cereal
  de: Frühstückscerealien | Cerealien | Frühstücksflocken
  fr: Céréales du petit-déjeuner | céréales | céréales à déjeuner
  es: Cereales de desayuno | cereales | cereal de caja
  it: Cereali per la colazione | cereali
  pt: Cereal matinal | cereal | cereais | cereais de pequeno-almoço

- source: sr28:08020
  per100g: { protein: 7.5, fiber: 3.3, kcal: 357 }
  rank: 1
  readyToEat: true
  portions: { serving: 30, cup: 28 }
  default: 1 serving
  en: Corn flakes
  de: Cornflakes | Maisflocken
  fr: Corn flakes | pétales de maïs | flocons de maïs
  es: Copos de maíz | corn flakes | hojuelas de maíz | cereales de maíz
  it: Corn flakes | fiocchi di mais
  pt: Flocos de milho | corn flakes | cereal de milho

- source: sr28:08069
  per100g: { protein: 3.96, fiber: 2.2, kcal: 369 }
  rank: 2
  readyToEat: true
  portions: { serving: 30, cup: 40 }
  default: 1 serving
  en: Frosted flakes | Frosties | sugar-coated corn flakes
  de: Cornflakes, gezuckert | Frosties
  fr: Pétales de maïs glacés au sucre | Frosties
  es: Copos de maíz azucarados | Zucaritas | Frosties
  it: Fiocchi di mais glassati | Frosties
  pt: Flocos de milho açucarados | Sucrilhos | Frosties

- source: uk:11-746
  per100g: { protein: 5.3, fiber: 3.8, kcal: 384 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cup: 40 }
  default: 1 serving
  en: Honey nut corn flakes | Crunchy Nut
  de: Cornflakes mit Honig und Nüssen | Crunchy Nut
  fr: Pétales de maïs au miel et aux noix | Crunchy Nut
  es: Copos de maíz con miel y frutos secos
  it: Fiocchi di mais con miele e noci
  pt: Flocos de milho com mel e nozes

- source: swiss:14138
  per100g: { protein: 8.5, fiber: 5.6, kcal: 382 }
  rank: 2
  readyToEat: true
  portions: { serving: 30, cup: 31 }
  default: 1 serving
  en: Wheat and rice flakes | Fitness cereal | Special K, European
  de: Weizen-Reis-Flakes | Special K | Fitness Flakes
  fr: Pétales de blé et de riz | Special K | céréales Fitness
  es: Copos de trigo y arroz | Special K | cereales Fitness
  it: Fiocchi di frumento e riso | Special K | cereali Fitness
  pt: Flocos de trigo e arroz | Special K | cereais Fitness | Nesfit

- source: sr28:08067
  per100g: { protein: 17.79, fiber: 1.4, kcal: 377 }
  rank: 3
  readyToEat: true
  portions: { cup: 31, serving: 30 }
  default: 1 cup
  en: Special K Original (US) | Special K
  de: Special K Original (USA)
  fr: Special K Original (États-Unis)
  es: Special K Original (EE. UU.)
  it: Special K Original (USA)
  pt: Special K Original (EUA)

- source: swiss:14154
  per100g: { protein: 8.4, fiber: 6.4, kcal: 379 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cup: 35 }
  default: 1 serving
  en: Wheat and rice flakes with red berries | Special K Red Berries
  de: Weizen-Reis-Flakes mit roten Früchten | Special K Red Fruit
  fr: Pétales de blé et riz aux fruits rouges | Special K fruits rouges
  es: Copos de trigo y arroz con frutos rojos | Special K frutos rojos
  it: Fiocchi di cereali ai frutti rossi | Special K frutti rossi
  pt: Flocos de cereais com frutas vermelhas | Special K frutos vermelhos

- source: swiss:14153
  per100g: { protein: 8.1, fiber: 5.6, kcal: 408 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cup: 35 }
  default: 1 serving
  en: Wheat and rice flakes with chocolate | Special K chocolate
  de: Weizen-Reis-Flakes mit Schokolade | Special K Schoko
  fr: Pétales de blé et riz au chocolat | Special K chocolat | Fitness chocolat
  es: Copos de trigo y arroz con chocolate | Special K chocolate | Fitness chocolate
  it: Fiocchi di frumento e riso al cioccolato | Special K cioccolato | Fitness cioccolato
  pt: Flocos de trigo e arroz com chocolate | Fitness chocolate

- source: sr28:08471
  per100g: { protein: 31.2, fiber: 8.3, kcal: 359 }
  rank: 3
  readyToEat: true
  portions: { cup: 43, serving: 30 }
  default: 1 cup
  en: Protein flakes | protein cereal | Special K Protein
  de: Protein-Flakes | Protein-Cerealien
  fr: Céréales protéinées
  es: Cereales proteicos | cereal con proteína
  it: Cereali proteici
  pt: Cereal proteico | cereais proteicos

- source: sr28:43570
  per100g: { protein: 7.12, fiber: 4.2, kcal: 401 }
  rank: 3
  readyToEat: true
  portions: { cup: 40, serving: 30 }
  default: 1 cup
  en: Honey Bunches of Oats
  de: Flakes mit Honig-Hafer-Clustern
  fr: Pétales et pépites d'avoine au miel
  es: Copos con racimos de avena y miel
  it: Fiocchi con croccantini di avena e miele
  pt: Flocos com crocante de aveia e mel

- source: fineli:32720
  per100g: { protein: 5.9, fiber: 2.6, kcal: 377 }
  rank: 5
  readyToEat: true
  portions: { serving: 30 }
  default: 1 serving
  en: Breakfast cereal, gluten-free
  de: Cerealien, glutenfrei
  fr: Céréales sans gluten
  es: Cereales sin gluten
  it: Cereali senza glutine
  pt: Cereal matinal sem glúten | cereais sem glúten

# Rings and squares

- source: sr28:08013
  per100g: { protein: 12.09, fiber: 9.4, kcal: 376 }
  rank: 2
  readyToEat: true
  portions: { cup: 28, serving: 30 }
  default: 1 cup
  en: Oat rings (Cheerios) | Cheerios | toasted oat cereal | plain Cheerios
  de: Haferringe (Cheerios) | Cheerios
  fr: Anneaux d'avoine (Cheerios) | Cheerios
  es: Aros de avena (Cheerios) | Cheerios
  it: Anellini di avena (Cheerios) | Cheerios
  pt: Anéis de aveia (Cheerios) | Cheerios

- source: sr28:08045
  per100g: { protein: 8.85, fiber: 7.1, kcal: 376 }
  rank: 2
  readyToEat: true
  portions: { cup: 37, serving: 30 }
  default: 1 cup
  en: Honey Nut Cheerios | honey nut oat rings
  de: Haferringe mit Honig | Honig-Cheerios
  fr: Cheerios au miel et aux noix
  es: Cheerios con miel
  it: Cheerios al miele
  pt: Cheerios com mel

- source: sr28:08087
  per100g: { protein: 8.3, fiber: 8.7, kcal: 370 }
  rank: 3
  readyToEat: true
  portions: { cup: 29, serving: 30 }
  default: 1 cup
  en: Multigrain rings | Multi Grain Cheerios | multigrain hoops
  de: Mehrkornringe | Multi Cheerios
  fr: Anneaux multicéréales | Cheerios multigrains
  es: Aros multicereales | Cheerios multigrano
  it: Anellini multicereali
  pt: Anéis multicereais

- source: uk:11-755
  per100g: { protein: 6.6, fiber: 4.3, kcal: 349 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cup: 37 }
  default: 1 serving
  en: Honey loops | honey hoops
  de: Honig-Loops | Honigringe
  fr: Anneaux de céréales au miel | Miel Pops Loops
  es: Aros de cereales con miel
  it: Anellini di cereali al miele
  pt: Anéis de cereais com mel

- source: sr28:08030
  per100g: { protein: 5.3, fiber: 9.3, kcal: 375 }
  rank: 3
  readyToEat: true
  portions: { cup: 29, serving: 30 }
  default: 1 cup
  en: Fruit rings (Froot Loops) | Froot Loops | fruit loops
  de: Froot Loops | bunte Getreideringe
  fr: Froot Loops | anneaux de céréales fruités
  es: Froot Loops | aros de cereal de colores
  it: Froot Loops | anellini di cereali colorati
  pt: Froot Loops | anéis de cereal coloridos

- source: sr28:08068
  per100g: { protein: 4.8, fiber: 8.4, kcal: 387 }
  rank: 4
  readyToEat: true
  portions: { cup: 30, serving: 30 }
  default: 1 cup
  en: Corn Pops cereal | Corn Pops
  de: Corn-Pops-Cerealien
  fr: Céréales Corn Pops
  es: Cereales Corn Pops
  it: Cereali Corn Pops
  pt: Cereal Corn Pops

- source: sr28:08003
  per100g: { protein: 5.1, fiber: 9.3, kcal: 375 }
  rank: 4
  readyToEat: true
  portions: { cup: 28, serving: 30 }
  default: 1 cup
  en: Apple Jacks
  de: Apple Jacks
  fr: Apple Jacks
  es: Apple Jacks
  it: Apple Jacks
  pt: Apple Jacks

- source: sr28:08214
  per100g: { protein: 11.38, fiber: 8.3, kcal: 379 }
  rank: 4
  readyToEat: true
  portions: { cup: 56 }
  default: 1 cup
  en: Oatmeal Squares cereal
  de: Haferkissen | Haferfleks
  fr: Carrés d'avoine croquants
  es: Cuadritos de avena
  it: Quadratini di avena
  pt: Quadradinhos de aveia

- source: sr28:08049
  per100g: { protein: 9.98, fiber: 6.6, kcal: 374 }
  rank: 4
  readyToEat: true
  portions: { cup: 43, serving: 30 }
  default: 1 cup
  en: Life cereal
  de: Life-Hafercerealien
  fr: Céréales Life
  es: Cereales Life
  it: Cereali Life
  pt: Cereal Life

- source: sr28:08064
  per100g: { protein: 6.4, fiber: 2, kcal: 375 }
  rank: 4
  readyToEat: true
  portions: { cup: 27, serving: 30 }
  default: 1 cup
  en: Rice Chex | Chex | rice squares cereal
  de: Rice Chex
  fr: Céréales Chex au riz
  es: Cereales Chex de arroz
  it: Cereali Chex di riso
  pt: Cereal Chex de arroz

- source: sr28:08019
  per100g: { protein: 6.4, fiber: 4.7, kcal: 370 }
  rank: 4
  readyToEat: true
  portions: { cup: 31, serving: 30 }
  default: 1 cup
  en: Corn Chex | corn squares cereal
  de: Corn Chex
  fr: Céréales Chex au maïs
  es: Cereales Chex de maíz
  it: Cereali Chex di mais
  pt: Cereal Chex de milho

- source: sr28:08082
  per100g: { protein: 9.8, fiber: 12.2, kcal: 345 }
  rank: 4
  readyToEat: true
  portions: { cup: 63 }
  default: 1 cup
  en: Wheat Chex
  de: Wheat Chex
  fr: Céréales Chex au blé
  es: Cereales Chex de trigo
  it: Cereali Chex di frumento
  pt: Cereal Chex de trigo

- source: sr28:08272
  per100g: { protein: 5.45, fiber: 6.8, kcal: 410 }
  rank: 3
  readyToEat: true
  portions: { cup: 41, serving: 30 }
  default: 1 cup
  en: Cinnamon squares cereal | Cinnamon Toast Crunch | Curiously Cinnamon
  de: Zimt-Cerealien | Cini Minis | Zimtchips
  fr: Céréales à la cannelle | Cini Minis
  es: Cereales con canela | Cini Minis
  it: Cereali alla cannella | Cini Minis
  pt: Cereal de canela | Cini Minis

- source: sr28:08035
  per100g: { protein: 5.3, fiber: 5.6, kcal: 374 }
  rank: 4
  readyToEat: true
  portions: { cup: 41, serving: 30 }
  default: 1 cup
  en: Golden Grahams
  de: Golden Grahams
  fr: Golden Grahams
  es: Golden Grahams
  it: Golden Grahams
  pt: Golden Grahams

# Puffed and sweet cereals

- source: sr28:08065
  per100g: { protein: 6.75, fiber: 0.4, kcal: 381 }
  rank: 2
  readyToEat: true
  portions: { serving: 30, cup: 26 }
  default: 1 serving
  en: Crisp rice cereal | Rice Krispies | rice pops | rice bubbles
  de: Reis-Crispies | Rice Krispies | Knusperreis
  fr: Céréales de riz croustillant | Rice Krispies
  es: Cereales de arroz tostado | Rice Krispies
  it: Cereali di riso croccante | Rice Krispies
  pt: Cereal de arroz crocante | Rice Krispies | flocos de arroz

- source: sr28:08156
  per100g: { protein: 6.3, fiber: 1.7, kcal: 402 }
  rank: 4
  readyToEat: true
  portions: { cup: 14 }
  default: 1 cup
  en: Puffed rice
  de: Puffreis | gepuffter Reis
  fr: Riz soufflé
  es: Arroz inflado
  it: Riso soffiato
  pt: Arroz tufado | pipoca de arroz

- source: uk:11-756
  per100g: { protein: 13.2, fiber: 7.8, kcal: 341 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cup: 15 }
  default: 1 serving
  en: Puffed wheat | puffed spelt
  de: Gepuffter Weizen | Puffweizen | gepuffter Dinkel
  fr: Blé soufflé | épeautre soufflé
  es: Trigo inflado | espelta hinchada
  it: Grano soffiato | frumento soffiato | farro soffiato
  pt: Trigo tufado | espelta tufada

- source: ciqual:32130
  per100g: { protein: 6.68, fiber: 4.4, kcal: 378 }
  rank: 5
  readyToEat: true
  portions: { serving: 30, cup: 15 }
  default: 1 serving
  en: Puffed khorasan wheat | puffed Kamut
  de: Gepuffter Kamut
  fr: Kamut soufflé | blé khorasan soufflé
  es: Kamut inflado
  it: Kamut soffiato
  pt: Kamut tufado

- source: sr28:43483
  per100g: { protein: 13, fiber: 2.7, kcal: 354 }
  rank: 5
  readyToEat: true
  portions: { cup: 21, serving: 30 }
  default: 1 cup
  en: Puffed millet
  de: Gepuffte Hirse
  fr: Millet soufflé
  es: Mijo inflado
  it: Miglio soffiato
  pt: Painço tufado | millet tufado

- source: ciqual:32000
  per100g: { protein: 7.31, fiber: 5, kcal: 390 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cup: 36 }
  default: 1 serving
  en: Honey puffed wheat | Honey Smacks | Sugar Puffs | Golden Crisp
  de: Honig-Weizenpops | Smacks
  fr: Blé soufflé au miel | Smacks
  es: Trigo inflado con miel | Smacks
  it: Grano soffiato al miele | Smacks
  pt: Trigo tufado com mel | Smacks

- source: ciqual:32133
  per100g: { protein: 5.63, fiber: 3.2, kcal: 384 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cup: 30 }
  default: 1 serving
  en: Honey corn puffs cereal | Honey Pops
  de: Honig-Maispops | Honey Pops
  fr: Maïs soufflé au miel | Miel Pops
  es: Bolitas de maíz con miel | Miel Pops
  it: Palline di mais al miele | Miel Pops
  pt: Bolinhas de milho com mel | Miel Pops

- source: uk:11-753
  per100g: { protein: 4.6, fiber: 2, kcal: 375 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cup: 40 }
  default: 1 serving
  en: Chocolate crisp rice | Coco Pops | Cocoa Krispies | Cocoa Pebbles
  de: Schoko-Reis-Crispies | Choco Krispies
  fr: Riz soufflé au chocolat | Coco Pops
  es: Arroz inflado con chocolate | Choco Krispis
  it: Riso soffiato al cioccolato | Coco Pops
  pt: Flocos de arroz com chocolate | Choco Krispis

- source: fineli:32093
  per100g: { protein: 6.5, fiber: 5.2, kcal: 385 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cup: 36 }
  default: 1 serving
  en: Chocolate puffs cereal | Cocoa Puffs | Nesquik cereal
  de: Schoko-Knusperkugeln | Nesquik Cerealien
  fr: Boules de céréales au chocolat | céréales Nesquik
  es: Bolitas de cereal con chocolate | cereales Nesquik
  it: Palline di cereali al cacao | cereali Nesquik
  pt: Bolinhas de cereal de chocolate | cereal Nescau | cereais Nesquik

- source: ciqual:32001
  per100g: { protein: 8.19, fiber: 7.1, kcal: 393 }
  rank: 2
  readyToEat: true
  portions: { serving: 30, cup: 40 }
  default: 1 serving
  en: Chocolate cereal | Chocapic | chocolate shells
  de: Schoko-Cerealien | Schokoflakes | Chocos
  fr: Céréales au chocolat | Chocapic | pétales au chocolat
  es: Cereales de chocolate | Chocapic
  it: Cereali al cioccolato | Chocapic | barchette al cioccolato
  pt: Cereal de chocolate | cereais de chocolate | Chocapic

- source: ciqual:32016
  per100g: { protein: 7.06, fiber: 4.4, kcal: 440 }
  rank: 3
  readyToEat: true
  portions: { serving: 30, cup: 41 }
  default: 1 serving
  en: Chocolate-filled cereal pillows | Krave
  de: Gefüllte Schokokissen | Nougat Bits | Nougatkissen | Tresor
  fr: Céréales fourrées au chocolat | Trésor
  es: Cereales rellenos de chocolate | Krave | almohaditas de chocolate
  it: Cereali ripieni al cioccolato | Krave
  pt: Cereal recheado de chocolate | almofadas de chocolate

- source: ciqual:32018
  per100g: { protein: 10.4, fiber: 4.9, kcal: 429 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cup: 41 }
  default: 1 serving
  en: Vanilla-filled cereal pillows
  de: Getreidekissen mit Milchcreme
  fr: Céréales fourrées à la vanille
  es: Cereales rellenos de leche
  it: Cereali ripieni al latte
  pt: Cereal recheado de baunilha

- source: ciqual:32037
  per100g: { protein: 8.06, fiber: 6.4, kcal: 410 }
  rank: 4
  readyToEat: true
  portions: { serving: 30, cup: 40 }
  default: 1 serving
  en: Chocolate caramel cereal | Lion cereal
  de: Karamell-Schoko-Cerealien | Lion Cereals
  fr: Céréales chocolat caramel | céréales Lion
  es: Cereales de chocolate y caramelo | cereales Lion
  it: Cereali cioccolato e caramello | cereali Lion
  pt: Cereal de chocolate e caramelo | cereais Lion

- source: sr28:08050
  per100g: { protein: 7.67, fiber: 5, kcal: 380 }
  rank: 3
  readyToEat: true
  portions: { cup: 36, serving: 30 }
  default: 1 cup
  en: Lucky Charms | marshmallow cereal
  de: Lucky Charms
  fr: Lucky Charms
  es: Lucky Charms | cereal con malvaviscos
  it: Lucky Charms
  pt: Lucky Charms

- source: sr28:08010
  per100g: { protein: 4.39, fiber: 2.5, kcal: 398 }
  rank: 4
  readyToEat: true
  portions: { cup: 36, serving: 30 }
  default: 1 cup
  en: Cap'n Crunch | Captain Crunch
  de: Cap'n Crunch
  fr: Cap'n Crunch | Capitaine Crounche
  es: Cap'n Crunch
  it: Cap'n Crunch
  pt: Cap'n Crunch

- source: sr28:08017
  per100g: { protein: 5.2, fiber: 5.1, kcal: 380 }
  rank: 4
  readyToEat: true
  portions: { cup: 35, serving: 30 }
  default: 1 cup
  en: Cookie Crisp cereal | Cookie Crisp
  de: Cookie-Crisp-Cerealien
  fr: Céréales Cookie Crisp
  es: Cereales Cookie Crisp
  it: Cereali Cookie Crisp
  pt: Cereal Cookie Crisp

- source: sr28:08194
  per100g: { protein: 6.8, fiber: 4.7, kcal: 413 }
  rank: 4
  readyToEat: true
  portions: { cup: 39, serving: 30 }
  default: 1 cup
  en: Reese's Puffs | peanut butter cereal
  de: Reese's Puffs
  fr: Reese's Puffs
  es: Reese's Puffs
  it: Reese's Puffs
  pt: Reese's Puffs

- source: sr28:08034
  per100g: { protein: 4.62, fiber: 0.8, kcal: 402 }
  rank: 4
  readyToEat: true
  portions: { cup: 36, serving: 30 }
  default: 1 cup
  en: Fruity Pebbles
  de: Fruity Pebbles
  fr: Fruity Pebbles
  es: Fruity Pebbles
  it: Fruity Pebbles
  pt: Fruity Pebbles

- source: sr28:08078
  per100g: { protein: 4.9, fiber: 3.9, kcal: 384 }
  rank: 5
  readyToEat: true
  portions: { cup: 32, serving: 30 }
  default: 1 cup
  en: Trix
  de: Trix
  fr: Trix
  es: Trix
  it: Trix
  pt: Trix

- source: sr28:08048
  per100g: { protein: 7.69, fiber: 8.8, kcal: 357 }
  rank: 5
  readyToEat: true
  portions: { cup: 24, serving: 30 }
  default: 1 cup
  en: Kix
  de: Kix
  fr: Kix
  es: Kix
  it: Kix
  pt: Kix
