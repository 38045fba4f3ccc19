id: a2-1-m3
number: 3
title: Gute Reise!
picture: noto:luggage

guests:
  - { id: felix, name: Felix, voice: man, picture: noto:person-dark-skin-tone }
  - { id: herr-keita, name: Herr Keita, voice: elderlyMan, picture: noto:man-dark-skin-tone }
  - { id: verkaeuferin, name: Verkäuferin, voice: woman, picture: noto:woman-office-worker-light-skin-tone }
  - { id: ansage, name: Ansage, voice: woman, picture: noto:loudspeaker }
  - { id: nele, name: Nele, voice: girl, picture: noto:girl-medium-dark-skin-tone }

words:
  - id: zug
    article: der
    lemma: Zug
    plural: Züge
    example: Der Zug nach Basel fährt um neun Uhr ab.
    translations: { en: train }
    picture: noto:high-speed-train
  - id: flugzeug
    article: das
    lemma: Flugzeug
    plural: Flugzeuge
    example: Das Flugzeug ist in Wien gelandet.
    translations: { en: aeroplane }
    picture: noto:airplane
  - id: koffer
    article: der
    lemma: Koffer
    plural: Koffer
    example: Hast du deinen Koffer schon gepackt?
    translations: { en: suitcase }
    picture: noto:luggage
  - id: schnell
    lemma: schnell
    example: Wir laufen schnell, weil der Bus schon kommt.
    translations: { en: "fast, quick" }
    picture: noto:racing-car
  - id: langsam
    lemma: langsam
    example: Bei Nebel fahren alle Autos langsam.
    translations: { en: slow }
    picture: noto:snail
  - id: bahnhof
    article: der
    lemma: Bahnhof
    plural: Bahnhöfe
    example: Mein Vater holt mich vom Bahnhof ab.
    translations: { en: railway station }
    picture: own:bahnhof
  - id: fahrkarte
    article: die
    lemma: Fahrkarte
    plural: Fahrkarten
    example: Was kostet eine Fahrkarte nach Hamburg?
    translations: { en: ticket (for a train or bus) }
    picture: own:fahrkarte
  - id: sitzplatz
    article: der
    lemma: Sitzplatz
    plural: Sitzplätze
    example: Ich habe einen Sitzplatz am Fenster reserviert.
    translations: { en: seat }
    picture: noto:seat
  - id: ausweis
    article: der
    lemma: Ausweis
    plural: Ausweise
    example: Für die Reise in die Schweiz brauchst du einen Ausweis.
    translations: { en: identity card }
    picture: noto:identification-card
  - id: gleis
    article: das
    lemma: Gleis
    plural: Gleise
    example: Unser Zug fährt heute von Gleis drei.
    translations: { en: "track, platform" }
    picture: noto:railway-track
  - id: aufzug
    article: der
    lemma: Aufzug
    plural: Aufzüge
    example: Der Koffer ist schwer, deshalb nehme ich den Aufzug.
    translations: { en: lift }
    picture: noto:elevator
  - id: warten
    lemma: warten
    example: Wir warten schon seit zwanzig Minuten.
    translations: { en: to wait }
    picture: noto:hourglass-not-done
  - id: einsteigen
    lemma: einsteigen
    example: Bitte einsteigen, die Türen schließen gleich!
    translations: { en: "to get on, to get in" }
    picture: own:einsteigen
  - id: puenktlich
    lemma: pünktlich
    example: Der Bus ist pünktlich um acht Uhr angekommen.
    translations: { en: "on time, punctual" }
    picture: own:puenktlich
  - id: schiff
    article: das
    lemma: Schiff
    plural: Schiffe
    example: Das Schiff fährt von Kiel nach Schweden.
    translations: { en: ship }
    picture: noto:passenger-ship
  - id: hotel
    article: das
    lemma: Hotel
    plural: Hotels
    example: Wir haben zwei Nächte im Hotel geschlafen.
    translations: { en: hotel }
    picture: noto:hotel
  - id: u-bahn
    article: die
    lemma: U-Bahn
    plural: U-Bahnen
    example: In Berlin sind wir oft mit der U-Bahn gefahren.
    translations: { en: underground }
    picture: noto:metro
  - id: hubschrauber
    article: der
    lemma: Hubschrauber
    plural: Hubschrauber
    example: Der Hubschrauber fliegt zum Krankenhaus.
    translations: { en: helicopter }
    picture: noto:helicopter
  - id: flughafen
    article: der
    lemma: Flughafen
    plural: Flughäfen
    example: Wir müssen um sechs Uhr am Flughafen sein.
    translations: { en: airport }
    picture: own:flughafen
  - id: taxi
    article: das
    lemma: Taxi
    plural: Taxis
    example: Wir nehmen ein Taxi, weil kein Bus mehr fährt.
    translations: { en: taxi }
    picture: noto:taxi
  - id: tankstelle
    article: die
    lemma: Tankstelle
    plural: Tankstellen
    example: Das Auto braucht Benzin, deshalb fahren wir zur Tankstelle.
    translations: { en: petrol station }
    picture: noto:fuel-pump
  - id: motorrad
    article: das
    lemma: Motorrad
    plural: Motorräder
    example: Meine Tante ist mit dem Motorrad nach Italien gefahren.
    translations: { en: motorbike }
    picture: noto:motorcycle

