id: a1-2-m4
number: 4
title: Was ziehe ich an?
picture: noto:t-shirt

guests:
  - { id: verkaeuferin, name: Verkäuferin, voice: woman, picture: noto:woman-office-worker-light-skin-tone }
  - { id: robo, name: Robo, voice: elderlyMan, picture: noto:robot }

words:
  - id: t-shirt
    article: das
    lemma: T-Shirt
    plural: T-Shirts
    example: Dieses T-Shirt kostet acht Euro.
    translations: { en: T-shirt }
    picture: noto:t-shirt
  - id: hose
    article: die
    lemma: Hose
    plural: Hosen
    example: Welche Hose ziehst du heute an?
    translations: { en: trousers }
    picture: noto:jeans
  - id: rock
    article: der
    lemma: Rock
    plural: Röcke
    example: Amira trägt einen Rock.
    translations: { en: skirt }
    picture: own:rock
  - id: kleid
    article: das
    lemma: Kleid
    plural: Kleider
    example: Das Kleid gefällt mir sehr.
    translations: { en: dress }
    picture: noto:dress
  - id: pullover
    article: der
    lemma: Pullover
    plural: Pullover
    example: Dieser Pullover ist schön warm.
    translations: { en: jumper }
    picture: own:pullover
  - id: hut
    article: der
    lemma: Hut
    plural: Hüte
    example: Wie findest du meinen Hut?
    translations: { en: hat }
    picture: noto:womans-hat
  - id: mantel
    article: der
    lemma: Mantel
    plural: Mäntel
    example: Omas Mantel hängt im Schrank.
    translations: { en: coat }
    picture: noto:coat
  - id: tasche
    article: die
    lemma: Tasche
    plural: Taschen
    example: Das Geld ist in der Tasche.
    translations: { en: bag }
    picture: noto:handbag
  - id: stiefel
    article: der
    lemma: Stiefel
    plural: Stiefel
    example: Zieh bitte deine Stiefel aus!
    translations: { en: boot }
    picture: noto:womans-boot
  - id: ring
    article: der
    lemma: Ring
    plural: Ringe
    example: Der Ring ist schön, aber zu teuer.
    translations: { en: ring }
    picture: noto:ring
  - id: hemd
    article: das
    lemma: Hemd
    plural: Hemden
    example: David probiert ein Hemd an.
    translations: { en: shirt }
    picture: own:hemd
  - id: jacke
    article: die
    lemma: Jacke
    plural: Jacken
    example: Die Jacke passt mir gut.
    translations: { en: jacket }
    picture: own:jacke
  - id: schuh
    article: der
    lemma: Schuh
    plural: Schuhe
    example: Jonas findet nur einen Schuh.
    translations: { en: shoe }
    picture: noto:running-shoe
  - id: kappe
    article: die
    lemma: Kappe
    plural: Kappen
    example: Gefällt dir meine Kappe?
    translations: { en: cap }
    picture: noto:billed-cap
  - id: waschen
    lemma: waschen
    example: Die Hose ist schmutzig. Ich muss sie waschen.
    translations: { en: to wash }
    picture: own:waschen
  - id: socke
    article: die
    lemma: Socke
    plural: Socken
    example: Meine Socke hat ein Loch.
    translations: { en: sock }
    picture: noto:socks
  - id: rosa
    lemma: rosa
    example: Mein Erdbeereis ist rosa.
    translations: { en: pink }
    picture: own:rosa
  - id: lila
    lemma: lila
    example: Diese Trauben sind lila.
    translations: { en: purple }
    picture: noto:purple-circle
  - id: muetze
    article: die
    lemma: Mütze
    plural: Mützen
    example: Im Januar trage ich eine Mütze.
    translations: { en: woolly hat }
    picture: own:muetze
  - id: schal
    article: der
    lemma: Schal
    plural: Schals
    example: Dein Schal ist aber lang!
    translations: { en: scarf }
    picture: noto:scarf
  - id: handschuh
    article: der
    lemma: Handschuh
    plural: Handschuhe
    example: Ein Handschuh hat fünf Finger.
    translations: { en: glove }
    picture: noto:gloves
  - id: cool
    lemma: cool
    example: Deine Brille sieht cool aus.
    translations: { en: cool }
    picture: noto:smiling-face-with-sunglasses

