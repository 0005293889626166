type: meditation
title:
  en: Nowhere to be
  es: Sin ir a ninguna parte
description:
  en: A short sit for people who find stopping hard. Watch the errands pull in and leave without you.
  es: Una meditación breve para quien no sabe parar. Mira cómo llegan los pendientes y se van sin ti.
isPremium: false
firstAidNeeds: [stress]
patternTags: [flight]
triggerTags: [time_pressure, overload]
script:
  - say:
      en: Stopping can feel worse than rushing, at first. The body sits down, and everything inside keeps going.
      es: Al principio, parar puede sentar peor que correr. El cuerpo se sienta, y por dentro todo sigue en marcha.
  - pause: 2
  - say:
      en: You don’t have to be still for this. A foot can jiggle. I am watching the time, so you don’t need to.
      es: No hace falta quedarse inmóvil. Un pie puede seguir moviéndose. Yo miro el reloj, para que tú no tengas que hacerlo.
  - pause: 5
  - say:
      en: You might think of yourself on a bench at a small station, with no ticket and no plans.
      es: Puedes imaginarte en un banco de una estación pequeña, sin pasaje y sin planes.
  - pause: 3
  - say:
      en: The bench is whatever is really under you. Can you feel where it takes your weight?
      es: El banco es lo que de verdad tengas debajo. ¿Notas dónde recibe tu peso?
  - pause: 13
  - say:
      en: Soon a thought will pull in, with its doors wide open. Answer that message. Check that thing.
      es: Pronto llegará un pensamiento con las puertas abiertas. Contesta ese mensaje. Revisa aquello.
  - pause: 2
  - say:
      en: You can see where it is going, and stay on the bench. After a moment, it leaves.
      es: Puedes ver adónde va y quedarte en el banco. Al cabo de un momento, se marcha.
  - pause: 18
  - say:
      en: Sometimes you will find that you got on, and are three stops away. That happens to everybody.
      es: A veces descubrirás que te subiste y ya vas tres paradas más allá. Le pasa a todo el mundo.
  - pause: 1
  - say:
      en: The trip back takes no time at all. There is the seat, and there is your weight.
      es: El viaje de vuelta es instantáneo. Ahí está el asiento, y ahí está tu peso.
  - pause: 20
  - say:
      en: Now and then there is an express, the kind that shakes the platform. Your legs may want to run for it. You can feel that, and stay.
      es: De vez en cuando pasa un expreso, de los que hacen temblar el andén. Quizá tus piernas quieran correr. Puedes sentirlo, y quedarte.
  - pause: 18
  - say:
      en: Between trains, you may meet what the hurry was covering. Tiredness, often. It can sit beside you.
      es: Entre un tren y otro, quizá aparezca lo que la prisa tapaba. Cansancio, muchas veces. Puede sentarse a tu lado.
  - pause: 19
  - say:
      en: Anything important will come through again. It is a very regular service.
      es: Lo importante volverá a pasar. Es una línea con mucha frecuencia.
  - pause: 8
  - say:
      en: When you do get up, you might choose one train, and walk to it.
      es: Cuando te levantes, puedes elegir un solo tren, e ir hacia él caminando.
  - pause: 2
