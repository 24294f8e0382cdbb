# Beef

- source: fndds:20000000
  per100g: { protein: 27.13, fiber: 0, kcal: 215 }
  rank: 3
  readyToEat: true
  portions: { serving: 100, slice: 30, cup: 135 }
  default: 1 serving
  en: Meat, cooked | meat | red meat
  de: Fleisch, gegart | Fleisch | rotes Fleisch
  fr: Viande, cuite | viande | viande rouge
  es: Carne, cocinada | carne | carne roja
  it: Carne, cotta | carne | carne rossa
  pt: Carne, cozida | carne | carne vermelha

- source: fndds:21000100
  per100g: { protein: 27.13, fiber: 0, kcal: 231 }
  rank: 1
  readyToEat: true
  portions: { serving: 100, slice: 30, cup: 135 }
  default: 1 serving
  en: Beef, cooked | beef
  de: Rindfleisch, gegart | Rindfleisch | Rind
  fr: Bœuf, cuit | bœuf | viande de bœuf
  es: Carne de vacuno, cocinada | ternera | carne de res | res | vacuno | carne de vaca | carne de ternera
  it: Manzo, cotto | manzo | carne di manzo | bovino | vitellone
  pt: Carne bovina, cozida | carne bovina | carne de vaca | carne de boi | vaca

- source: fndds:21101000
  per100g: { protein: 27, fiber: 0, kcal: 229 }
  rank: 1
  readyToEat: true
  portions: { steak: 160, slice: 30 }
  default: 1 steak
  en: Beef steak, cooked | steak | beef steak | grilled steak
  de: Rindersteak, gebraten | Steak | Rindersteak | Beefsteak
  fr: Steak de bœuf, cuit | steak | bifteck | pavé de bœuf
  es: Filete de ternera, a la plancha | filete de ternera | bistec | filete | bife | bistec de res
  it: Bistecca di manzo, cotta | bistecca | tagliata | fettina di manzo
  pt: Bife, grelhado | bife | bife de vaca | carne grelhada | bife acebolado

- source: fndds:21102150
  per100g: { protein: 27.14, fiber: 0, kcal: 239 }
  rank: 2
  readyToEat: true
  portions: { steak: 160, slice: 30 }
  default: 1 steak
  en: Sirloin steak, cooked | sirloin | rump steak | strip steak | New York strip
  de: Rumpsteak, gebraten | Rumpsteak | Hüftsteak | Beiried
  fr: Faux-filet, cuit | faux-filet | rumsteck | surlonge
  es: Lomo bajo de ternera, a la plancha | bife de chorizo | sirloin | cuadril
  it: Controfiletto di manzo, cotto | controfiletto | scamone
  pt: Contrafilé, grelhado | contrafilé | alcatra | picanha | bife da vazia

- source: fndds:21101170
  per100g: { protein: 24.99, fiber: 0, kcal: 260 }
  rank: 3
  readyToEat: true
  portions: { steak: 240, slice: 30 }
  default: 1 steak
  en: Ribeye steak, cooked | ribeye | prime rib
  de: Entrecôte, gebraten | Ribeye | Rostbraten
  fr: Entrecôte, cuite | entrecôte | côte de bœuf
  es: Entrecot, a la plancha | entrecot | ojo de bife | chuletón | rib eye
  it: Costata di manzo, cotta | costata | entrecôte
  pt: Bife ancho, grelhado | entrecôte | filé de costela

- source: fndds:21103150
  per100g: { protein: 26.16, fiber: 0, kcal: 252 }
  rank: 4
  readyToEat: true
  portions: { steak: 300, slice: 30 }
  default: 1 steak
  en: T-bone steak, cooked | porterhouse
  de: T-Bone-Steak, gebraten
  fr: T-bone, cuit | bifteck d'aloyau
  es: T-bone, a la parrilla
  it: Bistecca alla fiorentina | fiorentina | T-bone
  pt: T-bone, grelhado | bisteca bovina | costeleta de novilho

- source: fndds:21103180
  per100g: { protein: 30.46, fiber: 0, kcal: 196 }
  rank: 3
  readyToEat: true
  portions: { steak: 160, slice: 30 }
  default: 1 steak
  en: Beef tenderloin, cooked | filet mignon | fillet steak
  de: Rinderfilet, gebraten | Rinderfilet | Filetsteak | Lungenbraten
  fr: Filet de bœuf, cuit | tournedos
  es: Solomillo de ternera, a la plancha | solomillo | filete de res | lomo fino
  it: Filetto di manzo, cotto | filetto
  pt: Filé-mignon, grelhado | filé-mignon | lombo de vaca

- source: fndds:21101160
  per100g: { protein: 29.13, fiber: 0, kcal: 243 }
  rank: 3
  readyToEat: true
  portions: { steak: 160, slice: 30 }
  default: 1 steak
  en: Flank steak, cooked | skirt steak | carne asada
  de: Flanksteak, gebraten
  fr: Bavette, cuite | bavette | onglet
  es: Arrachera, a la parrilla | arrachera | carne asada | vacío | falda | entraña
  it: Bavetta di manzo, cotta
  pt: Fraldinha, grelhada | fraldinha | churrasco

- source: fndds:21102140
  per100g: { protein: 29.72, fiber: 0, kcal: 166 }
  rank: 3
  readyToEat: true
  portions: { steak: 160, slice: 30 }
  default: 1 steak
  en: Lean beef steak, cooked | lean beef | round steak | topside
  de: Mageres Rindersteak, gebraten | mageres Rindfleisch | Minutensteak
  fr: Steak de bœuf maigre, cuit | bœuf maigre | tende de tranche
  es: Filete de ternera magra, a la plancha | ternera magra | nalga | pulpa de res
  it: Manzo magro, cotto | fesa di manzo | girello
  pt: Patinho, grelhado | patinho | coxão mole | carne magra

- source: sr28:13929
  per100g: { protein: 20.3, fiber: 0, kcal: 201 }
  rank: 4
  readyToEat: false
  portions: { steak: 200 }
  default: 1 steak
  en: Beef steak, raw | raw beef | raw steak
  de: Rindersteak, roh | Rindfleisch roh
  fr: Steak de bœuf, cru | bœuf cru
  es: Filete de ternera, crudo | ternera cruda | carne de res cruda
  it: Bistecca di manzo, cruda | manzo crudo
  pt: Bife, cru | carne bovina crua | carne de vaca crua

- source: fndds:21401000
  per100g: { protein: 29.08, fiber: 0, kcal: 206 }
  rank: 2
  readyToEat: true
  portions: { slice: 60, thickSlice: 90, cup: 135 }
  default: 2 slice
  en: Roast beef | beef roast | beef joint
  de: Rinderbraten | Roastbeef | Rindsbraten
  fr: Rôti de bœuf | rosbif
  es: Ternera asada | rosbif | redondo de ternera | asado de res
  it: Roast beef | arrosto di manzo | rosbif
  pt: Carne assada | rosbife | lagarto assado

