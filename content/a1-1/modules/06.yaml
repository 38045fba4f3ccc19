id: a1-1-m6
number: 6
title: Tiere
picture: noto:paw-prints

guests:
  - { id: herr-brandt, name: Herr Brandt, voice: man, picture: noto:man-farmer-medium-light-skin-tone }
  - { id: lora, name: Lora, voice: elderlyWoman, picture: noto:parrot }
  - { id: paul, name: Paul, voice: boy, picture: noto:child-medium-light-skin-tone }

words:
  - id: kaninchen
    article: das
    lemma: Kaninchen
    plural: Kaninchen
    example: Amiras Kaninchen heißt Flocke.
    translations: { en: rabbit }
    picture: noto:rabbit
  - id: pferd
    article: das
    lemma: Pferd
    plural: Pferde
    example: Das Pferd mag Äpfel.
    translations: { en: horse }
    picture: noto:horse
  - id: maus
    article: die
    lemma: Maus
    plural: Mäuse
    example: Die Katze sucht die Maus.
    translations: { en: mouse }
    picture: noto:mouse
  - id: fisch
    article: der
    lemma: Fisch
    plural: Fische
    example: Der Fisch schwimmt sehr schnell.
    translations: { en: fish }
    picture: noto:fish
  - id: hamster
    article: der
    lemma: Hamster
    plural: Hamster
    example: Ich möchte einen Hamster.
    translations: { en: hamster }
    picture: noto:hamster
  - id: schildkroete
    article: die
    lemma: Schildkröte
    plural: Schildkröten
    example: David hat eine Schildkröte.
    translations: { en: "tortoise, turtle" }
    picture: noto:turtle
  - id: papagei
    article: der
    lemma: Papagei
    plural: Papageien
    example: Der Papagei spricht Deutsch.
    translations: { en: parrot }
    picture: noto:parrot
  - id: schlafen
    lemma: schlafen
    example: Katzen schlafen sehr viel.
    translations: { en: to sleep }
    picture: noto:sleeping-face
  - id: pinguin
    article: der
    lemma: Pinguin
    plural: Pinguine
    example: Siehst du den Pinguin?
    translations: { en: penguin }
    picture: noto:penguin
  - id: giraffe
    article: die
    lemma: Giraffe
    plural: Giraffen
    example: Die Giraffe ist fünf Meter groß.
    translations: { en: giraffe }
    picture: noto:giraffe
  - id: krokodil
    article: das
    lemma: Krokodil
    plural: Krokodile
    example: Das Krokodil hat Hunger.
    translations: { en: crocodile }
    picture: noto:crocodile
  - id: tiger
    article: der
    lemma: Tiger
    plural: Tiger
    example: Im Zoo gibt es einen Tiger.
    translations: { en: tiger }
    picture: noto:tiger
  - id: affe
    article: der
    lemma: Affe
    plural: Affen
    example: Der Affe nimmt die Banane.
    translations: { en: monkey }
    picture: noto:monkey
  - id: zebra
    article: das
    lemma: Zebra
    plural: Zebras
    example: Ein Zebra hat viele Streifen.
    translations: { en: zebra }
    picture: noto:zebra
  - id: baer
    article: der
    lemma: Bär
    plural: Bären
    example: Der Bär mag Honig.
    translations: { en: bear }
    picture: noto:bear
  - id: schwarz
    lemma: schwarz
    example: Mein Fahrrad ist schwarz.
    translations: { en: black }
    picture: noto:black-circle
  - id: weiss
    lemma: weiß
    example: Milch ist weiß.
    translations: { en: white }
    picture: own:weiss
  - id: braun
    lemma: braun
    example: Das Pferd ist braun.
    translations: { en: brown }
    picture: noto:brown-circle
  - id: elefant
    article: der
    lemma: Elefant
    plural: Elefanten
    example: Der Elefant trinkt viel Wasser.
    translations: { en: elephant }
    picture: noto:elephant
  - id: loewe
    article: der
    lemma: Löwe
    plural: Löwen
    example: Der Löwe kommt aus Afrika.
    translations: { en: lion }
    picture: noto:lion
  - id: schlange
    article: die
    lemma: Schlange
    plural: Schlangen
    example: Die Schlange ist lang und leise.
    translations: { en: snake }
    picture: noto:snake
  - id: stark
    lemma: stark
    example: Elefanten sind sehr stark.
    translations: { en: strong }
    picture: noto:flexed-biceps

