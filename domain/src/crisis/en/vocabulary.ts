import type { Vocabulary } from '../matching/types';

export const EN_VOCABULARY: Vocabulary = {
  wordLists: {
    want: [
      'want to|wanted to|wanting to|wants to|wish to|would like to|would love to|long to|longing to|desire to',
      'wish i could|wished i could|wishing i could|wish i would|would rather|would prefer to|if only i could',
      'urge to|urges to|tempted to|ready to|deserve to|praying to|pray to|hoping to'
    ],
    intend: [
      'going to|about to|plan to|plans to|planning to|planned to|decided to|intend to|need to|time to|how to',
      'tried to|try to|trying to|attempted to|way to|ways to|i will|might|i may|i could|i should|should i',
      'might as well|telling me to|tells me to|courage to|guts to|easier to|easy to|like to|enough to'
    ],
    consider: [
      'think about|think of|thinking about|thinking of|thought about|thought of|thoughts about|thoughts of',
      'feel like|felt like|feeling like|consider|considered|considering|contemplating|contemplated|planning on',
      'fantasize about|fantasizing about|daydream about|dream of|imagine|imagined|imagining|picture|picturing',
      'close to|researching|researched'
    ],
    wish: ['wish|wished|wishing|wishes|hope|hoped|hoping|hopes|pray|prayed|praying|if only'],
    refuse: [
      'not want to|not wanting to|no longer want to|never want to|no desire to|no wish to|would rather not',
      'not think i want to|not sure i want to|not know if i want to|not deserve to'
    ],
    unable: ['cant|not think i can|not know if i can|not sure i can|not know how to|much longer i can|no strength to'],
    anymore: ['anymore|any more|any longer|much longer|for much longer|no more|at all|another day|one more day'],
    end: ['$|and|but|because|i|or|if|tbh|lol|fr|ngl|already|now|right now|tonight|soon|sometimes|most days'],
    forever: ['forever|for ever $|for good|permanently|once and for all'],
    nobody: ['nobody|no one|no body|not one person|not think anyone|doubt anyone|if anyone|whether anyone'],
    gone: [
      'gone|dead|not alive|no longer alive|no longer here|no longer around|never born|out of the picture',
      'not here $|not here anymore|not here at all|not around $|not around anymore|not in it $|not in this world'
    ],
    living: [
      'living $|living anymore|being alive|be alive|stay alive|staying alive|to live $|live anymore|live another day',
      'existing $|existing anymore|to exist $|exist anymore|go on living|being here anymore|to be here anymore',
      'wake up anymore|waking up anymore|part of this world|in this world anymore|with life anymore'
    ],
    absence: [
      'not be here $|not be here anymore|not be here at all|not to be here $|not being here $|not being here anymore',
      'not being here at all|not be around $|not be around anymore|not being around anymore|not exist at all',
      'not existing|not to exist|stop existing|stopped existing|not be alive|be dead $|being dead|i was dead $',
      'i died $|my death|my own death|never wake up $|never wake up again|never waking up|never woke up',
      'not have to wake up $|not have to wake up again|never have to wake up $|never have to wake up again'
    ],
    appealing: [
      'better|best|easier|simpler|nice|nicer|relief|relieved|peace|peaceful|comfort|comforting|calm|calms|tempting',
      'appealing|favor|favour|kinder|mercy|kindness|blessing|release|welcome|crave|craving|want|prefer|rather'
    ],
    tired: ['tired of|sick of|done with|had enough of|fed up with|fed up of|exhausted by|exhausted from|weary of'],
    pills: [
      'pills|tablets|meds|medication|medications|medicine|painkillers|antidepressants|paracetamol|tylenol',
      'acetaminophen|ibuprofen|aspirin|insulin|xanax|opioids'
    ],
    weapon: ['gun|pistol|shotgun|rifle|knife|knives|razor|razors|blade|blades|rope'],
    height: [
      'bridge|platform|roof|rooftop|building|balcony|cliff|ledge|overpass|window|tower|car park|parking garage|floor'
    ],
    vehicle: ['train|bus|truck|lorry|car|subway|tube|traffic|tracks'],
    skin: ['wrist|wrists|arm|arms|forearm|forearms|thigh|thighs|legs|skin|veins|throat'],
    injure: ['hurt|harm|cut|burn|stab|injure|mutilate|poison|starve|drown|suffocate|strangle|shoot|hang|gas'],
    injured: [
      'hurt|hurting|cut|cutting|burn|burned|burnt|burning|hit|hitting|punch|punched|punching|scratch|scratched',
      'scratching|bite|biting|bang|banged|banging|starve|starving|bruise|bruised|crash|crashing'
    ],
    chore: [
      'shaving|cooking|chopping|slicing|peeling|dicing|baking|ironing|gardening|lifting|skiing|playing|running',
      'making dinner|making lunch|making breakfast|making tea|making coffee|washing up|opening|moving|training',
      'exercising|working out|hiking|climbing|yoga|gym|oven|stove|pan|by accident|accidentally|by mistake'
    ]
  },
  spellings: {
    'i am': 'im',
    'i have': 'ive',
    'i will': 'ill',
    'i would': 'id',
    'i am going to': 'imma|ima',
    'can not': 'cant|cannot|cnt',
    'could not': 'couldnt',
    'do not': 'dont|dnt',
    'does not': 'doesnt',
    'did not': 'didnt',
    'is not': 'isnt|aint',
    'was not': 'wasnt|werent',
    'had not': 'hadnt',
    'will not': 'wont',
    'would not': 'wouldnt',
    'should not': 'shouldnt',
    'should have': 'shouldve',
    'what is': 'whats',
    'there is': 'theres',
    'it is': 'its',
    'it would': 'itd',
    'it will': 'itll',
    'life is': 'lifes',
    'tonight is': 'tonights',
    'they would': 'theyd',
    'they will': 'theyll',
    'want to': 'wanna|wana|wanto',
    'going to': 'gonna|gona|gunna|finna',
    'trying to': 'tryna',
    'kill myself': 'kms|killmyself',
    'self harm': 'selfharm',
    about: 'abt|bout',
    anyone: 'anybody',
    be: 'b',
    because: 'cos|cuz|bc',
    better: 'beter',
    burden: 'burdon|berden',
    cutting: 'cuting|cuttin',
    dead: 'ded',
    die: 'diee',
    disappear: 'dissapear',
    dying: 'dieing',
    everyone: 'everybody',
    fantasize: 'fantasise',
    fantasizing: 'fantasising',
    'in front': 'infront',
    kill: 'kil|kll',
    killing: 'kiling|killin',
    life: 'lyfe|lif|lfie',
    living: 'livin|liveing',
    nobody: 'noone',
    pills: 'pils',
    suicide: 'sewerslide|suiside|sucide|suacide|sooicide|suecide',
    suicidal: 'suicidle|suisidal|sucidal|sewerslidal',
    thinking: 'thinkin|thinkng',
    to: '2',
    tonight: 'tonite|2nite',
    want: 'wnat|wnt',
    was: 'were',
    wish: 'whish'
  },
  typoTolerantWords: ['suicide', 'suicidal', 'myself', 'overdose', 'overdosed', 'disappear', 'anymore', 'without'],
  ignoredWords: [
    'just|jus|really|rly|honestly|actually|literally|seriously|simply|truly|genuinely|lowkey|kinda|finally|even|ever',
    'still|very|so|such|quietly|probably|maybe|totally|completely|constantly|often|always|fucking|fuckin|damn'
  ]
};
