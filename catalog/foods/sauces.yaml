# Table sauces

- source: fndds:74401010
  per100g: { protein: 1.08, fiber: 0.3, kcal: 109 }
  rank: 1
  readyToEat: false
  portions: { tbsp: 17, tsp: 5.7, sachet: 10 }
  default: 1 tbsp
  en: Ketchup | tomato ketchup | catsup | Heinz ketchup
  de: Ketchup | Tomatenketchup | Ketschup | Curryketchup | Gewürzketchup
  fr: Ketchup | sauce ketchup
  es: Kétchup | cátsup | salsa cátsup
  it: Ketchup | salsa ketchup
  pt: Ketchup | catchup | catsup

- source: ciqual:11073
  per100g: { protein: 1.33, fiber: 1.43, kcal: 68.6 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 17, tsp: 5.7 }
  default: 1 tbsp
  en: Ketchup, reduced sugar | light ketchup | low sugar ketchup
  de: Ketchup, zuckerreduziert | Ketchup light
  fr: Ketchup allégé en sucres | ketchup light
  es: Kétchup bajo en azúcar | kétchup light | cátsup light
  it: Ketchup con meno zuccheri | ketchup light
  pt: Ketchup com menos açúcar | ketchup light

- source: sr28:02046
  per100g: { protein: 3.74, fiber: 4, kcal: 60 }
  rank: 2
  readyToEat: false
  portions: { tsp: 5, tbsp: 15, sachet: 5 }
  default: 1 tsp
  en: Mustard | yellow mustard | American mustard | mild mustard
  de: Senf, mild | amerikanischer Senf | gelber Senf | süßer Senf
  fr: Moutarde douce | moutarde jaune | moutarde américaine
  es: Mostaza | mostaza amarilla | mostaza americana
  it: Senape delicata | senape gialla | senape americana
  pt: Mostarda | mostarda amarela | mostarda americana

- source: swiss:13464
  per100g: { protein: 7.1, fiber: 5.3, kcal: 124 }
  rank: 2
  readyToEat: false
  portions: { tsp: 5, tbsp: 15 }
  default: 1 tsp
  en: Mustard, hot | Dijon mustard | Dijon | English mustard | German mustard | spicy mustard
  de: Senf | mittelscharfer Senf | scharfer Senf | Dijon-Senf | Mostrich | Estragonsenf
  fr: Moutarde | moutarde de Dijon | moutarde forte | moutarde mi-forte
  es: Mostaza fuerte | mostaza de Dijon | mostaza picante
  it: Senape | senape di Digione | senape forte
  pt: Mostarda forte | mostarda Dijon | mostarda picante

- source: ciqual:11021
  per100g: { protein: 6.6, fiber: 4.5, kcal: 142 }
  rank: 3
  readyToEat: false
  portions: { tsp: 5, tbsp: 15 }
  default: 1 tsp
  en: Whole grain mustard | grainy mustard | stone-ground mustard
  de: Körniger Senf | grober Senf | Rotisseur-Senf
  fr: Moutarde à l'ancienne | moutarde en grains | moutarde de Meaux
  es: Mostaza a la antigua | mostaza en grano
  it: Senape in grani | senape all'antica | senape rustica
  pt: Mostarda em grão | mostarda à antiga

- source: fndds:83107000
  per100g: { protein: 0.96, fiber: 0, kcal: 680 }
  rank: 1
  readyToEat: false
  portions: { tbsp: 13.8, tsp: 4.6, sachet: 12 }
  default: 1 tbsp
  en: Mayonnaise | mayo | Hellmann's
  de: Mayonnaise | Mayo | Majonäse
  fr: Mayonnaise | mayo
  es: Mayonesa | mahonesa
  it: Maionese
  pt: Maionese

- source: fndds:83204000
  per100g: { protein: 0.37, fiber: 0, kcal: 238 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15.6, tsp: 5.2 }
  default: 1 tbsp
  en: Mayonnaise, light | light mayo | low-fat mayonnaise | reduced-fat mayo
  de: Mayonnaise, leicht | Mayo light | fettreduzierte Mayonnaise
  fr: Mayonnaise allégée | mayonnaise légère | mayo light
  es: Mayonesa ligera | mayonesa light
  it: Maionese leggera | maionese light
  pt: Maionese light | maionese ligeira

