- id: card-001
  text:
    en: The reply you write in ten minutes will still count as a reply.
    es: La respuesta que escribas dentro de diez minutos seguirá siendo una respuesta.
- id: card-002
  text:
    en: Before you rethink your whole life, have lunch.
    es: Antes de replantearte la vida entera, come algo.
- id: card-003
  text:
    en: Where are your shoulders right now?
    es: ¿Dónde tienes los hombros ahora mismo?
- id: card-004
  text:
    en: Their short message may only mean that they were on a bus.
    es: Quizá ese mensaje tan seco solo signifique que iba en el autobús.
- id: card-005
  text:
    en: Three in the morning is a poor judge of character, yours included.
    es: Las tres de la mañana juzgan muy mal a la gente, también a ti.
- id: card-006
  text:
    en: A no on Monday is kinder than a cancellation on Friday.
    es: Un no el lunes es más amable que cancelar el viernes.
- id: card-007
  text:
    en: Open the document. That can be the whole of step one.
    es: Abre el documento. El primer paso puede ser solo eso.
- id: card-008
  text:
    en: You learned that reaction somewhere it made sense.
    es: Esa reacción la aprendiste en un lugar donde tenía sentido.
- id: card-009
  text:
    en: The water takes three minutes to boil. You could take them too.
    es: El agua tarda tres minutos en hervir. Tú también podrías tomártelos.
- id: card-010
  text:
    en: A shaky voice delivers the same words.
    es: Una voz que tiembla entrega las mismas palabras.
- id: card-011
  text:
    en: What were you dreading this time last year?
    es: ¿Qué temías hace un año por estas fechas?
- id: card-012
  text:
    en: Some of today’s list belongs to next week.
    es: Parte de la lista de hoy es de la semana que viene.
- id: card-013
  text:
    en: An apology travels better without a “but” on the back.
    es: Una disculpa llega mejor sin un «pero» a cuestas.
- id: card-014
  text:
    en: Noticing an hour late is earlier than noticing next week.
    es: Darte cuenta una hora después ya es mucho antes que la semana que viene.
- id: card-015
  text:
    en: Look at the furthest thing you can see. Your eyes have been indoors all day.
    es: Mira lo más lejano que alcances a ver. Tus ojos llevan todo el día encerrados.
- id: card-016
  text:
    en: Guilt also turns up when you have only done something new.
    es: La culpa también aparece cuando solo has hecho algo nuevo.
- id: card-017
  text:
    en: It is rarely about the dishes. Wash them, then ask.
    es: Casi nunca es por los platos. Lávalos y luego pregunta.
- id: card-018
  text:
    en: The friend you owe a message would rather have it late than not at all.
    es: Esa persona a la que debes un mensaje prefiere recibirlo tarde a no recibirlo.
- id: card-019
  text:
    en: Anger is good at finding the problem. Let someone calmer write the email.
    es: La rabia sabe encontrar el problema. Que el correo lo escriba alguien más tranquilo.
- id: card-020
  text:
    en: “I don’t know yet” is an accurate report.
    es: «Todavía no lo sé» es un informe exacto.
- id: card-021
  text:
    en: You needn’t finish being sad before you go for a walk.
    es: No hace falta terminar de estar triste para salir a caminar.
- id: card-022
  text:
    en: Whose voice is that, the one that says “typical”?
    es: ¿De quién es esa voz que dice «tenías que ser tú»?
- id: card-023
  text:
    en: Leave one thing at good enough, and see who notices.
    es: Deja una cosa en «así está bien» y mira quién lo nota.
- id: card-024
  text:
    en: When you leave the room, say when you’ll be back.
    es: Cuando salgas de la habitación, di cuándo vas a volver.
- id: card-025
  text:
    en: The words that came to you afterwards can still be said.
    es: Las palabras que se te ocurrieron después todavía se pueden decir.
- id: card-026
  text:
    en: There will always be laundry. Sit down anyway.
    es: Siempre habrá ropa por lavar. Siéntate igual.
- id: card-027
  text:
    en: Thank someone for a thing they do so often that it has become invisible.
    es: Agradece algo que alguien hace tan a menudo que ya no se ve.
- id: card-028
  text:
    en: Rehearsing it a ninth time will not give you their lines.
    es: Ensayarlo por novena vez no te dará las frases de la otra persona.
- id: card-029
  text:
    en: Try “this week” where you were about to say “always”.
    es: Prueba a decir «esta semana» donde ibas a decir «siempre».
- id: card-030
  text:
    en: Someone can be in a bad mood near you without it being your job.
    es: Alguien puede estar de mal humor a tu lado sin que sea tarea tuya.
