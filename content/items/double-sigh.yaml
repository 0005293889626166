type: breathing
title:
  en: The double sigh
  es: El doble suspiro
description:
  en: 'Two breaths in and one long breath out: the sigh your body makes by itself when something is over.'
  es: 'Dos inhalaciones y una exhalación larga: el suspiro que el cuerpo da por sí solo cuando algo ya pasó.'
isPremium: false
firstAidNeeds: [anxiety, overwhelm]
patternTags: [flight]
triggerTags: [overload, time_pressure]
script:
  - say:
      en: When a child has finished crying, there is often a little double catch of air, and then a long sigh.
      es: Cuando un niño termina de llorar, suele tomar aire dos veces seguidas y soltar un largo suspiro.
  - pause: 1
  - say:
      en: Your body still knows how to do that, and we can borrow it.
      es: Tu cuerpo todavía sabe hacerlo, y podemos aprovecharlo.
  - pause: 2
  - say:
      en: It is one breath in through the nose, a second small one on top, and then all of it out through the mouth.
      es: Es una inhalación por la nariz, otra pequeña encima, y luego todo el aire fuera por la boca.
  - pause: 1
  - say:
      en: There is no need to fill right up. If you feel dizzy or tight, you can leave out the second breath, or simply listen.
      es: No hace falta llenarse del todo. Si notas mareo u opresión, puedes omitir la segunda inhalación, o solo escuchar.
  - pause: 2
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 3
          say:
            en: Breathing in.
            es: Inhala.
        - phase: top_up
          seconds: 2
          say:
            en: Bit more.
            es: Otro poco.
        - phase: out
          seconds: 7
          say:
            en: And sighing it away.
            es: Y suéltalo en un suspiro.
  - say:
      en: Now a few plain breaths, with nothing added. Your ribs may feel as if they have had a stretch.
      es: Ahora unas respiraciones normales, sin añadir nada. Puede que notes las costillas como después de estirarte.
  - pause: 12
  - say:
      en: In the next three, the sigh can have some sound in it. The sound of putting down heavy bags at your own front door.
      es: En las tres siguientes, el suspiro puede sonar. Como cuando dejas unas bolsas pesadas al llegar a casa.
  - pause: 1
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 3
          say:
            en: Through the nose.
            es: Por la nariz.
        - phase: top_up
          seconds: 2
          say:
            en: And again.
            es: Otra vez.
        - phase: out
          seconds: 7
          say:
            en: Down go the bags.
            es: Las bolsas, al suelo.
  - say:
      en: Six is plenty. The next breath can turn up whenever it is ready.
      es: Con seis es suficiente. La próxima respiración puede llegar cuando quiera.
  - pause: 10
  - say:
      en: If a yawn comes along after all that, it is very welcome.
      es: Si después de todo esto llega un bostezo, bienvenido sea.
  - pause: 2