- source: fndds:83300700
  per100g: { protein: 0.2, fiber: 2, kcal: 64 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 1 tbsp
  en: Mayonnaise, fat-free | fat-free mayo
  de: Mayonnaise, fettfrei
  fr: Mayonnaise sans matières grasses
  es: Mayonesa sin grasa
  it: Maionese senza grassi
  pt: Maionese sem gordura | maionese zero

- source: fineli:31230
  per100g: { protein: 0.9, fiber: 0.5, kcal: 602 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7 }
  default: 1 tbsp
  en: Mayonnaise, egg-free | vegan mayonnaise | vegan mayo | Vegenaise
  de: Mayonnaise ohne Ei | vegane Mayonnaise | vegane Mayo
  fr: Mayonnaise sans œufs | mayonnaise végane | mayo vegan
  es: Mayonesa sin huevo | mayonesa vegana | veganesa
  it: Maionese senza uova | maionese vegana
  pt: Maionese sem ovos | maionese vegana

- source: fndds:83110000
  per100g: { protein: 0.65, fiber: 0, kcal: 250 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 14.7, tsp: 4.9 }
  default: 1 tbsp
  en: Mayonnaise-style dressing | Miracle Whip | whipped dressing
  de: Salatcreme | Miracel Whip
  fr: Sauce à salade fouettée | Miracle Whip
  es: Aderezo de mayonesa | salsa fina
  it: Salsa tipo maionese
  pt: Molho tipo maionese

- source: uk:17-703
  per100g: { protein: 1.5, fiber: 0.5, kcal: 326 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Salad cream
  de: Englische Salatcreme | Salad Cream
  fr: Sauce salade à l'anglaise | salad cream
  es: Aderezo cremoso inglés | salad cream
  it: Salsa inglese per insalata | salad cream
  pt: Molho cremoso britânico | salad cream

- source: ciqual:11168
  per100g: { protein: 1.13, fiber: 0.25, kcal: 480 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7 }
  default: 1 tbsp
  en: Aioli | garlic mayonnaise | garlic mayo
  de: Aioli | Knoblauchmayonnaise
  fr: Aïoli | mayonnaise à l'ail
  es: Alioli | allioli | ajoaceite | mayonesa de ajo
  it: Salsa aioli | aioli | maionese all'aglio
  pt: Aioli | maionese de alho

- source: fndds:81301000
  per100g: { protein: 1.43, fiber: 0.3, kcal: 683 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 1 tbsp
  en: Garlic sauce | garlic dip | toum
  de: Knoblauchsauce | Knoblauchsoße | Knoblauchdip
  fr: Sauce à l'ail | toum
  es: Salsa de ajo | crema de ajo
  it: Salsa all'aglio
  pt: Molho de alho | pasta de alho

- source: ciqual:11051
  per100g: { protein: 0.92, fiber: 0.34, kcal: 500 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7, sachet: 12 }
  default: 1 tbsp
  en: Tartar sauce | tartare sauce | remoulade
  de: Remoulade | Sauce Tartare | Tartarsauce | Remouladensoße
  fr: Sauce tartare | rémoulade
  es: Salsa tártara
  it: Salsa tartara
  pt: Molho tártaro

- source: ciqual:11244
  per100g: { protein: 1.33, fiber: 0.78, kcal: 572 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Marie Rose sauce | prawn cocktail sauce | fry sauce | pink sauce
  de: Cocktailsauce | Cocktailsoße
  fr: Sauce cocktail
  es: Salsa rosa | salsa golf | salsa rosada | salsa cóctel
  it: Salsa rosa | salsa cocktail
  pt: Molho rosé | molho cocktail | molho golf

- source: fndds:74406500
  per100g: { protein: 1.36, fiber: 1.8, kcal: 128 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 17, tsp: 5.7 }
  default: 2 tbsp
  en: Cocktail sauce | shrimp cocktail sauce
  de: Amerikanische Cocktailsauce
  fr: Sauce cocktail à la tomate | sauce à fruits de mer
  es: Salsa coctelera
  it: Salsa cocktail al pomodoro
  pt: Molho coquetel de tomate

- source: ciqual:11196
  per100g: { protein: 1.28, fiber: 0.58, kcal: 427 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Burger sauce | special sauce | hamburger sauce
  de: Burgersauce | Burgersoße | Hamburgersauce
  fr: Sauce burger
  es: Salsa para hamburguesa | salsa burger
  it: Salsa burger | salsa per hamburger
  pt: Molho para hambúrguer | molho especial | molho burger

- source: ciqual:11245
  per100g: { protein: 0.82, fiber: 0.2, kcal: 330 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: French fry sauce | frites sauce | fritessaus
  de: Pommessauce | Pommessoße | Frittensauce
  fr: Sauce pommes frites | sauce frites
  es: Salsa para patatas fritas | salsa para papas fritas
  it: Salsa per patatine
  pt: Molho para batata frita

- source: ciqual:11203
  per100g: { protein: 1.22, fiber: 0.3, kcal: 433 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Kebab sauce | doner sauce
  de: Dönersauce | Dönersoße | Kebabsauce
  fr: Sauce kebab | sauce pita | sauce blanche kebab
  es: Salsa kebab
  it: Salsa kebab
  pt: Molho para kebab

- source: ciqual:11246
  per100g: { protein: 1.11, fiber: 0.65, kcal: 523 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7 }
  default: 1 tbsp
  en: Samurai sauce | spicy mayo | chili mayo
  de: Samuraisauce | Chili-Mayo | scharfe Mayonnaise
  fr: Sauce samouraï | mayonnaise épicée
  es: Salsa samurái | mayonesa picante
  it: Salsa samurai | maionese piccante
  pt: Molho samurai | maionese picante

- source: ciqual:11240
  per100g: { protein: 1.76, fiber: 0.9, kcal: 486 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Algerian sauce
  de: Algerische Sauce
  fr: Sauce algérienne
  es: Salsa argelina
  it: Salsa algerina
  pt: Molho argelino

- source: ciqual:11243
  per100g: { protein: 1.61, fiber: 0.7, kcal: 548 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Andalouse sauce
  de: Sauce Andalouse | andalusische Soße
  fr: Sauce andalouse
  es: Salsa andaluza
  it: Salsa andalusa
  pt: Molho andaluz

- source: ciqual:11247
  per100g: { protein: 0.88, fiber: 0.58, kcal: 367 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Curry mayonnaise | curry dip | curry mayo
  de: Currymayonnaise | Currydip | kalte Currysauce
  fr: Sauce curry froide | mayonnaise au curry
  es: Mayonesa al curri | mayonesa de curry
  it: Maionese al curry
  pt: Maionese de curry | maionese de caril

- source: ciqual:11205
  per100g: { protein: 0.6, fiber: 0, kcal: 551 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7 }
  default: 1 tbsp
  en: Rouille
  de: Rouille
  fr: Rouille | sauce rouille
  es: Salsa rouille
  it: Salsa rouille
  pt: Molho rouille

- source: ciqual:11120
  per100g: { protein: 1.34, fiber: 0.53, kcal: 439 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Bourguignonne fondue sauce
  de: Fonduesauce Bourguignonne
  fr: Sauce bourguignonne
  es: Salsa borgoñona
  it: Salsa bourguignonne
  pt: Molho bourguignonne

- source: fndds:74406010
  per100g: { protein: 0.82, fiber: 0.9, kcal: 172 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 17, tsp: 5.7, sachet: 9 }
  default: 2 tbsp
  en: Barbecue sauce | BBQ sauce
  de: Barbecuesauce | BBQ-Sauce | Grillsauce | Grillsoße
  fr: Sauce barbecue | sauce BBQ
  es: Salsa barbacoa | salsa BBQ
  it: Salsa barbecue | salsa BBQ
  pt: Molho barbecue | molho BBQ

- source: fineli:11197
  per100g: { protein: 0.3, fiber: 0, kcal: 109 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Brown sauce | HP Sauce
  de: Englische Brown Sauce | HP-Sauce
  fr: Sauce brune anglaise | sauce HP
  es: Salsa marrón inglesa | salsa HP
  it: Salsa bruna inglese | salsa HP
  pt: Molho marrom britânico | molho HP

- source: fndds:74406100
  per100g: { protein: 1.25, fiber: 1.5, kcal: 95 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 17, tsp: 5.7 }
  default: 1 tbsp
  en: Steak sauce | A1 sauce
  de: Steaksauce | Steaksoße
  fr: Sauce à steak | sauce à bifteck
  es: Salsa para carne
  it: Salsa per bistecca
  pt: Molho para carne | molho para bife

- source: fndds:41420450
  per100g: { protein: 0, fiber: 0, kcal: 77 }
  rank: 4
  readyToEat: false
  portions: { tsp: 5.3, tbsp: 15.9 }
  default: 1 tsp
  en: Worcestershire sauce | Worcester sauce | Lea & Perrins
  de: Worcestersauce | Worcestershiresauce | Worcestersoße
  fr: Sauce Worcestershire | sauce Worcester
  es: Salsa inglesa | salsa Worcestershire | salsa Perrins
  it: Salsa Worcester | salsa Worcestershire
  pt: Molho inglês | molho Worcestershire

- source: fndds:75506100
  per100g: { protein: 1.77, fiber: 1, kcal: 275 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Honey mustard | honey mustard sauce | honey mustard dip
  de: Honig-Senf-Sauce | Honigsenf
  fr: Sauce moutarde au miel | moutarde au miel
  es: Salsa de miel y mostaza | mostaza con miel
  it: Salsa senape e miele | senape al miele
  pt: Mostarda com mel

- source: sr28:02055
  per100g: { protein: 1.18, fiber: 3.3, kcal: 48 }
  rank: 4
  readyToEat: false
  portions: { tsp: 5, tbsp: 15 }
  default: 1 tsp
  en: Horseradish | prepared horseradish | grated horseradish
  de: Meerrettich | Kren | Tafelmeerrettich
  fr: Raifort | raifort râpé
  es: Rábano picante | rábano rusticano
  it: Rafano | cren | barbaforte
  pt: Raiz-forte | rábano picante | crem

- source: uk:17-314
  per100g: { protein: 2.5, fiber: 2.5, kcal: 153 }
  rank: 4
  readyToEat: false
  portions: { tsp: 5, tbsp: 15 }
  default: 2 tsp
  en: Horseradish sauce | creamed horseradish
  de: Sahnemeerrettich | Meerrettichsauce | Oberskren
  fr: Sauce au raifort
  es: Salsa de rábano picante
  it: Salsa al rafano | salsa di cren
  pt: Molho de raiz-forte

- source: sr28:27064
  per100g: { protein: 2.23, fiber: 6.1, kcal: 292 }
  rank: 4
  readyToEat: false
  portions: { tsp: 6.5, tbsp: 19.5 }
  default: 0.5 tsp
  en: Wasabi | wasabi paste
  de: Wasabi | Wasabipaste
  fr: Wasabi | pâte de wasabi
  es: Wasabi | pasta de wasabi
  it: Wasabi | pasta di wasabi
  pt: Wasabi | pasta de wasabi

- source: uk:17-707
  per100g: { protein: 1.6, fiber: null, kcal: 101 }
  rank: 4
  readyToEat: false
  portions: { tsp: 5, tbsp: 15 }
  default: 2 tsp
  en: Mint sauce
  de: Minzsauce | Minzsoße
  fr: Sauce à la menthe
  es: Salsa de menta
  it: Salsa alla menta
  pt: Molho de hortelã | molho de menta

- source: fndds:63207110
  per100g: { protein: 0.9, fiber: 1.1, kcal: 159 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 17.5, tsp: 5.8, cup: 280 }
  default: 2 tbsp
  en: Cranberry sauce | cranberry jelly
  de: Cranberrysauce | Cranberrysoße
  fr: Sauce aux canneberges | sauce aux cranberries | sauce aux atocas
  es: Salsa de arándanos rojos
  it: Salsa di mirtilli rossi
  pt: Molho de cranberry | molho de arando

# Hot sauces and salsas

- source: sr28:06168
  per100g: { protein: 0.51, fiber: 0.3, kcal: 11 }
  rank: 2
  readyToEat: false
  portions: { tsp: 4.7, tbsp: 14.1 }
  default: 1 tsp
  en: Hot sauce | Tabasco | hot pepper sauce | Cholula | piri piri sauce | Frank's RedHot
  de: Scharfe Sauce | Tabasco | scharfe Soße
  fr: Sauce piquante | Tabasco | sauce forte
  es: Salsa picante | Tabasco | salsa Valentina
  it: Salsa piccante | Tabasco
  pt: Molho de pimenta | molho picante | piri-piri | Tabasco

- source: sr28:06631
  per100g: { protein: 1.93, fiber: 2.2, kcal: 93 }
  rank: 3
  readyToEat: false
  portions: { tsp: 6.5, tbsp: 19.5 }
  default: 1 tsp
  en: Sriracha | sriracha sauce
  de: Sriracha | Srirachasauce
  fr: Sriracha | sauce sriracha
  es: Sriracha | salsa sriracha
  it: Sriracha | salsa sriracha
  pt: Sriracha | molho sriracha

- source: uk:17-719
  per100g: { protein: 1.3, fiber: 2.2, kcal: 40 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Chili sauce | chilli sauce | sambal oelek
  de: Chilisauce | Chilisoße | Sambal Oelek
  fr: Sauce au piment | sauce chili | sauce pimentée
  es: Salsa de chile | salsa de ají | salsa de guindilla
  it: Salsa al peperoncino | salsa chili
  pt: Molho chili | molho de malagueta

- source: fineli:33020
  per100g: { protein: 0.6, fiber: 0.1, kcal: 190 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 17, tsp: 5.7 }
  default: 1 tbsp
  en: Sweet chili sauce | sweet chilli sauce | Thai chili sauce
  de: Süße Chilisauce | Sweet-Chili-Sauce | süße Chilisoße
  fr: Sauce chili douce | sauce sweet chili | sauce thaï sucrée
  es: Salsa de chile dulce | salsa sweet chili
  it: Salsa chili dolce | salsa sweet chili
  pt: Molho de pimenta agridoce | molho sweet chili

- source: fndds:74406060
  per100g: { protein: 1.21, fiber: 0.6, kcal: 11 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 2 tbsp
  en: Buffalo sauce | wing sauce
  de: Buffalosauce
  fr: Sauce Buffalo
  es: Salsa búfalo | salsa para alitas
  it: Salsa Buffalo
  pt: Molho buffalo

- source: ciqual:11112
  per100g: { protein: 2.72, fiber: 5.1, kcal: 76.4 }
  rank: 4
  readyToEat: false
  portions: { tsp: 5, tbsp: 15 }
  default: 1 tsp
  en: Harissa | harissa paste
  de: Harissa | Harissapaste
  fr: Harissa
  es: Harissa
  it: Harissa
  pt: Harissa

- source: fndds:74402150
  per100g: { protein: 1.44, fiber: 1.8, kcal: 34 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3, cup: 256 }
  default: 2 tbsp
  en: Salsa | red salsa | tomato salsa | salsa dip
  de: Salsa | Salsasauce | Tomatensalsa | Salsadip
  fr: Sauce salsa | salsa | sauce mexicaine
  es: Salsa roja | salsa mexicana | salsa ranchera
  it: Salsa messicana
  pt: Molho mexicano | salsa mexicana

- source: fndds:74402350
  per100g: { protein: 1.13, fiber: 1.9, kcal: 38 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15.4, tsp: 5.1, cup: 246 }
  default: 2 tbsp
  en: Salsa verde | green salsa | tomatillo salsa
  de: Grüne Salsa | Salsa verde | Tomatillosalsa
  fr: Salsa verde | salsa aux tomatilles
  es: Salsa verde mexicana | salsa verde | salsa de tomatillo
  it: Salsa verde messicana
  pt: Molho verde mexicano | salsa verde

- source: fndds:74402110
  per100g: { protein: 0.71, fiber: 1.1, kcal: 17 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 2 tbsp
  en: Pico de gallo | fresh salsa | salsa fresca
  de: Pico de Gallo | frische Tomatensalsa
  fr: Pico de gallo | salsa fraîche
  es: Pico de gallo | salsa bandera | pebre | chirmol
  it: Pico de gallo
  pt: Vinagrete de tomate | vinagrete | molho à campanha | pico de gallo

- source: fndds:74402210
  per100g: { protein: 1.16, fiber: 0.5, kcal: 11 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3, sachet: 9 }
  default: 1 tbsp
  en: Taco sauce
  de: Tacosauce | Tacosoße
  fr: Sauce pour tacos
  es: Salsa taquera | salsa para tacos
  it: Salsa per tacos
  pt: Molho para tacos

- source: fndds:74402250
  per100g: { protein: 0.62, fiber: 0.5, kcal: 30 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3, cup: 256 }
  default: 2 tbsp
  en: Enchilada sauce | red enchilada sauce
  de: Enchiladasauce
  fr: Sauce enchilada
  es: Salsa para enchiladas
  it: Salsa per enchiladas
  pt: Molho para enchiladas

- source: fndds:28522000
  per100g: { protein: 0.98, fiber: 1, kcal: 75 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3, cup: 256 }
  default: 4 tbsp
  en: Mole sauce | mole | mole poblano
  de: Mole | Molesauce
  fr: Sauce mole | mole poblano
  es: Mole | mole poblano | salsa de mole
  it: Salsa mole | mole poblano
  pt: Molho mole | mole poblano

# Asian sauces and pastes

- source: sr28:16123
  per100g: { protein: 8.14, fiber: 0.8, kcal: 53 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3, sachet: 8.9 }
  default: 1 tbsp
  en: Soy sauce | soya sauce | shoyu | Kikkoman
  de: Sojasauce | Sojasoße | Shoyu
  fr: Sauce soja | sauce soya | sauce soja salée
  es: Salsa de soja | salsa de soya | sillao
  it: Salsa di soia | shoyu
  pt: Molho de soja | shoyu | molho shoyu

- source: sr28:16424
  per100g: { protein: 9.05, fiber: 0.7, kcal: 57 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 14.2, tsp: 4.7 }
  default: 1 tbsp
  en: Soy sauce, reduced sodium | low sodium soy sauce | reduced salt soy sauce
  de: Sojasauce, salzreduziert | salzarme Sojasoße
  fr: Sauce soja allégée en sel
  es: Salsa de soja baja en sal | salsa de soya baja en sodio
  it: Salsa di soia con meno sale
  pt: Molho de soja com menos sal | shoyu light

- source: ciqual:11216
  per100g: { protein: 2.88, fiber: 0, kcal: 171 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 18, tsp: 6 }
  default: 1 tbsp
  en: Sweet soy sauce | kecap manis
  de: Süße Sojasauce | Ketjap Manis
  fr: Sauce soja sucrée
  es: Salsa de soja dulce | salsa de soya dulce
  it: Salsa di soia dolce
  pt: Molho de soja doce | molho tarê

- source: sr28:16124
  per100g: { protein: 10.51, fiber: 0.8, kcal: 60 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 18, tsp: 6 }
  default: 1 tbsp
  en: Tamari | gluten-free soy sauce
  de: Tamari | glutenfreie Sojasauce
  fr: Tamari | sauce tamari
  es: Tamari | salsa tamari
  it: Tamari | salsa tamari
  pt: Tamari | molho tamari

- source: sr28:16125
  per100g: { protein: 7, fiber: 0.5, kcal: 60 }
  rank: 4
  readyToEat: false
  portions: { tsp: 6, tbsp: 18 }
  default: 1 tsp
  en: Liquid seasoning | Maggi seasoning | liquid aminos
  de: Flüssigwürze | Maggi | Speisewürze
  fr: Arôme liquide | arôme Maggi
  es: Sazonador líquido | jugo Maggi | salsa Maggi
  it: Insaporitore liquido | aroma Maggi
  pt: Tempero líquido | molho Maggi

- source: sr28:06112
  per100g: { protein: 5.93, fiber: 0.1, kcal: 89 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 18, tsp: 6 }
  default: 1 tbsp
  en: Teriyaki sauce | teriyaki
  de: Teriyakisauce | Teriyaki | Teriyakisoße
  fr: Sauce teriyaki | teriyaki
  es: Salsa teriyaki | teriyaki
  it: Salsa teriyaki | teriyaki
  pt: Molho teriyaki | teriyaki

- source: sr28:06175
  per100g: { protein: 3.31, fiber: 2.8, kcal: 220 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 1 tbsp
  en: Hoisin sauce | hoisin
  de: Hoisinsauce | Hoisin
  fr: Sauce hoisin
  es: Salsa hoisin
  it: Salsa hoisin
  pt: Molho hoisin

- source: sr28:06176
  per100g: { protein: 1.35, fiber: 0.3, kcal: 51 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 18, tsp: 6 }
  default: 1 tbsp
  en: Oyster sauce
  de: Austernsauce | Austernsoße
  fr: Sauce d'huître | sauce aux huîtres
  es: Salsa de ostras | salsa de ostión
  it: Salsa di ostriche
  pt: Molho de ostra

- source: sr28:06179
  per100g: { protein: 5.06, fiber: 0, kcal: 35 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 18, tsp: 6 }
  default: 1 tbsp
  en: Fish sauce | nam pla | nuoc mam
  de: Fischsauce | Fischsoße
  fr: Nuoc-mâm | sauce de poisson
  es: Salsa de pescado
  it: Salsa di pesce
  pt: Molho de peixe | nam pla

- source: ciqual:11217
  per100g: { protein: 1.38, fiber: 0, kcal: 132 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 18, tsp: 6 }
  default: 1 tbsp
  en: Spring roll dipping sauce | nuoc cham
  de: Frühlingsrollensauce | Nuoc Cham
  fr: Sauce pour nems | sauce nem
  es: Salsa para rollitos | nuoc cham
  it: Salsa per involtini primavera | nuoc cham
  pt: Molho para rolinho primavera | nuoc cham

- source: sr28:27050
  per100g: { protein: 0.27, fiber: 0.1, kcal: 150 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 17.5, tsp: 5.8 }
  default: 2 tbsp
  en: Sweet and sour sauce
  de: Süßsaure Sauce | Süß-sauer-Soße | Süß-sauer-Sauce
  fr: Sauce aigre-douce
  es: Salsa agridulce
  it: Salsa agrodolce
  pt: Molho agridoce

- source: sr28:06151
  per100g: { protein: 0.89, fiber: 0.7, kcal: 184 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 19, tsp: 6.3 }
  default: 1 tbsp
  en: Plum sauce | duck sauce
  de: Pflaumensauce | Pflaumensoße
  fr: Sauce aux prunes
  es: Salsa de ciruela
  it: Salsa di prugne
  pt: Molho de ameixa

- source: fndds:41205100
  per100g: { protein: 6.28, fiber: 2.6, kcal: 168 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 2 tbsp
  en: Black bean sauce
  de: Schwarze-Bohnen-Sauce
  fr: Sauce aux haricots noirs
  es: Salsa de alubias negras | salsa de frijol negro | salsa tausí
  it: Salsa di fagioli neri
  pt: Molho de feijão-preto

- source: uk:17-629
  per100g: { protein: 1.4, fiber: 0.9, kcal: 92 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 3 tbsp
  en: Stir-fry sauce | wok sauce
  de: Woksauce | Woksoße | Asiasauce
  fr: Sauce pour wok | sauce à sauté
  es: Salsa para wok | salsa para saltear
  it: Salsa per wok
  pt: Molho para wok | molho para yakisoba

- source: sr28:27059
  per100g: { protein: 6.31, fiber: 1.8, kcal: 257 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 18, tsp: 6 }
  default: 2 tbsp
  en: Peanut sauce | satay sauce
  de: Erdnusssauce | Erdnusssoße | Satésauce
  fr: Sauce cacahuète | sauce satay | sauce aux arachides
  es: Salsa de cacahuete | salsa de maní | salsa de cacahuate | salsa satay
  it: Salsa di arachidi | salsa satay
  pt: Molho de amendoim | molho satay

- source: fndds:83208500
  per100g: { protein: 3.17, fiber: 0.5, kcal: 348 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Korean marinade | Korean dressing
  de: Koreanische Marinade
  fr: Marinade coréenne
  es: Marinada coreana
  it: Marinata coreana
  pt: Marinada coreana

- source: sr28:16112
  per100g: { protein: 12.79, fiber: 5.4, kcal: 198 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 17, tsp: 5.7 }
  default: 1 tbsp
  en: Miso | miso paste | soybean paste
  de: Miso | Misopaste
  fr: Miso | pâte miso
  es: Miso | pasta de miso
  it: Miso | pasta di miso
  pt: Missô | miso | pasta de missô

- source: uk:17-720
  per100g: { protein: 4.7, fiber: 6.8, kcal: 253 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Curry paste
  de: Currypaste
  fr: Pâte de curry | pâte de cari
  es: Pasta de curri | pasta de curry
  it: Pasta di curry
  pt: Pasta de curry | pasta de caril

- source: fineli:33022
  per100g: { protein: 1.5, fiber: 1.6, kcal: 118 }
  rank: 5
  readyToEat: false
  portions: { tsp: 5, tbsp: 15 }
  default: 1 tsp
  en: Ginger paste
  de: Ingwerpaste
  fr: Pâte de gingembre
  es: Pasta de jengibre
  it: Pasta di zenzero
  pt: Pasta de gengibre

- source: fndds:81312100
  per100g: { protein: 1.39, fiber: 1.4, kcal: 95 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3, cup: 256 }
  default: 4 tbsp
  en: Curry sauce
  de: Currysauce | Currysoße
  fr: Sauce curry | sauce au cari
  es: Salsa de curri | salsa curry
  it: Salsa al curry
  pt: Molho curry | molho de caril

- source: uk:17-626
  per100g: { protein: 1.7, fiber: 2.5, kcal: 133 }
  rank: 4
  readyToEat: false
  portions: { cup: 250, tbsp: 15.6, tsp: 5.2 }
  default: 0.5 cup
  en: Korma or tikka masala sauce | korma sauce | tikka masala sauce
  de: Korma- oder Tikka-Masala-Sauce
  fr: Sauce korma ou tikka masala
  es: Salsa korma o tikka masala
  it: Salsa korma o tikka masala
  pt: Molho korma ou tikka masala

- source: ciqual:11202
  per100g: { protein: 2.6, fiber: 1.9, kcal: 86.7 }
  rank: 5
  readyToEat: false
  portions: { cup: 250, tbsp: 15.6, tsp: 5.2 }
  default: 0.5 cup
  en: Tandoori sauce | masala sauce
  de: Tandoorisauce
  fr: Sauce tandoori
  es: Salsa tandoori
  it: Salsa tandoori
  pt: Molho tandoori

- source: fndds:63409020
  per100g: { protein: 0.33, fiber: 1, kcal: 246 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 1 tbsp
  en: Chutney | mango chutney | fruit chutney
  de: Chutney | Mangochutney
  fr: Chutney | chutney de mangue
  es: Chutney | chutney de mango
  it: Chutney | chutney di mango
  pt: Chutney | chutney de manga

- source: uk:17-345
  per100g: { protein: 1.2, fiber: 1.4, kcal: 128 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 1 tbsp
  en: Tomato chutney | tomato relish
  de: Tomatenchutney
  fr: Chutney de tomates
  es: Chutney de tomate
  it: Chutney di pomodoro
  pt: Chutney de tomate

- source: uk:17-784
  per100g: { protein: 0.8, fiber: 0.7, kcal: 190 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 1 tbsp
  en: Apple chutney
  de: Apfelchutney
  fr: Chutney de pommes
  es: Chutney de manzana
  it: Chutney di mele
  pt: Chutney de maçã

# Pasta and cooking sauces

- source: sr28:06931
  per100g: { protein: 1.39, fiber: 1.8, kcal: 50 }
  rank: 1
  readyToEat: false
  portions: { cup: 264, tbsp: 16.5, tsp: 5.5 }
  default: 0.5 cup
  en: Tomato sauce | pasta sauce | marinara | marinara sauce | spaghetti sauce | tomato basil sauce | arrabbiata sauce
  de: Tomatensauce | Tomatensoße | Nudelsoße | Sugo | Paradeissauce | Sauce Napoli | Arrabbiata-Sauce
  fr: Sauce tomate | sauce pour pâtes | sauce napolitaine | sauce tomate basilic | sauce arrabbiata
  es: Salsa de tomate | salsa para pasta | salsa de jitomate | salsa napolitana | tuco | salsa arrabbiata
  it: Sugo di pomodoro | sugo | salsa di pomodoro | sugo al basilico | sugo all'arrabbiata
  pt: Molho de tomate | molho ao sugo | molho para massa | molho pomodoro | molho de tomate pronto

- source: ciqual:11107
  per100g: { protein: 1.52, fiber: 2.17, kcal: 78.8 }
  rank: 3
  readyToEat: false
  portions: { cup: 245, tbsp: 15.3, tsp: 5.1 }
  default: 0.25 cup
  en: Tomato sauce with onions
  de: Tomatensauce mit Zwiebeln
  fr: Sauce tomate aux oignons | sauce tomate cuisinée
  es: Tomate frito | tomate frito con cebolla | sofrito | salsa de tomate con cebolla
  it: Sugo di pomodoro e cipolla
  pt: Molho de tomate com cebola | refogado de tomate

- source: ciqual:11177
  per100g: { protein: 1.79, fiber: 2.35, kcal: 68.3 }
  rank: 4
  readyToEat: false
  portions: { cup: 245, tbsp: 15.3, tsp: 5.1 }
  default: 0.5 cup
  en: Tomato sauce with mushrooms
  de: Tomatensauce mit Pilzen
  fr: Sauce tomate aux champignons
  es: Salsa de tomate con champiñones
  it: Sugo ai funghi
  pt: Molho de tomate com cogumelos

- source: ciqual:11178
  per100g: { protein: 1.41, fiber: 3.34, kcal: 110 }
  rank: 4
  readyToEat: false
  portions: { cup: 245, tbsp: 15.3, tsp: 5.1 }
  default: 0.5 cup
  en: Tomato sauce with olives
  de: Tomatensauce mit Oliven
  fr: Sauce tomate aux olives
  es: Salsa de tomate con aceitunas
  it: Sugo alle olive
  pt: Molho de tomate com azeitonas

- source: ciqual:11207
  per100g: { protein: 1.54, fiber: 2.12, kcal: 66.8 }
  rank: 4
  readyToEat: false
  portions: { cup: 250, tbsp: 15.6, tsp: 5.2 }
  default: 0.5 cup
  en: Tomato sauce with vegetables | vegetable pasta sauce
  de: Tomatensauce mit Gemüse | Gemüsesoße
  fr: Sauce tomate aux légumes | sauce provençale
  es: Salsa de tomate con verduras
  it: Sugo alle verdure | sugo all'ortolana
  pt: Molho de tomate com legumes

- source: ciqual:11208
  per100g: { protein: 3.94, fiber: 2.41, kcal: 180 }
  rank: 4
  readyToEat: false
  portions: { cup: 245, tbsp: 15.3, tsp: 5.1 }
  default: 0.5 cup
  en: Tomato sauce with cheese
  de: Tomatensauce mit Käse | Tomaten-Ricotta-Sauce
  fr: Sauce tomate au fromage | sauce tomate ricotta
  es: Salsa de tomate con queso
  it: Sugo di pomodoro e formaggio | sugo alla ricotta
  pt: Molho de tomate com queijo

- source: fndds:74404090
  per100g: { protein: 1.15, fiber: 1.3, kcal: 75 }
  rank: 4
  readyToEat: false
  portions: { cup: 260, tbsp: 16.2, tsp: 5.4 }
  default: 0.5 cup
  en: Vodka sauce | creamy tomato sauce
  de: Tomaten-Sahne-Sauce | Tomatenrahmsoße | Wodkasauce
  fr: Sauce tomate à la crème | sauce rosée | sauce à la vodka
  es: Salsa de tomate con nata | salsa al vodka
  it: Sugo pomodoro e panna | sugo alla vodka
  pt: Molho de tomate cremoso | molho de vodca

- source: ciqual:11170
  per100g: { protein: 1.17, fiber: 2.09, kcal: 63.1 }
  rank: 5
  readyToEat: false
  portions: { cup: 250, tbsp: 15.6, tsp: 5.2 }
  default: 0.5 cup
  en: Tomato sauce with peppers | Basque sauce
  de: Tomaten-Paprika-Sauce | Paprikasauce | Paprikasoße
  fr: Sauce basquaise | sauce tomate aux poivrons
  es: Salsa de tomate con pimientos | fritada
  it: Sugo ai peperoni
  pt: Molho de tomate com pimentão | molho de tomate com pimentos

- source: ciqual:11114
  per100g: { protein: 4.22, fiber: 2.29, kcal: 93.8 }
  rank: 3
  readyToEat: false
  portions: { cup: 250, tbsp: 15.6, tsp: 5.2 }
  default: 0.5 cup
  en: Bolognese sauce, from a jar | jarred meat sauce
  de: Bolognesesauce aus dem Glas | fertige Bolognese
  fr: Sauce bolognaise en pot
  es: Salsa boloñesa de bote
  it: Ragù pronto | ragù in vasetto
  pt: Molho à bolonhesa pronto

- source: uk:19-476
  per100g: { protein: 11.8, fiber: 0.7, kcal: 161 }
  rank: 2
  readyToEat: false
  portions: { cup: 250, tbsp: 15.6, tsp: 5.2 }
  default: 0.5 cup
  en: Bolognese sauce, homemade | bolognese sauce | bolognese | meat sauce | ragu
  de: Bolognesesauce, hausgemacht | Bolognese | Bolognesesauce | Hackfleischsoße | Fleischsugo
  fr: Sauce bolognaise maison | sauce bolognaise | bolognaise | sauce à la viande
  es: Salsa boloñesa casera | salsa boloñesa | boloñesa
  it: Ragù alla bolognese | ragù | ragù di carne | sugo di carne
  pt: Molho à bolonhesa caseiro | molho à bolonhesa | bolonhesa

- source: ciqual:11219
  per100g: { protein: 3.56, fiber: 2.46, kcal: 68 }
  rank: 4
  readyToEat: false
  portions: { cup: 250, tbsp: 15.6, tsp: 5.2 }
  default: 0.5 cup
  en: Vegetarian Bolognese sauce | soy bolognese | vegan bolognese
  de: Vegetarische Bolognese | Sojabolognese | vegane Bolognese
  fr: Sauce bolognaise végétale | bolognaise au soja
  es: Boloñesa vegetal | boloñesa de soja | boloñesa vegana
  it: Ragù di soia | ragù vegetale
  pt: Bolonhesa de soja | bolonhesa vegetariana

- source: sr28:06152
  per100g: { protein: 2.18, fiber: 2, kcal: 54 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15.8, tsp: 5.2, cup: 252 }
  default: 4 tbsp
  en: Pizza sauce
  de: Pizzasauce | Pizzasoße
  fr: Sauce à pizza
  es: Salsa para pizza
  it: Salsa per pizza
  pt: Molho para pizza

- source: sr28:11546
  per100g: { protein: 4.32, fiber: 4.1, kcal: 82 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 1 tbsp
  en: Tomato paste | tomato concentrate | concentrated tomato purée
  de: Tomatenmark | Paradeismark | Tomatenpüree
  fr: Concentré de tomate | pâte de tomate
  es: Concentrado de tomate | pasta de tomate | extracto de tomate
  it: Concentrato di pomodoro | doppio concentrato
  pt: Extrato de tomate | concentrado de tomate | massa de tomate

- source: sr28:11547
  per100g: { protein: 1.65, fiber: 1.9, kcal: 38 }
  rank: 3
  readyToEat: false
  portions: { cup: 250, tbsp: 15.6, tsp: 5.2 }
  default: 0.5 cup
  en: Passata | tomato puree | strained tomatoes
  de: Passierte Tomaten | Passata | passierte Paradeiser
  fr: Coulis de tomate | purée de tomate | passata
  es: Puré de tomate | tomate tamizado | puré de jitomate | passata
  it: Passata di pomodoro | passata
  pt: Passata de tomate | polpa de tomate | passata

- source: swiss:13459
  per100g: { protein: 5.6, fiber: 2.5, kcal: 436 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 2 tbsp
  en: Pesto | green pesto | basil pesto | pesto sauce
  de: Pesto | grünes Pesto | Basilikumpesto | Pesto Genovese
  fr: Pesto | pesto vert | pesto au basilic | pistou
  es: Pesto | salsa pesto | pesto verde | pesto de albahaca
  it: Pesto alla genovese | pesto | pesto di basilico
  pt: Molho pesto | pesto | pesto de manjericão

- source: swiss:13447
  per100g: { protein: 6.2, fiber: 3.5, kcal: 410 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 2 tbsp
  en: Red pesto | pesto rosso | sun-dried tomato pesto
  de: Rotes Pesto | Pesto rosso | Tomatenpesto
  fr: Pesto rosso | pesto rouge
  es: Pesto rojo | pesto rosso
  it: Pesto rosso | pesto di pomodori secchi
  pt: Pesto vermelho | pesto de tomate seco

- source: fndds:14650160
  per100g: { protein: 2.12, fiber: 0, kcal: 150 }
  rank: 3
  readyToEat: false
  portions: { cup: 260, tbsp: 16.2, tsp: 5.4 }
  default: 0.25 cup
  en: Alfredo sauce
  de: Alfredosauce
  fr: Sauce Alfredo
  es: Salsa Alfredo
  it: Salsa Alfredo
  pt: Molho Alfredo

- source: uk:17-625
  per100g: { protein: 4.9, fiber: 1.3, kcal: 151 }
  rank: 4
  readyToEat: false
  portions: { cup: 250, tbsp: 15.6, tsp: 5.2 }
  default: 0.5 cup
  en: Carbonara sauce
  de: Carbonarasauce | Carbonarasoße
  fr: Sauce carbonara
  es: Salsa carbonara
  it: Sugo alla carbonara
  pt: Molho carbonara

- source: uk:17-624
  per100g: { protein: 5.1, fiber: 1.3, kcal: 129 }
  rank: 4
  readyToEat: false
  portions: { cup: 250, tbsp: 15.6, tsp: 5.2 }
  default: 0.5 cup
  en: Four-cheese sauce
  de: Vier-Käse-Sauce | Quattro-Formaggi-Sauce
  fr: Sauce aux quatre fromages | sauce 4 fromages
  es: Salsa cuatro quesos | salsa 4 quesos
  it: Salsa ai quattro formaggi | sugo ai 4 formaggi
  pt: Molho quatro queijos | molho 4 queijos

- source: sr28:06930
  per100g: { protein: 6.71, fiber: 0.5, kcal: 174 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15.8, tsp: 5.2, cup: 252 }
  default: 4 tbsp
  en: Cheese sauce | cheddar sauce | Mornay sauce
  de: Käsesauce | Käsesoße
  fr: Sauce au fromage | sauce Mornay | sauce fromagère
  es: Salsa de queso | salsa cheddar
  it: Salsa al formaggio | salsa Mornay
  pt: Molho de queijo | molho cheddar

- source: sr28:06166
  per100g: { protein: 3.84, fiber: 0.2, kcal: 147 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15.6, tsp: 5.2, cup: 250 }
  default: 4 tbsp
  en: Béchamel sauce | white sauce | béchamel
  de: Béchamelsauce | Béchamel | Béchamelsoße | weiße Soße
  fr: Sauce béchamel | béchamel | sauce blanche
  es: Bechamel | salsa bechamel | salsa blanca | besamel
  it: Besciamella | salsa bianca
  pt: Molho branco | bechamel | molho bechamel

- source: uk:17-772
  per100g: { protein: 4.1, fiber: 0.5, kcal: 108 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 3 tbsp
  en: Bread sauce
  de: Englische Brotsauce
  fr: Sauce anglaise à la mie de pain
  es: Salsa de pan
  it: Salsa di pane
  pt: Molho de pão

- source: ciqual:11159
  per100g: { protein: 1.08, fiber: 0.17, kcal: 78.2 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Cream sauce
  de: Sahnesauce | Sahnesoße | Rahmsauce | Rahmsoße | Oberssauce
  fr: Sauce à la crème
  es: Salsa de nata | salsa de crema
  it: Salsa alla panna
  pt: Molho de creme de leite | molho de natas

- source: ciqual:11162
  per100g: { protein: 1.09, fiber: 0.4, kcal: 76.6 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Herb cream sauce | herb sauce
  de: Kräutersauce | Kräutersoße | Kräuterrahmsauce
  fr: Sauce à la crème et aux herbes
  es: Salsa de finas hierbas
  it: Salsa alla panna ed erbe
  pt: Molho cremoso de ervas

- source: ciqual:11122
  per100g: { protein: 1.7, fiber: 0.9, kcal: 106 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Shallot cream sauce
  de: Schalottensauce
  fr: Sauce à l'échalote
  es: Salsa de chalotas
  it: Salsa allo scalogno
  pt: Molho de chalotas | molho de echalote

- source: swiss:683
  per100g: { protein: 3.9, fiber: 0.7, kcal: 132 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Mushroom sauce | creamy mushroom sauce
  de: Pilzsauce | Pilzsoße | Champignonrahmsauce | Schwammerlsauce
  fr: Sauce aux champignons | sauce forestière
  es: Salsa de champiñones | salsa de setas | salsa de hongos
  it: Salsa ai funghi
  pt: Molho de cogumelos | molho de champignon | molho funghi

- source: ciqual:11191
  per100g: { protein: 2.85, fiber: 0.6, kcal: 128 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 3 tbsp
  en: Roquefort sauce | blue cheese sauce
  de: Roquefortsauce | Blauschimmelkäsesauce | Gorgonzolasauce
  fr: Sauce au roquefort | sauce au bleu
  es: Salsa roquefort | salsa de queso azul
  it: Salsa al roquefort | salsa al gorgonzola
  pt: Molho roquefort | molho de gorgonzola

- source: ciqual:11115
  per100g: { protein: 1.3, fiber: 1.3, kcal: 88.9 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 3 tbsp
  en: Peppercorn sauce | green pepper sauce
  de: Pfeffersauce | Pfeffersoße | Pfefferrahmsauce
  fr: Sauce au poivre | sauce au poivre vert
  es: Salsa a la pimienta | salsa de pimienta verde
  it: Salsa al pepe verde
  pt: Molho de pimenta-verde | molho au poivre

- source: ciqual:11157
  per100g: { protein: 1.66, fiber: 1.2, kcal: 233 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 3 tbsp
  en: Mustard sauce
  de: Senfsauce | Senfsoße
  fr: Sauce moutarde
  es: Salsa de mostaza
  it: Salsa alla senape
  pt: Molho de mostarda

- source: fndds:81302010
  per100g: { protein: 5.4, fiber: 0, kcal: 546 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 2 tbsp
  en: Hollandaise sauce | hollandaise
  de: Sauce hollandaise | Hollandaise | holländische Soße
  fr: Sauce hollandaise | hollandaise
  es: Salsa holandesa
  it: Salsa olandese
  pt: Molho holandês

- source: ciqual:11102
  per100g: { protein: 0.88, fiber: 0.13, kcal: 455 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 13.5, tsp: 4.5 }
  default: 2 tbsp
  en: Béarnaise sauce | béarnaise
  de: Sauce béarnaise | Béarnaise
  fr: Sauce béarnaise | béarnaise
  es: Salsa bearnesa
  it: Salsa bernese
  pt: Molho béarnaise | molho bearnês

- source: ciqual:11140
  per100g: { protein: 1.13, fiber: 0, kcal: 212 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 3 tbsp
  en: Beurre blanc | white butter sauce
  de: Beurre blanc | Buttersauce | Buttersoße
  fr: Beurre blanc | sauce au beurre
  es: Salsa beurre blanc | salsa de mantequilla
  it: Salsa al burro bianco | beurre blanc
  pt: Molho beurre blanc | molho de manteiga

- source: fndds:81301020
  per100g: { protein: 0.8, fiber: 0, kcal: 671 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 2 tbsp
  en: Lemon butter sauce
  de: Zitronenbuttersauce
  fr: Sauce beurre citron
  es: Salsa de mantequilla y limón
  it: Salsa burro e limone
  pt: Molho de manteiga e limão

- source: fineli:5002
  per100g: { protein: 1.7, fiber: 0.7, kcal: 107 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: White wine and dill sauce | dill sauce | white wine sauce
  de: Weißwein-Dill-Sauce | Dillsoße | Weißweinsauce
  fr: Sauce au vin blanc et à l'aneth
  es: Salsa de vino blanco y eneldo
  it: Salsa al vino bianco e aneto
  pt: Molho de vinho branco e endro

- source: ciqual:11111
  per100g: { protein: 2.1, fiber: 0, kcal: 83.6 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Armoricaine sauce
  de: Sauce armoricaine
  fr: Sauce armoricaine
  es: Salsa americana | salsa armoricana
  it: Salsa armoricana
  pt: Molho armoricano

- source: ciqual:11302
  per100g: { protein: 1.3, fiber: 3.2, kcal: 153 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 3 tbsp
  en: Sorrel sauce
  de: Sauerampfersauce
  fr: Sauce à l'oseille
  es: Salsa de acedera
  it: Salsa all'acetosa
  pt: Molho de azedinha | molho de azedas

# Gravies

- source: swiss:650
  per100g: { protein: 1.6, fiber: 0.5, kcal: 53 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Gravy | brown gravy | Bisto | onion gravy
  de: Bratensauce | Bratensoße | braune Soße | Bratensaft | Soße | Zwiebelsoße
  fr: Sauce brune | jus de viande | sauce de rôti | sauce à poutine
  es: Salsa de carne | gravy | salsa española | jugo de carne
  it: Sugo d'arrosto | salsa gravy | fondo bruno
  pt: Molho de carne assada | gravy | molho ferrugem | molho de carne

- source: fndds:28500040
  per100g: { protein: 3.75, fiber: 0.4, kcal: 53 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Beef gravy
  de: Rinderbratensauce
  fr: Sauce au jus de bœuf
  es: Salsa de asado de ternera | gravy de res
  it: Sugo d'arrosto di manzo
  pt: Molho de carne bovina

- source: fndds:28500000
  per100g: { protein: 0.71, fiber: 0.1, kcal: 48 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Chicken gravy | poultry gravy
  de: Geflügelsauce | Geflügelsoße
  fr: Sauce au jus de poulet | jus de volaille
  es: Salsa de pollo asado | gravy de pollo
  it: Sugo d'arrosto di pollo
  pt: Molho de frango assado

- source: sr28:06125
  per100g: { protein: 2.6, fiber: 0.4, kcal: 51 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 14.9, tsp: 5, cup: 238 }
  default: 4 tbsp
  en: Turkey gravy
  de: Putenbratensauce
  fr: Sauce au jus de dinde
  es: Salsa de pavo asado | gravy de pavo
  it: Sugo d'arrosto di tacchino
  pt: Molho de peru assado

- source: sr28:06319
  per100g: { protein: 3.39, fiber: 0, kcal: 119 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 14.8, tsp: 4.9, cup: 236 }
  default: 4 tbsp
  en: Sausage gravy | country gravy | white gravy
  de: Helle Sauce mit Wurstbrät | Sausage Gravy
  fr: Sauce blanche à la saucisse
  es: Salsa blanca con salchicha | gravy de salchicha
  it: Salsa bianca con salsiccia
  pt: Molho branco com linguiça

- source: ciqual:11129
  per100g: { protein: 1.21, fiber: 0.43, kcal: 38.8 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Chasseur sauce | hunter's sauce | mushroom gravy
  de: Jägersauce | Jägersoße
  fr: Sauce chasseur
  es: Salsa cazadora
  it: Salsa alla cacciatora
  pt: Molho à caçadora

- source: ciqual:11121
  per100g: { protein: 0.6, fiber: 0.5, kcal: 37.6 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Madeira sauce
  de: Madeirasauce
  fr: Sauce madère
  es: Salsa de Madeira
  it: Salsa al Madera
  pt: Molho madeira

- source: ciqual:11164
  per100g: { protein: 0.81, fiber: 0.46, kcal: 64.5 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Red wine sauce | red wine jus
  de: Rotweinsauce | Rotweinsoße
  fr: Sauce au vin rouge | sauce marchand de vin | sauce bordelaise
  es: Salsa de vino tinto
  it: Salsa al vino rosso
  pt: Molho de vinho tinto

- source: ciqual:11199
  per100g: { protein: 1.5, fiber: 0, kcal: 103 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Grand veneur sauce | game sauce
  de: Wildsauce | Wildsoße
  fr: Sauce grand veneur
  es: Salsa para caza | salsa grand veneur
  it: Salsa per selvaggina | salsa grand veneur
  pt: Molho para caça | molho grand veneur

# Dressings and vinegars

- source: ciqual:11110
  per100g: { protein: 0.55, fiber: 0.75, kcal: 475 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Vinaigrette | salad dressing | dressing | French vinaigrette
  de: Vinaigrette | Salatdressing | Dressing | Salatsoße | Salatsauce
  fr: Vinaigrette | sauce salade | sauce vinaigrette
  es: Vinagreta | aliño | aderezo | aderezo para ensalada
  it: Vinaigrette | condimento per insalata
  pt: Molho vinagrete | molho para salada | vinagreta

- source: ciqual:11198
  per100g: { protein: 0.8, fiber: 0.62, kcal: 160 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Vinaigrette, light | light dressing | low-fat salad dressing
  de: Vinaigrette, leicht | Dressing light
  fr: Vinaigrette allégée | vinaigrette légère
  es: Vinagreta ligera | aderezo light
  it: Vinaigrette leggera
  pt: Molho vinagrete light | molho para salada light

- source: sr28:04135
  per100g: { protein: 0, fiber: 0, kcal: 449 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 1 tbsp
  en: Oil and vinegar dressing
  de: Essig-Öl-Dressing | Essig und Öl
  fr: Vinaigrette maison | huile et vinaigre
  es: Aliño de aceite y vinagre
  it: Olio e aceto
  pt: Molho de azeite e vinagre

- source: uk:17-788
  per100g: { protein: 0.1, fiber: 0.1, kcal: 652 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Lemon and oil dressing | lemon vinaigrette
  de: Zitronen-Öl-Dressing | Zitronendressing
  fr: Vinaigrette au citron | citronnette
  es: Aliño de aceite y limón | vinagreta de limón
  it: Citronette | olio e limone
  pt: Molho de azeite e limão

- source: swiss:13502
  per100g: { protein: 0.1, fiber: 0.1, kcal: 309 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Italian dressing | balsamic dressing | balsamic vinaigrette
  de: Italienisches Dressing | Italian Dressing | Balsamico-Dressing
  fr: Vinaigrette italienne | vinaigrette balsamique
  es: Aderezo italiano | vinagreta balsámica
  it: Condimento all'italiana | vinaigrette al balsamico
  pt: Molho italiano | molho balsâmico

- source: fndds:83300600
  per100g: { protein: 0.97, fiber: 0.6, kcal: 47 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 14, tsp: 4.7 }
  default: 2 tbsp
  en: Italian dressing, fat-free | fat-free dressing
  de: Italienisches Dressing, fettfrei
  fr: Vinaigrette italienne sans gras
  es: Aderezo italiano sin grasa
  it: Condimento all'italiana senza grassi
  pt: Molho italiano sem gordura

- source: swiss:13503
  per100g: { protein: 1.4, fiber: 0.3, kcal: 360 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Creamy French dressing | creamy dressing
  de: French Dressing | französische Salatsauce
  fr: Sauce crudités | sauce à salade française
  es: Aderezo francés cremoso
  it: Condimento alla francese | salsa francese
  pt: Molho francês cremoso

- source: fndds:83104000
  per100g: { protein: 0.87, fiber: 2.4, kcal: 419 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15.6, tsp: 5.2 }
  default: 2 tbsp
  en: French dressing | Catalina dressing
  de: Catalina-Dressing
  fr: Vinaigrette Catalina
  es: Aderezo Catalina
  it: Salsa Catalina
  pt: Molho Catalina

- source: fndds:83113500
  per100g: { protein: 1.32, fiber: 0, kcal: 430 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, sachet: 44 }
  default: 2 tbsp
  en: Ranch dressing | ranch
  de: Ranch-Dressing | Ranch
  fr: Sauce ranch | vinaigrette ranch
  es: Aderezo ranch | salsa ranch | ranch
  it: Salsa ranch
  pt: Molho ranch

- source: fndds:83205560
  per100g: { protein: 1.5, fiber: 0, kcal: 160 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Ranch dressing, light
  de: Ranch-Dressing, leicht
  fr: Sauce ranch allégée
  es: Aderezo ranch ligero
  it: Salsa ranch leggera
  pt: Molho ranch light

- source: fndds:83102000
  per100g: { protein: 2.17, fiber: 0.5, kcal: 542 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 14.7, tsp: 4.9, sachet: 44 }
  default: 2 tbsp
  en: Caesar dressing
  de: Caesar-Dressing
  fr: Sauce César | vinaigrette César
  es: Salsa César | aderezo César
  it: Salsa Caesar
  pt: Molho Caesar | molho César

- source: fndds:83203000
  per100g: { protein: 0.3, fiber: 0.1, kcal: 110 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Caesar dressing, light
  de: Caesar-Dressing, leicht
  fr: Sauce César allégée
  es: Salsa César ligera
  it: Salsa Caesar leggera
  pt: Molho Caesar light

- source: fndds:83101000
  per100g: { protein: 1.37, fiber: 0.4, kcal: 484 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15.3, tsp: 5.1 }
  default: 2 tbsp
  en: Blue cheese dressing | blue cheese dip
  de: Blauschimmelkäse-Dressing | Roquefort-Dressing
  fr: Vinaigrette au fromage bleu
  es: Aderezo de queso azul
  it: Condimento al formaggio erborinato
  pt: Molho de queijo azul | molho blue cheese

- source: fndds:83114000
  per100g: { protein: 1.09, fiber: 0.8, kcal: 379 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15.6, tsp: 5.2 }
  default: 2 tbsp
  en: Thousand Island dressing | 1000 Island
  de: Thousand-Island-Dressing | American Dressing
  fr: Sauce Mille-Îles
  es: Aderezo mil islas | salsa mil islas
  it: Salsa Thousand Island | salsa mille isole
  pt: Molho mil ilhas | molho Thousand Island

- source: fndds:83105500
  per100g: { protein: 0.87, fiber: 0.4, kcal: 464 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15.6, tsp: 5.2 }
  default: 2 tbsp
  en: Honey mustard dressing
  de: Honig-Senf-Dressing
  fr: Vinaigrette miel-moutarde
  es: Vinagreta de miel y mostaza | aderezo de miel y mostaza
  it: Condimento senape e miele
  pt: Molho de mostarda e mel

- source: fndds:83109000
  per100g: { protein: 0.69, fiber: 0.7, kcal: 355 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15.3, tsp: 5.1 }
  default: 2 tbsp
  en: Russian dressing
  de: Russisches Dressing
  fr: Vinaigrette russe
  es: Aderezo ruso
  it: Salsa russa
  pt: Molho russo

- source: fndds:83112990
  per100g: { protein: 3.1, fiber: 1, kcal: 443 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 14.7, tsp: 4.9 }
  default: 2 tbsp
  en: Sesame dressing | Asian dressing
  de: Sesamdressing
  fr: Vinaigrette au sésame
  es: Aderezo de sésamo | aderezo de ajonjolí
  it: Condimento al sesamo
  pt: Molho de gergelim | molho de sésamo

- source: fndds:83112950
  per100g: { protein: 0.92, fiber: 0.3, kcal: 399 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 14.7, tsp: 4.9 }
  default: 2 tbsp
  en: Poppy seed dressing
  de: Mohndressing
  fr: Vinaigrette au pavot
  es: Aderezo de semillas de amapola
  it: Condimento ai semi di papavero
  pt: Molho de sementes de papoula

- source: fndds:83103000
  per100g: { protein: 0.85, fiber: 0, kcal: 404 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15.6, tsp: 5.2 }
  default: 2 tbsp
  en: Coleslaw dressing
  de: Coleslaw-Dressing | Krautsalatdressing
  fr: Sauce pour coleslaw
  es: Aderezo para ensalada de col
  it: Condimento per coleslaw
  pt: Molho para coleslaw

- source: sr28:43017
  per100g: { protein: 1.9, fiber: 0.1, kcal: 427 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Green goddess dressing | creamy herb dressing
  de: Cremiges Kräuterdressing | Green-Goddess-Dressing
  fr: Sauce déesse verte
  es: Aderezo diosa verde
  it: Salsa green goddess
  pt: Molho green goddess

- source: ciqual:11166
  per100g: { protein: 3.64, fiber: 0.8, kcal: 98.5 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Yogurt sauce | yogurt dressing | yoghurt dressing | yogurt dip
  de: Joghurtdressing | Joghurtsauce | Joghurtsoße | Joghurtdip
  fr: Sauce au yaourt | sauce au yogourt
  es: Salsa de yogur | aderezo de yogur
  it: Salsa allo yogurt
  pt: Molho de iogurte

- source: swiss:1693
  per100g: { protein: 0.1, fiber: 0, kcal: 21 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Vinegar | wine vinegar | white vinegar | red wine vinegar | malt vinegar | rice vinegar
  de: Essig | Weinessig | Weißweinessig | Tafelessig | Reisessig
  fr: Vinaigre | vinaigre de vin | vinaigre blanc | vinaigre de riz
  es: Vinagre | vinagre de vino | vinagre blanco | vinagre de Jerez | vinagre de arroz
  it: Aceto | aceto di vino | aceto bianco | aceto di riso
  pt: Vinagre | vinagre de vinho | vinagre branco | vinagre de arroz

- source: ciqual:11091
  per100g: { protein: 0.69, fiber: 0.75, kcal: 91.7 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 1 tbsp
  en: Balsamic vinegar | balsamic
  de: Balsamico | Balsamessig | Balsamicoessig | Aceto balsamico
  fr: Vinaigre balsamique | balsamique
  es: Vinagre balsámico | vinagre de Módena | aceto balsámico
  it: Aceto balsamico | balsamico
  pt: Vinagre balsâmico | aceto balsâmico

- source: sr28:02048
  per100g: { protein: 0, fiber: 0, kcal: 21 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 14.9, tsp: 5 }
  default: 1 tbsp
  en: Apple cider vinegar | cider vinegar | ACV
  de: Apfelessig | Obstessig
  fr: Vinaigre de cidre | vinaigre de pomme
  es: Vinagre de manzana | vinagre de sidra
  it: Aceto di mele
  pt: Vinagre de maçã | vinagre de sidra

# Dips and savory spreads

- source: fndds:41205070
  per100g: { protein: 7.35, fiber: 5.4, kcal: 243 }
  rank: 1
  readyToEat: true
  portions: { tbsp: 15, tsp: 5, cup: 246 }
  default: 4 tbsp
  en: Hummus | houmous | humous | chickpea dip
  de: Hummus | Humus | Kichererbsenmus
  fr: Houmous | hoummous | hummus
  es: Hummus | humus | crema de garbanzos
  it: Hummus | hummus di ceci
  pt: Homus | húmus | hummus | pasta de grão-de-bico

- source: fndds:41205075
  per100g: { protein: 7.22, fiber: 5.3, kcal: 241 }
  rank: 4
  readyToEat: true
  portions: { tbsp: 15, tsp: 5, cup: 246 }
  default: 4 tbsp
  en: Hummus, flavored | red pepper hummus | garlic hummus
  de: Hummus, gewürzt | Hummus pikant | Paprikahummus
  fr: Houmous aromatisé | houmous au poivron
  es: Hummus de sabores | hummus de pimiento
  it: Hummus aromatizzato | hummus ai peperoni
  pt: Homus temperado | homus de pimentão

- source: fndds:63409010
  per100g: { protein: 1.95, fiber: 6.5, kcal: 155 }
  rank: 2
  readyToEat: true
  portions: { tbsp: 15, tsp: 5 }
  default: 4 tbsp
  en: Guacamole | guac | avocado dip
  de: Guacamole | Avocadocreme | Avocadodip
  fr: Guacamole
  es: Guacamole | guacamol
  it: Guacamole | salsa di avocado
  pt: Guacamole

- source: fndds:11440060
  per100g: { protein: 5.22, fiber: 0.2, kcal: 91 }
  rank: 3
  readyToEat: true
  portions: { tbsp: 15, tsp: 5 }
  default: 4 tbsp
  en: Tzatziki | cucumber yogurt dip | cacik
  de: Tzatziki | Zaziki | Tsatsiki | Cacik
  fr: Tzatziki
  es: Tzatziki | salsa tzatziki
  it: Tzatziki | salsa tzatziki
  pt: Tzatziki | molho tzatziki

- source: uk:17-832
  per100g: { protein: 4.4, fiber: 0.4, kcal: 57 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 3 tbsp
  en: Raita
  de: Raita
  fr: Raïta
  es: Raita
  it: Raita
  pt: Raita

- source: ciqual:25624
  per100g: { protein: 1.28, fiber: 3.63, kcal: 154 }
  rank: 4
  readyToEat: true
  portions: { tbsp: 15, tsp: 5 }
  default: 4 tbsp
  en: Eggplant dip | baba ganoush | aubergine dip | eggplant caviar
  de: Auberginencreme | Baba Ganoush | Melanzaniaufstrich
  fr: Caviar d'aubergine | baba ganoush
  es: Paté de berenjena | baba ganoush | mutabal
  it: Crema di melanzane | baba ganoush | caviale di melanzane
  pt: Pasta de berinjela | babaganuche | paté de beringela

- source: ciqual:8293
  per100g: { protein: 6.11, fiber: 0.48, kcal: 518 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Taramasalata | tarama | fish roe dip
  de: Taramas | Taramosalata | Fischrogencreme
  fr: Tarama
  es: Taramasalata | tarama
  it: Taramosalata | tarama
  pt: Taramosalata | pasta de ovas

- source: ciqual:11222
  per100g: { protein: 7.24, fiber: 1.35, kcal: 154 }
  rank: 5
  readyToEat: true
  portions: { tbsp: 15, tsp: 5 }
  default: 3 tbsp
  en: Cheese and red pepper dip | ktipiti | tirokafteri
  de: Paprika-Frischkäse-Dip | Chtipiti | Tirokafteri
  fr: Ktipiti
  es: Crema de queso y pimiento | ktipiti
  it: Crema di formaggio e peperoni | ktipiti
  pt: Pasta de queijo e pimentão | ktipiti

- source: ciqual:11043
  per100g: { protein: 1.93, fiber: 5.26, kcal: 229 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 1 tbsp
  en: Tapenade | olive paste | olive spread
  de: Tapenade | Olivenpaste
  fr: Tapenade | olivade
  es: Tapenade | paté de aceitunas | olivada
  it: Paté di olive | tapenade
  pt: Tapenade | patê de azeitona | pasta de azeitona

- source: ciqual:11215
  per100g: { protein: 2.19, fiber: 3.5, kcal: 218 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 1 tbsp
  en: Tomato spread | sun-dried tomato spread
  de: Tomatenaufstrich
  fr: Caviar de tomates | tartinade de tomates
  es: Paté de tomate
  it: Paté di pomodori
  pt: Patê de tomate

- source: sr28:27065
  per100g: { protein: 5.44, fiber: 4.9, kcal: 119 }
  rank: 4
  readyToEat: true
  portions: { tbsp: 18, tsp: 6 }
  default: 2 tbsp
  en: Bean dip
  de: Bohnendip
  fr: Trempette aux haricots | dip de haricots
  es: Dip de frijoles | dip de alubias
  it: Salsa di fagioli
  pt: Pasta de feijão

- source: fndds:41205055
  per100g: { protein: 5.41, fiber: 2.1, kcal: 146 }
  rank: 5
  readyToEat: true
  portions: { tbsp: 15, tsp: 5 }
  default: 4 tbsp
  en: Seven-layer dip | layer dip | taco dip
  de: Mexikanischer Schichtdip
  fr: Trempette étagée mexicaine
  es: Dip de siete capas
  it: Salsa messicana a strati
  pt: Dip mexicano em camadas

- source: sr28:27052
  per100g: { protein: 3.14, fiber: 0.7, kcal: 143 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Queso dip | cheese dip | nacho cheese | salsa con queso
  de: Käsedip | Nacho-Käsesauce
  fr: Dip au fromage | trempette au fromage
  es: Dip de queso | queso para nachos | chile con queso
  it: Salsa al formaggio per nachos
  pt: Dip de queijo | molho para nachos

- source: fineli:32405
  per100g: { protein: 3, fiber: 1.2, kcal: 146 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Sour cream dip | dip | sour cream and chive dip
  de: Sauerrahmdip | Dip | Kräuterdip | Sour-Cream-Dip
  fr: Dip à la crème aigre | trempette | dip
  es: Dip de crema agria | dip
  it: Salsa alla panna acida | dip
  pt: Dip de creme azedo | dip

- source: fndds:12350220
  per100g: { protein: 2.15, fiber: 0.2, kcal: 346 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Onion dip | French onion dip
  de: Zwiebeldip
  fr: Dip à l'oignon | trempette à l'oignon
  es: Dip de cebolla
  it: Salsa cremosa alla cipolla
  pt: Patê de cebola | dip de cebola

- source: fndds:12350240
  per100g: { protein: 2.35, fiber: 0.3, kcal: 345 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Spinach dip
  de: Spinatdip
  fr: Dip aux épinards | trempette aux épinards
  es: Dip de espinacas
  it: Salsa cremosa agli spinaci
  pt: Patê de espinafre | dip de espinafre

- source: fndds:14620110
  per100g: { protein: 3.86, fiber: 0.9, kcal: 331 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Artichoke dip | spinach artichoke dip
  de: Artischockendip
  fr: Dip à l'artichaut | trempette aux artichauts
  es: Dip de alcachofa
  it: Salsa cremosa ai carciofi
  pt: Patê de alcachofra

- source: fndds:12350200
  per100g: { protein: 1.99, fiber: 0, kcal: 426 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Chipotle dip | chipotle sauce | chipotle mayo
  de: Chipotle-Dip | Chipotlesauce
  fr: Sauce chipotle
  es: Aderezo de chipotle | dip de chipotle | mayonesa de chipotle
  it: Salsa chipotle
  pt: Molho chipotle

- source: fndds:14620130
  per100g: { protein: 6.18, fiber: 0.2, kcal: 337 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 2 tbsp
  en: Seafood dip | crab dip | shrimp dip
  de: Meeresfrüchtedip
  fr: Dip aux fruits de mer
  es: Dip de marisco
  it: Salsa cremosa ai frutti di mare
  pt: Patê de frutos do mar | paté de marisco

- source: fndds:81302040
  per100g: { protein: 0.9, fiber: 0.4, kcal: 389 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Sandwich spread
  de: Sandwichcreme
  fr: Sauce pour sandwich
  es: Aderezo para sándwich
  it: Salsa per tramezzini
  pt: Molho para sanduíche

- source: ciqual:11221
  per100g: { protein: 42.4, fiber: 0, kcal: 187 }
  rank: 4
  readyToEat: false
  portions: { tsp: 6, tbsp: 18 }
  default: 1 tsp
  en: Yeast extract | Marmite | yeast spread
  de: Hefeextrakt | Marmite | Cenovis | Vitam-R
  fr: Extrait de levure | Marmite | Cenovis
  es: Extracto de levadura | Marmite
  it: Estratto di lievito | Marmite | Cenovis
  pt: Extrato de levedura | Marmite

# Pickles and olives

- source: fndds:75510010
  per100g: { protein: 1.03, fiber: 3.3, kcal: 145 }
  rank: 2
  readyToEat: false
  portions: { piece: 4, tbsp: 8.4, cup: 135 }
  default: 5 piece
  en: Green olives | olives
  de: Grüne Oliven | Oliven
  fr: Olives vertes | olives
  es: Aceitunas verdes | aceitunas | olivas
  it: Olive verdi | olive
  pt: Azeitonas verdes | azeitonas

- source: sr28:09193
  per100g: { protein: 0.84, fiber: 3.2, kcal: 115 }
  rank: 3
  readyToEat: false
  portions: { piece: 4.4, tbsp: 8.4, cup: 135 }
  default: 5 piece
  en: Black olives | ripe olives | Kalamata olives
  de: Schwarze Oliven | Kalamata-Oliven
  fr: Olives noires | olives de Kalamata
  es: Aceitunas negras | olivas negras
  it: Olive nere | olive taggiasche
  pt: Azeitonas pretas

- source: ciqual:13131
  per100g: { protein: 2.19, fiber: 11.6, kcal: 349 }
  rank: 4
  readyToEat: false
  portions: { piece: 3.2, tbsp: 8.4 }
  default: 5 piece
  en: Black olives, oil-cured | Greek-style olives | dry-cured olives
  de: Schwarze Oliven in Öl | Oliven griechischer Art
  fr: Olives noires à la grecque
  es: Aceitunas negras en aceite | aceitunas de Aragón
  it: Olive nere sott'olio | olive alla greca
  pt: Azeitonas pretas em azeite

- source: ciqual:13147
  per100g: { protein: 2.09, fiber: 3, kcal: 156 }
  rank: 4
  readyToEat: false
  portions: { piece: 4, tbsp: 8.4, cup: 135 }
  default: 5 piece
  en: Stuffed olives | pimento olives
  de: Gefüllte Oliven
  fr: Olives farcies
  es: Aceitunas rellenas | aceitunas rellenas de anchoa
  it: Olive farcite | olive ripiene
  pt: Azeitonas recheadas

- source: sr28:11937
  per100g: { protein: 0.5, fiber: 1, kcal: 12 }
  rank: 2
  readyToEat: false
  portions: { small: 35, medium: 65, large: 135, slice: 7 }
  default: 1 small
  en: Dill pickles | pickles | gherkins | pickled cucumber
  de: Gewürzgurken | Essiggurken | saure Gurken | Essiggurkerl | Salzgurken
  fr: Cornichons à l'aneth | gros cornichons | malossol
  es: Pepinillos al eneldo | pepinos encurtidos
  it: Cetrioli all'aneto | cetrioli in salamoia
  pt: Picles de pepino | picles | pickles | pepino em conserva

- source: ciqual:11004
  per100g: { protein: 1.06, fiber: 1.5, kcal: 16 }
  rank: 3
  readyToEat: false
  portions: { piece: 6, tbsp: 10 }
  default: 4 piece
  en: Cornichons | baby gherkins | mini pickles
  de: Cornichons
  fr: Cornichons | cornichons au vinaigre
  es: Pepinillos en vinagre | pepinillos
  it: Cetriolini sott'aceto | cetriolini
  pt: Pepininhos em conserva | cornichons

- source: sr28:11940
  per100g: { protein: 0.58, fiber: 1, kcal: 91 }
  rank: 4
  readyToEat: false
  portions: { small: 15, large: 35, slice: 7 }
  default: 1 small
  en: Sweet pickles | bread and butter pickles | sweet gherkins
  de: Süße Gurken | Honiggurken
  fr: Cornichons sucrés | cornichons aigres-doux
  es: Pepinillos agridulces | pepinillos dulces
  it: Cetriolini in agrodolce
  pt: Picles agridoces

- source: sr28:11945
  per100g: { protein: 0.37, fiber: 1.1, kcal: 130 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, sachet: 10 }
  default: 1 tbsp
  en: Pickle relish | relish | sweet relish
  de: Gurkenrelish | Relish
  fr: Relish de cornichons | relish
  es: Relish de pepinillos | relish
  it: Relish di cetrioli | relish
  pt: Relish de pepino | relish

- source: fndds:75501010
  per100g: { protein: 1.7, fiber: 1.5, kcal: 111 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Corn relish | sweetcorn relish
  de: Maisrelish
  fr: Relish de maïs
  es: Relish de maíz
  it: Relish di mais
  pt: Relish de milho

- source: uk:17-718
  per100g: { protein: 0.6, fiber: 1.2, kcal: 111 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5 }
  default: 1 tbsp
  en: Ploughman's pickle | Branston pickle | sandwich pickle
  de: Englisches Gemüserelish | Branston Pickle
  fr: Chutney de légumes anglais | Branston pickle
  es: Encurtido dulce inglés | Branston pickle
  it: Chutney di verdure inglese | Branston pickle
  pt: Chutney de legumes inglês | Branston pickle

- source: sr28:11983
  per100g: { protein: 1.5, fiber: 1.5, kcal: 121 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 15.3, tsp: 5.1 }
  default: 1 tbsp
  en: Piccalilli | chow-chow | mustard pickle
  de: Piccalilli | Senfgemüse
  fr: Piccalilli
  es: Piccalilli | encurtidos con mostaza
  it: Piccalilli | sottaceti alla senape
  pt: Piccalilli | picles com mostarda

- source: sr28:02054
  per100g: { protein: 2.36, fiber: 3.2, kcal: 23 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 8.6, tsp: 2.9 }
  default: 1 tbsp
  en: Capers
  de: Kapern
  fr: Câpres
  es: Alcaparras
  it: Capperi
  pt: Alcaparras

- source: uk:13-309
  per100g: { protein: 0.9, fiber: 1.6, kcal: 24 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 10 }
  default: 2 tbsp
  en: Pickled onions | cocktail onions | silverskin onions
  de: Silberzwiebeln | Perlzwiebeln | eingelegte Zwiebeln
  fr: Oignons au vinaigre | pickles d'oignon | oignons marinés
  es: Cebolletas en vinagre | cebollitas encurtidas | cebolla encurtida
  it: Cipolline sott'aceto
  pt: Cebolinhas em conserva | picles de cebola

- source: sr28:11632
  per100g: { protein: 0.92, fiber: 2.6, kcal: 27 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 8.5, piece: 22, cup: 104 }
  default: 2 tbsp
  en: Jalapeños, pickled | pickled chilies | pickled hot peppers
  de: Jalapeños, eingelegt | eingelegte Peperoni | Pfefferoni
  fr: Piments jalapeños marinés
  es: Jalapeños en escabeche | chiles en vinagre | guindillas en vinagre
  it: Jalapeños sott'aceto | peperoncini sott'aceto
  pt: Jalapeños em conserva | pimenta em conserva

- source: fndds:75511020
  per100g: { protein: 0.67, fiber: 0.9, kcal: 43 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 9.4, piece: 30, cup: 150 }
  default: 3 tbsp
  en: Sweet peppers, pickled
  de: Paprika, eingelegt | Tomatenpaprika
  fr: Poivrons au vinaigre
  es: Pimientos en vinagre | morrones en vinagre
  it: Peperoni sott'aceto | peperoni in agrodolce
  pt: Pimentão em conserva | pimentos em conserva

- source: fndds:75515100
  per100g: { protein: 0.94, fiber: 1.6, kcal: 46 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 10, cup: 160 }
  default: 3 tbsp
  en: Mixed pickled vegetables | giardiniera | mixed pickles
  de: Mixed Pickles | Essiggemüse | eingelegtes Gemüse
  fr: Pickles de légumes | légumes au vinaigre | pickles
  es: Encurtidos | verduras en escabeche | variantes
  it: Giardiniera | sottaceti
  pt: Picles de legumes | legumes em vinagre

- source: fndds:75500210
  per100g: { protein: 0.8, fiber: 0.8, kcal: 65 }
  rank: 4
  readyToEat: false
  portions: { slice: 10, piece: 25, cup: 170 }
  default: 4 slice
  en: Beets, pickled | pickled beetroot
  de: Rote Bete, eingelegt | eingelegte Randen | eingelegte Rote Rüben
  fr: Betteraves marinées
  es: Remolacha encurtida | betabel en vinagre
  it: Barbabietole sott'aceto
  pt: Beterraba em conserva

- source: fndds:75502510
  per100g: { protein: 1.03, fiber: 1.7, kcal: 49 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 9.4, cup: 150 }
  default: 3 tbsp
  en: Red cabbage, pickled
  de: Rotkohl, sauer eingelegt
  fr: Chou rouge mariné
  es: Lombarda encurtida | col morada encurtida
  it: Cavolo rosso sott'aceto
  pt: Repolho-roxo em conserva | couve-roxa em conserva

- source: fndds:75502520
  per100g: { protein: 1.1, fiber: 1.6, kcal: 15 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 9.4, cup: 150 }
  default: 3 tbsp
  en: Kimchi | kimchee
  de: Kimchi
  fr: Kimchi
  es: Kimchi
  it: Kimchi
  pt: Kimchi

- source: sr28:31033
  per100g: { protein: 0.33, fiber: 2.6, kcal: 20 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 12.5, tsp: 4.2 }
  default: 1 tbsp
  en: Pickled ginger | sushi ginger | gari
  de: Ingwer, eingelegt | Sushi-Ingwer | Gari
  fr: Gingembre mariné | gari
  es: Jengibre encurtido | gari
  it: Zenzero marinato | gari
  pt: Gengibre em conserva | gari

- source: sr28:43146
  per100g: { protein: 0.9, fiber: 2.5, kcal: 49 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 8.5, cup: 136 }
  default: 3 tbsp
  en: Eggplant, pickled | pickled aubergine
  de: Auberginen, eingelegt
  fr: Aubergines au vinaigre
  es: Berenjenas encurtidas | berenjenas de Almagro
  it: Melanzane sott'aceto
  pt: Berinjela em conserva

# Sweet spreads, syrups and dessert sauces

- source: sr28:19296
  per100g: { protein: 0.3, fiber: 0.2, kcal: 304 }
  rank: 1
  readyToEat: false
  portions: { tbsp: 21, tsp: 7, sachet: 14 }
  default: 1 tbsp
  en: Honey | runny honey
  de: Honig | Bienenhonig | Blütenhonig
  fr: Miel
  es: Miel | miel de abeja
  it: Miele
  pt: Mel | mel de abelha

- source: ciqual:31006
  per100g: { protein: 0.33, fiber: 1.29, kcal: 244 }
  rank: 1
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7, sachet: 14 }
  default: 1 tbsp
  en: Jam | preserves | fruit spread | mixed berry jam
  de: Marmelade | Konfitüre | Fruchtaufstrich | Konfi | Waldfruchtmarmelade
  fr: Confiture | confiture de fruits rouges
  es: Mermelada | confitura | mermelada de frutos rojos
  it: Marmellata | confettura | marmellata ai frutti di bosco
  pt: Geleia de fruta | geleia | doce de fruta | compota | geleia de frutas vermelhas

- source: ciqual:31024
  per100g: { protein: 0.25, fiber: 0.7, kcal: 248 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Strawberry jam | strawberry preserves | strawberry jelly
  de: Erdbeermarmelade | Erdbeerkonfitüre
  fr: Confiture de fraises
  es: Mermelada de fresa | mermelada de frutilla
  it: Marmellata di fragole | confettura di fragole
  pt: Geleia de morango | doce de morango | compota de morango

- source: ciqual:31037
  per100g: { protein: 0.25, fiber: 1.1, kcal: 246 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Apricot jam | apricot preserves
  de: Aprikosenmarmelade | Marillenmarmelade | Aprikosenkonfitüre
  fr: Confiture d'abricots
  es: Mermelada de albaricoque | mermelada de chabacano | mermelada de damasco
  it: Marmellata di albicocche | confettura di albicocche
  pt: Geleia de damasco | doce de alperce

- source: ciqual:31062
  per100g: { protein: 0.56, fiber: 2.69, kcal: 232 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Raspberry jam | raspberry preserves
  de: Himbeermarmelade | Himbeerkonfitüre
  fr: Confiture de framboises
  es: Mermelada de frambuesa
  it: Marmellata di lamponi | confettura di lamponi
  pt: Geleia de framboesa | doce de framboesa

- source: ciqual:31038
  per100g: { protein: 0.48, fiber: 1.1, kcal: 238 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Cherry jam
  de: Kirschmarmelade | Kirschkonfitüre
  fr: Confiture de cerises
  es: Mermelada de cereza
  it: Marmellata di ciliegie | confettura di ciliegie
  pt: Geleia de cereja | doce de cereja

- source: ciqual:31068
  per100g: { protein: 0.25, fiber: 2.1, kcal: 245 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Blueberry jam
  de: Heidelbeermarmelade | Blaubeermarmelade
  fr: Confiture de myrtilles | confiture de bleuets
  es: Mermelada de arándanos
  it: Marmellata di mirtilli | confettura di mirtilli
  pt: Geleia de mirtilo | doce de mirtilo

- source: ciqual:30990
  per100g: { protein: 0.44, fiber: 1.3, kcal: 245 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Blackberry jam | bramble jam
  de: Brombeermarmelade | Brombeerkonfitüre
  fr: Confiture de mûres
  es: Mermelada de mora | mermelada de zarzamora
  it: Marmellata di more | confettura di more
  pt: Geleia de amora | doce de amora

- source: ciqual:30994
  per100g: { protein: 0.63, fiber: 1.31, kcal: 243 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Fig jam
  de: Feigenmarmelade | Feigenkonfitüre
  fr: Confiture de figues
  es: Mermelada de higo
  it: Marmellata di fichi | confettura di fichi
  pt: Geleia de figo | doce de figo

- source: ciqual:30993
  per100g: { protein: 0.27, fiber: 1.16, kcal: 242 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Peach jam
  de: Pfirsichmarmelade
  fr: Confiture de pêches
  es: Mermelada de melocotón | mermelada de durazno
  it: Marmellata di pesche | confettura di pesche
  pt: Geleia de pêssego | doce de pêssego

- source: ciqual:31053
  per100g: { protein: 0.28, fiber: 1.27, kcal: 240 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Plum jam
  de: Pflaumenmarmelade | Zwetschgenkonfitüre | Pflaumenmus | Powidl
  fr: Confiture de prunes | confiture de mirabelles
  es: Mermelada de ciruela
  it: Marmellata di prugne | confettura di prugne
  pt: Geleia de ameixa | doce de ameixa

- source: fineli:31457
  per100g: { protein: 0.2, fiber: 1, kcal: 137 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 17, tsp: 5.7 }
  default: 1 tbsp
  en: Lingonberry jam
  de: Preiselbeeren aus dem Glas | Preiselbeermarmelade | Preiselbeerkompott
  fr: Confiture d'airelles
  es: Mermelada de arándano rojo
  it: Marmellata di mirtilli rossi
  pt: Geleia de arando-vermelho

- source: ciqual:30887
  per100g: { protein: 0.75, fiber: 1.8, kcal: 162 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Jam, reduced sugar | low sugar jam | light jam
  de: Marmelade, zuckerreduziert | Konfitüre light
  fr: Confiture allégée
  es: Mermelada baja en azúcar | mermelada light
  it: Marmellata con meno zuccheri | marmellata light
  pt: Geleia com menos açúcar | geleia light

- source: fndds:91405000
  per100g: { protein: 0.55, fiber: 2.2, kcal: 121 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Jam, sugar-free | sugar-free jelly
  de: Marmelade ohne Zucker | zuckerfreie Konfitüre
  fr: Confiture sans sucres ajoutés
  es: Mermelada sin azúcar
  it: Marmellata senza zucchero
  pt: Geleia sem açúcar | geleia diet

- source: fndds:91401000
  per100g: { protein: 0.15, fiber: 1, kcal: 266 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7, sachet: 14 }
  default: 1 tbsp
  en: Fruit jelly spread | jelly | grape jelly | redcurrant jelly
  de: Fruchtgelee | Gelee | Johannisbeergelee | Quittengelee
  fr: Gelée de fruits | gelée | gelée de groseille
  es: Jalea | jalea de uva
  it: Gelatina di frutta da spalmare
  pt: Geleia sem pedaços | geleia de uva

- source: sr28:19303
  per100g: { protein: 0.3, fiber: 0.7, kcal: 246 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7, sachet: 14 }
  default: 1 tbsp
  en: Orange marmalade | marmalade
  de: Orangenmarmelade | Bitterorangenmarmelade
  fr: Marmelade d'oranges | marmelade | confiture d'oranges
  es: Mermelada de naranja
  it: Marmellata di arance
  pt: Geleia de laranja | doce de laranja

- source: sr28:19294
  per100g: { protein: 0.39, fiber: 1.5, kcal: 173 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 17, tsp: 5.7 }
  default: 1 tbsp
  en: Apple butter
  de: Apfelaufstrich | Apfelbutter
  fr: Beurre de pomme
  es: Mantequilla de manzana
  it: Burro di mele
  pt: Doce cremoso de maçã

- source: uk:17-806
  per100g: { protein: 4.2, fiber: 0, kcal: 350 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Lemon curd
  de: Lemon Curd | Zitronenaufstrich
  fr: Lemon curd | crème de citron
  es: Crema de limón | lemon curd
  it: Lemon curd
  pt: Creme de limão | lemon curd

- source: fndds:91407100
  per100g: { protein: 0.1, fiber: 1.1, kcal: 292 }
  rank: 3
  readyToEat: false
  portions: { piece: 32, tbsp: 20, tsp: 6.7 }
  default: 1 piece
  en: Guava paste | goiabada
  de: Guavenpaste | Goiabada
  fr: Pâte de goyave
  es: Dulce de guayaba | ate de guayaba | pasta de guayaba
  it: Pasta di guava
  pt: Goiabada | doce de goiaba

- source: ciqual:31032
  per100g: { protein: 5.02, fiber: 3.23, kcal: 549 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Chocolate hazelnut spread | Nutella | chocolate spread
  de: Nuss-Nougat-Creme | Nutella | Schokocreme | Schokoaufstrich
  fr: Pâte à tartiner chocolat-noisette | Nutella | pâte à tartiner
  es: Crema de cacao y avellanas | Nutella | Nocilla | crema de cacao
  it: Crema di nocciole e cacao | Nutella | crema spalmabile | crema gianduia
  pt: Creme de avelã com cacau | Nutella | creme de chocolate para barrar

- source: sr28:01225
  per100g: { protein: 6.84, fiber: 0, kcal: 315 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 19, tsp: 6.3 }
  default: 1 tbsp
  en: Dulce de leche | milk caramel
  de: Dulce de Leche | Milchkaramell
  fr: Confiture de lait | dulce de leche
  es: Dulce de leche | cajeta | manjar | arequipe
  it: Dulce de leche
  pt: Doce de leite

- source: ciqual:15013
  per100g: { protein: 0.95, fiber: 2.28, kcal: 278 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Chestnut spread | sweet chestnut cream
  de: Maronencreme | Kastaniencreme | Maronicreme
  fr: Crème de marrons | confiture de châtaignes
  es: Crema de castañas
  it: Crema di marroni | marmellata di castagne
  pt: Creme de castanha-portuguesa | doce de castanha

- source: fndds:91407150
  per100g: { protein: 6.22, fiber: 5.3, kcal: 226 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Sweet bean paste | red bean paste | anko
  de: Süße Bohnenpaste | Anko
  fr: Pâte de haricots rouges sucrée | anko
  es: Pasta dulce de judías | anko
  it: Pasta dolce di fagioli | anko
  pt: Doce de feijão | anko

- source: sr28:19353
  per100g: { protein: 0.04, fiber: 0, kcal: 260 }
  rank: 2
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Maple syrup
  de: Ahornsirup
  fr: Sirop d'érable
  es: Sirope de arce | jarabe de arce | miel de maple
  it: Sciroppo d'acero
  pt: Xarope de bordo | xarope de ácer | maple syrup

- source: fndds:91300100
  per100g: { protein: 0, fiber: 0, kcal: 265 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 2 tbsp
  en: Pancake syrup | syrup | table syrup
  de: Pancake-Sirup
  fr: Sirop pour pancakes | sirop de table
  es: Sirope para tortitas | jarabe para hot cakes
  it: Sciroppo per pancake
  pt: Calda para panqueca

- source: sr28:19912
  per100g: { protein: 0.09, fiber: 0.2, kcal: 310 }
  rank: 3
  readyToEat: false
  portions: { tsp: 6.9, tbsp: 20.7 }
  default: 1 tsp
  en: Agave syrup | agave | agave nectar
  de: Agavendicksaft | Agavensirup
  fr: Sirop d'agave
  es: Sirope de agave | miel de agave | jarabe de agave
  it: Sciroppo d'agave
  pt: Xarope de agave | calda de agave

- source: uk:17-065
  per100g: { protein: 0.3, fiber: 0, kcal: 298 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Golden syrup | light treacle
  de: Heller Zuckersirup | Golden Syrup
  fr: Sirop doré | golden syrup
  es: Sirope dorado | golden syrup
  it: Sciroppo dorato | golden syrup
  pt: Xarope dourado | golden syrup

- source: sr28:19304
  per100g: { protein: 0, fiber: 0, kcal: 290 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Molasses | treacle | black treacle
  de: Melasse | Zuckerrohrmelasse
  fr: Mélasse
  es: Melaza | miel de caña
  it: Melassa
  pt: Melaço | melado | mel de cana

- source: sr28:19350
  per100g: { protein: 0, fiber: 0, kcal: 283 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 22, tsp: 7.3 }
  default: 1 tbsp
  en: Corn syrup
  de: Maissirup
  fr: Sirop de maïs
  es: Jarabe de maíz | miel Karo
  it: Sciroppo di mais
  pt: Xarope de milho | glucose de milho | Karo

- source: swiss:13956
  per100g: { protein: 3.1, fiber: 0, kcal: 351 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Pear syrup
  de: Birnendicksaft | Birnel | Birnenhonig
  fr: Concentré de poire | Birnel | vin cuit
  es: Sirope de pera
  it: Succo concentrato di pere
  pt: Xarope de pera

- source: sr28:14181
  per100g: { protein: 2.1, fiber: 2.6, kcal: 279 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Chocolate syrup
  de: Schokoladensirup
  fr: Sirop au chocolat
  es: Sirope de chocolate | jarabe de chocolate
  it: Sciroppo al cioccolato
  pt: Xarope de chocolate

- source: ciqual:11300
  per100g: { protein: 2.16, fiber: 1.8, kcal: 308 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 19, tsp: 6.3 }
  default: 2 tbsp
  en: Chocolate sauce | hot fudge | chocolate topping
  de: Schokoladensauce | Schokosoße | Schokosauce
  fr: Sauce au chocolat | nappage au chocolat
  es: Salsa de chocolate
  it: Salsa al cioccolato | topping al cioccolato
  pt: Calda de chocolate | cobertura de chocolate

- source: ciqual:39700
  per100g: { protein: 3.44, fiber: 1, kcal: 97.3 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 15, tsp: 5, cup: 240 }
  default: 4 tbsp
  en: Vanilla sauce | crème anglaise
  de: Vanillesauce | Vanillesoße
  fr: Crème anglaise | sauce vanille
  es: Crema inglesa | salsa de vainilla
  it: Crema inglese | salsa alla vaniglia
  pt: Creme inglês | molho de baunilha

- source: fndds:91304010
  per100g: { protein: 1.21, fiber: 0, kcal: 216 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 20, tsp: 6.7 }
  default: 1 tbsp
  en: Caramel sauce | butterscotch sauce | toffee sauce
  de: Karamellsauce | Karamellsoße
  fr: Sauce caramel | coulis de caramel
  es: Salsa de caramelo | sirope de caramelo
  it: Salsa al caramello | salsa mou
  pt: Calda de caramelo | molho de caramelo

- source: sr28:19137
  per100g: { protein: 0.2, fiber: 0.7, kcal: 254 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 21, tsp: 7 }
  default: 1 tbsp
  en: Strawberry sauce | strawberry topping
  de: Erdbeersauce | Erdbeersoße
  fr: Nappage à la fraise | sauce à la fraise
  es: Sirope de fresa | salsa de frutilla
  it: Salsa alla fragola | topping alla fragola
  pt: Calda de morango | cobertura de morango

- source: sr28:19365
  per100g: { protein: 0.8, fiber: 0.1, kcal: 322 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 6, tsp: 2 }
  default: 2 tbsp
  en: Marshmallow creme | marshmallow fluff
  de: Marshmallowcreme | Fluff
  fr: Crème de guimauve | Fluff
  es: Crema de malvavisco
  it: Crema di marshmallow
  pt: Creme de marshmallow