pages:
  - number: 22
    title: Tauschen statt kaufen
    words: [t-shirt, hose, rock, kleid, pullover]
    videos: [a1-2-m4-welcher-dieser]
    audioExercises: [a1-2-m4-die-durchsage, a1-2-m4-am-tauschtisch]
    blocks:
      - type: text
        style: poster
        instruction: Hör zu und ergänze.
        audioExercise: a1-2-m4-die-durchsage
        title: Modewoche in der Aula
        paragraphs:
          - Ist dein Schrank voll?
          - Bring Hosen, [Röcke] und [Pullover] mit!
          - Wir tauschen am [Dienstag].
          - "Modenschau: Freitag um [fünf] Uhr"
      - type: box
        kind: grammar
        title: Welcher? Dieser!
        rows:
          - ["{der:welcher} Rock?", "{der:dieser}"]
          - ["{die:welche} Hose?", "{die:diese}"]
          - ["{das:welches} Kleid?", "{das:dieses}"]
          - ["welch_e_ T-Shirts?", dies_e_]
        lines: ["Welch_en_ Rock nimmst du?", Ich nehme dies_en_.]
      - type: match
        instruction: Wer nimmt was? Hör zu und verbinde.
        audioExercise: a1-2-m4-am-tauschtisch
        picture: noto:shopping-bags
        pairs:
          - { left: Amira nimmt, right: den Rock. }
          - { left: Mila nimmt, right: die Hose. }
          - { left: Frau Sommer nimmt, right: das Kleid. }
          - { left: Jonas nimmt, right: den Pullover. }
      - type: gaps
        instruction: Ergänze die Formen von „welcher“ und „dieser“.
        items:
          - "[Welches] T-Shirt ist neu? – [Dieses] hier."
          - "[Welche] Hose möchtest du? – [Diese] hier."
          - "[Welchen] Pullover ziehst du an? – [Diesen] hier."
      - type: speak
        instruction: Malt Kleidung auf Karten und tauscht.
        bubbles: ["{das:Welches} T-Shirt willst du?", "{das:Dieses} hier, bitte!"]

  - number: 23
    title: Schätze auf dem Dachboden
    words: [hut, mantel, tasche, stiefel, ring]
    videos: [a1-2-m4-ich-finde-ihn]
    audioExercises: [a1-2-m4-ein-stein-im-stiefel]
    blocks:
      - type: dialogue
        instruction: Lest. Was bedeuten die Pronomen?
        lines:
          - { speaker: oma-helga, text: "Diese Sachen sind fünfzig Jahre alt. Wie findet ihr den Hut?" }
          - { speaker: mila, text: "Ich finde _ihn_ toll! Und die Tasche!" }
          - { speaker: oma-helga, text: "Du kannst _sie_ haben." }
          - { speaker: amira, text: "Das Kleid ist ja bunt! Kann ich _es_ anprobieren?" }
          - { speaker: oma-helga, text: "Klar. Und der Mantel ist auch für dich." }
      - type: box
        kind: grammar
        title: Pronomen im Akkusativ
        rows:
          - [ich, _mich_, wir, _uns_]
          - [du, _dich_, ihr, _euch_]
          - [er, "{der:ihn}", sie, _sie_]
          - [sie, "{die:sie}", Sie, _Sie_]
          - [es, "{das:es}", "–", "–"]
      - type: choice
        instruction: Was ist denn da im Stiefel? Hör zu und kreuze an.
        audioExercise: a1-2-m4-ein-stein-im-stiefel
        items:
          - { question: Mila findet die Stiefel, options: [hässlich, schön, langweilig], answer: schön }
          - { question: Im Stiefel ist, options: [ein Stein, eine Maus, ein Ring], answer: ein Ring }
          - { question: Oma sucht schon, options: [30 Jahre, 13 Jahre, 3 Tage], answer: 30 Jahre }
      - type: gaps
        instruction: Ergänze „ihn“, „sie“ oder „es“.
        picture: noto:top-hat
        items:
          - Der Mantel ist warm. Amira zieht [ihn] an.
          - Wo ist Omas Brille? Siehst du [sie]?
          - Das Foto ist alt. Mila findet [es] lustig.
          - Die Stiefel sind schmutzig. Wir putzen [sie].
      - type: speak
        instruction: Toll, schick oder hässlich? Sprecht über die Bilder oben.
        bubbles: ["Wie findest du {der:den} Hut?", "Ich finde {der:ihn} schick."]

  - number: 24
    title: David im Kaufhaus
    words: [hemd, jacke, schuh, kappe]
    videos: [a1-2-m4-das-gefaellt-mir]
    audioExercises: [a1-2-m4-nichts-passt, a1-2-m4-ein-paket-aus-basel]
    blocks:
      - type: pictures
        instruction: Was ist das Problem? Hör zu und ergänze.
        audioExercise: a1-2-m4-nichts-passt
        items:
          - { picture: own:jacke, caption: "zu [eng]" }
          - { picture: noto:jeans, caption: "zu [kurz]" }
          - { picture: noto:running-shoe, caption: "zu [teuer]" }
          - { picture: noto:billed-cap, caption: "zu [groß]" }
      - type: dialogue
        instruction: Lest. Warum will David die Kappe?
        lines:
          - { speaker: jonas, text: "Die Kappe _passt dir_ doch gar nicht!" }
          - { speaker: david, text: "Aber sie _gefällt mir_. So sieht man mich auf der Bühne nicht." }
          - { speaker: jonas, text: "Hast du Angst?" }
          - { speaker: david, text: "Ja, ein bisschen." }
          - { speaker: jonas, text: "Wir sind doch auch da. Achtung, ein Spiegel!" }
      - type: box
        kind: grammar
        title: gefallen und passen
        rows:
          - [Das Hemd, gef_ällt_, mir.]
          - [Die Schuhe, gefall_en_, mir.]
          - [Die Jacke, pass_t_, dir.]
          - [Die Stiefel, pass_en_, dir.]
        lines: [Das passt nicht. Es ist _zu_ klein.]
      - type: trueFalse
        instruction: Am Abend kommt ein Paket. Hör zu und kreuze an.
        audioExercise: a1-2-m4-ein-paket-aus-basel
        items:
          - { statement: "Davids Vater schickt ein Hemd.", isTrue: true }
          - { statement: "Die Größe ist genau richtig.", isTrue: true }
          - { statement: "David findet die Farbe langweilig.", isTrue: false }
      - type: gaps
        instruction: „Gefällt“ oder „gefallen“? Ergänze.
        items:
          - Die Jacke [gefällt] mir.
          - "[Gefallen] dir die Schuhe?"
          - Die Hüte [gefallen] mir.
          - Was [gefällt] dir?
      - type: speak
        instruction: Spielt eine Szene im Kaufhaus.
        bubbles: ["Passt dir die Jacke?", "Nein, sie ist zu weit."]

  - number: 25
    title: Robo macht die Wäsche
    words: [waschen, socke, rosa, lila]
    videos: [a1-2-m4-denn]
    audioExercises: [a1-2-m4-ich-komme-nicht]
    blocks:
      - type: text
        instruction: Lies. Warum ist das Hemd am Ende rosa?
        picture: noto:robot
        paragraphs:
          - Am Donnerstag muss David sein Hemd waschen, _denn_ es hat schon einen Fleck. Schokolade! Robo macht das gern, _denn_ er mag die Waschmaschine. Er wäscht auch gleich eine Socke mit. Das Hemd ist weiß, die Socke ist rot. Eine Stunde später ist der Fleck weg. Aber David ist nicht glücklich, _denn_ sein Hemd ist jetzt rosa.
      - type: box
        kind: grammar
        title: Warum? Sätze mit denn
        columns: ["–", Position 0, Position 1, Position 2, "–"]
        rows:
          - ["Ich wasche das Hemd,", _denn_, es, ist, schmutzig.]
          - ["David ruft Amira an,", _denn_, er, braucht, Hilfe.]
      - type: choice
        instruction: David ruft Amira an. Hör zu und kreuze an.
        audioExercise: a1-2-m4-ich-komme-nicht
        items:
          - { question: David will, options: [zu Hause bleiben, ein Hemd kaufen], answer: zu Hause bleiben }
          - { question: Seine Hose ist jetzt, options: [hellblau, lila], answer: lila }
          - { question: Amira braucht, options: [die Socke, das Hemd], answer: die Socke }
      - type: sentences
        instruction: Verbinde die Sätze mit „denn“.
        items:
          - { prompt: Ich mag den Rock. Er ist lila., answer: "Ich mag den Rock, denn er ist lila." }
          - { prompt: Jonas wäscht die Socken. Sie stinken., answer: "Jonas wäscht die Socken, denn sie stinken." }
      - type: speak
        instruction: Was trägst du gern? Warum? Erzähl.
        bubbles: ["Ich trage gern Pullover, _denn_ sie sind bequem."]

  - number: 26
    title: Applaus für die 6b!
    words: [muetze, schal, handschuh, cool]
    audioExercises: [a1-2-m4-die-modenschau]
    blocks:
      - type: gaps
        instruction: Hör zu und ergänze.
        audioExercise: a1-2-m4-die-modenschau
        items:
          - Mila trägt eine Mütze und [Stiefel].
          - Amira zeigt einen [Mantel].
          - Ihr Schal ist [drei] Meter lang.
          - Jonas trägt nur einen [Handschuh].
          - David sieht [cool] aus.
      - type: box
        kind: phrases
        title: Über Kleidung sprechen
        lines:
          - Was tr_ä_gst du heute?
          - Er tr_ä_gt einen Schal.
          - Das steht dir gut!
          - Du siehst toll aus!
      - type: text
        instruction: Lies Milas Artikel für die Schülerzeitung.
        picture: noto:newspaper
        title: Eine Socke macht Mode
        paragraphs:
          - "Freitag, fünf Uhr: Die Aula ist voll. David ist nervös, denn sein Hemd ist rosa. Da ziehen seine Freunde ihre Jacken und Mäntel aus. Überraschung! Ihre T-Shirts sind auch alle rosa. Das ist Amiras Plan: eine Socke, eine Waschmaschine und zwanzig T-Shirts. David lacht und tanzt sogar. Und Herr Keller? Er möchte die Socke jetzt auch haben."
      - type: match
        instruction: Was passt zum Artikel? Verbinde.
        pairs:
          - { left: "Es gibt keinen Platz mehr,", right: denn die Aula ist voll. }
          - { left: "David lacht und tanzt,", right: denn er ist nicht allein. }
          - { left: "Herr Keller will die Socke,", right: denn er möchte auch Rosa tragen. }
      - type: write
        instruction: Beschreib ein Kind aus deiner Klasse. Die anderen raten.
        example: Sie trägt einen Schal. Er ist gelb. Ich finde ihn cool. Wer ist das?

  - number: 27
    title: "Das kann ich: Kleidung"
    audioExercises: [a1-2-m4-wir-suchen-paul]
    blocks:
      - type: gaps
        instruction: Was trägt Paul? Hör die Durchsage und ergänze.
        audioExercise: a1-2-m4-wir-suchen-paul
        picture: noto:department-store
        items:
          - Seine [Jacke] ist grün.
          - Seine Hose ist [schwarz].
          - Er trägt eine [Kappe].
          - Seine Schuhe sind [lila].
      - type: selfCheck

