# Chicken

- source: sr28:05064
  per100g: { protein: 31.02, fiber: 0, kcal: 165 }
  rank: 1
  readyToEat: true
  portions: { fillet: 120, cup: 140, slice: 30 }
  default: 1 fillet
  en: Chicken breast, cooked | chicken | chicken breast | grilled chicken | chicken fillet | shredded chicken | baked chicken | boneless skinless chicken breast | chicken tenderloin | boiled chicken | poached chicken
  de: Hähnchenbrust, gegart | Hähnchen | Hähnchenbrust | Huhn | Hühnchen | Hühnerbrust | Hähnchenbrustfilet | Poulet | Pouletbrust | Hühnerfleisch | Hendlbrust | Hähnchenfilet | Hühnerbrustfilet | Hähnchen gebraten | Hähnchenbrust gebraten | Hähnchen gekocht
  fr: Blanc de poulet, cuit | poulet | blanc de poulet | filet de poulet | escalope de poulet | poitrine de poulet | poulet grillé | aiguillettes de poulet | émincé de poulet | poulet poêlé
  es: Pechuga de pollo, cocinada | pollo | pechuga de pollo | pechuga | pollo a la plancha | filete de pollo | pollo deshebrado | pollo cocido | pollo hervido | bistec de pollo
  it: Petto di pollo, cotto | pollo | petto di pollo | pollo alla piastra | pollo alla griglia | straccetti di pollo | fettine di pollo | pollo lesso | pollo bollito | pollo in padella
  pt: Peito de frango, cozido | frango | peito de frango | filé de frango | frango grelhado | frango desfiado | bife de frango

- source: sr28:05062
  per100g: { protein: 22.5, fiber: 0, kcal: 120 }
  rank: 3
  readyToEat: false
  portions: { fillet: 170 }
  default: 1 fillet
  en: Chicken breast, raw | raw chicken
  de: Hähnchenbrust, roh | Hühnerbrust roh | Pouletbrust roh | Hähnchen roh
  fr: Blanc de poulet, cru | poulet cru | filet de poulet cru
  es: Pechuga de pollo, cruda | pollo crudo
  it: Petto di pollo, crudo | pollo crudo
  pt: Peito de frango, cru | frango cru

- source: fndds:24102060
  per100g: { protein: 25.07, fiber: 0, kcal: 196 }
  rank: 1
  readyToEat: true
  portions: { serving: 150, piece: 60, cup: 135 }
  default: 1 serving
  en: Roast chicken, with skin | roast chicken | rotisserie chicken
  de: Brathähnchen, mit Haut | Brathähnchen | Grillhähnchen | Brathendl | Hendl | Broiler
  fr: Poulet rôti, avec peau | poulet rôti
  es: Pollo asado, con piel | pollo asado | pollo rostizado | pollo al horno
  it: Pollo arrosto, con pelle | pollo arrosto | pollo allo spiedo | pollo al forno
  pt: Frango assado, com pele | frango assado | frango de churrasco | galeto

- source: fndds:24102070
  per100g: { protein: 26.79, fiber: 0, kcal: 164 }
  rank: 3
  readyToEat: true
  portions: { serving: 150, piece: 50, cup: 135 }
  default: 1 serving
  en: Roast chicken, skinless
  de: Brathähnchen, ohne Haut
  fr: Poulet rôti, sans peau
  es: Pollo asado, sin piel
  it: Pollo arrosto, senza pelle
  pt: Frango assado, sem pele

- source: sr28:05098
  per100g: { protein: 24.76, fiber: 0, kcal: 179 }
  rank: 2
  readyToEat: true
  portions: { piece: 70, cup: 135 }
  default: 2 piece
  en: Chicken thigh, skinless, cooked | chicken thigh
  de: Hähnchenoberschenkel, ohne Haut, gegart | Hähnchenoberkeule
  fr: Haut de cuisse de poulet, sans peau, cuit | haut de cuisse de poulet
  es: Contramuslo de pollo, sin piel, cocinado | contramuslo
  it: Sovracoscia di pollo, senza pelle, cotta | sovracoscia di pollo
  pt: Sobrecoxa de frango, sem pele, assada | sobrecoxa

- source: fndds:24152230
  per100g: { protein: 23.12, fiber: 0, kcal: 231 }
  rank: 3
  readyToEat: true
  portions: { piece: 80, cup: 135 }
  default: 2 piece
  en: Chicken thigh, with skin, cooked
  de: Hähnchenoberschenkel, mit Haut, gegart
  fr: Haut de cuisse de poulet, avec peau, cuit
  es: Contramuslo de pollo, con piel, cocinado
  it: Sovracoscia di pollo, con pelle, cotta
  pt: Sobrecoxa de frango, com pele, assada

