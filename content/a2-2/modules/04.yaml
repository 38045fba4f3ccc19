id: a2-2-m4
number: 4
title: Vorhang auf!
picture: noto:performing-arts

guests:
  - { id: prinzessin, name: Prinzessin, voice: girl, picture: noto:princess }
  - { id: hexe, name: Hexe, voice: elderlyWoman, picture: own:hexe }
  - { id: fee, name: Fee, voice: woman, picture: noto:woman-fairy }
  - { id: gespenst, name: Gespenst, voice: elderlyMan, picture: noto:ghost }

words:
  - id: prinz
    article: der
    lemma: Prinz
    plural: Prinzen
    example: Der junge Prinz liebte Musik.
    translations: { en: prince }
    picture: noto:prince
  - id: trommel
    article: die
    lemma: Trommel
    plural: Trommeln
    example: Die Trommel ist lauter als die Flöte.
    translations: { en: drum }
    picture: noto:drum
  - id: hexe
    article: die
    lemma: Hexe
    plural: Hexen
    example: Die Hexe suchte ihren Besen.
    translations: { en: witch }
    picture: own:hexe
  - id: zaubern
    lemma: zaubern
    example: Er zauberte ein Kaninchen aus dem Hut.
    translations: { en: to do magic }
    picture: noto:magic-wand
  - id: frosch
    article: der
    lemma: Frosch
    plural: Frösche
    example: Ein grüner Frosch hüpfte ins Wasser.
    translations: { en: frog }
    picture: noto:frog
  - id: prinzessin
    article: die
    lemma: Prinzessin
    plural: Prinzessinnen
    example: Die mutige Prinzessin ging allein in den Wald.
    translations: { en: princess }
    picture: noto:princess
  - id: schwert
    article: das
    lemma: Schwert
    plural: Schwerter
    example: Keine Angst, das Schwert ist aus Holz!
    translations: { en: sword }
    picture: noto:dagger
  - id: wolf
    article: der
    lemma: Wolf
    plural: Wölfe
    example: Hinter dem Baum stand ein grauer Wolf.
    translations: { en: wolf }
    picture: noto:wolf
  - id: boese
    lemma: böse
    example: Alle hatten Angst vor dem bösen König.
    translations: { en: "wicked, evil" }
    picture: noto:angry-face-with-horns
  - id: fee
    article: die
    lemma: Fee
    plural: Feen
    example: Die gute Fee gab dem Mädchen einen Ring.
    translations: { en: fairy }
    picture: noto:woman-fairy
  - id: schloss
    article: das
    lemma: Schloss
    plural: Schlösser
    example: Die Königin lebte in einem alten Schloss.
    translations: { en: "castle, palace" }
    picture: noto:castle
  - id: gespenst
    article: das
    lemma: Gespenst
    plural: Gespenster
    example: Um Mitternacht kam das Gespenst durch die Wand.
    translations: { en: ghost }
    picture: noto:ghost
  - id: schatz
    article: der
    lemma: Schatz
    plural: Schätze
    example: Der Schatz lag unter einem großen Stein.
    translations: { en: treasure }
    picture: noto:treasure-chest
  - id: geige
    article: die
    lemma: Geige
    plural: Geigen
    example: Meine Tante spielt Geige in einem Orchester.
    translations: { en: violin }
    picture: noto:violin
  - id: theater
    article: das
    lemma: Theater
    plural: Theater
    example: Heute Abend gehen wir ins Theater.
    translations: { en: theatre }
    picture: noto:performing-arts
  - id: sich-verkleiden
    lemma: sich verkleiden
    example: Amira verkleidet sich als Hexe.
    translations: { en: to dress up }
    picture: noto:disguised-face
  - id: krone
    article: die
    lemma: Krone
    plural: Kronen
    example: Der König trug eine schwere Krone.
    translations: { en: crown }
    picture: noto:crown
  - id: nervoes
    lemma: nervös
    example: Vor einem wichtigen Test bin ich immer nervös.
    translations: { en: nervous }
    picture: noto:anxious-face-with-sweat
  - id: eintrittskarte
    article: die
    lemma: Eintrittskarte
    plural: Eintrittskarten
    example: Eine Eintrittskarte kostet drei Euro.
    translations: { en: admission ticket }
    picture: own:eintrittskarte
  - id: buehne
    article: die
    lemma: Bühne
    plural: Bühnen
    example: Als David auf die Bühne kam, war es ganz still.
    translations: { en: stage }
    picture: own:buehne
  - id: klatschen
    lemma: klatschen
    example: Am Ende klatschten alle Zuschauer.
    translations: { en: to clap }
    picture: noto:clapping-hands
  - id: rose
    article: die
    lemma: Rose
    plural: Rosen
    example: Wir schenken der Lehrerin eine rote Rose.
    translations: { en: rose }
    picture: noto:rose

