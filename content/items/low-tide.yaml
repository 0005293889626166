type: breathing
title:
  en: Low tide
  es: Marea baja
description:
  en: The breath out grows a little longer with each round, like a sea drawing back from the shore at night.
  es: La exhalación se alarga un poco en cada ronda, como un mar que de noche se retira de la orilla.
isPremium: false
firstAidNeeds: [insomnia]
isSleepItem: true
script:
  - say:
      en: The tide never goes out all at once. Each wave just slips back a little further than the one before.
      es: La marea nunca baja de golpe. Cada ola se retira un poco más que la anterior.
  - pause: 3
  - say:
      en: We can begin with short waves, about the size your breath is now.
      es: Podemos empezar con olas cortas, más o menos del tamaño que tiene ahora tu respiración.
  - pause: 2
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 3
          say:
            en: Coming in.
            es: Entra.
        - phase: out
          seconds: 4
          say:
            en: Going out.
            es: Sale.
  - say:
      en: They will lengthen slowly. Whenever one feels long enough, you can stay with that one, and let me go on ahead.
      es: Se irán alargando despacio. Cuando una te parezca suficiente, puedes quedarte en ella y dejar que yo siga.
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: In, over the sand.
            es: Entra, sobre la arena.
        - phase: out
          seconds: 5
          say:
            en: Out, a little further.
            es: Sale, un poco más lejos.
  - say:
      en: The footprints of the day are being smoothed away.
      es: Las huellas del día se van borrando.
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: Softly in.
            es: Entra suave.
        - phase: out
          seconds: 6
          say:
            en: Out, past the rocks.
            es: Sale, más allá de las rocas.
  - say:
      en: Now a small stillness may appear between waves. If your body wants air sooner, it can have it.
      es: Ahora puede aparecer una pequeña quietud entre las olas. Si el cuerpo pide aire antes, puede tomarlo.
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: A low wave in.
            es: Entra una ola baja.
        - phase: out
          seconds: 7
          say:
            en: And far, far out.
            es: Y se va lejos, muy lejos.
        - { phase: rest, seconds: 2 }
  - say:
      en: No more measuring. The sea has always done this without help.
      es: Ya no hay nada que medir. El mar siempre ha hecho esto sin ayuda.
  - pause: 10
  - say:
      en: The little boats have come to rest on the sand, leaning on their sides.
      es: Las barcas se han quedado sobre la arena, recostadas de lado.
  - pause: 10
  - say:
      en: Wide, wet shore. And the water, a long way off.
      es: La orilla ancha y mojada. Y el agua, allá lejos.
  - pause: 8
