id: a1-1-m1
number: 1
title: Hallo, das bin ich
picture: noto:waving-hand

guests:
  - { id: lena, name: Lena, voice: teenGirl, picture: noto:girl-light-skin-tone }

words:
  - id: hallo
    lemma: hallo
    example: Hallo, ich bin Mila!
    translations: { en: hello }
    picture: noto:waving-hand
  - id: frau
    article: die
    lemma: Frau
    plural: Frauen
    example: Die Frau heißt Katrin Berger.
    translations: { en: woman }
    picture: noto:woman
  - id: mann
    article: der
    lemma: Mann
    plural: Männer
    example: Der Mann ist Herr Keller.
    translations: { en: man }
    picture: noto:man-beard
  - id: gut
    lemma: gut
    example: Danke, mir geht es gut.
    translations: { en: good }
    picture: noto:thumbs-up
  - id: schlecht
    lemma: schlecht
    example: Oje, das ist schlecht!
    translations: { en: bad }
    picture: noto:thumbs-down
  - id: junge
    article: der
    lemma: Junge
    plural: Jungen
    example: Der Junge ist neu hier.
    translations: { en: boy }
    picture: noto:boy
  - id: maedchen
    article: das
    lemma: Mädchen
    plural: Mädchen
    example: Das Mädchen heißt Amira.
    translations: { en: girl }
    picture: noto:girl
  - id: name
    article: der
    lemma: Name
    plural: Namen
    example: Mein Name ist Mila.
    translations: { en: name }
    picture: own:name
  - id: vogel
    article: der
    lemma: Vogel
    plural: Vögel
    example: Der Vogel da ist Fips.
    translations: { en: bird }
    picture: noto:bird
  - id: alphabet
    article: das
    lemma: Alphabet
    plural: Alphabete
    example: Das Alphabet geht von A bis Z.
    translations: { en: alphabet }
    picture: noto:input-latin-letters
  - id: rot
    lemma: rot
    example: Das Telefon ist rot.
    translations: { en: red }
    picture: noto:red-circle
  - id: blau
    lemma: blau
    example: Der Vogel ist blau.
    translations: { en: blue }
    picture: noto:blue-circle
  - id: gruen
    lemma: grün
    example: Der Frosch ist grün.
    translations: { en: green }
    picture: noto:green-circle
  - id: gelb
    lemma: gelb
    example: Die Banane ist gelb.
    translations: { en: yellow }
    picture: noto:yellow-circle
  - id: zahl
    article: die
    lemma: Zahl
    plural: Zahlen
    example: Das ist die Zahl vier.
    translations: { en: number }
    picture: noto:input-numbers
  - id: telefon
    article: das
    lemma: Telefon
    plural: Telefone
    example: Wo ist das Telefon?
    translations: { en: telephone }
    picture: noto:telephone
  - id: ja
    lemma: ja
    example: Ja, das ist richtig.
    translations: { en: "yes" }
    picture: noto:check-mark-button
  - id: nein
    lemma: nein
    example: Nein, das ist falsch.
    translations: { en: "no" }
    picture: noto:cross-mark
  - id: land
    article: das
    lemma: Land
    plural: Länder
    example: Das Land heißt Deutschland.
    translations: { en: country }
    picture: own:land
  - id: stadt
    article: die
    lemma: Stadt
    plural: Städte
    example: Die Stadt ist groß.
    translations: { en: "town, city" }
    picture: noto:cityscape
  - id: haus
    article: das
    lemma: Haus
    plural: Häuser
    example: Das Haus ist alt.
    translations: { en: house }
    picture: noto:house
  - id: frage
    article: die
    lemma: Frage
    plural: Fragen
    example: Die Frage ist gut!
    translations: { en: question }
    picture: noto:red-question-mark

