# Leaf and vegetable salads

- source: fndds:75143000
  per100g: { protein: 1.07, fiber: 1.5, kcal: 24 }
  rank: 1
  readyToEat: true
  portions: { bowl: 146, cup: 73 }
  default: 1 bowl
  en: Mixed salad, no dressing | salad | garden salad | side salad | tossed salad
  de: Gemischter Salat, ohne Dressing | gemischter Salat | Beilagensalat
  fr: Salade mixte, sans sauce | salade composée | salade mêlée | salade de crudités
  es: Ensalada mixta, sin aliño | ensalada | ensalada de lechuga y tomate
  it: Insalata mista, scondita | insalata mista
  pt: Salada mista, sem molho | salada | salada de alface e tomate

- source: fineli:34702
  per100g: { protein: 6.2, fiber: 1.1, kcal: 243 }
  rank: 3
  readyToEat: true
  portions: { bowl: 200 }
  default: 1 bowl
  en: Caesar salad
  de: Caesar Salad | Caesar-Salat
  fr: Salade César
  es: Ensalada César
  it: Insalata Caesar | Caesar salad
  pt: Salada Caesar | salada César

- source: ciqual:25628
  per100g: { protein: 8.13, fiber: 2, kcal: 151 }
  rank: 2
  readyToEat: true
  portions: { bowl: 250 }
  default: 1 bowl
  en: Chicken Caesar salad
  de: Caesar Salad mit Hähnchen
  fr: Salade César au poulet
  es: Ensalada César con pollo
  it: Insalata Caesar con pollo
  pt: Salada Caesar com frango

- source: fndds:27446300
  per100g: { protein: 10.1, fiber: 1, kcal: 64 }
  rank: 3
  readyToEat: true
  portions: { bowl: 250, cup: 90 }
  default: 1 bowl
  en: Garden salad with chicken, no dressing | grilled chicken salad
  de: Salat mit Hähnchen, ohne Dressing | Salat mit Hähnchen | Salat mit Putenstreifen
  fr: Salade au poulet et crudités, sans sauce
  es: Ensalada con pollo, sin aliño
  it: Insalata mista con pollo, scondita
  pt: Salada com frango, sem molho

- source: ciqual:25669
  per100g: { protein: 7.13, fiber: 1.57, kcal: 150 }
  rank: 3
  readyToEat: true
  portions: { bowl: 250 }
  default: 1 bowl
  en: Mixed salad with chicken and cheese
  de: Salat mit Hähnchen und Käse
  fr: Salade composée poulet-fromage
  es: Ensalada con pollo y queso
  it: Insalatona con pollo e formaggio
  pt: Salada com frango e queijo

- source: ciqual:25666
  per100g: { protein: 7.45, fiber: 2.43, kcal: 153 }
  rank: 4
  readyToEat: true
  portions: { bowl: 250 }
  default: 1 bowl
  en: Chef salad | ham and cheese salad
  de: Chefsalat | Salat mit Schinken und Käse
  fr: Salade composée jambon-fromage | salade du chef | salade parisienne
  es: Ensalada del chef | ensalada con jamón y queso
  it: Insalatona con prosciutto e formaggio
  pt: Salada do chef

- source: ciqual:25668
  per100g: { protein: 4.76, fiber: 2.8, kcal: 108 }
  rank: 3
  readyToEat: true
  portions: { bowl: 250 }
  default: 1 bowl
  en: Mixed salad with tuna and egg | salade niçoise
  de: Salat mit Thunfisch und Ei | Nizzasalat
  fr: Salade composée thon-œuf | salade niçoise
  es: Ensalada con atún y huevo | ensalada nizarda
  it: Insalatona con tonno e uova | insalata nizzarda
  pt: Salada com atum e ovo | salada niçoise

- source: fndds:75148010
  per100g: { protein: 11.32, fiber: 1.2, kcal: 93 }
  rank: 4
  readyToEat: true
  portions: { bowl: 250, cup: 105 }
  default: 1 bowl
  en: Cobb salad, no dressing | Cobb salad
  de: Cobb-Salat, ohne Dressing
  fr: Salade Cobb, sans sauce
  es: Ensalada Cobb, sin aliño
  it: Insalata Cobb, scondita
  pt: Salada Cobb, sem molho

