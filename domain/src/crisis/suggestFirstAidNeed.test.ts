import { suggestFirstAidNeed } from './suggestFirstAidNeed';

test.each([
  ['I can’t sleep', 'insomnia'],
  ['No puedo dormir', 'insomnia'],
  ['Three DEADLINES this week', 'stress'],
  ['Tengo mucho estrés', 'stress'],
  ['my jaw and shoulders are so stiff', 'tension'],
  ['Tengo el cuello rígido', 'tension'],
  ['My heart is pounding and I cant breathe', 'anxiety'],
  ['me falta el aire', 'anxiety'],
  ['I could scream', 'anger'],
  ['Estoy furiosa', 'anger'],
  ['It is all too much', 'overwhelm'],
  ['No doy abasto', 'overwhelm'],
  ['We had a huge fight', 'difficult_conversation'],
  ['Tengo que hablar con mi jefa', 'difficult_conversation'],
  ['I can’t sleep, my mind keeps racing', 'night_racing_thoughts'],
  ['No puedo dormir, no paro de pensar', 'night_racing_thoughts'],
  ['I’m not angry, I’m worried', 'anxiety'],
  ['The weather is fine', null],
  ['', null]
])('suggests for %j: %s', (text, expectedNeed) => {
  expect(suggestFirstAidNeed(text)).toBe(expectedNeed);
});
