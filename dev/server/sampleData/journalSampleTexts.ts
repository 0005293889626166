import type { BeliefWorksheetData, EmotionName, JournalEntryData } from '@leeward/domain';

type SampleEntry = Partial<Omit<JournalEntryData, 'emotions'>> & {
  daysAgo: number;
  time: string;
  emotions: Partial<Record<EmotionName, number>>;
};

// prettier-ignore
export const SAMPLE_ENTRIES: SampleEntry[] = [
  { daysAgo: 1, time: '18:20', emotions: { tension: 6 }, reactionPattern: 'fight', situation: 'The meeting ran over again', reaction: 'Typed loudly, sighed, and cut Priya off mid-sentence.', insight: 'It was never about the meeting. I was afraid of being late for the children.' },
  { daysAgo: 2, time: '21:45', emotions: { closeness: 8, relief: 6 }, situation: 'Sam and I finally talked about money, on a walk instead of across the table.', differentlyNote: 'I let the silence be a silence. Sam answered after a whole street.' },
  { daysAgo: 4, time: '03:10', emotions: { anxiety: 6 } },
  { daysAgo: 5, time: '08:05', emotions: { anger: 5, overwhelm: 4 }, reactionPattern: 'fight', situation: 'Kit could not find a shoe and we had four minutes.', reaction: 'Heat in my face, voice going up.', differentlyNote: 'One long breath out before I spoke. We were late, and nobody cried.' },
  { daysAgo: 6, time: '16:30', emotions: { calm: 7 }, situation: 'Swam for half an hour and left my phone in the locker.' },
  { daysAgo: 8, time: '19:15', emotions: { guilt: 5, resentment: 4 }, reactionPattern: 'fawn', situation: 'Mum asked us to stay the whole weekend.', reaction: 'Said “of course” before I had looked at the calendar.', insight: '“Let me check” is a complete answer.' },
  { daysAgo: 10, time: '12:40', emotions: { anger: 6, hurt: 5 }, reactionPattern: 'fight', situation: 'Dad said the children run rings round me.', reaction: 'Listed everything he got wrong with us.', differentlyNote: 'Rang back the same evening and said that it had stung.' },
  { daysAgo: 11, time: '20:00', emotions: { joy: 7, gratitude: 8 }, situation: 'Ada read a whole page aloud by herself.' },
  { daysAgo: 14, time: '15:25', emotions: { overwhelm: 7, tension: 6 }, reactionPattern: 'flight', situation: 'Eleven people in the kitchen, all asking me where things go.', reaction: 'Went out to buy milk that we did not need.' },
  { daysAgo: 17, time: '22:30', emotions: { anxiety: 6, tension: 5 }, reactionPattern: 'flight', situation: 'An e-mail from my manager that only said “Got a minute tomorrow?”', reaction: 'Cleaned the oven at ten at night.', insight: 'It was about the holiday rota.' },
  { daysAgo: 19, time: '07:30', emotions: { hope: 6 } },
  { daysAgo: 21, time: '21:10', emotions: { anger: 7, loneliness: 6 }, reactionPattern: 'fight', situation: 'Asked Sam what was wrong three times and got a shrug.', reaction: 'Followed them upstairs, still asking.', insight: 'The harder I knock, the longer the door stays shut.' },
  { daysAgo: 25, time: '10:15', emotions: { anxiety: 7 }, reactionPattern: 'freeze', situation: 'Was asked for a figure in the review and my mind emptied.' },
  { daysAgo: 28, time: '17:50', emotions: { tension: 7, relief: 5 }, reactionPattern: 'fight', situation: 'Sent the report with six minutes to spare.', reaction: 'Snapped at everyone who came near my desk.' },
  { daysAgo: 33, time: '22:05', emotions: { anger: 9, guilt: 7 }, reactionPattern: 'fight', situation: 'A quarrel about the dishwasher that was not about the dishwasher.', reaction: 'Slammed a cupboard.' },
  { daysAgo: 36, time: '02:50', emotions: { anxiety: 8 } },
  { daysAgo: 40, time: '08:15', emotions: { anger: 8, shame: 6 }, reactionPattern: 'fight', situation: 'Shouted at Kit over spilt cereal.', insight: 'I sounded exactly like Dad.' },
  { daysAgo: 44, time: '19:40', emotions: { overwhelm: 8, exhaustion: 7 }, reactionPattern: 'flight', situation: 'Three deadlines and a school costume.', reaction: 'Worked until one in the morning.' },
  { daysAgo: 47, time: '13:00', emotions: { anger: 7, hurt: 7 }, reactionPattern: 'fight', situation: 'My idea was praised when someone else repeated it.' },
  { daysAgo: 52, time: '11:20', emotions: { calm: 5 }, situation: 'A slow morning, for once.' },
  { daysAgo: 55, time: '20:35', emotions: { anger: 8, tension: 8 }, reactionPattern: 'fight', situation: 'Sam forgot the parents’ evening.', reaction: 'Brought up every other thing they have forgotten.' },
  { daysAgo: 58, time: '18:10', emotions: { anger: 7 }, reactionPattern: 'fight', situation: 'Stuck behind a lorry, already late.' }
];

export const SAMPLE_WORKSHEETS: (Partial<BeliefWorksheetData> & { daysAgo: number })[] = [
  {
    daysAgo: 7,
    thought: 'If I say no to Mum, I am a bad daughter.',
    evidenceFor: 'She sounded flat when we left early last time.',
    strengthBefore: 70
  },
  {
    daysAgo: 20,
    thought: 'When Sam goes quiet, it means they have stopped caring.',
    evidenceFor: 'They left the room while I was still talking.',
    evidenceAgainst: 'They brought me tea an hour later. They go just as quiet with their own brother.',
    serves: 'no',
    alternative: 'Sam goes quiet when it matters too much, and comes back if I leave room.',
    strengthBefore: 85,
    strengthAfter: 35,
    status: 'done'
  }
];
