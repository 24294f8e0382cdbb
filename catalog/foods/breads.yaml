# Loaves

- source: fndds:51101000
  per100g: { protein: 9.43, fiber: 2.3, kcal: 267 }
  rank: 1
  readyToEat: true
  portions: { slice: 28, thinSlice: 24, thickSlice: 43 }
  default: 1 slice
  en: White bread | bread | sandwich bread | sliced bread | white loaf
  de: Weißbrot | Toastbrot | Sandwichbrot | Weizenbrot
  fr: Pain de mie | pain tranché | pain blanc tranché
  es: Pan de molde blanco | pan de molde | pan de caja | pan Bimbo | pan lactal
  it: Pane in cassetta | pancarré | pan bauletto | pane da toast
  pt: Pão de forma | pão de forma branco | pão de sanduíche

- source: uk:11-1145
  per100g: { protein: 8.7, fiber: 2.9, kcal: 236 }
  rank: 1
  readyToEat: true
  portions: { slice: 40, thinSlice: 25, thickSlice: 55 }
  default: 1 slice
  en: White bakery bread | crusty bread | farmhouse loaf | bloomer | Italian bread
  de: Weißbrot vom Bäcker | Kastenweißbrot
  fr: Pain blanc | pain | miche
  es: Pan blanco | pan
  it: Pane bianco | pane | pane comune | filone
  pt: Pão branco | pão | pão de trigo | pão caseiro

- source: fndds:51101010
  per100g: { protein: 10.36, fiber: 2.5, kcal: 293 }
  rank: 1
  readyToEat: true
  portions: { slice: 25, thickSlice: 39 }
  default: 2 slice
  en: White toast | toast | toasted white bread
  de: Toast | Toastbrot geröstet | Buttertoast
  fr: Pain de mie grillé | toast | pain grillé | rôtie
  es: Tostada de pan blanco | tostada | pan tostado
  it: Pane tostato | pancarré tostato
  pt: Torrada de pão de forma | torrada | pão torrado

- source: fndds:51300110
  per100g: { protein: 12.3, fiber: 6, kcal: 254 }
  rank: 1
  readyToEat: true
  portions: { slice: 36, thinSlice: 24, thickSlice: 43 }
  default: 1 slice
  en: Whole wheat bread | whole grain bread
  de: Weizenvollkornbrot, amerikanische Art
  fr: Pain complet, type américain | pain de blé entier
  es: Pan integral, estilo americano
  it: Pane integrale, all'americana
  pt: Pão integral, estilo americano

- source: uk:11-981
  per100g: { protein: 9.4, fiber: 7, kcal: 217 }
  rank: 1
  readyToEat: true
  portions: { slice: 36, thinSlice: 24, thickSlice: 43 }
  default: 1 slice
  en: Wholemeal bread
  de: Weizenvollkornbrot | Vollkornbrot | Grahambrot
  fr: Pain complet | pain intégral
  es: Pan integral | pan de trigo integral
  it: Pane integrale
  pt: Pão integral | pão de trigo integral

- source: ciqual:7111
  per100g: { protein: 7.3, fiber: 7.3, kcal: 257 }
  rank: 2
  readyToEat: true
  portions: { slice: 28, thickSlice: 43 }
  default: 2 slice
  en: Whole wheat sandwich loaf | wholemeal sliced loaf
  de: Vollkorntoastbrot | Vollkorntoast | Vollkorn-Sandwichbrot
  fr: Pain de mie complet
  es: Pan de molde integral | pan de caja integral
  it: Pane in cassetta integrale | pancarré integrale
  pt: Pão de forma integral

- source: fndds:51300120
  per100g: { protein: 13.52, fiber: 6.6, kcal: 279 }
  rank: 2
  readyToEat: true
  portions: { slice: 33, thinSlice: 22, thickSlice: 39 }
  default: 2 slice
  en: Whole wheat toast | wholemeal toast | brown toast
  de: Vollkornbrot, getoastet
  fr: Pain complet grillé | toast complet
  es: Tostada integral
  it: Pane integrale tostato
  pt: Torrada integral

- source: uk:11-971
  per100g: { protein: 7.9, fiber: 5, kcal: 207 }
  rank: 2
  readyToEat: true
  portions: { slice: 36, thinSlice: 24, thickSlice: 43 }
  default: 1 slice
  en: Brown bread | wheat bread
  de: Weizenbrot, dunkel
  fr: Pain bis | pain brun | pain semi-complet
  es: Pan semiintegral | pan moreno
  it: Pane semintegrale | pane tipo 2
  pt: Pão semi-integral | pão escuro

