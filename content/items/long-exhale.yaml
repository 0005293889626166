type: breathing
title:
  en: The long exhale
  es: La exhalación larga
description:
  en: In for four, out for six. A simple way to slow down when everything in you is speeding up.
  es: Inhala en cuatro, exhala en seis. Una forma sencilla de frenar cuando todo en ti se acelera.
isPremium: false
firstAidNeeds: [stress, anger]
patternTags: [fight]
triggerTags: [criticism, time_pressure]
isBundled: true
script:
  - say:
      en: Stress tends to hurry the breath. For a little while, we can give it more time on the way out.
      es: El estrés suele acelerar la respiración. Durante un rato, podemos darle más tiempo para salir.
  - pause: 2
  - say:
      en: Sitting, standing or lying down are all fine. The air comes in through the nose, and leaves through soft lips.
      es: Cualquier postura sirve. El aire entra por la nariz y sale entre los labios, sin fuerza.
  - pause: 1
  - say:
      en: It will be four seconds in, and six seconds out. If that feels too long, your own shorter breath is just as good.
      es: Serán cuatro segundos para inhalar y seis para exhalar. Si es demasiado, una respiración más corta vale igual.
  - pause: 2
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: Breathing in.
            es: Inhala.
        - phase: out
          seconds: 6
          say:
            en: And slowly out.
            es: Y exhala despacio.
  - say:
      en: The air can leave very lightly, as if you were cooling a spoonful of soup without spilling any.
      es: El aire puede salir muy suave, como si enfriaras una cucharada de sopa sin derramarla.
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: In again.
            es: Otra vez, inhala.
        - phase: out
          seconds: 6
          say:
            en: A long, light breath out.
            es: Un soplo largo y ligero.
  - say:
      en: Perhaps your shoulders would like to come down with the next one. Here are three breaths with fewer words.
      es: Quizá los hombros quieran bajar con la siguiente. Vienen tres respiraciones con menos palabras.
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: And in.
            es: Inhala.
        - phase: out
          seconds: 6
          say:
            en: And out.
            es: Exhala.
  - say:
      en: Now the counting can stop. You might check whether anything has slowed, even slightly.
      es: Ya no hace falta contar. Puedes fijarte en si algo va más despacio, aunque sea un poco.
  - pause: 6
  - say:
      en: Whatever is waiting for you, there is usually time for one long breath out before you answer it.
      es: Sea lo que sea que te espere, casi siempre hay tiempo para una exhalación larga antes de responder.
  - pause: 2
