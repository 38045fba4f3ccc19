id: a1-2-m6
number: 6
title: Sonne, Regen, Schnee
picture: noto:sun-behind-rain-cloud

guests:
  - { id: robo, name: Robo, voice: elderlyMan, picture: noto:robot }
  - { id: frau-keita, name: Frau Keita, voice: woman, picture: noto:woman-pilot-dark-skin-tone }
  - { id: radiosprecher, name: Radiosprecher, voice: man, picture: noto:radio }

words:
  - id: sonne
    article: die
    lemma: Sonne
    plural: Sonnen
    example: Heute scheint die Sonne.
    translations: { en: sun }
    picture: noto:sun
  - id: wolke
    article: die
    lemma: Wolke
    plural: Wolken
    example: Diese Wolke sieht aus wie ein Hund.
    translations: { en: cloud }
    picture: noto:cloud
  - id: regen
    article: der
    lemma: Regen
    example: Unser Garten braucht Regen.
    translations: { en: rain }
    picture: noto:cloud-with-rain
  - id: regenschirm
    article: der
    lemma: Regenschirm
    plural: Regenschirme
    example: Nimm deinen Regenschirm mit!
    translations: { en: umbrella }
    picture: noto:umbrella
  - id: fruehling
    article: der
    lemma: Frühling
    plural: Frühlinge
    example: Im Frühling blühen die Blumen.
    translations: { en: spring }
    picture: own:fruehling
  - id: sommer
    article: der
    lemma: Sommer
    plural: Sommer
    example: Im Sommer haben wir viel Eis gegessen.
    translations: { en: summer }
    picture: own:sommer
  - id: herbst
    article: der
    lemma: Herbst
    plural: Herbste
    example: Im Herbst sind die Blätter bunt.
    translations: { en: autumn }
    picture: noto:fallen-leaf
  - id: winter
    article: der
    lemma: Winter
    plural: Winter
    example: Im Winter ist es früh dunkel.
    translations: { en: winter }
    picture: own:winter
  - id: thermometer
    article: das
    lemma: Thermometer
    plural: Thermometer
    example: Das Thermometer zeigt zwölf Grad.
    translations: { en: thermometer }
    picture: noto:thermometer
  - id: heiss
    lemma: heiß
    example: Im Juli ist es oft heiß.
    translations: { en: hot }
    picture: noto:hot-face
  - id: kalt
    lemma: kalt
    example: Mach das Fenster zu, mir ist kalt!
    translations: { en: cold }
    picture: noto:cold-face
  - id: nebel
    article: der
    lemma: Nebel
    example: Im Nebel sieht man fast nichts.
    translations: { en: fog }
    picture: own:nebel
  - id: drachen
    article: der
    lemma: Drachen
    plural: Drachen
    example: Wir haben einen Drachen gebaut.
    translations: { en: kite }
    picture: noto:kite
  - id: wind
    article: der
    lemma: Wind
    plural: Winde
    example: Der Wind ist heute sehr stark.
    translations: { en: wind }
    picture: noto:wind-face
  - id: gewitter
    article: das
    lemma: Gewitter
    plural: Gewitter
    example: Hast du das Gewitter gehört?
    translations: { en: thunderstorm }
    picture: noto:cloud-with-lightning
  - id: regenbogen
    article: der
    lemma: Regenbogen
    plural: Regenbögen
    example: Ich habe einen Regenbogen gesehen.
    translations: { en: rainbow }
    picture: noto:rainbow
  - id: schnee
    article: der
    lemma: Schnee
    example: Die Kinder haben im Schnee gespielt.
    translations: { en: snow }
    picture: noto:snowflake
  - id: schlitten
    article: der
    lemma: Schlitten
    plural: Schlitten
    example: Ist das euer Schlitten?
    translations: { en: sledge }
    picture: noto:sled
  - id: schneemann
    article: der
    lemma: Schneemann
    plural: Schneemänner
    example: Unser Schneemann trägt einen Hut.
    translations: { en: snowman }
    picture: noto:snowman-without-snow
  - id: ski-fahren
    lemma: Ski fahren
    example: In Österreich kann man gut Ski fahren.
    translations: { en: to ski }
    picture: noto:skier
  - id: eislaufen
    lemma: eislaufen
    example: Am Sonntag wollen wir eislaufen.
    translations: { en: to ice-skate }
    picture: noto:ice-skate

