import type { Timeline, TimeRange } from '../../../../domain/src/content/types';
import type { Locale } from '../../../../domain/src/text/locale';
import type { Breathing, ScriptEntry, Translations } from '../items/itemSchema';

/** The timing of one narration, with its texts in every locale. */
export type Schedule = {
  durationSec: number;
  utterances: (TimeRange & { text: Translations })[];
  breathCues: Timeline['breathCues'];
  steps: (TimeRange & { title: Translations; animation: string })[];
};

const LEAD_IN_SEC = 0.8;
const UTTERANCE_GAP_SEC = 0.9;
const LEAD_OUT_SEC = 1;

const roundTime = (seconds: number) => Math.round(seconds * 100) / 100;

export const scheduleScript = (script: ScriptEntry[], getSpeechSec: (text: Translations) => number): Schedule => {
  const utterances: Schedule['utterances'] = [];
  const breathCues: Schedule['breathCues'] = [];
  const stepStarts: Omit<Schedule['steps'][number], 'endSec'>[] = [];
  let cursorSec = LEAD_IN_SEC;

  const createRange = (seconds: number) => ({ startSec: cursorSec, endSec: roundTime(cursorSec + seconds) });
  const advanceCursor = (seconds: number) => {
    cursorSec = roundTime(cursorSec + seconds);
  };
  const addPhase = ({ phase, seconds, say }: Breathing['phases'][number]) => {
    if (say) {
      const speechSec = getSpeechSec(say);
      if (speechSec > seconds) {
        throw new Error(`say "${say.en}" lasts ${roundTime(speechSec)} s, but its phase lasts ${seconds} s`);
      }
      utterances.push({ ...createRange(speechSec), text: say });
    }
    breathCues.push({ ...createRange(seconds), phase });
    advanceCursor(seconds);
  };

  for (const { say, pause, breathe, step } of script) {
    if (say) {
      utterances.push({ ...createRange(getSpeechSec(say)), text: say });
      advanceCursor(getSpeechSec(say) + UTTERANCE_GAP_SEC);
    } else if (pause) {
      advanceCursor(pause);
    } else if (breathe) {
      for (let cycle = 0; cycle < breathe.repeat; cycle++) breathe.phases.forEach(addPhase);
    } else if (step) {
      stepStarts.push({ startSec: stepStarts.length === 0 ? 0 : cursorSec, ...step });
    }
  }

  const durationSec = Math.ceil(cursorSec + LEAD_OUT_SEC);
  const steps = stepStarts.map((step, index) => ({ ...step, endSec: stepStarts[index + 1]?.startSec ?? durationSec }));
  return { durationSec, utterances, breathCues, steps };
};

export const createTimeline = ({ utterances, breathCues, steps }: Schedule, locale: Locale): Timeline => ({
  captions: utterances.map(({ startSec, endSec, text }) => ({ startSec, endSec, text: text[locale] })),
  breathCues,
  steps: steps.map(({ startSec, endSec, title }) => ({ startSec, endSec, title: title[locale] }))
});
