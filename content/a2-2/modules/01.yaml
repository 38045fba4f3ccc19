id: a2-2-m1
number: 1
title: Freunde und Gefühle
picture: noto:people-hugging

words:
  - id: tagebuch
    article: das
    lemma: Tagebuch
    plural: Tagebücher
    example: Amira schreibt jeden Abend in ihr Tagebuch.
    translations: { en: diary }
    picture: noto:notebook-with-decorative-cover
  - id: geheimnis
    article: das
    lemma: Geheimnis
    plural: Geheimnisse
    example: Das sage ich nicht, das ist ein Geheimnis.
    translations: { en: secret }
    picture: noto:zipper-mouth-face
  - id: herz
    article: das
    lemma: Herz
    plural: Herzen
    example: Mein Herz klopft ganz schnell.
    translations: { en: heart }
    picture: noto:sparkling-heart
  - id: verliebt
    lemma: verliebt
    example: Ich glaube, dass meine Schwester verliebt ist.
    translations: { en: in love }
    picture: noto:smiling-face-with-heart-eyes
  - id: froehlich
    lemma: fröhlich
    example: Die Kinder sind fröhlich und lachen viel.
    translations: { en: cheerful }
    picture: noto:grinning-face-with-smiling-eyes
  - id: streit
    article: der
    lemma: Streit
    example: Nach dem Streit vertragen wir uns wieder.
    translations: { en: "argument, quarrel" }
    picture: own:streit
  - id: wuetend
    lemma: wütend
    example: Paul ist wütend, weil sein Ball weg ist.
    translations: { en: "angry, furious" }
    picture: noto:enraged-face
  - id: luegen
    lemma: lügen
    example: Das stimmt nicht, du lügst!
    translations: { en: to tell a lie }
    picture: noto:lying-face
  - id: peinlich
    lemma: peinlich
    example: Ich habe seinen Namen vergessen. Wie peinlich!
    translations: { en: embarrassing }
    picture: noto:person-facepalming
  - id: hilfe
    article: die
    lemma: Hilfe
    plural: Hilfen
    example: Wenn du Hilfe brauchst, ruf mich an.
    translations: { en: help }
    picture: noto:ring-buoy
  - id: angst
    article: die
    lemma: Angst
    plural: Ängste
    example: Bei Gewitter hat unser Hund Angst.
    translations: { en: fear }
    picture: noto:fearful-face
  - id: idee
    article: die
    lemma: Idee
    plural: Ideen
    example: Deine Idee gefällt mir sehr gut.
    translations: { en: idea }
    picture: noto:light-bulb
  - id: nachdenken
    lemma: nachdenken
    example: Du solltest zuerst nachdenken und dann antworten.
    translations: { en: "to think, to reflect" }
    picture: noto:thinking-face
  - id: traurig
    lemma: traurig
    example: Wenn ich traurig bin, höre ich Musik.
    translations: { en: sad }
    picture: noto:crying-face
  - id: umarmen
    lemma: umarmen
    example: Die Freundinnen umarmen sich am Bahnhof.
    translations: { en: to hug }
    picture: noto:people-hugging
  - id: kuss
    article: der
    lemma: Kuss
    plural: Küsse
    example: Emma gibt ihrem Teddy einen Kuss.
    translations: { en: kiss }
    picture: noto:face-blowing-a-kiss
  - id: glueck
    article: das
    lemma: Glück
    example: Ich wünsche dir viel Glück für den Test.
    translations: { en: "luck, happiness" }
    picture: noto:four-leaf-clover
  - id: paket
    article: das
    lemma: Paket
    plural: Pakete
    example: Vor der Tür steht ein Paket für dich.
    translations: { en: parcel }
    picture: noto:package
  - id: brief
    article: der
    lemma: Brief
    plural: Briefe
    example: Mila schreibt ihrer Freundin einen Brief.
    translations: { en: letter }
    picture: noto:envelope
  - id: freundschaft
    article: die
    lemma: Freundschaft
    plural: Freundschaften
    example: Unsere Freundschaft ist mir sehr wichtig.
    translations: { en: friendship }
    picture: noto:people-holding-hands
  - id: frieden
    article: der
    lemma: Frieden
    example: Alle Kinder möchten in Frieden leben.
    translations: { en: peace }
    picture: noto:dove
  - id: ueberrascht
    lemma: überrascht
    example: Alle sind überrascht, weil Mila pünktlich ist.
    translations: { en: surprised }
    picture: noto:astonished-face

