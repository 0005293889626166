import fc from 'fast-check';

import type { TestServer } from './startTestServer';

/** Values that pass validation, by property name, so that generated requests reach the handlers. */
type SampleValues = Record<string, unknown[]>;

export const FUZZ_MARKER = 'fuzz-private-text';

// JSON.stringify cannot serialize this depth, so placeholders are replaced in its output.
const NESTING_DEPTH = 10_000;
const DEEP_VALUES = {
  DEEP_ARRAY: `${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}`,
  DEEP_OBJECT: `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`
};

const MALFORMED_STRINGS = [
  '',
  ' ',
  `${FUZZ_MARKER}\u0000`,
  `${FUZZ_MARKER}\ud83c`,
  `\udf0a${FUZZ_MARKER}@example.com`,
  `${FUZZ_MARKER}'"\\%_<>\r\n`,
  FUZZ_MARKER.repeat(500),
  '../../package.json',
  '__proto__',
  'constructor',
  '0000-00-00T00:00:00.000Z',
  '+275760-09-13T00:00:00.000Z'
];
const WRONG_TYPES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  1e308,
  [],
  [null],
  {},
  { toString: 1 },
  ...Object.keys(DEEP_VALUES)
];
const malformedValueArbitrary = fc.constantFrom(...MALFORMED_STRINGS, ...WRONG_TYPES);

/** Lists every operation of the server's OpenAPI document. */
export const listOperations = ({ app }: TestServer) =>
  Object.entries(app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([lowerCaseMethod, operation]) => {
      const method = lowerCaseMethod.toUpperCase();
      return { ...operation, method, path, name: `${method} ${path}` };
    })
  );

const createValueArbitrary = (schema, name: string, samples: SampleValues) => {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (samples[name]) return fc.constantFrom(...samples[name]);
  if (schema.properties) return createObjectArbitrary(Object.entries(schema.properties), samples);
  if (schema.items) return fc.array(createValueArbitrary(schema.items, name, samples), { minLength: 1, maxLength: 2 });
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer' || schema.type === 'number') return fc.nat(10);
  return fc.constant(schema.type ? 'text' : undefined);
};

const createObjectArbitrary = (schemaEntries, samples: SampleValues) =>
  fc.record(
    Object.fromEntries(schemaEntries.map(([name, schema]) => [name, createValueArbitrary(schema, name, samples)]))
  );

/** Generates `{parameters, body}` that follow the operation's schemas. */
export const createInputArbitrary = ({ parameters = [], requestBody }, samples: SampleValues) => {
  const bodySchema = requestBody && Object.values(requestBody.content)[0].schema;
  return fc.record({
    parameters: createObjectArbitrary(
      parameters.map(({ name, schema }) => [name, schema]),
      samples
    ),
    body: bodySchema ? createValueArbitrary(bodySchema, 'body', samples) : fc.constant(undefined)
  });
};

const listProperties = (parent) =>
  Object.entries(parent).flatMap(([key, value]) => [
    { parent, key },
    ...(value && typeof value === 'object' ? listProperties(value) : [])
  ]);

/** Generates a valid input with one value, at any depth, replaced by a malformed one. */
export const createMalformedInputArbitrary = (operation, samples: SampleValues) =>
  fc
    .tuple(createInputArbitrary(operation, samples), fc.noBias(fc.nat()), malformedValueArbitrary)
    .map(([validInput, index, value]) => {
      const input = structuredClone(validInput);
      const properties = listProperties(input).filter(({ key }) => key !== 'parameters');
      const { parent, key } = properties[index % properties.length];
      parent[key] = value;
      return input;
    });

const encodeParameter = (value: unknown) =>
  encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

/** Sends a generated input, with its parameters both in the path and in the query. */
export const sendInput = ({ app }: TestServer, { method, path }, { parameters, body }, token?: string) => {
  const url = path.replace(/\{(\w+)\}/g, (_placeholder, name) => encodeParameter(parameters[name]));
  const query = Object.entries(parameters).map(([name, value]) => `${name}=${encodeParameter(value)}`);
  return app.inject({
    method,
    url: `${url}?${query.join('&')}`,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body)?.replace(/"(DEEP_ARRAY|DEEP_OBJECT)"/, (_placeholder, name) => DEEP_VALUES[name])
  });
};
