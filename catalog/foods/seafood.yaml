# Salmon, trout and tuna

- source: sr28:15237
  per100g: { protein: 22.1, fiber: 0, kcal: 206 }
  rank: 1
  readyToEat: true
  portions: { fillet: 140, cup: 135 }
  default: 1 fillet
  en: Salmon, cooked | salmon | salmon fillet | baked salmon | grilled salmon
  de: Lachs, gegart | Lachs | Lachsfilet | Lachs gebraten
  fr: Saumon, cuit | saumon | pavé de saumon | filet de saumon
  es: Salmón, cocinado | salmón | salmón a la plancha | salmón al horno | filete de salmón | lomo de salmón
  it: Salmone, cotto | salmone | trancio di salmone | salmone al forno | filetto di salmone
  pt: Salmão, grelhado | salmão | filé de salmão | salmão assado

- source: sr28:15236
  per100g: { protein: 20.42, fiber: 0, kcal: 208 }
  rank: 3
  readyToEat: false
  portions: { fillet: 150, slice: 15 }
  default: 1 fillet
  en: Salmon, raw | salmon sashimi
  de: Lachs, roh | Lachs-Sashimi
  fr: Saumon, cru | sashimi de saumon
  es: Salmón, crudo | sashimi de salmón
  it: Salmone, crudo | sashimi di salmone
  pt: Salmão, cru | sashimi de salmão

- source: sr28:15086
  per100g: { protein: 26.48, fiber: 0, kcal: 156 }
  rank: 3
  readyToEat: true
  portions: { fillet: 140, cup: 135 }
  default: 1 fillet
  en: Wild salmon, cooked | sockeye salmon
  de: Wildlachs, gegart
  fr: Saumon sauvage, cuit
  es: Salmón salvaje, cocinado
  it: Salmone selvaggio, cotto
  pt: Salmão selvagem, grelhado

- source: ciqual:26037
  per100g: { protein: 22.2, fiber: 0.26, kcal: 184 }
  rank: 2
  readyToEat: true
  portions: { deliSlice: 25 }
  default: 2 deliSlice
  en: Smoked salmon | lox
  de: Räucherlachs | geräucherter Lachs | Rauchlachs
  fr: Saumon fumé
  es: Salmón ahumado
  it: Salmone affumicato
  pt: Salmão defumado | salmão fumado

- source: sr28:15260
  per100g: { protein: 23.1, fiber: 0, kcal: 138 }
  rank: 3
  readyToEat: true
  portions: { can: 115, cup: 135 }
  default: 1 can
  en: Salmon, canned | tinned salmon
  de: Lachs, Dose
  fr: Saumon en conserve
  es: Salmón en lata
  it: Salmone in scatola
  pt: Salmão em lata

- source: sr28:15241
  per100g: { protein: 23.8, fiber: 0, kcal: 168 }
  rank: 3
  readyToEat: true
  portions: { fillet: 135 }
  default: 1 fillet
  en: Trout, cooked | trout | rainbow trout | trout fillet
  de: Forelle, gegart | Forelle | Regenbogenforelle | Lachsforelle | Forellenfilet
  fr: Truite, cuite | truite | filet de truite
  es: Trucha, cocinada | trucha
  it: Trota, cotta | trota | trota salmonata | filetto di trota
  pt: Truta, grelhada | truta

- source: ciqual:27029
  per100g: { protein: 22.3, fiber: 0.28, kcal: 171 }
  rank: 4
  readyToEat: true
  portions: { fillet: 62, deliSlice: 25 }
  default: 1 fillet
  en: Smoked trout
  de: Räucherforelle | Forellenfilet geräuchert
  fr: Truite fumée
  es: Trucha ahumada
  it: Trota affumicata
  pt: Truta defumada | truta fumada

- source: sr28:15126
  per100g: { protein: 23.62, fiber: 0, kcal: 128 }
  rank: 1
  readyToEat: true
  portions: { can: 115, small: 56, cup: 154 }
  default: 1 can
  en: Tuna, canned in water, drained | tuna | canned tuna | tinned tuna | tuna fish | tuna in brine | albacore
  de: Thunfisch im eigenen Saft, Dose | Thunfisch | Dosenthunfisch | Thon | Thunfisch in Wasser
  fr: Thon au naturel, égoutté | thon | thon en boîte | thon en conserve
  es: Atún al natural, en lata | atún | atún en lata | atún en agua | atún claro
  it: Tonno al naturale, sgocciolato | tonno | tonno in scatola
  pt: Atum ao natural, em lata | atum | atum em lata | atum em água

- source: sr28:15124
  per100g: { protein: 26.53, fiber: 0, kcal: 186 }
  rank: 2
  readyToEat: true
  portions: { can: 115, small: 56, cup: 146 }
  default: 1 can
  en: Tuna, canned in oil, drained | tuna in oil | tuna in olive oil
  de: Thunfisch in Öl, abgetropft | Thon in Öl
  fr: Thon à l'huile, égoutté
  es: Atún en aceite, escurrido | bonito en aceite | atún en aceite de oliva
  it: Tonno sott'olio, sgocciolato | tonno all'olio d'oliva
  pt: Atum em óleo, escorrido | atum em azeite

