type: regulation
title:
  en: Drifting pictures
  es: Imágenes a la deriva
description:
  en: Picture one harmless thing after another, with nothing to link them, until the train of thought loses its track.
  es: Imagina una cosa inofensiva tras otra, sin relación entre ellas, hasta que el pensamiento pierda el hilo.
isPremium: false
firstAidNeeds: [night_racing_thoughts]
isSleepItem: true
script:
  - say:
      en: Worry likes things to join up. If this, then that, and then what.
      es: A la preocupación le gusta que todo se encadene. Si pasa esto, entonces aquello, y luego qué.
  - pause: 2
  - say:
      en: Near sleep, the mind does the opposite. It wanders among odd little pictures that have nothing to do with each other.
      es: Cerca del sueño, la mente hace lo contrario. Vaga entre pequeñas imágenes sueltas que no tienen nada que ver entre sí.
  - pause: 2
  - say:
      en: I will offer you some. A blurry glimpse is enough, and any that you don’t like can float past.
      es: Voy a ofrecerte algunas. Basta con entreverlas, y las que no te gusten pueden pasar de largo.
  - pause: 4
  - say:
      en: A wooden spoon.
      es: Una cuchara de madera.
  - pause: 6
  - say:
      en: A goat on a roof.
      es: Una cabra en un tejado.
  - pause: 6
  - say:
      en: One green button.
      es: Un botón verde.
  - pause: 6
  - say:
      en: A bicycle, leaning on a hedge.
      es: Una bicicleta apoyada en un seto.
  - pause: 7
  - say:
      en: A bowl of plums.
      es: Un tazón de ciruelas.
  - pause: 7
  - say:
      en: If the old thoughts cut in, there is no need to finish them. Another picture is always on its way.
      es: Si se cuelan los pensamientos de antes, no hace falta terminarlos. Siempre viene otra imagen en camino.
  - pause: 4
  - say:
      en: A paper hat.
      es: Un sombrero de papel.
  - pause: 7
  - say:
      en: Snow on a gate.
      es: Nieve sobre una cerca.
  - pause: 7
  - say:
      en: Now one of your own, perhaps. Something round.
      es: Ahora una tuya, tal vez. Algo redondo.
  - pause: 10
  - say:
      en: Something made of wool.
      es: Algo hecho de lana.
  - pause: 10
  - say:
      en: Something you might find in a shed.
      es: Algo que podría haber en un cobertizo.
  - pause: 10
  - say:
      en: A turtle, crossing a path.
      es: Una tortuga que cruza un sendero.
  - pause: 9
  - say:
      en: A ladder in an apple tree.
      es: Una escalera en un manzano.
  - pause: 10
  - say:
      en: White sheets on a line.
      es: Sábanas blancas tendidas.
  - pause: 11
  - say:
      en: A feather, on slow water.
      es: Una pluma sobre agua lenta.
  - pause: 12
  - say:
      en: A grey horse, asleep in the mist.
      es: Un caballo gris, dormido en la niebla.
  - pause: 8