- source: fineli:3333
  per100g: { protein: 2.7, fiber: 1.4, kcal: 73 }
  rank: 3
  readyToEat: true
  portions: { bowl: 250 }
  default: 1 bowl
  en: Greek salad, no dressing | Greek salad
  de: Griechischer Salat, ohne Dressing | griechischer Salat | Bauernsalat | Hirtensalat
  fr: Salade grecque, sans sauce | salade grecque
  es: Ensalada griega, sin aliño | ensalada griega
  it: Insalata greca, scondita | insalata greca
  pt: Salada grega, sem molho | salada grega

- source: fineli:32915
  per100g: { protein: 5.9, fiber: 0.9, kcal: 177 }
  rank: 3
  readyToEat: true
  portions: { plate: 200 }
  default: 1 plate
  en: Caprese salad | caprese | tomato and mozzarella salad
  de: Tomate-Mozzarella-Salat | Caprese | Tomate Mozzarella
  fr: Salade tomates-mozzarella | tomate mozza | caprese
  es: Ensalada caprese | caprese
  it: Insalata caprese | caprese | pomodoro e mozzarella
  pt: Salada caprese | caprese

- source: fndds:74506000
  per100g: { protein: 0.52, fiber: 0.6, kcal: 122 }
  rank: 3
  readyToEat: true
  portions: { cup: 159 }
  default: 1 cup
  en: Tomato and cucumber salad
  de: Tomaten-Gurken-Salat
  fr: Salade de tomates et concombre
  es: Ensalada de tomate y pepino
  it: Insalata di pomodori e cetrioli
  pt: Salada de tomate e pepino

- source: uk:15-876
  per100g: { protein: 0.6, fiber: 1.3, kcal: 45 }
  rank: 3
  readyToEat: true
  portions: { serving: 125 }
  default: 1 serving
  en: Tomato and onion salad | tomato salad
  de: Tomatensalat mit Zwiebeln | Tomatensalat | Paradeisersalat
  fr: Salade de tomates aux oignons | salade de tomates
  es: Ensalada de tomate y cebolla | ensalada de tomate | ensalada chilena
  it: Insalata di pomodori e cipolla | insalata di pomodori
  pt: Salada de tomate e cebola | salada de tomate

- source: fndds:75142600
  per100g: { protein: 0.5, fiber: 0.5, kcal: 34 }
  rank: 3
  readyToEat: true
  portions: { serving: 159, cup: 159 }
  default: 1 serving
  en: Cucumber salad with vinegar | cucumber salad
  de: Gurkensalat mit Essig | Gurkensalat
  fr: Salade de concombre au vinaigre | salade de concombre
  es: Ensalada de pepino
  it: Insalata di cetrioli
  pt: Salada de pepino | sunomono

- source: ciqual:26257
  per100g: { protein: 0.84, fiber: 2.61, kcal: 74.2 }
  rank: 3
  readyToEat: true
  portions: { serving: 100 }
  default: 1 serving
  en: Grated carrot salad | carrot salad
  de: Karottensalat | Möhrensalat | Rüeblisalat
  fr: Carottes râpées en vinaigrette | salade de carottes
  es: Ensalada de zanahoria
  it: Insalata di carote
  pt: Salada de cenoura

- source: fndds:75140990
  per100g: { protein: 0.88, fiber: 1.9, kcal: 159 }
  rank: 2
  readyToEat: true
  portions: { cup: 220 }
  default: 0.5 cup
  en: Coleslaw | slaw | cabbage salad
  de: Krautsalat mit Mayonnaise | Krautsalat | Coleslaw
  fr: Salade de chou | coleslaw
  es: Ensalada de col | ensalada de repollo | coleslaw
  it: Insalata di cavolo con maionese | coleslaw
  pt: Salada de repolho com maionese | coleslaw

- source: ciqual:25600
  per100g: { protein: 0.94, fiber: 2.2, kcal: 114 }
  rank: 5
  readyToEat: true
  portions: { serving: 100 }
  default: 1 serving
  en: Celeriac remoulade
  de: Selleriesalat
  fr: Céleri rémoulade
  es: Ensalada de apionabo
  it: Insalata di sedano rapa
  pt: Salada de aipo-rábano

