id: a2-1-m1
number: 1
title: In der Stadt
picture: noto:cityscape

guests:
  - { id: herr-lorenz, name: Herr Lorenz, voice: elderlyMan, picture: noto:old-man-medium-skin-tone }
  - { id: ansage, name: Ansage, voice: woman, picture: noto:loudspeaker }

words:
  - id: strasse
    article: die
    lemma: Straße
    plural: Straßen
    example: In unserer Straße fahren nicht viele Autos.
    translations: { en: "street, road" }
    picture: own:strasse
  - id: ampel
    article: die
    lemma: Ampel
    plural: Ampeln
    example: Halt, die Ampel ist noch rot!
    translations: { en: traffic lights }
    picture: noto:vertical-traffic-light
  - id: links
    lemma: links
    example: Geh an der Ampel nach links!
    translations: { en: left }
    picture: noto:left-arrow
  - id: rechts
    lemma: rechts
    example: Rechts siehst du unsere Schule.
    translations: { en: right }
    picture: noto:right-arrow
  - id: geradeaus
    lemma: geradeaus
    example: Fahren Sie immer geradeaus!
    translations: { en: straight on }
    picture: noto:up-arrow
  - id: baeckerei
    article: die
    lemma: Bäckerei
    plural: Bäckereien
    example: Die Brötchen aus der Bäckerei sind noch warm.
    translations: { en: bakery }
    picture: own:baeckerei
  - id: post
    article: die
    lemma: Post
    example: Ich bringe das Paket zur Post.
    translations: { en: post office }
    picture: noto:post-office
  - id: apotheke
    article: die
    lemma: Apotheke
    plural: Apotheken
    example: Tabletten bekommst du in der Apotheke.
    translations: { en: "chemist's, pharmacy" }
    picture: own:apotheke
  - id: supermarkt
    article: der
    lemma: Supermarkt
    plural: Supermärkte
    example: Papa kommt mit drei Taschen vom Supermarkt.
    translations: { en: supermarket }
    picture: own:supermarkt
  - id: strassenbahn
    article: die
    lemma: Straßenbahn
    plural: Straßenbahnen
    example: David fährt mit der Straßenbahn zur Schule.
    translations: { en: tram }
    picture: noto:tram-car
  - id: haltestelle
    article: die
    lemma: Haltestelle
    plural: Haltestellen
    example: Der Bus ist schon an der Haltestelle.
    translations: { en: "bus stop, tram stop" }
    picture: noto:bus-stop
  - id: park
    article: der
    lemma: Park
    plural: Parks
    example: Jonas spielt mit seinem Hund im Park.
    translations: { en: park }
    picture: own:park
  - id: rad-fahren
    lemma: Rad fahren
    example: Am Sonntag wollen wir zusammen Rad fahren.
    translations: { en: to cycle }
    picture: noto:person-biking
  - id: verboten
    lemma: verboten
    example: Eis ist im Bus verboten.
    translations: { en: "forbidden, not allowed" }
    picture: noto:prohibited
  - id: kirche
    article: die
    lemma: Kirche
    plural: Kirchen
    example: Die Kirche ist fünfhundert Jahre alt.
    translations: { en: church }
    picture: noto:church
  - id: museum
    article: das
    lemma: Museum
    plural: Museen
    example: Im Museum haben wir viele Bilder gesehen.
    translations: { en: museum }
    picture: noto:classical-building
  - id: bibliothek
    article: die
    lemma: Bibliothek
    plural: Bibliotheken
    example: Dieses Buch ist aus der Bibliothek.
    translations: { en: library }
    picture: own:bibliothek
  - id: brunnen
    article: der
    lemma: Brunnen
    plural: Brunnen
    example: Im Sommer badet Fips im Brunnen.
    translations: { en: fountain }
    picture: noto:fountain
  - id: bruecke
    article: die
    lemma: Brücke
    plural: Brücken
    example: Unter der Brücke schwimmen Fische.
    translations: { en: bridge }
    picture: noto:bridge-at-night
  - id: schwimmbad
    article: das
    lemma: Schwimmbad
    plural: Schwimmbäder
    example: Nach der Schule fahren wir zum Schwimmbad.
    translations: { en: swimming pool }
    picture: own:schwimmbad
  - id: spielplatz
    article: der
    lemma: Spielplatz
    plural: Spielplätze
    example: Paul ist mit seinen Freunden auf dem Spielplatz.
    translations: { en: playground }
    picture: own:spielplatz
  - id: kino
    article: das
    lemma: Kino
    plural: Kinos
    example: Welcher Film läuft heute im Kino?
    translations: { en: cinema }
    picture: own:kino