pages:
  - number: 34
    title: Die Wetterwette
    words: [sonne, wolke, regen, regenschirm]
    videos: [a1-2-m6-es-regnet]
    audioExercises: [a1-2-m6-robo-oder-knie, a1-2-m6-das-picknick]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a1-2-m6-robo-oder-knie
        lines:
          - { speaker: mila, text: "Robo, wie ist das Wetter?" }
          - { speaker: robo, text: "Heute scheint die [Sonne]. Ich sehe keine [Wolke]." }
          - { speaker: oma-helga, text: "Aber mein Knie tut weh. Es gibt bestimmt [Regen]!" }
          - { speaker: mila, text: "Oma, Robo macht keine Fehler." }
          - { speaker: oma-helga, text: "Wetten wir? Der Verlierer kocht [Kakao] für alle." }
      - type: box
        kind: grammar
        title: Wie ist das Wetter?
        rows:
          - ["{der:der} Regen", _Es_ regnet.]
          - ["{der:der} Schnee", _Es_ schneit.]
          - ["{die:die} Sonne", _Es_ ist sonnig.]
          - ["{die:die} Wolke", _Es_ ist bewölkt.]
          - ["{der:der} Wind", _Es_ ist windig.]
      - type: pictures
        instruction: Welches Wetter zeigen die Bilder? Ergänze Wörter aus dem Kasten.
        items:
          - { picture: noto:cloud-with-snow, caption: "Es [schneit]." }
          - { picture: noto:sun-with-face, caption: "Es ist [sonnig]." }
          - { picture: noto:umbrella-with-rain-drops, caption: "Es [regnet]." }
          - { picture: noto:wind-face, caption: "Es ist [windig]." }
      - type: choice
        instruction: Picknick im Park. Wer hat recht? Hör zu und kreuze an.
        audioExercise: a1-2-m6-das-picknick
        items:
          - { question: Um zwei Uhr ist es, options: [sonnig, windig, bewölkt], answer: sonnig }
          - { question: Der Regen kommt um, options: [drei Uhr, vier Uhr, fünf Uhr], answer: vier Uhr }
          - { question: Einen Regenschirm hat, options: [Mila, David, Amira], answer: Amira }
      - type: write
        instruction: Wie ist das Wetter heute? Was ziehst du an?
        example: Heute regnet es. Ich ziehe Stiefel an und nehme einen Regenschirm mit.

  - number: 35
    title: Ein Jahr auf dem Schulhof
    words: [fruehling, sommer, herbst, winter, schnee]
    videos: [a1-2-m6-unser-euer]
    audioExercises: [a1-2-m6-die-umfrage]
    blocks:
      - type: text
        instruction: Lies und ergänze die Jahreszeiten.
        title: Unsere Linde
        paragraphs:
          - Für _unser_ Wetterprojekt fotografieren wir _unseren_ Baum. Im [Frühling] bekommt er Blätter, und Fips baut sein Nest. Im [Sommer] ist es heiß, und _unsere_ Klasse lernt im Schatten. Im [Herbst] sind die Blätter gelb. Im [Winter] schneit es. „Wo sind _eure_ Pausenbrote?“, fragt Fips dann.
      - type: box
        kind: grammar
        title: unser und euer
        columns: [wir, ihr]
        rows:
          - ["{der:unser} Baum", "{der:euer} Baum"]
          - ["{die:unsere} Klasse", "{die:eure} Klasse"]
          - ["{das:unser} Foto", "{das:euer} Foto"]
          - [unser_e_ Fotos, eur_e_ Fotos]
        lines: [Ich sehe unser_en_ / eur_en_ Baum.]
      - type: match
        instruction: Wer mag welche Jahreszeit? Hör zu und verbinde.
        audioExercise: a1-2-m6-die-umfrage
        picture: noto:microphone
        pairs:
          - { left: Jonas, right: mag den Sommer. }
          - { left: David, right: mag den Frühling. }
          - { left: Herr Keller, right: mag den Herbst. }
          - { left: Mila, right: mag den Winter. }
      - type: gaps
        instruction: Ergänze die Formen von „unser“ und „euer“.
        items:
          - Wir haben einen Garten. [Unser] Garten ist im Mai ganz bunt.
          - Ihr habt eine Katze. Mag [eure] Katze Schnee?
          - Wir haben bald Ferien. [Unsere] Ferien beginnen im Juli.
          - Ihr habt ein Boot. Wo ist [euer] Boot im Winter?
      - type: speak
        instruction: Macht eine Umfrage in Gruppen.
        bubbles: ["Was ist eure Lieblingsjahreszeit?", "Der Sommer!"]

  - number: 36
    title: Wie viel Grad sind es?
    words: [thermometer, heiss, kalt, nebel]
    audioExercises: [a1-2-m6-der-wetterbericht, a1-2-m6-anruf-aus-kairo]
    blocks:
      - type: pictures
        instruction: Hör den Wetterbericht und notiere die Temperaturen.
        audioExercise: a1-2-m6-der-wetterbericht
        items:
          - { picture: noto:cloud-with-rain, caption: "Hamburg: [9°]" }
          - { picture: noto:sun, caption: "Basel: [17°]" }
          - { picture: noto:cloud, caption: "Wien: [12°]" }
          - { picture: own:nebel, caption: "Lindenbrück: [3°]" }
      - type: text
        style: letter
        instruction: Lies. Warum ist Robos Antwort falsch?
        title: Davids Wettertagebuch
        paragraphs:
          - "Robo sagt: „Heute ist es heiß. Es sind 35 Grad.“ Oma Helgas Knie sagt: Nebel. Ich ziehe keine Jacke an. Aber draußen ist alles grau, und mir ist so kalt! Am Abend finde ich den Fehler: Robos Thermometer liegt auf der Heizung. Zwei zu null für das Knie."
      - type: box
        kind: phrases
        title: Die Temperatur
        rows:
          - [35 °C, Es ist heiß.]
          - [22 °C, Es ist warm.]
          - [10 °C, Es ist kühl.]
          - [−5 °C, Es ist kalt.]
        lines: [Es sind minus fünf Grad., _Mir_ ist kalt. Ist _dir_ warm?]
      - type: trueFalse
        instruction: Davids Mutter ist Pilotin. Hör zu und kreuze an.
        audioExercise: a1-2-m6-anruf-aus-kairo
        items:
          - { statement: "In Kairo sind es 23 Grad.", isTrue: false }
          - { statement: "David kann den Bahnhof nicht sehen.", isTrue: true }
          - { statement: "Seine Mutter kommt heute nach Hause.", isTrue: false }
          - { statement: "Sie soll Sonne mitbringen.", isTrue: true }
      - type: write
        instruction: Schreib einen Wetterbericht für deine Stadt und lies ihn vor.
        example: Am Morgen gibt es Nebel. Am Mittag ist es sonnig. Es sind 15 Grad.

  - number: 37
    title: Blitz und Donner
    words: [drachen, wind, gewitter, regenbogen]
    videos: [a1-2-m6-ich-habe-gespielt]
    audioExercises: [a1-2-m6-dreissig-fotos]
    blocks:
      - type: text
        style: letter
        instruction: Lies Amiras Brief. Unterstreiche die Verben mit ge-.
        picture: noto:cloud-with-lightning-and-rain
        paragraphs:
          - Liebe Tante Nadia,
          - "am Samstag haben wir einen Drachen gebaut. Robo hat gesagt: „Heute gibt es nur Wind.“ Aber Oma Helga hatte Knieschmerzen und hat uns schnell ins Haus geholt. Zum Glück, denn dann hat es geblitzt und gedonnert! Wir haben in der Küche Tee getrunken. Danach haben wir einen Regenbogen gesehen."
          - Deine Amira
      - type: box
        kind: grammar
        title: Das Perfekt mit haben
        rows:
          - [bauen, Wir, _haben_, einen Drachen, _ge_bau_t_.]
          - [regnen, Gestern, _hat_, es, _ge_regn_et_.]
        lines: ["Unregelmäßig: essen – _gegessen_, trinken – _getrunken_, sehen – _gesehen_"]
      - type: choice
        instruction: Was erzählt Jonas am Montag? Hör zu und kreuze an.
        audioExercise: a1-2-m6-dreissig-fotos
        items:
          - { question: Die Kinder haben, options: [Schach gespielt, Karten gespielt], answer: Karten gespielt }
          - { question: Sie haben, options: [Kuchen gegessen, Suppe gegessen], answer: Kuchen gegessen }
          - { question: Die Fotos zeigen, options: [den Regenbogen, einen Finger], answer: einen Finger }
      - type: sentences
        instruction: Das war gestern. Schreib die Sätze im Perfekt.
        items:
          - { prompt: Bruno hört das Gewitter., answer: Bruno hat das Gewitter gehört. }
          - { prompt: Ich male einen Drachen., answer: Ich habe einen Drachen gemalt. }
          - { prompt: Wir essen Äpfel., answer: Wir haben Äpfel gegessen. }

  - number: 38
    title: Endlich Schnee!
    words: [schlitten, schneemann, ski-fahren, eislaufen]
    videos: [a1-2-m6-ich-bin-gefahren]
    audioExercises: [a1-2-m6-robos-geheimnis]
    blocks:
      - type: text
        instruction: Lies. Markiere das Perfekt mit „sein“.
        title: Ein Punkt für Robo
        paragraphs:
          - "Am Freitag hat Robo gesagt: „Morgen schneit es.“ Alle haben gelacht. Aber in der Nacht ist der Schnee wirklich gekommen! Heute ist Amira Ski gefahren, Mila und Jonas sind Schlitten gefahren. David hat einen Schneemann gebaut. Erst um sechs sind alle nach Hause gegangen. Morgen wollen sie eislaufen."
      - type: box
        kind: grammar
        title: Das Perfekt mit sein
        rows:
          - [fahren, ich _bin_ gefahren]
          - [gehen, du _bist_ gegangen]
          - [kommen, er _ist_ gekommen]
        lines: [Wir _sind_ Ski _gefahren_.]
      - type: trueFalse
        instruction: Was ist Robos Geheimnis? Hör zu und kreuze an.
        audioExercise: a1-2-m6-robos-geheimnis
        picture: noto:robot
        items:
          - { statement: "Robo hat lange gerechnet.", isTrue: false }
          - { statement: "Er ist am Freitag Bus gefahren.", isTrue: true }
          - { statement: "Er hat Oma Helga gefragt.", isTrue: true }
          - { statement: "Oma Helga muss Kakao kochen.", isTrue: false }
      - type: gaps
        instruction: Haben oder sein? Ergänze die richtige Form.
        items:
          - Ich [bin] Schlitten gefahren.
          - Es [hat] viel geschneit.
          - Wann [bist] du gekommen?
          - Wir [haben] Kakao getrunken.
      - type: write
        instruction: Was hast du am Wochenende gemacht? Wie war das Wetter?
        example: Es war sonnig. Ich bin Fahrrad gefahren und habe Tennis gespielt.

  - number: 39
    title: "Das kann ich: Wetter"
    audioExercises: [a1-2-m6-gruesse-von-opa]
    blocks:
      - type: match
        instruction: Wie war Opa Karls Wochenende? Hör zu und verbinde.
        audioExercise: a1-2-m6-gruesse-von-opa
        picture: noto:sailboat
        pairs:
          - { left: Freitag, right: Nebel }
          - { left: Samstagmorgen, right: Sonne }
          - { left: Samstagabend, right: Gewitter }
          - { left: Sonntag, right: Wind }
      - type: selfCheck

