type: video
title:
  en: Small repairs
  es: Pequeñas reparaciones
description:
  en: 'The clumsy little signals that turn a quarrel around: how to send one, and how to catch one.'
  es: 'Esas señales pequeñas y torpes que cambian el rumbo de una pelea: cómo enviarlas y cómo recibirlas.'
isPremium: true
isLessonVideo: true
script:
  - step:
      title:
        en: Every bond frays
        es: Todo vínculo se desgasta
      animation: apologising
  - say:
      en: People who love each other get it wrong all the time. They snap. They forget. They misread a face.
      es: Las personas que se quieren se equivocan a diario. Contestan mal. Olvidan. Malinterpretan un gesto.
  - say:
      en: A strong relationship is not one where the thread never breaks. It is one where it gets tied again.
      es: Una relación fuerte no es aquella en que el hilo nunca se rompe, sino aquella en que se vuelve a anudar.
  - say:
      en: Most of that mending is not done in long talks. It is done in a few seconds, in the middle of things.
      es: Casi nunca se repara con largas conversaciones. Se hace en unos segundos, sobre la marcha.
  - pause: 2
  - step:
      title:
        en: Send a signal
        es: Envía una señal
      animation: speaking
  - say:
      en: A small repair is anything that says, you matter more to me than this quarrel.
      es: 'Una pequeña reparación es cualquier cosa que diga: «Tú me importas más que esta pelea».'
  - say:
      en: You can rewind. That came out harsh. Let me try again.
      es: 'Puedes rebobinar: «Eso sonó muy duro. Déjame decirlo de otra forma».'
  - say:
      en: You can give a point. You are right about that part.
      es: 'Puedes conceder algo: «En eso tienes razón».'
  - say:
      en: You can show what is underneath. I sound angry, but mostly I am worried.
      es: 'Puedes mostrar lo que hay debajo: «Parece enojo, pero sobre todo es preocupación».'
  - say:
      en: Or you can use no words at all. Sit down. Soften your voice. Put the kettle on.
      es: O puedes no decir nada. Siéntate. Suaviza la voz. Prepara algo caliente.
  - say:
      en: Which of those sounds most like you?
      es: ¿Cuál de estas va más contigo?
  - pause: 5
  - step:
      title:
        en: Catch a signal
        es: Recibe una señal
      animation: turning-back
  - say:
      en: Sending is only half of it. The other half is noticing when one is sent to you.
      es: Enviar es solo la mitad. La otra mitad es darte cuenta de cuándo te envían una.
  - say:
      en: They are easy to miss, because they come from someone who is still upset.
      es: Es fácil pasarlas por alto, porque vienen de alguien que sigue dolido.
  - say:
      en: A gruff, do you want some tea. A bad joke. A photo of the dog, after three hours of silence.
      es: Un «¿quieres un té?» algo seco. Un mal chiste. Una foto del perro tras tres horas de silencio.
  - say:
      en: Think of someone you argue with. What do they do, when they are trying to come back?
      es: Piensa en alguien con quien discutes. ¿Qué hace cuando intenta acercarse de nuevo?
  - pause: 7
  - step:
      title:
        en: When it is too soon
        es: Cuando es demasiado pronto
      animation: pausing
  - say:
      en: Taking the tea does not mean that the matter is settled. It only means, I see you trying.
      es: 'Aceptar el té no significa que el asunto esté resuelto. Solo significa: «Veo que lo intentas».'
  - say:
      en: If it is too soon, say so kindly. Thank you. I am not ready yet, but I will be.
      es: 'Si es pronto, dilo con amabilidad: «Gracias. Todavía no puedo, pero podré».'
  - say:
      en: And if your own signal is missed, do not take it back. Wait a little. Then send a plainer one.
      es: Y si tu señal pasa inadvertida, no la retires. Espera un poco y envía otra más clara.
  - say:
      en: I am trying to make peace, and I am not doing it very well.
      es: «Estoy intentando hacer las paces y no me está saliendo muy bien».
  - pause: 2
  - step:
      title:
        en: Early and often
        es: Pronto y a menudo
      animation: reconnecting
  - say:
      en: A repair does not have to be graceful. Early is better than perfect.
      es: Una reparación no tiene que ser elegante. Más vale pronto que perfecta.
  - say:
      en: Choose one sentence now, in words that you would really use.
      es: Elige ahora una frase, con palabras que usarías de verdad.
  - pause: 6
  - say:
      en: Keep it ready. This week, use it on something small.
      es: Tenla a mano. Esta semana, úsala con algo pequeño.
  - pause: 2
