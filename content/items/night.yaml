type: sound
title: { en: Summer night, es: Noche de verano }
description:
  en: Crickets call across a still field, a few close by and many far away.
  es: 'Los grillos cantan en un campo en calma: unos pocos cerca y muchos a lo lejos.'
isPremium: false
isSleepItem: true
soundscape: night
