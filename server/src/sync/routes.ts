import { MAX_CHANGES_PER_REQUEST, RECORD_KINDS } from '@leeward/domain';
import { Type } from '@sinclair/typebox';

import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { createEnumSchema, createNullableSchema, dateTimeSchema } from '../http/schemas';

import { handleSyncRequest } from './handleSyncRequest';

const describeField = (description: string) => Type.Optional(Type.Unknown({ description }));

// Only `kind` and `id` are checked here, so that an invalid change gets a refusal and does not fail the request.
const changeSchema = Type.Object({
  kind: Type.String({ description: `One of ${RECORD_KINDS.join(', ')}` }),
  id: Type.String({ description: "At most 128 characters, unique among the user's records of this kind" }),
  changeId: describeField('Required. A repeated changeId changes nothing'),
  updatedAt: describeField('Required. The time of the edit'),
  baseUpdatedAt: describeField('The updatedAt of the stored version that the edit started from, or null'),
  deleted: describeField('True for a deletion'),
  data: describeField('The whole record. Required unless deleted'),
  series: describeField('{id, index} of successive edits that share a base'),
  partStamps: describeField('The edit time of each part that was edited since the base. Inferred if absent'),
  addedVersions: describeField('Earlier versions to keep, each {id, updatedAt, data}'),
  removedVersionIds: describeField('The ids of earlier versions to discard')
});

const syncedRecordSchema = Type.Object({
  kind: createEnumSchema(RECORD_KINDS),
  id: Type.String(),
  updatedAt: dateTimeSchema,
  deleted: Type.Optional(Type.Boolean()),
  data: describeField('Absent in a tombstone'),
  partStamps: describeField('The edit time of each part, if any differs from updatedAt'),
  earlierVersions: describeField('Data that lost a conflict, each {id, updatedAt, data}')
});

const syncSchema = {
  summary: "Push a device's changes and pull the records written after its cursor",
  body: Type.Object({
    cursor: Type.Optional(createNullableSchema(Type.String({ maxLength: 200 }))),
    changes: Type.Optional(Type.Array(changeSchema, { maxItems: MAX_CHANGES_PER_REQUEST }))
  }),
  response: {
    200: Type.Object({
      cursor: Type.String(),
      more: Type.Boolean(),
      changes: Type.Array(syncedRecordSchema),
      refused: Type.Array(Type.Object({ kind: Type.String(), id: Type.String(), code: Type.String() })),
      serverTime: dateTimeSchema,
      epoch: Type.String()
    })
  }
};

export const registerSyncRoutes = (app: App, { stores, clock }: ServerContext): void => {
  app.post('/sync', { schema: syncSchema }, ({ body, session }) =>
    handleSyncRequest(stores.sync, clock, session.user.id, body)
  );
};