- source: ciqual:7255
  per100g: { protein: 9.58, fiber: 5.2, kcal: 269 }
  rank: 1
  readyToEat: true
  portions: { slice: 36, thinSlice: 24, thickSlice: 43 }
  default: 1 slice
  en: Multigrain bread | granary bread | seven-grain bread
  de: Mehrkornbrot
  fr: Pain aux céréales | pain multigrain | pain multicéréales
  es: Pan multicereales | pan multigrano | pan de cereales
  it: Pane ai cereali | pane multicereali
  pt: Pão multigrãos | pão de cereais | pão multicereais

- source: uk:11-947
  per100g: { protein: 9.9, fiber: 6.2, kcal: 270 }
  rank: 2
  readyToEat: true
  portions: { slice: 44, thinSlice: 30 }
  default: 1 slice
  en: Seeded bread | seed bread
  de: Körnerbrot | Saatenbrot | Sonnenblumenbrot | Kürbiskernbrot
  fr: Pain aux graines
  es: Pan de semillas
  it: Pane ai semi
  pt: Pão de sementes | pão de grãos

- source: swiss:831
  per100g: { protein: 9.2, fiber: 6.4, kcal: 331 }
  rank: 4
  readyToEat: true
  portions: { slice: 45, thinSlice: 30 }
  default: 1 slice
  en: Walnut bread
  de: Walnussbrot | Nussbrot | Baumnussbrot
  fr: Pain aux noix
  es: Pan de nueces
  it: Pane alle noci
  pt: Pão de nozes

- source: ciqual:7002
  per100g: { protein: 7.41, fiber: 2.1, kcal: 261 }
  rank: 2
  readyToEat: true
  portions: { slice: 50, thinSlice: 31 }
  default: 1 slice
  en: Sourdough bread | sourdough | sourdough toast
  de: Weizensauerteigbrot | Sauerteigbrot
  fr: Pain au levain
  es: Pan de masa madre
  it: Pane a lievitazione naturale | pane con lievito madre
  pt: Pão de fermentação natural | pão de massa mãe | pão italiano

- source: ciqual:7001
  per100g: { protein: 8.27, fiber: 2.7, kcal: 287 }
  rank: 1
  readyToEat: true
  portions: { piece: 62, slice: 20, half: 125 }
  default: 1 piece
  en: Baguette | French bread | French stick
  de: Baguette | Stangenbrot | Pariserbrot
  fr: Baguette | ficelle | flûte | pain français
  es: Barra de pan | baguette | pan de barra | pan francés
  it: Baguette | filoncino
  pt: Baguete | cacete

- source: ciqual:7007
  per100g: { protein: 8.15, fiber: 3.8, kcal: 279 }
  rank: 3
  readyToEat: true
  portions: { piece: 62, slice: 20, half: 125 }
  default: 1 piece
  en: Traditional baguette
  de: Baguette, traditionell
  fr: Baguette tradition | tradition
  es: Baguette tradicional
  it: Baguette tradizionale
  pt: Baguete tradicional

- source: ciqual:7100
  per100g: { protein: 7.52, fiber: 4.3, kcal: 253 }
  rank: 2
  readyToEat: true
  portions: { slice: 50, thinSlice: 30 }
  default: 1 slice
  en: Country bread | rustic bread
  de: Landbrot | Bauernbrot
  fr: Pain de campagne | pain paysan
  es: Pan de pueblo | hogaza | pan de payés | pan rústico | pan de campo
  it: Pane casereccio | pagnotta | pane toscano | pane pugliese
  pt: Pão rústico | pão alentejano | pão saloio

- source: fndds:51401010
  per100g: { protein: 8.5, fiber: 5.8, kcal: 259 }
  rank: 2
  readyToEat: true
  portions: { slice: 32, thinSlice: 25, thickSlice: 43 }
  default: 1 slice
  en: Rye bread | deli rye
  de: Roggenmischbrot
  fr: Pain de seigle
  es: Pan de centeno
  it: Pane di segale
  pt: Pão de centeio

- source: ciqual:7125
  per100g: { protein: 8.27, fiber: 4.5, kcal: 260 }
  rank: 2
  readyToEat: true
  portions: { slice: 45, thinSlice: 30 }
  default: 1 slice
  en: Wheat and rye bread
  de: Mischbrot | Graubrot | Weizenmischbrot | Hausbrot | Brot
  fr: Pain de méteil | pain blé et seigle
  es: Pan de trigo y centeno
  it: Pane misto di grano e segale
  pt: Pão de mistura | pão de trigo e centeio

- source: swiss:830
  per100g: { protein: 6.5, fiber: 10.2, kcal: 210 }
  rank: 3
  readyToEat: true
  portions: { slice: 45, thinSlice: 30 }
  default: 1 slice
  en: Sourdough rye bread | dark rye bread
  de: Roggenbrot | Roggensauerteigbrot
  fr: Pain de seigle au levain
  es: Pan de centeno de masa madre
  it: Pane di segale a lievito madre
  pt: Pão de centeio de fermentação natural

