type: sound
title: { en: Ocean at night, es: El mar de noche }
description:
  en: Slow waves break along a beach and draw back through the foam, no two alike.
  es: Olas lentas rompen a lo largo de la playa y se retiran entre la espuma. No hay dos iguales.
isPremium: false
isSleepItem: true
isBundled: true
soundscape: ocean