- id: card-031
  text:
    en: Toast is a dinner. Some days it is a triumph.
    es: Una tostada es una cena. Algunos días es una hazaña.
- id: card-032
  text:
    en: The unopened letter weighs more than most opened ones.
    es: La carta sin abrir pesa más que casi todas las abiertas.
- id: card-033
  text:
    en: Urgent for whom?
    es: ¿Urgente para quién?
- id: card-034
  text:
    en: Your body may get the news that it’s over a day after you do.
    es: Puede que tu cuerpo se entere un día después que tú de que ya pasó.
- id: card-035
  text:
    en: You can understand their reasons and still mind.
    es: Puedes entender sus motivos y que te siga doliendo.
- id: card-036
  text:
    en: Walk to the next room at the speed of someone who is on time.
    es: Ve a la otra habitación al paso de quien llega a tiempo.
- id: card-037
  text:
    en: Nobody else has kept the recording of what you said at that party.
    es: Nadie más conserva la grabación de lo que dijiste en aquella fiesta.
- id: card-038
  text:
    en: A hint is a request with the address left off.
    es: Una indirecta es una petición enviada sin dirección.
- id: card-039
  text:
    en: Missing a day is part of every habit that has ever lasted.
    es: Saltarse un día forma parte de todos los hábitos que han durado.
- id: card-040
  text:
    en: What went right today so quietly that you missed it?
    es: ¿Qué salió bien hoy con tan poco ruido que ni lo notaste?
- id: card-041
  text:
    en: Let them carry one of the bags.
    es: Deja que te lleven una de las bolsas.
- id: card-042
  text:
    en: Hard things are sometimes easier to say side by side, facing the road.
    es: A veces lo difícil se dice mejor de lado, mirando los dos el camino.
- id: card-043
  text:
    en: A thought does not become truer by arriving often.
    es: Un pensamiento no se vuelve más cierto por venir a menudo.
- id: card-044
  text:
    en: Resentment often marks the spot where a no was buried.
    es: El rencor suele marcar el sitio donde se enterró un no.
- id: card-045
  text:
    en: Write it down. Paper doesn’t lie awake.
    es: Escríbelo. El papel no se desvela.
- id: card-046
  text:
    en: You can start the day again at four in the afternoon.
    es: Puedes volver a empezar el día a las cuatro de la tarde.
- id: card-047
  text:
    en: If you win the argument, you still have to have breakfast together.
    es: Aunque ganes la discusión, mañana habrá que desayunar en la misma mesa.
- id: card-048
  text:
    en: Is it a problem to solve, or an afternoon to get through?
    es: ¿Es un problema que resolver o una tarde que hay que pasar?
- id: card-049
  text:
    en: Confidence tends to arrive late, once the work is under way.
    es: La confianza suele llegar tarde, cuando el trabajo ya está en marcha.
- id: card-050
  text:
    en: Say which restaurant you would actually like.
    es: Di a qué restaurante te gustaría ir de verdad.
- id: card-051
  text:
    en: Silence can be someone looking hard for the right word.
    es: Un silencio puede ser alguien buscando con empeño la palabra justa.
- id: card-052
  text:
    en: You decided with what you knew then. The rest arrived later.
    es: Decidiste con lo que sabías entonces. Lo demás llegó después.
- id: card-053
  text:
    en: Step outside for as long as one song.
    es: Sal a la calle lo que dura una canción.
- id: card-054
  text:
    en: Tiredness does a convincing impression of failure.
    es: El cansancio imita muy bien al fracaso.
- id: card-055
  text:
    en: Keep your grandmother’s recipe. You can leave her way of worrying.
    es: Quédate con la receta de tu abuela. Su forma de preocuparse puedes dejarla.
- id: card-056
  text:
    en: “Can I try that again?” works in the middle of a sentence.
    es: «¿Puedo empezar de nuevo?» sirve incluso a mitad de una frase.
- id: card-057
  text:
    en: An empty hour in the calendar is not a vacancy.
    es: Una hora libre en la agenda no es una vacante.
- id: card-058
  text:
    en: You have pictured the worst. Now give the most likely a turn.
    es: Ya imaginaste lo peor. Ahora dale su turno a lo más probable.
- id: card-059
  text:
    en: Lower your voice and see whether the point survives. It usually does.
    es: Baja la voz y mira si el argumento sobrevive. Suele hacerlo.
- id: card-060
  text:
    en: Relief and sadness can come in the same envelope.
    es: El alivio y la tristeza pueden venir en el mismo sobre.
- id: card-061
  text:
    en: Clear one corner of the table. Eat there.
    es: Despeja una esquina de la mesa. Come ahí.
- id: card-062
  text:
    en: Who leaves you less tired than they found you? Ring them.
    es: ¿Quién te deja con más energía de la que tenías? Llama a esa persona.
