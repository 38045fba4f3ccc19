id: a1-1-m5
number: 5
title: Guten Appetit!
picture: noto:red-apple

guests:
  - { id: frau-pohl, name: Frau Pohl, voice: elderlyWoman, picture: noto:woman-cook-light-skin-tone }
  - { id: paul, name: Paul, voice: boy, picture: noto:child-medium-light-skin-tone }

words:
  - id: broetchen
    article: das
    lemma: Brötchen
    plural: Brötchen
    example: Das Brötchen ist noch warm.
    translations: { en: bread roll }
    picture: own:broetchen
  - id: butter
    article: die
    lemma: Butter
    example: Nimmst du Butter?
    translations: { en: butter }
    picture: noto:butter
  - id: ei
    article: das
    lemma: Ei
    plural: Eier
    example: Am Sonntag esse ich ein Ei.
    translations: { en: egg }
    picture: noto:egg
  - id: brot
    article: das
    lemma: Brot
    plural: Brote
    example: Papa isst Brot zum Frühstück.
    translations: { en: bread }
    picture: noto:bread
  - id: essen
    lemma: essen
    example: Was essen wir heute?
    translations: { en: to eat }
    picture: noto:fork-and-knife-with-plate
  - id: apfel
    article: der
    lemma: Apfel
    plural: Äpfel
    example: Der Apfel ist rot und süß.
    translations: { en: apple }
    picture: noto:red-apple
  - id: banane
    article: die
    lemma: Banane
    plural: Bananen
    example: Die Banane ist gelb und süß.
    translations: { en: banana }
    picture: noto:banana
  - id: kaese
    article: der
    lemma: Käse
    example: Der Käse kommt aus der Schweiz.
    translations: { en: cheese }
    picture: noto:cheese-wedge
  - id: schokolade
    article: die
    lemma: Schokolade
    plural: Schokoladen
    example: David mag Schokolade.
    translations: { en: chocolate }
    picture: noto:chocolate-bar
  - id: nudel
    article: die
    lemma: Nudel
    plural: Nudeln
    example: Jonas isst gern Nudeln.
    translations: { en: "noodle, pasta" }
    picture: noto:spaghetti
  - id: reis
    article: der
    lemma: Reis
    example: Ich möchte Reis, bitte.
    translations: { en: rice }
    picture: noto:cooked-rice
  - id: salat
    article: der
    lemma: Salat
    plural: Salate
    example: Der Salat ist ganz frisch.
    translations: { en: "salad, lettuce" }
    picture: noto:green-salad
  - id: fleisch
    article: das
    lemma: Fleisch
    example: Amira isst kein Fleisch.
    translations: { en: meat }
    picture: noto:cut-of-meat
  - id: pizza
    article: die
    lemma: Pizza
    plural: Pizzas
    example: Am Freitag essen wir Pizza.
    translations: { en: pizza }
    picture: noto:pizza
  - id: trinken
    lemma: trinken
    example: Wir trinken viel Wasser.
    translations: { en: to drink }
    picture: own:trinken
  - id: wasser
    article: das
    lemma: Wasser
    example: Das Wasser ist schön kalt.
    translations: { en: water }
    picture: own:wasser
  - id: saft
    article: der
    lemma: Saft
    plural: Säfte
    example: Möchtest du Saft oder Wasser?
    translations: { en: juice }
    picture: noto:beverage-box
  - id: milch
    article: die
    lemma: Milch
    example: Das Baby trinkt Milch.
    translations: { en: milk }
    picture: noto:glass-of-milk
  - id: tee
    article: der
    lemma: Tee
    plural: Tees
    example: Vorsicht, der Tee ist heiß!
    translations: { en: tea }
    picture: noto:teacup-without-handle
  - id: suppe
    article: die
    lemma: Suppe
    plural: Suppen
    example: Mein Vater kocht heute Suppe.
    translations: { en: soup }
    picture: noto:pot-of-food
  - id: eis
    article: das
    lemma: Eis
    example: Zum Nachtisch möchte ich Eis.
    translations: { en: ice cream }
    picture: noto:soft-ice-cream
  - id: lecker
    lemma: lecker
    example: Die Suppe ist sehr lecker.
    translations: { en: tasty }
    picture: noto:face-savoring-food

