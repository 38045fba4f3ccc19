id: a1-2-m5
number: 5
title: Gute Besserung!
picture: noto:face-with-thermometer

words:
  - id: turnen
    lemma: turnen
    example: Am Mittwoch turnen wir in der Sporthalle.
    translations: { en: to do gymnastics }
    picture: noto:person-cartwheeling
  - id: arm
    article: der
    lemma: Arm
    plural: Arme
    example: Mein Arm tut nicht mehr weh.
    translations: { en: arm }
    picture: own:arm
  - id: hand
    article: die
    lemma: Hand
    plural: Hände
    example: Was hast du in der Hand?
    translations: { en: hand }
    picture: noto:hand-with-fingers-splayed
  - id: bein
    article: das
    lemma: Bein
    plural: Beine
    example: Er darf das Bein nicht bewegen.
    translations: { en: leg }
    picture: noto:leg
  - id: fuss
    article: der
    lemma: Fuß
    plural: Füße
    example: Der Schuh ist zu klein für meinen Fuß.
    translations: { en: foot }
    picture: noto:foot
  - id: kopf
    article: der
    lemma: Kopf
    plural: Köpfe
    example: Oma hat einen Hut auf dem Kopf.
    translations: { en: head }
    picture: own:kopf
  - id: hals
    article: der
    lemma: Hals
    plural: Hälse
    example: Ich kann nicht singen, denn mein Hals tut weh.
    translations: { en: "neck, throat" }
    picture: own:hals
  - id: bauch
    article: der
    lemma: Bauch
    plural: Bäuche
    example: Ich schlafe gern auf dem Bauch.
    translations: { en: "tummy, stomach" }
    picture: own:bauch
  - id: zahn
    article: der
    lemma: Zahn
    plural: Zähne
    example: Pauls Zahn wackelt.
    translations: { en: tooth }
    picture: noto:tooth
  - id: aerztin
    article: die
    lemma: Ärztin
    plural: Ärztinnen
    example: Die Ärztin hilft mir.
    translations: { en: doctor (female) }
    picture: noto:woman-health-worker
  - id: mund
    article: der
    lemma: Mund
    plural: Münder
    example: Mach bitte den Mund auf!
    translations: { en: mouth }
    picture: noto:mouth
  - id: ohr
    article: das
    lemma: Ohr
    plural: Ohren
    example: Mein Ohr tut weh, und ich höre schlecht.
    translations: { en: ear }
    picture: noto:ear
  - id: fieber
    article: das
    lemma: Fieber
    example: Du hast Fieber und musst im Bett bleiben.
    translations: { en: "fever, high temperature" }
    picture: noto:face-with-thermometer
  - id: krankenhaus
    article: das
    lemma: Krankenhaus
    plural: Krankenhäuser
    example: Wir besuchen Opa im Krankenhaus.
    translations: { en: hospital }
    picture: noto:hospital
  - id: liegen
    lemma: liegen
    example: Ich bin krank und muss im Bett liegen.
    translations: { en: "to lie, to be lying down" }
    picture: noto:person-in-bed
  - id: verletzt
    lemma: verletzt
    example: Mila spielt heute nicht, denn sie ist verletzt.
    translations: { en: injured }
    picture: noto:face-with-head-bandage
  - id: pflaster
    article: das
    lemma: Pflaster
    plural: Pflaster
    example: Hast du ein Pflaster für mich?
    translations: { en: plaster }
    picture: noto:adhesive-bandage
  - id: schnupfen
    article: der
    lemma: Schnupfen
    example: Am Montag hatte ich Schnupfen.
    translations: { en: "cold, runny nose" }
    picture: noto:sneezing-face
  - id: nase
    article: die
    lemma: Nase
    plural: Nasen
    example: Meine Nase war ganz rot.
    translations: { en: nose }
    picture: noto:nose
  - id: auge
    article: das
    lemma: Auge
    plural: Augen
    example: Mach bitte ein Auge zu!
    translations: { en: eye }
    picture: noto:eye
  - id: tablette
    article: die
    lemma: Tablette
    plural: Tabletten
    example: Opa soll am Abend eine Tablette nehmen.
    translations: { en: "tablet, pill" }
    picture: noto:pill

