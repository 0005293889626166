- patternA: fight
  patternB: fight
  kind: loop
  title:
    en: Two raised voices
    es: Dos voces que suben
  text:
    en: Each of you gets louder in order to be heard, and hears the other’s volume as an attack. Within minutes you are arguing about the argument, and the first subject is lost.
    es: Cada cual sube la voz para que se le escuche, y oye el volumen ajeno como un ataque. En minutos la discusión trata de la discusión, y el tema inicial se pierde.
- patternA: fight
  patternB: fight
  kind: self
  title:
    en: Skip one comeback
    es: Sáltate una réplica
  text:
    en: Let one unfair remark go by uncorrected, and say back the part you can agree with. The rally needs two players, so either of you can slow it.
    es: Deja pasar un comentario injusto sin corregirlo y repite la parte con la que sí estás de acuerdo. El peloteo necesita a dos, así que cualquiera puede frenarlo.
- patternA: fight
  patternB: fight
  kind: partner
  title:
    en: To know the point has landed
    es: Saber que su mensaje llegó
  text:
    en: They probably repeat themselves for the same reason you do. Hearing their point in your words lets them stop without feeling that they have lost.
    es: Seguramente se repite por lo mismo que tú. Oír su idea con tus palabras le permite parar sin sentir que ha perdido.
- patternA: fight
  patternB: fight
  kind: phrase
  title:
    en: When you are both talking at once
    es: Cuando las voces se pisan
  text:
    en: We both care about this. You go first, and I’ll tell you what I heard before I answer.
    es: Esto nos importa a ti y a mí. Empieza tú, y antes de responder te digo lo que entendí.
- patternA: fight
  patternB: flight
  kind: loop
  title:
    en: One follows, one leaves
    es: Alguien persigue, alguien se va
  text:
    en: You want it settled now; they need to get away from the heat. Their leaving makes you push harder, and your pushing makes the door look better.
    es: Tú quieres resolverlo ya; la otra persona necesita alejarse de la tensión. Si se va, insistes más, y cuanto más insistes, más le atrae la puerta.
- patternA: fight
  patternB: flight
  kind: self
  title:
    en: Ask for a time, then let them go
    es: Pide una hora y deja que se vaya
  text:
    en: Agree when you will talk, then don’t follow, in person or by message. Write down your main point so that you can stop rehearsing it.
    es: Acuerda cuándo hablar y no vayas detrás, ni en persona ni con mensajes. Anota tu idea principal para poder dejar de ensayarla.
- patternA: fight
  patternB: flight
  kind: partner
  title:
    en: A talk with an end in sight
    es: Una conversación con final a la vista
  text:
    en: Staying is easier when they know that they can leave. One subject, fifteen minutes, perhaps on a walk, asks far less of them than an open-ended talk.
    es: Le es más fácil quedarse si sabe que puede irse. Un solo tema y quince minutos, quizá caminando, le cuestan mucho menos que una charla sin límite.
- patternA: fight
  patternB: flight
  kind: phrase
  title:
    en: When they head for the door
    es: Cuando va hacia la puerta
  text:
    en: Take a break, I won’t come after you. It would help me to know when we can pick this up.
    es: Tómate un rato, no voy a ir detrás. Me ayudaría saber cuándo podemos retomarlo.
- patternA: fight
  patternB: freeze
  kind: loop
  title:
    en: One presses, one goes still
    es: Alguien insiste, alguien se bloquea
  text:
    en: The more you ask for an answer, the harder it is for them to find one. Their blank face looks like indifference, so you press again, when it is more likely overload.
    es: Cuanto más pides una respuesta, más le cuesta encontrarla. Su cara inexpresiva te parece indiferencia y vuelves a insistir, cuando lo más probable es que sea saturación.
- patternA: fight
  patternB: freeze
  kind: self
  title:
    en: One question, then ten seconds
    es: Una pregunta y diez segundos
  text:
    en: Sit down, halve your volume and ask one thing. Then count slowly to ten. Rephrasing the question feels helpful, but it makes them start again.
    es: Siéntate, baja la voz a la mitad y pregunta una sola cosa. Luego cuenta despacio hasta diez. Reformular parece útil, pero le obliga a empezar de nuevo.
- patternA: fight
  patternB: freeze
  kind: partner
  title:
    en: Less coming at them
    es: Menos cosas a la vez
  text:
    en: Their words tend to return once things feel safe. Some physical space, less eye contact and the option of answering later or in writing can all help.
    es: Las palabras suelen volverle cuando se siente a salvo. Ayudan algo de espacio, menos contacto visual y poder responder más tarde o por escrito.