audioExercises:
  - id: a1-2-m6-robo-oder-knie
    title: Roboter oder Knie?
    lines:
      - { speaker: narrator, text: "Davids Roboter ist jetzt eine Wetterstation. Die Kinder zeigen ihn auf dem Markt. Danach wollen sie ein Picknick machen." }
      - { speaker: mila, text: "Robo, wie ist das Wetter?" }
      - { speaker: robo, text: "Heute scheint die Sonne. Ich sehe keine Wolke." }
      - { speaker: oma-helga, text: "Aber mein Knie tut weh. Es gibt bestimmt Regen!" }
      - { speaker: mila, text: "Oma, Robo macht keine Fehler." }
      - { speaker: oma-helga, text: "Wetten wir? Der Verlierer kocht Kakao für alle." }
  - id: a1-2-m6-das-picknick
    title: Das Picknick
    lines:
      - { speaker: narrator, text: "Um zwei Uhr sitzen die Freunde im Park. Es ist sonnig und warm. Um drei Uhr ist es bewölkt. Und um vier Uhr?" }
      - { speaker: mila, text: "David, es regnet! Meine Pizza ist ganz nass!" }
      - { speaker: robo, text: "Das ist kein Regen. Das ist nur Wasser." }
      - { speaker: david, text: "Ach, Robo! Wer hat einen Regenschirm?" }
      - { speaker: mila, text: "Nur Amira natürlich. Eins zu null für Omas Knie!" }
  - id: a1-2-m6-die-umfrage
    title: Milas Umfrage
    lines:
      - { speaker: mila, text: "Eine Frage für unsere Zeitung: Was ist eure Lieblingsjahreszeit? Jonas?" }
      - { speaker: jonas, text: "Der Sommer! Meine Familie schwimmt gern, und unser Hund auch." }
      - { speaker: mila, text: "Und du, David?" }
      - { speaker: david, text: "Ich mag den Frühling, denn dann wacht unsere Schildkröte auf." }
      - { speaker: mila, text: "Und Sie, Herr Keller?" }
      - { speaker: herr-keller, text: "Ich mag den Herbst. Da kann man gut wandern. Und du, Mila?" }
      - { speaker: mila, text: "Den Winter! Da sind die Nächte so schön lang." }
  - id: a1-2-m6-der-wetterbericht
    title: Der Wetterbericht
    lines:
      - { speaker: radiosprecher, text: "Guten Morgen! Hier ist Radio Lindenbrück. Sie hören das Wetter für Dienstag." }
      - { speaker: radiosprecher, text: "In Hamburg regnet es. Dort sind es neun Grad." }
      - { speaker: radiosprecher, text: "In Basel scheint die Sonne, und das Thermometer zeigt siebzehn Grad." }
      - { speaker: radiosprecher, text: "In Wien ist es bewölkt. Es sind zwölf Grad." }
      - { speaker: radiosprecher, text: "Und in Lindenbrück? Hier gibt es Nebel, und es sind nur drei Grad. Ziehen Sie eine Jacke an!" }
  - id: a1-2-m6-anruf-aus-kairo
    title: Ein Anruf aus Kairo
    lines:
      - { speaker: frau-keita, text: "Hallo, David! Ich bin noch in Kairo. Mir ist so heiß! Hier sind es zweiunddreißig Grad. Wie ist das Wetter bei euch?" }
      - { speaker: david, text: "Kalt, Mama. Und wir haben Nebel. Ich kann den Bahnhof gar nicht sehen. Kommst du heute nach Hause?" }
      - { speaker: frau-keita, text: "Nein, leider erst morgen. Soll ich etwas mitbringen?" }
      - { speaker: david, text: "Ja, bitte zehn Kilo Sonne!" }
      - { speaker: frau-keita, text: "Gut, im Koffer ist noch Platz." }
  - id: a1-2-m6-dreissig-fotos
    title: Dreißig Fotos
    lines:
      - { speaker: herr-keller, text: "Jonas, hast du am Samstag das Gewitter gehört?" }
      - { speaker: jonas, text: "Ja! Wir haben in der Küche gewartet und Karten gespielt. Und wir haben Kuchen gegessen." }
      - { speaker: herr-keller, text: "Habt ihr auch den Regenbogen gesehen?" }
      - { speaker: jonas, text: "Klar! Ich habe dreißig Fotos gemacht. Schauen Sie mal!" }
      - { speaker: herr-keller, text: "Ich sehe keinen Regenbogen. Hier ist alles rosa." }
      - { speaker: jonas, text: "Oh nein. Das ist mein Finger. Dreißigmal!" }
  - id: a1-2-m6-robos-geheimnis
    title: Robos Geheimnis
    lines:
      - { speaker: mila, text: "Robo, es hat wirklich geschneit! Wie hast du das gemacht? Hast du lange gerechnet?" }
      - { speaker: robo, text: "Nein, gar nicht. Ich bin am Freitag Bus gefahren. Ich war auf dem Bauernhof." }
      - { speaker: oma-helga, text: "Ja, er ist gekommen und hat gefragt: Oma Helga, was sagt Ihr Knie?" }
      - { speaker: mila, text: "Robo! Dann bist du der Verlierer!" }
      - { speaker: robo, text: "Das stimmt. Ich habe schon Kakao gekocht. Zwanzig Liter." }
  - id: a1-2-m6-gruesse-von-opa
    title: Grüße von Opa Karl
    lines:
      - { speaker: opa-karl, text: "Hallo, Jonas, hier ist Opa! Das war ein Wochenende! Am Freitag hatten wir Nebel. Ich habe mein Boot fast nicht gesehen." }
      - { speaker: opa-karl, text: "Am Samstagmorgen war es sonnig, und ich bin Fahrrad gefahren. Aber am Abend ist ein Gewitter gekommen." }
      - { speaker: opa-karl, text: "Am Sonntag bin ich spazieren gegangen. Der Wind war sehr stark. Meine Mütze ist jetzt bestimmt schon in England!" }