pages:
  - number: 22
    title: Der laute Prinz
    words: [prinz, trommel, hexe, zaubern, frosch]
    videos: [a2-2-m4-sagte-lebte]
    audioExercises: [a2-2-m4-die-hexe-erzaehlt, a2-2-m4-die-rollen]
    blocks:
      - type: text
        instruction: Lies das Märchen der Theatergruppe.
        title: Teil 1
        paragraphs:
          - Es war einmal ein Prinz. Er lieb_te_ seine Trommel und spiel_te_ Tag und Nacht. Nebenan wohn_te_ eine Hexe. Dreimal klopf_te_ sie an seine Tür, aber Prinz Leopold hör_te_ nichts. Da zauber_te_ sie. Es blitz_te_, und aus seinem Stiefel hüpf_te_ ein kleiner Frosch.
      - type: box
        kind: grammar
        title: Präteritum mit -te
        rows:
          - ["ich, er, sie, es", sag_te_]
          - [du, sag_test_]
          - ["wir, sie, Sie", sag_ten_]
          - [ihr, sag_tet_]
        lines: ["Aber: er wart_ete_, sie red_ete_"]
      - type: trueFalse
        instruction: Leopolds Schwester geht zur Hexe. Hör zu und kreuze an.
        audioExercise: a2-2-m4-die-hexe-erzaehlt
        picture: noto:crystal-ball
        items:
          - { statement: Die Hexe war hundert Nächte wach., isTrue: true }
          - { statement: Sie hat ihr Zauberbuch verloren., isTrue: false }
          - { statement: Sie muss zuerst schlafen., isTrue: true }
      - type: gaps
        instruction: Was passierte am Abend? Ergänze die Verben im Präteritum.
        items:
          - Die Eltern [suchten] ihren Sohn überall. (suchen)
          - Der Frosch [badete] in der Suppe. (baden)
          - Nur die Nachbarn [freuten] sich über die Ruhe. (freuen)
      - type: match
        instruction: Wer spielt was? Hör zu und verbinde.
        audioExercise: a2-2-m4-die-rollen
        pairs:
          - { left: Mila spielt, right: die Prinzessin. }
          - { left: Amira spielt, right: die Hexe. }
          - { left: Jonas spielt, right: das Gespenst. }
          - { left: Herr Keller spielt, right: die Fee. }

  - number: 23
    title: Der Weg durch den Wald
    words: [prinzessin, schwert, wolf, boese, fee]
    videos: [a2-2-m4-kam-ging-sah]
    audioExercises: [a2-2-m4-bei-der-fee]
    blocks:
      - type: text
        instruction: Lies weiter und unterstreiche die Verben im Präteritum.
        picture: noto:evergreen-tree
        title: Teil 2
        paragraphs:
          - Prinzessin Frieda nahm ihr Schwert und ging in den Wald. Plötzlich sah sie zwei gelbe Augen. Ein Wolf kam näher. „Bist du böse?“, rief sie. „Nein, nur hungrig“, sagte er. Da schnitt Frieda mit dem Schwert ihr Käsebrot durch und gab ihm die Hälfte. Der Wolf fand das sehr nett und brachte sie zu einer Fee.
      - type: gaps
        instruction: Finde die Formen im Text.
        items:
          - nehmen – sie [nahm]
          - rufen – sie [rief]
          - schneiden – sie [schnitt]
          - geben – sie [gab]
          - finden – er [fand]
          - bringen – er [brachte]
      - type: box
        kind: grammar
        title: Unregelmäßige Verben
        columns: ["–", "ich, er", wir]
        rows:
          - [kommen, _kam_, _kamen_]
          - [gehen, _ging_, _gingen_]
          - [sehen, _sah_, _sahen_]
          - [sitzen, _saß_, _saßen_]
      - type: sequence
        instruction: Was passierte bei der Fee? Hör zu und nummeriere.
        audioExercise: a2-2-m4-bei-der-fee
        items:
          - Die Fee las Zeitung.
          - Frieda erzählte von ihrem Bruder.
          - Die Fee sah in ihren Spiegel.
          - Frieda bekam einen Schlüssel.
          - Der Wolf nahm den letzten Keks.
      - type: speak
        instruction: Erzählt Teil 2 nach. Jedes Kind sagt einen Satz.
        bubbles: [Frieda ging in den Wald., Dort sah sie …]

  - number: 24
    title: Um Mitternacht im Schloss
    words: [schloss, gespenst, schatz, geige]
    videos: [a2-2-m4-in-einem-alten-schloss]
    audioExercises: [a2-2-m4-das-schlaflied]
    blocks:
      - type: dialogue
        instruction: Lest Teil 3 zu dritt. Wer hat die beste Gespensterstimme?
        lines:
          - { speaker: narrator, text: "Um Mitternacht stand Frieda vor einem alt_en_ Schloss." }
          - { speaker: gespenst, text: "Wer kommt da mit einer hell_en_ Lampe? Ich fürchte mich!" }
          - { speaker: prinzessin, text: "Du? Aber du bist doch das Gespenst! Ich suche den Schatz." }
          - { speaker: gespenst, text: "Der liegt im kalt_en_ Keller, bei den dick_en_ Spinnen." }
          - { speaker: narrator, text: "Sie gingen zusammen hinunter und fanden – eine Geige." }
      - type: box
        kind: grammar
        title: "Dativ: Nach dem Artikel immer -en"
        rows:
          - ["in {der:dem} / {der:einem} kalt_en_ Keller", "mit {die:der} / {die:einer} hell_en_ Lampe"]
          - ["vor {das:dem} / {das:einem} alt_en_ Schloss", bei den dick_en_ Spinnen]
      - type: pictures
        instruction: "Wo schläft das Gespenst? Ergänze der Reihe nach: blau, weich, rot."
        items:
          - { picture: noto:luggage, caption: "im [blauen] Koffer" }
          - { picture: noto:bed, caption: "im [weichen] Bett" }
          - { picture: noto:drum, caption: "in der [roten] Trommel" }
      - type: choice
        instruction: Wie endet das Märchen? Hör zu und kreuze an.
        audioExercise: a2-2-m4-das-schlaflied
        items:
          - { question: "Wer spielte Geige?", options: [das Gespenst, Frieda], answer: das Gespenst }
          - { question: "Wie lange schlief die Hexe?", options: [sieben Tage, drei Tage], answer: drei Tage }
          - { question: "Wo trommelte Leopold danach?", options: [im Keller, auf einem Berg], answer: auf einem Berg }

  - number: 25
    title: David hat Lampenfieber
    words: [theater, sich-verkleiden, krone, nervoes]
    videos: [a2-2-m4-als-oder-wenn]
    audioExercises: [a2-2-m4-frau-sommers-trick]
    blocks:
      - type: dialogue
        instruction: Die letzte Probe. Lest das Gespräch. Was ist das Problem?
        lines:
          - { speaker: mila, text: "Gestern hat Jonas meine Krone verloren und heute seine Stimme!" }
          - { speaker: amira, text: "David, du kennst den Text. Verkleide du dich als Gespenst!" }
          - { speaker: david, text: "Ich? Immer _wenn_ mich viele Leute ansehen, bin ich nervös. _Als_ ich sechs war, habe ich einmal Theater gespielt. Ich war ein Baum und bin umgefallen." }
      - type: gaps
        instruction: Frau Sommer macht David Mut. Hör zu und ergänze.
        audioExercise: a2-2-m4-frau-sommers-trick
        picture: noto:musical-notes
        items:
          - Als Frau Sommer [zwölf] war, hatte sie ihr erstes Konzert.
          - Vor Angst vergaß sie ihre [Geige] im Bus.
          - Wenn sie nervös ist, zählt sie langsam bis [fünf].
      - type: box
        kind: grammar
        title: als oder wenn?
        rows:
          - [einmal in der Vergangenheit, "_Als_ ich sechs war, spielte ich mit."]
          - ["immer wieder, jetzt, später", "_Wenn_ ich spiele, bin ich nervös."]
      - type: gaps
        instruction: Als oder wenn? Ergänze.
        items:
          - "[Als] Jonas heute Morgen aufwachte, konnte er nicht sprechen."
          - Immer [wenn] Herr Keller sich verkleidet, lachen alle.
          - Amira fand die Krone, [als] sie gestern Abend das Klavier öffnete.
          - "[Wenn] das Licht ausgeht, müssen alle leise sein."
      - type: write
        instruction: Wann warst du einmal sehr nervös? Schreib einen Satz mit als.
        lineCount: 1

  - number: 26
    title: Applaus für das Gespenst
    words: [eintrittskarte, buehne, klatschen, rose]
    audioExercises: [a2-2-m4-an-der-kasse, a2-2-m4-nach-der-vorstellung]
    blocks:
      - type: gaps
        instruction: Opa Karl steht an der Kasse. Hör zu und ergänze.
        audioExercise: a2-2-m4-an-der-kasse
        items:
          - Er kauft [drei] Eintrittskarten.
          - Er bezahlt [zehn] Euro.
          - Er sitzt in Reihe [fünf].
          - Beginn ist um [sieben] Uhr.
      - type: text
        instruction: Lies den Bericht. Was weiß die Zeitung nicht?
        picture: noto:ghost
        title: Ein großer Abend in der Schule am Park
        paragraphs:
          - Am Freitag zeigte die Theatergruppe das Märchen „Der laute Prinz“. Es gab keinen freien Platz mehr. Als David Keita in einem weißen Tuch auf die Bühne kam, zitterte er von Kopf bis Fuß. So echt hat noch niemand ein ängstliches Gespenst gespielt! Die Zuschauer klatschten zehn Minuten lang, und jemand warf eine Rose.
      - type: trueFalse
        instruction: Hinter der Bühne. Hör zu und kreuze an.
        audioExercise: a2-2-m4-nach-der-vorstellung
        items:
          - { statement: David hat die Angst nur gespielt., isTrue: false }
          - { statement: Die Rose war von seinem Vater., isTrue: true }
          - { statement: Nächstes Jahr möchte er wieder mitspielen., isTrue: true }
      - type: write
        instruction: Schreib selbst ein kurzes Märchen.
        lineCount: 4
      - type: box
        kind: phrases
        title: Ein Märchen erzählen
        lines:
          - Es war einmal …
          - Eines Tages …
          - Plötzlich …
          - Und wenn sie nicht gestorben
          - sind, dann leben sie noch heute.

  - number: 27
    title: "Das kann ich: Märchen"
    audioExercises: [a2-2-m4-ein-maerchen-fuer-emma]
    blocks:
      - type: gaps
        instruction: Opa Karl erzählt ein Märchen. Hör zu und ergänze.
        audioExercise: a2-2-m4-ein-maerchen-fuer-emma
        items:
          - Der König lebte auf einer kleinen [Insel].
          - In seiner Krone lagen drei [Eier].
          - Von da an trug er eine [Mütze].
      - type: selfCheck

