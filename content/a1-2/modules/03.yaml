id: a1-2-m3
number: 3
title: Auf dem Markt
picture: noto:shopping-cart

guests:
  - { id: verkaeufer, name: Verkäufer, voice: man, picture: noto:man-farmer-medium-skin-tone }
  - { id: baeckerin, name: Bäckerin, voice: woman, picture: noto:woman-cook-medium-dark-skin-tone }

words:
  - id: markt
    article: der
    lemma: Markt
    plural: Märkte
    example: Auf dem Markt gibt es Obst und Gemüse.
    translations: { en: market }
    picture: own:markt
  - id: tomate
    article: die
    lemma: Tomate
    plural: Tomaten
    example: Die Tomate ist rot und rund.
    translations: { en: tomato }
    picture: noto:tomato
  - id: gurke
    article: die
    lemma: Gurke
    plural: Gurken
    example: Eine Gurke kostet neunzig Cent.
    translations: { en: cucumber }
    picture: noto:cucumber
  - id: karotte
    article: die
    lemma: Karotte
    plural: Karotten
    example: Die Karotte ist für mein Kaninchen.
    translations: { en: carrot }
    picture: noto:carrot
  - id: teuer
    lemma: teuer
    example: Fünf Euro für einen Apfel? Das ist teuer!
    translations: { en: expensive }
    picture: own:teuer
  - id: einkaufen
    lemma: einkaufen
    example: Wir wollen auf dem Markt einkaufen.
    translations: { en: to do the shopping }
    picture: noto:shopping-cart
  - id: geld
    article: das
    lemma: Geld
    example: Wie viel Geld hast du noch?
    translations: { en: money }
    picture: noto:euro-banknote
  - id: korb
    article: der
    lemma: Korb
    plural: Körbe
    example: Die Eier sind im Korb.
    translations: { en: basket }
    picture: noto:basket
  - id: croissant
    article: das
    lemma: Croissant
    plural: Croissants
    example: Am Sonntag esse ich ein Croissant.
    translations: { en: croissant }
    picture: noto:croissant
  - id: kartoffel
    article: die
    lemma: Kartoffel
    plural: Kartoffeln
    example: Die Kartoffel wiegt hundert Gramm.
    translations: { en: potato }
    picture: noto:potato
  - id: wurst
    article: die
    lemma: Wurst
    plural: Würste
    example: Amira isst keine Wurst.
    translations: { en: sausage }
    picture: own:wurst
  - id: dose
    article: die
    lemma: Dose
    plural: Dosen
    example: Mach bitte die Dose auf!
    translations: { en: "tin, can" }
    picture: noto:canned-food
  - id: wiegen
    lemma: wiegen
    example: Können Sie bitte die Äpfel wiegen?
    translations: { en: to weigh }
    picture: noto:balance-scale
  - id: bezahlen
    lemma: bezahlen
    example: Wir müssen an der Kasse bezahlen.
    translations: { en: to pay }
    picture: own:bezahlen
  - id: erdbeere
    article: die
    lemma: Erdbeere
    plural: Erdbeeren
    example: Probier mal eine Erdbeere!
    translations: { en: strawberry }
    picture: noto:strawberry
  - id: birne
    article: die
    lemma: Birne
    plural: Birnen
    example: Willst du einen Apfel oder eine Birne?
    translations: { en: pear }
    picture: noto:pear
  - id: orange
    article: die
    lemma: Orange
    plural: Orangen
    example: David schält eine Orange.
    translations: { en: orange }
    picture: noto:tangerine
  - id: traube
    article: die
    lemma: Traube
    plural: Trauben
    example: Die Trauben sind sehr süß.
    translations: { en: grape }
    picture: noto:grapes
  - id: zitrone
    article: die
    lemma: Zitrone
    plural: Zitronen
    example: Die Zitrone schmeckt sauer.
    translations: { en: lemon }
    picture: noto:lemon
  - id: zwiebel
    article: die
    lemma: Zwiebel
    plural: Zwiebeln
    example: Jonas schneidet eine Zwiebel und weint.
    translations: { en: onion }
    picture: noto:onion
  - id: honig
    article: der
    lemma: Honig
    example: Ein Glas Honig kostet sechs Euro.
    translations: { en: honey }
    picture: noto:honey-pot
  - id: backen
    lemma: backen
    example: Heute wollen wir Kekse backen.
    translations: { en: to bake }
    picture: own:backen

