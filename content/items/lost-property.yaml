type: story
title:
  en: Lost property
  es: Objetos perdidos
description:
  en: At the end of the tram line, a man asks about an umbrella and finds what else has been kept for him.
  es: Al final de la línea del tranvía, un hombre pregunta por un paraguas y descubre qué más le han estado guardando.
isPremium: false
isSleepItem: true
script:
  - say:
      en: At the very end of the tram line, where the rails make a loop and start back, there is a low brick office with a green door.
      es: Al final de la línea del tranvía, donde los rieles dan la vuelta, hay una oficina baja de ladrillo con una puerta verde.
  - pause: 2
  - say:
      en: Everything that gets left behind in the city arrives there sooner or later.
      es: Todo lo que se queda olvidado en la ciudad llega allí tarde o temprano.
  - pause: 3
  - say:
      en: On a wet evening in November, a man named Thomas went in to ask about an umbrella.
      es: Una tarde lluviosa de noviembre, un hombre llamado Tomás entró a preguntar por un paraguas.
  - pause: 3
  - say:
      en: It was warm inside. There was a long wooden counter, a stove, and an old woman in a cardigan, sorting gloves.
      es: Dentro se estaba bien. Había un largo mostrador de madera, una estufa y una anciana con chaqueta de lana que ordenaba guantes.
  - pause: 3
  - say:
      en: Black, he said, with a curved handle. She nodded, as if nobody had ever said that before, and asked for his name.
      es: Negro, dijo, con el mango curvo. Ella asintió como si nunca hubiera oído nada igual, y le preguntó su nombre.
  - pause: 2
  - say:
      en: She opened a very large book, and ran her finger down the page. Then she turned the page, and kept going.
      es: Abrió un libro enorme y bajó el dedo por la página. Luego pasó la página, y siguió bajando.
  - pause: 3
  - say:
      en: We have the umbrella, she said. Will you be taking the other things as well?
      es: Tenemos el paraguas, dijo. ¿Se va a llevar también lo demás?
  - pause: 2
  - say:
      en: I don’t think I have lost anything else, said Thomas.
      es: Creo que no he perdido nada más, dijo Tomás.
  - pause: 2
  - say:
      en: No, she said. People don’t. And she lifted the flap in the counter.
      es: No, dijo ella. Nadie lo cree. Y levantó la tapa del mostrador.
  - pause: 4
  - say:
      en: The building went back much further than he had thought. They passed the umbrellas, hanging like sleeping bats.
      es: El edificio era mucho más profundo de lo que parecía. Pasaron junto a los paraguas, colgados como murciélagos dormidos.
  - pause: 2
  - say:
      en: They passed the hats, and the keys, and a whole shelf of small, patient bears.
      es: Pasaron los sombreros, las llaves y un estante entero de ositos pacientes.
  - pause: 3
  - say:
      en: Then the lamps grew softer, and the shelves held only plain brown boxes. She stopped, and took one down.
      es: Luego las lámparas se volvieron más tenues, y en los estantes solo había cajas de cartón. Ella se detuvo y bajó una.
  - pause: 3
  - say:
      en: Inside were several parcels, wrapped in tissue, each with a label. She put on her glasses.
      es: Dentro había varios paquetes envueltos en papel de seda, cada uno con su etiqueta. Se puso los lentes.
  - pause: 2
  - say:
      en: One habit of whistling on the stairs, she said. Found on the number nine, six years ago, in March.
      es: Una costumbre de silbar en la escalera, dijo. Encontrada en el número nueve, hace seis años, en marzo.
  - pause: 3
  - say:
      en: Thomas was quiet. That was the spring his mother had been ill, and he had crossed the city every night after work.
      es: Tomás se quedó callado. Fue la primavera en que su madre estuvo enferma, y él cruzaba la ciudad cada noche después del trabajo.
  - pause: 2
  - say:
      en: She had got better, in the end. He had never noticed that the whistling did not come home with him.
      es: Al final ella mejoró. Él nunca se dio cuenta de que el silbido no había vuelto a casa.
  - pause: 4
  - say:
      en: One way of spending a whole Sunday on nothing, the woman went on. Left on a bench, the week you were promoted.
      es: Una manera de pasar un domingo entero sin hacer nada, siguió la mujer. Olvidada en un banco, la semana en que lo ascendieron.
  - pause: 3
  - say:
      en: One interest in the names of birds. One laugh, the loud one. One feeling that things will probably be fine.
      es: Un interés por los nombres de los pájaros. Una risa, la fuerte. Una sensación de que todo saldrá más o menos bien.
  - pause: 4
  - say:
      en: Thomas sat down on a step stool. I thought I had just become a different sort of person, he said.
      es: Tomás se sentó en un taburete. Yo creía que simplemente me había vuelto otra clase de persona, dijo.
  - pause: 2
  - say:
      en: And then he said, how careless of me.
      es: Y luego dijo, qué descuido el mío.
  - pause: 3
  - say:
      en: The woman looked at him over her glasses. I have worked here a long time, she said, and I have hardly ever met a careless person.
      es: La mujer lo miró por encima de los lentes. Llevo mucho tiempo aquí, dijo, y casi nunca he conocido a alguien descuidado.
  - pause: 2
  - say:
      en: Do you know who leaves things on trams? People with their hands full.
      es: ¿Sabe quién se deja cosas en el tranvía? La gente que lleva las manos llenas.
  - pause: 3
  - say:
      en: They have a child on one arm, and the shopping on the other, and their stop comes. They take what must be taken.
      es: Llevan un niño en un brazo y la compra en el otro, y llega su parada. Bajan con lo que no se puede dejar.
  - pause: 2
  - say:
      en: Something stays on the seat. From what is in this box, I would say that you were carrying a great deal.
      es: Algo se queda en el asiento. Por lo que hay en esta caja, yo diría que usted cargaba con mucho.
  - pause: 3
  - say:
      en: Yes, said Thomas. I suppose I was. Nobody had put it that way before, and he found that he needed a moment.
      es: Sí, dijo Tomás. Supongo que sí. Nadie se lo había dicho de esa manera, y vio que necesitaba un momento.
  - pause: 3
  - say:
      en: She gave him one. There were plenty there. The rain walked softly about on the roof.
      es: Ella se lo dio. Allí había de sobra. La lluvia paseaba despacio por el tejado.
  - pause: 5
  - say:
      en: How long do you keep things? he asked.
      es: ¿Cuánto tiempo guardan las cosas?, preguntó él.
  - pause: 2
  - say:
      en: Umbrellas, three months. These, until they are called for. A lady came in last week for her dancing. She was ninety one.
      es: Los paraguas, tres meses. Esto, hasta que vengan a buscarlo. La semana pasada vino una señora por sus ganas de bailar. Tenía noventa y uno.
  - pause: 2
  - say:
      en: Did it still fit? It needed taking in a little, said the woman. She does it sitting down.
      es: ¿Y todavía le quedaban bien? Hubo que ajustarlas un poco, dijo la mujer. Ahora baila sentada.
  - pause: 4
  - say:
      en: At the bottom of the box was something grey and heavy. The need to be liked by absolutely everyone, said the label.
      es: En el fondo de la caja había algo gris y pesado. La necesidad de caerle bien a todo el mundo, decía la etiqueta.
  - pause: 2
  - say:
      en: I have not missed that, said Thomas. No, she said. You are not obliged to claim it all.
      es: Eso no lo he extrañado, dijo Tomás. No, dijo ella. No es obligatorio reclamarlo todo.
  - pause: 3
  - say:
      en: He began to gather up the rest, but she shook her head.
      es: Empezó a juntar lo demás, pero ella negó con la cabeza.
  - pause: 2
  - say:
      en: If you take them all tonight, your hands will be full again. I would start with a small one. The others often follow by themselves.
      es: Si se lo lleva todo hoy, volverá a tener las manos llenas. Yo empezaría por algo pequeño. Lo demás suele ir detrás por su cuenta.
  - pause: 3
  - say:
      en: He thought it over, and chose the birds. The parcel weighed almost nothing. He put it in his inside pocket.
      es: Lo pensó, y eligió los pájaros. El paquete no pesaba casi nada. Se lo guardó en el bolsillo interior.
  - pause: 3
  - say:
      en: She put the lid on the box, and he watched her slide it back, so that he would know where it was.
      es: Ella tapó la caja, y él miró cómo la devolvía a su sitio, para saber dónde quedaba.
  - pause: 4
  - say:
      en: Outside, the rain had stopped. The last tram was waiting in the loop, with all its yellow windows lit.
      es: Afuera había dejado de llover. El último tranvía esperaba en la curva, con todas sus ventanas amarillas encendidas.
  - pause: 3
  - say:
      en: In a bare tree by the street lamp, something small was singing, a thin, silver thread of a song.
      es: En un árbol sin hojas, junto al farol, cantaba algo pequeño, un hilo de canto fino y plateado.
  - pause: 2
  - say:
      en: Robin, thought Thomas. They sing all winter. He stood and listened to the end.
      es: Un petirrojo, pensó Tomás. Cantan todo el invierno. Se quedó a escucharlo hasta el final.
  - pause: 5
  - say:
      en: He took a seat over the heater. The tram hummed, and began to roll, down through the wet and shining streets.
      es: Se sentó junto a la calefacción. El tranvía zumbó y empezó a rodar, cuesta abajo, por las calles mojadas y brillantes.
  - pause: 3
  - say:
      en: His hands lay open on his knees. By the third stop, his head was resting on the glass.
      es: Llevaba las manos abiertas sobre las rodillas. En la tercera parada, ya tenía la cabeza apoyada en el cristal.
  - pause: 5
  - say:
      en: Back in the office, the old woman found a black umbrella, lying on the counter. She smiled, and hung it up again.
      es: En la oficina, la anciana encontró un paraguas negro sobre el mostrador. Sonrió, y volvió a colgarlo.
  - pause: 3
  - say:
      en: Then she went along the shelves, turning down the lamps, one after another.
      es: Luego fue por los pasillos bajando las lámparas, una tras otra.
  - pause: 4
  - say:
      en: And all the things that people thought were gone lay dry and safe in their boxes, in no hurry at all.
      es: Y todas las cosas que la gente daba por perdidas se quedaron en sus cajas, secas y a salvo, sin ninguna prisa.
  - pause: 6