- id: card-063
  text:
    en: Checking again will buy you about four minutes.
    es: Volver a comprobarlo te dará unos cuatro minutos de calma.
- id: card-064
  text:
    en: When someone praises your work, try “thank you” and then stop.
    es: Cuando elogien tu trabajo, prueba a decir «gracias» y nada más.
- id: card-065
  text:
    en: A limit can be set in a warm voice.
    es: Un límite se puede poner con voz cálida.
- id: card-066
  text:
    en: The queue moves at the same speed with your jaw unclenched.
    es: La fila avanza a la misma velocidad si aflojas la mandíbula.
- id: card-067
  text:
    en: Under “you never listen” there is often “I miss you”.
    es: Debajo de «nunca me escuchas» suele haber un «te extraño».
- id: card-068
  text:
    en: A feeling can be real and still have its facts wrong.
    es: Un sentimiento puede ser real y tener mal los datos.
- id: card-069
  text:
    en: What would you drop if you had a cold? Could you drop it anyway?
    es: ¿Qué dejarías de hacer si tuvieras gripe? ¿Podrías dejarlo de todos modos?
- id: card-070
  text:
    en: People can’t make room for a need they have never been told about.
    es: Nadie puede hacerle sitio a una necesidad de la que no sabe nada.
- id: card-071
  text:
    en: The old habit came back because it knows the way. It needn’t stay for dinner.
    es: El viejo hábito volvió porque conoce el camino. No tiene por qué quedarse a cenar.
- id: card-072
  text:
    en: Drink this one while it is still hot.
    es: Tómate esta taza mientras aún está caliente.
- id: card-073
  text:
    en: Being misunderstood for an evening is survivable.
    es: Se puede sobrevivir a que no te entiendan durante una tarde.
- id: card-074
  text:
    en: Ask one more question before you give your view.
    es: Haz una pregunta más antes de dar tu opinión.
- id: card-075
  text:
    en: The last straw gets the blame. Have a look at the rest of the load.
    es: La última gota se lleva la culpa. Mira qué más había en el vaso.
- id: card-076
  text:
    en: You are allowed a hobby that you stay bad at.
    es: Puedes tener una afición que se te siga dando mal.
- id: card-077
  text:
    en: Tomorrow’s problem will be met by someone who has had breakfast.
    es: Del problema de mañana se ocupará alguien que ya habrá desayunado.
- id: card-078
  text:
    en: Feeling nothing is sometimes what too much feels like.
    es: A veces, no sentir nada es la forma que toma sentir demasiado.
- id: card-079
  text:
    en: One quarrel, one subject. The others can book their own.
    es: Una discusión, un tema. Los demás, que pidan turno.
- id: card-080
  text:
    en: Put the phone in another room and see which of you copes.
    es: Deja el teléfono en otra habitación y mira cuál de los dos lo lleva mejor.
- id: card-081
  text:
    en: What is the hurry helping you not to notice?
    es: ¿Qué te está ayudando a no ver tanta prisa?
- id: card-082
  text:
    en: A child who hears you apologise learns that it can be done.
    es: Un niño que te oye pedir perdón aprende que se puede.
- id: card-083
  text:
    en: When both options are decent, choosing is most of the job.
    es: Cuando las dos opciones son buenas, elegir es casi todo el trabajo.
- id: card-084
  text:
    en: Laughing in a bad week is not disloyal to the bad week.
    es: Reírte en una mala semana no es traicionar a la mala semana.
- id: card-085
  text:
    en: Stand at your own front door for one breath before you go in.
    es: Quédate una respiración ante tu puerta antes de entrar.
- id: card-086
  text:
    en: Their disappointment is a feeling, not an invoice.
    es: Su decepción es un sentimiento, no una factura.
- id: card-087
  text:
    en: Tell someone the unfinished version.
    es: Cuéntale a alguien la versión sin terminar.
- id: card-088
  text:
    en: The thing you didn’t say in anger today will appear on no list. It counts.
    es: Lo que hoy no dijiste con rabia no saldrá en ninguna lista. Y cuenta.
- id: card-089
  text:
    en: Bored, lonely and hungry all knock in much the same way. Ask who it is.
    es: El aburrimiento, la soledad y el hambre llaman casi igual. Pregunta quién es.
- id: card-090
  text:
    en: You can love someone and need them to stop talking for a bit.
    es: Puedes querer a alguien y necesitar que deje de hablar un rato.
- id: card-091
  text:
    en: Leave ten minutes early and meet a different version of the traffic.
    es: Sal diez minutos antes y conocerás otra versión del tráfico.
