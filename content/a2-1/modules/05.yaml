id: a2-1-m5
number: 5
title: Ferien am Meer
picture: noto:beach-with-umbrella

guests:
  - { id: lena, name: Lena, voice: teenGirl, picture: noto:girl-light-skin-tone }
  - { id: ansage, name: Ansage, voice: woman, picture: noto:loudspeaker }

words:
  - id: meer
    article: das
    lemma: Meer
    plural: Meere
    example: Das Meer ist heute kälter als gestern.
    translations: { en: sea }
    picture: own:meer
  - id: hafen
    article: der
    lemma: Hafen
    plural: Häfen
    example: Im Hafen liegen viele Schiffe.
    translations: { en: "harbour, port" }
    picture: own:hafen
  - id: boot
    article: das
    lemma: Boot
    plural: Boote
    example: Ein Boot ist kleiner als ein Schiff.
    translations: { en: boat }
    picture: noto:sailboat
  - id: hai
    article: der
    lemma: Hai
    plural: Haie
    example: Ein Hai hat mehr Zähne als ein Hund.
    translations: { en: shark }
    picture: noto:shark
  - id: delfin
    article: der
    lemma: Delfin
    plural: Delfine
    example: Ich weiß, dass der Delfin kein Fisch ist.
    translations: { en: dolphin }
    picture: noto:dolphin
  - id: insel
    article: die
    lemma: Insel
    plural: Inseln
    example: Auf dieser Insel gibt es keine Autos.
    translations: { en: island }
    picture: noto:desert-island
  - id: leuchtturm
    article: der
    lemma: Leuchtturm
    plural: Leuchttürme
    example: Der Leuchtturm ist höher als die Kirche.
    translations: { en: lighthouse }
    picture: noto:lighthouse
  - id: muschel
    article: die
    lemma: Muschel
    plural: Muscheln
    example: Diese Muschel finde ich am schönsten.
    translations: { en: shell }
    picture: noto:spiral-shell
  - id: krebs
    article: der
    lemma: Krebs
    plural: Krebse
    example: Unter dem Stein sitzt ein Krebs.
    translations: { en: crab }
    picture: noto:crab
  - id: strand
    article: der
    lemma: Strand
    plural: Strände
    example: Am liebsten spiele ich am Strand.
    translations: { en: beach }
    picture: noto:beach-with-umbrella
  - id: sonnencreme
    article: die
    lemma: Sonnencreme
    plural: Sonnencremes
    example: Am Meer brauchst du mehr Sonnencreme als zu Hause.
    translations: { en: sun cream }
    picture: own:sonnencreme
  - id: tauchen
    lemma: tauchen
    example: Jonas kann besser tauchen als seine Schwester.
    translations: { en: to dive }
    picture: noto:diving-mask
  - id: surfen
    lemma: surfen
    example: Bei Wind kann man hier gut surfen.
    translations: { en: to surf }
    picture: noto:person-surfing
  - id: badeanzug
    article: der
    lemma: Badeanzug
    plural: Badeanzüge
    example: Lena hängt ihren Badeanzug in die Sonne.
    translations: { en: swimming costume }
    picture: noto:one-piece-swimsuit
  - id: badehose
    article: die
    lemma: Badehose
    plural: Badehosen
    example: Ich glaube, dass meine Badehose noch im Koffer ist.
    translations: { en: swimming trunks }
    picture: noto:shorts
  - id: nass
    lemma: nass
    example: Meine Haare sind noch ganz nass.
    translations: { en: wet }
    picture: noto:sweat-droplets
  - id: gefaehrlich
    lemma: gefährlich
    example: Bei Gewitter ist Baden gefährlich.
    translations: { en: dangerous }
    picture: noto:warning
  - id: postkarte
    article: die
    lemma: Postkarte
    plural: Postkarten
    example: Ich hoffe, dass meine Postkarte bald ankommt.
    translations: { en: postcard }
    picture: own:postkarte
  - id: seehund
    article: der
    lemma: Seehund
    plural: Seehunde
    example: Der Seehund liegt im Sand und schläft.
    translations: { en: seal }
    picture: noto:seal
  - id: sonnenbrille
    article: die
    lemma: Sonnenbrille
    plural: Sonnenbrillen
    example: Meine Sonnenbrille ist ins Wasser gefallen.
    translations: { en: sunglasses }
    picture: noto:sunglasses
  - id: fotografieren
    lemma: fotografieren
    example: Kannst du uns vor dem Leuchtturm fotografieren?
    translations: { en: to take a photo }
    picture: noto:camera-with-flash