- source: sr28:05096
  per100g: { protein: 19.66, fiber: 0, kcal: 121 }
  rank: 4
  readyToEat: false
  portions: { piece: 100 }
  default: 1 piece
  en: Chicken thigh, skinless, raw
  de: Hähnchenoberschenkel, ohne Haut, roh
  fr: Haut de cuisse de poulet, sans peau, cru
  es: Contramuslo de pollo, sin piel, crudo
  it: Sovracoscia di pollo, senza pelle, cruda
  pt: Sobrecoxa de frango, sem pele, crua

- source: fndds:24132230
  per100g: { protein: 23.16, fiber: 0, kcal: 214 }
  rank: 2
  readyToEat: true
  portions: { piece: 140, cup: 135 }
  default: 1 piece
  en: Chicken leg, cooked | chicken leg | leg quarter
  de: Hähnchenschenkel, gegart | Hähnchenschenkel | Hähnchenkeule | Hühnerkeule | Pouletschenkel
  fr: Cuisse de poulet, cuite | cuisse de poulet
  es: Muslo de pollo, asado | muslo de pollo | pierna y muslo | pata muslo
  it: Coscia di pollo, cotta | coscia di pollo
  pt: Coxa com sobrecoxa, assada | perna de frango

- source: fndds:24142300
  per100g: { protein: 23.21, fiber: 0, kcal: 190 }
  rank: 2
  readyToEat: true
  portions: { piece: 60, cup: 135 }
  default: 2 piece
  en: Chicken drumstick, cooked | drumstick
  de: Hähnchenunterschenkel, gegart | Drumstick | Unterkeule
  fr: Pilon de poulet, cuit | pilon
  es: Jamoncito de pollo, asado | pierna de pollo
  it: Fuso di pollo, cotto | fusi di pollo
  pt: Coxa de frango, assada | coxa de frango

- source: fndds:24162130
  per100g: { protein: 23.6, fiber: 0, kcal: 252 }
  rank: 2
  readyToEat: true
  portions: { piece: 35 }
  default: 4 piece
  en: Chicken wings, cooked | chicken wings | wings
  de: Hähnchenflügel, gegart | Chicken Wings | Pouletflügeli
  fr: Ailes de poulet, cuites | wings | ailerons de poulet
  es: Alitas de pollo, asadas | alitas
  it: Ali di pollo, cotte | alette di pollo
  pt: Asas de frango, assadas | asinha de frango | tulipa de frango | drumete

- source: fndds:24168010
  per100g: { protein: 17.57, fiber: 0, kcal: 254 }
  rank: 4
  readyToEat: true
  portions: { piece: 35 }
  default: 4 piece
  en: Buffalo wings | hot wings
  de: Buffalo Wings | scharfe Hähnchenflügel
  fr: Ailes de poulet Buffalo
  es: Alitas búfalo | alitas picantes
  it: Alette di pollo piccanti
  pt: Asinhas de frango picantes | buffalo wings

- source: fndds:24107070
  per100g: { protein: 21.75, fiber: 0.2, kcal: 251 }
  rank: 2
  readyToEat: true
  portions: { piece: 85, cup: 135 }
  default: 2 piece
  en: Fried chicken | KFC | southern fried chicken
  de: Frittiertes Hähnchen | Backhendl | Backhähnchen | Fried Chicken
  fr: Poulet frit
  es: Pollo frito | pollo broaster
  it: Pollo fritto
  pt: Frango frito | frango a passarinho

- source: fndds:24127202
  per100g: { protein: 24.56, fiber: 0.2, kcal: 219 }
  rank: 2
  readyToEat: true
  portions: { fillet: 165, slice: 30 }
  default: 1 fillet
  en: Breaded chicken breast, fried | breaded chicken | chicken schnitzel | chicken cutlet | chicken katsu
  de: Hähnchenschnitzel, paniert | Hähnchenschnitzel | Hühnerschnitzel
  fr: Escalope de poulet panée | poulet pané
  es: Pechuga de pollo empanada | milanesa de pollo | pollo empanizado
  it: Cotoletta di pollo | pollo impanato
  pt: Filé de frango à milanesa | frango empanado | panado de frango

