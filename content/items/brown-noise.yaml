type: sound
title: { en: Brown noise, es: Ruido marrón }
description:
  en: A deep, even hush that never changes, for softening traffic, neighbours or a room that is too quiet.
  es: Un rumor grave y uniforme que no cambia, para suavizar el tráfico, el ruido del vecindario o un cuarto demasiado silencioso.
isPremium: false
isSleepItem: true
soundscape: brown-noise
