- source: sr28:16070
  per100g: { protein: 9.02, fiber: 7.9, kcal: 116 }
  rank: 1
  readyToEat: true
  portions: { cup: 198, tbsp: 12.3 }
  default: 1 cup
  en: Lentils, cooked | lentils | boiled lentils | brown lentils
  de: Linsen, gekocht | Linsen | Tellerlinsen | braune Linsen | Berglinsen
  fr: Lentilles, cuites | lentilles | lentilles brunes
  es: Lentejas, cocidas | lentejas | lentejas pardinas | lentejas hervidas
  it: Lenticchie, cotte | lenticchie | lenticchie lesse
  pt: Lentilhas, cozidas | lentilhas

- source: ciqual:20589
  per100g: { protein: 10.6, fiber: 8.2, kcal: 123 }
  rank: 2
  readyToEat: true
  portions: { cup: 198, tbsp: 12.3 }
  default: 1 cup
  en: Red lentils, cooked | red lentils | split lentils | yellow lentils | masoor
  de: Rote Linsen, gekocht | rote Linsen | gelbe Linsen
  fr: Lentilles corail, cuites | lentilles corail | lentilles rouges
  es: Lentejas rojas, cocidas | lentejas rojas | lentejas coral | lentejas peladas
  it: Lenticchie rosse, cotte | lenticchie rosse | lenticchie decorticate
  pt: Lentilhas vermelhas, cozidas | lentilhas vermelhas | lentilha rosa

- source: ciqual:20587
  per100g: { protein: 10.1, fiber: 8.45, kcal: 125 }
  rank: 3
  readyToEat: true
  portions: { cup: 198, tbsp: 12.3 }
  default: 1 cup
  en: Green lentils, cooked | green lentils | Puy lentils | French lentils | beluga lentils | black lentils
  de: Grüne Linsen, gekocht | grüne Linsen | Puy-Linsen | Belugalinsen | schwarze Linsen
  fr: Lentilles vertes, cuites | lentilles vertes | lentilles du Puy | lentilles beluga | lentilles noires
  es: Lentejas verdes, cocidas | lentejas verdes | lentejas verdinas | lentejas beluga
  it: Lenticchie verdi, cotte | lenticchie verdi | lenticchie nere
  pt: Lentilhas verdes, cozidas | lentilhas verdes | lentilhas beluga

- source: ciqual:20510
  per100g: { protein: 6.83, fiber: 4, kcal: 90.4 }
  rank: 3
  readyToEat: true
  portions: { cup: 198, can: 265, tbsp: 12.3 }
  default: 0.5 can
  en: Lentils, canned, drained | canned lentils | tinned lentils
  de: Linsen, Dose, abgetropft | Dosenlinsen | Linsen aus der Dose
  fr: Lentilles en conserve, égouttées | lentilles en boîte
  es: Lentejas en conserva, escurridas | lentejas de bote | lentejas de lata
  it: Lenticchie in scatola, sgocciolate | lenticchie in barattolo
  pt: Lentilhas em conserva, escorridas | lentilhas em lata | lentilhas enlatadas

- source: ciqual:20359
  per100g: { protein: 25.1, fiber: 16.3, kcal: 327 }
  rank: 3
  readyToEat: false
  portions: { cup: 192, tbsp: 12 }
  default: 0.25 cup
  en: Lentils, dry | dried lentils | raw lentils | uncooked lentils
  de: Linsen, getrocknet | Linsen roh | Linsen ungekocht
  fr: Lentilles, sèches | lentilles crues
  es: Lentejas, secas | lentejas crudas
  it: Lenticchie, secche | lenticchie crude
  pt: Lentilhas, cruas | lentilhas secas

- source: ciqual:20535
  per100g: { protein: 27.7, fiber: 15.4, kcal: 328 }
  rank: 4
  readyToEat: false
  portions: { cup: 192, tbsp: 12 }
  default: 0.25 cup
  en: Red lentils, dry | dried red lentils | raw red lentils
  de: Rote Linsen, getrocknet | rote Linsen roh
  fr: Lentilles corail, sèches | lentilles corail crues
  es: Lentejas rojas, secas | lentejas rojas crudas
  it: Lenticchie rosse, secche | lenticchie decorticate secche
  pt: Lentilhas vermelhas, cruas | lentilhas vermelhas secas

# Chickpeas
- source: sr28:16057
  per100g: { protein: 8.86, fiber: 7.6, kcal: 164 }
  rank: 1
  readyToEat: true
  portions: { cup: 164, tbsp: 10.3 }
  default: 1 cup
  en: Chickpeas, cooked | chickpeas | garbanzo beans | garbanzos | chana | boiled chickpeas
  de: Kichererbsen, gekocht | Kichererbsen
  fr: Pois chiches, cuits | pois chiches
  es: Garbanzos, cocidos | garbanzos
  it: Ceci, cotti | ceci | ceci lessi | ceci bolliti
  pt: Grão-de-bico, cozido | grão-de-bico | grão

