import { TEST_USER } from './testServices';

export const SUBSCRIBER = { ...TEST_USER, isPremium: true, premiumExpiresAt: '2099-03-15T12:00:00.000Z' };

const createLesson = (id: string, kind: string, title: string, fields = {}) => ({
  id,
  courseId: 'course-1',
  kind,
  title,
  summary: '',
  durationMin: 4,
  body: '',
  prompts: [],
  video: null,
  ...fields
});

const LESSONS = [
  createLesson('text-1', 'text', 'The first minute', {
    body: '## Two openings\n\nKnock **first**. ![Chart](https://example.com/chart.png)\n\n> **Ana:** Is now all right?\n>\n> **Leo:** Go on.'
  }),
  createLesson('video-1', 'video', 'The pause', { video: { id: 'item-1', type: 'video', isPremium: true } }),
  createLesson('exercise-1', 'exercise', 'Map your loop', {
    prompts: [
      { id: 'spark', label: 'What set it off?', hint: '' },
      { id: 'move', label: 'What did you do?', hint: '' }
    ]
  })
];

const COURSE = {
  id: 'course-1',
  title: 'Arguing well',
  description: '',
  isPremium: true,
  lessonIds: LESSONS.map(({ id }) => id),
  lessons: LESSONS
};

export const COURSE_API = {
  'GET /courses': () => ({ data: { courses: [COURSE] } }),
  ...Object.fromEntries(LESSONS.map((lesson) => [`GET /lessons/${lesson.id}`, () => ({ data: lesson })]))
};
