id: a1-1-m4
number: 4
title: Meine Hobbys
picture: noto:soccer-ball

words:
  - id: fussball
    article: der
    lemma: Fußball
    plural: Fußbälle
    example: Mila spielt gern Fußball.
    translations: { en: football }
    picture: noto:soccer-ball
  - id: basketball
    article: der
    lemma: Basketball
    plural: Basketbälle
    example: Ist das dein Basketball?
    translations: { en: basketball }
    picture: noto:basketball
  - id: tennis
    article: das
    lemma: Tennis
    example: Meine Tante spielt gut Tennis.
    translations: { en: tennis }
    picture: noto:tennis
  - id: schwimmen
    lemma: schwimmen
    example: Jonas und Bruno schwimmen gern.
    translations: { en: to swim }
    picture: noto:person-swimming
  - id: musik
    article: die
    lemma: Musik
    example: Hörst du gern Musik?
    translations: { en: music }
    picture: noto:musical-notes
  - id: gitarre
    article: die
    lemma: Gitarre
    plural: Gitarren
    example: Milas Gitarre ist neu.
    translations: { en: guitar }
    picture: noto:guitar
  - id: klavier
    article: das
    lemma: Klavier
    plural: Klaviere
    example: David spielt sehr gut Klavier.
    translations: { en: piano }
    picture: noto:musical-keyboard
  - id: floete
    article: die
    lemma: Flöte
    plural: Flöten
    example: Spielst du Flöte oder Gitarre?
    translations: { en: "flute, recorder" }
    picture: noto:flute
  - id: singen
    lemma: singen
    example: Wir singen gern zusammen.
    translations: { en: to sing }
    picture: noto:microphone
  - id: lesen
    lemma: lesen
    example: Meine Eltern lesen viel.
    translations: { en: to read }
    picture: own:lesen
  - id: laufen
    lemma: laufen
    example: Die Kinder laufen sehr schnell.
    translations: { en: "to run, to walk" }
    picture: noto:person-running
  - id: fahrrad
    article: das
    lemma: Fahrrad
    plural: Fahrräder
    example: Frau Sommer fährt gern Fahrrad.
    translations: { en: bicycle }
    picture: noto:bicycle
  - id: skateboard
    article: das
    lemma: Skateboard
    plural: Skateboards
    example: Meine Schwester fährt Skateboard.
    translations: { en: skateboard }
    picture: noto:skateboard
  - id: reiten
    lemma: reiten
    example: Wir reiten am Montag.
    translations: { en: to ride (a horse) }
    picture: noto:horse-racing
  - id: malen
    lemma: malen
    example: Amira und Paul malen ein Haus.
    translations: { en: to paint }
    picture: noto:artist-palette
  - id: tanzen
    lemma: tanzen
    example: Oma und Opa tanzen gern.
    translations: { en: to dance }
    picture: noto:woman-dancing
  - id: tischtennis
    article: das
    lemma: Tischtennis
    example: Spielen wir am Freitag Tischtennis?
    translations: { en: table tennis }
    picture: noto:ping-pong
  - id: kamera
    article: die
    lemma: Kamera
    plural: Kameras
    example: Die Kamera ist klein, aber gut.
    translations: { en: camera }
    picture: noto:camera
  - id: film
    article: der
    lemma: Film
    plural: Filme
    example: Der Film ist sehr lustig.
    translations: { en: film }
    picture: noto:clapper-board
  - id: schach
    article: das
    lemma: Schach
    example: Am Sonntag spielt David Schach.
    translations: { en: chess }
    picture: noto:chess-pawn
  - id: puzzle
    article: das
    lemma: Puzzle
    plural: Puzzles
    example: Das Puzzle ist fast fertig.
    translations: { en: jigsaw puzzle }
    picture: noto:puzzle-piece
  - id: computerspiel
    article: das
    lemma: Computerspiel
    plural: Computerspiele
    example: Wie heißt das Computerspiel?
    translations: { en: computer game }
    picture: noto:video-game