- source: sr28:16358
  per100g: { protein: 7.05, fiber: 6.4, kcal: 139 }
  rank: 2
  readyToEat: true
  portions: { cup: 152, can: 253, tbsp: 9.5 }
  default: 0.5 can
  en: Chickpeas, canned, drained | canned chickpeas | tinned chickpeas | canned garbanzo beans
  de: Kichererbsen, Dose, abgetropft | Kichererbsen aus der Dose | Kichererbsen im Glas
  fr: Pois chiches en conserve, égouttés | pois chiches en boîte
  es: Garbanzos en conserva, escurridos | garbanzos de bote | garbanzos de lata
  it: Ceci in scatola, sgocciolati | ceci in barattolo | ceci precotti
  pt: Grão-de-bico em conserva, escorrido | grão-de-bico em lata | grão de lata

- source: sr28:16056
  per100g: { protein: 20.47, fiber: 12.2, kcal: 378 }
  rank: 4
  readyToEat: false
  portions: { cup: 200, tbsp: 12.5 }
  default: 0.25 cup
  en: Chickpeas, dry | dried chickpeas | raw chickpeas | dried garbanzo beans
  de: Kichererbsen, getrocknet | Kichererbsen roh
  fr: Pois chiches, secs | pois chiches crus
  es: Garbanzos, secos | garbanzos crudos
  it: Ceci, secchi | ceci crudi
  pt: Grão-de-bico, cru | grão-de-bico seco

# Beans
- source: sr28:16050
  per100g: { protein: 9.73, fiber: 6.3, kcal: 139 }
  rank: 1
  readyToEat: true
  portions: { cup: 179, tbsp: 11.2 }
  default: 1 cup
  en: White beans, cooked | beans | white beans | cannellini beans | cannellini | cooked beans
  de: Weiße Bohnen, gekocht | Bohnen | weiße Bohnen | Cannellini-Bohnen
  fr: Haricots blancs, cuits | haricots | haricots blancs | mogettes | haricots lingots | fèves blanches
  es: Alubias blancas, cocidas | alubias | alubias blancas | judías | judías blancas | frijoles blancos | porotos blancos | fabes | habichuelas blancas
  it: Fagioli cannellini, cotti | fagioli | cannellini | fagioli cannellini | fagioli bianchi | fagioli lessi
  pt: Feijão-branco, cozido | feijão-branco

- source: uk:13-666
  per100g: { protein: 7.6, fiber: 6.8, kcal: 104 }
  rank: 2
  readyToEat: true
  portions: { cup: 180, can: 240, tbsp: 11.2 }
  default: 0.5 can
  en: White beans, canned, drained | canned beans | canned white beans | canned cannellini beans | tinned cannellini beans
  de: Weiße Bohnen, Dose, abgetropft | weiße Bohnen aus der Dose | Dosenbohnen
  fr: Haricots blancs en conserve, égouttés | haricots blancs en boîte
  es: Alubias blancas en conserva, escurridas | alubias de bote | judías blancas de bote | frijoles blancos de lata
  it: Cannellini in scatola, sgocciolati | fagioli in scatola | fagioli bianchi in scatola
  pt: Feijão-branco em conserva, escorrido | feijão-branco em lata

- source: sr28:16049
  per100g: { protein: 23.36, fiber: 15.2, kcal: 333 }
  rank: 4
  readyToEat: false
  portions: { cup: 202, tbsp: 12.6 }
  default: 0.25 cup
  en: White beans, dry | dried beans | dried white beans | dried cannellini beans
  de: Weiße Bohnen, getrocknet | Trockenbohnen | Bohnenkerne
  fr: Haricots blancs, secs | haricots secs
  es: Alubias blancas, secas | alubias secas | judías blancas crudas
  it: Fagioli cannellini, secchi | fagioli secchi
  pt: Feijão-branco, cru | feijão-branco seco

- source: sr28:16015
  per100g: { protein: 8.86, fiber: 8.7, kcal: 132 }
  rank: 1
  readyToEat: true
  portions: { cup: 172, ladle: 86, tbsp: 10.8 }
  default: 0.5 cup
  en: Black beans, cooked | black beans | turtle beans
  de: Schwarze Bohnen, gekocht | schwarze Bohnen
  fr: Haricots noirs, cuits | haricots noirs | fèves noires
  es: Frijoles negros, cocidos | frijoles negros | alubias negras | judías negras | caraotas | porotos negros | habichuelas negras
  it: Fagioli neri, cotti | fagioli neri
  pt: Feijão-preto, cozido, sem caldo | feijão-preto | feijão-preto cozido