- patternA: fight
  patternB: freeze
  kind: phrase
  title:
    en: When they go silent
    es: Cuando se queda en silencio
  text:
    en: I came in too strong. I want to hear you, and it doesn’t have to be right now.
    es: Empecé con demasiada fuerza. Quiero escucharte, y no tiene que ser ahora mismo.
- patternA: fight
  patternB: fawn
  kind: loop
  title:
    en: The yes that comes too fast
    es: El sí que llega demasiado pronto
  text:
    en: You make your case with force and they agree at once. You think it is settled, but they were only ending the tension, and it comes back later as distance or a plan that never happens.
    es: Expones tu postura con fuerza y te da la razón enseguida. Lo das por resuelto, pero solo quería cortar la tensión, y el tema vuelve como distancia o como un plan que no se cumple.
- patternA: fight
  patternB: fawn
  kind: self
  title:
    en: Ask before you tell
    es: Pregunta antes de opinar
  text:
    en: Get their view before you give yours, because afterwards you may only hear your own repeated. Treat an instant yes as a draft and check it the next day.
    es: Pide su opinión antes de dar la tuya, porque después quizá solo oigas tu eco. Toma un sí inmediato como un borrador y confírmalo al día siguiente.
- patternA: fight
  patternB: fawn
  kind: partner
  title:
    en: Proof that disagreeing is safe
    es: Comprobar que puede discrepar
  text:
    en: Their objection may be as faint as a maybe. If you thank them for it and hold back your counter-argument, the next one will come more easily.
    es: Su objeción puede ser tan leve como un quizá. Si se la agradeces y te guardas la réplica, la próxima le saldrá con más facilidad.
- patternA: fight
  patternB: fawn
  kind: phrase
  title:
    en: When they agree straight away
    es: Cuando acepta de inmediato
  text:
    en: You and I are fine even if you say no. Which part of this doesn’t work for you?
    es: Tú y yo estamos bien aunque digas que no. ¿Qué parte de esto no te convence?
- patternA: flight
  patternB: fight
  kind: loop
  title:
    en: The chase down the hallway
    es: La persecución por el pasillo
  text:
    en: You step away to stop things getting worse. To them it looks like being dropped mid-sentence, so they follow with more force, which proves to you that leaving was right.
    es: Te apartas para que la cosa no empeore. La otra persona siente que la dejas con la palabra en la boca y te sigue con más fuerza, lo que te confirma que había que irse.
- patternA: flight
  patternB: fight
  kind: self
  title:
    en: Leave with a return time
    es: Vete con hora de vuelta
  text:
    en: Take the break, but say when it ends, and be the one who comes back. Each time you do, your next break is easier for them to allow.
    es: Haz la pausa, pero di cuándo termina y sé tú quien vuelve. Cada vez que cumplas, le costará menos aceptar la siguiente.
- patternA: flight
  patternB: fight
  kind: partner
  title:
    en: A sign that it won’t be buried
    es: Una señal de que no se enterrará
  text:
    en: Much of their heat may be fear that the subject will vanish. Naming the issue in one sentence before you go shows that you are taking it with you.
    es: Buena parte de su intensidad puede ser miedo a que el tema desaparezca. Nombrarlo en una frase antes de irte demuestra que te lo llevas contigo.
- patternA: flight
  patternB: fight
  kind: phrase
  title:
    en: Before you step out
    es: Antes de salir
  text:
    en: This matters to me and I’m too wound up to do it well. I’ll be back in half an hour to carry on.
    es: Esto me importa y con estos nervios no lo voy a hacer bien. Vuelvo en media hora y seguimos.
- patternA: flight
  patternB: flight
  kind: loop
  title:
    en: The talk that never happens
    es: La conversación que nunca llega
  text:
    en: Something stings, and you both get busy. It looks peaceful, but the list of subjects to steer around grows, until mostly arrangements are left to talk about.
    es: Algo duele, y cada cual se busca una ocupación. Parece paz, pero la lista de temas que esquivar crece hasta que casi solo se habla de logística.
- patternA: flight
  patternB: flight
  kind: self
  title:
    en: Be the one who names it
    es: Nómbralo tú
  text:
    en: The right moment won’t turn up, because you are both good at missing it. Choose the smallest avoided subject and suggest a day and a time.
    es: El momento adecuado no va a aparecer, porque a las dos partes se les da bien esquivarlo. Elige el tema pendiente más pequeño y propón día y hora.
