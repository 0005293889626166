import { createTranscript } from './transcript';

const createCaption = (text, startSec) => ({ text, startSec, endSec: startSec + 2 });
const createBreath = (startSec, outSec) => [
  { phase: 'in', startSec, endSec: startSec + 4 },
  { phase: 'out', startSec: startSec + 4, endSec: startSec + 4 + outSec }
];
const emptyTimeline = { captions: [], breathCues: [], steps: [] };

describe('createTranscript', () => {
  it('starts a paragraph after a pause', () => {
    const captions = [createCaption('One.', 0), createCaption('Two.', 3), createCaption('Three.', 10)];
    expect(createTranscript({ ...emptyTimeline, captions }).map((block) => block.text)).toEqual([
      'One. Two.',
      'Three.'
    ]);
  });

  it('replaces the prompts of repeated breaths with one block', () => {
    const captions = [createCaption('In.', 0), createCaption('In.', 10)];
    const breathCues = [...createBreath(0, 6), ...createBreath(10, 6)];
    const phases = [
      { phase: 'in', seconds: 4 },
      { phase: 'out', seconds: 6 }
    ];
    expect(createTranscript({ ...emptyTimeline, captions, breathCues })).toEqual([
      { kind: 'breathing', startSec: 0, repeatCount: 2, phases }
    ]);
  });

  it('starts a new block when the rhythm changes', () => {
    const breathCues = [...createBreath(0, 6), ...createBreath(10, 8)];
    expect(createTranscript({ ...emptyTimeline, breathCues })).toHaveLength(2);
  });

  it('puts each step title above its own text', () => {
    const captions = [createCaption('Sit.', 0), createCaption('Roll.', 3)];
    const steps = [
      { title: 'Settle', startSec: 0, endSec: 3 },
      { title: 'Shoulders', startSec: 3, endSec: 9 }
    ];
    const texts = createTranscript({ ...emptyTimeline, captions, steps }).map((block) => block.text);
    expect(texts).toEqual(['Settle', 'Sit.', 'Shoulders', 'Roll.']);
  });
});
