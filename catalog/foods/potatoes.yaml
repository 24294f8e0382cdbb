# Potatoes
- source: sr28:11367
  per100g: { protein: 1.71, fiber: 1.8, kcal: 86 }
  rank: 1
  readyToEat: true
  portions: { medium: 167, small: 125, large: 300, cup: 156 }
  default: 2 small
  en: Potatoes, boiled | potatoes | potato | cooked potatoes | steamed potatoes | spuds
  de: Kartoffeln, gekocht | Kartoffeln | Salzkartoffeln | Erdäpfel | Härdöpfel
  fr: Pommes de terre, cuites à l'eau | pommes de terre | patates | pommes de terre vapeur | patates bouillies | pdt
  es: Patatas, cocidas | patatas | papas | papas cocidas | papas hervidas | patatas hervidas
  it: Patate, lesse | patate | patata | patate bollite | patate al vapore
  pt: Batatas, cozidas | batatas | batata-inglesa

- source: sr28:11365
  per100g: { protein: 1.87, fiber: 1.8, kcal: 87 }
  rank: 3
  readyToEat: true
  portions: { piece: 136, cup: 156 }
  default: 2 piece
  en: Potatoes, boiled in skin, then peeled
  de: Pellkartoffeln | Gschwellti | Kartoffeln in der Schale gekocht
  fr: Pommes de terre en robe des champs
  es: Patatas, cocidas con piel y peladas | papas cocidas con cáscara
  it: Patate, lessate con la buccia e pelate
  pt: Batatas, cozidas com casca e descascadas

- source: swiss:14259
  per100g: { protein: 1.8, fiber: 1.8, kcal: 66 }
  rank: 3
  readyToEat: true
  portions: { piece: 60, cup: 160 }
  default: 3 piece
  en: New potatoes, boiled with skin | new potatoes | baby potatoes
  de: Frühkartoffeln mit Schale, gekocht | Frühkartoffeln | Drillinge | Heurige | neue Kartoffeln
  fr: Pommes de terre nouvelles, cuites | pommes de terre grenaille | patates grelots
  es: Patatas nuevas, cocidas con piel | papas cambray | papines | patatas baby
  it: Patate novelle, lesse | patate novelle
  pt: Batatas novas, cozidas com casca | batata bolinha | batatinhas

- source: sr28:11674
  per100g: { protein: 2.5, fiber: 2.2, kcal: 93 }
  rank: 2
  readyToEat: true
  portions: { medium: 173, small: 138, large: 299 }
  default: 1 medium
  en: Baked potato, with skin | baked potato | jacket potato
  de: Ofenkartoffel | Backkartoffel | Folienkartoffel | Ofenerdapfel
  fr: Pomme de terre au four | patate au four
  es: Patata asada, con piel | patata asada | papa asada | papa al horno
  it: Patata al cartoccio | patata al forno con buccia
  pt: Batata assada, com casca | batata a murro

- source: uk:13-534
  per100g: { protein: 2.6, fiber: 2.7, kcal: 161 }
  rank: 2
  readyToEat: true
  portions: { serving: 200, piece: 50, cup: 160 }
  default: 1 serving
  en: Roast potatoes | roasted potatoes | roasties
  de: Röstkartoffeln aus dem Ofen | Rosmarinkartoffeln | Blechkartoffeln
  fr: Pommes de terre rôties | patates rôties
  es: Patatas al horno, con aceite | patatas al horno | patatas panaderas | papas rostizadas
  it: Patate al forno | patate arrosto
  pt: Batatas assadas no forno | batatas assadas | batata ao forno

- source: ciqual:4015
  per100g: { protein: 2.5, fiber: 2.6, kcal: 137 }
  rank: 2
  readyToEat: true
  portions: { serving: 200, cup: 200 }
  default: 1 serving
  en: Pan-fried potatoes | fried potatoes | home fries | sautéed potatoes | breakfast potatoes
  de: Bratkartoffeln | Braterdäpfel | geröstete Erdäpfel
  fr: Pommes de terre sautées | pommes de terre rissolées | patates sautées
  es: Patatas salteadas | papas salteadas | patatas a lo pobre | papas doradas
  it: Patate in padella | patate saltate
  pt: Batatas salteadas | batata sauté | batata corada

- source: sr28:11352
  per100g: { protein: 2.05, fiber: 2.1, kcal: 77 }
  rank: 4
  readyToEat: false
  portions: { medium: 213, small: 170, large: 369, cup: 150 }
  default: 1 medium
  en: Potatoes, raw
  de: Kartoffeln, roh | Erdäpfel roh
  fr: Pommes de terre, crues | patates crues
  es: Patatas, crudas | papas crudas
  it: Patate, crude
  pt: Batatas, cruas

