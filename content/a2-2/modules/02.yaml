id: a2-2-m2
number: 2
title: Medien im Alltag
picture: noto:mobile-phone

words:
  - id: radio
    article: das
    lemma: Radio
    plural: Radios
    example: Beim Frühstück hören wir Radio.
    translations: { en: radio }
    picture: noto:radio
  - id: mikrofon
    article: das
    lemma: Mikrofon
    plural: Mikrofone
    example: Sprich bitte direkt ins Mikrofon!
    translations: { en: microphone }
    picture: noto:studio-microphone
  - id: kopfhoerer
    article: der
    lemma: Kopfhörer
    plural: Kopfhörer
    example: Im Bus setze ich meinen Kopfhörer auf.
    translations: { en: headphones }
    picture: noto:headphone
  - id: zeitung
    article: die
    lemma: Zeitung
    plural: Zeitungen
    example: Opa wartet jeden Morgen auf die Zeitung.
    translations: { en: newspaper }
    picture: own:zeitung
  - id: handy
    article: das
    lemma: Handy
    plural: Handys
    example: Im Unterricht bleibt das Handy in der Tasche.
    translations: { en: mobile phone }
    picture: noto:mobile-phone
  - id: internet
    article: das
    lemma: Internet
    example: Das Rezept habe ich im Internet gefunden.
    translations: { en: internet }
    picture: noto:globe-with-meridians
  - id: video
    article: das
    lemma: Video
    plural: Videos
    example: Wir lachen über das Video mit der Ziege.
    translations: { en: video }
    picture: noto:play-button
  - id: filmen
    lemma: filmen
    example: Darf ich dich beim Tanzen filmen?
    translations: { en: to film }
    picture: noto:movie-camera
  - id: laptop
    article: der
    lemma: Laptop
    plural: Laptops
    example: Weißt du, wo mein Laptop ist?
    translations: { en: laptop }
    picture: noto:laptop
  - id: tastatur
    article: die
    lemma: Tastatur
    plural: Tastaturen
    example: Die Katze schläft auf der Tastatur.
    translations: { en: keyboard }
    picture: noto:keyboard
  - id: drucker
    article: der
    lemma: Drucker
    plural: Drucker
    example: Der Drucker funktioniert schon wieder nicht.
    translations: { en: printer }
    picture: noto:printer
  - id: speichern
    lemma: speichern
    example: Du solltest deinen Text sofort speichern.
    translations: { en: to save (a file) }
    picture: noto:floppy-disk
  - id: loeschen
    lemma: löschen
    example: Das Foto ist peinlich, bitte lösch es!
    translations: { en: to delete }
    picture: own:loeschen
  - id: e-mail
    article: die
    lemma: E-Mail
    plural: E-Mails
    example: Ich antworte morgen auf deine E-Mail.
    translations: { en: email }
    picture: noto:e-mail
  - id: passwort
    article: das
    lemma: Passwort
    plural: Passwörter
    example: Mein Passwort ist lang und geheim.
    translations: { en: password }
    picture: noto:locked-with-key
  - id: klicken
    lemma: klicken
    example: Du musst zweimal auf das Bild klicken.
    translations: { en: to click }
    picture: noto:computer-mouse
  - id: herunterladen
    lemma: herunterladen
    example: Ich frage, ob ich das Spiel herunterladen darf.
    translations: { en: to download }
    picture: noto:inbox-tray
  - id: nachricht
    article: die
    lemma: Nachricht
    plural: Nachrichten
    example: Ich habe mich über deine Nachricht gefreut.
    translations: { en: message }
    picture: noto:speech-balloon
  - id: akku
    article: der
    lemma: Akku
    plural: Akkus
    example: Ich kann nicht anrufen, weil mein Akku leer ist.
    translations: { en: rechargeable battery }
    picture: noto:battery
  - id: kabel
    article: das
    lemma: Kabel
    plural: Kabel
    example: Das Kabel ist leider zu kurz.
    translations: { en: "cable, lead" }
    picture: own:kabel
  - id: wlan
    article: das
    lemma: WLAN
    plural: WLANs
    example: Wissen Sie, ob es hier WLAN gibt?
    translations: { en: Wi-Fi }
    picture: noto:wireless
  - id: ausschalten
    lemma: ausschalten
    example: Um acht Uhr schalte ich den Computer aus.
    translations: { en: to switch off }
    picture: own:ausschalten

