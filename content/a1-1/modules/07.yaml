id: a1-1-m7
number: 7
title: Alles Gute!
picture: noto:birthday-cake

guests:
  - { id: verkaeufer, name: Verkäufer, voice: man, picture: noto:man-office-worker-medium-skin-tone }

words:
  - id: geburtstag
    article: der
    lemma: Geburtstag
    plural: Geburtstage
    example: Mila hat im Mai Geburtstag.
    translations: { en: birthday }
    picture: own:geburtstag
  - id: kalender
    article: der
    lemma: Kalender
    plural: Kalender
    example: Amira malt einen Kalender.
    translations: { en: calendar }
    picture: own:kalender
  - id: feiern
    lemma: feiern
    example: Wir feiern am Samstag.
    translations: { en: to celebrate }
    picture: noto:party-popper
  - id: bunt
    lemma: bunt
    example: Der Papagei ist schön bunt.
    translations: { en: colourful }
    picture: own:bunt
  - id: einladung
    article: die
    lemma: Einladung
    plural: Einladungen
    example: Danke für die Einladung!
    translations: { en: invitation }
    picture: own:einladung
  - id: spiel
    article: das
    lemma: Spiel
    plural: Spiele
    example: Das Spiel beginnt um vier Uhr.
    translations: { en: game }
    picture: noto:game-die
  - id: limonade
    article: die
    lemma: Limonade
    plural: Limonaden
    example: Möchtest du Limonade trinken?
    translations: { en: "lemonade, fizzy drink" }
    picture: own:limonade
  - id: popcorn
    article: das
    lemma: Popcorn
    example: Ist das Popcorn süß oder salzig?
    translations: { en: popcorn }
    picture: noto:popcorn
  - id: geschenk
    article: das
    lemma: Geschenk
    plural: Geschenke
    example: Das Geschenk ist für dich.
    translations: { en: "present, gift" }
    picture: noto:wrapped-gift
  - id: freund
    article: der
    lemma: Freund
    plural: Freunde
    example: Das Buch ist für meinen Freund.
    translations: { en: friend (male) }
    picture: noto:men-holding-hands
  - id: freundin
    article: die
    lemma: Freundin
    plural: Freundinnen
    example: Amira ist Milas Freundin.
    translations: { en: friend (female) }
    picture: noto:women-holding-hands
  - id: teddy
    article: der
    lemma: Teddy
    plural: Teddys
    example: Das Baby hat einen Teddy.
    translations: { en: teddy bear }
    picture: noto:teddy-bear
  - id: roboter
    article: der
    lemma: Roboter
    plural: Roboter
    example: Der Roboter kann sprechen.
    translations: { en: robot }
    picture: noto:robot
  - id: kuchen
    article: der
    lemma: Kuchen
    plural: Kuchen
    example: Wir backen einen Kuchen für Oma.
    translations: { en: cake }
    picture: own:kuchen
  - id: kerze
    article: die
    lemma: Kerze
    plural: Kerzen
    example: Wir brauchen noch eine Kerze.
    translations: { en: candle }
    picture: noto:candle
  - id: luftballon
    article: der
    lemma: Luftballon
    plural: Luftballons
    example: Da fliegt mein Luftballon!
    translations: { en: balloon }
    picture: noto:balloon
  - id: keks
    article: der
    lemma: Keks
    plural: Kekse
    example: Kann ich einen Keks haben?
    translations: { en: biscuit }
    picture: noto:cookie
  - id: bonbon
    article: das
    lemma: Bonbon
    plural: Bonbons
    example: Das Bonbon ist sehr süß.
    translations: { en: (boiled) sweet }
    picture: noto:candy
  - id: lied
    article: das
    lemma: Lied
    plural: Lieder
    example: Wir singen ein Lied für Jonas.
    translations: { en: song }
    picture: noto:musical-score
  - id: blume
    article: die
    lemma: Blume
    plural: Blumen
    example: Die Blume ist für meine Mutter.
    translations: { en: flower }
    picture: noto:tulip
  - id: laut
    lemma: laut
    example: Die Musik ist sehr laut.
    translations: { en: loud }
    picture: noto:speaker-high-volume
  - id: gluecklich
    lemma: glücklich
    example: Alle Freunde sind da und ich bin glücklich.
    translations: { en: happy }
    picture: noto:smiling-face-with-smiling-eyes