- source: sr28:11934
  per100g: { protein: 1.86, fiber: 1.5, kcal: 113 }
  rank: 1
  readyToEat: true
  portions: { serving: 210, cup: 210, tbsp: 13 }
  default: 1 serving
  en: Mashed potatoes | mash | potato puree
  de: Kartoffelpüree | Kartoffelbrei | Kartoffelstock | Erdäpfelpüree | Kartoffelstampf | Püree
  fr: Purée de pommes de terre | purée | patates pilées | écrasé de pommes de terre
  es: Puré de patatas | puré | puré de papas
  it: Purè di patate | purè | purea di patate
  pt: Purê de batata | purê

- source: ciqual:4017
  per100g: { protein: 1.92, fiber: 1.47, kcal: 107 }
  rank: 3
  readyToEat: true
  portions: { cup: 210, tbsp: 13 }
  default: 1 cup
  en: Instant mashed potatoes, prepared | instant mash | Smash
  de: Kartoffelpüree aus Flocken, zubereitet | Fertigpüree | Stocki
  fr: Purée en flocons, préparée | purée Mousline | purée instantanée
  es: Puré de patatas instantáneo, preparado | puré de papas instantáneo
  it: Purè istantaneo, preparato | purè in busta
  pt: Purê de batata instantâneo, pronto

- source: ciqual:25056
  per100g: { protein: 3.38, fiber: 1.5, kcal: 113 }
  rank: 3
  readyToEat: true
  portions: { cup: 245, serving: 200 }
  default: 1 serving
  en: Potato gratin | scalloped potatoes | dauphinoise potatoes | potatoes au gratin
  de: Kartoffelgratin | Kartoffelauflauf | Erdäpfelgratin
  fr: Gratin dauphinois | gratin de pommes de terre
  es: Patatas gratinadas | papas gratinadas | papas a la crema
  it: Patate gratinate | gratin di patate
  pt: Batata gratinada | gratinado de batata

# Fries and other fried potatoes
- source: fndds:71401031
  per100g: { protein: 3.49, fiber: 3.9, kcal: 289 }
  rank: 1
  readyToEat: true
  portions: { serving: 145, cup: 60, piece: 5 }
  default: 1 serving
  en: French fries | fries | frites
  de: Pommes frites | Pommes | Fritten
  fr: Frites | pommes frites | patates frites
  es: Patatas fritas | papas fritas | papas a la francesa
  it: Patatine fritte | patate fritte
  pt: Batata frita | fritas | batata palito

- source: sr28:21138
  per100g: { protein: 3.43, fiber: 3.8, kcal: 312 }
  rank: 3
  readyToEat: true
  portions: { medium: 117, small: 71, large: 154 }
  default: 1 medium
  en: French fries, fast food | McDonald's fries | skinny fries
  de: Pommes frites, Fast Food | McDonald's Pommes
  fr: Frites de fast-food | frites McDo
  es: Patatas fritas de comida rápida | papas de McDonald's
  it: Patatine fritte da fast food | patatine McDonald's
  pt: Batata frita de fast-food | batata do McDonald's

- source: uk:13-487
  per100g: { protein: 3.2, fiber: 3.5, kcal: 189 }
  rank: 2
  readyToEat: true
  portions: { serving: 150, cup: 60, piece: 5 }
  default: 1 serving
  en: Oven fries, baked | oven chips | air fryer fries | frozen fries
  de: Backofen-Pommes | Ofenpommes | Airfryer-Pommes
  fr: Frites au four | frites surgelées | frites airfryer
  es: Patatas fritas congeladas, al horno | papas en freidora de aire
  it: Patatine surgelate, al forno | patatine in friggitrice ad aria
  pt: Batata palito congelada, assada | batata frita na airfryer | batata frita de forno

- source: uk:13-485
  per100g: { protein: 3.5, fiber: 3.2, kcal: 214 }
  rank: 3
  readyToEat: true
  portions: { serving: 210, piece: 10 }
  default: 1 serving
  en: Thick-cut fries | chip shop chips | chunky chips | steak fries
  de: Dicke Pommes | Steakhouse-Pommes
  fr: Frites épaisses | grosses frites | frites belges
  es: Patatas fritas gruesas | papas fritas gruesas
  it: Patate fritte a taglio grosso
  pt: Batata frita grossa

- source: uk:13-483
  per100g: { protein: 2.8, fiber: 4.3, kcal: 176 }
  rank: 3
  readyToEat: true
  portions: { serving: 150, wedge: 20 }
  default: 1 serving
  en: Potato wedges | wedges | jojos
  de: Kartoffelspalten | Wedges | Kartoffelecken | Country Potatoes
  fr: Quartiers de pommes de terre | potatoes
  es: Patatas gajo | papas gajo | patatas deluxe | papas rústicas
  it: Patate a spicchi | spicchi di patate
  pt: Batata rústica | batatas em gomos

