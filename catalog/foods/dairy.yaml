# Yogurt

- source: swiss:52
  per100g: { protein: 3.9, fiber: 0, kcal: 66 }
  rank: 1
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Yogurt, plain | yogurt | yoghurt | natural yogurt | natural yoghurt | whole milk yogurt | yogurt 3.5% | dahi
  de: Naturjoghurt | Joghurt | Jogurt | Joghurt nature | Joghurt 3,5 % | Joghurt 3,8 % | Vollmilchjoghurt
  fr: Yaourt nature | yaourt | yogourt | yoghourt | yogourt nature | yaourt au lait entier | yaourt brassé
  es: Yogur natural | yogur | yogurt | yoghurt | yogur entero
  it: Yogurt bianco intero | yogurt | yogurt bianco | yogurt naturale | yogurt intero
  pt: Iogurte natural | iogurte | iogurte integral

- source: fineli:11736
  per100g: { protein: 4.5, fiber: 0, kcal: 52 }
  rank: 2
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Yogurt, plain, low-fat | low-fat yogurt | low-fat yoghurt | yogurt 1.5%
  de: Naturjoghurt 1,5 % | fettarmer Joghurt | Joghurt 1,5 %
  fr: Yaourt nature demi-écrémé | yaourt allégé
  es: Yogur natural semidesnatado | yogur bajo en grasa
  it: Yogurt bianco parzialmente scremato
  pt: Iogurte natural semidesnatado | iogurte meio-gordo

- source: ciqual:19594
  per100g: { protein: 4.16, fiber: 0.031, kcal: 39.1 }
  rank: 2
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Yogurt, plain, nonfat | nonfat yogurt | fat-free yogurt | fat-free yoghurt | yogurt 0%
  de: Magerjoghurt | Magermilchjoghurt | Joghurt 0,1 %
  fr: Yaourt nature 0 % | yaourt 0 % | yogourt sans gras
  es: Yogur natural desnatado | yogur desnatado | yogur descremado | yogur 0 %
  it: Yogurt bianco magro | yogurt magro | yogurt 0%
  pt: Iogurte natural desnatado | iogurte desnatado | iogurte magro | iogurte 0%

- source: ciqual:19599
  per100g: { protein: 2.92, fiber: 0.031, kcal: 81.7 }
  rank: 3
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Yogurt, plain, sweetened
  de: Naturjoghurt, gezuckert
  fr: Yaourt nature sucré | yaourt sucré
  es: Yogur natural azucarado | yogur azucarado
  it: Yogurt bianco zuccherato | yogurt bianco dolce
  pt: Iogurte natural adoçado | iogurte açucarado

- source: ciqual:19587
  per100g: { protein: 3.23, fiber: 0.6, kcal: 88.9 }
  rank: 1
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Fruit yogurt | fruit yoghurt | strawberry yogurt | blueberry yogurt | peach yogurt
  de: Fruchtjoghurt | Erdbeerjoghurt | Kirschjoghurt | Heidelbeerjoghurt
  fr: Yaourt aux fruits | yaourt à la fraise | yogourt aux fruits
  es: Yogur de frutas | yogur de fresa | yogur de frutilla | yogur de durazno
  it: Yogurt alla frutta | yogurt alla fragola
  pt: Iogurte de frutas | iogurte de morango | iogurte com pedaços

- source: uk:12-380
  per100g: { protein: 4.2, fiber: 0.3, kcal: 78 }
  rank: 3
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Fruit yogurt, low-fat
  de: Fruchtjoghurt, fettarm
  fr: Yaourt aux fruits allégé
  es: Yogur de frutas bajo en grasa
  it: Yogurt magro alla frutta
  pt: Iogurte de frutas semidesnatado

- source: ciqual:19581
  per100g: { protein: 4.38, fiber: 0.7, kcal: 45.1 }
  rank: 3
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Fruit yogurt, nonfat, with sweetener | light yogurt | diet yogurt
  de: Fruchtjoghurt 0,1 % mit Süßstoff | Diätjoghurt
  fr: Yaourt aux fruits 0 %
  es: Yogur de frutas desnatado edulcorado | yogur light
  it: Yogurt alla frutta 0% | yogurt light
  pt: Iogurte de frutas zero | iogurte light | iogurte zero