pages:
  - number: 4
    title: Amiras Geheimnis
    words: [tagebuch, geheimnis, herz, verliebt, froehlich]
    videos: [a2-2-m1-ich-freue-mich]
    audioExercises: [a2-2-m1-wer-ist-max]
    blocks:
      - type: text
        style: letter
        instruction: Lies den Text. Wie fühlt sich Amira? Unterstreiche.
        title: Liebes Tagebuch,
        paragraphs:
          - ich bin so fröhlich! Am Samstag habe ich Max kennengelernt. Er ist groß und sportlich, und seine Augen sind dunkelbraun. Er sagt nichts, aber er hört gut zu. Bei ihm _fühle_ ich _mich_ wohl, und mein Herz klopft wie verrückt. Ich glaube, ich bin verliebt!
          - Morgen sehe ich ihn wieder. Ich _freue mich_ so! Aber das bleibt mein Geheimnis.
      - type: trueFalse
        instruction: Mila hat etwas gelesen. Hör zu und kreuze an.
        audioExercise: a2-2-m1-wer-ist-max
        picture: noto:eyes
        items:
          - { statement: Das Tagebuch war im Rucksack., isTrue: false }
          - { statement: Jonas kennt einen Max aus der 9a., isTrue: true }
          - { statement: Mila fühlt sich gut., isTrue: false }
          - { statement: Jonas will David fragen., isTrue: true }
      - type: gaps
        instruction: Ergänze mich, dich, sich, uns, euch.
        items:
          - Amira freut [sich] sehr.
          - Wie fühlst du [dich] heute?
          - Allein langweile ich [mich].
          - Freut ihr [euch] auch?
          - Schnell, wir müssen [uns] beeilen!
          - Die Jungen fühlen [sich] wohl.
          - Bitte setzen Sie [sich]!
      - type: box
        kind: grammar
        title: sich freuen
        rows:
          - [ich, freue _mich_]
          - [du, freust _dich_]
          - ["er, sie, es", freut _sich_]
          - [wir, freuen _uns_]
          - [ihr, freut _euch_]
          - ["sie, Sie", freuen _sich_]
      - type: speak
        instruction: Spielt ein Gefühl ohne Worte vor. Die anderen raten.
        bubbles: ["Ärgerst du dich?", "Nein, ich langweile mich!"]

  - number: 5
    title: Streit in der Pause
    words: [streit, wuetend, luegen, peinlich]
    videos: [a2-2-m1-wir-vertragen-uns]
    audioExercises: [a2-2-m1-ein-herz-an-der-tafel, a2-2-m1-dicke-luft]
    blocks:
      - type: dialogue
        instruction: Was ist passiert? Hör zu und ergänze.
        audioExercise: a2-2-m1-ein-herz-an-der-tafel
        lines:
          - { speaker: amira, text: "An der Tafel steht „Amira und Max“. Das ist so [peinlich]!" }
          - { speaker: mila, text: "Also, ich habe dein Tagebuch nicht gelesen." }
          - { speaker: amira, text: "Wer hat denn etwas von einem Tagebuch gesagt? Du [lügst]!" }
          - { speaker: mila, text: "Es war doch nur eine [Seite]. Bitte sei nicht [wütend]!" }
          - { speaker: amira, text: "Lass mich in Ruhe! Wir treffen _uns_ heute nicht." }
      - type: choice
        instruction: Herr Keller fragt nach. Hör zu und kreuze an.
        audioExercise: a2-2-m1-dicke-luft
        items:
          - { question: Der Streit dauert schon, options: [drei Tage., eine Woche.], answer: drei Tage. }
          - { question: Amira sitzt jetzt, options: [an der Tür., am Fenster.], answer: am Fenster. }
          - { question: David und Felix streiten sich, options: [oft., nie.], answer: oft. }
      - type: gaps
        instruction: Uns, euch oder sich? Ergänze.
        items:
          - Mila und Amira streiten [sich].
          - Wir verabreden [uns] oft.
          - Wann vertragt ihr [euch] wieder?
          - Bruno und Mimi vertragen [sich] nie.
      - type: box
        kind: grammar
        title: uns, euch, sich
        rows:
          - [Wir, streiten _uns_.]
          - [Ihr, trefft _euch_.]
          - [Sie, vertragen _sich_.]
      - type: write
        instruction: Mit wem hast du manchmal Streit? Warum? Schreib zwei Sätze.
        picture: noto:cloud-with-lightning
        example: Mein Bruder und ich streiten uns, weil er nie aufräumt.

  - number: 6
    title: Oma Helga weiß Rat
    words: [hilfe, angst, idee, nachdenken, ueberrascht]
    videos: [a2-2-m1-du-solltest]
    audioExercises: [a2-2-m1-omas-geschichte]
    blocks:
      - type: dialogue
        instruction: Lest zu zweit. Was rät Oma Helga?
        lines:
          - { speaker: mila, text: "Oma, ich brauche deine Hilfe. Amira redet nicht mehr mit mir." }
          - { speaker: oma-helga, text: "Du _solltest_ dich bei ihr entschuldigen." }
          - { speaker: mila, text: "Ich habe aber Angst, dass sie mir gar nicht zuhört." }
          - { speaker: oma-helga, text: "Lass mich nachdenken. Da kommt mir eine Idee! Ich habe nämlich auch mal gelogen." }
          - { speaker: mila, text: "Du? Jetzt bin ich aber überrascht!" }
      - type: box
        kind: grammar
        title: Einen Rat geben
        rows:
          - [ich, soll_te_]
          - [du, soll_test_]
          - ["er, sie, es", soll_te_]
          - ["wir, sie, Sie", soll_ten_]
          - [ihr, soll_tet_]
        lines: [Du _solltest_ mit ihr _reden_.]
      - type: sequence
        instruction: Oma Helga erzählt von früher. Hör zu und nummeriere.
        audioExercise: a2-2-m1-omas-geschichte
        picture: noto:cherries
        items:
          - Helga hat Ingrids Fahrrad kaputt gemacht.
          - Sie hat gelogen.
          - Sie hat lange nachgedacht.
          - Sie hat einen Brief geschrieben.
          - Sie hat Kirschen gepflückt.
      - type: match
        instruction: Welcher Rat passt? Verbinde.
        pairs:
          - { left: Ich bin morgens so müde., right: Du solltest früher ins Bett gehen. }
          - { left: Wir haben Streit., right: Ihr solltet euch vertragen. }
          - { left: Jonas findet nichts mehr., right: Er sollte aufräumen. }
          - { left: Mila ist spät dran., right: Sie sollte sich beeilen. }
      - type: speak
        instruction: Nenne ein Problem. Die anderen geben dir einen Rat.
        bubbles: [Ich verstehe Mathe nicht., Du solltest …]

  - number: 7
    title: Wenn ich traurig bin
    words: [traurig, umarmen, kuss, glueck]
    videos: [a2-2-m1-wenn-am-anfang]
    audioExercises: [a2-2-m1-was-hilft-euch]
    blocks:
      - type: text
        instruction: Lies. Warum ist Amira traurig? Unterstreiche den Grund.
        paragraphs:
          - Am Sonntag regnet es, und Amira sitzt mit Flocke auf dem Teppich. _Weil_ sie Mila vermisst, ist sie traurig. Ihre Mutter umarmt sie und gibt ihr einen Kuss. „_Wenn_ man eine Freundin so vermisst, hat man eigentlich Glück“, sagt sie. „Dann hat man nämlich eine.“ Flocke sagt nichts. Das Kaninchen frisst gerade das Taschentuch.
      - type: box
        kind: grammar
        title: "Der Nebensatz steht vorne: Verb, Komma, Verb"
        rows:
          - ["Wenn ich traurig _bin_,", _höre_ ich Musik.]
          - ["Weil es _regnet_,", _bleibt_ Amira zu Hause.]
      - type: match
        instruction: Was hilft wem? Hör zu und verbinde.
        audioExercise: a2-2-m1-was-hilft-euch
        picture: noto:sun-behind-rain-cloud
        pairs:
          - { left: David, right: backt Kekse. }
          - { left: Jonas, right: telefoniert. }
          - { left: Mila, right: sieht sich Fotos an. }
          - { left: Frau Sommer, right: fährt an den Fluss. }
      - type: sentences
        instruction: Beginne mit dem Nebensatz.
        items:
          - { prompt: "Ich freue mich, wenn du kommst.", answer: "Wenn du kommst, freue ich mich." }
          - { prompt: "Emma weint, weil sie Angst hat.", answer: "Weil sie Angst hat, weint Emma." }
          - { prompt: "Wir singen, wenn wir fröhlich sind.", answer: "Wenn wir fröhlich sind, singen wir." }

  - number: 8
    title: Ein Paket für Amira
    words: [paket, brief, freundschaft, frieden]
    audioExercises: [a2-2-m1-amira-packt-aus, a2-2-m1-das-ist-max]
    blocks:
      - type: text
        style: letter
        instruction: Wie entschuldigt sich Mila? Lies.
        title: Liebe Amira,
        paragraphs:
          - ich habe dein Tagebuch gelesen und dann auch noch gelogen. Das war mein Fehler, und es tut mir sehr leid. Weil mir unsere Freundschaft so wichtig ist, schreibe ich dir diesen Brief. Schließen wir Frieden?
          - Deine Mila
      - type: box
        kind: phrases
        title: Sich entschuldigen
        lines:
          - Es tut mir leid.
          - Das war mein Fehler.
          - Das wollte ich nicht.
          - Vertragen wir uns wieder?
          - Schon gut! Vergessen wir das.
      - type: gaps
        instruction: Amira schickt eine Sprachnachricht. Hör zu und ergänze.
        audioExercise: a2-2-m1-amira-packt-aus
        items:
          - Amira hat das Paket gefunden und war total [überrascht].
          - Im Paket waren ein Brief, Schokolade und eine [Dose] mit Schlüssel.
          - Die Mädchen treffen sich morgen um [vier] Uhr an der [Brücke].
      - type: choice
        instruction: Wer ist Max? Rate zuerst. Hör dann zu und kreuze an.
        audioExercise: a2-2-m1-das-ist-max
        items:
          - { question: "Wie alt ist Max?", options: [neun, dreizehn, fünfzehn], answer: neun }
          - { question: "Was mag er am liebsten?", options: [Äpfel, Karotten, Brot], answer: Karotten }
          - { question: Max ist, options: [ein Junge., ein Hund., ein Pferd.], answer: ein Pferd. }
      - type: write
        instruction: Jonas hat das Geheimnis weitererzählt. Schreib seine Entschuldigung.
        picture: noto:fountain-pen
        example: Liebe Amira, es tut mir leid, dass …

  - number: 9
    title: "Das kann ich: Gefühle"
    audioExercises: [a2-2-m1-jonas-braucht-rat]
    blocks:
      - type: trueFalse
        instruction: Jonas braucht einen Rat. Hör zu und kreuze an.
        audioExercise: a2-2-m1-jonas-braucht-rat
        items:
          - { statement: Jonas kann Davids Buch nicht finden., isTrue: true }
          - { statement: David ist schon wütend., isTrue: false }
          - { statement: Das Buch liegt bei Opa Karl auf dem Boot., isTrue: true }
      - type: selfCheck

