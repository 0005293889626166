import { type InferType, object } from 'yup';

import { createEnumSchema, createOptionalEnumSchema, idSchema } from '../fieldSchemas';

export const RELATION_KINDS = ['parent', 'partner', 'sibling', 'close', 'conflict', 'distant'] as const;
export type RelationKind = (typeof RELATION_KINDS)[number];

export const PARTNERSHIP_STATUSES = ['together', 'separated', 'divorced'] as const;
export type PartnershipStatus = (typeof PARTNERSHIP_STATUSES)[number];

export const PARENT_TYPES = ['birth', 'adoptive', 'foster'] as const;
export type ParentType = (typeof PARENT_TYPES)[number];

export const genogramRelationSchema = object({
  /** In a `parent` relation, the parent. The other kinds are undirected. */
  fromId: idSchema.required('required'),
  toId: idSchema.required('required'),
  kind: createEnumSchema(RELATION_KINDS).required('required'),
  /** Only for `partner`, where null means `together`. */
  partnershipStatus: createOptionalEnumSchema(PARTNERSHIP_STATUSES),
  /** Only for `parent`, where null means `birth`. */
  parentType: createOptionalEnumSchema(PARENT_TYPES)
});

export type GenogramRelationData = InferType<typeof genogramRelationSchema>;