- source: sr28:15221
  per100g: { protein: 29.15, fiber: 0, kcal: 130 }
  rank: 3
  readyToEat: true
  portions: { steak: 135, cup: 135 }
  default: 1 steak
  en: Tuna steak, cooked | fresh tuna | ahi | seared tuna
  de: Thunfischsteak, gebraten
  fr: Steak de thon, cuit | thon frais
  es: Atún fresco, a la plancha | filete de atún | bonito
  it: Trancio di tonno, cotto | tonno fresco
  pt: Bife de atum, grelhado | atum fresco

- source: sr28:15127
  per100g: { protein: 24.4, fiber: 0, kcal: 109 }
  rank: 5
  readyToEat: false
  portions: { steak: 150, slice: 15 }
  default: 1 steak
  en: Tuna, raw | tuna sashimi
  de: Thunfisch, roh
  fr: Thon, cru | sashimi de thon
  es: Atún, crudo
  it: Tonno, crudo
  pt: Atum, cru | sashimi de atum

# White fish

- source: ciqual:26249
  per100g: { protein: 22, fiber: 0, kcal: 114 }
  rank: 1
  readyToEat: true
  portions: { fillet: 135, cup: 135 }
  default: 1 fillet
  en: White fish, cooked | fish | white fish | fish fillet | grilled fish | baked fish
  de: Fischfilet, mager, gegart | Fisch | Fischfilet | Weißfisch
  fr: Poisson blanc, cuit | poisson | poisson blanc | filet de poisson
  es: Pescado blanco, cocinado | pescado | pescado blanco | filete de pescado | pescado a la plancha
  it: Pesce bianco, cotto | pesce | filetto di pesce | pesce al forno
  pt: Peixe branco, cozido | peixe | filé de peixe | peixe grelhado | peixe assado

- source: sr28:15016
  per100g: { protein: 22.83, fiber: 0, kcal: 105 }
  rank: 2
  readyToEat: true
  portions: { fillet: 140, cup: 135 }
  default: 1 fillet
  en: Cod, cooked | cod | cod fillet
  de: Kabeljau, gegart | Kabeljau | Dorsch | Skrei | Kabeljaufilet
  fr: Cabillaud, cuit | cabillaud | dos de cabillaud | morue fraîche | filet de cabillaud
  es: Bacalao fresco, cocinado | bacalao | lomo de bacalao
  it: Merluzzo, cotto | merluzzo | filetto di merluzzo
  pt: Bacalhau fresco, cozido | bacalhau fresco

- source: sr28:15015
  per100g: { protein: 17.81, fiber: 0, kcal: 82 }
  rank: 4
  readyToEat: false
  portions: { fillet: 175 }
  default: 1 fillet
  en: Cod, raw | raw white fish
  de: Kabeljau, roh | Dorsch roh
  fr: Cabillaud, cru
  es: Bacalao fresco, crudo
  it: Merluzzo, crudo
  pt: Bacalhau fresco, cru

- source: ciqual:26024
  per100g: { protein: 26, fiber: 0, kcal: 113 }
  rank: 3
  readyToEat: true
  portions: { piece: 140, cup: 135 }
  default: 1 piece
  en: Salt cod, soaked and cooked | salt cod | saltfish
  de: Klippfisch, gewässert und gekocht | Bacalhau
  fr: Morue dessalée, cuite | morue
  es: Bacalao desalado, cocido
  it: Baccalà, cotto | baccalà
  pt: Bacalhau, demolhado e cozido | bacalhau | bacalhau dessalgado

- source: ciqual:26120
  per100g: { protein: 21.2, fiber: 0, kcal: 112 }
  rank: 2
  readyToEat: true
  portions: { fillet: 140 }
  default: 1 fillet
  en: Hake, cooked | hake | hake fillet
  de: Seehecht, gegart | Seehecht | Seehechtfilet
  fr: Merlu, cuit | merlu | filet de merlu
  es: Merluza, cocinada | merluza | pescadilla | filete de merluza | merluza al horno | merluza a la plancha
  it: Nasello, cotto | nasello | filetto di nasello
  pt: Pescada, cozida | pescada | merluza | filé de merluza | filé de pescada

- source: sr28:15034
  per100g: { protein: 19.99, fiber: 0, kcal: 90 }
  rank: 3
  readyToEat: true
  portions: { fillet: 150 }
  default: 1 fillet
  en: Haddock, cooked | haddock | haddock fillet
  de: Schellfisch, gegart
  fr: Églefin, cuit | aiglefin
  es: Eglefino, cocinado
  it: Eglefino, cotto
  pt: Hadoque, cozido | arinca

- source: sr28:15035
  per100g: { protein: 25.23, fiber: 0, kcal: 116 }
  rank: 4
  readyToEat: true
  portions: { fillet: 150 }
  default: 1 fillet
  en: Smoked haddock
  de: Schellfisch, geräuchert
  fr: Haddock fumé | haddock
  es: Eglefino ahumado
  it: Eglefino affumicato
  pt: Hadoque defumado | arinca fumada

