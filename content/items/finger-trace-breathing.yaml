type: video
title:
  en: Five fingers, five breaths
  es: Cinco dedos, cinco respiraciones
description:
  en: Trace the outline of your hand, one breath to a finger. It gives restless eyes and hands something slow to do.
  es: Recorre el contorno de tu mano, una respiración por dedo. Así los ojos y las manos tienen algo lento que hacer.
isPremium: false
firstAidNeeds: [anxiety]
patternTags: [flight, freeze]
triggerTags: [uncertainty, overload]
script:
  - step:
      title:
        en: Opening one hand
        es: Abrir una mano
      animation: open-hand
  - say:
      en: When thoughts are racing, it can help to have something to follow. Here, it is the edge of your own hand.
      es: Cuando los pensamientos corren, puede ayudar tener algo que seguir. Aquí será el borde de tu propia mano.
  - pause: 1
  - say:
      en: You might open one hand, in the air or resting on your lap, only as wide as is comfortable.
      es: Puedes abrir una mano, en el aire o sobre el regazo, solo hasta donde te resulte cómodo.
  - pause: 2
  - step:
      title:
        en: From thumb to little finger
        es: Del pulgar al meñique
      animation: finger-trace
  - say:
      en: A finger of the other hand can rest at the base of the thumb. It climbs as you breathe in, and comes down as you breathe out.
      es: Un dedo de la otra mano puede apoyarse en la base del pulgar. Sube cuando inhalas y baja cuando exhalas.
  - say:
      en: A shorter breath is fine. So is following with only your eyes.
      es: Una respiración más corta está bien. También puedes seguirlo solo con la mirada.
  - pause: 1
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Breathing in, up the thumb.
            es: Inhala y sube por el pulgar.
        - phase: out
          seconds: 5
          say:
            en: Breathing out, down the other side.
            es: Exhala y baja por el otro lado.
  - breathe:
      repeat: 2
      phases:
        - phase: in
          seconds: 4
          say:
            en: Up the next finger.
            es: Sube por el siguiente dedo.
        - phase: out
          seconds: 5
          say:
            en: And slowly down.
            es: Y baja despacio.
  - breathe:
      repeat: 2
      phases:
        - phase: in
          seconds: 4
        - phase: out
          seconds: 5
  - step:
      title:
        en: And back again
        es: Y de regreso
      animation: finger-trace-back
  - say:
      en: That was five breaths. On the way back, you might notice how the skin feels. Warm or cool, smooth or rough.
      es: 'Han sido cinco respiraciones. De regreso, puedes notar cómo se siente la piel: tibia o fresca, lisa o áspera.'
  - say:
      en: If your mind wanders, your finger will keep your place.
      es: Si la mente se distrae, el dedo te guarda el sitio.
  - pause: 1
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Up the little finger.
            es: Sube por el meñique.
        - phase: out
          seconds: 6
          say:
            en: And down, with a long breath out.
            es: Y baja, con una exhalación larga.
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
        - phase: out
          seconds: 6
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Last of all, the thumb.
            es: Por último, el pulgar.
        - phase: out
          seconds: 6
          say:
            en: And all the way down.
            es: Y baja hasta el final.
  - step:
      title:
        en: Resting
        es: Descansar
      animation: hands-resting
  - say:
      en: One hand can rest in the other now, while the breath finds its own pace.
      es: Ahora una mano puede descansar en la otra, mientras la respiración encuentra su ritmo.
  - pause: 4
  - say:
      en: You can do this under a table, or in a waiting room, and nobody needs to know.
      es: Puedes hacerlo bajo una mesa o en una sala de espera, sin que nadie lo note.
  - pause: 3