pages:
  - number: 40
    title: Wann hast du Geburtstag?
    words: [geburtstag, kalender, feiern, bunt]
    videos: [a1-1-m7-monate]
    audioExercises: [a1-1-m7-der-kalender, a1-1-m7-familie-winkler-feiert]
    blocks:
      - type: box
        kind: grammar
        title: Die zwölf Monate
        rows:
          - [Januar, Februar, März, April, Mai, Juni]
          - [Juli, August, September, Oktober, November, Dezember]
        lines: ["Wann? _Im_ Februar. Aber: _am_ Samstag, _am_ dritten Februar"]
      - type: dialogue
        instruction: Amira bastelt einen Kalender. Hör zu und ergänze.
        audioExercise: a1-1-m7-der-kalender
        lines:
          - { speaker: david, text: "Dein Kalender ist aber bunt!" }
          - { speaker: amira, text: "Danke! Ich habe im [Januar] Geburtstag. Und du, David?" }
          - { speaker: david, text: "Im [August]. Und Mila feiert im [Mai]." }
          - { speaker: amira, text: "Und wann hast du Geburtstag, Jonas?" }
          - { speaker: jonas, text: "Am dritten [Juli]. Oh, das ist ja schon bald!" }
      - type: match
        instruction: Wann feiert Familie Winkler? Hör zu und verbinde.
        audioExercise: a1-1-m7-familie-winkler-feiert
        picture: noto:confetti-ball
        pairs:
          - { left: Lena, right: im März }
          - { left: Mama, right: im Oktober }
          - { left: Opa Karl, right: im Dezember }
          - { left: Papa, right: im Juni }
      - type: gaps
        instruction: Im oder am? Ergänze.
        items:
          - Wir feiern [im] April.
          - Oma kommt [am] Sonntag.
          - Hast du [am] Freitag Zeit?
          - Wir haben [im] Juli Ferien.
      - type: speak
        instruction: Fragt und stellt euch von Januar bis Dezember auf.
        bubbles: [Wann hast du Geburtstag?, Im November. Und du?]

  - number: 41
    title: Einladung zum Piratenfest
    words: [einladung, spiel, limonade, popcorn]
    videos: [a1-1-m7-kannst-du-kommen]
    audioExercises: [a1-1-m7-drei-nachrichten]
    blocks:
      - type: text
        instruction: Lies die Einladung. Wann beginnt das Fest?
        style: letter
        title: Ahoi, liebe Piraten!
        paragraphs:
          - Am dritten Juli habe ich Geburtstag. Das _möchte_ ich _feiern_! Das Fest beginnt um drei Uhr. Es gibt Popcorn, Limonade und viele Spiele. Wir _können_ auch einen Schatz _suchen_.
          - _Könnt_ ihr _kommen_?
          - Kapitän Jonas, Marktplatz 4
      - type: box
        kind: grammar
        title: können
        rows:
          - [ich _kann_, wir können]
          - [du _kannst_, ihr könnt]
          - ["er, sie, es _kann_", sie können]
        lines: [Ich _kann_ um drei Uhr _kommen_., Ich _möchte_ Limonade _trinken_.]
      - type: choice
        instruction: Wer kann wann kommen? Hör zu und kreuze an.
        audioExercise: a1-1-m7-drei-nachrichten
        picture: noto:pirate-flag
        items:
          - { question: Amira, options: [um 3 Uhr, um 4 Uhr, gar nicht], answer: um 3 Uhr }
          - { question: Opa Karl, options: [um 3 Uhr, um 4 Uhr, gar nicht], answer: gar nicht }
          - { question: David, options: [um 3 Uhr, um 4 Uhr, gar nicht], answer: um 4 Uhr }
      - type: sentences
        instruction: Schreib die Sätze mit „können“.
        items:
          - { prompt: Mila kommt auch., answer: Mila kann auch kommen. }
          - { prompt: Wir machen ein Spiel., answer: Wir können ein Spiel machen. }
          - { prompt: Machst du Popcorn?, answer: Kannst du Popcorn machen? }
      - type: speak
        instruction: Ladet euch ein. Sagt zu oder sagt ab.
        bubbles: [Kannst du um fünf Uhr kommen?, "Tut mir leid, da kann ich nicht.", Kannst du vielleicht um sechs Uhr?, "Ja, danke! Ich komme gern."]

  - number: 42
    title: Im Spielzeugladen
    words: [geschenk, freund, freundin, teddy, roboter]
    videos: [a1-1-m7-fuer-meinen-freund]
    audioExercises: [a1-1-m7-im-laden, a1-1-m7-davids-geschenk]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-1-m7-im-laden
        lines:
          - { speaker: mila, text: "Ich suche ein [Geschenk]." }
          - { speaker: verkaeufer, text: "Für {die:deine} [Freundin]?" }
          - { speaker: mila, text: "Nein, für {der:meinen} Freund Jonas." }
          - { speaker: verkaeufer, text: "Vielleicht {der:einen} [Teddy]?" }
          - { speaker: mila, text: "Nein, ich nehme [zehn] Kulis." }
          - { speaker: verkaeufer, text: "So viele?" }
          - { speaker: mila, text: "Ja, er verliert immer alles!" }
      - type: box
        kind: grammar
        title: für + Akkusativ
        rows:
          - ["für {der:meinen}", Freund]
          - ["für {die:meine}", Freundin]
          - ["für {das:mein}", Pferd]
          - [für meine, Eltern]
        lines: ["Auch: für {der:deinen} Freund", Das ist _für dich_!]
      - type: trueFalse
        instruction: David bastelt ein Geschenk. Hör zu und kreuze an.
        audioExercise: a1-1-m7-davids-geschenk
        picture: noto:hammer-and-wrench
        items:
          - { statement: Der Roboter ist für Davids Bruder., isTrue: false }
          - { statement: Der Roboter kann tanzen., isTrue: false }
          - { statement: Der Roboter kann Rucksäcke suchen., isTrue: true }
      - type: gaps
        instruction: Meinen, meine oder mein? Ergänze.
        items:
          - ein Foto für [meinen] Opa
          - ein Buch für [meine] Tante
          - Salat für [mein] Kaninchen
          - ein Teddy für [meinen] Bruder
      - type: speak
        instruction: Malt Geschenke und fragt.
        bubbles: ["Ist das für {der:deinen} Vater?", "Nein, das ist für dich!"]

  - number: 43
    title: Wo ist der Kuchen?
    words: [kuchen, kerze, luftballon, keks, bonbon]
    audioExercises: [a1-1-m7-alles-fertig]
    blocks:
      - type: pictures
        instruction: Ist alles da? Hör zu und schreib die Zahlen.
        audioExercise: a1-1-m7-alles-fertig
        items:
          - { picture: noto:balloon, caption: "[24] Luftballons" }
          - { picture: noto:candy, caption: "[50] Bonbons" }
          - { picture: noto:candle, caption: "[11] Kerzen" }
          - { picture: noto:cookie, caption: "[17] Kekse" }
      - type: text
        instruction: Lies die Geschichte. Was ist der Schatz?
        title: Die Schatzsuche
        paragraphs:
          - "Um vier Uhr möchten die Piraten Kuchen essen. Aber der Tisch ist leer! „Bruno!“, ruft Jonas. Nein, der Hund schläft. Da findet Amira einen Zettel: „Könnt ihr den Schatz finden? Sucht die Bonbons!“ Mila sieht ein Bonbon im Flur und noch ein Bonbon im Kinderzimmer. Dort steht eine Kiste. David öffnet die Kiste: Da ist der Kuchen!"
      - type: sequence
        instruction: Was passiert zuerst? Nummeriere.
        items:
          - Der Kuchen ist weg.
          - Amira findet einen Zettel.
          - Mila sieht die Bonbons.
          - David öffnet die Kiste.
      - type: box
        kind: phrases
        title: Am Tisch
        lines:
          - Möchtest du ein Stück Kuchen?
          - Ja, gern! / Nein, danke.
          - Kann ich einen Keks haben?
          - Natürlich. Bitte schön!
      - type: speak
        instruction: Spielt Gast und Geburtstagskind.
        bubbles: ["Kann ich {das:ein} Bonbon haben?", "Natürlich. Bitte schön!"]

  - number: 44
    title: Herzlichen Glückwunsch!
    words: [lied, blume, laut, gluecklich]
    audioExercises: [a1-1-m7-die-ueberraschung]
    blocks:
      - type: text
        instruction: Sprecht den Liedtext erst leise, dann laut.
        style: poster
        title: Ein Lied für Jonas
        paragraphs:
          - Elf Kerzen und ein Kuchen,
          - wir kommen dich besuchen.
          - Die Blumen sind so bunt,
          - und laut singt auch dein Hund.
          - Wir feiern heute hier
          - und gratulieren dir!
      - type: box
        kind: phrases
        title: Gratulieren und danken
        lines:
          - Alles Gute zum Geburtstag!
          - Herzlichen Glückwunsch!
          - Viel Glück!
          - Das ist für dich.
          - Vielen Dank für das Geschenk!
      - type: choice
        instruction: Es klingelt! Hör zu und kreuze an.
        audioExercise: a1-1-m7-die-ueberraschung
        picture: noto:bouquet
        items:
          - { question: Wer kommt?, options: [Herr Keller, Opa Karl], answer: Opa Karl }
          - { question: Die Blumen sind, options: [für Mama, für Jonas], answer: für Mama }
          - { question: Jonas fährt Boot, options: [im Juli, im August], answer: im August }
      - type: match
        instruction: Was passt zusammen? Verbinde.
        pairs:
          - { left: Herzlichen, right: Glückwunsch! }
          - { left: Alles, right: Gute! }
          - { left: Ich bin so, right: glücklich! }
          - { left: Wir singen ein, right: Lied. }
      - type: write
        instruction: Schreib eine Geburtstagskarte.
        example: Liebe Mila, alles Gute! Die Blume ist für dich. Dein Paul
        lineCount: 1

  - number: 45
    title: "Das kann ich: Geburtstag"
    audioExercises: [a1-1-m7-fips-feiert]
    blocks:
      - type: gaps
        instruction: Auch Fips möchte feiern. Hör zu und ergänze die Einladung.
        audioExercise: a1-1-m7-fips-feiert
        picture: noto:deciduous-tree
        items: ["Tag: am [Freitag]", "Zeit: um [zwei] Uhr", "Essen: [Kekse]", "Getränk: [Limonade]"]
      - type: selfCheck