- source: ciqual:7106
  per100g: { protein: 5.7, fiber: 8.2, kcal: 213 }
  rank: 2
  readyToEat: true
  portions: { slice: 50 }
  default: 1 slice
  en: Whole grain rye bread | German rye bread | German pumpernickel
  de: Roggenvollkornbrot | Schwarzbrot | Pumpernickel
  fr: Pain de seigle complet | pain noir | pumpernickel
  es: Pan integral de centeno | pan negro | pan alemán | pumpernickel
  it: Pane di segale integrale | pane nero | pumpernickel
  pt: Pão integral de centeio | pão preto | pumpernickel

- source: fndds:51404010
  per100g: { protein: 8.7, fiber: 6.5, kcal: 250 }
  rank: 4
  readyToEat: true
  portions: { slice: 32, thickSlice: 43 }
  default: 1 slice
  en: Pumpernickel, American style | pumpernickel
  de: Pumpernickel, amerikanische Art
  fr: Pumpernickel, type américain
  es: Pan pumpernickel, estilo americano
  it: Pumpernickel, all'americana
  pt: Pão pumpernickel, estilo americano

- source: swiss:829
  per100g: { protein: 9.5, fiber: 4.1, kcal: 234 }
  rank: 4
  readyToEat: true
  portions: { slice: 45, thinSlice: 30 }
  default: 1 slice
  en: Swiss dark wheat bread
  de: Ruchbrot
  fr: Pain bis suisse
  es: Pan moreno suizo
  it: Pane bigio
  pt: Pão escuro suíço

- source: ciqual:7115
  per100g: { protein: 8.3, fiber: 6.21, kcal: 244 }
  rank: 4
  readyToEat: true
  portions: { slice: 36 }
  default: 1 slice
  en: Bran bread
  de: Kleiebrot
  fr: Pain au son
  es: Pan de salvado
  it: Pane alla crusca
  pt: Pão de farelo

- source: fndds:51300300
  per100g: { protein: 13.16, fiber: 5.3, kcal: 188 }
  rank: 4
  readyToEat: true
  portions: { slice: 26 }
  default: 1 slice
  en: Sprouted grain bread | Ezekiel bread
  de: Keimbrot | Essener Brot
  fr: Pain aux grains germés
  es: Pan de granos germinados
  it: Pane di grano germogliato
  pt: Pão de grãos germinados

- source: uk:11-1003
  per100g: { protein: 8.7, fiber: 4.8, kcal: 224 }
  rank: 4
  readyToEat: true
  portions: { slice: 36, thickSlice: 43 }
  default: 1 slice
  en: White bread with added fiber | high-fiber white bread | 50/50 bread
  de: Weißbrot mit Ballaststoffen
  fr: Pain de mie enrichi en fibres
  es: Pan blanco con fibra
  it: Pane bianco con fibre
  pt: Pão branco com fibras

- source: fndds:51501010
  per100g: { protein: 8.4, fiber: 4, kcal: 269 }
  rank: 4
  readyToEat: true
  portions: { slice: 28, thickSlice: 43 }
  default: 1 slice
  en: Oat bread | oatmeal bread
  de: Haferbrot
  fr: Pain à l'avoine
  es: Pan de avena
  it: Pane all'avena
  pt: Pão de aveia

- source: fndds:51808000
  per100g: { protein: 4.31, fiber: 4.3, kcal: 248 }
  rank: 3
  readyToEat: true
  portions: { slice: 28, thickSlice: 43 }
  default: 1 slice
  en: Gluten-free bread
  de: Glutenfreies Brot
  fr: Pain sans gluten
  es: Pan sin gluten | pan sin TACC
  it: Pane senza glutine
  pt: Pão sem glúten

- source: fndds:51129010
  per100g: { protein: 8.82, fiber: 2.5, kcal: 270 }
  rank: 4
  readyToEat: true
  portions: { slice: 28, thickSlice: 43 }
  default: 1 slice
  en: Raisin bread | fruit loaf | cinnamon raisin bread
  de: Rosinenbrot | Rosinenstuten
  fr: Pain de mie aux raisins | cramique
  es: Pan de pasas
  it: Pane all'uvetta
  pt: Pão de passas

- source: uk:11-462
  per100g: { protein: 7.8, fiber: 3.5, kcal: 295 }
  rank: 4
  readyToEat: true
  portions: { slice: 28, thickSlice: 43 }
  default: 2 slice
  en: Malt loaf | Soreen
  de: Malzbrot mit Rosinen
  fr: Pain au malt et aux raisins
  es: Pan de malta con pasas
  it: Pane al malto con uvetta
  pt: Pão de malte com passas