pages:
  - number: 4
    title: Guten Morgen, Lindenbrück!
    words: [hallo, frau, mann, gut, schlecht]
    videos: [a1-1-m1-hallo-und-tschuess]
    audioExercises: [a1-1-m1-mila-ist-muede, a1-1-m1-vier-gruesse]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-1-m1-mila-ist-muede
        lines:
          - { speaker: mila, text: "Hallo, Amira! Wie geht’s?" }
          - { speaker: amira, text: "Danke, [gut]. Und dir?" }
          - { speaker: mila, text: "Ach, [schlecht]. Ich bin so müde!" }
          - { speaker: herr-keller, text: "Guten [Morgen], Mila!" }
          - { speaker: mila, text: "Gute [Nacht], Herr Keller!" }
          - { speaker: herr-keller, text: "Wie bitte?" }
      - type: box
        kind: phrases
        title: Hallo und tschüss
        columns: [Du kommst, Du gehst]
        rows:
          - [Hallo!, Tschüss!]
          - [Guten Morgen!, Bis bald!]
          - [Guten Tag!, Auf Wiedersehen!]
          - [Guten Abend!, _Gute_ Nacht!]
        lines: [Der Mann heißt _Herr_ Keller., Die Frau heißt _Frau_ Sommer.]
      - type: pictures
        instruction: Was sagst du? Schreib die Grüße.
        items:
          - { picture: noto:sunrise, caption: "Guten [Morgen]!" }
          - { picture: noto:sun, caption: "Guten [Tag]!" }
          - { picture: noto:cityscape-at-dusk, caption: "Guten [Abend]!" }
          - { picture: noto:crescent-moon, caption: "Gute [Nacht]!" }
      - type: match
        instruction: Wer sagt was? Hör zu und verbinde.
        audioExercise: a1-1-m1-vier-gruesse
        picture: noto:old-woman-light-skin-tone
        pairs:
          - { left: Herr Keller, right: Auf Wiedersehen! }
          - { left: David, right: Bis bald! }
          - { left: Oma Helga, right: Guten Abend! }
          - { left: Mama, right: Schlaf gut! }
      - type: speak
        instruction: Geht durch die Klasse und begrüßt euch.
        bubbles: ["Guten Tag! Wie geht’s?", "Prima, danke! Und dir?", "Es geht. Tschüss!"]

  - number: 5
    title: Wie heißt du?
    words: [junge, maedchen, name, vogel]
    videos: [a1-1-m1-ich-heisse]
    audioExercises: [a1-1-m1-jonas-ist-neu]
    blocks:
      - type: dialogue
        instruction: Lest den Dialog zu dritt.
        lines:
          - { speaker: mila, text: "Hallo! Wer _bist_ du denn?" }
          - { speaker: jonas, text: "Ich _bin_ Jonas. Und wie heiß_t_ du?" }
          - { speaker: mila, text: "Ich heiß_e_ Mila. Und das ist Fips." }
          - { speaker: jonas, text: "Der Junge da? Oder das Mädchen?" }
          - { speaker: mila, text: "Nein, der Vogel!" }
          - { speaker: fips, text: "Piep! Herzlich willkommen!" }
      - type: box
        kind: grammar
        title: ich und du
        columns: [–, heißen, sein]
        rows:
          - [ich, heiß_e_, _bin_]
          - [du, heiß_t_, _bist_]
        lines: ["Oder: Mein Name ist …"]
      - type: choice
        instruction: Wie ist der Nachname? Hör zu und kreuze an.
        audioExercise: a1-1-m1-jonas-ist-neu
        items:
          - { question: Jonas, options: [Winter, Winkler, Wagner], answer: Winkler }
          - { question: Amira, options: [Mansur, Meier, Moser], answer: Mansur }
          - { question: Mila, options: [Becker, Bauer, Berger], answer: Berger }
      - type: gaps
        instruction: Ergänze die Sätze.
        hasWordBank: true
        items:
          - Wie [heißt] du?
          - Wer [bist] du?
          - Mein Name [ist] David.
          - Ich [bin] neu hier.
      - type: write
        instruction: Und du? Stell dich vor.
        example: Hallo! Ich heiße … Mein Nachname ist …
        lineCount: 1

  - number: 6
    title: Das Alphabet ist bunt
    words: [alphabet, rot, blau, gruen, gelb]
    videos: [a1-1-m1-alphabet]
    audioExercises: [a1-1-m1-farben-buchstabieren]
    blocks:
      - type: text
        instruction: Lies den Reim laut und klatsch mit.
        style: poster
        title: Der Buchstaben-Reim
        paragraphs:
          - _A B C D E F G_ – Fips trinkt Tee.
          - _H I J K L_ – Mila rennt schnell.
          - _M N O P Q_ – Jonas sucht den Schuh.
          - _R S T U V_ – der Schuh ist blau.
          - _W X Y Z_ – und jetzt ab ins Bett!
      - type: box
        kind: tip
        title: Umlaute und ß
        rows:
          - [_ä_, wie in M_ä_dchen]
          - [_ö_, wie in V_ö_gel]
          - [_ü_, wie in tsch_ü_ss]
          - [_ß_, wie in hei_ß_en]
      - type: gaps
        instruction: Die Kinder buchstabieren. Hör zu und schreib die Farben.
        audioExercise: a1-1-m1-farben-buchstabieren
        items: ["Amira: [rot]", "David: [gelb]", "Mila: [grün]", "Jonas: [blau]"]
      - type: pictures
        instruction: Welche Farbe ist das?
        items:
          - { picture: noto:frog, caption: "Der Frosch ist [grün]." }
          - { picture: noto:tomato, caption: "Die Tomate ist [rot]." }
          - { picture: noto:jeans, caption: "Die Jeans ist [blau]." }
          - { picture: noto:lemon, caption: "Die Zitrone ist [gelb]." }
      - type: speak
        instruction: Buchstabiert Namen und ratet.
        bubbles: ["F – I – P – S. Wer ist das?", "Das ist Fips!", "Richtig!"]

  - number: 7
    title: Eins, zwei, drei
    words: [zahl, telefon, ja, nein]
    videos: [a1-1-m1-zahlen-bis-zwanzig]
    audioExercises: [a1-1-m1-wie-alt-bist-du, a1-1-m1-telefonnummern]
    blocks:
      - type: box
        kind: grammar
        title: Die Zahlen bis zwanzig
        rows:
          - [1 eins, 2 zwei, 3 drei, 4 vier, 5 fünf]
          - [6 sechs, 7 sieben, 8 acht, 9 neun, 10 zehn]
          - [11 elf, 12 zwölf, 13 drei_zehn_, 14 vier_zehn_, 15 fünf_zehn_]
          - [16 sech_zehn_, 17 sieb_zehn_, 18 acht_zehn_, 19 neun_zehn_, 20 zwanzig]
        lines: ["Und die 0? Sie heißt null."]
      - type: dialogue
        instruction: Wie alt bist du? Hör zu und ergänze.
        audioExercise: a1-1-m1-wie-alt-bist-du
        picture: noto:birthday-cake
        lines:
          - { speaker: jonas, text: "Ich bin [zehn] Jahre alt. Wie alt bist du?" }
          - { speaker: david, text: "Ich bin schon [elf]. Und Turbo ist [neunzehn]!" }
      - type: choice
        instruction: Wie ist die Telefonnummer? Hör zu und kreuze an.
        audioExercise: a1-1-m1-telefonnummern
        items:
          - { question: Mila, options: ["37 514", "27 514", "27 415"], answer: "27 514" }
          - { question: Jonas, options: ["90 638", "90 736", "19 638"], answer: "90 638" }
      - type: gaps
        instruction: Wie geht es weiter? Schreib das Wort.
        items:
          - zwei, vier, sechs, [acht]
          - fünf, zehn, fünfzehn, [zwanzig]
          - drei, sechs, neun, [zwölf]
          - drei, zwei, eins, [null]
      - type: speak
        instruction: Denk dir eine Zahl. Die anderen raten.
        bubbles: [Dreizehn?, "Nein, mehr!", Siebzehn?, "Ja, genau!"]

  - number: 8
    title: Woher kommst du?
    words: [land, stadt, haus, frage]
    audioExercises: [a1-1-m1-milas-interview, a1-1-m1-wo-wohnst-du]
    blocks:
      - type: dialogue
        instruction: Hör das Interview und ergänze.
        audioExercise: a1-1-m1-milas-interview
        lines:
          - { speaker: mila, text: "Woher komm_st_ du, Amira?" }
          - { speaker: amira, text: "Ich komm_e_ aus Österreich, aus [Wien]." }
          - { speaker: david, text: "Ich komm_e_ aus der Schweiz." }
          - { speaker: jonas, text: "Und ich komm_e_ aus [Hamburg]." }
          - { speaker: mila, text: "Und wo wohn_st_ du jetzt?" }
          - { speaker: jonas, text: "Na, hier! Ich wohn_e_ in Lindenbrück." }
      - type: box
        kind: grammar
        title: Woher? Wo?
        columns: [–, kommen, wohnen]
        rows:
          - [ich, komm_e_, wohn_e_]
          - [du, komm_st_, wohn_st_]
        lines: ["Woher? – _Aus_ Deutschland.", "Aber: _aus der_ Schweiz", "Wo? – _In_ Berlin."]
      - type: trueFalse
        instruction: Richtig oder falsch? Hör zu und kreuze an.
        audioExercise: a1-1-m1-wo-wohnst-du
        picture: noto:houses
        items:
          - { statement: "Das Haus von Mila ist gelb.", isTrue: true }
          - { statement: "Die Adresse von Mila ist Gartenstraße 17.", isTrue: false }
          - { statement: "Die Adresse von Jonas ist Marktplatz 4.", isTrue: true }
      - type: gaps
        instruction: Welches Fragewort passt?
        hasWordBank: true
        items:
          - "[Woher] kommst du? – Aus Polen."
          - "[Wer] ist das? – Herr Keller."
          - "[Wo] wohnst du? – In München."
          - "[Was] ist das? – Das Telefon."
      - type: write
        instruction: Woher kommst du? Wo wohnst du? Schreib Sätze mit Land und Stadt.
        lineCount: 1

  - number: 9
    title: "Das kann ich: Hallo sagen"
    audioExercises: [a1-1-m1-lena-stellt-sich-vor]
    blocks:
      - type: gaps
        instruction: Wer spricht im Schulradio? Hör zu und ergänze den Steckbrief.
        audioExercise: a1-1-m1-lena-stellt-sich-vor
        picture: noto:radio
        items: ["Vorname: [Lena]", "Alter: [vierzehn]", "Land: [Deutschland]", "Lieblingsfarbe: [Rot]"]
      - type: selfCheck

