import type { Course, Lesson, LessonOutline, Locale } from '@leeward/domain';

type CourseText = Pick<Course, 'title' | 'description'>;
type LessonFields = Omit<Lesson, 'video'>;
type LessonText = Pick<Lesson, 'title' | 'summary' | 'body' | 'prompts'>;

// Each stored value is in English. `translation` is null when the requested locale has none.
export type StoredCourse = { course: CourseText & { id: string }; translation: CourseText | null };
export type StoredOutline = { lesson: LessonOutline; translation: Pick<Lesson, 'title' | 'summary'> | null };
export type StoredLesson = { lesson: LessonFields; translation: LessonText | null };

export type CatalogueCourse = StoredCourse['course'] & {
  order: number;
  publishedAt: Date;
  translations: (CourseText & { locale: Locale })[];
};

export type CatalogueLesson = LessonFields & { translations: (LessonText & { locale: Locale })[] };

/** Queries cover the courses that are published by `now` and not withdrawn. Lists are sorted by `order`. */
export type CourseStore = {
  listCourses: (locale: Locale, now: Date) => Promise<StoredCourse[]>;
  listOutlines: (locale: Locale, now: Date) => Promise<StoredOutline[]>;
  findLesson: (id: string, locale: Locale, now: Date) => Promise<StoredLesson | undefined>;
  addCatalogueCourses: (courses: CatalogueCourse[]) => Promise<void>;
  /** Skips a lesson whose course or video an editor has deleted. */
  addCatalogueLessons: (lessons: CatalogueLesson[]) => Promise<void>;
};
