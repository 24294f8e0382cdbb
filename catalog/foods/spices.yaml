# Cocoa, yeast and stock

- source: swiss:581
  per100g: { protein: 22.4, fiber: 29.5, kcal: 380 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 5.4, tsp: 1.8 }
  default: 1 tbsp
  en: Cocoa powder, unsweetened | cocoa powder | cacao powder | cacao | baking cocoa
  de: Kakaopulver, ungesüßt | Kakaopulver | Backkakao
  fr: Cacao en poudre non sucré | cacao en poudre | cacao | cacao amer
  es: Cacao puro en polvo | cacao en polvo | cacao | cocoa
  it: Cacao amaro in polvere | cacao amaro | cacao in polvere | cacao
  pt: Cacau em pó | cacau | cacau sem açúcar

- source: sr28:16055
  per100g: { protein: 4.62, fiber: 39.8, kcal: 222 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 6, tsp: 2 }
  default: 1 tbsp
  en: Carob powder | carob flour | carob
  de: Carobpulver | Johannisbrotpulver
  fr: Poudre de caroube | caroube
  es: Algarroba en polvo | harina de algarroba
  it: Farina di carrube | carruba
  pt: Alfarroba em pó | farinha de alfarroba

- source: ciqual:11009
  per100g: { protein: 40.4, fiber: 22.5, kcal: 334 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 5, tsp: 1.7 }
  default: 2 tbsp
  en: Nutritional yeast | yeast flakes | nooch | brewer's yeast flakes
  de: Hefeflocken | Nährhefe | Edelhefe | Bierhefeflocken
  fr: Levure maltée | levure nutritionnelle | levure de bière en paillettes | levure alimentaire
  es: Levadura nutricional | levadura de cerveza en copos
  it: Lievito alimentare in scaglie | lievito alimentare | lievito nutrizionale
  pt: Levedura nutricional | levedo de cerveja | levedura em flocos

- source: sr28:18375
  per100g: { protein: 40.44, fiber: 26.9, kcal: 325 }
  rank: 5
  readyToEat: false
  portions: { tsp: 4, tbsp: 12, sachet: 7.2 }
  default: 1 tsp
  en: Baker's yeast, dry | yeast | active dry yeast | instant yeast
  de: Trockenhefe | Hefe | Trockengerm
  fr: Levure boulangère sèche | levure
  es: Levadura seca de panadería | levadura
  it: Lievito di birra secco | lievito
  pt: Fermento biológico seco | fermento de padeiro

- source: sr28:18370
  per100g: { protein: 0.1, fiber: 0.2, kcal: 51 }
  rank: 5
  readyToEat: false
  portions: { tsp: 4.6 }
  default: 1 tsp
  en: Baking powder
  de: Backpulver
  fr: Levure chimique | poudre à pâte
  es: Levadura química | polvo de hornear
  it: Lievito per dolci | lievito chimico
  pt: Fermento químico | fermento em pó

- source: sr28:06080
  per100g: { protein: 16.66, fiber: 0, kcal: 267 }
  rank: 4
  readyToEat: false
  portions: { cube: 4, tsp: 2 }
  default: 1 cube
  en: Bouillon cube or powder | stock cube | bouillon cube | chicken bouillon | Oxo | vegetable stock cube
  de: Brühwürfel | Brühpulver | Suppenwürfel | Bouillonwürfel | Gemüsebrühe-Pulver
  fr: Bouillon cube | bouillon en poudre
  es: Pastilla de caldo | cubito de caldo | consomé en polvo | Avecrem
  it: Dado da brodo | dado | brodo granulare
  pt: Caldo em cubo | caldo em tablete | caldo Knorr

# Spices

- source: sr28:02047
  per100g: { protein: 0, fiber: 0, kcal: 0 }
  rank: 3
  readyToEat: false
  portions: { pinch: 0.4, tsp: 6 }
  default: 1 pinch
  en: Salt | table salt | sea salt
  de: Salz | Speisesalz | Meersalz
  fr: Sel | sel de table | sel marin
  es: Sal | sal de mesa | sal marina
  it: Sale | sale fino | sale marino
  pt: Sal | sal de cozinha | sal marinho

- source: sr28:02030
  per100g: { protein: 10.39, fiber: 25.3, kcal: 251 }
  rank: 3
  readyToEat: false
  portions: { tsp: 2.3, pinch: 0.1 }
  default: 0.25 tsp
  en: Black pepper | ground pepper | peppercorns
  de: Pfeffer | schwarzer Pfeffer
  fr: Poivre | poivre noir
  es: Pimienta negra | pimienta
  it: Pepe nero | pepe
  pt: Pimenta-do-reino | pimenta-preta

