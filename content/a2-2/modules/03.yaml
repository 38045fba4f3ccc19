id: a2-2-m3
number: 3
title: Das große Turnier
picture: noto:trophy

guests:
  - { id: frau-brandt, name: Frau Brandt, voice: woman, picture: own:trainerin }
  - { id: schiedsrichter, name: Schiedsrichter, voice: man, picture: own:schiedsrichter }
  - { id: nele, name: Nele, voice: teenGirl, picture: noto:girl-medium-dark-skin-tone }

words:
  - id: trainerin
    article: die
    lemma: Trainerin
    plural: Trainerinnen
    example: Die neue Trainerin erklärt uns ihren Plan.
    translations: { en: coach (female) }
    picture: own:trainerin
  - id: mannschaft
    article: die
    lemma: Mannschaft
    plural: Mannschaften
    example: In unserer Mannschaft spielen Mädchen und Jungen.
    translations: { en: team }
    picture: own:mannschaft
  - id: stoppuhr
    article: die
    lemma: Stoppuhr
    plural: Stoppuhren
    example: Die Stoppuhr zeigt genau zwölf Sekunden.
    translations: { en: stopwatch }
    picture: noto:stopwatch
  - id: trainieren
    lemma: trainieren
    example: Wir trainieren zweimal in der Woche.
    translations: { en: to train }
    picture: noto:person-lifting-weights
  - id: boxen
    lemma: boxen
    example: Ohne Handschuhe darfst du nicht boxen.
    translations: { en: to box }
    picture: noto:boxing-glove
  - id: trikot
    article: das
    lemma: Trikot
    plural: Trikots
    example: Auf meinem Trikot steht die Nummer zehn.
    translations: { en: sports shirt }
    picture: noto:running-shirt
  - id: helm
    article: der
    lemma: Helm
    plural: Helme
    example: Ein guter Helm schützt deinen Kopf.
    translations: { en: helmet }
    picture: own:helm
  - id: eishockey
    article: das
    lemma: Eishockey
    example: Eishockey ist ein schneller Sport.
    translations: { en: ice hockey }
    picture: noto:ice-hockey
  - id: volleyball
    article: der
    lemma: Volleyball
    plural: Volleybälle
    example: Der Volleyball fliegt über das Netz.
    translations: { en: volleyball }
    picture: noto:volleyball
  - id: federball
    article: der
    lemma: Federball
    plural: Federbälle
    example: Unser Federball liegt auf dem Dach.
    translations: { en: "shuttlecock, badminton" }
    picture: noto:badminton
  - id: werfen
    lemma: werfen
    example: David wirft den Ball dreißig Meter weit.
    translations: { en: to throw }
    picture: noto:person-playing-handball
  - id: springen
    lemma: springen
    example: Amira ist über den Zaun gesprungen.
    translations: { en: to jump }
    picture: own:springen
  - id: rudern
    lemma: rudern
    example: Wir rudern über den kleinen See.
    translations: { en: to row }
    picture: noto:person-rowing-boat
  - id: ziel
    article: das
    lemma: Ziel
    plural: Ziele
    example: Bis zum Ziel sind es noch hundert Meter.
    translations: { en: "finishing line, destination" }
    picture: noto:chequered-flag
  - id: stadion
    article: das
    lemma: Stadion
    plural: Stadien
    example: Im Stadion sitzen fünfhundert Zuschauer.
    translations: { en: stadium }
    picture: noto:stadium
  - id: tor
    article: das
    lemma: Tor
    plural: Tore
    example: Mila hat ein tolles Tor geschossen.
    translations: { en: goal }
    picture: noto:goal-net
  - id: schiedsrichter
    article: der
    lemma: Schiedsrichter
    plural: Schiedsrichter
    example: Der Schiedsrichter zeigt die Gelbe Karte.
    translations: { en: referee (male) }
    picture: own:schiedsrichter
  - id: krankenwagen
    article: der
    lemma: Krankenwagen
    plural: Krankenwagen
    example: Schnell, ruf einen Krankenwagen!
    translations: { en: ambulance }
    picture: noto:ambulance
  - id: ergebnis
    article: das
    lemma: Ergebnis
    plural: Ergebnisse
    example: Drei zu zwei ist ein knappes Ergebnis.
    translations: { en: "result, score" }
    picture: own:ergebnis
  - id: gewinnen
    lemma: gewinnen
    example: Wer hat das letzte Spiel gewonnen?
    translations: { en: to win }
    picture: own:gewinnen
  - id: pokal
    article: der
    lemma: Pokal
    plural: Pokale
    example: Die Sieger bekommen einen großen Pokal.
    translations: { en: "cup, trophy" }
    picture: noto:trophy
  - id: medaille
    article: die
    lemma: Medaille
    plural: Medaillen
    example: Über meinem Bett hängt eine goldene Medaille.
    translations: { en: medal }
    picture: noto:sports-medal