- source: fndds:41102080
  per100g: { protein: 8.87, fiber: 10.1, kcal: 134 }
  rank: 2
  readyToEat: true
  portions: { cup: 180, can: 240, tbsp: 11.3 }
  default: 0.5 cup
  en: Black beans, canned, drained | canned black beans | tinned black beans
  de: Schwarze Bohnen, Dose, abgetropft | schwarze Bohnen aus der Dose
  fr: Haricots noirs en conserve, égouttés | haricots noirs en boîte
  es: Frijoles negros en conserva, escurridos | frijoles negros de lata | alubias negras de bote
  it: Fagioli neri in scatola, sgocciolati
  pt: Feijão-preto em conserva, escorrido | feijão-preto em lata

- source: sr28:16018
  per100g: { protein: 6.03, fiber: 6.9, kcal: 91 }
  rank: 3
  readyToEat: true
  portions: { cup: 240, ladle: 120, can: 425 }
  default: 0.5 cup
  en: Black beans, canned, with liquid | black beans with broth
  de: Schwarze Bohnen, Dose, mit Flüssigkeit
  fr: Haricots noirs en conserve, avec jus
  es: Frijoles negros en conserva, con caldo | frijoles negros con caldo
  it: Fagioli neri in scatola, con liquido
  pt: Feijão-preto em conserva, com caldo | feijão-preto com caldo | feijão-preto pronto

- source: sr28:16014
  per100g: { protein: 21.6, fiber: 15.5, kcal: 341 }
  rank: 4
  readyToEat: false
  portions: { cup: 194, tbsp: 12.1 }
  default: 0.25 cup
  en: Black beans, dry | dried black beans
  de: Schwarze Bohnen, getrocknet
  fr: Haricots noirs, secs
  es: Frijoles negros, secos | frijoles negros crudos | alubias negras secas
  it: Fagioli neri, secchi
  pt: Feijão-preto, cru | feijão-preto seco

- source: sr28:16033
  per100g: { protein: 8.67, fiber: 7.4, kcal: 127 }
  rank: 2
  readyToEat: true
  portions: { cup: 177, tbsp: 11 }
  default: 0.5 cup
  en: Kidney beans, cooked | kidney beans | red beans | red kidney beans | rajma
  de: Kidneybohnen, gekocht | Kidneybohnen | rote Bohnen | Indianerbohnen
  fr: Haricots rouges, cuits | haricots rouges | fèves rouges
  es: Alubias rojas, cocidas | alubias rojas | frijoles rojos | judías rojas | porotos rojos | habichuelas rojas
  it: Fagioli rossi, cotti | fagioli rossi | fagioli kidney
  pt: Feijão-vermelho, cozido | feijão-vermelho | feijão encarnado | feijão roxo

- source: ciqual:20524
  per100g: { protein: 8.31, fiber: 7, kcal: 108 }
  rank: 2
  readyToEat: true
  portions: { cup: 180, can: 255, tbsp: 11 }
  default: 0.5 can
  en: Kidney beans, canned, drained | canned kidney beans | tinned kidney beans | canned red beans
  de: Kidneybohnen, Dose, abgetropft | Kidneybohnen aus der Dose
  fr: Haricots rouges en conserve, égouttés | haricots rouges en boîte
  es: Alubias rojas en conserva, escurridas | alubias rojas de bote | frijoles rojos de lata
  it: Fagioli rossi in scatola, sgocciolati
  pt: Feijão-vermelho em conserva, escorrido | feijão encarnado em lata

- source: sr28:16032
  per100g: { protein: 22.53, fiber: 15.2, kcal: 337 }
  rank: 4
  readyToEat: false
  portions: { cup: 184, tbsp: 12.2 }
  default: 0.25 cup
  en: Kidney beans, dry | dried kidney beans | dried red beans
  de: Kidneybohnen, getrocknet
  fr: Haricots rouges, secs
  es: Alubias rojas, secas | frijoles rojos secos
  it: Fagioli rossi, secchi
  pt: Feijão-vermelho, cru | feijão encarnado seco

- source: sr28:16043
  per100g: { protein: 9.01, fiber: 9, kcal: 143 }
  rank: 1
  readyToEat: true
  portions: { cup: 171, ladle: 86, tbsp: 10.6 }
  default: 0.5 cup
  en: Pinto beans, cooked | pinto beans | pintos | brown beans
  de: Pintobohnen, gekocht | Pintobohnen | Wachtelbohnen
  fr: Haricots pinto, cuits | haricots pinto
  es: Frijoles pintos, cocidos | frijoles | frijoles pintos | alubias pintas | judías pintas | frijoles bayos | frijoles cocidos | porotos | fréjoles | habichuelas | frijol peruano | frijol flor de mayo
  it: Fagioli pinto, cotti | fagioli pinto
  pt: Feijão-carioca, cozido, sem caldo | feijão | feijões | feijão cozido | feijão-carioca | feijão carioquinha