videos:
  - id: a1-2-m6-es-regnet
    title: Es regnet, es schneit
    scenes:
      - layout: mascot
        steps:
          - { say: "Wie ist das Wetter? Für die Antwort brauchst du oft das Wort es.", text: "Wie ist das Wetter? _Es_ …", picture: noto:sun-behind-rain-cloud }
      - layout: cards
        heading: Das Wetter
        steps:
          - { say: "Sprich nach: Es regnet.", text: _Es_ regnet., picture: noto:cloud-with-rain }
          - { say: "Es schneit.", text: _Es_ schneit., picture: noto:cloud-with-snow }
          - { say: "Es ist windig.", text: _Es_ ist windig., picture: noto:wind-face }
          - { say: "Es ist sonnig.", text: _Es_ ist sonnig., picture: noto:sun }
      - layout: table
        heading: Die vier Jahreszeiten
        steps:
          - { say: "Im Frühling regnet es oft.", row: [Im Frühling, regnet, _es_ oft.] }
          - { say: "Im Sommer ist es heiß.", row: [Im Sommer, ist, _es_ heiß.] }
          - { say: "Im Herbst ist es windig.", row: [Im Herbst, ist, _es_ windig.] }
          - { say: "Im Winter schneit es.", row: [Im Winter, schneit, _es_.] }
          - say: Das Verb bleibt auf Position zwei.
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Oh, es regnet! Prima, dann kann ich duschen!", text: "_Es_ regnet. Ich dusche!", picture: noto:cloud-with-rain }
  - id: a1-2-m6-unser-euer
    title: unser und euer
    scenes:
      - layout: dialogue
        heading: wir und ihr
        steps:
          - { say: "Mila und David, ist das euer Drachen?", text: "Ist das {der:euer} Drachen?" }
          - { speaker: mila, say: "Ja, das ist unser Drachen.", text: "Ja, das ist {der:unser} Drachen." }
          - { say: "Und ist das eure Pizza?", text: "Ist das {die:eure} Pizza?" }
          - { speaker: david, say: "Ja, Fips, das ist unsere Pizza!", text: "Ja, das ist {die:unsere} Pizza!" }
      - layout: table
        heading: Sprich nach!
        columns: [wir, ihr]
        steps:
          - { say: "Sprich nach: unser Baum, euer Baum.", row: ["{der:unser} Baum", "{der:euer} Baum"] }
          - { say: "Unser Haus, euer Haus.", row: ["{das:unser} Haus", "{das:euer} Haus"] }
          - { say: "Unsere Schule, eure Schule.", row: ["{die:unsere} Schule", "{die:eure} Schule"] }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Achtung: euer, aber eure. In der Mitte fehlt ein E.", text: "eu_e_r, aber: eure" }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Wir sind doch Freunde. Eure Pizza ist auch meine Pizza!", text: _Eure_ Pizza ist auch meine Pizza!, picture: noto:pizza }
  - id: a1-2-m6-ich-habe-gespielt
    title: Ich habe gespielt
    scenes:
      - layout: sentences
        heading: Heute und gestern
        steps:
          - { say: "Heute spiele ich im Garten.", tiles: [Heute, _spiele_, ich, im Garten.] }
          - { say: "Gestern habe ich im Park gespielt. Das ist das Perfekt.", tiles: [Gestern, _habe_, ich, im Park, _gespielt._] }
      - layout: table
        heading: haben + Partizip
        steps:
          - { say: "Du brauchst haben und das Partizip: Ich habe gespielt.", row: [spielen, ich habe, _ge_spiel_t_] }
          - { say: "Lachen: Du hast gelacht.", row: [lachen, du hast, _ge_lach_t_] }
          - { say: "Regnen: Es hat geregnet.", row: [regnen, es hat, _ge_regn_et_] }
      - layout: cards
        heading: Manche Verben sind anders
        steps:
          - { say: "Manche Verben sind anders: Ich habe einen Kuchen gesehen.", text: _ge_seh_en_, picture: noto:eyes }
          - { say: "Ich habe ihn gegessen.", text: _ge_gess_en_, picture: noto:shortcake }
          - { say: "Dann habe ich Wasser getrunken.", text: _ge_trunk_en_, picture: noto:droplet }
      - layout: mascot
        pose: listening
        steps:
          - { say: "Und du? Was hast du gestern gemacht?", text: "Was _hast_ du gestern _gemacht_?" }
  - id: a1-2-m6-ich-bin-gefahren
    title: Ich bin gefahren
    scenes:
      - layout: mascot
        steps:
          - { say: "Zuerst war ich oben, jetzt bin ich unten. Ich bin Schlitten gefahren!", text: Ich _bin_ Schlitten _gefahren_!, picture: noto:sled }
          - { say: "Fahren, gehen und kommen brauchen im Perfekt das Verb sein.", text: "fahren, gehen, kommen: Perfekt mit _sein_" }
      - layout: sentences
        heading: Von A nach B
        steps:
          - { say: "Amira ist Ski gefahren.", tiles: [Amira, _ist_, Ski, _gefahren._], picture: noto:skier }
          - { say: "Mila ist zu spät gekommen.", tiles: [Mila, _ist_, zu spät, _gekommen._], picture: noto:alarm-clock }
          - { say: "Wir sind nach Hause gegangen.", tiles: [Wir, _sind_, nach Hause, _gegangen._], picture: noto:house }
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Jetzt du! Habe oder bin? Ich … Bus gefahren.", text: Ich … Bus gefahren., picture: noto:bus }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Richtig: Ich bin Bus gefahren.", text: Ich _bin_ Bus gefahren., picture: noto:bus }
          - { say: "Du hast viel gelernt und bist weit gekommen. Bis bald!", text: Du _bist_ weit _gekommen_!, picture: noto:trophy }