pages:
  - number: 34
    title: Oma Helga zählt Tiere
    words: [pferd, kaninchen, fisch, maus]
    videos: [a1-1-m6-plural]
    audioExercises: [a1-1-m6-tiere-zaehlen]
    blocks:
      - type: text
        instruction: Lies und unterstreiche die Tiere.
        title: Omas Bauernhof
        paragraphs:
          - Mila und Amira besuchen Oma Helga. Amira liebt die Pferde. Im Teich schwimmen Fische und im Stall wohnen Kaninchen.
          - Oma hat auch zwei Katzen. Sie sind leider sehr faul. Das finden die Mäuse prima!
      - type: box
        kind: grammar
        title: Der Plural mit „die“
        rows:
          - ["{der:der} Fisch", die Fisch_e_]
          - ["{die:die} Maus", die M_äu_s_e_]
          - ["{die:die} Katze", die Katze_n_]
          - ["{das:das} Ei", die Ei_er_]
          - ["{das:das} Baby", die Baby_s_]
          - ["{das:das} Kaninchen", die Kaninchen]
      - type: pictures
        instruction: Wie viele Tiere sind es? Hör zu und schreib die Zahlen.
        audioExercise: a1-1-m6-tiere-zaehlen
        items:
          - { picture: noto:horse-face, caption: "[3] Pferde" }
          - { picture: noto:fish, caption: "[25] Fische" }
          - { picture: noto:rabbit-face, caption: "[8] Kaninchen" }
          - { picture: noto:mouse-face, caption: "[40] Mäuse" }
      - type: gaps
        instruction: Schreib den Plural. Die Wortliste hinten im Buch hilft.
        items:
          - ein Hund, zwei [Hunde]
          - eine Banane, drei [Bananen]
          - ein Auto, vier [Autos]
          - ein Buch, fünf [Bücher]
          - ein Vogel, sechs [Vögel]
          - ein Mädchen, zehn [Mädchen]
      - type: speak
        instruction: Ein Kind sagt ein Wort, das nächste den Plural.
        bubbles: [Ein Pferd!, Zwei Pferd_e_! Eine Maus!, Zwei M_äu_s_e_!]

  - number: 35
    title: Hast du ein Haustier?
    words: [hamster, schildkroete, papagei, schlafen]
    videos: [a1-1-m6-einen-keinen]
    audioExercises: [a1-1-m6-im-tierheim, a1-1-m6-haustiere]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-1-m6-im-tierheim
        lines:
          - { speaker: paul, text: "Haben Sie {der:einen} [Hamster]?" }
          - { speaker: herr-brandt, text: "Ja, aber er schläft." }
          - { speaker: paul, text: "Und {die:eine} [Schildkröte]?" }
          - { speaker: herr-brandt, text: "Sie schläft auch." }
          - { speaker: lora, text: "Ruhe, bitte! Wir [schlafen]!" }
          - { speaker: paul, text: "Toll! Ich möchte {der:einen} [Papagei]!" }
      - type: box
        kind: grammar
        title: "Akkusativ: Ich habe …"
        rows:
          - ["{der:einen}", "{der:keinen}", Hamster]
          - ["{die:eine}", "{die:keine}", Katze]
          - ["{das:ein}", "{das:kein}", Pferd]
          - [–, keine, Fische]
        lines: ["schlafen: du schl_ä_fst, er schl_ä_ft"]
      - type: match
        instruction: Wer hat welches Haustier? Hör zu und verbinde.
        audioExercise: a1-1-m6-haustiere
        picture: noto:paw-prints
        pairs:
          - { left: Amira hat, right: ein Kaninchen. }
          - { left: Herr Keller hat, right: einen Hamster. }
          - { left: Frau Sommer hat, right: kein Haustier. }
          - { left: Frau Sommers Schwester hat, right: einen Fisch. }
      - type: gaps
        instruction: Einen, eine oder ein? Ergänze.
        items:
          - Jonas hat [einen] Hund.
          - Mila hat [eine] Katze.
          - Amira möchte [ein] Pferd.
          - Hast du [einen] Vogel?
      - type: speak
        instruction: Fragt in der Klasse und zählt die Haustiere.
        bubbles: ["Hast du {der:einen} Hund?", "Nein, ich habe {der:keinen} Hund."]

  - number: 36
    title: Ein Dieb im Zoo
    words: [pinguin, giraffe, krokodil, tiger, affe]
    videos: [a1-1-m6-ich-sehe-den-pinguin]
    audioExercises: [a1-1-m6-der-rundgang, a1-1-m6-der-dieb]
    blocks:
      - type: sequence
        instruction: Was sieht die Klasse zuerst? Hör zu und nummeriere.
        audioExercise: a1-1-m6-der-rundgang
        picture: noto:flamingo
        items: ["{die:die} Giraffe", "{der:den} Tiger", "{das:das} Krokodil", "{der:den} Pinguin"]
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-1-m6-der-dieb
        lines:
          - { speaker: jonas, text: "Hier gibt es einen Dieb!" }
          - { speaker: mila, text: "Was suchst du denn?" }
          - { speaker: jonas, text: "{der:Den} Apfel und {die:die} [Kamera]." }
          - { speaker: mila, text: "Siehst du {der:den} [Baum] da?" }
          - { speaker: jonas, text: "Ja. Oh, da sitzt ein [Affe]!" }
          - { speaker: mila, text: "Bitte lächeln! Er macht ein Foto." }
      - type: box
        kind: grammar
        title: Der Akkusativ
        columns: [Da ist …, Ich sehe …]
        rows:
          - ["{der:der} Tiger", "{der:den} Tiger"]
          - ["{die:die} Giraffe", "{die:die} Giraffe"]
          - ["{das:das} Krokodil", "{das:das} Krokodil"]
        lines: ["sehen: du s_ie_hst, er s_ie_ht", "_Es gibt_ {der:einen} Tiger."]
      - type: gaps
        instruction: Den, die oder das? Ergänze.
        items:
          - David sieht [den] Pinguin.
          - Amira malt [die] Giraffe.
          - Wir suchen [das] Krokodil.
          - Hörst du [den] Papagei?
      - type: speak
        instruction: Zeichnet einen Zoo und fragt.
        bubbles: ["Gibt es hier {der:einen} Tiger?", "Ja, und es gibt zwei Affen."]

  - number: 37
    title: Drei Tierrätsel
    words: [zebra, baer, schwarz, weiss, braun]
    videos: [a1-1-m6-tiere-beschreiben]
    audioExercises: [a1-1-m6-tierraetsel]
    blocks:
      - type: text
        instruction: Lies das Schild am Gehege.
        title: Das ist Bodo
        paragraphs:
          - Bodo ist ein Bär. Er kommt aus Schweden und ist zwölf Jahre alt. Er ist groß und braun. Bodo mag Fisch, Beeren und Honig. Er schwimmt gern und schläft viel.
          - Bitte nicht füttern! Bodo möchte dein Pausenbrot, aber er ist schon satt.
      - type: box
        kind: phrases
        title: Ein Tier beschreiben
        lines:
          - Das Tier _ist_ klein und weiß.
          - Es _kommt aus_ Afrika.
          - Es _hat_ vier Beine.
          - Es _mag_ Gras.
          - Es läuft _gern_.
      - type: trueFalse
        instruction: Was steht auf dem Schild? Kreuze an.
        items:
          - { statement: Bodo ist schwarz und weiß wie ein Zebra., isTrue: false }
          - { statement: Der Bär ist gern im Wasser., isTrue: true }
          - { statement: Bodo kommt aus Österreich., isTrue: false }
      - type: gaps
        instruction: Welches Tier ist das? Hör zu und rate.
        audioExercise: a1-1-m6-tierraetsel
        picture: noto:magnifying-glass-tilted-left
        items:
          - Das Tier in Rätsel eins ist ein [Zebra].
          - Das Tier in Rätsel zwei ist ein [Affe].
          - Das Tier in Rätsel drei ist ein [Pinguin].
      - type: write
        instruction: Schreib ein Tierrätsel. Die Klasse rät.
        example: Mein Tier ist klein und braun. Es schläft am Tag.

  - number: 38
    title: Wer ist hier der König?
    words: [loewe, elefant, schlange, stark]
    audioExercises: [a1-1-m6-die-koenigin]
    blocks:
      - type: text
        instruction: Lest die Geschichte mit verteilten Rollen.
        title: Nachts im Zoo
        picture: noto:crown
        paragraphs:
          - Die Besucher sind weg, aber die Tiere schlafen nicht. Sie suchen einen König. „Ich bin schön und stark“, sagt der Löwe. „Aber du schläfst zwanzig Stunden am Tag!“, sagt die Schlange. „Ich bin leise und klug.“
          - "Da lacht der Elefant: „Ich bin groß und habe keine Angst. Ich bin der König!“ Plötzlich hören sie eine Stimme."
      - type: choice
        instruction: Wie geht die Geschichte weiter? Hör zu und kreuze an.
        audioExercise: a1-1-m6-die-koenigin
        items:
          - { question: Wer kommt?, options: [ein Hamster, eine Maus, eine Katze], answer: eine Maus }
          - { question: Was sucht das Tier?, options: [Brot, Käse, Wasser], answer: Brot }
          - { question: Wer hat Angst?, options: [der Löwe, die Schlange, der Elefant], answer: der Elefant }
      - type: gaps
        instruction: Ergänze die Tiere im Akkusativ.
        items:
          - Die Schlange sieht den [Löwen]. (Löwe)
          - Wir hören den [Elefanten]. (Elefant)
          - Siehst du die [Schlange]? (Schlange)
          - Im Zoo gibt es einen [Bären]. (Bär)
      - type: box
        kind: tip
        title: "Achtung: -n oder -en!"
        rows:
          - ["{der:der} Löwe", "{der:den} Löwe_n_"]
          - ["{der:der} Affe", "{der:den} Affe_n_"]
          - ["{der:der} Bär", "{der:den} Bär_en_"]
          - ["{der:der} Elefant", "{der:den} Elefant_en_"]
      - type: write
        instruction: Wer ist dein König? Wähle ein Tier und schreib zwei Sätze.
        example: Ich wähle den Tiger. Er ist schnell und stark.
        lineCount: 1

  - number: 39
    title: "Das kann ich: Tiere"
    audioExercises: [a1-1-m6-zoodurchsage]
    blocks:
      - type: gaps
        instruction: Eine Durchsage im Zoo. Hör zu und ergänze.
        audioExercise: a1-1-m6-zoodurchsage
        picture: noto:megaphone
        items:
          - Das Baby ist ein [Zebra].
          - Es gibt [zwölf] Pinguine.
          - Die [Löwen] schlafen.
          - Ein [Papagei] ist weg.
      - type: selfCheck

