- source: sr28:01129
  per100g: { protein: 12.58, fiber: 0, kcal: 155 }
  rank: 1
  readyToEat: true
  portions: { large: 50, medium: 44, small: 38 }
  default: 1 large
  en: Egg, boiled | egg | hard-boiled egg | chicken egg | whole egg
  de: Ei, gekocht | Ei | Eier | hartgekochtes Ei | gekochte Eier | Hühnerei
  fr: Œuf dur | œuf | œuf cuit | œuf de poule
  es: Huevo cocido | huevo | huevo duro | huevo hervido | huevo de gallina | blanquillo
  it: Uovo sodo | uovo | uova | uova sode | uovo di gallina | uovo bollito
  pt: Ovo cozido | ovo | ovo de galinha | ovo inteiro

- source: ciqual:22014
  per100g: { protein: 12.2, fiber: 0, kcal: 142 }
  rank: 2
  readyToEat: true
  portions: { large: 50, medium: 44, small: 38 }
  default: 1 large
  en: Egg, soft-boiled | dippy egg | jammy egg
  de: Ei, weich gekocht | weiches Ei | Frühstücksei
  fr: Œuf à la coque | œuf mollet
  es: Huevo pasado por agua | huevo tibio | huevo a la copa
  it: Uovo alla coque | uova alla coque | uovo barzotto
  pt: Ovo cozido mole | ovo quente

- source: sr28:01131
  per100g: { protein: 12.51, fiber: 0, kcal: 143 }
  rank: 3
  readyToEat: true
  portions: { large: 50, medium: 44 }
  default: 1 large
  en: Egg, poached
  de: Ei, pochiert | pochierte Eier | verlorenes Ei
  fr: Œuf poché
  es: Huevo escalfado | huevo pochado | huevo poché
  it: Uovo in camicia | uova in camicia
  pt: Ovo pochê | ovo escalfado

- source: sr28:01128
  per100g: { protein: 13.61, fiber: 0, kcal: 196 }
  rank: 1
  readyToEat: true
  portions: { large: 46, medium: 40 }
  default: 1 large
  en: Egg, fried | sunny-side up egg | over easy egg
  de: Spiegelei | Spiegeleier | gebratenes Ei | Setzei
  fr: Œuf au plat | œuf sur le plat | œuf frit | œuf miroir
  es: Huevo frito | huevo estrellado | huevo a la plancha
  it: Uovo al tegamino | uova al tegamino | uovo fritto | uova fritte | uovo all'occhio di bue
  pt: Ovo frito | ovo estrelado

- source: sr28:01132
  per100g: { protein: 9.99, fiber: 0, kcal: 149 }
  rank: 1
  readyToEat: true
  portions: { serving: 122, large: 61, cup: 220, tbsp: 13.7 }
  default: 1 serving
  en: Scrambled eggs
  de: Rührei | Rühreier | Eierspeis
  fr: Œufs brouillés | brouillade
  es: Huevos revueltos | revuelto
  it: Uova strapazzate | uovo strapazzato
  pt: Ovos mexidos

- source: sr28:01123
  per100g: { protein: 12.56, fiber: 0, kcal: 143 }
  rank: 3
  readyToEat: false
  portions: { large: 50, medium: 44, small: 38 }
  default: 1 large
  en: Egg, raw | fresh egg | liquid egg
  de: Ei, roh | rohe Eier | Vollei
  fr: Œuf cru | œuf frais
  es: Huevo crudo | huevo fresco
  it: Uovo crudo | uova crude | uova fresche
  pt: Ovo cru

- source: fndds:31108110
  per100g: { protein: 10.67, fiber: 0, kcal: 52 }
  rank: 2
  readyToEat: true
  portions: { large: 33, cup: 135 }
  default: 2 large
  en: Egg white, cooked | egg white | boiled egg white
  de: Eiklar, gegart | Eiklar | Eiweiß | Hühnereiweiß
  fr: Blanc d'œuf cuit | blanc d'œuf
  es: Clara de huevo cocida | clara de huevo | claras
  it: Albume cotto | albume | albume d'uovo | bianco d'uovo | chiara d'uovo
  pt: Clara de ovo cozida | clara de ovo | claras