- source: sr28:21026
  per100g: { protein: 2.58, fiber: 2.7, kcal: 272 }
  rank: 3
  readyToEat: true
  portions: { patty: 53, piece: 5.5 }
  default: 1 patty
  en: Hash brown patty | hash browns
  de: Rösti-Ecken | Hash Browns | Röstitaler
  fr: Galette de pommes de terre frite | hash browns
  es: Hash browns | papas hash brown
  it: Hash brown | triangoli di rösti
  pt: Hash brown | batata hash brown

- source: ciqual:4039
  per100g: { protein: 2.38, fiber: 3.3, kcal: 182 }
  rank: 3
  readyToEat: true
  portions: { serving: 200, cup: 156 }
  default: 1 serving
  en: Rösti | shredded hash browns | roesti
  de: Rösti | Kartoffelrösti
  fr: Röstis | paillasson de pommes de terre
  es: Rösti de patata | papa rösti
  it: Rösti di patate | rösti
  pt: Batata rösti | batata suíça

- source: fndds:71701000
  per100g: { protein: 4.47, fiber: 2.2, kcal: 196 }
  rank: 3
  readyToEat: true
  portions: { medium: 70, small: 25, large: 130 }
  default: 2 medium
  en: Potato pancakes | latkes
  de: Kartoffelpuffer | Reibekuchen | Reiberdatschi | Erdäpfelpuffer
  fr: Galettes de pommes de terre | râpées | criques
  es: Tortitas de patata | tortitas de papa
  it: Frittelle di patate
  pt: Panquecas de batata

- source: fndds:71505040
  per100g: { protein: 2.03, fiber: 2.4, kcal: 187 }
  rank: 3
  readyToEat: true
  portions: { piece: 8, cup: 130 }
  default: 10 piece
  en: Potato tots, baked | Tater Tots | tots | potato puffs
  de: Mini-Rösti, gebacken | Tater Tots | Röstibällchen
  fr: Bouchées de pommes de terre | Tater Tots
  es: Bocaditos de patata | Tater Tots | bolitas de papa
  it: Bocconcini di patate | Tater Tots
  pt: Bolinhas de batata | Tater Tots

- source: fineli:28951
  per100g: { protein: 4.3, fiber: 1.5, kcal: 190 }
  rank: 3
  readyToEat: true
  portions: { piece: 25, serving: 150 }
  default: 5 piece
  en: Potato croquettes
  de: Kroketten | Kartoffelkroketten | Erdäpfelkroketten
  fr: Croquettes de pommes de terre
  es: Croquetas de patata | croquetas de papa
  it: Crocchette di patate | crocchè
  pt: Croquetes de batata

- source: ciqual:4021
  per100g: { protein: 4.5, fiber: 2, kcal: 302 }
  rank: 4
  readyToEat: true
  portions: { serving: 120, piece: 17 }
  default: 1 serving
  en: Dauphine potatoes
  de: Dauphinekartoffeln | Kartoffelkrapfen
  fr: Pommes dauphines
  es: Patatas delfina
  it: Patate delfina | bignè di patate
  pt: Batatas dauphine

- source: ciqual:4034
  per100g: { protein: 3.44, fiber: 4.8, kcal: 218 }
  rank: 4
  readyToEat: true
  portions: { serving: 120, piece: 17 }
  default: 1 serving
  en: Duchess potatoes
  de: Herzoginkartoffeln
  fr: Pommes duchesse | pommes noisettes
  es: Patatas duquesa | papas duquesa
  it: Patate duchessa
  pt: Batatas duquesa

# Sweet potatoes and other starchy staples
- source: sr28:11508
  per100g: { protein: 2.01, fiber: 3.3, kcal: 90 }
  rank: 1
  readyToEat: true
  portions: { medium: 114, small: 60, large: 180, cup: 200 }
  default: 1 medium
  en: Sweet potato, baked | sweet potato | roasted sweet potato | kumara
  de: Süßkartoffel, gebacken | Süßkartoffel | Batate
  fr: Patate douce, au four | patate douce
  es: Boniato, asado | boniato | batata | camote | papa dulce
  it: Patata dolce, al forno | patata dolce | patate dolci | patata americana | batata
  pt: Batata-doce, assada | batata-doce

- source: sr28:11510
  per100g: { protein: 1.37, fiber: 2.5, kcal: 76 }
  rank: 2
  readyToEat: true
  portions: { medium: 151, cup: 328 }
  default: 1 medium
  en: Sweet potato, boiled | mashed sweet potato
  de: Süßkartoffel, gekocht | Süßkartoffelpüree
  fr: Patate douce, cuite à l'eau | purée de patate douce
  es: Boniato, cocido | camote cocido | batata hervida | puré de camote
  it: Patata dolce, lessa | patata americana bollita
  pt: Batata-doce, cozida | purê de batata-doce