# Potato, pasta and grain salads

- source: sr28:22971
  per100g: { protein: 1.96, fiber: 1.3, kcal: 157 }
  rank: 2
  readyToEat: true
  portions: { cup: 275 }
  default: 0.5 cup
  en: Potato salad with mayonnaise | potato salad
  de: Kartoffelsalat mit Mayonnaise | Kartoffelsalat
  fr: Salade de pommes de terre, mayonnaise | salade de pommes de terre | salade de patates
  es: Ensalada de patata con mayonesa | ensalada de papa | ensalada de patata
  it: Insalata di patate con maionese
  pt: Salada de batata com maionese | salada de batata | maionese de batata

- source: swiss:1517
  per100g: { protein: 1.7, fiber: 1.7, kcal: 96 }
  rank: 3
  readyToEat: true
  portions: { cup: 275 }
  default: 0.5 cup
  en: Potato salad with oil and vinegar | German potato salad
  de: Kartoffelsalat mit Essig und Öl | Erdäpfelsalat | schwäbischer Kartoffelsalat
  fr: Salade de pommes de terre, vinaigrette
  es: Patatas aliñadas | papas aliñás
  it: Insalata di patate
  pt: Salada de batata com azeite e vinagre

- source: swiss:1607
  per100g: { protein: 2.5, fiber: 2.1, kcal: 197 }
  rank: 3
  readyToEat: true
  portions: { serving: 150 }
  default: 1 serving
  en: Russian salad | Olivier salad
  de: Russischer Salat
  fr: Salade russe | macédoine mayonnaise
  es: Ensaladilla rusa | ensaladilla | ensalada rusa
  it: Insalata russa
  pt: Salada russa | salada de maionese

- source: swiss:1597
  per100g: { protein: 5.5, fiber: 1.3, kcal: 130 }
  rank: 3
  readyToEat: true
  portions: { cup: 204 }
  default: 1 cup
  en: Pasta salad with vinaigrette | pasta salad
  de: Nudelsalat mit Essig und Öl | italienischer Nudelsalat
  fr: Salade de pâtes
  es: Ensalada de pasta
  it: Insalata di pasta | pasta fredda
  pt: Salada de macarrão | salada de massa

- source: fndds:58148110
  per100g: { protein: 4.46, fiber: 1.4, kcal: 221 }
  rank: 3
  readyToEat: true
  portions: { cup: 204 }
  default: 1 cup
  en: Macaroni salad with mayonnaise | macaroni salad
  de: Nudelsalat mit Mayonnaise | Nudelsalat | Hörnlisalat
  fr: Salade de pâtes à la mayonnaise | salade de macaronis
  es: Ensalada de pasta con mayonesa | ensalada de coditos
  it: Insalata di pasta con maionese
  pt: Salada de macarrão com maionese | macarronese

- source: ciqual:25614
  per100g: { protein: 5.13, fiber: 1.7, kcal: 127 }
  rank: 3
  readyToEat: true
  portions: { plate: 250 }
  default: 1 plate
  en: Rice salad
  de: Reissalat
  fr: Salade de riz
  es: Ensalada de arroz
  it: Insalata di riso | riso freddo
  pt: Salada de arroz

- source: swiss:1609
  per100g: { protein: 2.3, fiber: 2.8, kcal: 110 }
  rank: 3
  readyToEat: true
  portions: { cup: 160 }
  default: 1 cup
  en: Tabbouleh | tabouli | bulgur salad
  de: Taboulé | Bulgursalat | Tabouleh
  fr: Taboulé libanais | salade de boulgour
  es: Tabulé | ensalada de bulgur
  it: Tabulè | insalata di bulgur
  pt: Tabule | salada de bulgur

- source: ciqual:25608
  per100g: { protein: 4.88, fiber: 2.5, kcal: 179 }
  rank: 3
  readyToEat: true
  portions: { cup: 160 }
  default: 1 cup
  en: Couscous salad
  de: Couscoussalat
  fr: Taboulé à la semoule | taboulé | taboulé oriental
  es: Ensalada de cuscús
  it: Insalata di cous cous
  pt: Salada de cuscuz marroquino

