# Coffee

- source: fndds:92101000
  per100g: { protein: 0.12, fiber: 0, kcal: 1 }
  rank: 1
  readyToEat: true
  portions: { cup: 240, mug: 360, ml: 1 }
  default: 1 cup
  en: Coffee, black | coffee | filter coffee | drip coffee | americano | cold brew | iced americano | coffee without sugar | coffee no sugar
  de: Kaffee, schwarz | Kaffee | Filterkaffee | Verlängerter | Americano | Kaffee ohne Zucker | Bohnenkaffee
  fr: Café noir | café | café filtre | café allongé | americano | café sans sucre
  es: Café negro | café | café americano | café de filtro | café con hielo | café sin azúcar
  it: Caffè americano | caffè filtro | caffè senza zucchero
  pt: Café preto | café | café coado | cafezinho | abatanado | café sem açúcar

- source: fndds:92130020
  per100g: { protein: 0.1, fiber: 0, kcal: 16 }
  rank: 3
  readyToEat: true
  portions: { cup: 248, ml: 1.03 }
  default: 1 cup
  en: Coffee with sugar | sweetened coffee
  de: Kaffee mit Zucker | gesüßter Kaffee
  fr: Café sucré
  es: Café con azúcar | café endulzado
  it: Caffè americano con zucchero | caffè con zucchero | caffè zuccherato
  pt: Café com açúcar | café adoçado

- source: fndds:92101610
  per100g: { protein: 0.12, fiber: 0, kcal: 9 }
  rank: 1
  readyToEat: true
  portions: { shot: 30, ml: 1 }
  default: 1 shot
  en: Espresso | ristretto
  de: Espresso | kleiner Schwarzer | Ristretto
  fr: Expresso | espresso | café serré
  es: Café solo | espresso | café expreso
  it: Caffè espresso | caffè | espresso | ristretto | caffè della moka | caffè lungo
  pt: Café expresso | expresso | bica | cimbalino

- source: fndds:92111010
  per100g: { protein: 0.1, fiber: 0, kcal: 0 }
  rank: 3
  readyToEat: true
  portions: { cup: 240, mug: 360, ml: 1 }
  default: 1 cup
  en: Decaf coffee | decaf | decaffeinated coffee
  de: Kaffee, entkoffeiniert | koffeinfreier Kaffee
  fr: Café décaféiné | déca
  es: Café descafeinado | descafeinado
  it: Caffè decaffeinato | deca
  pt: Café descafeinado | descafeinado

- source: fndds:92103000
  per100g: { protein: 0.1, fiber: 0, kcal: 3 }
  rank: 3
  readyToEat: true
  portions: { cup: 240, mug: 360, ml: 1 }
  default: 1 cup
  en: Instant coffee, prepared | instant coffee | Nescafé
  de: Löslicher Kaffee, zubereitet | Instantkaffee | Nescafé
  fr: Café soluble, préparé | café instantané | Nescafé
  es: Café soluble, preparado | café instantáneo | Nescafé
  it: Caffè solubile, preparato | Nescafé
  pt: Café solúvel, preparado | café instantâneo | Nescafé

- source: uk:17-157
  per100g: { protein: 0.6, fiber: 0, kcal: 7 }
  rank: 2
  readyToEat: true
  portions: { cup: 240, mug: 360, ml: 1 }
  default: 1 cup
  en: Coffee with a splash of milk | coffee with milk | white coffee
  de: Kaffee mit einem Schuss Milch | Kaffee mit Milch
  fr: Café avec un nuage de lait
  es: Café con un poco de leche
  it: Caffè americano con poco latte
  pt: Café com um pouco de leite

- source: fndds:92101850
  per100g: { protein: 1.67, fiber: 0, kcal: 40 }
  rank: 2
  readyToEat: true
  portions: { cup: 248, mug: 360, ml: 1.03 }
  default: 1 cup
  en: Café au lait | café con leche
  de: Milchkaffee | Café au Lait | Melange | Schale
  fr: Café au lait | café crème | renversé
  es: Café con leche | café con leche desnatada
  it: Caffellatte | latte e caffè
  pt: Café com leite | meia de leite | média

- source: fndds:92101900
  per100g: { protein: 2.81, fiber: 0, kcal: 43 }
  rank: 2
  readyToEat: true
  portions: { mug: 360, cup: 240, large: 480, ml: 1 }
  default: 1 mug
  en: Caffè latte | latte | flat white
  de: Latte macchiato | Caffè Latte | Flat White
  fr: Café latte | latte macchiato | flat white
  es: Café latte | leche manchada | flat white
  it: Latte macchiato | flat white
  pt: Café latte | galão | flat white