- source: sr28:01124
  per100g: { protein: 10.9, fiber: 0, kcal: 52 }
  rank: 4
  readyToEat: false
  portions: { large: 33, cup: 243, tbsp: 15 }
  default: 2 large
  en: Egg white, raw | liquid egg whites
  de: Eiklar, roh | flüssiges Eiklar
  fr: Blanc d'œuf cru | blanc d'œuf liquide
  es: Clara de huevo cruda | claras líquidas | claras pasteurizadas
  it: Albume crudo | albume liquido | albume pastorizzato
  pt: Clara de ovo crua | clara pasteurizada

- source: sr28:01226
  per100g: { protein: 10, fiber: 0, kcal: 48 }
  rank: 5
  readyToEat: false
  portions: { cup: 240, tbsp: 15 }
  default: 0.5 cup
  en: Egg substitute, liquid, from egg whites | egg substitute | Egg Beaters
  de: Flüssiger Ei-Ersatz aus Eiklar
  fr: Substitut d'œuf liquide, aux blancs
  es: Sustituto de huevo líquido, de claras
  it: Sostituto d'uovo liquido, di albume
  pt: Substituto de ovo líquido, de claras

- source: sr28:01125
  per100g: { protein: 15.86, fiber: 0, kcal: 322 }
  rank: 4
  readyToEat: false
  portions: { large: 17 }
  default: 1 large
  en: Egg yolk, raw | egg yolk | yolk
  de: Eigelb, roh | Eigelb | Dotter | Eidotter
  fr: Jaune d'œuf cru | jaune d'œuf
  es: Yema de huevo cruda | yema de huevo | yema
  it: Tuorlo crudo | tuorlo | tuorlo d'uovo | rosso d'uovo
  pt: Gema de ovo crua | gema de ovo | gema

- source: fndds:31203000
  per100g: { protein: 13.01, fiber: 0, kcal: 158 }
  rank: 4
  readyToEat: true
  portions: { piece: 9 }
  default: 5 piece
  en: Quail eggs, cooked | quail eggs
  de: Wachteleier, gekocht | Wachtelei | Wachteleier
  fr: Œufs de caille cuits | œufs de caille
  es: Huevos de codorniz cocidos | huevos de codorniz
  it: Uova di quaglia sode | uova di quaglia | uovo di quaglia
  pt: Ovos de codorna cozidos | ovos de codorna | ovos de codorniz

- source: fndds:31201000
  per100g: { protein: 11.96, fiber: 0, kcal: 224 }
  rank: 5
  readyToEat: true
  portions: { piece: 70 }
  default: 1 piece
  en: Duck egg, cooked | duck egg
  de: Entenei, gegart | Entenei | Enteneier
  fr: Œuf de cane cuit | œuf de cane | œuf de canard
  es: Huevo de pato cocinado | huevo de pato
  it: Uovo d'anatra cotto | uovo di anatra
  pt: Ovo de pata cozido | ovo de pata

- source: fndds:32102000
  per100g: { protein: 11.52, fiber: 0, kcal: 198 }
  rank: 4
  readyToEat: true
  portions: { half: 30 }
  default: 2 half
  en: Deviled eggs | devilled eggs | stuffed eggs
  de: Gefüllte Eier | russische Eier
  fr: Œufs mimosa | œufs farcis
  es: Huevos rellenos | huevos endiablados
  it: Uova ripiene | uova alla diavola
  pt: Ovos recheados

- source: uk:19-518
  per100g: { protein: 12, fiber: 1.7, kcal: 241 }
  rank: 5
  readyToEat: true
  portions: { piece: 113 }
  default: 1 piece
  en: Scotch egg
  de: Schottisches Ei
  fr: Œuf écossais
  es: Huevo escocés
  it: Uovo alla scozzese
  pt: Ovo escocês | bolovo

- source: fndds:32101500
  per100g: { protein: 13.81, fiber: 0.6, kcal: 288 }
  rank: 4
  readyToEat: true
  portions: { piece: 155 }
  default: 1 piece
  en: Eggs Benedict
  de: Eier Benedict | Eggs Benedict
  fr: Œufs Bénédicte | œufs bénédictine
  es: Huevos benedictinos | huevos Benedict
  it: Uova alla Benedict
  pt: Ovos Benedict | ovos beneditinos

# Omelets

- source: sr28:01130
  per100g: { protein: 10.57, fiber: 0, kcal: 154 }
  rank: 2
  readyToEat: true
  portions: { medium: 122, small: 61, large: 183 }
  default: 1 medium
  en: Omelet | omelette | plain omelet | egg omelet | egg omelette
  de: Omelett | Omelette | Eieromelett
  fr: Omelette nature | omelette
  es: Tortilla francesa | omelette | omelet | tortilla de huevo
  it: Frittata | omelette | frittata semplice
  pt: Omelete | omeleta | omelete simples