pages:
  - number: 28
    title: Opa Karl erzählt
    words: [meer, hafen, boot, hai, delfin]
    videos: [a2-1-m5-groesser-als]
    audioExercises: [a2-1-m5-opas-hai, a2-1-m5-zwei-boote]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a2-1-m5-opas-hai
        lines:
          - { speaker: opa-karl, text: "Einmal habe ich einen Hai gesehen. Er war [länger] als ein Bus!" }
          - { speaker: jonas, text: "Und was hast du gemacht?" }
          - { speaker: opa-karl, text: "Ich bin geschwommen, so [schnell] wie ein Delfin. Fragt Hein, den Seehund! Er winkt mir jeden [Morgen] zu." }
          - { speaker: lena, text: "Opa, letztes Jahr war der Hai noch viel [kleiner]!" }
      - type: box
        kind: grammar
        title: Der Komparativ
        rows:
          - [schnell, schnell_er_ als]
          - [alt, _ä_lt_er_ als]
          - [groß, gr_ö_ß_er_ als]
          - [jung, j_ü_ng_er_ als]
        lines: ["Kein Unterschied: _so_ groß _wie_"]
      - type: trueFalse
        instruction: Zwei Boote im Hafen. Hör zu und kreuze an.
        audioExercise: a2-1-m5-zwei-boote
        picture: noto:anchor
        items:
          - { statement: Die „Möwe“ ist älter als die „Perle“., isTrue: true }
          - { statement: Sie ist so lang wie die „Perle“., isTrue: true }
          - { statement: Sie ist schneller als die „Perle“., isTrue: false }
      - type: gaps
        instruction: Vergleiche. Ergänze das Adjektiv in der richtigen Form.
        items:
          - Das Meer ist [tiefer] als ein Schwimmbad. (tief)
          - Jonas ist vier Jahre [jünger] als Lena. (jung)
          - Lena ist fast so [groß] wie Opa Karl. (groß)
      - type: speak
        instruction: Übertreibt wie Opa Karl!
        bubbles: [Mein Hund ist größer als ein Pferd!, Und meine Oma ist …]

  - number: 29
    title: Die Insel der Rekorde
    words: [insel, leuchtturm, muschel, krebs]
    videos: [a2-1-m5-am-schoensten]
    audioExercises: [a2-1-m5-muscheln-suchen]
    blocks:
      - type: text
        instruction: Lies. Was möchtest du sehen?
        style: poster
        title: Willkommen auf Möwenoog!
        paragraphs:
          - In der Nordsee gibt es viele Inseln, aber bei uns ist es am schönsten! Hier ist der Sand am weichsten und die Luft am frischesten.
          - Besuchen Sie die Kirche (20 Meter hoch, 300 Jahre alt), die Windmühle (15 Meter, 200 Jahre) und den Leuchtturm (45 Meter, 100 Jahre)!
      - type: box
        kind: grammar
        title: Der Superlativ
        rows:
          - [klein, _am_ klein_sten_]
          - [jung, _am_ jüng_sten_]
          - [alt, _am_ ält_esten_]
          - [groß, _am_ größ_ten_]
          - [hoch, _am_ höch_sten_]
        lines: ["Achtung: hoch, _höher_ als"]
      - type: gaps
        instruction: Vergleiche die drei Gebäude. Ergänze.
        items:
          - Der Leuchtturm ist am [höchsten]. (hoch)
          - Die [Kirche] ist am ältesten.
          - Die Windmühle ist am [kleinsten]. (klein)
      - type: match
        instruction: Wer hat welche Muschel? Hör zu und verbinde.
        audioExercise: a2-1-m5-muscheln-suchen
        picture: noto:spiral-shell
        pairs:
          - { left: Lenas Muschel, right: ist am schönsten. }
          - { left: Opas Muschel, right: ist am größten. }
          - { left: Jonas’ Muschel, right: ist am schnellsten. }
      - type: write
        instruction: Welche Rekorde gibt es in deiner Familie? Schreib drei Sätze.
        example: Mein Bruder schläft am längsten.

  - number: 30
    title: Surfen oder lieber tauchen?
    words: [strand, sonnencreme, tauchen, surfen]
    videos: [a2-1-m5-lieber-besser-mehr]
    audioExercises: [a2-1-m5-kurse-am-strand]
    blocks:
      - type: dialogue
        instruction: Lest die Szene zu dritt.
        lines:
          - { speaker: lena, text: "Kommst du mit? Ich will surfen." }
          - { speaker: jonas, text: "Ich tauche _lieber_. Unter Wasser sieht man _mehr_." }
          - { speaker: lena, text: "Du fällst ja auch immer vom Brett! Opa, was machst du _am liebsten_?" }
          - { speaker: opa-karl, text: "Im Strandkorb schlafen. Das kann ich _besser_ als ihr." }
          - { speaker: jonas, text: "Nimm Sonnencreme! Deine Nase ist schon so rot wie ein Krebs." }
      - type: box
        kind: grammar
        title: gern, gut, viel
        rows:
          - [gern, _lieber_, am _liebsten_]
          - [gut, _besser_, am _besten_]
          - [viel, _mehr_, am _meisten_]
      - type: choice
        instruction: Kurse am Strand. Hör die Durchsage und kreuze an.
        audioExercise: a2-1-m5-kurse-am-strand
        items:
          - { question: Wann surft man am besten?, options: [um neun, um elf, um drei], answer: um drei }
          - { question: Was kostet am meisten?, options: [Tauchen, Surfen, Segeln], answer: Tauchen }
          - { question: Wo sind mehr Plätze frei?, options: [beim Surfen, beim Segeln], answer: beim Segeln }
      - type: gaps
        instruction: Ergänze die richtige Form.
        picture: noto:tropical-fish
        items:
          - Lena surft [besser] als ihr Bruder. (gut)
          - Opa Karl isst [lieber] Fisch als Pizza. (gern)
          - Von allen erzählt er am [meisten]. (viel)
      - type: speak
        instruction: Meer oder Berge, Eis oder Kuchen? Fragt in der Klasse.
        bubbles: [Was magst du lieber?, Ich mag lieber …, Am liebsten mag ich …]

  - number: 31
    title: Die Flagge ist rot
    words: [badeanzug, badehose, nass, gefaehrlich]
    videos: [a2-1-m5-dass]
    audioExercises: [a2-1-m5-sturmwarnung, a2-1-m5-nach-dem-sturm]
    blocks:
      - type: gaps
        instruction: Opa Karl hört Radio. Hör zu und ergänze.
        audioExercise: a2-1-m5-sturmwarnung
        picture: noto:triangular-flag
        items:
          - Die Frau sagt, dass der Sturm um [vier] Uhr kommt.
          - Sie sagt, dass alle Boote im [Hafen] bleiben sollen.
          - Sie glaubt, dass morgen die [Sonne] scheint.
      - type: text
        instruction: Lies. Wer hat recht?
        paragraphs:
          - Lena hat schon ihren Badeanzug an. Sie findet, dass die Wellen heute toll sind. Aber Opa Karl zeigt auf die Flagge und sagt, dass Baden jetzt zu gefährlich ist. Jonas denkt, dass Opa wieder übertreibt. „Nein“, sagt der Kapitän ernst, „bei Rot mache ich keine Witze.“
          - Kurz danach ist der Sturm da. Die drei rennen nach Hause und sind auch ohne Meer ganz nass.
      - type: box
        kind: grammar
        title: Sätze mit dass
        lines:
          - Das Meer _ist_ kalt.
          - Ich finde, _dass_ es kalt _ist_.
          - Das Verb steht am Ende.
          - "Auch nach: _sagen, glauben,_"
          - "_denken, hoffen, wissen_"
      - type: choice
        instruction: Wo ist Jonas’ Badehose? Hör zu und kreuze an.
        audioExercise: a2-1-m5-nach-dem-sturm
        items:
          - { question: Was glaubt Lena?, options: [im Bad, im Koffer, am Strand], answer: am Strand }
          - { question: Wo ist sie wirklich?, options: [in England, im Baum, im Boot], answer: im Baum }
      - type: sentences
        instruction: Was denkt Jonas jetzt? Beginne mit „Er denkt, dass …“.
        items:
          - { prompt: Opa hat recht., answer: "Er denkt, dass Opa recht hat." }
          - { prompt: Das Meer kann gefährlich sein., answer: "Er denkt, dass das Meer gefährlich sein kann." }

  - number: 32
    title: Grüße von der Nordsee
    words: [postkarte, seehund, sonnenbrille, fotografieren]
    audioExercises: [a2-1-m5-hein-winkt]
    blocks:
      - type: sequence
        instruction: Ein Morgen auf dem Boot. Hör zu und nummeriere.
        audioExercise: a2-1-m5-hein-winkt
        picture: noto:seal
        items:
          - Lena entdeckt die Seehunde.
          - Opa Karl ruft seinen Freund.
          - Ein Seehund winkt.
          - Die Sonnenbrille fällt ins Meer.
          - Jonas macht ein Foto.
      - type: text
        instruction: Lies Jonas’ Postkarte.
        style: letter
        paragraphs:
          - Liebe Mila,
          - wir sind seit zehn Tagen bei Opa. Hier ist es windiger als in Lindenbrück, aber nie langweilig. Am besten hat mir die Fahrt zur Sandbank gefallen. Hein gibt es wirklich! Als Baby war er krank, und Opa hat ihn zur Seehundstation gebracht. Jetzt hoffe ich nur, dass die Geschichte mit dem Hai nicht auch stimmt.
          - Viele Grüße
          - dein Jonas
      - type: box
        kind: phrases
        title: Eine Postkarte
        lines:
          - _Liebe_ Mila, / _Lieber_ David,
          - ich bin gerade in …
          - Das Wetter ist …
          - Am besten gefällt mir …
          - Viele Grüße / Bis bald
          - _dein_ Jonas / _deine_ Lena
      - type: trueFalse
        instruction: Was steht auf der Postkarte? Kreuze an.
        items:
          - { statement: In Lindenbrück gibt es mehr Wind als bei Opa., isTrue: false }
          - { statement: Opa Karl hat Hein früher geholfen., isTrue: true }
      - type: write
        instruction: Schreib eine Postkarte aus deinen Ferien.
        lineCount: 3

  - number: 33
    title: "Das kann ich: Am Meer"
    audioExercises: [a2-1-m5-jonas-erzaehlt]
    blocks:
      - type: gaps
        instruction: Jetzt erzählt Jonas. Hör zu und ergänze.
        audioExercise: a2-1-m5-jonas-erzaehlt
        picture: noto:crab
        items:
          - Die Wellen waren höher als der [Leuchtturm].
          - Ein Krebs war so groß wie ein [Fahrrad].
          - Mila findet das [Foto] am besten.
      - type: selfCheck

