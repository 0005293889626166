type: meditation
title:
  en: Near and far
  es: Cerca y lejos
description:
  en: A listening meditation that needs no quiet room. A good choice if you dislike focusing on your breath.
  es: Una meditación de escucha que no necesita silencio. Buena opción si no te gusta fijarte en la respiración.
isPremium: true
patternTags: [flight, fight]
triggerTags: [uncertainty, not_being_heard]
script:
  - say:
      en: You don’t need a quiet place for this. Traffic, pipes and other people are all part of the band.
      es: No necesitas un lugar silencioso. El tráfico, las tuberías y la gente forman parte de la orquesta.
  - pause: 2
  - say:
      en: If you have headphones on, you might loosen one side, to let the world in.
      es: Si llevas auriculares, puedes aflojar uno, para dejar entrar el mundo.
  - pause: 6
  - say:
      en: We can begin with the nearest sounds. Cloth moving. A swallow. Air at the edge of your nose.
      es: Podemos empezar por los sonidos más cercanos. El roce de la ropa. La saliva al tragar. El aire en la nariz.
  - pause: 17
  - say:
      en: Then a wider circle, about the size of the room. Most rooms have a note of their own, a hum or a tick.
      es: Luego un círculo más amplio, del tamaño de la habitación. Casi todas tienen su propia nota, un zumbido o un tictac.
  - pause: 20
  - say:
      en: And wider again, beyond the walls. What is the most distant thing that reaches you?
      es: Y más amplio aún, más allá de las paredes. ¿Qué es lo más lejano que te llega?
  - pause: 20
  - say:
      en: The mind is quick with names. Car, door, bird. After the name comes an opinion, and after that a story.
      es: La mente pone nombres enseguida. Motor, puerta, pájaro. Tras el nombre llega una opinión, y luego una historia.
  - pause: 2
  - say:
      en: Could you hear the next sound as if you had no idea what made it? High or low, rough or smooth, long or short.
      es: ¿Podrías oír el próximo sonido como si no supieras qué lo produce? Agudo o grave, áspero o liso, largo o corto.
  - pause: 23
  - say:
      en: There may be one that you wish would stop. You can listen to the wishing too, and then move to a sound you like better.
      es: Puede que haya uno que querrías que parara. Puedes escuchar también ese deseo, y luego pasar a un sonido que te guste más.
  - pause: 16
  - say:
      en: For a while, you might follow endings. The exact moment when a sound is no longer there.
      es: Durante un rato, puedes seguir los finales. El momento exacto en que un sonido deja de estar.
  - pause: 23
  - say:
      en: And now no circles, and no searching. You can’t know what will come next, and your ears don’t need to.
      es: Y ahora, sin círculos y sin buscar. No puedes saber qué vendrá, y a tus oídos no les hace falta.
  - pause: 25
  - say:
      en: All of that arrived and left, and none of it needed an answer from you.
      es: Todo eso llegó y se fue, y nada necesitó una respuesta tuya.
  - pause: 4
  - say:
      en: My voice is one more sound, and here is its ending.
      es: Mi voz es un sonido más, y este es su final.
  - pause: 4
