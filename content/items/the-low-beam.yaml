type: story
title:
  en: The low beam
  es: La viga baja
description:
  en: Everyone in Leo’s family ducks in doorways, and nobody knows why. A winter journey to the place where a habit began.
  es: En la familia de Leo todos agachan la cabeza al cruzar una puerta, y nadie sabe por qué. Un viaje de invierno al lugar donde nació una costumbre.
isPremium: true
isSleepItem: true
script:
  - say:
      en: Everyone in Leo’s family ducked when they came into a kitchen.
      es: En la familia de Leo, todos agachaban la cabeza al entrar en una cocina.
  - pause: 3
  - say:
      en: It was only a small movement. The chin went down, and the shoulders came up, as if for a drip of cold water.
      es: Era un gesto pequeño. La barbilla bajaba y los hombros subían, como ante una gota de agua fría.
  - pause: 2
  - say:
      en: His mother did it. His two aunts did it. Leo did it too, in a modern flat, where the doors were tall enough for a horse.
      es: Lo hacía su madre. Lo hacían sus dos tías. Leo también, en un apartamento moderno con puertas por las que cabía un caballo.
  - pause: 3
  - say:
      en: He never knew that he did, until the day his daughter walked in for breakfast, three years old and no higher than the table.
      es: No supo que lo hacía hasta el día en que su hija entró a desayunar, con tres años y no más alta que la mesa.
  - pause: 2
  - say:
      en: In the doorway, very seriously, she ducked.
      es: En la puerta, muy seria, agachó la cabeza.
  - pause: 3
  - say:
      en: Why do we do that? he asked his mother. Do what? said his mother.
      es: ¿Por qué hacemos eso?, le preguntó a su madre. ¿Hacer qué?, dijo su madre.
  - pause: 3
  - say:
      en: He tried to stop. He stuck a note on the door frame. He called himself a fool each time, and then he ducked and felt foolish as well.
      es: Intentó dejarlo. Pegó una nota en el marco. Se llamaba tonto cada vez, y entonces se agachaba y además se sentía tonto.
  - pause: 3
  - say:
      en: That winter, some papers needed signing at the old family farm, high in the mountains. Leo had never seen it. He said he would go.
      es: Ese invierno hubo que firmar unos papeles en la vieja granja familiar, en lo alto de las montañas. Leo no la conocía. Dijo que iría él.
  - pause: 3
  - say:
      en: He took a train, and then a smaller train, and then a bus with chains on its wheels.
      es: Tomó un tren, luego un tren más pequeño, y luego un autobús con cadenas en las ruedas.
  - pause: 2
  - say:
      en: He walked the last mile, between fir trees, with the snow creaking under his boots.
      es: El último tramo lo hizo a pie, entre abetos, con la nieve crujiendo bajo las botas.
  - pause: 4
  - say:
      en: The house sat low in a white field, with one thread of smoke. His great aunt Nora was at the door, in three cardigans.
      es: La casa era baja, en medio de un campo blanco, con un hilo de humo. Su tía abuela Nora esperaba en la puerta, con tres chaquetas de lana.
  - pause: 2
  - say:
      en: You have the family ears, she said. Come through, the kitchen is warm.
      es: Tienes las orejas de la familia, dijo. Pasa, que la cocina está caliente.
  - pause: 3
  - say:
      en: He followed her down a dark passage. At the end of it, his chin went down, and his shoulders came up.
      es: La siguió por un pasillo oscuro. Al llegar al final, su barbilla bajó y sus hombros subieron.
  - pause: 2
  - say:
      en: And something brushed the top of his hair, as lightly as a hand.
      es: Y algo le rozó el pelo, con la suavidad de una mano.
  - pause: 4
  - say:
      en: He turned around. Across the kitchen doorway ran a huge black beam, far lower than any beam should be.
      es: Se dio la vuelta. Sobre la puerta de la cocina cruzaba una enorme viga negra, mucho más baja de lo que debería estar una viga.
  - pause: 2
  - say:
      en: He had passed under it perfectly. For the first time in his life, the movement had fitted.
      es: Había pasado por debajo a la perfección. Por primera vez en su vida, el gesto había encajado.
  - pause: 4
  - say:
      en: Visitors always bump their heads, said Nora. Family never does. She put a bowl of barley soup in front of him.
      es: Las visitas siempre se golpean, dijo Nora. La familia, nunca. Le puso delante un plato de sopa de cebada.
  - pause: 3
  - say:
      en: Who would build a thing like that? Leo asked.
      es: ¿A quién se le ocurre construir algo así?, preguntó Leo.
  - pause: 2
  - say:
      en: My father, she said. It was the winter of the great snow. I was five, and your grandmother was eight.
      es: A mi padre, dijo ella. Fue el invierno de la gran nevada. Yo tenía cinco años, y tu abuela, ocho.
  - pause: 3
  - say:
      en: It snowed for nineteen days, and the roof began to sag. So he went out with the horse, and brought back the biggest tree he could move.
      es: Nevó diecinueve días, y el techo empezó a ceder. Así que salió con el caballo y trajo el árbol más grande que pudo mover.
  - pause: 2
  - say:
      en: He and my mother lifted it as high as they could. And that is how high they could.
      es: Entre él y mi madre lo levantaron todo lo que pudieron. Y hasta ahí pudieron.
  - pause: 4
  - say:
      en: Leo looked at the beam again. He could see the marks of the axe, quick and uneven, made by someone with cold hands.
      es: Leo volvió a mirar la viga. Se veían las marcas del hacha, rápidas y desiguales, hechas por alguien con las manos frías.
  - pause: 3
  - say:
      en: The roof held, said Nora. We all grew up under it. And as we grew, we learned to duck.
      es: El techo aguantó, dijo Nora. Todos crecimos debajo. Y al crecer, aprendimos a agacharnos.
  - pause: 2
  - say:
      en: Then your grandmother went off to the city. She could not take the beam, so she took the ducking.
      es: Luego tu abuela se fue a la ciudad. Como no podía llevarse la viga, se llevó el gesto.
  - pause: 4
  - say:
      en: The stove ticked. A grey cat came out from behind it, and chose Leo’s knees.
      es: La estufa crujía bajito. Un gato gris salió de detrás y eligió las rodillas de Leo.
  - pause: 3
  - say:
      en: He thought of other things that his family did. The way they saved string. The way they said, it is nothing, when it was something.
      es: Pensó en otras cosas que hacía su familia. Cómo guardaban los cordeles. Cómo decían, no es nada, cuando sí era algo.
  - pause: 2
  - say:
      en: The way they all went quiet when anyone raised a voice.
      es: Cómo se callaban todos cuando alguien levantaba la voz.
  - pause: 3
  - say:
      en: Perhaps each of those had been just the right shape for some doorway, in some winter, that he would never see.
      es: Quizá cada una de esas cosas había tenido la forma justa para alguna puerta, en algún invierno, que él nunca vería.
  - pause: 5
  - say:
      en: I have been trying to get rid of it, he said. I have been quite rude to it.
      es: He estado intentando quitármelo, dijo. Lo he tratado bastante mal.
  - pause: 2
  - say:
      en: Oh, I would not get rid of it, said Nora. There are low beams in the world. It is a handy thing to know.
      es: Ah, yo no me lo quitaría, dijo Nora. En el mundo hay vigas bajas. Es útil saber hacerlo.
  - pause: 3
  - say:
      en: When I go down to the village, I duck at the baker’s, like a hen. Then I put my hand up, and feel how much room there is.
      es: Cuando bajo al pueblo, me agacho en la panadería, como una gallina. Luego levanto la mano y compruebo cuánto espacio hay.
  - pause: 2
  - say:
      en: And I say, not here, Father, but thank you. And I buy my bread standing up straight.
      es: Y digo, aquí no, padre, pero gracias. Y compro el pan bien derecha.
  - pause: 3
  - say:
      en: Does it wear off? Some days I forget to duck at all, she said. But I am only eighty six.
      es: ¿Y se va pasando? Hay días en que hasta olvido agacharme, dijo ella. Pero solo tengo ochenta y seis años.
  - pause: 4
  - say:
      en: They signed the papers, and dried the bowls. On his way to bed, Leo stopped under the beam, and laid his palm against it.
      es: Firmaron los papeles y secaron los platos. De camino a la cama, Leo se detuvo bajo la viga y apoyó en ella la palma.
  - pause: 2
  - say:
      en: It was warm from the stove, and worn smooth in one place, where other hands had done the same.
      es: Estaba tibia por la estufa, y gastada en un punto, donde otras manos habían hecho lo mismo.
  - pause: 4
  - say:
      en: In a few days he would be home. He would duck at his own kitchen door, and so would his daughter.
      es: En unos días estaría en casa. Se agacharía en la puerta de su cocina, y su hija también.
  - pause: 2
  - say:
      en: Then he would lift her onto his shoulders, and let her reach up, into all that empty air. He would tell her about the snow.
      es: Entonces la subiría a sus hombros y la dejaría estirar los brazos hacia todo ese aire libre. Le contaría lo de la nieve.
  - pause: 4
  - say:
      en: But tonight he lay in a wooden bed, under a quilt as thick as a loaf.
      es: Pero esa noche estaba en una cama de madera, bajo un edredón grueso como un pan.
  - pause: 3
  - say:
      en: Little by little, his shoulders came down from around his ears. His neck grew long on the pillow.
      es: Poco a poco, los hombros se le fueron apartando de las orejas. El cuello se le alargó sobre la almohada.
  - pause: 4
  - say:
      en: Outside, it had begun to snow again, in big, slow flakes. It settled on the fir trees, and the field, and the path.
      es: Afuera volvía a nevar, con copos grandes y lentos. La nieve se posaba en los abetos, en el campo, en el sendero.
  - pause: 4
  - say:
      en: It settled on the roof, softly, hour after hour. And the roof held, and nobody in the house had to hold it.
      es: Se posaba en el techo, suave, hora tras hora. Y el techo aguantaba, sin que nadie en la casa tuviera que sostenerlo.
  - pause: 6
