import { Directory, File, Paths } from 'expo-file-system';
import { mediaFiles } from '@/services/mediaFiles/mediaFiles';
import { getServices } from '@/services/registry';
import { mockApi } from '@/test/support/mockApi';
import { createPracticeItem, flushPromises, MP4_BYTES } from '@/test/support/practiceFixtures';
import { registerTestServices, TEST_USER } from '@/test/support/testServices';

import { resolveSource } from './playback/resolveSource';
import {
  cancelDownload,
  removeDownload,
  startDownload,
  startDownloadTracking,
  useDownloadStore
} from './downloadStore';
import { useNetworkStore } from './networkStore';
import { endSession, startSession, useSessionStore } from './sessionStore';

const STREAM_URL = 'https://media.test/story';
const story = createPracticeItem({ id: 'story' });
const timeline = { captions: [{ startSec: 0, endSec: 2, text: 'Once.' }], breathCues: [], steps: [] };
const { getState } = useDownloadStore;

const listFiles = (directory) =>
  directory.list().flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : [entry]));
const listAllFiles = () => [Paths.document, Paths.cache].flatMap(listFiles);

/** Like Android, writes the received bytes to the destination before `finishResponse` decides the outcome. */
const mockResponse = (body, finishResponse = () => undefined) =>
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file, { onProgress, signal }) => {
    file.write(body);
    onProgress({ bytesWritten: body.length, totalBytes: MP4_BYTES.length });
    await finishResponse(signal);
    return file;
  });
const rejectOnAbort = (signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
const rejectWithIoError = () => Promise.reject(new Error('Unable to download a file'));

const signIn = async (user = TEST_USER) => {
  await startSession({ token: 'test-token', user });
  await flushPromises();
};

/** Discards the state in memory and reads it from storage again. */
const relaunch = async () => {
  useSessionStore.setState({ token: null, user: null });
  await signIn();
};

beforeAll(startDownloadTracking);

beforeEach(async () => {
  registerTestServices({ mediaFiles });
  mockApi({
    'GET /media/story.en.m4a': () => ({ data: { url: STREAM_URL } }),
    'GET /content/story/timeline': () => ({ data: timeline })
  });
  mockResponse(MP4_BYTES);
  useNetworkStore.setState({ isOnline: true });
  await signIn();
});

afterEach(async () => {
  await endSession('signed_out');
  listAllFiles().forEach((file) => file.delete());
});

describe('a finished download', () => {
  beforeEach(() => startDownload(story));

  it('is listed with its size and timeline after a relaunch', async () => {
    await relaunch();
    expect(getState().downloads.story).toMatchObject({ bytes: 1000, item: story, timeline });
  });

  it('plays offline after a relaunch', async () => {
    useNetworkStore.setState({ isOnline: false });
    await relaunch();
    expect((await resolveSource(story)).location).toBe(listAllFiles()[0].uri);
  });

  it('plays after the documents directory has moved', async () => {
    const movedDirectory = new Directory(Paths.cache, 'moved');
    movedDirectory.create();
    await new Directory(Paths.document, 'media').move(movedDirectory);
    const documentGetter = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);
    await relaunch();
    const { location } = await resolveSource(story);
    documentGetter.mockRestore();
    expect(location).toMatch(/\/moved\/media\/user-1\/story\.m4a$/);
  });

  it('is streamed and no longer listed when its file is missing', async () => {
    listAllFiles()[0].delete();
    expect((await resolveSource(story)).location).toBe(STREAM_URL);
    expect(getState().downloads).toEqual({});
  });

  it('is still listed beside a truncated record', async () => {
    new File(Paths.document, 'media/user-1/other.m4a').write(MP4_BYTES);
    await getServices().storage.setItem('user:user-1:download:other.m4a', '{"contentItemId":');
    await relaunch();
    expect(Object.keys(getState().downloads)).toEqual(['story']);
  });

  it('leaves no file or record when removed', async () => {
    await removeDownload('story');
    await relaunch();
    expect(getState().downloads).toEqual({});
    expect(listAllFiles()).toEqual([]);
  });

  it('is deleted on sign-out', async () => {
    await endSession('signed_out');
    expect(await getServices().storage.listKeys('user:')).toEqual([]);
    expect(listAllFiles()).toEqual([]);
  });

  it('is hidden from the next user after the session expires', async () => {
    await endSession('expired');
    await signIn({ ...TEST_USER, id: 'user-2' });
    expect(getState().downloads).toEqual({});
  });

  it('returns when the same user signs in after the session expires', async () => {
    await endSession('expired');
    await signIn();
    expect(Object.keys(getState().downloads)).toEqual(['story']);
  });
});

describe('an unfinished download', () => {
  const first40Percent = MP4_BYTES.subarray(0, 400);

  it.each([
    ['the connection fails at 40%', first40Percent, rejectWithIoError],
    ['the response ends at 40% without an error', first40Percent, undefined],
    ['a captive portal answers 200 with HTML', '<!doctype html><title>Sign in to Wi-Fi</title>', undefined]
  ])('stores nothing when %s', async (_description, body, finishResponse) => {
    mockResponse(body, finishResponse);
    expect(await startDownload(story)).toBe('failed');
    expect(getState().downloads).toEqual({});
    expect(listAllFiles()).toEqual([]);
  });

  it('reports a full disk', async () => {
    mockResponse(first40Percent, rejectWithIoError);
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0);
    expect(await startDownload(story)).toBe('storage_full');
  });

  it('reports its progress', async () => {
    mockResponse(first40Percent, rejectOnAbort);
    void startDownload(story);
    await flushPromises();
    expect(getState().transfers.story.progress).toBe(0.4);
  });

  it('leaves no file or error when cancelled', async () => {
    mockResponse(first40Percent, rejectOnAbort);
    const pendingDownload = startDownload(story);
    await flushPromises();
    cancelDownload('story');
    expect(await pendingDownload).toBeNull();
    expect(getState().transfers).toEqual({});
    expect(listAllFiles()).toEqual([]);
  });

  it('leaves nothing when it completes after sign-out', async () => {
    mockResponse(MP4_BYTES, () => endSession('signed_out'));
    await startDownload(story);
    expect(await getServices().storage.listKeys('user:')).toEqual([]);
    expect(listAllFiles()).toEqual([]);
  });

  it('can be retried', async () => {
    mockResponse(first40Percent, rejectWithIoError);
    await startDownload(story);
    mockResponse(MP4_BYTES);
    await startDownload(story);
    expect(Object.keys(getState().downloads)).toEqual(['story']);
  });
});

it.each(['../secret', '..', 'a/b.m4a', '%2e%2e'])('rejects the fileName "%s"', async (fileName) => {
  await expect(mediaFiles.getFileUri({ userId: 'user-1', fileName })).rejects.toThrow('not a plain file name');
});
