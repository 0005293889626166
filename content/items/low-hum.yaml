type: breathing
title:
  en: A low hum
  es: Un zumbido grave
description:
  en: Hum on each breath out. It slows the breath and warms up a voice that has gone into hiding.
  es: Tararea una nota en cada exhalación. Alarga la respiración y despierta una voz que se había escondido.
isPremium: false
firstAidNeeds: [difficult_conversation]
patternTags: [freeze, fawn]
triggerTags: [not_being_heard, conflict]
script:
  - say:
      en: Under strain, the throat can tighten until the voice comes out small, or not at all.
      es: Con la tensión, la garganta puede cerrarse hasta que la voz sale pequeña, o no sale.
  - pause: 1
  - say:
      en: Humming is a way to make a sound without having to find any words.
      es: Tararear es una forma de sonar sin tener que buscar palabras.
  - pause: 2
  - say:
      en: The lips rest together, and the teeth stay apart. Any low, easy note will do, and it can end when your air does.
      es: Los labios se juntan y los dientes quedan separados. Sirve cualquier nota grave y cómoda, y puede acabar cuando se acabe el aire.
  - pause: 1
  - say:
      en: If people are near, or your throat is sore, a slow, silent breath out can take its place.
      es: Si hay gente cerca, o te duele la garganta, puedes cambiarla por una exhalación lenta y silenciosa.
  - pause: 2
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: In through the nose.
            es: Inhala por la nariz.
        - phase: out
          seconds: 7
          say:
            en: And humming.
            es: Y tararea.
  - say:
      en: Feeling a bit silly is part of it. Can you tell where the buzz is? In the lips, the nose, the cheeks?
      es: Es normal que dé un poco de risa. ¿Notas dónde vibra? ¿En los labios, en la nariz, en las mejillas?
  - pause: 3
  - say:
      en: With a few fingers on your chest, you could try a lower note, and see if it reaches them.
      es: Con unos dedos sobre el pecho, podrías probar una nota más grave y ver si llega hasta ellos.
  - pause: 1
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: An easy breath in.
            es: Inhala sin esfuerzo.
        - phase: out
          seconds: 7
          say:
            en: Humming low.
            es: Una nota grave.
  - say:
      en: Twice more. This time your lips might part halfway through, so that the sound gets out into the room.
      es: Dos veces más. Ahora los labios pueden abrirse a la mitad, para que el sonido salga a la habitación.
  - breathe:
      repeat: 2
      phases:
        - phase: in
          seconds: 4
          say:
            en: Filling gently.
            es: Toma aire con calma.
        - phase: out
          seconds: 7
          say:
            en: Humming, then opening.
            es: Tararea, y abre.
  - say:
      en: And here is the quiet that comes afterward.
      es: Y este es el silencio que queda después.
  - pause: 8
  - say:
      en: That was your voice. It is warm now, in case there is something you want to say.
      es: Esa era tu voz. Ya entró en calor, por si hay algo que quieras decir.
  - pause: 2