- source: fndds:92101903
  per100g: { protein: 0.97, fiber: 0.1, kcal: 28 }
  rank: 3
  readyToEat: true
  portions: { mug: 360, cup: 240, large: 480, ml: 1 }
  default: 1 mug
  en: Latte with plant milk | oat latte | almond latte | dairy-free latte | oat milk latte | almond milk latte
  de: Latte macchiato mit Pflanzendrink | Haferlatte | Kaffee mit Hafermilch | Cappuccino mit Hafermilch
  fr: Café latte au lait végétal | latte à l'avoine
  es: Café latte con bebida vegetal | café con leche de avena
  it: Caffellatte con bevanda vegetale
  pt: Café latte com bebida vegetal

- source: fndds:92101904
  per100g: { protein: 2.72, fiber: 0, kcal: 55 }
  rank: 4
  readyToEat: true
  portions: { mug: 372, cup: 248, large: 496, ml: 1.03 }
  default: 1 mug
  en: Flavored latte | caramel latte | vanilla latte
  de: Latte macchiato mit Sirup | Karamell-Latte
  fr: Café latte aromatisé | latte caramel
  es: Café latte con sirope | latte de vainilla
  it: Latte macchiato aromatizzato
  pt: Café latte aromatizado

- source: fndds:92161000
  per100g: { protein: 1.71, fiber: 0, kcal: 27 }
  rank: 2
  readyToEat: true
  portions: { cup: 240, mug: 360, ml: 1 }
  default: 1 cup
  en: Cappuccino
  de: Cappuccino
  fr: Cappuccino
  es: Capuchino | cappuccino
  it: Cappuccino | cappuccio
  pt: Cappuccino | capuchino

- source: fndds:92101810
  per100g: { protein: 1.18, fiber: 0, kcal: 23 }
  rank: 3
  readyToEat: true
  portions: { small: 60, ml: 1 }
  default: 1 small
  en: Espresso macchiato | macchiato | cortado
  de: Espresso macchiato | Cortado | kleiner Brauner
  fr: Café noisette | macchiato
  es: Café cortado | cortado
  it: Caffè macchiato | macchiato
  pt: Café pingado | pingo | garoto | macchiato

- source: fndds:92101950
  per100g: { protein: 2.56, fiber: 0, kcal: 64 }
  rank: 4
  readyToEat: true
  portions: { mug: 360, cup: 240, ml: 1 }
  default: 1 mug
  en: Mocha | caffè mocha
  de: Caffè Mocha | Mochaccino
  fr: Café moka | mochaccino
  es: Café moca | mocachino
  it: Mocaccino
  pt: Café mocha | mocaccino

- source: fndds:92102500
  per100g: { protein: 1.75, fiber: 0, kcal: 27 }
  rank: 3
  readyToEat: true
  portions: { glass: 250, medium: 480, ml: 1 }
  default: 1 glass
  en: Iced latte | iced coffee
  de: Iced Latte | Eiskaffee mit Milch
  fr: Latte glacé | café glacé
  es: Café con leche helado | café helado | café frío
  it: Caffellatte freddo
  pt: Café gelado com leite | café gelado

- source: fndds:92101920
  per100g: { protein: 1.56, fiber: 0, kcal: 68 }
  rank: 4
  readyToEat: true
  portions: { small: 372, medium: 496, cup: 248, ml: 1.03 }
  default: 1 small
  en: Coffee frappé | Frappuccino | frozen coffee drink
  de: Kaffee-Frappé | Frappuccino
  fr: Café frappé | Frappuccino
  es: Frapé de café | Frappuccino
  it: Frappè al caffè | Frappuccino
  pt: Frapê de café | Frappuccino

# Tea

- source: fndds:92302000
  per100g: { protein: 0, fiber: 0, kcal: 1 }
  rank: 1
  readyToEat: true
  portions: { cup: 240, mug: 360, ml: 1 }
  default: 1 cup
  en: Black tea | tea | Earl Grey | English breakfast tea
  de: Schwarzer Tee | Tee | Schwarztee | Earl Grey
  fr: Thé noir | thé | Earl Grey
  es: Té negro | té
  it: Tè nero | tè
  pt: Chá preto | chá