audioExercises:
  - id: a1-1-m6-tiere-zaehlen
    title: Wie viele Tiere hast du?
    lines:
      - { speaker: mila, text: "Oma, wie viele Tiere hast du?" }
      - { speaker: oma-helga, text: "Ich habe drei Pferde, fünfundzwanzig Fische und zwei Kaninchen." }
      - { speaker: mila, text: "Zwei? Schau mal, hier sind auch Babys! Das sind acht Kaninchen!" }
      - { speaker: oma-helga, text: "Acht? Das ist ja eine Überraschung!" }
      - { speaker: mila, text: "Und wie viele Mäuse wohnen hier?" }
      - { speaker: oma-helga, text: "Vierzig. Und alle haben Hunger!" }
  - id: a1-1-m6-im-tierheim
    title: Paul im Tierheim
    lines:
      - { speaker: narrator, text: "Paul ist im Tierheim. Hier arbeitet Herr Brandt." }
      - { speaker: paul, text: "Haben Sie einen Hamster?" }
      - { speaker: herr-brandt, text: "Ja, aber er schläft." }
      - { speaker: paul, text: "Und eine Schildkröte?" }
      - { speaker: herr-brandt, text: "Sie schläft auch." }
      - { speaker: lora, text: "Ruhe, bitte! Wir schlafen!" }
      - { speaker: paul, text: "Toll! Ich möchte einen Papagei!" }
  - id: a1-1-m6-haustiere
    title: Wer hat ein Haustier?
    lines:
      - { speaker: amira, text: "Ich habe ein Kaninchen. Herr Keller, haben Sie einen Hund?" }
      - { speaker: herr-keller, text: "Nein, Amira, ich habe keinen Hund. Ich habe einen Hamster. Er macht viel Sport!" }
      - { speaker: amira, text: "Und Sie, Frau Sommer?" }
      - { speaker: frau-sommer, text: "Ich habe kein Haustier. Aber meine Schwester hat einen Fisch. Leider singt er nicht." }
  - id: a1-1-m6-der-rundgang
    title: Die Klasse im Zoo
    lines:
      - { speaker: frau-sommer, text: "Willkommen im Zoo! Seht ihr die Giraffe?" }
      - { speaker: david, text: "Ja! Und da sehe ich den Tiger." }
      - { speaker: mila, text: "Hier im Wasser gibt es nur einen Baum." }
      - { speaker: frau-sommer, text: "Das ist kein Baum, Mila. Das ist das Krokodil!" }
      - { speaker: mila, text: "Hilfe! Kommt schnell, wir besuchen jetzt den Pinguin!" }
  - id: a1-1-m6-der-dieb
    title: Wer ist der Dieb?
    lines:
      - { speaker: narrator, text: "Die Klasse macht Pause. Der Rucksack von Jonas ist offen." }
      - { speaker: jonas, text: "Hier gibt es einen Dieb!" }
      - { speaker: mila, text: "Was suchst du denn?" }
      - { speaker: jonas, text: "Den Apfel und die Kamera." }
      - { speaker: mila, text: "Siehst du den Baum da?" }
      - { speaker: jonas, text: "Ja. Oh, da sitzt ein Affe!" }
      - { speaker: mila, text: "Bitte lächeln! Er macht ein Foto." }
  - id: a1-1-m6-tierraetsel
    title: Drei Tierrätsel
    lines:
      - { speaker: amira, text: "Rätsel eins: Mein Tier kommt aus Afrika und mag Gras. Es ist schwarz und weiß." }
      - { speaker: david, text: "Rätsel zwei: Mein Tier ist braun. Es klettert gern und liebt Bananen." }
      - { speaker: mila, text: "Rätsel drei: Mein Tier ist ein Vogel, schwarz und weiß." }
      - { speaker: mila, text: "Es schwimmt sehr gut, aber es fliegt nicht." }
  - id: a1-1-m6-die-koenigin
    title: Nachts im Zoo
    lines:
      - { speaker: narrator, text: "Da kommt eine Maus. Sie ist sehr klein." }
      - { speaker: narrator, text: "Sie sagt: Guten Abend! Käse mag ich nicht. Gibt es hier Brot?" }
      - { speaker: narrator, text: "Der Elefant sieht die Maus und ruft: Hilfe, ich habe Angst!" }
      - { speaker: narrator, text: "Der Löwe und die Schlange lachen. Jetzt hat der Zoo keinen König. Er hat eine Königin!" }
  - id: a1-1-m6-zoodurchsage
    title: Eine Durchsage im Zoo
    lines:
      - { speaker: narrator, text: "Liebe Kinder, willkommen im Zoo Lindenbrück! Wir haben ein Baby: Es ist ein Zebra." }
      - { speaker: narrator, text: "Die zwölf Pinguine bekommen jetzt Fisch." }
      - { speaker: narrator, text: "Seid bitte leise, die Löwen schlafen." }
      - { speaker: narrator, text: "Und Achtung, wir suchen einen Papagei! Er ist grün und sagt immer: Guten Appetit!" }

