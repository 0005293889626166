import { findLessonToContinue, getCourseProgress } from './courseProgress';

const createCourse = (...lessonIds) => ({ lessons: lessonIds.map((id) => ({ id })) });

/** Each entry is `[lessonId, isCompleted]`, oldest first. */
const createActivities = (...entries) =>
  new Map(entries.map(([id, isCompleted], index) => [id, { isCompleted, updatedAt: new Date(index).toISOString() }]));

describe('getCourseProgress', () => {
  const course = createCourse('a', 'b', 'c');

  it('starts a new course at its first lesson', () => {
    expect(getCourseProgress(course, new Map())).toEqual({
      completedCount: 0,
      lastActiveAt: null,
      nextLesson: { id: 'a' }
    });
  });

  it('continues after the lesson that was completed last', () => {
    expect(getCourseProgress(course, createActivities(['b', true])).nextLesson.id).toBe('c');
  });

  it('returns to an exercise that is partly answered', () => {
    expect(getCourseProgress(course, createActivities(['b', false])).nextLesson.id).toBe('b');
  });

  it('wraps to a skipped lesson after the last one', () => {
    expect(getCourseProgress(course, createActivities(['a', true], ['c', true])).nextLesson.id).toBe('b');
  });

  it('has no next lesson when all are completed', () => {
    const activities = createActivities(['a', true], ['b', true], ['c', true]);
    expect(getCourseProgress(course, activities)).toMatchObject({ completedCount: 3, nextLesson: null });
  });

  it('does not count a lesson that was removed from the course', () => {
    expect(getCourseProgress(course, createActivities(['removed', true])).completedCount).toBe(0);
  });
});

describe('findLessonToContinue', () => {
  const courses = [createCourse('a1', 'a2'), createCourse('b1', 'b2')];

  it('returns null before any course is started', () => {
    expect(findLessonToContinue(courses, new Map())).toBeNull();
  });

  it('prefers the course that was used last', () => {
    expect(findLessonToContinue(courses, createActivities(['a1', true], ['b1', true])).id).toBe('b2');
  });

  it('skips a finished course', () => {
    expect(findLessonToContinue(courses, createActivities(['a1', true], ['b1', true], ['b2', true])).id).toBe('a2');
  });
});