- source: fndds:21410000
  per100g: { protein: 28.39, fiber: 0, kcal: 251 }
  rank: 3
  readyToEat: true
  portions: { serving: 120, cup: 135 }
  default: 1 serving
  en: Beef, braised | stew meat | pot roast | stewing steak | chuck | shredded beef | boiled beef
  de: Rindfleisch, geschmort | Schmorbraten | Gulaschfleisch | Suppenfleisch | Tafelspitz | Siedfleisch | gekochtes Rindfleisch
  fr: Bœuf braisé | paleron | viande à braiser
  es: Ternera para guisar, cocinada | carne deshebrada | carne mechada | morcillo | barbacoa de res
  it: Manzo brasato | brasato | bollito di manzo | lesso
  pt: Carne de panela | acém cozido | carne desfiada | músculo cozido | carne estufada

- source: fndds:21417100
  per100g: { protein: 29.41, fiber: 0, kcal: 231 }
  rank: 4
  readyToEat: true
  portions: { slice: 60, thickSlice: 90, cup: 135 }
  default: 2 slice
  en: Beef brisket, cooked | brisket
  de: Rinderbrust, gegart | Brisket
  fr: Poitrine de bœuf, cuite
  es: Pecho de ternera, cocinado | brisket | tapa de asado
  it: Punta di petto di manzo, cotta
  pt: Peito bovino, cozido | brisket

- source: sr28:23125
  per100g: { protein: 25.48, fiber: 0, kcal: 305 }
  rank: 4
  readyToEat: true
  portions: { piece: 70, cup: 135 }
  default: 2 piece
  en: Beef short ribs, cooked | short ribs | beef ribs
  de: Rinderrippe, gegart | Querrippe
  fr: Plat de côtes de bœuf, cuit
  es: Costillas de ternera, cocinadas | asado de tira | costilla de res
  it: Costine di manzo, cotte | biancostato
  pt: Costela bovina, assada | costela

- source: fndds:21301000
  per100g: { protein: 25.9, fiber: 0, kcal: 257 }
  rank: 5
  readyToEat: true
  portions: { serving: 85, piece: 30 }
  default: 1 serving
  en: Oxtail, cooked
  de: Ochsenschwanz, gegart | Ochsenschlepp
  fr: Queue de bœuf, cuite
  es: Rabo de toro, cocinado | cola de res
  it: Coda di bue, cotta
  pt: Rabo bovino, cozido | rabada | rabo de boi

- source: ciqual:6141
  per100g: { protein: 39.2, fiber: 0, kcal: 236 }
  rank: 5
  readyToEat: true
  portions: { serving: 120 }
  default: 1 serving
  en: Beef cheek, braised | ox cheek
  de: Rinderbäckchen, geschmort | Ochsenbacke
  fr: Joue de bœuf, braisée
  es: Carrillada de ternera, guisada | carrillera | cachete de res
  it: Guancia di manzo, brasata
  pt: Bochecha bovina, cozida

# Ground meat

- source: fndds:21500100
  per100g: { protein: 25.55, fiber: 0, kcal: 261 }
  rank: 1
  readyToEat: true
  portions: { serving: 100, cup: 125 }
  default: 1 serving
  en: Ground beef, cooked | ground beef | mince | beef mince | minced beef | minced meat | hamburger meat | ground beef 80/20 | ground beef 85/15 | 80% lean ground beef | 85% lean ground beef | ground chuck
  de: Rinderhack, gebraten | Hackfleisch | Rinderhack | Rinderhackfleisch | Hack | Faschiertes | Gehacktes
  fr: Bœuf haché, cuit | viande hachée | bœuf haché
  es: Carne picada de vacuno, cocinada | carne picada | carne molida | carne molida de res
  it: Macinato di manzo, cotto | carne macinata | macinato | carne trita | macinato di manzo
  pt: Carne moída, cozida | carne moída | carne picada

- source: sr28:23560
  per100g: { protein: 29.17, fiber: 0, kcal: 193 }
  rank: 2
  readyToEat: true
  portions: { serving: 100, cup: 125 }
  default: 1 serving
  en: Lean ground beef, 5% fat, cooked | lean ground beef | lean mince | 95% lean ground beef | ground beef 95/5 | 5% mince
  de: Mageres Rinderhack, 5 % Fett, gebraten | mageres Hackfleisch
  fr: Bœuf haché 5 %, cuit | steak haché 5 % | viande hachée maigre
  es: Carne picada magra, 5 %, cocinada | carne molida magra
  it: Macinato magro di manzo, 5%, cotto
  pt: Carne moída magra, 5%, cozida | patinho moído

- source: sr28:23565
  per100g: { protein: 28.45, fiber: 0, kcal: 230 }
  rank: 3
  readyToEat: true
  portions: { serving: 100, cup: 125 }
  default: 1 serving
  en: Ground beef, 10% fat, cooked | 90% lean ground beef | ground beef 90/10
  de: Rinderhack, 10 % Fett, gebraten
  fr: Bœuf haché 10 %, cuit
  es: Carne picada de vacuno, 10 %, cocinada
  it: Macinato di manzo, 10%, cotto
  pt: Carne moída, 10%, cozida

- source: sr28:23476
  per100g: { protein: 28.88, fiber: 0, kcal: 209 }
  rank: 4
  readyToEat: true
  portions: { serving: 100, cup: 125 }
  default: 1 serving
  en: Ground beef, 7% fat, cooked | 93% lean ground beef | ground beef 93/7 | ground beef 93
  de: Rinderhack, 7 % Fett, gebraten
  fr: Bœuf haché 7 %, cuit
  es: Carne picada de vacuno 7 %, cocinada
  it: Macinato di manzo 7%, cotto
  pt: Carne moída, 7%, cozida

- source: sr28:23567
  per100g: { protein: 18.59, fiber: 0, kcal: 215 }
  rank: 3
  readyToEat: false
  portions: { serving: 125, cup: 225 }
  default: 1 serving
  en: Ground beef, 15% fat, raw | raw ground beef | raw mince
  de: Rinderhack, 15 % Fett, roh | Hackfleisch roh | Faschiertes roh
  fr: Bœuf haché 15 %, cru | viande hachée crue
  es: Carne picada de vacuno, 15 %, cruda | carne molida cruda
  it: Macinato di manzo, 15%, crudo | carne macinata cruda
  pt: Carne moída, 15%, crua | carne picada crua

- source: sr28:23572
  per100g: { protein: 17.17, fiber: 0, kcal: 254 }
  rank: 4
  readyToEat: false
  portions: { serving: 125, cup: 225 }
  default: 1 serving
  en: Ground beef, 20% fat, raw | raw ground beef 80/20
  de: Rinderhack, 20 % Fett, roh
  fr: Bœuf haché 20 %, cru
  es: Carne picada de vacuno, 20 %, cruda
  it: Macinato di manzo, 20%, crudo
  pt: Carne moída, 20%, crua

- source: sr28:23557
  per100g: { protein: 21.41, fiber: 0, kcal: 137 }
  rank: 4
  readyToEat: false
  portions: { serving: 125, cup: 225 }
  default: 1 serving
  en: Lean ground beef, 5% fat, raw | raw lean mince | raw 93% lean ground beef
  de: Mageres Rinderhack, 5 % Fett, roh | Schabefleisch
  fr: Bœuf haché 5 %, cru | steak haché cru
  es: Carne picada magra, 5 %, cruda | carne molida magra cruda
  it: Macinato magro di manzo, 5%, crudo
  pt: Carne moída magra, 5%, crua

