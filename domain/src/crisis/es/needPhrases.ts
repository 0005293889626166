import type { FirstAidNeed } from '../../content';

export const ES_NEED_PHRASES: Record<FirstAidNeed, string[]> = {
  insomnia: [
    '(insomnio|dormir|dormirme|duermo|dormido|desvelado|desvelada|desvelo|despierto|despierta|en vela)',
    '(conciliar el sueno|pegar ojo|pego ojo|vueltas en la cama)'
  ],
  stress: [
    '(estres|estresado|estresada|estresante|estresa|presion|presionado|presionada|prisa|prisas|plazo|plazos)',
    '(examen|examenes|fecha limite|mal dia|dia duro|dia pesado)'
  ],
  tension: [
    '(tenso|tensa|tensos|tensas|tension|rigido|rigida|contractura|mandibula|hombros|cuello|espalda|musculos)',
    '(dolor de cabeza|duele la cabeza|aprieto los dientes|no puedo relajarme|no me puedo relajar)'
  ],
  anxiety: [
    '(ansiedad|anciedad|ansioso|ansiosa|panico|nervios|nervioso|nerviosa|angustia|angustiado|angustiada|miedo)',
    '(preocupado|preocupada|preocupa|asustado|asustada|taquicardia|palpitaciones|falta el aire|no puedo respirar)',
    '(corazon|pecho) ... (acelerado|a mil|rapido|apretado|oprimido)'
  ],
  anger: [
    '(enojo|enojado|enojada|enfado|enfadado|enfadada|rabia|ira|furia|furioso|furiosa|coraje|bronca|cabreado|cabreada)',
    '(irritado|irritada|molesto|molesta|frustrado|frustrada|hierve la sangre)',
    '(quiero|voy a|a punto de|ganas de) (gritar|explotar|estallar|romper|golpear)'
  ],
  overwhelm: [
    '(agobio|agobiado|agobiada|abrumado|abrumada|desbordado|desbordada|saturado|saturada|sobrepasado|sobrepasada)',
    '(es demasiado|demasiadas cosas|mil cosas|me supera|no doy abasto|no puedo con todo|no puedo mas|por donde empezar)'
  ],
  difficult_conversation: [
    '(discusion|discuti|discutimos|discutido|discutir|pelea|pelee|peleamos|peleado|conversacion|conflicto|confrontar)',
    '(tengo que|necesito|voy a|debo|como) (hablar|decirle|decirles|contarle|disculparme|pedir perdon)'
  ],
  night_racing_thoughts: [
    '(mente|cabeza|pensamientos|cerebro) ... (no para|no paran|a mil|acelerada|acelerados|no se apaga|no se calla)',
    '(dejar|dejo|parar|paro) de (pensar|darle vueltas)',
    '(dandole vueltas|doy vueltas a|sobrepensando|sobrepensar|rumiando)',
    '(noche|cama|dormir|madrugada|despierto|despierta) ... (pensando|pensamientos|mente|cabeza)'
  ]
};

export const ES_NEED_EXCEPTIONS = [
  'no (estoy|me siento) (enojado|enojada|enfadado|enfadada|nervioso|nerviosa|estresado|estresada|tenso|tensa)',
  'no (tengo|siento|es) (miedo|ansiedad|rabia|estres)'
];