pages:
  - number: 10
    title: Hier ist Radio Pausenbrot!
    words: [radio, mikrofon, kopfhoerer, zeitung]
    videos: [a2-2-m2-verben-mit-praeposition]
    audioExercises: [a2-2-m2-die-redaktion, a2-2-m2-die-probe]
    blocks:
      - type: text
        style: poster
        instruction: Lies das Plakat. Wen sucht die 8b?
        title: Das Schulradio braucht dich!
        paragraphs:
          - Interessierst du dich _für_ Musik oder Technik? Sprichst du gern _über_ unsere Schule? Ist dir die Zeitung zu leise?
          - Dann komm am Dienstag ins Studio im Keller! Mikrofon und Kopfhörer warten schon _auf_ dich.
      - type: box
        kind: grammar
        title: Verben mit Präposition
        rows:
          - [sich interessieren, _für_ + Akk.]
          - [warten, _auf_ + Akk.]
          - [sprechen, _über_ + Akk.]
          - [denken, _an_ + Akk.]
          - [sich kümmern, _um_ + Akk.]
      - type: match
        instruction: Wer übernimmt welches Thema? Hör zu und verbinde.
        audioExercise: a2-2-m2-die-redaktion
        picture: noto:control-knobs
        pairs:
          - { left: Amira, right: Bücher }
          - { left: David, right: Technik }
          - { left: Jonas, right: Schulessen }
          - { left: Mila, right: Sport }
      - type: gaps
        instruction: Ergänze die Präposition.
        items:
          - Wir warten [auf] Mila.
          - Denk bitte [an] das Mikrofon!
          - Wer kümmert sich [um] Bruno?
          - Er interessiert sich [für] Schach.
      - type: trueFalse
        instruction: Nur eine Probe? Hör zu und kreuze an.
        audioExercise: a2-2-m2-die-probe
        items:
          - { statement: Mila und Jonas warten auf David., isTrue: true }
          - { statement: Jonas singt ein Lied über Hunde., isTrue: false }
          - { statement: Man hört Jonas in allen Klassen., isTrue: true }

  - number: 11
    title: Oma Helga im Internet
    words: [handy, internet, video, filmen]
    videos: [a2-2-m2-worauf-darauf]
    audioExercises: [a2-2-m2-die-umfrage]
    blocks:
      - type: dialogue
        instruction: Lest Milas Interview. Was überrascht euch?
        picture: noto:goat
        lines:
          - { speaker: mila, text: "Oma, du interessierst dich sicher nicht für das Internet." }
          - { speaker: oma-helga, text: "Doch, _dafür_ interessiere ich mich sehr!" }
          - { speaker: mila, text: "Wirklich? _Wofür_ brauchst du denn dein Handy?" }
          - { speaker: oma-helga, text: "Ich filme meine Ziegen. Jeden Freitag gibt es ein Video. Zwölftausend Leute warten schon _darauf_." }
          - { speaker: mila, text: "Zwölftausend? Unser Radio hat neunzig Hörer!" }
      - type: gaps
        instruction: Ergänze Wörter mit wo(r)- und da(r)-.
        items:
          - "[Worauf] wartest du? – Auf den Bus."
          - "[Woran] denkst du? – An die Ferien."
          - Mode? [Dafür] interessiere ich mich.
          - Der Test? [Daran] denke ich nicht gern.
          - "[Worum] geht es? – Um ein Video."
      - type: box
        kind: grammar
        title: Nach Sachen fragen
        rows:
          - [für, "_wo_für?", _da_für]
          - [auf, "_wor_auf?", _dar_auf]
          - [an, "_wor_an?", _dar_an]
          - [um, "_wor_um?", _dar_um]
        lines: ["Personen: _Auf wen_ wartest du?"]
      - type: choice
        instruction: Eine Umfrage in der Schule. Hör zu und kreuze an.
        audioExercise: a2-2-m2-die-umfrage
        items:
          - { question: "Wie viele haben geantwortet?", options: [sechzehn, sechzig], answer: sechzig }
          - { question: "Was ist auf Platz eins?", options: [Videos, Musik], answer: Videos }
          - { question: "Worüber ärgern sich viele?", options: [über Spiele, über Werbung], answer: über Werbung }
      - type: speak
        instruction: Macht selbst eine Umfrage in der Klasse.
        bubbles: ["Wofür brauchst du das Internet?", "Worüber lachst du gern?"]

  - number: 12
    title: Das Interview ist weg!
    words: [laptop, tastatur, drucker, speichern, loeschen]
    videos: [a2-2-m2-weisst-du-wo]
    audioExercises: [a2-2-m2-david-hilft]
    blocks:
      - type: text
        instruction: Lies den Krimi. Wer war es wohl? Unterstreiche die Spuren.
        picture: noto:detective
        paragraphs:
          - Um fünf Uhr speichert Mila ihr Interview auf dem Laptop und holt sich einen Saft. Zehn Minuten später ist die Datei weg! Mila versteht nicht, _warum_ der Drucker _läuft_. Auf zwanzig Seiten steht nur der Buchstabe Ö. Die Tastatur ist warm, und zwischen den Tasten liegen Haare. Mila will wissen, _wer_ das Interview gelöscht _hat_.
      - type: gaps
        instruction: Mila ruft David an. Hör zu und ergänze.
        audioExercise: a2-2-m2-david-hilft
        items:
          - Paul war es nicht, denn er ist im [Schwimmbad].
          - Mila findet die Datei im [Papierkorb].
          - Auf der Tastatur hat [Mimi] geschlafen.
      - type: box
        kind: grammar
        title: "Indirekte Fragen: Das Verb steht am Ende"
        rows:
          - ["Wo _ist_ die Datei?", "Weißt du, wo die Datei _ist_?"]
          - ["Wann _fängt_ es _an_?", "Sag mir bitte, wann es _anfängt_."]
      - type: sentences
        instruction: Frag höflicher. Beginne mit „Weißt du, …“.
        items:
          - { prompt: "Warum ist der Drucker so laut?", answer: "Weißt du, warum der Drucker so laut ist?" }
          - { prompt: "Wie speichert man ein Foto?", answer: "Weißt du, wie man ein Foto speichert?" }
          - { prompt: "Wer hat das Video gelöscht?", answer: "Weißt du, wer das Video gelöscht hat?" }

  - number: 13
    title: Erst denken, dann klicken
    words: [e-mail, passwort, klicken, herunterladen]
    videos: [a2-2-m2-ob]
    audioExercises: [a2-2-m2-davids-tipps]
    blocks:
      - type: text
        style: letter
        instruction: Lies die E-Mail. Was ist hier komisch?
        title: Herzlichen Glückwunsch!!!
        paragraphs:
          - Liebe Frau Jonas, wir schenken Ihnen drei Laptops und tausend Kilo Nudeln! Klicken Sie sofort hier und laden Sie unser Programm herunter. Wir brauchen nur noch Ihr Passwort. Sie haben fünf Minuten Zeit!
          - Ihr Nudelkönig
      - type: box
        kind: grammar
        title: Ja oder nein? – ob
        lines:
          - "_Ist_ die E-Mail echt?"
          - Jonas fragt, _ob_ sie echt _ist_.
          - "_Soll_ ich klicken?"
          - Er weiß nicht, _ob_ er klicken _soll_.
      - type: sequence
        instruction: David gibt im Radio Tipps. Hör zu und nummeriere.
        audioExercise: a2-2-m2-davids-tipps
        picture: noto:shield
        items:
          - Prüfe, ob du den Absender kennst.
          - Lade nichts von Fremden herunter.
          - Verrate nie dein Passwort.
          - Sprich mit deinen Eltern.
      - type: gaps
        instruction: Ob, wer, wie oder wo? Jedes Wort passt einmal.
        items:
          - Jonas möchte wissen, [wer] die E-Mail geschrieben hat.
          - Amira fragt, [ob] er schon geklickt hat. Zum Glück nicht!
          - Herr Winkler überlegt, [wie] lange tausend Kilo Nudeln reichen.
          - Niemand weiß, [wo] der Nudelkönig wohnt.
      - type: write
        instruction: Was möchtest du vom Nudelkönig wissen? Schreib zwei Sätze mit ob.
        example: Ich möchte wissen, ob er wirklich so heißt.

  - number: 14
    title: Ein Wochenende ohne Handy
    words: [nachricht, akku, kabel, wlan, ausschalten]
    audioExercises: [a2-2-m2-das-experiment, a2-2-m2-herr-keller-am-mikrofon]
    blocks:
      - type: text
        instruction: Amira berichtet im Radio. Hör zu und ergänze.
        audioExercise: a2-2-m2-das-experiment
        picture: noto:no-mobile-phones
        title: Unser Experiment
        paragraphs:
          - Am Freitag haben wir alle Handys [ausgeschaltet] und mit den Kabeln in einen Schrank gelegt. Auch das WLAN war verboten. Zuerst habe ich dauernd an meine [Nachrichten] gedacht. Aber dann haben wir uns im [Park] getroffen und stundenlang geredet.
          - Am Montag war mein [Akku] noch voll. Und was habe ich verpasst? Nur ein Foto von Tante Nadias [Suppe].
      - type: trueFalse
        instruction: Hat Herr Keller es auch geschafft? Hör zu und kreuze an.
        audioExercise: a2-2-m2-herr-keller-am-mikrofon
        items:
          - { statement: Herr Keller ist am Samstag gewandert., isTrue: true }
          - { statement: Er hatte eine Landkarte dabei., isTrue: false }
          - { statement: Er hat eine Bäuerin nach dem Weg gefragt., isTrue: true }
          - { statement: Er möchte nie wieder mitmachen., isTrue: false }
      - type: write
        instruction: Notiere drei Fragen für ein Interview.
        example: Wie oft schaust du aufs Handy?
        lineCount: 3
      - type: box
        kind: phrases
        title: Ein Interview führen
        lines:
          - Haben Sie kurz Zeit?
          - Darf ich fragen, ob …?
          - Können Sie uns sagen, wie …?
          - Was denken Sie darüber?
          - Vielen Dank für das Gespräch!
      - type: speak
        instruction: Führt eure Interviews. Ein Kuli ist das Mikrofon.
        bubbles: ["Hast du kurz Zeit?", "Klar! Worum geht es denn?"]

  - number: 15
    title: "Das kann ich: Medien"
    audioExercises: [a2-2-m2-die-schulnachrichten]
    blocks:
      - type: gaps
        instruction: Hör die Schulnachrichten und ergänze.
        audioExercise: a2-2-m2-die-schulnachrichten
        items:
          - In der Bibliothek funktioniert der [Drucker] wieder.
          - Oma Helgas Kurs ist am [Donnerstag].
          - Jonas sucht seinen [Kopfhörer].
      - type: selfCheck

