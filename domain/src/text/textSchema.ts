import { string } from 'yup';

export const DEFAULT_TEXT_LIMIT = 4000;

const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

export const countCodePoints = (text: string): number => text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);

/** A string of at most `maxCodePoints`, possibly empty. yup's own max() counts UTF-16 units, so an emoji would be two. */
export const createTextSchema = (maxCodePoints: number = DEFAULT_TEXT_LIMIT) =>
  string()
    .strict()
    .typeError('invalid_value')
    .defined('required')
    .test('maxCodePoints', 'too_long', (text) => typeof text !== 'string' || countCodePoints(text) <= maxCodePoints);
