type: video
title:
  en: Shoulders and neck
  es: Hombros y cuello
description:
  en: Four slow movements for the place where a hard day tends to collect. A chair is as good as the floor.
  es: Cuatro movimientos lentos para la zona donde suele acumularse un día difícil. Sirve igual una silla que el suelo.
isPremium: false
firstAidNeeds: [tension]
patternTags: [fight, fawn]
triggerTags: [time_pressure, overload]
script:
  - step:
      title:
        en: Settling in
        es: Acomodarse
      animation: resting
  - say:
      en: You can do this on a chair or on the floor, and follow the picture as if it were a mirror.
      es: Puedes hacerlo en una silla o en el suelo, y seguir la imagen como si fuera un espejo.
  - pause: 1
  - say:
      en: Small movements are enough. If anything hurts, or makes you dizzy, it is best to leave that part out.
      es: Bastan movimientos pequeños. Si algo te duele o te marea, es mejor saltarte esa parte.
  - pause: 2
  - step:
      title:
        en: Lift and let go
        es: Subir y soltar
      animation: shoulder-lift
  - say:
      en: As you breathe in, the shoulders can rise toward your ears. As you breathe out, they can sink.
      es: Al inhalar, los hombros pueden subir hacia las orejas. Al exhalar, pueden bajar.
  - say:
      en: For a gentler version, a lift too small to see will do.
      es: Para una versión más suave, basta con subirlos tan poco que ni se note.
  - pause: 1
  - breathe:
      repeat: 2
      phases:
        - phase: in
          seconds: 4
          say:
            en: Slowly up.
            es: Suben despacio.
        - phase: out
          seconds: 6
          say:
            en: And all the way down.
            es: Y bajan del todo.
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
        - phase: out
          seconds: 6
  - step:
      title:
        en: Slow circles
        es: Círculos lentos
      animation: shoulder-roll
  - say:
      en: Now you might draw slow circles with your shoulders. Forward, up, back, and down.
      es: Ahora puedes dibujar círculos lentos con los hombros. Adelante, arriba, atrás y abajo.
  - pause: 5
  - say:
      en: The circles can be as small as a coin, or you can move one side at a time.
      es: Los círculos pueden ser pequeños como una moneda, o puedes mover un lado cada vez.
  - pause: 9
  - step:
      title:
        en: Ear towards shoulder
        es: La oreja hacia el hombro
      animation: neck-tilt
  - say:
      en: If your neck is willing, one ear can lean toward its shoulder. There is no need to pull.
      es: Si el cuello lo permite, una oreja puede acercarse a su hombro. No hace falta tirar.
  - pause: 2
  - say:
      en: Then back through the middle, and over to the other side.
      es: Luego, de vuelta al centro y hacia el otro lado.
  - pause: 5
  - say:
      en: Half as far as the picture is plenty. Your jaw can be loose.
      es: Con la mitad de lo que ves en la imagen es suficiente. La mandíbula puede quedar suelta.
  - pause: 12
  - step:
      title:
        en: Looking to each side
        es: Mirar a cada lado
      animation: neck-turn
  - say:
      en: With the chin level, you might turn your head slowly to one side, and stay for a breath.
      es: Con la barbilla nivelada, puedes girar la cabeza despacio hacia un lado y quedarte ahí una respiración.
  - pause: 2
  - say:
      en: And then the other way. If turning is uncomfortable, your eyes can make the trip alone.
      es: Y luego hacia el otro. Si girar te incomoda, puedes mover solo los ojos.
  - pause: 4
  - step:
      title:
        en: Resting
        es: Descansar
      animation: resting
  - say:
      en: Back in the middle, there is time to notice where your shoulders are now.
      es: De vuelta en el centro, hay tiempo para notar dónde están ahora tus hombros.
  - pause: 4
  - say:
      en: They may be lower, or warmer, or much the same. You can come back to this whenever they creep up again.
      es: Quizá estén más bajos, más tibios o casi igual. Puedes volver a esto cada vez que se te suban.
  - pause: 3