pages:
  - number: 4
    title: Das Stadtspiel beginnt
    words: [strasse, ampel, links, rechts, geradeaus]
    videos: [a2-1-m1-wegbeschreibung]
    audioExercises: [a2-1-m1-spielregeln, a2-1-m1-links-oder-rechts]
    blocks:
      - type: choice
        instruction: Frau Sommer erklärt das Spiel. Hör zu und kreuze an.
        audioExercise: a2-1-m1-spielregeln
        items:
          - { question: Wie viele Zettel gibt es?, options: [drei, vier, fünf], answer: drei }
          - { question: Was bleibt in der Schule?, options: [die Uhren, die Hefte, die Handys], answer: die Handys }
          - { question: Wann endet das Spiel?, options: [um elf, um zwölf, um eins], answer: um zwölf }
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a2-1-m1-links-oder-rechts
        lines:
          - { speaker: mila, text: "Wie kommen wir zur Mühlengasse?" }
          - { speaker: herr-keller, text: "Geht hier [geradeaus] bis zur [Ampel]." }
          - { speaker: mila, text: "Und dann?" }
          - { speaker: herr-keller, text: "Biegt dort [links] ab. Es sind nur [dreihundert] Meter." }
          - { speaker: jonas, text: "Alles klar. Komm, Mila!" }
      - type: box
        kind: phrases
        title: Nach dem Weg fragen
        lines:
          - Entschuldigung, wo ist …?
          - Wie komme ich zum Zoo?
          - Geh immer _geradeaus_.
          - Bieg _links_ / _rechts_ ab.
          - Geh über die Straße.
      - type: pictures
        instruction: Wie geht der Weg weiter? Ergänze.
        items:
          - { picture: noto:right-arrow, caption: "nach [rechts]" }
          - { picture: own:strasse, caption: "über die [Straße]" }
          - { picture: noto:up-arrow, caption: "immer [geradeaus]" }
          - { picture: noto:left-arrow, caption: "nach [links]" }
      - type: speak
        instruction: Beschreibt Wege in eurer Schule.
        bubbles: ["Entschuldigung, wo ist Raum 12?", Geh geradeaus und dann links.]

  - number: 5
    title: Ein Zettel im Brötchen
    words: [baeckerei, post, apotheke, supermarkt]
    videos: [a2-1-m1-zum-zur]
    audioExercises: [a2-1-m1-herr-lorenz]
    blocks:
      - type: text
        instruction: Lies. Markiere zum, zur, beim und vom.
        paragraphs:
          - In der Mühlengasse laufen Mila und Jonas sofort zur Bäckerei. Vom Bäcker bekommen sie ein Brötchen. Jonas probiert es. Es schmeckt nach Papier, denn im Brötchen ist Zettel Nummer eins! „Fahrt zum Markt“, liest Mila. Den Rest hat Jonas leider gegessen.
          - Beim Supermarkt sehen sie einen Mann mit vier Taschen. Er braucht Hilfe.
      - type: box
        kind: grammar
        title: zu, bei, von + Dativ
        rows:
          - [Wohin?, "{der:zum} Supermarkt"]
          - ["–", "{die:zur} Post"]
          - [Wo?, "{der:beim} Supermarkt"]
          - ["–", "bei {die:der} Post"]
          - [Woher?, "{der:vom} Supermarkt"]
          - ["–", "von {die:der} Post"]
      - type: trueFalse
        instruction: Wer ist der Mann? Hör zu und kreuze an.
        audioExercise: a2-1-m1-herr-lorenz
        picture: noto:shopping-bags
        items:
          - { statement: Herr Lorenz ist neu in der Stadt., isTrue: true }
          - { statement: Er muss zuerst zur Post., isTrue: false }
          - { statement: Die Apotheke ist bei der Schule., isTrue: false }
          - { statement: In den Taschen ist Mais., isTrue: true }
      - type: gaps
        instruction: Ergänze zum, zur, beim oder vom.
        items:
          - Wohin geht Mila? – Sie geht [zur] Apotheke.
          - Wo ist Paul? – Er hat Fieber und ist [beim] Arzt.
          - Woher kommt Oma Helga? – Sie kommt [vom] Markt.
          - Wohin fährt der Bus? – Er fährt [zum] Zoo.
      - type: write
        instruction: Du brauchst Brot, Pflaster und Milch. Wohin gehst du?
        example: Zuerst gehe ich …

  - number: 6
    title: Mit der Bahn oder zu Fuß?
    words: [strassenbahn, haltestelle, rad-fahren, verboten]
    videos: [a2-1-m1-mit-dem-bus]
    audioExercises: [a2-1-m1-schild-im-park, a2-1-m1-in-der-strassenbahn]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a2-1-m1-schild-im-park
        lines:
          - { speaker: david, text: "Mit den [Fahrrädern] gewinnen wir bestimmt!" }
          - { speaker: amira, text: "Halt! Hier im [Park] darf man nicht Rad fahren." }
          - { speaker: david, text: "Und mit dem [Roller]?" }
          - { speaker: amira, text: "Das ist auch [verboten]." }
          - { speaker: david, text: "Na gut, dann gehen wir zu Fuß." }
      - type: box
        kind: grammar
        title: mit + Dativ
        rows:
          - ["{der:der}", "mit {der:dem} Bus"]
          - ["{die:die}", "mit {die:der} Straßenbahn"]
          - ["{das:das}", "mit {das:dem} Fahrrad"]
          - [Plural, mit _den_ Freunde_n_]
        lines: ["Aber: mit _den_ Autos", "Auch: mit mein_em_, mein_er_ …"]
      - type: choice
        instruction: Mila und Jonas nehmen die Bahn. Hör zu und kreuze an.
        audioExercise: a2-1-m1-in-der-strassenbahn
        items:
          - { question: Die Bahn fährt nur bis …, options: [zum Markt, zum Zoo, zum Park], answer: zum Zoo }
          - { question: Der Bus kommt in …, options: [5 Minuten, 12 Minuten, 20 Minuten], answer: 20 Minuten }
          - { question: Die beiden wollen …, options: [laufen, warten, Rad fahren], answer: laufen }
      - type: pictures
        instruction: Dem, der oder den? Ergänze.
        items:
          - { picture: noto:automobile, caption: "mit [dem] Auto" }
          - { picture: noto:tram-car, caption: "mit [der] Bahn" }
          - { picture: noto:woman-and-man-holding-hands, caption: "mit [den] Eltern" }
          - { picture: noto:bus, caption: "mit [dem] Bus" }
      - type: speak
        instruction: Macht eine Umfrage in der Klasse.
        bubbles: [Wie kommst du zur Schule?, Mit dem Bus. Und du?, Zu Fuß.]

  - number: 7
    title: Das Rätsel am Marktplatz
    words: [kirche, museum, bibliothek, brunnen, park]
    videos: [a2-1-m1-neben-vor-hinter]
    audioExercises: [a2-1-m1-wo-ist-der-loewe]
    blocks:
      - type: text
        instruction: Lies das Rätsel. Welches Tier ist es?
        style: letter
        title: Zettel Nummer zwei
        paragraphs:
          - Vor der Kirche seht ihr einen Brunnen. Links neben der Kirche ist das Museum, rechts die Bibliothek. Hinter dem Museum beginnt der Park. Hier am Marktplatz wohne ich mit meinen drei Brüdern. Wir sind stark, aber wir haben nie Hunger, denn wir sind aus Stein. Unser Onkel im Zoo brüllt laut. Sucht zwischen meinen Zähnen!
      - type: box
        kind: grammar
        title: Wo? + Dativ
        rows:
          - [_vor_, "{der:dem} Brunnen"]
          - [_hinter_, "{die:der} Kirche"]
          - [_neben_, "{das:dem} Museum"]
          - [_über_, "{die:der} Tür"]
          - [_zwischen_, den Häusern]
      - type: gaps
        instruction: Zeichne den Marktplatz in dein Heft. Ergänze dann.
        hasWordBank: true
        items:
          - Die Kirche ist [zwischen] dem Museum und der Bibliothek.
          - Die Bibliothek ist rechts [neben] der Kirche.
          - Die Kirche ist [hinter] dem Brunnen.
      - type: match
        instruction: Wo sind die vier Tiere? Hör zu und verbinde.
        audioExercise: a2-1-m1-wo-ist-der-loewe
        picture: noto:magnifying-glass-tilted-left
        pairs:
          - { left: Nummer eins, right: vor dem Museum }
          - { left: Nummer zwei, right: über der Tür }
          - { left: Nummer drei, right: neben dem Brunnen }
          - { left: Nummer vier, right: hinter Jonas }
      - type: write
        instruction: Wo ist dein Lieblingsplatz in der Stadt? Schreib ein Rätsel.
        example: Er ist hinter der Post und neben einem Park.

  - number: 8
    title: Zu spät am Ziel?
    words: [bruecke, schwimmbad, spielplatz, kino]
    audioExercises: [a2-1-m1-vor-dem-kino]
    blocks:
      - type: text
        instruction: Lies. Wo ist das Ziel?
        paragraphs:
          - Auf Zettel Nummer drei ist nur ein Stadtplan mit einem Kreuz. Mila und Jonas rennen vom Marktplatz zur Brücke. Nach der Brücke biegen sie beim Spielplatz rechts ab. Da kommt Jonas’ Schwester aus dem Schwimmbad. „Ihr seid hier falsch!“, ruft sie. Also zurück!
          - Nach zehn Minuten sind sie endlich am Ziel. Die Klasse wartet schon vor dem Kino. Aber die Tür ist zu.
      - type: box
        kind: grammar
        title: aus, nach + Dativ
        rows:
          - [_aus_, "{das:dem} Schwimmbad"]
          - [_aus_, "{die:der} Bibliothek"]
          - [_nach_, "{der:dem} Film"]
          - [_nach_, "{die:der} Brücke"]
        lines: ["Immer mit Dativ:", "_aus, bei, mit, nach, von, zu_"]
      - type: trueFalse
        instruction: Wie endet das Stadtspiel? Hör zu und kreuze an.
        audioExercise: a2-1-m1-vor-dem-kino
        picture: noto:popcorn
        items:
          - { statement: Amira und David sind auf Platz eins., isTrue: true }
          - { statement: Frau Sommer hat den Schlüssel., isTrue: false }
          - { statement: Herr Lorenz arbeitet im Kino., isTrue: true }
          - { statement: Das Popcorn kostet zwei Euro., isTrue: false }
      - type: gaps
        instruction: Nach dem Film. Ergänze dem, der oder den.
        items:
          - Um zwei Uhr kommt die Klasse aus [dem] Kino.
          - Herr Lorenz spricht noch lange mit [den] Kindern.
          - Nach [der] Schule spielt Mila mit Paul auf [dem] Spielplatz.
      - type: write
        instruction: Beschreib deinen Schulweg in drei Sätzen.
        example: Ich gehe aus dem Haus und biege links ab. Nach der Ampel …

  - number: 9
    title: "Das kann ich: In der Stadt"
    audioExercises: [a2-1-m1-nachricht-vom-kino]
    blocks:
      - type: gaps
        instruction: Herr Lorenz ruft an. Hör zu und ergänze.
        audioExercise: a2-1-m1-nachricht-vom-kino
        picture: noto:telephone-receiver
        items:
          - Jonas’ [Kamera] war im Kino.
          - Herr Lorenz fährt um vier zur [Bibliothek].
          - Er wartet danach neben dem [Brunnen].
      - type: selfCheck

