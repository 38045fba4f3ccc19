code: A2.1
title: Unterwegs
picture: noto:camping
introductions:
  - { speaker: mila, text: "Ich bin Mila, zwölf Jahre alt und sehr neugierig. Nur pünktlich bin ich leider fast nie." }
  - { speaker: jonas, text: "Ich heiße Jonas und fotografiere gern, auch unterwegs. Hast du meine Kamera gesehen?" }
  - { speaker: amira, text: "Ich bin Amira und plane jede Reise genau. Kommst du mit nach Wien? Dort habe ich früher gewohnt." }
  - { speaker: david, text: "Mein Name ist David. In den Ferien fahre ich oft mit dem Zug zu meinem Vater nach Basel." }
  - { speaker: herr-keller, text: "Ich unterrichte Mathe und Sport. Dieses Jahr gehe ich mit der Klasse 7b wandern." }
  - { speaker: fips, text: "Piep! Ich bin Fips. Ich brauche keinen Koffer und keine Fahrkarte. Ich fliege einfach mit!" }
