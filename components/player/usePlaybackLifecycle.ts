import { useEffect } from 'react';
import { showSaveError } from '@/hooks/showSaveError';
import { saveRecord } from '@/hooks/useRecords';
import { useUserId } from '@/hooks/useSession';
import { useDownloadStore } from '@/stores/downloadStore';
import { watchCompletions } from '@/stores/playback/completionWatcher';
import { resumePlayback, selectItem, stopPlayback } from '@/stores/playback/engine';
import { usePlayRequestStore } from '@/stores/playback/playbackStore';

const handlePlayRequest = () => {
  const { request } = usePlayRequestStore.getState();
  if (!request) return;
  selectItem(request.item, request.firstAidNeed);
  resumePlayback();
  usePlayRequestStore.setState({ request: null });
};

export const usePlaybackLifecycle = (): void => {
  const userId = useUserId();
  const hasLoadedDownloads = useDownloadStore((state) => state.isLoaded);

  useEffect(() => {
    if (!hasLoadedDownloads) return;
    handlePlayRequest();
    // A subscription runs during the tap, so the media starts loading before the Player renders.
    return usePlayRequestStore.subscribe(handlePlayRequest);
  }, [hasLoadedDownloads]);

  useEffect(() => {
    if (!userId) return;
    return watchCompletions((id, completion) => void saveRecord('completion', id, completion).catch(showSaveError));
  }, [userId]);

  useEffect(() => stopPlayback, [userId]);
};
