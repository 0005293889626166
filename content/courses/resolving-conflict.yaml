id: resolving-conflict
order: 1
title: { en: Arguing without wounding, es: Discutir sin herir }
description:
  en: Find the loop behind your repeating quarrels, stop it in time, and reach agreements that you both keep.
  es: Descubre el bucle que hay detrás de las peleas de siempre, detenlo a tiempo y llega a acuerdos que se cumplan.
lessons:
  - id: conflict-the-loop
    kind: video
    contentItemId: lesson-the-loop
    durationMin: 4
    title: { en: The argument you keep having, es: La discusión que se repite }
    summary:
      en: Why the subject changes and the quarrel stays the same.
      es: Por qué cambia el tema y la pelea sigue siendo la misma.
  - id: conflict-underneath
    kind: text
    durationMin: 4
    title: { en: It is not about the dishes, es: No es por los platos }
    summary:
      en: Hear the question that hides under a complaint.
      es: Escucha la pregunta que se esconde bajo una queja.
  - id: conflict-map-your-loop
    kind: exercise
    durationMin: 10
    title: { en: Map your loop, es: Dibuja tu bucle }
    summary:
      en: Slow one real argument down and find your way out of it.
      es: Repasa a cámara lenta una discusión real y encuentra tu salida.
    prompts:
      - id: spark
        label: { en: What set it off?, es: ¿Qué lo desencadenó? }
        hint:
          en: Only what a camera would have recorded. “He looked at his phone while I was talking.”
          es: Solo lo que habría grabado una cámara. «Miró el teléfono mientras yo hablaba».
      - id: meaning
        label: { en: What did it seem to say about you?, es: ¿Qué sentiste que decía de ti? }
        hint:
          en: The sentence that stung. “I am boring.” “I am on my own with this.”
          es: La frase que dolió. «Aburro». «Nadie me va a ayudar con esto».
      - id: my-move
        label: { en: What did you do next?, es: ¿Qué hiciste después? }
        hint:
          en: Did you push back, leave, go quiet or give in? How did it look from outside?
          es: ¿Contraatacaste, te fuiste, callaste o cediste? ¿Cómo se vio desde fuera?
      - id: their-move
        label:
          {
            en: 'What might they have heard, and what did they do?',
            es: ¿Qué pudo entender la otra persona y qué hizo?
          }
        hint:
          en: Make the kindest guess that fits the facts.
          es: Haz la suposición más amable que encaje con los hechos.
      - id: way-out
        label: { en: What could you say next time instead?, es: ¿Qué podrías decir la próxima vez? }
        hint:
          en: One short sentence in your own words. “I think we are doing our thing again.”
          es: Una frase corta, con tus palabras. «Creo que estamos otra vez en lo de siempre».
  - id: conflict-the-pause
    kind: video
    contentItemId: lesson-the-pause
    durationMin: 4
    title: { en: A pause is not walking out, es: Una pausa no es un portazo }
    summary:
      en: Stop before the damage, and come back as promised.
      es: Para antes de hacer daño y vuelve como prometiste.
  - id: conflict-first-minute
    kind: text
    durationMin: 4
    title: { en: The first minute, es: El primer minuto }
    summary:
      en: Raise something hard in a way that can be heard.
      es: Plantea algo difícil de un modo que se pueda escuchar.
  - id: conflict-agreement
    kind: text
    durationMin: 4
    title: { en: An agreement that survives Tuesday, es: Un acuerdo que llegue al martes }
    summary:
      en: Get from two demands to one small experiment.
      es: Pasa de dos exigencias a un pequeño experimento.
  - id: conflict-lasting-differences
    kind: text
    durationMin: 4
    title: { en: The differences that stay, es: Las diferencias que se quedan }
    summary:
      en: Live well with what will never be solved.
      es: Convive bien con lo que nunca se va a resolver.
  - id: conflict-prepare
    kind: exercise
    durationMin: 12
    title: { en: Prepare one conversation, es: Prepara una conversación }
    summary:
      en: Leave with an opening, a request and a plan for the heat.
      es: Termina con un comienzo, una petición y un plan por si sube el tono.
    prompts:
      - id: subject
        label:
          { en: 'What is the one subject, and why does it matter to you?', es: ¿Cuál es el tema y por qué te importa? }
        hint:
          en: If you write “and also”, keep the rest for another day.
          es: Si escribes «y además», guarda el resto para otro día.
      - id: opening
        label: { en: Write your first minute, es: Escribe tu primer minuto }
        hint:
          en: What happened, how it was for you, and what you are asking for.
          es: Qué pasó, cómo lo viviste y qué pides.
      - id: their-need
        label: { en: What might they be protecting?, es: ¿Qué puede estar protegiendo la otra persona? }
        hint:
          en: Put it so fairly that they would nod if they read it.
          es: Escríbelo con tanta justicia que asentiría si lo leyera.
      - id: flexibility
        label:
          { en: 'What must you keep, and where can you bend?', es: ¿Qué necesitas conservar y en qué puedes ceder? }
        hint:
          en: Keep the first list as short as you honestly can.
          es: Haz la primera lista tan corta como puedas sin engañarte.
      - id: pause-plan
        label: { en: How will you ask for a pause?, es: ¿Cómo pedirás una pausa? }
        hint:
          en: Your first warning sign, your words, and what you will do for twenty minutes.
          es: Tu primera señal de aviso, tus palabras y lo que harás durante veinte minutos.
