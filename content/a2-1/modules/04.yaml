id: a2-1-m4
number: 4
title: Auf Klassenfahrt
picture: noto:camping

words:
  - id: zelt
    article: das
    lemma: Zelt
    plural: Zelte
    example: Es regnet, deshalb gehen wir ins Zelt.
    translations: { en: tent }
    picture: noto:tent
  - id: see
    article: der
    lemma: See
    plural: Seen
    example: Wir durften jeden Tag im See schwimmen.
    translations: { en: lake }
    picture: own:see
  - id: wald
    article: der
    lemma: Wald
    plural: Wälder
    example: Geht nicht allein in den Wald!
    translations: { en: forest }
    picture: own:wald
  - id: taschenlampe
    article: die
    lemma: Taschenlampe
    plural: Taschenlampen
    example: Ich packe die Taschenlampe in den Rucksack.
    translations: { en: torch }
    picture: noto:flashlight
  - id: feuer
    article: das
    lemma: Feuer
    plural: Feuer
    example: Am Abend haben wir am Feuer gesungen.
    translations: { en: fire }
    picture: noto:fire
  - id: holz
    article: das
    lemma: Holz
    example: Leg das Holz bitte neben das Zelt!
    translations: { en: wood }
    picture: noto:wood
  - id: stein
    article: der
    lemma: Stein
    plural: Steine
    example: Ich habe einen Stein im Schuh.
    translations: { en: stone }
    picture: noto:rock
  - id: stehen
    lemma: stehen
    example: Die Kinder stehen vor dem Bus.
    translations: { en: to stand }
    picture: noto:person-standing
  - id: sitzen
    lemma: sitzen
    example: Darf ich neben dir sitzen?
    translations: { en: to sit }
    picture: own:sitzen
  - id: mond
    article: der
    lemma: Mond
    plural: Monde
    example: Der Mond scheint in unser Zelt.
    translations: { en: moon }
    picture: noto:crescent-moon
  - id: stern
    article: der
    lemma: Stern
    plural: Sterne
    example: In der Nacht konnten wir viele Sterne sehen.
    translations: { en: star }
    picture: noto:star
  - id: eule
    article: die
    lemma: Eule
    plural: Eulen
    example: Die Eule schläft am Tag und jagt in der Nacht.
    translations: { en: owl }
    picture: noto:owl
  - id: pilz
    article: der
    lemma: Pilz
    plural: Pilze
    example: Diesen Pilz darfst du nicht essen!
    translations: { en: mushroom }
    picture: noto:mushroom
  - id: berg
    article: der
    lemma: Berg
    plural: Berge
    example: Morgen steigen wir auf einen Berg.
    translations: { en: mountain }
    picture: noto:mountain
  - id: fluss
    article: der
    lemma: Fluss
    plural: Flüsse
    example: Der Fluss fließt durch unsere Stadt.
    translations: { en: river }
    picture: own:fluss
  - id: landkarte
    article: die
    lemma: Landkarte
    plural: Landkarten
    example: Ohne Landkarte finden wir den Weg nicht.
    translations: { en: map }
    picture: noto:world-map
  - id: kompass
    article: der
    lemma: Kompass
    plural: Kompasse
    example: Der Kompass zeigt nach Norden.
    translations: { en: compass }
    picture: noto:compass
  - id: wandern
    lemma: wandern
    example: Heute wandern wir um den See.
    translations: { en: to hike }
    picture: noto:hiking-boot
  - id: seilbahn
    article: die
    lemma: Seilbahn
    plural: Seilbahnen
    example: Die Seilbahn fährt auf den Berg.
    translations: { en: cable car }
    picture: noto:mountain-cableway
  - id: fuchs
    article: der
    lemma: Fuchs
    plural: Füchse
    example: Ein Fuchs ist durch den Garten gelaufen.
    translations: { en: fox }
    picture: noto:fox
  - id: klettern
    lemma: klettern
    example: Mila wollte auf den Baum klettern.
    translations: { en: to climb }
    picture: noto:person-climbing
  - id: angeln
    lemma: angeln
    example: Opa und ich sitzen am Fluss und angeln.
    translations: { en: to fish }
    picture: noto:fishing-pole