audioExercises:
  - id: a2-1-m5-opas-hai
    title: Opa Karl und der Hai
    lines:
      - { speaker: narrator, text: "Jonas und seine Schwester Lena besuchen Opa Karl an der Nordsee. Er war früher Kapitän und erzählt gern Geschichten." }
      - { speaker: opa-karl, text: "Einmal habe ich einen Hai gesehen. Er war länger als ein Bus!" }
      - { speaker: jonas, text: "Und was hast du gemacht?" }
      - { speaker: opa-karl, text: "Ich bin geschwommen, so schnell wie ein Delfin. Fragt Hein, den Seehund! Er winkt mir jeden Morgen zu." }
      - { speaker: lena, text: "Opa, letztes Jahr war der Hai noch viel kleiner!" }
  - id: a2-1-m5-zwei-boote
    title: Zwei Boote im Hafen
    lines:
      - { speaker: opa-karl, text: "Da liegt mein Boot, die Möwe. Sie ist schon vierzig Jahre alt. Das Boot daneben heißt Perle und ist ganz neu." }
      - { speaker: jonas, text: "Ist die Perle länger als dein Boot?" }
      - { speaker: opa-karl, text: "Nein, beide sind genau neun Meter lang. Aber meine Möwe ist viel langsamer." }
      - { speaker: jonas, text: "Findest du das nicht schade?" }
      - { speaker: opa-karl, text: "Nein, mein Junge. So dauert jede Fahrt länger, und ich kann noch eine Geschichte erzählen." }
  - id: a2-1-m5-muscheln-suchen
    title: Drei Muscheln
    lines:
      - { speaker: lena, text: "Schau mal, Opa, meine Muschel ist innen ganz rosa!" }
      - { speaker: opa-karl, text: "Ja, Lena, deine Muschel ist am schönsten. Aber meine ist am größten. Sie ist größer als meine Hand. Und was hast du gefunden, Jonas?" }
      - { speaker: jonas, text: "Meine Muschel liegt hier im Sand. Moment mal, sie läuft weg!" }
      - { speaker: opa-karl, text: "Da wohnt ja noch ein Krebs! Lass ihn laufen." }
      - { speaker: jonas, text: "Dann habe ich auch gewonnen. Meine ist am schnellsten!" }
  - id: a2-1-m5-kurse-am-strand
    title: Kurse am Strand
    lines:
      - { speaker: ansage, text: "Guten Morgen, liebe Gäste! Unsere Sportschule öffnet um neun Uhr. Am Vormittag haben wir nur wenig Wind, deshalb surft ihr heute am besten um drei." }
      - { speaker: ansage, text: "Surfen kostet zehn Euro, Segeln fünfzehn Euro und Tauchen zwanzig Euro. Beim Surfen sind nur noch zwei Plätze frei, beim Segeln noch acht." }
      - { speaker: ansage, text: "Ihr bleibt lieber am Strand? Dann vergesst die Sonnencreme nicht und trinkt viel Wasser!" }
  - id: a2-1-m5-sturmwarnung
    title: Das Wetter an der Küste
    lines:
      - { speaker: ansage, text: "Und nun das Wetter an der Küste. Heute um vier Uhr kommt ein Sturm. Schon ab zwei Uhr sind die Wellen höher als sonst, und Baden ist sehr gefährlich. Alle Boote sollen im Hafen bleiben." }
      - { speaker: ansage, text: "In der Nacht regnet es noch. Aber ich glaube, dass morgen wieder die Sonne scheint." }
      - { speaker: opa-karl, text: "Das weiß ich schon seit gestern. Mein Knie ist schneller als das Radio!" }
  - id: a2-1-m5-nach-dem-sturm
    title: Nach dem Sturm
    lines:
      - { speaker: jonas, text: "Lena, meine Badehose ist weg! Im Bad ist sie nicht, und im Koffer auch nicht." }
      - { speaker: lena, text: "Ich glaube, dass sie noch am Strand liegt, Jonas." }
      - { speaker: jonas, text: "Nein, ich habe sie gestern in den Garten gehängt." }
      - { speaker: opa-karl, text: "Bei dem Sturm? Dann denke ich, dass sie schon in England ist." }
      - { speaker: lena, text: "Schaut mal nach oben! Da hängt sie, im Baum!" }
      - { speaker: opa-karl, text: "Ich hoffe, dass du gut klettern kannst." }
  - id: a2-1-m5-hein-winkt
    title: Besuch auf der Sandbank
    lines:
      - { speaker: lena, text: "Opa, da hinten auf der Sandbank liegen Seehunde!" }
      - { speaker: opa-karl, text: "Ja, Lena. Näher fahren wir nicht, sie brauchen Ruhe. Guten Morgen, Hein!" }
      - { speaker: lena, text: "Das gibt es doch nicht! Der Seehund links winkt wirklich! Schnell, Jonas, du musst ihn fotografieren!" }
      - { speaker: jonas, text: "Oh nein, jetzt ist meine Sonnenbrille ins Meer gefallen! Egal. Bitte lächeln, Hein! So, ich habe das Foto." }
      - { speaker: opa-karl, text: "Seht ihr? Meine Geschichten stimmen immer." }
  - id: a2-1-m5-jonas-erzaehlt
    title: Ganz der Opa
    lines:
      - { speaker: mila, text: "Danke für die Postkarte, Jonas! War der Sturm schlimm?" }
      - { speaker: jonas, text: "Und wie! Die Wellen waren höher als der Leuchtturm. Und danach habe ich am Strand einen Krebs gesehen. Er war so groß wie ein Fahrrad!" }
      - { speaker: mila, text: "Ich glaube, dass du zu lange bei deinem Opa warst. Deine Geschichten sind gut, aber am besten finde ich das Foto. Darf es in die Schülerzeitung?" }