videos:
  - id: a1-1-m6-plural
    title: ein Fisch, zwei Fische
    scenes:
      - layout: mascot
        steps:
          - { say: "Ein Vogel, viele Vögel. Heute lernst du den Plural!", text: "ein Vogel, viele V_ö_gel", picture: noto:bird }
      - layout: table
        heading: Der Plural mit „die“
        columns: [Singular, Plural]
        steps:
          - { say: "Der Fisch, die Fische.", row: ["{der:der} Fisch", die Fisch_e_] }
          - { say: "Die Katze, die Katzen.", row: ["{die:die} Katze", die Katze_n_] }
          - { say: "Das Ei, die Eier.", row: ["{das:das} Ei", die Ei_er_] }
          - { say: "Das Auto, die Autos.", row: ["{das:das} Auto", die Auto_s_] }
          - { say: "Das Kaninchen, die Kaninchen. Hier bleibt das Wort gleich.", row: ["{das:das} Kaninchen", die Kaninchen] }
          - say: "Der Artikel im Plural heißt: die."
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Jetzt du! Wie heißt der Plural von Maus?, text: "eine Maus, zwei …", picture: noto:mouse }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Mäuse! Lerne Nomen immer mit Artikel und Plural., text: zwei M_äu_s_e_, picture: noto:mouse }
  - id: a1-1-m6-einen-keinen
    title: einen und keinen
    scenes:
      - layout: cards
        heading: Ich habe …
        steps:
          - { speaker: mila, say: Ich habe eine Katze., text: "{die:eine} Katze", picture: noto:cat }
          - { speaker: amira, say: Ich habe ein Kaninchen., text: "{das:ein} Kaninchen", picture: noto:rabbit }
          - { speaker: jonas, say: Und ich habe einen Hund., text: "{der:einen} Hund", picture: noto:dog }
      - layout: mascot
        pose: listening
        steps:
          - { say: Hörst du das? Einen Hund! Das ist der Akkusativ., text: ein_en_ Hund }
      - layout: table
        heading: Nur maskulin ist neu
        columns: [Das ist …, Ich habe …]
        steps:
          - { say: Das ist ein Hund. Ich habe einen Hund., row: ["{der:ein} Hund", ein_en_ Hund] }
          - { say: Das ist kein Hamster. Ich habe keinen Hamster., row: ["{der:kein} Hamster", kein_en_ Hamster] }
          - { say: "Hier bleibt alles gleich: eine Katze.", row: ["{die:eine} Katze", "{die:eine} Katze"] }
          - { say: "Und hier auch: ein Pferd.", row: ["{das:ein} Pferd", "{das:ein} Pferd"] }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Und ich? Ich möchte natürlich keine Katze!, text: "Bitte {die:keine} Katze!", picture: noto:cat }
  - id: a1-1-m6-ich-sehe-den-pinguin
    title: Ich sehe den Pinguin
    scenes:
      - layout: mascot
        steps:
          - { say: Heute bin ich im Zoo. Von oben sehe ich alle Tiere!, text: Was sehe ich im Zoo? }
      - layout: sentences
        heading: Aus „der“ wird „den“
        steps:
          - say: Da ist die Giraffe. Ich sehe die Giraffe.
            tiles: [Ich, sehe, "{die:die}", Giraffe.]
            picture: noto:giraffe
          - say: Da ist das Krokodil. Ich sehe das Krokodil.
            tiles: [Ich, sehe, "{das:das}", Krokodil.]
            picture: noto:crocodile
          - say: "Da ist der Pinguin. Achtung: Ich sehe den Pinguin."
            tiles: [Ich, sehe, _den_, Pinguin.]
            picture: noto:penguin
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Jetzt du! Da ist der Tiger. Was siehst du?, text: Ich sehe … Tiger., picture: noto:tiger }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Richtig: Ich sehe den Tiger.", text: "Ich sehe {der:den} Tiger.", picture: noto:tiger }
          - { say: Und der Tiger sieht den Vogel. Tschüss!, text: "Er sieht {der:den} Vogel!", picture: noto:tiger-face }
  - id: a1-1-m6-tiere-beschreiben
    title: Tiere beschreiben
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Ich habe ein Rätsel. Vier Fragen helfen. Welches Tier ist das?, text: Welches Tier ist das?, picture: noto:paw-prints }
      - layout: table
        heading: Vier Fragen
        steps:
          - { say: Wie ist das Tier? Es ist groß und braun., row: [Wie ist es?, Es _ist_ braun.] }
          - { say: Was hat es? Es hat vier Beine., row: [Was hat es?, Es _hat_ vier Beine.] }
          - { say: Was mag es? Es mag Honig., row: [Was mag es?, Es _mag_ Honig.] }
          - { say: Was macht es gern? Es schläft gern., row: [Was macht es gern?, Es schläft _gern_.] }
          - say: Hast du eine Idee?
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Genau, das ist der Bär!", text: "{der:der} Bär", picture: noto:bear }
      - layout: mascot
        pose: listening
        steps:
          - { say: Jetzt du! Wie ist dein Lieblingstier?, text: Mein Lieblingstier ist … }

