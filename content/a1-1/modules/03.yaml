id: a1-1-m3
number: 3
title: Meine Familie
picture: noto:house-with-garden

guests:
  - { id: tante-nadia, name: Tante Nadia, voice: woman, picture: noto:woman-medium-skin-tone }
  - { id: onkel-omar, name: Onkel Omar, voice: man, picture: noto:man-medium-skin-tone }

words:
  - id: familie
    article: die
    lemma: Familie
    plural: Familien
    example: Meine Familie wohnt in Lindenbrück.
    translations: { en: family }
    picture: own:familie
  - id: mutter
    article: die
    lemma: Mutter
    plural: Mütter
    example: Wie heißt deine Mutter?
    translations: { en: mother }
    picture: own:mutter
  - id: vater
    article: der
    lemma: Vater
    plural: Väter
    example: Mein Vater ist Busfahrer.
    translations: { en: father }
    picture: own:vater
  - id: schwester
    article: die
    lemma: Schwester
    plural: Schwestern
    example: Mila ist Pauls Schwester.
    translations: { en: sister }
    picture: own:schwester
  - id: bruder
    article: der
    lemma: Bruder
    plural: Brüder
    example: Mein Bruder ist sechs Jahre alt.
    translations: { en: brother }
    picture: own:bruder
  - id: baby
    article: das
    lemma: Baby
    plural: Babys
    example: Das Baby ist müde.
    translations: { en: baby }
    picture: noto:baby
  - id: lachen
    lemma: lachen
    example: Jonas ist lustig und alle lachen.
    translations: { en: to laugh }
    picture: noto:grinning-squinting-face
  - id: weinen
    lemma: weinen
    example: Babys weinen oft.
    translations: { en: to cry }
    picture: noto:loudly-crying-face
  - id: gross
    lemma: groß
    example: Davids Bruder ist sehr groß.
    translations: { en: "big, tall" }
    picture: own:gross
  - id: klein
    lemma: klein
    example: Emma ist noch klein.
    translations: { en: "small, little" }
    picture: own:klein
  - id: tante
    article: die
    lemma: Tante
    plural: Tanten
    example: Amiras Tante wohnt in Wien.
    translations: { en: aunt }
    picture: own:tante
  - id: onkel
    article: der
    lemma: Onkel
    plural: Onkel
    example: Mein Onkel kocht sehr gut.
    translations: { en: uncle }
    picture: own:onkel
  - id: telefonieren
    lemma: telefonieren
    example: Oma und ich telefonieren oft.
    translations: { en: to talk on the phone }
    picture: noto:telephone-receiver
  - id: arbeiten
    lemma: arbeiten
    example: Meine Eltern arbeiten heute nicht.
    translations: { en: to work }
    picture: noto:construction-worker
  - id: oma
    article: die
    lemma: Oma
    plural: Omas
    example: Meine Oma ist achtundsechzig.
    translations: { en: grandma }
    picture: noto:old-woman
  - id: opa
    article: der
    lemma: Opa
    plural: Opas
    example: Wie alt ist dein Opa?
    translations: { en: grandad }
    picture: noto:old-man
  - id: foto
    article: das
    lemma: Foto
    plural: Fotos
    example: Das Foto ist fünfzig Jahre alt.
    translations: { en: photo }
    picture: own:foto
  - id: brille
    article: die
    lemma: Brille
    plural: Brillen
    example: Ist das Opas Brille?
    translations: { en: glasses }
    picture: noto:glasses
  - id: hund
    article: der
    lemma: Hund
    plural: Hunde
    example: Mein Hund heißt Bruno.
    translations: { en: dog }
    picture: noto:dog
  - id: katze
    article: die
    lemma: Katze
    plural: Katzen
    example: Milas Katze ist sehr leise.
    translations: { en: cat }
    picture: noto:cat
  - id: auto
    article: das
    lemma: Auto
    plural: Autos
    example: Das Auto ist nicht neu.
    translations: { en: car }
    picture: noto:automobile
  - id: lieben
    lemma: lieben
    example: Mila und Paul lieben Oma Helga.
    translations: { en: to love }
    picture: noto:red-heart

