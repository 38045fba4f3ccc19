code: A2.2
title: Meine Welt
picture: noto:rocket
introductions:
  - { speaker: mila, text: "Ich bin Mila, dreizehn und sehr neugierig. Deshalb mache ich jetzt beim Schulradio mit." }
  - { speaker: jonas, text: "Ich heiße Jonas und koche fast so gut wie mein Vater – wenn ich den Löffel finde." }
  - { speaker: amira, text: "Ich bin Amira. Ich mag Tiere und schreibe Tagebuch. Was da steht, ist geheim!" }
  - { speaker: david, text: "Mein Name ist David. Ich baue gern Roboter. Nur auf der Bühne stehe ich nicht so gern." }
  - { speaker: frau-sommer, text: "Willkommen in der 8b! Dieses Jahr spielen wir Theater und lernen Berufe kennen." }
  - { speaker: fips, text: "Piep! Schön, dass du wieder da bist. Zusammen schaffen wir auch dieses Buch!" }