- source: swiss:820
  per100g: { protein: 9, fiber: 2.1, kcal: 325 }
  rank: 4
  readyToEat: true
  portions: { slice: 40 }
  default: 1 slice
  en: Braided butter bread | challah
  de: Butterzopf | Zopf | Hefezopf | Striezel | Züpfe
  fr: Tresse au beurre | tresse
  es: Trenza de pan | jalá
  it: Treccia al burro
  pt: Trança de pão | chalá

- source: sr28:18032
  per100g: { protein: 6.6, fiber: 2.6, kcal: 290 }
  rank: 5
  readyToEat: true
  portions: { slice: 45 }
  default: 1 slice
  en: Soda bread | Irish soda bread
  de: Sodabrot
  fr: Pain irlandais au bicarbonate
  es: Pan de soda
  it: Pane irlandese al bicarbonato
  pt: Pão de soda irlandês

- source: fndds:52202060
  per100g: { protein: 6.55, fiber: 1.5, kcal: 287 }
  rank: 3
  readyToEat: true
  portions: { piece: 60 }
  default: 1 piece
  en: Cornbread
  de: Maisbrot
  fr: Pain de maïs
  es: Pan de maíz
  it: Pane di mais
  pt: Pão de milho

- source: uk:11-937
  per100g: { protein: 7, fiber: 2.7, kcal: 348 }
  rank: 3
  readyToEat: true
  portions: { slice: 37 }
  default: 2 slice
  en: Garlic bread
  de: Knoblauchbrot | Kräuterbaguette | Knoblauchbaguette
  fr: Pain à l'ail
  es: Pan de ajo
  it: Pane all'aglio
  pt: Pão de alho

- source: uk:11-969
  per100g: { protein: 10.2, fiber: 3.3, kcal: 271 }
  rank: 3
  readyToEat: true
  portions: { piece: 90, slice: 30 }
  default: 1 piece
  en: Ciabatta
  de: Ciabatta
  fr: Ciabatta
  es: Chapata | ciabatta
  it: Ciabatta
  pt: Ciabatta | chapata

- source: fndds:51108010
  per100g: { protein: 8.77, fiber: 1.8, kcal: 249 }
  rank: 3
  readyToEat: true
  portions: { piece: 57 }
  default: 1 piece
  en: Focaccia
  de: Focaccia
  fr: Focaccia | fougasse nature
  es: Focaccia
  it: Focaccia | schiacciata | focaccia genovese
  pt: Focaccia

# Rolls and buns

- source: uk:11-985
  per100g: { protein: 9.2, fiber: 2.9, kcal: 262 }
  rank: 1
  readyToEat: true
  portions: { piece: 50, small: 25, large: 62 }
  default: 1 piece
  en: White roll, crusty | bread roll | roll | kaiser roll | hard roll | cob
  de: Brötchen | Semmel | Schrippe | Weck | Weckerl | Weizenbrötchen | Brötli | Rundstück
  fr: Petit pain blanc | petit pain | pistolet | ballon
  es: Panecillo | bollo de pan | marraqueta | mollete
  it: Panino bianco | rosetta | michetta | panino vuoto
  pt: Pão francês | pãozinho | papo-seco | carcaça | pão de sal | cacetinho

- source: fndds:51150000
  per100g: { protein: 9.77, fiber: 1.8, kcal: 279 }
  rank: 2
  readyToEat: true
  portions: { piece: 43, small: 28, large: 52 }
  default: 1 piece
  en: Dinner roll | soft roll | bap | bun
  de: Weiches Brötchen | Softbrötchen
  fr: Petit pain moelleux
  es: Panecillo tierno | pan de Viena
  it: Panino morbido | panino all'olio
  pt: Pãozinho macio | bisnaguinha | pão careca

- source: ciqual:7711
  per100g: { protein: 8.69, fiber: 3.5, kcal: 357 }
  rank: 3
  readyToEat: true
  portions: { piece: 35 }
  default: 1 piece
  en: Milk roll | brioche roll
  de: Milchbrötchen
  fr: Pain au lait
  es: Pan de leche | bollo de leche
  it: Panino al latte
  pt: Pão de leite

- source: uk:11-986
  per100g: { protein: 10.4, fiber: 5.5, kcal: 244 }
  rank: 2
  readyToEat: true
  portions: { piece: 60, small: 35 }
  default: 1 piece
  en: Whole wheat roll | wholemeal roll | brown roll
  de: Vollkornbrötchen | Vollkornsemmel | Vollkornweckerl
  fr: Petit pain complet
  es: Panecillo integral
  it: Panino integrale
  pt: Pão francês integral | pãozinho integral

