type: regulation
title:
  en: Heavy and warm
  es: Peso y calor
description:
  en: Slow, repeated phrases of weight and warmth for a body that won’t settle in bed. It fades into silence.
  es: Frases lentas y repetidas de peso y calor para un cuerpo que no se aquieta en la cama. Termina en silencio.
isPremium: false
firstAidNeeds: [insomnia]
isSleepItem: true
isBundled: true
script:
  - say:
      en: It is late, and you are still awake. We won’t chase sleep. We can just make it more comfortable to lie here.
      es: Es tarde y el sueño no llega. No vamos a perseguirlo. Solo haremos más cómodo estar aquí.
  - pause: 3
  - say:
      en: If the pillow needs turning, or the covers need pulling up, there is time for that.
      es: Si hay que girar la almohada o subir la manta, hay tiempo para eso.
  - pause: 7
  - say:
      en: I will say a few slow words. You can echo them in your mind, or let them go by. Nothing has to happen.
      es: Voy a decir unas palabras lentas. Puedes repetirlas por dentro, o dejarlas pasar. No tiene que ocurrir nada.
  - pause: 4
  - say:
      en: My right arm is heavy.
      es: Mi brazo derecho pesa.
  - pause: 6
  - say:
      en: My left arm is heavy.
      es: Mi brazo izquierdo pesa.
  - pause: 6
  - say:
      en: Both arms, heavy, like long bags of sand.
      es: Los dos brazos pesan, como largos sacos de arena.
  - pause: 8
  - say:
      en: My legs are heavy. They have finished carrying me for today.
      es: Mis piernas pesan. Por hoy ya terminaron de llevarme.
  - pause: 9
  - say:
      en: My head is heavy, and the pillow has all of it.
      es: Mi cabeza pesa, y la almohada la sostiene entera.
  - pause: 9
  - say:
      en: Somewhere under the covers, there is a place that is already warm. Behind the back, maybe.
      es: En algún lugar bajo la manta hay un rincón que ya está tibio. Detrás de la espalda, tal vez.
  - pause: 7
  - say:
      en: That warmth can spread, the way a stone wall gives back the sun after dark.
      es: Ese calor puede extenderse, como cuando un muro de piedra devuelve el sol al anochecer.
  - pause: 7
  - say:
      en: My hands are warm.
      es: Mis manos están tibias.
  - pause: 8
  - say:
      en: My feet are growing warm.
      es: Mis pies se van entibiando.
  - pause: 9
  - say:
      en: My belly is soft and warm, and the breath comes and goes by itself.
      es: Mi vientre está blando y tibio, y el aire va y viene solo.
  - pause: 10
  - say:
      en: Arms, heavy and warm.
      es: Brazos pesados y tibios.
  - pause: 10
  - say:
      en: Legs, heavy and warm.
      es: Piernas pesadas y tibias.
  - pause: 12
  - say:
      en: Heavy, and warm, and held by the bed.
      es: Peso, y calor, y la cama que sostiene.
  - pause: 8