- source: ciqual:25629
  per100g: { protein: 3.79, fiber: 3.3, kcal: 168 }
  rank: 3
  readyToEat: true
  portions: { cup: 160 }
  default: 1 cup
  en: Quinoa and bulgur salad | quinoa salad | grain salad
  de: Quinoa-Bulgur-Salat | Quinoasalat
  fr: Salade de quinoa et boulgour | salade de quinoa
  es: Ensalada de quinoa y bulgur | ensalada de quinoa
  it: Insalata di quinoa e bulgur | insalata di quinoa
  pt: Salada de quinoa e bulgur | salada de quinoa

# Bean, egg, meat and fish salads

- source: fndds:75302080
  per100g: { protein: 3.52, fiber: 3.4, kcal: 109 }
  rank: 3
  readyToEat: true
  portions: { cup: 150 }
  default: 1 cup
  en: Green bean salad | bean salad | three bean salad
  de: Bohnensalat | Fisolensalat
  fr: Salade de haricots verts
  es: Ensalada de judías verdes | ensalada de ejotes
  it: Insalata di fagiolini
  pt: Salada de vagem | salada de feijão-verde

- source: fndds:41203030
  per100g: { protein: 3.08, fiber: 3.4, kcal: 94 }
  rank: 4
  readyToEat: true
  portions: { cup: 231 }
  default: 0.5 cup
  en: Black bean salad | cowboy caviar
  de: Schwarze-Bohnen-Salat
  fr: Salade de haricots noirs
  es: Ensalada de frijoles negros | ensalada de alubias
  it: Insalata di fagioli neri
  pt: Salada de feijão-preto

- source: ciqual:26261
  per100g: { protein: 7, fiber: 3.6, kcal: 177 }
  rank: 4
  readyToEat: true
  portions: { serving: 150 }
  default: 1 serving
  en: Lentil salad with sausage
  de: Linsensalat mit Wurst
  fr: Salade de lentilles à la saucisse
  es: Ensalada de lentejas con salchicha
  it: Insalata di lenticchie con salsiccia
  pt: Salada de lentilhas com linguiça

- source: fndds:27450060
  per100g: { protein: 10.07, fiber: 0.4, kcal: 194 }
  rank: 2
  readyToEat: true
  portions: { cup: 238 }
  default: 0.5 cup
  en: Tuna salad with mayonnaise | tuna salad | tuna mayo
  de: Thunfischsalat mit Mayonnaise | Thunfischsalat
  fr: Thon mayonnaise | salade de thon
  es: Ensalada de atún con mayonesa | ensalada de atún
  it: Insalata di tonno con maionese
  pt: Salada de atum com maionese | pasta de atum

- source: fndds:27446200
  per100g: { protein: 13.92, fiber: 0.4, kcal: 235 }
  rank: 3
  readyToEat: true
  portions: { cup: 226 }
  default: 0.5 cup
  en: Chicken salad with mayonnaise | chicken salad | chicken mayo
  de: Geflügelsalat | Hähnchensalat
  fr: Poulet mayonnaise | salade de poulet
  es: Ensalada de pollo con mayonesa | ensalada de pollo
  it: Insalata di pollo con maionese | insalata di pollo
  pt: Salpicão de frango | salada de frango

- source: fndds:32103000
  per100g: { protein: 10.26, fiber: 0, kcal: 257 }
  rank: 3
  readyToEat: true
  portions: { cup: 222 }
  default: 0.5 cup
  en: Egg salad | egg mayo
  de: Eiersalat | Eiaufstrich
  fr: Salade d'œufs | œufs mayonnaise
  es: Ensalada de huevo
  it: Insalata di uova
  pt: Salada de ovo | pasta de ovo

- source: swiss:1568
  per100g: { protein: 7.1, fiber: 0.4, kcal: 224 }
  rank: 4
  readyToEat: true
  portions: { plate: 250 }
  default: 1 plate
  en: Sausage salad
  de: Wurstsalat
  fr: Salade de cervelas
  es: Ensalada de salchicha
  it: Insalata di würstel
  pt: Salada de salsicha
