import { type InferType, number, object } from 'yup';

import { PATTERNS } from '../../map/dimensions';
import { createTextSchema } from '../../text';
import {
  createIntegerSchema,
  createListSchema,
  createOptionalEnumSchema,
  createOptionalTextSchema,
  flagSchema
} from '../fieldSchemas';

export const GENDERS = ['female', 'male', 'other'] as const;
export type Gender = (typeof GENDERS)[number];

export const PERSON_NAME_LIMIT = 60;
const TRAIT_LIMIT = 60;
const MAX_TRAIT_COUNT = 30;
const MAX_COORDINATE = 1_000_000;

const yearSchema = createIntegerSchema(1000, 2200).nullable().default(null);
const coordinateSchema = number().min(-MAX_COORDINATE, 'out_of_range').max(MAX_COORDINATE, 'out_of_range').default(0);

export const genogramPersonSchema = object({
  name: createTextSchema(PERSON_NAME_LIMIT),
  birthYear: yearSchema,
  gender: createOptionalEnumSchema(GENDERS),
  notes: createOptionalTextSchema(),
  traits: createListSchema(createTextSchema(TRAIT_LIMIT), MAX_TRAIT_COUNT),
  isSelf: flagSchema,
  isDeceased: flagSchema,
  deathYear: yearSchema,
  stressPattern: createOptionalEnumSchema(PATTERNS),
  x: coordinateSchema,
  y: coordinateSchema
});

export type GenogramPersonData = InferType<typeof genogramPersonSchema>;