pages:
  - number: 22
    title: Ankunft am Tannensee
    words: [zelt, see, wald, taschenlampe]
    videos: [a2-1-m4-wo-oder-wohin]
    audioExercises: [a2-1-m4-vier-regeln, a2-1-m4-wohin-mit-den-sachen]
    blocks:
      - type: text
        instruction: Hör zu und ergänze.
        audioExercise: a2-1-m4-vier-regeln
        style: poster
        title: Unsere Regeln im Zeltlager
        paragraphs:
          - Geht nie allein in den [Wald]!
          - Badet nur am [Nachmittag] im See!
          - Um [zehn] Uhr sind alle im Schlafsack.
          - Nehmt am Abend eure [Schuhe] mit ins Zelt!
      - type: box
        kind: grammar
        title: Akkusativ oder Dativ?
        columns: [Wohin?, Wo?]
        rows:
          - ["in {der:den} Wald", "{der:im} Wald"]
          - ["auf {die:die} Wiese", "auf {die:der} Wiese"]
          - ["{das:ins} Zelt", "{das:im} Zelt"]
        lines: ["Auch: _an, vor, hinter, neben,_", "_über, unter, zwischen_"]
      - type: match
        instruction: Wohin kommen die Sachen? Hör zu und verbinde.
        audioExercise: a2-1-m4-wohin-mit-den-sachen
        picture: noto:camping
        pairs:
          - { left: der Rucksack, right: in die Ecke }
          - { left: die Taschenlampe, right: zwischen die Schlafsäcke }
          - { left: die Schokolade, right: in die Dose }
          - { left: das Handtuch, right: an den Baum }
      - type: gaps
        instruction: Wo oder wohin? Ergänze je einmal das, dem, den und der.
        items:
          - Mila springt in [den] See.
          - Amira liest auf [der] Wiese.
          - David schläft unter [dem] Baum.
          - Der Ball fällt auf [das] Zelt.
      - type: speak
        instruction: Ihr packt für ein Zeltlager. Fragt und antwortet.
        bubbles: [Wohin kommt die Zahnbürste?, In den Rucksack.]

  - number: 23
    title: Am Lagerfeuer
    words: [feuer, holz, stein, stehen, sitzen]
    videos: [a2-1-m4-legen-liegen]
    audioExercises: [a2-1-m4-tee-im-stiefel]
    blocks:
      - type: dialogue
        instruction: Lest mit verteilten Rollen.
        lines:
          - { speaker: frau-sommer, text: "_Legt_ die Steine in einen Kreis. Wo ist das Holz?" }
          - { speaker: amira, text: "Es _liegt_ schon hier. Und wohin soll ich den Topf _stellen_?" }
          - { speaker: frau-sommer, text: "Auf die Bank. Da _steht_ auch der Tee. Aber wo ist das Brot?" }
          - { speaker: jonas, text: "Oh. Deshalb sitze ich so weich!" }
      - type: box
        kind: grammar
        title: legen, liegen, stellen, stehen
        columns: [Wohin?, Wo?]
        rows:
          - [ich _lege_, es _liegt_]
          - [ich _stelle_, es _steht_]
          - ["auf {der:den} Tisch", "auf {der:dem} Tisch"]
      - type: choice
        instruction: Was passiert am Feuer? Hör zu und kreuze an.
        audioExercise: a2-1-m4-tee-im-stiefel
        picture: noto:teapot
        items:
          - { question: Die Gitarre liegt …, options: [im Bus, im Zelt], answer: im Zelt }
          - { question: Der Tee läuft …, options: [in einen Stiefel, ins Feuer], answer: in einen Stiefel }
          - { question: Die Stiefel kommen …, options: [ins Zelt, vor das Zelt], answer: vor das Zelt }
      - type: gaps
        instruction: Ergänze. Jedes Verb passt einmal.
        hasWordBank: true
        items:
          - David [stellt] die Tassen auf den Tisch.
          - Jonas ist müde und [liegt] schon im Schlafsack.
          - Amira [legt] eine Decke ins Gras.
          - Der Bus [steht] auf dem Parkplatz.
      - type: write
        instruction: Was liegt und was steht auf deinem Tisch?
        example: Mein Heft liegt neben dem Mäppchen.

  - number: 24
    title: Geräusche um Mitternacht
    words: [mond, stern, eule, pilz]
    audioExercises: [a2-1-m4-wer-ist-da-draussen]
    blocks:
      - type: text
        instruction: Lies. Warum weckt Mila ihre Freundin?
        paragraphs:
          - Es ist Mitternacht. Der Mond steht über dem See, und am Himmel leuchten tausend Sterne. Alle schlafen, nur Mila liegt wach. Eine Eule ruft. Herr Keller schnarcht. Aber da ist noch ein Geräusch! Es raschelt zuerst hinter den Bäumen, dann zwischen den Zelten.
          - Mila zieht den Schlafsack über den Kopf. Aber sie ist einfach zu neugierig. „Amira, wach auf!“, flüstert sie.
      - type: box
        kind: phrases
        title: Vermuten
        lines:
          - Was kann das sein?
          - Das ist _vielleicht_ ein Tier.
          - Das ist _bestimmt_ der Wind.
          - Ja, das kann sein.
          - Nein, das glaube ich nicht.
      - type: trueFalse
        instruction: Was sehen die Mädchen? Hör zu und kreuze an.
        audioExercise: a2-1-m4-wer-ist-da-draussen
        items:
          - { statement: Die Taschenlampe liegt unter dem Kissen., isTrue: true }
          - { statement: Die Eule sitzt auf dem Zelt., isTrue: false }
          - { statement: Der Schatten hat vier Beine., isTrue: true }
          - { statement: Die Mädchen laufen in den Wald., isTrue: false }
      - type: pictures
        instruction: Wo sind Mond, Pilz und Stern? Ergänze dem, der oder den.
        items:
          - { picture: noto:crescent-moon, caption: "hinter [der] Wolke" }
          - { picture: noto:mushroom, caption: "unter [den] Bäumen" }
          - { picture: noto:star, caption: "über [dem] Wald" }
      - type: write
        instruction: Wer war bei den Zelten? Was hat er dort gesucht? Vermute.
        example: Das war vielleicht … Er hat bestimmt …

  - number: 25
    title: Wandern ohne Stiefel
    words: [berg, fluss, landkarte, kompass, wandern]
    videos: [a2-1-m4-durch-um-ohne]
    audioExercises: [a2-1-m4-ein-stiefel-fehlt, a2-1-m4-amiras-weg]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a2-1-m4-ein-stiefel-fehlt
        lines:
          - { speaker: herr-keller, text: "Mein Stiefel ist weg! Ich bin schon dreimal _um_ das [Zelt] gelaufen." }
          - { speaker: mila, text: "Wandern wir jetzt _ohne_ Sie auf den [Berg]?" }
          - { speaker: herr-keller, text: "_Ohne_ mich und meinen [Kompass]? Nein, ich gehe in Sandalen!" }
          - { speaker: mila, text: "Dann laufen Sie bitte nicht _gegen_ einen [Stein]!" }
      - type: box
        kind: grammar
        title: Immer mit Akkusativ
        rows:
          - [_durch_, "{der:den} Wald"]
          - [_um_, "{die:die} Hütte"]
          - [_ohne_, "{das:das} Zelt"]
          - [_gegen_, "{der:einen} Baum"]
          - [_für_, "{der:den} Lehrer"]
      - type: sequence
        instruction: Amira liest die Landkarte. Hör zu und nummeriere.
        audioExercise: a2-1-m4-amiras-weg
        picture: noto:world-map
        items: [um den See, über den Fluss, durch ein Dorf, durch den Wald]
      - type: gaps
        instruction: Durch, um, ohne oder gegen? Jedes Wort passt einmal.
        items:
          - Wir gehen [durch] einen Tunnel.
          - Wandere nie [ohne] Wasser!
          - Alle sitzen [um] das Feuer.
          - Die Creme hilft [gegen] Mücken.
      - type: speak
        instruction: Was muss immer mit? Erzählt.
        bubbles: [Ich wandere nie ohne meinen Hut., Und ich nie ohne …]

  - number: 26
    title: Der Dieb vom Tannensee
    words: [seilbahn, fuchs, klettern, angeln]
    videos: [a2-1-m4-musste-konnte-durfte]
    audioExercises: [a2-1-m4-die-strafe]
    blocks:
      - type: text
        instruction: Lies und unterstreiche die Modalverben.
        title: Aus der Schülerzeitung
        paragraphs:
          - Auf dem Berg durften wir klettern. Danach konnte Herr Keller in seinen Sandalen nicht mehr laufen, deshalb mussten wir die Seilbahn nehmen. Wie schade!
          - Am Abend wollten David und Jonas am Fluss angeln. Einen Fisch haben sie nicht gefangen, aber sie konnten den Dieb beobachten. Es war ein Fuchs! Seine Kinder haben mit dem Stiefel gespielt. (Mila, 7b)
      - type: box
        kind: grammar
        title: Modalverben im Präteritum
        rows:
          - [müssen, ich _musste_]
          - [können, ich _konnte_]
          - [dürfen, ich _durfte_]
          - [wollen, ich _wollte_]
        lines: ["du musste_st_, er musste,", "wir musste_n_, ihr musste_t_"]
      - type: trueFalse
        instruction: Jonas erzählt zu Hause. Hör zu und kreuze an.
        audioExercise: a2-1-m4-die-strafe
        picture: noto:fox
        items:
          - { statement: Jonas konnte die Füchse fotografieren., isTrue: true }
          - { statement: Der Stiefel ist wieder da., isTrue: false }
          - { statement: Herr Keller musste abwaschen., isTrue: true }
      - type: gaps
        instruction: Ergänze das Modalverb im Präteritum.
        items:
          - Mila [konnte] in der Nacht nicht schlafen. (können)
          - Wir [durften] die Füchse nicht füttern. (dürfen)
          - "[Musstest] du früh aufstehen? (müssen)"
      - type: write
        instruction: Denk an einen Ausflug. Was durftest du, was musstest du machen?

  - number: 27
    title: "Das kann ich: Klassenfahrt"
    audioExercises: [a2-1-m4-im-bus-vergessen]
    blocks:
      - type: gaps
        instruction: Was ist im Bus geblieben? Hör zu und ergänze.
        audioExercise: a2-1-m4-im-bus-vergessen
        picture: noto:bus
        items:
          - Der [Kompass] liegt jetzt auf dem Tisch.
          - Die Taschenlampe steht im [Regal].
          - In Davids Tasche sind zwanzig [Steine].
      - type: selfCheck