- source: uk:17-169
  per100g: { protein: 0.5, fiber: 0, kcal: 7 }
  rank: 2
  readyToEat: true
  portions: { cup: 240, mug: 360, ml: 1 }
  default: 1 cup
  en: Tea with milk | cuppa | builder's tea
  de: Tee mit Milch
  fr: Thé au lait
  es: Té con leche
  it: Tè con latte
  pt: Chá com leite

- source: fndds:92303010
  per100g: { protein: 0.22, fiber: 0, kcal: 1 }
  rank: 2
  readyToEat: true
  portions: { cup: 240, mug: 360, ml: 1 }
  default: 1 cup
  en: Green tea
  de: Grüner Tee | Grüntee
  fr: Thé vert
  es: Té verde
  it: Tè verde
  pt: Chá verde

- source: fndds:92306000
  per100g: { protein: 0, fiber: 0, kcal: 1 }
  rank: 2
  readyToEat: true
  portions: { cup: 240, mug: 360, ml: 1 }
  default: 1 cup
  en: Herbal tea | chamomile tea | peppermint tea | rooibos | fruit tea | hibiscus tea | ginger tea | rose hip tea
  de: Kräutertee | Früchtetee | Kamillentee | Pfefferminztee | Rooibos | Ingwertee | Fencheltee | Hagebuttentee
  fr: Tisane | infusion | camomille | verveine | rooibos
  es: Infusión | manzanilla | poleo | té de hierbas | rooibos | té de jamaica | tila
  it: Tisana | camomilla | infuso | rooibos | karkadè
  pt: Chá de ervas | infusão | chá de camomila | chá de hortelã | tisana | chá de hibisco

- source: fndds:92306800
  per100g: { protein: 1.58, fiber: 0.1, kcal: 51 }
  rank: 4
  readyToEat: true
  portions: { mug: 360, cup: 240, ml: 1 }
  default: 1 mug
  en: Chai latte | chai | sweet milk tea
  de: Chai Latte | Chai
  fr: Chaï latte | chaï
  es: Té chai con leche | chai latte
  it: Chai latte | chai
  pt: Chai latte | chai

- source: fndds:92306910
  per100g: { protein: 0.39, fiber: 0.1, kcal: 55 }
  rank: 4
  readyToEat: true
  portions: { medium: 435, cup: 240, ml: 1 }
  default: 1 medium
  en: Bubble tea | boba
  de: Bubble Tea
  fr: Bubble tea | thé aux perles
  es: Té de burbujas | bubble tea
  it: Bubble tea
  pt: Bubble tea

# Cocoa and chicory

- source: fndds:11514110
  per100g: { protein: 3.81, fiber: 0.5, kcal: 97 }
  rank: 2
  readyToEat: true
  portions: { cup: 248, mug: 360, ml: 1.03 }
  default: 1 cup
  en: Hot chocolate, made with milk | hot chocolate | hot cocoa
  de: Heiße Schokolade mit Milch | heiße Schokolade | heißer Kakao | Trinkschokolade
  fr: Chocolat chaud au lait | chocolat chaud
  es: Chocolate caliente con leche | chocolate caliente
  it: Cioccolata calda con latte | cioccolata calda
  pt: Chocolate quente com leite | chocolate quente

- source: fndds:11514100
  per100g: { protein: 0.9, fiber: 0.5, kcal: 54 }
  rank: 4
  readyToEat: true
  portions: { cup: 248, mug: 360, ml: 1.03 }
  default: 1 cup
  en: Hot chocolate, made with water | instant hot chocolate
  de: Heiße Schokolade mit Wasser
  fr: Chocolat chaud à l'eau
  es: Chocolate caliente con agua
  it: Cioccolata calda con acqua
  pt: Chocolate quente com água

- source: fndds:92202010
  per100g: { protein: 0.22, fiber: 0, kcal: 7 }
  rank: 5
  readyToEat: true
  portions: { cup: 240, mug: 360, ml: 1 }
  default: 1 cup
  en: Chicory coffee
  de: Zichorienkaffee | Muckefuck
  fr: Chicorée, boisson | café de chicorée
  es: Café de achicoria
  it: Caffè di cicoria
  pt: Café de chicória

- source: sr28:14237
  per100g: { protein: 0.1, fiber: 0.4, kcal: 6 }
  rank: 4
  readyToEat: true
  portions: { cup: 240, small: 60, ml: 1 }
  default: 1 cup
  en: Grain coffee | barley coffee
  de: Getreidekaffee | Malzkaffee | Caro-Kaffee
  fr: Café de céréales | café d'orge
  es: Café de cereales | café de cebada
  it: Caffè d'orzo
  pt: Café de cevada