pages:
  - number: 16
    title: Zwei Brüder, eine Wette
    words: [zug, flugzeug, koffer, schnell, langsam]
    videos: [a2-1-m3-weil]
    audioExercises: [a2-1-m3-die-wette]
    blocks:
      - type: text
        instruction: Lies. Wo steht das Verb nach weil?
        paragraphs:
          - David und Felix wollen nach Basel, weil ihr Vater bald Geburtstag hat. Aber wie kommen sie dorthin? Felix möchte fliegen, weil ein Flugzeug so schnell ist. David nimmt den Zug, weil er unterwegs gern Schach spielt.
          - „Dein Zug ist langsam wie eine Schildkröte!“, lacht Felix. Davids Schildkröte Turbo frisst ruhig weiter. „Wollen wir wetten?“, fragt David.
      - type: box
        kind: grammar
        title: Warum? Weil …
        lines:
          - Der Zug _ist_ bequem.
          - …, _weil_ der Zug bequem _ist_.
          - Ich _kann_ lesen.
          - …, _weil_ ich lesen _kann_.
          - Das Verb steht am Ende.
      - type: choice
        instruction: Wie geht die Wette? Hör zu und kreuze an.
        audioExercise: a2-1-m3-die-wette
        picture: noto:turtle
        items:
          - { question: Der Start, options: [um acht Uhr, um zehn Uhr], answer: um acht Uhr }
          - { question: Das Ziel, options: [Papas Büro, Papas Wohnung], answer: Papas Wohnung }
          - { question: Der Verlierer, options: [bezahlt das Eis, trägt die Koffer], answer: trägt die Koffer }
      - type: sentences
        instruction: Warum ist Davids Koffer so schwer? Antworte mit weil.
        items:
          - { prompt: Er braucht viele Bücher., answer: Weil er viele Bücher braucht. }
          - { prompt: Das Geschenk wiegt viel., answer: Weil das Geschenk viel wiegt. }
          - { prompt: Er will lange bleiben., answer: Weil er lange bleiben will. }
      - type: speak
        instruction: Wie reist ihr gern? Warum?
        bubbles: ["Ich fahre gern mit dem Zug, weil …", "Ich nicht, weil …"]

  - number: 17
    title: Hin und zurück, bitte!
    words: [bahnhof, fahrkarte, sitzplatz, ausweis]
    videos: [a2-1-m3-am-ersten-mai]
    audioExercises: [a2-1-m3-am-schalter, a2-1-m3-papas-plan]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a2-1-m3-am-schalter
        lines:
          - { speaker: david, text: "Eine Fahrkarte nach Basel, bitte, für den [ersten] Mai." }
          - { speaker: verkaeuferin, text: "Einfach oder hin und zurück?" }
          - { speaker: david, text: "Hin und zurück. Ich komme am [achten] Mai wieder." }
          - { speaker: verkaeuferin, text: "Mit Sitzplatz macht das [vierzig] Euro. Und vergiss deinen [Ausweis] nicht!" }
      - type: box
        kind: grammar
        title: Das Datum
        rows:
          - ["1.", am _ersten_ Mai]
          - ["2.", am zwei_ten_ Mai]
          - ["3.", am _dritten_ Mai]
          - ["7.", am _siebten_ Mai]
          - ["8.", am _achten_ Mai]
          - ["20.", am zwanzig_sten_ Mai]
        lines: [Heute ist der zwei_te_ Mai.]
      - type: pictures
        instruction: Was plant Davids Vater? Hör zu und ergänze das Datum.
        audioExercise: a2-1-m3-papas-plan
        items:
          - { picture: noto:giraffe, caption: "am [4.] Mai" }
          - { picture: noto:birthday-cake, caption: "am [2.] Mai" }
          - { picture: noto:basketball, caption: "am [7.] Mai" }
          - { picture: noto:classical-building, caption: "am [3.] Mai" }
      - type: gaps
        instruction: Schreib das Datum in Wörtern.
        items:
          - "6.1.: am [sechsten] Januar"
          - "12.5.: am [zwölften] Mai"
          - "3.7.: am [dritten] Juli"
          - "30.4.: am [dreißigsten] April"
      - type: speak
        instruction: Ihr seid am Bahnhof. Kauft Fahrkarten.
        bubbles: ["Einmal nach Köln, bitte.", Wann möchtest du fahren?, Am …]

  - number: 18
    title: Achtung am Gleis!
    words: [gleis, aufzug, warten, einsteigen, puenktlich]
    videos: [a2-1-m3-deshalb]
    audioExercises: [a2-1-m3-durchsage-in-frankfurt, a2-1-m3-felix-ruft-an]
    blocks:
      - type: gaps
        instruction: David steigt in Frankfurt um. Hör zu und ergänze.
        audioExercise: a2-1-m3-durchsage-in-frankfurt
        picture: noto:loudspeaker
        items:
          - Der Zug nach Basel hat [zehn] Minuten Verspätung.
          - Er fährt heute von Gleis [neun].
          - Der Zug nach Hamburg ist [pünktlich].
      - type: text
        instruction: Lies. Welche zwei Probleme hatte David?
        style: letter
        paragraphs:
          - Hallo Mama, ich habe es geschafft! Der Aufzug war kaputt, deshalb habe ich die Treppe genommen. Dort ist mein Koffer aufgegangen, und überall waren Socken! Die Schaffnerin hat das gesehen, deshalb hat sie kurz gewartet. „Bitte einsteigen, mit allen Socken!“, hat sie gerufen.
      - type: box
        kind: grammar
        title: deshalb
        lines:
          - Der Zug hat Verspätung,
          - _deshalb_ _warten_ wir.
          - Zuerst kommt der Grund.
          - Nach _deshalb_ steht das Verb.
      - type: trueFalse
        instruction: Und wo ist Felix? Hör zu und kreuze an.
        audioExercise: a2-1-m3-felix-ruft-an
        items:
          - { statement: Felix ist schon in Basel., isTrue: false }
          - { statement: "Es ist neblig, deshalb startet kein Flugzeug.", isTrue: true }
          - { statement: Felix muss noch zwei Stunden warten., isTrue: true }
      - type: sentences
        instruction: Schreib den zweiten Satz mit deshalb.
        items:
          - { prompt: David hat Durst. Er kauft Saft., answer: Deshalb kauft er Saft. }
          - { prompt: Felix ist müde. Er schläft ein., answer: Deshalb schläft er ein. }

  - number: 19
    title: Wohin geht die Reise?
    words: [schiff, hotel, u-bahn, hubschrauber]
    videos: [a2-1-m3-nach-in-an]
    audioExercises: [a2-1-m3-neles-reise]
    blocks:
      - type: dialogue
        instruction: Im Zug. Lest zu zweit.
        lines:
          - { speaker: nele, text: "Ist hier noch frei? Wohin fährst du?" }
          - { speaker: david, text: "_In die_ Schweiz, _nach_ Basel. Und du?" }
          - { speaker: nele, text: "_In die_ Berge, zu meiner Tante. Sie rettet dort Menschen mit dem Hubschrauber." }
          - { speaker: david, text: "Toll! Darfst du mitfliegen?" }
          - { speaker: nele, text: "Bloß nicht! Schon in der U-Bahn wird mir schlecht." }
      - type: box
        kind: grammar
        title: Wohin?
        rows:
          - [_nach_, "Basel, Italien"]
          - [_in die_, "Schweiz, Türkei"]
          - [_in die_, Berge]
          - [_an den_, "Rhein, Bodensee"]
          - [_an die_, Nordsee]
          - [_ans_, Meer]
      - type: sequence
        instruction: Was hat Nele noch vor? Hör zu und nummeriere.
        audioExercise: a2-1-m3-neles-reise
        picture: noto:passenger-ship
        items:
          - nach Italien fahren
          - in einem Hotel schlafen
          - an den Bodensee fahren
          - das Schiff nach Deutschland nehmen
      - type: gaps
        instruction: Wohin reisen die Fahrgäste? Ergänze nach, in oder an.
        items:
          - Ein Mann fährt [nach] Zürich.
          - Eine Klasse will [an] den Rhein.
          - Ein Paar reist [in] die Türkei.
          - Eine Frau muss [nach] Österreich.
      - type: write
        instruction: Plane deine Traumreise. Wohin fährst du, wie und warum?
        example: Ich fahre mit dem Schiff nach Island, weil ich Pferde mag.

  - number: 20
    title: Wer ist zuerst in Basel?
    words: [flughafen, taxi, tankstelle, motorrad]
    audioExercises: [a2-1-m3-ankunft-in-basel]
    blocks:
      - type: text
        instruction: Lies. Wer gewinnt wohl?
        title: Nachrichten von Felix
        paragraphs:
          - "_14:10_ Gelandet! Ich nehme am Flughafen ein Taxi, weil ich den Bus verpasst habe."
          - "_14:25_ Wir haben fast kein Benzin mehr, deshalb halten wir an einer Tankstelle."
          - "_14:40_ Stau! Ein Motorrad hat eine Panne."
          - "_14:55_ Ich sehe schon Papas Haus. Warum antwortest du nicht, David?"
      - type: box
        kind: phrases
        title: Probleme unterwegs
        lines:
          - Ich habe den Bus _verpasst_.
          - Der Zug hat _Verspätung_.
          - Wir stehen im _Stau_.
          - Wir haben eine _Panne_.
          - Kannst du mich _abholen_?
      - type: trueFalse
        instruction: Felix klingelt. Hör zu und kreuze an.
        audioExercise: a2-1-m3-ankunft-in-basel
        picture: noto:chequered-flag
        items:
          - { statement: David ist seit einer Stunde da., isTrue: true }
          - { statement: Er ist mit dem Taxi gekommen., isTrue: false }
          - { statement: Er hat mit Papa Schach gespielt., isTrue: true }
      - type: gaps
        instruction: Weil oder deshalb? Achte auf das Verb.
        items:
          - Das Taxi war teuer, [deshalb] hat Felix kein Geld mehr.
          - Der Vater ist glücklich, [weil] seine Söhne da sind.
          - Felix tun die Arme weh, [weil] er zwei Koffer getragen hat.
      - type: write
        instruction: Du kommst zu spät. Schreib eine Nachricht und nenne den Grund.
        example: Tut mir leid, ich komme erst um vier, weil …

  - number: 21
    title: "Das kann ich: Reisen"
    audioExercises: [a2-1-m3-die-rueckfahrt]
    blocks:
      - type: gaps
        instruction: Felix plant die Rückfahrt. Hör zu und ergänze.
        audioExercise: a2-1-m3-die-rueckfahrt
        items:
          - "Datum: am [8.] Mai"
          - "Abfahrt: um [elf] Uhr"
          - "Gleis: [zwölf]"
          - "Preis: [sechzig] Franken"
      - type: selfCheck

