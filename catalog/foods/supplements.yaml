# A food has only the portions whose size a source states; a teaspoon is a third of a tablespoon.
# Without one, its default is a suggested amount in grams.

# Psyllium

- source: curated:psyllium-husk
  citation: Australian Food Composition Database, Release 2, F007502 (kcal from kJ). Spoon weight from the label of NOW Whole Psyllium Husks (2 level tbsp = 10 g), iHerb product 37841 in github.com/alyssaq/iherb-scraper-searcher at 5fb132000383, app/data/psyllium-husk.json
  per100g: { protein: 3, fiber: 88.7, kcal: 197 }
  rank: 1
  readyToEat: false
  portions: { tbsp: 5, tsp: 1.7 }
  default: 1 tbsp
  en: Psyllium husk | psyllium | whole psyllium husks | ispaghula husk | isabgol | fiber supplement | fibre supplement
  de: Flohsamenschalen | Flohsamen | Psyllium | indische Flohsamenschalen
  fr: Psyllium | psyllium blond | téguments de psyllium | ispaghul
  es: Cáscara de psyllium | psyllium | psilio | plantago ovata | ispágula
  it: Cuticole di psillio | psillio | psyllium | bucce di psillio
  pt: Psyllium | psílio | casca de psyllium

- source: fineli:31681
  per100g: { protein: 1.5, fiber: 85, kcal: 174 }
  rank: 2
  readyToEat: false
  portions: { tsp: 3, tbsp: 10 }
  default: 1 tsp
  en: Psyllium husk powder | psyllium powder | ground psyllium | Konsyl
  de: Flohsamenschalenpulver | gemahlene Flohsamenschalen | Flohsamenpulver
  fr: Psyllium en poudre | poudre de psyllium
  es: Psyllium en polvo | psilio en polvo
  it: Psillio in polvere | psyllium in polvere | farina di psillio
  pt: Psyllium em pó | psílio em pó | farinha de psyllium

- source: curated:psyllium-capsules
  citation: Label of Member's Mark Psyllium Husk Fiber Capsules (5 capsules), NHANES Dietary Supplement Database 1999–2023, DSDPID 25677
  perServing: { protein: null, fiber: 2, kcal: 5 }
  rank: 3
  readyToEat: false
  portions: { capsule: 1/5 }
  default: 5 capsule
  en: Psyllium capsules | fiber capsules | fibre capsules | Metamucil capsules
  de: Flohsamenschalen-Kapseln | Psyllium-Kapseln | Ballaststoffkapseln
  fr: Gélules de psyllium | gélules de fibres
  es: Cápsulas de psyllium | cápsulas de fibra
  it: Capsule di psillio | capsule di fibre
  pt: Cápsulas de psyllium | cápsulas de fibra

- source: curated:psyllium-drink-mix-sugar-free
  citation: Label of Metamucil Smooth Texture Sugar-Free Orange (1 tsp), NHANES Dietary Supplement Database 1999–2023, DSDPID 435
  perServing: { protein: null, fiber: 3, kcal: 20 }
  rank: 2
  readyToEat: false
  portions: { tsp: 1 }
  default: 1 tsp
  en: Psyllium drink mix, sugar-free | Metamucil | Metamucil sugar-free
  de: Flohsamen-Trinkpulver, zuckerfrei | Metamucil
  fr: Psyllium à diluer, sans sucre | Metamucil
  es: Psyllium soluble sin azúcar | Metamucil
  it: Psillio solubile senza zucchero | Metamucil
  pt: Psyllium solúvel sem açúcar | Metamucil

- source: curated:psyllium-drink-mix-sweetened
  citation: Metamucil Smooth Orange (1 rounded tbsp), as quoted at https://studylib.net/doc/7302147/faq-s-about-fiber-supplements
  perServing: { protein: null, fiber: 3, kcal: null }
  rank: 4
  readyToEat: false
  portions: { tbsp: 1 }
  default: 1 tbsp
  en: Psyllium drink mix, with sugar | Metamucil with sugar
  de: Flohsamen-Trinkpulver, gezuckert | Metamucil mit Zucker
  fr: Psyllium à diluer, sucré | Metamucil sucré
  es: Psyllium soluble con azúcar | Metamucil con azúcar
  it: Psillio solubile zuccherato | Metamucil con zucchero
  pt: Psyllium solúvel com açúcar | Metamucil com açúcar

- source: curated:ispaghula-sachet
  citation: Fybogel Orange product information (3.5 g of husk a sachet, of which 85% is fiber), https://gafacom.website/fybogel-orange-granules-relief-of-constipation/. Protein and kcal from https://www.livestrong.com/article/458627-fybogel-nutrition-information/
  perServing: { protein: 0, fiber: 3, kcal: 5 }
  rank: 3
  readyToEat: false
  portions: { sachet: 1 }
  default: 1 sachet
  en: Psyllium granules, sachet | Fybogel | ispaghula sachet | Ispagel
  de: Flohsamenschalen-Granulat, Beutel | Fybogel
  fr: Psyllium en sachet | Fybogel | ispaghul en sachet
  es: Plantago ovata en sobre | Fybogel | psyllium en sobre
  it: Psillio in bustina | Fybogel
  pt: Psyllium em sachê | Fybogel | plantago ovata em saqueta

# Soluble fibers

