id: a2-1-m2
number: 2
title: Auf dem Bauernhof
picture: noto:tractor

guests:
  - { id: bauer-huber, name: Bauer Huber, voice: man, picture: noto:man-farmer }

words:
  - id: bauernhof
    article: der
    lemma: Bauernhof
    plural: Bauernhöfe
    example: Wir sind eine Woche auf dem Bauernhof geblieben.
    translations: { en: farm }
    picture: own:bauernhof
  - id: kuh
    article: die
    lemma: Kuh
    plural: Kühe
    example: Die Kuh hat heute viel Milch gegeben.
    translations: { en: cow }
    picture: noto:cow
  - id: schwein
    article: das
    lemma: Schwein
    plural: Schweine
    example: Das Schwein hat alle Kartoffeln gefressen.
    translations: { en: pig }
    picture: noto:pig
  - id: ziege
    article: die
    lemma: Ziege
    plural: Ziegen
    example: Die Ziege ist aus dem Stall gelaufen.
    translations: { en: goat }
    picture: noto:goat
  - id: huhn
    article: das
    lemma: Huhn
    plural: Hühner
    example: Das Huhn hat ein Ei gelegt.
    translations: { en: "hen, chicken" }
    picture: noto:chicken
  - id: eimer
    article: der
    lemma: Eimer
    plural: Eimer
    example: Jonas hat den Eimer zum Stall getragen.
    translations: { en: bucket }
    picture: noto:bucket
  - id: ente
    article: die
    lemma: Ente
    plural: Enten
    example: Die Ente ist zur Brücke geschwommen.
    translations: { en: duck }
    picture: noto:duck
  - id: fuettern
    lemma: füttern
    example: Vor dem Frühstück füttern wir die Tiere.
    translations: { en: to feed }
    picture: own:fuettern
  - id: giessen
    lemma: gießen
    example: Im Sommer müssen wir die Tomaten oft gießen.
    translations: { en: "to water, to pour" }
    picture: own:giessen
  - id: graben
    lemma: graben
    example: Die Kinder graben im Garten ein Loch.
    translations: { en: to dig }
    picture: noto:shovel
  - id: baum
    article: der
    lemma: Baum
    plural: Bäume
    example: Mila hat unter dem Baum geschlafen.
    translations: { en: tree }
    picture: noto:deciduous-tree
  - id: kirsche
    article: die
    lemma: Kirsche
    plural: Kirschen
    example: Wir haben zwei Kilo Kirschen gepflückt.
    translations: { en: cherry }
    picture: noto:cherries
  - id: leiter
    article: die
    lemma: Leiter
    plural: Leitern
    example: Halt bitte die Leiter fest!
    translations: { en: ladder }
    picture: noto:ladder
  - id: esel
    article: der
    lemma: Esel
    plural: Esel
    example: Der Esel hat eine Karotte bekommen.
    translations: { en: donkey }
    picture: noto:donkey
  - id: bauer
    article: der
    lemma: Bauer
    plural: Bauern
    example: Der Bauer ist um fünf Uhr aufgestanden.
    translations: { en: farmer }
    picture: noto:man-farmer
  - id: traktor
    article: der
    lemma: Traktor
    plural: Traktoren
    example: Bist du schon einmal mit einem Traktor gefahren?
    translations: { en: tractor }
    picture: noto:tractor
  - id: feld
    article: das
    lemma: Feld
    plural: Felder
    example: Der Bauer arbeitet seit drei Stunden auf dem Feld.
    translations: { en: field }
    picture: own:feld
  - id: schaf
    article: das
    lemma: Schaf
    plural: Schafe
    example: Die Wolle für meinen Schal kommt vom Schaf.
    translations: { en: sheep }
    picture: noto:ewe
  - id: nest
    article: das
    lemma: Nest
    plural: Nester
    example: Im Nest haben wir zwei Eier gefunden.
    translations: { en: nest }
    picture: noto:nest-with-eggs
  - id: spinne
    article: die
    lemma: Spinne
    plural: Spinnen
    example: Eine Spinne hat acht Beine.
    translations: { en: spider }
    picture: noto:spider
  - id: biene
    article: die
    lemma: Biene
    plural: Bienen
    example: Die Biene ist von Blume zu Blume geflogen.
    translations: { en: bee }
    picture: noto:honeybee
  - id: wachsen
    lemma: wachsen
    example: Nach dem Regen wachsen die Pflanzen schnell.
    translations: { en: to grow }
    picture: noto:seedling