- patternA: flight
  patternB: flight
  kind: partner
  title:
    en: A way in from the side
    es: Una entrada lateral
  text:
    en: A solemn summons will send them running, as it would you. Say what it is about, and talk while you cook, drive or walk, with something pleasant afterwards.
    es: Un aviso solemne le hará huir, igual que a ti. Di de qué se trata y sácalo al cocinar, en un trayecto o de paseo, con algo agradable para después.
- patternA: flight
  patternB: flight
  kind: phrase
  title:
    en: When it has gone unsaid for days
    es: Cuando lleva días sin decirse
  text:
    en: I think we’ve both been stepping around something. Shall we give it ten minutes on a walk, and then stop?
    es: Creo que llevamos días rodeando un tema. ¿Le damos diez minutos mientras caminamos, y luego lo dejamos?
- patternA: flight
  patternB: freeze
  kind: loop
  title:
    en: One hurries off, one stays behind
    es: Alguien se aleja, alguien se queda
  text:
    en: They go quiet, and you take the gap as your chance to move on. By the time their words arrive you are three tasks away, and each of you thinks that the other didn’t want to talk.
    es: Se queda en silencio y tú aprovechas el hueco para pasar a otra cosa. Cuando le llegan las palabras ya vas tres tareas más allá, y cada cual cree que la otra parte no quería hablar.
- patternA: flight
  patternB: freeze
  kind: self
  title:
    en: Stay two minutes longer
    es: Quédate dos minutos más
  text:
    en: Their silence is not the end of the conversation. Give your restlessness a mug to hold, keep your seat, and resist filling the gap with a joke or a plan.
    es: Su silencio no es el final de la conversación. Dale a tu inquietud una taza que sujetar, sigue en tu sitio y no llenes el hueco con una broma o un plan.
- patternA: flight
  patternB: freeze
  kind: partner
  title:
    en: Company without hurry
    es: Compañía sin prisa
  text:
    en: They may not be able to call you back, even when they want to. If you need to move, stay within reach, and reopen the subject yourself later.
    es: Puede que no logre pedirte que vuelvas, aunque quiera. Si necesitas moverte, quédate cerca y retoma tú el tema más tarde.
- patternA: flight
  patternB: freeze
  kind: phrase
  title:
    en: When the silence makes you restless
    es: Cuando el silencio te inquieta
  text:
    en: I’ve got the urge to go and do something, but I’d rather stay with you. Take your time.
    es: Me dan ganas de ponerme a hacer algo, pero prefiero quedarme contigo. Tómate tu tiempo.
- patternA: flight
  patternB: fawn
  kind: loop
  title:
    en: Everything is fine, apparently
    es: Todo bien, en apariencia
  text:
    en: You pull back, and they wonder what they did wrong and try harder to please. The attention feels crowding, so you pull back further, while you both insist that nothing is the matter.
    es: Tomas distancia, y la otra persona se pregunta qué hizo mal y se esfuerza más por agradar. Tanta atención te agobia y te alejas más, mientras nadie admite que pasa algo.
- patternA: flight
  patternB: fawn
  kind: self
  title:
    en: Don’t take the easy exit
    es: No tomes la salida fácil
  text:
    en: When they say it doesn’t matter, you will want to believe it. Ask a second time, and stay for the answer.
    es: Cuando diga que no importa, vas a querer creerle. Pregunta una segunda vez y quédate a oír la respuesta.
- patternA: flight
  patternB: fawn
  kind: partner
  title:
    en: To know what your distance means
    es: Saber qué significa tu distancia
  text:
    en: Left to guess, they will probably blame themselves. One line about why you need space, and a small sign of warmth while you take it, can save them hours of worry.
    es: Si tiene que adivinar, probablemente se culpará. Una frase sobre por qué necesitas espacio y un pequeño gesto de cariño pueden ahorrarle horas de preocupación.
- patternA: flight
  patternB: fawn
  kind: phrase
  title:
    en: When you need some space
    es: Cuando necesitas espacio
  text:
    en: I need an hour to myself, and there’s nothing you have to fix. Afterwards I’d like to hear how this was for you.
    es: Necesito una hora a solas, y no hay nada que tengas que arreglar. Después me gustaría saber cómo lo viviste tú.
- patternA: freeze
  patternB: fight
  kind: loop
  title:
    en: More questions, fewer words
    es: Más preguntas, menos palabras
  text:
    en: Their voice rises and your mind empties. They take your silence for a wall and knock harder, and the answer you were reaching for slips further away.
    es: Sube la voz y tu mente se vacía. Toma tu silencio por un muro y llama más fuerte, y la respuesta que buscabas se te aleja todavía más.
