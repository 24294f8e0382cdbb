# Cow's milk by fat level. A level with no record of its own is an alias of the record nearest in fat.

- source: sr28:01085
  per100g: { protein: 3.37, fiber: 0, kcal: 34 }
  rank: 1
  readyToEat: true
  portions: { cup: 244, glass: 258, tbsp: 15, ml: 1.03 }
  default: 1 cup
  en: Skim milk 0% | skim milk | skimmed milk | fat-free milk | nonfat milk | milk 0% | red top milk
  de: Magermilch 0 % | Magermilch | entrahmte Milch | fettfreie Milch | Milch 0 %
  fr: Lait écrémé 0 % | lait écrémé | lait 0 % | lait maigre | lait sans gras
  es: Leche desnatada 0 % | leche desnatada | leche descremada | leche 0 % | leche sin grasa
  it: Latte scremato 0% | latte scremato | latte magro | latte 0%
  pt: Leite desnatado 0% | leite desnatado | leite magro | leite 0%

- source: swiss:64
  per100g: { protein: 3.3, fiber: 0, kcal: 33 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Milk 0.1% | skimmed milk 0.1%
  de: Milch 0,1 % | Magermilch 0,1 %
  fr: Lait 0,1 % | lait écrémé 0,1 %
  es: Leche 0,1 % | leche desnatada 0,1 %
  it: Latte 0,1% | latte scremato 0,1%
  pt: Leite 0,1% | leite magro 0,1%

- source: uk:12-307
  per100g: { protein: 3.5, fiber: 0, kcal: 34 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Milk 0.3% | milk 0.5% | skimmed milk 0.3% | skimmed milk 0.5%
  de: Milch 0,3 % | Milch 0,5 % | Magermilch 0,3 % | Magermilch 0,5 % | H-Milch 0,3 %
  fr: Lait 0,3 % | lait 0,5 % | lait écrémé 0,3 % | lait écrémé 0,5 %
  es: Leche 0,3 % | leche 0,5 % | leche desnatada 0,3 % | leche descremada 0,5 %
  it: Latte 0,3% | latte 0,5% | latte scremato 0,3% | latte scremato 0,5%
  pt: Leite 0,3% | leite 0,5% | leite magro 0,3% | leite desnatado 0,5%

- source: sr28:01082
  per100g: { protein: 3.37, fiber: 0, kcal: 42 }
  rank: 2
  readyToEat: true
  portions: { cup: 244, glass: 258, tbsp: 15, ml: 1.03 }
  default: 1 cup
  en: Milk 1% | low-fat milk | low-fat milk 1% | light milk | milk 0.9% | milk 0.7% | one percent milk | 1 percent milk
  de: Milch 1 % | Leichtmilch | Milch 0,9 % | Milch 0,7 %
  fr: Lait 1 % | lait partiellement écrémé 1 % | lait 0,9 % | lait 0,7 %
  es: Leche 1 % | leche light | leche baja en grasa | leche 0,9 % | leche 0,7 %
  it: Latte 1% | latte leggero | latte 0,9% | latte 0,7%
  pt: Leite 1% | leite light | leite 0,9% | leite 0,7%

- source: ciqual:19038
  per100g: { protein: 3.38, fiber: 0, kcal: 44.1 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Milk 1.2%
  de: Milch 1,2 %
  fr: Lait 1,2 % | lait vitaminé
  es: Leche 1,2 %
  it: Latte 1,2%
  pt: Leite 1,2%

- source: ciqual:19033
  per100g: { protein: 3.46, fiber: 0, kcal: 47.5 }
  rank: 1
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Semi-skimmed milk 1.5% | milk 1.5% | milk 1.6% | low-fat milk 1.5% | UHT semi-skimmed milk
  de: Fettarme Milch 1,5 % | Milch 1,5 % | fettarme Milch | teilentrahmte Milch | Halbfettmilch | H-Milch 1,5 % | Milch 1,6 %
  fr: Lait demi-écrémé 1,5 % | lait demi-écrémé | lait 1,5 % | lait 1,6 % | lait demi-écrémé UHT | lait 1/2 écrémé
  es: Leche semidesnatada 1,5 % | leche semidesnatada | leche semidescremada | leche semi | leche 1,5 % | leche 1,6 %
  it: Latte parzialmente scremato 1,5% | latte parzialmente scremato | latte 1,5% | latte 1,6% | latte ps
  pt: Leite semidesnatado 1,5% | leite semidesnatado | leite meio-gordo | leite 1,5% | leite 1,6%

- source: uk:12-313
  per100g: { protein: 3.5, fiber: 0, kcal: 46 }
  rank: 2
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Semi-skimmed milk 1.7% | milk 1.7% | milk 1.8% | semi-skimmed milk | semi-skimmed | green top milk
  de: Milch 1,7 % | Milch 1,8 % | fettarme Milch 1,8 %
  fr: Lait 1,7 % | lait 1,8 %
  es: Leche 1,7 % | leche 1,8 %
  it: Latte 1,7% | latte 1,8%
  pt: Leite 1,7% | leite 1,8%

- source: sr28:01079
  per100g: { protein: 3.3, fiber: 0, kcal: 50 }
  rank: 1
  readyToEat: true
  portions: { cup: 244, glass: 258, tbsp: 15, ml: 1.03 }
  default: 1 cup
  en: Milk 2% | reduced-fat milk | reduced-fat milk 2% | two percent milk | 2 percent milk
  de: Milch 2 % | fettreduzierte Milch
  fr: Lait 2 % | lait partiellement écrémé
  es: Leche 2 % | leche reducida en grasa | leche parcialmente descremada
  it: Latte 2%
  pt: Leite 2%

- source: swiss:61
  per100g: { protein: 3.3, fiber: 0, kcal: 57 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Milk 2.8% | milk 2.5% | milk 2.7% | milk 3%
  de: Milch 2,8 % | Milch 2,5 % | Milch 2,7 % | Milch 3 % | Milchdrink | Drinkmilch
  fr: Lait 2,8 % | lait 2,5 % | lait 2,7 % | lait 3 % | lait drink
  es: Leche 2,8 % | leche 2,5 % | leche 2,7 % | leche 3 %
  it: Latte 2,8% | latte 2,5% | latte 2,7% | latte 3% | latte drink
  pt: Leite 2,8% | leite 2,5% | leite 2,7% | leite 3%

- source: sr28:01077
  per100g: { protein: 3.15, fiber: 0, kcal: 61 }
  rank: 1
  readyToEat: true
  portions: { cup: 244, glass: 258, tbsp: 15, ml: 1.03 }
  default: 1 cup
  en: Whole milk 3.25% | milk | whole milk | milk 3.25% | milk 3.2% | cow's milk | vitamin D milk | homogenized milk | regular milk
  de: Milch 3,25 % | Milch 3,2 %
  fr: Lait 3,25 % | lait 3,2 % | lait homogénéisé
  es: Leche 3,25 % | leche 3,2 %
  it: Latte 3,25% | latte 3,2%
  pt: Leite 3,25% | leite 3,2%

- source: ciqual:19016
  per100g: { protein: 3.42, fiber: 0, kcal: 63.9 }
  rank: 1
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Whole milk 3.5% | milk 3.5% | full-fat milk | full cream milk | UHT milk | long-life milk
  de: Vollmilch 3,5 % | Milch | Vollmilch | Milch 3,5 % | Kuhmilch | H-Milch | H-Milch 3,5 % | Frischmilch
  fr: Lait entier 3,5 % | lait | lait entier | lait 3,5 % | lait de vache | lait UHT
  es: Leche entera 3,5 % | leche | leche entera | leche 3,5 % | leche de vaca | leche UHT
  it: Latte intero 3,5% | latte | latte intero | latte 3,5% | latte vaccino | latte di mucca | latte UHT
  pt: Leite integral 3,5% | leite | leite integral | leite gordo | leite inteiro | leite 3,5% | leite de vaca | leite UHT

- source: uk:12-596
  per100g: { protein: 3.4, fiber: 0, kcal: 63 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Milk 3.6% | milk 3.7% | whole milk 3.6% | whole milk 3.7% | blue top milk
  de: Milch 3,6 % | Milch 3,7 % | Vollmilch 3,6 % | Vollmilch 3,7 %
  fr: Lait 3,6 % | lait 3,7 % | lait entier 3,6 % | lait frais entier
  es: Leche 3,6 % | leche 3,7 % | leche entera 3,6 % | leche fresca
  it: Latte 3,6% | latte 3,7% | latte intero 3,6% | latte fresco | latte alta qualità
  pt: Leite 3,6% | leite 3,7% | leite gordo 3,6% | leite fresco

- source: uk:12-320
  per100g: { protein: 3.2, fiber: 0, kcal: 66 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Milk 3.9% | milk 3.8% | milk 4% | whole milk 3.8%
  de: Milch 3,9 % | Milch 3,8 % | Milch 4 % | Vollmilch 3,8 % | Vollmilch 3,9 % | Landmilch | Heumilch | Weidemilch | Bio-Vollmilch
  fr: Lait 3,9 % | lait 3,8 % | lait 4 % | lait entier 3,8 %
  es: Leche 3,9 % | leche 3,8 % | leche 4 % | leche entera 3,8 %
  it: Latte 3,9% | latte 3,8% | latte 4% | latte intero 3,8%
  pt: Leite 3,9% | leite 3,8% | leite 4% | leite integral 3,8%

- source: fineli:600
  per100g: { protein: 3, fiber: 0, kcal: 71 }
  rank: 5
  readyToEat: false
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Raw milk 4.4% | raw milk | milk 4.4% | farm milk | unpasteurized milk
  de: Rohmilch 4,4 % | Rohmilch | Vorzugsmilch | Milch 4,4 %
  fr: Lait cru 4,4 % | lait cru | lait de ferme | lait 4,4 %
  es: Leche cruda 4,4 % | leche cruda | leche bronca | leche 4,4 %
  it: Latte crudo 4,4% | latte crudo | latte 4,4%
  pt: Leite cru 4,4% | leite cru | leite da fazenda | leite 4,4%

- source: uk:12-321
  per100g: { protein: 3.5, fiber: 0, kcal: 72 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Jersey milk 4.7% | Jersey milk | Guernsey milk | Channel Island milk | gold top milk | milk 5%
  de: Jersey-Milch 4,7 % | Jersey-Milch | Milch 5 %
  fr: Lait de jersiaise 4,7 % | lait de Jersey | lait 5 %
  es: Leche de vaca Jersey 4,7 % | leche Jersey | leche 5 %
  it: Latte di vacca Jersey 4,7% | latte Jersey | latte 5%
  pt: Leite de vaca Jersey 4,7% | leite Jersey | leite 5%

# Lactose-free and high-protein milk

- source: fndds:11114320
  per100g: { protein: 3.43, fiber: 0, kcal: 34 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Lactose-free skim milk | lactose-free milk 0% | fat-free Lactaid
  de: Laktosefreie Magermilch | laktosefreie Milch 0,1 %
  fr: Lait écrémé sans lactose | lait sans lactose 0 %
  es: Leche desnatada sin lactosa | leche deslactosada descremada | leche sin lactosa 0 %
  it: Latte scremato senza lattosio | latte senza lattosio 0%
  pt: Leite desnatado sem lactose | leite magro sem lactose | leite desnatado zero lactose

- source: fndds:11114300
  per100g: { protein: 3.38, fiber: 0, kcal: 43 }
  rank: 4
  readyToEat: true
  portions: { cup: 244, glass: 258, tbsp: 15, ml: 1.03 }
  default: 1 cup
  en: Lactose-free milk 1% | low-fat Lactaid
  de: Laktosefreie Milch 1 %
  fr: Lait sans lactose 1 %
  es: Leche sin lactosa 1 % | leche deslactosada light
  it: Latte senza lattosio 1%
  pt: Leite sem lactose 1%

- source: fineli:29064
  per100g: { protein: 3.3, fiber: 0, kcal: 39 }
  rank: 2
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Lactose-free milk 1.5% | lactose-free milk | lactose-free semi-skimmed milk
  de: Laktosefreie Milch 1,5 % | laktosefreie Milch | laktosefreie fettarme Milch | MinusL
  fr: Lait sans lactose 1,5 % | lait sans lactose | lait délactosé | lait demi-écrémé sans lactose
  es: Leche sin lactosa 1,5 % | leche sin lactosa | leche deslactosada | leche semidesnatada sin lactosa
  it: Latte senza lattosio 1,5% | latte senza lattosio | latte delattosato | latte alta digeribilità | Zymil
  pt: Leite sem lactose 1,5% | leite sem lactose | leite zero lactose | leite meio-gordo sem lactose

- source: fndds:11114330
  per100g: { protein: 3.36, fiber: 0, kcal: 50 }
  rank: 3
  readyToEat: true
  portions: { cup: 244, glass: 258, tbsp: 15, ml: 1.03 }
  default: 1 cup
  en: Lactose-free milk 2% | Lactaid
  de: Laktosefreie Milch 2 %
  fr: Lait sans lactose 2 %
  es: Leche sin lactosa 2 % | leche deslactosada 2 %
  it: Latte senza lattosio 2%
  pt: Leite sem lactose 2%

- source: fndds:11114350
  per100g: { protein: 3.27, fiber: 0, kcal: 61 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Lactose-free whole milk | lactose-free milk 3.25% | lactose-free milk 3.5% | whole Lactaid
  de: Laktosefreie Vollmilch | laktosefreie Milch 3,5 % | laktosefreie Milch 3,8 %
  fr: Lait entier sans lactose | lait sans lactose 3,25 %
  es: Leche entera sin lactosa | leche entera deslactosada
  it: Latte intero senza lattosio
  pt: Leite integral sem lactose | leite gordo sem lactose | leite integral zero lactose

- source: fineli:31888
  per100g: { protein: 5, fiber: 0, kcal: 42 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: High-protein skim milk | high-protein milk 0%
  de: Protein-Magermilch | Proteinmilch 0 %
  fr: Lait protéiné écrémé
  es: Leche desnatada con extra de proteína
  it: Latte proteico scremato
  pt: Leite proteico desnatado | leite proteico magro

- source: fineli:34127
  per100g: { protein: 5, fiber: 0, kcal: 54 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: High-protein milk 1.5% | high-protein milk | protein milk | ultra-filtered milk | Fairlife
  de: Proteinmilch 1,5 % | Proteinmilch | Eiweißmilch
  fr: Lait protéiné 1,5 % | lait protéiné | lait riche en protéines
  es: Leche con extra de proteína 1,5 % | leche proteica | leche con proteínas
  it: Latte proteico 1,5% | latte proteico
  pt: Leite proteico 1,5% | leite proteico | leite com proteína

- source: sr28:01084
  per100g: { protein: 3.93, fiber: 0, kcal: 48 }
  rank: 5
  readyToEat: true
  portions: { cup: 244, glass: 258, tbsp: 15, ml: 1.03 }
  default: 1 cup
  en: Protein-fortified milk 1%
  de: Eiweißangereicherte Milch 1 %
  fr: Lait enrichi en protéines 1 %
  es: Leche enriquecida con proteínas 1 %
  it: Latte arricchito di proteine 1%
  pt: Leite enriquecido com proteína 1%

# Milk of other animals

- source: uk:12-328
  per100g: { protein: 3.1, fiber: 0, kcal: 62 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Goat milk | goat's milk | whole goat milk
  de: Ziegenmilch | Geissenmilch
  fr: Lait de chèvre | lait de chèvre entier
  es: Leche de cabra
  it: Latte di capra | latte caprino
  pt: Leite de cabra

- source: ciqual:19201
  per100g: { protein: 3.77, fiber: 0, kcal: 45.8 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Goat milk, semi-skimmed | low-fat goat milk
  de: Ziegenmilch, fettarm
  fr: Lait de chèvre demi-écrémé
  es: Leche de cabra semidesnatada
  it: Latte di capra parzialmente scremato
  pt: Leite de cabra semidesnatado | leite de cabra meio-gordo

- source: ciqual:19250
  per100g: { protein: 5.68, fiber: 0, kcal: 103 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Sheep milk | sheep's milk | ewe's milk
  de: Schafmilch | Schafsmilch
  fr: Lait de brebis
  es: Leche de oveja
  it: Latte di pecora
  pt: Leite de ovelha

- source: sr28:01108
  per100g: { protein: 3.75, fiber: 0, kcal: 97 }
  rank: 5
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Buffalo milk
  de: Büffelmilch
  fr: Lait de bufflonne
  es: Leche de búfala
  it: Latte di bufala
  pt: Leite de búfala

# Powdered and canned milk

- source: sr28:01090
  per100g: { protein: 26.32, fiber: 0, kcal: 496 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 8, cup: 128 }
  default: 2 tbsp
  en: Milk powder, whole | milk powder | powdered milk | dry milk | Nido
  de: Vollmilchpulver | Milchpulver | Trockenmilch
  fr: Lait en poudre entier | lait en poudre | poudre de lait
  es: Leche en polvo entera | leche en polvo
  it: Latte in polvere intero | latte in polvere
  pt: Leite em pó integral | leite em pó | leite em pó gordo | leite Ninho

- source: ciqual:19044
  per100g: { protein: 31.5, fiber: 0, kcal: 459 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 8, cup: 128 }
  default: 2 tbsp
  en: Milk powder, semi-skimmed
  de: Milchpulver, teilentrahmt
  fr: Lait en poudre demi-écrémé
  es: Leche en polvo semidesnatada
  it: Latte in polvere parzialmente scremato
  pt: Leite em pó semidesnatado | leite em pó meio-gordo

- source: sr28:01091
  per100g: { protein: 36.16, fiber: 0, kcal: 362 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 7.5, cup: 120 }
  default: 2 tbsp
  en: Milk powder, skim | nonfat dry milk | skimmed milk powder | dried skimmed milk
  de: Magermilchpulver
  fr: Lait en poudre écrémé
  es: Leche en polvo desnatada | leche en polvo descremada
  it: Latte in polvere scremato
  pt: Leite em pó desnatado | leite em pó magro

- source: fndds:11121100
  per100g: { protein: 4.01, fiber: 0, kcal: 76 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Whole milk made from powder | reconstituted milk
  de: Vollmilch aus Pulver, angerührt
  fr: Lait entier reconstitué
  es: Leche en polvo entera, preparada
  it: Latte intero ricostituito
  pt: Leite em pó integral, preparado

- source: sr28:01094
  per100g: { protein: 34.3, fiber: 0, kcal: 387 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 6.5, cup: 120 }
  default: 1 tbsp
  en: Buttermilk powder | dried buttermilk
  de: Buttermilchpulver
  fr: Babeurre en poudre
  es: Suero de mantequilla en polvo
  it: Latticello in polvere
  pt: Leitelho em pó

- source: sr28:01096
  per100g: { protein: 6.81, fiber: 0, kcal: 134 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15.8, cup: 252, can: 369, ml: 1.07 }
  default: 2 tbsp
  en: Evaporated milk | unsweetened condensed milk | Carnation milk
  de: Kondensmilch 7,5 % | Kondensmilch | Dosenmilch | Kaffeemilch | ungezuckerte Kondensmilch
  fr: Lait concentré non sucré | lait évaporé
  es: Leche evaporada | leche Ideal | leche Clavel
  it: Latte evaporato | latte concentrato non zuccherato
  pt: Leite evaporado

- source: uk:12-324
  per100g: { protein: 7.8, fiber: 0, kcal: 107 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15.8, cup: 252, ml: 1.07 }
  default: 2 tbsp
  en: Evaporated milk, light | reduced-fat evaporated milk
  de: Kondensmilch 4 % | leichte Kondensmilch
  fr: Lait concentré non sucré demi-écrémé | lait évaporé léger
  es: Leche evaporada semidesnatada | leche evaporada light
  it: Latte evaporato parzialmente scremato
  pt: Leite evaporado light

- source: sr28:01097
  per100g: { protein: 7.55, fiber: 0, kcal: 78 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 16, cup: 256, ml: 1.08 }
  default: 2 tbsp
  en: Evaporated milk, fat-free | evaporated skim milk
  de: Kondensmagermilch
  fr: Lait concentré non sucré écrémé | lait évaporé écrémé
  es: Leche evaporada desnatada | leche evaporada descremada
  it: Latte evaporato scremato
  pt: Leite evaporado desnatado

- source: sr28:01095
  per100g: { protein: 7.91, fiber: 0, kcal: 321 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 19.1, cup: 306, can: 397 }
  default: 1 tbsp
  en: Condensed milk, sweetened | condensed milk
  de: Kondensmilch, gezuckert | Milchmädchen
  fr: Lait concentré sucré | lait concentré | lait condensé
  es: Leche condensada | lechera
  it: Latte condensato | latte condensato zuccherato
  pt: Leite condensado | leite Moça

# Cultured milk

- source: sr28:01088
  per100g: { protein: 3.31, fiber: 0, kcal: 40 }
  rank: 2
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Buttermilk | low-fat buttermilk | cultured buttermilk
  de: Buttermilch | reine Buttermilch
  fr: Babeurre | lait ribot | lait battu | lait de beurre
  es: Suero de mantequilla | mazada | leche de mantequilla | buttermilk
  it: Latticello
  pt: Leitelho | soro de manteiga | buttermilk

- source: sr28:01230
  per100g: { protein: 3.21, fiber: 0, kcal: 62 }
  rank: 5
  readyToEat: true
  portions: { cup: 244, glass: 258, tbsp: 15, ml: 1.03 }
  default: 1 cup
  en: Buttermilk, whole | full-fat buttermilk
  de: Buttermilch aus Vollmilch
  fr: Babeurre entier | lait ribot entier
  es: Suero de mantequilla entero
  it: Latticello intero
  pt: Leitelho integral

- source: fndds:11115400
  per100g: { protein: 3.59, fiber: 0, kcal: 52 }
  rank: 2
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Kefir | plain kefir | milk kefir
  de: Kefir | Milchkefir | Kefir natur
  fr: Kéfir | kéfir de lait | kéfir nature
  es: Kéfir | kéfir de leche | kéfir natural | búlgaros
  it: Kefir | kefir di latte | kefir bianco
  pt: Kefir | kefir de leite | quefir

- source: sr28:01289
  per100g: { protein: 3.79, fiber: 0, kcal: 41 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Kefir, low-fat | kefir 1%
  de: Kefir, fettarm | Kefir 1,5 %
  fr: Kéfir allégé
  es: Kéfir bajo en grasa | kéfir desnatado
  it: Kefir magro
  pt: Kefir light | kefir magro

- source: ciqual:19865
  per100g: { protein: 3.19, fiber: 0, kcal: 61.1 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Kefir, whole milk | full-fat kefir
  de: Vollmilchkefir | Kefir 3,5 %
  fr: Kéfir au lait entier
  es: Kéfir entero
  it: Kefir intero
  pt: Kefir integral

- source: sr28:01290
  per100g: { protein: 3.39, fiber: 0, kcal: 62 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Strawberry kefir | fruit kefir | flavored kefir
  de: Erdbeerkefir | Fruchtkefir
  fr: Kéfir à la fraise
  es: Kéfir de fresa | kéfir de frutilla
  it: Kefir alla fragola | kefir alla frutta
  pt: Kefir de morango

- source: fineli:617
  per100g: { protein: 3, fiber: 0, kcal: 63 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Soured milk | cultured milk | curdled milk | filmjölk
  de: Dickmilch | Sauermilch | Stockmilch
  fr: Lait fermenté | lait caillé | lben
  es: Leche fermentada | leche agria
  it: Latte acido | latte cagliato
  pt: Coalhada | leite coalhado

- source: fineli:33679
  per100g: { protein: 3, fiber: 0, kcal: 46 }
  rank: 5
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Acidophilus milk 1.5% | acidophilus milk
  de: Acidophilusmilch 1,5 % | Acidophilusmilch | fettarme Sauermilch
  fr: Lait acidophile 1,5 %
  es: Leche acidófila 1,5 %
  it: Latte acidofilo 1,5%
  pt: Leite acidófilo 1,5%

- source: ciqual:19500
  per100g: { protein: 2.9, fiber: 0.35, kcal: 27.5 }
  rank: 4
  readyToEat: true
  portions: { bottle: 100, ml: 1.03 }
  default: 1 bottle
  en: Probiotic milk drink, fat-free | Actimel 0%
  de: Probiotischer Milchdrink, fettfrei | Actimel 0 %
  fr: Lait fermenté probiotique allégé | Actimel 0 %
  es: Bebida láctea probiótica desnatada | Actimel 0 %
  it: Latte fermentato probiotico magro | Actimel 0%
  pt: Leite fermentado light | Actimel 0%

- source: uk:12-513
  per100g: { protein: 3, fiber: 0.1, kcal: 70 }
  rank: 3
  readyToEat: true
  portions: { bottle: 100, ml: 1.06 }
  default: 1 bottle
  en: Probiotic milk drink | probiotic drink | Actimel
  de: Probiotischer Milchdrink | Actimel
  fr: Lait fermenté probiotique à boire | Actimel
  es: Bebida láctea probiótica | Actimel | L. casei
  it: Latte fermentato probiotico | latte fermentato | Actimel
  pt: Leite fermentado | bebida probiótica | Actimel

- source: uk:12-373
  per100g: { protein: 2.6, fiber: 0, kcal: 65 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Lassi, sweet | lassi
  de: Lassi, süß | Lassi
  fr: Lassi sucré | lassi
  es: Lassi dulce | lassi
  it: Lassi dolce | lassi
  pt: Lassi doce | lassi

- source: fineli:33106
  per100g: { protein: 3.2, fiber: 0.2, kcal: 54 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Mango lassi
  de: Mango-Lassi
  fr: Lassi à la mangue
  es: Lassi de mango
  it: Lassi al mango
  pt: Lassi de manga

- source: sr28:01114
  per100g: { protein: 0.85, fiber: 0, kcal: 27 }
  rank: 5
  readyToEat: true
  portions: { glass: 260, cup: 246, ml: 1.04 }
  default: 1 glass
  en: Sweet whey, liquid
  de: Molke | Süßmolke | Trinkmolke | Schotte
  fr: Petit-lait | lactosérum liquide
  es: Suero de leche líquido | lactosuero
  it: Siero di latte liquido
  pt: Soro de leite líquido

# Flavored milk

- source: sr28:01103
  per100g: { protein: 2.99, fiber: 0.7, kcal: 76 }
  rank: 2
  readyToEat: true
  portions: { glass: 264, cup: 250, carton: 211, ml: 1.06 }
  default: 1 glass
  en: Chocolate milk | chocolate milk 2%
  de: Schokomilch | Kakaomilch | Kakaotrunk | kalter Kakao | Schoggimilch
  fr: Lait chocolaté | lait au chocolat | chocolat froid | Cacolac
  es: Leche con chocolate | leche chocolatada | batido de cacao | chocomilk | Cacaolat
  it: Latte al cioccolato | latte e cacao
  pt: Leite achocolatado | leite com chocolate | Toddynho

- source: sr28:01102
  per100g: { protein: 3.17, fiber: 0.8, kcal: 83 }
  rank: 4
  readyToEat: true
  portions: { glass: 264, cup: 250, carton: 211, ml: 1.06 }
  default: 1 glass
  en: Chocolate milk, whole
  de: Schokomilch aus Vollmilch
  fr: Lait chocolaté entier
  es: Leche entera con chocolate
  it: Latte intero al cioccolato
  pt: Leite achocolatado integral

- source: sr28:01104
  per100g: { protein: 3.46, fiber: 0.1, kcal: 62 }
  rank: 3
  readyToEat: true
  portions: { glass: 264, cup: 250, carton: 211, ml: 1.06 }
  default: 1 glass
  en: Chocolate milk, low-fat | chocolate milk 1%
  de: Schokomilch, fettarm
  fr: Lait chocolaté allégé | lait au chocolat 1 %
  es: Leche con chocolate baja en grasa
  it: Latte magro al cioccolato
  pt: Leite achocolatado light

- source: sr28:01292
  per100g: { protein: 3.39, fiber: 0, kcal: 67 }
  rank: 4
  readyToEat: true
  portions: { glass: 264, cup: 250, carton: 211, ml: 1.06 }
  default: 1 glass
  en: Chocolate milk, fat-free | skim chocolate milk
  de: Schokomilch aus Magermilch
  fr: Lait chocolaté écrémé
  es: Leche desnatada con chocolate
  it: Latte scremato al cioccolato
  pt: Leite achocolatado desnatado

- source: fineli:34984
  per100g: { protein: 3.2, fiber: 0.2, kcal: 62 }
  rank: 5
  readyToEat: true
  portions: { glass: 264, cup: 250, carton: 211, ml: 1.06 }
  default: 1 glass
  en: Chocolate milk, lactose-free
  de: Schokomilch, laktosefrei
  fr: Lait chocolaté sans lactose
  es: Leche con chocolate sin lactosa
  it: Latte al cioccolato senza lattosio
  pt: Leite achocolatado sem lactose

- source: ciqual:19114
  per100g: { protein: 2.04, fiber: 0, kcal: 57.4 }
  rank: 4
  readyToEat: true
  portions: { glass: 264, cup: 250, carton: 211, ml: 1.06 }
  default: 1 glass
  en: Vanilla milk
  de: Vanillemilch
  fr: Lait aromatisé à la vanille
  es: Leche sabor vainilla
  it: Latte alla vaniglia
  pt: Leite sabor baunilha

- source: fndds:11526000
  per100g: { protein: 3.19, fiber: 0, kcal: 66 }
  rank: 5
  readyToEat: true
  portions: { glass: 264, cup: 250, carton: 211, ml: 1.06 }
  default: 1 glass
  en: Malted milk
  de: Malzmilch
  fr: Lait malté
  es: Leche con malta
  it: Latte al malto
  pt: Leite maltado

- source: uk:12-326
  per100g: { protein: 3.6, fiber: 0, kcal: 64 }
  rank: 3
  readyToEat: true
  portions: { glass: 264, cup: 250, carton: 211, ml: 1.06 }
  default: 1 glass
  en: Strawberry or banana milk | strawberry milk | banana milk | flavored milk | flavoured milk
  de: Erdbeer- oder Bananenmilch | Erdbeermilch | Bananenmilch | Milchmischgetränk | Müllermilch
  fr: Lait aromatisé fraise ou banane | lait à la fraise | lait à la banane | lait aromatisé
  es: Leche sabor fresa o plátano | leche de fresa | leche saborizada
  it: Latte alla fragola o alla banana | latte alla fragola | latte aromatizzato
  pt: Leite sabor morango ou banana | leite de morango | leite aromatizado

- source: sr28:01111
  per100g: { protein: 3.86, fiber: 0, kcal: 112 }
  rank: 3
  readyToEat: true
  portions: { glass: 240, cup: 227, ml: 0.96 }
  default: 1 glass
  en: Milkshake, vanilla | milkshake | vanilla shake
  de: Milchshake, Vanille | Milchshake | Vanilleshake
  fr: Milk-shake à la vanille | milk-shake | lait frappé
  es: Batido de vainilla | batido | malteada | malteada de vainilla
  it: Frappè alla vaniglia | frappè | milkshake
  pt: Milk-shake de baunilha | milk-shake | batido de baunilha

- source: sr28:01110
  per100g: { protein: 3.05, fiber: 0.3, kcal: 119 }
  rank: 3
  readyToEat: true
  portions: { glass: 240, cup: 227, ml: 0.96 }
  default: 1 glass
  en: Milkshake, chocolate | chocolate shake
  de: Milchshake, Schokolade | Schokoshake
  fr: Milk-shake au chocolat | lait frappé au chocolat
  es: Batido de chocolate | malteada de chocolate
  it: Frappè al cioccolato | milkshake al cioccolato
  pt: Milk-shake de chocolate | batido de chocolate

- source: sr28:01057
  per100g: { protein: 4.55, fiber: 0, kcal: 88 }
  rank: 5
  readyToEat: true
  portions: { cup: 254, glass: 268, ml: 1.07 }
  default: 0.5 cup
  en: Eggnog, alcohol-free | eggnog
  de: Eierpunsch, alkoholfrei | Eggnog
  fr: Lait de poule
  es: Ponche de huevo sin alcohol
  it: Eggnog analcolico | latte di gallina
  pt: Gemada com leite

# Plant drinks

- source: ciqual:18900
  per100g: { protein: 3.19, fiber: 0.71, kcal: 42.4 }
  rank: 2
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Soy milk | soya milk | soy drink | plain soy milk
  de: Sojadrink | Sojamilch | Sojadrink natur
  fr: Boisson au soja | lait de soja | lait de soya | jus de soja
  es: Bebida de soja | leche de soja | leche de soya
  it: Bevanda di soia | latte di soia
  pt: Bebida de soja | leite de soja

- source: sr28:16222
  per100g: { protein: 2.86, fiber: 0.5, kcal: 33 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Soy milk, unsweetened | unsweetened soya milk
  de: Sojadrink, ungesüßt | Sojamilch ungesüßt | Sojamilch ohne Zucker
  fr: Boisson au soja sans sucre | lait de soja non sucré
  es: Bebida de soja sin azúcar | leche de soya sin azúcar
  it: Bevanda di soia senza zuccheri | latte di soia senza zucchero
  pt: Bebida de soja sem açúcar | leite de soja sem açúcar

- source: uk:12-523
  per100g: { protein: 3.1, fiber: 0.5, kcal: 43 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Soy milk, sweetened | sweetened soya milk
  de: Sojadrink, gesüßt | Sojamilch gesüßt
  fr: Boisson au soja sucrée | lait de soja sucré
  es: Bebida de soja azucarada | leche de soya endulzada
  it: Bevanda di soia zuccherata | latte di soia zuccherato
  pt: Bebida de soja adoçada | leite de soja adoçado

- source: sr28:16225
  per100g: { protein: 2.38, fiber: 0.3, kcal: 30 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Soy milk, light | light soya milk
  de: Sojadrink light | Sojamilch light
  fr: Boisson au soja allégée | lait de soja léger
  es: Bebida de soja ligera | leche de soya light
  it: Bevanda di soia light | latte di soia light
  pt: Bebida de soja light | leite de soja light

- source: fineli:34839
  per100g: { protein: 3, fiber: 0.5, kcal: 55 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Soy milk, vanilla | vanilla soya milk
  de: Sojadrink Vanille | Sojamilch Vanille
  fr: Boisson au soja à la vanille | lait de soja vanille
  es: Bebida de soja con vainilla | leche de soya de vainilla
  it: Bevanda di soia alla vaniglia | latte di soia alla vaniglia
  pt: Bebida de soja de baunilha | leite de soja de baunilha

- source: fineli:33138
  per100g: { protein: 3.3, fiber: 0.9, kcal: 71 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Soy milk, chocolate | chocolate soya milk
  de: Sojadrink Schoko | Sojamilch Schokolade | Sojakakao
  fr: Boisson au soja au chocolat | lait de soja chocolat
  es: Bebida de soja con chocolate | leche de soya de chocolate
  it: Bevanda di soia al cacao | latte di soia al cioccolato
  pt: Bebida de soja com chocolate | leite de soja de chocolate

- source: fndds:11360200
  per100g: { protein: 0.66, fiber: 0.5, kcal: 45 }
  rank: 2
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Oat milk | oat drink
  de: Haferdrink | Hafermilch
  fr: Boisson à l'avoine | lait d'avoine
  es: Bebida de avena | leche de avena
  it: Bevanda di avena | latte di avena | latte d'avena
  pt: Bebida de aveia | leite de aveia

- source: fineli:34876
  per100g: { protein: 1.4, fiber: 1, kcal: 60 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Oat milk, barista | full-fat oat milk | Oatly
  de: Haferdrink Barista | Hafermilch Barista | Oatly
  fr: Boisson à l'avoine barista | lait d'avoine barista
  es: Bebida de avena barista | leche de avena barista
  it: Bevanda di avena barista | latte di avena barista
  pt: Bebida de aveia barista | leite de aveia barista

- source: fineli:33900
  per100g: { protein: 0.9, fiber: 0.8, kcal: 59 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Oat milk, chocolate
  de: Haferdrink Schoko | Hafermilch Schokolade | Haferkakao
  fr: Boisson à l'avoine au chocolat | lait d'avoine chocolat
  es: Bebida de avena con chocolate | leche de avena con cacao
  it: Bevanda di avena al cacao | latte di avena al cioccolato
  pt: Bebida de aveia com chocolate | leite de aveia com cacau

- source: fineli:33169
  per100g: { protein: 0.8, fiber: 0.6, kcal: 45 }
  rank: 5
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Oat milk, vanilla
  de: Haferdrink Vanille | Hafermilch Vanille
  fr: Boisson à l'avoine à la vanille | lait d'avoine vanille
  es: Bebida de avena con vainilla | leche de avena de vainilla
  it: Bevanda di avena alla vaniglia | latte di avena alla vaniglia
  pt: Bebida de aveia de baunilha | leite de aveia de baunilha

- source: fineli:34738
  per100g: { protein: 0.5, fiber: 0.2, kcal: 12 }
  rank: 2
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Almond milk, unsweetened | almond milk | almond drink
  de: Mandeldrink, ungesüßt | Mandeldrink | Mandelmilch | Mandelmilch ohne Zucker
  fr: Boisson à l'amande sans sucre | lait d'amande | boisson à l'amande | lait d'amande non sucré
  es: Bebida de almendras sin azúcar | leche de almendras | bebida de almendras | leche de almendras sin azúcar
  it: Bevanda di mandorla senza zuccheri | latte di mandorla | bevanda di mandorla | latte di mandorla senza zucchero
  pt: Bebida de amêndoa sem açúcar | leite de amêndoa | bebida de amêndoa | leite de amêndoa sem açúcar

- source: fineli:34844
  per100g: { protein: 0.5, fiber: 0.2, kcal: 24 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Almond milk, sweetened | original almond milk
  de: Mandeldrink, gesüßt | Mandelmilch gesüßt
  fr: Boisson à l'amande sucrée | lait d'amande sucré
  es: Bebida de almendras azucarada | leche de almendras endulzada
  it: Bevanda di mandorla zuccherata | latte di mandorla zuccherato
  pt: Bebida de amêndoa adoçada | leite de amêndoa adoçado

- source: sr28:14016
  per100g: { protein: 0.42, fiber: 0.4, kcal: 38 }
  rank: 4
  readyToEat: true
  portions: { cup: 244, glass: 258, tbsp: 15, ml: 1.03 }
  default: 1 cup
  en: Almond milk, vanilla, sweetened
  de: Mandeldrink Vanille, gesüßt | Mandelmilch Vanille
  fr: Boisson à l'amande vanille, sucrée | lait d'amande vanille
  es: Bebida de almendras y vainilla, azucarada | leche de almendras de vainilla
  it: Bevanda di mandorla e vaniglia zuccherata | latte di mandorla alla vaniglia
  pt: Bebida de amêndoa e baunilha, adoçada | leite de amêndoa de baunilha

- source: sr28:14054
  per100g: { protein: 0.63, fiber: 0.4, kcal: 50 }
  rank: 4
  readyToEat: true
  portions: { cup: 244, glass: 258, tbsp: 15, ml: 1.03 }
  default: 1 cup
  en: Almond milk, chocolate
  de: Mandeldrink Schoko | Mandelmilch Schokolade
  fr: Boisson à l'amande au chocolat | lait d'amande chocolat
  es: Bebida de almendras con chocolate | leche de almendras con cacao
  it: Bevanda di mandorla al cacao | latte di mandorla al cioccolato
  pt: Bebida de amêndoa com chocolate | leite de amêndoa com cacau

- source: swiss:13450
  per100g: { protein: 0.2, fiber: 0.1, kcal: 54 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Rice milk | rice drink
  de: Reisdrink | Reismilch
  fr: Boisson au riz | lait de riz
  es: Bebida de arroz | leche de arroz
  it: Bevanda di riso | latte di riso
  pt: Bebida de arroz | leite de arroz

- source: fineli:32787
  per100g: { protein: 0.4, fiber: 0.4, kcal: 64 }
  rank: 5
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Rice milk, chocolate
  de: Reisdrink Schoko | Reismilch Schokolade
  fr: Boisson au riz au chocolat
  es: Bebida de arroz con chocolate
  it: Bevanda di riso al cacao
  pt: Bebida de arroz com chocolate

- source: swiss:14124
  per100g: { protein: 0.4, fiber: 0.1, kcal: 22 }
  rank: 3
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Coconut drink | coconut milk beverage | coconut milk, carton
  de: Kokosdrink | Kokosnussdrink
  fr: Boisson à la noix de coco | lait de coco à boire
  es: Bebida de coco | leche de coco para beber
  it: Bevanda al cocco | latte di cocco da bere
  pt: Bebida de coco | leite de coco para beber

- source: fineli:35195
  per100g: { protein: 0.7, fiber: 0.3, kcal: 21 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Cashew milk, unsweetened | cashew milk | cashew drink
  de: Cashewdrink | Cashewmilch
  fr: Boisson à la noix de cajou | lait de cajou
  es: Bebida de anacardos | leche de anacardos | leche de marañón | leche de nuez de la India
  it: Bevanda di anacardi | latte di anacardi
  pt: Bebida de castanha de caju | leite de castanha de caju

- source: fineli:34846
  per100g: { protein: 0.3, fiber: 0.4, kcal: 28 }
  rank: 4
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Hazelnut milk | hazelnut drink
  de: Haselnussdrink | Haselnussmilch
  fr: Boisson à la noisette | lait de noisette
  es: Bebida de avellanas | leche de avellanas
  it: Bevanda di nocciola | latte di nocciola
  pt: Bebida de avelã | leite de avelã

- source: ciqual:18906
  per100g: { protein: 0.21, fiber: 0.61, kcal: 67.9 }
  rank: 5
  readyToEat: true
  portions: { glass: 258, cup: 244, tbsp: 15, ml: 1.03 }
  default: 1 glass
  en: Chestnut drink | chestnut milk
  de: Kastaniendrink | Maronenmilch
  fr: Boisson à la châtaigne | lait de châtaigne
  es: Bebida de castañas | leche de castañas
  it: Bevanda di castagne | latte di castagne
  pt: Bebida de castanha portuguesa

- source: sr28:14638
  per100g: { protein: 0.48, fiber: 0, kcal: 54 }
  rank: 4
  readyToEat: true
  portions: { glass: 240, cup: 228, ml: 0.96 }
  default: 1 glass
  en: Rice horchata | horchata
  de: Reis-Horchata | Horchata
  fr: Horchata de riz | horchata
  es: Horchata de arroz | agua de horchata | horchata
  it: Horchata di riso | horchata
  pt: Horchata de arroz | horchata

- source: fndds:92613010
  per100g: { protein: 1.69, fiber: 0.2, kcal: 86 }
  rank: 4
  readyToEat: true
  portions: { cup: 248, glass: 262, ml: 1.05 }
  default: 1 cup
  en: Atole | hot corn drink
  de: Atole
  fr: Atole
  es: Atole | atol | atole de maíz
  it: Atole
  pt: Atole

- source: ciqual:18041
  per100g: { protein: 1.94, fiber: 0.75, kcal: 199 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, cup: 240, can: 400, ml: 1.01 }
  default: 0.25 cup
  en: Coconut milk, canned | coconut milk | tinned coconut milk
  de: Kokosmilch | Kokosnussmilch
  fr: Lait de coco
  es: Leche de coco
  it: Latte di cocco
  pt: Leite de coco

- source: uk:14-890
  per100g: { protein: 0.7, fiber: 0.1, kcal: 79 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, cup: 240, can: 400, ml: 1.01 }
  default: 0.25 cup
  en: Coconut milk, light, canned | light coconut milk | reduced-fat coconut milk
  de: Kokosmilch, fettreduziert | Kokosmilch light
  fr: Lait de coco allégé
  es: Leche de coco light
  it: Latte di cocco light
  pt: Leite de coco light

- source: sr28:12115
  per100g: { protein: 3.63, fiber: 2.2, kcal: 330 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, cup: 240, ml: 1.01 }
  default: 2 tbsp
  en: Coconut cream, unsweetened | coconut cream
  de: Kokoscreme, ungesüßt | Kokoscreme | Kokossahne
  fr: Crème de coco
  es: Crema de coco sin azúcar
  it: Crema di cocco non zuccherata | panna di cocco
  pt: Creme de coco sem açúcar