- source: sr28:01119
  per100g: { protein: 4.93, fiber: 0, kcal: 85 }
  rank: 2
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Vanilla yogurt, low-fat | vanilla yogurt | vanilla yoghurt
  de: Vanillejoghurt, fettarm | Vanillejoghurt
  fr: Yaourt à la vanille allégé | yaourt à la vanille
  es: Yogur de vainilla bajo en grasa | yogur de vainilla
  it: Yogurt magro alla vaniglia | yogurt alla vaniglia
  pt: Iogurte de baunilha semidesnatado | iogurte de baunilha

- source: ciqual:19575
  per100g: { protein: 3.15, fiber: 0.017, kcal: 86.1 }
  rank: 3
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Flavored yogurt | flavoured yoghurt
  de: Joghurt mit Geschmack
  fr: Yaourt aromatisé
  es: Yogur de sabores | yogur saborizado
  it: Yogurt aromatizzato
  pt: Iogurte com sabor | iogurte de aromas

- source: swiss:58
  per100g: { protein: 4, fiber: 0, kcal: 66 }
  rank: 3
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Probiotic yogurt, plain | bio yogurt | live yogurt | Activia
  de: Bifidus-Joghurt | probiotischer Joghurt | Activia
  fr: Yaourt au bifidus nature | bifidus | Activia
  es: Yogur bífidus natural | bífidus | Activia
  it: Yogurt al bifidus | yogurt probiotico | Activia
  pt: Iogurte probiótico natural | bífidus | Activia

- source: fineli:34630
  per100g: { protein: 4.2, fiber: 0, kcal: 60 }
  rank: 4
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Yogurt, plain, lactose-free | lactose-free yogurt
  de: Naturjoghurt, laktosefrei | laktosefreier Joghurt
  fr: Yaourt nature sans lactose | yaourt sans lactose
  es: Yogur natural sin lactosa | yogur sin lactosa | yogur deslactosado
  it: Yogurt bianco senza lattosio | yogurt senza lattosio
  pt: Iogurte natural sem lactose | iogurte sem lactose

