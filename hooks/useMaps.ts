import { fetchMaps, fetchQuestions, submitAttempt } from '@/api/maps';
import type { AutopilotMap } from '@leeward/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useLocalizedQuery } from './useLocalizedQuery';
import { usePersistedQuery } from './usePersistedQuery';
import { useUserId } from './useSession';

export const useQuestions = () => useLocalizedQuery(['questions'], fetchQuestions);

/** The user's maps, newest first. */
export const useMaps = () => usePersistedQuery({ queryKey: ['maps'], queryFn: fetchMaps });

export const useCreateMap = () => {
  const queryClient = useQueryClient();
  const filter = { queryKey: ['maps', useUserId()] };
  return useMutation({
    mutationFn: submitAttempt,
    onSuccess: (map) =>
      queryClient.setQueriesData<AutopilotMap[]>(filter, (maps = []) => [
        map,
        ...maps.filter(({ id }) => id !== map.id)
      ]),
    // Only a fetch updates the stored copy. After `retake_locked` it also brings the map from the other device.
    onSettled: () => void queryClient.invalidateQueries(filter)
  });
};