- source: fndds:24198729
  per100g: { protein: 15.92, fiber: 0.9, kcal: 307 }
  rank: 2
  readyToEat: true
  portions: { piece: 16, cup: 140 }
  default: 6 piece
  en: Chicken nuggets | nuggets | McNuggets
  de: Chicken Nuggets | Nuggets | Hähnchen-Nuggets
  fr: Nuggets de poulet | nuggets | croquettes de poulet
  es: Nuggets de pollo | nuggets | patitas de pollo
  it: Nuggets di pollo | nuggets | crocchette di pollo
  pt: Nuggets de frango | nuggets

- source: fndds:24198739
  per100g: { protein: 19.22, fiber: 1.2, kcal: 271 }
  rank: 3
  readyToEat: true
  portions: { piece: 50, cup: 140 }
  default: 3 piece
  en: Chicken tenders, breaded | chicken tenders | chicken strips | chicken fingers | goujons
  de: Hähnchenstreifen, paniert | Chicken Strips
  fr: Tenders de poulet | aiguillettes panées
  es: Tiras de pollo empanadas | fingers de pollo
  it: Filetti di pollo impanati
  pt: Tiras de frango empanadas | iscas de frango

- source: fndds:24198671
  per100g: { protein: 14.85, fiber: 0.3, kcal: 287 }
  rank: 4
  readyToEat: true
  portions: { patty: 75 }
  default: 1 patty
  en: Chicken patty, breaded
  de: Hähnchen-Patty, paniert
  fr: Galette de poulet panée
  es: Medallón de pollo empanado
  it: Medaglione di pollo impanato
  pt: Steak de frango empanado

- source: sr28:05333
  per100g: { protein: 23.28, fiber: 0, kcal: 189 }
  rank: 3
  readyToEat: true
  portions: { serving: 100, cup: 130, patty: 60 }
  default: 1 serving
  en: Ground chicken, cooked | chicken mince
  de: Hähnchenhack, gebraten | Geflügelhack
  fr: Poulet haché, cuit
  es: Carne picada de pollo, cocinada | pollo molido
  it: Macinato di pollo, cotto | hamburger di pollo
  pt: Frango moído, cozido | frango picado

- source: fineli:7506
  per100g: { protein: 16.4, fiber: 0.5, kcal: 185 }
  rank: 4
  readyToEat: true
  portions: { serving: 120, ball: 30 }
  default: 1 serving
  en: Chicken meatballs, cooked | turkey meatballs
  de: Geflügelhackbällchen, gebraten | Geflügelfrikadelle
  fr: Boulettes de poulet, cuites | boulettes de dinde
  es: Albóndigas de pollo, sin salsa | albóndigas de pavo
  it: Polpette di pollo, cotte | polpette di tacchino
  pt: Almôndegas de frango, sem molho | almôndegas de peru

- source: fndds:24198570
  per100g: { protein: 25.3, fiber: 0, kcal: 185 }
  rank: 4
  readyToEat: true
  portions: { can: 125, cup: 205 }
  default: 1 can
  en: Chicken, canned
  de: Hühnerfleisch, Dose
  fr: Poulet en conserve
  es: Pollo en lata
  it: Pollo in scatola
  pt: Frango em lata

- source: ciqual:28963
  per100g: { protein: 20.7, fiber: 0.53, kcal: 105 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 12 }
  default: 2 deliSlice
  en: Deli chicken | sliced chicken | chicken lunch meat
  de: Hähnchenbrust-Aufschnitt | Geflügelaufschnitt
  fr: Blanc de poulet en tranches | jambon de poulet
  es: Fiambre de pollo | jamón de pollo
  it: Petto di pollo affettato | affettato di pollo
  pt: Peito de frango fatiado | fiambre de frango

- source: ciqual:40116
  per100g: { protein: 24.5, fiber: 0, kcal: 160 }
  rank: 4
  readyToEat: true
  portions: { serving: 85, piece: 22 }
  default: 1 serving
  en: Chicken liver, cooked
  de: Hühnerleber, gebraten | Hähnchenleber | Geflügelleber
  fr: Foie de poulet, cuit | foies de volaille
  es: Higaditos de pollo, cocinados | hígado de pollo
  it: Fegatini di pollo, cotti
  pt: Fígado de frango, cozido

- source: ciqual:40056
  per100g: { protein: 26.4, fiber: 0, kcal: 177 }
  rank: 5
  readyToEat: true
  portions: { serving: 85, piece: 3 }
  default: 1 serving
  en: Chicken hearts, cooked
  de: Hühnerherzen, gegart
  fr: Cœurs de poulet, cuits
  es: Corazones de pollo, cocinados
  it: Cuori di pollo, cotti
  pt: Coração de frango, cozido | coraçãozinho

