type: story
title:
  en: Sound cloth
  es: Tela sana
description:
  en: In a mender’s stall in a covered market, a woman learns where a repair begins. A story about two sisters and a long silence.
  es: En el puesto de un zurcidor, una mujer aprende por dónde empieza un arreglo. Una historia sobre dos hermanas y un largo silencio.
isPremium: true
isSleepItem: true
script:
  - say:
      en: The covered market was shutting for the night when Anna came in, with a red jumper in a paper bag.
      es: El mercado cubierto ya estaba cerrando cuando entró Ana, con un suéter rojo en una bolsa de papel.
  - pause: 3
  - say:
      en: The fruit seller was pulling a sheet over his oranges. Someone was sweeping, a long way off.
      es: El frutero tapaba sus naranjas con una sábana. Alguien barría, a lo lejos.
  - pause: 2
  - say:
      en: Only one stall still had its lamp on. It was about the size of a wardrobe, and its walls were made of thread.
      es: Solo un puesto seguía con la lámpara encendida. Era del tamaño de un armario, y tenía las paredes hechas de hilos.
  - pause: 3
  - say:
      en: The mender was a thin old man with a pin in his collar. He spread the jumper on his table, and found the elbow.
      es: El zurcidor era un anciano delgado con un alfiler en la solapa. Extendió el suéter en la mesa y buscó el codo.
  - pause: 2
  - say:
      en: The hole was as big as an egg.
      es: El agujero era del tamaño de un huevo.
  - pause: 3
  - say:
      en: It was tiny at first, said Anna. I kept meaning to do something. And then it had been so long that I was ashamed to look at it.
      es: Al principio era diminuto, dijo Ana. Siempre pensaba hacer algo. Y luego había pasado tanto tiempo que me daba vergüenza mirarlo.
  - pause: 2
  - say:
      en: That is how they are all made, said the mender.
      es: Así se hacen todos, dijo el zurcidor.
  - pause: 3
  - say:
      en: He turned back the cuff. This was knitted by hand, he said. By someone who pulls the wool too tight, and does not give up.
      es: Dobló el puño. Esto está tejido a mano, dijo. Por alguien que aprieta demasiado la lana, y que no se rinde.
  - pause: 2
  - say:
      en: My sister, said Anna. That is her exactly. And then, because it was late, she said, we have not spoken since the spring.
      es: Mi hermana, dijo Ana. Es justo así. Y luego, como era tarde, dijo, no nos hablamos desde la primavera.
  - pause: 3
  - say:
      en: The mender did not ask what it had been about. He hooked a second stool with his foot, and pulled it out.
      es: El zurcidor no preguntó por qué. Enganchó otro taburete con el pie y lo acercó.
  - pause: 2
  - say:
      en: My eyes are tired, he said. You can do it, and I will tell you how.
      es: Tengo la vista cansada, dijo. Hágalo usted, y yo le voy diciendo.
  - pause: 3
  - say:
      en: He gave her a smooth wooden mushroom to put inside the sleeve, and a long needle. Then he looked through his reds.
      es: Le dio un hongo de madera lisa para meter en la manga, y una aguja larga. Luego repasó sus rojos.
  - pause: 2
  - say:
      en: There was cherry, and brick, and rose, and rust. None of them was quite the same. They never are, he said, and chose the rust.
      es: Había cereza, ladrillo, rosa y óxido. Ninguno era igual del todo. Nunca lo son, dijo, y eligió el óxido.
  - pause: 3
  - say:
      en: Anna put the needle in at the very edge of the hole, and started to pull the two sides together.
      es: Ana clavó la aguja en el borde mismo del agujero, y empezó a tirar para juntar los dos lados.
  - pause: 2
  - say:
      en: Everyone tries that, he said. They want it shut by supper. But the edge is the sorest part. It can’t hold anything yet.
      es: Todo el mundo lo intenta, dijo él. Lo quieren cerrado para la cena. Pero el borde es lo más dolido. Todavía no aguanta nada.
  - pause: 3
  - say:
      en: He moved her hand back, a good inch, to where the wool was thick and whole.
      es: Le llevó la mano un par de dedos más atrás, donde la lana estaba gruesa y entera.
  - pause: 2
  - say:
      en: You begin here, in the sound cloth. Where nothing is wrong.
      es: Se empieza aquí, en la tela sana. Donde no pasa nada.
  - pause: 3
  - say:
      en: That seems like avoiding the hole, said Anna. We will get to the hole, he said. We need something to get there from.
      es: Parece una forma de esquivar el agujero, dijo Ana. Ya llegaremos al agujero, dijo él. Hace falta un lugar desde donde llegar.
  - pause: 4
  - say:
      en: So she made a line of small stitches through the good wool, up and down. Then another, next to it.
      es: Así que hizo una línea de puntadas pequeñas en la lana buena, arriba y abajo. Luego otra, al lado.
  - pause: 3
  - say:
      en: She had been looking at the hole for so many months that she had forgotten how much jumper there was.
      es: Llevaba tantos meses mirando el agujero que había olvidado cuánto suéter había.
  - pause: 2
  - say:
      en: There was the whole back. There was the other sleeve. There was the collar, which her sister had done three times.
      es: Estaba toda la espalda. Estaba la otra manga. Estaba el cuello, que su hermana había repetido tres veces.
  - pause: 3
  - say:
      en: She found herself thinking of a bedroom with two beds, and a way of knocking on the wood between them.
      es: Se encontró pensando en un cuarto con dos camas, y en una manera de dar golpecitos en la madera que las separaba.
  - pause: 2
  - say:
      en: Two knocks meant, are you awake? One knock meant, yes. They had rarely needed to say more.
      es: Dos golpes querían decir, ¿estás despierta? Un golpe quería decir, sí. Casi nunca les había hecho falta más.
  - pause: 5
  - say:
      en: Now across, said the mender. Just one thread, over the gap, and into the good cloth on the far side.
      es: Ahora cruce, dijo el zurcidor. Un solo hilo, sobre el hueco, hasta la tela buena del otro lado.
  - pause: 2
  - say:
      en: It looked very thin, lying there alone. That will never hold, said Anna.
      es: Se veía muy fino, allí solo. Eso no va a aguantar, dijo Ana.
  - pause: 2
  - say:
      en: It does not have to. It only has to be there when the next one comes.
      es: No tiene que aguantar. Solo tiene que estar ahí cuando llegue el siguiente.
  - pause: 4
  - say:
      en: She laid a second thread, and a third. At each turn, he had her leave a little loop.
      es: Tendió un segundo hilo, y un tercero. En cada vuelta, él le hacía dejar una pequeña holgura.
  - pause: 2
  - say:
      en: An elbow has to bend, he said. If you mend it so tight that it can never move again, it will only go somewhere else.
      es: Un codo tiene que doblarse, dijo. Si lo deja tan apretado que no pueda moverse, se romperá por otro lado.
  - pause: 3
  - say:
      en: Then she turned the work, and began to weave. Over one, and under one. Over one, and under one.
      es: Luego giró la labor y empezó a entretejer. Uno por encima, uno por debajo. Uno por encima, uno por debajo.
  - pause: 3
  - say:
      en: The thread that went over last time goes under this time, he said. They take turns giving way. That is all that cloth is.
      es: El hilo que antes pasó por encima ahora pasa por debajo, dijo. Se turnan para ceder. Una tela no es más que eso.
  - pause: 5
  - say:
      en: The sweeping had stopped. High in the iron roof, the pigeons were settling. The mender poured tea from a flask, into its lid and a cup.
      es: Ya nadie barría. Arriba, en el techo de hierro, se acomodaban las palomas. El zurcidor sirvió té de un termo, en la tapa y en una taza.
  - pause: 3
  - say:
      en: Can everything be mended? Anna asked.
      es: ¿Todo se puede arreglar?, preguntó Ana.
  - pause: 2
  - say:
      en: No, he said. Sometimes I hold a thing up to the lamp, and there is no sound cloth anywhere. Then it is no shame to let it go.
      es: No, dijo él. A veces pongo una prenda contra la luz y no queda tela sana en ninguna parte. Entonces no es ninguna vergüenza dejarla ir.
  - pause: 2
  - say:
      en: But I always hold it up to the lamp first.
      es: Pero siempre la pongo primero contra la luz.
  - pause: 4
  - say:
      en: Over, and under. The gap became a net, and the net became a small, firm square. She ran her thumb across it.
      es: Por encima, por debajo. El hueco se volvió una red, y la red, un cuadrado pequeño y firme. Ella le pasó el pulgar.
  - pause: 2
  - say:
      en: It shows, she said. Yes, said the mender. It shows that somebody thought it was worth an evening.
      es: Se nota, dijo. Sí, dijo el zurcidor. Se nota que alguien pensó que valía una tarde.
  - pause: 4
  - say:
      en: He would only take money for the wool. Anna put the jumper on, and walked home through the quiet streets.
      es: Solo quiso cobrarle la lana. Ana se puso el suéter y volvió a casa por las calles tranquilas.
  - pause: 3
  - say:
      en: For months she had been writing a long letter in her head, all about the spring. That could come later. They would get to it.
      es: Llevaba meses escribiendo en su cabeza una larga carta sobre lo de la primavera. Eso podía venir después. Ya llegarían.
  - pause: 3
  - say:
      en: She sat on the edge of her bed, and sent her sister two words. Knock, knock.
      es: Se sentó en el borde de la cama y le envió a su hermana dos palabras. Toc, toc.
  - pause: 3
  - say:
      en: It was one thread. It did not have to hold. She turned out the light, and lay down with her warm elbow under her cheek.
      es: Era un solo hilo. No tenía que aguantar. Apagó la luz y se acostó, con el codo abrigado bajo la mejilla.
  - pause: 5
  - say:
      en: The town grew still. In the dark market, all the colours rested on their spools.
      es: La ciudad se quedó quieta. En el mercado a oscuras, todos los colores descansaban en sus carretes.
  - pause: 4
  - say:
      en: And some time after she had fallen asleep, a small light glowed on the bedside table, with one word in it, that would keep until morning.
      es: Y un rato después de que se durmiera, en la mesita brilló una luz pequeña, con una sola palabra, que podía esperar a la mañana.
  - pause: 6