pages:
  - number: 16
    title: Besuch bei Familie Berger
    words: [familie, mutter, vater, schwester, bruder]
    videos: [a1-1-m3-mein-dein]
    audioExercises: [a1-1-m3-das-gespenst, a1-1-m3-geschwister]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-1-m3-das-gespenst
        lines:
          - { speaker: mila, text: "Komm rein! Das ist {die:meine} [Mutter]." }
          - { speaker: jonas, text: "Guten Tag! Und wer singt da?" }
          - { speaker: mila, text: "Das ist {der:mein} [Vater]." }
          - { speaker: jonas, text: "Hilfe, ein Gespenst!" }
          - { speaker: mila, text: "Das ist nur {der:mein} [Bruder]." }
          - { speaker: jonas, text: "{die:Deine} [Familie] ist lustig!" }
      - type: box
        kind: grammar
        title: mein und dein
        columns: [ich, du]
        rows:
          - ["{der:mein} Vater", "{der:dein} Vater"]
          - ["{die:meine} Mutter", "{die:deine} Mutter"]
          - ["{das:mein} Haus", "{das:dein} Haus"]
          - [mein_e_ Eltern, dein_e_ Eltern]
      - type: gaps
        instruction: Mein oder meine? Ergänze Pauls Sätze.
        items:
          - Mila ist [meine] Schwester.
          - Stefan ist [mein] Vater.
          - Hier ist [mein] Buch.
          - Katrin ist [meine] Mutter.
      - type: match
        instruction: Hast du Geschwister? Hör zu und verbinde.
        audioExercise: a1-1-m3-geschwister
        picture: noto:nest-with-eggs
        pairs:
          - { left: David, right: Ich habe einen Bruder. }
          - { left: Amira, right: Ich habe keine Geschwister. }
          - { left: Frau Sommer, right: Ich habe eine Schwester. }
          - { left: Fips, right: Ich habe vier Geschwister. }
      - type: speak
        instruction: Macht eine Umfrage in der Klasse.
        bubbles: [Hast du Geschwister?, "Ja, ich habe einen Bruder."]

  - number: 17
    title: Wir sind so müde!
    words: [baby, weinen, lachen, gross, klein]
    videos: [a1-1-m3-sein]
    audioExercises: [a1-1-m3-emma-weint]
    blocks:
      - type: text
        instruction: Lies und unterstreiche die Formen von „sein“.
        style: letter
        title: Aus dem Tagebuch von Jonas
        paragraphs:
          - Es ist Mitternacht und wir sind alle wach. Meine Schwester Emma weint. Sie ist noch ein Baby. Sie ist klein, aber sie ist nicht leise!
          - Mama und Papa singen. Sie sind sehr müde. Ich bin auch müde. Emma, bist du eine Sirene?
      - type: box
        kind: grammar
        title: sein
        rows:
          - [ich _bin_, wir _sind_]
          - [du _bist_, ihr _seid_]
          - ["er, sie, es _ist_", sie _sind_]
        lines: [Wir sind müde., Emma ist _nicht_ müde.]
      - type: trueFalse
        instruction: Jonas hat eine Idee. Hör zu und kreuze an.
        audioExercise: a1-1-m3-emma-weint
        picture: noto:baby-bottle
        items:
          - { statement: Emma ist krank., isTrue: false }
          - { statement: Jonas spielt Frosch., isTrue: true }
          - { statement: Am Ende lacht das Baby., isTrue: true }
      - type: gaps
        instruction: Ergänze die Formen von „sein“.
        items:
          - Lena [ist] schon groß.
          - Ihr [seid] so lustig!
          - Meine Eltern [sind] nett.
          - Du [bist] kein Baby.
      - type: sentences
        instruction: Das stimmt nicht! Schreib die Sätze mit „nicht“.
        items:
          - { prompt: Emma ist groß., answer: Emma ist nicht groß. }
          - { prompt: Die Eltern weinen., answer: Die Eltern weinen nicht. }

  - number: 18
    title: Ein Anruf aus Wien
    words: [tante, onkel, telefonieren, arbeiten]
    videos: [a1-1-m3-wir-ihr-sie]
    audioExercises: [a1-1-m3-anruf-aus-wien]
    blocks:
      - type: choice
        instruction: Amira telefoniert. Wer macht was? Hör zu und kreuze an.
        audioExercise: a1-1-m3-anruf-aus-wien
        items:
          - { question: Amira und Mila, options: [rechnen, malen, singen], answer: malen }
          - { question: Amiras Eltern, options: [arbeiten, kochen, spielen], answer: arbeiten }
          - { question: Tante und Onkel, options: [lernen, schreiben, kochen], answer: kochen }
      - type: text
        instruction: Lies Amiras Text. Wer wohnt wo?
        title: Meine Verwandten
        paragraphs:
          - Meine Tante heißt Nadia und mein Onkel heißt Omar. Sie wohn_en_ in Wien und arbeit_en_ im Restaurant „Zimtstern“.
          - "Meine Eltern und ich wohn_en_ in Lindenbrück. Das ist weit weg! Aber wir telefonier_en_ oft. Onkel Omar fragt immer: „Wann komm_t_ ihr?“"
      - type: box
        kind: grammar
        title: wir, ihr, sie
        columns: [–, wohnen, arbeiten]
        rows:
          - [wir, wohn_en_, arbeit_en_]
          - [ihr, wohn_t_, arbeit_et_]
          - [sie, wohn_en_, arbeit_en_]
      - type: pictures
        instruction: Ergänze die Verben in der richtigen Form.
        items:
          - { picture: noto:telephone-receiver, caption: "Wir [telefonieren]." }
          - { picture: noto:grinning-squinting-face, caption: "Ihr [lacht]." }
          - { picture: noto:writing-hand, caption: "Wir [schreiben]." }
          - { picture: noto:construction-worker, caption: "Ihr [arbeitet]." }
      - type: write
        instruction: Wie heißen deine Verwandten? Wo wohnen sie? Schreib Sätze.
        example: Meine Tante und mein Onkel heißen … Sie wohnen in …

  - number: 19
    title: Opa Karls Fotoalbum
    words: [oma, opa, foto, brille]
    videos: [a1-1-m3-zahlen-bis-hundert]
    audioExercises: [a1-1-m3-das-fotoalbum, a1-1-m3-das-zahlenspiel]
    blocks:
      - type: dialogue
        instruction: Hör zu und schreib die Zahlen.
        audioExercise: a1-1-m3-das-fotoalbum
        picture: noto:sailboat
        lines:
          - { speaker: jonas, text: "Opa, wer ist der Kapitän hier?" }
          - { speaker: opa-karl, text: "Wo ist meine Brille? Ach, das bin ja ich!" }
          - { speaker: jonas, text: "Wirklich? Wie alt bist du da?" }
          - { speaker: opa-karl, text: "Da bin ich [32]. Das Foto ist [40] Jahre alt." }
      - type: box
        kind: grammar
        title: Die Zahlen bis hundert
        rows:
          - [30 drei_ßig_, 40 vier_zig_, 50 fünf_zig_, 60 sech_zig_]
          - [70 sieb_zig_, 80 acht_zig_, 90 neun_zig_, 100 hundert]
        lines: ["Lies von hinten: 21 _ein_undzwanzig, 72 _zwei_undsiebzig"]
      - type: choice
        instruction: Welche Zahlen sagt Mila? Hör zu und kreuze an.
        audioExercise: a1-1-m3-das-zahlenspiel
        items:
          - { question: Runde eins, options: ["54", "45", "44"], answer: "45" }
          - { question: Runde zwei, options: ["39", "30", "93"], answer: "93" }
          - { question: Runde drei, options: ["68", "86", "78"], answer: "68" }
      - type: gaps
        instruction: Schreib die Zahlen als Wort.
        items: ["26: [sechsundzwanzig]", "51: [einundfünfzig]", "37: [siebenunddreißig]", "84: [vierundachtzig]"]
      - type: speak
        instruction: Bringt Fotos mit und fragt.
        bubbles: ["Wie alt ist {die:deine} Oma?", Sie ist dreiundsechzig.]

  - number: 20
    title: Wer sitzt da im Auto?
    words: [hund, katze, auto, lieben]
    audioExercises: [a1-1-m3-bruno-liebt-mimi]
    blocks:
      - type: dialogue
        instruction: Lest die Szene und spielt sie vor.
        lines:
          - { speaker: jonas, text: "Herr Keller! Wohn_en Sie_ hier?" }
          - { speaker: herr-keller, text: "Ja. Was ist denn los?" }
          - { speaker: jonas, text: "Mein Hund ist weg!" }
          - { speaker: herr-keller, text: "Ist er groß und nass?" }
          - { speaker: jonas, text: "Ja! _Sind Sie_ Detektiv?" }
          - { speaker: herr-keller, text: "Nein. Er sitzt da im Auto!" }
      - type: box
        kind: grammar
        title: du oder Sie?
        columns: [zu Kindern, zu Erwachsenen]
        rows:
          - [Wer bist du?, Wer _sind Sie_?]
          - [Kommst du?, Komm_en Sie_?]
        lines: [In der Familie sagen alle „du“.]
      - type: match
        instruction: Wer liebt wen oder was? Hör zu und verbinde.
        audioExercise: a1-1-m3-bruno-liebt-mimi
        picture: noto:smiling-cat-with-heart-eyes
        pairs:
          - { left: Der Hund Bruno, right: liebt Mimi. }
          - { left: Mila_s_ Katze, right: liebt Paul. }
          - { left: Mila_s_ Bruder, right: liebt Papas Auto. }
          - { left: Paul_s_ Vater, right: liebt Musik. }
      - type: gaps
        instruction: "Sag es kürzer: die Katze von Mila – Milas Katze."
        items:
          - "die Tante von Amira: [Amiras] Tante"
          - "das Auto von Oma: [Omas] Auto"
      - type: sentences
        instruction: Frag eine Lehrerin. Schreib die Fragen mit „Sie“.
        items:
          - { prompt: Wie heißt du?, answer: Wie heißen Sie? }
          - { prompt: Bist du neu hier?, answer: Sind Sie neu hier? }

  - number: 21
    title: "Das kann ich: Familie"
    audioExercises: [a1-1-m3-davids-familie]
    blocks:
      - type: gaps
        instruction: David stellt Familie Keita vor. Hör zu und ergänze.
        audioExercise: a1-1-m3-davids-familie
        picture: noto:woman-pilot-dark-skin-tone
        items:
          - Miriam ist [43] Jahre alt.
          - Daniel ist Davids [Vater].
          - Felix ist Davids [Bruder].
          - Felix ist sehr [groß].
      - type: selfCheck