pages:
  - number: 10
    title: Ferien bei Oma Helga
    words: [bauernhof, kuh, schwein, ziege, huhn]
    videos: [a2-1-m2-haben-oder-sein]
    audioExercises: [a2-1-m2-berta-fehlt]
    blocks:
      - type: text
        instruction: Lies und unterstreiche das Perfekt.
        style: letter
        title: Milas Tagebuch, Montag
        paragraphs:
          - Heute bin ich mit Jonas zu Omas Bauernhof gefahren. Die Ziege Frieda ist sofort zu uns gekommen und hat in Jonas’ Rucksack Kekse gesucht. Dann sind wir zu den Kühen und Schweinen gegangen. Puh, im Stall stinkt es! Am Abend haben wir die Tiere gezählt. Da hat Oma plötzlich nicht mehr gelacht.
      - type: box
        kind: grammar
        title: haben oder sein?
        rows:
          - [meistens, ich _habe_ gesucht]
          - [von A nach B, ich _bin_ gefahren]
          - ["–", ich _bin_ gelaufen]
          - ["–", ich _bin_ geflogen]
        lines: ["Auch: ich _bin_ geblieben"]
      - type: pictures
        instruction: Wie viele Tiere sind im Stall? Hör zu und ergänze.
        audioExercise: a2-1-m2-berta-fehlt
        items:
          - { picture: noto:cow, caption: "[sechs] Kühe" }
          - { picture: noto:pig, caption: "[vier] Schweine" }
          - { picture: noto:goat, caption: "[drei] Ziegen" }
          - { picture: noto:chicken, caption: "[elf] Hühner" }
      - type: gaps
        instruction: Haben oder sein? Ergänze das Perfekt.
        items:
          - Wohin [ist] Berta gelaufen?
          - Wir [haben] überall gesucht.
          - "[Hast] du ein Huhn gesehen?"
          - Wir [sind] im Stall geblieben.
      - type: speak
        instruction: Wo ist das Huhn? Sammelt Ideen.
        bubbles: [Vielleicht ist es zum Markt gelaufen., Oder es hat …]

  - number: 11
    title: So viel Arbeit!
    words: [eimer, ente, fuettern, giessen, graben]
    videos: [a2-1-m2-geholfen-geschlafen]
    audioExercises: [a2-1-m2-beim-mittagessen, a2-1-m2-anruf-bei-papa]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a2-1-m2-beim-mittagessen
        lines:
          - { speaker: oma-helga, text: "Habt ihr die [Enten] gefüttert?" }
          - { speaker: mila, text: "Ja, und ich habe die [Gurken] _gegossen_." }
          - { speaker: jonas, text: "Ich habe [zehn] Eimer _getragen_ und ein Loch _gegraben_." }
          - { speaker: oma-helga, text: "Habt ihr Berta _gefunden_?" }
          - { speaker: mila, text: "Nein, nur eine Feder im [Garten]." }
      - type: box
        kind: grammar
        title: Partizip auf -en
        rows:
          - [schlafen, hat _ge_schlaf_en_]
          - [fressen, hat _ge_fress_en_]
          - [helfen, hat _ge_h_o_lf_en_]
          - [gießen, hat _ge_g_o_ss_en_]
          - [finden, hat _ge_f_u_nd_en_]
          - [schreiben, hat _ge_schr_ie_b_en_]
      - type: trueFalse
        instruction: Jonas ruft seinen Vater an. Hör zu und kreuze an.
        audioExercise: a2-1-m2-anruf-bei-papa
        picture: noto:rooster
        items:
          - { statement: Jonas hat bis acht Uhr geschlafen., isTrue: false }
          - { statement: Er hat im Stall geholfen., isTrue: true }
          - { statement: Eine Ente hat im Eimer gebadet., isTrue: true }
          - { statement: Das Schwein hat sein Brot gefressen., isTrue: false }
      - type: sentences
        instruction: Was war am Nachmittag? Schreib die Sätze im Perfekt.
        items:
          - { prompt: Oma gießt den Salat., answer: Oma hat den Salat gegossen. }
          - { prompt: Mila hilft ihr., answer: Mila hat ihr geholfen. }
          - { prompt: Jonas schläft im Gras., answer: Jonas hat im Gras geschlafen. }

  - number: 12
    title: Jonas im Kirschbaum
    words: [baum, kirsche, leiter, esel]
    videos: [a2-1-m2-aufgestanden-besucht]
    audioExercises: [a2-1-m2-was-ist-passiert]
    blocks:
      - type: sequence
        instruction: Was ist passiert? Hör zu und nummeriere.
        audioExercise: a2-1-m2-was-ist-passiert
        picture: noto:donkey
        items:
          - Jonas hat die Leiter mitgenommen.
          - Er hat den Hof fotografiert.
          - Er hat die Kirschen probiert.
          - Der Esel hat ihn besucht.
          - Die Leiter ist umgefallen.
      - type: text
        instruction: Lies und ergänze die Partizipien.
        title: Die Hofzeitung von Mila
        paragraphs:
          - Am Mittwoch ist ein Unfall [passiert] (passieren). Esel Fridolin hat nicht [aufgepasst] (aufpassen), und Jonas (12) hat eine Stunde im Baum gewartet. Unsere Reporterin hat ihn dort [entdeckt] (entdecken). Er ist nicht verletzt, aber er hat Bauchweh [bekommen] (bekommen).
      - type: box
        kind: grammar
        title: Wo ist ge-?
        rows:
          - [aufstehen, ist auf_ge_standen]
          - [einkaufen, hat ein_ge_kauft]
          - [_be_suchen, hat besucht]
          - [_ver_gessen, hat vergessen]
          - [prob_ieren_, hat probiert]
        lines: ["Auch ohne ge-: _ent_decken, _er_zählen", "Mit _sein_: passieren, wachsen, einschlafen"]
      - type: write
        instruction: Was erzählt der Esel? Schreib drei Sätze im Perfekt.
        example: Ich bin früh aufgestanden. Dann …

  - number: 13
    title: Der Nachbar hat eine Spur
    words: [bauer, traktor, feld, schaf]
    videos: [a2-1-m2-seit-vor]
    audioExercises: [a2-1-m2-fragen-an-bauer-huber, a2-1-m2-auf-dem-traktor]
    blocks:
      - type: dialogue
        instruction: Hör zu und ergänze.
        audioExercise: a2-1-m2-fragen-an-bauer-huber
        lines:
          - { speaker: mila, text: "Wir suchen Berta schon _seit_ [drei] Tagen." }
          - { speaker: bauer-huber, text: "Ist sie [braun]? Dann habe ich sie _vor_ einer [Stunde] gesehen." }
          - { speaker: mila, text: "Wo denn? Hier auf dem Feld?" }
          - { speaker: bauer-huber, text: "Nein, bei den [Schafen]. Sie ist zur Scheune gelaufen." }
      - type: box
        kind: grammar
        title: seit, vor + Dativ
        lines:
          - _Seit wann?_ Es dauert noch.
          - Ich warte _seit_ einer Stunde.
          - _Wann?_ Es ist vorbei.
          - Er war _vor_ zwei Tagen hier.
      - type: match
        instruction: Bauer Huber erzählt. Hör zu und verbinde.
        audioExercise: a2-1-m2-auf-dem-traktor
        picture: noto:tractor
        pairs:
          - { left: Er ist Bauer., right: seit dreißig Jahren }
          - { left: Er hat Schafe., right: seit einem Jahr }
          - { left: Er hat den Traktor gekauft., right: vor einem Monat }
          - { left: Er hat den Traktor gewaschen., right: vor zwei Tagen }
      - type: gaps
        instruction: Seit oder vor? Ergänze.
        items:
          - Die Ferien haben [vor] einer Woche angefangen.
          - Oma Helga wohnt schon [seit] vierzig Jahren auf dem Hof.
          - Jonas hat [vor] fünf Minuten seine Kappe verloren.
      - type: speak
        instruction: Fragt und antwortet.
        bubbles: [Seit wann lernst du Deutsch?, Seit zwei Jahren. Und du?]

  - number: 14
    title: Wer piept in der Scheune?
    words: [nest, spinne, biene, wachsen]
    audioExercises: [a2-1-m2-in-der-scheune]
    blocks:
      - type: text
        instruction: Lies. Was hat Mila wohl gehört?
        style: letter
        title: Milas Tagebuch, Freitag
        paragraphs:
          - Heute sind wir zur Scheune gegangen. Vor der Tür wachsen viele Blumen, und überall summen Bienen. Zuerst haben wir laut gerufen. Keine Antwort! Dann hat Jonas eine Spinne auf seinem Arm entdeckt und kein Wort mehr gesagt. Zum Glück! Denn endlich war es ganz still, und plötzlich habe ich es gehört …
      - type: box
        kind: phrases
        title: Spannend erzählen
        lines:
          - _Zuerst_ haben wir …
          - _Plötzlich_ ist …
          - _Zum Glück_ hat …
          - _Leider_ bin ich …
          - _Zum Schluss_ sind alle …
      - type: choice
        instruction: Hör das Ende der Geschichte und kreuze an.
        audioExercise: a2-1-m2-in-der-scheune
        items:
          - { question: Wo ist das Nest?, options: [im Eimer, im Korb, im Schrank], answer: im Korb }
          - { question: Wie viele Küken sind es?, options: [drei, vier, fünf], answer: fünf }
          - { question: Was holt Jonas?, options: [Wasser, die Kamera, Brot], answer: Wasser }
      - type: pictures
        instruction: Vom Ei zum Huhn. Ergänze hat oder ist.
        items:
          - { picture: noto:nest-with-eggs, caption: "Berta [hat] Eier gelegt." }
          - { picture: noto:hatching-chick, caption: "Ein Küken [hat] gepiept." }
          - { picture: noto:chicken, caption: "Es [ist] gewachsen." }
      - type: write
        instruction: Was hast du schon mit einem Tier erlebt? Erzähl.
        example: Vor einem Jahr habe ich … Plötzlich …

  - number: 15
    title: "Das kann ich: Bauernhof"
    audioExercises: [a2-1-m2-wieder-zu-hause]
    blocks:
      - type: gaps
        instruction: Mila ist wieder zu Hause. Hör zu und ergänze.
        audioExercise: a2-1-m2-wieder-zu-hause
        picture: noto:house-with-garden
        items:
          - Mila ist jeden Tag um [sechs] Uhr aufgestanden.
          - Auf dem Markt hat sie [Kirschen] verkauft.
          - Sie hat [Honig] mitgebracht.
      - type: selfCheck