pages:
  - number: 16
    title: Oma Helgas Gemüsestand
    words: [markt, tomate, gurke, karotte, teuer]
    videos: [a1-2-m3-was-kostet-das]
    audioExercises: [a1-2-m3-preisschilder, a1-2-m3-karotten-aus-gold]
    blocks:
      - type: pictures
        instruction: Mila hilft auf dem Markt. Hör zu und notiere die Preise.
        audioExercise: a1-2-m3-preisschilder
        items:
          - { picture: noto:cucumber, caption: "Stück: [0,90 €]" }
          - { picture: noto:leafy-green, caption: "Stück: [1,20 €]" }
          - { picture: noto:tomato, caption: "Kilo: [3,80 €]" }
          - { picture: noto:carrot, caption: "Kilo: [2,50 €]" }
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-2-m3-karotten-aus-gold
        lines:
          - { speaker: oma-helga, text: "Was möchten Sie?" }
          - { speaker: herr-keller, text: "Eine [Gurke] und sechs [Tomaten], bitte." }
          - { speaker: oma-helga, text: "Gern. Auch Karotten?" }
          - { speaker: herr-keller, text: "Für 250 Euro? Das ist aber [teuer]! Nein, danke." }
          - { speaker: oma-helga, text: "Mila! Auf dem Schild fehlt das Komma!" }
      - type: box
        kind: phrases
        title: Zahlen und Preise
        rows:
          - ["100", (ein)hundert]
          - ["250", zweihundertfünfzig]
          - ["1000", (ein)tausend]
          - ["2,50 €", zwei Euro fünfzig]
        lines: ["Was kost_et_ die Gurke?", "Was kost_en_ die Tomaten?"]
      - type: gaps
        instruction: Lies laut und schreib die Zahl in Ziffern.
        items:
          - "dreihundertzwölf: [312]"
          - "hundertachtzig: [180]"
          - "sechshundertvierzig: [640]"
          - "neunhunderteinundzwanzig: [921]"
      - type: speak
        instruction: Malt Preisschilder und spielt Markt.
        bubbles: ["Was kostet eine Tomate?", Zehn Cent., Das ist billig!]

  - number: 17
    title: Wir wollen backen!
    words: [einkaufen, geld, korb, croissant]
    videos: [a1-2-m3-wir-wollen]
    audioExercises: [a1-2-m3-wer-will-was]
    blocks:
      - type: dialogue
        instruction: Lest die Szene zu viert.
        lines:
          - { speaker: amira, text: "Morgen ist Schulfest. _Wollen_ wir einen Zitronenkuchen backen?" }
          - { speaker: david, text: "Gute Idee! Wie viel Geld haben wir?" }
          - { speaker: amira, text: "Zwanzig Euro. Wer _will_ einkaufen?" }
          - { speaker: jonas, text: "Ich! Ich muss sowieso für Papa einkaufen. Und ich _will_ ein Croissant." }
          - { speaker: mila, text: "Hier sind der Korb und der Zettel. Bitte nicht verlieren!" }
          - { speaker: jonas, text: "Keine Sorge, Bruno passt auf." }
      - type: box
        kind: grammar
        title: wollen
        rows:
          - [ich, _will_]
          - [du, _willst_]
          - ["er, sie, es", _will_]
          - [wir, wollen]
          - [ihr, wollt]
          - ["sie, Sie", wollen]
        lines: ["Höflich: Ich möchte …"]
      - type: match
        instruction: Pläne für das Schulfest. Hör zu und verbinde.
        audioExercise: a1-2-m3-wer-will-was
        picture: noto:confetti-ball
        pairs:
          - { left: Mila will, right: Gitarre spielen. }
          - { left: Amira will, right: Plakate malen. }
          - { left: David will, right: das Geld zählen. }
          - { left: Jonas will, right: den Kuchen verkaufen. }
      - type: gaps
        instruction: Ergänze die richtige Form von „wollen“.
        items:
          - "[Willst] du ein Croissant?"
          - Paul [will] den Korb tragen.
          - Was [wollt] ihr kaufen?
          - Wir [wollen] Geld sparen.
      - type: write
        instruction: Deine Klasse plant ein Fest. Was wollt ihr machen?
        example: Wir wollen Limonade verkaufen. Ich will tanzen.

  - number: 18
    title: Bruno frisst den Zettel
    words: [kartoffel, wurst, dose, wiegen, bezahlen]
    videos: [a1-2-m3-kilo-liter]
    audioExercises: [a1-2-m3-der-einkaufszettel, a1-2-m3-ein-wort-mit-z]
    blocks:
      - type: text
        style: letter
        instruction: Hör zu und ergänze.
        audioExercise: a1-2-m3-der-einkaufszettel
        title: Einkaufszettel
        paragraphs:
          - 2 Kilo [Kartoffeln]
          - "[300] Gramm Wurst"
          - 1 [Dose] Tomaten
          - 1 Packung Mehl, 1 [Liter] Milch
          - "[6] Eier"
          - 1 Kilo Z…
      - type: box
        kind: grammar
        title: Mengen
        rows:
          - [1 kg, ein Kilo Reis]
          - [100 g, hundert Gramm Käse]
          - [2 l, zwei Liter Saft]
        lines: ["_Wie viel_ Milch?", "_Wie viele_ Eier? (Plural)"]
      - type: choice
        instruction: Jonas muss raten. Hör zu und kreuze an.
        audioExercise: a1-2-m3-ein-wort-mit-z
        picture: noto:dog-face
        items:
          - { question: Jonas kauft, options: [Zucker, Zitronen, Zwiebeln], answer: Zwiebeln }
          - { question: Die Waage zeigt, options: [590 g, 950 g, 915 g], answer: 950 g }
          - { question: Er bezahlt, options: ["1,70 €", "1,17 €", "7,10 €"], answer: "1,70 €" }
      - type: gaps
        instruction: „Viel“ oder „viele“? Ergänze.
        items:
          - Wie [viele] Dosen sind das?
          - Wie [viel] wiegt Bruno?
          - Wie [viel] Wurst willst du?
          - Wie [viele] Äpfel hast du?
      - type: speak
        instruction: Schreibt einen Einkaufszettel und kauft ein.
        bubbles: ["Ein Kilo Kartoffeln, bitte.", "Sonst noch etwas?", "Nein, danke."]

  - number: 19
    title: Probieren Sie mal!
    words: [erdbeere, birne, orange, traube]
    videos: [a1-2-m3-nimm-nehmt]
    audioExercises: [a1-2-m3-am-obststand]
    blocks:
      - type: trueFalse
        instruction: Mila und David am Obststand. Hör zu und kreuze an.
        audioExercise: a1-2-m3-am-obststand
        items:
          - { statement: "Ein Kilo Orangen kostet drei Euro.", isTrue: false }
          - { statement: "Mila probiert eine Erdbeere.", isTrue: true }
          - { statement: "David findet die Trauben süß.", isTrue: true }
          - { statement: "Das Rezept kostet zehn Cent.", isTrue: false }
      - type: text
        instruction: Lies das Rezept. Unterstreiche die Verben im Imperativ.
        picture: noto:bowl-with-spoon
        title: Obstsalat für vier
        paragraphs:
          - Nimm zwei Birnen, eine Orange, zehn Erdbeeren und 200 Gramm Trauben. Wasch das Obst und schäl die Orange. Schneide dann alles klein und misch es gut. Und iss nicht alles allein!
      - type: box
        kind: grammar
        title: Der Imperativ
        columns: ["–", du, ihr, Sie]
        rows:
          - [kaufen, Kauf!, Kauf_t_!, Kauf_en Sie_!]
          - [nehmen, N_imm_!, Nehm_t_!, Nehm_en Sie_!]
          - [essen, _Iss_!, Ess_t_!, Ess_en Sie_!]
        lines: ["Achtung: du wäschst – W_a_sch! / du fährst – F_a_hr!"]
      - type: sentences
        instruction: Was ruft der Verkäufer? Schreib Sätze im Imperativ.
        items:
          - { prompt: "du: eine Birne nehmen", answer: Nimm eine Birne! }
          - { prompt: "ihr: viel Obst essen", answer: Esst viel Obst! }
          - { prompt: "Sie: die Trauben probieren", answer: Probieren Sie die Trauben! }

  - number: 20
    title: Z wie Zitrone
    words: [zitrone, zwiebel, honig, backen]
    audioExercises: [a1-2-m3-das-rezept]
    blocks:
      - type: dialogue
        instruction: Lest die Szene. Was ist das Problem? Wer hat eine Idee?
        lines:
          - { speaker: amira, text: "Mehl, Butter, Eier, Milch und Honig. Und wo sind die Zitronen?" }
          - { speaker: jonas, text: "Ach so, Z wie Zitronen! Ich habe nur Zwiebeln." }
          - { speaker: amira, text: "Zwiebeln? So kann _man_ doch keinen Kuchen backen!" }
          - { speaker: herr-winkler, text: "Doch, Zwiebelkuchen! Nur den Honig brauchen wir nicht." }
      - type: sequence
        instruction: Hör zu und nummeriere.
        audioExercise: a1-2-m3-das-rezept
        items:
          - Man macht den Teig.
          - Man schneidet die Zwiebeln.
          - Man brät die Zwiebeln.
          - Man mischt Eier, Milch und Salz.
          - Man backt den Kuchen.
      - type: box
        kind: grammar
        title: man = die Leute
        rows:
          - [er nimm_t_, man nimm_t_]
          - [er kann, man kann]
        lines: ["Wie backt _man_ das?", "Was braucht _man_?"]
      - type: pictures
        instruction: Was braucht man? Ergänze.
        items:
          - { picture: noto:lemon, caption: "3 [Zitronen] für Limonade" }
          - { picture: noto:potato, caption: "8 [Kartoffeln] für Pommes" }
          - { picture: noto:honey-pot, caption: "1 Glas [Honig] für Lebkuchen" }
          - { picture: noto:strawberry, caption: "50 [Erdbeeren] für Marmelade" }
      - type: write
        instruction: Was isst man in deinem Land gern? Was braucht man?
        example: In Österreich isst man gern Apfelstrudel. Man braucht Äpfel und Mehl.

  - number: 21
    title: "Das kann ich: Einkaufen"
    audioExercises: [a1-2-m3-auf-dem-schulfest]
    blocks:
      - type: gaps
        instruction: Auf dem Schulfest. Hör zu und ergänze die Zahlen.
        audioExercise: a1-2-m3-auf-dem-schulfest
        picture: noto:pie
        items:
          - Ein Stück Zwiebelkuchen kostet [1,50] Euro.
          - Die Bäckerin nimmt noch [3] Stück.
          - Die Klasse hat jetzt [135] Euro.
      - type: selfCheck