- source: sr28:15067
  per100g: { protein: 23.48, fiber: 0, kcal: 111 }
  rank: 3
  readyToEat: true
  portions: { fillet: 100 }
  default: 1 fillet
  en: Alaska pollock, cooked | pollock | pollock fillet
  de: Alaska-Seelachs, gegart
  fr: Colin d'Alaska, cuit | colin | filet de colin
  es: Abadejo de Alaska, cocinado | abadejo | filete de abadejo
  it: Merluzzo d'Alaska, cotto
  pt: Polaca-do-alasca, cozida | paloco | filé de polaca

- source: ciqual:26015
  per100g: { protein: 23.1, fiber: 0, kcal: 99.7 }
  rank: 3
  readyToEat: true
  portions: { fillet: 140 }
  default: 1 fillet
  en: Saithe, cooked | coley
  de: Seelachs, gegart | Seelachs | Seelachsfilet | Köhler
  fr: Lieu noir, cuit | lieu | goberge | filet de lieu
  es: Carbonero, cocinado | fogonero
  it: Merluzzo carbonaro, cotto
  pt: Escamudo, cozido

- source: sr28:15262
  per100g: { protein: 26.15, fiber: 0, kcal: 128 }
  rank: 2
  readyToEat: true
  portions: { fillet: 87 }
  default: 1 fillet
  en: Tilapia, cooked | tilapia | tilapia fillet
  de: Tilapia, gegart | Tilapiafilet
  fr: Tilapia, cuit | filet de tilapia
  es: Tilapia, cocinada | mojarra | filete de tilapia
  it: Tilapia, cotta | filetto di tilapia
  pt: Tilápia, grelhada | tilápia | saint peter | filé de tilápia

- source: ciqual:27030
  per100g: { protein: 22.2, fiber: 0, kcal: 151 }
  rank: 3
  readyToEat: true
  portions: { fillet: 101 }
  default: 1 fillet
  en: Sea bass, cooked | sea bass | branzino | sea bass fillet
  de: Wolfsbarsch, gegart | Loup de mer | Branzino
  fr: Bar, cuit | loup de mer | filet de bar
  es: Lubina, al horno | lubina | róbalo
  it: Branzino, cotto | branzino | spigola | filetto di branzino
  pt: Robalo, assado | robalo

- source: ciqual:27031
  per100g: { protein: 23.6, fiber: 0, kcal: 148 }
  rank: 3
  readyToEat: true
  portions: { fillet: 101 }
  default: 1 fillet
  en: Sea bream, cooked | sea bream | gilthead
  de: Dorade, gegart | Goldbrasse
  fr: Daurade, cuite | dorade | filet de dorade
  es: Dorada, al horno | dorada | besugo
  it: Orata, cotta | orata | filetto di orata
  pt: Dourada, assada | dourada

- source: ciqual:26059
  per100g: { protein: 20.3, fiber: 0, kcal: 94.6 }
  rank: 3
  readyToEat: true
  portions: { fillet: 127 }
  default: 1 fillet
  en: Sole, cooked | Dover sole
  de: Seezunge, gegart
  fr: Sole, cuite | sole
  es: Lenguado, cocinado | gallo
  it: Sogliola, cotta
  pt: Linguado, cozido

- source: ciqual:26003
  per100g: { protein: 19, fiber: 0, kcal: 93 }
  rank: 3
  readyToEat: true
  portions: { fillet: 127 }
  default: 1 fillet
  en: Plaice, cooked | flounder
  de: Scholle, gegart | Flunder | Schollenfilet
  fr: Carrelet, cuit | plie | limande
  es: Platija, cocinada | solla
  it: Platessa, cotta | filetto di platessa
  pt: Solha, cozida

- source: sr28:15037
  per100g: { protein: 22.54, fiber: 0, kcal: 111 }
  rank: 4
  readyToEat: true
  portions: { fillet: 140 }
  default: 1 fillet
  en: Halibut, cooked
  de: Heilbutt, gegart
  fr: Flétan, cuit
  es: Fletán, cocinado | halibut
  it: Halibut, cotto | ippoglosso
  pt: Alabote, grelhado | halibute

- source: sr28:15102
  per100g: { protein: 26.3, fiber: 0, kcal: 128 }
  rank: 4
  readyToEat: true
  portions: { fillet: 170 }
  default: 1 fillet
  en: Snapper, cooked | red snapper
  de: Schnapper, gegart | Red Snapper
  fr: Vivaneau, cuit
  es: Pargo, cocinado | huachinango
  it: Lutiano, cotto
  pt: Pargo, assado | vermelho | cioba

- source: sr28:15058
  per100g: { protein: 18.51, fiber: 0, kcal: 96 }
  rank: 4
  readyToEat: true
  portions: { serving: 125, fillet: 50 }
  default: 1 serving
  en: Ocean perch, cooked | redfish
  de: Rotbarsch, gegart | Goldbarsch
  fr: Sébaste, cuit
  es: Gallineta, cocinada
  it: Scorfano atlantico, cotto
  pt: Peixe-vermelho, cozido | redfish | cantarilho

- source: sr28:15061
  per100g: { protein: 24.86, fiber: 0, kcal: 117 }
  rank: 4
  readyToEat: true
  portions: { serving: 125, fillet: 46 }
  default: 1 serving
  en: Perch, cooked
  de: Flussbarsch, gegart | Egli | Barsch
  fr: Perche, cuite | filets de perche
  es: Perca, cocinada
  it: Pesce persico, cotto
  pt: Perca, cozida