audioExercises:
  - id: a2-2-m2-die-redaktion
    title: Wer macht was?
    lines:
      - { speaker: frau-sommer, text: "Willkommen beim Schulradio! Amira, möchtest du über Tiere sprechen?" }
      - { speaker: amira, text: "Diesmal nicht. Ich interessiere mich auch für Bücher. Und du, David?" }
      - { speaker: david, text: "Ich möchte nicht ans Mikrofon. Ich kümmere mich lieber um die Technik." }
      - { speaker: frau-sommer, text: "Gut. Jonas, du denkst doch immer an das Mittagessen." }
      - { speaker: jonas, text: "Stimmt, ich teste das Schulessen! Und Mila will über Sport berichten. Aber auf Mila warten wir noch." }
  - id: a2-2-m2-die-probe
    title: Nur eine Probe?
    lines:
      - { speaker: mila, text: "Fass bitte nichts an, Jonas! Wir warten auf David." }
      - { speaker: jonas, text: "Keine Angst, Mila, das Mikrofon ist aus. Hör mal, mein Lied: Nudeln am Morgen, Nudeln in der Nacht, Nudeln haben mich glücklich gemacht!" }
      - { speaker: david, text: "Seid leise! Seht ihr die Lampe nicht? Wenn sie rot ist, hört man euch in allen Klassen!" }
      - { speaker: jonas, text: "Ach so. Na dann: Guten Morgen, hier ist Radio Pausenbrot!" }
  - id: a2-2-m2-die-umfrage
    title: Die Umfrage
    lines:
      - { speaker: mila, text: "Wofür braucht ihr euer Handy? Sechzig Schülerinnen und Schüler haben darauf geantwortet. Jonas, was ist auf Platz eins? Musik?" }
      - { speaker: jonas, text: "Nein, Musik ist nur auf Platz zwei. Die meisten sehen sich Videos an. Spiele kommen auf Platz drei." }
      - { speaker: mila, text: "Und worüber ärgern sich viele?" }
      - { speaker: jonas, text: "Über die Werbung. Ich ärgere mich nie darüber. Ich finde mein Handy nämlich seit Montag nicht mehr." }
  - id: a2-2-m2-david-hilft
    title: David hilft am Telefon
    lines:
      - { speaker: mila, text: "David, meine Datei ist weg! Ich weiß nicht, was passiert ist." }
      - { speaker: david, text: "War dein Bruder Paul am Laptop?" }
      - { speaker: mila, text: "Nein, der ist im Schwimmbad. Kannst du mir sagen, wo ich suchen soll?" }
      - { speaker: david, text: "Öffne mal den Papierkorb, unten auf dem Bildschirm." }
      - { speaker: mila, text: "Da ist sie! Und jetzt weiß ich auch, wer auf der Tastatur geschlafen hat. Mimi! Sie liegt gerade auf dem Drucker." }
  - id: a2-2-m2-davids-tipps
    title: Sicher im Internet
    lines:
      - { speaker: jonas, text: "Ich weiß nicht, ob diese E-Mail echt ist. David, was soll ich tun?" }
      - { speaker: david, text: "Prüfe zuerst, ob du den Absender kennst. Zweitens: Lade nichts von Fremden herunter. Außerdem ist wichtig: Verrate nie dein Passwort! Und wenn du nicht sicher bist, sprich mit deinen Eltern." }
      - { speaker: jonas, text: "Mein Passwort errät niemand. Es ist der Name von meinem Hund." }
      - { speaker: david, text: "Jonas, wir sind im Radio! Bitte ändere es sofort." }
  - id: a2-2-m2-das-experiment
    title: Das Experiment
    lines:
      - { speaker: david, text: "Ein Wochenende ohne Handy, geht das überhaupt? Amira erzählt euch, wie es war." }
      - { speaker: amira, text: "Am Freitag haben wir alle Handys ausgeschaltet und mit den Kabeln in einen Schrank gelegt. Auch das WLAN war verboten." }
      - { speaker: amira, text: "Zuerst habe ich dauernd an meine Nachrichten gedacht. Aber dann haben wir uns im Park getroffen und stundenlang geredet." }
      - { speaker: amira, text: "Am Montag war mein Akku noch voll. Und was habe ich verpasst? Nur ein Foto von Tante Nadias Suppe." }
  - id: a2-2-m2-herr-keller-am-mikrofon
    title: Herr Keller am Mikrofon
    lines:
      - { speaker: mila, text: "Herr Keller, können Sie uns sagen, wie Ihr Wochenende ohne Handy war?" }
      - { speaker: herr-keller, text: "Lang! Am Samstag bin ich gewandert. Leider war meine Landkarte zu Hause. Nach sechs Stunden habe ich eine Bäuerin nach dem Weg gefragt. Sie hat mir sogar Kuchen gegeben." }
      - { speaker: mila, text: "Darf ich fragen, ob Sie noch einmal mitmachen?" }
      - { speaker: herr-keller, text: "Natürlich! Von meinem Handy habe ich noch nie Kuchen bekommen." }
  - id: a2-2-m2-die-schulnachrichten
    title: Die Schulnachrichten
    lines:
      - { speaker: mila, text: "Hier ist Radio Pausenbrot mit den Nachrichten. Der Drucker in der Bibliothek funktioniert wieder. Darauf haben wir seit Montag gewartet." }
      - { speaker: mila, text: "Interessiert ihr euch für Videos? Am Donnerstag zeigt meine Oma in einem Kurs, wie man Tiere filmt." }
      - { speaker: jonas, text: "Und ich möchte wissen, ob jemand meinen Kopfhörer gesehen hat." }
      - { speaker: mila, text: "Ja, Jonas, ich. Du hast ihn auf dem Kopf." }

