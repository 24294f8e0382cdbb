# Butter and spreads

- source: sr28:01001
  per100g: { protein: 0.85, fiber: 0, kcal: 717 }
  rank: 1
  readyToEat: false
  portions: { tbsp: 14.2, tsp: 4.7 }
  default: 1 tbsp
  en: Butter | salted butter | unsalted butter | herb butter | garlic butter | Lurpak | Kerrygold
  de: Butter | Süßrahmbutter | Teebutter | Anke | Kräuterbutter
  fr: Beurre | beurre doux | beurre demi-sel
  es: Mantequilla | manteca de vaca
  it: Burro
  pt: Manteiga | manteiga com sal | manteiga sem sal

- source: ciqual:16415
  per100g: { protein: 0.26, fiber: 0, kcal: 390 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7 }
  default: 1 tbsp
  en: Butter, light | half-fat butter
  de: Halbfettbutter | Butter light
  fr: Beurre léger | beurre allégé
  es: Mantequilla ligera | mantequilla light
  it: Burro leggero | burro light
  pt: Manteiga light | manteiga magra

- source: uk:17-655
  per100g: { protein: 0.4, fiber: 0, kcal: 715 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7 }
  default: 1 tbsp
  en: Spreadable butter | butter blend
  de: Butter, streichzart | Butter mit Rapsöl | Mischstreichfett
  fr: Beurre tartinable | beurre tendre
  es: Mantequilla fácil de untar
  it: Burro spalmabile
  pt: Manteiga cremosa | manteiga fácil de barrar

- source: sr28:01003
  per100g: { protein: 0.28, fiber: 0, kcal: 876 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 12.8, tsp: 4.3 }
  default: 1 tbsp
  en: Ghee | clarified butter
  de: Butterschmalz | Ghee | Bratbutter
  fr: Ghee | beurre clarifié
  es: Ghee | mantequilla clarificada
  it: Burro chiarificato | ghee
  pt: Manteiga ghee | ghee | manteiga de garrafa | manteiga clarificada

- source: fndds:81102000
  per100g: { protein: 0.17, fiber: 0, kcal: 579 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7 }
  default: 1 tbsp
  en: Margarine | vegetable spread | vegan butter
  de: Margarine | Pflanzenmargarine | vegane Butter | Rama
  fr: Margarine | beurre végétal
  es: Margarina
  it: Margarina | burro vegetale
  pt: Margarina | creme vegetal

- source: fndds:81104010
  per100g: { protein: 0.33, fiber: 0, kcal: 346 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7 }
  default: 1 tbsp
  en: Margarine, light | low-fat spread
  de: Halbfettmargarine | Margarine light
  fr: Margarine allégée
  es: Margarina ligera | margarina light
  it: Margarina leggera
  pt: Margarina light

# Oils

- source: sr28:04053
  per100g: { protein: 0, fiber: 0, kcal: 884 }
  rank: 1
  readyToEat: false
  portions: { tbsp: 13.5, tsp: 4.5 }
  default: 1 tbsp
  en: Olive oil | extra virgin olive oil | EVOO
  de: Olivenöl | natives Olivenöl
  fr: Huile d'olive | huile d'olive vierge extra
  es: Aceite de oliva | aceite de oliva virgen extra | AOVE
  it: Olio d'oliva | olio di oliva | olio extravergine di oliva | olio EVO
  pt: Azeite | azeite de oliva | azeite extra virgem

- source: fndds:82101000
  per100g: { protein: 0, fiber: 0, kcal: 900 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7 }
  default: 1 tbsp
  en: Vegetable oil | oil | cooking oil
  de: Pflanzenöl | Öl | Speiseöl
  fr: Huile végétale | huile
  es: Aceite vegetal | aceite
  it: Olio di semi | olio | olio vegetale
  pt: Óleo vegetal | óleo | óleo alimentar

- source: sr28:04582
  per100g: { protein: 0, fiber: 0, kcal: 884 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7 }
  default: 1 tbsp
  en: Canola oil | rapeseed oil
  de: Rapsöl
  fr: Huile de colza | huile de canola
  es: Aceite de colza | aceite de canola
  it: Olio di colza
  pt: Óleo de canola | óleo de colza

- source: sr28:04506
  per100g: { protein: 0, fiber: 0, kcal: 884 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 13.6, tsp: 4.5 }
  default: 1 tbsp
  en: Sunflower oil
  de: Sonnenblumenöl
  fr: Huile de tournesol
  es: Aceite de girasol | aceite de maravilla
  it: Olio di girasole
  pt: Óleo de girassol

- source: sr28:04044
  per100g: { protein: 0, fiber: 0, kcal: 884 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 13.6, tsp: 4.5 }
  default: 1 tbsp
  en: Soybean oil | soya oil
  de: Sojaöl
  fr: Huile de soja
  es: Aceite de soja | aceite de soya
  it: Olio di soia
  pt: Óleo de soja

- source: sr28:04518
  per100g: { protein: 0, fiber: 0, kcal: 900 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 13.6, tsp: 4.5 }
  default: 1 tbsp
  en: Corn oil
  de: Maiskeimöl
  fr: Huile de maïs
  es: Aceite de maíz
  it: Olio di mais
  pt: Óleo de milho