audioExercises:
  - id: a2-2-m4-die-hexe-erzaehlt
    title: Die müde Hexe
    lines:
      - { speaker: prinzessin, text: "Mein Bruder ist ein Frosch! Warum hast du das gemacht?" }
      - { speaker: hexe, text: "Hundert Nächte lang war ich wach. Ich kochte Tee, ich zählte Schafe, ich steckte mir Socken in die Ohren. Aber immer hörte ich diese Trommel!" }
      - { speaker: prinzessin, text: "Bitte hilf ihm! Dein Zauberbuch liegt doch hier." }
      - { speaker: hexe, text: "Ich bin zu müde. Zuerst muss ich schlafen, aber ich weiß nicht mehr, wie das geht." }
  - id: a2-2-m4-die-rollen
    title: Wer spielt was?
    lines:
      - { speaker: frau-sommer, text: "Jetzt verteilen wir die Rollen. Amira, möchtest du die Prinzessin sein?" }
      - { speaker: amira, text: "Nein, lieber die Hexe. Die Prinzessin passt besser zu Mila." }
      - { speaker: frau-sommer, text: "Einverstanden. Und du, David? Wir brauchen noch ein Gespenst." }
      - { speaker: david, text: "Bitte nicht, ich bleibe am Klavier! Das Gespenst kann Jonas spielen." }
      - { speaker: frau-sommer, text: "Gut. Dann fehlt nur noch die Fee." }
      - { speaker: herr-keller, text: "Die spiele ich! Auch ein Mathelehrer möchte einmal zaubern." }
  - id: a2-2-m4-bei-der-fee
    title: Bei der Fee
    lines:
      - { speaker: narrator, text: "Die Fee saß vor ihrem Haus und las Zeitung. Frieda erzählte von ihrem Bruder. Da sah die Fee lange in ihren Spiegel und sagte:" }
      - { speaker: fee, text: "Geh in das Schloss hinter dem Wald! Dort liegt ein Schatz. Nur er kann der Hexe helfen. Aber sei leise, das Gespenst ist ein bisschen ängstlich!" }
      - { speaker: narrator, text: "Frieda bekam einen goldenen Schlüssel. Der Wolf nahm noch schnell den letzten Keks vom Teller, und dann gingen die beiden los." }
  - id: a2-2-m4-das-schlaflied
    title: Das Schlaflied
    lines:
      - { speaker: prinzessin, text: "Was soll ich mit einer alten Geige? Ich kann gar nicht spielen!" }
      - { speaker: gespenst, text: "Aber ich! Ich übe seit siebenhundert Jahren." }
      - { speaker: narrator, text: "Sie gingen zu der müden Hexe. Nach dem ersten Lied schlief sie ein. Drei Tage später wachte sie fröhlich auf und zauberte. Leopold war wieder ein Prinz! Er trommelte nur noch auf einem hohen Berg. Aber manchmal fing er heimlich eine Fliege." }
  - id: a2-2-m4-frau-sommers-trick
    title: Frau Sommers Trick
    lines:
      - { speaker: frau-sommer, text: "Ich kenne das, David. Als ich zwölf war, hatte ich mein erstes Konzert. Vor Angst habe ich meine Geige im Bus vergessen." }
      - { speaker: david, text: "Und was machen Sie heute, wenn Sie nervös sind?" }
      - { speaker: frau-sommer, text: "Ich atme tief und zähle langsam bis fünf. Außerdem steckst du unter einem weißen Tuch. Niemand sieht dein Gesicht." }
      - { speaker: david, text: "Wirklich niemand? Na gut, dann versuche ich es." }
  - id: a2-2-m4-an-der-kasse
    title: An der Kasse
    lines:
      - { speaker: opa-karl, text: "Guten Abend! Ich hätte gern drei Eintrittskarten, für zwei Erwachsene und ein Kind." }
      - { speaker: frau-sommer, text: "Erwachsene zahlen vier Euro, Kinder zwei. Das macht zehn Euro." }
      - { speaker: opa-karl, text: "Ist in der ersten Reihe noch etwas frei?" }
      - { speaker: frau-sommer, text: "Leider nicht, Ihre Plätze sind in Reihe fünf. Um sieben Uhr geht es los. Aber Vorsicht, die Trommel ist sehr laut!" }
      - { speaker: opa-karl, text: "Wunderbar, dann höre ich endlich auch mal etwas." }
  - id: a2-2-m4-nach-der-vorstellung
    title: Nach der Vorstellung
    lines:
      - { speaker: mila, text: "David, du warst toll! Wie hast du so gut gezittert?" }
      - { speaker: david, text: "Das war echt, ich hatte schreckliche Angst! Aber als die Leute lachten, war sie plötzlich weg." }
      - { speaker: mila, text: "Und von wem ist die Rose?" }
      - { speaker: david, text: "Von meinem Vater. Er ist extra aus Basel gekommen und saß in der letzten Reihe." }
      - { speaker: mila, text: "Spielst du nächstes Jahr wieder mit?" }
      - { speaker: david, text: "Ja, gern. Vielleicht sogar ohne Tuch." }
  - id: a2-2-m4-ein-maerchen-fuer-emma
    title: Ein Märchen für Emma
    lines:
      - { speaker: jonas, text: "Opa, Emma kann nicht einschlafen. Erzählst du uns noch ein Märchen?" }
      - { speaker: opa-karl, text: "Es war einmal ein König. Er lebte auf einer kleinen Insel und war oft allein. Eines Tages kam ein starker Wind und nahm seine Krone mit." }
      - { speaker: opa-karl, text: "Als der König sie endlich in einem hohen Baum fand, lagen drei Eier darin. Da schenkte er die Krone den Vögeln." }
      - { speaker: opa-karl, text: "Von da an trug er eine Mütze. Er hatte warme Ohren und war nie mehr allein." }