audioExercises:
  - id: a1-2-m3-preisschilder
    title: Mila schreibt Preisschilder
    lines:
      - { speaker: oma-helga, text: "Der Markt fängt gleich an. Mila, schreibst du bitte die Preise auf? Eine Gurke kostet neunzig Cent." }
      - { speaker: mila, text: "Und der Salat?" }
      - { speaker: oma-helga, text: "Er kostet einen Euro zwanzig. Ein Kilo Tomaten kostet drei Euro achtzig." }
      - { speaker: mila, text: "Nicht so schnell, Oma! Und ein Kilo Karotten?" }
      - { speaker: oma-helga, text: "Zwei Euro fünfzig." }
      - { speaker: mila, text: "Zwei, fünf, null. Fertig!" }
  - id: a1-2-m3-karotten-aus-gold
    title: Karotten aus Gold?
    lines:
      - { speaker: narrator, text: "Es ist Samstag, neun Uhr. Herr Keller ist auf dem Markt. Er braucht Gemüse für einen Salat." }
      - { speaker: oma-helga, text: "Was möchten Sie?" }
      - { speaker: herr-keller, text: "Eine Gurke und sechs Tomaten, bitte." }
      - { speaker: oma-helga, text: "Gern. Auch Karotten?" }
      - { speaker: herr-keller, text: "Für zweihundertfünfzig Euro? Das ist aber teuer! Nein, danke." }
      - { speaker: oma-helga, text: "Mila! Auf dem Schild fehlt das Komma!" }
  - id: a1-2-m3-wer-will-was
    title: Wer will was machen?
    lines:
      - { speaker: frau-sommer, text: "Was wollt ihr für das Schulfest machen? Mila?" }
      - { speaker: mila, text: "Ich will Gitarre spielen. Und Amira will Plakate malen." }
      - { speaker: frau-sommer, text: "Schön! David, willst du auch Musik machen?" }
      - { speaker: david, text: "Auf der Bühne? Oh nein! Ich will das Geld zählen." }
      - { speaker: frau-sommer, text: "Und du, Jonas?" }
      - { speaker: jonas, text: "Ich will den Kuchen verkaufen. Aber zuerst muss ich natürlich alles probieren!" }
  - id: a1-2-m3-der-einkaufszettel
    title: Der Einkaufszettel
    lines:
      - { speaker: jonas, text: "So, Bruno, was steht auf dem Zettel? Papa braucht zwei Kilo Kartoffeln, dreihundert Gramm Wurst und eine Dose Tomaten." }
      - { speaker: jonas, text: "Für den Kuchen brauchen wir eine Packung Mehl, einen Liter Milch und sechs Eier." }
      - { speaker: narrator, text: "Aber Bruno versteht nur ein Wort: Wurst!" }
      - { speaker: jonas, text: "Nein, Bruno! Das ist Papier! Jetzt fehlt ein Stück." }
  - id: a1-2-m3-ein-wort-mit-z
    title: Ein Wort mit Z
    lines:
      - { speaker: oma-helga, text: "Hallo, Jonas! Was brauchst du?" }
      - { speaker: jonas, text: "Das weiß ich nicht genau. Das Wort fängt mit Z an." }
      - { speaker: oma-helga, text: "Zucker? Zitronen? Zwiebeln?" }
      - { speaker: jonas, text: "Zwiebeln, das ist es bestimmt! Ein Kilo, bitte." }
      - { speaker: oma-helga, text: "Moment, ich wiege die Zwiebeln. Das sind neunhundertfünfzig Gramm." }
      - { speaker: jonas, text: "Das ist genug. Wie viel muss ich bezahlen?" }
      - { speaker: oma-helga, text: "Einen Euro siebzig, bitte." }
  - id: a1-2-m3-am-obststand
    title: Am Obststand
    lines:
      - { speaker: verkaeufer, text: "Kommen Sie, kaufen Sie! Ein Kilo Orangen für nur zwei Euro! Hallo, Kinder, probiert doch mal!" }
      - { speaker: mila, text: "Danke! Die Erdbeere ist lecker. David, nimm eine Traube!" }
      - { speaker: david, text: "Oh, Mila, die Trauben sind so süß! Ich probiere noch zehn." }
      - { speaker: verkaeufer, text: "Halt, esst nicht alles auf! Hier, nehmt ein Rezept mit. Das kostet nichts." }
  - id: a1-2-m3-das-rezept
    title: So backt man Zwiebelkuchen
    lines:
      - { speaker: amira, text: "Herr Winkler, wie backt man denn Zwiebelkuchen?" }
      - { speaker: herr-winkler, text: "Zuerst macht man den Teig. Dann schneidet man die Zwiebeln. Danach brät man die Zwiebeln in der Pfanne." }
      - { speaker: amira, text: "Und dann?" }
      - { speaker: herr-winkler, text: "Dann mischt man Eier, Milch und Salz. Am Ende backt man den Kuchen vierzig Minuten." }
      - { speaker: amira, text: "Jonas, du weinst ja!" }
      - { speaker: jonas, text: "Das sind nur die Zwiebeln, Amira." }
  - id: a1-2-m3-auf-dem-schulfest
    title: Auf dem Schulfest
    lines:
      - { speaker: mila, text: "Probieren Sie den Zwiebelkuchen! Ein Stück kostet nur einen Euro fünfzig." }
      - { speaker: baeckerin, text: "Ich bin Bäckerin, und ich sage: Er schmeckt wunderbar! Ich nehme noch drei Stück." }
      - { speaker: mila, text: "Jetzt ist der Kuchen weg. David, wie viel Geld hat die Klasse?" }
      - { speaker: david, text: "Hundertfünfunddreißig Euro!" }
      - { speaker: jonas, text: "Seht ihr? Und wer bekommt jetzt eine Wurst? Bruno natürlich!" }

