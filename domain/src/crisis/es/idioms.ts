/** Everyday wording that contains a crisis phrase. Its words are masked before the crisis phrases are matched. */
export const ES_IDIOMS = [
  // Figures of speech
  'suicidio (politico|profesional|social|laboral|economico|financiero|comercial|electoral|academico)',
  '(mision|escuadron|plan de negocio|ritmo|precio) suicida',
  '(morir|morirme|muero|muriera|muerto|muerta) (de|del) [la] (risa|verguenza|hambre|sueno|frio|calor|ganas|amor|envidia|aburrimiento|cansancio|viejo|vieja|sed|susto|ternura|nervios|curiosidad|oso)',
  '(morir|morirme) de la pena',
  'verguenza ... (queria|quise) (morir|morirme)',
  'no [me] (quiero|queria|quisiera|quiere) (morir|morirme)',
  '(matarme|matar|mato) (trabajando|estudiando|entrenando|limpiando|haciendo|cocinando|corriendo|a trabajar|a estudiar|a entrenar|a limpiar|de risa|de la risa|en el gimnasio|en el gym)',
  '(va a|van a|vas a|quiere|quieren|acabara por|terminara por) matarme',
  '(quitarme|quitandome) la vida social',
  '(acabar|terminar|acabo|termino) con mi vida (social|de soltero|de soltera|sedentaria|laboral|amorosa)',
  'sobredosis de (azucar|cafe|cafeina|chocolate|dulces|ternura|amor|informacion|series|noticias|realidad|trabajo|futbol|navidad|familia|nostalgia)',
  '(pegarme|darme|pegar|pego) un tiro en el pie',
  'soga al cuello',
  '(carta|cartas|nota|notas) de despedida (a|para) [un|una|mi|mis|el|la|los] (colega|colegas|companero|companera|companeros|equipo|jefe|jefa)',
  '(tirarme|lanzarme|saltar|tirar) ... (en paracaidas|en parapente|en bungee|haciendo puenting)',
  'no (pienso|voy a|vale la pena|quiero) matarme por',
  'no (queria|quiso|quiere|pretendia) (hacerme dano|lastimarme|herirme)',
  '(quemarme|quemar) con (tanto|el) trabajo',
  'la muerte (de|del)',
  '(lugar|sitio|ciudad|casa|barrio|zona|dinero|alcanza|da|forma|manera|modo) (para|de) vivir',
  '(feliz|alegria|suerte|agradecido|agradecida|alegro) (de|por) (vivir|estar vivo|estar viva)',

  // Grooming and accidents
  '(cortarme|cortar|corto|corte|cortado|cortandome|cortando) (el|las|la|un|una) (pelo|cabello|flequillo|fleco|unas|barba|puntas|melena|dedo|trozo|pedazo|rebanada)',
  '(quemarme|quemar) (las pestanas|en el trabajo|al sol|con el sol)',
  '<herirse> ... <tarea>',
  '<tarea> ... me (corte|he cortado|queme|lastime)',
  'casi me mato'
];
