# Legume soups

- source: fndds:41603010
  per100g: { protein: 3.82, fiber: 3.7, kcal: 60 }
  rank: 2
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Lentil soup | lentil stew
  de: Linsensuppe | Linseneintopf
  fr: Soupe de lentilles | soupe aux lentilles
  es: Sopa de lentejas | lentejas guisadas | lentejas estofadas | guiso de lentejas
  it: Zuppa di lenticchie | minestra di lenticchie
  pt: Sopa de lentilhas

- source: fndds:41603020
  per100g: { protein: 5.94, fiber: 3.2, kcal: 78 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Lentil soup with meat | lentil and bacon soup
  de: Linseneintopf mit Fleisch | Linsensuppe mit Würstchen
  fr: Soupe de lentilles à la viande
  es: Sopa de lentejas con carne | lentejas con chorizo
  it: Zuppa di lenticchie con carne
  pt: Sopa de lentilhas com carne | sopa de lentilha com linguiça

- source: fndds:41601010
  per100g: { protein: 3.76, fiber: 4, kcal: 67 }
  rank: 2
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Bean soup | white bean soup
  de: Bohnensuppe | Bohneneintopf
  fr: Soupe aux haricots
  es: Sopa de alubias | sopa de frijol | potaje de judías | sopa de porotos
  it: Zuppa di fagioli | zuppa di legumi
  pt: Sopa de feijão | caldo de feijão

- source: fndds:41601180
  per100g: { protein: 5.88, fiber: 3.5, kcal: 84 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Bean soup with meat | ham and bean soup
  de: Bohnensuppe mit Fleisch | serbische Bohnensuppe
  fr: Soupe aux haricots et au lard
  es: Sopa de alubias con carne | sopa de frijoles con carne
  it: Zuppa di fagioli con carne
  pt: Sopa de feijão com carne

- source: sr28:36413
  per100g: { protein: 5.1, fiber: 4.9, kcal: 103 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 246 }
  default: 1 bowl
  en: Black bean soup
  de: Schwarze-Bohnen-Suppe
  fr: Soupe aux haricots noirs
  es: Sopa de frijoles negros
  it: Zuppa di fagioli neri
  pt: Sopa de feijão-preto | caldinho de feijão

- source: fndds:41602050
  per100g: { protein: 3.55, fiber: 3.8, kcal: 61 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Split pea soup | pea soup
  de: Erbsensuppe
  fr: Soupe de pois cassés | soupe aux pois | potage Saint-Germain
  es: Sopa de guisantes | sopa de arvejas | sopa de chícharos
  it: Zuppa di piselli | vellutata di piselli
  pt: Sopa de ervilhas | creme de ervilhas

- source: fndds:41602030
  per100g: { protein: 5.57, fiber: 3.3, kcal: 80 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Pea and ham soup | split pea soup with ham
  de: Erbseneintopf mit Speck | Erbseneintopf
  fr: Soupe aux pois et au jambon
  es: Sopa de guisantes con jamón
  it: Zuppa di piselli con prosciutto
  pt: Sopa de ervilhas com bacon

# Vegetable soups

- source: ciqual:25903
  per100g: { protein: 0.84, fiber: 1.23, kcal: 36.8 }
  rank: 1
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Vegetable soup | soup | veggie soup
  de: Gemüsesuppe | Suppe | Gemüseeintopf
  fr: Soupe de légumes | soupe | potage | potage de légumes
  es: Sopa de verduras | sopa | puré de verduras | sopa de vegetales
  it: Zuppa di verdure | zuppa | minestra | passato di verdure
  pt: Sopa de legumes | sopa | sopa de verduras

- source: fndds:75611010
  per100g: { protein: 1.41, fiber: 1.1, kcal: 78 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Cream of vegetable soup | cream of broccoli soup | broccoli soup | cauliflower soup
  de: Gemüsecremesuppe | Brokkolisuppe | Blumenkohlsuppe | Zucchinisuppe
  fr: Velouté de légumes | velouté | crème de légumes | velouté de courgettes | soupe de brocoli
  es: Crema de verduras | crema de calabacín | crema de brócoli
  it: Vellutata di verdure | vellutata | vellutata di zucchine
  pt: Creme de legumes | sopa de brócolos | creme de brócolis

- source: ciqual:25916
  per100g: { protein: 1.51, fiber: 1.65, kcal: 46.5 }
  rank: 2
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Minestrone | minestrone soup
  de: Minestrone
  fr: Minestrone
  es: Sopa minestrone | minestrone
  it: Minestrone | minestrone di verdure
  pt: Minestrone | sopa minestrone

- source: ciqual:25914
  per100g: { protein: 0.76, fiber: 0.95, kcal: 36.2 }
  rank: 2
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Tomato soup
  de: Tomatensuppe | Paradeisersuppe
  fr: Soupe de tomates
  es: Sopa de tomate | sopa de jitomate
  it: Zuppa di pomodoro
  pt: Sopa de tomate

- source: fndds:74601010
  per100g: { protein: 1.21, fiber: 1, kcal: 70 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Cream of tomato soup | tomato bisque
  de: Tomatencremesuppe
  fr: Velouté de tomates | crème de tomates
  es: Crema de tomate
  it: Vellutata di pomodoro
  pt: Creme de tomate

- source: ciqual:25945
  per100g: { protein: 0.66, fiber: 0.99, kcal: 36.2 }
  rank: 2
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Pumpkin soup | butternut squash soup
  de: Kürbissuppe | Kürbiscremesuppe
  fr: Soupe de potiron | velouté de potimarron | soupe de courge | velouté de butternut
  es: Crema de calabaza | sopa de zapallo | crema de auyama
  it: Vellutata di zucca | crema di zucca
  pt: Sopa de abóbora | creme de abóbora

- source: ciqual:25913
  per100g: { protein: 0.68, fiber: 1.26, kcal: 35.8 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Carrot soup | carrot and coriander soup
  de: Karottensuppe | Möhrensuppe | Rüeblisuppe
  fr: Soupe de carottes | velouté de carottes
  es: Crema de zanahoria
  it: Vellutata di carote
  pt: Creme de cenoura | sopa de cenoura

- source: ciqual:25907
  per100g: { protein: 0.91, fiber: 0.88, kcal: 37.1 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Leek and potato soup | leek soup | vichyssoise
  de: Kartoffel-Lauch-Suppe | Lauchsuppe
  fr: Soupe poireaux-pommes de terre | soupe de poireaux | vichyssoise
  es: Crema de puerros | vichyssoise | porrusalda
  it: Vellutata di porri e patate
  pt: Sopa de alho-poró com batata | sopa de alho-francês

- source: fndds:71801000
  per100g: { protein: 1.51, fiber: 1.2, kcal: 90 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Potato soup
  de: Kartoffelsuppe | Erdäpfelsuppe | Kartoffeleintopf
  fr: Soupe de pommes de terre
  es: Sopa de patata | crema de papa
  it: Zuppa di patate | crema di patate
  pt: Sopa de batata

- source: fndds:75607060
  per100g: { protein: 2.1, fiber: 1.2, kcal: 74 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Cream of mushroom soup | mushroom soup
  de: Champignoncremesuppe | Pilzsuppe | Schwammerlsuppe
  fr: Velouté de champignons | soupe aux champignons
  es: Crema de champiñones | sopa de hongos
  it: Vellutata di funghi | zuppa di funghi
  pt: Creme de cogumelos | sopa de cogumelos

- source: fndds:72302100
  per100g: { protein: 4.26, fiber: 1.3, kcal: 82 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Broccoli cheese soup | broccoli cheddar soup | broccoli and Stilton soup
  de: Brokkoli-Käse-Suppe
  fr: Velouté de brocoli au fromage
  es: Crema de brócoli con queso
  it: Vellutata di broccoli e formaggio
  pt: Creme de brócolis com queijo | sopa de brócolos com queijo

- source: fndds:75608100
  per100g: { protein: 5.45, fiber: 1.1, kcal: 108 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: French onion soup | onion soup
  de: Zwiebelsuppe
  fr: Soupe à l'oignon gratinée | soupe à l'oignon
  es: Sopa de cebolla
  it: Zuppa di cipolle
  pt: Sopa de cebola

- source: ciqual:25968
  per100g: { protein: 1.54, fiber: 1.05, kcal: 57.6 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Asparagus soup
  de: Spargelcremesuppe | Spargelsuppe
  fr: Velouté d'asperges
  es: Crema de espárragos
  it: Vellutata di asparagi
  pt: Creme de aspargos | sopa de espargos

- source: ciqual:25967
  per100g: { protein: 0.81, fiber: 1.07, kcal: 40.2 }
  rank: 3
  readyToEat: true
  portions: { glass: 250, bowl: 350, cup: 245 }
  default: 1 glass
  en: Gazpacho
  de: Gazpacho
  fr: Gaspacho | gazpacho
  es: Gazpacho | gazpacho andaluz
  it: Gazpacho
  pt: Gaspacho

- source: fndds:75601100
  per100g: { protein: 0.52, fiber: 0.8, kcal: 20 }
  rank: 5
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Borscht | beet soup | beetroot soup
  de: Borschtsch | Rote-Bete-Suppe
  fr: Bortsch | soupe de betteraves
  es: Borsch | sopa de remolacha
  it: Borsch | zuppa di barbabietole
  pt: Borsch | sopa de beterraba

# Meat and fish soups

- source: fndds:58403040
  per100g: { protein: 3.84, fiber: 0.7, kcal: 53 }
  rank: 2
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Chicken noodle soup | noodle soup
  de: Hühnernudelsuppe | Nudelsuppe
  fr: Soupe poulet et nouilles | soupe aux vermicelles
  es: Sopa de pollo con fideos
  it: Pastina in brodo di pollo | pastina in brodo | minestrina
  pt: Sopa de frango com macarrão | canja com massinha

- source: fndds:58403010
  per100g: { protein: 2.38, fiber: 0.8, kcal: 42 }
  rank: 3
  readyToEat: true
  portions: { cup: 245, bowl: 350 }
  default: 1 cup
  en: Chicken noodle soup, canned | tinned chicken noodle soup
  de: Hühnernudelsuppe, Dose
  fr: Soupe poulet et nouilles, en conserve
  es: Sopa de pollo con fideos, en lata
  it: Minestra di pollo e pasta, in scatola
  pt: Sopa de frango com macarrão, em lata

- source: fndds:28340670
  per100g: { protein: 6.23, fiber: 0.8, kcal: 55 }
  rank: 2
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Chicken and vegetable soup | chicken soup
  de: Hühnersuppe | Hühnersuppe mit Gemüse
  fr: Soupe au poulet et aux légumes | soupe au poulet
  es: Sopa de pollo con verduras | sopa de pollo | caldo de pollo con verduras
  it: Zuppa di pollo e verdure | zuppa di pollo
  pt: Sopa de frango com legumes | sopa de frango | sopa de galinha

- source: fndds:58400200
  per100g: { protein: 3.54, fiber: 0.5, kcal: 51 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Rice soup | chicken and rice soup
  de: Reissuppe
  fr: Soupe au riz
  es: Sopa de arroz
  it: Riso in brodo | minestra di riso
  pt: Sopa de arroz | canja | canja de galinha

- source: fndds:28345110
  per100g: { protein: 4, fiber: 0.9, kcal: 91 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Cream of chicken soup
  de: Hühnercremesuppe | Geflügelcremesuppe
  fr: Velouté de volaille | crème de poulet
  es: Crema de pollo | crema de ave
  it: Vellutata di pollo
  pt: Creme de galinha | creme de frango

- source: fndds:28315140
  per100g: { protein: 5.91, fiber: 0.8, kcal: 71 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Beef and vegetable soup | beef soup
  de: Rindfleischsuppe mit Gemüse | Rindfleischsuppe
  fr: Soupe au bœuf et aux légumes
  es: Sopa de carne con verduras | sopa de res | caldo de res con verduras
  it: Zuppa di manzo e verdure
  pt: Sopa de carne com legumes

- source: uk:17-796
  per100g: { protein: 7.7, fiber: 1.2, kcal: 106 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Goulash soup
  de: Gulaschsuppe
  fr: Soupe goulasch
  es: Sopa gulash
  it: Zuppa di gulasch
  pt: Sopa de goulash

- source: fndds:58401010
  per100g: { protein: 3.34, fiber: 1.1, kcal: 58 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Barley soup | Scotch broth
  de: Graupensuppe | Gerstensuppe
  fr: Soupe à l'orge
  es: Sopa de cebada
  it: Zuppa d'orzo | minestra d'orzo
  pt: Sopa de cevadinha

- source: fndds:28315150
  per100g: { protein: 3.38, fiber: 0.9, kcal: 43 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Pozole | posole
  de: Pozole
  fr: Pozole
  es: Pozole | pozole rojo
  it: Pozole
  pt: Pozole

- source: fndds:58421080
  per100g: { protein: 4.22, fiber: 1.3, kcal: 102 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Tortilla soup | chicken tortilla soup
  de: Tortillasuppe
  fr: Soupe à la tortilla
  es: Sopa de tortilla | sopa azteca
  it: Zuppa di tortilla
  pt: Sopa de tortilha

- source: fndds:58421020
  per100g: { protein: 2.54, fiber: 1.1, kcal: 95 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Mexican noodle soup | sopa de fideo
  de: Mexikanische Nudelsuppe
  fr: Soupe mexicaine aux vermicelles
  es: Sopa de fideos | sopa aguada | sopa de pasta
  it: Minestra messicana di capellini
  pt: Sopa de macarrão mexicana

- source: ciqual:25904
  per100g: { protein: 4.11, fiber: 0.8, kcal: 50 }
  rank: 3
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Fish soup | seafood soup
  de: Fischsuppe
  fr: Soupe de poisson
  es: Sopa de pescado | sopa de marisco | caldo de mariscos
  it: Passato di pesce
  pt: Sopa de peixe | sopa de marisco

- source: fndds:27350110
  per100g: { protein: 8.25, fiber: 0.3, kcal: 67 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Bouillabaisse | cioppino
  de: Bouillabaisse
  fr: Bouillabaisse
  es: Bullabesa
  it: Zuppa di pesce | bouillabaisse | cacciucco | brodetto
  pt: Bouillabaisse

- source: fndds:28355110
  per100g: { protein: 3.12, fiber: 1, kcal: 93 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 255 }
  default: 1 bowl
  en: Clam chowder | chowder | New England clam chowder
  de: Muschelcremesuppe | Clam Chowder
  fr: Chaudrée de palourdes
  es: Crema de almejas
  it: Zuppa cremosa di vongole | clam chowder
  pt: Creme de amêijoas | clam chowder

# Asian soups

- source: fndds:41601070
  per100g: { protein: 2.21, fiber: 0.6, kcal: 24 }
  rank: 3
  readyToEat: true
  portions: { cup: 245, bowl: 350 }
  default: 1 cup
  en: Miso soup
  de: Misosuppe
  fr: Soupe miso
  es: Sopa de miso
  it: Zuppa di miso
  pt: Sopa de missô | missoshiru | sopa miso

- source: fndds:28310330
  per100g: { protein: 5.81, fiber: 0.4, kcal: 77 }
  rank: 3
  readyToEat: true
  portions: { bowl: 490, cup: 245 }
  default: 1 bowl
  en: Pho with beef | pho | Vietnamese noodle soup
  de: Pho mit Rindfleisch | Pho | Pho Bo
  fr: Phô au bœuf | phô | soupe phô
  es: Pho de ternera | pho
  it: Pho di manzo | pho
  pt: Pho de carne | pho

- source: fndds:58407030
  per100g: { protein: 1.53, fiber: 0.4, kcal: 66 }
  rank: 2
  readyToEat: true
  portions: { bowl: 440, cup: 245 }
  default: 1 bowl
  en: Instant ramen soup | ramen | ramen soup | cup noodles
  de: Instant-Nudelsuppe | Instant-Ramen
  fr: Soupe de nouilles instantanées | ramen instantané
  es: Sopa instantánea de fideos | sopa Maruchan | ramen instantáneo
  it: Ramen istantaneo in brodo
  pt: Lámen instantâneo com caldo | ramen instantâneo

- source: fndds:58407056
  per100g: { protein: 7.13, fiber: 0.9, kcal: 127 }
  rank: 3
  readyToEat: true
  portions: { bowl: 490, cup: 245 }
  default: 1 bowl
  en: Ramen bowl with meat and egg | ramen bowl | tonkotsu ramen
  de: Ramen mit Fleisch und Ei | Ramen | Ramensuppe
  fr: Ramen à la viande et à l'œuf | ramen
  es: Ramen con carne y huevo | ramen
  it: Ramen con carne e uovo | ramen
  pt: Lámen com carne e ovo | lámen | ramen

- source: fndds:58408010
  per100g: { protein: 2.39, fiber: 0.3, kcal: 33 }
  rank: 4
  readyToEat: true
  portions: { bowl: 350, cup: 245 }
  default: 1 bowl
  en: Wonton soup
  de: Wan-Tan-Suppe
  fr: Soupe won-ton | soupe aux raviolis chinois
  es: Sopa wantán | sopa wonton
  it: Zuppa di wonton
  pt: Sopa de wonton

- source: fndds:28340750
  per100g: { protein: 2.58, fiber: 0.5, kcal: 39 }
  rank: 4
  readyToEat: true
  portions: { cup: 245, bowl: 350 }
  default: 1 cup
  en: Hot and sour soup
  de: Sauer-scharf-Suppe | Pekingsuppe
  fr: Potage pékinois | soupe aigre-piquante
  es: Sopa agripicante
  it: Zuppa agropiccante
  pt: Sopa agripicante | sopa ácida e picante

# Broths

- source: ciqual:25947
  per100g: { protein: 1.23, fiber: 0, kcal: 7.19 }
  rank: 3
  readyToEat: true
  portions: { cup: 240, bowl: 350, ml: 1 }
  default: 1 cup
  en: Chicken broth | broth | chicken stock | stock
  de: Hühnerbrühe | Brühe | Geflügelfond | Hühnerbouillon
  fr: Bouillon de volaille | bouillon | bouillon de poulet
  es: Caldo de pollo | caldo | consomé
  it: Brodo di pollo | brodo
  pt: Caldo de galinha | caldo | caldo de frango

- source: ciqual:25930
  per100g: { protein: 0.85, fiber: 0, kcal: 6.14 }
  rank: 4
  readyToEat: true
  portions: { cup: 240, bowl: 350, ml: 1 }
  default: 1 cup
  en: Beef broth | beef stock
  de: Rinderbrühe | Fleischbrühe | Rindsuppe | Rinderfond
  fr: Bouillon de bœuf
  es: Caldo de carne | consomé de res
  it: Brodo di carne | brodo di manzo
  pt: Caldo de carne

- source: ciqual:25948
  per100g: { protein: 0.34, fiber: 0, kcal: 4.78 }
  rank: 3
  readyToEat: true
  portions: { cup: 240, bowl: 350, ml: 1 }
  default: 1 cup
  en: Vegetable broth | vegetable stock
  de: Gemüsebrühe | Gemüsebouillon | Gemüsefond
  fr: Bouillon de légumes
  es: Caldo de verduras | caldo vegetal
  it: Brodo vegetale
  pt: Caldo de legumes