- source: fndds:32130110
  per100g: { protein: 12.64, fiber: 0, kcal: 212 }
  rank: 3
  readyToEat: true
  portions: { medium: 130, small: 65, large: 195 }
  default: 1 medium
  en: Cheese omelet | cheese omelette | scrambled eggs with cheese
  de: Käseomelett | Omelett mit Käse | Rührei mit Käse
  fr: Omelette au fromage
  es: Tortilla francesa con queso | omelette de queso | huevos con queso
  it: Frittata al formaggio | omelette al formaggio
  pt: Omelete de queijo | ovos mexidos com queijo

- source: swiss:1501
  per100g: { protein: 12.8, fiber: 0.1, kcal: 143 }
  rank: 3
  readyToEat: true
  portions: { medium: 140, small: 70, large: 210 }
  default: 1 medium
  en: Ham omelet | ham omelette
  de: Schinkenomelett | Omelett mit Schinken
  fr: Omelette au jambon
  es: Tortilla francesa con jamón | omelette de jamón | huevos con jamón
  it: Frittata al prosciutto | omelette al prosciutto
  pt: Omelete de presunto | omelete de fiambre

- source: fndds:32130310
  per100g: { protein: 13.26, fiber: 0, kcal: 215 }
  rank: 3
  readyToEat: true
  portions: { medium: 140, small: 70, large: 210 }
  default: 1 medium
  en: Omelet with meat and cheese | ham and cheese omelet | bacon and cheese omelette
  de: Omelett mit Fleisch und Käse | Schinken-Käse-Omelett
  fr: Omelette à la viande et au fromage | omelette jambon fromage
  es: Tortilla francesa con carne y queso | omelette de jamón y queso
  it: Frittata con salumi e formaggio | omelette prosciutto e formaggio
  pt: Omelete de carne e queijo | omelete mista | omelete de presunto e queijo

- source: fndds:32130500
  per100g: { protein: 11.18, fiber: 0.3, kcal: 129 }
  rank: 3
  readyToEat: true
  portions: { medium: 140, small: 70, large: 210 }
  default: 1 medium
  en: Vegetable omelet | veggie omelette | frittata
  de: Gemüseomelett | Omelett mit Gemüse | Frittata
  fr: Omelette aux légumes | frittata
  es: Tortilla de verduras | omelette de verduras | revuelto de verduras
  it: Frittata di verdure | frittata di zucchine | omelette alle verdure
  pt: Omelete de legumes | fritada de legumes

- source: ciqual:22508
  per100g: { protein: 8.09, fiber: 0.45, kcal: 125 }
  rank: 4
  readyToEat: true
  portions: { medium: 140, small: 70, large: 210 }
  default: 1 medium
  en: Mushroom omelet | mushroom omelette
  de: Pilzomelett | Champignonomelett
  fr: Omelette aux champignons
  es: Tortilla de champiñones | omelette de champiñones | revuelto de setas
  it: Frittata ai funghi | omelette ai funghi
  pt: Omelete de cogumelos

- source: fndds:32400065
  per100g: { protein: 9.97, fiber: 0, kcal: 107 }
  rank: 3
  readyToEat: true
  portions: { medium: 108, small: 72, large: 144 }
  default: 1 medium
  en: Egg white omelet | egg white omelette | scrambled egg whites
  de: Eiklar-Omelett | Eiweißomelett
  fr: Omelette de blancs d'œufs
  es: Tortilla de claras | omelette de claras
  it: Frittata di albumi | omelette di albumi
  pt: Omelete de claras

- source: ciqual:22510
  per100g: { protein: 5.56, fiber: 2.7, kcal: 165 }
  rank: 2
  readyToEat: true
  portions: { wedge: 125 }
  default: 1 wedge
  en: Spanish omelet | Spanish omelette | Spanish tortilla | potato omelet
  de: Spanische Tortilla | Kartoffelomelett
  fr: Tortilla espagnole | omelette aux pommes de terre | omelette espagnole
  es: Tortilla de patatas | tortilla española | tortilla de papas | pincho de tortilla
  it: Frittata di patate | tortilla spagnola
  pt: Tortilha espanhola | tortilha de batata | omelete de batata