pages:
  - number: 22
    title: Spielst du gern Fußball?
    words: [fussball, basketball, tennis, schach, schwimmen]
    videos: [a1-1-m4-gern]
    audioExercises: [a1-1-m4-ball-im-wasser, a1-1-m4-sportumfrage]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-1-m4-ball-im-wasser
        lines:
          - { speaker: mila, text: "Spielst du _gern_ Fußball?" }
          - { speaker: jonas, text: "Nein, _nicht_ so _gern_." }
          - { speaker: mila, text: "Und [Tennis]?" }
          - { speaker: jonas, text: "Auch nicht. Ich [schwimme] _gern_." }
          - { speaker: mila, text: "Sehr gut! Mein Ball schwimmt auch." }
          - { speaker: jonas, text: "Kein Problem, ich [komme]!" }
      - type: box
        kind: grammar
        title: gern und nicht gern
        lines:
          - Ich schwimme _gern_.
          - Ich spiele _gern_ Schach.
          - Ich spiele _nicht gern_ Fußball.
          - Was machst du _gern_?
      - type: trueFalse
        instruction: Eine Umfrage in der Turnhalle. Hör zu und kreuze an.
        audioExercise: a1-1-m4-sportumfrage
        picture: noto:running-shoe
        items:
          - { statement: David spielt gern Basketball., isTrue: true }
          - { statement: Amira schwimmt gern., isTrue: false }
          - { statement: Herr Keller spielt gern Tennis., isTrue: false }
          - { statement: Herr Keller wandert gern., isTrue: true }
      - type: sentences
        instruction: Schreib Sätze. Beginne mit der Person.
        items:
          - { prompt: gern / wir / schwimmen, answer: Wir schwimmen gern. }
          - { prompt: rechnen / Paul / nicht gern, answer: Paul rechnet nicht gern. }
      - type: speak
        instruction: Was ist dein Hobby? Fragt in der Klasse.
        bubbles: [Spielst du gern Basketball?, "Ja, sehr gern. Und du?"]

  - number: 23
    title: Probe im Musikraum
    words: [musik, gitarre, klavier, floete, singen]
    audioExercises: [a1-1-m4-die-probe]
    blocks:
      - type: text
        instruction: Lies das Plakat. Wann ist die Probe?
        style: poster
        title: Das Schulorchester sucht dich!
        paragraphs:
          - Spielst du Gitarre, Klavier _oder_ Flöte?
          - Du liebst Musik _und_ singst gern?
          - Wir sind nicht perfekt, _aber_ wir sind lustig!
          - Die Probe ist heute im Musikraum.
      - type: box
        kind: grammar
        title: und, oder, aber
        lines:
          - Ich singe _und_ du spielst.
          - Singst du _oder_ spielst du?
          - Ich singe gern, _aber_ nicht gut.
      - type: match
        instruction: Wer macht was im Orchester? Hör zu und verbinde.
        audioExercise: a1-1-m4-die-probe
        picture: noto:drum
        pairs:
          - { left: Mila, right: spielt Gitarre. }
          - { left: David, right: spielt Klavier. }
          - { left: Frau Sommer, right: spielt Flöte. }
          - { left: Fips, right: singt. }
      - type: choice
        instruction: Was passt? Kreuze an.
        items:
          - { question: Mila … David sind in Klasse 5b., options: [und, aber], answer: und }
          - { question: "Das Klavier ist alt, … gut.", options: [oder, aber], answer: aber }
          - { question: Ist die Flöte neu … alt?, options: [oder, aber], answer: oder }
      - type: write
        instruction: Machst du Musik? Schreib Sätze mit „und“ und „aber“.
        example: Ich höre gern Musik, aber ich singe nicht gern.

  - number: 24
    title: Das Rennen im Park
    words: [fahrrad, skateboard, laufen, lesen]
    videos: [a1-1-m4-du-liest]
    audioExercises: [a1-1-m4-das-rennen]
    blocks:
      - type: text
        instruction: Lies und unterstreiche die Verben. Was ist neu?
        paragraphs:
          - Heute ist ein Rennen im Park. Frau Sommer fährt Fahrrad, Lena fährt Skateboard und Herr Keller läuft. Mila ist die Reporterin und spricht ins Mikrofon. Und Jonas? Er liest. Aber wo ist Bruno?
      - type: box
        kind: grammar
        title: Hier wechselt der Vokal
        columns: [–, lesen, sprechen, fahren, laufen]
        rows:
          - [ich, lese, spreche, fahre, laufe]
          - [du, l_ie_st, spr_i_chst, f_ä_hrst, l_äu_fst]
          - ["er, sie, es", l_ie_st, spr_i_cht, f_ä_hrt, l_äu_ft]
      - type: match
        instruction: Wer gewinnt? Hör zu und verbinde.
        audioExercise: a1-1-m4-das-rennen
        picture: noto:chequered-flag
        pairs:
          - { left: Platz eins, right: Bruno }
          - { left: Platz zwei, right: Lena }
          - { left: Platz drei, right: Herr Keller }
          - { left: Platz vier, right: Frau Sommer }
      - type: gaps
        instruction: Ergänze die richtige Form.
        items:
          - "fahren: Du [fährst] langsam."
          - "lesen: Opa [liest] gern."
          - "laufen: Ich [laufe] schnell."
          - "sprechen: Er [spricht] leise."
      - type: speak
        instruction: Spielt Pantomime und ratet.
        bubbles: [Fährst du Skateboard?, "Nein, ich fahre Fahrrad!"]

  - number: 25
    title: Amiras Wochenplan
    words: [reiten, malen, tanzen, tischtennis]
    videos: [a1-1-m4-wochentage]
    audioExercises: [a1-1-m4-amiras-woche, a1-1-m4-der-falsche-tag]
    blocks:
      - type: box
        kind: phrases
        title: Wann? Am Montag!
        rows:
          - [Montag, Dienstag, Mittwoch, Donnerstag]
          - [Freitag, Samstag, Sonntag, –]
        lines: ["Hast du _am_ Sonntag Zeit? – Ja, das geht. / Nein, leider nicht."]
      - type: dialogue
        instruction: Wann hat Amira Zeit? Hör zu und ergänze die Tage.
        audioExercise: a1-1-m4-amiras-woche
        lines:
          - { speaker: jonas, text: "Amira, spielen wir am [Montag] Tischtennis?" }
          - { speaker: amira, text: "Das geht leider nicht. Da reite ich." }
          - { speaker: jonas, text: "Hast du am [Mittwoch] Zeit?" }
          - { speaker: amira, text: "Nein, da male ich. Und ich tanze am [Donnerstag]." }
          - { speaker: jonas, text: "Und wann machst du Pause?" }
          - { speaker: amira, text: "Am [Freitag]. Also gut, da spielen wir!" }
      - type: choice
        instruction: Jonas wartet. Hör zu und kreuze an.
        audioExercise: a1-1-m4-der-falsche-tag
        picture: noto:hourglass-not-done
        items:
          - { question: Heute ist, options: [Dienstag, Donnerstag], answer: Donnerstag }
          - { question: Jonas ist, options: [im Park, im Kino], answer: im Park }
          - { question: Jonas tanzt, options: [sehr gern, nicht gern], answer: nicht gern }
      - type: gaps
        instruction: Welcher Tag fehlt?
        items: ["Montag, [Dienstag], Mittwoch", "Samstag, [Sonntag], Montag"]
      - type: speak
        instruction: Verabredet euch.
        bubbles: [Hast du am Samstag Zeit?, "Ja, das geht. Malen wir?"]

  - number: 26
    title: Ein Wochenende mit Regen
    words: [kamera, film, puzzle, computerspiel]
    videos: [a1-1-m4-verb-auf-position-zwei]
    audioExercises: [a1-1-m4-jonas-filmt]
    blocks:
      - type: text
        instruction: Lies den Brief. Wann filmt Jonas?
        style: letter
        paragraphs:
          - Lieber Opa Karl,
          - danke, die Kamera ist toll! Heute _ist_ Samstag und es regnet. Mein Computerspiel ist langweilig. Aber am Sonntag _kommen_ David, Mila und Amira. Dann _filme_ ich. Der Film heißt „Helden im Wohnzimmer“.
          - Dein Jonas
      - type: box
        kind: grammar
        title: Das Verb auf Position 2
        columns: ["1", "2", –]
        rows:
          - [Ich, _filme_, heute.]
          - [Heute, _filme_, ich.]
          - [Am Sonntag, _filme_, ich.]
      - type: sequence
        instruction: Was passiert im Film? Hör zu und nummeriere.
        audioExercise: a1-1-m4-jonas-filmt
        picture: noto:movie-camera
        items:
          - Amira macht ein Puzzle.
          - David spielt Schach.
          - Bruno tanzt.
          - Mila kommt.
      - type: sentences
        instruction: Schreib die Sätze neu. Beginne mit dem Tag.
        items:
          - { prompt: Ich lese am Montag., answer: Am Montag lese ich. }
          - { prompt: Wir spielen am Freitag Schach., answer: Am Freitag spielen wir Schach. }
          - { prompt: Der Film kommt am Sonntag., answer: Am Sonntag kommt der Film. }
      - type: write
        instruction: Was machst du am Wochenende? Schreib zwei Sätze.
        lineCount: 1

  - number: 27
    title: "Das kann ich: Hobbys"
    audioExercises: [a1-1-m4-das-jugendhaus]
    blocks:
      - type: gaps
        instruction: Das Programm im Jugendhaus. Hör zu und schreib die Tage.
        audioExercise: a1-1-m4-das-jugendhaus
        picture: noto:pushpin
        items: ["Schach: am [Dienstag]", "Tanzen: am [Mittwoch]", "Tischtennis: am [Freitag]", "Film: am [Samstag]"]
      - type: selfCheck

