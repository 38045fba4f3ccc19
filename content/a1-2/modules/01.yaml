id: a1-2-m1
number: 1
title: Von früh bis spät
picture: noto:alarm-clock

guests:
  - { id: robo, name: Robo, voice: elderlyMan, picture: noto:robot }
  - { id: herr-berger, name: Herr Berger, voice: man, picture: noto:man-medium-light-skin-tone }

words:
  - id: wecker
    article: der
    lemma: Wecker
    plural: Wecker
    example: Mein Wecker klingelt um halb sieben.
    translations: { en: alarm clock }
    picture: noto:alarm-clock
  - id: uhr
    article: die
    lemma: Uhr
    plural: Uhren
    example: Meine Uhr ist kaputt. Wie spät ist es?
    translations: { en: "watch, clock" }
    picture: noto:watch
  - id: morgen
    article: der
    lemma: Morgen
    plural: Morgen
    example: Am Morgen singen die Vögel.
    translations: { en: morning }
    picture: noto:sunrise-over-mountains
  - id: bus
    article: der
    lemma: Bus
    plural: Busse
    example: Der Bus kommt um Viertel vor acht.
    translations: { en: bus }
    picture: noto:bus
  - id: aufstehen
    lemma: aufstehen
    example: Am Sonntag kann ich spät aufstehen.
    translations: { en: to get up }
    picture: own:aufstehen
  - id: muede
    lemma: müde
    example: Mila ist müde und möchte schlafen.
    translations: { en: tired }
    picture: noto:yawning-face
  - id: duschen
    lemma: duschen
    example: David duscht nur fünf Minuten.
    translations: { en: to have a shower }
    picture: noto:shower
  - id: seife
    article: die
    lemma: Seife
    plural: Seifen
    example: Die Seife riecht gut.
    translations: { en: soap }
    picture: noto:soap
  - id: zahnbuerste
    article: die
    lemma: Zahnbürste
    plural: Zahnbürsten
    example: Ist das deine Zahnbürste?
    translations: { en: toothbrush }
    picture: noto:toothbrush
  - id: stundenplan
    article: der
    lemma: Stundenplan
    plural: Stundenpläne
    example: Mein Stundenplan ist neu.
    translations: { en: school timetable }
    picture: own:stundenplan
  - id: mathematik
    article: die
    lemma: Mathematik
    example: Am Montag haben wir zwei Stunden Mathematik.
    translations: { en: maths }
    picture: own:mathematik
  - id: pausenbrot
    article: das
    lemma: Pausenbrot
    plural: Pausenbrote
    example: Um halb zehn esse ich mein Pausenbrot.
    translations: { en: break-time sandwich }
    picture: noto:sandwich
  - id: hausaufgabe
    article: die
    lemma: Hausaufgabe
    plural: Hausaufgaben
    example: Die Hausaufgabe für Dienstag ist leicht.
    translations: { en: homework }
    picture: noto:memo
  - id: kochen
    lemma: kochen
    example: Am Abend kochen wir eine Suppe.
    translations: { en: to cook }
    picture: own:kochen
  - id: fernsehen
    lemma: fernsehen
    example: Möchtest du lesen oder fernsehen?
    translations: { en: to watch television }
    picture: own:fernsehen
  - id: baden
    lemma: baden
    example: Das Baby badet gern.
    translations: { en: to have a bath }
    picture: noto:person-taking-bath
  - id: gehen
    lemma: gehen
    example: Um ein Uhr gehen wir nach Hause.
    translations: { en: "to go, to walk" }
    picture: noto:person-walking
  - id: nacht
    article: die
    lemma: Nacht
    plural: Nächte
    example: In der Nacht ist mein Hamster wach.
    translations: { en: night }
    picture: noto:night-with-stars
  - id: fruehstueck
    article: das
    lemma: Frühstück
    plural: Frühstücke
    example: Das Frühstück ist um sieben Uhr fertig.
    translations: { en: breakfast }
    picture: own:fruehstueck
  - id: muesli
    article: das
    lemma: Müsli
    plural: Müslis
    example: Zum Frühstück esse ich Müsli.
    translations: { en: muesli }
    picture: own:muesli
  - id: kaffee
    article: der
    lemma: Kaffee
    plural: Kaffees
    example: Mein Vater trinkt zuerst einen Kaffee.
    translations: { en: coffee }
    picture: noto:hot-beverage
  - id: roller
    article: der
    lemma: Roller
    plural: Roller
    example: Heute nimmt Mila den Roller.
    translations: { en: scooter }
    picture: noto:kick-scooter