pages:
  - number: 28
    title: Handstand mit Herrn Keller
    words: [turnen, arm, hand, bein, fuss]
    audioExercises: [a1-2-m5-alle-turnen-mit, a1-2-m5-der-handstand]
    blocks:
      - type: sequence
        instruction: Hör zu und nummeriere.
        audioExercise: a1-2-m5-alle-turnen-mit
        items:
          - Hebt die Arme!
          - Schüttelt die Hände aus!
          - Fasst die Füße an!
          - Hebt ein Bein!
          - Macht den Rücken rund!
      - type: box
        kind: grammar
        title: Körperteile im Plural
        rows:
          - ["{der:der} Arm", die Arm_e_]
          - ["{die:die} Hand", die H_ä_nd_e_]
          - ["{das:das} Bein", die Bein_e_]
          - ["{der:der} Fuß", die F_ü_ß_e_]
      - type: dialogue
        instruction: Was passiert in der Sporthalle? Hör zu und ergänze.
        audioExercise: a1-2-m5-der-handstand
        lines:
          - { speaker: herr-keller, text: "Wir [turnen] immer auf der Matte. Nur ich brauche keine." }
          - { speaker: herr-keller, text: "Die [Hände] sind auf dem Boden, die [Beine] sind oben." }
          - { speaker: mila, text: "Vorsicht, Herr Keller! Da steht eine Bank!" }
          - { speaker: herr-keller, text: "Welche Bank? Au, mein [Fuß]!" }
          - { speaker: mila, text: "Ich hole Hilfe!" }
          - { speaker: herr-keller, text: "Danke. Und vergesst nicht: Morgen ist der Mathetest!" }
      - type: pictures
        instruction: Wie viele hat das Tier? Schreib die Zahl als Wort.
        items:
          - { picture: noto:flamingo, caption: "[zwei] Beine" }
          - { picture: noto:octopus, caption: "[acht] Arme" }
          - { picture: noto:elephant, caption: "[vier] Füße" }
          - { picture: noto:lady-beetle, caption: "[sechs] Beine" }
      - type: speak
        instruction: Ein Kind gibt Kommandos. Alle turnen mit.
        bubbles: [Hebt einen Fuß!, Streckt die Arme!, Bewegt die Finger!]

  - number: 29
    title: Mir tut alles weh!
    words: [kopf, hals, bauch, zahn]
    videos: [a1-2-m5-tut-weh]
    audioExercises: [a1-2-m5-pfannkuchen]
    blocks:
      - type: dialogue
        instruction: Lest. Ist Jonas wirklich krank?
        lines:
          - { speaker: herr-winkler, text: "Steh auf, Jonas! Heute ist doch der Mathetest." }
          - { speaker: jonas, text: "Ich bin krank. Mein Kopf _tut weh_." }
          - { speaker: herr-winkler, text: "Aber deine Hand ist auf dem Bauch." }
          - { speaker: jonas, text: "Der Bauch _tut_ auch _weh_. Und der Hals. Sogar meine Haare _tun weh_!" }
      - type: box
        kind: grammar
        title: Was tut dir weh?
        rows:
          - [Mein Zahn, _tut_ weh.]
          - [Meine Zähne, _tun_ weh.]
        lines: [Ich habe Zahn_schmerzen_., Ich habe Kopf_schmerzen_.]
      - type: trueFalse
        instruction: Papa macht Frühstück. Hör zu und kreuze an.
        audioExercise: a1-2-m5-pfannkuchen
        picture: noto:pancakes
        items:
          - { statement: "Jonas möchte drei Pfannkuchen.", isTrue: false }
          - { statement: "Er bekommt nur Tee.", isTrue: true }
          - { statement: "Er sagt: „Meine Zähne tun weh.“", isTrue: true }
          - { statement: "Um zehn Uhr gehen sie zum Arzt.", isTrue: false }
      - type: sentences
        instruction: Sag es anders. Schreib Sätze mit „tut weh“ oder „tun weh“.
        items:
          - { prompt: Ich habe Halsschmerzen., answer: Mein Hals tut weh. }
          - { prompt: Er hat Bauchschmerzen., answer: Sein Bauch tut weh. }
          - { prompt: Ich habe Ohrenschmerzen. (Plural), answer: Meine Ohren tun weh. }
      - type: speak
        instruction: Zeigt ohne Worte, was wehtut. Die anderen raten.
        bubbles: ["Tut dein Kopf weh?", "Nein, meine Zähne tun weh."]

  - number: 30
    title: In Doktor Bergers Praxis
    words: [aerztin, mund, ohr, fieber]
    videos: [a1-2-m5-sollen-duerfen]
    audioExercises: [a1-2-m5-die-untersuchung, a1-2-m5-kein-test]
    blocks:
      - type: choice
        instruction: Milas Mutter ist Ärztin. Hör zu und kreuze an.
        audioExercise: a1-2-m5-die-untersuchung
        picture: noto:stethoscope
        items:
          - { question: Zuerst untersucht sie, options: [die Ohren, den Hals], answer: den Hals }
          - { question: Die Aufgabe ist, options: [7 mal 8, 6 mal 9], answer: 7 mal 8 }
          - { question: "Was tut dann weh?", options: [der Kopf, der Bauch], answer: der Bauch }
      - type: text
        style: letter
        instruction: Lies. Was soll Jonas tun? Unterstreiche.
        paragraphs:
          - Hallo Mama,
          - "die Ärztin sagt: Ohren, Mund und Hals sind gesund. Ich habe kein Fieber, nur Angst. Heute _darf_ ich zu Hause bleiben, aber ich _darf_ nicht fernsehen. Ich _soll_ spazieren gehen. Und ich _soll_ jeden Tag zehn Minuten rechnen. Das ist meine Medizin!"
          - Dein Jonas
      - type: box
        kind: grammar
        title: sollen und dürfen
        rows:
          - [ich, _soll_, _darf_]
          - [du, sollst, _darfst_]
          - ["er, sie, es", _soll_, _darf_]
          - [wir, sollen, dürfen]
          - [ihr, sollt, dürft]
          - ["sie, Sie", sollen, dürfen]
      - type: gaps
        instruction: Mila ruft an. Hör zu und ergänze.
        audioExercise: a1-2-m5-kein-test
        items:
          - Die Klasse darf einen [Film] sehen und [Eis] essen.
          - Die Kinder sollen eine [Karte] für Herrn Keller malen.
      - type: write
        instruction: Dein Freund hat Fieber. Was soll er tun? Was darf er nicht?
        example: Er soll viel trinken. Er darf nicht schwimmen.

  - number: 31
    title: Besuch im Krankenhaus
    words: [krankenhaus, liegen, verletzt, pflaster]
    videos: [a1-2-m5-wie-geht-es-ihm]
    audioExercises: [a1-2-m5-ich-helfe-dir]
    blocks:
      - type: text
        instruction: Lies. Für wen stehen die Pronomen?
        paragraphs:
          - Herr Keller liegt im Krankenhaus. Sein Fuß ist verletzt, und am Kopf hat er ein Pflaster. Es geht _ihm_ nicht so gut.
          - Am Samstag wollen Mila und Jonas ihn besuchen. Sie finden das Zimmer nicht, aber ein Pfleger hilft _ihnen_. Mila trägt drei Kilo Orangen. Die Arme tun _ihr_ schon weh.
      - type: box
        kind: grammar
        title: Pronomen im Dativ
        rows:
          - [ich, _mir_, wir, _uns_]
          - [du, _dir_, ihr, _euch_]
          - ["er, es", _ihm_, sie, _ihnen_]
          - [sie, _ihr_, Sie, _Ihnen_]
        lines: ["ich helfe, du h_i_lfst, er h_i_lft"]
      - type: trueFalse
        instruction: Wer hilft wem? Hör zu und kreuze an.
        audioExercise: a1-2-m5-ich-helfe-dir
        picture: noto:crutch
        items:
          - { statement: "Herr Keller darf morgen aufstehen.", isTrue: false }
          - { statement: "Seine Brille liegt auf dem Tisch.", isTrue: false }
          - { statement: "Herr Keller und Jonas üben Mathe.", isTrue: true }
      - type: gaps
        instruction: Ergänze das Pronomen im Dativ.
        items:
          - Paul braucht ein Pflaster. Das Knie tut [ihm] weh.
          - Oma Helga liegt im Bett. Wie geht es [ihr]?
          - Wir können das nicht allein. Hilfst du [uns]?
          - Zwei Kinder sind verletzt. Die Ärztin hilft [ihnen].
      - type: write
        instruction: Schreib eine Karte für Herrn Keller.
        example: Lieber Herr Keller, wie geht es Ihnen? … Gute Besserung!

  - number: 32
    title: Wo warst du gestern?
    words: [schnupfen, nase, auge, tablette]
    videos: [a1-2-m5-war-hatte]
    audioExercises: [a1-2-m5-alle-wieder-da]
    blocks:
      - type: text
        style: letter
        instruction: Lies. Warum war Amira nicht da?
        title: Entschuldigung
        paragraphs:
          - Liebe Frau Sommer,
          - Amira _war_ zwei Tage nicht in der Schule, denn sie _hatte_ Schnupfen. Ihre Nase und ihre Augen _waren_ ganz rot. Jetzt braucht sie keine Tabletten mehr, nur noch Taschentücher.
          - Viele Grüße
          - Samira Mansur
      - type: box
        kind: grammar
        title: "Gestern: war und hatte"
        columns: ["–", sein, haben]
        rows:
          - [ich, war, hatte]
          - [du, war_st_, hatte_st_]
          - ["er, sie, es", war, hatte]
          - [wir, war_en_, hatte_n_]
          - [ihr, war_t_, hatte_t_]
          - ["sie, Sie", war_en_, hatte_n_]
      - type: match
        instruction: Herr Keller ist zurück. Wer hatte was? Hör zu und verbinde.
        audioExercise: a1-2-m5-alle-wieder-da
        picture: noto:face-with-medical-mask
        pairs:
          - { left: David hatte, right: Fieber. }
          - { left: Mila hatte, right: Husten. }
          - { left: Frau Sommer hatte, right: Halsschmerzen. }
          - { left: Jonas hatte, right: viel Zeit für Mathe. }
      - type: gaps
        instruction: „War“ oder „hatte“? Ergänze die richtige Form.
        items:
          - Wo [warst] du gestern?
          - Ich [hatte] Schnupfen.
          - "[Wart] ihr auch krank?"
          - Ja, wir [hatten] Husten.
      - type: speak
        instruction: Wer findet die beste Ausrede?
        bubbles: ["Wo warst du am Montag?", "Mein Hamster hatte Schnupfen!"]

  - number: 33
    title: "Das kann ich: Gesundheit"
    audioExercises: [a1-2-m5-fips-ist-heiser]
    blocks:
      - type: choice
        instruction: Amira spielt Tierärztin. Hör zu und kreuze an.
        audioExercise: a1-2-m5-fips-ist-heiser
        items:
          - { question: Fips hat, options: [Bauchschmerzen, Halsschmerzen], answer: Halsschmerzen }
          - { question: Er soll, options: [viel trinken, viel fliegen], answer: viel trinken }
          - { question: Er darf nicht, options: [essen, singen], answer: singen }
      - type: selfCheck

