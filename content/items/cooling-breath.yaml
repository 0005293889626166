type: breathing
title:
  en: Cooling breath
  es: Respiración refrescante
description:
  en: Sip cool air through your lips and let warm air out through your nose. For the moments before you say something you can’t take back.
  es: Sorbe aire fresco entre los labios y suelta el aire tibio por la nariz. Para antes de decir algo que no tenga vuelta atrás.
isPremium: false
firstAidNeeds: [anger]
patternTags: [fight]
triggerTags: [conflict, not_being_heard]
isBundled: true
script:
  - say:
      en: Something has made you angry, and you may have good reason. Nobody here is going to talk you out of it.
      es: Algo te ha dado rabia, y puede que tengas motivos. Aquí nadie va a convencerte de lo contrario.
  - pause: 2
  - say:
      en: This is only about the heat. Where is it strongest? The face, the chest, the hands?
      es: Solo vamos a ocuparnos del calor. ¿Dónde es más fuerte? ¿En la cara, en el pecho, en las manos?
  - pause: 5
  - say:
      en: You might round your lips, as if around a straw, and sip the air in. Then it leaves through your nose.
      es: Puedes redondear los labios, como para silbar, y sorber el aire. Luego sale por la nariz.
  - pause: 1
  - say:
      en: If cool air bothers your teeth or your chest, breathing in through the nose is a gentler way.
      es: Si el aire frío te molesta en los dientes o en el pecho, es más suave inhalar por la nariz.
  - pause: 1
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: Sipping the air in.
            es: Sorbe el aire.
        - phase: out
          seconds: 6
          say:
            en: Out through the nose.
            es: Sale por la nariz.
  - say:
      en: There may be a small cold patch on your tongue. When the argument starts up in your head, that patch is somewhere else to go.
      es: Tal vez notes un punto frío en la lengua. Si la discusión vuelve a tu cabeza, puedes regresar a ese punto.
  - breathe:
      repeat: 3
      phases:
        - phase: in
          seconds: 4
          say:
            en: Cool air in.
            es: Entra aire fresco.
        - phase: out
          seconds: 6
          say:
            en: Warm air out.
            es: Sale aire tibio.
  - say:
      en: For the last two, your hands could lie open, with the palms up.
      es: En las dos últimas, las manos pueden quedar abiertas, con las palmas hacia arriba.
  - breathe:
      repeat: 2
      phases:
        - phase: in
          seconds: 4
          say:
            en: One more sip.
            es: Un sorbo más.
        - phase: out
          seconds: 7
          say:
            en: And some heat goes with it.
            es: Y se va algo de calor.
  - say:
      en: Back to ordinary breathing. If you are still boiling, it is fine to take longer before you speak to anyone.
      es: La respiración vuelve a ser la de siempre. Si aún hierves por dentro, está bien esperar más antes de hablar con nadie.
  - pause: 3
  - say:
      en: What matters to you will still matter in twenty minutes, and you may find better words for it by then.
      es: Lo que te importa seguirá importando dentro de veinte minutos, y quizá entonces encuentres mejores palabras.
  - pause: 2
