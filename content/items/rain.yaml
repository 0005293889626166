type: sound
title: { en: Steady rain, es: Lluvia constante }
description:
  en: Rain on leaves, paving and a low roof. It thickens and thins a little, and there is no thunder.
  es: Lluvia sobre las hojas, el patio y un tejado bajo. Arrecia y amaina un poco, sin truenos.
isPremium: false
isSleepItem: true
isBundled: true
soundscape: rain