- source: fndds:41104080
  per100g: { protein: 7.66, fiber: 7.7, kcal: 137 }
  rank: 3
  readyToEat: true
  portions: { cup: 180, can: 277, tbsp: 11.3 }
  default: 0.5 cup
  en: Pinto beans, canned, drained | canned pinto beans | tinned pinto beans
  de: Pintobohnen, Dose, abgetropft | Wachtelbohnen aus der Dose
  fr: Haricots pinto en conserve, égouttés
  es: Frijoles pintos en conserva, escurridos | frijoles de lata | alubias pintas de bote
  it: Fagioli pinto in scatola, sgocciolati
  pt: Feijão-carioca em conserva, escorrido | feijão em lata | feijão enlatado

- source: sr28:16044
  per100g: { protein: 4.6, fiber: 4.6, kcal: 82 }
  rank: 3
  readyToEat: true
  portions: { cup: 240, ladle: 120, can: 442 }
  default: 0.5 cup
  en: Pinto beans, canned, with liquid | pinto beans with broth
  de: Pintobohnen, Dose, mit Flüssigkeit
  fr: Haricots pinto en conserve, avec jus
  es: Frijoles pintos en conserva, con caldo | frijoles con caldo | frijoles de la olla
  it: Fagioli pinto in scatola, con liquido
  pt: Feijão-carioca em conserva, com caldo | feijão com caldo | feijão pronto

- source: sr28:16042
  per100g: { protein: 21.42, fiber: 15.5, kcal: 347 }
  rank: 4
  readyToEat: false
  portions: { cup: 193, tbsp: 12 }
  default: 0.25 cup
  en: Pinto beans, dry | dried pinto beans
  de: Pintobohnen, getrocknet | Wachtelbohnen getrocknet
  fr: Haricots pinto, secs
  es: Frijoles pintos, secos | frijoles crudos | frijoles secos | alubias pintas secas
  it: Fagioli pinto, secchi
  pt: Feijão-carioca, cru | feijão cru | feijão seco

- source: sr28:16020
  per100g: { protein: 9.34, fiber: 8.6, kcal: 136 }
  rank: 3
  readyToEat: true
  portions: { cup: 177, tbsp: 11 }
  default: 1 cup
  en: Borlotti beans, cooked | borlotti beans | cranberry beans | Roman beans
  de: Borlottibohnen, gekocht | Borlottibohnen
  fr: Haricots borlotti, cuits | haricots borlotti | haricots coco roses | haricots romains
  es: Alubias borlotti, cocidas | alubias borlotti | frijol cargamanto
  it: Fagioli borlotti, cotti | borlotti | fagioli borlotti
  pt: Feijão-rajado, cozido | feijão-rajado | feijão catarino

- source: sr28:16021
  per100g: { protein: 5.54, fiber: 6.3, kcal: 83 }
  rank: 4
  readyToEat: true
  portions: { cup: 260, can: 400 }
  default: 0.5 can
  en: Borlotti beans, canned, with liquid | canned borlotti beans | tinned borlotti beans
  de: Borlottibohnen, Dose, mit Flüssigkeit
  fr: Haricots borlotti en conserve, avec jus
  es: Alubias borlotti en conserva, con líquido
  it: Borlotti in scatola, con liquido | fagioli borlotti in scatola
  pt: Feijão-rajado em conserva, com caldo | feijão catarino em lata

- source: sr28:16019
  per100g: { protein: 23.03, fiber: 24.7, kcal: 335 }
  rank: 5
  readyToEat: false
  portions: { cup: 195 }
  default: 0.25 cup
  en: Borlotti beans, dry | dried cranberry beans
  de: Borlottibohnen, getrocknet
  fr: Haricots borlotti, secs
  es: Alubias borlotti, secas
  it: Fagioli borlotti, secchi
  pt: Feijão-rajado, cru | feijão catarino seco

- source: sr28:16038
  per100g: { protein: 8.23, fiber: 10.5, kcal: 140 }
  rank: 3
  readyToEat: true
  portions: { cup: 182, tbsp: 11.4 }
  default: 0.5 cup
  en: Navy beans, cooked | navy beans | haricot beans | pea beans
  de: Perlbohnen, gekocht | Perlbohnen | kleine weiße Bohnen
  fr: Petits haricots blancs, cuits | haricots coco | haricots navy
  es: Alubias arrocinas, cocidas | alubias arrocinas | frijoles navy | frijol panamito
  it: Fagioli tondini, cotti | fagioli tondini
  pt: Feijão-branco miúdo, cozido | feijão navy