videos:
  - id: a1-2-m3-was-kostet-das
    title: Was kostet das?
    scenes:
      - layout: dialogue
        heading: kostet oder kosten?
        steps:
          - { say: "Guten Tag! Was kostet die Gurke?", text: "Was kost_et_ die Gurke?" }
          - { speaker: verkaeufer, say: "Neunzig Cent.", text: "0,90 €" }
          - { say: "Und was kosten die Erdbeeren?", text: "Was kost_en_ die Erdbeeren?" }
          - { speaker: verkaeufer, say: "Drei Euro fünfzig.", text: "3,50 €" }
      - layout: mascot
        steps:
          - { say: "Das Wort Euro sagst du in der Mitte: drei Euro fünfzig.", text: "3,50 € = drei _Euro_ fünfzig" }
      - layout: table
        heading: Zahlen bis 1000
        steps:
          - { say: "Ein Roller kostet hundert Euro.", row: [100 €, _hundert_ Euro] }
          - { say: "Ein Fahrrad kostet dreihundertzwanzig Euro.", row: [320 €, drei_hundert_zwanzig Euro] }
          - { say: "Und ein Sofa kostet tausend Euro. Das ist teuer!", row: [1000 €, _tausend_ Euro] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und was kosten die Krümel auf dem Markt? Gar nichts!", text: "Krümel: 0,00 €", picture: noto:bread }
  - id: a1-2-m3-wir-wollen
    title: Wir wollen backen
    scenes:
      - layout: mascot
        steps:
          - { say: "Hast du einen Plan? Dann brauchst du das Verb wollen.", text: Wir _wollen_ backen!, picture: own:backen }
      - layout: table
        heading: wollen
        picture: noto:basket
        steps:
          - { say: "Ich will einkaufen.", row: [ich, w_i_ll] }
          - { say: "Du willst kochen.", row: [du, w_i_llst] }
          - { say: "Er will nur essen.", row: ["er, sie, es", w_i_ll] }
          - { say: "Im Plural bleibt das O: wir wollen, sie wollen.", row: ["wir, sie", wollen] }
          - { say: "Und was wollt ihr?", row: [ihr, wollt] }
      - layout: sentences
        heading: Zwei Verben, ein Satz
        steps:
          - { say: "Wir wollen einen Kuchen backen. Der Infinitiv steht am Ende.", tiles: [Wir, _wollen_, einen Kuchen, _backen._] }
          - { say: "Willst du ein Stück probieren?", tiles: [_Willst_, du, ein Stück, "_probieren?_"] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Dann antworte höflich: Ja, ich möchte gern ein Stück!", text: "Ja, ich _möchte_ gern ein Stück!", picture: noto:shortcake }
  - id: a1-2-m3-kilo-liter
    title: ein Kilo, ein Liter
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Der Korb ist aber schwer! Was ist denn da drin?", text: "Was ist im Korb?", picture: noto:basket }
      - layout: cards
        heading: Mengen
        steps:
          - { say: "Ein Kilo Kartoffeln. Das sind tausend Gramm.", text: ein _Kilo_ Kartoffeln, picture: noto:potato }
          - { say: "Zweihundert Gramm Käse.", text: 200 _Gramm_ Käse, picture: noto:cheese-wedge }
          - { say: "Ein Liter Milch.", text: ein _Liter_ Milch, picture: noto:glass-of-milk }
          - { say: "Und eine Dose Tomaten.", text: eine _Dose_ Tomaten, picture: noto:canned-food }
      - layout: table
        heading: wie viel oder wie viele?
        steps:
          - { say: "So fragst du: Wie viel Milch? Zwei Liter.", row: ["Wie _viel_ Milch?", Zwei Liter.] }
          - { say: "Eier kannst du zählen: Wie viele Eier? Sechs Stück.", row: ["Wie _viele_ Eier?", Sechs Stück.] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und wie viel wiegt ein Buchfink? Nur zwanzig Gramm!", text: Ich wiege 20 _Gramm_!, picture: noto:balance-scale }
  - id: a1-2-m3-nimm-nehmt
    title: Nimm! Nehmt! Nehmen Sie!
    scenes:
      - layout: cards
        heading: Der Imperativ
        steps:
          - { say: "Heute verkaufe ich Obst. Mila, nimm eine Birne!", text: "du: _Nimm!_", picture: noto:girl-medium-light-skin-tone }
          - { say: "Jonas und David, nehmt die Trauben!", text: "ihr: _Nehmt!_", picture: noto:men-holding-hands-light-skin-tone-dark-skin-tone }
          - { say: "Frau Sommer, nehmen Sie eine Orange!", text: "Sie: _Nehmen Sie!_", picture: noto:woman-teacher-medium-skin-tone }
      - layout: table
        heading: So geht es
        steps:
          - { say: "Du kommst. Komm! Das Wort du und die Endung sind weg.", row: [_du_ komm_st_, Komm!] }
          - { say: "Ihr kommt. Kommt! Hier fehlt nur das Wort ihr.", row: [_ihr_ kommt, Kommt!] }
          - { say: "Sie kommen. Kommen Sie! Das Verb steht vorne.", row: [_Sie_ kommen, Kommen _Sie_!] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und sag immer bitte: Kauf bitte Kekse für Fips!", text: Kauf _bitte_ Kekse!, picture: noto:cookie }

selfChecks:
  - statement: Ich kann Preise verstehen und nach Preisen fragen.
    questions:
      - id: a1-2-m3-q1
        type: choice
        prompt: Ein Fahrrad kostet dreihundertsechsundvierzig Euro. Was steht auf dem Schild?
        options: [346 €, 364 €, 436 €]
        answer: 346 €
      - id: a1-2-m3-q2
        type: build
        prompt: Du möchtest Birnen kaufen und siehst keinen Preis. Was fragst du?
        tiles: [Was, kosten, die, "Birnen?"]
        answer: Was kosten die Birnen?
  - statement: Ich kann einkaufen und Mengen nennen.
    questions:
      - id: a1-2-m3-q3
        type: choice
        prompt: Wie viel Milch brauchen wir?
        options: [Zwei Uhr., Zwei Liter., Zwei Körbe.]
        answer: Zwei Liter.
      - id: a1-2-m3-q4
        type: build
        prompt: Guten Tag! Was möchtest du?
        tiles: [Ich, möchte, ein, Kilo, Tomaten.]
        answer: Ich möchte ein Kilo Tomaten.
  - statement: Ich kann um etwas bitten.
    questions:
      - id: a1-2-m3-q5
        type: choice
        prompt: Dein Bruder geht einkaufen. Was sagst du?
        options: [Nimmst bitte den Korb!, Nehmen Sie den Korb!, Nimm bitte den Korb!]
        answer: Nimm bitte den Korb!
  - statement: Ich kann sagen, was ich machen will.
    questions:
      - id: a1-2-m3-q6
        type: choice
        prompt: Du nimmst den Korb und das Geld. Was willst du machen?
        options: [Ich will einkaufen., Ich wollen einkaufen., Ich willst einkaufen.]
        answer: Ich will einkaufen.
      - id: a1-2-m3-q7
        type: build
        prompt: Was wollt ihr am Sonntag machen?
        tiles: [Wir, wollen, einen, Kuchen, backen.]
        answer: Wir wollen einen Kuchen backen.
