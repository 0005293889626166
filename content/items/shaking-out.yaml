type: video
title:
  en: Shaking it out
  es: Sacudir el cuerpo
description:
  en: Hands, arms, legs, then stillness. For when you are buzzing after a quarrel, or have been stuck in one spot too long.
  es: Manos, brazos, piernas y, después, quietud. Para cuando el cuerpo vibra tras una discusión o lleva demasiado tiempo sin moverse.
isPremium: false
patternTags: [fight, freeze]
triggerTags: [conflict, not_being_heard]
script:
  - step:
      title:
        en: Finding your feet
        es: Sentir los pies
      animation: standing
  - say:
      en: Stress gets the body ready to move, and then we often sit still. This gives that energy somewhere to go.
      es: El estrés prepara el cuerpo para moverse, y muchas veces no nos movemos. Esto le da una salida a esa energía.
  - pause: 1
  - say:
      en: You might stand with soft knees, or do it all from a chair. Anything that hurts can be left out.
      es: Puedes ponerte de pie con las rodillas sueltas, o hacerlo todo en una silla. Puedes saltarte lo que duela.
  - pause: 2
  - step:
      title:
        en: Hands
        es: Las manos
      animation: shake-hands
  - say:
      en: The hands can go first, as if you had washed them and there was no towel.
      es: Pueden empezar las manos, como si te las hubieras lavado y no hubiera toalla.
  - pause: 6
  - say:
      en: If your wrists are tender, moving only the fingers is fine.
      es: Si tienes las muñecas delicadas, basta con mover los dedos.
  - pause: 7
  - step:
      title:
        en: Arms and shoulders
        es: Brazos y hombros
      animation: shake-arms
  - say:
      en: The shaking can travel up to the elbows and shoulders, until your arms swing like empty sleeves.
      es: La sacudida puede subir a los codos y los hombros, hasta que los brazos se muevan como mangas vacías.
  - pause: 6
  - say:
      en: A slow, small swing counts too. Feeling a little silly is a normal part of it.
      es: Un balanceo lento y pequeño también cuenta. Es normal que te dé un poco de risa.
  - pause: 8
  - step:
      title:
        en: One leg at a time
        es: Una pierna cada vez
      animation: shake-legs
  - say:
      en: With a hand on a wall if you like, one foot can leave the floor for a loose shake.
      es: Con una mano en la pared si quieres, un pie puede despegarse del suelo y sacudirse.
  - pause: 1
  - say:
      en: And then the other one.
      es: Y luego el otro.
  - pause: 4
  - say:
      en: For more balance, your toes can stay on the ground while only the heel moves.
      es: Para tener más equilibrio, los dedos pueden quedarse en el suelo mientras se mueve solo el talón.
  - pause: 10
  - step:
      title:
        en: A soft bounce
        es: Un rebote suave
      animation: bounce
  - say:
      en: With both feet down, you might try a soft bounce from the knees, and let everything else hang.
      es: Con los dos pies en el suelo, puedes probar un rebote suave desde las rodillas y dejar que lo demás cuelgue.
  - pause: 5
  - say:
      en: Swaying is a gentler choice. If a sigh wants to come out, it is welcome.
      es: Mecerte es una opción más suave. Si sale un suspiro, bienvenido sea.
  - pause: 8
  - step:
      title:
        en: Standing still
        es: Quietud
      animation: standing
  - say:
      en: And now the movement can fade, until you are still.
      es: Y ahora el movimiento puede apagarse, hasta llegar a la quietud.
  - pause: 3
  - say:
      en: There may be warmth, or a faint buzz in your hands, or nothing much. You can take a moment before you move on.
      es: Quizá notes calor, un leve hormigueo en las manos o casi nada. Puedes tomarte un momento antes de seguir.
  - pause: 5