audioExercises:
  - id: a1-1-m1-mila-ist-muede
    title: Mila ist müde
    lines:
      - { speaker: narrator, text: "Willkommen in Lindenbrück! Es ist acht Uhr. Da kommt Mila. Und da ist Amira." }
      - { speaker: mila, text: "Hallo, Amira! Wie geht's?" }
      - { speaker: amira, text: "Danke, gut. Und dir?" }
      - { speaker: mila, text: "Ach, schlecht. Ich bin so müde!" }
      - { speaker: herr-keller, text: "Guten Morgen, Mila!" }
      - { speaker: mila, text: "Gute Nacht, Herr Keller!" }
      - { speaker: herr-keller, text: "Wie bitte?" }
  - id: a1-1-m1-vier-gruesse
    title: Ein Tag, vier Grüße
    lines:
      - { speaker: mila, text: "Die Schule ist aus. Tschüss, Herr Keller!" }
      - { speaker: herr-keller, text: "Auf Wiedersehen, Mila!" }
      - { speaker: mila, text: "Tschüss, David!" }
      - { speaker: david, text: "Tschüss! Bis bald!" }
      - { speaker: mila, text: "Oh, da ist ja Oma Helga. Hallo, Oma!" }
      - { speaker: oma-helga, text: "Guten Abend, Mila! Wie geht's?" }
      - { speaker: mila, text: "Sehr gut, danke. Aber ich bin müde. Gute Nacht, Mama!" }
      - { speaker: frau-berger, text: "Schlaf gut, Mila!" }
  - id: a1-1-m1-jonas-ist-neu
    title: Jonas ist neu
    lines:
      - { speaker: frau-sommer, text: "Guten Morgen! Ich bin Frau Sommer. Wie heißt du?" }
      - { speaker: jonas, text: "Ich heiße Jonas Winkler." }
      - { speaker: frau-sommer, text: "Winter? Sommer und Winter, das ist gut!" }
      - { speaker: jonas, text: "Nein, Winkler!" }
      - { speaker: amira, text: "Hallo, Jonas! Mein Name ist Amira Mansur." }
      - { speaker: jonas, text: "Hallo! Und du bist Mila Becker, oder?" }
      - { speaker: mila, text: "Nein, ich heiße Mila Berger." }
  - id: a1-1-m1-farben-buchstabieren
    title: Farben buchstabieren
    lines:
      - { speaker: frau-sommer, text: "Vier Kinder, vier Farben. Amira, buchstabiere bitte!" }
      - { speaker: amira, text: "R, O, T." }
      - { speaker: frau-sommer, text: "Danke! Und du, David?" }
      - { speaker: david, text: "G, E, L, B." }
      - { speaker: frau-sommer, text: "Sehr gut. Jetzt Mila, bitte!" }
      - { speaker: mila, text: "G, R, Ü, N." }
      - { speaker: frau-sommer, text: "Und Jonas?" }
      - { speaker: jonas, text: "B, L, A, U. Fertig!" }
  - id: a1-1-m1-wie-alt-bist-du
    title: Wie alt bist du?
    lines:
      - { speaker: david, text: "Hallo, Jonas! Das ist Turbo, die Schildkröte." }
      - { speaker: jonas, text: "Hallo, David! Hallo, Turbo!" }
      - { speaker: david, text: "Sag mal, wie alt bist du? Neun?" }
      - { speaker: jonas, text: "Nein! Ich bin zehn Jahre alt. Wie alt bist du?" }
      - { speaker: david, text: "Ich bin schon elf. Und Turbo ist neunzehn!" }
      - { speaker: jonas, text: "Neunzehn? Oh! Guten Tag, Herr Turbo!" }
  - id: a1-1-m1-telefonnummern
    title: Zwei oder drei?
    lines:
      - { speaker: jonas, text: "Mila, wie ist deine Telefonnummer?" }
      - { speaker: mila, text: "Zwei, sieben, fünf, eins, vier." }
      - { speaker: jonas, text: "Drei, sieben, fünf?" }
      - { speaker: mila, text: "Nein, zwei! Zwei, sieben, fünf, eins, vier. Und deine Nummer?" }
      - { speaker: jonas, text: "Neun, null, sechs, drei, acht." }
      - { speaker: mila, text: "Neun, null, sechs, drei, acht?" }
      - { speaker: jonas, text: "Ja, richtig! Aber wo ist das Telefon?" }
  - id: a1-1-m1-milas-interview
    title: Milas Interview
    lines:
      - { speaker: mila, text: "Guten Tag, hier ist Radio Mila! Woher kommst du, Amira?" }
      - { speaker: amira, text: "Ich komme aus Österreich, aus Wien." }
      - { speaker: david, text: "Ich komme aus der Schweiz." }
      - { speaker: jonas, text: "Und ich komme aus Hamburg." }
      - { speaker: mila, text: "Und wo wohnst du jetzt?" }
      - { speaker: jonas, text: "Na, hier! Ich wohne in Lindenbrück." }
  - id: a1-1-m1-wo-wohnst-du
    title: Wo wohnst du?
    lines:
      - { speaker: jonas, text: "Wo wohnst du, Mila?" }
      - { speaker: mila, text: "Ich wohne da. Das Haus ist gelb." }
      - { speaker: jonas, text: "Gartenstraße siebzehn?" }
      - { speaker: mila, text: "Nein, Gartenstraße sieben. Und wo wohnst du?" }
      - { speaker: jonas, text: "Gute Frage! Ich bin ja neu hier. Moment! Ach ja, Marktplatz vier." }
      - { speaker: mila, text: "Prima. Tschüss, Jonas!" }
      - { speaker: jonas, text: "Halt, Mila! Wo ist der Marktplatz?" }
  - id: a1-1-m1-lena-stellt-sich-vor
    title: Neu im Schulradio
    lines:
      - { speaker: david, text: "Hallo, hier ist das Schulradio! Wie heißt du?" }
      - { speaker: lena, text: "Ich heiße Lena. L, E, N, A." }
      - { speaker: david, text: "Wie alt bist du?" }
      - { speaker: lena, text: "Ich bin vierzehn." }
      - { speaker: david, text: "Und woher kommst du?" }
      - { speaker: lena, text: "Ich komme aus Deutschland." }
      - { speaker: david, text: "Und deine Lieblingsfarbe? Blau?" }
      - { speaker: lena, text: "Nein, Rot! Rot ist super." }
      - { speaker: david, text: "Danke, Lena. Tschüss!" }

