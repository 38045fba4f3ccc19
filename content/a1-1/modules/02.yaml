id: a1-1-m2
number: 2
title: In der Schule
picture: noto:school

guests:
  - { id: robo, name: Robo, voice: elderlyMan, picture: noto:robot }

words:
  - id: schule
    article: die
    lemma: Schule
    plural: Schulen
    example: Die Schule ist in Lindenbrück.
    translations: { en: school }
    picture: noto:school
  - id: tisch
    article: der
    lemma: Tisch
    plural: Tische
    example: Der Tisch hier ist frei.
    translations: { en: table }
    picture: own:tisch
  - id: stuhl
    article: der
    lemma: Stuhl
    plural: Stühle
    example: Der Stuhl ist kaputt.
    translations: { en: chair }
    picture: noto:chair
  - id: tafel
    article: die
    lemma: Tafel
    plural: Tafeln
    example: Die Tafel ist grün.
    translations: { en: blackboard }
    picture: own:tafel
  - id: buch
    article: das
    lemma: Buch
    plural: Bücher
    example: Das Buch ist neu.
    translations: { en: book }
    picture: noto:open-book
  - id: lehrerin
    article: die
    lemma: Lehrerin
    plural: Lehrerinnen
    example: Die Lehrerin heißt Frau Sommer.
    translations: { en: teacher (female) }
    picture: noto:woman-teacher
  - id: lehrer
    article: der
    lemma: Lehrer
    plural: Lehrer
    example: Der Lehrer fragt und Mila antwortet.
    translations: { en: teacher (male) }
    picture: noto:man-teacher
  - id: rechnen
    lemma: rechnen
    example: Amira und David rechnen schnell.
    translations: { en: to do sums }
    picture: own:rechnen
  - id: computer
    article: der
    lemma: Computer
    plural: Computer
    example: Der Computer ist sehr alt.
    translations: { en: computer }
    picture: noto:desktop-computer
  - id: hoeren
    lemma: hören
    example: Mila und Jonas hören Musik.
    translations: { en: "to hear, to listen" }
    picture: own:hoeren
  - id: sprechen
    lemma: sprechen
    example: Wir sprechen Deutsch.
    translations: { en: to speak }
    picture: noto:speaking-head
  - id: leise
    lemma: leise
    example: Seid bitte leise!
    translations: { en: quiet }
    picture: noto:shushing-face
  - id: heft
    article: das
    lemma: Heft
    plural: Hefte
    example: Hier ist das Heft von Amira.
    translations: { en: exercise book }
    picture: own:heft
  - id: kuli
    article: der
    lemma: Kuli
    plural: Kulis
    example: Der Kuli schreibt blau.
    translations: { en: ballpoint pen }
    picture: noto:pen
  - id: radiergummi
    article: der
    lemma: Radiergummi
    plural: Radiergummis
    example: Der Radiergummi ist rot und blau.
    translations: { en: "rubber, eraser" }
    picture: own:radiergummi
  - id: maeppchen
    article: das
    lemma: Mäppchen
    plural: Mäppchen
    example: Das Mäppchen ist offen.
    translations: { en: pencil case }
    picture: own:maeppchen
  - id: papierkorb
    article: der
    lemma: Papierkorb
    plural: Papierkörbe
    example: Der Papierkorb ist leer.
    translations: { en: wastepaper basket }
    picture: noto:wastebasket
  - id: rucksack
    article: der
    lemma: Rucksack
    plural: Rucksäcke
    example: Was ist im Rucksack?
    translations: { en: backpack }
    picture: noto:backpack
  - id: schere
    article: die
    lemma: Schere
    plural: Scheren
    example: Wo ist die Schere?
    translations: { en: scissors }
    picture: noto:scissors
  - id: lineal
    article: das
    lemma: Lineal
    plural: Lineale
    example: Das Lineal ist lang.
    translations: { en: ruler }
    picture: noto:straight-ruler
  - id: bleistift
    article: der
    lemma: Bleistift
    plural: Bleistifte
    example: Der Bleistift ist gelb.
    translations: { en: pencil }
    picture: noto:pencil
  - id: schreiben
    lemma: schreiben
    example: Wir schreiben das Alphabet.
    translations: { en: to write }
    picture: noto:writing-hand