- source: swiss:13317
  per100g: { protein: 24.4, fiber: 0, kcal: 205 }
  rank: 3
  readyToEat: true
  portions: { serving: 100, cup: 125 }
  default: 1 serving
  en: Mixed ground meat, cooked | mixed mince
  de: Gemischtes Hackfleisch, gebraten | Hack halb und halb | gemischtes Faschiertes
  fr: Viande hachée mixte, cuite | haché porc et bœuf
  es: Carne picada mixta, cocinada | carne molida mixta
  it: Macinato misto, cotto
  pt: Carne moída mista, cozida | carne picada mista

- source: swiss:1105
  per100g: { protein: 20.1, fiber: 0, kcal: 183 }
  rank: 5
  readyToEat: false
  portions: { serving: 125, cup: 225 }
  default: 1 serving
  en: Mixed ground meat, raw
  de: Gemischtes Hackfleisch, roh | gemischtes Hack roh
  fr: Viande hachée mixte, crue
  es: Carne picada mixta, cruda
  it: Macinato misto, crudo
  pt: Carne moída mista, crua

- source: sr28:10220
  per100g: { protein: 25.69, fiber: 0, kcal: 297 }
  rank: 3
  readyToEat: true
  portions: { serving: 100, cup: 125 }
  default: 1 serving
  en: Ground pork, cooked | pork mince
  de: Schweinehack, gebraten | Schweinehackfleisch
  fr: Porc haché, cuit
  es: Carne picada de cerdo, cocinada | carne molida de cerdo
  it: Macinato di maiale, cotto
  pt: Carne de porco moída, cozida | carne de porco picada

- source: sr28:10219
  per100g: { protein: 16.88, fiber: 0, kcal: 263 }
  rank: 5
  readyToEat: false
  portions: { serving: 125, cup: 225 }
  default: 1 serving
  en: Ground pork, raw | raw pork mince
  de: Schweinehack, roh | Mett | Hackepeter
  fr: Porc haché, cru
  es: Carne picada de cerdo, cruda
  it: Macinato di maiale, crudo
  pt: Carne de porco moída, crua

- source: fndds:21500310
  per100g: { protein: 25.45, fiber: 0, kcal: 272 }
  rank: 2
  readyToEat: true
  portions: { patty: 85, small: 65, large: 120 }
  default: 1 patty
  en: Beef patty, cooked | burger patty | hamburger patty
  de: Burger-Patty vom Rind, gebraten | Hacksteak | Patty
  fr: Steak haché, cuit | steak haché | galette de bœuf
  es: Hamburguesa de vacuno, sin pan | carne de hamburguesa | medallón de carne
  it: Hamburger di manzo, senza pane | svizzera
  pt: Hambúrguer bovino, sem pão | carne de hambúrguer

- source: ciqual:6255
  per100g: { protein: 23.6, fiber: 0, kcal: 239 }
  rank: 3
  readyToEat: true
  portions: { patty: 85, small: 65, large: 120 }
  default: 1 patty
  en: Beef patty, 15% fat, cooked
  de: Rinder-Patty, 15 % Fett, gebraten
  fr: Steak haché 15 %, cuit | steak haché 15 %
  es: Hamburguesa de vacuno, 15 %, sin pan
  it: Hamburger di manzo, 15%, senza pane
  pt: Hambúrguer bovino, 15%, sem pão

- source: ciqual:25163
  per100g: { protein: 18.5, fiber: 0.63, kcal: 217 }
  rank: 2
  readyToEat: true
  portions: { ball: 28, serving: 140 }
  default: 5 ball
  en: Beef meatballs, cooked | meatballs
  de: Hackbällchen vom Rind, gebraten | Hackbällchen | Fleischbällchen | Fleischklößchen
  fr: Boulettes de bœuf, cuites | boulettes | boulettes de viande
  es: Albóndigas de ternera, sin salsa | albóndigas
  it: Polpette di manzo, cotte | polpette | polpette di carne
  pt: Almôndegas bovinas, sem molho | almôndegas

- source: fineli:7022
  per100g: { protein: 16.6, fiber: 0.4, kcal: 295 }
  rank: 3
  readyToEat: true
  portions: { piece: 85, ball: 30 }
  default: 1 piece
  en: Pork and beef rissole, fried | rissole | pork and beef meatball
  de: Frikadelle | Bulette | Fleischpflanzerl | Fleischlaibchen | Fleischküchle | Hacktätschli
  fr: Boulette porc et bœuf, poêlée | fricadelle
  es: Filete ruso | albóndiga mixta
  it: Polpetta di manzo e maiale, fritta
  pt: Bolinho de carne, frito | almôndega mista

# Pork

- source: fndds:22000100
  per100g: { protein: 27.14, fiber: 0, kcal: 192 }
  rank: 2
  readyToEat: true
  portions: { serving: 100, slice: 30, cup: 135 }
  default: 1 serving
  en: Pork, cooked | pork
  de: Schweinefleisch, gegart | Schweinefleisch | Schwein
  fr: Porc, cuit | porc | viande de porc
  es: Carne de cerdo, cocinada | cerdo | carne de cerdo | puerco | chancho
  it: Maiale, cotto | maiale | carne di maiale | suino
  pt: Carne de porco, cozida | carne de porco | porco | carne suína

- source: fndds:22101000
  per100g: { protein: 27.5, fiber: 0, kcal: 183 }
  rank: 2
  readyToEat: true
  portions: { chop: 120, slice: 30 }
  default: 1 chop
  en: Pork chop, cooked | pork chop | pork loin steak
  de: Schweinekotelett, gebraten | Kotelett | Schweinekotelett | Schweinesteak
  fr: Côte de porc, cuite | côte de porc | côtelette de porc
  es: Chuleta de cerdo, a la plancha | chuleta de cerdo | chuleta
  it: Braciola di maiale, cotta | braciola | braciola di maiale | costoletta di maiale
  pt: Bisteca de porco, grelhada | bisteca | costeleta de porco | costeleta | febras

- source: sr28:10061
  per100g: { protein: 26.17, fiber: 0, kcal: 143 }
  rank: 3
  readyToEat: true
  portions: { serving: 120, slice: 30, cup: 135 }
  default: 1 serving
  en: Pork tenderloin, cooked | pork fillet
  de: Schweinefilet, gebraten | Schweinelende | Schweinemedaillons
  fr: Filet mignon de porc, cuit | filet mignon
  es: Solomillo de cerdo, cocinado
  it: Filetto di maiale, cotto
  pt: Filé-mignon suíno, assado | lombinho de porco

- source: fndds:22400100
  per100g: { protein: 26.63, fiber: 0, kcal: 181 }
  rank: 2
  readyToEat: true
  portions: { slice: 60, thickSlice: 90, cup: 135 }
  default: 2 slice
  en: Roast pork | pork loin | pork roast
  de: Schweinebraten | Schweinsbraten | Schweinerücken | Krustenbraten | Spanferkel
  fr: Rôti de porc | longe de porc
  es: Lomo de cerdo, asado | lomo de cerdo | lomo | cinta de lomo | pernil | cochinillo | lechón | lomo adobado
  it: Arrosto di maiale | lonza | arista | lonza di maiale | porchetta
  pt: Lombo de porco, assado | lombo | lombo de porco | pernil | leitão assado