pages:
  - number: 28
    title: Schnell, das Frühstück!
    words: [essen, brot, broetchen, butter, ei]
    videos: [a1-1-m5-essen-nehmen]
    audioExercises: [a1-1-m5-milas-fruehstueck, a1-1-m5-was-isst-du]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-1-m5-milas-fruehstueck
        lines:
          - { speaker: frau-berger, text: "Mila, _isst_ du ein [Ei]?" }
          - { speaker: mila, text: "Nein, ich nehme ein [Brötchen]." }
          - { speaker: frau-berger, text: "_Nimmst_ du [Butter]?" }
          - { speaker: mila, text: "Keine Zeit! Die Schule beginnt!" }
          - { speaker: frau-berger, text: "Aber heute ist [Samstag]." }
          - { speaker: mila, text: "Ach so! Dann esse ich alles." }
      - type: box
        kind: grammar
        title: essen und nehmen
        rows:
          - [ich, esse, nehme]
          - [du, _isst_, _nimmst_]
          - ["er, sie, es", _isst_, _nimmt_]
          - ["wir, sie", essen, nehmen]
          - [ihr, esst, nehmt]
      - type: match
        instruction: Wer isst was zum Frühstück? Hör zu und verbinde.
        audioExercise: a1-1-m5-was-isst-du
        picture: noto:honey-pot
        pairs:
          - { left: David, right: Brot mit Honig }
          - { left: Frau Sommer, right: ein Ei }
          - { left: Herr Keller, right: Brötchen mit Butter }
          - { left: Fips, right: Krümel }
      - type: gaps
        instruction: Ergänze die richtige Form.
        items:
          - "essen: Paul [isst] Brot."
          - "nehmen: Du [nimmst] Honig."
          - "essen: Was [esst] ihr?"
          - "nehmen: Papa [nimmt] Butter."
      - type: speak
        instruction: Fragt und antwortet.
        bubbles: [Was isst du zum Frühstück?, Ich esse Brot mit Butter.]

  - number: 29
    title: Tauschen in der Pause
    words: [apfel, banane, kaese, schokolade]
    videos: [a1-1-m5-ich-mag]
    audioExercises: [a1-1-m5-die-brotdose]
    blocks:
      - type: text
        instruction: Lies den Reim laut und klatsch mit.
        style: poster
        title: Der Pausen-Reim
        paragraphs:
          - Ich _mag_ Käse, du _magst_ Brot,
          - Milas Apfel, der ist rot.
          - Lena _mag_ nur Schokolade,
          - und wir _mögen_ Marmelade.
          - Fips _mag_ Krümel, das ist klar.
          - Tauschen wir? Ja, wunderbar!
      - type: box
        kind: grammar
        title: mögen
        rows:
          - [ich, _mag_]
          - [du, _magst_]
          - ["er, sie, es", _mag_]
          - ["wir, sie", mögen]
          - [ihr, mögt]
      - type: trueFalse
        instruction: Was ist in der Brotdose? Hör zu und kreuze an.
        audioExercise: a1-1-m5-die-brotdose
        picture: noto:sandwich
        items:
          - { statement: David mag Käse., isTrue: false }
          - { statement: Amira mag Käse., isTrue: true }
          - { statement: Amiras Apfel ist rot., isTrue: false }
          - { statement: David nimmt die Banane., isTrue: true }
      - type: gaps
        instruction: Ergänze die Formen von „mögen“.
        items:
          - "[Magst] du Marmelade?"
          - Meine Oma [mag] Käse.
          - Wir [mögen] Schokolade.
          - Was [mögt] ihr nicht?
      - type: write
        instruction: Was magst du? Was magst du nicht? Schreib Sätze.
        example: Ich mag Schokolade, aber Butter mag ich nicht.
        lineCount: 1

  - number: 30
    title: Mittagessen in der Mensa
    words: [nudel, reis, salat, fleisch, pizza]
    videos: [a1-1-m5-ich-moechte]
    audioExercises: [a1-1-m5-der-speiseplan, a1-1-m5-in-der-mensa]
    blocks:
      - type: choice
        instruction: Was steht auf dem Speiseplan? Hör zu und kreuze an.
        audioExercise: a1-1-m5-der-speiseplan
        picture: noto:woman-cook-light-skin-tone
        items:
          - { question: Dienstag, options: [Pizza, Fleisch, Nudeln], answer: Fleisch }
          - { question: Mittwoch, options: [Salat, Reis, Pizza], answer: Salat }
          - { question: Donnerstag, options: [Pizza, Nudeln, Reis], answer: Reis }
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-1-m5-in-der-mensa
        lines:
          - { speaker: frau-pohl, text: "Was _möchtet_ ihr?" }
          - { speaker: amira, text: "Ich _möchte_ [Reis], bitte." }
          - { speaker: frau-pohl, text: "_Möchtest_ du auch Fleisch?" }
          - { speaker: amira, text: "Nein, danke. Nur [Salat]." }
          - { speaker: frau-pohl, text: "Und du, Jonas?" }
          - { speaker: jonas, text: "Nudeln mit [Nudeln], bitte!" }
      - type: box
        kind: grammar
        title: möchten
        rows:
          - [ich, möcht_e_]
          - [du, möcht_est_]
          - ["er, sie, es", möcht_e_]
          - ["wir, sie", möcht_en_]
          - [ihr, möcht_et_]
      - type: sentences
        instruction: Wer möchte was? Schreib Sätze mit „möchten“.
        items:
          - { prompt: Mila / Pizza, answer: Mila möchte Pizza. }
          - { prompt: wir / Salat, answer: Wir möchten Salat. }
          - { prompt: du / Reis, answer: Du möchtest Reis. }
      - type: speak
        instruction: Ihr seid in der Mensa. Bestellt euer Essen.
        bubbles: [Was möchtest du?, "Pizza, bitte.", Guten Appetit!]

  - number: 31
    title: Wir haben Durst!
    words: [trinken, wasser, saft, tee]
    videos: [a1-1-m5-hunger-und-durst]
    audioExercises: [a1-1-m5-das-picknick]
    blocks:
      - type: text
        instruction: Lies und unterstreiche die Formen von „haben“.
        title: Der Wandertag
        paragraphs:
          - Die Klasse 5b wandert. Die Sonne scheint und der Weg ist lang. Herr Keller singt, aber die Kinder singen nicht. Sie haben Durst. David hat auch Hunger.
          - "„Habt ihr Spaß?“, fragt Herr Keller. Mila antwortet: „Nein, ich habe Durst!“ Endlich machen sie Pause."
      - type: box
        kind: grammar
        title: haben
        rows:
          - [ich habe, wir haben]
          - [du _hast_, ihr habt]
          - ["er, sie, es _hat_", sie haben]
        lines: [Ich habe Hunger. Ich esse., Ich habe Durst. Ich trinke.]
      - type: pictures
        instruction: Wer trinkt was? Hör zu und ergänze.
        audioExercise: a1-1-m5-das-picknick
        items:
          - { picture: noto:girl-medium-light-skin-tone, caption: "Mila trinkt [Saft]." }
          - { picture: noto:man-teacher-light-skin-tone, caption: "Herr Keller trinkt [Tee]." }
          - { picture: noto:boy-light-skin-tone, caption: "Jonas trinkt [Wasser]." }
      - type: match
        instruction: Was passt zusammen? Verbinde.
        pairs:
          - { left: Ich, right: habe Hunger. }
          - { left: Du, right: hast noch Saft. }
          - { left: Amira, right: hat Durst. }
          - { left: Wir, right: haben jetzt Pause. }
      - type: write
        instruction: Was trinkst du gern? Und zum Frühstück? Schreib Sätze.
        example: Ich trinke gern Saft. Zum Frühstück trinke ich Tee.
        lineCount: 1

  - number: 32
    title: Salz oder Zucker?
    words: [suppe, milch, eis, lecker]
    audioExercises: [a1-1-m5-jonas-kocht]
    blocks:
      - type: text
        instruction: Lies die Speisekarte. Was möchtest du?
        style: poster
        title: Restaurant Jonas
        paragraphs:
          - Heute kocht der Chef!
          - "_Zum Abendessen:_ Tomatensuppe mit Brot"
          - "_Zum Nachtisch:_ Eis mit Banane"
          - "_Getränke:_ Milch oder Wasser"
      - type: box
        kind: grammar
        title: ja, nein, doch
        lines:
          - Magst du Eis?
          - _Ja._ / _Nein._
          - Magst du _kein_ Eis?
          - _Doch_, ich mag Eis!
          - _Nein_, ich mag kein Eis.
      - type: choice
        instruction: Herr Winkler probiert. Hör zu und kreuze an.
        audioExercise: a1-1-m5-jonas-kocht
        picture: noto:salt
        items:
          - { question: Papa hat, options: [Hunger, Durst, keine Zeit], answer: Hunger }
          - { question: Die Suppe ist, options: [kalt, salzig, süß], answer: süß }
          - { question: Das Salz ist, options: [im Brot, im Eis, im Tee], answer: im Eis }
      - type: gaps
        instruction: Ja, nein oder doch? Ergänze.
        items:
          - "Ist die Suppe nicht lecker? – [Doch], sie ist sehr lecker!"
          - "Trinkst du gern Milch? – [Ja], sehr gern."
          - "Möchtest du kein Brot? – [Nein], ich möchte kein Brot."
          - "Kocht Jonas nicht gern? – [Doch], er kocht gern."
      - type: speak
        instruction: Fragt mit „nicht“ und antwortet.
        bubbles: [Isst du nicht gern Suppe?, "Doch, Suppe ist lecker!"]

  - number: 33
    title: "Das kann ich: Essen und Trinken"
    audioExercises: [a1-1-m5-paul-bei-oma]
    blocks:
      - type: trueFalse
        instruction: Paul isst bei Oma Helga. Hör zu und kreuze an.
        audioExercise: a1-1-m5-paul-bei-oma
        picture: noto:cooking
        items:
          - { statement: Paul möchte Salat., isTrue: false }
          - { statement: Paul mag Käse., isTrue: true }
          - { statement: Paul trinkt Milch., isTrue: true }
      - type: selfCheck