audioExercises:
  - id: a2-1-m4-vier-regeln
    title: Vier Regeln
    lines:
      - { speaker: herr-keller, text: "Willkommen am Tannensee! Hier gibt es vier Regeln. Geht nie allein in den Wald! Badet nur am Nachmittag im See! Um zehn Uhr sind alle im Schlafsack. Und nehmt am Abend eure Schuhe mit ins Zelt!" }
      - { speaker: mila, text: "Und was ist die Strafe, Herr Keller?" }
      - { speaker: herr-keller, text: "Einen Tag lang abwaschen, Mila." }
      - { speaker: mila, text: "Sind die Regeln auch für Lehrer?" }
      - { speaker: herr-keller, text: "Natürlich! Aber Lehrer machen keine Fehler." }
  - id: a2-1-m4-wohin-mit-den-sachen
    title: Wohin mit den Sachen?
    lines:
      - { speaker: jonas, text: "Unser Zelt ist ja winzig, David! Wohin kommt mein Rucksack?" }
      - { speaker: david, text: "In die Ecke. Und die Taschenlampe kommt zwischen die Schlafsäcke, dann finden wir sie auch in der Nacht." }
      - { speaker: jonas, text: "Gut. Die Schokolade packe ich unter mein Kissen." }
      - { speaker: david, text: "Nein, in die Dose, sonst besuchen uns die Ameisen! Und dein Handtuch hängst du bitte draußen an den Baum." }
      - { speaker: jonas, text: "Du sprichst schon wie meine Mutter!" }
  - id: a2-1-m4-tee-im-stiefel
    title: Ein Abend am Feuer
    lines:
      - { speaker: herr-keller, text: "Jetzt fehlt nur noch Musik. Mila, ist deine Gitarre noch im Bus?" }
      - { speaker: mila, text: "Nein, sie liegt im Zelt. Ich hole sie schnell." }
      - { speaker: herr-keller, text: "Vorsicht, da steht die Kanne! Zu spät. Jetzt läuft der Tee in meinen Stiefel." }
      - { speaker: mila, text: "Entschuldigung! Zum Glück ist er schon kalt." }
      - { speaker: herr-keller, text: "Kein Problem. Ich stelle die Stiefel heute Nacht vor das Zelt. Morgen sind sie wieder trocken." }
  - id: a2-1-m4-wer-ist-da-draussen
    title: Wer ist da draußen?
    lines:
      - { speaker: mila, text: "Amira, hörst du das? Wo ist die Taschenlampe?" }
      - { speaker: amira, text: "Sie liegt unter dem Kissen, Mila. Das ist bestimmt nur die Eule." }
      - { speaker: mila, text: "Nein, die Eule sitzt oben auf dem Baum. Aber da ist ein Schatten mit vier Beinen! Jetzt läuft er in den Wald. Komm mit, Amira!" }
      - { speaker: amira, text: "Auf keinen Fall! Wir bleiben im Zelt und suchen morgen die Spuren." }
      - { speaker: mila, text: "Na gut." }
  - id: a2-1-m4-ein-stiefel-fehlt
    title: Ein Stiefel fehlt
    lines:
      - { speaker: narrator, text: "Am Morgen sind alle fertig. Nur Herr Keller steht noch in Socken auf der Wiese." }
      - { speaker: herr-keller, text: "Mein Stiefel ist weg! Ich bin schon dreimal um das Zelt gelaufen." }
      - { speaker: mila, text: "Wandern wir jetzt ohne Sie auf den Berg?" }
      - { speaker: herr-keller, text: "Ohne mich und meinen Kompass? Nein, ich gehe in Sandalen!" }
      - { speaker: mila, text: "Dann laufen Sie bitte nicht gegen einen Stein!" }
      - { speaker: narrator, text: "Frau Sommer packt schnell noch ein paar Pflaster ein." }
  - id: a2-1-m4-amiras-weg
    title: Amira kennt den Weg
    lines:
      - { speaker: david, text: "Amira, du hast die Landkarte. Wie kommen wir auf den Berg?" }
      - { speaker: amira, text: "Zuerst wandern wir um den See. Dann müssen wir über den Fluss." }
      - { speaker: david, text: "Was? Ohne Brücke?" }
      - { speaker: amira, text: "Nein, natürlich mit Brücke. Danach gehen wir durch ein Dorf, und zum Schluss laufen wir noch eine Stunde durch den Wald." }
      - { speaker: david, text: "Und wann machen wir Pause?" }
      - { speaker: amira, text: "David, wir sind noch gar nicht losgegangen!" }
  - id: a2-1-m4-die-strafe
    title: Regeln sind für alle da
    lines:
      - { speaker: herr-winkler, text: "Ihr habt wirklich Füchse gesehen, Jonas?" }
      - { speaker: jonas, text: "Ja, und ich konnte sie sogar fotografieren! Wir mussten ganz leise sein." }
      - { speaker: herr-winkler, text: "Und hat Herr Keller seinen Stiefel wieder?" }
      - { speaker: jonas, text: "Nein, er wollte ihn nicht mehr. Die Füchse durften ihn behalten. Aber Schuhe gehören in der Nacht ins Zelt, das war seine Regel. Deshalb musste er einen Tag lang abwaschen!" }
      - { speaker: herr-winkler, text: "Kann er das auch bei uns machen?" }
  - id: a2-1-m4-im-bus-vergessen
    title: Im Bus vergessen
    lines:
      - { speaker: frau-sommer, text: "Guten Morgen! Ihr habt ein paar Sachen im Bus vergessen. Der Kompass liegt hier auf dem Tisch. Die Taschenlampe habe ich ins Regal gestellt. Und diese Tasche konnte ich fast nicht tragen." }
      - { speaker: david, text: "Oh, das ist meine Tasche! Ich habe am Fluss zwanzig Steine gesammelt." }
      - { speaker: frau-sommer, text: "Wolltest du den Berg mit nach Hause nehmen, David?" }
      - { speaker: david, text: "Ja, aber die Tasche war zu klein." }