audioExercises:
  - id: a1-1-m3-das-gespenst
    title: Ein Gespenst im Haus
    lines:
      - { speaker: narrator, text: "Gartenstraße sieben. Hier wohnt Mila. Heute kommt Jonas." }
      - { speaker: mila, text: "Komm rein! Das ist meine Mutter." }
      - { speaker: jonas, text: "Guten Tag! Und wer singt da?" }
      - { speaker: mila, text: "Das ist mein Vater." }
      - { speaker: jonas, text: "Hilfe, ein Gespenst!" }
      - { speaker: mila, text: "Das ist nur mein Bruder." }
      - { speaker: jonas, text: "Deine Familie ist lustig!" }
  - id: a1-1-m3-geschwister
    title: Hast du Geschwister?
    lines:
      - { speaker: frau-sommer, text: "David, hast du Geschwister?" }
      - { speaker: david, text: "Ja, ich habe einen Bruder. Und du, Amira?" }
      - { speaker: amira, text: "Ich habe keine Geschwister. Und Sie, Frau Sommer?" }
      - { speaker: frau-sommer, text: "Ich habe eine Schwester." }
      - { speaker: david, text: "Und du, Fips?" }
      - { speaker: fips, text: "Ich habe vier Geschwister. Das Nest ist voll!" }
  - id: a1-1-m3-emma-weint
    title: Emma weint
    lines:
      - { speaker: jonas, text: "Papa, ihr seid ja noch wach! Ist Emma krank?" }
      - { speaker: herr-winkler, text: "Nein, sie ist nicht krank. Aber sie weint und weint." }
      - { speaker: jonas, text: "Schau mal, Emma! Ich bin ein Frosch!" }
      - { speaker: herr-winkler, text: "Sie lacht! Danke, Jonas. Gute Nacht!" }
      - { speaker: jonas, text: "Halt, Papa! Der Frosch ist auch müde!" }
  - id: a1-1-m3-anruf-aus-wien
    title: Ein Anruf aus Wien
    lines:
      - { speaker: tante-nadia, text: "Hallo, Amira! Hier ist Tante Nadia. Was macht ihr?" }
      - { speaker: amira, text: "Mila ist hier. Wir malen." }
      - { speaker: tante-nadia, text: "Und deine Eltern? Kochen sie?" }
      - { speaker: amira, text: "Nein, sie arbeiten noch. Und ihr?" }
      - { speaker: onkel-omar, text: "Wir kochen. Oje, oje!" }
      - { speaker: amira, text: "Onkel Omar, weinst du?" }
      - { speaker: onkel-omar, text: "Ja, aber das ist nur die Zwiebel!" }
  - id: a1-1-m3-das-fotoalbum
    title: Wer ist der Kapitän?
    lines:
      - { speaker: narrator, text: "Opa Karl ist zu Besuch. Und hier ist Opas Fotoalbum." }
      - { speaker: jonas, text: "Opa, wer ist der Kapitän hier?" }
      - { speaker: opa-karl, text: "Wo ist meine Brille? Ach, das bin ja ich!" }
      - { speaker: jonas, text: "Wirklich? Wie alt bist du da?" }
      - { speaker: opa-karl, text: "Da bin ich zweiunddreißig. Das Foto ist vierzig Jahre alt." }
  - id: a1-1-m3-das-zahlenspiel
    title: Das Zahlenspiel
    lines:
      - { speaker: mila, text: "Achtung, Oma! Runde eins: fünfundvierzig." }
      - { speaker: oma-helga, text: "Fünfundvierzig? Schade." }
      - { speaker: mila, text: "Runde zwei: dreiundneunzig." }
      - { speaker: oma-helga, text: "Wie bitte? Neununddreißig?" }
      - { speaker: mila, text: "Nein, dreiundneunzig. Und Runde drei: achtundsechzig." }
      - { speaker: oma-helga, text: "Das ist meine Zahl! Ich bin ja auch achtundsechzig!" }
  - id: a1-1-m3-bruno-liebt-mimi
    title: Armer Bruno!
    lines:
      - { speaker: david, text: "Mila, was macht Bruno denn hier?" }
      - { speaker: mila, text: "Er liebt Mimi. Aber meine Katze liebt nur Paul." }
      - { speaker: david, text: "Und dein Bruder? Liebt er Mimi auch?" }
      - { speaker: mila, text: "Nein, er liebt Papas Auto." }
      - { speaker: david, text: "Und dein Vater?" }
      - { speaker: mila, text: "Er liebt Musik. Hör mal, jetzt singen Papa und Bruno zusammen!" }
  - id: a1-1-m3-davids-familie
    title: Familie Keita
    lines:
      - { speaker: david, text: "Wir sind die Familie Keita. Meine Mutter heißt Miriam. Sie ist Pilotin und dreiundvierzig Jahre alt." }
      - { speaker: frau-sommer, text: "Und wer sind Daniel und Felix?" }
      - { speaker: david, text: "Daniel ist mein Vater. Er wohnt in Basel. Wir telefonieren oft." }
      - { speaker: david, text: "Felix ist mein Bruder. Er ist sehr groß. Aber ich bin schlau!" }