audioExercises:
  - id: a2-1-m3-die-wette
    title: Die Wette
    lines:
      - { speaker: david, text: "Pass auf, Felix: Wir gehen beide um acht Uhr aus dem Haus." }
      - { speaker: felix, text: "Gut, David. Mein Flugzeug startet um elf. Und wo ist das Ziel? Bei Papa im Büro?" }
      - { speaker: david, text: "Nein, in seiner Wohnung, weil er an dem Tag nicht arbeitet." }
      - { speaker: felix, text: "Und der Verlierer bezahlt das Eis?" }
      - { speaker: david, text: "Nein, Felix, er trägt die Koffer. Auch auf der Reise nach Hause!" }
  - id: a2-1-m3-am-schalter
    title: Am Schalter
    lines:
      - { speaker: narrator, text: "David geht mit seiner Mutter zum Bahnhof. Die Fahrkarte will er ganz allein kaufen." }
      - { speaker: david, text: "Eine Fahrkarte nach Basel, bitte, für den ersten Mai." }
      - { speaker: verkaeuferin, text: "Einfach oder hin und zurück?" }
      - { speaker: david, text: "Hin und zurück. Ich komme am achten Mai wieder." }
      - { speaker: verkaeuferin, text: "Mit Sitzplatz macht das vierzig Euro. Und vergiss deinen Ausweis nicht!" }
      - { speaker: narrator, text: "David hat Glück, denn sein Platz ist direkt am Fenster." }
  - id: a2-1-m3-papas-plan
    title: Papas Plan
    lines:
      - { speaker: herr-keita, text: "Hallo, David, hier ist Papa! Ich habe schon einen Plan für eure Woche in Basel. Am zweiten Mai feiern wir meinen Geburtstag." }
      - { speaker: herr-keita, text: "Am dritten Mai besuchen wir ein Museum, weil du Maschinen so magst. Am vierten Mai gehen wir in den Zoo." }
      - { speaker: herr-keita, text: "Und am siebten Mai spielen wir Basketball. Bring also deine Sportschuhe mit! Dieses Mal gewinne ich bestimmt." }
  - id: a2-1-m3-durchsage-in-frankfurt
    title: Durchsage in Frankfurt
    lines:
      - { speaker: ansage, text: "Achtung an Gleis sechs! Der Zug nach Basel hat zehn Minuten Verspätung, weil eine Tür nicht schließt. Er fährt heute von Gleis neun. Ich wiederhole: von Gleis neun." }
      - { speaker: ansage, text: "Der Zug nach Hamburg ist pünktlich und wartet an Gleis sieben. Bitte steigen Sie jetzt ein." }
      - { speaker: david, text: "Oh nein, ich bin hier falsch! Und mein Koffer ist so schwer. Wo ist der Aufzug?" }
  - id: a2-1-m3-felix-ruft-an
    title: Felix ruft an
    lines:
      - { speaker: david, text: "Hallo, Felix! Bist du etwa schon in Basel?" }
      - { speaker: felix, text: "Leider nicht, David. Wir haben hier Nebel, deshalb kann kein Flugzeug starten." }
      - { speaker: david, text: "Wie lange musst du denn noch warten?" }
      - { speaker: felix, text: "Zwei Stunden! Mir ist so langweilig, deshalb habe ich schon drei Brötchen gegessen. Aber ich gewinne bestimmt noch!" }
      - { speaker: david, text: "Na dann, guten Appetit, Felix! Mein Zug fährt gerade richtig schnell." }
  - id: a2-1-m3-neles-reise
    title: Neles Reise
    lines:
      - { speaker: david, text: "Bleibst du lange bei deiner Tante, Nele?" }
      - { speaker: nele, text: "Nur drei Tage. Dann fahren wir zusammen nach Italien, weil wir so gern Pizza essen. Dort schlafen wir in einem Hotel. Danach fahren wir an den Bodensee, und zum Schluss nehmen wir das Schiff nach Deutschland." }
      - { speaker: david, text: "Das Schiff? Wird dir da nicht schlecht?" }
      - { speaker: nele, text: "Doch! Deshalb esse ich die Pizza ja schon in Italien." }
  - id: a2-1-m3-ankunft-in-basel
    title: Ankunft in Basel
    lines:
      - { speaker: felix, text: "Hallo, Papa! Ich habe gewonnen, oder?" }
      - { speaker: herr-keita, text: "Tut mir leid, Felix. Dein Bruder ist schon seit einer Stunde hier." }
      - { speaker: felix, text: "Was? Hast du auch ein Taxi genommen, David?" }
      - { speaker: david, text: "Nein, ich bin vom Bahnhof zu Fuß gegangen. Und ich habe nicht geantwortet, weil ich mit Papa Schach gespielt habe. Mein Koffer wartet übrigens noch unten im Flur. Viele Grüße von Turbo!" }
  - id: a2-1-m3-die-rueckfahrt
    title: Die Rückfahrt
    lines:
      - { speaker: felix, text: "Guten Tag! Ich möchte am achten Mai nach Lindenbrück fahren, zusammen mit meinem Bruder. Er hat schon eine Fahrkarte." }
      - { speaker: verkaeuferin, text: "Gern. Der Zug fährt um elf Uhr von Gleis zwölf. In Frankfurt müssen Sie umsteigen. Das macht sechzig Franken." }
      - { speaker: felix, text: "Gibt es dort einen Aufzug? Ich habe eine Wette verloren, deshalb muss ich zwei Koffer tragen." }
      - { speaker: verkaeuferin, text: "Ja, aber er ist leider kaputt." }