videos:
  - id: a2-1-m4-wo-oder-wohin
    title: Wo oder wohin?
    scenes:
      - layout: mascot
        steps:
          - { say: "Die Klasse fährt ins Zeltlager, und ich komme natürlich mit!", text: Wo oder wohin?, picture: noto:camping }
      - layout: sentences
        heading: Ziel oder Ort?
        steps:
          - { say: Wohin fliege ich? In den Wald. Das Ziel steht im Akkusativ., tiles: [Ich, fliege, in, "{der:den}", Wald.], picture: noto:right-arrow }
          - { say: Wo bin ich jetzt? Im Wald. Der Ort steht im Dativ., tiles: [Ich, bin, "{der:im}", Wald.], picture: noto:round-pushpin }
      - layout: table
        heading: Akkusativ oder Dativ?
        columns: [Wohin?, Wo?]
        steps:
          - { say: Ich gehe an den See. Ich bin am See., row: ["an {der:den} See", "{der:am} See"] }
          - { say: Ich gehe auf die Wiese. Ich bin auf der Wiese., row: ["auf {die:die} Wiese", "auf {die:der} Wiese"] }
          - { say: Ich gehe ins Zelt. Ich bin im Zelt., row: ["{das:ins} Zelt", "{das:im} Zelt"] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Und wo schlafe ich? Auf dem Zelt!, text: "Wo? Auf {das:dem} Zelt!", picture: noto:tent }
  - id: a2-1-m4-legen-liegen
    title: legen, liegen, stellen, stehen
    scenes:
      - layout: mascot
        steps:
          - { say: Heute räumen wir auf und lernen dabei vier Verben., text: "legen, liegen, stellen, stehen" }
      - layout: sentences
        heading: legen und liegen
        steps:
          - { say: Wohin kommt das Buch? Ich lege es auf den Tisch., tiles: [Ich, _lege_, es, "auf {der:den} Tisch."], picture: noto:open-book }
          - { say: Wo ist es jetzt? Es liegt auf dem Tisch., tiles: [Es, _liegt_, "auf {der:dem} Tisch."], picture: own:tisch }
      - layout: sentences
        heading: stellen und stehen
        steps:
          - { say: Wohin kommt der Eimer? Ich stelle ihn vor das Zelt., tiles: [Ich, _stelle_, ihn, "vor {das:das} Zelt."], picture: noto:bucket }
          - { say: Jetzt steht er vor dem Zelt., tiles: [Er, _steht_, "vor {das:dem} Zelt."], picture: noto:tent }
      - layout: table
        heading: So fragst du
        steps:
          - { say: "Bei legen und stellen fragst du: Wohin?", row: [Wohin?, "legen, stellen", Akkusativ] }
          - { say: "Bei liegen und stehen fragst du: Wo?", row: [Wo?, "liegen, stehen", Dativ] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Da liegt noch ein Krümel. Den räume ich auf!, text: Da _liegt_ ein Krümel!, picture: noto:cookie }
  - id: a2-1-m4-durch-um-ohne
    title: durch, um, ohne
    scenes:
      - layout: mascot
        steps:
          - { say: Heute mache ich einen Ausflug. Achte auf die Artikel!, text: "durch, um, ohne, gegen", picture: noto:hiking-boot }
      - layout: cards
        heading: Ich fliege …
        steps:
          - { say: "Zuerst fliege ich durch den Wald, von Baum zu Baum.", text: "_durch_ {der:den} Wald", picture: own:wald }
          - { say: Dann fliege ich im Kreis um den See., text: "_um_ {der:den} See", picture: own:see }
          - { say: "Ich fliege ohne den Kompass, denn er ist zu schwer.", text: "_ohne_ {der:den} Kompass", picture: noto:compass }
      - layout: table
        heading: Immer mit Akkusativ
        steps:
          - { say: "Nach diesen Wörtern steht immer der Akkusativ: durch den Park.", row: [durch, "{der:den} Park"] }
          - { say: Um die Kirche., row: [um, "{die:die} Kirche"] }
          - { say: Ohne das Zelt., row: [ohne, "{das:das} Zelt"] }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Zurück muss ich gegen den Wind fliegen. Da nehme ich den Bus!, text: "_gegen_ {der:den} Wind", picture: noto:wind-face }
  - id: a2-1-m4-musste-konnte-durfte
    title: musste, konnte, durfte
    scenes:
      - layout: mascot
        steps:
          - { say: Früher war ich ein Küken. Da konnte ich noch nicht fliegen., text: Ich _konnte_ nicht fliegen., picture: noto:hatching-chick }
          - { say: "Ich musste im Nest bleiben, aber ich durfte lange schlafen.", text: Ich _musste_ im Nest bleiben., picture: noto:empty-nest }
      - layout: table
        heading: Heute und früher
        columns: [heute, früher]
        steps:
          - { say: "Sprich nach: Ich muss, ich musste.", row: [ich muss, ich muss_te_] }
          - { say: "Ich kann, ich konnte.", row: [ich kann, ich konn_te_] }
          - { say: "Ich darf, ich durfte.", row: [ich darf, ich durf_te_] }
          - { say: "Ich will, ich wollte.", row: [ich will, ich woll_te_] }
          - { say: Diese Formen haben nie einen Umlaut. }
      - layout: mascot
        pose: listening
        steps:
          - { say: Und du? Was konntest du mit drei Jahren noch nicht?, text: Was _konntest_ du noch nicht?, picture: noto:baby }