audioExercises:
  - id: a1-1-m7-der-kalender
    title: Der Geburtstagskalender
    lines:
      - { speaker: narrator, text: "Amira bastelt einen Kalender für die Klasse." }
      - { speaker: david, text: "Dein Kalender ist aber bunt!" }
      - { speaker: amira, text: "Danke! Ich habe im Januar Geburtstag. Und du, David?" }
      - { speaker: david, text: "Im August. Und Mila feiert im Mai." }
      - { speaker: amira, text: "Und wann hast du Geburtstag, Jonas?" }
      - { speaker: jonas, text: "Am dritten Juli. Oh, das ist ja schon bald!" }
  - id: a1-1-m7-familie-winkler-feiert
    title: Wer feiert wann?
    lines:
      - { speaker: herr-winkler, text: "Jonas, wann hat Lena Geburtstag?" }
      - { speaker: jonas, text: "Im März. Und Mama feiert im Dezember." }
      - { speaker: herr-winkler, text: "Nein, Mama feiert im Oktober. Im Dezember hat Opa Karl Geburtstag. Und ich?" }
      - { speaker: jonas, text: "Das ist leicht, Papa. Im Juni! Moment, wir haben ja Juni. Ist das heute?" }
      - { speaker: herr-winkler, text: "Nein, morgen. Du hast Glück!" }
  - id: a1-1-m7-drei-nachrichten
    title: Drei Nachrichten für Jonas
    lines:
      - { speaker: amira, text: "Hallo, hier ist Amira. Danke für die Einladung! Ich bin um drei Uhr da." }
      - { speaker: opa-karl, text: "Hier ist Opa Karl. Tut mir leid, ich kann nicht kommen. Mein Auto ist kaputt." }
      - { speaker: david, text: "Hier ist David. Um drei Uhr spiele ich noch Klavier. Aber ich kann um vier Uhr kommen!" }
  - id: a1-1-m7-im-laden
    title: Mila im Spielzeugladen
    lines:
      - { speaker: verkaeufer, text: "Guten Tag! Kann ich helfen?" }
      - { speaker: mila, text: "Ich suche ein Geschenk." }
      - { speaker: verkaeufer, text: "Für deine Freundin?" }
      - { speaker: mila, text: "Nein, für meinen Freund Jonas." }
      - { speaker: verkaeufer, text: "Vielleicht einen Teddy?" }
      - { speaker: mila, text: "Nein, ich nehme zehn Kulis." }
      - { speaker: verkaeufer, text: "So viele?" }
      - { speaker: mila, text: "Ja, er verliert immer alles!" }
  - id: a1-1-m7-davids-geschenk
    title: Davids Erfindung
    lines:
      - { speaker: amira, text: "Oh, ein Roboter! Ist er für deinen Bruder, David?" }
      - { speaker: david, text: "Nein, das ist mein Geschenk für Jonas." }
      - { speaker: amira, text: "Kann er tanzen?" }
      - { speaker: david, text: "Nein, das kann er nicht. Aber er kann Rucksäcke suchen." }
      - { speaker: amira, text: "Das ist perfekt für Jonas! Aber wer sucht dann den Roboter?" }
  - id: a1-1-m7-alles-fertig
    title: Ist alles da?
    lines:
      - { speaker: herr-winkler, text: "Jonas, gleich kommen deine Freunde. Ist alles da?" }
      - { speaker: jonas, text: "Ja! Wir haben vierundzwanzig Luftballons und fünfzig Bonbons." }
      - { speaker: herr-winkler, text: "Gut. Hier sind elf Kerzen für den Kuchen. Und wo sind die zwanzig Kekse?" }
      - { speaker: jonas, text: "Hier. Aber es sind nur noch siebzehn." }
      - { speaker: herr-winkler, text: "Siebzehn?" }
      - { speaker: jonas, text: "Ja, Papa. Ein Koch probiert immer!" }
  - id: a1-1-m7-die-ueberraschung
    title: Die Überraschung
    lines:
      - { speaker: mila, text: "Jonas, es klingelt! Sind wir so laut?" }
      - { speaker: jonas, text: "Opa Karl! Aber dein Auto ist doch kaputt!" }
      - { speaker: opa-karl, text: "Es gibt ja auch Züge. Alles Gute zum Geburtstag!" }
      - { speaker: jonas, text: "Danke! Oh, Blumen?" }
      - { speaker: opa-karl, text: "Die Blumen sind für deine Mama. Dein Geschenk kommt im August: Wir fahren zusammen Boot!" }
      - { speaker: jonas, text: "Opa, ich bin so glücklich!" }
  - id: a1-1-m7-fips-feiert
    title: Ein Fest im Schulhof
    lines:
      - { speaker: fips, text: "Mila, bald sind Ferien. Das möchte ich feiern! Kannst du am Freitag kommen?" }
      - { speaker: mila, text: "Ja, gern, Fips! Um drei Uhr?" }
      - { speaker: fips, text: "Nein, schon um zwei Uhr. Es gibt Kekse und Limonade." }
      - { speaker: mila, text: "Toll! Möchtest du ein Geschenk?" }
      - { speaker: fips, text: "Nein, danke. Ich möchte nur die Krümel haben!" }

