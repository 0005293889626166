import { object, string } from 'yup';

import { flagSchema, idSchema } from '../fieldSchemas';

/** The record id is `date`. */
export const dailyCardSchema = object({
  /** The device's calendar date, as YYYY-MM-DD. */
  date: string()
    .required('required')
    .matches(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/, 'invalid_value'),
  contentItemId: idSchema.required('required'),
  savedByUser: flagSchema
});