selfChecks:
  - statement: Ich kann sagen, wo etwas ist und wohin es kommt.
    questions:
      - id: a2-1-m4-q1
        type: choice
        prompt: Wohin geht ihr?
        options: [Im Wald., In den Wald., Hinter dem Wald.]
        answer: In den Wald.
      - id: a2-1-m4-q2
        type: build
        prompt: Wohin legst du die Taschenlampe?
        tiles: [Ich, lege, sie, auf, den, Tisch.]
        answer: Ich lege sie auf den Tisch.
  - statement: Ich kann eine Wanderung beschreiben.
    questions:
      - id: a2-1-m4-q3
        type: choice
        prompt: Wir wandern durch … Wald. Was fehlt?
        options: [ein, einem, einen]
        answer: einen
      - id: a2-1-m4-q4
        type: build
        prompt: Welchen Weg nehmt ihr?
        tiles: [Wir, wandern, um, den, See.]
        answer: Wir wandern um den See.
  - statement: Ich kann sagen, was ich musste oder durfte.
    questions:
      - id: a2-1-m4-q5
        type: choice
        prompt: Angeln war verboten. Was heißt das?
        options: [Wir durften nicht angeln., Wir mussten angeln., Wir wollten nicht angeln.]
        answer: Wir durften nicht angeln.
      - id: a2-1-m4-q6
        type: build
        prompt: Was war deine Aufgabe im Zeltlager?
        tiles: [Ich, musste, das, Holz, holen.]
        answer: Ich musste das Holz holen.
  - statement: Ich kann ein Zeltlager beschreiben.
    questions:
      - id: a2-1-m4-q7
        type: choice
        prompt: Unser Zelt … am Fluss. Was fehlt?
        options: [stellt, steht, legt]
        answer: steht
