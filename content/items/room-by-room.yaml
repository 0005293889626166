type: meditation
title:
  en: Room by room
  es: Cuarto por cuarto
description:
  en: 'A first body scan: walk through your body as you would through a house you have been away from.'
  es: 'Un primer recorrido corporal: pasea por tu cuerpo como por una casa a la que vuelves después de un tiempo.'
isPremium: true
patternTags: [freeze, flight]
triggerTags: [overload, uncertainty]
script:
  - say:
      en: Many of us spend the whole day in the attic, up among the thoughts. There is an entire house underneath.
      es: Mucha gente pasa el día entero en el desván, entre pensamientos. Debajo hay una casa completa.
  - pause: 2
  - say:
      en: This is a walk through it. We are not here to clean or mend anything, and any door you prefer to leave shut can stay shut.
      es: Esto es un paseo por ella. No venimos a limpiar ni a arreglar nada, y la puerta que prefieras no abrir puede quedarse cerrada.
  - pause: 3
  - say:
      en: Lying down is good, if you can. Then the long way downstairs, to the soles of the feet.
      es: Si puedes acostarte, mejor. Y luego, toda la escalera hacia abajo, hasta las plantas de los pies.
  - pause: 8
  - say:
      en: What is it like in here? Warm or cold? Can you tell one toe from the next, without moving them?
      es: ¿Cómo se está aquí? ¿Hace calor o frío? ¿Distingues un dedo de otro sin moverlos?
  - pause: 16
  - say:
      en: Along the hallways of the legs. The calves, the backs of the knees, the long weight of the thighs.
      es: Seguimos por los pasillos de las piernas. Las pantorrillas, detrás de las rodillas, el largo peso de los muslos.
  - pause: 16
  - say:
      en: Some rooms will seem empty. Looking in and finding nothing is still a visit.
      es: Algunos cuartos parecerán vacíos. Asomarse y no encontrar nada también es una visita.
  - pause: 6
  - say:
      en: The hips and the lower back, where the main beams are. You might feel how they press on what is under you.
      es: La cadera y la parte baja de la espalda, donde están las vigas. Puedes notar cómo se apoyan en lo que tienes debajo.
  - pause: 16
  - say:
      en: The belly is the kitchen. Something is nearly always going on in here, and it is often first to get the news.
      es: El vientre es la cocina. Aquí casi siempre pasa algo, y suele ser donde antes llegan las noticias.
  - pause: 17
  - say:
      en: Up to the chest, where a window is always open, and the air moves the curtain in and out.
      es: Subimos al pecho, donde siempre hay una ventana abierta y el aire mueve la cortina adentro y afuera.
  - pause: 19
  - say:
      en: If you find yourself back in the attic, that is only habit. The stairs are where you left them.
      es: Si te descubres otra vez en el desván, es solo costumbre. La escalera sigue donde la dejaste.
  - pause: 6
  - say:
      en: The shoulders, where things get stored. You need not unpack them. It is enough to see how much is there.
      es: Los hombros, donde se van guardando cosas. No hace falta vaciarlos. Basta con ver cuánto hay.
  - pause: 15
  - say:
      en: Down the arms to the hands, the front porch, where you meet the world. There may be a faint buzz in the fingers.
      es: Por los brazos hasta las manos, la entrada, donde recibes al mundo. Tal vez haya un leve hormigueo en los dedos.
  - pause: 16
  - say:
      en: And the face. The jaw, the lips, the small muscles around the eyes. No guests are expected.
      es: Y la cara. La mandíbula, los labios, los pequeños músculos alrededor de los ojos. No se esperan visitas.
  - pause: 15
  - say:
      en: Now perhaps the whole house at once, with the doors open, and the air passing through.
      es: Ahora, quizá, la casa entera a la vez, con las puertas abiertas y el aire que la recorre.
  - pause: 22
  - say:
      en: It creaks in places, as houses do. It has kept you through every kind of weather, and today somebody is home.
      es: Cruje en algunos sitios, como todas las casas. Te ha dado techo con cualquier tiempo, y hoy hay alguien en ella.
  - pause: 3