- source: fndds:51620000
  per100g: { protein: 9.6, fiber: 3.8, kcal: 263 }
  rank: 3
  readyToEat: true
  portions: { piece: 60, small: 35 }
  default: 1 piece
  en: Multigrain roll | seeded roll
  de: Körnerbrötchen | Mehrkornbrötchen | Kornspitz
  fr: Petit pain aux céréales
  es: Panecillo multicereales
  it: Panino ai cereali
  pt: Pãozinho multigrãos | bola de cereais

- source: fndds:51420000
  per100g: { protein: 8.5, fiber: 5.8, kcal: 259 }
  rank: 4
  readyToEat: true
  portions: { piece: 60, small: 35 }
  default: 1 piece
  en: Rye roll
  de: Roggenbrötchen | Schusterjunge
  fr: Petit pain de seigle
  es: Panecillo de centeno
  it: Panino di segale
  pt: Pãozinho de centeio

- source: fndds:51158100
  per100g: { protein: 10.65, fiber: 2.2, kcal: 318 }
  rank: 3
  readyToEat: true
  portions: { piece: 76, large: 117 }
  default: 1 piece
  en: Bolillo | Mexican roll
  de: Bolillo | mexikanisches Brötchen
  fr: Bolillo | petit pain mexicain
  es: Bolillo | telera | birote
  it: Bolillo | panino messicano
  pt: Bolillo | pãozinho mexicano

- source: fndds:51154100
  per100g: { protein: 9.43, fiber: 2.3, kcal: 267 }
  rank: 2
  readyToEat: true
  portions: { piece: 52 }
  default: 1 piece
  en: Hamburger bun | burger bun
  de: Burgerbrötchen | Burger Bun
  fr: Pain à burger | bun
  es: Pan de hamburguesa
  it: Panino per hamburger
  pt: Pão de hambúrguer

- source: fndds:51154010
  per100g: { protein: 9.43, fiber: 2.3, kcal: 267 }
  rank: 3
  readyToEat: true
  portions: { piece: 45 }
  default: 1 piece
  en: Hot dog bun
  de: Hotdog-Brötchen
  fr: Pain à hot-dog
  es: Pan de perrito caliente | pan de hot dog
  it: Panino per hot dog
  pt: Pão de cachorro-quente

- source: fndds:51157000
  per100g: { protein: 9.77, fiber: 1.8, kcal: 279 }
  rank: 4
  readyToEat: true
  portions: { piece: 106, small: 73 }
  default: 1 piece
  en: Sub roll | hoagie roll
  de: Sandwichbrötchen | Baguettebrötchen
  fr: Pain à sandwich | pain à sous-marin
  es: Pan de bocadillo
  it: Sfilatino morbido
  pt: Pão para sanduíche

- source: swiss:832
  per100g: { protein: 9.3, fiber: 2.3, kcal: 285 }
  rank: 2
  readyToEat: true
  portions: { piece: 85, small: 62, large: 143 }
  default: 1 piece
  en: Soft pretzel | pretzel roll
  de: Laugenbrezel | Brezel | Breze | Brezn | Laugenbrötchen | Laugenstange | Silserli
  fr: Bretzel frais | mauricette
  es: Pretzel blando | bretzel
  it: Brezel | pretzel morbido
  pt: Pretzel macio

- source: fndds:51180010
  per100g: { protein: 10.56, fiber: 1.6, kcal: 264 }
  rank: 2
  readyToEat: true
  portions: { piece: 105, small: 69, half: 52 }
  default: 1 piece
  en: Bagel | plain bagel | everything bagel
  de: Bagel
  fr: Bagel
  es: Bagel
  it: Bagel
  pt: Bagel

- source: fndds:51301750
  per100g: { protein: 10.2, fiber: 4.1, kcal: 250 }
  rank: 3
  readyToEat: true
  portions: { piece: 105, small: 69, half: 52 }
  default: 1 piece
  en: Whole wheat bagel | wholemeal bagel
  de: Vollkorn-Bagel
  fr: Bagel complet
  es: Bagel integral
  it: Bagel integrale
  pt: Bagel integral

- source: fndds:51180030
  per100g: { protein: 9.83, fiber: 1.9, kcal: 268 }
  rank: 4
  readyToEat: true
  portions: { piece: 105, small: 69, half: 52 }
  default: 1 piece
  en: Raisin bagel | cinnamon raisin bagel
  de: Rosinen-Bagel
  fr: Bagel aux raisins
  es: Bagel con pasas
  it: Bagel all'uvetta
  pt: Bagel com passas

- source: fndds:51186010
  per100g: { protein: 8.87, fiber: 3.5, kcal: 227 }
  rank: 2
  readyToEat: true
  portions: { piece: 58, half: 29 }
  default: 1 piece
  en: English muffin
  de: Toastbrötchen | English Muffin | Toasties
  fr: Muffin anglais
  es: Muffin inglés
  it: Muffin inglese
  pt: Muffin inglês

