type: regulation
title:
  en: Unclench
  es: Aflojar
description:
  en: Tighten and release your hands, shoulders, face and legs, and feel the difference between holding on and letting go.
  es: Tensa y suelta manos, hombros, cara y piernas, y nota la diferencia entre aguantar y dejar ir.
isPremium: false
firstAidNeeds: [tension]
patternTags: [fight]
triggerTags: [criticism, time_pressure]
isBundled: true
script:
  - say:
      en: A muscle that has been tight for hours can forget that it is working. Squeezing it on purpose is a way to remind it.
      es: Un músculo que lleva horas tenso puede olvidar que está trabajando. Apretarlo a propósito es una forma de recordárselo.
  - pause: 1
  - say:
      en: Half your strength is plenty. Where there is pain or an injury, you can skip the squeeze and only imagine the release.
      es: Basta con la mitad de tu fuerza. Si hay dolor o una lesión, puedes no apretar y solo imaginar que sueltas.
  - pause: 2
  - say:
      en: We can start with the hands, curling them into fists, while the breath keeps moving.
      es: Podemos empezar por las manos, cerrando los puños, sin dejar de respirar.
  - pause: 4
  - say:
      en: And letting them fall open. There may be warmth in the palms, or a faint tingle.
      es: Y ahora pueden abrirse. Tal vez haya calor en las palmas, o un leve cosquilleo.
  - pause: 9
  - say:
      en: Next, if you like, the shoulders. Lifting them toward your ears, as you would in cold rain.
      es: Siguen los hombros, si quieres. Suben hacia las orejas, como bajo una lluvia fría.
  - pause: 4
  - say:
      en: And down they come. They may have further to go than you expected.
      es: Y bajan. Puede que lleguen más abajo de lo que esperabas.
  - pause: 9
  - say:
      en: Now the face. Eyes, nose and lips all gathering in, as if you had bitten a lemon.
      es: Ahora la cara. Ojos, nariz y labios se arrugan, como si hubieras mordido un limón.
  - pause: 4
  - say:
      en: And smoothing out. The forehead wide, the cheeks soft.
      es: Y todo se alisa. La frente amplia, las mejillas blandas.
  - pause: 7
  - say:
      en: The jaw has probably done enough today, so it gets no squeeze. Just a little space between the teeth.
      es: La mandíbula ya habrá trabajado bastante hoy, así que no la apretamos. Solo un poco de espacio entre los dientes.
  - pause: 8
  - say:
      en: Last, the legs. You might press your heels down until your thighs turn firm.
      es: Por último, las piernas. Puedes empujar con los talones hasta notar firmes los muslos.
  - pause: 4
  - say:
      en: And easing off, so that the whole weight of the legs is carried for you.
      es: Y aflojas, hasta que las piernas descansen con todo su peso.
  - pause: 9
  - say:
      en: Is anywhere still holding on? It can have one more squeeze and release, in your own time.
      es: ¿Queda alguna zona tensa? Puedes apretarla y soltarla una vez más, a tu ritmo.
  - pause: 13
  - say:
      en: The tightness may creep back later. If it does, your hands already know the way out.
      es: Puede que la tensión vuelva más tarde. Si pasa, tus manos ya conocen la salida.
  - pause: 2
