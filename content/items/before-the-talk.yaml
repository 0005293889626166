type: regulation
title:
  en: Before the talk
  es: Antes de hablar
description:
  en: Find your footing, your main point and your first sentence before a conversation you have been dreading.
  es: Encuentra tu apoyo, tu idea principal y tu primera frase antes de esa conversación que temes.
isPremium: false
firstAidNeeds: [difficult_conversation]
patternTags: [fawn, flight]
triggerTags: [conflict, not_being_heard]
isBundled: true
script:
  - say:
      en: There is a conversation ahead of you. If you are nervous, it may be because something in it matters.
      es: Tienes una conversación por delante. Si sientes nervios, quizá sea porque hay algo en ella que te importa.
  - pause: 2
  - say:
      en: One thing first. If you are afraid this person could hurt you, you don’t have to do this, and it is right to get help.
      es: Antes que nada, si temes que esa persona pueda hacerte daño, no tienes por qué hacerlo, y está bien pedir ayuda.
  - pause: 2
  - say:
      en: If it is hard but safe, we can begin with your feet. Both heels, all ten toes, and the ground pressing back.
      es: Si es difícil pero no hay peligro, podemos empezar por los pies. Los talones, los dedos, y el suelo que responde.
  - pause: 3
  - breathe:
      repeat: 2
      phases:
        - phase: in
          seconds: 4
          say:
            en: In, a little taller.
            es: Inhala, y creces.
        - phase: out
          seconds: 6
          say:
            en: Out, down into your feet.
            es: Exhala, hacia los pies.
  - say:
      en: Suppose they remember only one thing you say. What would you like it to be?
      es: Supón que solo va a recordar una cosa de lo que digas. ¿Cuál te gustaría que fuera?
  - pause: 13
  - say:
      en: Now a way to open. It often helps to name one thing that happened, and how it felt, without the words always or never.
      es: Ahora, cómo empezar. Suele ayudar nombrar un hecho y cómo te sentiste, sin las palabras siempre ni nunca.
  - pause: 1
  - say:
      en: For example. When the plan changed and nobody told me, I felt left out.
      es: Por ejemplo. Cuando cambió el plan y nadie me avisó, sentí que yo no contaba.
  - pause: 1
  - say:
      en: Here is some quiet, to try your own first sentence.
      es: Aquí tienes un poco de silencio para probar tu primera frase.
  - pause: 15
  - say:
      en: The other person will bring a side that you can’t see yet. What could you ask, and really want to know?
      es: La otra persona traerá una parte que aún no ves. ¿Qué podrías preguntarle, con ganas de saberlo de verdad?
  - pause: 11
  - say:
      en: It is also good to have a way to stop. Something like, I need ten minutes, and then I would like to carry on.
      es: También viene bien tener cómo parar. Algo como, necesito diez minutos y luego me gustaría seguir.
  - pause: 5
  - say:
      en: How they answer is their half. Your half is one honest sentence, one real question, and two feet on the floor.
      es: Cómo responda es su mitad. La tuya es una frase sincera, una pregunta de verdad y los pies en el suelo.
  - pause: 2
