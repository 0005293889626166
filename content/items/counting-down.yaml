type: breathing
title:
  en: Ten windows
  es: Diez ventanas
description:
  en: Count your breaths backwards as the lights of a hillside village go out, one by one.
  es: Cuenta las respiraciones hacia atrás mientras se apagan, una a una, las luces de un pueblo en la ladera.
isPremium: false
firstAidNeeds: [insomnia, night_racing_thoughts]
isSleepItem: true
script:
  - say:
      en: Across a dark valley there is a village on a hill, and ten of its windows are still lit.
      es: Al otro lado de un valle oscuro hay un pueblo en una ladera, con diez ventanas todavía encendidas.
  - pause: 3
  - say:
      en: With each breath out, someone over there turns off a lamp. All we do is count them down.
      es: Con cada exhalación, alguien allá apaga una lámpara. Lo único que hacemos es contarlas hacia atrás.
  - pause: 2
  - say:
      en: Your breath can be smaller or quicker than mine. And if you lose your place, I will keep it for you.
      es: Tu respiración puede ser más corta o más rápida que la mía. Y si pierdes la cuenta, yo la llevo por ti.
  - pause: 3
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Breathing in, ten.
            es: Inhala, diez.
        - phase: out
          seconds: 6
          say:
            en: Out, and the baker goes to bed.
            es: Exhala, y el panadero se acuesta.
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Breathing in, nine.
            es: Inhala, nueve.
        - phase: out
          seconds: 6
          say:
            en: Out, and a kitchen goes dark.
            es: Exhala, y se apaga una cocina.
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Breathing in, eight.
            es: Inhala, ocho.
        - phase: out
          seconds: 6
          say:
            en: Out, and someone shuts a book.
            es: Exhala, y alguien cierra un libro.
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Breathing in, seven.
            es: Inhala, siete.
        - phase: out
          seconds: 6
          say:
            en: Out, and a baby settles.
            es: Exhala, y un bebé se calma.
  - say:
      en: Every one of those people left something undone today. They are lying down anyway.
      es: Todas esas personas dejaron hoy algo sin hacer. Y se acuestan igual.
  - pause: 9
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Six windows.
            es: Seis ventanas.
        - phase: out
          seconds: 6
          say:
            en: The dishes can soak until morning.
            es: Los platos pueden quedarse en remojo.
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Five windows.
            es: Cinco ventanas.
        - phase: out
          seconds: 6
          say:
            en: A letter is left half written.
            es: Una carta se queda a medias.
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Four windows.
            es: Cuatro ventanas.
        - phase: out
          seconds: 6
          say:
            en: An old dog climbs the stairs.
            es: Un perro viejo sube la escalera.
  - say:
      en: As the hill gets darker, there are more stars above it than there were.
      es: A medida que la ladera se oscurece, hay sobre ella más estrellas que antes.
  - pause: 10
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Only three.
            es: Solo tres.
        - phase: out
          seconds: 7
          say:
            en: Two people say good night.
            es: Dos personas se dan las buenas noches.
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: Only two.
            es: Solo dos.
        - phase: out
          seconds: 7
          say:
            en: Glasses, folded on a table.
            es: Unos lentes, plegados sobre la mesa.
  - breathe:
      repeat: 1
      phases:
        - phase: in
          seconds: 4
          say:
            en: The last one.
            es: La última.
        - phase: out
          seconds: 7
          say:
            en: Small, and yellow, and gone.
            es: Pequeña, amarilla, y ya no está.
  - say:
      en: If the mind wants more, there is another village further along, and another after that.
      es: Si la mente quiere más, hay otro pueblo un poco más allá, y después otro.
  - pause: 10
  - say:
      en: All down the valley, roofs in the dark, and slow breathing under them.
      es: Por todo el valle, tejados a oscuras, y debajo, respiraciones lentas.
  - pause: 8
