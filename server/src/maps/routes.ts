import { DIMENSIONS, PATTERNS, STRENGTHS, TRIGGERS } from '@leeward/domain';
import { Type } from '@sinclair/typebox';

import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { createEnumSchema, dateTimeSchema, identifierSchema } from '../http/schemas';

import { submitAttempt } from './submitAttempt';

export const patternScoresSchema = Type.Object({
  fight: Type.Number(),
  flight: Type.Number(),
  freeze: Type.Number(),
  fawn: Type.Number()
});

const techniqueReasonSchema = Type.Object({
  techniqueId: Type.String(),
  dimension: createEnumSchema(DIMENSIONS),
  questionId: Type.String(),
  answer: Type.Integer()
});

const mapSchema = Type.Object({
  id: Type.String(),
  userId: Type.String(),
  attemptId: Type.String(),
  patternScores: patternScoresSchema,
  dominantPattern: createEnumSchema(PATTERNS),
  secondaryPattern: createEnumSchema(PATTERNS),
  triggers: Type.Array(createEnumSchema(TRIGGERS)),
  strengths: Type.Array(createEnumSchema(STRENGTHS)),
  techniqueIds: Type.Array(Type.String()),
  techniqueReasons: Type.Array(techniqueReasonSchema),
  createdAt: dateTimeSchema
});

const submitSchema = {
  summary: 'Submit the questionnaire and get its Autopilot Map',
  body: Type.Object({
    attemptId: identifierSchema,
    answers: Type.Record(Type.String(), Type.Unknown({ description: 'An integer from 1 to 5, by question id' }))
  }),
  response: { 200: mapSchema }
};

const listMapsSchema = {
  summary: "List the user's maps, newest first",
  response: { 200: Type.Object({ maps: Type.Array(mapSchema) }) }
};

export const registerMapRoutes = (app: App, context: ServerContext): void => {
  app.post('/maps', { schema: submitSchema }, ({ body, session }) =>
    submitAttempt(context, { userId: session.user.id, attemptId: body.attemptId, answers: body.answers })
  );

  app.get('/maps', { schema: listMapsSchema }, async ({ session }) => ({
    maps: await context.stores.maps.listByUser(session.user.id)
  }));
};