audioExercises:
  - id: a2-1-m1-spielregeln
    title: Die Spielregeln
    lines:
      - { speaker: frau-sommer, text: "Heute machen wir ein Stadtspiel. Ihr sucht in Lindenbrück drei Zettel und findet so das Ziel." }
      - { speaker: david, text: "Das ist leicht, mein Handy kennt jede Straße." }
      - { speaker: frau-sommer, text: "Die Handys bleiben in der Schule, David. Fragt die Leute nach dem Weg! Jetzt ist es neun Uhr, und um zwölf müssen alle am Ziel sein." }
      - { speaker: mila, text: "Komm, Jonas, wir gehen zusammen! Heute bin ich bestimmt nicht zu spät." }
  - id: a2-1-m1-links-oder-rechts
    title: Links oder rechts?
    lines:
      - { speaker: narrator, text: "Zettel Nummer eins ist in der Mühlengasse. Aber wo ist das?" }
      - { speaker: mila, text: "Entschuldigung, Herr Keller! Wie kommen wir zur Mühlengasse?" }
      - { speaker: herr-keller, text: "Geht hier geradeaus bis zur Ampel." }
      - { speaker: mila, text: "Und dann?" }
      - { speaker: herr-keller, text: "Biegt dort links ab. Es sind nur dreihundert Meter." }
      - { speaker: jonas, text: "Alles klar. Komm, Mila!" }
      - { speaker: narrator, text: "Jonas läuft los und biegt rechts ab. Zum Glück passt Mila gut auf." }
  - id: a2-1-m1-herr-lorenz
    title: Der Mann mit den Taschen
    lines:
      - { speaker: herr-lorenz, text: "Guten Tag, mein Name ist Lorenz. Ich bin neu hier und muss zuerst zur Apotheke und dann zur Post." }
      - { speaker: mila, text: "Die Apotheke ist beim Krankenhaus. Kommen Sie, wir helfen Ihnen!" }
      - { speaker: jonas, text: "Aber Mila, unser Spiel! Na gut. Was ist denn in den Taschen?" }
      - { speaker: herr-lorenz, text: "Zehn Kilo Mais vom Supermarkt. Den brauche ich für meine Arbeit." }
      - { speaker: mila, text: "So viel Mais? Arbeiten Sie vielleicht im Zoo?" }
  - id: a2-1-m1-schild-im-park
    title: Das Schild
    lines:
      - { speaker: narrator, text: "Amira und David sind schon auf dem Weg zum Markt. Sie sind sehr schnell, denn sie kennen die Stadt gut. Aber da sieht Amira ein Schild." }
      - { speaker: david, text: "Mit den Fahrrädern gewinnen wir bestimmt!" }
      - { speaker: amira, text: "Halt! Hier im Park darf man nicht Rad fahren." }
      - { speaker: david, text: "Und mit dem Roller?" }
      - { speaker: amira, text: "Das ist auch verboten." }
      - { speaker: david, text: "Na gut, dann gehen wir zu Fuß." }
  - id: a2-1-m1-in-der-strassenbahn
    title: In der Straßenbahn
    lines:
      - { speaker: mila, text: "Mit der Straßenbahn sind wir in fünf Minuten am Markt." }
      - { speaker: ansage, text: "Liebe Fahrgäste, diese Straßenbahn fährt heute nur bis zum Zoo. Zum Markt kommen Sie mit dem Bus Nummer fünf. Er kommt in zwanzig Minuten. Die Haltestelle ist gleich rechts." }
      - { speaker: jonas, text: "Oh nein, so lange können wir nicht warten!" }
      - { speaker: mila, text: "Dann laufen wir eben. Komm, Jonas, und vergiss deinen Rucksack nicht!" }
  - id: a2-1-m1-wo-ist-der-loewe
    title: Vier Brüder aus Stein
    lines:
      - { speaker: mila, text: "Wir suchen vier Löwen! Nummer eins ist hier vor dem Museum, aber er hat keinen Zettel." }
      - { speaker: jonas, text: "Schau mal, die Bibliothek! Nummer zwei ist über der Tür. Und Nummer drei liegt neben dem Brunnen. Aber wo ist Nummer vier?" }
      - { speaker: mila, text: "Direkt hinter dir, Jonas! Und er hat Papier zwischen den Zähnen, genau wie du!" }
      - { speaker: jonas, text: "Sehr lustig! Aber nimm du den Zettel. Ich habe schon wieder Hunger." }
  - id: a2-1-m1-vor-dem-kino
    title: Die Tür ist zu
    lines:
      - { speaker: frau-sommer, text: "Da seid ihr ja! Amira und David sind auf Platz eins. Aber das Kino ist zu, und ich habe keinen Schlüssel." }
      - { speaker: mila, text: "Da kommt ja Herr Lorenz!" }
      - { speaker: herr-lorenz, text: "Entschuldigung, ich war noch bei der Post. Ich bin hier der Chef. Und da sind ja meine zwei Helfer! Zum Dank ist das Popcorn heute für alle kostenlos." }
      - { speaker: mila, text: "Ach so! Jetzt verstehe ich das mit dem Mais." }
  - id: a2-1-m1-nachricht-vom-kino
    title: Eine Nachricht für Jonas
    lines:
      - { speaker: herr-lorenz, text: "Hallo, Jonas, hier ist Herr Lorenz vom Kino. Suchst du vielleicht deine Kamera? Ich habe heute Morgen geputzt, und da war sie, zwischen den Sitzen in Reihe drei." }
      - { speaker: herr-lorenz, text: "Um vier Uhr fahre ich mit der Straßenbahn zur Bibliothek. Danach warte ich neben dem Brunnen. Du wohnst ja am Marktplatz. Keine Sorge, den Weg kenne ich jetzt!" }

