type: regulation
title:
  en: Five senses
  es: Cinco sentidos
description:
  en: When your mind runs ahead to what might happen, count your way back through what you can see, touch, hear, smell and taste.
  es: Cuando la mente se adelanta a lo que podría pasar, vuelve contando lo que ves, tocas, oyes, hueles y saboreas.
isPremium: false
firstAidNeeds: [anxiety]
patternTags: [flight]
triggerTags: [uncertainty, overload]
isBundled: true
script:
  - say:
      en: Worry is mostly about later. Your senses only know about now, so we are going to ask them for help.
      es: La preocupación casi siempre habla de después. Los sentidos solo conocen el ahora, así que vamos a pedirles ayuda.
  - pause: 1
  - say:
      en: You don’t have to feel calm to do this. And if one sense is hard for you, any other can take its turn.
      es: No necesitas sentir calma para hacerlo. Y si un sentido te resulta difícil, otro puede ocupar su lugar.
  - pause: 2
  - say:
      en: With your eyes open, can you find five things to see? Dull things are perfect. A door handle, a shadow, a sleeve.
      es: Con los ojos abiertos, ¿puedes encontrar cinco cosas que ver? Las más simples sirven. Una puerta, una sombra, una manga.
  - pause: 9
  - say:
      en: You might give each one its name and its colour, aloud or silently.
      es: Puedes decir el nombre y el color de cada una, en voz alta o por dentro.
  - pause: 11
  - say:
      en: Now four things to touch. The cloth on your knee, perhaps, or the edge of your phone.
      es: Ahora, cuatro cosas que tocar. Quizá la tela sobre tu rodilla, o el borde del teléfono.
  - pause: 9
  - say:
      en: Which of them is the coolest? Which is the roughest?
      es: ¿Cuál es la más fría? ¿Cuál es la más áspera?
  - pause: 8
  - say:
      en: Then three sounds. I will go quiet, so that you can find them.
      es: Después, tres sonidos. Voy a guardar silencio para que puedas encontrarlos.
  - pause: 14
  - say:
      en: Two smells. There may be soap on your hands, or something in the air. A smell you remember counts too.
      es: Dos olores. Puede haber jabón en tus manos, o algo en el aire. También vale un olor que recuerdes.
  - pause: 11
  - say:
      en: And one taste. Whatever is in your mouth already, or a sip of water if there is some nearby.
      es: Y un sabor. El que ya tengas en la boca, o un sorbo de agua si hay cerca.
  - pause: 8
  - say:
      en: That makes fifteen real things, and all of them are here with you.
      es: Ya son quince cosas reales, y todas están aquí contigo.
  - pause: 3
  - say:
      en: If you wish, you can tell yourself where you are, and what day it is.
      es: Si quieres, puedes decirte dónde estás y qué día es hoy.
  - pause: 6
  - say:
      en: The anxious feeling may still be around. It is one thing among many now, along with the colours, the sounds and the ground.
      es: Quizá la ansiedad siga por ahí. Ahora es una cosa entre muchas, junto con los colores, los sonidos y el suelo.
  - pause: 2