- source: sr28:02010
  per100g: { protein: 3.99, fiber: 53.1, kcal: 247 }
  rank: 3
  readyToEat: false
  portions: { tsp: 2.6, tbsp: 7.8 }
  default: 1 tsp
  en: Cinnamon | ground cinnamon
  de: Zimt | Zimtpulver
  fr: Cannelle | cannelle moulue
  es: Canela | canela molida
  it: Cannella | cannella in polvere
  pt: Canela | canela em pó

- source: sr28:02028
  per100g: { protein: 14.14, fiber: 34.9, kcal: 282 }
  rank: 3
  readyToEat: false
  portions: { tsp: 2.3, tbsp: 6.9 }
  default: 1 tsp
  en: Paprika, ground | paprika | smoked paprika
  de: Paprikapulver | Paprika edelsüß | Rosenpaprika
  fr: Paprika en poudre | paprika | paprika fumé
  es: Pimentón en polvo | pimentón dulce | páprika | pimentón ahumado
  it: Paprica | paprika | paprica dolce
  pt: Páprica | colorau | pimentão-doce em pó

- source: sr28:02009
  per100g: { protein: 13.46, fiber: 34.8, kcal: 282 }
  rank: 4
  readyToEat: false
  portions: { tsp: 2.7, tbsp: 8.1 }
  default: 1 tsp
  en: Chili powder | chilli powder
  de: Chilipulver | Chiligewürz
  fr: Chili en poudre | épices à chili
  es: Chile en polvo | ají en polvo
  it: Chili in polvere
  pt: Chili em pó

- source: sr28:02075
  per100g: { protein: 4.5, fiber: 13.3, kcal: 322 }
  rank: 4
  readyToEat: false
  portions: { tsp: 2.85, tbsp: 8.55 }
  default: 2 tsp
  en: Taco seasoning
  de: Tacogewürz
  fr: Épices pour tacos
  es: Sazonador para tacos
  it: Spezie per tacos
  pt: Tempero para tacos

- source: sr28:02031
  per100g: { protein: 12.01, fiber: 27.2, kcal: 318 }
  rank: 4
  readyToEat: false
  portions: { tsp: 1.8, tbsp: 5.4 }
  default: 0.5 tsp
  en: Cayenne pepper | chili flakes | red pepper flakes
  de: Cayennepfeffer | Chiliflocken
  fr: Piment de Cayenne | piment en poudre | piment d'Espelette
  es: Cayena | guindilla molida | ají molido
  it: Peperoncino in polvere | pepe di Caienna
  pt: Pimenta-caiena | pimenta calabresa

- source: sr28:02015
  per100g: { protein: 14.29, fiber: 53.2, kcal: 325 }
  rank: 4
  readyToEat: false
  portions: { tsp: 2, tbsp: 6 }
  default: 1 tsp
  en: Curry powder
  de: Currypulver
  fr: Curry en poudre | poudre de cari
  es: Curri en polvo | curry en polvo
  it: Curry in polvere
  pt: Curry em pó | caril em pó

- source: sr28:02014
  per100g: { protein: 17.81, fiber: 10.5, kcal: 375 }
  rank: 4
  readyToEat: false
  portions: { tsp: 2.1, tbsp: 6.3 }
  default: 1 tsp
  en: Cumin | cumin seeds | jeera
  de: Kreuzkümmel | Cumin
  fr: Cumin
  es: Comino
  it: Cumino
  pt: Cominho

- source: sr28:02043
  per100g: { protein: 9.68, fiber: 22.7, kcal: 312 }
  rank: 4
  readyToEat: false
  portions: { tsp: 3, tbsp: 9 }
  default: 1 tsp
  en: Turmeric | ground turmeric
  de: Kurkuma | Gelbwurz
  fr: Curcuma
  es: Cúrcuma
  it: Curcuma
  pt: Cúrcuma | açafrão-da-terra | açafrão-da-índia

- source: sr28:02021
  per100g: { protein: 8.98, fiber: 14.1, kcal: 335 }
  rank: 4
  readyToEat: false
  portions: { tsp: 1.8, tbsp: 5.4 }
  default: 1 tsp
  en: Ginger, ground | ginger powder
  de: Ingwer, gemahlen | Ingwerpulver
  fr: Gingembre moulu | gingembre en poudre
  es: Jengibre molido | jengibre en polvo
  it: Zenzero in polvere
  pt: Gengibre em pó

- source: sr28:11216
  per100g: { protein: 1.82, fiber: 2, kcal: 80 }
  rank: 3
  readyToEat: false
  portions: { tsp: 2, tbsp: 6, slice: 2.2 }
  default: 1 tsp
  en: Ginger, fresh | ginger | ginger root
  de: Ingwer, frisch | Ingwer
  fr: Gingembre frais | gingembre
  es: Jengibre fresco | jengibre | kion
  it: Zenzero fresco | zenzero
  pt: Gengibre fresco | gengibre

