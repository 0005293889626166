type: sound
title: { en: Stream over stones, es: Arroyo entre piedras }
description:
  en: Shallow water finds its way round the stones. Busy enough to cover voices in the next room.
  es: El agua se abre paso entre las piedras. Su murmullo ayuda a tapar las voces del cuarto de al lado.
isPremium: true
isSleepItem: true
soundscape: stream