- source: sr28:10024
  per100g: { protein: 21.43, fiber: 0, kcal: 143 }
  rank: 4
  readyToEat: false
  portions: { serving: 150 }
  default: 1 serving
  en: Pork loin, lean, raw | raw pork
  de: Schweinelachs, roh | Schweinefleisch roh
  fr: Longe de porc maigre, crue | porc cru
  es: Lomo de cerdo magro, crudo | cerdo crudo
  it: Lonza di maiale, cruda | maiale crudo
  pt: Lombo de porco magro, cru | carne de porco crua

- source: fndds:22201100
  per100g: { protein: 25.93, fiber: 0, kcal: 247 }
  rank: 3
  readyToEat: true
  portions: { steak: 120, slice: 30 }
  default: 1 steak
  en: Pork shoulder steak, cooked | pork steak | pork shoulder
  de: Nackensteak, gebraten | Schweinenacken | Schopf | Schweineschulter
  fr: Échine de porc, cuite | épaule de porc | grillade de porc
  es: Aguja de cerdo, a la plancha | bondiola | filete de cerdo | secreto ibérico | presa ibérica
  it: Coppa di maiale, cotta | spalla di maiale
  pt: Copa-lombo, grelhada | cachaço de porco | paleta suína

- source: sr28:10193
  per100g: { protein: 23.01, fiber: 0, kcal: 292 }
  rank: 3
  readyToEat: true
  portions: { piece: 35, cup: 135 }
  default: 4 piece
  en: Pork ribs, cooked | ribs | spare ribs | baby back ribs | BBQ ribs
  de: Spareribs, gegart | Rippchen | Schälrippchen | Ripperl
  fr: Travers de porc, cuits | ribs | côtes levées
  es: Costillas de cerdo, asadas | costillas | costillar
  it: Costine di maiale, cotte | costine | puntine
  pt: Costelinha de porco, assada | costelinha | entrecosto

- source: fndds:22708020
  per100g: { protein: 26.58, fiber: 0, kcal: 404 }
  rank: 4
  readyToEat: true
  portions: { slice: 30, cup: 135 }
  default: 3 slice
  en: Pork belly, cooked
  de: Schweinebauch, gebraten | Bauchfleisch
  fr: Poitrine de porc, cuite | flanc de porc
  es: Panceta fresca, a la plancha | torreznos
  it: Pancetta fresca, cotta | pancia di maiale
  pt: Barriga de porco, assada | entremeada | panceta

- source: fndds:22002050
  per100g: { protein: 24.57, fiber: 0, kcal: 271 }
  rank: 4
  readyToEat: true
  portions: { serving: 100, cup: 135 }
  default: 1 serving
  en: Carnitas | shredded pork
  de: Carnitas | gezupftes Schweinefleisch
  fr: Carnitas | porc confit effiloché
  es: Carnitas | carnitas de cerdo
  it: Carnitas | maiale sfilacciato
  pt: Carnitas | porco desfiado

- source: fndds:27120030
  per100g: { protein: 17.57, fiber: 0.3, kcal: 226 }
  rank: 3
  readyToEat: true
  portions: { cup: 240 }
  default: 0.5 cup
  en: Pulled pork with barbecue sauce | pulled pork | BBQ pork
  de: Pulled Pork mit Barbecuesauce | Pulled Pork
  fr: Porc effiloché, sauce barbecue | pulled pork
  es: Cerdo desmechado con salsa barbacoa | pulled pork
  it: Pulled pork con salsa barbecue | pulled pork
  pt: Porco desfiado ao molho barbecue | pulled pork

- source: ciqual:28960
  per100g: { protein: 20, fiber: 0.4, kcal: 157 }
  rank: 4
  readyToEat: true
  portions: { serving: 150, cup: 140 }
  default: 1 serving
  en: Ham hock, cooked | pork knuckle
  de: Eisbein, gekocht | Schweinshaxe | Haxe | Stelze | Wädli
  fr: Jambonneau, cuit | jarret de porc
  es: Codillo de cerdo, cocido | codillo | chamorro
  it: Stinco di maiale, cotto | stinco
  pt: Joelho de porco, cozido | eisbein

- source: swiss:14052
  per100g: { protein: 23.9, fiber: 0.6, kcal: 229 }
  rank: 2
  readyToEat: true
  portions: { piece: 150 }
  default: 1 piece
  en: Schnitzel, breaded | schnitzel | breaded cutlet | pork schnitzel
  de: Schnitzel, paniert | Schnitzel | Schweineschnitzel | Schnitzel Wiener Art
  fr: Escalope panée | schnitzel
  es: Filete empanado | milanesa | escalope | milanesa de res
  it: Cotoletta impanata | cotoletta | fettina panata
  pt: Bife à milanesa | panado | panado de porco | milanesa

# Veal, lamb and game

- source: ciqual:6520
  per100g: { protein: 31, fiber: 0, kcal: 147 }
  rank: 3
  readyToEat: true
  portions: { piece: 110 }
  default: 1 piece
  en: Veal cutlet, cooked | veal | veal escalope
  de: Kalbsschnitzel, natur, gebraten | Kalbfleisch | Kalb | Kalbsplätzli
  fr: Escalope de veau, cuite | veau | escalope de veau
  es: Filete de ternera blanca, a la plancha | ternera blanca | ternera lechal
  it: Fettina di vitello, cotta | vitello | fesa di vitello
  pt: Bife de vitela, grelhado | vitela

- source: ciqual:25173
  per100g: { protein: 22.9, fiber: 0.94, kcal: 271 }
  rank: 3
  readyToEat: true
  portions: { piece: 150 }
  default: 1 piece
  en: Veal schnitzel, breaded | Wiener schnitzel | veal Milanese
  de: Wiener Schnitzel | Kalbsschnitzel paniert
  fr: Escalope milanaise | escalope de veau panée | escalope viennoise
  es: Milanesa de ternera | escalope vienés
  it: Cotoletta alla milanese | milanese
  pt: Vitela à milanesa | panado de vitela

- source: fndds:23201010
  per100g: { protein: 29.51, fiber: 0, kcal: 158 }
  rank: 4
  readyToEat: true
  portions: { chop: 90, cup: 135 }
  default: 1 chop
  en: Veal chop, cooked
  de: Kalbskotelett, gebraten
  fr: Côte de veau, cuite
  es: Chuleta de ternera, a la plancha
  it: Costoletta di vitello, cotta | nodino
  pt: Costeleta de vitela, grelhada

- source: fndds:23000100
  per100g: { protein: 24.32, fiber: 0, kcal: 292 }
  rank: 3
  readyToEat: true
  portions: { serving: 100, slice: 30, cup: 135 }
  default: 1 serving
  en: Lamb, cooked | lamb | roast lamb | leg of lamb | mutton
  de: Lammfleisch, gegart | Lamm | Lammfleisch | Lammkeule | Lammbraten
  fr: Agneau, cuit | agneau | gigot d'agneau | mouton
  es: Cordero, cocinado | cordero | cordero asado | borrego | lechazo | barbacoa de borrego
  it: Agnello, cotto | agnello | abbacchio | cosciotto di agnello | arrosticini
  pt: Cordeiro, assado | cordeiro | borrego | carneiro