audioExercises:
  - id: a1-1-m5-milas-fruehstueck
    title: Keine Zeit!
    lines:
      - { speaker: narrator, text: "Es ist schon spät. Mila kommt zum Frühstück." }
      - { speaker: frau-berger, text: "Mila, isst du ein Ei?" }
      - { speaker: mila, text: "Nein, ich nehme ein Brötchen." }
      - { speaker: frau-berger, text: "Nimmst du Butter?" }
      - { speaker: mila, text: "Keine Zeit! Die Schule beginnt!" }
      - { speaker: frau-berger, text: "Aber heute ist Samstag." }
      - { speaker: mila, text: "Ach so! Dann esse ich alles." }
  - id: a1-1-m5-was-isst-du
    title: Was isst du zum Frühstück?
    lines:
      - { speaker: mila, text: "David, was isst du zum Frühstück?" }
      - { speaker: david, text: "Ich esse Brot mit Honig." }
      - { speaker: mila, text: "Und Sie, Frau Sommer? Essen Sie auch Brot?" }
      - { speaker: frau-sommer, text: "Nein, nur ein Ei. Und Sie, Herr Keller?" }
      - { speaker: herr-keller, text: "Ich esse Brötchen mit Butter, immer hier im Schulhof." }
      - { speaker: fips, text: "Und die Krümel sind für Fips!" }
  - id: a1-1-m5-die-brotdose
    title: Tauschen wir?
    lines:
      - { speaker: david, text: "Oh nein, schon wieder Brot mit Käse! Käse mag ich nicht." }
      - { speaker: amira, text: "Aber David, du kommst aus der Schweiz! Ich mag Käse. Tauschen wir?" }
      - { speaker: david, text: "Gern, Amira. Aber dein Apfel ist so grün." }
      - { speaker: amira, text: "Hier ist auch eine Banane mit Schokolade." }
      - { speaker: david, text: "Mit Schokolade? Ich nehme die Banane!" }
  - id: a1-1-m5-der-speiseplan
    title: Der Speiseplan
    lines:
      - { speaker: mila, text: "Frau Pohl, essen wir am Dienstag Pizza?" }
      - { speaker: frau-pohl, text: "Nein, Mila. Am Dienstag mache ich Fleisch." }
      - { speaker: mila, text: "Und am Mittwoch?" }
      - { speaker: frau-pohl, text: "Da esst ihr Salat mit Ei." }
      - { speaker: mila, text: "Aber am Donnerstag!" }
      - { speaker: frau-pohl, text: "Da koche ich Reis. Pizza mache ich am Freitag." }
      - { speaker: mila, text: "Gut. Am Freitag bin ich pünktlich!" }
  - id: a1-1-m5-in-der-mensa
    title: Was möchtet ihr?
    lines:
      - { speaker: frau-pohl, text: "Hallo, Amira! Hallo, Jonas! Das Mittagessen ist fertig. Was möchtet ihr?" }
      - { speaker: amira, text: "Ich möchte Reis, bitte." }
      - { speaker: frau-pohl, text: "Möchtest du auch Fleisch?" }
      - { speaker: amira, text: "Nein, danke. Nur Salat." }
      - { speaker: frau-pohl, text: "Und du, Jonas?" }
      - { speaker: jonas, text: "Nudeln mit Nudeln, bitte!" }
      - { speaker: frau-pohl, text: "Wie immer. Guten Appetit!" }
  - id: a1-1-m5-das-picknick
    title: Endlich Pause!
    lines:
      - { speaker: herr-keller, text: "Pause! Mila, möchtest du Wasser?" }
      - { speaker: mila, text: "Nein, danke. Ich habe Saft. Und was trinken Sie, Herr Keller?" }
      - { speaker: herr-keller, text: "Ich trinke Tee. Jonas, hast du auch Durst?" }
      - { speaker: jonas, text: "Ja! Aber mein Rucksack ist noch im Klassenzimmer." }
      - { speaker: herr-keller, text: "Ach, Jonas! Tee oder Wasser?" }
      - { speaker: jonas, text: "Wasser, bitte. Vielen Dank!" }
  - id: a1-1-m5-jonas-kocht
    title: Jonas kocht
    lines:
      - { speaker: jonas, text: "Papa, hast du Hunger?" }
      - { speaker: herr-winkler, text: "Ja, und wie!" }
      - { speaker: jonas, text: "Aber du isst so langsam. Magst du die Suppe nicht?" }
      - { speaker: herr-winkler, text: "Doch, aber sie ist süß. Ist das Zucker?" }
      - { speaker: jonas, text: "Zucker? Oh nein! Dann ist das Salz jetzt im Eis!" }
      - { speaker: herr-winkler, text: "Kein Problem. Wir essen die Suppe zum Nachtisch." }
  - id: a1-1-m5-paul-bei-oma
    title: Paul hat Hunger
    lines:
      - { speaker: paul, text: "Oma, ich habe Hunger!" }
      - { speaker: oma-helga, text: "Möchtest du Salat, Paul?" }
      - { speaker: paul, text: "Nein, danke. Ich bin kein Kaninchen!" }
      - { speaker: oma-helga, text: "Und Käse magst du auch nicht?" }
      - { speaker: paul, text: "Doch, Käse ist lecker!" }
      - { speaker: oma-helga, text: "Gut. Trinkst du Saft oder Milch?" }
      - { speaker: paul, text: "Milch, bitte. Und dann möchte ich Eis, Eis und Eis!" }

