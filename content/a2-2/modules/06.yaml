id: a2-2-m6
number: 6
title: Meine Zukunft
picture: noto:rocket

guests:
  - { id: frau-keita, name: Frau Keita, voice: woman, picture: noto:woman-pilot-dark-skin-tone }
  - { id: herr-mansur, name: Herr Mansur, voice: man, picture: noto:man-mechanic-medium-skin-tone }
  - { id: frau-roth, name: Frau Roth, voice: woman, picture: noto:woman-firefighter }
  - { id: herr-seidel, name: Herr Seidel, voice: elderlyMan, picture: noto:man-curly-hair }
  - { id: frau-neumann, name: Frau Neumann, voice: woman, picture: own:journalistin }

words:
  - id: koch
    article: der
    lemma: Koch
    plural: Köche
    example: Herr Winkler arbeitet als Koch.
    translations: { en: "cook, chef (male)" }
    picture: noto:man-cook
  - id: polizist
    article: der
    lemma: Polizist
    plural: Polizisten
    example: Der Polizist kontrolliert unsere Fahrräder.
    translations: { en: police officer (male) }
    picture: noto:man-police-officer
  - id: feuerwehrfrau
    article: die
    lemma: Feuerwehrfrau
    plural: Feuerwehrfrauen
    example: Die Feuerwehrfrau klettert auf die lange Leiter.
    translations: { en: firefighter (female) }
    picture: noto:woman-firefighter
  - id: friseur
    article: der
    lemma: Friseur
    plural: Friseure
    example: Der Friseur schneidet mir die Haare.
    translations: { en: hairdresser (male) }
    picture: noto:person-getting-haircut
  - id: verkaeufer
    article: der
    lemma: Verkäufer
    plural: Verkäufer
    example: Der freundliche Verkäufer steht an der Kasse.
    translations: { en: shop assistant (male) }
    picture: own:verkaeufer
  - id: pilotin
    article: die
    lemma: Pilotin
    plural: Pilotinnen
    example: Meine Schwester möchte Pilotin werden.
    translations: { en: pilot (female) }
    picture: noto:woman-pilot
  - id: fliegen
    lemma: fliegen
    example: Morgen fliegt Davids Mutter nach Kanada.
    translations: { en: to fly }
    picture: noto:airplane-departure
  - id: mechaniker
    article: der
    lemma: Mechaniker
    plural: Mechaniker
    example: Der Mechaniker repariert unser Auto.
    translations: { en: mechanic (male) }
    picture: noto:man-mechanic
  - id: werkzeug
    article: das
    lemma: Werkzeug
    plural: Werkzeuge
    example: Das Werkzeug liegt in einem roten Kasten.
    translations: { en: "tool, tools" }
    picture: own:werkzeug
  - id: journalistin
    article: die
    lemma: Journalistin
    plural: Journalistinnen
    example: Die Journalistin stellt viele Fragen.
    translations: { en: journalist (female) }
    picture: own:journalistin
  - id: zeugnis
    article: das
    lemma: Zeugnis
    plural: Zeugnisse
    example: Im Zeugnis habe ich eine Zwei in Deutsch.
    translations: { en: school report }
    picture: own:zeugnis
  - id: buero
    article: das
    lemma: Büro
    plural: Büros
    example: Das Büro ist im dritten Stock.
    translations: { en: office }
    picture: own:buero
  - id: tieraerztin
    article: die
    lemma: Tierärztin
    plural: Tierärztinnen
    example: Die Tierärztin untersucht den kranken Hund.
    translations: { en: vet (female) }
    picture: own:tieraerztin
  - id: baustelle
    article: die
    lemma: Baustelle
    plural: Baustellen
    example: Auf der Baustelle müssen alle einen Helm tragen.
    translations: { en: building site }
    picture: noto:building-construction
  - id: studieren
    lemma: studieren
    example: Nach der Schule werde ich in Wien studieren.
    translations: { en: to study (at university) }
    picture: noto:graduation-cap
  - id: programmieren
    lemma: programmieren
    example: David programmiert ein eigenes Spiel.
    translations: { en: "to program, to code" }
    picture: noto:technologist
  - id: verdienen
    lemma: verdienen
    example: In den Ferien verdient Lena ihr erstes Geld.
    translations: { en: to earn }
    picture: own:verdienen
  - id: traeumen
    lemma: träumen
    example: Ich träume von einer Reise zum Mond.
    translations: { en: to dream }
    picture: own:traeumen
  - id: saenger
    article: der
    lemma: Sänger
    plural: Sänger
    example: Der Sänger hat eine tiefe Stimme.
    translations: { en: singer (male) }
    picture: noto:man-singer
  - id: kuenstlerin
    article: die
    lemma: Künstlerin
    plural: Künstlerinnen
    example: Die Künstlerin zeigt ihre Bilder im Museum.
    translations: { en: artist (female) }
    picture: noto:woman-artist
  - id: forscherin
    article: die
    lemma: Forscherin
    plural: Forscherinnen
    example: Die Forscherin macht ein Experiment.
    translations: { en: "researcher, scientist (female)" }
    picture: noto:woman-scientist

