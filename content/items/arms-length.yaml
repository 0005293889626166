type: regulation
title:
  en: A thought at arm’s length
  es: Un pensamiento a distancia
description:
  en: Take one sticky thought and move it back, a few words at a time, until you can see around it.
  es: Toma un pensamiento insistente y aléjalo, unas palabras cada vez, hasta poder ver lo que hay alrededor.
isPremium: false
firstAidNeeds: [anxiety]
patternTags: [flight, fawn]
triggerTags: [criticism, rejection]
script:
  - say:
      en: A hand held right against your face can hide a whole room. A thought can do the same.
      es: Una mano pegada a la cara puede tapar una habitación entera. Un pensamiento puede hacer lo mismo.
  - pause: 2
  - say:
      en: Is there one that has been following you today? A middle sized one is best, rather than the most painful.
      es: ¿Hay alguno que te haya seguido hoy? Mejor uno mediano que el más doloroso.
  - pause: 7
  - say:
      en: You might put it in one short sentence. Something like, I am going to mess this up.
      es: Puedes ponerlo en una frase corta. Algo como, lo voy a hacer mal.
  - pause: 6
  - say:
      en: Said like that, it sounds like the news. How does your body take it?
      es: Dicho así, suena a noticia. ¿Cómo lo recibe tu cuerpo?
  - pause: 6
  - say:
      en: Now the same sentence, with a few words in front. I am having the thought that I am going to mess this up.
      es: Ahora la misma frase, con unas palabras delante. Estoy teniendo el pensamiento de que lo voy a hacer mal.
  - pause: 1
  - say:
      en: You can try that with yours, slowly, a couple of times.
      es: Puedes probar con la tuya, despacio, un par de veces.
  - pause: 13
  - say:
      en: And one step further back. My mind is telling me that story again.
      es: Y un paso más atrás. Mi mente me está contando otra vez esa historia.
  - pause: 9
  - say:
      en: If it is a story you know well, it could have a title. The one where everyone is let down. What would yours be called?
      es: Si es una historia conocida, podría tener título. Esa en la que decepciono a todos. ¿Cómo se llamaría la tuya?
  - pause: 11
  - say:
      en: We are not deciding whether it is true. Your mind is trying to look after you, in its loud way, and you can give it a nod.
      es: No estamos decidiendo si es verdad. Tu mente intenta cuidarte, a su manera ruidosa, y puedes hacerle saber que la oíste.
  - pause: 6
  - say:
      en: With the thought out there, at the end of your arm, what else comes into view? Who or what do you care about today?
      es: Con el pensamiento allí, a un brazo de distancia, ¿qué más aparece? ¿Quién o qué te importa hoy?
  - pause: 12
  - say:
      en: The hand is the same size as before. But now there is a room around it.
      es: La mano sigue teniendo el mismo tamaño. Pero ahora hay una habitación a su alrededor.
  - pause: 2
