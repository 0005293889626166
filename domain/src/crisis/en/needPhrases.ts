import type { FirstAidNeed } from '../../content';

export const EN_NEED_PHRASES: Record<FirstAidNeed, string[]> = {
  insomnia: ['(insomnia|sleep|sleeping|asleep|slept|sleepless|awake|tossing and turning|keep waking|up all night)'],
  stress: [
    '(stress|stressed|stresed|stressful|stressing|pressure|pressured|deadline|deadlines|rushed|rushing|hectic|frazzled)',
    '(exam|exams|workload|overworked|busy|running late|rough day|long day|bad day|hard day)'
  ],
  tension: [
    '(tense|tensed|tension|stiff|clenched|clenching|knots|knotted|headache|jaw|shoulders|neck|muscles|grinding)',
    '(wound up|cant relax|back hurts|back is tight|restless)'
  ],
  anxiety: [
    '(anxious|anxiety|anxeity|anxios|panic|panicking|panicky|nervous|nerves|worried|worry|worrying|scared|afraid)',
    '(dread|dreading|terrified|frightened|fear|uneasy|jittery|on edge|freaking out|cant breathe|short of breath)',
    '(heart|chest) ... (racing|pounding|tight|hammering)',
    '(tight chest|racing heart|palpitations)'
  ],
  anger: [
    '(angry|anger|furious|rage|raging|mad|livid|fuming|seething|irritated|irritable|annoyed|frustrated|pissed|resentful)',
    '(want to|going to|about to|could) (scream|explode|snap|punch|hit|smash|yell)',
    '(lost|lose|losing) my (temper|cool)'
  ],
  overwhelm: [
    '(overwhelm|overwhelmed|overwelmed|overwhelming|overloaded|swamped|drowning|burnout|burnt out|burned out)',
    '(too much|too many things|all at once|everything at once|piling up|falling apart|where to start|where to begin)',
    'cant (cope|keep up|handle|think straight)'
  ],
  difficult_conversation: [
    '(argument|argued|arguing|quarrel|confront|confrontation|conversation|apologise|apologize|conflict|fell out)',
    '(had|having|after) (a|another|the|our) [big|huge] (fight|row)',
    '(have|need|got|going|about|how) to (talk|speak|tell|bring up|break up)',
    '(fight|fought|fighting) with'
  ],
  night_racing_thoughts: [
    '(mind|thoughts|brain|head) ... (racing|spinning|looping|wont stop|wont shut|wont switch|wont slow|going round)',
    '(racing thoughts|overthinking|overthink|ruminating|replaying|keep thinking|keep going over)',
    'cant (stop thinking|switch off|turn off my|shut off my|quiet my)',
    '(awake|bed|night|sleep) ... (thinking|thoughts|worrying|mind|brain)'
  ]
};

export const EN_NEED_EXCEPTIONS = ['(not|no longer) [feel|feeling] (angry|mad|anxious|worried|scared|stressed|tense)'];
