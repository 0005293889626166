type: story
title:
  en: The orchard goose
  es: La gansa del huerto
description:
  en: A woman inherits a pear orchard, and with it a goose that raises the alarm at everything. A story about living with worry.
  es: Una mujer hereda un huerto de perales y, con él, una gansa que da la alarma por todo. Una historia sobre convivir con la preocupación.
isPremium: false
isSleepItem: true
script:
  - say:
      en: When Clara’s uncle moved to the coast, he left her a stone cottage, forty pear trees, and a goose.
      es: Cuando el tío de Clara se mudó a la costa, le dejó una casita de piedra, cuarenta perales y una gansa.
  - pause: 3
  - say:
      en: There was a note on the table. The roof is sound, it said. The pears ripen in September. The goose means well.
      es: Había una nota en la mesa. El tejado está bien, decía. Las peras maduran en septiembre. La gansa tiene buena intención.
  - pause: 3
  - say:
      en: Clara found out what this meant on the first night, at ten past two.
      es: Clara entendió qué quería decir la primera noche, a las dos y diez.
  - pause: 2
  - say:
      en: The goose was calling out in the yard, like a rusty trumpet. Clara ran outside in one boot.
      es: La gansa gritaba en el patio como una trompeta oxidada. Clara salió corriendo con una sola bota.
  - pause: 2
  - say:
      en: A leaf had landed in the water dish.
      es: Había caído una hoja en el bebedero.
  - pause: 3
  - say:
      en: The next night it was a moth. The night after that, it was the moon, which had come up in a slightly different place.
      es: La noche siguiente fue una polilla. La otra fue la luna, que había salido por un sitio un poco distinto.
  - pause: 3
  - say:
      en: The goose had only one thing she could say, and she said it the same way about everything.
      es: La gansa solo sabía decir una cosa, y la decía igual para todo.
  - pause: 3
  - say:
      en: At first, Clara believed her every time. She searched the shed. She walked the whole wall with a lamp.
      es: Al principio, Clara le creía siempre. Registraba el cobertizo. Recorría todo el muro con un farol.
  - pause: 2
  - say:
      en: The goose, seeing all this activity, felt sure that she had been right, and began to report more often.
      es: La gansa, al ver tanto movimiento, se convenció de que tenía razón y empezó a avisar más a menudo.
  - pause: 3
  - say:
      en: So Clara tried the opposite. She lay with a pillow over her head, and did not answer.
      es: Así que Clara probó lo contrario. Se quedaba con la almohada sobre la cabeza, sin contestar.
  - pause: 2
  - say:
      en: The goose decided that she had not been heard, and came to stand under the window.
      es: La gansa dedujo que no la habían oído, y fue a ponerse debajo de la ventana.
  - pause: 3
  - say:
      en: In June, Clara tried reason. She sat on the step, and explained how rare it is for anything to happen to a pear tree.
      es: En junio, Clara probó a razonar. Se sentó en el escalón y le explicó lo raro que es que le pase algo a un peral.
  - pause: 2
  - say:
      en: The goose listened with great attention, and then warned her about the step.
      es: La gansa escuchó con mucha atención, y luego la alertó sobre el escalón.
  - pause: 4
  - say:
      en: One afternoon a neighbour came by, to return a ladder. His name was Martin, and he kept bees, and he did everything slowly.
      es: Una tarde pasó un vecino a devolver una escalera. Se llamaba Martín, criaba abejas y todo lo hacía despacio.
  - pause: 2
  - say:
      en: You look tired, he said. Would you like a goose? said Clara.
      es: Tienes cara de cansada, dijo él. ¿No querrás una gansa?, dijo Clara.
  - pause: 3
  - say:
      en: Martin leaned the ladder on the wall. I knew her when she was the size of a teacup, he said.
      es: Martín apoyó la escalera en el muro. La conocí cuando era del tamaño de una taza, dijo.
  - pause: 2
  - say:
      en: In her first spring, a fox came in under that gate. She was the only one awake, and she shouted until your uncle came.
      es: En su primera primavera entró un zorro por debajo de esa puerta. Era la única despierta, y gritó hasta que vino tu tío.
  - pause: 2
  - say:
      en: Every hen was saved. It was the great night of her life.
      es: Se salvaron todas las gallinas. Fue la gran noche de su vida.
  - pause: 3
  - say:
      en: When was that? Clara asked. Eleven years ago, said Martin. He mended the gate the next day. But I don’t suppose anyone told her.
      es: ¿Cuándo fue eso?, preguntó Clara. Hace once años, dijo Martín. Arregló la puerta al día siguiente. Pero no creo que nadie se lo dijera a ella.
  - pause: 4
  - say:
      en: After he had gone, Clara looked at the goose for a long time.
      es: Cuando él se fue, Clara se quedó mucho rato mirando a la gansa.
  - pause: 2
  - say:
      en: She was standing in the middle of the grass with her neck straight up, trying to face every way at once.
      es: Estaba en medio de la hierba con el cuello muy estirado, intentando mirar a todas partes a la vez.
  - pause: 2
  - say:
      en: She was not very big. It was a lot of orchard for one bird.
      es: No era muy grande. Era mucho huerto para una sola ave.
  - pause: 4
  - say:
      en: That night, when the trumpet sounded, Clara did not run, and she did not hide. She opened the window, and looked, once.
      es: Esa noche, cuando sonó la trompeta, Clara no corrió ni se escondió. Abrió la ventana y miró, una sola vez.
  - pause: 3
  - say:
      en: I see it, she said. It is a bucket. Thank you for telling me. I will take it from here.
      es: Ya lo veo, dijo. Es un balde. Gracias por avisarme. Ahora me encargo yo.
  - pause: 3
  - say:
      en: The goose said it again, a bit less firmly. I know, said Clara. And she went back to bed.
      es: La gansa lo repitió, con algo menos de firmeza. Ya lo sé, dijo Clara. Y volvió a la cama.
  - pause: 4
  - say:
      en: It would be nice to say that this was the end of it. But a goose is a goose.
      es: Sería bonito decir que ahí acabó todo. Pero una gansa es una gansa.
  - pause: 2
  - say:
      en: She reported the hedgehog, and the washing, and the first of July.
      es: Dio aviso del erizo, de la ropa tendida y del primero de julio.
  - pause: 3
  - say:
      en: Each time, Clara answered in the same low voice. After a while she could do it without lifting her head from the pillow.
      es: Cada vez, Clara contestaba con la misma voz baja. Con el tiempo pudo hacerlo sin levantar la cabeza de la almohada.
  - pause: 2
  - say:
      en: And what used to take an hour began to take about as long as a yawn.
      es: Y lo que antes duraba una hora empezó a durar lo que un bostezo.
  - pause: 4
  - say:
      en: By day, she stopped waiting for the goose to approve of things. When she wanted to walk to the river, she went, and the goose came too.
      es: De día, dejó de esperar a que la gansa aprobara las cosas. Cuando quería ir al río, iba, y la gansa iba también.
  - pause: 2
  - say:
      en: The goose was against the lane. She was against the bridge. She was very much against the river, until she was in it.
      es: La gansa estaba en contra del camino. Estaba en contra del puente. Estaba muy en contra del río, hasta que se vio dentro.
  - pause: 3
  - say:
      en: Then she went quiet, and turned in a slow circle, and seemed surprised to find that something was holding her up.
      es: Entonces se calló, dio una vuelta lenta, y pareció sorprenderse de que algo la sostuviera.
  - pause: 5
  - say:
      en: Once, in August, she was right. A cow had wandered in, and was eating the beans.
      es: Una vez, en agosto, tuvo razón. Había entrado una vaca y se estaba comiendo las habas.
  - pause: 2
  - say:
      en: Clara walked the cow home. It turned out that when there really was something, she knew what to do.
      es: Clara llevó la vaca a su casa. Resultó que, cuando de verdad pasaba algo, ella sabía qué hacer.
  - pause: 4
  - say:
      en: September came, and the pears ripened, just as the note had said. The whole orchard smelled of honey and warm grass.
      es: Llegó septiembre y las peras maduraron, tal como decía la nota. Todo el huerto olía a miel y a hierba tibia.
  - pause: 3
  - say:
      en: On the last evening of the picking, Clara sat down against a tree, with the full baskets around her.
      es: La última tarde de la cosecha, Clara se sentó contra un árbol, rodeada de cestos llenos.
  - pause: 3
  - say:
      en: The goose finished her rounds, and came and stood beside her. Then, after some thought, she sat.
      es: La gansa terminó su ronda y vino a ponerse a su lado. Luego, tras pensarlo un poco, se sentó.
  - pause: 3
  - say:
      en: Clara laid a hand on her back. Under the feathers she could feel the small, quick, faithful heart.
      es: Clara le puso una mano en el lomo. Bajo las plumas notaba el corazón, pequeño, rápido y fiel.
  - pause: 3
  - say:
      en: The gate is mended, she said. It has been mended for a long time. You did very well.
      es: La puerta está arreglada, le dijo. Hace mucho que está arreglada. Lo hiciste muy bien.
  - pause: 5
  - say:
      en: Somewhere behind them, a last pear let go, and dropped into the grass.
      es: En algún lugar a sus espaldas, una última pera se soltó y cayó en la hierba.
  - pause: 2
  - say:
      en: The goose opened one eye. Pear, said Clara. The eye slid shut.
      es: La gansa abrió un ojo. Pera, dijo Clara. El ojo se cerró.
  - pause: 5
  - say:
      en: The light went from gold to blue. Over the wall, the bees had all gone in.
      es: La luz pasó del dorado al azul. Al otro lado del muro, las abejas ya se habían recogido.
  - pause: 4
  - say:
      en: The long neck curved around, and the beak went under the wing.
      es: El largo cuello se curvó, y el pico se metió bajo el ala.
  - pause: 4
  - say:
      en: And the moon came up, in a slightly different place, and nobody mentioned it.
      es: Y salió la luna, por un sitio un poco distinto, y nadie dijo nada.
  - pause: 6
