import { useQuery } from '@tanstack/react-query';

import { loadGraphics } from './loadGraphics';
import type { LayOutText, TextBlock } from './types';

const cacheTextBlocks = (layOutText: LayOutText): LayOutText => {
  const blockByRun = new Map<string, TextBlock>();
  return (run) => {
    const key = JSON.stringify(run);
    const block = blockByRun.get(key) ?? layOutText(run);
    blockByRun.set(key, block);
    return block;
  };
};

/** Loads Skia and its font. The cached text is released when the screen closes. */
export const useGraphics = () =>
  useQuery({
    queryKey: ['genogramGraphics'],
    queryFn: async () => cacheTextBlocks(await loadGraphics()),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0
  });
