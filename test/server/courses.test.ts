import { LOCALES } from '@leeward/domain';

import { DAY_MS } from '../../server/src/clock';

import { describeApi } from './support/describeApi';
import { purchasePremium } from './support/purchasePremium';

const countWords = (markdown) => markdown.split(/\s+/).filter((word) => /\p{L}/u.test(word)).length;

describeApi('the shipped courses', (server) => {
  let freeAccount;
  let subscriber;

  const sendGet = (path, account) => server.request('GET', path, { token: account.token });
  const listCourses = async (locale = 'en') => (await sendGet(`/courses?locale=${locale}`, freeAccount)).body.courses;
  const fetchLessons = async (kind, locale = 'en') => {
    const outlines = (await listCourses()).flatMap(({ lessons }) => lessons).filter((lesson) => lesson.kind === kind);
    expect(outlines).not.toHaveLength(0);
    return Promise.all(
      outlines.map(async ({ id }) => (await sendGet(`/lessons/${id}?locale=${locale}`, subscriber)).body)
    );
  };

  beforeAll(async () => {
    freeAccount = await server.createAccount();
    subscriber = await purchasePremium(server, await server.createAccount());
  });

  test('are listed in order for a non-subscriber', async () => {
    expect((await listCourses()).map(({ id }) => id)).toEqual([
      'resolving-conflict',
      'listening-and-repair',
      'loving-boundaries'
    ]);
  });

  test('have only outline fields in the list', async () => {
    const [course] = await listCourses();
    expect(Object.keys(course.lessons[0]).sort()).toEqual([
      'courseId',
      'durationMin',
      'id',
      'kind',
      'order',
      'summary',
      'title'
    ]);
  });

  test.each([
    ['es-MX', 'Discutir sin herir'],
    ['de', 'Arguing without wounding']
  ])('are listed for the locale %s as "%s"', async (locale, expectedTitle) => {
    expect((await listCourses(locale))[0].title).toBe(expectedTitle);
  });

  test.each([
    [2, 'video'],
    [4, 'text'],
    [2, 'exercise']
  ])('each have %i %s lessons', async (expectedCount, kind) => {
    const lessonCounts = (await listCourses()).map(
      ({ lessons }) => lessons.filter((lesson) => lesson.kind === kind).length
    );
    expect(lessonCounts).toEqual([expectedCount, expectedCount, expectedCount]);
  });

  test.each(LOCALES)('have texts of 500 to 800 words with a dialogue in %s', async (locale) => {
    for (const { body } of await fetchLessons('text', locale)) {
      expect(countWords(body)).toBeGreaterThanOrEqual(500);
      expect(countWords(body)).toBeLessThanOrEqual(800);
      expect(body).toMatch(/^> \*\*\p{L}+:\*\* /mu);
    }
  });

  test('have a Spanish label and hint for every prompt', async () => {
    const listPrompts = async (locale) => (await fetchLessons('exercise', locale)).flatMap(({ prompts }) => prompts);
    const englishTexts = (await listPrompts('en')).flatMap(({ label, hint }) => [label, hint]);
    const spanishTexts = (await listPrompts('es')).flatMap(({ label, hint }) => [label, hint]);
    expect(spanishTexts.filter((text) => englishTexts.includes(text))).toEqual([]);
  });

  test('give a video URL and transcript only to a subscriber', async () => {
    for (const { video } of await fetchLessons('video')) {
      for (const path of [`/media/${video.mediaKey}`, `/content/${video.id}/timeline`]) {
        expect([(await sendGet(path, freeAccount)).status, (await sendGet(path, subscriber)).status]).toEqual([
          403, 200
        ]);
      }
    }
  });

  test('refuse every lesson to a non-subscriber', async () => {
    const lessonIds = (await listCourses()).flatMap((course) => course.lessonIds);
    const responses = await Promise.all(lessonIds.map((id) => sendGet(`/lessons/${id}`, freeAccount)));
    expect(new Set(responses.map(({ status, body }) => `${status} ${body.code}`))).toEqual(
      new Set(['403 premium_required'])
    );
  });

  test('refuse a lesson once the subscription has expired', async () => {
    server.clock.advance(30 * DAY_MS);
    expect((await sendGet('/lessons/conflict-underneath', subscriber)).body.code).toBe('premium_required');
  });

  test('respond with 404 for an unknown lesson', async () => {
    expect((await sendGet('/lessons/unknown', subscriber)).status).toBe(404);
  });
});
