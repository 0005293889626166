import { displayNameSchema, emailSchema, passwordSchema, verificationCodeSchema } from './schemas';

test.each([
  [' Maya@Example.COM\n', 'maya@example.com', emailSchema],
  ['  Ana \n María ', 'Ana María', displayNameSchema],
  ['👩‍👩‍👧 Größe', '👩‍👩‍👧 Größe', displayNameSchema],
  [' 012-345 ', '012345', verificationCodeSchema],
  ['０１２３４５', '012345', verificationCodeSchema],
  [' spaces count ', ' spaces count ', passwordSchema]
])('casts %j to %j', (input, expected, schema) => {
  expect(schema.validateSync(input)).toBe(expected);
});

test.each([
  ['', 'required', emailSchema],
  ['maya@example', 'invalid_email', emailSchema],
  ['', 'required', passwordSchema],
  ['🌊🌊🌊🌊', 'password_too_short', passwordSchema],
  ['a\ud83c', 'invalid_value', displayNameSchema],
  ['\u200b', 'required', displayNameSchema],
  ['12345', 'invalid_code', verificationCodeSchema]
])('refuses %j with only the code %s', (input, code, schema) => {
  expect(() => schema.validateSync(input, { abortEarly: false })).toThrow(expect.objectContaining({ errors: [code] }));
});

test('counts the maximum password length in code points', () => {
  expect([128, 129].map((length) => passwordSchema.isValidSync('🌊'.repeat(length)))).toEqual([true, false]);
});
