type: breathing
title:
  en: Two stairs up
  es: Dos escalones
description:
  en: Breathe in by two small steps, then slide down. For foggy, stuck moments when one deep breath is too much to ask.
  es: Inhala en dos pasos cortos y baja de una vez. Para momentos de niebla o bloqueo, cuando respirar hondo es mucho pedir.
isPremium: false
firstAidNeeds: [overwhelm]
patternTags: [freeze]
triggerTags: [overload, criticism]
script:
  - say:
      en: People say, take a deep breath. But when you have shut down, a deep breath can feel like a high wall.
      es: La gente dice, respira hondo. Pero en pleno bloqueo, respirar hondo puede parecer un muro muy alto.
  - pause: 1
  - say:
      en: So we will take the stairs. A little air, a short stop, a little more, and then one smooth slide down.
      es: Así que iremos por la escalera. Un poco de aire, una parada breve, otro poco, y luego una bajada suave.
  - pause: 1
  - say:
      en: Your eyes can stay open. If the stop is uncomfortable, the two steps can join into one gentle slope.
      es: Los ojos pueden seguir abiertos. Si la parada te incomoda, los dos escalones pueden unirse en una rampa suave.
  - pause: 2
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 2
          say:
            en: Breathing in.
            es: Inhala.
        - phase: hold
          seconds: 2
          say:
            en: And pause.
            es: Pausa.
        - phase: top_up
          seconds: 2
          say:
            en: In again.
            es: Inhala más.
        - phase: out
          seconds: 5
          say:
            en: Out, all the way down.
            es: Exhala, hasta abajo.
  - say:
      en: This is the landing. You can breathe any way you like here, and look at something bright.
      es: Este es el descanso de la escalera. Aquí puedes respirar como quieras, y mirar algo que tenga luz.
  - pause: 9
  - say:
      en: On the next flight, your back might join in, rising a little with each step. It can keep that height as the air leaves.
      es: En el siguiente tramo puede sumarse la espalda, que sube un poco con cada escalón y conserva esa altura al soltar el aire.
  - pause: 1
  - breathe:
      repeat: 4
      phases:
        - phase: in
          seconds: 2
          say:
            en: First step.
            es: Un escalón.
        - phase: hold
          seconds: 2
          say:
            en: And wait.
            es: Espera.
        - phase: top_up
          seconds: 2
          say:
            en: Second step.
            es: El segundo.
        - phase: out
          seconds: 5
          say:
            en: Sliding down, staying tall.
            es: El aire baja, tú no.
  - say:
      en: That is the top. The breath can go back to looking after itself.
      es: Ya estamos arriba. La respiración puede volver a cuidarse sola.
  - pause: 6
  - say:
      en: Is the room any clearer from here? Even if it is not, you were stuck, and you have just taken fourteen small steps.
      es: ¿Se ve todo algo más claro desde aquí? Aunque no sea así, venías de un bloqueo y acabas de subir catorce escalones.
  - pause: 2