- source: sr28:15204
  per100g: { protein: 24.54, fiber: 0, kcal: 119 }
  rank: 4
  readyToEat: true
  portions: { fillet: 124 }
  default: 1 fillet
  en: Walleye, cooked | pike-perch | zander
  de: Zander, gegart | Zanderfilet
  fr: Sandre, cuit | doré
  es: Lucioperca, cocinada
  it: Lucioperca, cotta
  pt: Lúcio-perca, cozido

- source: sr28:15235
  per100g: { protein: 18.44, fiber: 0, kcal: 144 }
  rank: 4
  readyToEat: true
  portions: { fillet: 143 }
  default: 1 fillet
  en: Catfish, cooked | catfish
  de: Wels, gegart | Waller
  fr: Poisson-chat, cuit | silure
  es: Bagre, cocinado | pez gato
  it: Pesce gatto, cotto
  pt: Bagre, cozido | peixe-gato

- source: ciqual:27018
  per100g: { protein: 17.5, fiber: 0, kcal: 79 }
  rank: 4
  readyToEat: true
  portions: { fillet: 120 }
  default: 1 fillet
  en: Pangasius, cooked | basa | swai
  de: Pangasius, gegart | Pangasiusfilet
  fr: Pangasius, cuit | panga
  es: Panga, cocinada | basa | filete de panga
  it: Pangasio, cotto
  pt: Panga, cozido | filé de panga

- source: sr28:15009
  per100g: { protein: 22.86, fiber: 0, kcal: 162 }
  rank: 5
  readyToEat: true
  portions: { fillet: 170 }
  default: 1 fillet
  en: Carp, cooked
  de: Karpfen, gegart
  fr: Carpe, cuite
  es: Carpa, cocinada
  it: Carpa, cotta
  pt: Carpa, assada

- source: sr28:15203
  per100g: { protein: 18.56, fiber: 0, kcal: 97 }
  rank: 4
  readyToEat: true
  portions: { serving: 140 }
  default: 1 serving
  en: Monkfish, cooked
  de: Seeteufel, gegart
  fr: Lotte, cuite | baudroie
  es: Rape, cocinado
  it: Coda di rospo, cotta | rana pescatrice
  pt: Tamboril, cozido

- source: sr28:15111
  per100g: { protein: 23.45, fiber: 0, kcal: 172 }
  rank: 4
  readyToEat: true
  portions: { steak: 140 }
  default: 1 steak
  en: Swordfish, cooked
  de: Schwertfisch, gegart
  fr: Espadon, cuit
  es: Pez espada, a la plancha | emperador
  it: Pesce spada, cotto
  pt: Espadarte, grelhado | meca

- source: sr28:15032
  per100g: { protein: 24.84, fiber: 0, kcal: 118 }
  rank: 5
  readyToEat: true
  portions: { fillet: 202 }
  default: 1 fillet
  en: Grouper, cooked
  de: Zackenbarsch, gegart
  fr: Mérou, cuit
  es: Mero, cocinado
  it: Cernia, cotta
  pt: Garoupa, cozida | cherne

- source: sr28:15194
  per100g: { protein: 23.72, fiber: 0, kcal: 109 }
  rank: 5
  readyToEat: true
  portions: { fillet: 159 }
  default: 1 fillet
  en: Mahi-mahi, cooked
  de: Goldmakrele, gegart | Mahi-Mahi
  fr: Mahi-mahi, cuit | coryphène
  es: Lampuga, cocinada | mahi-mahi
  it: Lampuga, cotta
  pt: Dourado-do-mar, grelhado

- source: ciqual:26022
  per100g: { protein: 23, fiber: 0, kcal: 98.3 }
  rank: 4
  readyToEat: true
  portions: { serving: 140, fillet: 72 }
  default: 1 serving
  en: Whiting, cooked
  de: Wittling, gegart | Merlan
  fr: Merlan, cuit
  es: Merlán, cocinado | bacaladilla
  it: Merlano, cotto | molo
  pt: Badejo, cozido

- source: ciqual:26094
  per100g: { protein: 21.3, fiber: 0, kcal: 121 }
  rank: 5
  readyToEat: true
  portions: { serving: 140 }
  default: 1 serving
  en: Turbot, cooked
  de: Steinbutt, gegart
  fr: Turbot, cuit
  es: Rodaballo, al horno
  it: Rombo, cotto
  pt: Pregado, assado

- source: ciqual:26110
  per100g: { protein: 24.1, fiber: 0, kcal: 143 }
  rank: 5
  readyToEat: true
  portions: { serving: 140 }
  default: 1 serving
  en: Red mullet, cooked
  de: Rotbarbe, gegart
  fr: Rouget, cuit
  es: Salmonete, cocinado
  it: Triglia, cotta
  pt: Salmonete, cozido

- source: fndds:26100270
  per100g: { protein: 11.01, fiber: 1.5, kcal: 277 }
  rank: 2
  readyToEat: true
  portions: { stick: 28 }
  default: 4 stick
  en: Fish sticks | fish fingers
  de: Fischstäbchen | Fischstäbli
  fr: Bâtonnets de poisson pané | Croustibat
  es: Palitos de pescado | varitas de merluza | barritas de pescado
  it: Bastoncini di pesce | bastoncini di merluzzo
  pt: Palitos de peixe empanados | douradinhos