- patternA: freeze
  patternB: fight
  kind: self
  title:
    en: Agree a signal in advance
    es: Acuerda una señal de antemano
  text:
    en: On a calm day, explain what going blank is like and choose a gesture for it, such as a hand on your chest. It will be there when sentences are not.
    es: En un día tranquilo, explícale cómo es quedarte en blanco y elige un gesto para avisar, como una mano en el pecho. Lo tendrás cuando no te salgan las frases.
- patternA: freeze
  patternB: fight
  kind: partner
  title:
    en: Evidence that you are still there
    es: Una prueba de que sigues ahí
  text:
    en: They can’t see how much is going on inside you. A nod or three words tells them that they are not talking to nobody, and it does not mean that you agree.
    es: No puede ver todo lo que pasa dentro de ti. Un gesto o tres palabras le dicen que no le habla al vacío, y no significan que le des la razón.
- patternA: freeze
  patternB: fight
  kind: phrase
  title:
    en: When your mind goes blank
    es: Cuando te quedas en blanco
  text:
    en: I’m not ignoring you, I’ve gone blank. If we go slower and quieter, I can answer.
    es: No te estoy ignorando, me quedé en blanco. Si vamos más despacio y más bajo, podré responder.
- patternA: freeze
  patternB: flight
  kind: loop
  title:
    en: The answer that arrives too late
    es: La respuesta que llega tarde
  text:
    en: You need time to find words, and they can’t bear the wait. They change the subject or leave just as you are getting ready, so you put it away again unsaid.
    es: Necesitas tiempo para encontrar las palabras, y la otra persona no soporta la espera. Cambia de tema o se va justo cuando ibas a hablar, y vuelves a guardártelo.
- patternA: freeze
  patternB: flight
  kind: self
  title:
    en: Send the late answer
    es: Envía la respuesta tardía
  text:
    en: 'What comes to you that evening is still worth saying. Put it in two or three lines: writing gives you time to think and gives them room to take it in.'
    es: 'Lo que se te ocurre esa noche sigue mereciendo decirse. Ponlo en dos o tres líneas: escribir te da tiempo para pensar y le da margen para asimilarlo.'
- patternA: freeze
  patternB: flight
  kind: partner
  title:
    en: Permission to move
    es: Permiso para moverse
  text:
    en: Sitting in silence may be as hard for them as being rushed is for you. They can often listen for longer while they are walking or have their hands busy.
    es: Estar en silencio sin moverse puede costarle tanto como a ti que te apuren. A menudo escucha más rato si camina o tiene las manos ocupadas.
- patternA: freeze
  patternB: flight
  kind: phrase
  title:
    en: When they have already moved on
    es: Cuando ya pasó a otra cosa
  text:
    en: I’ve found the words for earlier. It’s only one thing, and I can tell you while we walk.
    es: Ya encontré las palabras para lo de antes. Es una sola cosa, y puedo contártela mientras caminamos.
- patternA: freeze
  patternB: freeze
  kind: loop
  title:
    en: Two people waiting
    es: Dos personas esperando
  text:
    en: You both go quiet, and each waits for the other to begin. From inside it feels like being stuck; from outside it looks like coldness. It can last for days without anyone choosing it.
    es: Llega el silencio y cada cual espera a que empiece la otra parte. Por dentro es bloqueo; por fuera parece frialdad. Puede durar días sin que nadie lo haya elegido.
- patternA: freeze
  patternB: freeze
  kind: self
  title:
    en: Move before you speak
    es: Muévete antes de hablar
  text:
    en: You don’t need the right opening. Stand up, open a window, bring two glasses of water. A small action often loosens things enough for a first word.
    es: No necesitas la frase perfecta. Levántate, abre una ventana, trae dos vasos de agua. Una acción pequeña suele aflojar lo suficiente para una primera palabra.
- patternA: freeze
  patternB: freeze
  kind: partner
  title:
    en: A question that is easy to answer
    es: Una pregunta fácil de responder
  text:
    en: Asking what they feel may be too wide. Offer a choice of two, such as now or after dinner, talking or writing, so that a nod is enough.
    es: Preguntarle qué siente puede ser demasiado amplio. Ofrece dos opciones, como ahora o después de cenar, hablando o por escrito, para que baste un gesto.
