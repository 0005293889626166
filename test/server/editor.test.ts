import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { DAY_MS, MINUTE_MS } from '../../server/src/clock';
import { loadCatalogue } from '../../server/src/loadCatalogue';

import { setUpTestServer } from './support/describeApi';
import { createEditorConsole, getSqlExample, listSqlExamples } from './support/editorConsole';
import { createRenderedItem, MEDIA_BYTES, setUpFixtureContent } from './support/fixtureContent';
import { sendRequest } from './support/sendRequest';
import { queryDatabase } from './support/testDatabase';

const { contentDirectory, mediaDirectory } = setUpFixtureContent();
const server = setUpTestServer({ contentDirectory, mediaDirectory });
let token;

const runAsEditor = createEditorConsole(server);
const updateNewItem = (assignment) => runAsEditor(`update content.items set ${assignment} where id = 'morning-pause'`);
const sendGet = (url) => server.request('GET', url, { token });
const findItem = async (id = 'morning-pause', locale = 'en') =>
  (await sendGet(`/content?locale=${locale}`)).body.items.find((item) => item.id === id);

beforeAll(async () => {
  ({ token } = await server.createAccount());
});
// The database stamps published_at with its own clock, which can be slightly ahead.
beforeEach(() => server.clock.advance(MINUTE_MS));
afterEach(() => runAsEditor("delete from content.items where id = 'morning-pause'"));

test('the editor role has no privilege on any table outside the content schema', async () => {
  const schemas = await queryDatabase(
    server.databaseUrl,
    `select distinct schemaname, has_table_privilege('leeward_editor', relid, 'select, insert, update, delete') as "hasAccess"
     from pg_stat_user_tables order by schemaname`
  );
  expect(schemas).toEqual([
    { schemaname: 'content', hasAccess: true },
    { schemaname: 'drizzle', hasAccess: false },
    { schemaname: 'public', hasAccess: false }
  ]);
});

