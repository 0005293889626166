import { markAttemptSubmitted } from '../../server/src/sync/markAttemptSubmitted';
import { createAttemptData, createEntryData, createPersonData, createRelationData } from '../support/recordFixtures';

import { describeApi } from './support/describeApi';
import { createChange, createStamp, createSyncClient } from './support/syncClient';

const createEntryChange = (id, situation = 'Text', overrides = {}) =>
  createChange('journalEntry', id, createEntryData({ situation }), overrides);

const createEntryChanges = (count, firstIndex = 0, situation = 'Text') =>
  Array.from({ length: count }, (_, index) => createEntryChange(`entry-${firstIndex + index}`, situation));

const createPersonChanges = (ids) => ids.map((id) => createChange('genogramPerson', id, createPersonData()));

const createRelationChange = (id, fromId, toId, kind?) =>
  createChange('genogramRelation', id, createRelationData(fromId, toId, kind));

const defineSyncTests = (server) => {
  let client;
  beforeEach(async () => {
    client = await createSyncClient(server);
  });

  describe('push', () => {
    it('requires a session', async () => {
      const { status } = await server.request('POST', '/sync', { body: { cursor: null, changes: [] } });
      expect(status).toBe(401);
    });

    it('returns the stored version of a change', async () => {
      const { changes } = await client.sendChanges([createEntryChange('a')]);
      expect(changes).toEqual([
        { kind: 'journalEntry', id: 'a', updatedAt: createStamp(0), data: createEntryData({ situation: 'Text' }) }
      ]);
    });

    it('keeps the records of two users with the same id apart', async () => {
      const otherClient = await createSyncClient(server);
      await client.sendChanges([createEntryChange('a', 'Mine')]);
      await otherClient.sendChanges([createEntryChange('a', 'Theirs', { updatedAt: createStamp(5) })]);
      expect((await client.pullAll()).records).toMatchObject([{ data: { situation: 'Mine' } }]);
    });

    it('changes nothing for a repeated changeId', async () => {
      const change = createEntryChange('a', 'Text', { updatedAt: '2999-01-01T00:00:00.000Z' });
      const { changes, cursor } = await client.sendChanges([change]);
      server.clock.advance(60_000);
      expect(await client.sendChanges([change])).toMatchObject({ changes, cursor });
    });

    it("clamps a future stamp to the server's time", async () => {
      const response = await client.sendChanges([
        createEntryChange('a', 'Text', { updatedAt: '2999-01-01T00:00:00Z' })
      ]);
      expect(Date.parse(response.changes[0].updatedAt)).toBeLessThanOrEqual(Date.parse(response.serverTime));
    });

    it('keeps every text of concurrent edits to one record', async () => {
      await client.sendChanges([createEntryChange('a')]);
      const minutes = [8, 7, 6, 5, 4, 3, 2, 1];
      const sendEdit = (minute) =>
        client.sendChanges([
          createEntryChange('a', String(minute), { updatedAt: createStamp(minute), baseUpdatedAt: createStamp(0) })
        ]);
      await Promise.all(minutes.map(sendEdit));

      const [record] = (await client.pullAll()).records;
      expect([record, ...record.earlierVersions].map(({ data }) => Number(data.situation))).toEqual(minutes);
    });

    it('leaves no content in a tombstone', async () => {
      await client.sendChanges([createEntryChange('a', 'First'), createEntryChange('a', 'Second')]);
      await client.sendChanges([createChange('journalEntry', 'a', null, { updatedAt: createStamp(1) })]);
      expect((await client.pullAll()).records).toEqual([
        { kind: 'journalEntry', id: 'a', updatedAt: createStamp(1), deleted: true }
      ]);
    });

    it.each([
      ['several scripts and a line break', 'Größe “x” Привет 👩‍👩‍👧\nsecond line'],
      ['1,999 letters and an emoji', `${'a'.repeat(1999)}😀`],
      ['NUL and an unpaired surrogate', 'a\u0000b\ud83d']
    ])('stores text with %s unchanged', async (_description, situation) => {
      await client.sendChanges([createEntryChange('a', situation)]);
      expect((await client.pullAll()).records[0].data.situation).toBe(situation);
    });

    it.each([
      ['unknown_kind', { kind: 'constructor' }],
      ['too_long', { data: { ...createEntryData(), situation: 'a'.repeat(2001) } }],
      ['invalid_value', { data: { ...createEntryData(), situation: 7 } }],
      ['invalid_value', { data: undefined }],
      ['invalid_value', { id: 'a\u0000' }],
      ['invalid_value', { updatedAt: 'yesterday' }],
      ['invalid_value', { series: [] }]
    ])('refuses an invalid change with %s and stores the others (%#)', async (code, overrides) => {
      const invalidChange = createEntryChange('invalid', 'Text', overrides);
      const response = await client.sendChanges([invalidChange, createEntryChange('valid')]);
      expect(response.refused).toEqual([{ kind: invalidChange.kind, id: invalidChange.id, code }]);
      expect(response.changes).toMatchObject([{ id: 'valid' }]);
    });

    it('reads a null `deleted` as false', async () => {
      const { changes } = await client.sendChanges([createEntryChange('a', 'Text', { deleted: null })]);
      expect(changes).toMatchObject([{ data: { situation: 'Text' } }]);
    });

    it('rejects a request with more than 200 changes', async () => {
      await expect(client.sendChanges(createEntryChanges(201))).rejects.toThrow('status 400');
    });
  });

  describe('pull', () => {
    it('starts from the beginning if the request omits `cursor` and `changes`', async () => {
      await client.sendChanges([createEntryChange('a')]);
      const { body } = await server.request('POST', '/sync', { token: client.token, body: {} });
      expect(body.changes).toMatchObject([{ id: 'a' }]);
    });

    it('returns nothing after a current cursor', async () => {
      const { cursor } = await client.sendChanges([createEntryChange('a')]);
      expect(await client.sendChanges([], cursor)).toMatchObject({ cursor, more: false, changes: [] });
    });

    it('returns every record once across pages, newest first', async () => {
      for (const firstIndex of [0, 200, 400]) await client.sendChanges(createEntryChanges(200, firstIndex));
      expect((await client.sendChanges([])).more).toBe(true);
      const expectedIds = Array.from({ length: 600 }, (_, index) => `entry-${599 - index}`);
      expect((await client.pullAll()).records.map(({ id }) => id)).toEqual(expectedIds);
    });

    describe('of 200 large entries', () => {
      let firstPage;

      beforeEach(async () => {
        const situation = '😀'.repeat(2000);
        for (const firstIndex of [0, 100]) await client.sendChanges(createEntryChanges(100, firstIndex, situation));
        firstPage = await client.sendChanges([]);
      });

      it('limits a page to about 1 MB', () => {
        expect(Buffer.byteLength(JSON.stringify(firstPage))).toBeLessThan(1_100_000);
      });

      it('delivers a record that changes between pages', async () => {
        await client.sendChanges([createEntryChange('entry-0', 'Edited', { baseUpdatedAt: createStamp(0) })]);
        const { records } = await client.pullAll(firstPage.cursor);

        expect([...firstPage.changes, ...records]).toHaveLength(200);
        expect(records.at(-1).data.situation).toBe('Edited');
      });
    });

    it('skips no record while other requests commit', async () => {
      const writes = Promise.all(createEntryChanges(40).map((change) => client.sendChanges([change])));
      const pulls = [await client.pullAll()];
      while (pulls.length < 10) pulls.push(await client.pullAll(pulls.at(-1).cursor));
      await writes;
      pulls.push(await client.pullAll(pulls.at(-1).cursor));
      expect(pulls.flatMap(({ records }) => records)).toHaveLength(40);
    });

    it('starts from the beginning in a new epoch', async () => {
      const { cursor, epoch } = await client.sendChanges([createEntryChange('a')]);
      await server.stores.sync.startNewEpoch();
      const response = await client.sendChanges([], cursor);
      expect(response.epoch).not.toBe(epoch);
      expect(response.changes).toMatchObject([{ id: 'a' }]);
    });

    it('starts a new epoch if the cursor is ahead of the database', async () => {
      const { epoch } = await client.sendChanges([createEntryChange('a')]);
      expect((await client.sendChanges([], `${epoch}:2`)).epoch).not.toBe(epoch);
    });
  });

  describe('genogram', () => {
    beforeEach(() =>
      client.sendChanges([
        createRelationChange('a-b', 'a', 'b'),
        createRelationChange('b-c', 'b', 'c'),
        createRelationChange('close', 'a', 'c', 'close'),
        ...createPersonChanges(['a', 'b', 'c'])
      ])
    );

    it.each([
      ['self_relation', 'a', 'a', 'close'],
      ['missing_person', 'a', 'unknown', 'close'],
      ['duplicate_relation', 'c', 'a', 'close'],
      ['ancestor_cycle', 'c', 'a', 'parent']
    ])('refuses a relation with %s', async (code, fromId, toId, kind) => {
      const { refused } = await client.sendChanges([createRelationChange('new', fromId, toId, kind)]);
      expect(refused).toEqual([{ kind: 'genogramRelation', id: 'new', code }]);
    });

    it('deletes the relations of a deleted person', async () => {
      await client.sendChanges([createChange('genogramPerson', 'b', null, { updatedAt: createStamp(1) })]);
      const liveRecords = (await client.pullAll()).records.filter(({ deleted }) => !deleted);
      expect(liveRecords.map(({ id }) => id).sort()).toEqual(['a', 'c', 'close']);
    });

    it('answers a relation to a deleted person with a tombstone', async () => {
      const { cursor } = await client.sendChanges([
        createChange('genogramPerson', 'b', null, { updatedAt: createStamp(1) })
      ]);
      const response = await client.sendChanges([createRelationChange('new', 'a', 'b', 'close')], cursor);
      expect(response).toMatchObject({ refused: [], changes: [{ id: 'new', deleted: true }] });
    });

    it('holds the limit of 200 people against concurrent requests', async () => {
      const addPeople = (prefix) =>
        client.sendChanges(createPersonChanges(Array.from({ length: 150 }, (_, index) => `${prefix}-${index}`)));
      const responses = await Promise.all([addPeople('first'), addPeople('second')]);

      const { records } = await client.pullAll();
      expect(records.filter(({ kind }) => kind === 'genogramPerson')).toHaveLength(200);
      expect(responses.flatMap(({ refused }) => refused.map(({ code }) => code))).toEqual(
        Array(103).fill('person_limit')
      );
    });
  });

  describe('changes without partStamps', () => {
    const createPersonEdit = (data, minute) =>
      createChange('genogramPerson', 'a', data, { updatedAt: createStamp(minute), baseUpdatedAt: createStamp(0) });
    const notesEdit = createPersonEdit(createPersonData({ notes: 'New notes' }), 1);
    const laterMove = createPersonEdit(createPersonData({ x: 50 }), 2);

    const applyInOrder = async (changes) => {
      for (const change of changes) await client.sendChanges([change]);
      return (await client.pullAll()).records[0];
    };

    beforeEach(() => client.sendChanges(createPersonChanges(['a'])));

    it.each([
      ['first', [laterMove, notesEdit]],
      ['last', [notesEdit, laterMove]]
    ])('do not revert notes with a later move that arrives %s', async (_order, changes) => {
      expect((await applyInOrder(changes)).data).toMatchObject({ notes: 'New notes', x: 50 });
    });

    it('keep the text of a conflicting move as an earlier version', async () => {
      const moveWithNotes = createPersonEdit(createPersonData({ notes: 'Other notes', x: 50 }), 2);
      const { earlierVersions } = await applyInOrder([notesEdit, moveWithNotes]);
      expect(earlierVersions).toMatchObject([{ data: { notes: 'Other notes' } }]);
    });

    it('apply a deletion that arrives after a later move', async () => {
      expect((await applyInOrder([laterMove, createPersonEdit(null, 1)])).deleted).toBe(true);
    });
  });

  describe('questionnaire attempt', () => {
    it('does not let a device mark it submitted', async () => {
      const data = { ...createAttemptData({ q1: 3 }), status: 'submitted', submittedAt: createStamp(0) };
      const { changes } = await client.sendChanges([createChange('questionnaireAttempt', 'attempt-1', data)]);
      expect(changes[0].data).toMatchObject({ status: 'in_progress', submittedAt: null });
    });

    it('ignores a change after the server has marked it submitted', async () => {
      const submission = {
        userId: client.userId,
        attemptId: 'attempt-1',
        answers: { q1: 5 },
        submittedAt: createStamp(1)
      };
      await markAttemptSubmitted(server.stores.sync, submission);
      const { changes } = await client.sendChanges([
        createChange('questionnaireAttempt', 'attempt-1', createAttemptData({ q1: 1 }), { updatedAt: createStamp(2) })
      ]);
      expect(changes[0].data).toMatchObject({ status: 'submitted', answers: { q1: 5 } });
    });
  });

  describe('account', () => {
    beforeEach(() =>
      client.sendChanges([createEntryChange('a', 'Private text'), createChange('journalEntry', 'b', null)])
    );

    it('exports the live records', async () => {
      const { records } = await server.stores.sync.exportUserData(client.userId);
      expect(records).toMatchObject([{ id: 'a', data: { situation: 'Private text' } }]);
    });

    it('deletes the records with the account', async () => {
      await server.request('DELETE', '/me', { token: client.token });
      expect(await server.stores.sync.exportUserData(client.userId)).toEqual({ records: [] });
    });
  });
};

describeApi('POST /sync', defineSyncTests, { contentDirectory: null });
