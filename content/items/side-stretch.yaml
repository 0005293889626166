type: video
title:
  en: Room for the ribs
  es: Espacio para las costillas
description:
  en: A slow side stretch in time with the breath, for after hours of hunching or making yourself small.
  es: Un estiramiento lateral lento, al ritmo de la respiración, para después de horas de encorvarte o encogerte.
isPremium: true
patternTags: [freeze, fawn]
triggerTags: [overload, criticism]
script:
  - step:
      title:
        en: Finding your feet
        es: Sentir los pies
      animation: standing
  - say:
      en: Under pressure, many of us fold in and take up less room. This is a few minutes of taking it back.
      es: Bajo presión, es común encogerse y ocupar menos espacio. Estos minutos son para recuperarlo.
  - pause: 1
  - say:
      en: You can stand or sit. A mild stretch is plenty, and pain is a reason to ease off.
      es: Puedes estar de pie o sentarte. Basta un estiramiento leve, y el dolor es motivo para aflojar.
  - pause: 2
  - step:
      title:
        en: Arms rise and fall
        es: Los brazos suben y bajan
      animation: arm-raise
  - say:
      en: The arms can float out and up as you breathe in, and come down as you breathe out.
      es: Los brazos pueden abrirse y subir al inhalar, y bajar al exhalar.
  - say:
      en: If your shoulders prefer it, halfway up is high enough.
      es: Si tus hombros lo prefieren, basta con llegar a la mitad.
  - pause: 2
  - breathe:
      repeat: 2
      phases:
        - phase: in
          seconds: 5
          say:
            en: Breathing in, and rising.
            es: Inhala y suben.
        - phase: out
          seconds: 6
          say:
            en: Breathing out, and sinking.
            es: Exhala y bajan.
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 5
        - phase: out
          seconds: 6
  - step:
      title:
        en: Leaning to the left
        es: Inclinarse a la izquierda
      animation: side-stretch-left
  - say:
      en: With your left hand on your hip, the right arm can reach up and over, like a branch in the wind.
      es: Con la mano izquierda en la cadera, el brazo derecho puede subir y arquearse, como una rama al viento.
  - say:
      en: For less of a stretch, both hands can stay on your hips as you lean.
      es: Para estirar menos, las dos manos pueden quedarse en las caderas mientras te inclinas.
  - pause: 1
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Breathing into the open side.
            es: Inhala hacia el costado abierto.
        - phase: out
          seconds: 6
          say:
            en: And slowly out.
            es: Y exhala despacio.
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
        - phase: out
          seconds: 6
  - step:
      title:
        en: Leaning to the right
        es: Inclinarse a la derecha
      animation: side-stretch-right
  - say:
      en: Coming back through the middle, you can change arms, and lean the other way.
      es: Al volver por el centro, puedes cambiar de brazo e inclinarte hacia el otro lado.
  - pause: 1
  - say:
      en: This side may not go as far. The arm can stay low here too.
      es: Puede que este lado no llegue tan lejos. Aquí el brazo también puede quedarse abajo.
  - pause: 1
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Breathing in.
            es: Inhala.
        - phase: out
          seconds: 6
          say:
            en: And slowly out.
            es: Y exhala despacio.
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
        - phase: out
          seconds: 6
  - step:
      title:
        en: Opening the chest
        es: Abrir el pecho
      animation: chest-open
  - say:
      en: Upright again, you might let your arms open and your chest lift. Or you can simply turn your palms forward.
      es: De nuevo en el centro, puedes abrir los brazos y elevar el pecho. O solo girar las palmas hacia delante.
  - pause: 1
  - breathe:
      repeat: 2
      phases:
        - phase: in
          seconds: 4
          say:
            en: Opening.
            es: Se abre.
        - phase: out
          seconds: 6
          say:
            en: And letting go.
            es: Y se suelta.
  - step:
      title:
        en: Standing still
        es: Quietud
      animation: standing
  - say:
      en: With your arms at rest, you might notice how tall you are, and how wide. All of that room is yours.
      es: Con los brazos en reposo, puedes notar tu altura y tu anchura. Todo ese espacio es tuyo.
  - pause: 4
