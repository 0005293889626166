type: story
title:
  en: The top garden
  es: La huerta de arriba
description:
  en: The keeper of a mountain spring waters every terrace but her own. A story about taking your turn.
  es: La encargada de un manantial de montaña riega todas las terrazas menos la suya. Una historia sobre tomar tu turno.
isPremium: true
isSleepItem: true
script:
  - say:
      en: In a dry country, on the side of a mountain, twelve gardens went down the slope like a flight of stairs.
      es: En una tierra seca, en la ladera de una montaña, doce huertas bajaban por la pendiente como una escalera.
  - pause: 3
  - say:
      en: Above them was a spring, no thicker than a wrist. Its water ran in a stone channel, with a small wooden gate for each garden.
      es: Encima había un manantial, no más grueso que una muñeca. El agua corría por una acequia, con una compuerta de madera para cada huerta.
  - pause: 3
  - say:
      en: Whoever had the top garden looked after the gates. That was the custom, and for nine years it had been Rosa.
      es: Quien tenía la huerta de arriba cuidaba las compuertas. Era la costumbre, y desde hacía nueve años le tocaba a Rosa.
  - pause: 3
  - say:
      en: The rule was simple. Twelve gardens, twelve hours, from the bottom to the top. The keeper’s own hour came last, at dusk.
      es: La regla era sencilla. Doce huertas, doce horas, de abajo arriba. La hora de la encargada era la última, al anochecer.
  - pause: 3
  - say:
      en: Rosa was good at the work. She could tell from far away when a bean was thirsty, or when a neighbour was about to ask for something.
      es: Rosa hacía bien su trabajo. Sabía desde lejos cuándo una planta tenía sed, o cuándo un vecino estaba a punto de pedir algo.
  - pause: 3
  - say:
      en: It began with the miller’s melons. They needed just a little longer, one hot week. Take some of my hour, said Rosa. I have plenty.
      es: Empezó con los melones del molinero. Necesitaban un poco más, una semana de calor. Toma de mi hora, dijo Rosa. A mí me sobra.
  - pause: 3
  - say:
      en: Then the teacher put in some young lemon trees. Then the family in the fourth garden had twins.
      es: Luego la maestra plantó unos limoneros. Luego la familia de la cuarta huerta tuvo gemelos.
  - pause: 2
  - say:
      en: I have plenty, said Rosa. She liked the way their faces eased when she said it.
      es: A mí me sobra, decía Rosa. Le gustaba cómo se les aflojaba la cara al oírlo.
  - pause: 3
  - say:
      en: After a time, they did not even have to ask. And her own hour grew shorter, until it was about as long as it takes to fill a kettle.
      es: Con el tiempo, ya ni tenían que pedirlo. Y su hora se fue acortando, hasta durar lo que tarda en llenarse una tetera.
  - pause: 3
  - say:
      en: The top garden had a high wall, and the path to it was steep. Everyone supposed that it must be the greenest of all.
      es: La huerta de arriba tenía un muro alto, y el sendero era empinado. Todos suponían que debía de ser la más verde.
  - pause: 4
  - say:
      en: One day in late summer, Rosa turned her ankle on a loose stone. It was nothing serious, but she had to sit.
      es: Un día, al final del verano, Rosa se torció el tobillo con una piedra suelta. No era grave, pero tuvo que quedarse sentada.
  - pause: 2
  - say:
      en: So old Peter, from the bottom garden, climbed all the way up with a pot of stew. He pushed open the door in the wall.
      es: Así que el viejo Pedro, de la huerta de abajo, subió hasta arriba con una olla de guiso. Empujó la puerta del muro.
  - pause: 3
  - say:
      en: The earth was pale and cracked. The bean poles stood with nothing on them. In the corner was a fig tree, with seven leaves.
      es: La tierra estaba pálida y agrietada. Las cañas seguían en pie, sin nada que sostener. En un rincón había una higuera con siete hojas.
  - pause: 3
  - say:
      en: It is not usually like this, said Rosa. Peter looked at the ground, which had clearly been like this for years.
      es: No suele estar así, dijo Rosa. Pedro miró el suelo, que sin duda llevaba años así.
  - pause: 3
  - say:
      en: He sat down next to her on the bench, and found two spoons. They ate for a while.
      es: Se sentó a su lado en el banco y sacó dos cucharas. Comieron un rato.
  - pause: 3
  - say:
      en: You told us you had plenty, he said.
      es: Nos dijiste que te sobraba, dijo él.
  - pause: 2
  - say:
      en: I know, said Rosa. Everyone was so pleased. I thought that if I stopped, you might not be so glad to see me on the path.
      es: Ya lo sé, dijo Rosa. Todos se ponían tan contentos. Pensé que, si paraba, ya no se alegrarían tanto de verme por el sendero.
  - pause: 4
  - say:
      en: Peter thought about this. In January, he said, it rains, and nobody needs the channel. Do we shut our doors on you in January?
      es: Pedro lo pensó. En enero llueve, dijo, y nadie necesita la acequia. ¿Acaso te cerramos la puerta en enero?
  - pause: 3
  - say:
      en: Rosa remembered January. It was mostly card games, and other people’s kitchens. No, she said.
      es: Rosa se acordó de enero. Era, sobre todo, partidas de cartas y cocinas ajenas. No, dijo.
  - pause: 2
  - say:
      en: No, said Peter. Well, then.
      es: No, dijo Pedro. Pues eso.
  - pause: 4
  - say:
      en: He pointed his spoon at the fig tree. Do you know why the old people gave the keeper a whole hour? It was not good manners.
      es: Señaló la higuera con la cuchara. ¿Sabes por qué los antiguos le dieron una hora entera a quien cuida el agua? No fue por cortesía.
  - pause: 2
  - say:
      en: The roots of that tree hold up this wall. This wall holds up the channel. It is one hill, Rosa. You are not outside it.
      es: Las raíces de ese árbol sujetan este muro. Este muro sujeta la acequia. Es una sola montaña, Rosa. Tú no estás fuera de ella.
  - pause: 3
  - say:
      en: And even if it held up nothing, he said, you used to like figs.
      es: Y aunque no sujetara nada, añadió, a ti te gustaban los higos.
  - pause: 5
  - say:
      en: When her ankle was better, Rosa went down the path, and stopped at every door. She had practised on the cat.
      es: Cuando mejoró del tobillo, Rosa bajó por el sendero y paró en cada puerta. Había ensayado con el gato.
  - pause: 2
  - say:
      en: From tonight, she said, I will be taking my hour. Her voice wobbled, and she did not add anything.
      es: Desde esta noche, dijo, voy a usar mi hora. Le tembló la voz, y no añadió nada más.
  - pause: 3
  - say:
      en: Most of them said, of course. The teacher said, I thought you always had.
      es: Casi todos dijeron, por supuesto. La maestra dijo, creía que siempre la usabas.
  - pause: 2
  - say:
      en: The miller frowned, and said that it was awkward, with the melons.
      es: El molinero frunció el ceño y dijo que era un problema, por los melones.
  - pause: 3
  - say:
      en: Rosa felt the old words rise up into her mouth. She held them there, like a plum stone. Yes, she said. I expect it is.
      es: Rosa sintió que las palabras de siempre le subían a la boca. Las guardó ahí, como un hueso de ciruela. Sí, dijo. Me imagino que sí.
  - pause: 3
  - say:
      en: He was short with her for nine days. On the tenth, he mended the leak in his own tank, and waved to her as usual.
      es: Él estuvo seco con ella nueve días. Al décimo, arregló la fuga de su propio depósito, y la saludó como siempre.
  - pause: 4
  - say:
      en: But that was later. On the first evening, she climbed home, and shut the eleventh gate, and knelt beside the twelfth.
      es: Pero eso fue después. Aquella primera tarde subió a casa, cerró la penúltima compuerta y se arrodilló junto a la suya.
  - pause: 2
  - say:
      en: It was stiff. She rocked it gently, until it came all the way up.
      es: Estaba dura. La movió con suavidad, hasta que subió del todo.
  - pause: 3
  - say:
      en: At first, the water only ran over the top of the ground. Very dry earth is like that. It has to be reminded how to take things in.
      es: Al principio, el agua solo resbalaba por encima. La tierra muy seca es así. Hay que recordarle cómo se recibe.
  - pause: 3
  - say:
      en: Three times, Rosa reached out to shut the gate. Three times, she put her hand back in her lap.
      es: Tres veces alargó Rosa la mano para cerrar la compuerta. Tres veces la devolvió al regazo.
  - pause: 3
  - say:
      en: Then came a tiny sound, a kind of ticking, all over the garden. The soil was turning dark. It had begun to drink.
      es: Entonces se oyó un ruido diminuto, como un tictac, por toda la huerta. La tierra se oscurecía. Había empezado a beber.
  - pause: 4
  - say:
      en: There would be new leaves in the spring, and figs the summer after, some to give away and some to eat warm from the branch.
      es: Habría hojas nuevas en primavera, e higos al otro verano, unos para regalar y otros para comer tibios junto a la rama.
  - pause: 3
  - say:
      en: For now, there was the smell of wet earth, rising in the dusk.
      es: Por ahora, había olor a tierra mojada, subiendo en el anochecer.
  - pause: 4
  - say:
      en: Rosa took off her shoes, and put her feet in the channel. Below her, eleven gardens lay quiet, and had enough.
      es: Rosa se quitó los zapatos y metió los pies en la acequia. Más abajo, once huertas descansaban, y tenían suficiente.
  - pause: 4
  - say:
      en: A cricket started. The mountain let go of the heat of the day.
      es: Empezó a cantar un grillo. La montaña fue soltando el calor del día.
  - pause: 4
  - say:
      en: And the water went on sinking, down and down, to the very ends of the roots, for the whole of the hour.
      es: Y el agua siguió calando, más y más hondo, hasta la punta de las raíces, durante la hora entera.
  - pause: 6
