id: a1-2-m2
number: 2
title: Bei uns zu Hause
picture: noto:couch-and-lamp

guests:
  - { id: lena, name: Lena, voice: teenGirl, picture: noto:girl-light-skin-tone }

words:
  - id: kueche
    article: die
    lemma: Küche
    plural: Küchen
    example: Papa kocht in der Küche.
    translations: { en: kitchen }
    picture: own:kueche
  - id: bad
    article: das
    lemma: Bad
    plural: Bäder
    example: Meine Zahnbürste ist im Bad.
    translations: { en: bathroom }
    picture: own:bad
  - id: toilette
    article: die
    lemma: Toilette
    plural: Toiletten
    example: Entschuldigung, wo ist die Toilette?
    translations: { en: toilet }
    picture: noto:toilet
  - id: garten
    article: der
    lemma: Garten
    plural: Gärten
    example: Mila spielt im Garten Fußball.
    translations: { en: garden }
    picture: own:garten
  - id: schluessel
    article: der
    lemma: Schlüssel
    plural: Schlüssel
    example: Der Schlüssel ist auf dem Tisch.
    translations: { en: key }
    picture: noto:key
  - id: suchen
    lemma: suchen
    example: Wir suchen den Schlüssel überall.
    translations: { en: to look for }
    picture: noto:magnifying-glass-tilted-left
  - id: sofa
    article: das
    lemma: Sofa
    plural: Sofas
    example: Der Hund schläft auf dem Sofa.
    translations: { en: sofa }
    picture: own:sofa
  - id: teppich
    article: der
    lemma: Teppich
    plural: Teppiche
    example: Emma spielt auf dem Teppich.
    translations: { en: "rug, carpet" }
    picture: own:teppich
  - id: regal
    article: das
    lemma: Regal
    plural: Regale
    example: Die Bücher stehen im Regal.
    translations: { en: "shelves, bookcase" }
    picture: own:regal
  - id: bett
    article: das
    lemma: Bett
    plural: Betten
    example: Die Katze ist unter dem Bett.
    translations: { en: bed }
    picture: noto:bed
  - id: schrank
    article: der
    lemma: Schrank
    plural: Schränke
    example: Mein Schrank ist groß und braun.
    translations: { en: "wardrobe, cupboard" }
    picture: own:schrank
  - id: lampe
    article: die
    lemma: Lampe
    plural: Lampen
    example: Am Abend mache ich die Lampe an.
    translations: { en: lamp }
    picture: own:lampe
  - id: spiegel
    article: der
    lemma: Spiegel
    plural: Spiegel
    example: Der Spiegel hängt an der Wand.
    translations: { en: mirror }
    picture: noto:mirror
  - id: bild
    article: das
    lemma: Bild
    plural: Bilder
    example: Amira malt ein Bild für ihr Zimmer.
    translations: { en: picture }
    picture: noto:framed-picture
  - id: aufraeumen
    lemma: aufräumen
    example: Ich muss mein Zimmer aufräumen.
    translations: { en: to tidy up }
    picture: own:aufraeumen
  - id: putzen
    lemma: putzen
    example: Am Samstag putzen wir die Wohnung.
    translations: { en: to clean }
    picture: own:putzen
  - id: fenster
    article: das
    lemma: Fenster
    plural: Fenster
    example: Kannst du bitte das Fenster aufmachen?
    translations: { en: window }
    picture: noto:window
  - id: pflanze
    article: die
    lemma: Pflanze
    plural: Pflanzen
    example: Die Pflanze braucht Wasser.
    translations: { en: plant }
    picture: noto:potted-plant
  - id: tuer
    article: die
    lemma: Tür
    plural: Türen
    example: Wer ist an der Tür?
    translations: { en: door }
    picture: noto:door
  - id: klingel
    article: die
    lemma: Klingel
    plural: Klingeln
    example: Die Klingel ist sehr laut.
    translations: { en: doorbell }
    picture: own:klingel
  - id: fernseher
    article: der
    lemma: Fernseher
    plural: Fernseher
    example: Der Fernseher steht im Wohnzimmer.
    translations: { en: television set }
    picture: noto:television
  - id: kuehlschrank
    article: der
    lemma: Kühlschrank
    plural: Kühlschränke
    example: Die Milch ist im Kühlschrank.
    translations: { en: fridge }
    picture: own:kuehlschrank