audioExercises:
  - id: a2-1-m2-berta-fehlt
    title: Sind alle Tiere da?
    lines:
      - { speaker: oma-helga, text: "Na, ihr zwei, sind alle Tiere im Stall?" }
      - { speaker: jonas, text: "Ich habe sechs Kühe und vier Schweine gezählt." }
      - { speaker: mila, text: "Die drei Ziegen sind auch gekommen. Und hier sind elf Hühner." }
      - { speaker: oma-helga, text: "Nur elf? Ich habe aber zwölf! Oh nein, Berta fehlt. Ich habe sie schon lange nicht mehr im Stall gesehen." }
      - { speaker: mila, text: "Keine Angst, Oma. Wir haben eine Woche Zeit, wir finden sie!" }
  - id: a2-1-m2-beim-mittagessen
    title: Beim Mittagessen
    lines:
      - { speaker: narrator, text: "Am Dienstag haben Mila und Jonas viel gearbeitet. Sie sind müde und haben Hunger. Jetzt gibt es endlich Mittagessen, und Oma Helga hat viele Fragen." }
      - { speaker: oma-helga, text: "Habt ihr die Enten gefüttert?" }
      - { speaker: mila, text: "Ja, und ich habe die Gurken gegossen." }
      - { speaker: jonas, text: "Ich habe zehn Eimer getragen und ein Loch gegraben." }
      - { speaker: oma-helga, text: "Habt ihr Berta gefunden?" }
      - { speaker: mila, text: "Nein, nur eine Feder im Garten." }
  - id: a2-1-m2-anruf-bei-papa
    title: Ein Anruf bei Papa
    lines:
      - { speaker: herr-winkler, text: "Hallo, Jonas! Hast du gut geschlafen?" }
      - { speaker: jonas, text: "Nur bis fünf, dann hat der Hahn gekräht. Danach habe ich im Stall geholfen, und eine Ente hat in meinem Eimer gebadet." }
      - { speaker: herr-winkler, text: "Und wie hat das Frühstück geschmeckt?" }
      - { speaker: jonas, text: "Das musst du die Ziege fragen, Papa. Sie hat mein Brot gefressen!" }
      - { speaker: herr-winkler, text: "Dann pass morgen gut auf! Ziegen mögen übrigens auch Socken." }
  - id: a2-1-m2-was-ist-passiert
    title: Was ist passiert?
    lines:
      - { speaker: mila, text: "Jonas, was machst du da oben im Baum?" }
      - { speaker: jonas, text: "Ich habe die Leiter mitgenommen und Berta von oben gesucht. Zuerst habe ich den Hof fotografiert, dann habe ich die Kirschen probiert. Danach hat mich der Esel besucht, und die Leiter ist umgefallen." }
      - { speaker: mila, text: "Warum hast du nicht gerufen?" }
      - { speaker: jonas, text: "Ich hatte den Mund voll!" }
      - { speaker: mila, text: "Warte, ich helfe dir. Aber zuerst mache ich ein Foto für meine Zeitung!" }
  - id: a2-1-m2-fragen-an-bauer-huber
    title: Fragen an Bauer Huber
    lines:
      - { speaker: narrator, text: "Am Donnerstag geht Mila zu Bauer Huber. Er ist Omas Nachbar und arbeitet von früh bis spät draußen. Vielleicht hat er das Huhn gesehen." }
      - { speaker: mila, text: "Wir suchen Berta schon seit drei Tagen." }
      - { speaker: bauer-huber, text: "Ist sie braun? Dann habe ich sie vor einer Stunde gesehen." }
      - { speaker: mila, text: "Wo denn? Hier auf dem Feld?" }
      - { speaker: bauer-huber, text: "Nein, bei den Schafen. Sie ist zur Scheune gelaufen." }
  - id: a2-1-m2-auf-dem-traktor
    title: Auf dem Traktor
    lines:
      - { speaker: narrator, text: "Am Nachmittag darf Jonas auf dem Traktor mitfahren." }
      - { speaker: jonas, text: "Seit wann sind Sie schon Bauer, Herr Huber?" }
      - { speaker: bauer-huber, text: "Seit dreißig Jahren. Aber Schafe habe ich erst seit einem Jahr." }
      - { speaker: jonas, text: "Und ist der Traktor neu?" }
      - { speaker: bauer-huber, text: "Ja, ich habe ihn vor einem Monat gekauft. Und vor zwei Tagen habe ich ihn gewaschen." }
      - { speaker: jonas, text: "Darf ich auch mal fahren?" }
      - { speaker: bauer-huber, text: "Natürlich, in vier Jahren!" }
  - id: a2-1-m2-in-der-scheune
    title: In der Scheune
    lines:
      - { speaker: mila, text: "Oma, wir haben Berta gefunden! Ihr Nest ist im Korb, da hinter dem Schrank." }
      - { speaker: oma-helga, text: "Sie ist ja Mutter geworden! Ich sehe vier Küken." }
      - { speaker: mila, text: "Nein, fünf! Eins ist gerade erst aus dem Ei gekommen." }
      - { speaker: jonas, text: "Soll ich die Kamera holen?" }
      - { speaker: oma-helga, text: "Nein, Jonas, hol bitte Wasser. Die Familie hat Durst und braucht Ruhe." }
      - { speaker: mila, text: "Ein Küken ist schon zum Futter gelaufen. Das nennen wir Jonas!" }
  - id: a2-1-m2-wieder-zu-hause
    title: Wieder zu Hause
    lines:
      - { speaker: frau-berger, text: "Da bist du ja, Mila! Wie war die Woche bei Oma?" }
      - { speaker: mila, text: "Toll! Wir haben ein Huhn gesucht und eine Familie gefunden. Ich bin jeden Tag um sechs Uhr aufgestanden. Gestern habe ich auf dem Markt Kirschen verkauft. Und für dich habe ich Honig mitgebracht." }
      - { speaker: frau-berger, text: "Danke! Du bist wirklich so früh aufgestanden? Dann kaufen wir morgen auch einen Hahn!" }