videos:
  - id: a2-1-m3-weil
    title: Warum? Weil …
    scenes:
      - layout: dialogue
        heading: Warum?
        steps:
          - { speaker: mila, say: "David, warum fährst du mit dem Zug?" }
          - { speaker: david, say: Weil er bequem ist., text: _Weil_ er bequem _ist_. }
      - layout: sentences
        heading: Das Verb geht ans Ende
        steps:
          - { say: Der Zug ist bequem. Hier steht das Verb auf Position zwei., tiles: [Der Zug, _ist_, bequem.], picture: noto:high-speed-train }
          - { say: "Jetzt steht es am Ende: weil der Zug bequem ist.", tiles: ["…, weil", der Zug, bequem, _ist_.] }
      - layout: sentences
        heading: Mit zwei Verben
        steps:
          - { say: Und mit zwei Verben? Ich kann dort lesen., tiles: [Ich, _kann_, dort, lesen.], picture: noto:open-book }
          - { say: "Ich mag den Zug, weil ich dort lesen kann.", tiles: ["…, weil", ich, dort, lesen, _kann_.] }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Jetzt du! Warum brauche ich kein Flugzeug?, text: Weil ich …, picture: noto:airplane }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Genau, weil ich fliegen kann!", text: _Weil_ ich fliegen _kann_! }
  - id: a2-1-m3-am-ersten-mai
    title: am ersten Mai
    scenes:
      - layout: mascot
        steps:
          - { say: Wann beginnt die Reise? Heute lernst du das Datum., text: Wann?, picture: noto:spiral-calendar }
      - layout: table
        heading: "-ten oder -sten?"
        steps:
          - { say: "Bis neunzehn geht es so: am zweiten, am vierten.", row: ["2., 4.", "am zwei_ten_, am vier_ten_"] }
          - { say: "Ab zwanzig kommt ein S dazu: am zwanzigsten.", row: ["20.", am zwanzig_sten_] }
          - { say: Am dreißigsten., row: ["30.", am dreißig_sten_] }
      - layout: table
        heading: Vier Formen sind anders
        picture: noto:spiral-calendar
        steps:
          - { say: "Vier Formen sind anders. Sprich nach: am ersten Mai.", row: ["1.", am _ersten_ Mai] }
          - { say: Am dritten Mai., row: ["3.", am _dritten_ Mai] }
          - { say: Am siebten Mai., row: ["7.", am _siebten_ Mai] }
          - { say: Am achten Mai., row: ["8.", am _achten_ Mai] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: David hat am achten August Geburtstag. Und du?, text: Wann hast du Geburtstag?, picture: noto:birthday-cake }
  - id: a2-1-m3-deshalb
    title: deshalb
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Es regnet, deshalb bleibe ich heute im Nest.", text: "Es regnet, _deshalb_ bleibe ich im Nest.", picture: noto:cloud-with-rain }
      - layout: sentences
        heading: Zuerst der Grund, dann die Folge
        steps:
          - { say: "Zuerst nennst du den Grund: Der Koffer ist schwer.", tiles: [Der Koffer, ist, schwer.], picture: noto:luggage }
          - { say: "Dann kommt die Folge: Deshalb nehme ich den Aufzug.", tiles: [_Deshalb_, nehme, ich, den Aufzug.], picture: noto:elevator }
      - layout: sentences
        heading: Wo steht das Verb?
        steps:
          - { say: "Vergleiche! Mila läuft, weil der Bus kommt. Das Verb steht am Ende.", tiles: ["Mila läuft,", weil, der Bus, _kommt_.] }
          - { say: "Der Bus kommt, deshalb läuft Mila. Das Verb steht gleich nach deshalb.", tiles: ["Der Bus kommt,", deshalb, _läuft_, Mila.] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Du hast gut aufgepasst, deshalb singe ich jetzt ein Lied für dich!", text: _Deshalb_ singe ich!, picture: noto:musical-notes }
  - id: a2-1-m3-nach-in-an
    title: nach Basel, in die Schweiz
    scenes:
      - layout: mascot
        steps:
          - { say: Im Herbst machen viele Vögel eine Reise. Wohin fliegen sie?, text: Wohin?, picture: noto:world-map }
      - layout: cards
        heading: Städte und Länder
        steps:
          - { say: "Bei Städten sagst du nach: nach Basel.", text: _nach_ Basel, picture: noto:cityscape }
          - { say: "Bei Ländern meistens auch: nach Italien.", text: _nach_ Italien, picture: noto:pizza }
          - { say: "Aber manche Länder haben einen Artikel: in die Schweiz.", text: _in die_ Schweiz, picture: noto:snow-capped-mountain }
      - layout: cards
        heading: Ans Wasser
        steps:
          - { say: "Du willst ans Wasser? Dann fährst du an den Rhein.", text: "_an_ {der:den} Rhein", picture: own:fluss }
          - { say: Oder an die Nordsee., text: "_an_ {die:die} Nordsee", picture: noto:seal }
          - { say: Oder einfach ans Meer., text: "{das:ans} Meer", picture: noto:water-wave }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Und wohin fliege ich? Nach Hause! Gute Reise!, text: Ich fliege _nach_ Hause!, picture: noto:deciduous-tree }

