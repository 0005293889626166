type: regulation
title:
  en: The night shelf
  es: El estante de la noche
description:
  en: Give each circling thought a name and a place to stay until morning. It ends quietly, so you can stay as you are.
  es: Dale a cada pensamiento que da vueltas un nombre y un lugar donde quedarse hasta mañana. Termina en calma, sin que tengas que moverte.
isPremium: false
firstAidNeeds: [night_racing_thoughts]
isSleepItem: true
isBundled: true
script:
  - say:
      en: At night, the mind goes over things again and again, as if it were afraid of losing them.
      es: De noche, la mente repasa las cosas una y otra vez, como si temiera perderlas.
  - pause: 2
  - say:
      en: It may be more willing to rest if it knows where they are kept.
      es: Quizá acepte descansar si sabe dónde quedan guardadas.
  - pause: 3
  - say:
      en: So you might imagine a shelf, on the far side of the room. Thick, plain wood, with a few empty jars on it.
      es: Puedes imaginar un estante al otro lado del cuarto. De madera gruesa y sencilla, con unos frascos vacíos.
  - pause: 6
  - say:
      en: Which thought is the loudest tonight? We don’t need its whole story. Only a name short enough for a label.
      es: ¿Qué pensamiento suena más fuerte esta noche? No hace falta toda su historia. Solo un nombre que quepa en una etiqueta.
  - pause: 9
  - say:
      en: It can go into the first jar, just as it is, unfinished. The lid turns. The glass settles on the wood.
      es: Puede entrar en el primer frasco tal como está, sin resolver. La tapa gira. El vidrio se posa en la madera.
  - pause: 4
  - say:
      en: You could tell it, I know where you are. You can have some of my daylight.
      es: Podrías decirle, ya sé dónde estás. Te atenderé cuando haya luz.
  - pause: 9
  - say:
      en: Maybe there is another. Something to do, or something you wish you had said. A name, a jar, a place on the shelf.
      es: Quizá haya otro. Algo por hacer, o algo que te habría gustado decir. Un nombre, un frasco, un lugar en el estante.
  - pause: 14
  - say:
      en: At the end there is a wide jar, for the unease that has no name. That one needs no label.
      es: Al final hay un frasco ancho, para la inquietud que no tiene nombre. Ese no necesita etiqueta.
  - pause: 11
  - say:
      en: If a thought finds its way back to the bed, you have done nothing wrong. Its jar is still there, as often as you need it.
      es: Si un pensamiento vuelve a la cama, no has hecho nada mal. Su frasco sigue ahí, todas las veces que haga falta.
  - pause: 12
  - say:
      en: The shelf is strong. It does not get tired.
      es: El estante es firme. No se cansa.
  - pause: 8
  - say:
      en: Over there, the jars, growing dim. Over here, the pillow, and your empty hands.
      es: Allá, los frascos, cada vez más borrosos. Aquí, la almohada y tus manos vacías.
  - pause: 11
  - say:
      en: Too dark now to see the labels.
      es: Ya está muy oscuro para ver las etiquetas.
  - pause: 10
  - say:
      en: Everything is kept. Everything can wait.
      es: Todo está guardado. Todo puede esperar.
  - pause: 8