pages:
  - number: 16
    title: Die neue Trainerin
    words: [trainerin, mannschaft, trainieren, boxen]
    videos: [a2-2-m3-der-neue-helm]
    audioExercises: [a2-2-m3-der-trainingsplan]
    blocks:
      - type: text
        instruction: Lies. Warum braucht Herr Keller Hilfe?
        paragraphs:
          - In drei Wochen beginnt das groß_e_ Turnier. Letztes Jahr hat die Mannschaft von Herrn Keller alles verloren, sogar den Ball. Deshalb hilft ihm jetzt Frau Brandt. Die neu_e_ Trainerin hat früher geboxt. Die alt_e_ Stoppuhr hängt immer um ihren Hals, auch beim Mittagessen.
      - type: box
        kind: grammar
        title: Im Nominativ
        rows:
          - ["{der:der}", neu_e_, Helm]
          - ["{die:die}", neu_e_, Trainerin]
          - ["{das:das}", neu_e_, Trikot]
          - [die, neu_en_, Schuhe]
        lines: ["Aber: Der Helm ist neu."]
      - type: match
        instruction: Wie trainiert die Mannschaft? Hör zu und verbinde.
        audioExercise: a2-2-m3-der-trainingsplan
        picture: noto:clipboard
        pairs:
          - { left: Montag, right: im Park laufen }
          - { left: Mittwoch, right: boxen }
          - { left: Freitag, right: Fußball spielen }
          - { left: Sonntag, right: lange schlafen }
      - type: gaps
        instruction: Ergänze das Adjektiv mit der Endung -e oder -en.
        items:
          - Der [große] Junge mit dem Basketball heißt David. (groß)
          - Das [schnelle] Mädchen da vorne ist Mila. (schnell)
          - Die [müden] Kinder liegen nach dem Training im Gras. (müde)
          - Nur die [strenge] Trainerin läuft noch eine Runde. (streng)
      - type: speak
        instruction: Legt eure Sachen auf einen Tisch und fragt.
        bubbles: ["Wem gehört der rote Kuli?", "Der gehört mir!"]

  - number: 17
    title: Eine blaue Socke
    words: [trikot, helm, eishockey, volleyball, federball]
    videos: [a2-2-m3-ein-neuer-helm]
    audioExercises: [a2-2-m3-jonas-hat-gewaschen, a2-2-m3-im-sportkeller]
    blocks:
      - type: dialogue
        instruction: Jonas hat die Trikots gewaschen. Hör zu und ergänze.
        audioExercise: a2-2-m3-jonas-hat-gewaschen
        lines:
          - { speaker: amira, text: "_Was für ein_ Trikot ist das denn? Unsere waren doch [weiß]!" }
          - { speaker: jonas, text: "In der Waschmaschine war leider eine blau_e_ Socke." }
          - { speaker: amira, text: "Hellblau ist eine [schöne] Farbe. Aber warum ist es so klein?" }
          - { speaker: jonas, text: "[Neunzig] Grad waren wohl ein klein_er_ Fehler." }
      - type: box
        kind: grammar
        title: "Nominativ: nach ein, eine und im Plural ohne Artikel"
        rows:
          - ["Was für {der:ein} Helm ist das?", "Das ist {der:ein} neu_er_ Helm."]
          - ["Was für {die:eine} Socke ist das?", "Das ist {die:eine} blau_e_ Socke."]
          - ["Was für {das:ein} Trikot ist das?", "Das ist {das:ein} klein_es_ Trikot."]
          - ["Was für Schuhe sind das?", Das sind alt_e_ Schuhe.]
      - type: sequence
        instruction: Was finden sie im Sportkeller? Hör zu und nummeriere.
        audioExercise: a2-2-m3-im-sportkeller
        items:
          - ein kaputter Volleyball
          - ein schwarzer Helm fürs Eishockey
          - ein alter Federball
          - eine große Tasche
      - type: pictures
        instruction: Hier ist alles neu. Ergänze neuer, neue oder neues.
        items:
          - { picture: noto:volleyball, caption: "ein [neuer] Ball" }
          - { picture: noto:running-shirt, caption: "ein [neues] Trikot" }
          - { picture: noto:billed-cap, caption: "eine [neue] Kappe" }

  - number: 18
    title: Auf die Plätze, fertig, los!
    words: [werfen, springen, rudern, ziel, stoppuhr]
    videos: [a2-2-m3-einen-grossen-pokal]
    audioExercises: [a2-2-m3-das-rennen, a2-2-m3-paul-wird-gesucht]
    blocks:
      - type: text
        instruction: Lies. Wer macht welchen Sport?
        title: Der erste Tag
        paragraphs:
          - Die Schule am Park hat einen gut_en_ Start. David wirft den klein_en_ Ball 41 Meter weit. Amira nimmt einen lang_en_ Anlauf und springt fast so gut wie ihr Lieblingspferd. Aber auch die Waldschule hat eine stark_e_ Mannschaft. Am Nachmittag rudern Mila und Jonas. Im Ziel wartet Frau Brandt mit der Stoppuhr.
      - type: box
        kind: grammar
        title: "Akkusativ: Ich sehe …"
        rows:
          - ["{der:den} / {der:einen}", rot_en_ Ball]
          - ["{die:die} / {die:eine}", rot_e_ Kappe]
          - ["{das:das}", rot_e_ Boot]
          - ["{das:ein}", rot_es_ Boot]
          - [die, rot_en_ Boote]
      - type: trueFalse
        instruction: Das Rennen auf der Linde. Hör zu und kreuze an.
        audioExercise: a2-2-m3-das-rennen
        picture: noto:duck
        items:
          - { statement: Mila und Jonas haben das rote Boot., isTrue: false }
          - { statement: Jonas verliert den linken Schuh., isTrue: true }
          - { statement: Die Waldschule ist zuerst im Ziel., isTrue: false }
      - type: gaps
        instruction: Wie sieht Paul aus? Hör die Durchsage und ergänze.
        audioExercise: a2-2-m3-paul-wird-gesucht
        items:
          - Er trägt einen [gelben] Pullover und eine [kurze] Hose.
          - Er hat ein [großes] Plakat und einen [braunen] Hund dabei.
      - type: write
        instruction: Was trägst du beim Sport? Was brauchst du? Schreib mit Adjektiven.
        example: Ich trage ein grünes Trikot und brauche einen leichten Schläger.

  - number: 19
    title: Finale im Regen
    words: [stadion, tor, schiedsrichter, krankenwagen]
    videos: [a2-2-m3-trotzdem]
    audioExercises: [a2-2-m3-das-leere-tor]
    blocks:
      - type: text
        instruction: Lies die Nachrichten vom Fußballfinale. Wie steht es jetzt?
        picture: noto:soccer-ball
        paragraphs:
          - "15:00 Uhr: Es regnet stark. _Trotzdem_ ist das Stadion voll."
          - "15:20 Uhr: Schon das zweite Tor für die Waldschule! Unsere Mannschaft gibt _trotzdem_ nicht auf."
          - "15:45 Uhr: Tor von David! Und gleich noch eins von Amira!"
          - "15:55 Uhr: Der Schiedsrichter schaut schon auf die Uhr. Da bekommt Mila den Ball …"
      - type: choice
        instruction: Wie geht es weiter? Hör zu und kreuze an.
        audioExercise: a2-2-m3-das-leere-tor
        items:
          - { question: "Was tut Nele weh?", options: [der Arm, der Fuß], answer: der Fuß }
          - { question: "Was macht Mila?", options: [Sie hilft., Sie schießt.], answer: Sie hilft. }
          - { question: "Wer ruft den Krankenwagen?", options: [Herr Keller, Frau Brandt], answer: Frau Brandt }
      - type: box
        kind: grammar
        title: deshalb oder trotzdem?
        rows:
          - ["Das ist logisch:", Es regnet. _Deshalb_ bleiben wir zu Hause.]
          - ["Das überrascht:", Es regnet. _Trotzdem_ spielen wir draußen.]
      - type: gaps
        instruction: Deshalb oder trotzdem? Ergänze.
        items:
          - Jonas ist sehr müde. [Trotzdem] läuft er weiter.
          - Nele ist verletzt. [Deshalb] muss sie ins Krankenhaus.
          - Oma Helga mag keinen Fußball. [Trotzdem] sitzt sie im Stadion.
          - Es ist sehr laut. [Deshalb] hört niemand den Schiedsrichter.

  - number: 20
    title: Verloren und doch gewonnen
    words: [ergebnis, gewinnen, pokal, medaille]
    audioExercises: [a2-2-m3-besuch-von-nele]
    blocks:
      - type: text
        instruction: Lies den Bericht aus der Zeitung. Unterstreiche das Ergebnis.
        picture: own:zeitung
        title: Ein faires Finale
        paragraphs:
          - Die Waldschule hat das spannende Finale mit 3:2 gewonnen und nimmt den goldenen Pokal mit nach Hause. Das letzte Tor ist zehn Sekunden vor Schluss gefallen. Den größten Applaus hat trotzdem Mila Berger (13) bekommen. „Das Ergebnis ist mir egal“, sagt Trainerin Brandt. „Ich habe eine wunderbare Mannschaft.“
      - type: gaps
        instruction: Mila bekommt Besuch. Hör zu und ergänze.
        audioExercise: a2-2-m3-besuch-von-nele
        items:
          - Nele darf [vier] Wochen lang keinen Sport machen.
          - Sie schenkt Mila ihre [Medaille].
          - Im Sommer wollen die beiden zusammen [trainieren].
      - type: write
        instruction: Berichte selbst über ein Spiel.
        example: Am Freitag haben wir …
        lineCount: 4
      - type: box
        kind: phrases
        title: Über ein Spiel berichten
        lines:
          - Wir haben gegen … gespielt.
          - Das erste Tor hat … geschossen.
          - Wir haben gewonnen / verloren.
          - "3:2 – drei zu zwei"
          - "1:1 – unentschieden"
      - type: speak
        instruction: Gewinnen oder fair sein – was ist wichtiger? Diskutiert.
        bubbles: ["Ich finde, dass …", "Das stimmt. Trotzdem …"]

  - number: 21
    title: "Das kann ich: Sport"
    audioExercises: [a2-2-m3-im-sportgeschaeft]
    blocks:
      - type: choice
        instruction: Amira kauft einen Helm. Hör zu und kreuze an.
        audioExercise: a2-2-m3-im-sportgeschaeft
        items:
          - { question: Sie braucht ihn zum, options: [Reiten., Radfahren.], answer: Radfahren. }
          - { question: Sie nimmt den, options: [roten Helm., weißen Helm.], answer: roten Helm. }
          - { question: Er kostet, options: [30 Euro., 40 Euro.], answer: 40 Euro. }
      - type: selfCheck