- source: curated:inulin
  citation: Beneo Orafti HSI product sheet (2014, protein "negligible"), https://scribd.com/document/535908498/Ft-Qaa-Orafti-Hsi-Beneo. Spoon weight (1 tbsp = 8 g) from https://ennato.ca/blogs/did-you-know/inulin-fiber
  per100g: { protein: 0, fiber: 86.6, kcal: 215 }
  rank: 2
  readyToEat: false
  portions: { tsp: 2.7, tbsp: 8 }
  default: 1 tsp
  en: Inulin | inulin powder | chicory root fiber | chicory root fibre | agave inulin
  de: Inulin | Inulinpulver | Zichorienfaser
  fr: Inuline | inuline en poudre | fibre de chicorée
  es: Inulina | inulina en polvo | fibra de achicoria | inulina de agave
  it: Inulina | inulina in polvere | fibra di cicoria
  pt: Inulina | inulina em pó | fibra de chicória

- source: curated:fructooligosaccharides
  citation: Beneo Orafti P95 specification, https://gather.tracegains.com/market/42003045-beneo-inc. Fiber is the minimum oligofructose content (93.2% of dry matter) times 97% dry matter
  per100g: { protein: null, fiber: 90.4, kcal: null }
  rank: 3
  readyToEat: false
  default: 5 g
  en: Fructooligosaccharides (FOS) | FOS | fructooligosaccharides | oligofructose | NutraFlora
  de: Fructooligosaccharide (FOS) | FOS | Fructooligosaccharide | Oligofruktose
  fr: Fructo-oligosaccharides (FOS) | FOS | fructo-oligosaccharides | oligofructose
  es: Fructooligosacáridos (FOS) | FOS | fructooligosacáridos | oligofructosa
  it: Frutto-oligosaccaridi (FOS) | FOS | frutto-oligosaccaridi | oligofruttosio
  pt: Fruto-oligossacarídeos (FOS) | FOS | fruto-oligossacarídeos | oligofrutose

- source: curated:fos-inulin-blend
  citation: Label of Shaklee Optiflora Prebiotic Complex (1 tsp), NHANES Dietary Supplement Database 1999–2023, DSDPID 14035
  perServing: { protein: null, fiber: 3, kcal: 15 }
  rank: 4
  readyToEat: false
  portions: { tsp: 1 }
  default: 1 tsp
  en: FOS and inulin blend | prebiotic fiber | prebiotic fibre | Optiflora
  de: FOS-Inulin-Mischung | präbiotische Ballaststoffe
  fr: Mélange de FOS et d'inuline | fibres prébiotiques
  es: Mezcla de FOS e inulina | fibra prebiótica
  it: Miscela di FOS e inulina | fibre prebiotiche
  pt: Mistura de FOS e inulina | fibra prebiótica

- source: curated:galactooligosaccharides
  citation: FrieslandCampina Vivinal GOS Powder composition, https://www.frieslandcampinaingredients.com/segment/early-life-nutrition/ingredients/galactooligosaccharides/. Fiber is the stated GOS content
  per100g: { protein: 0.3, fiber: 69, kcal: null }
  rank: 3
  readyToEat: false
  default: 4 g
  en: Galactooligosaccharides (GOS) | GOS | galactooligosaccharides | Bimuno | Vivinal
  de: Galactooligosaccharide (GOS) | GOS | Galactooligosaccharide | Bimuno
  fr: Galacto-oligosaccharides (GOS) | GOS | galacto-oligosaccharides | Bimuno
  es: Galactooligosacáridos (GOS) | GOS | galactooligosacáridos | Bimuno
  it: Galatto-oligosaccaridi (GOS) | GOS | galatto-oligosaccaridi | Bimuno
  pt: Galacto-oligossacarídeos (GOS) | GOS | galacto-oligossacarídeos | Bimuno

- source: curated:acacia-fiber
  citation: SaporePuro gum arabic, as listed in github.com/jhermann/ice-creamery at ca51a1070e78, docs/info/nutrition.md. Spoon weight (1 level tbsp = 6.5 g) from https://ntro.it.com/how-much-fiber-is-in-acacia-powder
  per100g: { protein: 2.5, fiber: 85, kcal: 180 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 6.5, tsp: 2.2 }
  default: 1 tbsp
  en: Acacia fiber | acacia fibre | acacia | acacia gum | gum arabic
  de: Akazienfaser | Akazienfaserpulver | Gummi arabicum
  fr: Fibre d'acacia | gomme d'acacia | gomme arabique
  es: Fibra de acacia | goma arábiga | goma de acacia
  it: Fibra di acacia | gomma arabica | gomma di acacia
  pt: Fibra de acácia | goma acácia | goma-arábica