audioExercises:
  - id: a1-2-m4-die-durchsage
    title: Wir machen eine Modenschau
    lines:
      - { speaker: frau-sommer, text: "Guten Morgen! Ist der Schrank zu Hause voll? Dann bringt Hosen, Röcke und Pullover mit! Wir tauschen die Sachen am Dienstag." }
      - { speaker: frau-sommer, text: "Und am Freitag um fünf Uhr machen wir eine Modenschau. Alle Kinder stehen dann auf der Bühne." }
      - { speaker: david, text: "Alle? Ich auch? Kann ich nicht das Licht machen?" }
      - { speaker: frau-sommer, text: "Du schaffst das, David!" }
  - id: a1-2-m4-am-tauschtisch
    title: Am Tauschtisch
    lines:
      - { speaker: frau-sommer, text: "Amira, welchen Rock möchtest du?" }
      - { speaker: amira, text: "Diesen hier. Rot ist meine Lieblingsfarbe. Mila, nimmst du das Kleid?" }
      - { speaker: mila, text: "Nein, ich nehme diese Hose. Das Kleid ist für Frau Sommer. Und du, Jonas?" }
      - { speaker: jonas, text: "Ich nehme diesen Pullover. Er ist super!" }
      - { speaker: mila, text: "Aber Jonas, da steht ja dein Name drin." }
      - { speaker: jonas, text: "Oh! Das ist mein Pullover!" }
  - id: a1-2-m4-ein-stein-im-stiefel
    title: Was ist im Stiefel?
    lines:
      - { speaker: oma-helga, text: "Und wie findest du meine Stiefel, Mila?" }
      - { speaker: mila, text: "Ich finde sie schön. Ich ziehe sie gleich an. Aber da ist etwas drin! Ein Stein?" }
      - { speaker: amira, text: "Oder eine Maus?" }
      - { speaker: mila, text: "Nein, Amira, ein Ring! Oma, kennst du ihn?" }
      - { speaker: oma-helga, text: "Mein Ring! Ich suche ihn schon dreißig Jahre! Kinder, heute backe ich einen Kuchen für euch." }
  - id: a1-2-m4-nichts-passt
    title: Nichts passt!
    lines:
      - { speaker: verkaeuferin, text: "Na, passt dir die Jacke?" }
      - { speaker: david, text: "Nein, sie ist zu eng. Und die Hose ist zu kurz." }
      - { speaker: verkaeuferin, text: "Gefallen dir diese Schuhe? Sie kosten hundertzwanzig Euro." }
      - { speaker: david, text: "Sie gefallen mir, aber sie sind zu teuer. Kann ich die Kappe anprobieren?" }
      - { speaker: verkaeuferin, text: "Gern. Oh, sie ist zu groß. Ich sehe dich ja gar nicht mehr!" }
      - { speaker: david, text: "Wirklich? Perfekt!" }
  - id: a1-2-m4-ein-paket-aus-basel
    title: Ein Paket aus Basel
    lines:
      - { speaker: robo, text: "David, hier ist ein Paket für dich. Dein Vater schickt es." }
      - { speaker: david, text: "Danke, Robo. Ist das eine Jacke? Nein, ein Hemd für die Modenschau!" }
      - { speaker: robo, text: "Ist es zu klein?" }
      - { speaker: david, text: "Nein, es passt mir genau." }
      - { speaker: robo, text: "Aber es ist nur weiß. Das ist langweilig." }
      - { speaker: david, text: "Weiß gefällt mir! Und hier ist auch noch Schokolade. Ich esse sie sofort." }
  - id: a1-2-m4-ich-komme-nicht
    title: David braucht Hilfe
    lines:
      - { speaker: david, text: "Amira, ich bleibe morgen zu Hause, denn mein Hemd ist rosa." }
      - { speaker: amira, text: "Rosa ist doch schön! Und deine Hose ist hellblau, oder?" }
      - { speaker: david, text: "Nicht mehr. Sie ist jetzt lila. Bestimmt lachen alle!" }
      - { speaker: amira, text: "Keine Angst, ich habe einen Plan. Ich brauche nur die Socke." }
      - { speaker: david, text: "Warum?" }
      - { speaker: amira, text: "Das sage ich nicht, denn es ist eine Überraschung." }
  - id: a1-2-m4-die-modenschau
    title: Die Modenschau
    lines:
      - { speaker: frau-sommer, text: "Herzlich willkommen! Zuerst kommt Mila. Sie trägt eine Mütze und Stiefel." }
      - { speaker: frau-sommer, text: "Amira zeigt einen Mantel. Ihr Schal ist drei Meter lang!" }
      - { speaker: frau-sommer, text: "Jonas trägt nur einen Handschuh. Ist das jetzt modern?" }
      - { speaker: mila, text: "Nein, er sucht noch Handschuh Nummer zwei!" }
      - { speaker: frau-sommer, text: "Und hier ist David!" }
      - { speaker: mila, text: "Du siehst cool aus, David! Achtung, Freunde: eins, zwei, drei!" }
  - id: a1-2-m4-wir-suchen-paul
    title: Wir suchen Paul
    lines:
      - { speaker: verkaeuferin, text: "Achtung, eine Durchsage! Frau Berger sucht ihren Sohn Paul. Er ist sieben Jahre alt." }
      - { speaker: verkaeuferin, text: "Seine Jacke ist grün, und seine Hose ist schwarz. Er trägt eine Kappe. Seine Schuhe sind lila. Wer sieht ihn?" }
      - { speaker: mila, text: "Mama, schau mal! Dieser Mantel hat ja Schuhe an. Und er lacht!" }
      - { speaker: mila, text: "Paul, ich habe dich!" }

