import type { ContentItem, FirstAidNeed } from '../content';
import type { CompletionData, CompletionRating } from '../sync';

const MAX_ITEMS_PER_NEED = 5;
const RATING_VALUES: Record<CompletionRating, number> = { better: 1, same: 0, worse: -1 };
const OTHER_NEED_WEIGHT = 0.5;

type RankedItem = { item: ContentItem; hasHelped: boolean };

type RankingOptions = {
  need: FirstAidNeed;
  completions: readonly CompletionData[];
  isOnline: boolean;
  isStored: (item: ContentItem) => boolean;
};

/** The mean rating with one neutral rating added, so that three good ratings outrank a single one. */
const getRatingScore = (item: ContentItem, { need, completions }: RankingOptions): number => {
  let weightedSum = 0;
  let totalWeight = 1;
  for (const { contentItemId, rating, firstAidNeed } of completions) {
    if (contentItemId !== item.id || !rating) continue;
    const weight = firstAidNeed === need ? 1 : OTHER_NEED_WEIGHT;
    weightedSum += weight * RATING_VALUES[rating];
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
};

/** Orders the items of a need: what can play now, then what helped, then what is stored on the device. */
export const rankFirstAidItems = (items: readonly ContentItem[], options: RankingOptions): RankedItem[] =>
  items
    .filter((item) => item.firstAidNeeds.includes(options.need))
    .map((item) => ({ item, score: getRatingScore(item, options), storedRank: Number(options.isStored(item)) }))
    .sort((first, second) => {
      const storedOrder = second.storedRank - first.storedRank;
      const scoreOrder = second.score - first.score;
      return options.isOnline ? scoreOrder || storedOrder : storedOrder || scoreOrder;
    })
    .slice(0, MAX_ITEMS_PER_NEED)
    .map(({ item, score }) => ({ item, hasHelped: score > 0 }));