- source: fndds:25170420
  per100g: { protein: 30.15, fiber: 0, kcal: 153 }
  rank: 5
  readyToEat: true
  portions: { serving: 85, piece: 22 }
  default: 1 serving
  en: Gizzards, cooked | chicken gizzards
  de: Hühnermägen, gegart
  fr: Gésiers, cuits
  es: Mollejas de pollo, cocidas
  it: Ventrigli di pollo, cotti | durelli
  pt: Moela, cozida | moelas

# Turkey

- source: sr28:05711
  per100g: { protein: 29.51, fiber: 0, kcal: 136 }
  rank: 2
  readyToEat: true
  portions: { serving: 120, slice: 60, cup: 135 }
  default: 1 serving
  en: Turkey breast, cooked | turkey | turkey breast | roast turkey | turkey steak
  de: Putenbrust, gegart | Pute | Putenbrust | Putenschnitzel | Putensteak | Truthahn | Trute | Putenfleisch | Putengeschnetzeltes | Putenfilet
  fr: Escalope de dinde, cuite | dinde | escalope de dinde | filet de dinde | rôti de dinde | émincé de dinde
  es: Pechuga de pavo, cocinada | pavo | pechuga de pavo | filete de pavo | guajolote
  it: Petto di tacchino, cotto | tacchino | petto di tacchino
  pt: Peito de peru, assado | peru | bife de peru

- source: sr28:05710
  per100g: { protein: 23.34, fiber: 0, kcal: 114 }
  rank: 4
  readyToEat: false
  portions: { serving: 150 }
  default: 1 serving
  en: Turkey breast, raw
  de: Putenbrust, roh | Putenschnitzel roh
  fr: Escalope de dinde, crue
  es: Pechuga de pavo, cruda
  it: Petto di tacchino, crudo
  pt: Peito de peru, cru

- source: fndds:24201220
  per100g: { protein: 26.94, fiber: 0, kcal: 167 }
  rank: 4
  readyToEat: true
  portions: { serving: 120, slice: 60, cup: 135 }
  default: 1 serving
  en: Turkey leg, skinless, cooked | turkey dark meat | turkey thigh
  de: Putenkeule, ohne Haut, gegart
  fr: Cuisse de dinde, sans peau, cuite
  es: Muslo de pavo, sin piel, asado
  it: Coscia di tacchino, senza pelle, cotta
  pt: Coxa de peru, sem pele, assada | perna de peru

- source: sr28:05306
  per100g: { protein: 27.37, fiber: 0, kcal: 203 }
  rank: 3
  readyToEat: true
  portions: { serving: 100, cup: 130, patty: 82 }
  default: 1 serving
  en: Ground turkey, cooked | ground turkey | turkey mince | turkey patty
  de: Putenhack, gebraten | Putenhackfleisch
  fr: Dinde hachée, cuite
  es: Carne picada de pavo, cocinada | pavo molido
  it: Macinato di tacchino, cotto | hamburger di tacchino
  pt: Peru moído, cozido | peru picado

- source: sr28:05305
  per100g: { protein: 19.66, fiber: 0, kcal: 148 }
  rank: 5
  readyToEat: false
  portions: { serving: 113 }
  default: 1 serving
  en: Ground turkey, raw | raw turkey mince
  de: Putenhack, roh
  fr: Dinde hachée, crue
  es: Carne picada de pavo, cruda
  it: Macinato di tacchino, crudo
  pt: Peru moído, cru

- source: fndds:25230780
  per100g: { protein: 14.81, fiber: 0, kcal: 106 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 12 }
  default: 2 deliSlice
  en: Deli turkey | sliced turkey | turkey lunch meat | turkey ham
  de: Putenaufschnitt
  fr: Charcuterie de dinde | dinde tranchée
  es: Fiambre de pavo | jamón de pavo | pavo en lonchas
  it: Affettato di tacchino
  pt: Fiambre de peru | blanquet de peru

- source: ciqual:28964
  per100g: { protein: 20.9, fiber: 0.39, kcal: 99.3 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 12 }
  default: 2 deliSlice
  en: Turkey breast slices, lean
  de: Putenbrust-Aufschnitt | Putenschinken
  fr: Blanc de dinde en tranches | blanc de dinde | jambon de dinde
  es: Pechuga de pavo extra, en lonchas
  it: Fesa di tacchino affettata | fesa di tacchino
  pt: Peito de peru fatiado | peito de peru

