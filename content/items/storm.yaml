type: sound
title: { en: Distant storm, es: Tormenta lejana }
description:
  en: Thunder rolls a long way off while rain drums on the roof. You are indoors, and there are no sudden claps.
  es: Los truenos retumban muy lejos y la lluvia golpea el tejado. Estás bajo techo y no hay estallidos repentinos.
isPremium: true
isSleepItem: true
soundscape: storm