- source: fndds:23101000
  per100g: { protein: 27.36, fiber: 0, kcal: 264 }
  rank: 3
  readyToEat: true
  portions: { chop: 90, cup: 135 }
  default: 1 chop
  en: Lamb chop, cooked | lamb cutlet
  de: Lammkotelett, gebraten
  fr: Côtelette d'agneau, cuite | côte d'agneau
  es: Chuleta de cordero, a la plancha | chuletillas
  it: Costoletta d'agnello, cotta | scottadito
  pt: Costeleta de cordeiro, grelhada | costeleta de borrego

- source: sr28:17225
  per100g: { protein: 24.75, fiber: 0, kcal: 283 }
  rank: 4
  readyToEat: true
  portions: { serving: 100, patty: 85, cup: 125 }
  default: 1 serving
  en: Ground lamb, cooked | lamb mince
  de: Lammhack, gebraten
  fr: Agneau haché, cuit
  es: Carne picada de cordero, cocinada
  it: Macinato di agnello, cotto
  pt: Cordeiro moído, cozido | borrego picado

- source: uk:19-539
  per100g: { protein: 23.5, fiber: 0, kcal: 377 }
  rank: 4
  readyToEat: true
  portions: { serving: 100 }
  default: 1 serving
  en: Doner kebab meat | gyro meat | doner meat
  de: Dönerfleisch | Kebabfleisch | Gyrosfleisch
  fr: Viande de kebab
  es: Carne de kebab
  it: Carne di kebab
  pt: Carne de kebab

- source: fndds:23150100
  per100g: { protein: 26.88, fiber: 0, kcal: 142 }
  rank: 4
  readyToEat: true
  portions: { serving: 100, cup: 135 }
  default: 1 serving
  en: Goat meat, cooked
  de: Ziegenfleisch, gegart | Zicklein | Gitzi
  fr: Viande de chèvre, cuite | cabri | chevreau
  es: Cabrito, cocinado | chivo | carne de cabra
  it: Capretto, cotto | carne di capra
  pt: Cabrito, assado | carne de bode

- source: fndds:23310000
  per100g: { protein: 30.14, fiber: 0, kcal: 204 }
  rank: 4
  readyToEat: true
  portions: { serving: 100, cup: 135 }
  default: 1 serving
  en: Rabbit, cooked | rabbit
  de: Kaninchen, gegart | Kaninchen
  fr: Lapin, cuit | lapin
  es: Conejo, cocinado | conejo
  it: Coniglio, cotto | coniglio
  pt: Coelho, cozido | coelho

- source: fndds:23321200
  per100g: { protein: 29.96, fiber: 0, kcal: 149 }
  rank: 4
  readyToEat: true
  portions: { serving: 100, steak: 85 }
  default: 1 serving
  en: Venison, cooked | venison | deer | game
  de: Hirschfleisch, gegart | Hirsch | Reh | Wild
  fr: Cerf, cuit | chevreuil | gibier | biche
  es: Venado, cocinado | ciervo | carne de caza
  it: Cervo, cotto | capriolo | selvaggina
  pt: Veado, cozido | carne de caça

- source: fndds:23326100
  per100g: { protein: 25.25, fiber: 0, kcal: 178 }
  rank: 5
  readyToEat: true
  portions: { patty: 85, cup: 135 }
  default: 1 patty
  en: Bison, cooked | buffalo meat
  de: Bisonfleisch, gegart
  fr: Bison, cuit
  es: Bisonte, cocinado
  it: Bisonte, cotto
  pt: Bisão, cozido

- source: ciqual:6902
  per100g: { protein: 28, fiber: 0, kcal: 138 }
  rank: 5
  readyToEat: true
  portions: { serving: 100 }
  default: 1 serving
  en: Horse meat, cooked
  de: Pferdefleisch, gegart
  fr: Viande de cheval, cuite | steak de cheval
  es: Carne de caballo, cocinada | carne de potro
  it: Carne di cavallo, cotta | carne equina
  pt: Carne de cavalo, cozida

# Offal

- source: fndds:25110140
  per100g: { protein: 26.31, fiber: 0, kcal: 174 }
  rank: 3
  readyToEat: true
  portions: { slice: 85, cup: 125 }
  default: 1 slice
  en: Beef liver, cooked | liver
  de: Rinderleber, gebraten | Leber
  fr: Foie de bœuf, cuit | foie | foie de génisse
  es: Hígado de vacuno, a la plancha | hígado | hígado de res
  it: Fegato di manzo, cotto | fegato
  pt: Fígado bovino, grelhado | fígado | bife de fígado | iscas

- source: uk:18-410
  per100g: { protein: 22.3, fiber: 0, kcal: 176 }
  rank: 4
  readyToEat: true
  portions: { slice: 85 }
  default: 1 slice
  en: Calf's liver, cooked | veal liver
  de: Kalbsleber, gebraten
  fr: Foie de veau, cuit
  es: Hígado de ternera, a la plancha
  it: Fegato di vitello, cotto
  pt: Fígado de vitela, grelhado

- source: fndds:25160000
  per100g: { protein: 19.14, fiber: 0, kcal: 282 }
  rank: 5
  readyToEat: true
  portions: { serving: 85 }
  default: 1 serving
  en: Beef tongue, cooked | tongue
  de: Rinderzunge, gekocht | Zunge
  fr: Langue de bœuf, cuite
  es: Lengua de ternera, cocida | lengua de res
  it: Lingua di manzo, cotta
  pt: Língua bovina, cozida | língua de vaca

- source: fndds:25170110
  per100g: { protein: 12.6, fiber: 0, kcal: 89 }
  rank: 5
  readyToEat: true
  portions: { cup: 140 }
  default: 1 cup
  en: Tripe, cooked
  de: Kutteln, gekocht
  fr: Tripes nature, cuites | gras-double
  es: Callos, cocidos, sin salsa | mondongo | pancita
  it: Trippa, bollita | lampredotto
  pt: Bucho, cozido | dobrada | tripas

# Bacon and ham

- source: fndds:22600200
  per100g: { protein: 37.41, fiber: 0, kcal: 484 }
  rank: 1
  readyToEat: true
  portions: { deliSlice: 8, thinDeliSlice: 5, thickDeliSlice: 12 }
  default: 3 deliSlice
  en: Bacon, cooked | bacon | streaky bacon | crispy bacon
  de: Bacon, gebraten | Bacon | Speck | Frühstücksspeck
  fr: Bacon, grillé | bacon | lard | poitrine fumée
  es: Beicon, frito | beicon | bacon | tocino | tocineta | panceta
  it: Bacon, cotto | bacon | pancetta affumicata croccante
  pt: Bacon, frito | bacon | toucinho defumado | toucinho fumado

- source: uk:19-500
  per100g: { protein: 23.2, fiber: 0, kcal: 287 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 25 }
  default: 2 deliSlice
  en: Back bacon, grilled | back bacon | bacon rasher | rashers
  de: Rückenspeck-Bacon, gegrillt | englischer Bacon
  fr: Bacon anglais, grillé
  es: Beicon de lomo, a la plancha
  it: Bacon inglese, grigliato
  pt: Bacon de lombo, grelhado

- source: uk:19-016
  per100g: { protein: 15.8, fiber: 0, kcal: 276 }
  rank: 4
  readyToEat: false
  portions: { deliSlice: 28 }
  default: 2 deliSlice
  en: Bacon, raw
  de: Bauchspeck, roh | Speckwürfel | durchwachsener Speck
  fr: Poitrine fumée, crue | lard cru
  es: Beicon, crudo | tocino crudo
  it: Bacon, crudo | pancetta affumicata
  pt: Bacon, cru