- source: fndds:24208500
  per100g: { protein: 29.5, fiber: 0, kcal: 368 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 11 }
  default: 3 deliSlice
  en: Turkey bacon, cooked
  de: Puten-Bacon, gebraten
  fr: Bacon de dinde, grillé
  es: Beicon de pavo, frito | tocino de pavo
  it: Bacon di tacchino, cotto
  pt: Bacon de peru, frito

- source: fndds:25221830
  per100g: { protein: 19.65, fiber: 0, kcal: 193 }
  rank: 3
  readyToEat: true
  portions: { piece: 75, small: 20, patty: 35 }
  default: 1 piece
  en: Chicken or turkey sausage, cooked | chicken sausage | turkey sausage
  de: Geflügelbratwurst, gebraten
  fr: Saucisse de volaille, cuite | saucisse de poulet
  es: Salchicha fresca de ave, cocinada | longaniza de pollo
  it: Salsiccia di pollo o tacchino, cotta
  pt: Linguiça de frango, grelhada

- source: ciqual:30131
  per100g: { protein: 14, fiber: 0, kcal: 236 }
  rank: 3
  readyToEat: true
  portions: { piece: 50, small: 35 }
  default: 1 piece
  en: Poultry frankfurter | turkey frank | chicken frank
  de: Geflügelwiener | Geflügelwürstchen
  fr: Knack de volaille
  es: Salchicha de pollo o pavo
  it: Würstel di pollo | würstel di tacchino
  pt: Salsicha de frango | salsicha de aves | salsicha de peru

- source: swiss:1092
  per100g: { protein: 13.5, fiber: 0, kcal: 205 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 15, thickDeliSlice: 28 }
  default: 2 deliSlice
  en: Poultry bologna | turkey bologna
  de: Geflügelfleischwurst | Geflügelwurst | Geflügellyoner | Putenwurst
  fr: Saucisse de Lyon de volaille
  es: Mortadela de pavo | mortadela de pollo
  it: Mortadella di pollo
  pt: Mortadela de frango

# Other birds

- source: fndds:24301010
  per100g: { protein: 18.91, fiber: 0, kcal: 336 }
  rank: 3
  readyToEat: true
  portions: { serving: 120, cup: 140 }
  default: 1 serving
  en: Roast duck, with skin | duck | roast duck
  de: Entenbraten, mit Haut | Ente | Entenkeule
  fr: Canard rôti, avec peau | canard | cuisse de canard
  es: Pato asado, con piel | pato
  it: Anatra arrosto, con pelle | anatra
  pt: Pato assado, com pele | pato

- source: ciqual:36205
  per100g: { protein: 26.7, fiber: 0, kcal: 188 }
  rank: 3
  readyToEat: true
  portions: { serving: 120 }
  default: 1 serving
  en: Duck breast, cooked
  de: Entenbrust, gebraten
  fr: Magret de canard, cuit | magret
  es: Magret de pato, a la plancha | pechuga de pato
  it: Petto d'anatra, cotto
  pt: Peito de pato, grelhado | magret

- source: ciqual:8110
  per100g: { protein: 25.7, fiber: 0.4, kcal: 273 }
  rank: 4
  readyToEat: true
  portions: { serving: 120 }
  default: 1 serving
  en: Duck confit
  de: Enten-Confit
  fr: Confit de canard
  es: Confit de pato
  it: Confit d'anatra
  pt: Confit de pato

- source: ciqual:8331
  per100g: { protein: 6.88, fiber: 0, kcal: 488 }
  rank: 4
  readyToEat: true
  portions: { slice: 40 }
  default: 1 slice
  en: Foie gras
  de: Foie gras | Stopfleber
  fr: Foie gras
  es: Foie gras | foie
  it: Foie gras
  pt: Foie gras

- source: fndds:24311010
  per100g: { protein: 25.06, fiber: 0, kcal: 304 }
  rank: 5
  readyToEat: true
  portions: { serving: 150, cup: 140 }
  default: 1 serving
  en: Roast goose | goose
  de: Gänsebraten | Gans | Gansl | Gänsekeule
  fr: Oie rôtie | oie
  es: Ganso asado | oca
  it: Oca arrosto | oca
  pt: Ganso assado

- source: fndds:24403100
  per100g: { protein: 25, fiber: 0, kcal: 226 }
  rank: 5
  readyToEat: true
  portions: { piece: 75 }
  default: 1 piece
  en: Quail, cooked
  de: Wachtel, gegart
  fr: Caille, cuite
  es: Codorniz, cocinada
  it: Quaglia, cotta
  pt: Codorna, assada | codorniz
