id: a2-1-m6
number: 6
title: Zu Gast in Wien
picture: noto:ferris-wheel

guests:
  - { id: tante-nadia, name: Tante Nadia, voice: woman, picture: noto:woman-medium-skin-tone }
  - { id: onkel-omar, name: Onkel Omar, voice: man, picture: noto:man-medium-skin-tone }
  - { id: herr-franz, name: Herr Franz, voice: elderlyMan, picture: own:kellner }
  - { id: frau-gruber, name: Frau Gruber, voice: elderlyWoman, picture: noto:old-woman-medium-light-skin-tone }
  - { id: kellnerin, name: Kellnerin, voice: woman, picture: noto:woman-light-skin-tone }

words:
  - id: restaurant
    article: das
    lemma: Restaurant
    plural: Restaurants
    example: Wir gehen ins Restaurant, wenn Oma Geburtstag hat.
    translations: { en: restaurant }
    picture: own:restaurant
  - id: speisekarte
    article: die
    lemma: Speisekarte
    plural: Speisekarten
    example: Könnten Sie uns bitte die Speisekarte bringen?
    translations: { en: menu }
    picture: own:speisekarte
  - id: begruessen
    lemma: begrüßen
    example: Wir begrüßen die Gäste an der Tür.
    translations: { en: "to greet, to welcome" }
    picture: noto:handshake
  - id: hungrig
    lemma: hungrig
    example: Ich bin hungrig, weil ich noch nichts gegessen habe.
    translations: { en: hungry }
    picture: noto:drooling-face
  - id: vegetarisch
    lemma: vegetarisch
    example: Die Suppe ist vegetarisch, also ohne Fleisch.
    translations: { en: vegetarian }
    picture: own:vegetarisch
  - id: kellner
    article: der
    lemma: Kellner
    plural: Kellner
    example: Der Kellner bringt dem Gast einen Salat.
    translations: { en: waiter }
    picture: own:kellner
  - id: teller
    article: der
    lemma: Teller
    plural: Teller
    example: Vorsicht, der Teller ist heiß!
    translations: { en: plate }
    picture: own:teller
  - id: gabel
    article: die
    lemma: Gabel
    plural: Gabeln
    example: Die Gabel liegt links neben dem Teller.
    translations: { en: fork }
    picture: own:gabel
  - id: messer
    article: das
    lemma: Messer
    plural: Messer
    example: Könntest du mir bitte ein Messer geben?
    translations: { en: knife }
    picture: noto:kitchen-knife
  - id: pfannkuchen
    article: der
    lemma: Pfannkuchen
    plural: Pfannkuchen
    example: Ich hätte gern einen Pfannkuchen mit Honig.
    translations: { en: pancake }
    picture: noto:pancakes
  - id: salz
    article: das
    lemma: Salz
    example: In der Suppe fehlt noch etwas Salz.
    translations: { en: salt }
    picture: noto:salt
  - id: scharf
    lemma: scharf
    example: Iss ein Stück Brot, wenn die Soße zu scharf ist.
    translations: { en: "hot, spicy" }
    picture: noto:hot-pepper
  - id: suess
    lemma: süß
    example: Der Tee ist mir zu süß.
    translations: { en: sweet }
    picture: noto:lollipop
  - id: torte
    article: die
    lemma: Torte
    plural: Torten
    example: Möchte noch jemand ein Stück Torte?
    translations: { en: "gateau, cream cake" }
    picture: noto:shortcake
  - id: loeffel
    article: der
    lemma: Löffel
    plural: Löffel
    example: Für die Suppe brauche ich einen Löffel.
    translations: { en: spoon }
    picture: noto:spoon
  - id: glas
    article: das
    lemma: Glas
    plural: Gläser
    example: Könnte ich bitte ein Glas Wasser haben?
    translations: { en: glass }
    picture: own:glas
  - id: haehnchen
    article: das
    lemma: Hähnchen
    plural: Hähnchen
    example: Heute gibt es Hähnchen mit Reis.
    translations: { en: chicken (as food) }
    picture: noto:poultry-leg
  - id: riesenrad
    article: das
    lemma: Riesenrad
    plural: Riesenräder
    example: Du siehst ganz Wien, wenn du mit dem Riesenrad fährst.
    translations: { en: big wheel }
    picture: noto:ferris-wheel
  - id: brezel
    article: die
    lemma: Brezel
    plural: Brezeln
    example: Mila kauft ihrer Freundin eine Brezel.
    translations: { en: pretzel }
    picture: noto:pretzel
  - id: hamburger
    article: der
    lemma: Hamburger
    plural: Hamburger
    example: Ich hätte gern einen Hamburger ohne Zwiebeln.
    translations: { en: hamburger }
    picture: noto:hamburger
  - id: rechnung
    article: die
    lemma: Rechnung
    plural: Rechnungen
    example: Bringen Sie uns bitte die Rechnung!
    translations: { en: bill }
    picture: own:rechnung