pages:
  - number: 10
    title: Mein Klassenzimmer
    words: [schule, tisch, stuhl, tafel, buch]
    videos: [a1-1-m2-der-die-das]
    audioExercises: [a1-1-m2-ein-platz-fuer-jonas, a1-1-m2-farbenspiel]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-1-m2-ein-platz-fuer-jonas
        lines:
          - { speaker: amira, text: "Da vorne ist {die:die} [Tafel]." }
          - { speaker: jonas, text: "Und wo ist noch Platz?" }
          - { speaker: amira, text: "Hier! {der:Der} [Tisch] ist frei." }
          - { speaker: jonas, text: "Hilfe! {der:Der} [Stuhl] ist kaputt!" }
          - { speaker: amira, text: "Oje! Alles in Ordnung?" }
          - { speaker: jonas, text: "Ja. Und hier unten ist {das:das} [Buch]!" }
      - type: box
        kind: grammar
        title: Der Artikel
        rows:
          - [maskulin, "{der:der} Tisch"]
          - [feminin, "{die:die} Tafel"]
          - [neutral, "{das:das} Buch"]
        lines: [Lerne Nomen immer mit Artikel!]
      - type: pictures
        instruction: Der, die oder das? Schreib den Artikel.
        items:
          - { picture: noto:telephone, caption: "[das] Telefon" }
          - { picture: noto:bird, caption: "[der] Vogel" }
          - { picture: noto:house, caption: "[das] Haus" }
          - { picture: noto:cityscape, caption: "[die] Stadt" }
      - type: match
        instruction: Mila und David spielen. Hör zu und verbinde.
        audioExercise: a1-1-m2-farbenspiel
        picture: noto:artist-palette
        pairs:
          - { left: "{die:Die} Tafel", right: ist grün. }
          - { left: "{der:Der} Stuhl", right: ist rot. }
          - { left: "{das:Das} Buch", right: ist gelb. }
          - { left: "{der:Der} Tisch", right: ist blau. }
      - type: speak
        instruction: Spielt das Farbenspiel im Klassenzimmer.
        bubbles: [Was ist hier blau?, "{der:Der} Stuhl?", "Nein, {das:das} Buch!"]

  - number: 11
    title: Wer macht was?
    words: [lehrerin, lehrer, computer, rechnen]
    videos: [a1-1-m2-er-sie-es]
    audioExercises: [a1-1-m2-mathe-mit-herrn-keller]
    blocks:
      - type: text
        instruction: Lies und unterstreiche die Verben.
        title: Projekttag in Klasse 5b
        paragraphs:
          - Die Lehrerin heißt Frau Sommer. Sie macht Musik und singt. Der Lehrer heißt Herr Keller. Er fragt und Amira antwortet.
          - David lernt Englisch. Mila malt. Und der Computer? Er ist zwanzig Jahre alt und macht Pause.
      - type: box
        kind: grammar
        title: er, sie, es
        rows:
          - ["{der:der} Lehrer", "{der:er} frag_t_"]
          - ["{die:die} Lehrerin", "{die:sie} sing_t_"]
          - ["{das:das} Kind", "{das:es} lern_t_"]
        lines: ["Aber: er rechn_et_, sie antwort_et_"]
      - type: trueFalse
        instruction: Mathe mit Herrn Keller. Hör zu und kreuze an.
        audioExercise: a1-1-m2-mathe-mit-herrn-keller
        picture: noto:abacus
        items:
          - { statement: "Amira rechnet richtig.", isTrue: true }
          - { statement: "Jonas antwortet: „Dreizehn.“", isTrue: false }
          - { statement: "Der Computer rechnet schnell.", isTrue: false }
      - type: gaps
        instruction: Ergänze er, sie oder es.
        items:
          - Das ist David. [Er] lernt.
          - Das ist Mila. [Sie] malt.
          - Wo ist das Buch? [Es] ist hier.
          - Da ist der Tisch. [Er] ist neu.
      - type: sentences
        instruction: Schreib Sätze.
        items:
          - { prompt: die Lehrerin / singen, answer: Die Lehrerin singt. }
          - { prompt: Amira / schnell / rechnen, answer: Amira rechnet schnell. }

  - number: 12
    title: Hört bitte zu!
    words: [hoeren, sprechen, leise, heft]
    audioExercises: [a1-1-m2-deutschstunde]
    blocks:
      - type: sequence
        instruction: Hör zu und nummeriere.
        audioExercise: a1-1-m2-deutschstunde
        items:
          - Seid bitte leise!
          - Öffnet das Buch!
          - Hört gut zu!
          - Sprecht bitte nach!
          - Schreibt das Wort ins Heft!
      - type: box
        kind: phrases
        title: Das hilft im Unterricht
        lines:
          - Wie bitte? Noch einmal, bitte!
          - Bitte langsam!
          - Ich verstehe das nicht.
          - Wie heißt das auf Deutsch?
      - type: dialogue
        instruction: Lest die Szene und spielt sie vor.
        picture: noto:chipmunk
        lines:
          - { speaker: frau-sommer, text: "Sprecht bitte nach: Eichhörnchen." }
          - { speaker: fips, text: "Wie bitte? Noch einmal, bitte. Und bitte langsam!" }
          - { speaker: frau-sommer, text: "Eichhörnchen. Moment mal, wer fragt denn da?" }
          - { speaker: mila, text: "Entschuldigung, das ist Fips. Er lernt auch Deutsch." }
      - type: pictures
        instruction: Was sagt die Lehrerin? Ergänze.
        items:
          - { picture: own:hoeren, caption: "[Hört] zu!" }
          - { picture: noto:shushing-face, caption: "Seid [leise]!" }
          - { picture: noto:speaking-head, caption: "[Sprecht] nach!" }
          - { picture: own:heft, caption: "Nehmt das [Heft]!" }
      - type: speak
        instruction: Zeigt auf Dinge und fragt.
        bubbles: [Wie heißt das auf Deutsch?, "Heft. {das:Das} Heft.", Danke schön!]

  - number: 13
    title: Ist das ein Kuli?
    words: [kuli, radiergummi, maeppchen, papierkorb]
    videos: [a1-1-m2-kein-keine]
    audioExercises: [a1-1-m2-jonas-malt, a1-1-m2-davids-roboter]
    blocks:
      - type: dialogue
        instruction: Jonas malt. Hör zu und ergänze.
        audioExercise: a1-1-m2-jonas-malt
        lines:
          - { speaker: mila, text: "Ist das ein [Kuli]?" }
          - { speaker: jonas, text: "Nein! Rate noch einmal." }
          - { speaker: mila, text: "Ist das vielleicht ein [Mäppchen]?" }
          - { speaker: jonas, text: "Nein, auch falsch." }
          - { speaker: mila, text: "Ach so, ein Papierkorb!" }
          - { speaker: jonas, text: "Das ist _kein_ Papierkorb. Das ist [Fips]!" }
      - type: box
        kind: grammar
        title: Ist das …?
        columns: ["Ja, das ist", "Nein, das ist"]
        rows:
          - ["{der:ein} Kuli.", "{der:kein} Kuli."]
          - ["{die:eine} Tafel.", "{die:keine} Tafel."]
          - ["{das:ein} Heft.", "{das:kein} Heft."]
      - type: choice
        instruction: Robo rät. Was ist es wirklich? Hör zu und kreuze an.
        audioExercise: a1-1-m2-davids-roboter
        picture: noto:robot
        items:
          - { question: Nummer eins, options: [ein Buch, ein Heft], answer: ein Heft }
          - { question: Nummer zwei, options: [ein Mäppchen, ein Kuli], answer: ein Mäppchen }
          - { question: Nummer drei, options: [ein Bonbon, ein Radiergummi], answer: ein Radiergummi }
      - type: pictures
        instruction: Kein oder keine? Ergänze.
        items:
          - { picture: noto:banana, caption: "Das ist [kein] Telefon." }
          - { picture: noto:circus-tent, caption: "Das ist [keine] Schule." }
          - { picture: noto:top-hat, caption: "Das ist [kein] Papierkorb." }
          - { picture: noto:owl, caption: "Das ist [keine] Lehrerin." }
      - type: speak
        instruction: Zeichnet Schulsachen und ratet.
        bubbles: ["Ist das {der:ein} Radiergummi?", "Nein, das ist {der:kein} Radiergummi."]

  - number: 14
    title: Was ist im Rucksack?
    words: [rucksack, schere, lineal, bleistift, schreiben]
    videos: [a1-1-m2-ein-eine-ein]
    audioExercises: [a1-1-m2-rucksack-ohne-namen, a1-1-m2-packliste]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-1-m2-rucksack-ohne-namen
        lines:
          - { speaker: mila, text: "Schau mal, {der:ein} Rucksack! Was ist drin?" }
          - { speaker: amira, text: "{die:Eine} [Schere] und {das:ein} [Lineal]." }
          - { speaker: mila, text: "Hier ist noch {der:ein} [Bleistift]." }
          - { speaker: amira, text: "Igitt, {die:eine} Socke!" }
          - { speaker: mila, text: "{die:Die} Socke ist [blau]. Jonas!" }
          - { speaker: jonas, text: "Oh, danke! Da ist sie ja!" }
      - type: box
        kind: grammar
        title: ein, eine, ein
        rows:
          - ["{der:der}", "{der:ein} Rucksack"]
          - ["{die:die}", "{die:eine} Schere"]
          - ["{das:das}", "{das:ein} Lineal"]
        lines: ["Das ist {die:eine} Schere.", "{die:Die} Schere ist rot."]
      - type: choice
        instruction: Was steht auf der Liste? Hör zu und kreuze an.
        audioExercise: a1-1-m2-packliste
        picture: noto:clipboard
        items:
          - { question: Punkt eins, options: [ein Kuli, ein Bleistift], answer: ein Bleistift }
          - { question: Punkt zwei, options: [eine Schere, ein Heft], answer: eine Schere }
          - { question: Punkt drei, options: [eine Pizza, ein Lineal], answer: ein Lineal }
      - type: gaps
        instruction: Ein oder eine? Ergänze.
        items:
          - Das ist [ein] Bleistift.
          - Hier ist [eine] Tafel.
          - Ist das [eine] Schere?
          - Im Rucksack ist [ein] Buch.
      - type: write
        instruction: Pack deinen Rucksack aus. Schreib drei Sätze.
        example: Das ist ein Lineal. Das Lineal ist gelb.

  - number: 15
    title: "Das kann ich: Schule"
    audioExercises: [a1-1-m2-fundsachen]
    blocks:
      - type: gaps
        instruction: Fundsachen! Hör die Durchsage und ergänze.
        audioExercise: a1-1-m2-fundsachen
        picture: noto:loudspeaker
        items:
          - Das Mäppchen ist [grün].
          - Die [Schere] ist gelb.
          - Der [Rucksack] ist blau.
          - Alles ist in Raum [zwölf].
      - type: selfCheck