- source: ciqual:26030
  per100g: { protein: 11.9, fiber: 0.8, kcal: 194 }
  rank: 3
  readyToEat: true
  portions: { fillet: 100 }
  default: 1 fillet
  en: Breaded fish fillet | breaded fish | breaded cod
  de: Fischfilet, paniert | panierter Fisch | Seelachs paniert
  fr: Poisson pané | colin pané
  es: Pescado empanado | pescado empanizado | milanesa de pescado | merluza empanada
  it: Filetto di pesce impanato
  pt: Filé de peixe empanado | filetes de pescada panados

- source: fndds:26158130
  per100g: { protein: 15.32, fiber: 0.5, kcal: 227 }
  rank: 3
  readyToEat: true
  portions: { fillet: 135 }
  default: 1 fillet
  en: Fried fish | battered fish | fried cod | fish and chip shop fish | battered cod | battered haddock
  de: Backfisch | frittierter Fisch
  fr: Poisson frit | beignet de poisson
  es: Pescado frito | pescado rebozado | merluza rebozada | pescaíto frito
  it: Pesce fritto | pesce in pastella
  pt: Peixe frito | isca de peixe

# Oily fish

- source: sr28:15088
  per100g: { protein: 24.62, fiber: 0, kcal: 208 }
  rank: 2
  readyToEat: true
  portions: { can: 92, piece: 12 }
  default: 1 can
  en: Sardines, canned in oil, drained | sardines | tinned sardines
  de: Ölsardinen, abgetropft | Sardinen | Ölsardinen
  fr: Sardines à l'huile, égouttées | sardines | sardines en boîte
  es: Sardinas en aceite, escurridas | sardinas | sardinas en lata | sardinillas
  it: Sardine sott'olio, sgocciolate | sardine | sardine in scatola
  pt: Sardinha em óleo, escorrida | sardinha | sardinha em lata

- source: sr28:15089
  per100g: { protein: 20.86, fiber: 0.1, kcal: 185 }
  rank: 3
  readyToEat: true
  portions: { can: 89, piece: 38 }
  default: 1 can
  en: Sardines in tomato sauce | pilchards
  de: Sardinen in Tomatensauce
  fr: Sardines à la tomate
  es: Sardinas en tomate
  it: Sardine al pomodoro
  pt: Sardinha em molho de tomate

- source: ciqual:26136
  per100g: { protein: 25.1, fiber: 0, kcal: 194 }
  rank: 3
  readyToEat: true
  portions: { piece: 30 }
  default: 4 piece
  en: Sardines, grilled | fresh sardines
  de: Sardinen, gegrillt
  fr: Sardines grillées
  es: Sardinas asadas | espeto | sardinas a la plancha
  it: Sarde alla griglia | sarde
  pt: Sardinha assada | sardinha grelhada

- source: ciqual:26019
  per100g: { protein: 21.5, fiber: 0, kcal: 228 }
  rank: 3
  readyToEat: true
  portions: { fillet: 88 }
  default: 1 fillet
  en: Mackerel, cooked | mackerel
  de: Makrele, gegart | Makrele
  fr: Maquereau, cuit | maquereau
  es: Caballa, cocinada | caballa | verdel | macarela
  it: Sgombro, cotto | sgombro
  pt: Cavala, assada | cavala | cavalinha | sarda

- source: ciqual:26123
  per100g: { protein: 18.8, fiber: 0, kcal: 221 }
  rank: 3
  readyToEat: true
  portions: { can: 85 }
  default: 1 can
  en: Mackerel, canned, drained | tinned mackerel
  de: Makrelenfilet, Dose
  fr: Filets de maquereau en conserve
  es: Caballa en lata
  it: Sgombro in scatola | filetti di sgombro
  pt: Cavala em lata

- source: ciqual:26087
  per100g: { protein: 19.8, fiber: 0, kcal: 289 }
  rank: 3
  readyToEat: true
  portions: { fillet: 80 }
  default: 1 fillet
  en: Smoked mackerel
  de: Räuchermakrele | geräucherte Makrele
  fr: Maquereau fumé
  es: Caballa ahumada
  it: Sgombro affumicato
  pt: Cavala defumada | cavala fumada

- source: ciqual:26113
  per100g: { protein: 19, fiber: 0, kcal: 116 }
  rank: 5
  readyToEat: false
  portions: { serving: 150 }
  default: 1 serving
  en: Horse mackerel, raw | scad
  de: Stöcker, roh | Bastardmakrele
  fr: Chinchard, cru
  es: Jurel, crudo | chicharro
  it: Sugarello, crudo | suro
  pt: Carapau, cru | chicharro

- source: sr28:15040
  per100g: { protein: 23.03, fiber: 0, kcal: 203 }
  rank: 3
  readyToEat: true
  portions: { fillet: 143 }
  default: 1 fillet
  en: Herring, cooked | herring
  de: Hering, gegart | Hering
  fr: Hareng, cuit | hareng
  es: Arenque, cocinado | arenque
  it: Aringa, cotta | aringa
  pt: Arenque, grelhado | arenque

