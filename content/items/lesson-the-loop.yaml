type: video
title:
  en: The argument you keep having
  es: La discusión que se repite
description:
  en: How two people, each protecting themselves, build the same quarrel again and again.
  es: Cómo dos personas que solo intentan protegerse construyen la misma pelea una y otra vez.
isPremium: true
isLessonVideo: true
script:
  - step:
      title:
        en: The same quarrel
        es: La misma pelea
      animation: escalating
  - say:
      en: Think of an argument that you have had more than once with someone you love.
      es: Piensa en una discusión que hayas tenido más de una vez con alguien a quien quieres.
  - pause: 3
  - say:
      en: The subject changes. One day it is money. Another day it is the dishes, or who forgot to call.
      es: El tema cambia. Un día es el dinero. Otro día son los platos, o quién se olvidó de llamar.
  - say:
      en: But the shape stays the same. You could almost say each other’s lines.
      es: Pero la forma es siempre la misma. Casi podrías recitar las frases de la otra persona.
  - say:
      en: We will call that shape your loop.
      es: A esa forma la vamos a llamar tu bucle.
  - pause: 2
  - step:
      title:
        en: The alarm
        es: La alarma
      animation: noticing
  - say:
      en: A loop starts with something small. A sigh. A look at a phone. A certain tone of voice.
      es: Un bucle empieza con algo pequeño. Un suspiro. Una mirada al teléfono. Cierto tono de voz.
  - say:
      en: Before you have time to think, your body decides what it means.
      es: Antes de que te dé tiempo a pensar, tu cuerpo decide lo que significa.
  - say:
      en: I do not matter here. Or, I have got it wrong again.
      es: '«Aquí no importo». O bien: «Ya lo hice mal otra vez».'
  - say:
      en: That hurts. So your autopilot steps in to protect you.
      es: Eso duele. Y tu piloto automático entra en acción para protegerte.
  - say:
      en: You push back. Or you leave. Or you go quiet. Or you agree, just to make it stop.
      es: Contraatacas. O te vas. O te quedas en silencio. O cedes, solo para que termine.
  - pause: 2
  - step:
      title:
        en: One presses, one retreats
        es: Uno insiste, otro se retira
      animation: pursue-withdraw
  - say:
      en: Here is the catch. The thing that protects you is the very thing that alarms them.
      es: Aquí está la trampa. Lo que te protege a ti es justo lo que alarma a la otra persona.
  - say:
      en: Nadia feels alone with the work at home. So she asks again, a little louder.
      es: Nadia se siente sola con el trabajo de la casa. Así que vuelve a pedirlo, un poco más alto.
  - say:
      en: Tom hears that he has failed. So he says less, to keep things from getting worse.
      es: Tom entiende que ha fallado. Así que habla menos, para no empeorar las cosas.
  - say:
      en: His silence tells her that she really is alone. So she presses harder.
      es: Ese silencio le confirma a ella que está sola. Así que insiste más.
  - say:
      en: The more she presses, the more he retreats. The more he retreats, the more she presses.
      es: Cuanto más insiste ella, más se retira él. Cuanto más se retira él, más insiste ella.
  - pause: 2
  - step:
      title:
        en: Nobody started it
        es: Nadie empezó
      animation: turning-away
  - say:
      en: Ask them who started it, and each will point to the other. Both are telling the truth.
      es: Si les preguntas quién empezó, cada uno señalará al otro. Y los dos dicen la verdad.
  - say:
      en: A circle has no first step. That is why blame never settles it.
      es: Un círculo no tiene primer paso. Por eso buscar culpables nunca lo resuelve.
  - say:
      en: But a circle can be broken at any point. And one of those points is yours.
      es: Pero un círculo se puede romper por cualquier punto. Y uno de esos puntos es tuyo.
  - say:
      en: What is your usual move, when the alarm goes off?
      es: ¿Qué sueles hacer tú cuando salta la alarma?
  - pause: 6
  - say:
      en: And how might that move look from the other side?
      es: ¿Y cómo se verá eso desde el otro lado?
  - pause: 6
  - step:
      title:
        en: Name the loop
        es: Ponle nombre al bucle
      animation: side-by-side
  - say:
      en: For now, you do not have to fix anything. Just catch the loop, and say that you see it.
      es: Por ahora no tienes que arreglar nada. Solo detecta el bucle y di que lo estás viendo.
  - say:
      en: You might say, I think we are doing our thing again. I do not want to do it with you tonight.
      es: 'Puedes decir: «Creo que estamos otra vez en lo de siempre. Hoy no quiero eso contigo».'
  - say:
      en: Now there are two of you on one side, and the loop on the other.
      es: Ahora hay dos personas en un mismo lado, y el bucle en el otro.
  - say:
      en: At first you will notice it the next day. Then an hour later. Then, one day, while it is happening.
      es: Al principio lo notarás al día siguiente. Luego, una hora después. Y un día, mientras ocurre.
  - say:
      en: Each of those counts.
      es: Todas esas veces cuentan.
  - pause: 2
