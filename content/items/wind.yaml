type: sound
title: { en: Wind in the pines, es: Viento entre los pinos }
description:
  en: Long, low gusts pass through the trees, heard from the sheltered side of the hill.
  es: Ráfagas largas y graves cruzan los árboles. Las oyes desde el lado resguardado de la colina.
isPremium: false
isSleepItem: true
soundscape: wind