- source: fndds:22501010
  per100g: { protein: 28.31, fiber: 0, kcal: 146 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 23 }
  default: 2 deliSlice
  en: Canadian bacon, cooked | smoked pork loin
  de: Kasseler, mager, gebraten | Kassler | Selchkarree
  fr: Filet de bacon, cuit | bacon de dos
  es: Lomo de Sajonia, a la plancha | lomo canadiense
  it: Lonza affumicata, cotta
  pt: Lombo canadense | lombo defumado

- source: ciqual:28504
  per100g: { protein: 23.8, fiber: 0, kcal: 324 }
  rank: 3
  readyToEat: false
  portions: { serving: 40, tbsp: 8 }
  default: 1 serving
  en: Lardons, cooked | diced bacon
  de: Speckwürfel, gebraten
  fr: Lardons, cuits | lardons
  es: Taquitos de beicon, fritos
  it: Pancetta a cubetti, rosolata
  pt: Bacon em cubos, frito

- source: ciqual:28858
  per100g: { protein: 20.2, fiber: 0, kcal: 349 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 8, serving: 40 }
  default: 4 deliSlice
  en: Pancetta
  de: Pancetta
  fr: Pancetta
  es: Panceta curada | pancetta
  it: Pancetta | pancetta arrotolata | pancetta tesa
  pt: Pancetta | panceta curada

- source: ciqual:28910
  per100g: { protein: 19.5, fiber: 0.08, kcal: 125 }
  rank: 1
  readyToEat: true
  portions: { deliSlice: 28, thinDeliSlice: 15, thickDeliSlice: 45 }
  default: 2 deliSlice
  en: Ham, cooked | ham | sliced ham | deli ham | lunch meat | cold cuts
  de: Kochschinken | Schinken | gekochter Schinken | Hinterschinken
  fr: Jambon blanc | jambon | jambon cuit | jambon de Paris
  es: Jamón cocido | jamón | jamón york | jamón dulce | jamón de pierna
  it: Prosciutto cotto | prosciutto | cotto
  pt: Presunto cozido | presunto | fiambre

- source: uk:19-021
  per100g: { protein: 23.3, fiber: 0, kcal: 204 }
  rank: 3
  readyToEat: true
  portions: { slice: 60, thickSlice: 90 }
  default: 2 slice
  en: Ham joint, cooked | gammon | ham steak | baked ham
  de: Schinkenbraten | Beinschinken | Rollschinken | Geselchtes
  fr: Jambon à l'os | jambon braisé
  es: Lacón, cocido | jamón asado
  it: Prosciutto arrosto
  pt: Tender, cozido | presunto assado

- source: ciqual:28844
  per100g: { protein: 27.2, fiber: 0, kcal: 248 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 15, thinDeliSlice: 9 }
  default: 3 deliSlice
  en: Prosciutto | Parma ham | cured ham | dry-cured ham
  de: Rohschinken | Parmaschinken | roher Schinken | Prosciutto
  fr: Jambon cru | jambon de Parme | jambon sec
  es: Jamón de Parma | prosciutto | jamón crudo
  it: Prosciutto crudo | crudo | prosciutto di Parma | San Daniele
  pt: Presunto de Parma | presunto cru

- source: ciqual:28845
  per100g: { protein: 30.4, fiber: 0, kcal: 235 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 15, thinDeliSlice: 9 }
  default: 3 deliSlice
  en: Serrano ham
  de: Serranoschinken
  fr: Jambon serrano
  es: Jamón serrano | jamón curado | jamón ibérico
  it: Prosciutto serrano
  pt: Presunto serrano | presunto curado

- source: ciqual:28801
  per100g: { protein: 24.2, fiber: 0, kcal: 246 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 15, thinDeliSlice: 9 }
  default: 3 deliSlice
  en: Smoked cured ham | speck
  de: Räucherschinken | Schwarzwälder Schinken | Schinkenspeck | Tiroler Speck | Katenschinken
  fr: Jambon cru fumé | speck | jambon de la Forêt-Noire
  es: Jamón curado ahumado | speck
  it: Speck | prosciutto crudo affumicato
  pt: Presunto cru defumado | speck | presunto fumado

- source: ciqual:28850
  per100g: { protein: 25, fiber: 0, kcal: 284 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 8 }
  default: 4 deliSlice
  en: Coppa | capicola
  de: Coppa
  fr: Coppa
  es: Cabecero de lomo curado | coppa | bondiola curada
  it: Coppa | capocollo
  pt: Copa | copa curada

- source: ciqual:28503
  per100g: { protein: 32.8, fiber: 0, kcal: 172 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 8 }
  default: 6 deliSlice
  en: Bresaola
  de: Bresaola
  fr: Bresaola
  es: Bresaola
  it: Bresaola
  pt: Bresaola

- source: swiss:709
  per100g: { protein: 39.3, fiber: 0, kcal: 190 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 5 }
  default: 6 deliSlice
  en: Air-dried beef
  de: Bündnerfleisch | Trockenfleisch
  fr: Viande des Grisons | viande séchée
  es: Cecina curada | cecina
  it: Carne secca dei Grigioni
  pt: Carne bovina curada ao ar

- source: fndds:21602100
  per100g: { protein: 33.2, fiber: 1.8, kcal: 410 }
  rank: 3
  readyToEat: true
  portions: { serving: 28, piece: 10 }
  default: 1 serving
  en: Beef jerky | jerky
  de: Beef Jerky | Dörrfleisch
  fr: Bœuf séché (jerky) | beef jerky
  es: Carne seca (jerky) | beef jerky
  it: Carne essiccata (jerky) | beef jerky
  pt: Carne desidratada (jerky) | beef jerky

# Sausages

- source: fndds:25221405
  per100g: { protein: 18.53, fiber: 0, kcal: 325 }
  rank: 1
  readyToEat: true
  portions: { piece: 75, small: 20, patty: 35 }
  default: 1 piece
  en: Pork sausage, cooked | sausage | pork sausage | breakfast sausage | sausage link | sausage patty
  de: Schweinswurst, gebraten | Wurst | Grillwurst
  fr: Saucisse de porc, cuite | saucisse
  es: Salchicha fresca de cerdo, cocinada | longaniza | butifarra | salchicha fresca
  it: Salsiccia di maiale, cotta | salsiccia | salamella | luganega | salsicce
  pt: Linguiça de porco, grelhada | linguiça | salsicha fresca

- source: uk:19-509
  per100g: { protein: 14.5, fiber: 2.3, kcal: 294 }
  rank: 3
  readyToEat: true
  portions: { piece: 40 }
  default: 2 piece
  en: British pork sausage, grilled | bangers | Cumberland sausage | Lincolnshire sausage
  de: Englische Bratwurst, gegrillt
  fr: Saucisse anglaise, grillée
  es: Salchicha inglesa, a la parrilla
  it: Salsiccia inglese, grigliata
  pt: Linguiça inglesa, grelhada