- source: sr28:16025
  per100g: { protein: 8.33, fiber: 7, kcal: 118 }
  rank: 4
  readyToEat: true
  portions: { cup: 177, tbsp: 11 }
  default: 0.5 cup
  en: Great Northern beans, cooked | Great Northern beans
  de: Great-Northern-Bohnen, gekocht
  fr: Haricots Great Northern, cuits
  es: Alubias Great Northern, cocidas
  it: Fagioli Great Northern, cotti
  pt: Feijão Great Northern, cozido

- source: sr28:16072
  per100g: { protein: 7.8, fiber: 7, kcal: 115 }
  rank: 3
  readyToEat: true
  portions: { cup: 188, tbsp: 11.7 }
  default: 0.5 cup
  en: Butter beans, cooked | butter beans | lima beans
  de: Limabohnen, gekocht | Limabohnen | Riesenbohnen | Mondbohnen | Käferbohnen
  fr: Haricots de Lima, cuits | haricots de Lima | fèves de Lima | pois du Cap
  es: Garrofón, cocido | garrofón | judiones | pallares | frijoles de Lima
  it: Fagioli di Lima, cotti | fagioli di Lima | fagioli bianchi di Spagna
  pt: Feijão-de-lima, cozido | feijão-de-lima | feijão-fava | feijoca

- source: sr28:11038
  per100g: { protein: 6.07, fiber: 5.3, kcal: 103 }
  rank: 4
  readyToEat: true
  portions: { cup: 170, tbsp: 10.6 }
  default: 0.5 cup
  en: Green lima beans, cooked | green lima beans | frozen lima beans | Fordhook beans
  de: Grüne Limabohnen, gekocht
  fr: Haricots de Lima verts, cuits
  es: Frijoles de Lima tiernos, cocidos | pallares verdes
  it: Fagioli di Lima freschi, cotti
  pt: Feijão-de-lima verde, cozido

- source: ciqual:20508
  per100g: { protein: 6.1, fiber: 6.3, kcal: 92.9 }
  rank: 3
  readyToEat: true
  portions: { cup: 180, can: 265, tbsp: 11.3 }
  default: 0.5 can
  en: Flageolet beans, canned, drained | flageolet beans | flageolets
  de: Flageolet-Bohnen, Dose, abgetropft | Flageolets
  fr: Flageolets en conserve, égouttés | flageolets | haricots flageolets
  es: Alubias verdinas en conserva, escurridas | verdinas | flageolets
  it: Fagioli flageolet in scatola, sgocciolati | flageolet
  pt: Feijão flageolet em conserva, escorrido | flageolet

- source: sr28:16063
  per100g: { protein: 7.73, fiber: 6.5, kcal: 116 }
  rank: 3
  readyToEat: true
  portions: { cup: 171, tbsp: 10.7 }
  default: 0.5 cup
  en: Black-eyed peas, cooked | black-eyed peas | black-eyed beans | cowpeas
  de: Schwarzaugenbohnen, gekocht | Schwarzaugenbohnen | Augenbohnen
  fr: Haricots cornilles, cuits | cornilles | niébé | haricots à œil noir
  es: Alubias carillas, cocidas | carillas | frijol de carita | caupí | frijol cabecita negra
  it: Fagioli dall'occhio, cotti | fagioli dall'occhio
  pt: Feijão-fradinho, cozido | feijão-fradinho | feijão-frade | feijão-de-corda | feijão-caupi

- source: sr28:16062
  per100g: { protein: 23.52, fiber: 10.6, kcal: 336 }
  rank: 5
  readyToEat: false
  portions: { cup: 167, tbsp: 10.5 }
  default: 0.25 cup
  en: Black-eyed peas, dry | dried black-eyed beans
  de: Schwarzaugenbohnen, getrocknet
  fr: Haricots cornilles, secs | niébé sec
  es: Alubias carillas, secas
  it: Fagioli dall'occhio, secchi
  pt: Feijão-fradinho, cru | feijão-frade seco

- source: sr28:16081
  per100g: { protein: 7.02, fiber: 7.6, kcal: 105 }
  rank: 3
  readyToEat: true
  portions: { cup: 202, tbsp: 12.6 }
  default: 0.5 cup
  en: Mung beans, cooked | mung beans | moong | green gram
  de: Mungbohnen, gekocht | Mungbohnen | Mungobohnen
  fr: Haricots mungo, cuits | haricots mungo | soja vert
  es: Judías mungo, cocidas | judías mungo | frijol mungo | soja verde
  it: Fagioli mung, cotti | fagioli mung | soia verde | azuki verdi
  pt: Feijão-mungo, cozido | feijão-mungo | feijão moyashi

