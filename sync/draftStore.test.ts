import { createSyncWorld } from '@/test/simulation/syncWorld';

let device;
beforeEach(() => {
  device = createSyncWorld().createDevice();
});

it('keeps a draft across a kill', async () => {
  await device.engine.drafts.saveDraft('entry', { situation: 'Half a sen' });
  device.relaunch();
  expect(await device.engine.drafts.readDraft('entry')).toEqual({ situation: 'Half a sen' });
});

it('coalesces rapid saves into one write of the last value', async () => {
  const setItem = jest.spyOn(device.storage, 'setItem');
  await Promise.all(['a', 'ab', 'abc'].map((text) => device.engine.drafts.saveDraft('entry', text)));
  expect(setItem).toHaveBeenCalledTimes(1);
  expect(await device.engine.drafts.readDraft('entry')).toBe('abc');
});

it('clears a draft whose save is still queued', async () => {
  const { saveDraft, clearDraft, readDraft } = device.engine.drafts;
  await Promise.all([saveDraft('entry', 'text'), clearDraft('entry')]);
  expect(await readDraft('entry')).toBeUndefined();
});
