type: breathing
title:
  en: Four sides
  es: Cuatro lados
description:
  en: 'Box breathing: in, hold, out and rest, four seconds each, like a slow walk around a courtyard.'
  es: 'Respiración cuadrada: inhala, sostén, exhala y descansa, cuatro segundos por lado, como un paseo lento alrededor de un patio.'
isPremium: false
firstAidNeeds: [stress, difficult_conversation]
patternTags: [flight, fight]
triggerTags: [conflict, uncertainty]
script:
  - say:
      en: You might picture a small square courtyard, with a path around its edge. Each part of the breath is one side.
      es: Puedes imaginar un pequeño patio cuadrado, con un camino alrededor. Cada parte de la respiración es un lado.
  - pause: 1
  - say:
      en: In along the first. A pause along the second. Out along the third. A rest along the fourth.
      es: Inhalas por el primero. Una pausa en el segundo. Exhalas por el tercero. Un descanso en el cuarto.
  - pause: 1
  - say:
      en: The pauses are soft, with the throat open. If you are pregnant, or holding feels wrong, you can breathe right through them.
      es: Las pausas son suaves, con la garganta abierta. En el embarazo, o si retener te incomoda, puedes seguir respirando en ellas.
  - pause: 2
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: In for four.
            es: Inhala en cuatro.
        - phase: hold
          seconds: 4
          say:
            en: Holding softly.
            es: Sostén con suavidad.
        - phase: out
          seconds: 4
          say:
            en: Out for four.
            es: Exhala en cuatro.
        - phase: rest
          seconds: 4
          say:
            en: And resting.
            es: Y descansa.
  - say:
      en: Here is a bench, and time for a loose, ordinary breath.
      es: Aquí hay un banco, y tiempo para respirar con normalidad.
  - pause: 6
  - say:
      en: Much of today may be hard to predict. On this path, you always know what is around the corner.
      es: Puede que hoy haya mucho que no puedas prever. En este camino, siempre sabes qué hay a la vuelta de la esquina.
  - pause: 1
  - breathe:
      repeat: 2
      phases:
        - phase: in
          seconds: 4
          say:
            en: In, along the sunny wall.
            es: Inhala, junto al muro soleado.
        - phase: hold
          seconds: 4
          say:
            en: Holding, past the door.
            es: Sostén, frente a la puerta.
        - phase: out
          seconds: 4
          say:
            en: Out, through the shade.
            es: Exhala, por la sombra.
        - phase: rest
          seconds: 4
          say:
            en: Resting, back to the gate.
            es: Descansa, hasta la entrada.
  - say:
      en: And you are where you began, perhaps a little steadier on your feet.
      es: Y estás donde empezaste, quizá con el paso algo más firme.
  - pause: 4
  - say:
      en: Any square can be your courtyard. A window, a tile, a table top. Nobody will see you walking around it.
      es: Cualquier cuadrado puede ser tu patio. Una ventana, una baldosa, una mesa. Nadie te verá recorrerlo.
  - pause: 2