videos:
  - id: a2-1-m5-groesser-als
    title: größer als, so groß wie
    scenes:
      - layout: mascot
        steps:
          - { say: Am Meer gibt es viele Tiere. Heute vergleichen wir sie., text: Wer ist größer?, picture: noto:dolphin }
      - layout: table
        heading: Der Komparativ
        steps:
          - { say: "Das Adjektiv bekommt am Ende E, R: klein, kleiner.", row: [klein, klein_er_] }
          - { say: "Oft kommt ein Umlaut dazu: lang, länger.", row: [lang, l_ä_ng_er_] }
          - { say: "Groß, größer.", row: [groß, gr_ö_ß_er_] }
      - layout: sentences
        heading: als oder wie?
        steps:
          - { say: "Bei einem Unterschied sagst du: Der Hai ist größer als der Krebs.", tiles: [Der Hai, ist, größer, _als_, der Krebs.], picture: noto:shark }
          - { say: "Hier sind beide gleich: Der Delfin ist so groß wie der Hai.", tiles: [Der Delfin, ist, _so_, groß, _wie_, der Hai.], picture: noto:dolphin }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Ich bin kleiner als ein Hai. Aber ich singe schöner!", text: Ich singe schön_er als_ ein Hai!, picture: noto:musical-notes }
  - id: a2-1-m5-am-schoensten
    title: am schönsten
    scenes:
      - layout: mascot
        steps:
          - { say: Drei Tiere schwimmen um die Wette. Wer gewinnt?, text: Wer gewinnt?, picture: noto:trophy }
      - layout: cards
        heading: Wer schwimmt am schnellsten?
        steps:
          - { say: Der Fisch schwimmt schnell., text: schnell, picture: noto:fish }
          - { say: Der Seehund schwimmt schneller., text: schnell_er_, picture: noto:seal }
          - { say: Aber der Delfin schwimmt am schnellsten. Das ist der Superlativ., text: _am_ schnell_sten_, picture: noto:dolphin }
      - layout: table
        heading: Achtung!
        steps:
          - { say: "Nach T kommt meistens ein E dazu: alt, älter, am ältesten.", row: [alt, älter, am ält_esten_] }
          - { say: "Diese Formen sind anders: groß, größer, am größten.", row: [groß, größer, am _größten_] }
          - { say: "Hoch, höher, am höchsten.", row: [hoch, höher, am _höchsten_] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Das Meer ist schön, aber in meinem Nest ist es am schönsten!", text: Zu Hause ist es _am_ schön_sten_!, picture: noto:empty-nest }
  - id: a2-1-m5-lieber-besser-mehr
    title: lieber, besser, mehr
    scenes:
      - layout: mascot
        steps:
          - { say: Ein Picknick am Strand! Was nehme ich zuerst?, text: Was esse ich gern?, picture: noto:basket }
      - layout: cards
        heading: Das esse ich …
        steps:
          - { say: Äpfel esse ich gern., text: gern, picture: noto:red-apple }
          - { say: Brot esse ich lieber als Äpfel., text: _lieber_, picture: noto:bread }
          - { say: Und Kekse esse ich am liebsten., text: am _liebsten_, picture: noto:cookie }
      - layout: table
        heading: Drei Ausnahmen
        steps:
          - { say: "Diese Formen musst du lernen. Sprich nach: gern, lieber, am liebsten.", row: [gern, _lieber_, am _liebsten_] }
          - { say: "Gut, besser, am besten.", row: [gut, _besser_, am _besten_] }
          - { say: "Viel, mehr, am meisten.", row: [viel, _mehr_, am _meisten_] }
      - layout: dialogue
        heading: Wo sind die Kekse?
        steps:
          - { speaker: jonas, say: "Fips, du hast ja mehr gegessen als ich!", text: "Fips, du hast ja _mehr_ gegessen als ich!" }
          - { say: Am Meer schmecken Kekse eben am besten!, text: Am Meer schmecken Kekse eben _am besten_! }
  - id: a2-1-m5-dass
    title: Ich finde, dass …
    scenes:
      - layout: dialogue
        heading: Zwei Meinungen
        steps:
          - { speaker: opa-karl, say: "Ich finde, dass das Meer warm ist.", text: "Ich finde, _dass_ das Meer warm _ist_." }
          - { speaker: jonas, say: "Und ich finde, dass es kalt ist!", text: "Und ich finde, _dass_ es kalt _ist_!" }
      - layout: sentences
        heading: Das Verb geht ans Ende
        steps:
          - { say: "Achte auf das Verb: Es ist kalt.", tiles: [Es, _ist_, kalt.], picture: noto:cold-face }
          - { say: "Ich finde, dass es kalt ist. Jetzt steht das Verb am Ende.", tiles: ["Ich finde,", dass, es, kalt, _ist_.] }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Jetzt du! Die Sonne scheint. Beginne so: Ich hoffe …", text: "Die Sonne scheint. Ich hoffe, …", picture: noto:sun }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Richtig! Ich hoffe, dass die Sonne scheint.", text: "Ich hoffe, _dass_ die Sonne _scheint_." }
          - { say: Und vergiss beim Schreiben das Komma nicht!, text: Vor _dass_ steht ein Komma. }

