type: meditation
title:
  en: The weather inside
  es: El tiempo que hace dentro
description:
  en: Give a plain report of what you feel, from thunder to fog, without having to change it.
  es: Da un parte sencillo de lo que sientes, de la tormenta a la niebla, sin tener que cambiarlo.
isPremium: false
firstAidNeeds: [anger]
patternTags: [freeze]
triggerTags: [uncertainty, conflict]
script:
  - say:
      en: A weather report does not blame anyone. It only says what is happening, and where, and how strongly.
      es: El parte del tiempo no culpa a nadie. Solo dice qué está pasando, dónde y con qué fuerza.
  - pause: 2
  - say:
      en: We could make one for you. If it gets to be too much, you can look around the room, and come back or not.
      es: Podríamos hacer el tuyo. Si resulta demasiado, puedes mirar a tu alrededor, y volver o no.
  - pause: 4
  - say:
      en: Starting in the north, with the head and the face. Hot or cool? Clear or crowded?
      es: Empezamos por el norte, en la cabeza y la cara. ¿Calor o fresco? ¿Despejado o cargado?
  - pause: 11
  - say:
      en: Moving down to the throat and chest. Is there pressure here? Is anything racing, or is it very still?
      es: Bajamos a la garganta y el pecho. ¿Hay presión? ¿Algo va muy rápido, o está todo muy quieto?
  - pause: 12
  - say:
      en: And in the south, the stomach. Tight, hollow, churning, calm?
      es: Y en el sur, el estómago. ¿Apretado, hueco, revuelto, en calma?
  - pause: 11
  - say:
      en: If you can’t feel much at all, that is fog. Fog is real weather, and it goes in the report.
      es: Si apenas sientes nada, eso es niebla. La niebla también es tiempo, y va en el parte.
  - pause: 5
  - say:
      en: Taking it all together, is there a word that fits? Anger, hurt, fear, sadness. You can try a few.
      es: En conjunto, ¿hay una palabra que encaje? Rabia, dolor, miedo, tristeza. Puedes probar varias.
  - pause: 12
  - say:
      en: You might say it the way they do on the radio. Some anger this afternoon, heavy at times, mainly in the chest.
      es: Puedes decirlo como en la radio. Algo de rabia esta tarde, a ratos intensa, sobre todo en el pecho.
  - pause: 11
  - say:
      en: The mind will want to explain whose fault it is. For now, we are only watching the sky.
      es: La mente querrá explicar de quién es la culpa. Por ahora, solo miramos el cielo.
  - pause: 17
  - say:
      en: Even on a wild day, it is rarely the same all over. Is there somewhere mild? An elbow, an ear, the sole of a foot?
      es: Ni en el peor día hace el mismo tiempo en todas partes. ¿Hay alguna zona templada? ¿Un codo, una oreja, la planta de un pie?
  - pause: 13
  - say:
      en: And the latest update? Stronger, weaker, or moved somewhere else? Any answer is a good report.
      es: ¿Y la última hora? ¿Más fuerte, más débil, en otro lugar? Cualquier respuesta es un buen parte.
  - pause: 10
  - say:
      en: Nobody can order the rain to stop. But knowing that it is raining, you can take a coat, and go gently on the roads.
      es: Nadie puede ordenarle a la lluvia que pare. Pero si sabes que llueve, puedes llevar abrigo e ir con cuidado por el camino.
  - pause: 2
