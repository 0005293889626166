type: regulation
title:
  en: Push the wall
  es: Empujar la pared
description:
  en: Give a surge of anger or tension something solid to push against, then ease off by degrees.
  es: Dale a la oleada de rabia o de tensión algo firme contra lo que empujar, y luego afloja poco a poco.
isPremium: false
firstAidNeeds: [anger, tension]
patternTags: [fight]
triggerTags: [conflict, not_being_heard]
script:
  - say:
      en: Your arms may be ready for a struggle that you don’t want to have. A wall can take that, and nobody gets hurt.
      es: Puede que tus brazos estén listos para una pelea que no quieres tener. Una pared lo aguanta, y nadie sale herido.
  - pause: 1
  - say:
      en: If there is a solid one nearby, you could stand facing it, one foot behind the other, with your palms flat against it.
      es: Si tienes una firme cerca, puedes ponerte frente a ella, un pie detrás del otro, con las palmas apoyadas.
  - pause: 6
  - say:
      en: For a gentler way, you can sit and press your palms together. With pain or heart trouble, a light touch is enough.
      es: Para hacerlo más suave, puedes sentarte y juntar las palmas. Si hay dolor o problemas de corazón, basta un toque ligero.
  - pause: 3
  - say:
      en: When you are ready, leaning in. A slow, steady push, at about half your strength, breathing all the way through.
      es: Cuando quieras, te inclinas. Un empuje lento y constante, con la mitad de tu fuerza, sin dejar de respirar.
  - pause: 7
  - say:
      en: And easing off. The arms can hang.
      es: Y aflojas. Los brazos pueden colgar.
  - pause: 8
  - say:
      en: A second time, if you want. This push can start in the back heel, and travel up through the leg and the spine.
      es: Una segunda vez, si quieres. Este empuje puede nacer en el talón de atrás y subir por la pierna y la espalda.
  - pause: 3
  - say:
      en: There may be a word in it. Enough, or no, or listen to me. The wall can hear that too.
      es: Quizá lleve una palabra dentro. Basta, o no, o escúchame. La pared también puede oír eso.
  - pause: 5
  - say:
      en: And resting. What is going on in your arms now? Heat, weight, a pulse?
      es: Y descansas. ¿Qué pasa ahora en tus brazos? ¿Calor, peso, un latido?
  - pause: 10
  - say:
      en: The last one is different. It starts the same way, and then you turn it down by degrees.
      es: El último es distinto. Empieza igual, y luego vas bajando la fuerza por grados.
  - pause: 4
  - say:
      en: A little less.
      es: Un poco menos.
  - pause: 3
  - say:
      en: Half of that.
      es: La mitad de eso.
  - pause: 3
  - say:
      en: Until your hands are only touching.
      es: Hasta que las manos solo tocan.
  - pause: 7
  - say:
      en: You might turn around, or sit back, and let something hold you up for a change.
      es: Puedes darte la vuelta, o recostarte en el respaldo, y dejar que algo te sostenga, para variar.
  - pause: 11
  - say:
      en: All that force was yours. So was the choice of how much, and when to stop.
      es: Toda esa fuerza era tuya. También lo fue decidir cuánta, y cuándo parar.
  - pause: 2
