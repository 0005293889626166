type: regulation
title:
  en: After the quarrel
  es: Después de la discusión
description:
  en: Slow left-and-right tapping for the shaky time after an argument, and a first look at what hurt.
  es: Golpecitos lentos a izquierda y derecha para el temblor que deja una discusión, y una primera mirada a lo que dolió.
isPremium: true
patternTags: [fight, fawn]
triggerTags: [conflict, rejection]
script:
  - say:
      en: The talking has stopped, but inside you it may still be going on. What they said. What you should have said.
      es: La discusión terminó, pero quizá siga dentro de ti. Lo que te dijeron. Lo que tendrías que haber dicho.
  - pause: 2
  - say:
      en: You may want to rush back and win, or rush back and say sorry for everything. Either one can wait a little.
      es: Tal vez quieras volver corriendo para ganar, o para pedir perdón por todo. Las dos cosas pueden esperar un poco.
  - pause: 3
  - say:
      en: You could cross your arms, so that each hand rests near the other shoulder. If that is a strain, hands on knees work well.
      es: Puedes cruzar los brazos y apoyar cada mano cerca del hombro contrario. Si te cuesta, sirven las manos en las rodillas.
  - pause: 4
  - say:
      en: Then a soft pat with one hand, and a soft pat with the other. About the pace of a slow walk.
      es: Luego una palmadita con una mano, y una palmadita con la otra. Al ritmo de un paseo lento.
  - pause: 13
  - say:
      en: While the hands go on, you might tell yourself the plain facts. We argued. It was hard. It is not happening right now.
      es: Mientras las manos siguen, puedes decirte los hechos, sin más. Discutimos. Fue duro. Ahora mismo no está pasando.
  - pause: 13
  - say:
      en: Under the angry words there is often something more tender. I felt small. I felt alone. I was scared.
      es: Bajo las palabras de rabia suele haber algo más delicado. Sentí que no valía. Sentí soledad. Tuve miedo.
  - pause: 1
  - say:
      en: Is one of those near the mark, or is it something else?
      es: ¿Se acerca alguna de esas, o es otra cosa?
  - pause: 14
  - say:
      en: The patting can be for that part of you.
      es: Las palmaditas pueden ser para esa parte de ti.
  - pause: 11
  - say:
      en: Slower now, and slower, until the hands are still.
      es: Más despacio ahora, y más, hasta que las manos se detienen.
  - pause: 6
  - say:
      en: Is there a piece of this that you would do differently? Only your piece, at its real size.
      es: ¿Hay una parte de esto que harías de otra manera? Solo tu parte, en su tamaño real.
  - pause: 12
  - say:
      en: If you choose to go back, it can be with something small. A glass of water. Or, that went badly, can we try again later?
      es: Si decides volver, puede ser con algo pequeño. Un vaso de agua. O un, nos salió mal, ¿lo intentamos luego?
  - pause: 2