- source: fndds:25220350
  per100g: { protein: 13.72, fiber: 0, kcal: 333 }
  rank: 2
  readyToEat: true
  portions: { piece: 100, small: 20 }
  default: 1 piece
  en: Bratwurst, cooked | brat
  de: Bratwurst, gebraten | Bratwurst | Rostbratwurst | Nürnberger | Thüringer
  fr: Saucisse à griller, cuite | bratwurst
  es: Bratwurst, a la plancha | salchicha alemana
  it: Bratwurst, cotto
  pt: Salsichão alemão, grelhado | bratwurst

- source: fndds:25221350
  per100g: { protein: 18.2, fiber: 0, kcal: 317 }
  rank: 3
  readyToEat: true
  portions: { piece: 75, slice: 15 }
  default: 1 piece
  en: Italian sausage, cooked
  de: Salsiccia, gebraten
  fr: Saucisse italienne, cuite
  es: Salchicha italiana, cocinada | chorizo criollo
  it: Salsiccia al finocchietto, cotta
  pt: Linguiça toscana, grelhada

- source: ciqual:30005
  per100g: { protein: 18.8, fiber: 0, kcal: 283 }
  rank: 3
  readyToEat: true
  portions: { piece: 45 }
  default: 2 piece
  en: Chipolata, cooked
  de: Chipolata, gebraten
  fr: Chipolata, cuite | chipolata | chipo
  es: Chipolata, a la plancha
  it: Chipolata, cotta | salsiccia sottile
  pt: Linguiça fina, grelhada

- source: ciqual:30011
  per100g: { protein: 18.8, fiber: 0, kcal: 279 }
  rank: 4
  readyToEat: true
  portions: { piece: 100 }
  default: 1 piece
  en: Toulouse sausage, cooked
  de: Grobe Bratwurst Toulouser Art
  fr: Saucisse de Toulouse, cuite
  es: Salchicha de Toulouse, cocinada
  it: Salsiccia di Tolosa, cotta
  pt: Linguiça de Toulouse, grelhada

- source: ciqual:30108
  per100g: { protein: 15.2, fiber: 0, kcal: 323 }
  rank: 4
  readyToEat: true
  portions: { serving: 100, slice: 15 }
  default: 1 serving
  en: Morteau sausage, cooked
  de: Morteau-Wurst, gekocht
  fr: Saucisse de Morteau, cuite
  es: Salchicha de Morteau, cocida
  it: Salsiccia di Morteau, cotta
  pt: Linguiça de Morteau, cozida

- source: ciqual:30155
  per100g: { protein: 19.8, fiber: 0, kcal: 283 }
  rank: 3
  readyToEat: true
  portions: { piece: 45 }
  default: 2 piece
  en: Merguez, cooked | lamb sausage
  de: Merguez, gebraten | Lammbratwurst
  fr: Merguez, cuite | merguez
  es: Merguez, a la plancha
  it: Merguez, cotta
  pt: Merguez, grelhada | linguiça de cordeiro

- source: ciqual:30134
  per100g: { protein: 13.7, fiber: 0, kcal: 279 }
  rank: 2
  readyToEat: true
  portions: { piece: 50, small: 35 }
  default: 1 piece
  en: Frankfurter | wiener | hot dog sausage | frank
  de: Wiener Würstchen | Würstchen | Wiener | Frankfurter | Wienerli | Bockwurst | Würstel
  fr: Saucisse de Francfort | knack | Knacki | saucisse de Strasbourg
  es: Salchicha de Frankfurt | frankfurt | salchicha de Viena | vienesa | salchicha
  it: Würstel | würstel di suino
  pt: Salsicha | salsicha Frankfurt | salsicha de cachorro-quente

- source: fndds:25210210
  per100g: { protein: 11.7, fiber: 0, kcal: 310 }
  rank: 3
  readyToEat: true
  portions: { piece: 57 }
  default: 1 piece
  en: Beef frankfurter | beef frank | beef hot dog without bun
  de: Rindswurst | Rinderwürstchen
  fr: Saucisse à hot-dog de bœuf
  es: Salchicha de vacuno | salchicha de res
  it: Würstel di manzo
  pt: Salsicha bovina

- source: fndds:25221310
  per100g: { protein: 12.45, fiber: 0, kcal: 337 }
  rank: 3
  readyToEat: true
  portions: { piece: 75, slice: 15 }
  default: 1 piece
  en: Smoked sausage | kielbasa | Polish sausage
  de: Krakauer | Räucherwurst | Mettenden
  fr: Saucisse fumée | saucisse polonaise
  es: Salchicha ahumada | salchicha polaca
  it: Salsiccia affumicata
  pt: Linguiça defumada | linguiça calabresa | calabresa

- source: swiss:1273
  per100g: { protein: 11.8, fiber: 0, kcal: 220 }
  rank: 4
  readyToEat: true
  portions: { piece: 65 }
  default: 2 piece
  en: Weisswurst | Bavarian white sausage
  de: Weißwurst
  fr: Saucisse blanche bavaroise
  es: Salchicha blanca bávara
  it: Weisswurst | würstel bianco
  pt: Salsicha branca | weisswurst

- source: swiss:14183
  per100g: { protein: 13, fiber: 0, kcal: 232 }
  rank: 4
  readyToEat: true
  portions: { piece: 120 }
  default: 1 piece
  en: Veal sausage, grilled
  de: Kalbsbratwurst, gegrillt | St. Galler Bratwurst
  fr: Saucisse de veau, grillée
  es: Salchicha de ternera, a la parrilla
  it: Salsiccia di vitello, grigliata
  pt: Salsicha de vitela, grelhada

- source: swiss:1081
  per100g: { protein: 13.4, fiber: 0, kcal: 249 }
  rank: 4
  readyToEat: true
  portions: { piece: 100 }
  default: 1 piece
  en: Cervelat | saveloy | knockwurst
  de: Cervelat | Knackwurst | Knacker | Klöpfer
  fr: Cervelas
  es: Salchicha cervelat
  it: Cervelat
  pt: Salsicha cervelat

- source: fndds:25220710
  per100g: { protein: 19.3, fiber: 0, kcal: 341 }
  rank: 3
  readyToEat: true
  portions: { piece: 75, slice: 15 }
  default: 1 piece
  en: Fresh chorizo, cooked | Mexican chorizo
  de: Frische Chorizo, gebraten
  fr: Chorizo à griller, cuit
  es: Chorizo fresco, frito | chorizo mexicano | chistorra
  it: Chorizo fresco, cotto
  pt: Chouriço fresco, assado

- source: ciqual:8704
  per100g: { protein: 11.9, fiber: 0, kcal: 246 }
  rank: 3
  readyToEat: true
  portions: { piece: 100, slice: 25 }
  default: 1 piece
  en: Blood sausage, cooked | black pudding
  de: Blutwurst, gebraten | Blunzn | Rotwurst
  fr: Boudin noir, poêlé | boudin
  es: Morcilla, frita | morcilla | moronga
  it: Sanguinaccio di maiale, cotto
  pt: Morcela, grelhada | chouriço de sangue

- source: ciqual:8800
  per100g: { protein: 9.89, fiber: 0, kcal: 220 }
  rank: 5
  readyToEat: true
  portions: { piece: 100 }
  default: 1 piece
  en: Boudin blanc, cooked
  de: Boudin blanc, gebraten
  fr: Boudin blanc, poêlé
  es: Morcilla blanca francesa
  it: Boudin blanc, cotto
  pt: Morcela branca francesa