- patternA: freeze
  patternB: freeze
  kind: phrase
  title:
    en: When nobody has spoken for a while
    es: Cuando nadie habla desde hace rato
  text:
    en: I don’t know how to start either. Can I sit with you until one of us does?
    es: Yo tampoco sé cómo empezar. ¿Puedo sentarme contigo hasta que nos salga algo?
- patternA: freeze
  patternB: fawn
  kind: loop
  title:
    en: Silence, filled with apologies
    es: Un silencio lleno de disculpas
  text:
    en: You go still, and they rush in with apologies and offers. Now you have their worry to answer as well, so you sink further, and they end up sorry for something that was never the problem.
    es: Te bloqueas, y la otra persona corre a disculparse y a ofrecer cosas. Ahora también debes atender su inquietud, te cierras más, y acaba pidiendo perdón por algo que no era el problema.
- patternA: freeze
  patternB: fawn
  kind: self
  title:
    en: Hand back the wrong apology
    es: Devuelve la disculpa equivocada
  text:
    en: Letting them take the blame ends the moment, but leaves the real matter untouched. When your words return, say what it was about and what was not their doing.
    es: Dejar que cargue con la culpa cierra el momento, pero no toca el asunto real. Cuando vuelvan tus palabras, di de qué se trataba y qué no fue cosa suya.
- patternA: freeze
  patternB: fawn
  kind: partner
  title:
    en: One small thing to do
    es: Algo pequeño que hacer
  text:
    en: They tend to hear silence as anger. A touch on the arm, or a simple request such as sitting with you, gives their care somewhere to go.
    es: Tiende a oír el silencio como un reproche. Un toque en el brazo o una petición sencilla, como que se siente a tu lado, le da un cauce a su cariño.
- patternA: freeze
  patternB: fawn
  kind: phrase
  title:
    en: When they keep saying sorry
    es: Cuando no deja de disculparse
  text:
    en: I go quiet when it’s all a bit much. I still care about you, and you don’t need to make it better.
    es: Me callo cuando todo me supera. Me sigues importando, y no hace falta que lo arregles.
- patternA: fawn
  patternB: fight
  kind: loop
  title:
    en: Peace at your expense
    es: La paz a tu costa
  text:
    en: They push, and you give way to bring the temperature down. It works, so they never learn that you disagreed, and you collect small resentments that they know nothing about.
    es: Presiona, y tú cedes para bajar la temperatura. Como funciona, nunca se entera de que no estabas de acuerdo, y tú acumulas pequeños rencores de los que no sabe nada.
- patternA: fawn
  patternB: fight
  kind: self
  title:
    en: Put a night before your yes
    es: Deja una noche antes del sí
  text:
    en: You don’t have to out-argue them. Just don’t agree while voices are raised. Later, say what you want in one sentence, and repeat it without adding reasons.
    es: No tienes que ganarle el debate. Basta con no aceptar nada mientras haya gritos. Después, di lo que quieres en una frase y repítela sin añadir motivos.
- patternA: fawn
  patternB: fight
  kind: partner
  title:
    en: Your real answer, said plainly
    es: Tu respuesta real, sin rodeos
  text:
    en: They are likely to miss hints and take your yes at face value. Many direct people find a clear no easier than discovering later that you never meant it.
    es: Es probable que no capte las indirectas y se tome tu sí al pie de la letra. Mucha gente directa lleva mejor un no claro que descubrir después que no querías.
- patternA: fawn
  patternB: fight
  kind: phrase
  title:
    en: When you are about to give in
    es: Cuando estás a punto de ceder
  text:
    en: If I agree now, it will only be to end the argument. I’ll give you a real answer tomorrow.
    es: Si acepto ahora, será solo para terminar la discusión. Mañana te doy una respuesta de verdad.
- patternA: fawn
  patternB: flight
  kind: loop
  title:
    en: One reaches, one slips away
    es: Alguien se acerca, alguien se escapa
  text:
    en: You sense them drifting and become extra helpful, checking that all is well. They feel watched and get busier. You tell them it’s fine, and what you needed never comes up.
    es: Notas que se aleja y te vuelcas en ayudar y en preguntar si todo va bien. Eso le agobia y se ocupa aún más. Le dices que no pasa nada, y lo que necesitabas nunca sale.
- patternA: fawn
  patternB: flight
  kind: self
  title:
    en: Check once, then turn to yourself
    es: Pregunta una vez y vuelve a ti
  text:
    en: Ask once whether something is wrong, then spend the gap on something of your own. When they return, bring up your subject as well as your welcome.
    es: Pregunta una sola vez si pasa algo y dedica la espera a algo tuyo. Cuando vuelva, además de darle la bienvenida, saca tu tema.
