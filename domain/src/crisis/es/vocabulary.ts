import type { Vocabulary } from '../matching/types';

export const ES_VOCABULARY: Vocabulary = {
  wordLists: {
    querer: [
      'quiero|quisiera|queria|querria|quise|querido|queriendo|querer|quiere|deseo|desearia|deseando|gustaria',
      'encantaria|prefiero|preferiria|ganas de|deseos de|impulso de|impulsos de|necesidad de|tentacion de|merezco',
      'ojala pudiera|necesito|lista para|listo para'
    ],
    planear: [
      'voy a|iba a|a punto de|decidido|decidi|planeo|planeando|planeado|plan para|planes de|intente|intentado',
      'intentar|trate de|tratado de|deberia|podria|forma de|formas de|manera de|maneras de|valor para|valor de',
      'hora de|mejor|mejor seria|mejor es|mas facil|salida es|solucion es|metodos para'
    ],
    pensar: [
      'pienso|pienso en|pensando en|pensado en|pensado|pense en|pensar en|pensaba en|idea de|ideas de',
      'pensamientos de|fantaseo con|sueno con|imagino|considerado|considerando|planteo|planteado|por la cabeza'
    ],
    ojala: ['ojala|ojala que|espero|deseo|desearia|quisiera|rezo para|rezo por|pido|gustaria|preferiria|quiero'],
    fin: ['$|y|pero|porque|ya|hoy|ahora|esta noche|pronto|de una vez|a veces|no|estoy|jaja'],
    definitivo: ['para siempre|definitivamente|de una vez por todas|eternamente|permanentemente'],
    harto: ['cansado de|cansada de|canse de|harto de|harta de|harte de|agotado de|agotada de'],
    faltara: [
      'muriera|muriese|muero|desapareciera|desapareciese|desaparezco|faltara|falto|no existiera|no existiese',
      'no estuviera|no estuviese|ya no estoy|no este|estuviera muerto|estuviera muerta|dejara de existir|no despertara'
    ],
    vivir: [
      'de vivir $|para vivir $|vivir mas $|seguir viviendo $|seguir vivo|seguir viva|estar vivo|estar viva',
      'seguir con vida|seguir existiendo|de existir|seguir en este mundo|estar en este mundo'
    ],
    ausencia: [
      'no despertar $|no despertar mas|no despertar nunca|no despertarme mas|no despertarme nunca|no despertar jamas',
      'no volver a despertar|no volviera a despertar|no volver a despertarme|no existir|no estar aqui $|no estar mas $',
      'estar muerto $|estar muerta $|dejar de existir|mi muerte|me fuera para siempre|no haber nacido'
    ],
    alivio: ['mejor|mas facil|alivio|paz|descanso|descansar|descansaria|descansarian|consuelo|consuela|favor|calma'],
    pastillas: [
      'pastillas|pildoras|pastis|medicamentos|medicinas|medicacion|somniferos|calmantes|antidepresivos',
      'ansioliticos|tranquilizantes|paracetamol|clonazepam'
    ],
    lugar: [
      'puente|balcon|ventana|azotea|edificio|terraza|techo|tejado|acantilado|barranco|precipicio|vacio|viaducto',
      'tren|metro|vias|camion|coche|carro|autobus|trafico'
    ],
    piel: ['venas|munecas|brazos|muslos|piernas|piel|antebrazos|cuello'],
    herirse: [
      'corto|corte|cortado|cortarme|cortandome|quemo|queme|quemado|quemarme|golpeo|golpee|golpearme|pego|pegarme',
      'arano|arane|aranarme|rasguno|rasco|muerdo|lastimo|lastime|hice dano|hago dano|hecho dano'
    ],
    tarea: [
      'cocinando|cocinar|cocinaba|afeitandome|afeitarme|afeitaba|depilandome|picando|picar|pelando|pelar|jugando',
      'corriendo|entrenando|levantando|planchando|gimnasio|horno|sarten|sin querer|por accidente|accidentalmente'
    ]
  },
  spellings: {
    acabar: 'akabar|acavar',
    ahorcarme: 'aorcarme|horcarme|orcarme',
    aguanto: 'awanto',
    dano: 'danio|danyo',
    de: 'd',
    estoy: 'stoy',
    existir: 'esistir|exsistir',
    hacerme: 'acerme|haserme|aserme',
    matarme: 'matarm',
    morir: 'mori|morirr',
    morirme: 'morirm|morime',
    nadie: 'nadien|naide',
    ojala: 'ohala|hojala|ojalaa',
    para: 'pa',
    por: 'x',
    porque: 'xq|pq|porq|xk',
    que: 'q|k|ke',
    quiero: 'kiero|qiero|quero|kero|qro|quierp|quieor',
    quisiera: 'kisiera|quiciera',
    quitarme: 'kitarme',
    suicidarme: 'suisidarme',
    suicidio: 'suisidio',
    vida: 'bida',
    vivir: 'bibir|vibir|bivir',
    voy: 'boy|voi'
  },
  typoTolerantWords: ['suicidio', 'suicidar', 'suicidarme', 'autolesion', 'sobredosis', 'desaparecer'],
  ignoredWords: [
    'yo|solo|solamente|simplemente|realmente|sinceramente|seriamente|literalmente|constantemente|muy|tan|mucho',
    'muchas|tantas|puta|puto|pinche|maldita|maldito|siquiera|neta'
  ]
};
