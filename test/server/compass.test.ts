import { randomUUID } from 'node:crypto';
import { LOCALES, PATTERNS, TIP_KINDS } from '@leeward/domain';

import { DAY_MS, HOUR_MS } from '../../server/src/clock';

import { createCompassClient, linkAccounts } from './support/compassClient';
import { createMap } from './support/createMap';
import { describeApi } from './support/describeApi';

describeApi('compass', (server) => {
  const createUser = async () => {
    const account = await server.createAccount({ displayName: randomUUID() });
    return { ...account, ...createCompassClient(server, account) };
  };
  let inviter;
  let invitee;

  beforeEach(async () => {
    inviter = await createUser();
    invitee = await createUser();
  });

  describe('an invite', () => {
    let code;
    const getRefusalCode = async (user, inviteCode = code) => (await user.acceptCode(inviteCode)).body.code;

    beforeEach(async () => {
      code = await inviter.createCode();
    });

    test("shows on the inviter's compass", async () => {
      expect(await inviter.fetchCompass()).toMatchObject({ state: 'invited', invite: { code } });
    });

    test('is accepted in lower case and with spaces', async () => {
      expect((await invitee.acceptCode(` ${[...code.toLowerCase()].join(' ')}`)).status).toBe(204);
    });

    test('expires after 7 days', async () => {
      server.clock.advance(7 * DAY_MS);
      expect(await getRefusalCode(invitee)).toBe('invite_expired');
    });

    test('works once', async () => {
      await invitee.acceptCode(code);
      await invitee.endLink();
      expect(await getRefusalCode(invitee)).toBe('invite_used');
    });

    test('is refused to its creator', async () => {
      expect(await getRefusalCode(inviter)).toBe('invite_own');
    });

    test('is refused to a user who has a link', async () => {
      await linkAccounts(server, await createUser(), invitee);
      expect(await getRefusalCode(invitee)).toBe('already_linked');
    });

    test.each([
      ['withdrawing it', () => server.request('DELETE', '/invites', { token: inviter.token })],
      ['a newer invite', () => inviter.createCode()],
      ["the inviter's link with someone else", async () => linkAccounts(server, await createUser(), inviter)]
    ])('is revoked by %s', async (_cause, revokeInvite) => {
      await revokeInvite();
      expect(await getRefusalCode(invitee)).toBe('invite_revoked');
    });

    test('is unavailable for an hour after 10 wrong codes', async () => {
      for (let index = 0; index < 10; index += 1) {
        expect(await getRefusalCode(invitee, '000000')).toBe('invite_unknown');
      }
      expect(await getRefusalCode(invitee)).toBe('rate_limited');
      server.clock.advance(HOUR_MS);
      expect((await invitee.acceptCode(code)).status).toBe(204);
    });
  });

  describe('a link', () => {
    const ENDED_COMPASS = { state: 'ended', me: null, partner: null, tips: [] };

    beforeEach(async () => {
      await linkAccounts(server, inviter, invitee);
      await createMap(server, inviter, { fight: 5 });
    });

    test('shares no score while a map is missing', async () => {
      expect(await invitee.fetchCompass()).toEqual({
        state: 'locked',
        me: { displayName: invitee.user.displayName, hasMap: false },
        partner: { displayName: inviter.user.displayName, hasMap: true },
        tips: []
      });
    });

    test('shares only the name, scores and strengths once both maps exist', async () => {
      const { patternScores, strengths } = await createMap(server, invitee, { freeze: 5 });
      expect((await inviter.fetchCompass()).partner).toEqual({
        displayName: invitee.user.displayName,
        patternScores,
        strengths
      });
    });

    test("gives the tips of the reader's side in the reader's language", async () => {
      await createMap(server, invitee, { freeze: 5 });
      expect((await invitee.fetchCompass('es')).tips).toMatchObject(
        TIP_KINDS.map((kind) => ({
          id: `freeze-fight-${kind}-es`,
          patternA: 'freeze',
          patternB: 'fight',
          locale: 'es'
        }))
      );
    });

    test('adds nothing about the partner to the data export', async () => {
      const { body } = await server.request('GET', '/me/export', { token: invitee.token });
      expect(body.relationshipLink).toEqual({ status: 'active', createdAt: expect.any(String) });
    });

    test('shares nothing with either person after its end', async () => {
      await createMap(server, invitee, { freeze: 5 });
      await invitee.endLink();
      expect([await inviter.fetchCompass(), await invitee.fetchCompass()]).toEqual([ENDED_COMPASS, ENDED_COMPASS]);
    });

    test("ends when the partner's account is deleted", async () => {
      await server.request('DELETE', '/me', { token: inviter.token });
      expect(await invitee.fetchCompass()).toEqual(ENDED_COMPASS);
    });

    test('may not be stored by an HTTP cache', async () => {
      const response = await fetch(`${server.url}/compass`, { headers: { authorization: `Bearer ${invitee.token}` } });
      expect(response.headers.get('cache-control')).toBe('no-store');
    });
  });

  test('every ordered pair has its own tip of each kind in each language', async () => {
    const tipLists = await Promise.all(
      PATTERNS.flatMap((patternA) => PATTERNS.map((patternB) => server.stores.compass.listTips(patternA, patternB)))
    );
    expect(new Set(tipLists.flat().map(({ text }) => text)).size).toBe(16 * TIP_KINDS.length * LOCALES.length);
  });
});