- source: curated:hydrolyzed-guar
  citation: Taiyo Labo Sunfiber stick (5 g, with 4 g of fiber), functional food notifications G785 and K86 to Japan's Consumer Affairs Agency, https://db.plusaid.jp/foods/G785
  per100g: { protein: null, fiber: 80, kcal: null }
  rank: 2
  readyToEat: false
  portions: { sachet: 5 }
  default: 1 sachet
  en: Hydrolyzed guar fiber (PHGG) | PHGG | partially hydrolyzed guar gum | partially hydrolysed guar gum | guar fiber | guar fibre | Sunfiber | OptiFibre
  de: Guarfaser, hydrolysiert (PHGG) | PHGG | teilhydrolysiertes Guarkernmehl | Guarfaser | Sunfiber | OptiFibre
  fr: Fibre de guar hydrolysée (PHGG) | PHGG | gomme de guar partiellement hydrolysée | Sunfiber | OptiFibre
  es: Fibra de guar hidrolizada (PHGG) | PHGG | goma guar parcialmente hidrolizada | Sunfiber | OptiFibre
  it: Fibra di guar idrolizzata (PHGG) | PHGG | gomma di guar parzialmente idrolizzata | Sunfiber | OptiFibre
  pt: Fibra de guar hidrolisada (PHGG) | PHGG | goma guar parcialmente hidrolisada | Sunfiber | OptiFibre

- source: curated:hydrolyzed-guar-blend
  citation: Label of Thorne FiberMend (1 scoop), NHANES Dietary Supplement Database 1999–2023, DSDPID 26135
  perServing: { protein: null, fiber: 7, kcal: 45 }
  rank: 4
  readyToEat: false
  portions: { scoop: 1 }
  default: 1 scoop
  en: Guar and rice bran fiber blend | FiberMend
  de: Guar-Reiskleie-Ballaststoffmix | FiberMend
  fr: Mélange de guar et de son de riz | FiberMend
  es: Mezcla de guar y salvado de arroz | FiberMend
  it: Miscela di guar e crusca di riso | FiberMend
  pt: Mistura de guar e farelo de arroz | FiberMend

- source: curated:soluble-fiber-blend
  citation: Label of Nutrilite Invisifiber (1 stick pack), NHANES Dietary Supplement Database 1999–2023, DSDPID 12376
  perServing: { protein: null, fiber: 4, kcal: 15 }
  rank: 4
  readyToEat: false
  portions: { sachet: 1 }
  default: 1 sachet
  en: Soluble fiber blend | fiber powder | fibre powder | Invisifiber
  de: Löslicher Ballaststoffmix | Ballaststoffpulver
  fr: Mélange de fibres solubles | fibres en poudre
  es: Mezcla de fibras solubles | fibra en polvo | suplemento de fibra
  it: Miscela di fibre solubili | integratore di fibre
  pt: Mix de fibras solúveis | fibra em pó | suplemento de fibras

- source: curated:wheat-dextrin
  citation: Label of Benefiber Prebiotic Fiber (2 tsp), NHANES Dietary Supplement Database 1999–2023, DSDPID 25191
  perServing: { protein: null, fiber: 3, kcal: 15 }
  rank: 2
  readyToEat: false
  portions: { tsp: 0.5, tbsp: 1.5 }
  default: 2 tsp
  en: Wheat dextrin | Benefiber
  de: Weizendextrin | Benefiber
  fr: Dextrine de blé | Benefiber
  es: Dextrina de trigo | Benefiber | Benefibra
  it: Destrina di frumento | destrina di grano | Benefiber
  pt: Dextrina de trigo | Benefiber

- source: curated:resistant-maltodextrin
  citation: Fibersol-2 AG (2.5 g of fiber in 2.8 g), http://www.fibersol.com/products/fibersol-2ag/faqs/. Weight of a heaped scoop from a retail pack of Fibersol-2, https://apo-boznerplatz.at/?p=39538
  per100g: { protein: null, fiber: 89.3, kcal: null }
  rank: 3
  readyToEat: false
  portions: { scoop: 7 }
  default: 1 scoop
  en: Resistant maltodextrin | soluble corn fiber | soluble corn fibre | Fibersol
  de: Resistentes Maltodextrin | lösliche Maisfaser | Fibersol
  fr: Maltodextrine résistante | fibre de maïs soluble | Fibersol
  es: Maltodextrina resistente | fibra soluble de maíz | Fibersol
  it: Maltodestrina resistente | fibra solubile di mais | Fibersol
  pt: Maltodextrina resistente | fibra solúvel de milho | Fibersol

- source: curated:resistant-corn-dextrin
  citation: Label of Prescribed For Life Nutriose-FM (1 tbsp), NHANES Dietary Supplement Database 1999–2023, DSDPID 17441
  perServing: { protein: null, fiber: 5, kcal: null }
  rank: 4
  readyToEat: false
  portions: { tbsp: 1, tsp: 1/3 }
  default: 1 tbsp
  en: Resistant corn dextrin | resistant dextrin | Nutriose
  de: Resistentes Maisdextrin | resistentes Dextrin | Nutriose
  fr: Dextrine de maïs résistante | dextrine résistante | Nutriose
  es: Dextrina resistente de maíz | dextrina resistente | Nutriose
  it: Destrina resistente di mais | destrina resistente | Nutriose
  pt: Dextrina resistente de milho | dextrina resistente | Nutriose

- source: curated:polydextrose
  citation: SaporePuro polydextrose, as listed in github.com/jhermann/ice-creamery at ca51a1070e78, docs/info/nutrition.md
  per100g: { protein: 0, fiber: 91, kcal: 191 }
  rank: 4
  readyToEat: false
  default: 5 g
  en: Polydextrose
  de: Polydextrose
  fr: Polydextrose
  es: Polidextrosa
  it: Polidestrosio
  pt: Polidextrose