audioExercises:
  - id: a1-1-m2-ein-platz-fuer-jonas
    title: Ein Platz für Jonas
    lines:
      - { speaker: amira, text: "Komm, Jonas! Das ist das Klassenzimmer. Da vorne ist die Tafel." }
      - { speaker: jonas, text: "Und wo ist noch Platz?" }
      - { speaker: amira, text: "Hier! Der Tisch ist frei." }
      - { speaker: jonas, text: "Hilfe! Der Stuhl ist kaputt!" }
      - { speaker: amira, text: "Oje! Alles in Ordnung?" }
      - { speaker: jonas, text: "Ja. Und hier unten ist das Buch!" }
  - id: a1-1-m2-farbenspiel
    title: Das Farbenspiel
    lines:
      - { speaker: mila, text: "David, was ist hier grün?" }
      - { speaker: david, text: "Das ist leicht. Die Tafel ist grün. Und was ist rot?" }
      - { speaker: mila, text: "Das Buch?" }
      - { speaker: david, text: "Nein, das Buch ist gelb." }
      - { speaker: mila, text: "Der Tisch ist blau. Was ist denn rot?" }
      - { speaker: david, text: "Steh mal auf, Mila!" }
      - { speaker: mila, text: "Ach so! Der Stuhl ist rot!" }
  - id: a1-1-m2-mathe-mit-herrn-keller
    title: Mathe mit Herrn Keller
    lines:
      - { speaker: herr-keller, text: "Amira, was ist acht plus sieben?" }
      - { speaker: amira, text: "Fünfzehn." }
      - { speaker: herr-keller, text: "Richtig! Jonas, was ist neun plus neun?" }
      - { speaker: jonas, text: "Moment, der Computer rechnet noch. Er ist sehr langsam." }
      - { speaker: herr-keller, text: "Nein, Jonas. Der Computer macht Pause, und du rechnest!" }
      - { speaker: jonas, text: "Na gut. Achtzehn." }
      - { speaker: herr-keller, text: "Prima! Eins zu null für Jonas!" }
  - id: a1-1-m2-deutschstunde
    title: Die Deutschstunde
    lines:
      - { speaker: frau-sommer, text: "Guten Morgen, Kinder! Seid bitte leise!" }
      - { speaker: frau-sommer, text: "Danke. Öffnet das Buch! Seite zwölf." }
      - { speaker: jonas, text: "Wie bitte? Noch einmal, bitte!" }
      - { speaker: frau-sommer, text: "Seite zwölf. Hört gut zu! Das Wort heißt Schokolade." }
      - { speaker: frau-sommer, text: "Sprecht bitte nach!" }
      - { speaker: david, text: "Schokolade! Wo? Wo ist die Schokolade?" }
      - { speaker: frau-sommer, text: "Nur im Buch, David. Schreibt das Wort ins Heft!" }
  - id: a1-1-m2-jonas-malt
    title: Was malt Jonas?
    lines:
      - { speaker: narrator, text: "Es ist Pause. Jonas malt ein Bild. Aber was ist das?" }
      - { speaker: mila, text: "Ist das ein Kuli?" }
      - { speaker: jonas, text: "Nein! Rate noch einmal." }
      - { speaker: mila, text: "Ist das vielleicht ein Mäppchen?" }
      - { speaker: jonas, text: "Nein, auch falsch." }
      - { speaker: mila, text: "Ach so, ein Papierkorb!" }
      - { speaker: jonas, text: "Das ist kein Papierkorb. Das ist Fips!" }
  - id: a1-1-m2-davids-roboter
    title: Davids Roboter
    lines:
      - { speaker: david, text: "Hallo, Robo! Nummer eins: Was ist das?" }
      - { speaker: robo, text: "Das ist ein Buch." }
      - { speaker: david, text: "Nein, das ist kein Buch. Das ist ein Heft. Nummer zwei?" }
      - { speaker: robo, text: "Ist das ein Mäppchen?" }
      - { speaker: david, text: "Ja, super! Und Nummer drei?" }
      - { speaker: robo, text: "Ein Bonbon. Lecker!" }
      - { speaker: david, text: "Halt! Das ist kein Bonbon! Das ist ein Radiergummi!" }
  - id: a1-1-m2-rucksack-ohne-namen
    title: Ein Rucksack ohne Namen
    lines:
      - { speaker: narrator, text: "Die Schule ist aus. Aber was ist das?" }
      - { speaker: mila, text: "Schau mal, ein Rucksack! Was ist drin?" }
      - { speaker: amira, text: "Eine Schere und ein Lineal." }
      - { speaker: mila, text: "Hier ist noch ein Bleistift." }
      - { speaker: amira, text: "Igitt, eine Socke!" }
      - { speaker: mila, text: "Die Socke ist blau. Jonas!" }
      - { speaker: jonas, text: "Oh, danke! Da ist sie ja!" }
  - id: a1-1-m2-packliste
    title: Die Liste für morgen
    lines:
      - { speaker: frau-sommer, text: "Hier ist die Liste für morgen. Punkt eins: ein Bleistift." }
      - { speaker: david, text: "Geht auch ein Kuli?" }
      - { speaker: frau-sommer, text: "Nein, kein Kuli. Punkt zwei: eine Schere." }
      - { speaker: mila, text: "Und Punkt drei ist eine Pizza!" }
      - { speaker: frau-sommer, text: "Nein, Mila, keine Pizza. Punkt drei ist ein Lineal." }
      - { speaker: mila, text: "Schade!" }
  - id: a1-1-m2-fundsachen
    title: Fundsachen
    lines:
      - { speaker: herr-keller, text: "Achtung, eine Durchsage! Seid bitte leise und hört zu!" }
      - { speaker: herr-keller, text: "Hier ist ein Mäppchen. Es ist grün." }
      - { speaker: herr-keller, text: "Hier ist auch eine Schere. Sie ist gelb." }
      - { speaker: herr-keller, text: "Und ein Rucksack. Er ist blau. Alles ist in Raum zwölf." }
      - { speaker: jonas, text: "Blau? Oh nein, schon wieder! Ich komme!" }