audioExercises:
  - id: a1-2-m5-alle-turnen-mit
    title: Alle turnen mit
    lines:
      - { speaker: herr-keller, text: "Guten Morgen! Heute turnen wir. Steht bitte alle auf und hebt die Arme!" }
      - { speaker: herr-keller, text: "Sehr gut. Schüttelt die Hände aus! Und jetzt fasst die Füße an!" }
      - { speaker: jonas, text: "Das geht nicht. Meine Füße sind zu weit weg!" }
      - { speaker: herr-keller, text: "Weiter! Hebt ein Bein! Und am Ende macht ihr den Rücken rund, wie eine Katze." }
      - { speaker: jonas, text: "Können wir auch schlafen wie eine Katze?" }
  - id: a1-2-m5-der-handstand
    title: Der Handstand
    lines:
      - { speaker: narrator, text: "Die Klasse ist in der Sporthalle. Herr Keller zeigt einen Handstand." }
      - { speaker: herr-keller, text: "Wir turnen immer auf der Matte. Nur ich brauche keine." }
      - { speaker: herr-keller, text: "Die Hände sind auf dem Boden, die Beine sind oben." }
      - { speaker: mila, text: "Vorsicht, Herr Keller! Da steht eine Bank!" }
      - { speaker: herr-keller, text: "Welche Bank? Au, mein Fuß!" }
      - { speaker: mila, text: "Ich hole Hilfe!" }
      - { speaker: herr-keller, text: "Danke. Und vergesst nicht: Morgen ist der Mathetest!" }
  - id: a1-2-m5-pfannkuchen
    title: Keine Pfannkuchen für Jonas
    lines:
      - { speaker: herr-winkler, text: "Du bist also krank. Schade, denn heute gibt es Pfannkuchen zum Frühstück." }
      - { speaker: jonas, text: "Pfannkuchen? Ich nehme fünf!" }
      - { speaker: herr-winkler, text: "Nein, du hast doch Bauchschmerzen. Du bekommst nur Tee." }
      - { speaker: jonas, text: "Mein Bauch ist schon wieder gesund." }
      - { speaker: herr-winkler, text: "Prima, dann kannst du ja in die Schule gehen." }
      - { speaker: jonas, text: "Oh nein! Meine Zähne tun weh!" }
      - { speaker: herr-winkler, text: "Jetzt reicht es! Um neun Uhr gehen wir zum Arzt." }
  - id: a1-2-m5-die-untersuchung
    title: Die Untersuchung
    lines:
      - { speaker: frau-berger, text: "Hallo, Jonas! Mach bitte den Mund auf. Dein Hals ist nicht rot. Jetzt die Ohren. Auch gut!" }
      - { speaker: herr-winkler, text: "Hat er Fieber?" }
      - { speaker: frau-berger, text: "Nein. Sag mal, Jonas, wie viel ist sieben mal acht?" }
      - { speaker: jonas, text: "Oh, Frau Berger, jetzt tut mein Bauch wirklich weh! Der Test heute ist so schwer." }
      - { speaker: frau-berger, text: "Ich verstehe. Auch Angst kann Bauchschmerzen machen." }
  - id: a1-2-m5-kein-test
    title: Mila hat Neuigkeiten
    lines:
      - { speaker: mila, text: "Hallo, Jonas! Wir haben gerade Pause. Herr Keller ist nicht da. Wir schreiben heute keinen Test!" }
      - { speaker: jonas, text: "Wie bitte? Und was macht ihr, Mila?" }
      - { speaker: mila, text: "Wir dürfen einen Film sehen und Eis essen! Danach sollen wir eine Karte für Herrn Keller malen." }
      - { speaker: jonas, text: "Darf ich auch kommen?" }
      - { speaker: mila, text: "Nein, du bist doch krank. Gute Besserung!" }
  - id: a1-2-m5-ich-helfe-dir
    title: Ich helfe dir, du hilfst mir
    lines:
      - { speaker: mila, text: "Guten Tag, Herr Keller! Wie geht es Ihnen?" }
      - { speaker: herr-keller, text: "Es geht. Ich muss noch drei Tage liegen. Und ich kann nicht lesen, denn meine Brille liegt unter dem Bett." }
      - { speaker: jonas, text: "Ich helfe Ihnen. Hier ist sie! Können Sie mir auch helfen? Ich verstehe Mathe nicht." }
      - { speaker: herr-keller, text: "Natürlich helfe ich dir, Jonas! Wir üben sofort. Jetzt geht es mir schon wieder gut!" }
  - id: a1-2-m5-alle-wieder-da
    title: Alle sind wieder da
    lines:
      - { speaker: herr-keller, text: "Da bin ich wieder! Mila, wart ihr auch krank?" }
      - { speaker: mila, text: "Ja, fast alle! David hatte Fieber, und ich hatte Husten. Frau Sommer war ganz leise, denn sie hatte Halsschmerzen." }
      - { speaker: herr-keller, text: "Und du, Jonas?" }
      - { speaker: jonas, text: "Ich war gesund und hatte viel Zeit für Mathe. Dürfen wir jetzt endlich den Test schreiben?" }
      - { speaker: mila, text: "Oh nein. Ich glaube, jetzt ist er wirklich krank!" }
  - id: a1-2-m5-fips-ist-heiser
    title: Ein Patient mit Federn
    lines:
      - { speaker: amira, text: "Hallo, Fips! Du bist heute so leise. Tut dir der Bauch weh?" }
      - { speaker: fips, text: "Nein, der Hals. Gestern hatte ich ein Konzert. Es war sehr lang." }
      - { speaker: amira, text: "Dann trink viel Wasser! Und du darfst zwei Tage nicht singen." }
      - { speaker: fips, text: "Gut, ich soll viel trinken. Darf ich denn Krümel essen?" }
      - { speaker: amira, text: "Ja, das darfst du." }
      - { speaker: fips, text: "Danke! Diese Ärztin gefällt mir!" }

