type: regulation
title:
  en: Before you say yes
  es: Antes de decir que sí
description:
  en: Try on yes, no and something in between, and rehearse a sentence that buys you time.
  es: Pruébate el sí, el no y algo intermedio, y ensaya una frase que te dé tiempo.
isPremium: false
firstAidNeeds: [difficult_conversation]
patternTags: [fawn]
triggerTags: [overload, time_pressure]
script:
  - say:
      en: Somebody wants something from you, and the yes may already be halfway out of your mouth.
      es: Alguien quiere algo de ti, y puede que ya tengas el sí en la punta de la lengua.
  - pause: 1
  - say:
      en: You could bring that request to mind. If there is none today, a recent one will do.
      es: Puedes traer a la mente esa petición. Si hoy no hay ninguna, sirve una reciente.
  - pause: 7
  - say:
      en: Are you leaning forward, even now? Is there a polite smile getting ready? You might sit back, and give your face a rest.
      es: ¿Te inclinas hacia delante, incluso ahora? ¿Se prepara una sonrisa de cortesía? Puedes echarte atrás y dejar descansar la cara.
  - pause: 7
  - say:
      en: You probably know just what they are hoping for. We are going to ask the other person involved, which is you.
      es: Seguro que sabes muy bien qué espera. Vamos a preguntarle a la otra persona implicada, que eres tú.
  - pause: 3
  - say:
      en: First, trying on yes, like a coat. You have agreed, and the day has come. How are your stomach and your shoulders?
      es: Primero te pruebas el sí, como un abrigo. Aceptaste, y llegó el día. ¿Cómo están tu estómago y tus hombros?
  - pause: 12
  - say:
      en: That coat can come off. Now trying on no. You said it kindly, and it is done.
      es: Ese abrigo ya puede salir. Ahora te pruebas el no. Lo dijiste con amabilidad, y ya está.
  - pause: 7
  - say:
      en: Guilt may get there first. It often does, even when you have done no harm. Is there anything behind it? Relief, or regret?
      es: Puede que la culpa llegue primero. Suele hacerlo, aunque no hayas hecho daño. ¿Hay algo detrás? ¿Alivio, o pena?
  - pause: 11
  - say:
      en: There may be a third coat. Yes to part of it. Yes, but next week. Yes, with some help.
      es: Quizá haya un tercer abrigo. Sí a una parte. Sí, pero la semana que viene. Sí, con ayuda.
  - pause: 11
  - say:
      en: If nothing fits yet, here is a sentence to keep in your pocket. Let me think about it, and I will tell you tomorrow.
      es: Si aún nada te queda bien, aquí tienes una frase de bolsillo. Déjame pensarlo y mañana te digo.
  - pause: 1
  - say:
      en: How does it sound in your voice, without a sorry in front of it?
      es: ¿Cómo suena con tu voz, sin un perdón delante?
  - pause: 9
  - say:
      en: You may still end up saying yes. If you do, it will be one that you were asked about.
      es: Puede que al final digas que sí. En ese caso, será un sí que consultaste contigo.
  - pause: 2