audioExercises:
  - id: a1-1-m4-ball-im-wasser
    title: Im Freibad
    lines:
      - { speaker: narrator, text: "Mila und Jonas sind im Freibad. Aber wo ist Milas Ball?" }
      - { speaker: mila, text: "Spielst du gern Fußball?" }
      - { speaker: jonas, text: "Nein, nicht so gern." }
      - { speaker: mila, text: "Und Tennis?" }
      - { speaker: jonas, text: "Auch nicht. Ich schwimme gern." }
      - { speaker: mila, text: "Sehr gut! Mein Ball schwimmt auch." }
      - { speaker: jonas, text: "Kein Problem, ich komme!" }
  - id: a1-1-m4-sportumfrage
    title: Die Sportumfrage
    lines:
      - { speaker: jonas, text: "David, was machst du gern?" }
      - { speaker: david, text: "Ich spiele gern Schach und Basketball. Und du, Amira? Schwimmst du gern?" }
      - { speaker: amira, text: "Nein, ich schwimme nicht gern. Das Wasser ist so kalt! Herr Keller, spielen Sie gern Tennis?" }
      - { speaker: herr-keller, text: "Nein, der Ball ist so klein und so schnell. Ich wandere gern!" }
  - id: a1-1-m4-die-probe
    title: Wer singt?
    lines:
      - { speaker: frau-sommer, text: "Mila, spielst du Flöte oder Gitarre?" }
      - { speaker: mila, text: "Gitarre! Und Sie, Frau Sommer?" }
      - { speaker: frau-sommer, text: "Ich spiele Flöte. David, singst du?" }
      - { speaker: david, text: "Ich? Bitte nicht! Ich spiele Klavier, aber ich singe nicht." }
      - { speaker: frau-sommer, text: "Schade. Moment, wer singt denn da so schön?" }
      - { speaker: mila, text: "Das ist Fips! Willkommen im Orchester!" }
  - id: a1-1-m4-das-rennen
    title: Wer gewinnt das Rennen?
    lines:
      - { speaker: mila, text: "Hier ist Radio Mila! Frau Sommer fährt sehr schnell. Aber was ist das?" }
      - { speaker: frau-sommer, text: "Oh nein, mein Fahrrad ist kaputt!" }
      - { speaker: mila, text: "Und da läuft ein Hund! Platz eins für Bruno! Platz zwei für Lena." }
      - { speaker: mila, text: "Jetzt kommt Herr Keller: Platz drei. Und Platz vier für Frau Sommer." }
  - id: a1-1-m4-amiras-woche
    title: Wann hast du Zeit?
    lines:
      - { speaker: jonas, text: "Amira, spielen wir am Montag Tischtennis?" }
      - { speaker: amira, text: "Das geht leider nicht. Da reite ich." }
      - { speaker: jonas, text: "Hast du am Mittwoch Zeit?" }
      - { speaker: amira, text: "Nein, da male ich. Und ich tanze am Donnerstag." }
      - { speaker: jonas, text: "Und wann machst du Pause?" }
      - { speaker: amira, text: "Am Freitag. Also gut, da spielen wir!" }
  - id: a1-1-m4-der-falsche-tag
    title: Jonas wartet
    lines:
      - { speaker: jonas, text: "Hallo, Amira, hier ist Jonas. Ich bin im Park. Wo bist du?" }
      - { speaker: amira, text: "Aber Jonas, wir spielen morgen! Heute ist Donnerstag." }
      - { speaker: jonas, text: "Oh nein! Und was mache ich jetzt?" }
      - { speaker: amira, text: "Komm, wir tanzen zusammen!" }
      - { speaker: jonas, text: "Nein, danke. Ich tanze nicht gern. Ich warte hier bis morgen!" }
  - id: a1-1-m4-jonas-filmt
    title: Helden im Wohnzimmer
    lines:
      - { speaker: jonas, text: "Ruhe, bitte! Die Kamera läuft. Hier macht Amira ein Puzzle. Und was machst du, David?" }
      - { speaker: david, text: "Heute spiele ich Schach. Aber schau mal, da tanzt Bruno!" }
      - { speaker: jonas, text: "Sehr gut, Bruno! Jetzt ist der Film fast fertig." }
      - { speaker: mila, text: "Hallo, da bin ich! Wann filmen wir?" }
      - { speaker: david, text: "Ach, Mila!" }
  - id: a1-1-m4-das-jugendhaus
    title: Eine Woche im Jugendhaus
    lines:
      - { speaker: narrator, text: "Hallo! Hier ist das Jugendhaus Lindenbrück. Am Montag sind wir leider nicht da." }
      - { speaker: narrator, text: "Am Dienstag spielen wir Schach, und am Mittwoch tanzen wir." }
      - { speaker: narrator, text: "Spielst du gern Tischtennis? Dann komm am Freitag!" }
      - { speaker: narrator, text: "Am Samstag läuft ein Film. Er heißt: Oma fährt Fahrrad. Bis bald!" }

