type: regulation
title:
  en: A slow look around
  es: Mirar alrededor
description:
  en: Let your eyes and head turn slowly through the space you are in, and catch up with where you really are.
  es: Deja que los ojos y la cabeza recorran despacio el lugar, hasta darte cuenta de dónde estás de verdad.
isPremium: false
firstAidNeeds: [overwhelm]
patternTags: [freeze]
triggerTags: [uncertainty, conflict]
script:
  - say:
      en: After a sudden noise, a deer lifts its head and looks all the way around. Only then does it go back to the grass.
      es: Tras un ruido repentino, un ciervo levanta la cabeza y mira a su alrededor. Solo entonces vuelve a pastar.
  - pause: 2
  - say:
      en: People often skip that part. We stare at one spot, or one screen, and stay on alert.
      es: Las personas solemos saltarnos esa parte. Clavamos la vista en un punto, o en una pantalla, y seguimos en alerta.
  - pause: 2
  - say:
      en: So your eyes might drift to the left now, much more slowly than usual, with your head following.
      es: Así que tus ojos pueden irse ahora hacia la izquierda, mucho más despacio de lo habitual, y la cabeza detrás.
  - pause: 1
  - say:
      en: If your neck is stiff, the eyes can go alone. If seeing is hard, you can listen in each direction.
      es: Si tienes el cuello rígido, pueden ir solo los ojos. Si te cuesta ver, puedes escuchar en cada dirección.
  - pause: 9
  - say:
      en: Then across to the right, stopping at anything that interests them.
      es: Luego hacia la derecha, deteniéndose en lo que les llame la atención.
  - pause: 12
  - say:
      en: What is above you? Most of us have hardly met our own ceilings.
      es: ¿Qué hay encima de ti? Casi nadie conoce bien su propio techo.
  - pause: 8
  - say:
      en: And behind you, as far as is comfortable. It can be a relief to know.
      es: Y detrás, hasta donde sea cómodo. Saberlo puede ser un alivio.
  - pause: 9
  - say:
      en: You could find the way out of this place, and the spot that the light comes from.
      es: Podrías buscar por dónde se sale de este lugar, y de dónde viene la luz.
  - pause: 8
  - say:
      en: What is the furthest thing you can see? There is all that space between it and you.
      es: ¿Qué es lo más lejano que alcanzas a ver? Hay todo ese espacio entre eso y tú.
  - pause: 9
  - say:
      en: Of everything you passed, was there one thing that was a little pleasant? Your eyes can go back and stay with it.
      es: De todo lo que viste, ¿hubo algo un poco agradable? Tus ojos pueden volver y quedarse ahí.
  - pause: 13
  - say:
      en: Sometimes a swallow or a bigger breath comes about now, all by itself.
      es: A veces, a estas alturas, tragas saliva o llega una respiración más amplia, sin buscarla.
  - pause: 5
  - say:
      en: A lot may be happening in your life. In this one place, at this moment, it may be that very little is.
      es: Puede que en tu vida estén pasando muchas cosas. En este lugar, en este momento, quizá pasen muy pocas.
  - pause: 2