audioExercises:
  - id: a2-2-m1-wer-ist-max
    title: Wer ist Max?
    lines:
      - { speaker: mila, text: "Jonas, stell dir vor: Amira ist verliebt! Er heißt Max." }
      - { speaker: jonas, text: "Wirklich? Woher weißt du das, Mila?" }
      - { speaker: mila, text: "Ihr Tagebuch hat offen auf dem Tisch gelegen." }
      - { speaker: jonas, text: "Ich kenne nur einen Max. Er geht in die Klasse neun A." }
      - { speaker: mila, text: "Jetzt fühle ich mich schlecht. Das ist ein Geheimnis, hörst du?" }
      - { speaker: jonas, text: "Natürlich! Ich frage nur David. Und der fragt nur ein paar Freunde." }
  - id: a2-2-m1-ein-herz-an-der-tafel
    title: Ein Herz an der Tafel
    lines:
      - { speaker: narrator, text: "In der Pause kommt Amira ins Klassenzimmer. Jemand hat ein Herz gemalt, und alle lachen." }
      - { speaker: amira, text: "An der Tafel steht: Amira und Max. Das ist so peinlich!" }
      - { speaker: mila, text: "Also, ich habe dein Tagebuch nicht gelesen." }
      - { speaker: amira, text: "Wer hat denn etwas von einem Tagebuch gesagt? Du lügst!" }
      - { speaker: mila, text: "Es war doch nur eine Seite. Bitte sei nicht wütend!" }
      - { speaker: amira, text: "Lass mich in Ruhe! Wir treffen uns heute nicht." }
  - id: a2-2-m1-dicke-luft
    title: Dicke Luft
    lines:
      - { speaker: herr-keller, text: "Sag mal, David, was ist denn mit Mila und Amira los?" }
      - { speaker: david, text: "Sie haben seit drei Tagen Streit, Herr Keller. Sie begrüßen sich nicht einmal mehr." }
      - { speaker: herr-keller, text: "Ach, deshalb sitzt Amira jetzt am Fenster und Mila an der Tür!" }
      - { speaker: david, text: "Genau. Mein Bruder Felix und ich streiten uns fast jeden Tag. Aber wir vertragen uns immer vor dem Abendessen. Er kocht nämlich." }
      - { speaker: herr-keller, text: "Sehr klug! Hoffentlich vertragen sich die Mädchen auch bald." }
  - id: a2-2-m1-omas-geschichte
    title: Oma Helgas Geschichte
    lines:
      - { speaker: oma-helga, text: "Mit dreizehn habe ich das Fahrrad von meiner Freundin Ingrid kaputt gemacht. Dann habe ich gelogen und gesagt: Das war die Ziege!" }
      - { speaker: mila, text: "Aber Oma! Und dann?" }
      - { speaker: oma-helga, text: "In der Nacht habe ich lange nachgedacht. Am Morgen habe ich Ingrid einen Brief geschrieben, und danach habe ich Kirschen für sie gepflückt. Wir sind heute noch Freundinnen. Du solltest Amira auch schreiben!" }
      - { speaker: mila, text: "Danke für deine Hilfe, Oma! Hast du Papier?" }
  - id: a2-2-m1-was-hilft-euch
    title: Was hilft euch?
    lines:
      - { speaker: frau-sommer, text: "Jeder ist mal traurig. Was hilft dir dann, David?" }
      - { speaker: david, text: "Wenn ich traurig bin, backe ich Kekse. Und du, Jonas?" }
      - { speaker: jonas, text: "Wenn es mir schlecht geht, rufe ich meinen Opa an. Er erzählt mir Witze. Und du, Mila?" }
      - { speaker: mila, text: "Ich sehe mir Fotos an. Und Sie, Frau Sommer?" }
      - { speaker: frau-sommer, text: "Ich fahre an den Fluss. Weil mich dort niemand hört, singe ich ganz laut." }
  - id: a2-2-m1-amira-packt-aus
    title: Amira packt aus
    lines:
      - { speaker: amira, text: "Hallo, Mila! Ich habe gerade dein Paket vor der Tür gefunden und war total überrascht." }
      - { speaker: amira, text: "Danke für den Brief und die Schokolade! Am besten gefällt mir die Dose mit dem Schlüssel. Da passt mein Tagebuch genau hinein." }
      - { speaker: amira, text: "Ich bin nicht mehr wütend. Treffen wir uns morgen um vier Uhr an der Brücke? Dann lernst du Max kennen. Zieh bitte Stiefel an!" }
  - id: a2-2-m1-das-ist-max
    title: Das ist Max
    lines:
      - { speaker: mila, text: "Ich bin so froh, dass wir uns wieder vertragen, Amira! Wie alt ist Max eigentlich?" }
      - { speaker: amira, text: "Er ist neun." }
      - { speaker: mila, text: "Wie bitte? So alt wie mein Bruder?" }
      - { speaker: amira, text: "Ja, aber er wiegt fünfhundert Kilo. Schau, Mila, da steht er! Äpfel mag er gern, aber Karotten mag er am liebsten." }
      - { speaker: mila, text: "Max ist ein Pferd? Ist das peinlich!" }
      - { speaker: amira, text: "Du solltest mich eben einfach fragen!" }
  - id: a2-2-m1-jonas-braucht-rat
    title: Jonas braucht einen Rat
    lines:
      - { speaker: jonas, text: "Opa, ich habe Davids Buch verloren. Er weiß es noch nicht. Wenn ich es ihm sage, ärgert er sich bestimmt." }
      - { speaker: opa-karl, text: "Du solltest ehrlich sein, mein Junge. Das ist in einer Freundschaft am wichtigsten. Ist das Buch vielleicht gelb?" }
      - { speaker: jonas, text: "Ja! Woher weißt du das?" }
      - { speaker: opa-karl, text: "Es liegt seit den Ferien auf meinem Boot. Wenn ich es fertig gelesen habe, schicke ich es dir." }

