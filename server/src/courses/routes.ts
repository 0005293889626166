import { Type } from '@sinclair/typebox';

import { toContentItem } from '../content/contentItem';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { App } from '../http/app';
import { getRequestLocale } from '../http/getRequestLocale';
import { identifierSchema, localeQuerySchema } from '../http/schemas';
import { createMediaUrls } from '../media/mediaUrls';

import { courseSchema, lessonSchema, toCourses, toLesson } from './course';

const listCoursesSchema = {
  summary: 'List the courses with their lesson outlines',
  querystring: localeQuerySchema,
  response: { 200: Type.Object({ courses: Type.Array(courseSchema) }) }
};

const getLessonSchema = {
  summary: 'Get a lesson',
  description: 'Responds with 403 premium_required without an active subscription.',
  params: Type.Object({ id: identifierSchema }),
  querystring: localeQuerySchema,
  response: { 200: lessonSchema }
};

export const registerCourseRoutes = (app: App, context: ServerContext): void => {
  const { stores, clock } = context;

  app.get('/courses', { schema: listCoursesSchema }, async (request) => {
    const locale = getRequestLocale(request);
    const storedCourses = await stores.courses.listCourses(locale, clock.now());
    const storedOutlines = await stores.courses.listOutlines(locale, clock.now());
    return { courses: toCourses(storedCourses, storedOutlines) };
  });

  app.get('/lessons/:id', { schema: getLessonSchema }, async (request) => {
    if (!request.session.user.isPremium) {
      throw new ApiError(403, 'premium_required', 'The lesson requires an active subscription.');
    }
    const locale = getRequestLocale(request);
    const storedLesson = await stores.courses.findLesson(request.params.id, locale, clock.now());
    if (!storedLesson) throw new ApiError(404, 'not_found', 'No published lesson has this id.');

    const { contentItemId } = storedLesson.lesson;
    const storedVideo = contentItemId && (await stores.content.findItem(contentItemId, locale, clock.now()));
    return toLesson(storedLesson, storedVideo ? toContentItem(storedVideo, createMediaUrls(context, request)) : null);
  });
};
