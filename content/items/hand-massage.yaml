type: video
title:
  en: In good hands
  es: En buenas manos
description:
  en: A short massage for hands that have been gripping, typing or looking after everyone else.
  es: Un masaje breve para unas manos que han estado apretando, tecleando o cuidando de todo el mundo.
isPremium: true
patternTags: [flight, fawn]
triggerTags: [time_pressure, rejection]
script:
  - step:
      title:
        en: Opening one hand
        es: Abrir una mano
      animation: open-hand
  - say:
      en: Your hands have been holding things all day. You might put the phone where you can see it, and let one hand fall open.
      es: Tus manos llevan todo el día sosteniendo cosas. Puedes dejar el teléfono donde lo veas y permitir que una mano se abra.
  - pause: 1
  - say:
      en: Any place that is sore or swollen is best left alone.
      es: Es mejor no tocar las zonas doloridas o hinchadas.
  - pause: 2
  - step:
      title:
        en: Warming up
        es: Entrar en calor
      animation: rub-palms
  - say:
      en: To begin, the palms can slide over each other until they are warm. Simply holding them together is fine too.
      es: Para empezar, las palmas pueden frotarse hasta entrar en calor. También basta con mantenerlas juntas.
  - pause: 9
  - step:
      title:
        en: Circles in the palm
        es: Círculos en la palma
      animation: palm-circles
  - say:
      en: With a finger or a thumb, you might draw slow circles in the middle of your palm.
      es: Con un dedo o con el pulgar, puedes dibujar círculos lentos en el centro de la palma.
  - pause: 6
  - say:
      en: The pressure is up to you. It can be so light that it barely moves the skin.
      es: Tú eliges la presión. Puede ser tan ligera que apenas mueva la piel.
  - pause: 9
  - step:
      title:
        en: The base of the thumb
        es: La base del pulgar
      animation: thumb-circles
  - say:
      en: The circles can move to the soft pad below the thumb, which does so much of the gripping.
      es: Los círculos pueden pasar a la almohadilla bajo el pulgar, que tanto trabaja al agarrar.
  - pause: 5
  - say:
      en: If it is tender there, resting a warm finger on it is enough.
      es: Si la zona está sensible, basta con apoyar un dedo tibio.
  - pause: 8
  - step:
      title:
        en: Along each finger
        es: A lo largo de cada dedo
      animation: finger-strokes
  - say:
      en: Now each finger can have one slow stroke, from the base to the tip, as lightly as you like.
      es: Ahora cada dedo puede recibir una caricia lenta, de la base a la punta, tan suave como quieras.
  - pause: 11
  - say:
      en: You could change hands here, so that the one doing the work gets a turn.
      es: Aquí puedes cambiar de mano, para que la que ha trabajado tenga su turno.
  - pause: 12
  - step:
      title:
        en: Closing and opening
        es: Cerrar y abrir
      animation: fist-release
  - say:
      en: Last, the fingers can curl into a loose fist, and open again. Part of the way is fine.
      es: Por último, los dedos pueden cerrarse en un puño flojo y abrirse otra vez. No hace falta cerrarlos del todo.
  - pause: 1
  - breathe:
      repeat: 2
      phases:
        - phase: in
          seconds: 4
          say:
            en: Gently closing.
            es: Se cierran con suavidad.
        - phase: out
          seconds: 6
          say:
            en: And slowly opening.
            es: Y se abren despacio.
  - step:
      title:
        en: Resting
        es: Descansar
      animation: hands-resting
  - say:
      en: One hand can rest in the other. For this moment, they have nothing else to hold.
      es: Una mano puede descansar en la otra. En este momento no tienen nada más que sostener.
  - pause: 5