pages:
  - number: 34
    title: Berufe raten
    words: [polizist, feuerwehrfrau, friseur, verkaeufer]
    videos: [a2-2-m6-koch-koechin]
    audioExercises: [a2-2-m6-drei-gaeste]
    blocks:
      - type: text
        instruction: Lies. Warum ist das Raten so leicht?
        paragraphs:
          - "Heute hat die 8b Gäste. Sie stehen hinter einem Vorhang, und die Klasse soll ihre Berufe erraten. Der erste Gast arbeitet _als_ Verkäufer. Das wissen alle sofort, denn er fragt: „Darf es sonst noch etwas sein?“ Dann ruft eine Frau: „Die Ausweise, bitte!“ Jonas seufzt: „Polizist_in_. Hallo, Mama.“"
      - type: box
        kind: grammar
        title: Ich arbeite als …
        rows:
          - [Polizist, Polizist_in_]
          - [Koch, K_ö_ch_in_]
          - [Feuerwehr_mann_, Feuerwehr_frau_]
        lines: ["Plural: Polizist_innen_", Nach _als_ steht hier kein Artikel.]
      - type: choice
        instruction: Rate mit! Hör zu und kreuze an.
        audioExercise: a2-2-m6-drei-gaeste
        items:
          - { question: Gast A, options: [Mechaniker, Friseur, Arzt], answer: Friseur }
          - { question: Gast B, options: [Busfahrerin, Polizistin, Feuerwehrfrau], answer: Feuerwehrfrau }
          - { question: Gast C, options: [Koch, Kellner, Verkäufer], answer: Koch }
      - type: pictures
        instruction: Als was arbeiten die Frauen? Ergänze die Berufe.
        items:
          - { picture: noto:woman-cook, caption: "als [Köchin]" }
          - { picture: noto:woman-police-officer, caption: "als [Polizistin]" }
          - { picture: noto:woman-teacher, caption: "als [Lehrerin]" }
          - { picture: noto:woman-health-worker, caption: "als [Ärztin]" }
      - type: speak
        instruction: Wähle einen Beruf. Die anderen raten. Antworte mit Ja oder Nein.
        bubbles: ["Arbeitest du draußen?", Nein., "Bist du Friseurin?"]

  - number: 35
    title: Was willst du werden?
    words: [pilotin, fliegen, mechaniker, werkzeug]
    videos: [a2-2-m6-ich-werde-pilotin]
    audioExercises: [a2-2-m6-davids-mutter, a2-2-m6-die-geschwister]
    blocks:
      - type: dialogue
        instruction: Amiras Vater besucht die Klasse. Lest das Gespräch.
        lines:
          - { speaker: mila, text: "Herr Mansur, warum sind Sie Mechaniker _geworden_?" }
          - { speaker: herr-mansur, text: "Mit acht bekam ich mein erstes Werkzeug und baute unser Radio auseinander. Mit zehn konnte ich es wieder zusammenbauen." }
          - { speaker: david, text: "Und wie _wird_ man Mechaniker?" }
          - { speaker: herr-mansur, text: "Man macht eine Ausbildung in einer Werkstatt." }
      - type: trueFalse
        instruction: Davids Mutter erzählt. Hör zu und kreuze an.
        audioExercise: a2-2-m6-davids-mutter
        picture: noto:small-airplane
        items:
          - { statement: Als Kind wollte sie Ärztin werden., isTrue: true }
          - { statement: Sie ist schon mit fünf geflogen., isTrue: false }
          - { statement: Sie hat den Test sofort geschafft., isTrue: false }
          - { statement: Sie arbeitet oft am Wochenende., isTrue: true }
      - type: gaps
        instruction: Ergänze die Formen von werden.
        items:
          - Was [wirst] du später?
          - Ich [werde] vielleicht Pilotin.
          - Jonas [wird] bestimmt Koch.
          - Und was [werdet] ihr?
          - Wir [werden] berühmt!
      - type: box
        kind: grammar
        title: werden
        rows:
          - [ich werde, wir werden]
          - [du _wirst_, ihr werdet]
          - ["er, sie, es _wird_", "sie, Sie werden"]
        lines: [Sie _ist_ Pilotin _geworden_.]
      - type: match
        instruction: Was wollen die Geschwister werden? Hör zu und verbinde.
        audioExercise: a2-2-m6-die-geschwister
        pairs:
          - { left: Felix, right: Lehrer }
          - { left: Lena, right: Mechanikerin }
          - { left: Paul, right: Pilot }
          - { left: Emma, right: Verkäuferin }

  - number: 36
    title: Mila sucht ein Praktikum
    words: [journalistin, zeugnis, buero, tieraerztin]
    audioExercises: [a2-2-m6-ein-anruf-fuer-mila, a2-2-m6-amiras-praktikum]
    blocks:
      - type: text
        style: letter
        instruction: Lies Milas E-Mail. Was möchte sie?
        title: Sehr geehrte Frau Neumann,
        paragraphs:
          - ich besuche die Klasse 8b und möchte Journalistin werden. Seit September arbeite ich beim Schulradio. Könnte ich im Juni ein Praktikum bei Ihrer Zeitung machen? Mein Zeugnis finden Sie im Anhang.
          - Mit freundlichen Grüßen
          - Mila Berger
      - type: box
        kind: phrases
        title: Eine formelle E-Mail
        lines:
          - Sehr geehrt_e_ Frau …,
          - Sehr geehrt_er_ Herr …,
          - Könnte ich bei _Ihnen_ …?
          - Ich freue mich auf _Ihre_ Antwort.
          - Mit freundlichen Grüßen
      - type: gaps
        instruction: Frau Neumann ruft an. Hör zu und ergänze Milas Notiz.
        audioExercise: a2-2-m6-ein-anruf-fuer-mila
        items:
          - Gespräch am [Mittwoch]
          - um [drei] Uhr
          - Büro im [vierten] Stock
          - einen [Text] mitbringen
      - type: choice
        instruction: Amira hilft bei der Tierärztin. Hör zu und kreuze an.
        audioExercise: a2-2-m6-amiras-praktikum
        items:
          - { question: Zuerst musste Amira, options: [putzen., Tiere füttern.], answer: putzen. }
          - { question: Bruno hatte, options: [Zahnschmerzen., Bauchschmerzen.], answer: Bauchschmerzen. }
          - { question: In seinem Bauch war, options: [eine Socke., ein Zeugnis.], answer: eine Socke. }
      - type: write
        instruction: Wo möchtest du ein Praktikum machen? Schreib eine kurze E-Mail.
        picture: noto:e-mail
        lineCount: 4

  - number: 37
    title: Post für die Zukunft
    words: [baustelle, studieren, programmieren, verdienen, koch]
    videos: [a2-2-m6-ich-werde-studieren]
    audioExercises: [a2-2-m6-die-kiste]
    blocks:
      - type: text
        style: letter
        instruction: David schreibt an sich selbst. Unterstreiche seine Pläne.
        picture: noto:robot
        title: Lieber David,
        paragraphs:
          - heute vergraben wir unsere Briefe neben der großen Baustelle. Wenn du das liest, _wird_ dort die neue Turnhalle _stehen_. Ich _werde_ in Zürich _studieren_ und Roboter _programmieren_. Sie _werden_ alten Menschen _helfen_. Vielleicht _werde_ ich nicht viel _verdienen_, aber für Schokolade _wird_ es _reichen_.
          - Grüß Turbo! Schildkröten werden ja sehr alt.
      - type: box
        kind: grammar
        title: "Das Futur: werden + Infinitiv"
        rows:
          - [Ich, _werde_, in Zürich, _studieren_.]
          - [Später, _wird_, David Roboter, _bauen_.]
      - type: gaps
        instruction: Was planen die anderen? Hör zu und ergänze.
        audioExercise: a2-2-m6-die-kiste
        items:
          - Die Klasse wird die Kiste in [zwanzig] Jahren öffnen.
          - Amira wird in [Wien] studieren, und Mila wird viel [reisen].
          - Jonas wird als Koch auf einem [Schiff] arbeiten.
      - type: sentences
        instruction: Schreib die Sätze im Futur.
        items:
          - { prompt: Du verdienst Geld., answer: Du wirst Geld verdienen. }
          - { prompt: Wir bleiben Freunde., answer: Wir werden Freunde bleiben. }
      - type: write
        instruction: Wo wirst du später leben? Was wirst du machen? Schreib im Futur.

  - number: 38
    title: Wünsche unter der Linde
    words: [traeumen, saenger, kuenstlerin, forscherin]
    videos: [a2-2-m6-ich-waere-gern]
    audioExercises: [a2-2-m6-die-sternschnuppe]
    blocks:
      - type: dialogue
        instruction: Beim Sommerfest. Lest das Gespräch. Wer träumt wovon?
        lines:
          - { speaker: mila, text: "Träumen Lehrer eigentlich auch von anderen Berufen?" }
          - { speaker: frau-sommer, text: "Klar! Ich _wäre_ gern Forscherin am Südpol." }
          - { speaker: herr-keller, text: "Und ich _wäre_ gern Sänger. Ich übe täglich im Bad." }
          - { speaker: oma-helga, text: "Ich _würde_ gern malen. Im Herbst mache ich einen Kurs." }
          - { speaker: mila, text: "Du willst Künstlerin werden? Mit über siebzig?" }
          - { speaker: oma-helga, text: "Natürlich, Kind. Für Träume ist man nie zu alt." }
      - type: gaps
        instruction: Wäre, hätte oder würde? Ergänze.
        items:
          - Paul [wäre] gern schon groß.
          - Lena [hätte] gern einen Roller.
          - Opa Karl [würde] gern fliegen.
          - Fips [hätte] gern mehr Krümel.
      - type: box
        kind: grammar
        title: Wünsche
        lines:
          - Ich _wäre_ gern Sänger.
          - Ich _hätte_ gern eine Gitarre.
          - Ich _würde_ gern _singen_.
      - type: match
        instruction: Was wünschen sich die vier? Hör zu und verbinde.
        audioExercise: a2-2-m6-die-sternschnuppe
        picture: noto:shooting-star
        pairs:
          - { left: Amira, right: ein Haus am Meer }
          - { left: David, right: eine Reise zum Mond }
          - { left: Jonas, right: einen Tag als Vogel }
          - { left: Mila, right: ein Treffen in jedem Sommer }
      - type: write
        instruction: Du hast drei Wünsche frei. Schreib mit wäre, hätte und würde.

  - number: 39
    title: "Das kann ich: Zukunft"
    audioExercises: [a2-2-m6-der-letzte-schultag]
    blocks:
      - type: trueFalse
        instruction: Der letzte Schultag. Hör zu und kreuze an.
        audioExercise: a2-2-m6-der-letzte-schultag
        picture: own:fips-celebrating
        items:
          - { statement: Alle kommen in die neunte Klasse., isTrue: true }
          - { statement: Frau Sommer wird nach Italien fliegen., isTrue: false }
          - { statement: Jonas wird seinem Vater helfen., isTrue: true }
          - { statement: Jonas hat sein Zeugnis verloren., isTrue: false }
      - type: selfCheck

