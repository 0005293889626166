type: story
title:
  en: Yesterday’s sea
  es: El mar de ayer
description:
  en: A mail boat shelters behind an island, and its new deckhand learns why the waves go on after the storm has ended.
  es: Un barco correo se refugia tras una isla, y su nuevo marinero descubre por qué las olas siguen cuando la tormenta ya pasó.
isPremium: false
isSleepItem: true
script:
  - say:
      en: There was once a small blue boat that carried the mail to seven islands.
      es: Había una vez un pequeño barco azul que llevaba el correo a siete islas.
  - pause: 2
  - say:
      en: It also carried flour, lamp oil, spare parts, and now and then a sheep.
      es: También llevaba harina, aceite para lámparas, repuestos y, de vez en cuando, una oveja.
  - pause: 3
  - say:
      en: The captain was a broad, quiet woman named Ruth, who had been making the trip for thirty years.
      es: La capitana era una mujer ancha y callada llamada Ruth, que llevaba treinta años haciendo la ruta.
  - pause: 2
  - say:
      en: The crew was a young man named Daniel, who had been making it for three weeks.
      es: La tripulación era un joven llamado Daniel, que llevaba tres semanas.
  - pause: 3
  - say:
      en: One autumn day, between the fifth island and the sixth, they met a gale. This story begins when it was over.
      es: Un día de otoño, entre la quinta isla y la sexta, los alcanzó un temporal. Esta historia empieza cuando ya había pasado.
  - pause: 3
  - say:
      en: Nothing had been lost but a bucket. The clouds had moved off to the east, and the evening sky was clean and pale.
      es: No se había perdido más que un balde. Las nubes se habían ido hacia el este, y el cielo de la tarde estaba limpio y pálido.
  - pause: 3
  - say:
      en: Ruth steered around the end of a long green island, into the bay on its sheltered side, and let the anchor down.
      es: Ruth rodeó la punta de una isla larga y verde, entró en la bahía de su lado resguardado y echó el ancla.
  - pause: 2
  - say:
      en: The chain ran out, and slowed, and held. She turned off the engine.
      es: La cadena corrió, fue frenando y quedó firme. Ella apagó el motor.
  - pause: 4
  - say:
      en: It was so still that they could hear a stream, coming down through the grass on the shore.
      es: Había tanta calma que se oía un arroyo bajar entre la hierba de la orilla.
  - pause: 3
  - say:
      en: Daniel coiled a rope. Then he undid it, and coiled it again.
      es: Daniel enrolló una cuerda. Luego la deshizo y volvió a enrollarla.
  - pause: 2
  - say:
      en: He checked the mail bags, which were dry. A little later he checked them again, and they were still dry.
      es: Revisó los sacos del correo, que estaban secos. Al rato los revisó otra vez, y seguían secos.
  - pause: 3
  - say:
      en: When Ruth handed him a mug of tea, he saw small rings trembling across the top of it. He tried holding it with both hands.
      es: Cuando Ruth le dio una taza de té, vio temblar unos pequeños círculos en la superficie. Probó a sujetarla con las dos manos.
  - pause: 3
  - say:
      en: I don’t know what is wrong with me, he said. I was all right while it was happening. Now it is finished, and look.
      es: No sé qué me pasa, dijo. Mientras duró estuve bien. Ahora ya terminó, y mira.
  - pause: 3
  - say:
      en: Ruth looked. Then she sat down on a crate of onions, and made room for him.
      es: Ruth miró. Luego se sentó en una caja de cebollas y le hizo sitio.
  - pause: 3
  - say:
      en: What is the flag doing? she asked.
      es: ¿Qué hace la bandera?, preguntó.
  - pause: 2
  - say:
      en: The flag was hanging straight down, like a sock on a line. Nothing, he said. There is no breeze at all.
      es: La bandera colgaba recta, como un calcetín tendido. Nada, dijo él. No corre ni una brisa.
  - pause: 2
  - say:
      en: And what is the sea doing, out past the point?
      es: ¿Y qué hace el mar, más allá de la punta?
  - pause: 3
  - say:
      en: He turned to see. Beyond the bay, long smooth hills of water were rolling by, one after another, pink in the last of the sun.
      es: Se volvió a mirar. Fuera de la bahía pasaban largas colinas de agua lisa, una tras otra, rosadas con el último sol.
  - pause: 2
  - say:
      en: Each one leaned on the rocks, and turned white, and slid away.
      es: Cada una se apoyaba en las rocas, se volvía blanca y se retiraba.
  - pause: 3
  - say:
      en: No breeze, said Ruth, and all those waves. What do you suppose is pushing them?
      es: Ni una brisa, dijo Ruth, y todas esas olas. ¿Qué crees que las empuja?
  - pause: 2
  - say:
      en: Daniel thought about it. Nothing is, he said.
      es: Daniel lo pensó. Nada, dijo.
  - pause: 3
  - say:
      en: Nothing now, said Ruth. The air can stop in an hour, because air is light. But water is heavy, and it goes down a long way.
      es: Ahora nada, dijo Ruth. El aire puede parar en una hora, porque es ligero. Pero el agua pesa, y llega muy hondo.
  - pause: 2
  - say:
      en: It will still be rolling tomorrow, under a blue sky. My father used to call that yesterday’s sea.
      es: Mañana seguirá moviéndose, bajo un cielo azul. Mi padre lo llamaba el mar de ayer.
  - pause: 4
  - say:
      en: She blew on her tea. People are mostly water, she said. So I have been told.
      es: Sopló su té. Las personas somos casi todo agua, dijo. Eso me han contado.
  - pause: 4
  - say:
      en: They watched for a while. A seal put its head up, considered them, and went down again.
      es: Se quedaron un rato mirando. Una foca asomó la cabeza, los estudió y volvió a sumergirse.
  - pause: 3
  - say:
      en: How do you make it stop? Daniel asked.
      es: ¿Cómo se hace para que pare?, preguntó Daniel.
  - pause: 2
  - say:
      en: Well, said Ruth, you could go out there with an oar, and try to pat it flat.
      es: Bueno, dijo Ruth, podrías salir con un remo e intentar alisarlo a golpecitos.
  - pause: 2
  - say:
      en: Or you could stand on the rocks, and explain to it that the storm is over, and it has no reason to carry on like this.
      es: O podrías subirte a las rocas y explicarle que la tormenta terminó, y que no tiene motivos para ponerse así.
  - pause: 3
  - say:
      en: Daniel almost smiled. He had been explaining that to himself since four o’clock.
      es: Daniel casi sonrió. Llevaba explicándose eso mismo desde las cuatro.
  - pause: 3
  - say:
      en: What I do, she said, is find somewhere sheltered, and put the anchor down. I let out plenty of chain, so the boat can rise and fall.
      es: Lo que hago yo, dijo ella, es buscar un lugar resguardado y echar el ancla. Suelto bastante cadena, para que el barco suba y baje.
  - pause: 2
  - say:
      en: And then I make soup.
      es: Y luego hago sopa.
  - pause: 4
  - say:
      en: So they made soup. He cut the onions, and she cut the potatoes, and the little window of the cabin misted over.
      es: Así que hicieron sopa. Él cortó las cebollas, ella las papas, y la ventanita de la cabina se empañó.
  - pause: 3
  - say:
      en: Every so often, the end of a wave found its way around the point. It lifted the boat a little, and set it down.
      es: Cada tanto, el final de una ola lograba rodear la punta. Levantaba un poco el barco y volvía a dejarlo.
  - pause: 2
  - say:
      en: The lamp swung. The spoons slid an inch along the table, and slid back.
      es: La lámpara se mecía. Las cucharas se deslizaban un poco por la mesa, y regresaban.
  - pause: 3
  - say:
      en: The first few times, Daniel’s stomach went tight, and he listened for the gale.
      es: Las primeras veces, a Daniel se le encogía el estómago, y aguzaba el oído por si volvía el temporal.
  - pause: 2
  - say:
      en: Then he tried saying to himself, that is yesterday’s sea. The tightness still came. But he no longer had to get up and check the mail.
      es: Luego probó a decirse, es el mar de ayer. El nudo seguía llegando. Pero ya no tenía que levantarse a revisar el correo.
  - pause: 4
  - say:
      en: Does it still happen to you, he asked, after thirty years?
      es: ¿A ti te sigue pasando, preguntó, después de treinta años?
  - pause: 2
  - say:
      en: Ruth held her hand out under the lamp. Very slightly, it shook. She looked at it kindly, as if it were an old dog.
      es: Ruth extendió la mano bajo la lámpara. Temblaba, muy poco. La miró con cariño, como a un perro viejo.
  - pause: 3
  - say:
      en: Some waves come from storms a thousand miles away, she said. Storms you had forgotten all about. They find a beach in the end.
      es: Hay olas que vienen de tormentas a mil millas, dijo. Tormentas que ya ni recordabas. Al final encuentran una playa.
  - pause: 5
  - say:
      en: They washed the two bowls. Ruth went up to hang the night lamp, and stood for a moment, smelling the wet grass of the island.
      es: Lavaron los dos tazones. Ruth subió a colgar el farol y se quedó un momento oliendo la hierba mojada de la isla.
  - pause: 3
  - say:
      en: Daniel climbed into his bunk, under two grey blankets. On the other side of the planks, the water made small, round sounds.
      es: Daniel se metió en su litera, bajo dos mantas grises. Al otro lado de las tablas, el agua hacía ruidos pequeños y redondos.
  - pause: 3
  - say:
      en: Near his feet were the letters for the sixth island and the seventh. They would be a day late, and just as welcome.
      es: A sus pies iban las cartas para la sexta isla y la séptima. Llegarían un día tarde, y serían igual de bienvenidas.
  - pause: 3
  - say:
      en: A wave came in. The boat went up, and he let himself go up with it. The boat came down, and so did he.
      es: Llegó una ola. El barco subió, y él se dejó subir. El barco bajó, y él también.
  - pause: 3
  - say:
      en: It came to him that people go to some trouble to make a cradle move like this.
      es: Se le ocurrió que la gente se toma bastantes molestias para que una cuna se mueva así.
  - pause: 4
  - say:
      en: He counted nine between that wave and the next. Later he counted twelve. Later still, he began to count, and did not finish.
      es: Contó nueve entre esa ola y la siguiente. Más tarde contó doce. Más tarde aún, empezó a contar y no terminó.
  - pause: 5
  - say:
      en: The stars came out over the long green island. The anchor lay deep in the sand.
      es: Salieron las estrellas sobre la isla larga y verde. El ancla descansaba honda en la arena.
  - pause: 4
  - say:
      en: And all night, with nobody telling it to, the sea grew lower, and slower, and lower still.
      es: Y toda la noche, sin que nadie se lo pidiera, el mar se fue haciendo más bajo, y más lento, y más bajo todavía.
  - pause: 6
