type: breathing
title:
  en: An even swing
  es: Un vaivén parejo
description:
  en: Five seconds in, five seconds out, with no holds. A level rhythm in which you take as much as you give.
  es: Cinco segundos al inhalar y cinco al exhalar, sin retener. Un ritmo parejo en el que recibes tanto como das.
isPremium: false
firstAidNeeds: [stress]
patternTags: [fawn, flight]
triggerTags: [criticism, rejection]
script:
  - say:
      en: A swing on a long rope takes just as much time going forward as it does coming back.
      es: Un columpio de cuerdas largas tarda lo mismo en ir que en volver.
  - pause: 2
  - say:
      en: This breath is like that. Five seconds each way, with a smooth turn at either end.
      es: Esta respiración es así. Cinco segundos en cada sentido, con un giro suave en los extremos.
  - pause: 1
  - say:
      en: Slow does not have to mean deep. A thin, quiet stream of air is enough, and you can step off whenever you like.
      es: Lento no tiene por qué ser profundo. Basta un hilo de aire tranquilo, y puedes bajarte cuando quieras.
  - pause: 2
  - breathe:
      repeat: 4
      phases:
        - phase: in
          seconds: 5
          say:
            en: In, swinging forward.
            es: Inhala, hacia delante.
        - phase: out
          seconds: 5
          say:
            en: Out, swinging back.
            es: Exhala, hacia atrás.
  - say:
      en: Some days, far more goes out of you than comes in. Here, the two are the same size.
      es: Hay días en que sale de ti mucho más de lo que entra. Aquí, las dos cosas miden lo mismo.
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 5
          say:
            en: Taking your share.
            es: Recibes tu parte.
        - phase: out
          seconds: 5
          say:
            en: Giving the same back.
            es: Devuelves lo mismo.
  - say:
      en: By now the swing may need no pushing. I will say less, and let it carry you.
      es: Puede que el columpio ya no necesite impulso. Hablaré menos, para dejar que te lleve.
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 5
          say:
            en: And forward.
            es: Hacia delante.
        - phase: out
          seconds: 5
          say:
            en: And back.
            es: Hacia atrás.
  - say:
      en: The swings can grow smaller now, until your feet brush the grass.
      es: El vaivén puede ir haciéndose más corto, hasta que los pies rocen la hierba.
  - pause: 8
  - say:
      en: For these ten breaths, you did not have to keep up with anybody.
      es: Durante estas diez respiraciones, no has tenido que correr detrás de nadie.
  - pause: 2
