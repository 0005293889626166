type: breathing
title:
  en: Side to side
  es: De lado a lado
description:
  en: Alternate-nostril breathing. It takes just enough attention to keep a scattered mind in one place.
  es: Respiración alterna por la nariz. Pide la atención justa para reunir una mente dispersa.
isPremium: true
patternTags: [flight, fight]
triggerTags: [overload, uncertainty]
script:
  - say:
      en: Some minds settle better with a small job to do. This breath gives one to your fingers.
      es: Hay mentes que se calman mejor con una pequeña tarea. Esta respiración les da una a tus dedos.
  - pause: 1
  - say:
      en: You might bring a hand to your face, with the thumb on one side of the nose and a finger on the other.
      es: Puedes acercar una mano a la cara, con el pulgar a un lado de la nariz y otro dedo al lado contrario.
  - pause: 3
  - say:
      en: When I name a side, that side is open, and a light touch covers the other.
      es: Cuando nombre un lado, ese queda abierto, y un toque ligero tapa el otro.
  - pause: 1
  - say:
      en: With a blocked nose or a tired arm, you can leave your hand down, and only imagine the air changing sides.
      es: Con la nariz tapada o el brazo cansado, puedes dejar la mano abajo y solo imaginar que el aire cambia de lado.
  - pause: 2
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: In on the left.
            es: Inhala por la izquierda.
        - phase: out
          seconds: 5
          say:
            en: Changing, out on the right.
            es: Cambia, exhala por la derecha.
        - phase: in
          seconds: 4
          say:
            en: In on the right.
            es: Inhala por la derecha.
        - phase: out
          seconds: 5
          say:
            en: Changing, out on the left.
            es: Cambia, exhala por la izquierda.
  - say:
      en: One side is usually narrower than the other, and that is normal. So is getting mixed up.
      es: Un lado suele estar más cerrado que el otro, y es normal. Confundirse también.
  - pause: 2
  - say:
      en: It may help to think of a small arched bridge. The air walks up one bank, and down the other.
      es: Quizá ayude pensar en un pequeño puente de arco. El aire sube por una orilla y baja por la otra.
  - pause: 1
  - breathe:
      repeat: 2
      phases:
        - phase: in
          seconds: 4
          say:
            en: Up the left.
            es: Sube por la izquierda.
        - phase: out
          seconds: 6
          say:
            en: Over, and down the right.
            es: Cruza, y baja por la derecha.
        - phase: in
          seconds: 4
          say:
            en: Up the right.
            es: Sube por la derecha.
        - phase: out
          seconds: 6
          say:
            en: Over, and down the left.
            es: Cruza, y baja por la izquierda.
  - say:
      en: The hand can return to your lap, with its work done.
      es: La mano puede volver al regazo, con su tarea cumplida.
  - pause: 4
  - say:
      en: Both sides are open again. It can be surprising how much room there is in an ordinary breath.
      es: Los dos lados vuelven a estar abiertos. Sorprende cuánto espacio cabe en una respiración normal.
  - pause: 4
