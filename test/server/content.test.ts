import { DAY_MS, HOUR_MS } from '../../server/src/clock';

import { describeApi, setUpTestServer } from './support/describeApi';
import { MEDIA_BYTES, setUpFixtureContent } from './support/fixtureContent';
import { sendRequest } from './support/sendRequest';

const fixtureContent = setUpFixtureContent();

describeApi(
  'content',
  (server) => {
    let token;
    let user;
    beforeEach(async () => {
      ({ token, user } = await server.createAccount());
    });

    const listItems = async (locale = 'en') =>
      (await server.request('GET', `/content?locale=${locale}`, { token })).body.items;
    const findItem = async (id, locale) => (await listItems(locale)).find((item) => item.id === id);
    const getFileUrl = async (key) => (await server.request('GET', `/media/${key}`, { token })).body.url;

    describe('lists', () => {
      test('the library has cards and premium items, and no lesson videos', async () => {
        expect((await listItems()).map(({ id }) => id)).toEqual(['card-001', 'first-aid', 'free', 'premium', 'sound']);
      });

      test('first aid needs no session and includes the free sounds', async () => {
        const { body } = await server.request('GET', '/first-aid');
        expect(body.items.map(({ id }) => id)).toEqual(['first-aid', 'sound']);
      });

      test('a translation with its own recording replaces the media', async () => {
        expect(await findItem('first-aid', 'es-MX')).toMatchObject({
          title: 'first-aid en español',
          locale: 'es',
          audioLocale: 'es',
          mediaKey: 'first-aid.es.m4a',
          durationSec: 130
        });
      });

      test('a translation without a recording keeps the English media', async () => {
        expect(await findItem('free', 'es')).toMatchObject({
          locale: 'es',
          audioLocale: 'en',
          mediaKey: 'free.en.m4a'
        });
      });

      test("a request without a locale gets the user's language", async () => {
        await server.request('PATCH', '/me', { token, body: { locale: 'es' } });
        expect((await server.request('GET', '/content', { token })).body.items).toEqual(await listItems('es'));
      });

      test('an unsupported language falls back to English', async () => {
        expect(await listItems('de')).toEqual(await listItems('en'));
      });

      test('an unchanged list answers 304 on a later day', async () => {
        const { headers } = await server.request('GET', '/content', { token });
        server.clock.advance(DAY_MS);
        const response = await server.request('GET', '/content', {
          token,
          headers: { 'if-none-match': headers.get('etag') }
        });
        expect(response.status).toBe(304);
      });

      test('a timeline is translated', async () => {
        expect((await server.request('GET', '/content/free/timeline?locale=es', { token })).body).toEqual({
          captions: [{ startSec: 0, endSec: 2, text: 'free en español' }],
          breathCues: [],
          steps: []
        });
      });
    });

    describe('access', () => {
      const grantPremium = () =>
        server.stores.users.update(user.id, { premiumExpiresAt: new Date(Date.now() + DAY_MS) });

      test.each([
        ['first-aid', 'first-aid.es.m4a', [200, 200, 200]],
        ['sound', 'sound.en.m4a', [200, 200, 200]],
        ['free', 'free.en.m4a', [401, 200, 200]],
        ['premium', 'premium.en.m4a', [401, 403, 200]],
        ['lesson', 'lesson.en.mp4', [401, 403, 200]],
        ['unknown', 'unknown.m4a', [401, 404, 404]]
      ])(
        'the timeline of %s and %s answer a guest, a user and a subscriber with %j',
        async (id, key, expectedStatuses) => {
          const freeAccount = await server.createAccount();
          await grantPremium();

          for (const path of [`/content/${id}/timeline`, `/media/${key}`]) {
            const requests = [{}, freeAccount, { token }].map((client) =>
              server.request('GET', path, { token: client.token })
            );
            expect((await Promise.all(requests)).map(({ status }) => status)).toEqual(expectedStatuses);
          }
        }
      );

      test('premium media is refused once the subscription has expired', async () => {
        await grantPremium();
        server.clock.advance(DAY_MS);
        expect((await server.request('GET', '/media/premium.en.m4a', { token })).body.code).toBe('premium_required');
      });

      test('first-aid media ignores an invalid token', async () => {
        expect((await server.request('GET', '/media/first-aid.en.m4a', { token: 'expired' })).status).toBe(200);
      });
    });

    describe('signed URLs', () => {
      test('a file URL serves the file without a session', async () => {
        const { body, headers } = await sendRequest('GET', await getFileUrl('free.en.m4a'));
        expect([body, headers.get('content-type')]).toEqual([MEDIA_BYTES, 'audio/mp4']);
      });

      test.each([
        ['bytes=0-1', 'bytes 0-1/10', '01'],
        ['bytes=7-', 'bytes 7-9/10', '789'],
        ['bytes=-2', 'bytes 8-9/10', '89']
      ])('the range %s gets %s', async (range, contentRange, bytes) => {
        const { status, headers, body } = await sendRequest('GET', await getFileUrl('free.en.m4a'), {
          headers: { range }
        });
        expect([status, headers.get('content-range'), body]).toEqual([206, contentRange, bytes]);
      });

      test('a range past the end gets 416 with the size', async () => {
        const response = await sendRequest('GET', await getFileUrl('free.en.m4a'), { headers: { range: 'bytes=50-' } });
        expect([response.status, response.headers.get('content-range')]).toEqual([416, 'bytes */10']);
      });

      test('a file URL expires after 2 hours', async () => {
        const url = await getFileUrl('free.en.m4a');
        server.clock.advance(2 * HOUR_MS);
        expect((await sendRequest('GET', url)).body.code).toBe('url_expired');
      });

      test.each([
        ['free.en.m4a', 'premium.en.m4a', 403],
        ['expires=', 'expires=9', 403],
        ['/files/', '/covers/', 403],
        ['free.en.m4a', '..%2Fquestions.yaml', 400]
      ])('replacing %s with %s gets %d', async (original, replacement, expectedStatus) => {
        const url = await getFileUrl('free.en.m4a');
        expect((await sendRequest('GET', url.replace(original, replacement))).status).toBe(expectedStatus);
      });

      test('a cover is cacheable for a week', async () => {
        const { headers } = await sendRequest('GET', (await findItem('premium')).coverUrl);
        expect(headers.get('cache-control')).toBe('public, max-age=604800');
      });

      test('a cover URL does not expire', async () => {
        const { coverUrl } = await findItem('premium');
        server.clock.advance(1000 * DAY_MS);
        expect((await sendRequest('GET', coverUrl)).status).toBe(200);
      });

      test('without publicUrl, URLs use the host that the client called', async () => {
        const response = await server.app.inject({
          url: '/media/sound.en.m4a',
          headers: { host: '192.168.1.20:4000' }
        });
        expect(response.json().url).toMatch('http://192.168.1.20:4000/files/');
      });
    });
  },
  fixtureContent
);

describe('with release settings', () => {
  const server = setUpTestServer({
    ...fixtureContent,
    storeKind: 'memory',
    publicUrl: 'https://api.example',
    allowedOrigins: ['https://app.example']
  });

  test('URLs ignore the Host header', async () => {
    expect((await server.request('GET', '/media/sound.en.m4a')).body.url).toMatch('https://api.example/files/');
  });

  test.each([
    ['https://app.example', 'https://app.example'],
    ['https://other.example', null]
  ])('a preflight from %s allows the origin %s', async (origin, expectedOrigin) => {
    const response = await server.request('OPTIONS', '/me', {
      headers: { origin, 'access-control-request-method': 'DELETE' }
    });
    expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
  });
});