pages:
  - number: 10
    title: Marktplatz Nummer vier
    words: [kueche, bad, toilette, garten]
    videos: [a1-2-m2-im-in-der]
    audioExercises: [a1-2-m2-opa-ruft-an, a1-2-m2-so-wohnt-mila]
    blocks:
      - type: text
        instruction: Lies. Unterstreiche die Räume.
        title: Jonas erzählt
        paragraphs:
          - Wir wohnen am Marktplatz, ganz oben. Die Wohnung hat ein Wohnzimmer, ein Schlafzimmer und zwei Kinderzimmer. In der Küche ist Papa der Chef. Leider haben wir nur ein Bad und eine Toilette für fünf Personen! Einen Garten gibt es nicht.
      - type: box
        kind: grammar
        title: Wo? in + Dativ
        rows:
          - ["{der:der} Garten", "{der:im} Garten"]
          - ["{die:die} Küche", "in {die:der} Küche"]
          - ["{das:das} Bad", "{das:im} Bad"]
        lines: [im = in dem]
      - type: match
        instruction: Opa Karl ruft an. Wer ist wo? Hör zu und verbinde.
        audioExercise: a1-2-m2-opa-ruft-an
        picture: noto:telephone-receiver
        pairs:
          - { left: Papa ist, right: in der Küche. }
          - { left: Lena ist, right: im Bad. }
          - { left: Mama ist, right: im Wohnzimmer. }
          - { left: Bruno ist, right: im Schlafzimmer. }
      - type: trueFalse
        instruction: Und wie wohnt Mila? Hör zu und kreuze an.
        audioExercise: a1-2-m2-so-wohnt-mila
        items:
          - { statement: "Milas Zimmer ist unten.", isTrue: false }
          - { statement: "Die Familie isst im Wohnzimmer.", isTrue: false }
          - { statement: "Milas Lieblingsplatz ist der Garten.", isTrue: true }
      - type: gaps
        instruction: „Im“ oder „in der“? Ergänze.
        items:
          - Ich dusche [im] Bad.
          - Wir kochen [in der] Küche.
          - Fips singt [im] Garten.
          - Wir lernen [in der] Schule.
      - type: speak
        instruction: Wo bist du? Spiel Pantomime. Die anderen raten.
        bubbles: ["Du kochst. Bist du in {die:der} Küche?", "Ja, genau!"]

  - number: 11
    title: Der Schlüssel ist weg!
    words: [schluessel, suchen, sofa, teppich, regal]
    videos: [a1-2-m2-auf-unter-an]
    audioExercises: [a1-2-m2-die-suche]
    blocks:
      - type: dialogue
        instruction: Lest die Szene zu zweit.
        lines:
          - { speaker: jonas, text: "Hilfe, mein Schlüssel ist weg!" }
          - { speaker: david, text: "Ein Fall für Detektiv David! Hängt er nicht _an_ {die:der} Wand?" }
          - { speaker: jonas, text: "Nein. Ich komme nach Hause, hole Käse – und weg ist er!" }
          - { speaker: david, text: "Ist er _auf_ {der:dem} Tisch?" }
          - { speaker: jonas, text: "Nein, auch nicht _unter_ {der:dem} Tisch." }
          - { speaker: david, text: "Dann suchen wir im Wohnzimmer." }
      - type: box
        kind: grammar
        title: Wo? auf, unter, an
        rows:
          - [_auf_, "{der:dem} Teppich"]
          - [_unter_, "{das:dem} Sofa"]
          - [_an_, "{die:der} Wand"]
        lines: ["Dativ: {der:dem}, {die:der}, {das:dem}", am = an dem]
      - type: pictures
        instruction: Was finden die Detektive wo? Hör zu und ergänze.
        audioExercise: a1-2-m2-die-suche
        items:
          - { picture: noto:camera, caption: "[unter] dem Sofa" }
          - { picture: noto:toothbrush, caption: "auf dem [Regal]" }
          - { picture: noto:notebook, caption: "unter dem [Teppich]" }
          - { picture: noto:watch, caption: "[an] der Lampe" }
      - type: gaps
        instruction: „Dem“ oder „der“? Ergänze.
        items:
          - Bruno schläft auf [dem] Sofa.
          - Emma sitzt auf [dem] Teppich.
          - Das Wort steht an [der] Tafel.
          - Der Käse ist auf [der] Pizza.
      - type: speak
        instruction: Versteckt einen Schlüssel im Klassenzimmer und fragt.
        bubbles: ["Ist er unter {der:dem} Stuhl?", Nein!, "Auf {das:dem} Regal?"]

  - number: 12
    title: Sein Zimmer, ihr Zimmer
    words: [bett, schrank, lampe, spiegel, bild]
    videos: [a1-2-m2-sein-ihr]
    audioExercises: [a1-2-m2-in-lenas-zimmer]
    blocks:
      - type: text
        style: letter
        instruction: Lies. Markiere sein(e) und ihr(e).
        title: Davids Notizen
        paragraphs:
          - "Hier wohnt Jonas: Sein Bett ist ein Hochbett. Seine Lampe ist kaputt, und sein Schrank geht nicht zu. Chaos!"
          - "Hier wohnt Lena: Ihr Zimmer ist ordentlich. Ihr Spiegel ist riesig, und ihre Bilder hängen ganz gerade. Sehr verdächtig!"
      - type: box
        kind: grammar
        title: sein und ihr
        columns: [Jonas (er), Lena (sie)]
        rows:
          - ["{der:sein} Schrank", "{der:ihr} Schrank"]
          - ["{die:seine} Lampe", "{die:ihre} Lampe"]
          - ["{das:sein} Bett", "{das:ihr} Bett"]
          - [sein_e_ Bilder, ihr_e_ Bilder]
        lines: [Er sucht sein_en_ Schlüssel.]
      - type: choice
        instruction: Hat Lena den Schlüssel? Hör zu und kreuze an.
        audioExercise: a1-2-m2-in-lenas-zimmer
        picture: noto:detective
        items:
          - { question: Auf dem Bett ist, options: [sein Schlüssel, ihr Schlüssel], answer: ihr Schlüssel }
          - { question: Lenas Schlüssel ist, options: [rot, blau], answer: rot }
          - { question: Im Schrank ist, options: [seine Kamera, seine Schokolade], answer: seine Schokolade }
      - type: gaps
        instruction: Ergänze „sein“, „seine“, „ihr“ oder „ihre“.
        items:
          - "Amiras Bild: [ihr] Bild"
          - "Davids Lampe: [seine] Lampe"
          - "Milas Gitarre: [ihre] Gitarre"
          - "Papas Spiegel: [sein] Spiegel"
      - type: write
        instruction: Beschreib das Zimmer von deinem Freund oder deiner Freundin.
        example: Ihr Zimmer ist klein. Ihre Lampe steht auf dem Tisch.

  - number: 13
    title: Alle müssen aufräumen
    words: [aufraeumen, putzen, fenster, pflanze]
    videos: [a1-2-m2-ich-muss]
    audioExercises: [a1-2-m2-der-putzplan, a1-2-m2-keine-zeit]
    blocks:
      - type: text
        style: poster
        instruction: Hör zu und ergänze.
        audioExercise: a1-2-m2-der-putzplan
        title: "Putzplan: Opa kommt!"
        paragraphs:
          - "[Lena] muss die Fenster putzen."
          - Mama muss die [Pflanzen] gießen.
          - "[Papa] muss das Geschirr spülen."
          - Jonas muss sein Zimmer [aufräumen].
          - Bruno muss [baden].
      - type: box
        kind: grammar
        title: müssen
        rows:
          - [ich, _muss_]
          - [du, _musst_]
          - ["er, sie, es", _muss_]
          - [wir, müssen]
          - [ihr, müsst]
          - ["sie, Sie", müssen]
        lines: [Der Infinitiv steht am Ende.]
      - type: choice
        instruction: Jonas braucht Hilfe. Hör die Nachrichten und kreuze an.
        audioExercise: a1-2-m2-keine-zeit
        picture: noto:bucket
        items:
          - { question: Amira muss, options: [den Stall putzen, kochen], answer: den Stall putzen }
          - { question: David muss, options: [lernen, Klavier üben], answer: Klavier üben }
          - { question: Mila muss, options: [aufstehen, aufräumen], answer: aufstehen }
      - type: gaps
        instruction: Ergänze die richtige Form von „müssen“.
        items:
          - Du [musst] den Tisch decken.
          - Wir [müssen] Staub saugen.
          - Ich [muss] Bruno füttern.
          - Ihr [müsst] leise sein.
      - type: speak
        instruction: Wer muss zu Hause was machen? Fragt in der Klasse.
        bubbles: [Musst du putzen?, "Nein, aber ich muss aufräumen."]

  - number: 14
    title: Kapitän Karl löst den Fall
    words: [tuer, klingel, fernseher, kuehlschrank]
    audioExercises: [a1-2-m2-opa-hat-hunger]
    blocks:
      - type: text
        instruction: Lies. Warum muss Opa Karl warten? Unterstreiche zwei Gründe.
        picture: noto:anchor
        paragraphs:
          - Um sechs Uhr steht Opa Karl an der Tür. Er klingelt – einmal, zweimal, dreimal. Aber die Klingel ist kaputt. Dann klopft er, aber der Fernseher im Wohnzimmer ist sehr laut. Zum Glück hört Bruno gut. Er bellt, und Jonas macht endlich auf.
      - type: sequence
        instruction: Was passiert dann? Hör zu und nummeriere.
        audioExercise: a1-2-m2-opa-hat-hunger
        items:
          - Opa findet die Wohnung ordentlich.
          - Jonas macht den Fernseher aus.
          - Opa möchte ein Käsebrot.
          - Opa findet den Schlüssel im Kühlschrank.
      - type: match
        instruction: Du hast Besuch. Welche Antwort passt? Verbinde.
        pairs:
          - { left: "Wer ist an der Tür?", right: Das ist mein Opa. }
          - { left: "Wo ist der Saft?", right: Er steht im Kühlschrank. }
          - { left: "Wo kann ich schlafen?", right: Auf dem Sofa. }
          - { left: "Sehen wir einen Film?", right: "Nein, der Fernseher ist kaputt." }
      - type: speak
        instruction: Spielt einen Besuch.
        bubbles: ["Hallo! Komm rein!", "Danke. Wo ist denn dein Zimmer?", "Hier! Mein Name steht an der Tür."]
      - type: box
        kind: phrases
        title: Besuch ist da
        lines:
          - Herzlich willkommen!
          - Komm rein!
          - Möchtest du etwas trinken?
          - Hier ist es aber gemütlich!

  - number: 15
    title: "Das kann ich: Wohnen"
    audioExercises: [a1-2-m2-flockes-haus]
    blocks:
      - type: trueFalse
        instruction: Wie wohnt Kaninchen Flocke? Hör zu und kreuze an.
        audioExercise: a1-2-m2-flockes-haus
        picture: noto:rabbit
        items:
          - { statement: "Flockes Stall steht am Fenster.", isTrue: true }
          - { statement: "Flocke frühstückt in der Küche.", isTrue: true }
          - { statement: "Sein Schlafplatz ist auf dem Bett.", isTrue: false }
      - type: selfCheck

