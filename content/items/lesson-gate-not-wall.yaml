type: video
title:
  en: A gate, not a wall
  es: Una puerta, no un muro
description:
  en: What a boundary is, what it is not, and why it helps you stay near the people you love.
  es: Qué es un límite, qué no es y por qué te ayuda a seguir cerca de quienes quieres.
isPremium: true
isLessonVideo: true
script:
  - step:
      title:
        en: No fence at all
        es: Sin ninguna cerca
      animation: flooding
  - say:
      en: Imagine that your time, your energy and your private life are a small garden.
      es: Imagina que tu tiempo, tu energía y tu intimidad son un pequeño jardín.
  - say:
      en: With no fence, people walk straight through. Most of them mean no harm. They cannot see where the beds are.
      es: Sin cerca, la gente lo cruza sin mirar. Casi nadie quiere hacer daño. No ven dónde has sembrado.
  - say:
      en: You smile, and you say it is fine. And slowly, you start to dread the sound of their steps.
      es: Sonríes y dices que no pasa nada. Y, poco a poco, empiezas a temer el sonido de sus pasos.
  - pause: 2
  - step:
      title:
        en: The wall
        es: El muro
      animation: turning-away
  - say:
      en: Then one day it is too much, and up goes a wall.
      es: Hasta que un día es demasiado, y levantas un muro.
  - say:
      en: You stop answering. You cancel. Or you explode, over something tiny.
      es: Dejas de contestar. Cancelas los planes. O estallas por una tontería.
  - say:
      en: The other person is baffled. As far as they knew, everything was fine.
      es: La otra persona no entiende nada. Hasta donde sabía, todo iba bien.
  - say:
      en: A wall does keep the garden safe. But it is lonely in there. So you take it down, and it all begins again.
      es: El muro protege el jardín. Pero dentro hay mucha soledad. Así que lo derribas, y todo vuelve a empezar.
  - pause: 2
  - step:
      title:
        en: The gate
        es: La puerta
      animation: drawing-boundary
  - say:
      en: There is a third choice. A low fence, with a gate.
      es: Hay una tercera opción. Una cerca baja, con una puerta.
  - say:
      en: A gate shows people the way in. It says, I want you here, and this is how it can work.
      es: 'Una puerta muestra por dónde entrar. Dice: «Te quiero aquí, y así es como puede funcionar».'
  - say:
      en: I love our calls. I cannot talk while I am at work. I will ring you on Sunday.
      es: «Me encanta hablar contigo. En el trabajo no puedo. Te llamo el domingo».
  - say:
      en: That is a boundary. There is a no in it, and the no protects a yes.
      es: Eso es un límite. Lleva dentro un no, y ese no protege un sí.
  - pause: 2
  - step:
      title:
        en: Your side of the fence
        es: Tu lado de la cerca
      animation: holding-boundary
  - say:
      en: A boundary is about what you will do. It is not a rule for someone else’s garden.
      es: Un límite habla de lo que harás tú. No es una norma para el jardín de otra persona.
  - say:
      en: Please do not shout, is a request. They may say yes, or no.
      es: «Por favor, no grites» es una petición. Pueden decirte que sí o que no.
  - say:
      en: If there is shouting, I will step outside for a while. That is a boundary. You can keep it by yourself.
      es: «Si hay gritos, saldré un rato». Eso es un límite. Cumplirlo depende solo de ti.
  - say:
      en: You are not allowed to see your friends. That is control, whatever anyone calls it.
      es: «No puedes ver a tus amistades». Eso es control, lo llamen como lo llamen.
  - pause: 2
  - step:
      title:
        en: Where is your gate?
        es: ¿Dónde va tu puerta?
      animation: together
  - say:
      en: Think of one person you love, and sometimes avoid.
      es: Piensa en una persona a la que quieres y a la que a veces evitas.
  - pause: 5
  - say:
      en: What would have to be different, for you to be glad when they call?
      es: ¿Qué tendría que cambiar para que te alegrara su llamada?
  - pause: 8
  - say:
      en: Whatever came to mind, that is where a gate might go. You do not have to build it today.
      es: Eso que te vino a la mente es donde podría ir una puerta. No tienes que construirla hoy.
  - pause: 2