- source: curated:chicory-root-syrup
  citation: Vilgain chicory syrup, as listed in github.com/jhermann/ice-creamery at ca51a1070e78, docs/info/nutrition.md
  per100g: { protein: null, fiber: 69, kcal: 162 }
  rank: 5
  readyToEat: false
  default: 10 g
  en: Chicory root syrup | fiber syrup | fibre syrup | inulin syrup
  de: Zichoriensirup | Inulinsirup | Ballaststoffsirup
  fr: Sirop de chicorée | sirop d'inuline
  es: Sirope de achicoria | jarabe de inulina
  it: Sciroppo di cicoria | sciroppo di inulina
  pt: Xarope de chicória | xarope de inulina

# Gelling fibers

- source: curated:glucomannan-powder
  citation: Standard Tables of Food Composition in Japan 2020 (8th edition, MEXT), 02002, konjac flour
  per100g: { protein: 3, fiber: 79.9, kcal: 194 }
  rank: 3
  readyToEat: false
  default: 2 g
  en: Glucomannan powder | glucomannan | konjac flour | konjac powder
  de: Glucomannan-Pulver | Glucomannan | Konjakmehl | Konjakpulver
  fr: Glucomannane en poudre | glucomannane | farine de konjac | poudre de konjac
  es: Glucomanano en polvo | glucomanano | harina de konjac
  it: Glucomannano in polvere | glucomannano | farina di konjac
  pt: Glucomanano em pó | glucomanano | glucomannan | farinha de konjac

- source: curated:glucomannan-capsules
  citation: Label of Nature's Way Glucomannan (3 capsules), NHANES Dietary Supplement Database 1999–2023, DSDPID 12623
  perServing: { protein: null, fiber: 2, kcal: 5 }
  rank: 4
  readyToEat: false
  portions: { capsule: 1/3 }
  default: 3 capsule
  en: Glucomannan capsules | konjac capsules
  de: Glucomannan-Kapseln | Konjak-Kapseln
  fr: Gélules de glucomannane | gélules de konjac
  es: Cápsulas de glucomanano | cápsulas de konjac
  it: Capsule di glucomannano | capsule di konjac
  pt: Cápsulas de glucomanano | cápsulas de konjac

- source: curated:oat-beta-glucan
  citation: Oat bran concentrate (40.3% fiber, of which 53% is beta-glucan, so 14 g gives 3 g), as quoted by a supplier at https://www.underherb.com/info/how-much-beta-glucan-in-oat-bran-51694348.html
  per100g: { protein: null, fiber: 40.3, kcal: null }
  rank: 3
  readyToEat: false
  default: 14 g
  en: Oat beta-glucan concentrate, 21% | oat beta-glucan | beta-glucan
  de: Hafer-Beta-Glucan-Konzentrat, 21 % | Hafer-Beta-Glucan | Beta-Glucan
  fr: Bêta-glucane d'avoine concentré à 21 % | bêta-glucane d'avoine | bêta-glucane
  es: Betaglucano de avena al 21 % | betaglucano de avena | betaglucano
  it: Betaglucano d'avena al 21% | betaglucano d'avena | betaglucano
  pt: Betaglucana de aveia a 21% | betaglucana de aveia | betaglucana | betaglucano

- source: sr28:42281
  per100g: { protein: 4.6, fiber: 77.3, kcal: 332 }
  rank: 4
  readyToEat: false
  default: 2 g
  en: Guar gum or locust bean gum | guar gum | locust bean gum
  de: Guarkernmehl oder Johannisbrotkernmehl | Guarkernmehl | Johannisbrotkernmehl
  fr: Gomme de guar ou de caroube | gomme de guar | gomme de caroube
  es: Goma guar o garrofín | goma guar | goma garrofín
  it: Gomma di guar o di carruba | gomma di guar | farina di guar | farina di semi di carrube
  pt: Goma guar ou de alfarroba | goma guar | goma de alfarroba

- source: swiss:10533
  per100g: { protein: 2.4, fiber: 74.1, kcal: 160 }
  rank: 4
  readyToEat: false
  default: 2 g
  en: Agar powder | agar | agar-agar
  de: Agar-Agar | Agar
  fr: Agar-agar | agar
  es: Agar-agar | agar
  it: Agar-agar | agar
  pt: Ágar-ágar | ágar

- source: curated:methylcellulose-powder
  citation: Citrucel powder (1 dose), as quoted at https://studylib.net/doc/7302147/faq-s-about-fiber-supplements
  perServing: { protein: null, fiber: 2, kcal: null }
  rank: 3
  readyToEat: false
  portions: { serving: 1 }
  default: 1 serving
  en: Methylcellulose powder | methylcellulose | Citrucel
  de: Methylcellulose-Pulver | Methylcellulose | Citrucel
  fr: Méthylcellulose en poudre | méthylcellulose | Citrucel
  es: Metilcelulosa en polvo | metilcelulosa | Citrucel
  it: Metilcellulosa in polvere | metilcellulosa | Citrucel
  pt: Metilcelulose em pó | metilcelulose | Citrucel

- source: curated:methylcellulose-tablets
  citation: Citrucel caplets (4 caplets), as quoted at https://studylib.net/doc/7302147/faq-s-about-fiber-supplements
  perServing: { protein: null, fiber: 2, kcal: null }
  rank: 4
  readyToEat: false
  portions: { tablet: 1/4 }
  default: 2 tablet
  en: Methylcellulose tablets | Citrucel caplets
  de: Methylcellulose-Tabletten
  fr: Comprimés de méthylcellulose
  es: Comprimidos de metilcelulosa
  it: Compresse di metilcellulosa
  pt: Comprimidos de metilcelulose