pages:
  - number: 4
    title: Wie spät ist es?
    words: [wecker, uhr, morgen, muede, bus]
    videos: [a1-2-m1-wie-spaet]
    audioExercises: [a1-2-m1-mila-verschlaeft, a1-2-m1-wer-kommt-wann]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-2-m1-mila-verschlaeft
        lines:
          - { speaker: frau-berger, text: "Guten [Morgen], Mila!" }
          - { speaker: mila, text: "Ich bin so müde. Wie spät ist es?" }
          - { speaker: frau-berger, text: "Es ist schon halb [acht]!" }
          - { speaker: mila, text: "Mein Wecker zeigt [drei] Uhr." }
          - { speaker: frau-berger, text: "Dein Wecker ist kaputt. Meine Uhr geht richtig." }
          - { speaker: mila, text: "Oh nein, da fährt mein [Bus]!" }
      - type: box
        kind: grammar
        title: Es ist …
        rows:
          - ["7:00", sieben _Uhr_]
          - ["7:10", zehn _nach_ sieben]
          - ["7:15", Viertel _nach_ sieben]
          - ["7:30", _halb_ acht]
          - ["7:45", Viertel _vor_ acht]
        lines: ["1:00 = eins oder ein Uhr", "13:30 = dreizehn Uhr dreißig"]
      - type: pictures
        instruction: Was zeigen die Uhren? Schreib die Zahl als Wort.
        items:
          - { picture: noto:four-oclock, caption: "[vier] Uhr" }
          - { picture: noto:nine-oclock, caption: "[neun] Uhr" }
          - { picture: noto:two-thirty, caption: "halb [drei]" }
          - { picture: noto:ten-thirty, caption: "halb [elf]" }
      - type: match
        instruction: Wer ist wann da? Hör zu und verbinde.
        audioExercise: a1-2-m1-wer-kommt-wann
        pairs:
          - { left: Amira, right: "7:45 Uhr" }
          - { left: Mila, right: "8:15 Uhr" }
          - { left: Frau Sommer, right: "7:30 Uhr" }
          - { left: Jonas, right: "7:55 Uhr" }
      - type: speak
        instruction: Zeichnet Uhren. Fragt und antwortet.
        bubbles: [Wie viel Uhr ist es?, Es ist Viertel nach zwei.]

  - number: 5
    title: Robo weckt David auf
    words: [aufstehen, duschen, seife, zahnbuerste]
    videos: [a1-2-m1-ich-stehe-auf]
    audioExercises: [a1-2-m1-robo-weckt-mila]
    blocks:
      - type: text
        instruction: Lies. Fünf Verben haben zwei Teile. Unterstreiche sie.
        title: David kommt nie zu spät
        paragraphs:
          - Mein Roboter Robo ist jetzt auch ein Wecker. Um halb sieben macht er das Licht an. Ich bin noch müde, aber ich stehe sofort auf. Robo singt nämlich sehr schlecht!
          - Ich dusche, und Robo bringt die Seife und die Zahnbürste. Um sieben packt er meine Hefte ein. Heute rufe ich Mila an. Vielleicht weckt Robo auch Mila auf?
      - type: box
        kind: grammar
        title: Trennbare Verben
        columns: [Infinitiv, Position 1, Position 2, "–", Ende]
        rows:
          - [_auf_stehen, Ich, _stehe_, um sieben, _auf_.]
          - [_an_rufen, Wann, _rufst_, du Mila, _an_?]
      - type: trueFalse
        instruction: Robo besucht Mila. Hör zu und kreuze an.
        audioExercise: a1-2-m1-robo-weckt-mila
        picture: noto:robot
        items:
          - { statement: "Robo kommt um Viertel nach sechs.", isTrue: false }
          - { statement: "Robo macht Musik an.", isTrue: true }
          - { statement: "Mila steht sofort auf.", isTrue: false }
          - { statement: "Am Ende schläft Robo ein.", isTrue: true }
      - type: sentences
        instruction: Schreib Sätze. Beginne mit dem Namen.
        items:
          - { prompt: Amira / früh / aufstehen, answer: Amira steht früh auf. }
          - { prompt: Jonas / die Seife / einpacken, answer: Jonas packt die Seife ein. }
          - { prompt: Paul / das Licht / anmachen, answer: Paul macht das Licht an. }

  - number: 6
    title: Der Stundenplan ist da
    words: [stundenplan, mathematik, pausenbrot, hausaufgabe]
    videos: [a1-2-m1-um-am-von-bis]
    audioExercises: [a1-2-m1-der-mittwoch, a1-2-m1-wann-hast-du-zeit]
    blocks:
      - type: text
        style: letter
        instruction: Hör zu und ergänze.
        audioExercise: a1-2-m1-der-mittwoch
        title: "Stundenplan 6b: Mittwoch"
        paragraphs:
          - "8:00 bis 9:30 Uhr: [Mathematik]"
          - "9:30 bis 10:00 Uhr: Pause"
          - "10:00 bis 10:45 Uhr: [Deutsch]"
          - "10:45 bis 11:30 Uhr: Biologie"
          - "11:30 bis 13:00 Uhr: [Sport]"
      - type: box
        kind: grammar
        title: Wann? Wie lange?
        rows:
          - [Uhrzeit, _um_ acht Uhr]
          - [Tag, _am_ Mittwoch]
          - [Tageszeit, _am_ Nachmittag]
          - [Dauer, _von_ acht _bis_ eins]
        lines: ["Aber: _in der_ Nacht"]
      - type: choice
        instruction: Wann hat Amira Zeit? Hör zu und kreuze an.
        audioExercise: a1-2-m1-wann-hast-du-zeit
        picture: noto:horse-face
        items:
          - { question: Amira reitet, options: [am Mittwoch, am Freitag], answer: am Mittwoch }
          - { question: Sie macht Hausaufgaben, options: [bis zwei, bis drei], answer: bis drei }
          - { question: Sie besucht Mila, options: [um vier, um halb vier], answer: um halb vier }
      - type: gaps
        instruction: „Um“, „am“, „von“ oder „bis“? Ergänze.
        items:
          - Jonas isst das Pausenbrot schon [um] acht Uhr.
          - Kunst und Erdkunde haben wir immer [am] Donnerstag.
          - Mila macht [von] vier [bis] fünf Uhr Hausaufgaben.
      - type: write
        instruction: Du machst den Stundenplan! Was hast du wann?
        example: Am Freitag habe ich von zehn bis zwölf Uhr Kunst.

  - number: 7
    title: Amira hat einen Plan
    words: [kochen, fernsehen, baden, gehen, nacht]
    videos: [a1-2-m1-zuerst-dann-danach]
    audioExercises: [a1-2-m1-milas-abend]
    blocks:
      - type: sequence
        instruction: Hör zu und nummeriere.
        audioExercise: a1-2-m1-milas-abend
        items:
          - Mila und Papa kochen.
          - Mila sieht fern.
          - Sie badet.
          - Sie spielt Gitarre.
          - Sie geht ins Bett.
          - Sie liest Krimis.
      - type: box
        kind: grammar
        title: Die Reihenfolge
        rows:
          - [Zuerst, _lerne_, ich.]
          - [Dann, _esse_, ich.]
          - [Danach, _sehe_, ich _fern_.]
        lines: [Das Verb steht auf Position 2.]
      - type: text
        style: letter
        instruction: Lies Amiras Brief. Unterstreiche alle Uhrzeiten.
        picture: noto:owl
        paragraphs:
          - Liebe Mila,
          - "du bist doch keine Eule! Hier ist mein Plan für Freitagabend: Zuerst packst du deinen Rucksack. Dann badest du. Du siehst nur von sieben bis halb acht fern. Danach kannst du lesen. Um halb neun machst du das Licht aus. Und in der Nacht? Da schläfst du!"
          - Deine Amira
      - type: trueFalse
        instruction: Was steht im Brief? Kreuze an.
        items:
          - { statement: "Zuerst badet Mila.", isTrue: false }
          - { statement: "Sie sieht dreißig Minuten fern.", isTrue: true }
          - { statement: "Um neun Uhr ist das Licht schon aus.", isTrue: true }
      - type: write
        instruction: Was machst du am Abend? Schreib drei Sätze.
        example: Zuerst esse ich. Dann … Danach …

  - number: 8
    title: Endlich pünktlich!
    words: [fruehstueck, muesli, kaffee, roller]
    audioExercises: [a1-2-m1-wo-sind-alle]
    blocks:
      - type: dialogue
        instruction: Lest zu zweit. Was möchte Milas Vater wohl sagen?
        lines:
          - { speaker: mila, text: "Guten Morgen, Papa! Das Frühstück ist fertig. Hier ist dein Kaffee." }
          - { speaker: herr-berger, text: "Träume ich? Es ist erst sieben Uhr! Mila, heute ist …" }
          - { speaker: mila, text: "Keine Zeit! Ich esse schnell mein Müsli, dann fahre ich los." }
          - { speaker: herr-berger, text: "Aber der Schulbus fährt heute nicht. Es ist doch …" }
          - { speaker: mila, text: "Kein Problem, ich nehme den Roller. Tschüss!" }
      - type: choice
        instruction: Wie geht die Geschichte weiter? Hör zu und kreuze an.
        audioExercise: a1-2-m1-wo-sind-alle
        picture: noto:school
        items:
          - { question: "Wie spät ist es?", options: ["8:20 Uhr", "7:40 Uhr"], answer: "7:40 Uhr" }
          - { question: "Wer ist auch da?", options: [Frau Sommer, Herr Keller], answer: Herr Keller }
          - { question: "Heute ist", options: [Samstag, Sonntag], answer: Samstag }
      - type: gaps
        instruction: Erzähl die Geschichte. Ergänze.
        hasWordBank: true
        items:
          - Zuerst steht Mila [auf].
          - Dann isst sie [Müsli].
          - Papa trinkt [Kaffee].
          - Danach fährt Mila [Roller].
          - Endlich kommt sie [pünktlich]!
      - type: box
        kind: phrases
        title: Zu früh oder zu spät?
        lines:
          - Wann fängt die Schule an?
          - Bin ich pünktlich?
          - Entschuldigung, ich bin zu spät.
          - Das macht nichts.
      - type: speak
        instruction: Was macht ihr am Morgen? Fragt und antwortet.
        bubbles: [Wann gehst du in die Schule?, Um halb acht. Und du?]

  - number: 9
    title: "Das kann ich: Mein Tag"
    audioExercises: [a1-2-m1-ein-tag-mit-fips]
    blocks:
      - type: gaps
        instruction: Fips erzählt. Hör zu und ergänze.
        audioExercise: a1-2-m1-ein-tag-mit-fips
        picture: noto:deciduous-tree
        items:
          - "Aufstehen: um [fünf] Uhr"
          - "Singen: bis [sieben] Uhr"
          - "Krümel: um halb [zehn]"
          - "Baden: am [Nachmittag]"
      - type: selfCheck

