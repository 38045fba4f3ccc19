id: a2-2-m5
number: 5
title: Unsere Erde
picture: noto:globe-showing-europe-africa

guests:
  - { id: herr-lehmann, name: Herr Lehmann, voice: elderlyMan, picture: noto:man-mechanic-light-skin-tone }
  - { id: frau-albers, name: Frau Albers, voice: woman, picture: noto:woman-factory-worker-medium-dark-skin-tone }

words:
  - id: igel
    article: der
    lemma: Igel
    plural: Igel
    example: Der Igel schläft den ganzen Winter.
    translations: { en: hedgehog }
    picture: noto:hedgehog
  - id: tuete
    article: die
    lemma: Tüte
    plural: Tüten
    example: Ich brauche keine Tüte, ich habe einen Korb.
    translations: { en: carrier bag }
    picture: own:tuete
  - id: muell
    article: der
    lemma: Müll
    example: Nach dem Fest lag überall Müll.
    translations: { en: rubbish }
    picture: own:muell
  - id: muelltonne
    article: die
    lemma: Mülltonne
    plural: Mülltonnen
    example: Der leere Becher kommt in die gelbe Mülltonne.
    translations: { en: "dustbin, wheelie bin" }
    picture: own:muelltonne
  - id: erde
    article: die
    lemma: Erde
    example: Die Erde dreht sich um die Sonne.
    translations: { en: Earth }
    picture: noto:globe-showing-europe-africa
  - id: eisbaer
    article: der
    lemma: Eisbär
    plural: Eisbären
    example: Der Eisbär jagt auf dem Eis.
    translations: { en: polar bear }
    picture: noto:polar-bear
  - id: strom
    article: der
    lemma: Strom
    example: Der alte Kühlschrank braucht viel Strom.
    translations: { en: electricity }
    picture: noto:high-voltage
  - id: sparen
    lemma: sparen
    example: Wenn wir das Licht ausschalten, sparen wir Geld.
    translations: { en: "to save (money, energy)" }
    picture: own:sparen
  - id: flasche
    article: die
    lemma: Flasche
    plural: Flaschen
    example: Diese Flasche ist aus Glas.
    translations: { en: bottle }
    picture: own:flasche
  - id: lastwagen
    article: der
    lemma: Lastwagen
    plural: Lastwagen
    example: Ein großer Lastwagen holt das alte Glas ab.
    translations: { en: lorry }
    picture: noto:articulated-lorry
  - id: fabrik
    article: die
    lemma: Fabrik
    plural: Fabriken
    example: In dieser Fabrik werden Fahrräder gebaut.
    translations: { en: factory }
    picture: noto:factory
  - id: papier
    article: das
    lemma: Papier
    plural: Papiere
    example: Papier wird aus Holz gemacht.
    translations: { en: paper }
    picture: noto:page-with-curl
  - id: recyceln
    lemma: recyceln
    example: Glas kann man immer wieder recyceln.
    translations: { en: to recycle }
    picture: noto:recycling-symbol
  - id: heizung
    article: die
    lemma: Heizung
    plural: Heizungen
    example: Mach das Fenster zu, die Heizung ist an!
    translations: { en: "heating, radiator" }
    picture: own:heizung
  - id: wasserhahn
    article: der
    lemma: Wasserhahn
    plural: Wasserhähne
    example: Der Wasserhahn in der Küche tropft.
    translations: { en: tap }
    picture: noto:potable-water
  - id: reparieren
    lemma: reparieren
    example: Wir könnten das alte Radio reparieren.
    translations: { en: to repair }
    picture: noto:hammer-and-wrench
  - id: schmutzig
    lemma: schmutzig
    example: Nach dem Spiel ist mein Trikot ganz schmutzig.
    translations: { en: dirty }
    picture: own:schmutzig
  - id: natur
    article: die
    lemma: Natur
    example: Am Wochenende sind wir gern in der Natur.
    translations: { en: "nature, countryside" }
    picture: noto:national-park
  - id: sauber
    lemma: sauber
    example: Nach dem Waschen ist das Hemd wieder sauber.
    translations: { en: clean }
    picture: own:sauber
  - id: schmetterling
    article: der
    lemma: Schmetterling
    plural: Schmetterlinge
    example: Auf der Blume sitzt ein blauer Schmetterling.
    translations: { en: butterfly }
    picture: noto:butterfly
  - id: blatt
    article: das
    lemma: Blatt
    plural: Blätter
    example: Ein rotes Blatt fällt vom Baum.
    translations: { en: leaf }
    picture: noto:maple-leaf

