type: regulation
title:
  en: One next thing
  es: Solo lo siguiente
description:
  en: When everything is urgent at once, narrow it down to a single step small enough to take.
  es: Cuando todo urge a la vez, redúcelo a un solo paso, tan pequeño que puedas darlo.
isPremium: false
firstAidNeeds: [overwhelm]
patternTags: [freeze]
triggerTags: [overload, time_pressure]
isBundled: true
script:
  - say:
      en: Too much, and all at once. When it gets like this, even choosing where to start is one more job.
      es: Demasiado, y todo a la vez. Cuando es así, hasta elegir por dónde empezar es una tarea más.
  - pause: 2
  - say:
      en: So first, nothing. Only the floor under you, and one breath going out.
      es: Así que primero, nada. Solo el suelo debajo de ti, y el aire que sale.
  - pause: 7
  - say:
      en: You might picture all the things that want you as a crowd at a small shop counter. Everyone is talking.
      es: Puedes imaginar todo lo pendiente como un gentío ante el mostrador de una tienda pequeña. Todos hablan a la vez.
  - pause: 3
  - say:
      en: There is one person behind that counter. However loud it gets, they can only serve one at a time.
      es: Detrás del mostrador hay una sola persona. Por mucho ruido que haya, solo puede atender de uno en uno.
  - pause: 3
  - say:
      en: Who is in the crowd today? A word or two for each is enough.
      es: ¿Qué hay hoy en ese gentío? Bastan una o dos palabras para cada cosa.
  - pause: 12
  - say:
      en: Some of them could come back tomorrow, and no real harm would be done. Those can wait outside.
      es: Algunas podrían volver mañana sin que pasara nada grave. Esas pueden esperar afuera.
  - pause: 8
  - say:
      en: Some may be in the wrong shop. They belong to someone else, or nobody can solve them today. They can go too.
      es: Otras quizá se equivocaron de tienda. Le tocan a otra persona, o nadie puede resolverlas hoy. También pueden irse.
  - pause: 8
  - say:
      en: From those that are left, which one will you see first? If you can’t tell, the easiest will do.
      es: De las que quedan, ¿cuál atenderás primero? Si no lo sabes, sirve la más fácil.
  - pause: 9
  - say:
      en: What is the very first movement it needs? Opening the message. Finding the number. Carrying one cup to the sink.
      es: ¿Cuál es el primer movimiento que pide? Abrir el mensaje. Buscar el número. Llevar una taza a la cocina.
  - pause: 9
  - say:
      en: If that still feels heavy, it can be cut in half. And if you need food, water or help, that can be the step.
      es: Si aún pesa, se puede partir por la mitad. Y si necesitas comida, agua o ayuda, ese puede ser el paso.
  - pause: 6
  - say:
      en: You could say it to yourself in a few words, starting with, next I will.
      es: Puedes decírtelo en pocas palabras, empezando por, ahora voy a.
  - pause: 7
  - say:
      en: For the moment, that is the whole list.
      es: Por el momento, esa es toda la lista.
  - pause: 2
