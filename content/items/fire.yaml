type: sound
title: { en: A low fire, es: Fuego de leña }
description:
  en: Logs burning down in the hearth, with a soft rumble and small crackles.
  es: Los leños se consumen en la chimenea, con un rumor suave y pequeños chasquidos.
isPremium: true
isSleepItem: true
soundscape: fire