selfChecks:
  - statement: Ich kann eine Fahrkarte kaufen.
    questions:
      - id: a2-1-m3-q1
        type: choice
        prompt: Einfach oder hin und zurück?
        options: ["Am Fenster, bitte.", Von Gleis drei., "Nur einfach, bitte."]
        answer: Nur einfach, bitte.
      - id: a2-1-m3-q2
        type: build
        prompt: Du fragst nach dem Preis. Was sagst du?
        tiles: [Wie, viel, kostet, die, Fahrkarte?]
        answer: Wie viel kostet die Fahrkarte?
  - statement: Ich kann Gründe und Folgen nennen.
    questions:
      - id: a2-1-m3-q3
        type: build
        prompt: Warum nimmst du den Aufzug?
        tiles: [Weil, mein, Koffer, schwer, ist.]
        answer: Weil mein Koffer schwer ist.
      - id: a2-1-m3-q4
        type: choice
        prompt: Es regnet, … nehmen wir ein Taxi. Was fehlt?
        options: [deshalb, weil, denn]
        answer: deshalb
  - statement: Ich kann sagen, wann und wohin ich reise.
    questions:
      - id: a2-1-m3-q5
        type: choice
        prompt: Heute ist der zweite Mai. Du fährst morgen. Wann ist das?
        options: [am ersten Mai, am dritten Mai, am dreißigsten Mai]
        answer: am dritten Mai
      - id: a2-1-m3-q6
        type: build
        prompt: Wohin fahrt ihr in den Ferien?
        tiles: [Wir, fahren, in, die, Schweiz.]
        answer: Wir fahren in die Schweiz.
  - statement: Ich kann Durchsagen verstehen.
    questions:
      - id: a2-1-m3-q7
        type: choice
        prompt: Der Zug hat Verspätung. Was heißt das?
        options: [Er ist nicht pünktlich., Er kommt zu früh., Er hat keine Sitzplätze.]
        answer: Er ist nicht pünktlich.
