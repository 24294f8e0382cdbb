# Water

- source: fndds:94000100
  per100g: { protein: 0, fiber: 0, kcal: 0 }
  rank: 1
  readyToEat: true
  portions: { glass: 250, bottle: 500, ml: 1 }
  default: 1 glass
  en: Water | tap water | still water | bottled water
  de: Wasser | Leitungswasser | stilles Wasser
  fr: Eau | eau du robinet | eau plate | eau minérale
  es: Agua | agua del grifo | agua natural | agua sin gas
  it: Acqua | acqua naturale | acqua del rubinetto
  pt: Água | água da torneira | água mineral | água sem gás

- source: fndds:92410210
  per100g: { protein: 0, fiber: 0, kcal: 0 }
  rank: 2
  readyToEat: true
  portions: { glass: 250, bottle: 500, can: 330, ml: 1 }
  default: 1 glass
  en: Sparkling water | seltzer | soda water | club soda
  de: Sprudelwasser | Sprudel | Mineralwasser | Sodawasser
  fr: Eau gazeuse | eau pétillante
  es: Agua con gas | agua mineral | soda
  it: Acqua frizzante | acqua gassata
  pt: Água com gás | água gaseificada

# Soft drinks

- source: fndds:92410310
  per100g: { protein: 0, fiber: 0, kcal: 42 }
  rank: 1
  readyToEat: true
  portions: { can: 343, glass: 260, bottle: 520, ml: 1.04 }
  default: 1 can
  en: Cola | Coke | Coca-Cola | Pepsi | soda | soft drink | pop | Dr Pepper
  de: Cola | Coca-Cola | Pepsi | Softdrink | Spezi | Mezzo Mix
  fr: Cola | Coca | Coca-Cola | Pepsi | soda
  es: Refresco de cola | refresco | cola | Coca-Cola | Pepsi | gaseosa
  it: Cola | Coca-Cola | Pepsi | bibita gassata
  pt: Refrigerante de cola | refrigerante | cola | Coca-Cola | Pepsi | refri

- source: fndds:92410320
  per100g: { protein: 0.11, fiber: 0, kcal: 2 }
  rank: 2
  readyToEat: true
  portions: { can: 330, glass: 250, bottle: 500, ml: 1 }
  default: 1 can
  en: Diet cola | Diet Coke | Coke Zero | Pepsi Max | diet soda
  de: Cola, zuckerfrei | Cola light | Cola Zero | Pepsi Max
  fr: Cola sans sucres | Coca Zéro | Coca light
  es: Refresco de cola sin azúcar | Coca-Cola Zero | Coca light | refresco light
  it: Cola senza zucchero | Coca-Cola Zero | cola light
  pt: Refrigerante de cola zero | Coca Zero | refrigerante diet

- source: fndds:92410510
  per100g: { protein: 0.05, fiber: 0, kcal: 40 }
  rank: 3
  readyToEat: true
  portions: { can: 343, glass: 260, bottle: 520, ml: 1.04 }
  default: 1 can
  en: Lemon-lime soda | Sprite | 7UP | fizzy lemonade
  de: Zitronenlimonade | Limonade | Limo | Sprite | Kracherl
  fr: Limonade | Sprite | 7UP
  es: Refresco de lima-limón | Sprite | 7UP
  it: Gassosa | Sprite | 7UP
  pt: Refrigerante de limão | Sprite | 7UP

- source: sr28:14150
  per100g: { protein: 0, fiber: 0, kcal: 48 }
  rank: 3
  readyToEat: true
  portions: { can: 343, glass: 260, bottle: 520, ml: 1.04 }
  default: 1 can
  en: Orange soda | Fanta | orangeade
  de: Orangenlimonade | Fanta
  fr: Soda à l'orange | Fanta
  es: Refresco de naranja | Fanta
  it: Aranciata | Fanta
  pt: Refrigerante de laranja | Fanta

- source: swiss:595
  per100g: { protein: 0, fiber: 0, kcal: 38 }
  rank: 4
  readyToEat: true
  portions: { can: 343, glass: 260, bottle: 520, ml: 1.04 }
  default: 1 can
  en: Flavored soda | fizzy drink | root beer | Mountain Dew
  de: Limonade mit Aroma | Brause | Kräuterlimonade | Almdudler
  fr: Soda aromatisé | boisson gazeuse
  es: Refresco de sabores
  it: Bibita gassata aromatizzata | cedrata | spuma
  pt: Refrigerante com sabor | guaraná

- source: fineli:920
  per100g: { protein: 0, fiber: 0, kcal: 0 }
  rank: 4
  readyToEat: true
  portions: { can: 330, glass: 250, bottle: 500, ml: 1 }
  default: 1 can
  en: Flavored soda, sugar-free | diet lemonade | Sprite Zero
  de: Limonade, zuckerfrei | Limo light | Fanta Zero
  fr: Soda sans sucres | limonade light
  es: Refresco de sabores sin azúcar | Fanta Zero
  it: Bibita gassata senza zucchero | Sprite Zero
  pt: Refrigerante com sabor, zero | guaraná zero