- source: ciqual:26010
  per100g: { protein: 13.7, fiber: 0, kcal: 189 }
  rank: 3
  readyToEat: true
  portions: { fillet: 60, piece: 15 }
  default: 1 fillet
  en: Pickled herring | rollmops
  de: Bismarckhering | Rollmops | eingelegter Hering
  fr: Hareng mariné | rollmops
  es: Arenque en vinagre | arenque marinado
  it: Aringa marinata
  pt: Arenque em conserva | rollmops

- source: fineli:8041
  per100g: { protein: 12.7, fiber: 0, kcal: 123 }
  rank: 4
  readyToEat: true
  portions: { serving: 100 }
  default: 1 serving
  en: Herring in tomato sauce
  de: Hering in Tomatensauce | Heringsfilet in Tomatensoße
  fr: Hareng à la sauce tomate
  es: Arenque en salsa de tomate
  it: Aringa al pomodoro
  pt: Arenque ao molho de tomate

- source: fineli:803
  per100g: { protein: 13.2, fiber: 0, kcal: 160 }
  rank: 4
  readyToEat: true
  portions: { fillet: 60 }
  default: 1 fillet
  en: Salted herring | matjes
  de: Salzhering | Matjes | Matjesfilet
  fr: Hareng salé | maatjes
  es: Arenque en salazón
  it: Aringa sotto sale
  pt: Arenque salgado

- source: sr28:15042
  per100g: { protein: 24.58, fiber: 0, kcal: 217 }
  rank: 4
  readyToEat: true
  portions: { fillet: 65 }
  default: 1 fillet
  en: Kipper | smoked herring
  de: Bückling | Räucherhering
  fr: Hareng fumé | hareng saur
  es: Arenque ahumado
  it: Aringa affumicata
  pt: Arenque defumado | arenque fumado

- source: sr28:15002
  per100g: { protein: 28.89, fiber: 0, kcal: 210 }
  rank: 3
  readyToEat: false
  portions: { fillet: 4, can: 45 }
  default: 4 fillet
  en: Anchovies, canned in oil | anchovies
  de: Sardellenfilets in Öl | Sardellen | Anchovis
  fr: Anchois à l'huile | anchois
  es: Anchoas en aceite | anchoas
  it: Acciughe sott'olio | acciughe | alici
  pt: Anchovas em óleo | anchovas | aliche

- source: ciqual:26000
  per100g: { protein: 20.6, fiber: 0, kcal: 167 }
  rank: 4
  readyToEat: true
  portions: { fillet: 8 }
  default: 6 fillet
  en: Marinated anchovies | white anchovies
  de: Sardellen, mariniert
  fr: Anchois marinés
  es: Boquerones en vinagre | boquerones
  it: Alici marinate
  pt: Anchovas marinadas | biqueirão

- source: sr28:15026
  per100g: { protein: 23.65, fiber: 0, kcal: 236 }
  rank: 5
  readyToEat: true
  portions: { serving: 85 }
  default: 1 serving
  en: Eel, cooked
  de: Aal, gegart | Aal
  fr: Anguille, cuite
  es: Anguila, cocinada
  it: Anguilla, cotta | capitone
  pt: Enguia, cozida

- source: ciqual:26142
  per100g: { protein: 7.25, fiber: 0, kcal: 433 }
  rank: 5
  readyToEat: true
  portions: { serving: 30 }
  default: 1 serving
  en: Cod liver, canned
  de: Dorschleber, Dose
  fr: Foie de morue en conserve
  es: Hígado de bacalao en lata
  it: Fegato di merluzzo in scatola
  pt: Fígado de bacalhau em lata

- source: sr28:15012
  per100g: { protein: 24.6, fiber: 0, kcal: 264 }
  rank: 5
  readyToEat: false
  portions: { tbsp: 16, tsp: 5.3 }
  default: 1 tbsp
  en: Caviar | fish roe
  de: Kaviar | Rogen
  fr: Caviar | œufs de poisson
  es: Caviar | huevas
  it: Caviale | uova di pesce
  pt: Caviar | ovas

# Shellfish

- source: ciqual:10007
  per100g: { protein: 20.5, fiber: 0, kcal: 91.3 }
  rank: 1
  readyToEat: true
  portions: { serving: 100, medium: 10, large: 15, cup: 135 }
  default: 1 serving
  en: Shrimp, cooked | shrimp | prawns | king prawns
  de: Garnelen, gekocht | Garnelen | Shrimps | Crevetten | Gambas
  fr: Crevettes, cuites | crevettes | gambas | crevettes roses
  es: Gambas, cocidas | gambas | camarones | langostinos
  it: Gamberi, cotti | gamberi | gamberetti | mazzancolle | gamberoni
  pt: Camarão, cozido | camarão | gambas | camarões

- source: uk:16-387
  per100g: { protein: 17.6, fiber: 0, kcal: 77 }
  rank: 4
  readyToEat: false
  portions: { serving: 125, medium: 6 }
  default: 1 serving
  en: Shrimp, raw | raw prawns
  de: Garnelen, roh
  fr: Crevettes, crues
  es: Gambas, crudas | camarones crudos
  it: Gamberi, crudi
  pt: Camarão, cru