videos:
  - id: a2-1-m2-haben-oder-sein
    title: haben oder sein?
    scenes:
      - layout: mascot
        steps:
          - { say: Gestern bin ich zum Bauernhof geflogen und habe Krümel gesucht., text: Ich _bin_ geflogen. Ich _habe_ gesucht., picture: own:bauernhof }
      - layout: sentences
        heading: Meistens mit haben
        steps:
          - { say: "Das Perfekt bildest du meistens mit haben: Das Schwein hat gebadet.", tiles: [Das Schwein, _hat_, gebadet.], picture: noto:pig }
          - { say: Die Kuh hat Wasser getrunken., tiles: [Die Kuh, _hat_, Wasser, getrunken.], picture: noto:cow }
      - layout: sentences
        heading: Von A nach B mit sein
        steps:
          - { say: "Geht es von A nach B? Dann nimm sein: Die Ziege ist gekommen.", tiles: [Die Ziege, _ist_, gekommen.], picture: noto:goat }
          - { say: Das Pferd ist zum Stall gelaufen., tiles: [Das Pferd, _ist_, zum Stall, gelaufen.], picture: noto:horse }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: "Achtung, auch das Verb bleiben braucht sein.", text: "bleiben: _ist_ geblieben" }
          - { say: Die Krümel waren lecker. Ich bin bis zum Abend geblieben!, text: Ich _bin_ bis zum Abend geblieben! }
  - id: a2-1-m2-geholfen-geschlafen
    title: geholfen, geschlafen
    scenes:
      - layout: mascot
        steps:
          - { say: "Gespielt und gemacht kennst du schon. Da steht am Ende ein T.", text: "gespiel_t_, gemach_t_" }
      - layout: table
        heading: Am Ende steht -en
        picture: noto:shovel
        steps:
          - { say: "Manche Verben sind anders: schlafen, ich habe geschlafen.", row: [schlafen, _ge_schlaf_en_] }
          - { say: "Graben, ich habe gegraben.", row: [graben, _ge_grab_en_] }
          - { say: "Hier steht am Ende E, N." }
      - layout: table
        heading: Oft wechselt der Vokal
        picture: own:giessen
        steps:
          - { say: "Oft wechselt auch der Vokal: helfen, ich habe geholfen.", row: [h_e_lfen, geh_o_lfen] }
          - { say: "Gießen, ich habe gegossen.", row: [g_ie_ßen, geg_o_ssen] }
          - { say: "Finden, ich habe gefunden.", row: [f_i_nden, gef_u_nden] }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Und was habe ich heute gemacht? Ich habe gesungen!, text: Ich habe ges_u_ngen!, picture: noto:musical-notes }
  - id: a2-1-m2-aufgestanden-besucht
    title: aufgestanden, besucht
    scenes:
      - layout: mascot
        pose: puzzled
        steps:
          - { say: "Heute suchen wir im Partizip zwei Buchstaben: G und E.", text: Wo ist _ge_? }
      - layout: sentences
        heading: "Trennbare Verben: ge in der Mitte"
        steps:
          - { say: Ich bin früh aufgestanden. Hier stehen G und E in der Mitte., tiles: [Ich, bin, früh, auf_ge_standen.], picture: noto:alarm-clock }
          - { say: "Hier auch: Ich habe mein Nest aufgeräumt.", tiles: [Ich, habe, mein Nest, auf_ge_räumt.], picture: noto:broom }
      - layout: sentences
        heading: "Kein ge: be-, ver-, -ieren"
        steps:
          - { say: "Manchmal fehlen sie ganz: Ich habe den Esel besucht.", tiles: [Ich, habe, den Esel, _be_sucht.], picture: noto:donkey }
          - { say: Wir haben Kirschen probiert., tiles: [Wir, haben, Kirschen, prob_iert_.], picture: noto:cherries }
          - { say: Ich habe die Zeit vergessen., tiles: [Ich, habe, die Zeit, _ver_gessen.], picture: noto:watch }
      - layout: mascot
        pose: celebrating
        steps:
          - { say: Und was ist dann passiert?, text: Was ist pass_iert_? }
          - { say: Ich bin auf dem Esel eingeschlafen!, text: Ich bin ein_ge_schlafen!, picture: noto:sleeping-face }
  - id: a2-1-m2-seit-vor
    title: seit oder vor?
    scenes:
      - layout: dialogue
        heading: Wann? Seit wann?
        steps:
          - { speaker: mila, say: "Oma, wann hast du das Schaf gekauft?" }
          - { speaker: oma-helga, say: Vor einem Jahr. Es wohnt also seit einem Jahr hier., text: _Vor_ einem Jahr. Es wohnt also _seit_ einem Jahr hier. }
      - layout: sentences
        heading: Vorbei oder nicht?
        steps:
          - { say: Es ist vor einem Jahr gekommen. Das ist vorbei., tiles: [Es, ist, _vor_, einem Jahr, gekommen.], picture: noto:delivery-truck }
          - { say: Es wohnt seit einem Jahr hier. Das ist immer noch so., tiles: [Es, wohnt, _seit_, einem Jahr, hier.], picture: noto:ewe }
      - layout: table
        heading: seit, vor + Dativ
        steps:
          - { say: "Danach steht der Dativ: seit einem Monat.", row: [seit, "{der:einem} Monat"] }
          - { say: Vor einer Woche., row: [vor, "{die:einer} Woche"] }
          - { say: Seit drei Tagen., row: [seit, drei Tage_n_] }
      - layout: mascot
        pose: listening
        steps:
          - { say: Jetzt bist du dran! Seit wann lernst du Deutsch?, text: _Seit wann_ lernst du Deutsch? }