- source: ciqual:8550
  per100g: { protein: 18.8, fiber: 0.71, kcal: 225 }
  rank: 5
  readyToEat: false
  portions: { piece: 150 }
  default: 1 piece
  en: Andouillette, uncooked
  de: Andouillette, ungegart
  fr: Andouillette, à cuire
  es: Andouillette, sin cocinar
  it: Andouillette, da cuocere
  pt: Andouillette, por cozinhar

# Cold cuts

- source: swiss:1091
  per100g: { protein: 24.1, fiber: 0, kcal: 367 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 10, thinDeliSlice: 5 }
  default: 3 deliSlice
  en: Salami | hard salami | Genoa salami
  de: Salami | Dauerwurst
  fr: Salami
  es: Salami | salame
  it: Salame | salame Milano | soppressata | cacciatore
  pt: Salame | salaminho

- source: ciqual:30300
  per100g: { protein: 24.2, fiber: 0.73, kcal: 418 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 6 }
  default: 5 deliSlice
  en: Dry-cured sausage | saucisson
  de: Luftgetrocknete Salami | Hartwurst
  fr: Saucisson sec | saucisson | saucisse sèche | rosette
  es: Salchichón | fuet | longaniza seca
  it: Salsiccia secca | salsiccia stagionata
  pt: Salsichão curado | fuet

- source: uk:19-516
  per100g: { protein: 24, fiber: 1, kcal: 395 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 5, thickDeliSlice: 15 }
  default: 6 deliSlice
  en: Chorizo, cured | chorizo | Spanish chorizo
  de: Chorizo | Paprikasalami
  fr: Chorizo
  es: Chorizo curado | chorizo
  it: Chorizo
  pt: Chouriço | chorizo | chouriça

- source: fndds:25221250
  per100g: { protein: 19.25, fiber: 0, kcal: 504 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 2, serving: 28 }
  default: 1 serving
  en: Pepperoni
  de: Peperoni-Salami | scharfe Salami
  fr: Pepperoni
  es: Pepperoni
  it: Salame piccante | salamino piccante | spianata
  pt: Pepperoni

- source: swiss:1090
  per100g: { protein: 26.6, fiber: 0, kcal: 491 }
  rank: 4
  readyToEat: true
  portions: { piece: 45 }
  default: 1 piece
  en: Landjäger | salami stick | meat stick
  de: Landjäger | Kaminwurzen
  fr: Gendarme | landjäger
  es: Landjäger
  it: Landjäger | kaminwurz
  pt: Landjäger

- source: ciqual:30790
  per100g: { protein: 14.8, fiber: 0, kcal: 310 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 15 }
  default: 3 deliSlice
  en: Mortadella
  de: Mortadella
  fr: Mortadelle
  es: Mortadela
  it: Mortadella | bologna
  pt: Mortadela

- source: swiss:1083
  per100g: { protein: 11.5, fiber: 0, kcal: 244 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 15, thickDeliSlice: 28 }
  default: 2 deliSlice
  en: Bologna | baloney | polony
  de: Fleischwurst | Lyoner | Extrawurst | Aufschnitt | Schinkenwurst | Wurstaufschnitt
  fr: Saucisse de Lyon | saucisson de Bologne | baloney
  es: Salchicha de Bolonia | fiambre
  it: Salsiccia di Lione | lyoner
  pt: Mortadela lisa | lyoner

- source: swiss:1084
  per100g: { protein: 12.5, fiber: 0, kcal: 256 }
  rank: 3
  readyToEat: true
  portions: { slice: 120, thinSlice: 25 }
  default: 1 slice
  en: Leberkäse | Bavarian meat loaf
  de: Leberkäse | Fleischkäse | Leberkas
  fr: Fromage d'Italie | leberkäse
  es: Leberkäse | pastel de carne bávaro
  it: Leberkäse | fleischkäse
  pt: Leberkäse | bolo de carne bávaro

- source: fndds:25221215
  per100g: { protein: 21.8, fiber: 0, kcal: 147 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 28 }
  default: 2 deliSlice
  en: Pastrami
  de: Pastrami
  fr: Pastrami | smoked meat
  es: Pastrami | pastrón
  it: Pastrami
  pt: Pastrami

- source: fndds:25231110
  per100g: { protein: 18.62, fiber: 0, kcal: 115 }
  rank: 3
  readyToEat: true
  portions: { deliSlice: 28 }
  default: 2 deliSlice
  en: Deli roast beef | sliced beef
  de: Roastbeef-Aufschnitt | Bratenaufschnitt
  fr: Rosbif en tranches
  es: Fiambre de rosbif
  it: Roast beef affettato
  pt: Rosbife fatiado

- source: uk:19-128
  per100g: { protein: 25.9, fiber: 0, kcal: 205 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 30 }
  default: 2 deliSlice
  en: Corned beef, canned | corned beef
  de: Corned Beef
  fr: Corned-beef
  es: Carne en conserva | corned beef
  it: Corned beef in scatola | corned beef
  pt: Carne bovina em conserva | corned beef

- source: fndds:25230530
  per100g: { protein: 13.4, fiber: 0, kcal: 315 }
  rank: 4
  readyToEat: true
  portions: { deliSlice: 56 }
  default: 1 deliSlice
  en: Luncheon meat, canned | Spam
  de: Frühstücksfleisch | Dosenfleisch
  fr: Viande de porc en conserve | Spam
  es: Magro de cerdo en lata | jamonilla | chopped
  it: Carne di maiale in scatola | Spam
  pt: Fiambre em lata | apresuntado

- source: fndds:25230560
  per100g: { protein: 14.5, fiber: 0, kcal: 327 }
  rank: 3
  readyToEat: true
  portions: { tbsp: 13, slice: 28 }
  default: 2 tbsp
  en: Liverwurst | liver sausage | braunschweiger
  de: Leberwurst | Streichwurst | Kalbsleberwurst
  fr: Saucisse de foie
  es: Embutido de hígado | leberwurst
  it: Salsiccia di fegato
  pt: Linguiça de fígado | leberwurst

- source: ciqual:8305
  per100g: { protein: 10.8, fiber: 0.2, kcal: 355 }
  rank: 3
  readyToEat: true
  portions: { tbsp: 13, slice: 40 }
  default: 2 tbsp
  en: Liver pâté
  de: Leberpastete
  fr: Pâté de foie | mousse de foie
  es: Paté de hígado | paté | foiegras de cerdo
  it: Pâté di fegato | pâté
  pt: Patê de fígado | patê

- source: ciqual:8211
  per100g: { protein: 15.5, fiber: 0, kcal: 323 }
  rank: 3
  readyToEat: true
  portions: { slice: 40, tbsp: 13 }
  default: 1 slice
  en: Country pâté | pâté | terrine
  de: Landpastete | Pastete | Terrine
  fr: Pâté de campagne | pâté | terrine | terrine de campagne
  es: Paté de campaña
  it: Pâté di campagna | terrina
  pt: Patê de campanha | terrina

- source: ciqual:8001
  per100g: { protein: 16.7, fiber: 0.21, kcal: 413 }
  rank: 4
  readyToEat: true
  portions: { tbsp: 13 }
  default: 2 tbsp
  en: Pork rillettes
  de: Schweine-Rillettes
  fr: Rillettes de porc | rillettes | cretons
  es: Rillettes de cerdo
  it: Rillettes di maiale
  pt: Rillettes de porco
