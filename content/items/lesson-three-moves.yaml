type: video
title:
  en: Listening in three moves
  es: Escuchar en tres pasos
description:
  en: 'Say it back, name the feeling, ask for more: a way of listening that the other person can feel.'
  es: 'Devuelve lo que oíste, nombra la emoción, pide más: una forma de escuchar que se nota.'
isPremium: true
isLessonVideo: true
script:
  - step:
      title:
        en: Listening that shows
        es: Una escucha que se nota
      animation: listening
  - say:
      en: You can hear every word, and still leave someone feeling unheard.
      es: Puedes oír cada palabra y, aun así, dejar a alguien con la sensación de que no escuchaste.
  - say:
      en: They cannot see inside your head. They only know what comes back to them.
      es: Nadie ve lo que pasa en tu cabeza. Solo sabe lo que le devuelves.
  - say:
      en: Suppose your sister says, I did everything for Dad’s birthday, and nobody even asked how it was going.
      es: 'Imagina que tu hermana dice: «Organicé todo el cumpleaños de papá y nadie me preguntó cómo iba».'
  - say:
      en: Notice what you want to say. Perhaps, you should have told me. Or, I did bring the cake.
      es: 'Fíjate en lo que te sale decir. Quizá: «Habérmelo dicho». O: «Yo llevé el pastel».'
  - pause: 3
  - say:
      en: Let that reply wait. There are three moves to make first.
      es: Deja que esa respuesta espere. Antes hay tres pasos.
  - step:
      title:
        en: Say it back
        es: Devuelve lo que oíste
      animation: reflecting-back
  - say:
      en: The first move is to say it back, briefly, in your own words.
      es: El primer paso es devolver lo que oíste, en breve y con tus palabras.
  - say:
      en: So the whole thing landed on you, and none of us checked in.
      es: «O sea, que todo cayó sobre ti y nadie se interesó».
  - say:
      en: Add nothing. Correct nothing. You are only showing what arrived.
      es: No añadas nada. No corrijas nada. Solo muestras lo que te llegó.
  - say:
      en: If you got it wrong, she will tell you. That is useful too.
      es: Si lo entendiste mal, te lo dirá. Eso también sirve.
  - pause: 2
  - step:
      title:
        en: Name the feeling
        es: Nombra la emoción
      animation: iceberg
  - say:
      en: The second move is to look under the facts, and guess at the feeling.
      es: El segundo paso es mirar debajo de los hechos e intuir la emoción.
  - say:
      en: That sounds lonely. Was it?
      es: «Suena a que te sentiste sola. ¿Fue así?».
  - say:
      en: Offer it as a question. She is the one who knows.
      es: Ofrécelo como pregunta. Quien lo sabe es ella.
  - say:
      en: She may say, not lonely, more taken for granted. Now you both understand it better.
      es: 'Quizá diga: «Sola no; más bien poco valorada». Ahora está más claro para ella y para ti.'
  - pause: 2
  - step:
      title:
        en: Ask for more
        es: Pide más
      animation: listening
  - say:
      en: The third move is the shortest. Is there more?
      es: 'El tercer paso es el más corto: «¿Hay algo más?».'
  - say:
      en: Then wait, for longer than feels natural. About this long.
      es: Después espera, más de lo que te parezca natural. Más o menos esto.
  - pause: 5
  - say:
      en: People often start with the part that is safest to say. The real thing comes second, or third.
      es: Solemos empezar por lo que menos cuesta decir. Lo importante llega en segundo o tercer lugar.
  - say:
      en: She may say, I am scared that when Dad gets older, it will all be me.
      es: 'Quizá diga: «Me da miedo que, cuando papá sea mayor, todo me toque a mí».'
  - say:
      en: You would never have heard that, if you had mentioned the cake.
      es: Nunca habrías oído eso si hubieras mencionado el pastel.
  - pause: 2
  - step:
      title:
        en: Your turn
        es: Te toca
      animation: taking-turns
  - say:
      en: Try it now. Someone you love says, you are always somewhere else when I talk to you.
      es: 'Pruébalo ahora. Alguien a quien quieres dice: «Cuando te hablo, siempre estás en otra parte».'
  - say:
      en: Say it back, out loud or in your head.
      es: Devuelve lo que oíste, en voz alta o por dentro.
  - pause: 7
  - say:
      en: Guess at the feeling.
      es: Intuye la emoción.
  - pause: 6
  - say:
      en: And ask if there is more.
      es: Y pregunta si hay algo más.
  - pause: 3
  - say:
      en: When you hear, yes, that is it, they have been heard. Then there will be room for your side too.
      es: Cuando oigas «sí, eso es», sabrás que lo lograste. Entonces también habrá sitio para tu versión.
  - pause: 2