audioExercises:
  - id: a1-2-m2-opa-ruft-an
    title: Opa Karl ruft an
    lines:
      - { speaker: opa-karl, text: "Hallo, Jonas! Ich komme am Samstag. Ist dein Vater da?" }
      - { speaker: jonas, text: "Ja, Opa, er ist in der Küche." }
      - { speaker: opa-karl, text: "Und Lena?" }
      - { speaker: jonas, text: "Sie ist im Bad, schon eine Stunde! Mama liest im Wohnzimmer." }
      - { speaker: opa-karl, text: "Und wer schnarcht da so laut?" }
      - { speaker: jonas, text: "Das ist mein Hund. Bruno ist im Schlafzimmer." }
  - id: a1-2-m2-so-wohnt-mila
    title: So wohnt Mila
    lines:
      - { speaker: mila, text: "Ich wohne in der Gartenstraße. Das Haus ist alt, aber schön." }
      - { speaker: mila, text: "Mein Zimmer und das Bad sind oben. Das Wohnzimmer ist unten. Wir essen immer in der Küche." }
      - { speaker: mila, text: "Mein Lieblingsplatz ist der Garten. Da spiele ich Fußball." }
      - { speaker: frau-berger, text: "Ja, und jetzt haben wir keine Blumen mehr!" }
  - id: a1-2-m2-die-suche
    title: Zwei Detektive im Wohnzimmer
    lines:
      - { speaker: david, text: "Hier unter dem Sofa ist etwas!" }
      - { speaker: jonas, text: "Mein Schlüssel?" }
      - { speaker: david, text: "Nein, deine Kamera. Und auf dem Regal ist eine Zahnbürste." }
      - { speaker: jonas, text: "Toll! Und mein Heft ist unter dem Teppich." }
      - { speaker: david, text: "Jonas, warum hängt deine Uhr an der Lampe?" }
      - { speaker: jonas, text: "Keine Ahnung. Jetzt habe ich alles wieder, nur den Schlüssel nicht!" }
  - id: a1-2-m2-in-lenas-zimmer
    title: In Lenas Zimmer
    lines:
      - { speaker: lena, text: "Was macht ihr denn hier?" }
      - { speaker: david, text: "Jonas sucht seinen Schlüssel. Und da auf dem Bett ist er ja!" }
      - { speaker: jonas, text: "Nein, David, das ist Lenas Schlüssel. Ihr Schlüssel ist rot. Mein Schlüssel ist blau." }
      - { speaker: david, text: "Und was ist da im Schrank?" }
      - { speaker: lena, text: "Das ist nur seine Schokolade." }
      - { speaker: jonas, text: "Meine Schokolade? Lena!" }
  - id: a1-2-m2-der-putzplan
    title: Der Putzplan
    lines:
      - { speaker: herr-winkler, text: "Heute Abend kommt Opa! Lena, du musst die Fenster putzen. Mama muss die Pflanzen gießen." }
      - { speaker: lena, text: "Und was machst du, Papa?" }
      - { speaker: herr-winkler, text: "Ich muss das Geschirr spülen. Und Jonas muss sein Zimmer aufräumen." }
      - { speaker: jonas, text: "Bruno hat es gut. Er hat frei." }
      - { speaker: herr-winkler, text: "Nein, nein! Bruno muss baden." }
  - id: a1-2-m2-keine-zeit
    title: Drei Nachrichten für Jonas
    lines:
      - { speaker: narrator, text: "Jonas möchte nicht allein aufräumen. Haben seine Freunde Zeit?" }
      - { speaker: amira, text: "Hier ist Amira. Ich kann leider nicht kommen. Ich muss den Stall putzen." }
      - { speaker: david, text: "Hallo, hier ist David. Ich muss heute Klavier üben." }
      - { speaker: mila, text: "Hier ist Mila. Ich komme gern! Aber zuerst muss ich aufstehen. Das kann dauern." }
  - id: a1-2-m2-opa-hat-hunger
    title: Opa hat Hunger
    lines:
      - { speaker: jonas, text: "Herzlich willkommen, Opa! Komm rein!" }
      - { speaker: opa-karl, text: "Die Wohnung ist aber ordentlich!" }
      - { speaker: jonas, text: "Moment, ich mache den Fernseher aus. Hast du Hunger?" }
      - { speaker: opa-karl, text: "Ja, ich möchte ein Käsebrot." }
      - { speaker: narrator, text: "Opa Karl macht den Kühlschrank auf." }
      - { speaker: opa-karl, text: "Was ist denn das? Unter dem Käse ist ein Schlüssel!" }
      - { speaker: jonas, text: "Mein Schlüssel! Und er ist noch ganz frisch!" }
  - id: a1-2-m2-flockes-haus
    title: So wohnt Flocke
    lines:
      - { speaker: amira, text: "Mein Kaninchen heißt Flocke. Sein Stall steht im Kinderzimmer, direkt am Fenster." }
      - { speaker: amira, text: "Aber Flocke ist fast nie im Stall. Flocke frühstückt in der Küche und spielt auf dem Teppich." }
      - { speaker: amira, text: "Am Abend muss ich mein Kaninchen immer suchen. Es schläft nämlich gern unter dem Bett." }