- source: sr28:02020
  per100g: { protein: 16.55, fiber: 9, kcal: 331 }
  rank: 4
  readyToEat: false
  portions: { tsp: 3.1, tbsp: 9.3 }
  default: 1 tsp
  en: Garlic powder | garlic granules
  de: Knoblauchpulver
  fr: Ail en poudre | ail semoule
  es: Ajo en polvo
  it: Aglio in polvere
  pt: Alho em pó

- source: sr28:02026
  per100g: { protein: 10.41, fiber: 15.2, kcal: 341 }
  rank: 4
  readyToEat: false
  portions: { tsp: 2.4, tbsp: 7.2 }
  default: 1 tsp
  en: Onion powder
  de: Zwiebelpulver
  fr: Oignon en poudre
  es: Cebolla en polvo
  it: Cipolla in polvere
  pt: Cebola em pó

- source: sr28:02025
  per100g: { protein: 5.84, fiber: 20.8, kcal: 525 }
  rank: 4
  readyToEat: false
  portions: { tsp: 2.2, tbsp: 6.6 }
  default: 0.25 tsp
  en: Nutmeg
  de: Muskatnuss | Muskat
  fr: Noix de muscade | muscade
  es: Nuez moscada
  it: Noce moscata
  pt: Noz-moscada

- source: sr28:02005
  per100g: { protein: 19.77, fiber: 38, kcal: 333 }
  rank: 5
  readyToEat: false
  portions: { tsp: 2.1, tbsp: 6.3 }
  default: 1 tsp
  en: Caraway seeds | caraway
  de: Kümmel
  fr: Carvi
  es: Alcaravea
  it: Carvi | cumino dei prati
  pt: Alcaravia | kümmel

- source: sr28:02018
  per100g: { protein: 15.8, fiber: 39.8, kcal: 345 }
  rank: 5
  readyToEat: false
  portions: { tsp: 2, tbsp: 6 }
  default: 1 tsp
  en: Fennel seeds
  de: Fenchelsamen
  fr: Graines de fenouil
  es: Semillas de hinojo
  it: Semi di finocchio
  pt: Sementes de funcho

- source: sr28:02013
  per100g: { protein: 12.37, fiber: 41.9, kcal: 298 }
  rank: 5
  readyToEat: false
  portions: { tsp: 1.8, tbsp: 5.4 }
  default: 1 tsp
  en: Coriander seeds | ground coriander
  de: Koriandersamen | Koriander gemahlen
  fr: Graines de coriandre | coriandre moulue
  es: Semillas de cilantro
  it: Semi di coriandolo
  pt: Sementes de coentro

- source: sr28:02006
  per100g: { protein: 10.76, fiber: 28, kcal: 311 }
  rank: 5
  readyToEat: false
  portions: { tsp: 2, tbsp: 6 }
  default: 0.5 tsp
  en: Cardamom
  de: Kardamom
  fr: Cardamome
  es: Cardamomo
  it: Cardamomo
  pt: Cardamomo

- source: sr28:02011
  per100g: { protein: 5.97, fiber: 33.9, kcal: 274 }
  rank: 5
  readyToEat: false
  portions: { tsp: 2.1 }
  default: 0.25 tsp
  en: Cloves, ground | cloves
  de: Gewürznelken | Nelken
  fr: Clou de girofle
  es: Clavo de olor | clavo
  it: Chiodi di garofano
  pt: Cravo-da-índia | cravo | cravinho

- source: sr28:02037
  per100g: { protein: 11.43, fiber: 3.9, kcal: 310 }
  rank: 5
  readyToEat: false
  portions: { tsp: 0.7 }
  default: 0.25 tsp
  en: Saffron
  de: Safran
  fr: Safran
  es: Azafrán
  it: Zafferano
  pt: Açafrão em estigmas | açafrão verdadeiro

- source: sr28:02050
  per100g: { protein: 0.06, fiber: 0, kcal: 288 }
  rank: 4
  readyToEat: false
  portions: { tsp: 4.2, tbsp: 12.6 }
  default: 1 tsp
  en: Vanilla extract | vanilla
  de: Vanilleextrakt | Vanille
  fr: Extrait de vanille | vanille
  es: Extracto de vainilla | vainilla
  it: Estratto di vaniglia | vaniglia
  pt: Extrato de baunilha | baunilha

# Herbs

- source: sr28:11297
  per100g: { protein: 2.97, fiber: 3.3, kcal: 36 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 3.8, sprig: 1, cup: 60 }
  default: 1 tbsp
  en: Parsley | fresh parsley
  de: Petersilie | Peterli | Petersil
  fr: Persil
  es: Perejil
  it: Prezzemolo
  pt: Salsinha | salsa | cheiro-verde