audioExercises:
  - id: a2-2-m3-der-trainingsplan
    title: Der Trainingsplan
    lines:
      - { speaker: frau-brandt, text: "Hier ist der neue Plan! Am Montag laufen wir im Park. Der lange Weg um den See ist genau richtig." }
      - { speaker: mila, text: "Und am Mittwoch spielen wir Fußball?" }
      - { speaker: frau-brandt, text: "Nein, erst am Freitag. Am Mittwoch boxen wir. Die roten Handschuhe liegen schon in der Halle." }
      - { speaker: david, text: "Müssen wir auch am Sonntag trainieren?" }
      - { speaker: frau-brandt, text: "Da kommt die wichtigste Übung: lange schlafen!" }
      - { speaker: david, text: "Die kann ich schon." }
  - id: a2-2-m3-jonas-hat-gewaschen
    title: Jonas hat gewaschen
    lines:
      - { speaker: narrator, text: "Jonas bringt die Wäsche zum Training. Amira schaut in den Korb." }
      - { speaker: amira, text: "Was für ein Trikot ist das denn? Unsere waren doch weiß!" }
      - { speaker: jonas, text: "In der Waschmaschine war leider eine blaue Socke." }
      - { speaker: amira, text: "Hellblau ist eine schöne Farbe. Aber warum ist es so klein?" }
      - { speaker: jonas, text: "Neunzig Grad waren wohl ein kleiner Fehler." }
      - { speaker: narrator, text: "Nur die kleine Emma freut sich. Sie hat jetzt elf Trikots." }
  - id: a2-2-m3-im-sportkeller
    title: Im Sportkeller
    lines:
      - { speaker: herr-keller, text: "Irgendwo müssen hier noch Trikots sein. Was liegt da im Regal, Mila?" }
      - { speaker: mila, text: "Nur ein kaputter Volleyball. Und hier ist ein schwarzer Helm." }
      - { speaker: herr-keller, text: "Damit habe ich früher Eishockey gespielt!" }
      - { speaker: mila, text: "Hilfe, eine weiße Maus! Ach nein, das ist ein alter Federball. Aber da hinten steht eine große Tasche." }
      - { speaker: herr-keller, text: "Da sind sie! Die Trikots sind dreißig Jahre alt. Und diesmal wasche ich!" }
  - id: a2-2-m3-das-rennen
    title: Das Rennen auf der Linde
    lines:
      - { speaker: amira, text: "Hier ist Radio Pausenbrot, direkt vom Fluss! Mila und Jonas haben das grüne Boot, die Waldschule hat das rote. Beide rudern sehr schnell." }
      - { speaker: amira, text: "Aber was ist das? Jonas verliert den linken Schuh! Eine dicke Ente schwimmt schon hin." }
      - { speaker: amira, text: "Noch zehn Meter, noch fünf! Und das grüne Boot ist zuerst im Ziel! Was für ein spannendes Rennen!" }
      - { speaker: jonas, text: "Gewonnen! Können wir jetzt bitte umdrehen? Die Ente sitzt in meinem Schuh." }
  - id: a2-2-m3-paul-wird-gesucht
    title: Wo ist Paul?
    lines:
      - { speaker: herr-keller, text: "Achtung, eine wichtige Durchsage! Familie Berger sucht ihren Sohn Paul. Er ist neun Jahre alt und trägt einen gelben Pullover und eine kurze Hose." }
      - { speaker: herr-keller, text: "Er hat ein großes Plakat und einen braunen Hund dabei. Der Hund heißt Bruno." }
      - { speaker: frau-brandt, text: "Ich sehe die beiden! Sie stehen am Grill und teilen sich eine heiße Wurst." }
      - { speaker: herr-keller, text: "Vielen Dank! Und guten Appetit!" }
  - id: a2-2-m3-das-leere-tor
    title: Das leere Tor
    lines:
      - { speaker: narrator, text: "Es steht zwei zu zwei. Nele von der Waldschule läuft aus ihrem Tor und fällt hin." }
      - { speaker: nele, text: "Mein Fuß! Ich kann nicht aufstehen!" }
      - { speaker: narrator, text: "Das Tor ist leer. Trotzdem schießt Mila nicht. Sie läuft zu Nele." }
      - { speaker: mila, text: "Gib mir deinen Arm, Nele, ich helfe dir!" }
      - { speaker: schiedsrichter, text: "Wir brauchen einen Krankenwagen!" }
      - { speaker: narrator, text: "Frau Brandt ruft sofort an, und Herr Keller holt eine warme Decke." }
  - id: a2-2-m3-besuch-von-nele
    title: Besuch von Nele
    lines:
      - { speaker: mila, text: "Nele! Was für eine schöne Überraschung! Wie geht es deinem Fuß?" }
      - { speaker: nele, text: "Schon besser, Mila. Trotzdem darf ich vier Wochen lang keinen Sport machen. Hier, ich habe ein kleines Geschenk für dich." }
      - { speaker: mila, text: "Deine Medaille? Aber ihr habt doch gewonnen!" }
      - { speaker: nele, text: "Ja, weil du mir geholfen hast. Wollen wir im Sommer zusammen trainieren?" }
      - { speaker: mila, text: "Gern, Nele. Aber pass auf: Dann schieße ich!" }
  - id: a2-2-m3-im-sportgeschaeft
    title: Im Sportgeschäft
    lines:
      - { speaker: david, text: "Was für einen Helm suchst du, Amira? Einen zum Reiten?" }
      - { speaker: amira, text: "Nein, den habe ich schon. Ich brauche einen leichten Helm zum Radfahren." }
      - { speaker: david, text: "Der weiße Helm hier kostet dreißig Euro. Der rote kostet vierzig." }
      - { speaker: amira, text: "Der rote ist teurer. Trotzdem nehme ich ihn, denn Rot ist meine Lieblingsfarbe. Wie sehe ich aus?" }
      - { speaker: david, text: "Sehr gut! Wie eine schnelle Tomate." }