- source: fndds:92410610
  per100g: { protein: 0, fiber: 0, kcal: 34 }
  rank: 4
  readyToEat: true
  portions: { can: 343, glass: 260, bottle: 520, ml: 1.04 }
  default: 1 can
  en: Ginger ale
  de: Ginger Ale
  fr: Ginger ale | soda au gingembre
  es: Ginger ale
  it: Ginger ale
  pt: Ginger ale

- source: uk:17-736
  per100g: { protein: 0, fiber: 0, kcal: 22 }
  rank: 4
  readyToEat: true
  portions: { glass: 255, can: 337, ml: 1.02 }
  default: 1 glass
  en: Tonic water | tonic
  de: Tonic Water | Tonic
  fr: Tonic | Schweppes
  es: Tónica | agua tónica
  it: Acqua tonica | tonica
  pt: Água tônica | tônica

- source: fndds:92510955
  per100g: { protein: 0, fiber: 0, kcal: 46 }
  rank: 3
  readyToEat: true
  portions: { glass: 260, bottle: 520, ml: 1.04 }
  default: 1 glass
  en: Lemonade, still | lemonade
  de: Zitronenlimonade ohne Kohlensäure
  fr: Citronnade
  es: Limonada | agua de limón
  it: Limonata
  pt: Limonada

- source: fndds:92308000
  per100g: { protein: 0, fiber: 0, kcal: 32 }
  rank: 2
  readyToEat: true
  portions: { glass: 258, bottle: 515, can: 340, ml: 1.03 }
  default: 1 glass
  en: Iced tea, sweetened | iced tea | sweet tea
  de: Eistee
  fr: Thé glacé | ice tea
  es: Té helado | té frío | Nestea
  it: Tè freddo | Estathé
  pt: Chá gelado | ice tea

- source: uk:17-847
  per100g: { protein: 0, fiber: 0, kcal: 7 }
  rank: 4
  readyToEat: true
  portions: { glass: 250, ml: 1 }
  default: 1 glass
  en: Fruit squash, diluted | cordial | orange squash
  de: Sirup mit Wasser | Verdünnsaft
  fr: Sirop à l'eau
  es: Refresco de jarabe diluido
  it: Sciroppo diluito in acqua
  pt: Refresco de xarope diluído

- source: fndds:42403010
  per100g: { protein: 0.22, fiber: 0, kcal: 18 }
  rank: 3
  readyToEat: true
  portions: { glass: 250, carton: 330, ml: 1 }
  default: 1 glass
  en: Coconut water
  de: Kokoswasser
  fr: Eau de coco
  es: Agua de coco
  it: Acqua di cocco
  pt: Água de coco

- source: fndds:92306920
  per100g: { protein: 0.1, fiber: 0, kcal: 16 }
  rank: 4
  readyToEat: true
  portions: { glass: 250, bottle: 330, ml: 1 }
  default: 1 glass
  en: Kombucha
  de: Kombucha
  fr: Kombucha
  es: Kombucha
  it: Kombucha
  pt: Kombucha

# Energy and sports drinks

- source: uk:17-672
  per100g: { protein: 0, fiber: 0, kcal: 42 }
  rank: 3
  readyToEat: true
  portions: { can: 260, large: 520, ml: 1.04 }
  default: 1 can
  en: Energy drink | Red Bull | Monster
  de: Energydrink | Red Bull | Monster
  fr: Boisson énergisante | Red Bull | Monster
  es: Bebida energética | Red Bull | Monster
  it: Energy drink | bevanda energetica | Red Bull | Monster
  pt: Bebida energética | energético | Red Bull | Monster

- source: fndds:95313200
  per100g: { protein: 0.25, fiber: 0, kcal: 4 }
  rank: 4
  readyToEat: true
  portions: { can: 250, large: 500, ml: 1 }
  default: 1 can
  en: Energy drink, sugar-free | Red Bull Zero | Monster Ultra
  de: Energydrink, zuckerfrei
  fr: Boisson énergisante sans sucres
  es: Bebida energética sin azúcar
  it: Energy drink senza zucchero
  pt: Bebida energética sem açúcar | energético zero

- source: fndds:95320200
  per100g: { protein: 0, fiber: 0, kcal: 26 }
  rank: 3
  readyToEat: true
  portions: { bottle: 515, glass: 258, ml: 1.03 }
  default: 1 bottle
  en: Sports drink | Gatorade | Powerade | isotonic drink
  de: Sportgetränk | Isodrink | Gatorade | Powerade
  fr: Boisson isotonique | Gatorade | Powerade
  es: Bebida isotónica | Gatorade | Aquarius | Powerade
  it: Bevanda isotonica | Gatorade | Powerade
  pt: Bebida isotônica | isotônico | Gatorade | Powerade