- source: sr28:16080
  per100g: { protein: 23.86, fiber: 16.3, kcal: 347 }
  rank: 5
  readyToEat: false
  portions: { cup: 207, tbsp: 13 }
  default: 0.25 cup
  en: Mung beans, dry | dried mung beans
  de: Mungbohnen, getrocknet
  fr: Haricots mungo, secs
  es: Judías mungo, secas
  it: Fagioli mung, secchi
  pt: Feijão-mungo, cru

- source: sr28:16002
  per100g: { protein: 7.52, fiber: 7.3, kcal: 128 }
  rank: 4
  readyToEat: true
  portions: { cup: 230, tbsp: 14.4 }
  default: 0.5 cup
  en: Adzuki beans, cooked | adzuki beans | aduki beans | azuki
  de: Adzukibohnen, gekocht | Adzukibohnen | Azukibohnen
  fr: Haricots azuki, cuits | haricots azuki | azukis
  es: Azukis, cocidos | azukis | judías azuki | frijol adzuki | porotos aduki
  it: Fagioli azuki, cotti | azuki | soia rossa
  pt: Feijão-azuki, cozido | feijão-azuki

- source: sr28:16084
  per100g: { protein: 7.54, fiber: 6.4, kcal: 105 }
  rank: 5
  readyToEat: true
  portions: { cup: 180, tbsp: 11.3 }
  default: 0.5 cup
  en: Black gram, cooked | urad | urid beans
  de: Urdbohnen, gekocht | Urdbohnen
  fr: Haricots urd, cuits | urad
  es: Frijoles urad, cocidos | urad
  it: Fagioli urad, cotti | fagioli mungo neri
  pt: Feijão-da-índia, cozido | urad

- source: sr28:16102
  per100g: { protein: 6.76, fiber: 6.7, kcal: 121 }
  rank: 4
  readyToEat: true
  portions: { cup: 168, tbsp: 10.5 }
  default: 0.5 cup
  en: Pigeon peas, cooked | pigeon peas | gungo peas | toor
  de: Straucherbsen, gekocht | Straucherbsen
  fr: Pois d'Angole, cuits | pois d'Angole | ambrevades
  es: Gandules, cocidos | gandules | guandú | frijol de palo
  it: Piselli d'Angola, cotti | caiano
  pt: Feijão-guandu, cozido | feijão-guandu | andu

- source: uk:13-532
  per100g: { protein: 5, fiber: 4.9, kcal: 81 }
  rank: 2
  readyToEat: true
  portions: { can: 415, cup: 254, tbsp: 16 }
  default: 0.5 can
  en: Baked beans in tomato sauce | baked beans | Heinz beans
  de: Baked Beans in Tomatensauce | Baked Beans | gebackene Bohnen | weiße Bohnen in Tomatensoße
  fr: Haricots blancs à la sauce tomate | baked beans | haricots à la tomate
  es: Alubias en salsa de tomate | alubias con tomate | baked beans | frijoles horneados
  it: Fagioli in salsa di pomodoro | baked beans | fagioli al sugo
  pt: Feijão em molho de tomate | baked beans

- source: fndds:41201010
  per100g: { protein: 4.52, fiber: 4.4, kcal: 105 }
  rank: 3
  readyToEat: true
  portions: { cup: 249, tbsp: 15.6 }
  default: 0.5 cup
  en: Baked beans, American style | pork and beans | Boston baked beans | BBQ beans | Bush's beans
  de: Baked Beans, amerikanische Art | BBQ-Bohnen
  fr: Fèves au lard | bines | haricots au lard
  es: Frijoles horneados estilo americano | frijoles dulces con cerdo
  it: Fagioli stufati all'americana | fagioli barbecue
  pt: Feijão adocicado à americana | feijão americano

- source: sr28:16103
  per100g: { protein: 4.98, fiber: 3.7, kcal: 90 }
  rank: 2
  readyToEat: true
  portions: { cup: 238, tbsp: 15, can: 442 }
  default: 0.5 cup
  en: Refried beans | refritos | canned refried beans
  de: Bohnenmus, mexikanisch | Refried Beans | Bohnenpüree
  fr: Haricots frits à la mexicaine | purée de haricots | haricots refrits
  es: Frijoles refritos | frijoles molidos | frijoles volteados | frijoles machacados
  it: Fagioli rifritti | purè di fagioli
  pt: Feijão refrito | purê de feijão