videos:
  - id: a1-1-m1-hallo-und-tschuess
    title: Hallo und tschüss
    scenes:
      - layout: mascot
        steps:
          - say: Hallo! Ich bin Fips, der Buchfink. Hör zu und sprich nach!
            text: _Hallo!_ Ich bin Fips.
            picture: noto:waving-hand
      - layout: cards
        heading: Du kommst
        steps:
          - { say: "Am Morgen sagst du: Guten Morgen!", text: Guten _Morgen_!, picture: noto:sunrise }
          - { say: "Am Tag sagst du: Guten Tag!", text: Guten _Tag_!, picture: noto:sun }
          - say: "Und am Abend: Guten Abend!"
            text: Guten _Abend_!
            picture: noto:cityscape-at-dusk
      - layout: dialogue
        heading: Du gehst
        steps:
          - { speaker: mila, say: "Tschüss, Amira!", text: "_Tschüss_, Amira!" }
          - { speaker: amira, say: "Bis bald, Mila!", text: "_Bis bald_, Mila!" }
          - speaker: mila
            say: Auf Wiedersehen, Herr Keller!
            text: _Auf Wiedersehen_, Herr Keller!
          - { speaker: herr-keller, say: "Auf Wiedersehen! Bis morgen!" }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Sehr gut! Du sprichst schon Deutsch!", text: Sehr gut! }
          - say: "Jetzt bin ich müde. Ich sage: Gute Nacht!"
            text: _Gute_ Nacht!
            picture: noto:crescent-moon
  - id: a1-1-m1-ich-heisse
    title: ich heiße, du heißt
    scenes:
      - layout: mascot
        steps:
          - { say: "Hallo! Ich heiße Fips. Und wie heißt du?", text: "Wie heiß_t_ du?" }
      - layout: dialogue
        heading: Wer bist du?
        steps:
          - { speaker: mila, say: "Ich heiße Mila. Wie heißt du?", text: "Ich heiß_e_ Mila. Wie heiß_t_ du?" }
          - { speaker: jonas, say: "Ich bin Jonas. Und wer bist du?", text: "Ich _bin_ Jonas. Und wer _bist_ du?" }
          - { speaker: amira, say: Mein Name ist Amira. }
      - layout: table
        heading: ich und du
        picture: own:name
        columns: [–, heißen, sein]
        steps:
          - { say: "Hör gut zu: Ich heiße. Ich bin.", row: [ich, heiß_e_, _bin_] }
          - { say: "Und jetzt mit du: Du heißt. Du bist.", row: [du, heiß_t_, _bist_] }
          - say: "Noch einmal: Ich heiße, du heißt. Ich bin, du bist."
      - layout: mascot
        pose: listening
        steps:
          - { say: "Jetzt du! Wie heißt du? Sag es laut!", text: Ich heiß_e_ … }
  - id: a1-1-m1-alphabet
    title: Das Alphabet
    scenes:
      - layout: mascot
        steps:
          - { say: Das ist das Alphabet. Sprich mit!, text: Von _A_ bis _Z_ }
      - layout: sentences
        heading: Von A bis L
        steps:
          - { say: "A, B, C, D, E, F, G.", tiles: [A, B, C, D, E, F, G] }
          - { say: "H, I, J, K, L.", tiles: [H, I, J, K, L] }
      - layout: sentences
        heading: Von M bis Z
        steps:
          - { say: "M, N, O, P, Q.", tiles: [M, N, O, P, Q] }
          - { say: "R, S, T, U, V.", tiles: [R, S, T, U, V] }
          - { say: "W, X, Y, Z.", tiles: [W, X, Y, Z] }
      - layout: cards
        heading: ä, ö, ü und ß
        steps:
          - { say: "Ä, wie in Mädchen.", text: M_ä_dchen, picture: noto:girl }
          - { say: "Ö, wie in Löwe.", text: L_ö_we, picture: noto:lion }
          - { say: "Ü, wie in grün.", text: gr_ü_n, picture: noto:green-circle }
          - { say: "Und Eszett, wie in Fußball.", text: Fu_ß_ball, picture: noto:soccer-ball }
      - layout: mascot
        pose: listening
        steps:
          - { say: "Ich heiße Fips: F, I, P, S. Und du?", text: F – I – P – S. Und du? }
  - id: a1-1-m1-zahlen-bis-zwanzig
    title: Die Zahlen bis 20
    scenes:
      - layout: mascot
        steps:
          - { say: "Oh, Krümel! Wie viele sind das? Zähl mit!", text: Zähl mit!, picture: noto:cookie }
      - layout: sentences
        heading: Von 1 bis 12
        steps:
          - { say: "Eins, zwei, drei, vier.", tiles: [1 eins, 2 zwei, 3 drei, 4 vier] }
          - { say: "Fünf, sechs, sieben, acht.", tiles: [5 fünf, 6 sechs, 7 sieben, 8 acht] }
          - { say: "Neun, zehn, elf, zwölf.", tiles: [9 neun, 10 zehn, 11 elf, 12 zwölf] }
      - layout: table
        heading: Von 13 bis 19
        steps:
          - { say: "Jetzt ist es leicht. Drei und zehn: dreizehn.", row: [3 + 10, 13 drei_zehn_] }
          - { say: "Vierzehn, fünfzehn.", row: [14 vier_zehn_, 15 fünf_zehn_] }
          - { say: "Achtung, hör genau zu: sechzehn, siebzehn.", row: [16 _sech_zehn, 17 _sieb_zehn] }
          - { say: "Achtzehn, neunzehn.", row: [18 acht_zehn_, 19 neun_zehn_] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Und zwanzig! Zwanzig Krümel für Fips!, text: 20 _zwanzig_, picture: noto:cookie }
          - { say: Lecker! Und jetzt? Null Krümel., text: 0 _null_ }