videos:
  - id: a1-1-m2-der-die-das
    title: der, die, das
    scenes:
      - layout: mascot
        steps:
          - say: "Hallo! Heute lernst du drei Artikel: der, die und das."
            text: "{der:der}, {die:die}, {das:das}"
      - layout: cards
        heading: Drei Artikel, drei Farben
        steps:
          - { say: Der Tisch. Hier ist der Artikel blau., text: "{der:der} Tisch", picture: own:tisch }
          - { say: Die Tafel. Hier ist der Artikel rot., text: "{die:die} Tafel", picture: own:tafel }
          - { say: Das Buch. Hier ist er grün., text: "{das:das} Buch", picture: noto:open-book }
      - layout: cards
        heading: Sprich nach!
        steps:
          - { say: "Sprich nach: der Junge.", text: "{der:der} Junge", picture: noto:boy }
          - { say: Die Frau., text: "{die:die} Frau", picture: noto:woman }
          - { say: "Und Achtung: das Mädchen!", text: "{das:das} Mädchen", picture: noto:girl }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Jetzt du! Schule: der, die oder das?", text: … Schule?, picture: noto:school }
      - layout: mascot
        pose: celebrating
        steps:
          - say: Richtig, die Schule! Lerne Nomen immer mit Artikel.
            text: "{die:die} Schule"
            picture: noto:school
  - id: a1-1-m2-er-sie-es
    title: er, sie, es schreibt
    scenes:
      - layout: mascot
        pose: listening
        steps:
          - { say: "Die Klasse ist heute so leise. Wer macht was?", text: Wer macht was? }
      - layout: sentences
        heading: er, sie, es
        steps:
          - say: Das ist der Lehrer. Er schreibt.
            tiles: ["{der:Er}", schreib_t_.]
            picture: noto:man-teacher
          - say: Das ist die Lehrerin. Sie singt.
            tiles: ["{die:Sie}", sing_t_.]
            picture: noto:woman-teacher
          - { say: Das ist das Kind. Es lernt., tiles: ["{das:Es}", lern_t_.], picture: noto:child }
      - layout: table
        heading: schreiben
        picture: noto:writing-hand
        steps:
          - { say: "Das kennst du schon: Ich schreibe.", row: [ich, schreib_e_] }
          - { say: Du schreibst., row: [du, schreib_st_] }
          - { say: "Neu ist: Er schreibt, sie schreibt, es schreibt.", row: ["er, sie, es", schreib_t_] }
          - say: Am Ende steht ein T.
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Und was macht der Vogel? Er singt!, text: Er sing_t_!, picture: noto:musical-notes }
  - id: a1-1-m2-kein-keine
    title: Ist das …? kein, keine
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Was ist das? Ist das ein Kuli?, text: "Ist das {der:ein} Kuli?", picture: noto:carrot }
          - say: Nein, das ist kein Kuli. Das ist eine Karotte!
            text: Nein, das ist {der:kein} Kuli.
            picture: noto:carrot
      - layout: sentences
        heading: Ja oder nein?
        steps:
          - say: "Bei dieser Frage steht das Verb vorne: Ist das eine Tafel?"
            tiles: [_Ist_, das, "{die:eine}", Tafel?]
          - say: Ja, das ist eine Tafel.
            tiles: ["Ja,", das, _ist_, "{die:eine}", Tafel.]
            picture: own:tafel
          - say: Und hier? Nein, das ist keine Tafel.
            tiles: ["Nein,", das, _ist_, "{die:keine}", Tafel.]
            picture: noto:pizza
      - layout: table
        heading: ein und kein
        columns: [Ja, Nein]
        steps:
          - { say: "Sprich nach: ein Kuli, kein Kuli.", row: ["{der:ein} Kuli", "{der:kein} Kuli"] }
          - { say: "Eine Tafel, keine Tafel.", row: ["{die:eine} Tafel", "{die:keine} Tafel"] }
          - { say: "Ein Heft, kein Heft.", row: ["{das:ein} Heft", "{das:kein} Heft"] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Ist das ein Problem? Nein, das ist kein Problem!", text: "{das:Kein} Problem!" }
  - id: a1-1-m2-ein-eine-ein
    title: ein, eine, ein
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - say: Oh, ein Rucksack! Was ist im Rucksack?
            text: Was ist im Rucksack?
            picture: noto:backpack
      - layout: cards
        heading: Das ist …
        steps:
          - say: Das ist ein Bleistift. Der Bleistift ist gelb.
            text: "{der:ein} Bleistift"
            picture: noto:pencil
          - say: Das ist eine Schere. Die Schere ist rot.
            text: "{die:eine} Schere"
            picture: noto:scissors
          - say: Und das ist ein Lineal. Das Lineal ist lang.
            text: "{das:ein} Lineal"
            picture: noto:straight-ruler
      - layout: table
        heading: ein oder eine?
        picture: noto:backpack
        steps:
          - { say: "Der Bleistift, ein Bleistift.", row: ["{der:der} Bleistift", "{der:ein} Bleistift"] }
          - { say: "Die Schere, eine Schere.", row: ["{die:die} Schere", "{die:eine} Schere"] }
          - { say: "Das Lineal, ein Lineal.", row: ["{das:das} Lineal", "{das:ein} Lineal"] }
          - say: "Sprich nach: ein, eine, ein."
      - layout: mascot
        pose: celebrating
        steps:
          - say: Und was ist das? Ein Keks! Der Keks ist für Fips.
            text: "{der:ein} Keks"
            picture: noto:cookie

selfChecks:
  - statement: Ich kann Schulsachen mit Artikel nennen.
    questions:
      - id: a1-1-m2-q1
        type: choice
        prompt: Wie heißt der Artikel von Lineal?
        options: [der, die, das]
        answer: das
      - id: a1-1-m2-q2
        type: build
        prompt: Welche Farbe hat der Bleistift?
        tiles: [Der, Bleistift, ist, gelb.]
        answer: Der Bleistift ist gelb.
  - statement: Ich kann nach Dingen fragen und antworten.
    questions:
      - id: a1-1-m2-q3
        type: choice
        prompt: Ist das eine Schere?
        options: ["Nein, das ist keine Schere.", "Ja, er rechnet.", "Danke, gut."]
        answer: Nein, das ist keine Schere.
      - id: a1-1-m2-q4
        type: build
        prompt: "Die Antwort ist: Ja, ein Computer. Wie heißt die Frage?"
        tiles: [Ist, das, ein, Computer?]
        answer: Ist das ein Computer?
  - statement: Ich kann sagen, was jemand macht.
    questions:
      - id: a1-1-m2-q5
        type: choice
        prompt: Was macht die Lehrerin?
        options: [Er schreibt., Sie schreibt., Es schreibt.]
        answer: Sie schreibt.
      - id: a1-1-m2-q6
        type: build
        prompt: Was macht der Lehrer?
        tiles: [Der, Lehrer, hört, Musik.]
        answer: Der Lehrer hört Musik.
  - statement: Ich kann im Unterricht nachfragen.
    questions:
      - id: a1-1-m2-q7
        type: choice
        prompt: Du verstehst ein Wort nicht. Was sagst du?
        options: [Bis bald!, Gute Nacht!, Wie bitte?]
        answer: Wie bitte?
