type: regulation
title:
  en: Sifting a criticism
  es: Tamizar una crítica
description:
  en: Tend to the sting first. Then sort what was said from what you added, and keep only what is useful.
  es: Atiende primero el escozor. Luego separa lo que se dijo de lo que añadiste, y quédate solo con lo útil.
isPremium: true
patternTags: [fight, freeze]
triggerTags: [criticism, not_being_heard]
script:
  - say:
      en: A remark takes five seconds to make, and can be carried around for a week.
      es: Un comentario se hace en cinco segundos, y se puede cargar durante una semana.
  - pause: 1
  - say:
      en: If you are carrying one, we can set it on the table and see what is really in it.
      es: Si llevas uno encima, podemos ponerlo sobre la mesa y ver qué contiene de verdad.
  - pause: 5
  - say:
      en: The sting comes first. Where did it land? You might put a hand there, and admit that it hurt.
      es: Primero, el escozor. ¿Dónde te dio? Puedes poner ahí una mano y reconocer que dolió.
  - pause: 9
  - say:
      en: Now, what were the actual words? Only what a microphone would have picked up.
      es: Ahora, ¿cuáles fueron las palabras exactas? Solo lo que habría captado un micrófono.
  - pause: 10
  - say:
      en: And what has been added since? They said, this is late. By evening it has become, you are no good at anything.
      es: ¿Y qué se ha añadido desde entonces? Te dijeron, esto llega tarde. Por la noche ya es, no sirves para nada.
  - pause: 8
  - say:
      en: Whatever was added can be brushed to one side.
      es: Todo lo añadido se puede apartar a un lado.
  - pause: 4
  - say:
      en: Some of what is left belongs to the speaker. Their tone, their timing, their own bad day. If it was cruel, that is theirs too.
      es: Parte de lo que queda es de quien habló. Su tono, el momento que eligió, su mal día. Si hubo crueldad, también es suya.
  - pause: 1
  - say:
      en: You could slide that part back across the table.
      es: Esa parte puedes devolverla al otro lado de la mesa.
  - pause: 9
  - say:
      en: Is anything still in front of you? There may be a grain of something true, about one thing you did. There may be nothing.
      es: ¿Queda algo delante de ti? Puede haber un grano de verdad sobre algo que hiciste. Puede no haber nada.
  - pause: 11
  - say:
      en: If there is, how would someone who likes you have put it?
      es: Si lo hay, ¿cómo te lo habría dicho alguien que te aprecia?
  - pause: 12
  - say:
      en: And what does that person know about you, that the remark left out?
      es: ¿Y qué sabe de ti esa persona, que el comentario dejó fuera?
  - pause: 11
  - say:
      en: A grain is light enough to take with you. The rest can stay on the table.
      es: Un grano pesa tan poco que puedes llevártelo. El resto puede quedarse en la mesa.
  - pause: 2