audioExercises:
  - id: a2-2-m6-drei-gaeste
    title: Drei Gäste, drei Berufe
    lines:
      - { speaker: herr-seidel, text: "Ich bin Gast A. Meine Kunden sitzen vor einem Spiegel. Zuerst wasche ich ihnen die Haare, dann hole ich die Schere." }
      - { speaker: frau-roth, text: "Ich bin Gast B. Ich fahre ein großes rotes Auto und trage einen Helm. Wenn es brennt, komme ich sofort." }
      - { speaker: herr-winkler, text: "Ich bin Gast C. Ich arbeite in einem Restaurant, aber man sieht mich selten. Manchmal weine ich bei der Arbeit. Das liegt an den Zwiebeln." }
  - id: a2-2-m6-davids-mutter
    title: Über den Wolken
    lines:
      - { speaker: mila, text: "Frau Keita, wollten Sie schon immer Pilotin werden?" }
      - { speaker: frau-keita, text: "Nein, als Kind wollte ich Ärztin werden. Aber mit fünfzehn bin ich zum ersten Mal geflogen, und da war alles klar." }
      - { speaker: mila, text: "War der Test für Piloten schwer?" }
      - { speaker: frau-keita, text: "Ja, ich habe ihn erst beim zweiten Mal geschafft. Heute arbeite ich oft am Wochenende. Trotzdem liebe ich meinen Beruf. Über den Wolken regnet es nämlich nie!" }
  - id: a2-2-m6-die-geschwister
    title: Die Pläne der Geschwister
    lines:
      - { speaker: mila, text: "David, wird dein Bruder Felix auch Pilot?" }
      - { speaker: david, text: "Nein, er fliegt nicht gern. Er wird Lehrer." }
      - { speaker: mila, text: "Aber Paul will Pilot werden! Er baut jeden Tag Flugzeuge aus Papier. Und deine Schwestern, Jonas?" }
      - { speaker: jonas, text: "Lena wird Mechanikerin. Sie hat schon ihr eigenes Werkzeug. Und Emma möchte Verkäuferin werden. Sie übt schon: Gestern hat sie mir meine eigenen Schuhe verkauft." }
  - id: a2-2-m6-ein-anruf-fuer-mila
    title: Ein Anruf für Mila
    lines:
      - { speaker: frau-neumann, text: "Guten Tag, Mila, hier ist Frau Neumann von der Zeitung. Vielen Dank für deine E-Mail! Ich möchte dich gern kennenlernen." }
      - { speaker: frau-neumann, text: "Am Dienstag bin ich unterwegs. Kannst du am Mittwoch um drei Uhr kommen? Mein Büro ist im vierten Stock." }
      - { speaker: frau-neumann, text: "Dein Zeugnis habe ich schon, aber bring bitte einen eigenen Text mit. Und noch etwas: Eine gute Journalistin ist immer pünktlich!" }
  - id: a2-2-m6-amiras-praktikum
    title: Amiras Praktikum
    lines:
      - { speaker: david, text: "Wie war dein erster Tag bei der Tierärztin? Durftest du die Tiere füttern?" }
      - { speaker: amira, text: "Erst am Abend. Zuerst musste ich zwei Stunden putzen. Und dann kam Jonas mit Bruno. Der arme Hund hatte Bauchschmerzen." }
      - { speaker: david, text: "Hat er etwa das Zeugnis von Jonas gefressen?" }
      - { speaker: amira, text: "Nein, eine blaue Socke. Jetzt geht es ihm wieder gut. Und ich weiß ganz sicher: Ich werde Tierärztin!" }
  - id: a2-2-m6-die-kiste
    title: Die Kiste mit den Briefen
    lines:
      - { speaker: herr-keller, text: "In zwanzig Jahren werden wir diese Kiste wieder öffnen. Was steht in deinem Brief, Amira?" }
      - { speaker: amira, text: "Ich werde in Wien studieren. Und du, Mila?" }
      - { speaker: mila, text: "Ich werde viel reisen und darüber schreiben. Und du, Jonas?" }
      - { speaker: jonas, text: "Ich werde als Koch auf einem Schiff arbeiten. Soll ich auf den Schlüssel für die Kiste aufpassen?" }
      - { speaker: herr-keller, text: "Das ist nett, Jonas. Aber den gebe ich lieber Amira." }
  - id: a2-2-m6-die-sternschnuppe
    title: Die Sternschnuppe
    lines:
      - { speaker: mila, text: "Schaut mal, eine Sternschnuppe! Was wünschst du dir, Amira? Ein Pferd?" }
      - { speaker: amira, text: "Nein, ich hätte gern ein Haus am Meer. Und du, David?" }
      - { speaker: david, text: "Ich würde gern zum Mond fliegen. Jetzt du, Jonas!" }
      - { speaker: jonas, text: "Ich wäre gern einen Tag lang ein Vogel, so wie Fips. Und du, Mila?" }
      - { speaker: mila, text: "Ich würde euch gern jeden Sommer hier treffen. Ich werde sogar pünktlich sein!" }
  - id: a2-2-m6-der-letzte-schultag
    title: Der letzte Schultag
    lines:
      - { speaker: frau-sommer, text: "Herzlichen Glückwunsch, ihr kommt alle in die neunte Klasse!" }
      - { speaker: mila, text: "Was werden Sie in den Ferien machen, Frau Sommer?" }
      - { speaker: frau-sommer, text: "Ich werde nach Italien reisen, aber nicht mit dem Flugzeug, sondern mit dem Rad. Und du, Jonas?" }
      - { speaker: jonas, text: "Ich werde meinem Vater in der Küche helfen." }
      - { speaker: mila, text: "Jonas, wo ist eigentlich dein Zeugnis?" }
      - { speaker: jonas, text: "Hier, in meinem Rucksack. Warum seid ihr denn alle so überrascht?" }