videos:
  - id: a1-2-m4-welcher-dieser
    title: Welcher? Dieser!
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Der Schrank ist voll. Was ziehe ich nur an?", text: "Was ziehe ich an?", picture: own:schrank }
      - layout: cards
        heading: Fragen und zeigen
        steps:
          - { say: "Welcher Pullover ist warm? Dieser hier!", text: "{der:dieser} Pullover", picture: own:pullover }
          - { say: "Welche Hose ist neu? Diese hier!", text: "{die:diese} Hose", picture: noto:jeans }
          - { say: "Welches Kleid ist schön? Dieses hier!", text: "{das:dieses} Kleid", picture: noto:dress }
      - layout: table
        heading: Der Artikel hilft
        steps:
          - { say: "Der Artikel zeigt die Endung: der, welcher, dieser.", row: [de_r_, welche_r_, diese_r_] }
          - { say: "Die, welche, diese.", row: [di_e_, welch_e_, dies_e_] }
          - { say: "Das, welches, dieses.", row: [da_s_, welche_s_, diese_s_] }
          - { say: "Und im Akkusativ: den, welchen, diesen.", row: [de_n_, welche_n_, diese_n_] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Ich nehme diesen Hut!", text: Ich nehme diese_n_ Hut!, picture: noto:top-hat }
  - id: a1-2-m4-ich-finde-ihn
    title: Ich finde ihn cool
    scenes:
      - layout: sentences
        heading: Wie findest du …?
        steps:
          - { say: "Wie findest du den Hut? Ich finde ihn cool.", tiles: [Ich, finde, "{der:ihn}", cool.], picture: noto:womans-hat }
          - { say: "Und die Tasche? Ich finde sie praktisch.", tiles: [Ich, finde, "{die:sie}", praktisch.], picture: noto:handbag }
          - { say: "Und das Kleid? Ich finde es schön.", tiles: [Ich, finde, "{das:es}", schön.], picture: noto:dress }
      - layout: table
        heading: Pronomen im Akkusativ
        steps:
          - { say: "Nur eine Form ist hier neu: den Hut, ihn.", row: ["{der:den} Hut", "{der:ihn}"] }
          - { say: "Die Tasche, sie.", row: ["{die:die} Tasche", "{die:sie}"] }
          - { say: "Das Kleid, es.", row: ["{das:das} Kleid", "{das:es}"] }
          - { say: "Und im Plural: die Stiefel, sie.", row: [die Stiefel, _sie_] }
      - layout: dialogue
        heading: mich und dich
        steps:
          - { say: "Mila, wie findest du mich?", text: "Wie findest du _mich_?" }
          - { speaker: mila, say: "Ich finde dich super, Fips!", text: "Ich finde _dich_ super!" }
  - id: a1-2-m4-das-gefaellt-mir
    title: Das gefällt mir
    scenes:
      - layout: sentences
        heading: gefällt oder gefallen?
        steps:
          - { say: "Heute kaufe ich ein. Die Jacke ist schön. Sie gefällt mir.", tiles: [Die Jacke, _gefällt_, mir.], picture: own:jacke }
          - { say: "Und im Plural? Die Socken gefallen mir.", tiles: [Die Socken, _gefallen_, mir.], picture: noto:socks }
      - layout: dialogue
        heading: gefallen und passen
        steps:
          - { speaker: david, say: "Gefällt dir die Mütze, Fips?", text: "Gefällt _dir_ die Mütze?" }
          - { say: "Ja, sie gefällt mir sehr.", text: "Ja, sie gefällt _mir_ sehr." }
          - { speaker: david, say: "Und passt sie dir auch?", text: "Passt sie _dir_?" }
          - { say: "Nein, sie passt mir nicht.", text: "Nein, sie passt _mir_ nicht." }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Die Mütze ist zu groß. Oder bin ich zu klein?", text: Sie ist _zu_ groß., picture: own:muetze }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Egal, ich nehme sie. Sie ist jetzt mein Bett!", text: Mein Bett _gefällt mir_!, picture: own:muetze }
  - id: a1-2-m4-denn
    title: Sätze mit denn
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Mila zieht ihre Schuhe an und läuft sehr schnell. Warum?", text: "Warum läuft Mila?", picture: noto:running-shoe }
      - layout: sentences
        heading: denn verbindet zwei Sätze
        steps:
          - { say: "Hier ist der Grund: Der Bus kommt.", tiles: [Der Bus, kommt.] }
          - { say: "Mila läuft, denn der Bus kommt. Die Reihenfolge bleibt gleich.", tiles: ["Mila läuft,", _denn_, der Bus, kommt.] }
      - layout: cards
        heading: Vergiss das Komma nicht!
        steps:
          - { say: "Amira trägt Stiefel, denn sie will reiten.", text: "…, _denn_ sie will reiten.", picture: noto:womans-boot }
          - { say: "Jonas wäscht die Hose, denn sie ist schmutzig.", text: "…, _denn_ sie ist schmutzig.", picture: noto:jeans }
      - layout: dialogue
        heading: Und Fips?
        steps:
          - { speaker: mila, say: "Fips, warum trägst du keine Jacke?" }
          - { say: "Ich brauche keine Jacke, denn ich habe Federn!", text: "Ich brauche keine Jacke, _denn_ ich habe Federn!" }

