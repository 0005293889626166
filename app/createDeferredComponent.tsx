import { type ComponentType, createElement, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useNetworkStore } from '@/stores/networkStore';

import type { componentGetters } from './deferredChunk';

type ComponentGetters = typeof componentGetters;
type DeferredName = keyof ComponentGetters;

const useChunkStore = create<{ getters: ComponentGetters | null; error: unknown }>(() => ({
  getters: null,
  error: null
}));

// A store replaces React.lazy here, which cannot retry a failed download and delays each first render by up to 300 ms.
export const loadDeferredChunk = async (): Promise<void> => {
  try {
    useChunkStore.setState({ getters: (await import('./deferredChunk')).componentGetters, error: null });
  } catch (error) {
    useChunkStore.setState({ error });
  }
};

const ChunkFallback = () => {
  const error = useChunkStore((chunk) => chunk.error);
  const isOnline = useNetworkStore((network) => network.isOnline);
  useEffect(() => void loadDeferredChunk(), [isOnline]);
  return (
    <View className="flex-1 justify-center p-5">
      <QueryFallback query={{ error, isFetching: !error, refetch: loadDeferredChunk }} />
    </View>
  );
};

export const createDeferredComponent = (name: DeferredName, Fallback?: ComponentType): ComponentType =>
  function DeferredComponent() {
    const getters = useChunkStore((chunk) => chunk.getters);
    if (getters) return createElement(getters[name]());
    return Fallback && <Fallback />;
  };

export const createDeferredScreens = <Name extends DeferredName>(names: Name[]) =>
  names.map((name) => ({ name, component: createDeferredComponent(name, ChunkFallback) }));