videos:
  - id: a1-1-m7-monate
    title: Die zwölf Monate
    scenes:
      - layout: mascot
        steps:
          - { say: Ein Jahr hat zwölf Monate. Sprich mit!, text: Ein Jahr hat zwölf Monate., picture: own:kalender }
      - layout: sentences
        heading: Von Januar bis Juni
        steps:
          - { say: "Januar, Februar, März.", tiles: [Januar, Februar, März], picture: noto:snowman }
          - { say: "April, Mai, Juni.", tiles: [April, Mai, Juni], picture: noto:tulip }
      - layout: sentences
        heading: Von Juli bis Dezember
        steps:
          - { say: "Juli, August, September.", tiles: [Juli, August, September], picture: noto:sun }
          - { say: "Oktober, November, Dezember.", tiles: [Oktober, November, Dezember], picture: noto:fallen-leaf }
      - layout: cards
        heading: im oder am?
        steps:
          - { say: "Mila hat im Mai Geburtstag. Bei Monaten sagst du: im.", text: _im_ Mai, picture: own:kalender }
          - { say: "Sie feiert am Samstag. Bei Tagen sagst du: am.", text: _am_ Samstag, picture: noto:party-popper }
      - layout: mascot
        pose: listening
        steps:
          - { say: Ich habe im April Geburtstag., text: _im_ April, picture: noto:hatching-chick }
          - { say: Und du? Wann hast du Geburtstag?, text: Ich habe _im_ … Geburtstag. }
  - id: a1-1-m7-kannst-du-kommen
    title: Kannst du kommen?
    scenes:
      - layout: dialogue
        heading: Ja oder nein?
        steps:
          - { speaker: jonas, say: Ich feiere Geburtstag. Kannst du kommen?, text: _Kannst_ du _kommen_? }
          - { speaker: mila, say: "Ja, ich komme gern!" }
          - speaker: opa-karl
            say: Tut mir leid, ich kann nicht kommen.
            text: Tut mir leid, ich _kann_ nicht _kommen_.
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Ein Satz, zwei Verben! Wo stehen sie?", text: "Ein Satz, zwei Verben!", picture: own:einladung }
      - layout: sentences
        heading: Der Infinitiv steht am Ende
        steps:
          - say: Ich kann um drei Uhr kommen. Das Verb kommen steht am Ende.
            tiles: [Ich, _kann_, um drei Uhr, _kommen._]
          - { say: Wir können Musik hören., tiles: [Wir, _können_, Musik, _hören._] }
          - say: "Das geht auch mit möchten: Jonas möchte Limonade trinken."
            tiles: [Jonas, _möchte_, Limonade, _trinken._]
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Ich kann gut fliegen. Und was kannst du gut?, text: Ich _kann_ gut _fliegen_. }
  - id: a1-1-m7-fuer-meinen-freund
    title: für meinen Freund
    scenes:
      - layout: mascot
        steps:
          - { say: Schau mal! Heute habe ich viele Geschenke., text: So viele Geschenke!, picture: noto:wrapped-gift }
      - layout: cards
        heading: für + Akkusativ
        steps:
          - { say: Der Keks ist für meinen Freund., text: "für {der:meinen} Freund", picture: noto:cookie }
          - { say: Die Blume ist für meine Freundin., text: "für {die:meine} Freundin", picture: noto:tulip }
          - { say: Die Feder ist für mein Nest., text: "für {das:mein} Nest", picture: noto:feather }
      - layout: table
        heading: Nur maskulin ist neu
        columns: [Das ist …, Das ist für …]
        steps:
          - { say: "Hör genau zu: mein Freund, für meinen Freund.", row: ["{der:mein} Freund", mein_en_ Freund] }
          - { say: "Dein Bruder, für deinen Bruder.", row: ["{der:dein} Bruder", dein_en_ Bruder] }
          - say: Am Ende steht E, N.
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Ein Geschenk habe ich noch., text: Noch ein Geschenk?, picture: noto:wrapped-gift }
          - say: Der Stern ist für dich. Du kannst schon so viel Deutsch!
            text: Der Stern ist _für dich_!
            picture: noto:glowing-star

