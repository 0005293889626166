import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand, runWithTemporaryDirectory } from '../system';

import type { Voice } from './types';

/** Runs Festival's text analysis. Each line of `labels` is one phone with its linguistic context. */
export const createLabels = (sentences: string[], voice: Voice) =>
  runWithTemporaryDirectory((directory) => {
    const getLabelPath = (index: number) => path.join(directory, `${index}.lab`);
    const { setup, texts } = voice.prepareInput(sentences);
    const program = [
      `(voice_${voice.festivalName})`,
      "(Parameter.set 'Synth_Method 'None)",
      ...setup,
      ...texts.map(
        (text, index) => `(hts_dump_feats (utt.synth (Utterance Text "${text}")) nil "${getLabelPath(index)}")`
      )
    ];
    const programPath = path.join(directory, 'program.scm');
    writeFileSync(programPath, program.join('\n'));
    runCommand('festival', ['--batch', programPath]);
    return sentences.map((sentence, index) => ({ sentence, labels: readFileSync(getLabelPath(index), 'utf8') }));
  });