audioExercises:
  - id: a1-2-m1-mila-verschlaeft
    title: Mila schläft noch
    lines:
      - { speaker: narrator, text: "Es ist Montag. Die Ferien sind vorbei, aber Mila schläft noch." }
      - { speaker: frau-berger, text: "Guten Morgen, Mila!" }
      - { speaker: mila, text: "Ich bin so müde. Wie spät ist es?" }
      - { speaker: frau-berger, text: "Es ist schon halb acht!" }
      - { speaker: mila, text: "Mein Wecker zeigt drei Uhr." }
      - { speaker: frau-berger, text: "Dein Wecker ist kaputt. Meine Uhr geht richtig." }
      - { speaker: mila, text: "Oh nein, da fährt mein Bus!" }
  - id: a1-2-m1-wer-kommt-wann
    title: Wer kommt wann?
    lines:
      - { speaker: fips, text: "Von hier oben sehe ich alles. Um halb acht kommt Frau Sommer." }
      - { speaker: fips, text: "Amira ist um Viertel vor acht da. Jonas kommt um fünf vor acht." }
      - { speaker: fips, text: "Jetzt ist es Viertel nach acht. Und wer läuft da so schnell? Mila!" }
      - { speaker: mila, text: "Entschuldigung! Mein Wecker hat noch Ferien!" }
  - id: a1-2-m1-robo-weckt-mila
    title: Robo besucht Mila
    lines:
      - { speaker: robo, text: "Guten Morgen, Mila. Es ist Viertel vor sieben. Stehst du jetzt auf?" }
      - { speaker: mila, text: "Nein, ich bin so müde." }
      - { speaker: robo, text: "Gut. Ich mache Musik an." }
      - { speaker: mila, text: "Wie schön, ein Schlaflied! Ich schlafe weiter." }
      - { speaker: robo, text: "Ein Schlaflied? Oh nein! Jetzt bin ich auch müde." }
      - { speaker: narrator, text: "Und um sieben Uhr schläft Robo ein." }
  - id: a1-2-m1-der-mittwoch
    title: Was haben wir am Mittwoch?
    lines:
      - { speaker: frau-sommer, text: "Hier ist der Stundenplan. Am Mittwoch habt ihr von acht bis halb zehn Mathematik." }
      - { speaker: jonas, text: "Und wann kann ich mein Pausenbrot essen?" }
      - { speaker: frau-sommer, text: "Um halb zehn. Um zehn habt ihr Deutsch, danach Biologie. Und von halb zwölf bis eins ist Sport." }
      - { speaker: jonas, text: "Mein Lieblingsfach ist die Pause!" }
  - id: a1-2-m1-wann-hast-du-zeit
    title: Wann hast du Zeit?
    lines:
      - { speaker: mila, text: "Amira, ich komme immer zu spät. Ich brauche einen Plan! Hast du am Mittwoch Zeit?" }
      - { speaker: amira, text: "Nein, Mila, da reite ich." }
      - { speaker: mila, text: "Und am Donnerstag?" }
      - { speaker: amira, text: "Von zwei bis drei mache ich Hausaufgaben. Aber um halb vier kann ich kommen." }
      - { speaker: mila, text: "Prima, also um vier!" }
      - { speaker: amira, text: "Nein, um halb vier!" }
  - id: a1-2-m1-milas-abend
    title: Milas Abend
    lines:
      - { speaker: amira, text: "Mila, was machst du am Abend?" }
      - { speaker: mila, text: "Zuerst kochen Papa und ich. Dann sehe ich fern. Danach bade ich, und dann spiele ich Gitarre. Um neun gehe ich ins Bett." }
      - { speaker: amira, text: "Und dann schläfst du?" }
      - { speaker: mila, text: "Nein, Amira. Dann lese ich Krimis. Aber nur bis zwölf!" }
      - { speaker: amira, text: "Jetzt verstehe ich alles." }
  - id: a1-2-m1-wo-sind-alle
    title: Wo sind denn alle?
    lines:
      - { speaker: narrator, text: "Es ist zwanzig vor acht. Mila kommt an, aber die Schule ist zu." }
      - { speaker: mila, text: "Hallo, Herr Keller! Ich bin pünktlich! Wo ist denn Frau Sommer?" }
      - { speaker: herr-keller, text: "Sie schläft sicher noch. Ich laufe hier nur ein bisschen. Heute ist doch Samstag!" }
      - { speaker: mila, text: "Samstag? Dann fahre ich nach Hause. Gute Nacht!" }
  - id: a1-2-m1-ein-tag-mit-fips
    title: Ein Tag mit Fips
    lines:
      - { speaker: fips, text: "Ich brauche keinen Wecker. Ich stehe immer um fünf Uhr auf." }
      - { speaker: fips, text: "Zuerst singe ich bis sieben Uhr. Dann kommen die Kinder." }
      - { speaker: fips, text: "Um halb zehn packen sie die Pausenbrote aus. Die Krümel sind mein Frühstück!" }
      - { speaker: fips, text: "Am Nachmittag bade ich. Und am Abend schlafe ich früh ein." }