pages:
  - number: 28
    title: Eine Tüte mit vier Beinen
    words: [igel, tuete, muell, muelltonne]
    videos: [a2-2-m5-lange-woerter]
    audioExercises: [a2-2-m5-vier-tonnen]
    blocks:
      - type: text
        instruction: Lies. Findest du vier Wörter aus zwei Nomen?
        paragraphs:
          - Am Montag lief eine Plastiktüte über den Schulhof. Ja, sie lief! Amira hob sie vorsichtig hoch und fand darin einen jungen Igel. Er hatte Hunger und kam allein nicht mehr heraus. „Kein Wunder“, sagte Herr Lehmann, der Hausmeister. „Neben der Mülltonne liegt mehr Müll als darin.“ Die 8b nannte den Igel Pikso und beschloss, dass sich etwas ändern muss.
      - type: box
        kind: grammar
        title: Das letzte Nomen bestimmt den Artikel
        rows:
          - ["{der:der} Müll + {die:die Tonne}", "{die:die} Müll{die:tonne}"]
          - ["{der:der} Igel + {das:das Haus}", "{das:das} Igel{das:haus}"]
      - type: sentences
        instruction: Bilde ein neues Nomen. Schreib es mit Artikel.
        items:
          - { prompt: das Papier + die Tüte, answer: die Papiertüte }
          - { prompt: der Regen + das Wasser, answer: das Regenwasser }
          - { prompt: die Stadt + der Park, answer: der Stadtpark }
      - type: match
        instruction: Was kommt in welche Tonne? Hör zu und verbinde.
        audioExercise: a2-2-m5-vier-tonnen
        picture: noto:litter-in-bin-sign
        pairs:
          - { left: der Joghurtbecher, right: in die gelbe Tonne }
          - { left: das Matheheft, right: in die blaue Tonne }
          - { left: die Bananenschale, right: in die braune Tonne }
          - { left: der Kaugummi, right: in die schwarze Tonne }

  - number: 29
    title: Was könnten wir tun?
    words: [erde, eisbaer, strom, papier, sparen]
    videos: [a2-2-m5-wir-koennten]
    audioExercises: [a2-2-m5-amiras-referat, a2-2-m5-die-abstimmung]
    blocks:
      - type: trueFalse
        instruction: Amira hält ein Referat. Hör zu und kreuze an.
        audioExercise: a2-2-m5-amiras-referat
        picture: noto:ice
        items:
          - { statement: Eisbären haben weiße Haut., isTrue: false }
          - { statement: Amira spricht auch über Benzin., isTrue: true }
          - { statement: "David fragt, was Eisbären fressen.", isTrue: false }
      - type: dialogue
        instruction: Lest die Vorschläge. Welcher gefällt euch?
        lines:
          - { speaker: amira, text: "Was _könnten_ wir für die Erde tun?" }
          - { speaker: mila, text: "Wir _könnten_ mit dem Rad kommen." }
          - { speaker: david, text: "Ich _würde_ Strom und Papier sparen." }
          - { speaker: jonas, text: "Ich _würde_ erst um zehn anfangen. Dann brauchen wir kein Licht!" }
          - { speaker: amira, text: "Netter Versuch, Jonas." }
      - type: box
        kind: grammar
        title: Vorschläge machen
        rows:
          - ["ich, er", könnt_e_, würd_e_]
          - [du, könnt_est_, würd_est_]
          - ["wir, sie", könnt_en_, würd_en_]
          - [ihr, könnt_et_, würd_et_]
        lines: [Der Infinitiv steht am Ende.]
      - type: match
        instruction: Die Klasse stimmt ab. Hör zu und verbinde.
        audioExercise: a2-2-m5-die-abstimmung
        pairs:
          - { left: den Schulhof aufräumen, right: elf Stimmen }
          - { left: Strom und Wasser sparen, right: acht Stimmen }
          - { left: eine Woche ohne Auto, right: fünf Stimmen }
          - { left: später anfangen, right: zwei Stimmen }
      - type: write
        instruction: Was könnte deine Klasse tun? Schreib zwei Vorschläge.
        example: Wir könnten einen Baum pflanzen.

  - number: 30
    title: Die Reise einer Flasche
    words: [flasche, lastwagen, fabrik, recyceln]
    videos: [a2-2-m5-papier-wird-recycelt]
    audioExercises: [a2-2-m5-in-der-papierfabrik]
    blocks:
      - type: text
        instruction: Eine Flasche erzählt. Lies und unterstreiche ihre Stationen.
        picture: noto:jar
        paragraphs:
          - Gestern war ich noch voll mit Olivenöl, heute liege ich im Container. Gleich _wird_ das Altglas _abgeholt_. Mit dem Lastwagen _werden_ wir in eine Fabrik _gebracht_. Dort _wird_ das Glas _sortiert_ und in einem riesigen Ofen _geschmolzen_. Zum Schluss _werden_ daraus neue Flaschen _gemacht_. Angst habe ich nicht. Ich war schon dreimal ein Gurkenglas!
      - type: box
        kind: grammar
        title: "Das Passiv verstehen: werden + Partizip"
        rows:
          - [Das Glas _wird recycelt_., Man recycelt das Glas.]
          - [Die Flaschen _werden gesammelt_., Man sammelt die Flaschen.]
      - type: sequence
        instruction: Die 8b besucht eine Papierfabrik. Hör zu und nummeriere.
        audioExercise: a2-2-m5-in-der-papierfabrik
        items:
          - Das Papier wird gewogen.
          - Es wird sortiert.
          - Es wird mit Wasser gemischt.
          - Die Farbe wird herausgewaschen.
          - Das Papier wird getrocknet.
      - type: match
        instruction: Was passiert wo? Verbinde.
        pairs:
          - { left: In der Bäckerei, right: wird Brot gebacken. }
          - { left: Im Stadion, right: werden Tore geschossen. }
          - { left: Auf dem Bauernhof, right: werden Kühe gefüttert. }
          - { left: In der Fabrik, right: wird Papier recycelt. }

  - number: 31
    title: Die Energiedetektive
    words: [heizung, wasserhahn, reparieren, schmutzig]
    videos: [a2-2-m5-nicht-sondern]
    audioExercises: [a2-2-m5-der-rundgang, a2-2-m5-davids-werkstatt]
    blocks:
      - type: text
        style: letter
        instruction: Mila und David prüfen die Schule. Hör zu und ergänze.
        audioExercise: a2-2-m5-der-rundgang
        picture: noto:magnifying-glass-tilted-right
        title: Geheimer Bericht
        paragraphs:
          - "Fall 1: In der [Küche] tropft ein Wasserhahn. So verlieren wir jeden Tag [zwanzig] Liter Wasser."
          - "Fall 2: Im [Lehrerzimmer] ist die Heizung an, und das [Fenster] steht offen. Wir heizen also _nicht_ die Schule, _sondern_ den Park!"
      - type: box
        kind: grammar
        title: Nach nicht oder kein korrigierst du mit sondern
        lines:
          - Wir werfen das Radio _nicht_ weg, _sondern_ reparieren es.
          - Ich nehme _keine_ Tüte, _sondern_ einen Korb.
          - "Vergleiche: Das Radio ist alt, _aber_ es funktioniert."
      - type: gaps
        instruction: Sondern oder aber? Ergänze.
        items:
          - Das Licht im Keller ist nicht aus, [sondern] an.
          - Milas Schuhe sind schmutzig, [aber] noch gut.
          - Jonas badet gern, [aber] heute duscht er nur kurz.
          - Pikso ist kein Hamster, [sondern] ein Igel.
      - type: choice
        instruction: David repariert alles. Hör zu und kreuze an.
        audioExercise: a2-2-m5-davids-werkstatt
        items:
          - { question: Jonas bringt, options: [eine Lampe., eine Kamera., ein Handy.], answer: eine Kamera. }
          - { question: Das Gerät ist, options: [schmutzig., kaputt., nass.], answer: schmutzig. }
          - { question: David möchte, options: [Geld., ein Foto., Schokolade.], answer: Schokolade. }

  - number: 32
    title: Ein Garten für Pikso
    words: [natur, sauber, schmetterling, blatt]
    audioExercises: [a2-2-m5-der-aktionstag]
    blocks:
      - type: text
        style: poster
        instruction: Lies. Finde drei Nomen auf -ung.
        title: Einladung zum Aktionstag
        paragraphs:
          - Mehr Natur für unsere Schule! Am Samstag machen wir den Hof sauber und pflanzen Blumen für Schmetterlinge. Unser Igel bekommt eine Wohnung aus Holz und Blättern.
          - Anmeldung bei Amira
      - type: box
        kind: grammar
        title: Nomen auf -ung
        rows:
          - [einladen, "{die:die} Einlad_ung_"]
          - [wohnen, "{die:die} Wohn_ung_"]
          - [heizen, "{die:die} Heiz_ung_"]
        lines: ["Verb + -ung: immer {die:die}"]
      - type: gaps
        instruction: Mach aus dem Verb ein Nomen.
        items:
          - planen – die [Planung]
          - sammeln – die [Sammlung]
          - lösen – die [Lösung]
          - retten – die [Rettung]
      - type: gaps
        instruction: Wie war der Aktionstag? Hör zu und ergänze.
        audioExercise: a2-2-m5-der-aktionstag
        picture: noto:sunflower
        items:
          - Die Helfer haben [vierzehn] Säcke Müll gesammelt.
          - Dabei haben sie auch drei [Mützen] von Jonas gefunden.
          - Der erste Schmetterling saß auf Herrn Kellers [Nase].
          - Pikso schläft lieber unter den [Blättern].
      - type: write
        instruction: "Plant eine Aktion und schreibt ein Plakat: Was? Wann? Wo?"
        example: Am Freitag sammeln wir Müll im Park. Bringt Handschuhe mit!

  - number: 33
    title: "Das kann ich: Umwelt"
    audioExercises: [a2-2-m5-an-omas-stand]
    blocks:
      - type: trueFalse
        instruction: Herr Winkler kauft ein. Hör zu und kreuze an.
        audioExercise: a2-2-m5-an-omas-stand
        picture: noto:red-apple
        items:
          - { statement: Bei Oma Helga gibt es Plastiktüten., isTrue: false }
          - { statement: Leere Flaschen werden neu gefüllt., isTrue: true }
          - { statement: Herr Winkler ist mit dem Auto da., isTrue: false }
          - { statement: Er nimmt einen Korb mit., isTrue: true }
      - type: selfCheck