- source: sr28:43112
  per100g: { protein: 5, fiber: 4.2, kcal: 97 }
  rank: 4
  readyToEat: true
  portions: { cup: 253, tbsp: 16 }
  default: 0.5 cup
  en: Chili beans in sauce | chili beans | ranch style beans
  de: Chilibohnen in Sauce | Chilibohnen
  fr: Haricots à la sauce chili
  es: Frijoles en salsa de chile | frijoles rancheros
  it: Fagioli in salsa chili | fagioli alla messicana
  pt: Feijão em molho chili

# Fava beans, soybeans and lupins
- source: ciqual:20543
  per100g: { protein: 5.6, fiber: 5.8, kcal: 63.6 }
  rank: 3
  readyToEat: true
  portions: { cup: 170, tbsp: 10.6 }
  default: 0.5 cup
  en: Fava beans, fresh, cooked | fava beans | broad beans
  de: Dicke Bohnen, gekocht | dicke Bohnen | Saubohnen | Ackerbohnen | Puffbohnen | Favabohnen
  fr: Fèves fraîches, cuites | fèves | gourganes
  es: Habas tiernas, cocidas | habas | habas verdes | habitas
  it: Fave fresche, cotte | fave | fave lesse
  pt: Favas frescas, cozidas | favas

- source: sr28:11088
  per100g: { protein: 5.6, fiber: 4.2, kcal: 72 }
  rank: 4
  readyToEat: false
  portions: { cup: 109, handful: 40 }
  default: 1 cup
  en: Fava beans, fresh, raw | raw broad beans
  de: Dicke Bohnen, roh
  fr: Fèves fraîches, crues | févettes
  es: Habas tiernas, crudas | habas frescas
  it: Fave fresche, crude | fave fresche | baccelli
  pt: Favas frescas, cruas

- source: sr28:16053
  per100g: { protein: 7.6, fiber: 5.4, kcal: 110 }
  rank: 4
  readyToEat: true
  portions: { cup: 170, tbsp: 10.6 }
  default: 1 cup
  en: Fava beans, dried, cooked | cooked dried broad beans
  de: Ackerbohnen, getrocknet, gekocht
  fr: Fèves sèches, cuites
  es: Habas secas, cocidas
  it: Fave secche, cotte | fave decorticate
  pt: Favas secas, cozidas

- source: sr28:11212
  per100g: { protein: 11.91, fiber: 5.2, kcal: 121 }
  rank: 2
  readyToEat: true
  portions: { cup: 155, tbsp: 9.7 }
  default: 0.5 cup
  en: Edamame, shelled | edamame | edamame beans | green soybeans
  de: Edamame, ohne Hülse | Edamame | grüne Sojabohnen
  fr: Edamame, écossés | edamame | fèves de soja vertes
  es: Edamame, sin vaina | edamame
  it: Edamame, sgranati | edamame
  pt: Edamame, sem vagem | edamame | soja verde

- source: sr28:16109
  per100g: { protein: 18.21, fiber: 6, kcal: 172 }
  rank: 4
  readyToEat: true
  portions: { cup: 172, tbsp: 10.7 }
  default: 0.5 cup
  en: Soybeans, cooked | soybeans | soya beans | soy | soya
  de: Sojabohnen, gekocht | Sojabohnen | Soja
  fr: Graines de soja, cuites | soja | fèves de soya
  es: Soja en grano, cocida | soja | soya | frijol de soya | habas de soja
  it: Soia gialla, cotta | soia | fagioli di soia
  pt: Soja em grão, cozida | soja | feijão de soja

- source: sr28:16111
  per100g: { protein: 43.32, fiber: 8.1, kcal: 449 }
  rank: 4
  readyToEat: true
  portions: { handful: 28, cup: 93 }
  default: 1 handful
  en: Soybeans, roasted | soy nuts | roasted edamame
  de: Sojakerne, geröstet | Sojakerne | Sojanüsse | geröstete Sojabohnen
  fr: Graines de soja, grillées | soja grillé | fèves de soya rôties
  es: Soja tostada | soya tostada
  it: Soia tostata
  pt: Soja torrada | soja tostada

- source: sr28:16377
  per100g: { protein: 15.57, fiber: 2.8, kcal: 116 }
  rank: 2
  readyToEat: true
  portions: { cup: 166, handful: 40, tbsp: 10.4 }
  default: 0.5 cup
  en: Lupini beans, cooked | lupini | lupini beans | lupins | lupin beans | brined lupini
  de: Lupinen, gekocht | Lupinen | Lupinenkerne | Süßlupinen | Lupinenbohnen
  fr: Lupins, cuits | lupins | graines de lupin | lupins en saumure | tramousses
  es: Altramuces, cocidos | altramuces | altramuz | chochos | lupines | tarwi
  it: Lupini, cotti | lupini | lupini in salamoia | fusaie
  pt: Tremoços, cozidos | tremoços | tremoço em conserva