videos:
  - id: a1-1-m3-mein-dein
    title: mein, meine, dein, deine
    scenes:
      - layout: mascot
        steps:
          - say: Hallo! Das ist mein Nest. Hier wohnt meine Familie.
            text: Das ist {das:mein} Nest.
            picture: noto:nest-with-eggs
      - layout: cards
        heading: Mila sagt …
        steps:
          - { speaker: mila, say: Ich bin Mila und das ist mein Vater., text: "{der:mein} Vater", picture: own:vater }
          - { speaker: mila, say: Das ist meine Mutter., text: "{die:meine} Mutter", picture: own:mutter }
          - { speaker: mila, say: Und das ist mein Haus., text: "{das:mein} Haus", picture: noto:house }
      - layout: table
        heading: mein und dein
        columns: [–, ich, du]
        steps:
          - { say: "Der Bruder: mein Bruder, dein Bruder.", row: ["{der:der} Bruder", "{der:mein}", "{der:dein}"] }
          - say: "Die Schwester: meine Schwester, deine Schwester."
            row: ["{die:die} Schwester", "{die:meine}", "{die:deine}"]
          - { say: "Das Haus: mein Haus, dein Haus.", row: ["{das:das} Haus", "{das:mein}", "{das:dein}"] }
      - layout: mascot
        pose: listening
        steps:
          - { say: Jetzt du! Wie heißt deine Mutter?, text: "{die:Meine} Mutter heißt …" }
  - id: a1-1-m3-sein
    title: Das Verb „sein“
    scenes:
      - layout: mascot
        steps:
          - { say: Ich bin klein. Du bist groß. Heute lernst du das Verb sein., text: Ich _bin_ klein. Du _bist_ groß. }
      - layout: table
        heading: sein
        picture: own:familie
        steps:
          - { say: "Sprich nach: Ich bin.", row: [ich, _bin_] }
          - { say: Du bist., row: [du, _bist_] }
          - { say: "Er ist, sie ist, es ist.", row: ["er, sie, es", _ist_] }
          - { say: Wir sind., row: [wir, _sind_] }
          - { say: Ihr seid., row: [ihr, _seid_] }
          - { say: "Und zum Schluss: sie sind.", row: [sie, _sind_] }
      - layout: dialogue
        heading: Wo seid ihr?
        steps:
          - { speaker: herr-winkler, say: "Jonas und Lena, seid ihr im Bett?", text: "Jonas und Lena, _seid_ ihr im Bett?" }
          - { speaker: jonas, say: "Nein, wir sind nicht müde!", text: "Nein, wir _sind_ nicht müde!" }
      - layout: mascot
        pose: celebrating
        steps:
          - say: Und die Eltern? Sie sind sehr müde!
            text: Sie _sind_ sehr müde!
            picture: noto:yawning-face
  - id: a1-1-m3-wir-ihr-sie
    title: wir, ihr, sie
    scenes:
      - layout: dialogue
        heading: Was macht ihr?
        steps:
          - { say: "Hallo, Amira und David! Was macht ihr?", text: Was mach_t_ ihr? }
          - { speaker: amira, say: Wir lernen., text: Wir lern_en_. }
          - { say: Ihr lernt? Aber ihr lacht ja!, text: Ihr lern_t_? Aber ihr lach_t_ ja! }
          - { speaker: david, say: Wir lernen und wir lachen!, text: Wir lern_en_ und wir lach_en_! }
      - layout: table
        heading: lachen
        picture: noto:grinning-squinting-face
        steps:
          - { say: "Wir lachen. Am Ende steht E, N.", row: [wir, lach_en_] }
          - { say: Ihr lacht. Am Ende steht ein T., row: [ihr, lach_t_] }
          - { say: Und Amira und David? Sie lachen., row: [sie, lach_en_] }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Jetzt du! Was machen Tante und Onkel?, text: Sie …, picture: noto:telephone-receiver }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Genau, sie telefonieren!", text: Sie telefonier_en_!, picture: noto:telephone-receiver }
  - id: a1-1-m3-zahlen-bis-hundert
    title: Die Zahlen bis 100
    scenes:
      - layout: mascot
        steps:
          - { say: Heute zählen wir bis hundert. Sprich mit!, text: Wir zählen bis 100!, picture: noto:hundred-points }
      - layout: sentences
        heading: Von 20 bis 100
        steps:
          - { say: "Zwanzig, dreißig, vierzig.", tiles: [20 zwan_zig_, 30 drei_ßig_, 40 vier_zig_] }
          - { say: "Fünfzig, sechzig, siebzig.", tiles: [50 fünf_zig_, 60 sech_zig_, 70 sieb_zig_] }
          - { say: "Achtzig, neunzig, hundert.", tiles: [80 acht_zig_, 90 neun_zig_, 100 hundert] }
      - layout: cards
        heading: Lies von hinten!
        steps:
          - say: "Wie alt ist Oma Helga? Erst die Acht, dann die Sechzig: achtundsechzig."
            text: 6_8_ _acht_undsechzig
            picture: noto:old-woman-light-skin-tone
          - say: "Und Opa Karl? Erst die Zwei, dann die Siebzig: zweiundsiebzig."
            text: 7_2_ _zwei_undsiebzig
            picture: noto:old-man-light-skin-tone
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Jetzt du! Wie heißt die Zahl hier?, text: "35" }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Fünfunddreißig! So alt ist Frau Sommer., text: 3_5_ _fünf_unddreißig }

