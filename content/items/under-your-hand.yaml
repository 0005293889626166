type: breathing
title:
  en: Under your hand
  es: Bajo tu mano
description:
  en: Belly breathing, with the warmth of your own hand to show the breath where there is room.
  es: Respiración abdominal, con el calor de tu propia mano para mostrarle al aire dónde hay espacio.
isPremium: false
firstAidNeeds: [tension, anxiety]
patternTags: [fawn, freeze]
triggerTags: [rejection, uncertainty]
script:
  - say:
      en: Would one of your hands like to rest on your chest, and the other just below your ribs? Over clothes is fine.
      es: ¿Qué tal si apoyas una mano en el pecho y la otra justo bajo las costillas? Puede ser sobre la ropa.
  - pause: 4
  - say:
      en: Before we change anything, which hand moves more?
      es: Antes de cambiar nada, ¿qué mano se mueve más?
  - pause: 9
  - say:
      en: On a tense day it is often the top one. The stomach is pulled in, and the breath makes do with the space upstairs.
      es: En un día tenso suele ser la de arriba. El vientre se encoge, y el aire se conforma con el piso alto.
  - pause: 1
  - say:
      en: Nobody is looking, so your belly can be as round as it likes.
      es: Nadie te mira, así que tu vientre puede redondearse cuanto quiera.
  - pause: 4
  - say:
      en: If watching the breath makes you more uneasy, you can stay with the warmth of your palms, and let the rest go by.
      es: Si fijarte en la respiración te inquieta más, puedes quedarte con el calor de las palmas y dejar pasar lo demás.
  - pause: 2
  - breathe:
      repeat: 4
      phases:
        - phase: in
          seconds: 4
          say:
            en: In, toward the lower hand.
            es: Inhala, hacia la mano de abajo.
        - phase: out
          seconds: 5
          say:
            en: Out, and it sinks.
            es: Exhala, y la mano baja.
  - say:
      en: A tiny movement counts. If it is easy, both hands could now slide to the sides of your lowest ribs.
      es: Un movimiento mínimo ya cuenta. Si te resulta fácil, las dos manos pueden ir a los costados, sobre las últimas costillas.
  - pause: 3
  - breathe:
      repeat: 4
      phases:
        - phase: in
          seconds: 4
          say:
            en: In, growing wide.
            es: Inhala, a lo ancho.
        - phase: out
          seconds: 5
          say:
            en: Out, softening.
            es: Exhala, y afloja.
  - say:
      en: Your hands can settle wherever they felt best.
      es: Las manos pueden quedarse donde mejor estaban.
  - pause: 8
  - say:
      en: This is how you might steady a friend, with a warm hand and no hurry. It is allowed to be for you as well.
      es: Así calmarías a alguien querido, con una mano tibia y sin prisa. También puede ser para ti.
  - pause: 2