# Peas
- source: uk:13-536
  per100g: { protein: 5.5, fiber: 5.5, kcal: 70 }
  rank: 1
  readyToEat: true
  portions: { cup: 160, tbsp: 10 }
  default: 0.5 cup
  en: Green peas, cooked | peas | green peas | garden peas | frozen peas | petits pois | sweet peas
  de: Erbsen, gekocht | Erbsen | grüne Erbsen | TK-Erbsen | Tiefkühlerbsen | Erbsli
  fr: Petits pois, cuits | petits pois | pois | pois verts | petits pois surgelés
  es: Guisantes, cocidos | guisantes | chícharos | arvejas | alverjas | guisantes congelados
  it: Piselli, cotti | piselli | pisellini | piselli surgelati
  pt: Ervilhas, cozidas | ervilhas | ervilhas congeladas

- source: sr28:11308
  per100g: { protein: 4.47, fiber: 4.9, kcal: 68 }
  rank: 3
  readyToEat: true
  portions: { cup: 175, can: 280, tbsp: 11 }
  default: 0.5 cup
  en: Green peas, canned, drained | canned peas | tinned peas
  de: Erbsen, Dose, abgetropft | Dosenerbsen | Erbsen aus der Dose
  fr: Petits pois en conserve, égouttés | petits pois en boîte
  es: Guisantes en conserva, escurridos | guisantes de lata | chícharos de lata | arvejas en lata
  it: Piselli in scatola, sgocciolati
  pt: Ervilhas em conserva, escorridas | ervilhas em lata

- source: sr28:11304
  per100g: { protein: 5.42, fiber: 5.7, kcal: 81 }
  rank: 4
  readyToEat: false
  portions: { cup: 145, tbsp: 9 }
  default: 0.5 cup
  en: Green peas, raw | fresh peas | raw peas
  de: Erbsen, roh | frische Erbsen
  fr: Petits pois, crus | petits pois frais
  es: Guisantes, crudos | guisantes frescos | chícharos crudos | arvejas frescas
  it: Piselli, crudi | piselli freschi
  pt: Ervilhas, cruas | ervilhas frescas

- source: uk:13-563
  per100g: { protein: 5.8, fiber: 3.1, kcal: 81 }
  rank: 4
  readyToEat: true
  portions: { serving: 80, can: 300 }
  default: 0.5 can
  en: Mushy peas
  de: Erbspüree, englische Art | Erbsenpüree | Mushy Peas
  fr: Purée de pois à l'anglaise | mushy peas
  es: Puré de guisantes a la inglesa | puré de arvejas
  it: Purè di piselli all'inglese
  pt: Purê de ervilhas à inglesa | puré de ervilhas

- source: sr28:16086
  per100g: { protein: 8.34, fiber: 8.3, kcal: 118 }
  rank: 3
  readyToEat: true
  portions: { cup: 196, tbsp: 12.2 }
  default: 1 cup
  en: Split peas, cooked | split peas | yellow split peas | green split peas
  de: Schälerbsen, gekocht | Schälerbsen | gelbe Erbsen | Spalterbsen
  fr: Pois cassés, cuits | pois cassés | pois jaunes
  es: Guisantes partidos, cocidos | guisantes partidos | arvejas partidas
  it: Piselli spezzati, cotti | piselli spezzati
  pt: Ervilhas partidas, cozidas | ervilhas partidas

- source: swiss:13389
  per100g: { protein: 21.3, fiber: 11.6, kcal: 331 }
  rank: 5
  readyToEat: false
  portions: { cup: 197 }
  default: 0.25 cup
  en: Split peas, dry | dried peas
  de: Schälerbsen, getrocknet | Trockenerbsen
  fr: Pois cassés, secs
  es: Guisantes partidos, secos | arvejas secas
  it: Piselli spezzati, secchi | piselli secchi
  pt: Ervilhas partidas, cruas | ervilhas secas

- source: sr28:11323
  per100g: { protein: 3.09, fiber: 3.1, kcal: 48 }
  rank: 3
  readyToEat: true
  portions: { cup: 160, tbsp: 10 }
  default: 1 cup
  en: Peas and carrots, cooked | peas and carrots
  de: Erbsen und Möhren, gekocht | Erbsen und Möhren | Erbsen mit Karotten | Erbsli und Rüebli
  fr: Petits pois carottes, cuits | petits pois carottes
  es: Guisantes con zanahoria, cocidos | chícharos con zanahoria | arvejas con zanahoria
  it: Piselli e carote, cotti | piselli e carote
  pt: Ervilhas com cenoura, cozidas | ervilha e cenoura