selfChecks:
  - statement: Ich kann meine Familie vorstellen.
    questions:
      - id: a1-1-m3-q1
        type: choice
        prompt: Wer ist Mamas Bruder?
        options: [mein Opa, mein Onkel, meine Tante]
        answer: mein Onkel
      - id: a1-1-m3-q2
        type: build
        prompt: Wer ist das Mädchen da?
        tiles: [Das, ist, meine, Schwester.]
        answer: Das ist meine Schwester.
  - statement: Ich kann sagen, wie wir sind und was wir machen.
    questions:
      - id: a1-1-m3-q3
        type: choice
        prompt: Seid ihr müde?
        options: ["Ja, wir sind müde.", "Ja, wir seid müde.", "Ja, er ist müde."]
        answer: Ja, wir sind müde.
      - id: a1-1-m3-q4
        type: build
        prompt: Ist dein Hund groß?
        tiles: ["Nein,", er, ist, nicht groß.]
        answer: Nein, er ist nicht groß.
  - statement: Ich kann Erwachsene höflich fragen.
    questions:
      - id: a1-1-m3-q5
        type: choice
        prompt: Deine Lehrerin ist neu. Wie fragst du höflich?
        options: [Wie heißt du?, Wie heißt ihr?, Wie heißen Sie?]
        answer: Wie heißen Sie?
      - id: a1-1-m3-q6
        type: build
        prompt: Da kommt ein Mann, vielleicht Milas Vater. Frag höflich!
        tiles: [Sind, Sie, Milas, Vater?]
        answer: Sind Sie Milas Vater?
  - statement: Ich kann die Zahlen bis 100 verstehen.
    questions:
      - id: a1-1-m3-q7
        type: choice
        prompt: Meine Oma ist siebenundsechzig. Wie alt ist sie?
        options: [76 Jahre, 67 Jahre, 77 Jahre]
        answer: 67 Jahre
