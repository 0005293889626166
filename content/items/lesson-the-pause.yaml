type: video
title:
  en: A pause is not walking out
  es: Una pausa no es un portazo
description:
  en: How to stop a heated conversation in a way that lets you both come back to it.
  es: Cómo detener una conversación acalorada de un modo que permita retomarla.
isPremium: true
isLessonVideo: true
script:
  - step:
      title:
        en: Notice the rise
        es: Nota cómo sube
      animation: flooding
  - say:
      en: There is a point in a quarrel when talking stops helping.
      es: En toda pelea llega un punto en que hablar deja de ayudar.
  - say:
      en: Your heart speeds up. Your face gets hot, or your mind goes blank.
      es: El corazón se acelera. Te arde la cara, o la mente se queda en blanco.
  - say:
      en: You repeat yourself. You hear only the worst part of each sentence.
      es: Te repites. De cada frase oyes solo la peor parte.
  - say:
      en: This is not a flaw in you. It is a body getting ready for danger.
      es: No es un defecto tuyo. Es un cuerpo que se prepara para un peligro.
  - say:
      en: What is your own first sign? Take a moment to find it.
      es: ¿Cuál es tu primera señal? Tómate un momento para encontrarla.
  - pause: 6
  - step:
      title:
        en: Say three things
        es: Di tres cosas
      animation: pausing
  - say:
      en: If you simply leave, the other person is left alone with the worst story they can think of.
      es: Si te vas sin más, la otra persona se queda a solas con la peor explicación posible.
  - say:
      en: So before you go, say three things.
      es: Por eso, antes de irte, di tres cosas.
  - say:
      en: First, what is happening in you. I am too worked up to listen well.
      es: 'Primero, lo que te pasa: «Tengo demasiada tensión para escucharte bien».'
  - say:
      en: Second, that it matters. I do want to sort this out.
      es: 'Segundo, que te importa: «De verdad quiero resolver esto».'
  - say:
      en: Third, when you will be back. Can we try again at eight?
      es: 'Tercero, cuándo vuelves: «¿Lo intentamos de nuevo a las ocho?».'
  - say:
      en: Ask for the pause for yourself. Telling someone else to calm down has never calmed anyone.
      es: Pide la pausa para ti. Decirle a alguien que se calme nunca ha calmado a nadie.
  - pause: 2
  - step:
      title:
        en: Really step away
        es: Aléjate de verdad
      animation: resting
  - say:
      en: Give it at least twenty minutes. The body is slower than the mind.
      es: Date al menos veinte minutos. El cuerpo es más lento que la mente.
  - say:
      en: Do not spend them building your case. That only keeps the quarrel going, without the other person.
      es: No los uses para preparar tu defensa. Eso es seguir peleando, solo que a solas.
  - say:
      en: Walk around the block. Wash a few cups. Leave your messages alone.
      es: Da una vuelta a la manzana. Lava unas tazas. No envíes mensajes.
  - say:
      en: If you are the one left waiting, this part is hard. Let them go. You have a time.
      es: Si te toca esperar, esta parte cuesta. Deja que se vaya. Ya hay una hora acordada.
  - pause: 2
  - step:
      title:
        en: Settle your body
        es: Calma el cuerpo
      animation: slow-breathing
  - say:
      en: Try this now, so that it is there when you need it. A short breath in, and a longer breath out.
      es: Pruébalo ahora, para tenerlo a mano cuando haga falta. Inhala poco tiempo y exhala más largo.
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: Breathing in.
            es: Inhala.
        - phase: out
          seconds: 6
          say:
            en: And slowly out.
            es: Y exhala despacio.
  - step:
      title:
        en: Come back
        es: Vuelve
      animation: turning-back
  - say:
      en: Coming back is what makes it a pause. Whoever asked for it goes first.
      es: Volver es lo que lo convierte en una pausa. Da el primer paso quien la pidió.
  - say:
      en: If you are not ready, come back anyway, and name a new time. Keep it within a day.
      es: Si aún no puedes hablar, vuelve igualmente y propón otra hora. Que no pase más de un día.
  - say:
      en: Do not pick up where you left off. Begin with one thing that you understood.
      es: No sigas donde lo dejaste. Empieza por algo que hayas entendido.
  - say:
      en: You might say, thank you for waiting. I think you were telling me that you felt left out.
      es: 'Puedes decir: «Gracias por esperar. Creo que me decías que sentiste que no conté contigo».'
  - say:
      en: Each time you return, the next pause becomes easier to trust.
      es: Cada vez que vuelves, resulta más fácil confiar en la siguiente pausa.
  - pause: 2
