type: meditation
title:
  en: Room to pause
  es: Espacio para una pausa
description:
  en: Practise feeling an urge without acting on it, and get to know the small gap in which you can choose.
  es: Practica sentir un impulso sin seguirlo, y conoce ese pequeño margen en el que puedes elegir.
isPremium: false
patternTags: [fight]
triggerTags: [criticism, time_pressure, not_being_heard]
script:
  - say:
      en: Some replies seem to say themselves. You hear your own voice, and it is already too late.
      es: Hay respuestas que parecen decirse solas. Oyes tu propia voz, y ya es tarde.
  - pause: 2
  - say:
      en: But just before the words, there is an urge. We can get to know it here, where nothing is at stake.
      es: Pero justo antes de las palabras hay un impulso. Podemos conocerlo aquí, donde no hay nada en juego.
  - pause: 3
  - say:
      en: You might find a way of sitting that you can keep for a while, with your eyes shut or lowered.
      es: Puedes buscar una postura que sea fácil mantener un rato, con los ojos cerrados o la mirada baja.
  - pause: 8
  - say:
      en: Your hands can be home base. Their weight, their warmth, whatever they are touching.
      es: Las manos pueden ser tu punto de regreso. Su peso, su calor, lo que estén tocando.
  - pause: 16
  - say:
      en: Before long, some small urge will turn up. To scratch, to shift, to see how much time is left.
      es: Pronto aparecerá algún pequeño impulso. Rascarte, moverte, mirar cuánto falta.
  - pause: 1
  - say:
      en: When it does, could you let it wait for one breath? Pain is different, and you can move for that at once.
      es: Cuando llegue, ¿podrías dejarlo esperar una respiración? El dolor es otra cosa, y ahí puedes moverte enseguida.
  - pause: 22
  - say:
      en: An urge usually says that it will keep growing until you obey. Often it rises, wobbles, and loses interest.
      es: Un impulso suele decir que crecerá hasta que obedezcas. Muchas veces sube, vacila y pierde el interés.
  - pause: 18
  - say:
      en: Now, if you are willing, a small annoyance from the past few days. Being interrupted, perhaps, or kept waiting.
      es: Ahora, si te parece bien, una molestia pequeña de estos días. Una interrupción, quizá, o una espera.
  - pause: 10
  - say:
      en: You can let the scene play up to the instant before you reacted, and stop it there.
      es: Puedes dejar que la escena avance hasta el instante antes de tu reacción, y detenerla ahí.
  - pause: 8
  - say:
      en: What moves first? Heat in the neck, a quick breath, a sentence loading itself?
      es: ¿Qué se mueve primero? ¿Calor en el cuello, una respiración rápida, una frase que se prepara?
  - pause: 13
  - say:
      en: That is your early signal. You might greet it with three words. Here it is.
      es: Esa es tu primera señal. Puedes saludarla con dos palabras. Aquí está.
  - pause: 5
  - say:
      en: Then back to the hands, for one whole breath, with the urge still there.
      es: Y luego vuelves a las manos, durante una respiración entera, con el impulso todavía ahí.
  - pause: 16
  - say:
      en: This is the room. It is not large, but it has more than one door. You could speak, or ask, or wait, or walk away.
      es: Este es el espacio. No es grande, pero tiene más de una puerta. Podrías hablar, preguntar, esperar o irte.
  - pause: 3
  - say:
      en: Which would you be glad of, an hour later?
      es: ¿De cuál te alegrarías una hora después?
  - pause: 15
  - say:
      en: The scene can fade now. Just you, sitting, with two quiet hands.
      es: La escena ya puede desvanecerse. Solo tú, aquí, con las manos tranquilas.
  - pause: 14
  - say:
      en: Out in the day you will often miss the moment, as everyone does. Seeing it afterward is how you learn to see it sooner.
      es: En el día a día se te escapará muchas veces el momento, como a todo el mundo. Verlo después es la forma de aprender a verlo antes.
  - pause: 2