audioExercises:
  - id: a2-2-m5-vier-tonnen
    title: Vier Tonnen, vier Farben
    lines:
      - { speaker: jonas, text: "Herr Lehmann, wohin kommt dieser Joghurtbecher?" }
      - { speaker: herr-lehmann, text: "In die gelbe Mülltonne. Die ist für Verpackungen." }
      - { speaker: jonas, text: "Und die Bananenschale? Die ist doch auch gelb." }
      - { speaker: herr-lehmann, text: "Trotzdem gehört sie in die braune Tonne. Und dein Kaugummi kommt in die schwarze." }
      - { speaker: jonas, text: "Dann werfe ich mein Matheheft in die blaue Tonne." }
      - { speaker: herr-lehmann, text: "Die Farbe stimmt, Jonas. Aber warte damit bitte bis zu den Sommerferien!" }
  - id: a2-2-m5-amiras-referat
    title: Amiras Referat
    lines:
      - { speaker: amira, text: "Mein Thema ist der Eisbär. Er lebt ganz im Norden. Sein Fell sieht weiß aus, aber seine Haut ist schwarz." }
      - { speaker: amira, text: "Er jagt auf dem Eis. Aber die Erde ist heute wärmer als früher. Deshalb gibt es weniger Eis, und viele Eisbären haben Hunger." }
      - { speaker: david, text: "Können wir ihnen von hier aus helfen?" }
      - { speaker: amira, text: "Ja! Wenn wir Strom und Benzin sparen, ist das gut für das Klima." }
  - id: a2-2-m5-die-abstimmung
    title: Die Abstimmung
    lines:
      - { speaker: frau-sommer, text: "Hier ist das Ergebnis. Fünf von euch würden eine Woche ohne Auto leben. Acht würden Strom und Wasser sparen. Und elf möchten zuerst den Schulhof aufräumen." }
      - { speaker: mila, text: "Wir könnten doch alles machen! Und wer würde später anfangen?" }
      - { speaker: frau-sommer, text: "Dafür gab es zwei Stimmen." }
      - { speaker: mila, text: "Eine ist von Jonas. Und die andere?" }
      - { speaker: frau-sommer, text: "Die ist von mir. Ich schlafe auch gern lange." }
  - id: a2-2-m5-in-der-papierfabrik
    title: In der Papierfabrik
    lines:
      - { speaker: frau-albers, text: "Willkommen in unserer Fabrik! Wenn ein Lastwagen kommt, wird das alte Papier zuerst gewogen. Dann wird es sortiert und danach mit Wasser gemischt." }
      - { speaker: david, text: "Das sieht aus wie eine graue Suppe!" }
      - { speaker: frau-albers, text: "Stimmt. Deshalb wird jetzt die Farbe herausgewaschen. Zum Schluss wird das Papier getrocknet." }
      - { speaker: david, text: "Und was wird aus unseren alten Hausaufgaben gemacht?" }
      - { speaker: frau-albers, text: "Etwas sehr Wichtiges: Toilettenpapier!" }
  - id: a2-2-m5-der-rundgang
    title: Der Rundgang
    lines:
      - { speaker: mila, text: "Hörst du das, David? Da tropft ein Wasserhahn. Ist das im Keller?" }
      - { speaker: david, text: "Nein, nicht im Keller, sondern in der Küche. So verlieren wir jeden Tag zwanzig Liter Wasser." }
      - { speaker: mila, text: "Das muss Herr Lehmann reparieren. Und hier ist die Heizung an, aber das Fenster steht offen! Welche Klasse ist das?" }
      - { speaker: david, text: "Das ist kein Klassenzimmer, sondern das Lehrerzimmer." }
      - { speaker: mila, text: "Sehr interessant!" }
  - id: a2-2-m5-davids-werkstatt
    title: Davids Werkstatt
    lines:
      - { speaker: jonas, text: "David, ich glaube, ich brauche eine neue Kamera. Auf jedem Foto ist eine rote Wolke." }
      - { speaker: david, text: "Halte sie mal unter die Lampe! Deine Kamera ist nicht kaputt, sondern nur schmutzig. Da klebt Tomatensoße. So, fertig!" }
      - { speaker: jonas, text: "Danke! Jetzt habe ich viel Geld gespart. Was bekommst du dafür?" }
      - { speaker: david, text: "In meiner Werkstatt bezahlt man nicht mit Geld, sondern mit Schokolade." }
  - id: a2-2-m5-der-aktionstag
    title: Der Aktionstag
    lines:
      - { speaker: mila, text: "Hier ist Radio Pausenbrot. Unser Schulhof ist endlich sauber! Herr Lehmann, sind Sie zufrieden?" }
      - { speaker: herr-lehmann, text: "Sehr! Vierzig Helfer haben vierzehn Säcke Müll gesammelt und dabei drei Mützen von Jonas gefunden. Der erste Schmetterling war auch schon da. Er saß auf Herrn Kellers Nase." }
      - { speaker: mila, text: "Und wie gefällt dem Igel seine Wohnung?" }
      - { speaker: herr-lehmann, text: "Er schläft nicht im Haus, sondern daneben, unter den Blättern. So ist die Natur!" }
  - id: a2-2-m5-an-omas-stand
    title: An Oma Helgas Stand
    lines:
      - { speaker: herr-winkler, text: "Drei Kilo Äpfel und eine Flasche Saft, bitte. Haben Sie eine Tüte?" }
      - { speaker: oma-helga, text: "Plastiktüten gibt es bei mir nicht mehr. Und bringen Sie die Flasche bitte zurück! Sie wird gewaschen und neu gefüllt." }
      - { speaker: herr-winkler, text: "Gern. Aber ich bin nicht mit dem Auto hier, sondern zu Fuß." }
      - { speaker: oma-helga, text: "Sie könnten meinen Korb nehmen." }
      - { speaker: herr-winkler, text: "Danke, das mache ich! Am Samstag bekommen Sie ihn zurück, mit Apfelkuchen." }