pages:
  - number: 34
    title: Servus in Wien!
    words: [restaurant, speisekarte, begruessen, vegetarisch]
    videos: [a2-1-m6-ich-haette-gern]
    audioExercises: [a2-1-m6-die-tageskarte, a2-1-m6-die-bestellung]
    blocks:
      - type: text
        instruction: Hör zu und ergänze.
        audioExercise: a2-1-m6-die-tageskarte
        style: poster
        title: Restaurant Zimtstern
        paragraphs:
          - Nadia und Omar begrüßen Sie herzlich!
          - Linsensuppe mit [Zitrone] – 5 €
          - Wiener Schnitzel mit Kartoffeln – [16] €
          - Gulasch mit [Nudeln] – 13 €
          - Spinatknödel (vegetarisch) – [11] €
          - Apfelstrudel – 4 €
      - type: box
        kind: phrases
        title: Höflich bestellen
        lines:
          - Ich _hätte gern_ einen Salat.
          - Wir _hätten gern_ zwei Suppen.
          - _Könnte_ ich bitte … haben?
          - _Könntest_ du mir helfen?
          - _Könnten_ Sie uns … bringen?
      - type: choice
        instruction: Was bestellen Amira und Mila? Hör zu und kreuze an.
        audioExercise: a2-1-m6-die-bestellung
        picture: own:speisekarte
        items:
          - { question: Amira isst …, options: [Suppe, Knödel, Strudel], answer: Knödel }
          - { question: Mila isst …, options: [Schnitzel, Pizza, Gulasch], answer: Schnitzel }
          - { question: Beide trinken …, options: [Tee, Wasser, Saft], answer: Saft }
      - type: sentences
        instruction: Sag es höflicher.
        items:
          - { prompt: Ich will einen Tee! (hätte gern), answer: Ich hätte gern einen Tee. }
          - { prompt: Helfen Sie mir! (könnten), answer: Könnten Sie mir (bitte) helfen? }
      - type: speak
        instruction: Ihr seid hungrig. Bestellt von der Speisekarte.
        bubbles: [Was darf es sein?, Ich hätte gern …, Sehr gern!]

  - number: 35
    title: Zwei Kellnerinnen mehr
    words: [kellner, teller, gabel, messer]
    videos: [a2-1-m6-dem-gast-die-suppe]
    audioExercises: [a2-1-m6-wer-bekommt-was]
    blocks:
      - type: text
        instruction: Lies. Wer bekommt was?
        paragraphs:
          - Herr Franz ist seit zwanzig Jahren Kellner. Heute tut ihm der Rücken weh, deshalb helfen Mila und Amira. Er gibt den Mädchen zwei Schürzen und erklärt ihnen die Arbeit. „Die Gabel liegt links, das Messer rechts. Und immer lächeln!“
          - Amira zeigt einer Familie den Tisch. Mila bringt einem Mann das Schnitzel. Leider hält sie den Teller schief. Der Dackel unter dem Tisch findet Mila wunderbar.
      - type: box
        kind: grammar
        title: Sie bringt …
        columns: [Wem? Dativ, Was? Akkusativ]
        rows:
          - ["{der:dem} Gast", die Suppe.]
          - ["{die:der} Frau", den Tee.]
          - ["{das:dem} Kind", ein Eis.]
          - [_den_ Gästen, das Brot.]
        lines: ["Auch: _geben, zeigen, schenken_"]
      - type: match
        instruction: Wem soll Mila was bringen? Hör zu und verbinde.
        audioExercise: a2-1-m6-wer-bekommt-was
        picture: noto:bellhop-bell
        pairs:
          - { left: der Frau am Fenster, right: ein Messer }
          - { left: dem Kind, right: eine Gabel }
          - { left: den Touristen, right: vier Teller }
          - { left: dem Dackel, right: Wasser }
      - type: gaps
        instruction: Ergänze dem, der oder den.
        items:
          - Amira gibt [der] Köchin einen Zettel.
          - Mila bringt [dem] Kellner einen Stuhl.
          - Herr Franz schenkt [den] Freundinnen sein Trinkgeld.
      - type: write
        instruction: Du kommst aus Wien zurück. Wem schenkst du was?
        example: Ich schenke meinem Opa eine Tasse.

  - number: 36
    title: Pech in der Pfanne
    words: [pfannkuchen, salz, scharf, suess]
    videos: [a2-1-m6-wenn]
    audioExercises: [a2-1-m6-kaiserschmarren, a2-1-m6-wiener-woerter]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a2-1-m6-kaiserschmarren
        lines:
          - { speaker: tante-nadia, text: "Dreh den Pfannkuchen um, _wenn_ er unten [braun] ist." }
          - { speaker: mila, text: "Oh nein, jetzt ist er [kaputt]!" }
          - { speaker: tante-nadia, text: "Macht nichts! Wir nennen ihn Kaiserschmarren, _wenn_ er so aussieht. Jetzt fehlt nur noch [Zucker]." }
          - { speaker: mila, text: "Hier, bitte!" }
          - { speaker: tante-nadia, text: "Halt, das ist das [Salz]!" }
      - type: box
        kind: grammar
        title: Sätze mit wenn
        lines:
          - Ich _bin_ hungrig. Dann koche ich.
          - Ich koche, _wenn_ ich hungrig _bin_.
          - Das Verb steht am Ende,
          - wie bei _weil_ und _dass_.
      - type: sentences
        instruction: Tante Nadias Küchentipps. Schreib weiter mit wenn.
        items:
          - { prompt: "Trink Milch, … (Es ist zu scharf.)", answer: wenn es zu scharf ist. }
          - { prompt: "Nimm Honig, … (Du magst es süß.)", answer: wenn du es süß magst. }
          - { prompt: "Ruf mich, … (Du willst backen.)", answer: wenn du backen willst. }
      - type: match
        instruction: So sagt man in Wien. Hör zu und verbinde.
        audioExercise: a2-1-m6-wiener-woerter
        picture: noto:basket
        pairs:
          - { left: Erdäpfel, right: Kartoffeln }
          - { left: Paradeiser, right: Tomaten }
          - { left: Semmeln, right: Brötchen }
          - { left: Palatschinken, right: Pfannkuchen }
      - type: speak
        instruction: Fragt und antwortet mit wenn.
        bubbles: [Wann hilfst du in der Küche?, "Ich helfe, wenn …"]

  - number: 37
    title: Wer war an der Torte?
    words: [torte, loeffel, glas, haehnchen, hungrig]
    videos: [a2-1-m6-etwas-nichts]
    audioExercises: [a2-1-m6-die-spur]
    blocks:
      - type: text
        instruction: Lies. Welche Spuren gibt es?
        paragraphs:
          - Tante Nadia hat eine Sachertorte gebacken. Aber am Morgen stimmt etwas nicht. Jemand war hungrig und hat drei Stücke gegessen! Neben dem Kühlschrank liegt ein Löffel, und auf dem Tisch steht ein Glas mit einem Rest Milch. Sonst fehlt nichts, auch das Hähnchen ist noch da.
          - Natürlich hat niemand etwas gehört. Mila holt ihren Notizblock und schreibt alles auf.
      - type: box
        kind: grammar
        title: Sachen und Personen
        columns: [Was?, Wer?]
        rows:
          - [_alles_, _alle_]
          - [_etwas_, _jemand_]
          - [_nichts_, _niemand_]
      - type: choice
        instruction: Mila fragt alle. Hör zu und kreuze an.
        audioExercise: a2-1-m6-die-spur
        items:
          - { question: Herr Franz war …, options: [in der Küche, zu Hause, im Kino], answer: zu Hause }
          - { question: Amira trinkt nie …, options: [Milch, Saft, Tee], answer: Milch }
          - { question: Wer war es?, options: [Herr Franz, Amira, Onkel Omar], answer: Onkel Omar }
      - type: gaps
        instruction: Ergänze. Jedes Wort passt einmal.
        picture: noto:detective
        hasWordBank: true
        items:
          - Es klingelt. Da ist [jemand] an der Tür.
          - Der Teller ist leer. Mila hat [alles] gegessen.
          - Ich habe Durst. Hast du [etwas] zu trinken?
          - Danke, ich bin satt. Ich möchte [nichts] mehr.
          - Alle schlafen, [niemand] ist wach.
      - type: write
        instruction: Der Tortendieb schreibt Tante Nadia einen Zettel. Was schreibt er?
        example: Liebe Nadia, ich muss dir etwas sagen …

  - number: 38
    title: Ein Abend im Prater
    words: [riesenrad, brezel, hamburger, rechnung]
    audioExercises: [a2-1-m6-zahlen-bitte]
    blocks:
      - type: text
        instruction: Lies Amiras Nachricht. Wo ist sie zu Hause?
        style: letter
        picture: noto:ferris-wheel
        paragraphs:
          - Hallo David, Onkel Omar hat uns in den Prater eingeladen, als Entschuldigung für die Torte. Das Riesenrad ist fast 65 Meter hoch! Von oben habe ich Mila den Stephansdom und die Donau gezeigt. Ich bin immer ein bisschen traurig, wenn ich aus Wien wegfahre. Aber Lindenbrück fehlt mir auch, wenn ich hier bin. Ich glaube, dass man an zwei Orten zu Hause sein kann. Du kennst das ja!
      - type: pictures
        instruction: Was kostet das? Was gibt Onkel Omar? Hör zu und ergänze.
        audioExercise: a2-1-m6-zahlen-bitte
        items:
          - { picture: noto:hamburger, caption: "[8] €" }
          - { picture: noto:pretzel, caption: "[3] €" }
          - { picture: noto:receipt, caption: "zusammen [17] €" }
          - { picture: noto:euro-banknote, caption: "Er gibt [20] €." }
      - type: sequence
        instruction: Am Nachbartisch. Ordne das Gespräch.
        items:
          - Könnten wir bitte zahlen?
          - Gern. Zusammen oder getrennt?
          - Zusammen, bitte.
          - Das macht dann 23 Euro.
          - Hier sind 25 Euro. Stimmt so!
      - type: box
        kind: phrases
        title: Bezahlen
        lines:
          - Die Rechnung, bitte!
          - Wir zahlen _getrennt_.
          - Könnte ich mit Karte zahlen?
          - _Stimmt so!_ (Der Rest ist für Sie.)
      - type: speak
        instruction: Spielt zu dritt. Bestellt etwas und bezahlt.
        bubbles: [Hat es geschmeckt?, "Ja, sehr gut! Die Rechnung, bitte."]

  - number: 39
    title: "Das kann ich: Im Restaurant"
    audioExercises: [a2-1-m6-ein-tisch-fuer-samstag]
    blocks:
      - type: gaps
        instruction: Frau Gruber reserviert. Hör zu und ergänze.
        audioExercise: a2-1-m6-ein-tisch-fuer-samstag
        picture: noto:telephone
        items:
          - Sie hätte gern einen Tisch für [fünf] Personen.
          - Ihre Schwester isst [vegetarisch].
          - Zum Schluss möchte sie eine [Torte].
      - type: selfCheck

