import type { ContentItem } from '@leeward/domain';

// PLACEHOLDER
export const usePlayItem = () => (_item: ContentItem) => undefined;