videos:
  - id: a1-1-m4-gern
    title: gern und nicht gern
    scenes:
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Was ist mein Hobby? Ich singe gern. Das macht Spaß!, text: Ich singe _gern_., picture: noto:microphone }
      - layout: mascot
        pose: puzzled
        steps:
          - say: Aber ich schwimme nicht gern. Ich bin ja keine Ente!
            text: Ich schwimme _nicht gern_.
            picture: noto:duck
      - layout: sentences
        heading: Erst das Verb, dann „gern“
        steps:
          - { say: "Hör gut zu: Jonas schwimmt gern.", tiles: [Jonas, schwimmt, _gern._], picture: noto:person-swimming }
          - { say: Mila spielt gern Fußball., tiles: [Mila, spielt, _gern_, Fußball.], picture: noto:soccer-ball }
          - say: Und Herr Keller? Er spielt nicht gern Tennis.
            tiles: [Er, spielt, _nicht gern_, Tennis.]
            picture: noto:tennis
      - layout: dialogue
        heading: So fragst du
        steps:
          - { speaker: amira, say: "David, spielst du gern Basketball?", text: Spielst du _gern_ Basketball? }
          - { speaker: david, say: "Ja, sehr gern!", text: "Ja, _sehr gern_!" }
      - layout: mascot
        pose: listening
        steps:
          - { say: Und was machst du gern? Sag es laut!, text: Was machst du _gern_? }
  - id: a1-1-m4-du-liest
    title: du liest, er fährt
    scenes:
      - layout: mascot
        steps:
          - { say: Heute zaubern wir mit Verben. Hör genau zu!, text: Wir zaubern!, picture: noto:magic-wand }
      - layout: table
        heading: Der Vokal wechselt
        columns: [ich, du, "er, sie, es"]
        steps:
          - { say: "Ich lese, du liest, er liest.", row: [lese, l_ie_st, l_ie_st] }
          - { say: "Ich spreche, du sprichst, sie spricht.", row: [spreche, spr_i_chst, spr_i_cht] }
          - { say: "Ich fahre, du fährst, er fährt.", row: [fahre, f_ä_hrst, f_ä_hrt] }
          - { say: "Ich laufe, du läufst, es läuft.", row: [laufe, l_äu_fst, l_äu_ft] }
      - layout: mascot
        steps:
          - { say: "Aber hier zaubern wir nicht: Wir fahren, ihr fahrt.", text: Wir f_a_hren. Ihr f_a_hrt. }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Jetzt du! Was macht Frau Sommer?, text: Sie … Fahrrad., picture: noto:woman-biking }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Richtig, sie fährt Fahrrad!", text: Sie f_ä_hrt Fahrrad., picture: noto:woman-biking }
  - id: a1-1-m4-wochentage
    title: Die Wochentage
    scenes:
      - layout: mascot
        steps:
          - { say: "Eine Woche, sieben Tage. Hier ist mein Plan!", text: Meine Woche, picture: noto:spiral-notepad }
      - layout: cards
        heading: Wann?
        steps:
          - { say: Ich singe am Montag., text: _am_ Montag, picture: noto:microphone }
          - { say: Ich male am Dienstag., text: _am_ Dienstag, picture: noto:artist-palette }
          - { say: Ich lese am Mittwoch., text: _am_ Mittwoch, picture: noto:open-book }
          - { say: Ich tanze am Donnerstag., text: _am_ Donnerstag, picture: noto:woman-dancing }
      - layout: cards
        heading: Freitag und das Wochenende
        steps:
          - { say: Ich spiele am Freitag Tischtennis., text: _am_ Freitag, picture: noto:ping-pong }
          - { say: Ich bade am Samstag., text: _am_ Samstag, picture: noto:bathtub }
          - { say: Und am Sonntag? Da bin ich müde!, text: _am_ Sonntag, picture: noto:zzz }
      - layout: sentences
        heading: Sprich mit!
        steps:
          - { say: "Sprich mit: Montag, Dienstag, Mittwoch.", tiles: [Montag, Dienstag, Mittwoch] }
          - { say: "Donnerstag, Freitag.", tiles: [Donnerstag, Freitag] }
          - { say: "Samstag, Sonntag. Das ist das Wochenende!", tiles: [_Samstag_, _Sonntag_] }
  - id: a1-1-m4-verb-auf-position-zwei
    title: Am Montag spiele ich
    scenes:
      - layout: mascot
        steps:
          - say: Mein Platz ist im Baum. Und wo ist der Platz für das Verb?
            text: Wo steht das Verb?
            picture: noto:deciduous-tree
      - layout: sentences
        heading: Das Verb auf Position 2
        steps:
          - { say: Ich spiele am Montag Schach., tiles: [Ich, _spiele_, am Montag, Schach.] }
          - { say: "Jetzt steht der Tag vorne: Am Montag spiele ich Schach.", tiles: [Am Montag, _spiele_, ich, Schach.] }
          - { say: Heute spiele ich Schach. Das Verb bleibt auf Position zwei., tiles: [Heute, _spiele_, ich, Schach.] }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Jetzt du! Wir tanzen am Freitag., text: Wir _tanzen_ am Freitag. }
          - { say: Der Tag steht vorne. Wie geht der Satz?, text: Am Freitag … }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Am Freitag tanzen wir. Sehr gut!, text: Am Freitag _tanzen_ wir., picture: noto:woman-dancing }