- source: curated:citrus-pectin
  citation: Label of EcoNugenics PectaSol powder (1 scoop), NHANES Dietary Supplement Database 1999–2023, DSDPID 7420
  perServing: { protein: null, fiber: 3.1, kcal: null }
  rank: 4
  readyToEat: false
  portions: { scoop: 1 }
  default: 1 scoop
  en: Citrus pectin, modified | PectaSol
  de: Citruspektin, modifiziert | PectaSol
  fr: Pectine d'agrumes modifiée | PectaSol
  es: Pectina cítrica modificada | PectaSol
  it: Pectina di agrumi modificata | PectaSol
  pt: Pectina cítrica modificada | PectaSol

- source: curated:pectin-tablets
  citation: Label of HealthSmart Grapefruit Pectin 1000 mg (3 tablets), NHANES Dietary Supplement Database 1999–2023, DSDPID 5076
  perServing: { protein: null, fiber: 1, kcal: 15 }
  rank: 5
  readyToEat: false
  portions: { tablet: 1/3 }
  default: 3 tablet
  en: Pectin tablets | grapefruit pectin
  de: Pektin-Tabletten | Grapefruitpektin
  fr: Comprimés de pectine
  es: Comprimidos de pectina
  it: Compresse di pectina
  pt: Comprimidos de pectina

# Resistant starch and plant fibers

- source: curated:resistant-starch
  citation: Hi-maize leaflet "Double Resistant Starch Intake" (1 tbsp = 9.5 g, 13 kcal), http://www.docstoc.com/docs/124158601/Double-Resistant-Starch-Intake. Fiber is the stated 4.5 g of resistant starch
  per100g: { protein: null, fiber: 47.4, kcal: 137 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 9.5, tsp: 3.2 }
  default: 1 tbsp
  en: Resistant starch | resistant corn starch | high-amylose corn starch | Hi-maize
  de: Resistente Stärke | resistente Maisstärke | Hi-maize
  fr: Amidon résistant | Hi-maize
  es: Almidón resistente | Hi-maize
  it: Amido resistente | Hi-maize
  pt: Amido resistente | Hi-maize

- source: curated:green-banana-flour
  citation: Govinda green plantain powder (fiber "about 7%"), as listed in github.com/jhermann/ice-creamery at ca51a1070e78, docs/info/nutrition.md
  per100g: { protein: 2, fiber: 7, kcal: 365 }
  rank: 4
  readyToEat: false
  default: 15 g
  en: Green banana flour | green plantain flour | banana flour
  de: Grünes Bananenmehl | Kochbananenmehl | Bananenmehl
  fr: Farine de banane verte | farine de plantain
  es: Harina de plátano verde | harina de plátano macho
  it: Farina di banana verde | farina di platano
  pt: Farinha de banana verde

- source: curated:baobab-powder
  citation: USDA FoodData Central, SR Legacy 167806. Spoon weight (2 tbsp = 20 g) from https://ntro.it.com/is-baobab-high-in-calories
  per100g: { protein: 3.69, fiber: 44.5, kcal: 250 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 10, tsp: 3.3 }
  default: 1 tbsp
  en: Baobab powder | baobab
  de: Baobabpulver | Baobab | Affenbrotbaumpulver
  fr: Poudre de baobab | baobab | pain de singe
  es: Baobab en polvo | baobab
  it: Baobab in polvere | baobab | polpa di baobab
  pt: Baobá em pó | baobá | múcua

- source: curated:apple-fiber
  citation: Dried apple pomace, a research sample, in the abstract of Sudha et al., Food Chemistry 104 (2007) 686
  per100g: { protein: null, fiber: 51.1, kcal: null }
  rank: 4
  readyToEat: false
  default: 10 g
  en: Apple fiber | apple fibre | dried apple pomace
  de: Apfelfaser | Apfeltrester
  fr: Fibre de pomme
  es: Fibra de manzana
  it: Fibra di mela
  pt: Fibra de maçã | farinha de maçã

- source: curated:bamboo-fiber
  citation: EWL bamboo fiber, as listed in github.com/jhermann/ice-creamery at ca51a1070e78, docs/info/nutrition.md
  per100g: { protein: 0.2, fiber: 97.5, kcal: 199 }
  rank: 5
  readyToEat: false
  default: 5 g
  en: Bamboo fiber | bamboo fibre | bamboo flour
  de: Bambusfaser | Bambusmehl
  fr: Fibre de bambou
  es: Fibra de bambú
  it: Fibra di bambù
  pt: Fibra de bambu

- source: curated:sugar-beet-fiber
  citation: Fibrex brochure (AOAC fiber), https://docslib.org/download/5327708/sugar-beet-fibre-physiological-effects-clinical-studies
  per100g: { protein: 8, fiber: 67, kcal: null }
  rank: 5
  readyToEat: false
  default: 5 g
  en: Sugar beet fiber | sugar beet fibre | Fibrex
  de: Zuckerrübenfaser | Fibrex
  fr: Fibre de betterave sucrière | Fibrex
  es: Fibra de remolacha azucarera | Fibrex
  it: Fibra di barbabietola da zucchero | Fibrex
  pt: Fibra de beterraba-sacarina | Fibrex