describe('an item added by an editor', () => {
  beforeEach(() => runAsEditor(getSqlExample('Add an item')));

  test('is listed without a restart or a cover', async () => {
    expect(await findItem()).toMatchObject({ title: 'A morning pause', coverUrl: null, patternTags: ['flight'] });
  });

  test('has an empty timeline without captions', async () => {
    expect((await sendGet('/content/morning-pause/timeline')).body).toEqual({
      captions: [],
      breathCues: [],
      steps: []
    });
  });

  test('can be given captions', async () => {
    await runAsEditor(getSqlExample('Add captions'));
    expect((await sendGet('/content/morning-pause/timeline')).body).toMatchObject({
      captions: [{ endSec: 5 }],
      steps: []
    });
  });

  test.each([
    ['Morning_1.MP3', 'audio/mpeg'],
    ['morning.m4a', 'audio/mp4'],
    ['morning.mp4', 'video/mp4']
  ])('streams %s as %s', async (fileName, contentType) => {
    writeFileSync(path.join(mediaDirectory, fileName), MEDIA_BYTES);
    await updateNewItem(`media_key = '${fileName}'`);
    const { body, headers } = await sendRequest('GET', (await sendGet(`/media/${fileName}`)).body.url);
    expect([body, headers.get('content-type')]).toEqual([MEDIA_BYTES, contentType]);
  });

  test('gets an uncached 404 while its file is missing', async () => {
    const { status, headers } = await sendRequest('GET', (await sendGet('/media/morning-pause.mp3')).body.url);
    expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
  });

  test('is in English until it is translated', async () => {
    expect(await findItem('morning-pause', 'es')).toMatchObject({ title: 'A morning pause', locale: 'en' });
    await runAsEditor(getSqlExample('Translate an item'));
    expect(await findItem('morning-pause', 'es')).toMatchObject({ title: 'Una pausa por la mañana', durationSec: 180 });
  });

  test('is hidden until a future published_at', async () => {
    await updateNewItem("published_at = now() + interval '24 hours'");
    expect(await findItem()).toBeUndefined();
    server.clock.advance(DAY_MS);
    expect(await findItem()).toBeDefined();
  });

  test('can be withdrawn with its media', async () => {
    await runAsEditor(getSqlExample('Withdraw an item'));
    expect([await findItem(), (await sendGet('/media/morning-pause.mp3')).status]).toEqual([undefined, 404]);
  });

  test('changes the ETag when it is edited', async () => {
    const { headers } = await sendGet('/content');
    await updateNewItem("title = 'Another title'");
    expect((await sendGet('/content')).headers.get('etag')).not.toBe(headers.get('etag'));
  });

  test.each([
    ["id = 'Morning Pause'", 'id must be lower-case'],
    ["type = 'podcast'", 'type must be a content type'],
    ["title = ' '", 'title must not be blank'],
    ['media_key = null', 'a playable item needs a media_key'],
    ["media_key = '../secret.mp3'", 'media_key must be an mp3, m4a or mp4'],
    ["media_key = 'morning.wav'", 'media_key must be an mp3, m4a or mp4'],
    ["cover_key = 'premium.en.m4a'", 'cover_key must be a webp'],
    ['duration_sec = 0', 'needs a duration_sec above 0'],
    ["first_aid_needs = '{panic}'", 'first_aid_needs must be'],
    ["first_aid_needs = '{stress}', is_premium = true", 'a first-aid item must be free'],
    ["pattern_tags = '{Fight}'", 'pattern_tags must be among'],
    ['is_lesson_video = true', 'a lesson video must be premium'],
    ["published_at = '-infinity'", 'published_at must be a date'],
    ["timeline = '[]'", 'timeline must be a JSON object'],
    [`timeline = '{"captions": [{"text": "No times"}]}'`, 'timeline captions each need'],
    [`timeline = '{"steps": null}'`, 'timeline steps each need'],
    [`timeline = '{"breathCues": [{"startSec": 0, "endSec": 4, "phase": "up"}]}'`, 'timeline breathCues need']
  ])('refuses %s with "%s"', async (assignment, expectedMessage) => {
    await expect(updateNewItem(assignment)).rejects.toThrow(expectedMessage);
  });
});

describe('loading the catalogue again', () => {
  const reloadCatalogue = () => loadCatalogue(server.stores, contentDirectory, server.clock.now());

  test("keeps an editor's change", async () => {
    await runAsEditor("update content.items set title = 'Edited' where id = 'free'");
    await reloadCatalogue();
    expect((await findItem('free')).title).toBe('Edited');
  });

  test('does not restore a deleted item', async () => {
    await runAsEditor("delete from content.items where id = 'sound'");
    await reloadCatalogue();
    expect(await findItem('sound')).toBeUndefined();
  });

  test("keeps an editor's tip that has the id of a newly shipped one", async () => {
    await runAsEditor(
      "insert into content.compass_tips values ('fawn-fawn-loop-en', 'fawn', 'fawn', 'loop', 'en', 'Title', 'By an editor')"
    );
    const text = { en: 'Shipped', es: 'Incluido' };
    const tips = [{ patternA: 'fawn', patternB: 'fawn', kind: 'loop', title: text, text }];
    writeFileSync(path.join(contentDirectory, 'compass-tips.yaml'), JSON.stringify(tips));

    await reloadCatalogue();
    expect(await server.stores.compass.listTips('fawn', 'fawn')).toMatchObject([
      { text: 'By an editor' },
      { text: 'Incluido' }
    ]);
  });

  test('adds a newly shipped item with its translation', async () => {
    writeFileSync(path.join(contentDirectory, 'rendered/new.json'), JSON.stringify(createRenderedItem('new', 'story')));
    await reloadCatalogue();
    expect((await findItem('new', 'es')).title).toBe('new en español');
  });
});

test('an editor can run every SQL example of the guide in order, and each changes a row', async () => {
  for (const example of listSqlExamples()) {
    const results = await runAsEditor(example);
    expect(results.at(-1).rowCount).toBeGreaterThan(0);
  }
});
