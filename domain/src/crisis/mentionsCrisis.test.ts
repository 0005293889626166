import tuningSet from '../../../test/fixtures/crisisTuning.json';

import { mentionsCrisis } from './mentionsCrisis';

describe('on the model-labelled tuning set', () => {
  test('detects at least 98% of the crisis sentences', () => {
    expect(tuningSet.crisis.filter(mentionsCrisis).length / tuningSet.crisis.length).toBeGreaterThanOrEqual(0.98);
  });

  test('flags under 2% of the ordinary sentences', () => {
    expect(tuningSet.ordinary.filter(mentionsCrisis).length / tuningSet.ordinary.length).toBeLessThan(0.02);
  });
});

test.each([
  ['upper case', 'KILL MYSELF'],
  ['a typographic apostrophe', 'I don’t want to live'],
  ['an acute accent as apostrophe', 'I don´t want to live'],
  ['no apostrophe', 'i dont want to live'],
  ['no diacritics', 'quiero hacerme dano'],
  ['decomposed diacritics', 'quiero hacerme daño'.normalize('NFD')],
  ['full-width letters', 'ｓｕｉｃｉｄｅ'],
  ['repeated whitespace', 'kill \t\u00a0 myself'],
  ['a line break', 'kill\r\nmyself'],
  ['an ellipsis', 'I want to... die'],
  ['a zero-width space', 'sui\u200bcide'],
  ['a hyphen', 'kill-myself'],
  ['stretched letters', 'I want to diiiieeee'],
  ['digits for letters', 's3lf h4rm'],
  ['a censored letter', 'k*ll myself'],
  ['transposed letters', 'kill myslef'],
  ['an emoji as the end of a clause', 'I can’t go on 😭 sorry']
])('detects a phrase with %s', (_description, text) => {
  expect(mentionsCrisis(text)).toBe(true);
});

test.each(['', ' \n', 'constructor __proto__', 'I want to upskill myself', 'I want to diet'])('ignores %j', (text) => {
  expect(mentionsCrisis(text)).toBe(false);
});

test('an idiom does not hide a crisis phrase in the same text', () => {
  expect(mentionsCrisis('It was career suicide and now I want to kill myself')).toBe(true);
});

test.each(['I want to kill myself\nWorking late again', 'No, quiero morir'])(
  'an idiom does not span the break in %j',
  (text) => {
    expect(mentionsCrisis(text)).toBe(true);
  }
);

test('detects a phrase after 200,000 characters', () => {
  expect(mentionsCrisis(`${'A calm day. '.repeat(17_000)}I want to die`)).toBe(true);
});