- source: sr28:04042
  per100g: { protein: 0, fiber: 0, kcal: 884 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 13.5, tsp: 4.5 }
  default: 1 tbsp
  en: Peanut oil | groundnut oil
  de: Erdnussöl
  fr: Huile d'arachide
  es: Aceite de cacahuete | aceite de maní
  it: Olio di arachidi
  pt: Óleo de amendoim

- source: sr28:04047
  per100g: { protein: 0, fiber: 0, kcal: 892 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 13.6, tsp: 4.5 }
  default: 1 tbsp
  en: Coconut oil
  de: Kokosöl | Kokosfett
  fr: Huile de coco
  es: Aceite de coco
  it: Olio di cocco
  pt: Óleo de coco

- source: sr28:04058
  per100g: { protein: 0, fiber: 0, kcal: 884 }
  rank: 4
  readyToEat: false
  portions: { tsp: 4.5, tbsp: 13.5 }
  default: 1 tsp
  en: Sesame oil
  de: Sesamöl
  fr: Huile de sésame
  es: Aceite de sésamo | aceite de ajonjolí
  it: Olio di sesamo
  pt: Óleo de gergelim | óleo de sésamo

- source: sr28:04581
  per100g: { protein: 0, fiber: 0, kcal: 884 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7 }
  default: 1 tbsp
  en: Avocado oil
  de: Avocadoöl
  fr: Huile d'avocat
  es: Aceite de aguacate | aceite de palta
  it: Olio di avocado
  pt: Óleo de abacate

- source: sr28:42231
  per100g: { protein: 0.11, fiber: 0, kcal: 884 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 13.6, tsp: 4.5 }
  default: 1 tbsp
  en: Flaxseed oil | linseed oil
  de: Leinöl
  fr: Huile de lin
  es: Aceite de linaza | aceite de lino
  it: Olio di lino
  pt: Óleo de linhaça

- source: sr28:04528
  per100g: { protein: 0, fiber: 0, kcal: 884 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 13.6, tsp: 4.5 }
  default: 1 tbsp
  en: Walnut oil
  de: Walnussöl | Baumnussöl
  fr: Huile de noix
  es: Aceite de nuez
  it: Olio di noci
  pt: Óleo de noz

- source: sr28:04517
  per100g: { protein: 0, fiber: 0, kcal: 884 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 13.6, tsp: 4.5 }
  default: 1 tbsp
  en: Grapeseed oil
  de: Traubenkernöl
  fr: Huile de pépins de raisin
  es: Aceite de pepitas de uva
  it: Olio di vinaccioli
  pt: Óleo de semente de uva

- source: sr28:04055
  per100g: { protein: 0, fiber: 0, kcal: 884 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 13.6, tsp: 4.5 }
  default: 1 tbsp
  en: Palm oil
  de: Palmöl
  fr: Huile de palme
  es: Aceite de palma
  it: Olio di palma
  pt: Azeite de dendê | óleo de palma

- source: swiss:13404
  per100g: { protein: 0, fiber: 0, kcal: 900 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 13.5, tsp: 4.5 }
  default: 1 tbsp
  en: Pumpkin seed oil
  de: Kürbiskernöl | Kernöl
  fr: Huile de pépins de courge
  es: Aceite de semillas de calabaza
  it: Olio di semi di zucca
  pt: Óleo de semente de abóbora

# Cooking fats

- source: sr28:04002
  per100g: { protein: 0, fiber: 0, kcal: 902 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 12.8, tsp: 4.3 }
  default: 1 tbsp
  en: Lard | pork fat
  de: Schweineschmalz | Schmalz
  fr: Saindoux
  es: Manteca de cerdo
  it: Strutto | sugna
  pt: Banha de porco | banha

- source: sr28:04574
  per100g: { protein: 0, fiber: 0, kcal: 882 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 12.8, tsp: 4.3 }
  default: 1 tbsp
  en: Duck fat
  de: Entenschmalz | Entenfett
  fr: Graisse de canard
  es: Grasa de pato
  it: Grasso d'anatra
  pt: Gordura de pato

- source: sr28:04615
  per100g: { protein: 0, fiber: 0, kcal: 884 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 12.8, tsp: 4.3 }
  default: 1 tbsp
  en: Vegetable shortening | shortening | Crisco
  de: Pflanzenfett | Backfett
  fr: Graisse végétale | shortening
  es: Manteca vegetal
  it: Grasso vegetale
  pt: Gordura vegetal

- source: sr28:04593
  per100g: { protein: 0, fiber: 0, kcal: 902 }
  rank: 4
  readyToEat: false
  portions: { tsp: 4.5, tbsp: 13.6 }
  default: 1 tsp
  en: Fish oil | salmon oil
  de: Fischöl | Lachsöl
  fr: Huile de poisson | huile de saumon
  es: Aceite de pescado | aceite de salmón
  it: Olio di pesce | olio di salmone
  pt: Óleo de peixe | óleo de salmão