- source: sr28:02044
  per100g: { protein: 3.15, fiber: 1.6, kcal: 23 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 2.65, leaf: 0.5, cup: 24 }
  default: 2 tbsp
  en: Basil | fresh basil
  de: Basilikum
  fr: Basilic
  es: Albahaca
  it: Basilico
  pt: Manjericão

- source: sr28:11165
  per100g: { protein: 2.13, fiber: 2.8, kcal: 23 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 1, sprig: 2.2, cup: 16 }
  default: 2 tbsp
  en: Cilantro | coriander | coriander leaves
  de: Koriander | Koriandergrün
  fr: Coriandre | coriandre fraîche
  es: Cilantro
  it: Coriandolo | coriandolo fresco
  pt: Coentro | coentros frescos

- source: sr28:11156
  per100g: { protein: 3.27, fiber: 2.5, kcal: 30 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 3, tsp: 1 }
  default: 1 tbsp
  en: Chives
  de: Schnittlauch
  fr: Ciboulette
  es: Cebollino | ciboulette
  it: Erba cipollina
  pt: Cebolinho | ciboulette | cebolinha-francesa

- source: sr28:02045
  per100g: { protein: 3.46, fiber: 2.1, kcal: 43 }
  rank: 4
  readyToEat: false
  portions: { sprig: 0.2, cup: 8.9 }
  default: 5 sprig
  en: Dill | fresh dill
  de: Dill | Dille
  fr: Aneth
  es: Eneldo
  it: Aneto
  pt: Endro | aneto | dill

- source: sr28:02065
  per100g: { protein: 3.29, fiber: 6.8, kcal: 44 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 5.7, leaf: 0.15 }
  default: 1 tbsp
  en: Mint | fresh mint | spearmint
  de: Minze | Minzblätter
  fr: Menthe | menthe fraîche
  es: Menta | hierbabuena
  it: Menta | menta fresca
  pt: Hortelã | menta

- source: sr28:02027
  per100g: { protein: 9, fiber: 42.5, kcal: 265 }
  rank: 3
  readyToEat: false
  portions: { tsp: 1, tbsp: 3 }
  default: 1 tsp
  en: Oregano, dried | oregano
  de: Oregano, getrocknet | Oregano
  fr: Origan séché | origan
  es: Orégano seco | orégano
  it: Origano secco | origano
  pt: Orégano seco | orégano | orégãos

- source: sr28:02042
  per100g: { protein: 9.11, fiber: 37, kcal: 276 }
  rank: 4
  readyToEat: false
  portions: { tsp: 1, tbsp: 2.7 }
  default: 1 tsp
  en: Thyme, dried | thyme
  de: Thymian, getrocknet | Thymian
  fr: Thym séché | thym
  es: Tomillo seco | tomillo
  it: Timo secco | timo
  pt: Tomilho seco | tomilho

- source: sr28:02063
  per100g: { protein: 3.31, fiber: 14.1, kcal: 131 }
  rank: 4
  readyToEat: false
  portions: { tsp: 0.7, tbsp: 1.7 }
  default: 1 tsp
  en: Rosemary | fresh rosemary
  de: Rosmarin
  fr: Romarin
  es: Romero
  it: Rosmarino
  pt: Alecrim

- source: sr28:02038
  per100g: { protein: 10.63, fiber: 40.3, kcal: 315 }
  rank: 5
  readyToEat: false
  portions: { tsp: 0.7, tbsp: 2 }
  default: 1 tsp
  en: Sage, dried
  de: Salbei, getrocknet
  fr: Sauge séchée
  es: Salvia seca
  it: Salvia secca
  pt: Sálvia seca

- source: sr28:02004
  per100g: { protein: 7.61, fiber: 26.3, kcal: 313 }
  rank: 5
  readyToEat: false
  portions: { tsp: 0.6 }
  default: 1 tsp
  en: Bay leaf
  de: Lorbeerblatt | Lorbeer
  fr: Laurier
  es: Laurel
  it: Alloro
  pt: Louro

- source: ciqual:11060
  per100g: { protein: 11.5, fiber: 40.1, kcal: 283 }
  rank: 4
  readyToEat: false
  portions: { tsp: 1, tbsp: 3 }
  default: 1 tsp
  en: Mixed herbs, dried | herbs | herbes de Provence | Italian seasoning
  de: Kräuter der Provence | Kräuter | getrocknete Kräuter
  fr: Herbes de Provence | herbes
  es: Hierbas provenzales | hierbas | finas hierbas
  it: Erbe di Provenza | erbe aromatiche
  pt: Ervas de Provence | ervas finas | ervas aromáticas