- source: fndds:26319140
  per100g: { protein: 12.26, fiber: 0.5, kcal: 218 }
  rank: 3
  readyToEat: true
  portions: { piece: 15, cup: 135 }
  default: 6 piece
  en: Shrimp, breaded and fried | fried shrimp | breaded prawns | tempura shrimp
  de: Garnelen, paniert und frittiert
  fr: Crevettes panées | crevettes frites
  es: Gambas rebozadas | camarones empanizados
  it: Gamberi fritti
  pt: Camarão empanado | camarão frito

- source: ciqual:10006
  per100g: { protein: 19.4, fiber: 0, kcal: 89.4 }
  rank: 4
  readyToEat: true
  portions: { serving: 50 }
  default: 1 serving
  en: Brown shrimp, cooked
  de: Nordseekrabben | Krabben | Granat
  fr: Crevettes grises, cuites
  es: Quisquillas, cocidas
  it: Gamberetti grigi, cotti
  pt: Camarão-negro, cozido

- source: ciqual:10044
  per100g: { protein: 20.9, fiber: 0, kcal: 92.6 }
  rank: 4
  readyToEat: true
  portions: { serving: 100 }
  default: 1 serving
  en: Langoustines, cooked
  de: Scampi, gekocht | Kaisergranat
  fr: Langoustines, cuites
  es: Cigalas, cocidas
  it: Scampi, cotti
  pt: Lagostim, cozido

- source: uk:16-409
  per100g: { protein: 11.6, fiber: 1.5, kcal: 232 }
  rank: 4
  readyToEat: true
  portions: { serving: 120 }
  default: 1 serving
  en: Scampi, breaded | scampi
  de: Scampi, paniert
  fr: Langoustines panées
  es: Cigalas empanadas
  it: Scampi impanati
  pt: Lagostim empanado

- source: sr28:15140
  per100g: { protein: 17.88, fiber: 0, kcal: 83 }
  rank: 3
  readyToEat: true
  portions: { serving: 85, cup: 135 }
  default: 1 serving
  en: Crab, cooked | crab | crab meat
  de: Krebsfleisch, gekocht | Krebs | Krabbenfleisch
  fr: Crabe, cuit | crabe | tourteau
  es: Cangrejo, cocido | cangrejo | jaiba | buey de mar
  it: Granchio, cotto | granchio | polpa di granchio
  pt: Caranguejo, cozido | caranguejo | siri | sapateira

- source: fndds:27250040
  per100g: { protein: 14.4, fiber: 0.3, kcal: 214 }
  rank: 4
  readyToEat: true
  portions: { piece: 85 }
  default: 1 piece
  en: Crab cake
  de: Krebsfleisch-Frikadelle | Crab Cake
  fr: Croquette de crabe
  es: Tortita de cangrejo
  it: Polpetta di granchio
  pt: Bolinho de caranguejo | bolinho de siri

- source: sr28:15138
  per100g: { protein: 7.62, fiber: 0.5, kcal: 95 }
  rank: 3
  readyToEat: true
  portions: { stick: 17 }
  default: 4 stick
  en: Surimi sticks | surimi | crab sticks | imitation crab
  de: Surimi | Krebsfleischimitat
  fr: Surimi | bâtonnets de crabe
  es: Palitos de cangrejo | surimi | kanikama
  it: Surimi | bastoncini di granchio
  pt: Kani | surimi | delícias do mar | kani-kama

- source: sr28:15148
  per100g: { protein: 19, fiber: 0, kcal: 89 }
  rank: 4
  readyToEat: true
  portions: { serving: 100, cup: 145 }
  default: 1 serving
  en: Lobster, cooked | lobster
  de: Hummer, gekocht | Hummer
  fr: Homard, cuit | homard
  es: Bogavante, cocido | langosta
  it: Astice, cotto | aragosta
  pt: Lagosta, cozida | lavagante

- source: sr28:15243
  per100g: { protein: 17.52, fiber: 0, kcal: 87 }
  rank: 5
  readyToEat: true
  portions: { serving: 85 }
  default: 1 serving
  en: Crayfish, cooked | crawfish
  de: Flusskrebse, gekocht
  fr: Écrevisses, cuites
  es: Cangrejos de río, cocidos
  it: Gamberi di fiume, cotti
  pt: Lagostim-de-rio, cozido

- source: ciqual:10013
  per100g: { protein: 17.2, fiber: 0, kcal: 108 }
  rank: 3
  readyToEat: true
  portions: { serving: 100, piece: 6 }
  default: 1 serving
  en: Mussels, cooked, shelled | mussels
  de: Miesmuscheln, gekocht, ohne Schale | Muscheln | Miesmuscheln
  fr: Moules, cuites, décoquillées | moules
  es: Mejillones, cocidos, sin concha | mejillones | choritos
  it: Cozze, cotte, sgusciate | cozze | mitili
  pt: Mexilhões, cozidos, sem concha | mexilhão | mexilhões

- source: ciqual:10027
  per100g: { protein: 16.2, fiber: 0, kcal: 99.2 }
  rank: 3
  readyToEat: true
  portions: { serving: 85, piece: 9.5 }
  default: 1 serving
  en: Clams, cooked, shelled | clams
  de: Venusmuscheln, gekocht, ohne Schale | Vongole
  fr: Palourdes, cuites, décoquillées | palourdes
  es: Almejas, cocidas, sin concha | almejas | chirlas
  it: Vongole, cotte, sgusciate | vongole
  pt: Amêijoas, cozidas, sem concha | amêijoas | vôngole