- id: card-092
  text:
    en: What would a camera have seen? Start there.
    es: ¿Qué habría visto una cámara? Empieza por ahí.
- id: card-093
  text:
    en: Changing your mind is what the thinking was for.
    es: 'Pensar sirve justo para eso: para poder cambiar de opinión.'
- id: card-094
  text:
    en: A cup of tea, put down without a word, may be an apology. You can take it.
    es: Un café servido sin decir nada puede ser una disculpa. Puedes aceptarlo.
- id: card-095
  text:
    en: 'Give the worry an appointment: six o’clock, ten minutes, bring a pen.'
    es: 'Dale cita a la preocupación: a las seis, diez minutos, con papel y lápiz.'
- id: card-096
  text:
    en: The calm person in the meeting may have their toes curled too.
    es: Puede que la persona tranquila de la reunión también esté apretando los pies.
- id: card-097
  text:
    en: Envy is rude, but it sometimes knows what you want.
    es: La envidia es maleducada, pero a veces sabe lo que quieres.
- id: card-098
  text:
    en: Ask for help while the problem is still boring.
    es: Pide ayuda mientras el problema todavía sea aburrido.
- id: card-099
  text:
    en: One reason is enough. The third starts to sound like a negotiation.
    es: Con un motivo basta. El tercero ya suena a negociación.
- id: card-100
  text:
    en: Something that once kept you awake is now a thing you do on Tuesdays.
    es: Algo que antes te quitaba el sueño es ahora cosa de un martes cualquiera.
- id: card-101
  text:
    en: Look up when they come in. It takes two seconds and says a lot.
    es: Levanta la vista cuando entre. Son dos segundos y dicen mucho.
- id: card-102
  text:
    en: Not every bad day contains a lesson. Some just need a bath.
    es: No todos los días malos traen una lección. Algunos solo piden una ducha.
- id: card-103
  text:
    en: You can own your tenth of it without signing for the rest.
    es: Puedes asumir tu décima parte sin firmar por el resto.
- id: card-104
  text:
    en: Grief keeps odd hours. It may call on you in the cereal aisle.
    es: El duelo tiene horarios raros. Puede visitarte en el pasillo de los cereales.
- id: card-105
  text:
    en: Let them load the dishwasher wrong.
    es: Deja que coloquen mal los platos.
- id: card-106
  text:
    en: Find the part you agree with and say that first.
    es: Busca la parte en la que estás de acuerdo y di eso primero.
- id: card-107
  text:
    en: The tree outside has changed since you last looked.
    es: El árbol de tu calle ha cambiado desde la última vez que lo miraste.
- id: card-108
  text:
    en: If you only relax when everyone is happy, you have a long wait.
    es: Si solo descansas cuando todo el mundo está contento, te queda mucha espera.
- id: card-109
  text:
    en: Put out a glass of water for whoever you will be in the morning.
    es: Deja un vaso de agua para la persona que serás por la mañana.
- id: card-110
  text:
    en: Awkward lasts about a minute. Unsaid can last for years.
    es: La incomodidad dura un minuto. Lo que no se dice puede durar años.
- id: card-111
  text:
    en: How old do you feel in this argument?
    es: ¿Qué edad sientes que tienes en esta discusión?
- id: card-112
  text:
    en: At the end of the list, add what you did that wasn’t on it.
    es: Al final de la lista, añade lo que hiciste y no estaba en ella.
- id: card-113
  text:
    en: Midnight is a fine time to agree to talk on Saturday.
    es: La medianoche es buena hora para quedar en hablarlo el sábado.
- id: card-114
  text:
    en: Enjoying this does not make it more likely to be taken away.
    es: Disfrutarlo no hace más probable que te lo quiten.
- id: card-115
  text:
    en: You liked being asked for help last time. Others are built the same way.
    es: Te gustó que te pidieran ayuda la última vez. A los demás les pasa igual.
- id: card-116
  text:
    en: Name it more exactly. “Stressed” may turn out to be “let down”.
    es: Ponle un nombre más exacto. Puede que «estrés» resulte ser «decepción».
- id: card-117
  text:
    en: The plan was made by someone who didn’t know about today. Amend it.
    es: El plan lo hizo alguien que no sabía cómo vendría el día. Corrígelo.
- id: card-118
  text:
    en: Your parents' kitchen can make anyone fifteen again. Take a walk.
    es: La cocina de tus padres devuelve a cualquiera a los quince años. Da un paseo.
- id: card-119
  text:
    en: When it is nice, say so out loud. It helps the moment stick.
    es: Cuando estés a gusto, dilo en voz alta. Así el momento se queda.
- id: card-120
  text:
    en: The day can be over without being finished.
    es: El día puede acabarse sin estar terminado.