- patternA: fawn
  patternB: flight
  kind: partner
  title:
    en: Space that costs nothing
    es: Espacio sin deuda
  text:
    en: Time alone is often how they settle, and no verdict on you. They come back more readily to one clear request than to favours that they feel they must repay.
    es: Estar a solas suele ser su forma de calmarse, no un juicio sobre ti. Vuelve con más ganas ante una petición clara que ante favores que siente que debe devolver.
- patternA: fawn
  patternB: flight
  kind: phrase
  title:
    en: When you are tempted to say it’s fine
    es: Cuando ibas a decir que no pasa nada
  text:
    en: Have your evening. There is something I need to talk about too, so can we take fifteen minutes tomorrow?
    es: Tómate la tarde. Yo también necesito hablar de algo, ¿buscamos quince minutos mañana?
- patternA: fawn
  patternB: freeze
  kind: loop
  title:
    en: Guessing at the silence
    es: Adivinar el silencio
  text:
    en: They go blank, and you assume that it is your fault. You apologise, suggest and finish their sentences. Each kind attempt is one more thing for them to process, so the silence grows.
    es: Se queda en blanco y das por hecho que es culpa tuya. Te disculpas, propones, terminas sus frases. Cada intento amable es una cosa más que procesar, y el silencio crece.
- patternA: fawn
  patternB: freeze
  kind: self
  title:
    en: Leave the gap empty
    es: Deja el hueco vacío
  text:
    en: Before you apologise, ask yourself whether you know what for. If you don’t, feel your feet on the floor and let five breaths pass without offering anything.
    es: Antes de pedir perdón, pregúntate si sabes por qué. Si no lo sabes, nota los pies en el suelo y deja pasar cinco respiraciones sin ofrecer nada.
- patternA: fawn
  patternB: freeze
  kind: partner
  title:
    en: Time to find their own words
    es: Tiempo para sus propias palabras
  text:
    en: They may nod at your guess just because it is easier than speaking. Being nearby, calmly doing something else, spares them from having to reassure you.
    es: Puede que asienta a lo que supones solo porque es más fácil que hablar. Si te quedas cerca, haciendo otra cosa con calma, le evitas tener que tranquilizarte.
- patternA: fawn
  patternB: freeze
  kind: phrase
  title:
    en: When you want to fill the quiet
    es: Cuando quieres llenar el silencio
  text:
    en: I’m going to stop guessing. I’ll be right here, and I’d like to hear it your way when you’re ready.
    es: Voy a dejar de adivinar. Estaré aquí, y me gustaría oírlo a tu manera cuando puedas.
- patternA: fawn
  patternB: fawn
  kind: loop
  title:
    en: After you, no, after you
    es: Tú primero, no, tú primero
  text:
    en: Each of you guesses what the other wants and offers that. You can end up with a plan that neither of you likes, both privately feeling that you were the one who gave way.
    es: Cada cual adivina lo que quiere la otra parte y se lo ofrece. El resultado puede ser un plan que no le gusta a nadie, y dos personas convencidas de haber cedido.
- patternA: fawn
  patternB: fawn
  kind: self
  title:
    en: Go first with a real wish
    es: Di primero un deseo real
  text:
    en: Stating a preference is a kindness here, because it ends the guessing. For bigger choices, each write your answer down before either of you speaks.
    es: Aquí, decir lo que prefieres es un favor, porque acaba con las adivinanzas. En decisiones grandes, que cada cual escriba su respuesta antes de hablar.
- patternA: fawn
  patternB: fawn
  kind: partner
  title:
    en: To see you survive their no
    es: Ver que puedes con su no
  text:
    en: They watch your face as closely as you watch theirs. When they risk a different view, welcome it and keep your own, so that two opinions can stand in the room.
    es: Observa tu cara tanto como tú la suya. Cuando se atreva a opinar distinto, agradécelo y mantén tu postura, para que quepan dos opiniones a la vez.
- patternA: fawn
  patternB: fawn
  kind: phrase
  title:
    en: When you both say you don’t mind
    es: Cuando a todo el mundo le da igual
  text:
    en: I think we’re both being polite. I’ll say what I really want if you will, and it’s fine if they don’t match.
    es: Creo que nos está ganando la cortesía. Yo digo lo que quiero de verdad si tú también, y no pasa nada si no coincide.