# Chewable fiber

- source: curated:fiber-gummies
  citation: Label of Zarbee's Naturals Children's Honey Fiber (2 chews), NHANES Dietary Supplement Database 1999–2023, DSDPID 16931
  perServing: { protein: null, fiber: 3, kcal: 10 }
  rank: 3
  readyToEat: false
  portions: { gummy: 0.5 }
  default: 2 gummy
  en: Fiber gummies | fibre gummies | fiber chews | chicory root gummies
  de: Ballaststoff-Gummis | Ballaststoff-Fruchtgummis
  fr: Gommes aux fibres | gummies aux fibres
  es: Gominolas de fibra | gomitas de fibra
  it: Caramelle gommose alle fibre
  pt: Gomas de fibra

- source: curated:fiber-chewable-tablets
  citation: Benefiber chewable tablets (3 tablets), as quoted at https://studylib.net/doc/7302147/faq-s-about-fiber-supplements
  perServing: { protein: null, fiber: 3, kcal: null }
  rank: 4
  readyToEat: false
  portions: { tablet: 1/3 }
  default: 3 tablet
  en: Fiber tablets, chewable | fibre tablets | Benefiber chewables
  de: Ballaststoff-Kautabletten
  fr: Comprimés de fibres à croquer
  es: Comprimidos masticables de fibra
  it: Compresse masticabili di fibre
  pt: Comprimidos mastigáveis de fibra

- source: curated:psyllium-wafers
  citation: Metamucil Fiber Wafers (2 wafers), as quoted at https://studylib.net/doc/7302147/faq-s-about-fiber-supplements
  perServing: { protein: null, fiber: 6, kcal: null }
  rank: 5
  readyToEat: false
  portions: { piece: 0.5 }
  default: 2 piece
  en: Psyllium wafers | Metamucil wafers
  de: Flohsamen-Kekse
  fr: Gaufrettes au psyllium
  es: Galletas de psyllium
  it: Cialde allo psillio
  pt: Biscoitos de psyllium

# Protein powders

- source: fineli:34990
  citation: Scoop weight is the median of the 151 one-scoop labels in github.com/alyssaq/iherb-scraper-searcher at 5fb132000383, app/data/whey-protein.json
  per100g: { protein: 74.2, fiber: 0, kcal: 391 }
  rank: 1
  readyToEat: false
  portions: { scoop: 31, tbsp: 4.5 }
  default: 1 scoop
  en: Whey protein powder | protein powder | whey protein | whey | vanilla protein powder | chocolate protein powder
  de: Whey-Proteinpulver | Proteinpulver | Eiweißpulver | Whey | Whey Protein | Molkenprotein | Eiweißpulver Vanille | Eiweißpulver Schoko
  fr: Whey en poudre | protéine en poudre | whey | protéine de lactosérum | protéine whey
  es: Proteína de suero en polvo | proteína en polvo | proteína de suero | whey | proteína whey | proteína de suero de leche
  it: Proteine whey in polvere | proteine in polvere | whey | proteine del siero del latte
  pt: Whey protein | proteína em pó | whey | proteína do soro do leite

- source: fineli:34983
  citation: Scoop weight from the label of NOW Whey Protein Concentrate, iHerb product 58451 in github.com/alyssaq/iherb-scraper-searcher at 5fb132000383, app/data/whey-protein.json
  per100g: { protein: 75, fiber: 0, kcal: 394 }
  rank: 3
  readyToEat: false
  portions: { scoop: 33 }
  default: 1 scoop
  en: Whey protein concentrate | whey concentrate | WPC
  de: Whey-Konzentrat | Molkenproteinkonzentrat
  fr: Whey concentrée | concentré de whey
  es: Concentrado de proteína de suero | whey concentrada
  it: Proteine whey concentrate
  pt: Whey protein concentrado | whey concentrado

- source: fineli:34997
  citation: Scoop weight from the label of NOW Sports Whey Protein Isolate, iHerb product 1160 in github.com/alyssaq/iherb-scraper-searcher at 5fb132000383, app/data/whey-protein.json
  per100g: { protein: 90, fiber: 0, kcal: 408 }
  rank: 2
  readyToEat: false
  portions: { scoop: 28 }
  default: 1 scoop
  en: Whey protein isolate | whey isolate | WPI | clear whey
  de: Whey-Isolat | Molkenproteinisolat | Clear Whey
  fr: Isolat de whey | whey isolate
  es: Aislado de proteína de suero | whey isolate | proteína aislada
  it: Proteine whey isolate | whey isolate
  pt: Whey protein isolado | whey isolado

- source: curated:whey-hydrolysate
  citation: Label of Dymatize ISO100 Gourmet Vanilla (1 scoop = 29.2 g), iHerb product 53530 in github.com/alyssaq/iherb-scraper-searcher at 5fb132000383, app/data/whey-protein.json
  per100g: { protein: 85.6, fiber: 0, kcal: null }
  rank: 4
  readyToEat: false
  portions: { scoop: 29.2 }
  default: 1 scoop
  en: Whey protein, hydrolyzed | whey hydrolysate | hydrolysed whey | ISO100
  de: Whey-Hydrolysat
  fr: Whey hydrolysée | hydrolysat de whey
  es: Proteína de suero hidrolizada | whey hidrolizada
  it: Proteine whey idrolizzate
  pt: Whey protein hidrolisado | whey hidrolisado

