import { wrapText } from './wrapText';

it.each([
  ['Ana', ['Ana']],
  ['Ana Maria', ['Ana', 'Maria']],
  ['Ann-Marie', ['Ann-', 'Marie']],
  ['Maximilian', ['Maximi', 'lian']],
  ['Ana Maria Lopez', ['Ana', 'Maria…']]
])('wraps %j into two lines of six characters', (text, expectedLines) => {
  expect(wrapText([...text], 2, (line) => line.length <= 6)).toEqual(expectedLines);
});
