type: regulation
title:
  en: Thaw
  es: Deshielo
description:
  en: Start with one fingertip and let movement spread, for times when you have gone rigid or numb.
  es: Empieza por la punta de un dedo y deja que el movimiento se extienda, para cuando el cuerpo se queda rígido o ausente.
isPremium: false
firstAidNeeds: [tension]
patternTags: [freeze]
triggerTags: [criticism, rejection]
script:
  - say:
      en: Going still is one of the oldest ways a body has of keeping safe. It is not a failure, and it does not need to be forced.
      es: Quedarse inmóvil es una de las formas más antiguas que tiene el cuerpo de protegerse. No es un fallo, y no hay que forzarlo.
  - pause: 2
  - say:
      en: A frozen pond melts from the edges, so that is where we will start.
      es: Un estanque helado se derrite desde los bordes, así que empezaremos por ahí.
  - pause: 2
  - say:
      en: Could one finger move? So little that nobody would see.
      es: ¿Podría moverse un dedo? Tan poco que nadie lo notaría.
  - pause: 6
  - say:
      en: Perhaps the thumb could go and meet it, and then visit each of the others.
      es: Tal vez el pulgar pueda ir a su encuentro, y luego visitar a cada uno de los demás.
  - pause: 9
  - say:
      en: Far away, at the other edge, there are toes. They might curl, and spread.
      es: Lejos, en el otro borde, están los dedos de los pies. Pueden encogerse y abrirse.
  - pause: 8
  - say:
      en: Any part that hurts, or is not ready, can stay as it is. Picturing the movement is a good start too.
      es: Lo que duela, o aún no quiera, puede quedarse como está. Imaginar el movimiento también es un buen comienzo.
  - pause: 2
  - say:
      en: Further in, the wrists. A slow circle one way, and a slow circle back.
      es: Más adentro, las muñecas. Un círculo lento hacia un lado, y otro de vuelta.
  - pause: 9
  - say:
      en: One heel could press down, and then the other. Left and right, like walking without going anywhere.
      es: Un talón puede empujar, y luego el otro. Izquierdo y derecho, como caminar sin ir a ninguna parte.
  - pause: 10
  - say:
      en: That may start a small sway, in the hips and the back. If so, your shoulders and head can go along with it.
      es: Quizá eso inicie un pequeño balanceo en la cadera y la espalda. Si es así, los hombros y la cabeza pueden acompañarlo.
  - pause: 11
  - say:
      en: You might rub your upper arms, the way you do when you come in from the cold.
      es: Puedes frotarte los brazos, como al entrar en casa en un día de frío.
  - pause: 8
  - say:
      en: Now, is there a movement that your body wants, one I have not thought of? A stretch, a shake, a different seat?
      es: Y ahora, ¿hay algún movimiento que el cuerpo pida y que no se me haya ocurrido? ¿Estirarse, sacudirse, cambiar de sitio?
  - pause: 13
  - say:
      en: There may still be ice in the middle. That is all right. Around it, the water is moving.
      es: Puede que aún quede hielo en el centro. No pasa nada. A su alrededor, el agua ya se mueve.
  - pause: 2