- source: sr28:11507
  per100g: { protein: 1.57, fiber: 3, kcal: 86 }
  rank: 4
  readyToEat: false
  portions: { medium: 130, cup: 133 }
  default: 1 medium
  en: Sweet potato, raw
  de: Süßkartoffel, roh
  fr: Patate douce, crue
  es: Boniato, crudo | camote crudo | batata cruda
  it: Patata dolce, cruda
  pt: Batata-doce, crua

- source: fndds:73410200
  per100g: { protein: 2.27, fiber: 6, kcal: 192 }
  rank: 3
  readyToEat: true
  portions: { serving: 90, cup: 60, piece: 5 }
  default: 1 serving
  en: Sweet potato fries
  de: Süßkartoffelpommes
  fr: Frites de patate douce
  es: Boniato frito | camote frito | batatas fritas
  it: Patate dolci fritte
  pt: Batata-doce frita

- source: fndds:71930120
  per100g: { protein: 1.42, fiber: 1.9, kcal: 191 }
  rank: 2
  readyToEat: true
  portions: { cup: 160, serving: 100 }
  default: 1 cup
  en: Cassava, cooked | cassava | yuca | manioc
  de: Maniok, gekocht | Maniok | Yuca | Kassave
  fr: Manioc, cuit | manioc
  es: Yuca, cocida | yuca | mandioca
  it: Manioca, cotta | manioca | cassava
  pt: Mandioca, cozida | mandioca | aipim | macaxeira

- source: fndds:71930190
  per100g: { protein: 1.24, fiber: 1.6, kcal: 269 }
  rank: 4
  readyToEat: true
  portions: { cup: 140, serving: 70 }
  default: 1 cup
  en: Cassava, fried | yuca fries
  de: Maniok, frittiert | Maniok-Pommes
  fr: Manioc, frit | frites de manioc
  es: Yuca, frita | mandioca frita
  it: Manioca, fritta
  pt: Mandioca, frita | aipim frito | macaxeira frita

- source: sr28:11602
  per100g: { protein: 1.49, fiber: 3.9, kcal: 116 }
  rank: 4
  readyToEat: true
  portions: { cup: 136 }
  default: 1 cup
  en: Yam, cooked | yam
  de: Yamswurzel, gekocht | Yams
  fr: Igname, cuite | igname
  es: Ñame, cocido | ñame
  it: Igname, cotto | igname
  pt: Inhame, cozido | inhame | cará

- source: sr28:11519
  per100g: { protein: 0.52, fiber: 5.1, kcal: 142 }
  rank: 5
  readyToEat: true
  portions: { cup: 132 }
  default: 1 cup
  en: Taro, cooked | taro | dasheen | eddo
  de: Taro, gekocht | Taro
  fr: Taro, cuit | taro | dachine
  es: Taro, cocido | taro | malanga
  it: Taro, cotto | taro
  pt: Taro, cozido | taro | inhame-dos-açores

- source: sr28:09278
  per100g: { protein: 0.79, fiber: 2.3, kcal: 116 }
  rank: 3
  readyToEat: true
  portions: { cup: 154 }
  default: 1 cup
  en: Plantain, cooked | plantain | boiled plantain
  de: Kochbanane, gekocht | Kochbanane
  fr: Banane plantain, cuite | banane plantain | plantain
  es: Plátano macho, cocido | plátano macho | plátano verde
  it: Platano, cotto | platano
  pt: Banana-da-terra, cozida | banana-da-terra | banana-pão

- source: sr28:09447
  per100g: { protein: 1.42, fiber: 3.2, kcal: 236 }
  rank: 3
  readyToEat: true
  portions: { cup: 169 }
  default: 0.5 cup
  en: Sweet plantain, fried | fried plantain | maduros
  de: Reife Kochbanane, frittiert | gebratene Kochbanane
  fr: Banane plantain mûre, frite | alloco
  es: Plátano maduro frito | plátano frito | maduros | tajadas
  it: Platano maturo, fritto
  pt: Banana-da-terra, frita | banana frita

- source: sr28:09446
  per100g: { protein: 1.5, fiber: 3.5, kcal: 309 }
  rank: 4
  readyToEat: true
  portions: { cup: 118 }
  default: 1 cup
  en: Green plantain, fried | tostones
  de: Grüne Kochbanane, frittiert | Tostones
  fr: Banane plantain verte, frite | bananes pesées
  es: Tostones | patacones | plátano verde frito
  it: Platano verde, fritto | tostones
  pt: Banana-da-terra verde, frita | patacones