selfChecks:
  - statement: Ich kann über Wetter und Jahreszeiten sprechen.
    questions:
      - id: a1-2-m6-q1
        type: choice
        prompt: Das Thermometer zeigt minus zehn Grad. Wie ist das Wetter?
        options: [Es ist heiß., Es ist warm., Es ist kalt.]
        answer: Es ist kalt.
      - id: a1-2-m6-q2
        type: build
        prompt: Wie ist das Wetter im Herbst?
        tiles: [Im, Herbst, regnet, es, oft.]
        answer: Im Herbst regnet es oft.
  - statement: Ich kann vom Wochenende erzählen.
    questions:
      - id: a1-2-m6-q3
        type: choice
        prompt: Was hast du am Samstag gemacht?
        options: [Ich bin Tennis gespielt., Ich habe Tennis gespielt., Ich habe Tennis spielen.]
        answer: Ich habe Tennis gespielt.
      - id: a1-2-m6-q4
        type: build
        prompt: Was habt ihr im Schnee gemacht?
        tiles: [Wir, haben, einen, Schneemann, gebaut.]
        answer: Wir haben einen Schneemann gebaut.
  - statement: Ich kann sagen, was uns gehört.
    questions:
      - id: a1-2-m6-q5
        type: choice
        prompt: Kinder, ist das euer Schlitten?
        options: ["Ja, das ist unser Schlitten.", "Ja, das ist unsere Schlitten.", "Ja, das ist uns Schlitten."]
        answer: Ja, das ist unser Schlitten.
  - statement: Ich kann das Perfekt mit „sein“ bilden.
    questions:
      - id: a1-2-m6-q6
        type: build
        prompt: Es hat geregnet. Was hast du dann gemacht?
        tiles: [Ich, bin, nach, Hause, gegangen.]
        answer: Ich bin nach Hause gegangen.
