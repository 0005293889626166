- id: flight-1
  dimension: flight
  text:
    en: When something worries me, I keep busy so that I don’t have to think about it.
    es: Cuando algo me preocupa, me lleno de tareas para no pensar en ello.
- id: strength-humour
  dimension: strength_humour
  text:
    en: I can find something to laugh about, even on a hard day.
    es: Encuentro algo de qué reírme incluso en un día difícil.
- id: fight-1
  dimension: fight
  text:
    en: Under pressure, my voice gets sharper than I mean it to.
    es: Bajo presión, mi tono sale más cortante de lo que quisiera.
- id: trigger-criticism
  dimension: trigger_criticism
  text:
    en: A critical remark can stay with me for the rest of the day.
    es: Una crítica puede darme vueltas en la cabeza el resto del día.
- id: fawn-1
  dimension: fawn
  text:
    en: I say yes before I have checked whether I want to.
    es: Digo que sí antes de preguntarme si de verdad quiero.
- id: freeze-1
  dimension: freeze
  text:
    en: In a tense moment, my mind goes blank.
    es: En un momento de tensión, se me queda la mente en blanco.
- id: strength-courage
  dimension: strength_courage
  text:
    en: I do things that matter to me even when they scare me.
    es: Hago lo que me importa aunque me dé miedo.
- id: trigger-time-pressure
  dimension: trigger_time_pressure
  text:
    en: Running short of time quickly puts me on edge.
    es: Cuando el tiempo se me echa encima, enseguida me altero.
- id: flight-2
  dimension: flight
  text:
    en: When a conversation heats up, I look for a way to leave.
    es: Cuando una conversación sube de tono, busco la manera de irme.
- id: strength-empathy
  dimension: strength_empathy
  text:
    en: I can usually tell how someone feels before they say it.
    es: Suelo notar cómo se siente alguien antes de que lo diga.
- id: fight-2
  dimension: fight
  text:
    en: When I feel blamed, I push back straight away.
    es: Cuando siento que me culpan, me defiendo de inmediato.
- id: trigger-uncertainty
  dimension: trigger_uncertainty
  text:
    en: I find it hard to settle when I don’t know how something will turn out.
    es: Me cuesta estar en calma cuando no sé cómo va a salir algo.
- id: freeze-2
  dimension: freeze
  text:
    en: When I have to decide under stress, I get stuck.
    es: Cuando tengo que decidir bajo estrés, me bloqueo.
- id: fawn-2
  dimension: fawn
  text:
    en: I apologise to ease the tension, even when I have done nothing wrong.
    es: Pido perdón para calmar el ambiente, aunque no haya hecho nada malo.
- id: strength-persistence
  dimension: strength_persistence
  text:
    en: After a setback, I find a way to try again.
    es: Después de un tropiezo, encuentro la forma de volver a intentarlo.
- id: trigger-not-being-heard
  dimension: trigger_not_being_heard
  text:
    en: It really gets to me when what I say is brushed aside.
    es: Me afecta mucho que pasen por alto lo que digo.
- id: flight-3
  dimension: flight
  text:
    en: I put off opening a message if I think it might be difficult.
    es: Dejo para más tarde abrir un mensaje si creo que puede ser incómodo.
- id: fight-3
  dimension: fight
  text:
    en: In a disagreement, I keep pressing my point until it gets through.
    es: En un desacuerdo, insisto en mi postura hasta que se entienda.
- id: strength-patience
  dimension: strength_patience
  text:
    en: I can give things the time they need without forcing them.
    es: Sé dar a las cosas el tiempo que necesitan, sin forzarlas.
- id: trigger-conflict
  dimension: trigger_conflict
  text:
    en: An argument leaves me shaken, even a small one.
    es: Una discusión me deja con malestar, aunque sea pequeña.
- id: fawn-3
  dimension: fawn
  text:
    en: When someone near me is upset, I feel it is my job to put their mood right.
    es: Cuando alguien a mi lado se molesta, siento que me toca arreglarle el ánimo.
- id: freeze-3
  dimension: freeze
  text:
    en: When feelings run high, I go numb, as if I were watching from far away.
    es: Cuando hay emociones muy fuertes, me desconecto, como si lo viera todo de lejos.
- id: strength-perspective
  dimension: strength_perspective
  text:
    en: In the middle of a problem, I can step back and see the bigger picture.
    es: En medio de un problema, sé tomar distancia y ver el conjunto.
- id: trigger-rejection
  dimension: trigger_rejection
  text:
    en: When someone I care about seems distant, I worry that they no longer want me around.
    es: Si alguien que me importa parece distante, temo que ya no me quiera cerca.
- id: fight-4
  dimension: fight
  text:
    en: When things go wrong, irritation is the first thing I feel.
    es: Cuando algo sale mal, lo primero que siento es irritación.
- id: flight-4
  dimension: flight
  text:
    en: I change the subject when talk turns to something painful.
    es: Cambio de tema cuando la conversación toca algo doloroso.
- id: trigger-overload
  dimension: trigger_overload
  text:
    en: My stress shoots up when several things need me at once.
    es: Mi estrés se dispara cuando tengo que atender varias cosas a la vez.
- id: freeze-4
  dimension: freeze
  text:
    en: When someone confronts me, I go silent even though I want to speak.
    es: Cuando alguien me reclama algo, no me salen las palabras aunque quiera hablar.
- id: fawn-4
  dimension: fawn
  text:
    en: I go along with opinions I don’t share to keep the peace.
    es: Doy la razón aunque no esté de acuerdo, con tal de mantener la paz.
- id: strength-connection
  dimension: strength_connection
  text:
    en: When life gets heavy, I reach out to someone I trust.
    es: Cuando la vida pesa, busco a alguien de confianza.
