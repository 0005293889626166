import type { RenderedItem } from '@leeward/domain';

export const BUNDLED_ITEMS: { rendered: RenderedItem; cover: number }[] = [];
