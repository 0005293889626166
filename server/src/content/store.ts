import type { ContentItem, Locale, Question, Timeline } from '@leeward/domain';

/** An item with its English text and media. */
type ItemFields = Omit<ContentItem, 'coverUrl' | 'locale' | 'publishedAt'> & {
  coverKey: string | null;
  isLessonVideo: boolean;
  publishedAt: Date;
};

/** `mediaKey` and `durationSec` are null when the translation uses the item's own media. */
type TranslationFields = Pick<ContentItem, 'locale' | 'title' | 'description' | 'mediaKey'> & {
  durationSec: number | null;
};

type TimelineField = { timeline: Partial<Timeline> | null };

/** `translation` is null when the requested locale has none. */
export type StoredItem = { item: ItemFields; translation: TranslationFields | null };

export type StoredItemWithTimeline = {
  item: ItemFields & TimelineField;
  translation: (TranslationFields & TimelineField) | null;
};

export type CatalogueItem = ItemFields & TimelineField & { translations: (TranslationFields & TimelineField)[] };

export type CatalogueQuestion = Question & { translations: { locale: Locale; text: string }[] };

/** Every item query returns only what is published by `now` and not withdrawn, lesson videos included. */
export type ContentStore = {
  /** Ordered by id. */
  listItems: (locale: Locale, now: Date) => Promise<StoredItem[]>;
  findItem: (id: string, locale: Locale, now: Date) => Promise<StoredItemWithTimeline | undefined>;
  /** Matches the media of the item and of each of its translations. */
  listItemsByMediaKey: (mediaKey: string, now: Date) => Promise<StoredItem['item'][]>;
  /** In order, and in English where `locale` has no translation. */
  listQuestions: (locale: Locale) => Promise<Question[]>;
  addCatalogueItems: (items: CatalogueItem[]) => Promise<void>;
  addCatalogueQuestions: (questions: CatalogueQuestion[]) => Promise<void>;
};