selfChecks:
  - statement: Ich kann Orte, Tiere und Dinge vergleichen.
    questions:
      - id: a2-1-m5-q1
        type: choice
        prompt: Das Boot ist so lang … ein Bus. Was fehlt?
        options: [als, wie, dass]
        answer: wie
      - id: a2-1-m5-q2
        type: build
        prompt: Hai oder Krebs? Vergleiche die Tiere.
        tiles: [Der Hai, ist, größer, als, der Krebs.]
        answer: Der Hai ist größer als der Krebs.
  - statement: Ich kann sagen, was ich am liebsten mag.
    questions:
      - id: a2-1-m5-q3
        type: choice
        prompt: Gut, besser … Wie geht es weiter?
        options: [am meisten, am liebsten, am besten]
        answer: am besten
      - id: a2-1-m5-q4
        type: build
        prompt: Was machst du in den Ferien besonders gern?
        tiles: [Am, liebsten, tauche, ich, im, Meer.]
        answer: Am liebsten tauche ich im Meer.
  - statement: Ich kann meine Meinung sagen.
    questions:
      - id: a2-1-m5-q5
        type: build
        prompt: Wie findest du die Insel?
        tiles: [Ich, "finde,", dass, sie, schön, ist.]
        answer: Ich finde, dass sie schön ist.
  - statement: Ich kann eine Postkarte schreiben.
    questions:
      - id: a2-1-m5-q6
        type: choice
        prompt: Deine Postkarte ist fast fertig. Was schreibst du am Ende?
        options: [Viele Grüße, Lieber Opa, Auf Wiederhören]
        answer: Viele Grüße
