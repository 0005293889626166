type: video
title:
  en: Butterfly tap
  es: Toques de mariposa
description:
  en: Crossed arms and a slow left-right rhythm, for when you could do with being held. It works on the knees too.
  es: Brazos cruzados y un ritmo lento de lado a lado, para cuando te vendría bien un abrazo. También sirve sobre las rodillas.
isPremium: false
patternTags: [fawn, freeze]
triggerTags: [rejection, criticism]
script:
  - step:
      title:
        en: Settling in
        es: Acomodarse
      animation: resting
  - say:
      en: People have always rocked and patted each other for comfort. This is a way to offer that to yourself.
      es: Las personas siempre se han consolado meciéndose y dándose palmaditas. Esta es una forma de ofrecértelo a ti.
  - pause: 1
  - say:
      en: Your eyes can stay open. If strong feelings or memories come up, you can stop, and look around the room.
      es: Puedes dejar los ojos abiertos. Si aparecen emociones o recuerdos intensos, puedes parar y mirar a tu alrededor.
  - pause: 2
  - step:
      title:
        en: Crossing the arms
        es: Cruzar los brazos
      animation: arms-crossed
  - say:
      en: If you like, your arms can cross over your chest, with each hand resting just below the opposite shoulder.
      es: Si quieres, puedes cruzar los brazos sobre el pecho, con cada mano justo debajo del hombro contrario.
  - pause: 2
  - say:
      en: If that is a strain, the hands can rest lower down, near your elbows.
      es: Si te cuesta, las manos pueden apoyarse más abajo, cerca de los codos.
  - pause: 3
  - step:
      title:
        en: One side, then the other
        es: Un lado y luego el otro
      animation: butterfly-tap
  - say:
      en: Now one hand can tap, and then the other, like a pair of slow wings.
      es: Ahora una mano puede dar un toque, y luego la otra, como dos alas lentas.
  - pause: 7
  - say:
      en: The touch can be very light, the way you might pat a child who is nearly asleep.
      es: El toque puede ser muy ligero, como el que le darías a un bebé a punto de dormirse.
  - pause: 10
  - say:
      en: There is nothing to think through. There is only this side, and then that side.
      es: No hay nada que resolver. Solo está este lado, y luego el otro.
  - pause: 14
  - step:
      title:
        en: On the knees
        es: Sobre las rodillas
      animation: knee-tap
  - say:
      en: Here is a quieter version, with the hands on the knees. It is easier on the arms, and it passes unnoticed on a bus.
      es: Esta es una versión más discreta, con las manos en las rodillas. Cansa menos los brazos y nadie la nota en el autobús.
  - pause: 6
  - say:
      en: You can stay with whichever feels better. Even one finger on each side is enough.
      es: Puedes quedarte con la que te siente mejor. Basta incluso con un dedo de cada lado.
  - pause: 10
  - step:
      title:
        en: Coming to rest
        es: Volver a la quietud
      animation: hand-on-chest
  - say:
      en: The tapping can come to rest. One hand might settle on your chest, and one lower down.
      es: Los toques pueden detenerse. Una mano puede posarse en el pecho y la otra más abajo.
  - pause: 1
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: An easy breath in.
            es: Inhala sin esfuerzo.
        - phase: out
          seconds: 6
          say:
            en: And a slow breath out.
            es: Y exhala despacio.
  - say:
      en: However you feel now, you have kept yourself company for a few minutes.
      es: Te sientas como te sientas ahora, te has hecho compañía unos minutos.
  - pause: 3