- source: ciqual:7256
  per100g: { protein: 10.9, fiber: 8.1, kcal: 205 }
  rank: 4
  readyToEat: true
  portions: { piece: 58, half: 29 }
  default: 1 piece
  en: Whole wheat English muffin
  de: Vollkorn-Toastbrötchen
  fr: Muffin anglais complet
  es: Muffin inglés integral
  it: Muffin inglese integrale
  pt: Muffin inglês integral

- source: uk:11-989
  per100g: { protein: 6.9, fiber: 3.1, kcal: 207 }
  rank: 3
  readyToEat: true
  portions: { piece: 45 }
  default: 2 piece
  en: Crumpet
  de: Crumpet
  fr: Crumpet
  es: Crumpet
  it: Crumpet
  pt: Crumpet

- source: fndds:52101000
  per100g: { protein: 7.08, fiber: 2.5, kcal: 370 }
  rank: 3
  readyToEat: true
  portions: { piece: 45, large: 70 }
  default: 1 piece
  en: Buttermilk biscuit | American biscuit
  de: Buttermilch-Biscuit
  fr: Petit pain au babeurre
  es: Bísquet | panecillo americano
  it: Panino americano al latticello
  pt: Pãozinho americano de leitelho

# Flatbreads

- source: fndds:52215200
  per100g: { protein: 8.2, fiber: 3.5, kcal: 306 }
  rank: 1
  readyToEat: true
  portions: { medium: 45, small: 33, large: 71 }
  default: 1 medium
  en: Flour tortilla | tortilla | wrap | tortilla wrap
  de: Weizentortilla | Tortilla | Wrap | Tortilla-Wrap
  fr: Tortilla de blé | tortilla | wrap | galette de blé
  es: Tortilla de harina | tortilla de trigo | wrap | tortita de trigo
  it: Tortilla di frumento | tortilla | wrap
  pt: Tortilha de trigo | tortilha | wrap | Rap10

- source: fndds:52215100
  per100g: { protein: 5.7, fiber: 6.3, kcal: 218 }
  rank: 1
  readyToEat: true
  portions: { medium: 28, small: 18, large: 44 }
  default: 3 medium
  en: Corn tortilla
  de: Maistortilla
  fr: Tortilla de maïs
  es: Tortilla de maíz | tortillas
  it: Tortilla di mais
  pt: Tortilha de milho

- source: fndds:52215260
  per100g: { protein: 9.76, fiber: 9.8, kcal: 310 }
  rank: 3
  readyToEat: true
  portions: { medium: 45, small: 33, large: 71 }
  default: 1 medium
  en: Whole wheat tortilla | wholemeal wrap | whole wheat wrap
  de: Vollkorntortilla | Vollkorn-Wrap
  fr: Tortilla au blé complet | wrap complet
  es: Tortilla integral | wrap integral
  it: Tortilla integrale | wrap integrale
  pt: Tortilha integral | wrap integral

- source: sr28:18360
  per100g: { protein: 6.41, fiber: 6.7, kcal: 476 }
  rank: 4
  readyToEat: true
  portions: { piece: 13 }
  default: 2 piece
  en: Taco shell | hard taco shell
  de: Taco-Schale
  fr: Coque à taco
  es: Tortilla dura para tacos
  it: Guscio per tacos
  pt: Concha de taco

- source: sr28:18952
  per100g: { protein: 6.15, fiber: 5.8, kcal: 474 }
  rank: 4
  readyToEat: true
  portions: { piece: 12.3 }
  default: 2 piece
  en: Tostada shell
  de: Tostada
  fr: Tostada
  es: Tostada de maíz
  it: Tostada di mais
  pt: Tostada de milho

- source: sr28:18041
  per100g: { protein: 9.1, fiber: 2.2, kcal: 275 }
  rank: 2
  readyToEat: true
  portions: { medium: 57, small: 28, large: 85 }
  default: 1 medium
  en: Pita bread | pita | pitta | flatbread
  de: Pitabrot | Pita | Fladenbrot
  fr: Pain pita | pita | pain libanais
  es: Pan de pita | pita | pan árabe
  it: Pane pita | pita | pane arabo
  pt: Pão sírio | pão pita | pão árabe

- source: sr28:18042
  per100g: { protein: 9.8, fiber: 6.1, kcal: 262 }
  rank: 3
  readyToEat: true
  portions: { medium: 57, small: 28, large: 85 }
  default: 1 medium
  en: Whole wheat pita | wholemeal pitta
  de: Vollkorn-Pita
  fr: Pain pita complet
  es: Pan de pita integral
  it: Pita integrale
  pt: Pão sírio integral | pão pita integral

