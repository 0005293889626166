type: video
title:
  en: The wave of guilt
  es: La ola de culpa
description:
  en: A practice for the minutes after you say no, when everything in you wants to take it back.
  es: Una práctica para los minutos que siguen a un no, cuando todo en ti quiere retirarlo.
isPremium: true
isLessonVideo: true
script:
  - step:
      title:
        en: After the no
        es: Después del no
      animation: holding-boundary
  - say:
      en: You said no. You said it kindly. And now you feel terrible.
      es: Dijiste que no. Lo dijiste con cariño. Y ahora te sientes fatal.
  - say:
      en: Your hand is already reaching for the phone, to say, forget it, of course I will come.
      es: 'La mano ya busca el teléfono para decir: «Olvídalo, claro que voy».'
  - say:
      en: Many boundaries end right here. Nobody knocks them down. We take them back ourselves.
      es: Muchos límites terminan justo aquí. Nadie los derriba. Los retiramos por nuestra cuenta.
  - say:
      en: So let us practise this moment. Think of a small no. One that you have said, or would like to say.
      es: Vamos a practicar este momento. Piensa en un no pequeño, que hayas dicho o que quieras decir.
  - pause: 5
  - step:
      title:
        en: Find it in your body
        es: Búscala en el cuerpo
      animation: noticing
  - say:
      en: Picture their face as they hear it. Notice where you feel that.
      es: Imagina su cara al oírlo. Fíjate en dónde lo sientes.
  - say:
      en: It may be a weight in your chest. A tight throat. A drop in your stomach.
      es: Puede ser un peso en el pecho. Un nudo en la garganta. Un vacío en el estómago.
  - pause: 5
  - say:
      en: Give it its name. This is guilt. It is a feeling, and not yet a verdict.
      es: 'Ponle nombre: «Esto es culpa». Es una emoción; todavía no es una sentencia.'
  - say:
      en: If it feels like too much, look around the room, and feel your feet on the floor.
      es: Si es demasiado, mira a tu alrededor y siente los pies en el suelo.
  - pause: 2
  - step:
      title:
        en: Let it rise and fall
        es: Deja que suba y baje
      animation: slow-breathing
  - say:
      en: Like a wave, it builds, it peaks, and it passes. You do not have to do anything to make it go.
      es: Como una ola, crece, llega a lo más alto y pasa. No tienes que hacer nada para que se vaya.
  - say:
      en: Stay with it for three slow breaths.
      es: Acompáñala durante tres respiraciones lentas.
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: Breathing in.
            es: Inhala.
        - phase: out
          seconds: 6
          say:
            en: And slowly out.
            es: Y exhala despacio.
  - step:
      title:
        en: Ask one question
        es: Hazte una pregunta
      animation: hand-on-chest
  - say:
      en: Now ask yourself. Did I do something wrong? Or did I do something new?
      es: 'Ahora pregúntate: «¿Hice algo malo, o hice algo nuevo?».'
  - pause: 5
  - say:
      en: If you were cruel, or you broke a promise, then say sorry for that part. The limit can still stand.
      es: Si fuiste cruel o rompiste una promesa, pide perdón por esa parte. El límite puede seguir en pie.
  - say:
      en: But if someone is only disappointed, you have not harmed them. They wanted more of you. That is allowed.
      es: Pero si alguien solo siente decepción, no le has hecho daño. Quería más de ti, y está en su derecho.
  - say:
      en: And you are allowed to have only so much.
      es: Y tú tienes derecho a llegar solo hasta donde llegas.
  - pause: 2
  - step:
      title:
        en: Stay warm
        es: Mantén el cariño
      animation: riding-wave
  - say:
      en: If you still want to reach for the phone, send warmth, and leave the no where it is.
      es: Si aún quieres tomar el teléfono, envía cariño y deja el no donde está.
  - say:
      en: Thinking of you. I hope Saturday goes well.
      es: «Pienso en ti. Ojalá el sábado salga muy bien».
  - say:
      en: Wait until tomorrow before you change your answer. By then it will be a choice.
      es: Espera a mañana antes de cambiar tu respuesta. Para entonces será una elección.
  - say:
      en: The wave will come again. With practice, it tends to be smaller.
      es: La ola volverá. Con la práctica, suele ser más pequeña.
  - pause: 2
