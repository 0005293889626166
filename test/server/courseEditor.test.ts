import { MINUTE_MS } from '../../server/src/clock';
import { loadCatalogue } from '../../server/src/loadCatalogue';
import { CONTENT_DIRECTORY } from '../../server/src/paths';

import { setUpTestServer } from './support/describeApi';
import { createEditorConsole, getSqlExample } from './support/editorConsole';
import { purchasePremium } from './support/purchasePremium';

const server = setUpTestServer();
let token;

const runAsEditor = createEditorConsole(server);
const sendGet = (url) => server.request('GET', url, { token });
const findCourse = async (id) => (await sendGet('/courses')).body.courses.find((course) => course.id === id);

beforeAll(async () => {
  ({ token } = await purchasePremium(server, await server.createAccount()));
});

describe('the course that docs/content.md adds', () => {
  beforeEach(async () => {
    await runAsEditor(getSqlExample('Add a course'));
    // The database stamps published_at with its own clock, which can be slightly ahead.
    server.clock.advance(MINUTE_MS);
  });
  afterEach(() =>
    runAsEditor(
      "delete from content.courses where id = 'saying-thanks'; delete from content.items where id = 'thanks-video'"
    )
  );

  test('is listed without a restart', async () => {
    expect((await findCourse('saying-thanks')).lessonIds).toEqual(['thanks-watch', 'thanks-read', 'thanks-try']);
  });

  test('has a lesson with its video', async () => {
    expect((await sendGet('/lessons/thanks-watch')).body.video.mediaKey).toBe('thanks-video.mp4');
  });

  test('keeps the lesson of a withdrawn video', async () => {
    await runAsEditor("update content.items set is_withdrawn = true where id = 'thanks-video'");
    expect(await sendGet('/lessons/thanks-watch')).toMatchObject({ status: 200, body: { video: null } });
  });

  test('has translated prompts', async () => {
    expect((await sendGet('/lessons/thanks-try?locale=es')).body.prompts).toMatchObject([
      { id: 'act', label: '¿Qué hizo?' }
    ]);
  });

  test('falls back to English for an untranslated lesson', async () => {
    expect((await sendGet('/lessons/thanks-read?locale=es')).body.body).toContain('You let me sleep in.');
  });

  test.each(['is_withdrawn = true', "published_at = now() + interval '1 day'"])(
    'is hidden by %s',
    async (assignment) => {
      await runAsEditor(`update content.courses set ${assignment} where id = 'saying-thanks'`);
      expect(await findCourse('saying-thanks')).toBeUndefined();
      expect((await sendGet('/lessons/thanks-read')).status).toBe(404);
    }
  );

  test.each([
    ['thanks-watch', 'item_id = null', 'a video lesson needs an item_id'],
    ['thanks-read', "body = ' '", 'a text lesson needs a body'],
    ['thanks-try', "prompts = '[]'", 'an exercise needs prompts'],
    ['thanks-try', `prompts = '[{"label": "No id", "hint": ""}]'`, 'prompts must be a list'],
    ['thanks-try', `prompts = '{"id": "act", "label": "No list", "hint": ""}'`, 'prompts must be a list']
  ])('refuses %s with %s', async (id, assignment, expectedRule) => {
    await expect(runAsEditor(`update content.lessons set ${assignment} where id = '${id}'`)).rejects.toThrow(
      expectedRule
    );
  });
});

describe('loading the catalogue again', () => {
  const reloadCatalogue = () => loadCatalogue(server.stores, CONTENT_DIRECTORY, server.clock.now());

  test("keeps an editor's change to a lesson", async () => {
    await runAsEditor("update content.lessons set title = 'Edited' where id = 'conflict-underneath'");
    await reloadCatalogue();
    expect((await sendGet('/lessons/conflict-underneath')).body.title).toBe('Edited');
  });

  test('does not restore a deleted course', async () => {
    await runAsEditor("delete from content.courses where id = 'loving-boundaries'");
    await reloadCatalogue();
    expect(await findCourse('loving-boundaries')).toBeUndefined();
  });
});
