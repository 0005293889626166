type: meditation
title:
  en: Their side of the day
  es: El día de la otra persona
description:
  en: Imagine an ordinary day in the life of someone you find difficult, without giving up your own point of view.
  es: Imagina un día cualquiera de alguien con quien tienes roces, sin renunciar a tu punto de vista.
isPremium: true
patternTags: [fight, fawn]
triggerTags: [conflict, not_being_heard]
script:
  - say:
      en: When we are at odds with someone, they shrink. Soon they are only the thing they did.
      es: Cuando tenemos un roce con alguien, esa persona se encoge. Pronto no es más que lo que hizo.
  - pause: 2
  - say:
      en: Is there a person like that for you just now? This is for everyday friction, and not for someone who frightens or harms you.
      es: ¿Hay alguien así para ti ahora? Esto es para los roces cotidianos, no para alguien que te asusta o te hace daño.
  - pause: 9
  - say:
      en: Your own side comes first. You might say to yourself what has been hard about this. Nothing that follows cancels it.
      es: Primero va tu parte. Puedes decirte qué ha sido lo difícil. Nada de lo que sigue lo anula.
  - pause: 15
  - say:
      en: Now, as a guess, their morning. The moment they wake, before they have put on a face for anyone.
      es: Ahora, a modo de suposición, su mañana. El momento en que despierta, antes de ponerle cara a nadie.
  - pause: 11
  - say:
      en: They sit on the edge of the bed. Maybe something aches. What might be the first worry to arrive?
      es: Se sienta en el borde de la cama. Tal vez le duela algo. ¿Cuál podría ser su primera preocupación?
  - pause: 15
  - say:
      en: Later they are out in the day, doing some dull task that nobody will thank them for.
      es: Más tarde está en plena jornada, con alguna tarea aburrida que nadie le va a agradecer.
  - pause: 12
  - say:
      en: At some point, a small thing pleases them. A song, a snack, a message. Can you picture their face?
      es: En algún momento, algo pequeño le alegra. Una canción, un bocado, un mensaje. ¿Puedes imaginar su cara?
  - pause: 14
  - say:
      en: And at some point, they think of you. Perhaps they too go over what was said.
      es: Y en algún momento piensa en ti. Quizá también repase lo que se dijo.
  - pause: 3
  - say:
      en: What might they wish you understood? You don’t have to agree with it, or fix it.
      es: ¿Qué le gustaría que entendieras? No tienes que estar de acuerdo, ni arreglarlo.
  - pause: 19
  - say:
      en: Then night. They turn off a light, and lie there, hoping that tomorrow goes a bit better.
      es: Luego, la noche. Apaga una luz y se acuesta, con la esperanza de que mañana vaya un poco mejor.
  - pause: 10
  - say:
      en: If it feels honest, you could wish them an easy night. If it does not, having looked is enough.
      es: Si te sale con sinceridad, puedes desearle una noche tranquila. Si no, basta con haber mirado.
  - pause: 12
  - say:
      en: Now you can leave them there, and come back to your own seat, and your own tired or hopeful self. The same wish goes here.
      es: Ya puedes dejar ahí a esa persona y volver a tu asiento, a tu propio cansancio o tu esperanza. El mismo deseo vale para ti.
  - pause: 14
  - say:
      en: All of this was guessing, and some of it will be wrong. One day, you might ask them which parts.
      es: Todo esto eran suposiciones, y algunas estarán equivocadas. Un día podrías preguntarle cuáles.
  - pause: 2