videos:
  - id: a2-2-m5-lange-woerter
    title: der Müll + die Tonne
    scenes:
      - layout: mascot
        steps:
          - { say: Deutsche Wörter sind manchmal sehr lang. Heute bauen wir selbst welche!, text: Wir bauen Wörter!, picture: noto:puzzle-piece }
      - layout: table
        heading: Aus zwei mach eins
        steps:
          - { say: "Der Müll und die Tonne: die Mülltonne.", row: ["Müll + {die:die Tonne}", "{die:die} Müll{die:tonne}"] }
          - { say: "Das Eis und der Bär: der Eisbär.", row: ["Eis + {der:der Bär}", "{der:der} Eis{der:bär}"] }
          - { say: "Der Regen und das Wasser: das Regenwasser.", row: ["Regen + {das:das Wasser}", "{das:das} Regen{das:wasser}"] }
          - say: Das letzte Nomen bestimmt den Artikel.
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Jetzt du! Der Vogel und das Haus. Wie heißt das neue Wort?", text: "{der:der} Vogel + {das:das} Haus" }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Das Vogelhaus! Baust du mir eins?", text: "{das:das} Vogel{das:haus}" }
  - id: a2-2-m5-wir-koennten
    title: wir könnten, ich würde
    scenes:
      - layout: dialogue
        heading: Wer hat eine Idee?
        steps:
          - { say: "Unter meinem Baum liegt so viel Müll! Wer hat eine Idee?" }
          - { speaker: mila, say: Wir könnten zusammen aufräumen., text: Wir _könnten_ zusammen _aufräumen_. }
          - { speaker: david, say: Ich würde einen Roboter bauen., text: Ich _würde_ einen Roboter _bauen_. }
      - layout: sentences
        heading: Vorschläge machen
        steps:
          - { say: "So klingt ein Vorschlag freundlich: Wir könnten Strom sparen.", tiles: [Wir, _könnten_, Strom, _sparen_.], picture: noto:high-voltage }
          - { say: Ich würde zu Fuß gehen. Der Infinitiv steht am Ende., tiles: [Ich, _würde_, zu Fuß, _gehen_.], picture: noto:person-walking }
      - layout: mascot
        pose: listening
        steps:
          - { say: "Hör genau hin! Wir konnten: Das war früher.", text: "Früher: wir k_o_nnten" }
          - { say: "Wir könnten: Das ist eine Idee. Was würdest du tun?", text: "Idee: wir k_ö_nnten", picture: noto:light-bulb }
  - id: a2-2-m5-papier-wird-recycelt
    title: Papier wird recycelt
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Was passiert eigentlich mit der Zeitung von gestern?", text: "Was passiert damit?", picture: own:zeitung }
      - layout: cards
        heading: Aus Alt mach Neu
        steps:
          - { say: Das Papier wird gesammelt., text: Es _wird_ _gesammelt_., picture: noto:wastebasket }
          - { say: Dann wird es abgeholt., text: Es _wird_ _abgeholt_., picture: noto:articulated-lorry }
          - { say: In der Fabrik wird es recycelt., text: Es _wird_ _recycelt_., picture: noto:factory }
      - layout: sentences
        heading: Das Passiv
        steps:
          - { say: "Wer macht das? Das ist hier nicht wichtig.", tiles: [Man, recycelt, Papier.] }
          - { say: "Deshalb nehmen wir das Passiv: Papier wird recycelt.", tiles: [Papier, _wird_, _recycelt_.] }
          - { say: "Im Plural heißt es: Flaschen werden recycelt.", tiles: [Flaschen, _werden_, _recycelt_.] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und was passiert mit alten Krümeln? Die werden sofort gefressen!", text: Krümel _werden gefressen_!, picture: noto:cookie }
  - id: a2-2-m5-nicht-sondern
    title: nicht …, sondern
    scenes:
      - layout: dialogue
        heading: Das stimmt nicht!
        steps:
          - { speaker: opa-karl, say: "Schau mal, ein kleiner Papagei!" }
          - { say: "Ich bin kein Papagei, sondern ein Buchfink!", text: "Ich bin _kein_ Papagei, _sondern_ ein Buchfink!" }
      - layout: table
        heading: Erst falsch, dann richtig
        steps:
          - { say: "Mit sondern korrigierst du etwas: nicht schmutzig, sondern sauber.", row: ["_nicht_ schmutzig,", _sondern_ sauber] }
          - { say: "Nicht wegwerfen, sondern reparieren!", row: ["_nicht_ wegwerfen,", _sondern_ reparieren] }
          - { say: "Ich nehme keine Tüte, sondern einen Korb.", row: ["_keine_ Tüte,", _sondern_ einen Korb] }
          - say: Vorne steht nicht oder kein. Vergiss das Komma nicht!
      - layout: mascot
        pose: listening
        steps:
          - { say: "Jetzt du! Ist der Eisbär braun?", text: "Ist der Eisbär braun?", picture: noto:polar-bear }
          - { say: "Er ist nicht braun, sondern weiß.", text: "Er ist _nicht_ braun, _sondern_ weiß.", picture: noto:polar-bear }

selfChecks:
  - statement: Ich kann lange Nomen und das Passiv verstehen.
    questions:
      - id: a2-2-m5-q1
        type: choice
        prompt: Das Wasser und die Flasche. Wie heißt das neue Wort?
        options: [der Wasserflasche, die Wasserflasche, das Wasserflasche]
        answer: die Wasserflasche
      - id: a2-2-m5-q2
        type: choice
        prompt: Das Papier wird gesammelt. Was bedeutet das?
        options: [Man sammelt das Papier., Man hat das Papier gesammelt., Niemand sammelt das Papier.]
        answer: Man sammelt das Papier.
  - statement: Ich kann Vorschläge für die Umwelt machen.
    questions:
      - id: a2-2-m5-q3
        type: build
        prompt: Was könnten wir für die Erde tun?
        tiles: [Wir, könnten, Strom, sparen.]
        answer: Wir könnten Strom sparen.
      - id: a2-2-m5-q4
        type: build
        prompt: Mein Fahrrad ist kaputt. Was würdest du tun?
        tiles: [Ich, würde, es, reparieren.]
        answer: Ich würde es reparieren.
  - statement: Ich kann etwas mit „sondern“ korrigieren.
    questions:
      - id: a2-2-m5-q5
        type: choice
        prompt: Wie geht der Satz weiter? Der Fluss ist nicht sauber, …
        options: [oder schmutzig., denn schmutzig., sondern schmutzig.]
        answer: sondern schmutzig.
      - id: a2-2-m5-q6
        type: build
        prompt: Nimmst du zum Einkaufen eine Tüte?
        tiles: [Ich nehme, keine, "Tüte,", sondern, einen Korb.]
        answer: Ich nehme keine Tüte, sondern einen Korb.
