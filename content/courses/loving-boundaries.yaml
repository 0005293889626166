id: loving-boundaries
order: 3
title: { en: Boundaries with people you love, es: Límites con quienes quieres }
description:
  en: Notice where your limits are, say them warmly, and keep them through guilt and pushback.
  es: Descubre dónde están tus límites, dilos con cariño y mantenlos a pesar de la culpa y la insistencia.
lessons:
  - id: boundaries-gate
    kind: video
    contentItemId: lesson-gate-not-wall
    durationMin: 3
    title: { en: 'A gate, not a wall', es: 'Una puerta, no un muro' }
    summary:
      en: What a boundary is, and how it keeps you close.
      es: Qué es un límite y cómo te ayuda a seguir cerca.
  - id: boundaries-resentment
    kind: text
    durationMin: 4
    title: { en: What resentment knows, es: Lo que sabe el resentimiento }
    summary:
      en: Catch the yes that you do not mean before it is out.
      es: Detecta el sí que no sientes antes de que se te escape.
  - id: boundaries-find-your-line
    kind: exercise
    durationMin: 10
    title: { en: Find your line, es: Encuentra tu límite }
    summary:
      en: Turn a vague dread into one clear limit.
      es: Convierte un malestar difuso en un límite claro.
    prompts:
      - id: situation
        label: { en: Where do you say yes and feel no?, es: ¿Dónde dices que sí y sientes que no? }
        hint:
          en: One person and one situation that keeps coming round.
          es: Una persona y una situación que se repite.
      - id: cost
        label:
          { en: 'What does it cost you, and the relationship?', es: ¿Qué te cuesta a ti y qué le cuesta a la relación? }
        hint:
          en: Sleep, money, time? And how do you treat them afterwards?
          es: ¿Sueño, dinero, tiempo? ¿Y cómo tratas después a esa persona?
      - id: fear
        label: { en: What are you afraid a no would mean?, es: ¿Qué temes que signifique un no? }
        hint:
          en: Write the fear down, then what you think would most likely happen.
          es: Escribe el miedo y, después, lo que crees más probable que ocurra.
      - id: glad-yes
        label: { en: What could you give gladly?, es: ¿Qué podrías dar con gusto? }
        hint:
          en: How much, how often and with how much notice? Your line is where this ends.
          es: ¿Cuánto, cada cuánto y con qué antelación? Tu límite está donde eso termina.
  - id: boundaries-saying-it
    kind: text
    durationMin: 4
    title: { en: 'Warm, clear and short', es: 'Con cariño, claro y breve' }
    summary:
      en: Words for a no that leaves the door open.
      es: Palabras para un no que deja la puerta abierta.
  - id: boundaries-guilt
    kind: video
    contentItemId: lesson-wave-of-guilt
    durationMin: 4
    title: { en: The wave of guilt, es: La ola de culpa }
    summary:
      en: Get through the minutes when you want to take it back.
      es: Atraviesa los minutos en que quieres echarte atrás.
  - id: boundaries-pushback
    kind: text
    durationMin: 4
    title: { en: When they push back, es: Cuando insisten }
    summary:
      en: Stay steady through hurt, bargaining and forgetting.
      es: Mantente firme ante el reproche, el regateo y el olvido.
  - id: boundaries-fear
    kind: text
    durationMin: 4
    title: { en: When no is not safe, es: Cuando decir que no es peligroso }
    summary:
      en: Tell a difficult relationship from a controlling one.
      es: Distingue una relación difícil de una relación de control.
  - id: boundaries-plan
    kind: exercise
    durationMin: 12
    title: { en: Build your gate, es: Construye tu puerta }
    summary:
      en: Plan the words, the follow-through and your support.
      es: Prepara las palabras, cómo cumplirlas y en quién apoyarte.
    prompts:
      - id: words
        label: { en: What will you say?, es: ¿Qué vas a decir? }
        hint:
          en: Three sentences at most. What you value, your limit, and what you can offer.
          es: Tres frases como máximo. Lo que valoras, tu límite y lo que puedes ofrecer.
      - id: hardest-reply
        label: { en: Which reply would be hardest to hear?, es: ¿Qué respuesta te costaría más oír? }
        hint:
          en: Write it in their voice. It loses some power on the page.
          es: Escríbela con su voz. Por escrito pierde algo de fuerza.
      - id: steady-line
        label: { en: What is your steady line?, es: ¿Cuál es tu frase firme? }
        hint:
          en: Their feeling and your limit, joined by “and”. “I know you’re disappointed, and it’s still no.”
          es: Su emoción y tu límite, unidos por una «y». «Sé que te decepciona, y sigue siendo no».
      - id: follow-through
        label: { en: What will you do if it happens anyway?, es: ¿Qué harás si ocurre de todos modos? }
        hint:
          en: An action of your own, mild enough that you will really take it.
          es: Una acción tuya, tan moderada que de verdad vayas a hacerla.
      - id: support
        label: { en: What will help when the guilt comes?, es: ¿Qué te ayudará cuando llegue la culpa? }
        hint:
          en: Someone to message, something to do, and a reminder of what this no protects.
          es: Alguien a quien escribir, algo que hacer y un recordatorio de lo que protege este no.