videos:
  - id: a2-1-m1-wegbeschreibung
    title: Wie komme ich zum Zoo?
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Ich fliege einfach zum Zoo. Aber wie findest du den Weg?", text: Wo ist der Zoo?, picture: noto:elephant }
      - layout: cards
        heading: Drei Richtungen
        steps:
          - { say: "Zeig mit der Hand und sprich nach: links.", text: links, picture: noto:left-arrow }
          - { say: Geradeaus., text: geradeaus, picture: noto:up-arrow }
          - { say: Und rechts., text: rechts, picture: noto:right-arrow }
      - layout: dialogue
        heading: So fragst du nach dem Weg
        steps:
          - { speaker: jonas, say: "Entschuldigung, wie komme ich zum Zoo?" }
          - { speaker: oma-helga, say: Geh geradeaus und bieg an der Ampel rechts ab., text: Geh _geradeaus_ und bieg an der Ampel _rechts_ ab. }
          - { speaker: jonas, say: "Also zuerst geradeaus, dann rechts. Vielen Dank!" }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Mach es wie Jonas und wiederhole den Weg. So vergisst du ihn nicht!, text: "Zuerst _geradeaus_, dann _rechts_." }
  - id: a2-1-m1-zum-zur
    title: zum, zur, beim, vom
    scenes:
      - layout: mascot
        steps:
          - { say: Heute suche ich Krümel in der Stadt. Kommst du mit?, text: Wohin? Wo? Woher? }
      - layout: sentences
        heading: Wohin? Wo? Woher?
        steps:
          - { say: Wohin fliege ich? Zur Bäckerei., tiles: [Ich, fliege, _zur_, Bäckerei.], picture: own:baeckerei }
          - { say: Wo bin ich jetzt? Beim Supermarkt., tiles: [Ich, bin, _beim_, Supermarkt.], picture: own:supermarkt }
          - { say: Woher komme ich? Vom Markt., tiles: [Ich, komme, _vom_, Markt.], picture: noto:basket }
      - layout: table
        heading: Aus zwei Wörtern wird eins
        steps:
          - { say: "Zu und dem, das ist zum.", row: [zu + dem, zu_m_] }
          - { say: "Zu und der, das ist zur.", row: [zu + der, zu_r_] }
          - { say: "Bei und dem: beim.", row: [bei + dem, bei_m_] }
          - { say: "Von und dem: vom.", row: [von + dem, vo_m_] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Jetzt bin ich satt und fliege zurück zur Schule., text: "Zurück {die:zur} Schule!", picture: noto:school }
  - id: a2-1-m1-mit-dem-bus
    title: mit dem Bus, mit den Freunden
    scenes:
      - layout: mascot
        steps:
          - { say: Wie kommst du zur Schule? Für die Antwort brauchst du den Dativ., text: _mit_ + Dativ }
      - layout: cards
        heading: Ich fahre …
        steps:
          - { say: "Der Bus: Ich fahre mit dem Bus.", text: "mit {der:dem} Bus", picture: noto:bus }
          - { say: "Die Straßenbahn: Ich fahre mit der Straßenbahn.", text: "mit {die:der} Straßenbahn", picture: noto:tram-car }
          - { say: "Das Fahrrad: Ich fahre mit dem Fahrrad.", text: "mit {das:dem} Fahrrad", picture: noto:bicycle }
      - layout: table
        heading: Dativ Plural
        steps:
          - { say: "Im Dativ Plural steht am Ende meistens ein N: mit den Freunden.", row: [die Freunde, mit _den_ Freunde_n_] }
          - { say: "Die Kinder, mit den Kindern.", row: [die Kinder, mit _den_ Kinder_n_] }
          - { say: "Aber nach einem S kommt kein N: mit den Autos.", row: [die Autos, mit _den_ Autos] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Und ich? Ich fliege mit den Vögeln!, text: mit _den_ Vögel_n_, picture: noto:bird }
  - id: a2-1-m1-neben-vor-hinter
    title: neben, vor, hinter, zwischen
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Bruno sucht seinen Ball. Kannst du ihm helfen?, text: Wo ist der Ball?, picture: noto:dog }
      - layout: cards
        heading: Wo ist der Ball?
        steps:
          - { say: Der Ball ist vor der Kiste., text: _vor_ der Kiste, picture: own:a2-1-vor }
          - { say: Jetzt ist er hinter der Kiste., text: _hinter_ der Kiste, picture: own:a2-1-hinter }
          - { say: Hier liegt er neben der Kiste., text: _neben_ der Kiste, picture: own:a2-1-neben }
          - { say: Und hier zwischen den Kisten., text: _zwischen_ den Kisten, picture: own:a2-1-zwischen }
      - layout: table
        heading: Wo? + Dativ
        picture: noto:dog
        steps:
          - { say: "Und wo spielt Bruno? Antworte mit dem Dativ: vor dem Brunnen.", row: [vor, "{der:dem} Brunnen"] }
          - { say: Hinter der Kirche., row: [hinter, "{die:der} Kirche"] }
          - { say: Neben dem Museum., row: [neben, "{das:dem} Museum"] }
          - { say: Zwischen den Häusern., row: [zwischen, _den_ Häusern] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und ich bin ganz oben, über der Stadt!", text: _über_ der Stadt, picture: noto:cityscape }

selfChecks:
  - statement: Ich kann nach dem Weg fragen und ihn erklären.
    questions:
      - id: a2-1-m1-q1
        type: choice
        prompt: Entschuldigung, wie komme ich zum Kino?
        options: [Um acht Uhr., Geh immer geradeaus., Aus dem Kino.]
        answer: Geh immer geradeaus.
      - id: a2-1-m1-q2
        type: build
        prompt: Du suchst die Post. Was fragst du?
        tiles: [Wie, komme, ich, zur, Post?]
        answer: Wie komme ich zur Post?
  - statement: Ich kann sagen, wie und wohin ich fahre.
    questions:
      - id: a2-1-m1-q3
        type: choice
        prompt: Du brauchst Tabletten. Wohin fährst du?
        options: [Zur Apotheke., Bei der Apotheke., Zur Bäckerei.]
        answer: Zur Apotheke.
      - id: a2-1-m1-q4
        type: build
        prompt: Wie kommst du zur Schule?
        tiles: [Ich, fahre, mit, der, Straßenbahn.]
        answer: Ich fahre mit der Straßenbahn.
  - statement: Ich kann sagen, wo etwas ist.
    questions:
      - id: a2-1-m1-q5
        type: choice
        prompt: Wo ist der Brunnen?
        options: [Vor die Kirche., Vor dem Kirche., Vor der Kirche.]
        answer: Vor der Kirche.
      - id: a2-1-m1-q6
        type: build
        prompt: Wo ist der Spielplatz?
        tiles: [Er, ist, hinter, dem, Schwimmbad.]
        answer: Er ist hinter dem Schwimmbad.
  - statement: Ich kann sagen, mit wem ich unterwegs bin.
    questions:
      - id: a2-1-m1-q7
        type: choice
        prompt: Mit wem ist die Lehrerin im Museum?
        options: [Mit die Kinder., Mit den Kindern., Mit der Kinder.]
        answer: Mit den Kindern.