videos:
  - id: a2-2-m1-ich-freue-mich
    title: Ich freue mich
    scenes:
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Da bist du ja! Ich freue mich! Heute geht es um Gefühle.", text: Ich freue _mich_! }
      - layout: table
        heading: sich freuen
        picture: noto:grinning-face-with-smiling-eyes
        steps:
          - { say: "Dieses Verb braucht ein Pronomen: Ich freue mich.", row: [ich, freue _mich_] }
          - { say: Du freust dich., row: [du, freust _dich_] }
          - { say: Er freut sich., row: ["er, sie, es", freut _sich_] }
          - { say: Wir freuen uns., row: [wir, freuen _uns_] }
          - { say: Ihr freut euch., row: [ihr, freut _euch_] }
          - { say: Sie freuen sich., row: ["sie, Sie", freuen _sich_] }
      - layout: cards
        heading: Noch mehr Gefühle
        steps:
          - { say: "Genauso sagst du: Er ärgert sich.", text: Er ärgert _sich_., picture: noto:enraged-face }
          - { say: "Oder: Wir langweilen uns.", text: Wir langweilen _uns_., picture: noto:yawning-face }
      - layout: mascot
        pose: listening
        steps:
          - { say: "Ich fühle mich prima. Und wie fühlst du dich heute?", text: "Wie fühlst du _dich_?" }
  - id: a2-2-m1-wir-vertragen-uns
    title: Wir streiten uns, wir vertragen uns
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Die Ente und ich haben ein Problem: Es gibt nur einen Keks.", text: "Zwei Vögel, ein Keks!", picture: noto:duck }
      - layout: sentences
        heading: Ich sehe dich, du siehst mich
        steps:
          - { say: Ich sehe die Ente., tiles: [Ich, sehe, die Ente.] }
          - { say: Die Ente sieht mich., tiles: [Die Ente, sieht, mich.] }
          - { say: "Das geht auch kürzer: Wir sehen uns.", tiles: [Wir, sehen, _uns_.] }
      - layout: cards
        heading: uns, euch, sich
        steps:
          - { say: Und schon streiten wir uns., text: Wir streiten _uns_., picture: own:streit }
          - { say: "Die Eule ruft: Vertragt euch!", text: Vertragt _euch_!, picture: noto:owl }
          - { say: Freunde umarmen sich nach einem Streit., text: Freunde umarmen _sich_., picture: noto:people-hugging }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Na gut, wir vertragen uns und teilen den Keks.", text: Wir vertragen _uns_., picture: noto:cookie }
          - { say: "Und du und deine Freunde? Streitet ihr euch auch manchmal?", text: "Streitet ihr _euch_ auch manchmal?" }
  - id: a2-2-m1-du-solltest
    title: Du solltest …
    scenes:
      - layout: mascot
        steps:
          - { say: "Deine Freunde haben ein Problem? So gibst du einen Rat.", text: Du _solltest_ …, picture: noto:light-bulb }
      - layout: dialogue
        heading: Frag Fips!
        steps:
          - { speaker: mila, say: Ich komme immer zu spät. }
          - { say: Du solltest früher aufstehen., text: Du _solltest_ früher _aufstehen_. }
          - { speaker: david, say: Felix und ich haben Streit. }
          - { say: Ihr solltet in Ruhe reden., text: Ihr _solltet_ in Ruhe _reden_. }
      - layout: sentences
        heading: Der Infinitiv steht am Ende
        steps:
          - { say: "Der Infinitiv steht am Ende: Sie sollte sich entschuldigen.", tiles: [Sie, _sollte_, sich, _entschuldigen_.] }
          - { say: "Sprich nach: Wir sollten zuerst nachdenken.", tiles: [Wir, _sollten_, zuerst, _nachdenken_.] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und mein Rat für dich? Du solltest öfter Vögel füttern!", text: Du _solltest_ öfter Vögel _füttern_! }
  - id: a2-2-m1-wenn-am-anfang
    title: Wenn ich traurig bin, …
    scenes:
      - layout: mascot
        steps:
          - { say: Auch ein Buchfink ist manchmal traurig. Was hilft dann?, text: "Was hilft?", picture: noto:crying-face }
      - layout: sentences
        heading: Hinten oder vorne?
        steps:
          - { say: "Ich singe, wenn ich traurig bin.", tiles: [Ich, "_singe_,", wenn ich traurig, _bin_.] }
          - { say: "Oder so: Wenn ich traurig bin, singe ich.", tiles: [Wenn ich traurig, "_bin_,", _singe_, ich.] }
      - layout: table
        heading: Verb, Komma, Verb
        steps:
          - { say: "Wenn du kommst, freue ich mich.", row: ["Wenn du _kommst_,", _freue_ ich mich.] }
          - say: Die zwei Verben treffen sich am Komma.
          - { say: "Weil es regnet, bleibe ich hier.", row: ["Weil es _regnet_,", _bleibe_ ich hier.] }
      - layout: mascot
        pose: listening
        steps:
          - { say: "Jetzt du! Was machst du, wenn du fröhlich bist?", text: "Wenn ich fröhlich _bin_, …" }
          - { say: "Zum Beispiel: Wenn ich fröhlich bin, tanze ich.", text: "Wenn ich fröhlich _bin_, _tanze_ ich." }

selfChecks:
  - statement: Ich kann über Gefühle sprechen.
    questions:
      - id: a2-2-m1-q1
        type: choice
        prompt: Du bekommst ein Geschenk und bist glücklich. Was sagst du?
        options: [Ich ärgere mich., Ich freue mich., Ich langweile mich.]
        answer: Ich freue mich.
      - id: a2-2-m1-q2
        type: build
        prompt: Wie geht es deinem Bruder?
        tiles: [Er, fühlt, sich, gut.]
        answer: Er fühlt sich gut.
  - statement: Ich kann mich entschuldigen.
    questions:
      - id: a2-2-m1-q3
        type: choice
        prompt: Du hast gelogen. Wie entschuldigst du dich?
        options: [Es tut mir leid., Es tut mir weh., Es geht mir gut.]
        answer: Es tut mir leid.
      - id: a2-2-m1-q4
        type: build
        prompt: Was macht ihr nach einem Streit?
        tiles: [Wir, vertragen, uns, wieder.]
        answer: Wir vertragen uns wieder.
  - statement: Ich kann einen Satz mit „wenn“ beginnen.
    questions:
      - id: a2-2-m1-q5
        type: choice
        prompt: Wie geht der Satz weiter? Wenn ich Angst habe, …
        options: [ich rufe Mama an., ich Mama anrufe., rufe ich Mama an.]
        answer: rufe ich Mama an.
      - id: a2-2-m1-q6
        type: build
        prompt: Was machst du, wenn du traurig bist?
        tiles: [Wenn ich, traurig, "bin,", höre, ich, Musik.]
        answer: Wenn ich traurig bin, höre ich Musik.
  - statement: Ich kann einen Rat geben.
    questions:
      - id: a2-2-m1-q7
        type: choice
        prompt: Deine Freundin ist immer müde. Was rätst du ihr?
        options: [Du solltest nicht lügen., Du solltest mehr schlafen., Du solltest weniger schlafen.]
        answer: Du solltest mehr schlafen.
