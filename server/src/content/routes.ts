import etag from '@fastify/etag';
import { DIMENSIONS, type Locale } from '@leeward/domain';
import { Type } from '@sinclair/typebox';

import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { App } from '../http/app';
import { getRequestLocale } from '../http/getRequestLocale';
import { createEnumSchema, identifierSchema, localeQuerySchema } from '../http/schemas';
import { createMediaUrls } from '../media/mediaUrls';

import { authorizeItemAccess, isPublicItem, OPTIONAL_SESSION } from './access';
import { contentItemSchema, timelineSchema, toContentItem, toTimeline } from './contentItem';

const itemListSchema = Type.Object({ items: Type.Array(contentItemSchema) });

const listContentSchema = {
  summary: 'List the library and the inspiration cards',
  querystring: localeQuerySchema,
  response: { 200: itemListSchema }
};

const listFirstAidSchema = {
  summary: 'List the first-aid items and the free sounds',
  querystring: localeQuerySchema,
  response: { 200: itemListSchema }
};

const getTimelineSchema = {
  summary: "Get an item's captions, breath cues and steps",
  security: OPTIONAL_SESSION,
  params: Type.Object({ id: identifierSchema }),
  querystring: localeQuerySchema,
  response: { 200: timelineSchema }
};

const questionSchema = Type.Object({
  id: Type.String(),
  order: Type.Integer(),
  text: Type.String(),
  dimension: createEnumSchema(DIMENSIONS),
  reverse: Type.Boolean()
});

const listQuestionsSchema = {
  summary: "List the questionnaire's statements in order",
  querystring: localeQuerySchema,
  response: { 200: Type.Object({ questions: Type.Array(questionSchema) }) }
};

export const registerContentRoutes = async (app: App, context: ServerContext): Promise<void> => {
  const { stores, clock } = context;
  const listItems = (locale: Locale) => stores.content.listItems(locale, clock.now());

  await app.register(etag);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'private, no-cache');
  });

  app.get('/content', { schema: listContentSchema }, async (request) => {
    const mediaUrls = createMediaUrls(context, request);
    const storedItems = (await listItems(getRequestLocale(request))).filter(({ item }) => !item.isLessonVideo);
    return { items: storedItems.map((storedItem) => toContentItem(storedItem, mediaUrls)) };
  });

  app.get('/first-aid', { config: { isPublic: true }, schema: listFirstAidSchema }, async (request) => {
    const mediaUrls = createMediaUrls(context, request);
    const storedItems = (await listItems(getRequestLocale(request))).filter(({ item }) => isPublicItem(item));
    return { items: storedItems.map((storedItem) => toContentItem(storedItem, mediaUrls)) };
  });

  app.get('/content/:id/timeline', { config: { isPublic: true }, schema: getTimelineSchema }, async (request) => {
    const locale = getRequestLocale(request);
    const storedItem = await stores.content.findItem(request.params.id, locale, clock.now());
    await authorizeItemAccess(context, request, storedItem ? [storedItem.item] : []);
    if (!storedItem) throw new ApiError(404, 'not_found', 'No published item has this id.');
    return toTimeline(storedItem);
  });

  app.get('/questions', { schema: listQuestionsSchema }, async (request) => ({
    questions: await stores.content.listQuestions(getRequestLocale(request))
  }));
};