videos:
  - id: a2-2-m4-sagte-lebte
    title: sagte, lebte
    scenes:
      - layout: mascot
        steps:
          - { say: Märchen erzählt man im Präteritum. Hör mal zu!, text: Es war einmal …, picture: noto:open-book }
      - layout: cards
        heading: Ein kurzes Märchen
        steps:
          - { say: Im Wald lebte ein Frosch., text: Im Wald leb_te_ ein Frosch., picture: noto:frog }
          - { say: Eine Prinzessin küsste ihn., text: Eine Prinzessin küss_te_ ihn., picture: noto:princess }
          - { say: "Er sagte: Nein, danke!", text: "Er sag_te_: „Nein, danke!“", picture: noto:raised-hand }
      - layout: table
        heading: sagen im Präteritum
        steps:
          - { say: "Ich sagte. Am Ende steht T, E.", row: [ich, sag_te_] }
          - { say: Er sagte. Das ist die gleiche Form., row: ["er, sie, es", sag_te_] }
          - { say: "Wir sagten, sie sagten.", row: ["wir, sie", sag_ten_] }
      - layout: mascot
        pose: listening
        steps:
          - { say: "Jetzt du! Die Prinzessin lacht. Wie heißt das im Märchen?", text: Die Prinzessin lacht. }
          - { say: "Richtig: Die Prinzessin lachte.", text: Die Prinzessin lach_te_. }
  - id: a2-2-m4-kam-ging-sah
    title: kam, ging, sah
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Manche Verben verkleiden sich im Präteritum. Erkennst du sie?", text: Verben verkleiden sich!, picture: noto:disguised-face }
      - layout: table
        heading: Der Vokal ändert sich
        picture: noto:wolf
        steps:
          - { say: "Kommen: Der Wolf kam.", row: [kommen, er k_a_m] }
          - { say: "Sehen: Er sah mich.", row: [sehen, er s_a_h] }
          - { say: "Rufen: Ich rief um Hilfe.", row: [rufen, ich r_ie_f] }
          - { say: "Geben: Ich gab ihm einen Keks.", row: [geben, ich g_a_b] }
          - { say: "Gehen: Da ging er wieder.", row: [gehen, er g_i_ng] }
      - layout: sentences
        heading: Mit oder ohne Endung?
        steps:
          - { say: Diese Verben haben bei ich und er keine Endung., tiles: [Er, _ging_, nach Hause.] }
          - { say: "Aber im Plural: Wir gingen nach Hause.", tiles: [Wir, ging_en_, nach Hause.] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Lerne immer drei Formen: gehen, ging, ist gegangen.", text: "gehen, _ging_, ist gegangen" }
  - id: a2-2-m4-in-einem-alten-schloss
    title: in einem alten Schloss
    scenes:
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Ich habe eine gute Nachricht: Im Dativ sind Adjektive ganz leicht!", text: Adjektive im Dativ }
      - layout: cards
        heading: Wo lebt das Gespenst?
        steps:
          - { say: Das Gespenst lebt in einem alten Schloss., text: "in {das:einem} alt_en_ Schloss", picture: noto:castle }
          - { say: Das Schloss steht auf einem hohen Berg., text: "auf {der:einem} hoh_en_ Berg", picture: noto:mountain }
          - { say: Das Gespenst schläft in einer großen Kiste., text: "in {die:einer} groß_en_ Kiste", picture: noto:treasure-chest }
          - { say: Nachts tanzt es mit den kleinen Mäusen., text: mit den klein_en_ Mäusen, picture: noto:mouse }
      - layout: mascot
        pose: listening
        steps:
          - { say: "Hörst du es? Nach dem Artikel ist die Endung immer E, N.", text: "Die Endung ist immer _-en_." }
          - { say: "Sprich nach: Fips wohnt in einem warmen Nest.", text: "in {das:einem} warm_en_ Nest", picture: noto:empty-nest }
  - id: a2-2-m4-als-oder-wenn
    title: als oder wenn?
    scenes:
      - layout: cards
        heading: Einmal in der Vergangenheit
        steps:
          - { say: "Als ich aus dem Ei kam, regnete es.", text: "_Als_ ich aus dem Ei kam, regnete es.", picture: noto:hatching-chick }
          - { say: "Als ich klein war, konnte ich nicht singen.", text: "_Als_ ich klein war, konnte ich nicht singen.", picture: noto:baby-chick }
      - layout: table
        heading: als oder wenn?
        steps:
          - { say: Das war nur einmal und ist vorbei. Dann sagst du als., row: ["früher, einmal", _als_] }
          - { say: "Passiert etwas immer wieder? Dann sagst du wenn.", row: [immer wieder, _wenn_] }
          - { say: Auch für Gegenwart und Zukunft nimmst du wenn., row: ["jetzt, später", _wenn_] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Sprich nach: Als ich gestern aufwachte, hatte ich Hunger.", text: "_Als_ ich gestern aufwachte, hatte ich Hunger." }
          - { say: "Immer wenn ich singe, klatschen alle. Nur die Katze klatscht nie.", text: "Immer _wenn_ ich singe, klatschen alle.", picture: noto:clapping-hands }

selfChecks:
  - statement: Ich kann ein Märchen verstehen und erzählen.
    questions:
      - id: a2-2-m4-q1
        type: choice
        prompt: Der Wolf geht in den Wald. Wie heißt das im Präteritum?
        options: [Er sah in den Wald., Er kam in den Wald., Er ging in den Wald.]
        answer: Er ging in den Wald.
      - id: a2-2-m4-q2
        type: build
        prompt: Was machte die Prinzessin im Keller?
        tiles: [Sie, suchte, einen, Schatz.]
        answer: Sie suchte einen Schatz.
  - statement: Ich kann Orte und Figuren beschreiben.
    questions:
      - id: a2-2-m4-q3
        type: build
        prompt: Wo lebte das Gespenst?
        tiles: [Es lebte, in, einem, alten, Schloss.]
        answer: Es lebte in einem alten Schloss.
      - id: a2-2-m4-q4
        type: choice
        prompt: Was passt? Der Prinz kam mit einer … Rose.
        options: [roten, rote, rotes]
        answer: roten
  - statement: Ich kann mit „als“ von früher erzählen.
    questions:
      - id: a2-2-m4-q5
        type: choice
        prompt: Wann warst du zum ersten Mal im Theater?
        options: [Wenn ich sieben war., Als ich sieben war., Ob ich sieben war.]
        answer: Als ich sieben war.
  - statement: Ich kann über einen Theaterabend sprechen.
    questions:
      - id: a2-2-m4-q6
        type: choice
        prompt: Du willst ins Theater. Was kaufst du an der Kasse?
        options: [eine Bühne, eine Fahrkarte, eine Eintrittskarte]
        answer: eine Eintrittskarte
      - id: a2-2-m4-q7
        type: build
        prompt: Wann gab es Applaus?
        tiles: [Als, die Fee, "kam,", klatschten, alle.]
        answer: Als die Fee kam, klatschten alle.