- source: sr28:28307
  per100g: { protein: 9.62, fiber: 2.2, kcal: 291 }
  rank: 3
  readyToEat: true
  portions: { piece: 90, half: 45 }
  default: 1 piece
  en: Naan | naan bread
  de: Naan | Naanbrot
  fr: Naan | pain naan
  es: Pan naan
  it: Pane naan
  pt: Pão naan

- source: sr28:28306
  per100g: { protein: 11.25, fiber: 4.9, kcal: 297 }
  rank: 3
  readyToEat: true
  portions: { medium: 40, small: 27, large: 52 }
  default: 2 medium
  en: Chapati | roti
  de: Chapati | Roti
  fr: Chapati
  es: Chapati | roti
  it: Chapati | roti
  pt: Chapati | roti

- source: sr28:28286
  per100g: { protein: 6.36, fiber: 9.6, kcal: 326 }
  rank: 5
  readyToEat: true
  portions: { piece: 79 }
  default: 1 piece
  en: Paratha
  de: Paratha
  fr: Paratha
  es: Paratha
  it: Paratha
  pt: Paratha

- source: sr28:36415
  per100g: { protein: 5.48, fiber: 2.6, kcal: 219 }
  rank: 3
  readyToEat: true
  portions: { piece: 98 }
  default: 1 piece
  en: Arepa
  de: Arepa
  fr: Arepa
  es: Arepa
  it: Arepa
  pt: Arepa

- source: fndds:51807000
  per100g: { protein: 2.55, fiber: 2.8, kcal: 93 }
  rank: 5
  readyToEat: true
  portions: { piece: 127 }
  default: 1 piece
  en: Injera
  de: Injera
  fr: Injera
  es: Injera
  it: Injera
  pt: Injera

# Crispbreads and crumbs

- source: sr28:18216
  per100g: { protein: 7.9, fiber: 16.5, kcal: 366 }
  rank: 2
  readyToEat: true
  portions: { slice: 10 }
  default: 2 slice
  en: Rye crispbread | crispbread | Ryvita | Wasa
  de: Roggenknäckebrot | Knäckebrot | Knäcke | Wasa
  fr: Pain croustillant au seigle | Wasa | pain croustillant
  es: Pan crujiente de centeno | Wasa | pan crujiente
  it: Pane croccante di segale | Wasa | pane croccante
  pt: Pão crocante de centeio | pão sueco | Wasa

- source: swiss:918
  per100g: { protein: 12, fiber: 14.8, kcal: 325 }
  rank: 3
  readyToEat: true
  portions: { slice: 10 }
  default: 2 slice
  en: Whole grain crispbread | wholemeal crispbread
  de: Vollkornknäckebrot | Vollkornknäcke
  fr: Pain croustillant complet
  es: Pan crujiente integral
  it: Pane croccante integrale
  pt: Pão crocante integral

- source: swiss:919
  per100g: { protein: 13.1, fiber: 14.6, kcal: 354 }
  rank: 4
  readyToEat: true
  portions: { slice: 14 }
  default: 2 slice
  en: Sesame crispbread, whole grain
  de: Sesam-Vollkornknäckebrot | Sesamknäcke
  fr: Pain croustillant complet au sésame
  es: Pan crujiente integral con sésamo
  it: Pane croccante integrale al sesamo
  pt: Pão crocante integral com gergelim

- source: fineli:35293
  per100g: { protein: 18, fiber: 12.8, kcal: 533 }
  rank: 4
  readyToEat: true
  portions: { slice: 15 }
  default: 2 slice
  en: Seed crispbread
  de: Saatenknäckebrot | Körnerknäcke
  fr: Pain croustillant aux graines
  es: Pan crujiente de semillas
  it: Pane croccante ai semi
  pt: Pão crocante de sementes

- source: ciqual:7410
  per100g: { protein: 9.01, fiber: 4.8, kcal: 385 }
  rank: 4
  readyToEat: true
  portions: { slice: 7 }
  default: 3 slice
  en: Wheat crispbread, puffed | Crackerbread
  de: Knusperbrot | Filinchen
  fr: Tartine craquante | Cracotte
  es: Tostada ligera de trigo
  it: Fette croccanti di frumento
  pt: Torrada leve de trigo

- source: ciqual:7300
  per100g: { protein: 10, fiber: 4.32, kcal: 394 }
  rank: 2
  readyToEat: true
  portions: { slice: 9 }
  default: 3 slice
  en: Rusk | zwieback
  de: Zwieback
  fr: Biscotte
  es: Biscote | pan tostado de paquete
  it: Fette biscottate
  pt: Torrada de pacote | tostas