videos:
  - id: a1-2-m5-tut-weh
    title: tut weh, tun weh
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Das Fußballspiel ist aus. Mila, was tut dir denn weh?", text: "Was tut dir weh?", picture: noto:soccer-ball }
      - layout: cards
        heading: "Singular: tut weh"
        steps:
          - { speaker: mila, say: "Mein Kopf tut weh.", text: Mein Kopf _tut_ weh., picture: own:kopf }
          - { speaker: mila, say: "Mein Arm tut weh. Aber wir sind die Sieger!", text: Mein Arm _tut_ weh., picture: own:arm }
      - layout: table
        heading: Singular oder Plural?
        picture: noto:foot
        steps:
          - { say: "Ist es nur ein Fuß? Dann sagst du: Mein Fuß tut weh.", row: [Mein Fuß, tu_t_ weh.] }
          - { say: "Sind es zwei? Meine Füße tun weh.", row: [Meine Füße, tu_n_ weh.] }
      - layout: mascot
        pose: listening
        steps:
          - { say: "Jetzt du! Meine Zähne: tut oder tun?", text: Meine Zähne … weh., picture: noto:tooth }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Meine Zähne tun weh. Zum Glück haben Vögel keine Zähne!", text: Meine Zähne _tun_ weh., picture: noto:tooth }
  - id: a1-2-m5-sollen-duerfen
    title: sollen und dürfen
    scenes:
      - layout: dialogue
        heading: Was soll David tun?
        steps:
          - { speaker: frau-berger, say: "David, du hast Fieber. Trink viel Tee!", text: Trink viel Tee! }
          - { speaker: amira, say: "Was sagt die Ärztin?" }
          - { speaker: david, say: "Ich soll viel Tee trinken.", text: Ich _soll_ viel Tee _trinken_. }
      - layout: cards
        heading: Was darf David?
        steps:
          - { say: "Lesen? Die Ärztin sagt ja. David darf lesen.", text: Er _darf_ lesen., picture: noto:check-mark-button }
          - { say: "Turnen? Sie sagt nein. Er darf nicht turnen.", text: Er _darf nicht_ turnen., picture: noto:prohibited }
      - layout: table
        heading: Sprich nach!
        columns: ["–", sollen, dürfen]
        steps:
          - { say: "Sprich nach: Ich soll, ich darf.", row: [ich, soll, d_a_rf] }
          - { say: "Du sollst, du darfst.", row: [du, sollst, d_a_rfst] }
          - { say: "Wir sollen, wir dürfen.", row: [wir, sollen, d_ü_rfen] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und darf ich jetzt deinen Keks essen?", text: "_Darf_ ich deinen Keks _essen_?", picture: noto:cookie }
  - id: a1-2-m5-wie-geht-es-ihm
    title: Wie geht es ihm?
    scenes:
      - layout: mascot
        steps:
          - { say: "Wie geht es dir? Mir geht es gut. Das ist der Dativ!", text: "Wie geht es _dir_? _Mir_ geht es gut." }
      - layout: cards
        heading: Wie geht es …?
        steps:
          - { say: "Herr Keller ist verletzt. Es geht ihm schlecht.", text: "er: _ihm_", picture: noto:man-teacher-light-skin-tone }
          - { say: "Mila ist gesund. Es geht ihr gut.", text: "sie: _ihr_", picture: noto:girl-medium-light-skin-tone }
          - { say: "Die Freunde haben frei. Es geht ihnen super.", text: "sie (Plural): _ihnen_", picture: noto:men-holding-hands-light-skin-tone-dark-skin-tone }
      - layout: sentences
        heading: helfen + Dativ
        steps:
          - { say: "Auch das Verb helfen braucht den Dativ: Hilfst du uns?", tiles: [Hilfst, du, "_uns?_"] }
          - { say: "Ja, ich helfe euch.", tiles: ["Ja,", ich, helfe, _euch._] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und ganz höflich: Herr Keller, kann ich Ihnen helfen?", text: "Kann ich _Ihnen_ helfen?", picture: noto:adhesive-bandage }
  - id: a1-2-m5-war-hatte
    title: war und hatte
    scenes:
      - layout: cards
        heading: Heute und gestern
        steps:
          - { say: "Heute bin ich gesund und habe Hunger.", text: "heute: ich _bin_, ich _habe_", picture: noto:smiling-face-with-smiling-eyes }
          - { say: "Aber gestern war ich krank und hatte Bauchschmerzen.", text: "gestern: ich _war_, ich _hatte_", picture: noto:nauseated-face }
      - layout: table
        heading: Gestern
        columns: ["–", sein, haben]
        steps:
          - { say: "Sprich nach: Ich war, ich hatte.", row: [ich, war, hatte] }
          - { say: "Du warst, du hattest.", row: [du, war_st_, hatte_st_] }
          - { say: "Er war, er hatte.", row: ["er, sie, es", war, hatte] }
          - { say: "Wir waren, wir hatten.", row: ["wir, sie", war_en_, hatte_n_] }
          - { say: "Ihr wart, ihr hattet.", row: [ihr, war_t_, hatte_t_] }
      - layout: dialogue
        heading: Warum war Fips krank?
        steps:
          - { speaker: mila, say: "Fips, gestern hatte ich noch zehn Kekse. Wo sind sie?", text: "Gestern _hatte_ ich noch zehn Kekse. Wo sind sie?" }
          - { say: "Entschuldigung, Mila. Sie waren so lecker!", text: Sie _waren_ so lecker! }

selfChecks:
  - statement: Ich kann sagen, was wehtut.
    questions:
      - id: a1-2-m5-q1
        type: choice
        prompt: Deine Schuhe sind zu klein. Was tut dir weh?
        options: [Die Ohren., Die Füße., Die Zähne.]
        answer: Die Füße.
      - id: a1-2-m5-q2
        type: build
        prompt: Warum singst du heute nicht?
        tiles: [Mein, Hals, tut, weh.]
        answer: Mein Hals tut weh.
  - statement: Ich kann einen Rat verstehen.
    questions:
      - id: a1-2-m5-q3
        type: choice
        prompt: "Die Ärztin sagt: Mach keinen Sport! Was heißt das für dich?"
        options: [Ich darf nicht turnen., Ich soll viel turnen., Ich darf nicht lesen.]
        answer: Ich darf nicht turnen.
      - id: a1-2-m5-q4
        type: build
        prompt: Du hast Fieber. Was sollst du machen?
        tiles: [Ich, soll, im, Bett, bleiben.]
        answer: Ich soll im Bett bleiben.
  - statement: Ich kann fragen, wie es jemandem geht.
    questions:
      - id: a1-2-m5-q5
        type: choice
        prompt: Oma ist krank. Was fragst du?
        options: ["Wie geht es ihm?", "Wie geht es sie?", "Wie geht es ihr?"]
        answer: Wie geht es ihr?
  - statement: Ich kann sagen, warum ich nicht da war.
    questions:
      - id: a1-2-m5-q6
        type: build
        prompt: Warum warst du gestern nicht in der Schule?
        tiles: [Ich, war, krank, und, hatte, Schnupfen.]
        answer: Ich war krank und hatte Schnupfen.