videos:
  - id: a2-2-m3-der-neue-helm
    title: der neue Helm
    scenes:
      - layout: sentences
        heading: Mit oder ohne Endung?
        steps:
          - { say: "Schau mal, ich war einkaufen! Der Helm ist neu.", tiles: ["{der:Der} Helm", ist, neu.], picture: own:helm }
          - { say: "Vor dem Nomen braucht das Adjektiv eine Endung: der neue Helm.", tiles: ["{der:der}", neu_e_, Helm], picture: own:helm }
      - layout: cards
        heading: Nominativ mit der, die, das
        steps:
          - { say: "Sprich nach: der neue Ball.", text: "{der:der} neu_e_ Ball", picture: noto:volleyball }
          - { say: Die neue Stoppuhr., text: "{die:die} neu_e_ Stoppuhr", picture: noto:stopwatch }
          - { say: Das neue Trikot. Am Ende steht ein E., text: "{das:das} neu_e_ Trikot", picture: noto:running-shirt }
          - { say: "Im Plural steht am Ende E, N: die neuen Socken.", text: die neu_en_ Socken, picture: noto:socks }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Leider ist der neue Helm viel zu groß. Jetzt wohne ich darin!, text: "{der:Der} neu_e_ Helm ist zu groß!", picture: own:helm }
  - id: a2-2-m3-ein-neuer-helm
    title: ein neuer Helm
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Ein Helm, ein Trikot. Heißt es der oder das?", text: "ein Helm, ein Trikot" }
          - { say: Das Adjektiv verrät es dir!, text: Achte auf die Endung!, picture: noto:magnifying-glass-tilted-left }
      - layout: table
        heading: Nach ein und eine
        steps:
          - { say: "Der Helm: ein neuer Helm.", row: ["{der:der} Helm", ein neu_er_ Helm] }
          - { say: "Die Kappe: eine neue Kappe.", row: ["{die:die} Kappe", eine neu_e_ Kappe] }
          - { say: "Das Trikot: ein neues Trikot.", row: ["{das:das} Trikot", ein neu_es_ Trikot] }
          - say: Der letzte Buchstabe von der, die, das springt zum Adjektiv.
      - layout: mascot
        pose: listening
        steps:
          - { say: "Jetzt du! Der Vogel ist klug. Was für ein Vogel ist das?", text: "klug: ein … Vogel" }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Ein kluger Vogel. Danke schön!", text: ein klug_er_ Vogel }
  - id: a2-2-m3-einen-grossen-pokal
    title: einen großen Pokal
    scenes:
      - layout: dialogue
        heading: Vor dem Turnier
        steps:
          - { speaker: mila, say: "Was möchtest du gewinnen, Fips?" }
          - { say: Einen großen Pokal!, text: "{der:Einen} groß_en_ Pokal!" }
      - layout: table
        heading: Adjektive im Akkusativ
        columns: [Das ist …, Ich möchte …]
        steps:
          - { say: Das ist ein großer Pokal. Ich möchte einen großen Pokal., row: ["{der:ein} großer Pokal", "{der:einen} groß_en_ Pokal"] }
          - { say: "Oder: Ich möchte den großen Pokal.", row: ["{der:der} große Pokal", "{der:den} groß_en_ Pokal"] }
          - say: Nach den und einen endet das Adjektiv auf E, N.
      - layout: cards
        heading: Hier ändert sich nichts
        steps:
          - { say: "Der Rest bleibt gleich: Ich möchte eine goldene Medaille.", text: "{die:eine} golden_e_ Medaille", picture: noto:sports-medal }
          - { say: Und ein neues Trikot., text: "{das:ein} neu_es_ Trikot", picture: noto:running-shirt }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Wofür brauche ich den großen Pokal? Zum Baden!", text: Zum Baden!, picture: noto:trophy }
  - id: a2-2-m3-trotzdem
    title: trotzdem
    scenes:
      - layout: cards
        heading: Es regnet
        steps:
          - { say: Es regnet. Deshalb bleibt Mimi zu Hause. Das ist logisch., text: _Deshalb_ bleibt Mimi zu Hause., picture: noto:cat }
          - { say: Es regnet. Trotzdem spielt Mila Fußball. Das überrascht uns!, text: _Trotzdem_ spielt Mila Fußball., picture: noto:soccer-ball }
      - layout: sentences
        heading: Das Verb steht auf Position 2
        steps:
          - { say: Jonas ist müde., tiles: [Jonas, _ist_, müde.], picture: noto:yawning-face }
          - { say: Trotzdem trainiert er. Das Verb bleibt auf Position zwei., tiles: [Trotzdem, _trainiert_, er.], picture: noto:person-lifting-weights }
          - { say: "Du kannst auch sagen: Er trainiert trotzdem.", tiles: [Er, _trainiert_, trotzdem.], picture: noto:person-lifting-weights }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Ich bin klein. Trotzdem singe ich laut., text: Ich bin klein. _Trotzdem_ singe ich laut. }
          - { say: "Sprich nach: Deutsch ist manchmal schwer. Trotzdem macht es Spaß!", text: Deutsch ist manchmal schwer. _Trotzdem_ macht es Spaß! }