selfChecks:
  - statement: Ich kann sagen, welche Haustiere ich habe.
    questions:
      - id: a1-1-m6-q1
        type: choice
        prompt: "Was passt? Ich habe … Hund."
        options: [ein, eine, einen]
        answer: einen
      - id: a1-1-m6-q2
        type: build
        prompt: Hast du einen Hamster?
        tiles: ["Nein,", ich, habe, keinen, Hamster.]
        answer: Nein, ich habe keinen Hamster.
  - statement: Ich kann Tiere zählen und sagen, was es gibt.
    questions:
      - id: a1-1-m6-q3
        type: choice
        prompt: Wie heißt der Plural von Pferd?
        options: [die Pferde, die Pferden, die Pferds]
        answer: die Pferde
      - id: a1-1-m6-q4
        type: build
        prompt: Wie viele Elefanten gibt es im Zoo?
        tiles: [Es, gibt, drei, Elefanten.]
        answer: Es gibt drei Elefanten.
  - statement: Ich kann Tiere beschreiben und sagen, was ich sehe.
    questions:
      - id: a1-1-m6-q5
        type: choice
        prompt: Das Tier ist lang und hat keine Beine. Was ist das?
        options: [ein Krokodil, eine Schlange, eine Giraffe]
        answer: eine Schlange
      - id: a1-1-m6-q6
        type: build
        prompt: Du bist im Zoo. Was siehst du?
        tiles: [Ich, sehe, den, Pinguin.]
        answer: Ich sehe den Pinguin.
