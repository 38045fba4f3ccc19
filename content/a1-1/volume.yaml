code: A1.1
title: Hallo!
picture: noto:kite
introductions:
  - { speaker: mila, text: "Hallo! Ich bin Mila. Ich wohne in Lindenbrück." }
  - { speaker: jonas, text: "Ich heiße Jonas und komme aus Hamburg. Ich bin neu hier." }
  - { speaker: amira, text: "Mein Name ist Amira. Ich komme aus Österreich." }
  - { speaker: david, text: "Ich bin David aus der Schweiz. Ich bin elf Jahre alt." }
  - { speaker: frau-sommer, text: "Guten Morgen! Ich bin die Lehrerin von Klasse 5b." }
  - { speaker: fips, text: "Piep! Ich bin Fips, der Buchfink. Ich helfe dir." }