selfChecks:
  - statement: Ich kann Personen und Sachen beschreiben.
    questions:
      - id: a2-2-m3-q1
        type: choice
        prompt: Das Trikot ist blau. Was für ein Trikot ist das?
        options: [ein blauer Trikot, ein blaues Trikot, eine blaue Trikot]
        answer: ein blaues Trikot
      - id: a2-2-m3-q2
        type: build
        prompt: Wer ist die Frau mit der Stoppuhr?
        tiles: [Das, ist, die, neue, Trainerin.]
        answer: Das ist die neue Trainerin.
  - statement: Ich kann sagen, was ich zum Sport brauche.
    questions:
      - id: a2-2-m3-q3
        type: choice
        prompt: Was passt? Ich brauche einen … Helm.
        options: [neuen, neuer, neues]
        answer: neuen
  - statement: Ich kann über ein Spiel berichten.
    questions:
      - id: a2-2-m3-q4
        type: choice
        prompt: Das Spiel ist aus. Wir haben drei Tore geschossen, die anderen zwei. Was stimmt?
        options: [Wir haben verloren., Es steht unentschieden., Wir haben gewonnen.]
        answer: Wir haben gewonnen.
      - id: a2-2-m3-q5
        type: build
        prompt: Was bekommt die beste Mannschaft?
        tiles: [Sie, bekommt, einen, großen, Pokal.]
        answer: Sie bekommt einen großen Pokal.
  - statement: Ich kann Sätze mit „trotzdem“ bilden.
    questions:
      - id: a2-2-m3-q6
        type: choice
        prompt: Wie geht es weiter? Paul ist krank. Trotzdem …
        options: [bleibt er im Bett., geht er zum Training., er geht zum Training.]
        answer: geht er zum Training.
      - id: a2-2-m3-q7
        type: build
        prompt: Es regnet. Was macht ihr trotzdem?
        tiles: [Trotzdem, spielen, wir, Volleyball.]
        answer: Trotzdem spielen wir Volleyball.