audioExercises:
  - id: a2-1-m6-die-tageskarte
    title: Was gibt es heute?
    lines:
      - { speaker: onkel-omar, text: "Servus, Amira! Und du bist sicher Mila. Willkommen in Wien! Seid ihr hungrig?" }
      - { speaker: amira, text: "Und wie, Onkel Omar! Was steht heute auf der Speisekarte?" }
      - { speaker: onkel-omar, text: "Wir haben Linsensuppe mit Zitrone und natürlich Wiener Schnitzel für sechzehn Euro. Das Gulasch gibt es heute mit Nudeln. Die Spinatknödel sind vegetarisch und kosten elf Euro. Aber ihr müsst nicht bezahlen, ihr gehört ja zur Familie!" }
  - id: a2-1-m6-die-bestellung
    title: Was darf es sein?
    lines:
      - { speaker: herr-franz, text: "Guten Abend, die Damen! Was darf es sein? Wieder die Suppe, Amira?" }
      - { speaker: amira, text: "Nein danke, heute hätte ich gern die Knödel. Und du, Mila?" }
      - { speaker: mila, text: "Könnte ich bitte eine Pizza haben?" }
      - { speaker: herr-franz, text: "Pizza haben wir leider nicht. Aber unser Schnitzel ist genauso groß." }
      - { speaker: mila, text: "Gut, dann nehme ich das!" }
      - { speaker: amira, text: "Und könnten Sie uns bitte zweimal Apfelsaft bringen?" }
      - { speaker: herr-franz, text: "Sehr gern, kommt sofort." }
  - id: a2-1-m6-wer-bekommt-was
    title: Wer bekommt was?
    lines:
      - { speaker: herr-franz, text: "Mila, bring bitte der Frau am Fenster ein Messer. Und gib dem Kind eine Gabel, seine liegt schon wieder auf dem Boden." }
      - { speaker: mila, text: "Sofort, Herr Franz! Und was brauchen die Touristen?" }
      - { speaker: herr-franz, text: "Bring ihnen vier Teller. Sie möchten einen Apfelstrudel teilen." }
      - { speaker: mila, text: "Der Dackel schaut mich so lieb an. Darf ich ihm eine Wurst geben?" }
      - { speaker: herr-franz, text: "Nein, nur Wasser. Er hatte heute schon ein Schnitzel!" }
  - id: a2-1-m6-kaiserschmarren
    title: Milas Pfannkuchen
    lines:
      - { speaker: narrator, text: "Heute darf Mila in der Küche helfen. Tante Nadia gibt ihr eine Pfanne." }
      - { speaker: tante-nadia, text: "Dreh den Pfannkuchen um, wenn er unten braun ist." }
      - { speaker: mila, text: "Oh nein, jetzt ist er kaputt!" }
      - { speaker: tante-nadia, text: "Macht nichts! Wir nennen ihn Kaiserschmarren, wenn er so aussieht. Jetzt fehlt nur noch Zucker." }
      - { speaker: mila, text: "Hier, bitte!" }
      - { speaker: tante-nadia, text: "Halt, das ist das Salz!" }
      - { speaker: narrator, text: "Das war knapp! Am Ende schmeckt Milas Nachtisch allen Gästen." }
  - id: a2-1-m6-wiener-woerter
    title: Der Einkaufszettel
    lines:
      - { speaker: mila, text: "Amira, ich verstehe den Einkaufszettel nicht. Was sind denn Erdäpfel?" }
      - { speaker: amira, text: "Das sind Kartoffeln, Mila. In Wien sagst du Paradeiser, wenn du Tomaten möchtest. Und du bekommst Brötchen, wenn du Semmeln bestellst." }
      - { speaker: mila, text: "Hier steht noch: Eier für Palatschinken. Aber du isst doch keinen Schinken!" }
      - { speaker: amira, text: "Keine Sorge, Palatschinken sind Pfannkuchen, ganz ohne Fleisch." }
      - { speaker: mila, text: "Ich spreche seit zwölf Jahren Deutsch, und jetzt brauche ich ein Wörterbuch!" }
  - id: a2-1-m6-die-spur
    title: Mila sucht den Dieb
    lines:
      - { speaker: mila, text: "Herr Franz, haben Sie in der Nacht etwas gesehen?" }
      - { speaker: herr-franz, text: "Nein, nichts. Ich war zu Hause." }
      - { speaker: mila, text: "Ist das dein Glas, Amira?" }
      - { speaker: amira, text: "Nein, Mila, ich trinke nie Milch. Und du, Onkel Omar?" }
      - { speaker: onkel-omar, text: "Ich habe geschlafen! Außerdem war die Torte viel zu süß." }
      - { speaker: mila, text: "Woher wissen Sie das? Von uns hat sie noch niemand probiert!" }
      - { speaker: onkel-omar, text: "Na gut, ich erzähle euch alles." }
  - id: a2-1-m6-zahlen-bitte
    title: Zahlen, bitte!
    lines:
      - { speaker: onkel-omar, text: "Entschuldigung, könnten Sie uns bitte die Rechnung bringen?" }
      - { speaker: kellnerin, text: "Gern. Ein Hamburger für acht Euro, eine Brezel für drei Euro und zwei Limonaden. Das macht zusammen siebzehn Euro. Und Sie hatten gar nichts? Wir haben auch Torte!" }
      - { speaker: onkel-omar, text: "Nein danke, bitte keine Torte! Hier sind zwanzig Euro. Stimmt so." }
      - { speaker: mila, text: "Vielen Dank für die Einladung! Könnten wir jetzt noch einmal mit dem Riesenrad fahren?" }
  - id: a2-1-m6-ein-tisch-fuer-samstag
    title: Ein Tisch für Samstag
    lines:
      - { speaker: frau-gruber, text: "Grüß Gott, hier ist Frau Gruber. Ich hätte gern einen Tisch für fünf Personen, am Samstag um sieben." }
      - { speaker: tante-nadia, text: "Sehr gern. Isst jemand kein Fleisch?" }
      - { speaker: frau-gruber, text: "Ja, meine Schwester isst vegetarisch. Sie hat Geburtstag. Könnten Sie uns zum Schluss eine Torte bringen?" }
      - { speaker: tante-nadia, text: "Natürlich! Aber bitte sagen Sie meinem Mann nichts. Die Torte ist nur sicher, wenn er sie nicht findet." }

