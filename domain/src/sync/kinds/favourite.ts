import { type InferType, object } from 'yup';

import { idSchema, timestampSchema } from '../fieldSchemas';

/** The record id is `contentItemId`. */
export const favouriteSchema = object({
  contentItemId: idSchema.required('required'),
  addedAt: timestampSchema.required('required')
});

export type FavouriteData = InferType<typeof favouriteSchema>;
