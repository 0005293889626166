import type { Locale } from '../../../../domain/src/text/locale';
import { concatenateFloats } from '../audio/samples';
import type { ScriptEntry, Translations } from '../items/itemSchema';
import { synthesizeSentences } from '../speech';

import { scheduleScript } from './schedule';

const SENTENCE_GAP_SEC = 0.75;

const splitSentences = (text: string) => text.trim().split(/(?<=[.?!]["'”’»]?)\s+(?=\P{Ll})/u);

const listTexts = (script: ScriptEntry[], locale: Locale) =>
  script
    .flatMap<{ say?: Translations }>((entry) => entry.breathe?.phases ?? entry)
    .flatMap(({ say }) => say?.[locale] ?? []);

const synthesizeTexts = async (texts: string[], locale: Locale) => {
  const { sampleRate, clips } = await synthesizeSentences(texts.flatMap(splitSentences), locale);
  const gap = new Float32Array(SENTENCE_GAP_SEC * sampleRate);
  const samplesByText = new Map<string, Float32Array>();
  for (const text of texts) {
    const sentenceClips = clips.splice(0, splitSentences(text).length);
    samplesByText.set(text, concatenateFloats(sentenceClips.flatMap((clip) => [gap, clip]).slice(1)));
  }
  return { sampleRate, samplesByText };
};

/** Returns the schedule of `script` and a mono track with each utterance at its scheduled sample. */
export const narrateScript = async (script: ScriptEntry[], locale: Locale) => {
  const { sampleRate, samplesByText } = await synthesizeTexts(listTexts(script, locale), locale);
  const getSamples = (text: Translations) => samplesByText.get(text[locale])!;

  const schedule = scheduleScript(script, (text) => getSamples(text).length / sampleRate);
  const samples = new Float32Array(schedule.durationSec * sampleRate);
  for (const { startSec, text } of schedule.utterances) {
    samples.set(getSamples(text), Math.round(startSec * sampleRate));
  }
  return { schedule, track: { samples, sampleRate } };
};