videos:
  - id: a2-1-m6-ich-haette-gern
    title: Ich hätte gern …
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Ich will Kuchen! Oh, das war nicht höflich. Wie geht es besser?", text: Ich will Kuchen!, picture: noto:shortcake }
      - layout: dialogue
        heading: Im Restaurant
        steps:
          - { speaker: herr-franz, say: Guten Tag! Was darf es sein? }
          - { speaker: amira, say: Ich hätte gern einen Salat., text: Ich _hätte gern_ einen Salat. }
          - { speaker: mila, say: Könnte ich bitte einen Tee haben?, text: _Könnte_ ich bitte einen Tee haben? }
      - layout: table
        heading: So ist es höflich
        steps:
          - { say: "Sprich nach: Ich hätte gern eine Suppe.", row: [ich, Ich _hätte gern_ eine Suppe.] }
          - { say: "Einen Freund fragst du: Könntest du mir helfen?", row: [du, _Könntest_ du mir helfen?] }
          - { say: "Den Kellner fragst du: Könnten Sie mir helfen?", row: [Sie, _Könnten_ Sie mir helfen?] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Also noch einmal: Ich hätte gern drei Krümel, bitte!", text: "Ich _hätte gern_ drei Krümel, bitte!" }
  - id: a2-1-m6-dem-gast-die-suppe
    title: Er bringt dem Gast die Suppe
    scenes:
      - layout: mascot
        steps:
          - { say: Der Kellner hat heute viel Arbeit. Wem bringt er was?, text: Wem? Was?, picture: own:kellner }
      - layout: sentences
        heading: Sache und Person
        steps:
          - { say: Was bringt er? Die Suppe. Die Sache steht im Akkusativ., tiles: [Er, bringt, _die Suppe_.], picture: noto:pot-of-food }
          - { say: Wem bringt er die Suppe? Dem Gast. Die Person steht hier im Dativ., tiles: [Er, bringt, _dem Gast_, die Suppe.], picture: noto:man }
      - layout: table
        heading: Zuerst die Person, dann die Sache
        columns: ["–", Wem?, Was?]
        steps:
          - { say: "Meistens kommt die Person zuerst: Er zeigt der Frau den Tisch.", row: [Er zeigt, "{die:der} Frau", den Tisch.] }
          - { say: Er gibt dem Kind eine Gabel., row: [Er gibt, "{das:dem} Kind", eine Gabel.] }
          - { say: Er bringt den Gästen das Brot., row: [Er bringt, _den_ Gästen, das Brot.] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Und am Abend schenkt er dem Vogel die Krümel. Danke!, text: "Er schenkt {der:dem} Vogel die Krümel." }
  - id: a2-1-m6-wenn
    title: Sätze mit wenn
    scenes:
      - layout: dialogue
        heading: Wann?
        steps:
          - { speaker: amira, say: "Tante Nadia, wann machst du Pfannkuchen?" }
          - { speaker: tante-nadia, say: "Ich mache sie, wenn du mir hilfst.", text: "Ich mache sie, _wenn_ du mir _hilfst_." }
      - layout: sentences
        heading: Das Verb geht ans Ende
        steps:
          - { say: "Aus zwei Sätzen machen wir einen. Ich bin hungrig. Dann koche ich.", tiles: [Ich, _bin_, hungrig.], picture: noto:drooling-face }
          - { say: "Ich koche, wenn ich hungrig bin. Das Verb steht am Ende.", tiles: ["Ich koche,", wenn, ich, hungrig, _bin_.] }
      - layout: table
        heading: wann oder wenn?
        steps:
          - { say: "In der Frage hörst du ein A: Wann kommst du?", row: [Frage, W_a_nn kommst du?] }
          - { say: "In der Antwort hörst du ein E: Wenn ich Zeit habe.", row: [Antwort, W_e_nn ich Zeit habe.] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Ich singe, wenn ich glücklich bin. Und wann singst du?", text: "Ich singe, _wenn_ ich glücklich _bin_.", picture: noto:musical-notes }
  - id: a2-1-m6-etwas-nichts
    title: etwas, nichts, jemand, niemand
    scenes:
      - layout: cards
        heading: Sachen
        steps:
          - { say: "Schau mal, da liegt etwas auf dem Teller.", text: _etwas_, picture: noto:pancakes }
          - { say: Und jetzt? Jetzt liegt da nichts. Der Teller ist leer., text: _nichts_, picture: own:teller }
      - layout: cards
        heading: Personen
        steps:
          - { say: Hier sitzt jemand. Ich kenne die Person nicht., text: _jemand_, picture: own:sitzen }
          - { say: Und hier sitzt niemand. Der Stuhl ist frei., text: _niemand_, picture: noto:chair }
      - layout: dialogue
        heading: Wo ist der Keks?
        steps:
          - { speaker: mila, say: Hat jemand meinen Keks gesehen?, text: Hat _jemand_ meinen Keks gesehen? }
          - { say: "Nein, ich habe nichts gesehen.", text: "Nein, ich habe _nichts_ gesehen." }
          - { speaker: mila, say: "Fips, du hast da etwas am Schnabel!", text: "Fips, du hast da _etwas_ am Schnabel!" }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Na gut, ich habe alles gegessen. Niemand ist perfekt!", text: Ich habe _alles_ gegessen., picture: noto:cookie }

selfChecks:
  - statement: Ich kann höflich bestellen und bezahlen.
    questions:
      - id: a2-1-m6-q1
        type: build
        prompt: "Der Kellner fragt: Was darf es sein?"
        tiles: [Ich, hätte, gern, einen, Pfannkuchen.]
        answer: Ich hätte gern einen Pfannkuchen.
      - id: a2-1-m6-q2
        type: choice
        prompt: Du möchtest im Restaurant bezahlen. Was sagst du?
        options: ["Die Speisekarte, bitte!", "Die Rechnung, bitte!", Guten Appetit!]
        answer: Die Rechnung, bitte!
  - statement: Ich kann sagen, wem ich etwas gebe.
    questions:
      - id: a2-1-m6-q3
        type: choice
        prompt: Wem bringt der Kellner die Suppe?
        options: [Der Gast., Die Gäste., Dem Gast.]
        answer: Dem Gast.
      - id: a2-1-m6-q4
        type: build
        prompt: Deine Freundin hat keine Gabel. Was machst du?
        tiles: [Ich, gebe, ihr, eine, Gabel.]
        answer: Ich gebe ihr eine Gabel.
  - statement: Ich kann Sätze mit wenn bilden.
    questions:
      - id: a2-1-m6-q5
        type: build
        prompt: Wann isst du eine Brezel?
        tiles: ["Immer,", wenn, ich, hungrig, bin.]
        answer: Immer, wenn ich hungrig bin.
  - statement: Ich kann jemand, niemand und nichts benutzen.
    questions:
      - id: a2-1-m6-q6
        type: choice
        prompt: Das Restaurant ist ganz leer. Wer ist da?
        options: [Niemand., Jemand., Alle.]
        answer: Niemand.