videos:
  - id: a1-1-m5-essen-nehmen
    title: essen und nehmen
    scenes:
      - layout: mascot
        steps:
          - say: Guten Morgen! Ich esse Krümel zum Frühstück. Und was isst du?
            text: Was _isst_ du?
            picture: own:broetchen
      - layout: table
        heading: Aus e wird i
        columns: [–, essen, nehmen]
        steps:
          - { say: "Sprich nach: Ich esse, ich nehme.", row: [ich, esse, nehme] }
          - { say: "Achtung: Du isst, du nimmst.", row: [du, _i_sst, n_imm_st] }
          - { say: "Er isst, er nimmt.", row: ["er, sie, es", _i_sst, n_imm_t] }
          - { say: "Wir essen, wir nehmen.", row: ["wir, sie", essen, nehmen] }
          - { say: "Ihr esst, ihr nehmt.", row: [ihr, esst, nehmt] }
      - layout: cards
        heading: Frühstück bei Familie Berger
        steps:
          - { say: Paul isst ein Ei., text: Paul _isst_ ein Ei., picture: noto:egg }
          - { say: Mila nimmt ein Brötchen., text: Mila _nimmt_ ein Brötchen., picture: own:broetchen }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Und wer nimmt die Krümel? Ich! Guten Appetit!, text: Guten Appetit! }
  - id: a1-1-m5-ich-mag
    title: ich mag, du magst
    scenes:
      - layout: cards
        heading: Was mag Fips?
        steps:
          - { say: Ich mag Brot. Brot ist prima!, text: Ich _mag_ Brot., picture: noto:bread }
          - { say: Aber Käse mag ich nicht., text: Käse _mag_ ich _nicht_., picture: noto:cheese-wedge }
      - layout: table
        heading: mögen
        picture: noto:chocolate-bar
        steps:
          - { say: "Das Verb heißt mögen. Sprich nach: Ich mag.", row: [ich, _mag_] }
          - { say: Du magst., row: [du, _magst_] }
          - { say: "Er mag. Achtung, hier steht kein T!", row: ["er, sie, es", _mag_] }
          - { say: "Wir mögen, sie mögen.", row: ["wir, sie", mögen] }
          - { say: Ihr mögt., row: [ihr, mögt] }
      - layout: dialogue
        heading: Magst du …?
        steps:
          - { speaker: mila, say: "David, magst du Schokolade?", text: "David, _magst_ du Schokolade?" }
          - { speaker: david, say: "Ja, natürlich! Ich liebe Schokolade!", text: Ich liebe Schokolade! }
      - layout: mascot
        pose: listening
        steps:
          - { say: Und du? Was magst du?, text: Ich _mag_ … }
  - id: a1-1-m5-ich-moechte
    title: Was möchtest du?
    scenes:
      - layout: cards
        heading: mögen oder möchten?
        steps:
          - { say: Mila mag Pizza. Das ist immer so., text: "Sie _mag_ Pizza.", picture: noto:pizza }
          - { say: Aber jetzt möchte sie Salat., text: "Sie _möchte_ jetzt Salat.", picture: noto:green-salad }
      - layout: dialogue
        heading: In der Mensa
        steps:
          - { speaker: frau-pohl, say: "Hallo, Mila! Was möchtest du?", text: Was _möchtest_ du? }
          - { speaker: mila, say: "Ich möchte Salat, bitte.", text: "Ich _möchte_ Salat, bitte." }
          - { speaker: frau-pohl, say: "Salat? Bist du krank, Mila?" }
      - layout: table
        heading: möchten
        picture: noto:fork-and-knife-with-plate
        steps:
          - { say: "Sprich nach: Ich möchte.", row: [ich, möcht_e_] }
          - { say: Du möchtest., row: [du, möcht_est_] }
          - { say: "Er möchte, sie möchte.", row: ["er, sie, es", möcht_e_] }
          - { say: Wir möchten., row: ["wir, sie", möcht_en_] }
          - { say: Ihr möchtet., row: [ihr, möcht_et_] }
      - layout: mascot
        pose: listening
        steps:
          - { say: Und was möchtest du heute? Reis oder Nudeln?, text: Ich _möchte_ … }
  - id: a1-1-m5-hunger-und-durst
    title: Hunger und Durst
    scenes:
      - layout: mascot
        pose: listening
        steps:
          - { say: Hörst du das? Das ist mein Bauch. Ich habe Hunger!, text: Ich _habe_ Hunger! }
      - layout: cards
        heading: Hunger oder Durst?
        steps:
          - { say: Jonas hat Hunger. Er isst Nudeln., text: Er _hat_ Hunger., picture: noto:spaghetti }
          - { say: Amira hat Durst. Sie trinkt Wasser., text: Sie _hat_ Durst., picture: own:wasser }
      - layout: table
        heading: haben
        picture: own:trinken
        steps:
          - { say: "Sprich nach: Ich habe.", row: [ich, habe] }
          - { say: Du hast. Das B ist weg!, row: [du, _hast_] }
          - { say: Er hat. Auch hier ist kein B., row: ["er, sie, es", _hat_] }
          - { say: Wir haben., row: ["wir, sie", haben] }
          - { say: Ihr habt., row: [ihr, habt] }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: Und du? Hast du jetzt Hunger oder Durst?, text: _Hast_ du Hunger oder Durst? }