- source: sr28:01293
  per100g: { protein: 9, fiber: 0, kcal: 97 }
  rank: 1
  readyToEat: true
  portions: { pot: 170, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Greek yogurt, plain, whole milk | Greek yogurt | Greek yoghurt | strained yogurt | Greek yogurt 5% | Fage
  de: Griechischer Joghurt 5 % | abgetropfter Joghurt
  fr: Yaourt grec égoutté 5 % | yaourt grec | yogourt grec
  es: Yogur griego colado 5 % | yogur colado
  it: Yogurt greco intero | yogurt greco | yogurt greco 5% | yogurt colato
  pt: Iogurte grego coado 5% | iogurte coado

- source: sr28:01287
  per100g: { protein: 9.95, fiber: 0, kcal: 73 }
  rank: 2
  readyToEat: true
  portions: { pot: 170, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Greek yogurt, plain, low-fat | Greek yogurt 2% | low-fat Greek yogurt | Fage 2%
  de: Griechischer Joghurt 2 %
  fr: Yaourt grec 2 % | yogourt grec 2 %
  es: Yogur griego 2 % | yogur griego ligero
  it: Yogurt greco 2%
  pt: Iogurte grego 2% | iogurte grego light

- source: sr28:01256
  per100g: { protein: 10.19, fiber: 0, kcal: 59 }
  rank: 1
  readyToEat: true
  portions: { pot: 170, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Greek yogurt, plain, nonfat | Greek yogurt 0% | nonfat Greek yogurt | fat-free Greek yogurt | fat-free Greek yoghurt | Fage 0%
  de: Griechischer Joghurt 0 % | griechischer Joghurt fettfrei
  fr: Yaourt grec 0 % | yogourt grec 0 %
  es: Yogur griego 0 % | yogur griego desnatado | yogur griego sin grasa
  it: Yogurt greco 0% | yogurt greco magro
  pt: Iogurte grego 0% | iogurte grego desnatado | iogurte grego magro

- source: sr28:01284
  per100g: { protein: 8.17, fiber: 1, kcal: 103 }
  rank: 2
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Greek yogurt, strawberry | fruit Greek yogurt
  de: Griechischer Joghurt mit Erdbeeren
  fr: Yaourt grec à la fraise | yaourt grec aux fruits
  es: Yogur griego de fresa | yogur griego con frutas
  it: Yogurt greco alla fragola | yogurt greco alla frutta
  pt: Iogurte grego de morango | iogurte grego com frutas

- source: sr28:01286
  per100g: { protein: 8.64, fiber: 0.5, kcal: 78 }
  rank: 3
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Greek yogurt, vanilla, nonfat | vanilla Greek yogurt
  de: Griechischer Joghurt Vanille 0 %
  fr: Yaourt grec à la vanille 0 %
  es: Yogur griego de vainilla 0 %
  it: Yogurt greco alla vaniglia 0%
  pt: Iogurte grego de baunilha 0%

- source: fineli:32201
  per100g: { protein: 4, fiber: 0, kcal: 123 }
  rank: 2
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Greek-style yogurt 10% | Greek-style yogurt | Greek-style yoghurt | Turkish yogurt
  de: Joghurt griechischer Art 10 % | griechischer Joghurt | Joghurt griechischer Art | griechischer Joghurt 10 % | Sahnejoghurt | türkischer Joghurt
  fr: Yaourt à la grecque 10 % | yaourt à la grecque | yaourt grec 10 %
  es: Yogur estilo griego 10 % | yogur griego | yogur estilo griego | yogur griego cremoso
  it: Yogurt alla greca 10% | yogurt alla greca | yogurt greco 10%
  pt: Iogurte tipo grego 10% | iogurte grego | iogurte tipo grego | iogurte grego cremoso

- source: ciqual:19724
  per100g: { protein: 9.29, fiber: 0, kcal: 74.5 }
  rank: 3
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: High-protein yogurt, plain | protein yogurt | high-protein yogurt
  de: Proteinjoghurt, natur | Proteinjoghurt | Eiweißjoghurt
  fr: Yaourt protéiné nature | yaourt protéiné | yaourt hyperprotéiné
  es: Yogur proteico natural | yogur proteico | yogur de proteínas
  it: Yogurt proteico bianco | yogurt proteico
  pt: Iogurte proteico natural | iogurte proteico

- source: fineli:34646
  per100g: { protein: 8, fiber: 0.1, kcal: 74 }
  rank: 3
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: High-protein yogurt, flavored
  de: Proteinjoghurt mit Geschmack
  fr: Yaourt protéiné aromatisé
  es: Yogur proteico de sabores
  it: Yogurt proteico aromatizzato
  pt: Iogurte proteico com sabor

- source: ciqual:19556
  per100g: { protein: 4.28, fiber: 0.25, kcal: 74.4 }
  rank: 4
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Goat milk yogurt
  de: Ziegenjoghurt
  fr: Yaourt de chèvre
  es: Yogur de cabra
  it: Yogurt di capra
  pt: Iogurte de cabra

- source: ciqual:19882
  per100g: { protein: 5.42, fiber: 0.49, kcal: 98.9 }
  rank: 4
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Sheep milk yogurt
  de: Schafjoghurt | Schafmilchjoghurt
  fr: Yaourt de brebis
  es: Yogur de oveja
  it: Yogurt di pecora
  pt: Iogurte de ovelha

- source: fndds:11436000
  per100g: { protein: 3.65, fiber: 0.1, kcal: 74 }
  rank: 3
  readyToEat: true
  portions: { bottle: 150, glass: 260, cup: 245, ml: 1.04 }
  default: 1 bottle
  en: Drinkable yogurt | yogurt drink | drinking yoghurt
  de: Trinkjoghurt | Joghurtdrink
  fr: Yaourt à boire | yogourt à boire | Yop
  es: Yogur líquido | yogur bebible | yogur para beber
  it: Yogurt da bere
  pt: Iogurte líquido | iogurte de beber

- source: fndds:11446000
  per100g: { protein: 5.25, fiber: 1.3, kcal: 104 }
  rank: 3
  readyToEat: true
  portions: { pot: 150 }
  default: 1 pot
  en: Yogurt parfait with fruit | yogurt parfait | yogurt with granola
  de: Joghurtbecher mit Obst und Müsli
  fr: Parfait au yaourt et aux fruits
  es: Parfait de yogur con fruta | yogur con granola
  it: Coppa di yogurt con frutta e granola
  pt: Parfait de iogurte com frutas | iogurte com granola

# Plant yogurt

- source: swiss:13451
  per100g: { protein: 4.1, fiber: 0.8, kcal: 43 }
  rank: 3
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Soy yogurt, plain | soy yogurt | soya yoghurt | vegan yogurt | dairy-free yogurt
  de: Sojajoghurt, natur | Sojajoghurt | Sojaghurt | veganer Joghurt
  fr: Yaourt au soja nature | yaourt au soja | yaourt végétal
  es: Yogur de soja natural | yogur de soja | yogur de soya | yogur vegetal
  it: Yogurt di soia bianco | yogurt di soia | yogurt vegetale
  pt: Iogurte de soja natural | iogurte de soja | iogurte vegetal

- source: uk:12-609
  per100g: { protein: 3.3, fiber: 1, kcal: 72 }
  rank: 4
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Soy yogurt with fruit
  de: Sojajoghurt mit Früchten
  fr: Yaourt au soja aux fruits
  es: Yogur de soja con frutas
  it: Yogurt di soia alla frutta
  pt: Iogurte de soja com frutas

- source: swiss:14170
  per100g: { protein: 0.7, fiber: 0.3, kcal: 92 }
  rank: 4
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Coconut yogurt, dairy-free | coconut yogurt
  de: Kokosjoghurt, vegan | Kokosjoghurt
  fr: Yaourt végétal au lait de coco
  es: Yogur vegetal de coco
  it: Yogurt vegetale di cocco
  pt: Iogurte vegetal de coco

- source: fndds:42401200
  per100g: { protein: 3.03, fiber: 1.5, kcal: 128 }
  rank: 4
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Almond milk yogurt | almond yogurt
  de: Mandeljoghurt, vegan
  fr: Yaourt végétal à l'amande
  es: Yogur vegetal de almendras
  it: Yogurt vegetale di mandorla
  pt: Iogurte vegetal de amêndoa

# Skyr and quark

- source: fineli:34585
  per100g: { protein: 10.6, fiber: 0, kcal: 65 }
  rank: 1
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Skyr, plain | skyr | Icelandic yogurt
  de: Skyr, natur | Skyr
  fr: Skyr nature | skyr | yaourt islandais
  es: Skyr natural | skyr | yogur islandés
  it: Skyr bianco | skyr
  pt: Skyr natural | skyr | iogurte islandês

- source: fineli:34586
  per100g: { protein: 10, fiber: 0.1, kcal: 92 }
  rank: 3
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Skyr, sweetened | flavored skyr | vanilla skyr | fruit skyr
  de: Skyr, gesüßt | Skyr Vanille | Frucht-Skyr
  fr: Skyr sucré | skyr vanille | skyr aux fruits
  es: Skyr azucarado | skyr de sabores
  it: Skyr zuccherato | skyr alla frutta
  pt: Skyr adoçado | skyr com sabor

- source: swiss:71
  per100g: { protein: 10.6, fiber: 0, kcal: 61 }
  rank: 1
  readyToEat: true
  portions: { serving: 125, package: 250, tbsp: 15 }
  default: 1 serving
  en: Quark, low-fat | quark | fat-free quark
  de: Magerquark | Quark | Speisequark | Topfen | Magertopfen | Quark Magerstufe
  fr: Séré maigre (quark) | séré | séré maigre | quark
  es: Queso quark desnatado | quark | queso quark
  it: Quark magro | quark
  pt: Queijo quark magro | quark | queijo quark

- source: swiss:571
  per100g: { protein: 9.4, fiber: 0, kcal: 99 }
  rank: 3
  readyToEat: true
  portions: { serving: 125, package: 250, tbsp: 15 }
  default: 1 serving
  en: Quark, half-fat | quark 20%
  de: Quark 20 % | Halbfettquark | Speisequark 20 % | Topfen 20 %
  fr: Séré demi-gras (quark 20 %)
  es: Queso quark semigraso | quark 20 %
  it: Quark semigrasso | quark 20%
  pt: Queijo quark meio-gordo | quark 20%

- source: swiss:70
  per100g: { protein: 6.9, fiber: 0, kcal: 183 }
  rank: 3
  readyToEat: true
  portions: { serving: 125, package: 250, tbsp: 15 }
  default: 1 serving
  en: Quark, full-fat | quark 40%
  de: Sahnequark 40 % | Quark 40 % | Sahnequark | Rahmquark | Topfen 40 %
  fr: Séré à la crème (quark 40 %)
  es: Queso quark entero | quark 40 %
  it: Quark alla panna | quark 40%
  pt: Queijo quark gordo | quark 40%

- source: fineli:30673
  per100g: { protein: 6.2, fiber: 0.1, kcal: 114 }
  rank: 3
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Quark, flavored | fruit quark
  de: Fruchtquark | Quarkspeise | Vanillequark | Topfencreme
  fr: Séré aromatisé | séré aux fruits
  es: Quark de sabores
  it: Quark aromatizzato
  pt: Quark com sabor

- source: fineli:34655
  per100g: { protein: 10, fiber: 0.1, kcal: 84 }
  rank: 4
  readyToEat: true
  portions: { pot: 200, tbsp: 15 }
  default: 1 pot
  en: Protein quark, flavored
  de: Proteinquark | Protein-Quarkcreme
  fr: Séré protéiné aromatisé
  es: Quark proteico de sabores
  it: Quark proteico aromatizzato
  pt: Quark proteico com sabor

- source: ciqual:19646
  per100g: { protein: 7.28, fiber: 0.019, kcal: 75.7 }
  rank: 2
  readyToEat: true
  portions: { pot: 100, tbsp: 15 }
  default: 1 pot
  en: Fromage blanc 3% | fromage blanc | fromage frais
  de: Fromage blanc 3 % | Fromage blanc
  fr: Fromage blanc 3 % | fromage blanc | fromage blanc nature | fromage blanc 20 % | maquée
  es: Queso fresco batido 3 %
  it: Formaggio fresco battuto 3%
  pt: Queijo fresco batido 3%

- source: ciqual:19644
  per100g: { protein: 7.34, fiber: 0.042, kcal: 48.4 }
  rank: 2
  readyToEat: true
  portions: { pot: 100, tbsp: 15 }
  default: 1 pot
  en: Fromage blanc 0% | fat-free fromage frais
  de: Fromage blanc 0 % | Blanc battu
  fr: Fromage blanc 0 % | blanc battu
  es: Queso fresco batido 0 % | queso fresco batido | queso batido
  it: Formaggio fresco battuto 0%
  pt: Queijo fresco batido 0% | queijo batido

- source: ciqual:19657
  per100g: { protein: 6.15, fiber: 0.28, kcal: 98.3 }
  rank: 4
  readyToEat: true
  portions: { pot: 100, tbsp: 15 }
  default: 1 pot
  en: Fromage blanc with fruit | fruit fromage frais
  de: Fromage blanc mit Früchten
  fr: Fromage blanc aux fruits
  es: Queso fresco batido con frutas
  it: Formaggio fresco battuto alla frutta
  pt: Queijo fresco batido com frutas

- source: ciqual:19664
  per100g: { protein: 9.71, fiber: 0, kcal: 88 }
  rank: 4
  readyToEat: true
  portions: { pot: 60 }
  default: 2 pot
  en: Petit-suisse, plain
  de: Petit Suisse, natur
  fr: Petit-suisse nature | petit-suisse
  es: Petit suisse natural
  it: Petit suisse bianco
  pt: Petit suisse natural

- source: ciqual:19719
  per100g: { protein: 6.39, fiber: 0.067, kcal: 101 }
  rank: 4
  readyToEat: true
  portions: { pot: 50 }
  default: 2 pot
  en: Petit-suisse with fruit | Petits Filous | Danonino
  de: Petit Suisse mit Früchten | Fruchtzwerge
  fr: Petit-suisse aux fruits | Petits Filous | Danonino
  es: Petit suisse de frutas | petit suisse | Danonino
  it: Petit suisse alla frutta | Fruttolo
  pt: Petit suisse de frutas | petit suisse | Danoninho | Suissinho

- source: ciqual:19641
  per100g: { protein: 4.47, fiber: 0.21, kcal: 83.6 }
  rank: 4
  readyToEat: true
  portions: { pot: 100 }
  default: 1 pot
  en: Faisselle
  de: Faisselle
  fr: Faisselle
  es: Faisselle
  it: Faisselle
  pt: Faisselle

# Cream and creamers

- source: sr28:01053
  per100g: { protein: 2.84, fiber: 0, kcal: 340 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 15, cup: 238, ml: 1.01 }
  default: 2 tbsp
  en: Heavy cream 36% | cream | heavy cream | heavy whipping cream
  de: Schlagsahne 36 % | Vollrahm | Schlagobers | Obers | Konditorsahne
  fr: Crème à fouetter 36 % | crème à fouetter | crème 35 %
  es: Nata para montar | nata | crema de leche | crema para batir | nata líquida
  it: Panna fresca da montare | panna | panna fresca | panna liquida
  pt: Creme de leite fresco | natas | natas para bater | nata

- source: ciqual:19417
  per100g: { protein: 2.2, fiber: 0, kcal: 293 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 15, cup: 238, ml: 1.01 }
  default: 2 tbsp
  en: Whipping cream 30% | whipping cream
  de: Sahne 30 % | Sahne | Schlagsahne | Rahm | süße Sahne
  fr: Crème liquide entière 30 % | crème | crème liquide | crème entière | crème fleurette
  es: Nata líquida 30 %
  it: Panna liquida 30%
  pt: Creme de leite 30%

- source: sr28:01050
  per100g: { protein: 2.96, fiber: 0, kcal: 191 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 15, cup: 238, ml: 1.01 }
  default: 2 tbsp
  en: Light cream | single cream | cooking cream | table cream
  de: Kochsahne | Kochrahm | Cremefine
  fr: Crème liquide légère | crème légère | crème à cuisson | crème de table
  es: Nata para cocinar | media crema | nata ligera
  it: Panna da cucina
  pt: Creme de leite | natas para culinária | creme de leite de caixinha

- source: uk:12-334
  per100g: { protein: 1.6, fiber: 0, kcal: 496 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, cup: 238, ml: 1.01 }
  default: 2 tbsp
  en: Double cream
  de: Crème double | Doppelrahm
  fr: Crème double
  es: Nata doble | doble crema
  it: Doppia panna
  pt: Creme de leite duplo | natas gordas

- source: uk:12-592
  per100g: { protein: 1.6, fiber: 0, kcal: 586 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, cup: 230 }
  default: 2 tbsp
  en: Clotted cream
  de: Clotted Cream
  fr: Crème caillée anglaise | clotted cream
  es: Nata espesa inglesa | clotted cream
  it: Panna rappresa | clotted cream
  pt: Nata espessa inglesa | clotted cream

- source: sr28:01049
  per100g: { protein: 3.13, fiber: 0, kcal: 123 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 15, cup: 242, ml: 1.02 }
  default: 2 tbsp
  en: Half-and-half | half & half | coffee cream
  de: Kaffeesahne | Kaffeerahm | Kaffeeobers
  fr: Crème à café | crème 10 %
  es: Crema para café (leche y nata) | mitad y mitad
  it: Panna da caffè
  pt: Creme para café (leite e natas)

- source: fineli:6006
  per100g: { protein: 1.9, fiber: 0, kcal: 335 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 7, cup: 120 }
  default: 2 tbsp
  en: Whipped cream, sweetened | whipped cream
  de: Geschlagene Sahne, gezuckert | geschlagene Sahne | Schlagrahm
  fr: Crème chantilly | chantilly | crème fouettée
  es: Nata montada | crema batida | chantilly
  it: Panna montata
  pt: Chantili | chantilly | natas batidas

- source: sr28:01054
  per100g: { protein: 3.2, fiber: 0, kcal: 257 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 3, cup: 60 }
  default: 4 tbsp
  en: Whipped cream, from a can | squirty cream | spray cream | Reddi-wip
  de: Sprühsahne
  fr: Chantilly en bombe
  es: Nata montada en espray | nata en spray
  it: Panna spray
  pt: Chantili em spray

- source: sr28:01056
  per100g: { protein: 2.44, fiber: 0, kcal: 198 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 12, cup: 230 }
  default: 2 tbsp
  en: Sour cream | soured cream
  de: Schmand | Sauerrahm | Sour Cream
  fr: Crème aigre | crème sure | crème acidulée
  es: Crema agria | nata agria | crema ácida | crema
  it: Panna acida
  pt: Creme azedo | natas azedas | sour cream

- source: fineli:615
  per100g: { protein: 2.6, fiber: 0, kcal: 132 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, cup: 230 }
  default: 2 tbsp
  en: Sour cream, light | reduced-fat sour cream
  de: Saure Sahne 10 % | saure Sahne
  fr: Crème aigre légère | crème sure légère
  es: Crema agria ligera
  it: Panna acida leggera
  pt: Creme azedo light

- source: fineli:628
  per100g: { protein: 2, fiber: 0, kcal: 277 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 15, cup: 230 }
  default: 2 tbsp
  en: Crème fraîche
  de: Crème fraîche
  fr: Crème fraîche épaisse | crème fraîche | crème épaisse
  es: Crème fraîche | nata fresca espesa
  it: Crème fraîche
  pt: Crème fraîche

- source: uk:12-336
  per100g: { protein: 2.7, fiber: 0, kcal: 162 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, cup: 230 }
  default: 2 tbsp
  en: Crème fraîche, light | half-fat crème fraîche
  de: Crème légère
  fr: Crème fraîche légère | crème fraîche 15 % | crème épaisse allégée
  es: Crème fraîche ligera
  it: Crème fraîche leggera
  pt: Crème fraîche light

- source: fndds:12210200
  per100g: { protein: 1, fiber: 0, kcal: 136 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, ml: 1.01 }
  default: 1 tbsp
  en: Coffee creamer, liquid | coffee creamer | creamer | non-dairy creamer | Coffee mate
  de: Kaffeeweißer, flüssig
  fr: Colorant à café liquide
  es: Sustituto de crema para café, líquido
  it: Surrogato di panna per caffè, liquido
  pt: Creme vegetal para café, líquido

- source: fndds:12210210
  per100g: { protein: 0.69, fiber: 1.1, kcal: 251 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 15, ml: 1.01 }
  default: 1 tbsp
  en: Coffee creamer, flavored | French vanilla creamer | hazelnut creamer
  de: Kaffeeweißer, aromatisiert
  fr: Colorant à café aromatisé
  es: Sustituto de crema para café, con sabor
  it: Surrogato di panna aromatizzato
  pt: Creme vegetal para café, com sabor

- source: fndds:12210400
  per100g: { protein: 2.48, fiber: 0, kcal: 529 }
  rank: 3
  readyToEat: false
  portions: { tsp: 2, sachet: 3 }
  default: 2 tsp
  en: Coffee creamer, powder | coffee whitener
  de: Kaffeeweißer, Pulver | Kaffeeweißer
  fr: Colorant à café en poudre
  es: Crema en polvo para café
  it: Surrogato di panna in polvere
  pt: Creme em pó para café

- source: fndds:12220200
  per100g: { protein: 1.25, fiber: 0, kcal: 318 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 4, cup: 75 }
  default: 2 tbsp
  en: Whipped topping | Cool Whip
  de: Pflanzliche Schlagcreme
  fr: Garniture fouettée
  es: Crema batida vegetal | nata vegetal
  it: Panna vegetale montata
  pt: Chantili vegetal

# Milk desserts

- source: ciqual:39229
  per100g: { protein: 2.98, fiber: 0.11, kcal: 103 }
  rank: 3
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Vanilla pudding | pudding
  de: Vanillepudding | Pudding
  fr: Crème dessert à la vanille | crème dessert | Danette vanille | pouding à la vanille
  es: Natillas de vainilla | natillas | pudín de vainilla
  it: Budino alla vaniglia | budino
  pt: Sobremesa cremosa de baunilha | pudim de baunilha

- source: ciqual:39200
  per100g: { protein: 3.46, fiber: 1.5, kcal: 121 }
  rank: 3
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Chocolate pudding
  de: Schokopudding | Schokoladenpudding
  fr: Crème dessert au chocolat | Danette | pouding au chocolat
  es: Natillas de chocolate | pudín de chocolate
  it: Budino al cioccolato
  pt: Sobremesa cremosa de chocolate | pudim de chocolate | Danette

- source: uk:12-543
  per100g: { protein: 2.7, fiber: 0, kcal: 98 }
  rank: 3
  readyToEat: true
  portions: { pot: 150, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Custard | pouring custard
  de: Vanillecreme (Custard)
  fr: Crème anglaise épaisse (custard)
  es: Crema inglesa espesa (custard)
  it: Crema inglese densa (custard)
  pt: Creme inglês espesso (custard)

- source: fndds:13210410
  per100g: { protein: 3.23, fiber: 0.3, kcal: 108 }
  rank: 3
  readyToEat: true
  portions: { pot: 110, cup: 260, bowl: 240 }
  default: 1 pot
  en: Rice pudding | creamed rice
  de: Milchreis
  fr: Riz au lait | pouding au riz
  es: Arroz con leche
  it: Riso al latte | risolatte | budino di riso
  pt: Arroz-doce

- source: ciqual:39218
  per100g: { protein: 3.41, fiber: 0.33, kcal: 132 }
  rank: 4
  readyToEat: true
  portions: { pot: 100 }
  default: 1 pot
  en: Semolina pudding
  de: Grießpudding | Griessköpfli
  fr: Gâteau de semoule | semoule au lait
  es: Pudin de sémola
  it: Budino di semolino
  pt: Pudim de sêmola

- source: fndds:13230500
  per100g: { protein: 1.95, fiber: 0, kcal: 130 }
  rank: 4
  readyToEat: true
  portions: { pot: 110, cup: 260 }
  default: 1 pot
  en: Tapioca pudding
  de: Tapiokapudding
  fr: Tapioca au lait | perles du Japon au lait
  es: Pudin de tapioca
  it: Budino di tapioca
  pt: Pudim de tapioca

- source: ciqual:39209
  per100g: { protein: 4.75, fiber: 0.32, kcal: 155 }
  rank: 3
  readyToEat: true
  portions: { pot: 100, slice: 130 }
  default: 1 pot
  en: Crème caramel | flan | caramel custard
  de: Karamellpudding | Crème caramel | Flan | Caramelköpfli
  fr: Crème caramel | crème renversée | flan au caramel | œufs au lait
  es: Flan de huevo | flan | flan con caramelo
  it: Crème caramel | latte alla portoghese
  pt: Pudim de leite | pudim | pudim flan

- source: ciqual:39213
  per100g: { protein: 4.44, fiber: 0.32, kcal: 269 }
  rank: 4
  readyToEat: true
  portions: { pot: 100 }
  default: 1 pot
  en: Crème brûlée
  de: Crème brûlée
  fr: Crème brûlée
  es: Crème brûlée | crema quemada
  it: Crème brûlée
  pt: Crème brûlée

- source: fineli:35170
  per100g: { protein: 10.1, fiber: 0, kcal: 73 }
  rank: 2
  readyToEat: true
  portions: { pot: 200, tbsp: 15 }
  default: 1 pot
  en: Protein pudding | high-protein pudding
  de: Proteinpudding | Eiweißpudding | High Protein Pudding
  fr: Crème dessert protéinée | pudding protéiné
  es: Natillas proteicas | pudin proteico
  it: Budino proteico
  pt: Pudim proteico

- source: fineli:32616
  per100g: { protein: 2.9, fiber: 0, kcal: 267 }
  rank: 4
  readyToEat: true
  portions: { pot: 100 }
  default: 1 pot
  en: Panna cotta
  de: Panna cotta
  fr: Panna cotta
  es: Panna cotta
  it: Panna cotta
  pt: Panna cotta

- source: sr28:19182
  per100g: { protein: 4.14, fiber: 0.6, kcal: 225 }
  rank: 3
  readyToEat: true
  portions: { pot: 100 }
  default: 1 pot
  en: Chocolate mousse | mousse
  de: Mousse au Chocolat | Schokomousse | Schoggimousse
  fr: Mousse au chocolat
  es: Mousse de chocolate
  it: Mousse al cioccolato
  pt: Mousse de chocolate | musse de chocolate

- source: ciqual:20911
  per100g: { protein: 3.25, fiber: 1.1, kcal: 95 }
  rank: 4
  readyToEat: true
  portions: { pot: 125, cup: 245, tbsp: 15 }
  default: 1 pot
  en: Soy pudding | soya dessert | vegan pudding
  de: Sojapudding | Sojadessert
  fr: Crème dessert au soja
  es: Postre de soja | natillas de soja
  it: Budino di soia
  pt: Sobremesa de soja