- source: ciqual:7340
  per100g: { protein: 11.3, fiber: 11, kcal: 389 }
  rank: 3
  readyToEat: true
  portions: { slice: 9 }
  default: 3 slice
  en: Whole wheat rusk
  de: Vollkornzwieback
  fr: Biscotte complète
  es: Biscote integral
  it: Fette biscottate integrali
  pt: Torrada integral de pacote | tostas integrais

- source: ciqual:7407
  per100g: { protein: 8.66, fiber: 5.2, kcal: 411 }
  rank: 4
  readyToEat: true
  portions: { piece: 11 }
  default: 3 piece
  en: Swedish toast | crisp rolls
  de: Schwedenbrötchen
  fr: Petit pain grillé suédois | Krisprolls
  es: Panecillo tostado sueco
  it: Crostino svedese
  pt: Pãozinho tostado sueco

- source: uk:11-826
  per100g: { protein: 10.9, fiber: 3.7, kcal: 389 }
  rank: 3
  readyToEat: true
  portions: { stick: 5 }
  default: 4 stick
  en: Breadsticks, crisp | breadsticks | grissini
  de: Grissini
  fr: Gressins
  es: Colines | picos | grisines | palitos de pan
  it: Grissini
  pt: Grissini | gressinos

- source: ciqual:7114
  per100g: { protein: 10.7, fiber: 5.41, kcal: 372 }
  rank: 5
  readyToEat: true
  portions: { piece: 28 }
  default: 1 piece
  en: Matzo | matzah
  de: Matze
  fr: Pain azyme
  es: Pan ácimo | matzá
  it: Pane azzimo
  pt: Pão ázimo | matzá

- source: fndds:51185000
  per100g: { protein: 10.8, fiber: 5, kcal: 465 }
  rank: 3
  readyToEat: false
  portions: { tbsp: 2.5, cup: 40 }
  default: 4 tbsp
  en: Croutons
  de: Croûtons
  fr: Croûtons
  es: Picatostes | crutones
  it: Crostini per insalata | crostini
  pt: Croutons

- source: ciqual:7500
  per100g: { protein: 9.41, fiber: 5.4, kcal: 365 }
  rank: 4
  readyToEat: false
  portions: { tbsp: 7, cup: 108 }
  default: 2 tbsp
  en: Breadcrumbs | panko
  de: Paniermehl | Semmelbrösel | Brösel
  fr: Chapelure | panure
  es: Pan rallado | pan molido
  it: Pangrattato | pane grattugiato
  pt: Farinha de rosca | pão ralado

# Doughs

- source: ciqual:37001
  per100g: { protein: 7.05, fiber: 2.2, kcal: 240 }
  rank: 4
  readyToEat: false
  portions: { serving: 100, package: 260 }
  default: 1 serving
  en: Pizza dough, raw
  de: Pizzateig, roh
  fr: Pâte à pizza, crue
  es: Masa de pizza, cruda
  it: Impasto per pizza, crudo
  pt: Massa de pizza, crua

- source: ciqual:23420
  per100g: { protein: 5.75, fiber: 1.5, kcal: 385 }
  rank: 4
  readyToEat: false
  portions: { serving: 58, package: 230 }
  default: 1 serving
  en: Puff pastry, raw
  de: Blätterteig, roh
  fr: Pâte feuilletée, crue
  es: Masa de hojaldre, cruda | hojaldre
  it: Pasta sfoglia, cruda
  pt: Massa folhada, crua

- source: sr28:18338
  per100g: { protein: 7.1, fiber: 1.9, kcal: 299 }
  rank: 5
  readyToEat: false
  portions: { leaf: 19 }
  default: 2 leaf
  en: Phyllo dough, raw | filo | filo pastry | phyllo
  de: Filoteig, roh | Yufkateig
  fr: Pâte filo, crue
  es: Masa filo, cruda | pasta filo
  it: Pasta fillo, cruda
  pt: Massa filo, crua

- source: ciqual:23414
  per100g: { protein: 5.93, fiber: 2, kcal: 390 }
  rank: 4
  readyToEat: false
  portions: { serving: 58, package: 230 }
  default: 1 serving
  en: Shortcrust pastry, raw | pie crust dough
  de: Mürbeteig, ungesüßt, roh | Quicheteig
  fr: Pâte brisée, crue
  es: Masa quebrada, cruda | masa brisa
  it: Pasta brisée, cruda
  pt: Massa quebrada, crua | massa podre

- source: fineli:33421
  per100g: { protein: 17.4, fiber: 11.1, kcal: 272 }
  rank: 3
  readyToEat: true
  portions: { slice: 40 }
  default: 1 slice
  en: Low-carb bread | protein bread
  de: Eiweißbrot | Low-Carb-Brot | Proteinbrot
  fr: Pain pauvre en glucides | pain protéiné
  es: Pan bajo en carbohidratos | pan proteico
  it: Pane low carb | pane proteico
  pt: Pão low carb | pão proteico
