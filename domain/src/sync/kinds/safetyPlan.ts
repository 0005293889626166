import { type InferType, object } from 'yup';

import { createTextSchema } from '../../text';
import { createListSchema, createOptionalTextSchema } from '../fieldSchemas';

export const SAFETY_PLAN_ID = 'safety-plan';
export const MAX_SAFETY_CONTACT_COUNT = 20;

const safetyContactSchema = object({
  name: createTextSchema(100),
  phone: createTextSchema(40)
}).noUnknown('invalid_value');

export const safetyPlanSchema = object({
  warningSigns: createOptionalTextSchema(),
  copingStrategies: createOptionalTextSchema(),
  people: createListSchema(safetyContactSchema, MAX_SAFETY_CONTACT_COUNT),
  professionals: createListSchema(safetyContactSchema, MAX_SAFETY_CONTACT_COUNT),
  saferSurroundings: createOptionalTextSchema()
});

export type SafetyContact = InferType<typeof safetyContactSchema>;
export type SafetyPlanData = InferType<typeof safetyPlanSchema>;