selfChecks:
  - statement: Ich kann grüßen und meinen Namen sagen.
    questions:
      - id: a1-1-m1-q1
        type: choice
        prompt: Hallo! Wie geht es dir?
        options: [Ich bin zehn., "Danke, gut.", Gute Nacht!]
        answer: Danke, gut.
      - id: a1-1-m1-q2
        type: build
        prompt: Wie heißt du?
        tiles: [Mein, Name, ist, Jonas.]
        answer: Mein Name ist Jonas.
  - statement: Ich kann zählen und mein Alter sagen.
    questions:
      - id: a1-1-m1-q3
        type: choice
        prompt: Neun, zehn, elf. Welche Zahl kommt dann?
        options: [zwanzig, zwei, zwölf]
        answer: zwölf
      - id: a1-1-m1-q4
        type: build
        prompt: Wie alt bist du?
        tiles: [Ich, bin, elf, Jahre, alt.]
        answer: Ich bin elf Jahre alt.
  - statement: Ich kann sagen, woher ich komme und wo ich wohne.
    questions:
      - id: a1-1-m1-q5
        type: choice
        prompt: Woher kommst du?
        options: [Aus Österreich., In Hamburg., Auf Wiedersehen!]
        answer: Aus Österreich.
      - id: a1-1-m1-q6
        type: build
        prompt: Wo wohnst du?
        tiles: [Ich, wohne, in, Berlin.]
        answer: Ich wohne in Berlin.
  - statement: Ich kann buchstabieren und Farben nennen.
    questions:
      - id: a1-1-m1-q7
        type: choice
        prompt: "Ich buchstabiere: G, R, Ü, N. Welche Farbe ist das?"
        options: [Rot, Grün, Gelb]
        answer: Grün