videos:
  - id: a2-2-m2-verben-mit-praeposition
    title: Verben mit Präposition
    scenes:
      - layout: mascot
        steps:
          - { say: Manche Verben sind nicht gern allein. Sie bringen eine Präposition mit., text: Verb + _Präposition_ }
      - layout: cards
        heading: Wer macht was?
        steps:
          - { say: David interessiert sich für Technik., text: Er interessiert sich _für_ Technik., picture: noto:laptop }
          - { say: Mila wartet auf den Bus., text: Sie wartet _auf_ den Bus., picture: noto:bus }
      - layout: table
        heading: Hier folgt der Akkusativ
        steps:
          - { say: Ich denke an meinen Freund., row: [denken _an_, "{der:meinen} Freund"] }
          - { say: Wir sprechen über den Film., row: [sprechen _über_, "{der:den} Film"] }
          - { say: Jonas kümmert sich um den Hund., row: [sich kümmern _um_, "{der:den} Hund"] }
          - say: Bei diesen Verben folgt der Akkusativ.
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Lerne beide Wörter immer zusammen! Ich warte jetzt auf mein Frühstück., text: Ich _warte auf_ mein Frühstück., picture: noto:bread }
  - id: a2-2-m2-worauf-darauf
    title: Worauf? Darauf!
    scenes:
      - layout: dialogue
        heading: Auf dem Schulhof
        steps:
          - { speaker: mila, say: "Worauf wartest du, Fips?", text: "_Worauf_ wartest du, Fips?" }
          - { say: Auf die Pause. Da gibt es Krümel!, text: _Auf_ die Pause. Da gibt es Krümel! }
          - { speaker: mila, say: "Die Pause? Darauf warte ich auch.", text: "Die Pause? _Darauf_ warte ich auch." }
      - layout: table
        heading: Nach Sachen fragen
        columns: ["–", Frage, Antwort]
        steps:
          - { say: "So geht es bei Sachen: Wofür? Dafür.", row: [für, "_wo_für?", _da_für] }
          - { say: "Worauf? Darauf.", row: [auf, "_wor_auf?", _dar_auf] }
          - { say: "Woran? Daran.", row: [an, "_wor_an?", _dar_an] }
          - say: Die Präposition beginnt mit einem Vokal? Dann brauchst du ein R.
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Bei Personen fragst du anders: Auf wen wartest du?", text: "_Auf wen_ wartest du?" }
          - { say: Auf dich natürlich! Bis zum nächsten Mal!, text: _Auf dich_! }
  - id: a2-2-m2-weisst-du-wo
    title: Weißt du, wo …?
    scenes:
      - layout: mascot
        steps:
          - { say: Heute bin ich Reporter. Da muss ich höflich fragen., text: Höflich fragen, picture: noto:studio-microphone }
      - layout: sentences
        heading: Das Verb geht ans Ende
        steps:
          - { say: "Diese Frage ist direkt: Wo ist der Drucker?", tiles: [Wo, _ist_, "der Drucker?"] }
          - { say: "Höflicher ist: Weißt du, wo der Drucker ist?", tiles: ["Weißt du,", wo, der Drucker, "_ist_?"] }
      - layout: table
        heading: Wissen Sie, …
        steps:
          - { say: "Wissen Sie, wann der Bus kommt?", row: [wann, der Bus, "_kommt_?"] }
          - { say: "Wissen Sie, wie das Lied heißt?", row: [wie, das Lied, "_heißt_?"] }
          - say: In indirekten Fragen steht das Verb am Ende.
      - layout: mascot
        pose: listening
        steps:
          - { say: "Jetzt du! Wo wohnt Fips?", text: "Wo _wohnt_ Fips? Weißt du, …" }
          - { say: "Weißt du, wo Fips wohnt? In der Linde!", text: "Weißt du, wo Fips _wohnt_?", picture: noto:deciduous-tree }
  - id: a2-2-m2-ob
    title: Fragen mit ob
    scenes:
      - layout: dialogue
        heading: Opa Karl hört schlecht
        steps:
          - { speaker: jonas, say: "Opa, hast du ein Handy?" }
          - { speaker: opa-karl, say: "Wie bitte? Was fragt der Junge?" }
          - { say: "Er fragt, ob du ein Handy hast.", text: "Er fragt, _ob_ du ein Handy _hast_." }
      - layout: mascot
        steps:
          - { say: "Die Antwort ist ja oder nein? Dann brauchst du das Wort ob.", text: "Ja oder nein? _ob_" }
      - layout: sentences
        heading: Das Verb steht am Ende
        steps:
          - { say: "Ist das Passwort sicher?", tiles: [_Ist_, das Passwort, "sicher?"] }
          - { say: "Ich frage, ob es sicher ist. Das Verb steht jetzt am Ende.", tiles: ["Ich frage,", _ob_, es, sicher, _ist_.] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Du willst wissen, ob ich dir mein Passwort sage? Nein, niemals!", text: Mein Passwort bleibt geheim!, picture: noto:locked-with-key }

selfChecks:
  - statement: Ich kann über Medien und Interessen sprechen.
    questions:
      - id: a2-2-m2-q1
        type: choice
        prompt: Dein Akku ist leer. Was brauchst du?
        options: [einen Drucker, ein Passwort, ein Kabel]
        answer: ein Kabel
      - id: a2-2-m2-q2
        type: build
        prompt: Wofür interessierst du dich?
        tiles: [Ich, interessiere, mich, für, Musik.]
        answer: Ich interessiere mich für Musik.
  - statement: Ich kann Fragen mit „worauf“ und „woran“ verstehen.
    questions:
      - id: a2-2-m2-q3
        type: choice
        prompt: Worauf wartest du?
        options: [Auf eine Nachricht., An eine Nachricht., Über eine Nachricht.]
        answer: Auf eine Nachricht.
  - statement: Ich kann im Interview höflich fragen.
    questions:
      - id: a2-2-m2-q4
        type: build
        prompt: Du suchst die Zeitung. Wie fragst du höflich?
        tiles: [Wissen, "Sie,", wo, die Zeitung, "ist?"]
        answer: Wissen Sie, wo die Zeitung ist?
      - id: a2-2-m2-q5
        type: choice
        prompt: Wie geht die Frage weiter? Weißt du, wann …
        options: ["fängt der Film an?", "der Film anfängt?", "der Film fängt an?"]
        answer: der Film anfängt?
  - statement: Ich kann Sätze mit „ob“ bilden.
    questions:
      - id: a2-2-m2-q6
        type: choice
        prompt: "Lena fragt Paul: Hast du ein Radio? Was will sie wissen?"
        options: [Wo er ein Radio hat., Ob er ein Radio hat., Warum er ein Radio hat.]
        answer: Ob er ein Radio hat.
      - id: a2-2-m2-q7
        type: build
        prompt: Funktioniert der Drucker? Du bist nicht sicher.
        tiles: [Ich weiß, "nicht,", ob, er, funktioniert.]
        answer: Ich weiß nicht, ob er funktioniert.