videos:
  - id: a2-2-m6-koch-koechin
    title: Koch, Köchin
    scenes:
      - layout: cards
        heading: Ein Beruf, zwei Wörter
        steps:
          - { say: Fast jeder Beruf hat zwei Formen. Er ist Polizist., text: "{der:der} Polizist", picture: noto:man-police-officer }
          - { say: "Sie ist Polizistin. Am Ende steht I, N.", text: "{die:die} Polizist_in_", picture: noto:woman-police-officer }
      - layout: table
        heading: Sprich nach!
        columns: ["{der:der}", "{die:die}"]
        steps:
          - { say: "Der Verkäufer, die Verkäuferin.", row: [Verkäufer, Verkäufer_in_] }
          - { say: "Manchmal kommt ein Umlaut dazu: der Koch, die Köchin.", row: [Koch, K_ö_ch_in_] }
          - { say: "Aber: der Feuerwehrmann, die Feuerwehrfrau.", row: [Feuerwehr_mann_, Feuerwehr_frau_] }
      - layout: dialogue
        heading: Ohne Artikel
        steps:
          - { say: "Was sind Sie von Beruf?" }
          - { speaker: frau-berger, say: "Ich arbeite als Ärztin. Und du?", text: "Ich arbeite _als_ Ärztin. Und du?" }
          - { say: Ich arbeite jeden Morgen als Wecker!, text: Ich arbeite jeden Morgen _als_ Wecker! }
  - id: a2-2-m6-ich-werde-pilotin
    title: Ich werde Pilotin
    scenes:
      - layout: cards
        heading: Heute und später
        steps:
          - { say: Das ist Lisa. Heute ist sie noch Schülerin., text: Sie _ist_ Schülerin., picture: noto:girl }
          - { say: "Aber der Plan steht fest: Sie wird Pilotin!", text: Sie _wird_ Pilotin., picture: noto:woman-pilot }
      - layout: table
        heading: werden
        picture: noto:rocket
        steps:
          - { say: "Werden bedeutet: Etwas ändert sich. Ich werde.", row: [ich, werde] }
          - { say: "Achtung: Du wirst.", row: [du, _wirst_] }
          - { say: Er wird., row: ["er, sie, es", _wird_] }
          - { say: "Der Plural ist leicht: Wir werden.", row: [wir, werden] }
          - { say: Ihr werdet., row: [ihr, werdet] }
          - { say: Sie werden., row: ["sie, Sie", werden] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Ich werde nicht Pilot, ich kann ja schon fliegen. Und was wirst du?", text: "Und was _wirst_ du?" }
  - id: a2-2-m6-ich-werde-studieren
    title: Ich werde studieren
    scenes:
      - layout: mascot
        steps:
          - { say: Heute schauen wir in die Zukunft. Was wird wohl passieren?, text: "Was _wird_ _passieren_?", picture: noto:crystal-ball }
      - layout: sentences
        heading: werden + Infinitiv
        steps:
          - { speaker: amira, say: Ich werde in Wien studieren., tiles: [Ich, _werde_, in Wien, _studieren_.], picture: noto:graduation-cap }
          - { say: David wird Roboter bauen., tiles: [David, _wird_, Roboter, _bauen_.], picture: noto:robot }
          - { say: Und wir werden zum Mond fliegen., tiles: [Wir, _werden_, zum Mond, _fliegen_.], picture: noto:rocket }
      - layout: table
        heading: Zwei Wege in die Zukunft
        steps:
          - { say: Das ist das Futur. Der Infinitiv steht am Ende., row: [Futur, Ich _werde_ _kommen_.] }
          - { say: "Oft reicht auch das Präsens: Ich komme morgen.", row: [Präsens, Ich komme _morgen_.] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und was sehe ich für dich? Du wirst sehr gut Deutsch sprechen!", text: Du _wirst_ sehr gut Deutsch _sprechen_! }
          - { say: Und ich werde sehr stolz auf dich sein., text: Ich _werde_ stolz auf dich _sein_. }
  - id: a2-2-m6-ich-waere-gern
    title: Ich wäre gern …
    scenes:
      - layout: mascot
        steps:
          - { say: "Stell dir vor: Eine Fee schenkt mir drei Wünsche!", text: Drei Wünsche!, picture: noto:woman-fairy }
      - layout: cards
        heading: Davon träume ich
        steps:
          - { say: Ich wäre gern ein Adler., text: Ich _wäre_ gern ein Adler., picture: noto:eagle }
          - { say: Ich hätte gern eine Bäckerei., text: Ich _hätte_ gern eine Bäckerei., picture: noto:pretzel }
          - { say: Und ich würde gern reisen., text: Ich _würde_ gern _reisen_., picture: noto:luggage }
      - layout: table
        heading: So sagst du Wünsche
        steps:
          - { say: Wäre kommt von sein., row: [sein, ich _wäre_ gern] }
          - { say: Hätte kommt von haben., row: [haben, ich _hätte_ gern] }
          - { say: Sonst nimmst du meistens würde und den Infinitiv., row: [reisen, ich _würde_ gern _reisen_] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und wovon träumst du? Was wärst du gern?", text: "Was _wärst_ du gern?" }
          - { say: "Einen Wunsch habe ich noch: Ich würde dich gern wiedersehen. Bis bald!", text: Ich _würde_ dich gern _wiedersehen_! }

selfChecks:
  - statement: Ich kann über Berufe sprechen.
    questions:
      - id: a2-2-m6-q1
        type: choice
        prompt: Eine Frau macht kranke Tiere gesund. Was ist sie von Beruf?
        options: [Friseurin, Tierärztin, Künstlerin]
        answer: Tierärztin
      - id: a2-2-m6-q2
        type: build
        prompt: Was ist dein Onkel von Beruf?
        tiles: [Er, arbeitet, als, Koch.]
        answer: Er arbeitet als Koch.
  - statement: Ich kann sagen, was ich mir wünsche.
    questions:
      - id: a2-2-m6-q3
        type: choice
        prompt: Du wünschst dir einen Hund. Was sagst du?
        options: [Ich hätte gern einen Hund., Ich wäre gern einen Hund., Ich würde gern einen Hund.]
        answer: Ich hätte gern einen Hund.
      - id: a2-2-m6-q4
        type: build
        prompt: Was ist dein Traumberuf?
        tiles: [Ich, wäre, gern, Pilotin.]
        answer: Ich wäre gern Pilotin.
  - statement: Ich kann über meine Pläne sprechen.
    questions:
      - id: a2-2-m6-q5
        type: build
        prompt: Was wirst du nach der Schulzeit machen?
        tiles: [Ich, werde, in, Berlin, studieren.]
        answer: Ich werde in Berlin studieren.
  - statement: Ich kann formell schreiben.
    questions:
      - id: a2-2-m6-q6
        type: choice
        prompt: Wie endet eine formelle E-Mail?
        options: [Tschüss und bis bald, Sehr geehrte Frau Berger, Mit freundlichen Grüßen]
        answer: Mit freundlichen Grüßen