videos:
  - id: a1-2-m1-wie-spaet
    title: Wie spät ist es?
    scenes:
      - layout: mascot
        pose: listening
        steps:
          - { say: "Da klingelt ein Wecker! Wie spät ist es?", text: "Wie spät ist es?", picture: noto:alarm-clock }
      - layout: table
        heading: Es ist …
        steps:
          - { say: "Hör zu und sprich nach: Es ist sieben Uhr.", row: ["7:00", sieben _Uhr_] }
          - { say: "Es ist Viertel nach sieben.", row: ["7:15", Viertel _nach_ sieben] }
          - { say: "Jetzt ist es halb acht.", row: ["7:30", _halb_ acht] }
          - { say: "Und jetzt ist es Viertel vor acht.", row: ["7:45", Viertel _vor_ acht] }
      - layout: cards
        heading: Achtung bei _halb_!
        steps:
          - { say: "Um halb acht ist es noch nicht acht.", text: _halb_ acht, picture: noto:seven-thirty }
          - { say: "Dreißig Minuten später ist es acht Uhr.", text: acht Uhr, picture: noto:eight-oclock }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Und wie spät ist es hier?", text: "Es ist halb …", picture: noto:three-thirty }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Es ist halb vier. Zeit für Kuchen!", text: Es ist _halb vier_., picture: noto:shortcake }
  - id: a1-2-m1-ich-stehe-auf
    title: Ich stehe auf
    scenes:
      - layout: mascot
        steps:
          - { say: "Heute brauche ich eine Schere. Viele Verben haben zwei Teile!", text: _auf_ + stehen, picture: noto:scissors }
      - layout: sentences
        heading: Ein Teil steht am Ende
        steps:
          - { say: "Aufstehen: Ich stehe auf.", tiles: [Ich, _stehe_, _auf._] }
          - { say: "Ich stehe früh auf.", tiles: [Ich, _stehe_, früh, _auf._] }
          - { say: "Ich stehe immer früh auf. Ein Teil bleibt am Ende.", tiles: [Ich, _stehe_, immer, früh, _auf._] }
      - layout: table
        heading: Noch mehr Verben
        steps:
          - { say: "Anrufen: David ruft Mila an.", row: [_an_rufen, David ruft Mila _an_.] }
          - { say: "Fernsehen: Jonas sieht gern fern.", row: [_fern_sehen, Jonas sieht gern _fern_.] }
          - { say: "Einschlafen: Das Baby schläft ein.", row: [_ein_schlafen, Das Baby schläft _ein_.] }
      - layout: mascot
        pose: listening
        steps:
          - { say: "Das ist auch bei Fragen so. Wann stehst du am Sonntag auf?", text: "Wann _stehst_ du _auf_?", picture: own:aufstehen }
  - id: a1-2-m1-um-am-von-bis
    title: um, am, von … bis
    scenes:
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Ich gebe ein Konzert! Aber wann?", text: "Wann ist das Konzert?", picture: noto:musical-notes }
      - layout: cards
        heading: Das Konzert ist …
        steps:
          - { say: "Mein Konzert ist am Sonntag.", text: _am_ Sonntag, picture: noto:spiral-calendar }
          - { say: "Es fängt um fünf Uhr an.", text: _um_ fünf Uhr, picture: noto:five-oclock }
          - { say: "Ich singe von fünf bis sieben.", text: _von_ fünf _bis_ sieben, picture: noto:hourglass-not-done }
      - layout: table
        heading: Die Tageszeiten
        picture: noto:sunrise-over-mountains
        steps:
          - { say: "Ich singe natürlich am Morgen.", row: [_am_, Morgen] }
          - { say: "Am Mittag habe ich Hunger.", row: [_am_, Mittag] }
          - { say: "Am Abend bin ich müde.", row: [_am_, Abend] }
          - { say: "Und Achtung: In der Nacht schlafe ich.", row: [_in der_, Nacht] }
      - layout: dialogue
        heading: Kommst du?
        steps:
          - { say: "Kommst du auch, Mila?" }
          - { speaker: mila, say: "Am Sonntag um fünf? Nein, danke!", text: "_Am_ Sonntag _um_ fünf? Nein, danke!" }
  - id: a1-2-m1-zuerst-dann-danach
    title: zuerst, dann, danach
    scenes:
      - layout: mascot
        steps:
          - { say: "Was macht Jonas am Abend? Drei Wörter zeigen die Reihenfolge.", text: "zuerst, dann, danach" }
      - layout: cards
        heading: Eins, zwei, drei
        steps:
          - { say: "Zuerst kocht er Nudeln.", text: zuerst, picture: noto:spaghetti }
          - { say: "Dann sieht er fern.", text: dann, picture: own:fernsehen }
          - { say: "Danach geht er ins Bett.", text: danach, picture: noto:bed }
      - layout: sentences
        heading: Das Verb auf Position 2
        steps:
          - { say: "Das Verb steht auf Position zwei: Zuerst kocht er.", tiles: [Zuerst, _kocht_, er.] }
          - { say: "Sprich nach: Dann sieht er fern.", tiles: [Dann, _sieht_, er, fern.] }
          - { say: "Danach geht er ins Bett.", tiles: [Danach, _geht_, er, ins Bett.] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und ich? Zuerst esse ich einen Keks.", text: _Zuerst_ esse ich einen Keks., picture: noto:cookie }
          - { say: "Und dann esse ich noch einen Keks!", text: _Dann_ esse ich noch einen Keks!, picture: noto:cookie }

selfChecks:
  - statement: Ich kann die Uhrzeit verstehen und sagen.
    questions:
      - id: a1-2-m1-q1
        type: choice
        prompt: Es ist halb neun. Was zeigt die Uhr?
        options: ["9:30", "8:30", "9:15"]
        answer: "8:30"
      - id: a1-2-m1-q2
        type: build
        prompt: Wie spät ist es?
        tiles: [Es, ist, Viertel nach, drei.]
        answer: Es ist Viertel nach drei.
  - statement: Ich kann meinen Tag beschreiben.
    questions:
      - id: a1-2-m1-q3
        type: choice
        prompt: Du möchtest duschen. Was brauchst du?
        options: [Wasser und Seife, Müsli und Milch, Heft und Kuli]
        answer: Wasser und Seife
      - id: a1-2-m1-q4
        type: build
        prompt: Wann stehst du auf?
        tiles: [Ich, stehe, um, sieben Uhr, auf.]
        answer: Ich stehe um sieben Uhr auf.
  - statement: Ich kann über den Stundenplan sprechen.
    questions:
      - id: a1-2-m1-q5
        type: choice
        prompt: Wann hast du Mathematik?
        options: [Um Dienstag., Im Dienstag., Am Dienstag.]
        answer: Am Dienstag.
      - id: a1-2-m1-q6
        type: choice
        prompt: Wie lange hast du heute Schule?
        options: [Um acht Uhr., Von acht bis eins., Am Freitag.]
        answer: Von acht bis eins.
  - statement: Ich kann der Reihe nach erzählen.
    questions:
      - id: a1-2-m1-q7
        type: build
        prompt: Zuerst machst du Hausaufgaben. Und dann?
        tiles: [Dann, sehe, ich, fern.]
        answer: Dann sehe ich fern.