selfChecks:
  - statement: Ich kann sagen, was ich gern mache.
    questions:
      - id: a1-1-m4-q1
        type: choice
        prompt: Ich mache gern Musik. Was spiele ich?
        options: [Schach, Tennis, Klavier]
        answer: Klavier
      - id: a1-1-m4-q2
        type: build
        prompt: Schwimmst du gern?
        tiles: ["Nein,", ich, schwimme, nicht gern.]
        answer: Nein, ich schwimme nicht gern.
  - statement: Ich kann über die Hobbys von anderen sprechen.
    questions:
      - id: a1-1-m4-q3
        type: choice
        prompt: Was macht dein Bruder gern?
        options: [Er liest., Er lest., Er lesen.]
        answer: Er liest.
      - id: a1-1-m4-q4
        type: build
        prompt: Was macht deine Mutter gern?
        tiles: [Sie, fährt, gern, Fahrrad.]
        answer: Sie fährt gern Fahrrad.
  - statement: Ich kann sagen, wann ich etwas mache.
    questions:
      - id: a1-1-m4-q5
        type: choice
        prompt: Heute ist Mittwoch. Welcher Tag ist morgen?
        options: [Dienstag, Donnerstag, Freitag]
        answer: Donnerstag
      - id: a1-1-m4-q6
        type: build
        prompt: Wann spielt ihr Fußball?
        tiles: [Am, Samstag, spielen, wir, Fußball.]
        answer: Am Samstag spielen wir Fußball.
  - statement: Ich kann mich verabreden.
    questions:
      - id: a1-1-m4-q7
        type: choice
        prompt: Hast du am Sonntag Zeit?
        options: ["Ja, das geht.", "Danke, gut.", "Nein, das ist Paul."]
        answer: Ja, das geht.
