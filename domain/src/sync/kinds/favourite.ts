import { object } from 'yup';

import { idSchema, timestampSchema } from '../fieldSchemas';

/** The record id is `contentItemId`. */
export const favouriteSchema = object({
  contentItemId: idSchema.required('required'),
  addedAt: timestampSchema.required('required')
});