selfChecks:
  - statement: Ich kann von einem Besuch erzählen.
    questions:
      - id: a2-1-m2-q1
        type: choice
        prompt: Wir … zum Bauernhof gelaufen. Was fehlt?
        options: [haben, sind, seid]
        answer: sind
      - id: a2-1-m2-q2
        type: build
        prompt: Wann bist du aufgestanden?
        tiles: [Ich, bin, um, sechs Uhr, aufgestanden.]
        answer: Ich bin um sechs Uhr aufgestanden.
  - statement: Ich kann sagen, was ich gemacht habe.
    questions:
      - id: a2-1-m2-q3
        type: choice
        prompt: Wie heißt das Perfekt von helfen?
        options: [hat geholfen, hat geholt, ist geholfen]
        answer: hat geholfen
      - id: a2-1-m2-q4
        type: build
        prompt: Was habt ihr im Garten gemacht?
        tiles: [Wir, haben, die, Blumen, gegossen.]
        answer: Wir haben die Blumen gegossen.
  - statement: Ich kann seit und vor benutzen.
    questions:
      - id: a2-1-m2-q5
        type: choice
        prompt: Seit wann hast du den Esel?
        options: [Vor einem Jahr., In einem Jahr., Seit einem Jahr.]
        answer: Seit einem Jahr.
      - id: a2-1-m2-q6
        type: build
        prompt: Wann war der Unfall?
        tiles: [Das, ist, vor, zwei, Tagen, passiert.]
        answer: Das ist vor zwei Tagen passiert.
  - statement: Ich kann Tiere auf dem Bauernhof nennen.
    questions:
      - id: a2-1-m2-q7
        type: choice
        prompt: Welches Tier macht Honig?
        options: [die Spinne, die Biene, die Ziege]
        answer: die Biene
