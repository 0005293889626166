id: listening-and-repair
order: 2
title: { en: Listening and repair, es: Escuchar y reparar }
description:
  en: Listen so that people feel it, apologise so that it lands, and find your way back after a bad night.
  es: Escucha de un modo que se note, pide perdón de un modo que llegue y vuelve a acercarte después de una mala noche.
lessons:
  - id: listening-four-reflexes
    kind: text
    durationMin: 4
    title: { en: Four kind ways not to listen, es: Cuatro formas amables de no escuchar }
    summary:
      en: Meet the helpful reflexes that end a conversation.
      es: Conoce los reflejos bienintencionados que cierran una conversación.
  - id: listening-three-moves
    kind: video
    contentItemId: lesson-three-moves
    durationMin: 4
    title: { en: Listening in three moves, es: Escuchar en tres pasos }
    summary:
      en: Say it back, name the feeling, ask for more.
      es: Devuelve lo que oíste, nombra la emoción, pide más.
  - id: listening-about-you
    kind: text
    durationMin: 4
    title: { en: When the complaint is about you, es: Cuando la queja va por ti }
    summary:
      en: Understand someone without having to agree with them.
      es: Comprende a alguien sin tener que darle la razón.
  - id: listening-ten-minutes
    kind: exercise
    durationMin: 15
    title: { en: Ten minutes of listening, es: Diez minutos de escucha }
    summary:
      en: Try the three moves on a real person, then look back.
      es: Prueba los tres pasos con alguien y repasa cómo fue.
    prompts:
      - id: plan
        label:
          { en: 'Who will you listen to, and what will you ask?', es: ¿A quién vas a escuchar y qué le preguntarás? }
        hint:
          en: An open question works best. “What has been taking up most of your mind lately?”
          es: Funciona mejor una pregunta abierta. «¿Qué es lo que más te ocupa la cabeza últimamente?».
      - id: reflex
        label: { en: Which reflex tugged at you?, es: ¿Qué reflejo tiró de ti? }
        hint:
          en: Fixing, soothing, matching or questioning? At what moment?
          es: ¿Arreglar, tranquilizar, comparar o interrogar? ¿En qué momento?
      - id: heard
        label: { en: What did you hear?, es: ¿Qué escuchaste? }
        hint:
          en: Two sentences that they would recognise, one for what happened and one for how it felt.
          es: Dos frases en las que se reconocería, una sobre lo que pasó y otra sobre lo que sintió.
      - id: surprise
        label: { en: What came when you asked for more?, es: ¿Qué salió cuando pediste más? }
        hint:
          en: Note anything that you did not know, or had guessed wrong.
          es: Anota lo que no sabías o lo que habías supuesto mal.
  - id: listening-small-repairs
    kind: video
    contentItemId: lesson-small-repairs
    durationMin: 4
    title: { en: Small repairs, es: Pequeñas reparaciones }
    summary:
      en: Send and catch the signals that turn a quarrel around.
      es: Envía y recibe las señales que cambian el rumbo de una pelea.
  - id: listening-apology
    kind: text
    durationMin: 4
    title: { en: An apology that lands, es: Una disculpa que llega }
    summary:
      en: Four things to say, and the one word to leave out.
      es: Cuatro cosas que decir y una palabra que sobra.
  - id: listening-morning-after
    kind: text
    durationMin: 4
    title: { en: The morning after, es: La mañana siguiente }
    summary:
      en: Talk about a fight without having it again.
      es: Habla de una pelea sin volver a tenerla.
  - id: listening-write-repair
    kind: exercise
    durationMin: 12
    title: { en: Write your repair, es: Escribe tu reparación }
    summary:
      en: Find the words for something that is still between you.
      es: Encuentra las palabras para algo que sigue pendiente.
    prompts:
      - id: defence
        label: { en: 'First, get your defence out of the way', es: 'Primero, desahoga tu defensa' }
        hint:
          en: Everything that would come after “but”. It may all be true. It stays here.
          es: Todo lo que iría después del «pero». Puede que sea cierto. Se queda aquí.
      - id: action
        label: { en: What did you do?, es: ¿Qué hiciste? }
        hint:
          en: One plain sentence that begins with “I”. Only the part that is really yours.
          es: Una frase sencilla, en primera persona. Solo la parte que de verdad es tuya.
      - id: impact
        label: { en: What did it cost them?, es: ¿Qué supuso para la otra persona? }
        hint:
          en: Picture the next hour from where they stood.
          es: Imagina la hora siguiente desde su lugar.
      - id: change
        label: { en: What will you do differently?, es: ¿Qué harás de otra manera? }
        hint:
          en: Something small enough to manage on a bad day.
          es: Algo tan pequeño que puedas cumplirlo en un mal día.
      - id: not-ready
        label: { en: What will you do if they are not ready?, es: ¿Qué harás si todavía no puede recibirla? }
        hint:
          en: What you will say to them, and how you will look after yourself while you wait.
          es: Qué le dirás y cómo te cuidarás mientras esperas.
