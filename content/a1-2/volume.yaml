code: A1.2
title: Mein Tag
picture: noto:bicycle
introductions:
  - { speaker: mila, text: "Ich heiße Mila und bin elf. Ich spiele gern Fußball. Leider komme ich oft zu spät." }
  - { speaker: jonas, text: "Ich heiße Jonas und habe einen Hund. Ich mache gern Fotos. Aber wo ist meine Kamera?" }
  - { speaker: amira, text: "Ich bin Amira aus Wien. Ich reite und male gern. Und ich habe immer einen Plan." }
  - { speaker: david, text: "Mein Name ist David. Ich bin zwölf und baue gern Maschinen. Meine Schildkröte heißt Turbo." }
  - { speaker: frau-sommer, text: "Willkommen in der Klasse 6b! Ich bin die Lehrerin für Deutsch und Musik." }
  - { speaker: fips, text: "Piep! Ich bin Fips, der Buchfink. Mein Tag beginnt um fünf Uhr. Und dein Tag?" }
