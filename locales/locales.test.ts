import { en } from './en';
import { es } from './es';

const listTexts = (node, keyPath = []) =>
  typeof node === 'string'
    ? [[keyPath.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => listTexts(child, [...keyPath, key]));

// Spanish has a plural category, "many", that English lacks.
const listComparableTexts = (resources) => listTexts(resources).filter(([key]) => !key.endsWith('_many'));

const getPlaceholdersByKey = (resources) =>
  Object.fromEntries(
    listComparableTexts(resources).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()])
  );

test('Spanish has every English key, with the same placeholders', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

test('no text is empty', () => {
  expect(listTexts({ en, es }).filter(([, text]) => text.trim() === '')).toEqual([]);
});
