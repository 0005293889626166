type: meditation
title:
  en: Off duty
  es: Fin del turno
description:
  en: For when trying to sleep has become hard work. Give up the effort and the arithmetic, and simply rest.
  es: Para cuando intentar dormir se ha vuelto un trabajo. Deja el esfuerzo y las cuentas, y simplemente descansa.
isPremium: false
firstAidNeeds: [insomnia, night_racing_thoughts]
isSleepItem: true
script:
  - say:
      en: Perhaps you have been doing the sums. If I fall asleep now, I will get this many hours.
      es: Quizá hayas estado haciendo cuentas. Si me duermo ahora, me quedan tantas horas.
  - pause: 2
  - say:
      en: It is tiring work, and sleep has never once been impressed by it.
      es: Es un trabajo agotador, y al sueño nunca le ha impresionado.
  - pause: 3
  - say:
      en: So you could hand in the job. For the rest of tonight, falling asleep is not your task.
      es: Así que podrías dejar el puesto. Por lo que queda de noche, dormirte no es tarea tuya.
  - pause: 8
  - say:
      en: You have had short nights before, and the days that followed found their way to evening.
      es: Ya has tenido noches cortas, y los días que siguieron llegaron a su final.
  - pause: 6
  - say:
      en: What is left, without the job? A dark room. A body, lying down. Nobody asking for anything.
      es: ¿Qué queda sin esa tarea? Un cuarto oscuro. Un cuerpo acostado. Nadie que pida nada.
  - pause: 3
  - say:
      en: In the middle of a busy day, you might long for exactly this.
      es: En mitad de un día ajetreado, quizá desearías justo esto.
  - pause: 11
  - say:
      en: There may be one small comfort here already. A smooth patch of sheet. One foot against the other.
      es: Puede que ya haya aquí algún pequeño gusto. Un trozo liso de sábana. Un pie contra el otro.
  - pause: 15
  - say:
      en: Now and then, a night guard will come by with a lamp, to check if you are asleep yet.
      es: De vez en cuando pasará un vigilante con su linterna, a ver si ya te dormiste.
  - pause: 2
  - say:
      en: He means well. You can tell him, we are only resting. He can sit down too.
      es: Lo hace con buena intención. Puedes decirle, solo estamos descansando. Él también puede sentarse.
  - pause: 15
  - say:
      en: The eyes have nothing to look for. They can sink back.
      es: Los ojos no tienen nada que buscar. Pueden hundirse un poco.
  - pause: 12
  - say:
      en: The tongue has nothing to explain.
      es: La lengua no tiene nada que explicar.
  - pause: 12
  - say:
      en: In other dark rooms, near and far, many people are lying just like this. Quiet company.
      es: En otros cuartos oscuros, cerca y lejos, mucha gente está acostada igual que tú. Una compañía callada.
  - pause: 15
  - say:
      en: The guard has taken off his boots.
      es: El vigilante se ha quitado las botas.
  - pause: 13
  - say:
      en: His lamp is on the floor, burning low.
      es: Su linterna está en el suelo, casi apagada.
  - pause: 8