- source: curated:casein
  citation: Bulk unflavored casein, as listed in github.com/jhermann/ice-creamery at ca51a1070e78, docs/info/nutrition.md
  per100g: { protein: 82, fiber: null, kcal: 356 }
  rank: 3
  readyToEat: false
  default: 30 g
  en: Casein protein powder | casein | micellar casein
  de: Casein-Proteinpulver | Casein | Kasein | mizellares Casein
  fr: Caséine en poudre | caséine | caséine micellaire
  es: Caseína en polvo | caseína | caseína micelar
  it: Caseina in polvere | caseina | caseine micellari
  pt: Caseína em pó | caseína | caseína micelar

- source: curated:milk-and-egg-protein
  citation: Label of Universal Nutrition Milk & Egg, vanilla (1 scoop = 32 g), iHerb product 40990 in github.com/alyssaq/iherb-scraper-searcher at 5fb132000383, app/data/whey-protein.json
  per100g: { protein: 75, fiber: null, kcal: null }
  rank: 5
  readyToEat: false
  portions: { scoop: 32 }
  default: 1 scoop
  en: Milk and egg protein powder | protein blend
  de: Milch-Ei-Proteinpulver | Mehrkomponentenprotein
  fr: Protéines de lait et d'œuf en poudre
  es: Proteína de leche y huevo en polvo
  it: Proteine di latte e uovo in polvere
  pt: Proteína de leite e ovo em pó

- source: sr28:01136
  per100g: { protein: 82.4, fiber: 0, kcal: 376 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 7, cup: 107 }
  default: 4 tbsp
  en: Egg white protein powder | egg protein | egg white powder | dried egg white
  de: Eiklar-Proteinpulver | Eiprotein | Eiklarpulver | Hühnereiweißpulver
  fr: Protéine d'œuf en poudre | blanc d'œuf en poudre
  es: Proteína de huevo en polvo | clara de huevo en polvo | albúmina
  it: Proteine dell'uovo in polvere | albume in polvere | albumina
  pt: Albumina em pó | albumina | proteína do ovo | clara de ovo em pó

- source: curated:collagen-peptides
  citation: Label of NativePath Collagen Peptides (1 scoop = 10 g), NHANES Dietary Supplement Database 1999–2023, DSDPID 26201
  per100g: { protein: 90, fiber: null, kcal: 350 }
  rank: 2
  readyToEat: false
  portions: { scoop: 10 }
  default: 1 scoop
  en: Collagen peptides | collagen | collagen powder | hydrolyzed collagen | marine collagen
  de: Kollagenpulver | Kollagen | Kollagenpeptide | Kollagenhydrolysat
  fr: Collagène en poudre | collagène | peptides de collagène | collagène marin
  es: Colágeno hidrolizado | colágeno | colágeno en polvo | colágeno marino
  it: Collagene idrolizzato | collagene | collagene in polvere | collagene marino
  pt: Colágeno hidrolisado | colágeno | colagénio | colágeno em pó

- source: sr28:19177
  per100g: { protein: 85.6, fiber: 0, kcal: 335 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 7, tsp: 2.3, sachet: 7 }
  default: 1 tbsp
  en: Gelatin powder, unflavored | gelatine powder
  de: Gelatinepulver | Gelatine
  fr: Gélatine en poudre
  es: Gelatina neutra en polvo | grenetina | gelatina sin sabor
  it: Gelatina in polvere | colla di pesce
  pt: Gelatina em pó sem sabor | gelatina incolor

- source: curated:plant-protein-blend
  citation: Volksshake pea, rice, hemp and seed protein, as listed in github.com/jhermann/ice-creamery at ca51a1070e78, docs/info/nutrition.md
  per100g: { protein: 79, fiber: null, kcal: 391 }
  rank: 2
  readyToEat: false
  default: 30 g
  en: Plant protein powder | vegan protein powder | vegan protein | plant-based protein powder
  de: Veganes Proteinpulver | pflanzliches Eiweißpulver | veganes Protein
  fr: Protéine végétale en poudre | protéine vegan
  es: Proteína vegetal en polvo | proteína vegana
  it: Proteine vegetali in polvere | proteine vegane
  pt: Proteína vegetal em pó | proteína vegana

- source: curated:pea-protein
  citation: NOW Organic Pea Protein (a serving of 20 g), as quoted at https://shoecar.info/2018/04/20/everything-you-need-to-know-about-pea-protein-powder/
  per100g: { protein: 75, fiber: 5, kcal: 400 }
  rank: 3
  readyToEat: false
  portions: { serving: 20 }
  default: 1 serving
  en: Pea protein powder | pea protein | pea protein isolate
  de: Erbsenprotein | Erbsenproteinpulver | Erbseneiweiß
  fr: Protéine de pois | protéine de pois en poudre
  es: Proteína de guisante | proteína de chícharo | proteína de arveja
  it: Proteine del pisello | proteine di pisello in polvere
  pt: Proteína de ervilha | proteína de ervilha em pó

