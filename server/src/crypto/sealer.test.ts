import { createSealer } from './sealer';

const OLD_KEY = Buffer.alloc(32, 1);
const NEW_KEY = Buffer.alloc(32, 2);
const VALUE = { text: 'Größe “x” Привет 👩‍👩‍👧\n\u0000\ud83c' };
const sealer = createSealer([OLD_KEY]);

test('unseals any text unchanged', () => {
  expect(sealer.unseal(sealer.seal(VALUE, 'user-1'), 'user-1')).toEqual(VALUE);
});

test('seals equal values differently', () => {
  expect(sealer.seal(VALUE, 'user-1')).not.toEqual(sealer.seal(VALUE, 'user-1'));
});

test("refuses another owner's value", () => {
  expect(() => sealer.unseal(sealer.seal(VALUE, 'user-1'), 'user-2')).toThrow();
});

test('refuses a value with any byte changed', () => {
  const sealed = sealer.seal(VALUE, 'user-1');
  for (const index of sealed.keys()) {
    const corrupted = Buffer.from(sealed);
    corrupted[index] ^= 1;
    expect(() => sealer.unseal(corrupted, 'user-1')).toThrow();
  }
});

test('reads with a previous key', () => {
  expect(createSealer([NEW_KEY, OLD_KEY]).unseal(sealer.seal(VALUE, 'user-1'), 'user-1')).toEqual(VALUE);
});

test('writes with the current key only', () => {
  const sealed = createSealer([NEW_KEY, OLD_KEY]).seal(VALUE, 'user-1');
  expect(() => sealer.unseal(sealed, 'user-1')).toThrow('No data key matches');
});