- source: ciqual:10034
  per100g: { protein: 13.6, fiber: 0, kcal: 86.9 }
  rank: 5
  readyToEat: true
  portions: { serving: 60 }
  default: 1 serving
  en: Cockles, cooked, shelled
  de: Herzmuscheln, gekocht, ohne Schale
  fr: Coques, cuites, décoquillées
  es: Berberechos, cocidos, sin concha
  it: Cuori di mare, cotti, sgusciati
  pt: Berbigão, cozido, sem concha

- source: ciqual:10004
  per100g: { protein: 20.2, fiber: 0, kcal: 110 }
  rank: 3
  readyToEat: true
  portions: { piece: 15, cup: 135 }
  default: 5 piece
  en: Scallops, cooked | scallops
  de: Jakobsmuscheln, gegart
  fr: Noix de Saint-Jacques, cuites | coquilles Saint-Jacques | pétoncles
  es: Vieiras, cocinadas | callo de hacha | zamburiñas
  it: Capesante, cotte
  pt: Vieiras, cozidas

- source: sr28:15167
  per100g: { protein: 5.71, fiber: 0, kcal: 51 }
  rank: 4
  readyToEat: true
  portions: { piece: 14 }
  default: 6 piece
  en: Oysters, raw | oysters
  de: Austern, roh | Austern
  fr: Huîtres, crues | huîtres
  es: Ostras, crudas | ostras | ostiones
  it: Ostriche, crude | ostriche
  pt: Ostras, cruas | ostras

- source: fndds:26213120
  per100g: { protein: 19.36, fiber: 0, kcal: 155 }
  rank: 3
  readyToEat: true
  portions: { serving: 120, cup: 135 }
  default: 1 serving
  en: Squid, cooked | squid | grilled calamari
  de: Tintenfisch, gegart | Tintenfisch | Kalmar
  fr: Calamars, cuits | calamars | encornets | calmar
  es: Calamares, a la plancha | calamares | chipirones
  it: Calamari, cotti | calamari | totani
  pt: Lula, grelhada | lula

- source: fndds:26213140
  per100g: { protein: 13.76, fiber: 0.5, kcal: 234 }
  rank: 3
  readyToEat: true
  portions: { serving: 120, piece: 15 }
  default: 1 serving
  en: Fried calamari | calamari | squid rings
  de: Tintenfischringe, frittiert | Calamari
  fr: Calamars frits | calamars à la romaine
  es: Calamares a la romana | rabas | calamares fritos
  it: Calamari fritti | frittura di calamari
  pt: Lula frita | anéis de lula | lula à dorê

- source: sr28:15230
  per100g: { protein: 29.82, fiber: 0, kcal: 164 }
  rank: 3
  readyToEat: true
  portions: { serving: 100 }
  default: 1 serving
  en: Octopus, cooked | octopus
  de: Oktopus, gekocht | Krake | Pulpo
  fr: Poulpe, cuit | pieuvre
  es: Pulpo, cocido | pulpo | pulpo a la gallega | pulpo a feira
  it: Polpo, cotto | polpo | polipo | moscardini
  pt: Polvo, cozido | polvo

- source: sr28:15229
  per100g: { protein: 32.48, fiber: 0, kcal: 158 }
  rank: 4
  readyToEat: true
  portions: { serving: 100 }
  default: 1 serving
  en: Cuttlefish, cooked
  de: Sepia, gegart
  fr: Seiche, cuite
  es: Sepia, cocinada | choco | jibia
  it: Seppie, cotte
  pt: Choco, cozido | sépia

- source: ciqual:10080
  per100g: { protein: 13.5, fiber: 0, kcal: 79.5 }
  rank: 3
  readyToEat: true
  portions: { serving: 120, cup: 135 }
  default: 1 serving
  en: Mixed seafood, cooked | seafood | shellfish
  de: Meeresfrüchte, gekocht | Meeresfrüchte | Frutti di Mare
  fr: Fruits de mer, cuits | fruits de mer
  es: Marisco variado, cocido | marisco | mariscos
  it: Frutti di mare, cotti | frutti di mare | misto mare | insalata di mare
  pt: Frutos do mar, cozidos | frutos do mar | marisco

- source: ciqual:10020
  per100g: { protein: 20.7, fiber: 0, kcal: 97.7 }
  rank: 5
  readyToEat: true
  portions: { serving: 60 }
  default: 1 serving
  en: Whelks, cooked, shelled
  de: Wellhornschnecken, gekocht
  fr: Bulots, cuits, décoquillés
  es: Caracolas de mar, cocidas | cañaíllas
  it: Buccini, cotti | lumache di mare
  pt: Búzios, cozidos

- source: ciqual:10099
  per100g: { protein: 16.6, fiber: 0, kcal: 84.7 }
  rank: 5
  readyToEat: true
  portions: { piece: 5 }
  default: 12 piece
  en: Snails, cooked | escargots
  de: Schnecken, gegart | Weinbergschnecken
  fr: Escargots nature, cuits
  es: Caracoles, cocidos
  it: Lumache, cotte
  pt: Caracóis, cozidos | escargot