- source: curated:rice-protein
  citation: Growing Naturals rice protein (15–16 g of protein in a serving of 20–21 g), https://growingnaturals.com/blogs/blog/rice-protein-vs-rice-flour
  per100g: { protein: 75, fiber: null, kcal: null }
  rank: 4
  readyToEat: false
  portions: { serving: 20 }
  default: 1 serving
  en: Rice protein powder | rice protein | brown rice protein
  de: Reisprotein | Reisproteinpulver | Reiseiweiß
  fr: Protéine de riz | protéine de riz en poudre
  es: Proteína de arroz | proteína de arroz en polvo
  it: Proteine del riso | proteine di riso in polvere
  pt: Proteína de arroz | proteína de arroz em pó

- source: sr28:16122
  citation: Scoop and spoon weights of soy protein powders, FNDDS 95230010 and 95201300
  per100g: { protein: 88.32, fiber: 0, kcal: 335 }
  rank: 3
  readyToEat: false
  portions: { scoop: 30, tbsp: 8 }
  default: 1 scoop
  en: Soy protein isolate | soy protein | soy protein powder | soya protein
  de: Sojaprotein-Isolat | Sojaprotein | Sojaeiweiß | Sojaproteinpulver
  fr: Isolat de protéine de soja | protéine de soja en poudre
  es: Aislado de proteína de soja | proteína de soja en polvo | proteína de soya en polvo
  it: Proteine isolate della soia | proteine di soia in polvere
  pt: Proteína isolada de soja | proteína de soja em pó

- source: curated:hemp-protein
  citation: Sevenhills organic hemp protein powder, as listed in github.com/jhermann/ice-creamery at ca51a1070e78, docs/info/nutrition.md
  per100g: { protein: 48.3, fiber: 23, kcal: 349 }
  rank: 4
  readyToEat: false
  default: 30 g
  en: Hemp protein powder | hemp protein
  de: Hanfprotein | Hanfproteinpulver | Hanfeiweiß
  fr: Protéine de chanvre
  es: Proteína de cáñamo
  it: Proteine della canapa
  pt: Proteína de cânhamo

- source: sr28:11667
  per100g: { protein: 57.47, fiber: 3.6, kcal: 290 }
  rank: 4
  readyToEat: false
  portions: { tsp: 2.3, tbsp: 7 }
  default: 1 tsp
  en: Spirulina powder | spirulina
  de: Spirulinapulver | Spirulina
  fr: Spiruline en poudre | spiruline
  es: Espirulina en polvo | espirulina
  it: Spirulina in polvere | spirulina
  pt: Espirulina em pó | espirulina | spirulina

# Shakes

- source: fndds:95120010
  citation: Bottle weight (11 fl oz) from FNDDS 95106000
  per100g: { protein: 6.59, fiber: 0.4, kcal: 61 }
  rank: 2
  readyToEat: false
  portions: { bottle: 352, glass: 270, ml: 1.08 }
  default: 1 bottle
  en: Protein shake, ready to drink | protein shake | protein drink | Premier Protein
  de: Proteinshake, trinkfertig | Proteinshake | Eiweißshake | Proteindrink
  fr: Boisson protéinée | shake protéiné | shaker de protéines
  es: Batido de proteínas | licuado de proteína | bebida proteica
  it: Frullato proteico pronto | frullato proteico | shake proteico | bevanda proteica
  pt: Shake de proteína pronto | shake de proteína | bebida proteica | batido de proteína

- source: fineli:33376
  per100g: { protein: 7, fiber: 0, kcal: 28 }
  rank: 5
  readyToEat: false
  portions: { bottle: 500, glass: 250, ml: 1 }
  default: 1 bottle
  en: Protein water | clear protein drink
  de: Proteinwasser | klarer Proteindrink
  fr: Eau protéinée
  es: Agua con proteínas
  it: Acqua proteica
  pt: Água proteica

- source: fineli:32659
  per100g: { protein: 33.8, fiber: 9.8, kcal: 398 }
  rank: 4
  readyToEat: false
  portions: { serving: 33 }
  default: 1 serving
  en: Meal replacement powder | diet shake powder
  de: Mahlzeitenersatz-Pulver | Diätshake-Pulver
  fr: Substitut de repas en poudre
  es: Sustitutivo de comida en polvo
  it: Pasto sostitutivo in polvere
  pt: Substituto de refeição em pó

- source: fndds:95110000
  per100g: { protein: 3.32, fiber: 1.6, kcal: 57 }
  rank: 4
  readyToEat: false
  portions: { bottle: 341, glass: 260, ml: 1.04 }
  default: 1 bottle
  en: Meal replacement shake | meal replacement | diet shake | SlimFast
  de: Mahlzeitenersatz-Shake | Trinkmahlzeit | Diätshake
  fr: Substitut de repas à boire | substitut de repas
  es: Batido sustitutivo
  it: Pasto sostitutivo da bere | pasto sostitutivo
  pt: Shake substituto de refeição

- source: fndds:95120000
  per100g: { protein: 3.8, fiber: 0, kcal: 105 }
  rank: 4
  readyToEat: false
  portions: { bottle: 248, glass: 260, ml: 1.04 }
  default: 1 bottle
  en: Nutrition drink | nutritional shake | Ensure | Boost
  de: Trinknahrung | Ensure
  fr: Boisson nutritionnelle | Ensure
  es: Batido nutricional | Ensure
  it: Bevanda nutrizionale | Ensure
  pt: Suplemento nutricional líquido | Ensure