selfChecks:
  - statement: Ich kann sagen, wann ich Geburtstag habe.
    questions:
      - id: a1-1-m7-q1
        type: choice
        prompt: März, April, Mai. Welcher Monat kommt dann?
        options: [Juli, Januar, Juni]
        answer: Juni
      - id: a1-1-m7-q2
        type: build
        prompt: Wann hast du Geburtstag?
        tiles: [Ich, habe, im, Oktober, Geburtstag.]
        answer: Ich habe im Oktober Geburtstag.
  - statement: Ich kann einladen, zusagen und absagen.
    questions:
      - id: a1-1-m7-q3
        type: choice
        prompt: Dein Freund feiert, aber du hast keine Zeit. Was sagst du?
        options: [Ich kann leider nicht., Ich komme gern., Bis Samstag!]
        answer: Ich kann leider nicht.
      - id: a1-1-m7-q4
        type: build
        prompt: Du möchtest feiern. Was fragst du deine Freundin?
        tiles: [Kannst du, um, drei, Uhr, kommen?]
        answer: Kannst du um drei Uhr kommen?
  - statement: Ich kann gratulieren und etwas schenken.
    questions:
      - id: a1-1-m7-q5
        type: choice
        prompt: Deine Oma hat Geburtstag. Wie gratulierst du?
        options: [Guten Appetit!, Alles Gute!, Tut mir leid!]
        answer: Alles Gute!
      - id: a1-1-m7-q6
        type: build
        prompt: Ist das Geschenk für deinen Bruder oder für deinen Freund?
        tiles: [Es, ist, für, meinen, Freund.]
        answer: Es ist für meinen Freund.