selfChecks:
  - statement: Ich kann Kleidung nennen und auswählen.
    questions:
      - id: a1-2-m4-q1
        type: choice
        prompt: Welches Kleid möchtest du?
        options: [Dieser hier., Dieses hier., Diesen hier.]
        answer: Dieses hier.
      - id: a1-2-m4-q2
        type: build
        prompt: Was ziehst du heute an?
        tiles: [Ich, ziehe, diesen, Pullover, an.]
        answer: Ich ziehe diesen Pullover an.
  - statement: Ich kann meine Meinung sagen.
    questions:
      - id: a1-2-m4-q3
        type: choice
        prompt: Wie findest du den Mantel?
        options: [Ich finde ihn schön., Ich finde sie schön., Ich finde er schön.]
        answer: Ich finde ihn schön.
      - id: a1-2-m4-q4
        type: build
        prompt: Wie gefallen dir die Schuhe?
        tiles: [Sie, gefallen, mir, sehr, gut.]
        answer: Sie gefallen mir sehr gut.
  - statement: Ich kann sagen, was passt und was nicht.
    questions:
      - id: a1-2-m4-q5
        type: choice
        prompt: Du probierst eine Hose an, aber die Größe ist falsch. Was sagst du?
        options: [Sie ist zu teuer., Sie ist zu bunt., Sie ist zu kurz.]
        answer: Sie ist zu kurz.
  - statement: Ich kann einen Grund nennen.
    questions:
      - id: a1-2-m4-q6
        type: choice
        prompt: "Wie geht der Satz weiter? Ich wasche die Socken, denn …"
        options: [sie schmutzig sind., sie sind schmutzig., sind sie schmutzig.]
        answer: sie sind schmutzig.
      - id: a1-2-m4-q7
        type: build
        prompt: Warum kaufst du den Schal?
        tiles: ["Ich kaufe ihn,", denn, er, ist, warm.]
        answer: Ich kaufe ihn, denn er ist warm.