videos:
  - id: a1-2-m2-im-in-der
    title: im Bad, in der Küche
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Heute besuche ich Familie Berger. Aber wo sind alle?", text: "Wo sind alle?", picture: noto:house-with-garden }
      - layout: cards
        heading: Wo?
        steps:
          - { say: "Mila spielt im Garten.", text: "{der:im} Garten", picture: own:garten }
          - { say: "Paul duscht im Bad.", text: "{das:im} Bad", picture: own:bad }
          - { say: "Die Eltern sind in der Küche.", text: "in {die:der} Küche", picture: own:kueche }
      - layout: table
        heading: in + Dativ
        columns: ["Was?", "Wo?"]
        steps:
          - { say: "Achte auf den Artikel: der Garten, im Garten.", row: ["{der:der} Garten", "{der:im} Garten"] }
          - { say: "Das Bad, im Bad.", row: ["{das:das} Bad", "{das:im} Bad"] }
          - { say: "Aber: die Küche, in der Küche.", row: ["{die:die} Küche", "in {die:der} Küche"] }
          - say: Das ist der Dativ.
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und wo gibt es Krümel? Natürlich in der Küche!", text: "In {die:der} Küche!", picture: noto:bread }
  - id: a1-2-m2-auf-unter-an
    title: auf, unter, an
    scenes:
      - layout: mascot
        pose: listening
        steps:
          - { say: "Achtung, Katze! Ein Vogel fragt immer: Wo ist Mimi?", text: "Wo ist Mimi?", picture: noto:cat }
      - layout: cards
        heading: Mimi ist …
        steps:
          - { say: "Mimi ist auf dem Tisch.", text: "_auf_ {der:dem} Tisch", picture: own:a1-2-katze-auf }
          - { say: "Jetzt ist sie unter dem Tisch.", text: "_unter_ {der:dem} Tisch", picture: own:a1-2-katze-unter }
          - { say: "Und jetzt sitzt sie an der Tür.", text: "_an_ {die:der} Tür", picture: own:a1-2-katze-an }
      - layout: table
        heading: Wo? Dativ!
        steps:
          - { say: "Du brauchst wieder den Dativ: auf dem Tisch.", row: ["{der:der} Tisch", "auf {der:dem} Tisch"] }
          - { say: "Das Sofa, unter dem Sofa.", row: ["{das:das} Sofa", "unter {das:dem} Sofa"] }
          - { say: "Die Tür, an der Tür.", row: ["{die:die} Tür", "an {die:der} Tür"] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Und ich? Ich sitze auf dem Schrank. Hier bin ich sicher!", text: "_auf_ {der:dem} Schrank", picture: own:schrank }
  - id: a1-2-m2-sein-ihr
    title: sein und ihr
    scenes:
      - layout: cards
        heading: Er oder sie?
        steps:
          - { say: "Jonas hat einen Hund. Sein Hund heißt Bruno.", text: "Jonas: _sein_ Hund", picture: noto:dog }
          - { say: "Amira hat ein Kaninchen. Ihr Kaninchen heißt Flocke.", text: "Amira: _ihr_ Kaninchen", picture: noto:rabbit }
      - layout: table
        heading: Wie bei mein und dein
        columns: [er, sie]
        steps:
          - { say: "Sprich nach: sein Schrank, ihr Schrank.", row: ["{der:sein} Schrank", "{der:ihr} Schrank"] }
          - { say: "Sein Bett, ihr Bett.", row: ["{das:sein} Bett", "{das:ihr} Bett"] }
          - { say: "Seine Lampe, ihre Lampe.", row: ["{die:seine} Lampe", "{die:ihre} Lampe"] }
          - { say: "Und im Plural: seine Bilder, ihre Bilder.", row: [sein_e_ Bilder, ihr_e_ Bilder] }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Mila hat eine Gitarre. Seine oder ihre?", text: "Mila und … Gitarre", picture: noto:guitar }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Genau, das ist ihre Gitarre!", text: "Mila und {die:ihre} Gitarre", picture: noto:guitar }
  - id: a1-2-m2-ich-muss
    title: Ich muss aufräumen
    scenes:
      - layout: dialogue
        heading: Keine Zeit!
        steps:
          - { say: "Jonas, spielen wir heute im Park?" }
          - { speaker: jonas, say: "Das geht nicht. Ich muss aufräumen.", text: "Das geht nicht. Ich _muss_ aufräumen." }
      - layout: table
        heading: müssen
        picture: noto:broom
        steps:
          - { say: "Das Verb heißt müssen. Ich muss.", row: [ich, _muss_] }
          - { say: "Du musst.", row: [du, _musst_] }
          - { say: "Er muss. Hier steht kein T am Ende!", row: ["er, sie, es", _muss_] }
          - { say: "Wir müssen, sie müssen.", row: ["wir, sie", müssen] }
          - { say: "Ihr müsst.", row: [ihr, müsst] }
      - layout: sentences
        heading: Der Infinitiv steht am Ende
        steps:
          - { say: "Der Infinitiv steht am Ende: Er muss das Bad putzen.", tiles: [Er, _muss_, das Bad, _putzen._] }
          - { say: "Musst du auch aufräumen?", tiles: [_Musst_, du, auch, "_aufräumen?_"] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Ich muss nur die Krümel essen!", text: Ich _muss_ nur die Krümel _essen_! }

selfChecks:
  - statement: Ich kann eine Wohnung beschreiben.
    questions:
      - id: a1-2-m2-q1
        type: choice
        prompt: Wo kannst du duschen?
        options: [Im Schrank., Im Regal., Im Bad.]
        answer: Im Bad.
      - id: a1-2-m2-q2
        type: build
        prompt: Wo steht der Kühlschrank?
        tiles: [Er, steht, in, der, Küche.]
        answer: Er steht in der Küche.
  - statement: Ich kann sagen, wo etwas ist.
    questions:
      - id: a1-2-m2-q3
        type: choice
        prompt: Wo hängt das Bild?
        options: [An der Wand., An die Wand., An dem Wand.]
        answer: An der Wand.
      - id: a1-2-m2-q4
        type: build
        prompt: Wo schläft die Katze?
        tiles: [Sie, schläft, unter, dem, Sofa.]
        answer: Sie schläft unter dem Sofa.
  - statement: Ich kann sagen, was ich machen muss.
    questions:
      - id: a1-2-m2-q5
        type: choice
        prompt: Deine Sachen sind alle auf dem Teppich. Was sagt dein Vater?
        options: [Du muss aufräumen., Du musst aufräumen., Du müsst aufräumen.]
        answer: Du musst aufräumen.
      - id: a1-2-m2-q6
        type: build
        prompt: Was müsst ihr heute machen?
        tiles: [Wir, müssen, die, Fenster, putzen.]
        answer: Wir müssen die Fenster putzen.
  - statement: Ich kann sagen, wem etwas gehört.
    questions:
      - id: a1-2-m2-q7
        type: choice
        prompt: Ist das Omas Lampe?
        options: ["Ja, das ist seine Lampe.", "Ja, das ist ihr Lampe.", "Ja, das ist ihre Lampe."]
        answer: Ja, das ist ihre Lampe.