selfChecks:
  - statement: Ich kann sagen, was ich esse und mag.
    questions:
      - id: a1-1-m5-q1
        type: choice
        prompt: Was isst du zum Frühstück?
        options: [Tee mit Milch, Brot mit Käse, Saft mit Wasser]
        answer: Brot mit Käse
      - id: a1-1-m5-q2
        type: build
        prompt: Was mag deine Schwester?
        tiles: [Meine, Schwester, mag, Schokolade.]
        answer: Meine Schwester mag Schokolade.
  - statement: Ich kann in der Mensa bestellen.
    questions:
      - id: a1-1-m5-q3
        type: choice
        prompt: Möchtest du auch Salat?
        options: ["Ja, bitte.", "Doch, er möchte.", Guten Appetit!]
        answer: Ja, bitte.
      - id: a1-1-m5-q4
        type: build
        prompt: Guten Tag! Was möchtest du?
        tiles: [Ich, möchte, Reis, mit Fleisch.]
        answer: Ich möchte Reis mit Fleisch.
  - statement: Ich kann über Hunger und Durst sprechen.
    questions:
      - id: a1-1-m5-q5
        type: choice
        prompt: Du hast Durst. Was nimmst du?
        options: [Butter, Reis, Wasser]
        answer: Wasser
      - id: a1-1-m5-q6
        type: build
        prompt: Habt ihr Hunger?
        tiles: ["Nein,", wir, haben, Durst.]
        answer: Nein, wir haben Durst.
  - statement: Ich kann mit „ja“, „nein“ und „doch“ antworten.
    questions:
      - id: a1-1-m5-q7
        type: choice
        prompt: "Du liebst Eis. Oma fragt: Magst du kein Eis? Was sagst du?"
        options: [Ja!, Doch!, Nein!]
        answer: Doch!
