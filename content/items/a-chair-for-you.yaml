type: meditation
title:
  en: A chair for you
  es: Una silla para ti
description:
  en: Turn the attention you give so easily to others towards yourself, for a few minutes.
  es: Dirige hacia ti, durante unos minutos, la atención que con tanta facilidad das a los demás.
isPremium: false
patternTags: [fawn]
triggerTags: [rejection, criticism]
script:
  - say:
      en: At many tables there is one person who never quite sits down. They are fetching things, and checking every face.
      es: En muchas mesas hay alguien que nunca llega a sentarse. Va y viene con cosas, pendiente de todas las caras.
  - pause: 2
  - say:
      en: If you know that person from the inside, this time is for you. Everyone has been served.
      es: Si conoces a esa persona por dentro, este rato es para ti. Todo el mundo está servido.
  - pause: 4
  - say:
      en: You might let yourself take up the whole seat, right to the back.
      es: Puedes permitirte ocupar el asiento entero, hasta el respaldo.
  - pause: 10
  - say:
      en: Part of your attention may still be out with other people. Is she upset? Did he mind? Who are you keeping track of?
      es: Puede que parte de tu atención siga con otra gente. ¿Se habrá molestado? ¿Le habrá sentado mal? ¿De quién estás pendiente?
  - pause: 11
  - say:
      en: One by one, you can leave them in their own care. They will manage until we finish.
      es: Puedes ir dejando a cada persona a su propio cuidado. Se las arreglarán hasta que terminemos.
  - pause: 15
  - say:
      en: Now, you might remember how you look at a friend who arrives worn out. The way your face softens.
      es: Ahora puedes recordar cómo miras a alguien querido que llega sin fuerzas. Cómo se te ablanda la cara.
  - pause: 9
  - say:
      en: With that same look, and that same voice, here is a question for you. How are you, really?
      es: Con esa misma mirada, y esa misma voz, aquí va una pregunta para ti. ¿Cómo estás, de verdad?
  - pause: 15
  - say:
      en: If the answer was, fine, you can do what you would do for the friend. Wait a little longer.
      es: Si la respuesta fue, bien, puedes hacer lo que harías con esa persona. Esperar un poco más.
  - pause: 17
  - say:
      en: Whatever came, it does not have to be reasonable, or worse than what other people have.
      es: Lo que haya salido no tiene que ser razonable, ni más grave que lo de los demás.
  - pause: 5
  - say:
      en: Here are three sentences. You can repeat any that you like, and leave the others on the plate.
      es: Aquí tienes tres frases. Puedes repetir las que te gusten y dejar las otras en el plato.
  - pause: 2
  - say:
      en: I am one of the people in this room.
      es: Yo también soy una de las personas que hay aquí.
  - pause: 10
  - say:
      en: I can be loved on days when I am not useful.
      es: Se me puede querer también los días en que no soy útil.
  - pause: 11
  - say:
      en: Someone can be disappointed, and I can still be all right.
      es: Alguien puede llevarse una decepción, y yo puedo seguir estando bien.
  - pause: 12
  - say:
      en: They may feel stiff, like new shoes. That does not mean they are the wrong size.
      es: Quizá las notes duras, como zapatos nuevos. Eso no significa que no sean de tu talla.
  - pause: 5
  - say:
      en: Is there one small thing that you would like today? Not need, or deserve. Just like.
      es: ¿Hay alguna cosa pequeña que te gustaría hoy? No que necesites, ni que merezcas. Solo que te gustaría.
  - pause: 14
  - say:
      en: People will want you again soon, and you may be glad to go. This chair stays at the table, with your name on it.
      es: Pronto volverán a buscarte, y quizá vayas con gusto. Esta silla se queda en la mesa, con tu nombre.
  - pause: 2
