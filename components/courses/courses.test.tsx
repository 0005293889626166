import { saveRecord } from '@/hooks/useRecords';
import { useSessionStore } from '@/stores/sessionStore';
import { COURSE_API, SUBSCRIBER } from '@/test/support/courseFixtures';
import { renderScreen } from '@/test/support/renderScreen';
import { TEST_USER } from '@/test/support/testServices';
import { enterText, pressControl } from '@/test/support/writingActions';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CourseScreen } from './CourseScreen';
import { CoursesScreen } from './CoursesScreen';
import { LessonScreen } from './LessonScreen';

const Stack = createNativeStackNavigator();

const CourseStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Courses" component={CoursesScreen} />
    <Stack.Screen name="Course" component={CourseScreen} />
    <Stack.Screen name="Lesson" component={LessonScreen} />
  </Stack.Navigator>
);

const renderCourses = (options = {}) =>
  renderScreen(CourseStack, { user: SUBSCRIBER, api: COURSE_API, otherRoutes: ['Paywall', 'Player'], ...options });

const renderLesson = (lessonId, options = {}) =>
  renderCourses({ params: { screen: 'Lesson', params: { lessonId }, initial: false }, ...options });

describe('a non-subscriber', () => {
  it('can read the outline of a course', async () => {
    await renderCourses({ user: TEST_USER });
    await pressControl('What’s inside');

    expect(screen.getByText('The first minute')).toBeOnTheScreen();
  });

  it('gets the paywall on opening a course', async () => {
    await renderCourses({ user: TEST_USER });
    await pressControl(/Arguing well/);

    expect(await screen.findByText('Route: Paywall')).toBeOnTheScreen();
  });
});

describe('a text lesson', () => {
  it('shows a block quote with speakers as a dialogue', async () => {
    await renderLesson('text-1');

    expect(await screen.findByText('Ana')).toBeOnTheScreen();
    expect(screen.getByText('Is now all right?')).toBeOnTheScreen();
  });

  it('shows image syntax as text', async () => {
    await renderLesson('text-1');

    expect(await screen.findByText('Knock first. ![Chart](https://example.com/chart.png)')).toBeOnTheScreen();
  });

  it('shows the scroll position in the progress bar', async () => {
    await renderLesson('text-1');
    fireEvent.scroll(await screen.findByRole('heading', { name: 'Two openings' }), {
      nativeEvent: { contentOffset: { y: 300 }, contentSize: { height: 2000 }, layoutMeasurement: { height: 800 } }
    });

    expect(screen.getByLabelText('Position in this lesson')).toHaveAccessibilityValue({ now: 25 });
  });

  it('opens without the server after it was opened once', async () => {
    const { storage } = await renderLesson('text-1');
    await waitFor(() => expect([...storage.values.values()].join()).toContain('Two openings'));
    await screen.unmountAsync();
    await renderLesson('text-1', { api: {}, services: { storage } });

    expect(await screen.findByText('Two openings')).toBeOnTheScreen();
  });

  it('is reported as withdrawn after a 404', async () => {
    await renderLesson('text-1', {
      api: { 'GET /lessons/text-1': () => ({ status: 404, data: { code: 'not_found' } }) }
    });

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('a video lesson', () => {
  it('opens its video in the player', async () => {
    await renderLesson('video-1');
    await pressControl(/Watch the video/);

    expect(await screen.findByText('Route: Player')).toBeOnTheScreen();
  });

  it('is completed by watching the video', async () => {
    await renderLesson('video-1');
    const completion = { contentItemId: 'item-1', completedAt: new Date().toISOString(), secondsPlayed: 180 };
    await act(() => saveRecord('completion', 'completion-1', completion));

    expect(await screen.findByRole('button', { name: 'Next lesson' })).toBeOnTheScreen();
  });
});

describe('an exercise', () => {
  it('keeps every answer after a relaunch', async () => {
    const { storage } = await renderLesson('exercise-1');
    await enterText('What set it off?', 'A sigh');
    await enterText('What did you do?', 'I left');
    await screen.unmountAsync();
    await renderLesson('exercise-1', { services: { storage } });

    expect(await screen.findByLabelText('What set it off?')).toHaveDisplayValue('A sigh');
    expect(screen.getByLabelText('What did you do?')).toHaveDisplayValue('I left');
  });

  it('shows only the answers after the subscription ends', async () => {
    await renderLesson('exercise-1');
    await enterText('What set it off?', 'A sigh');
    await act(async () => useSessionStore.setState({ user: TEST_USER }));

    expect(await screen.findByText('A sigh')).toBeOnTheScreen();
    expect(screen.queryByText('What set it off?')).toBeNull();
  });

  describe('when the device cannot store an answer', () => {
    let writeSpies;

    beforeEach(async () => {
      const { storage } = await renderLesson('exercise-1');
      await screen.findByLabelText('What set it off?');
      writeSpies = ['setItem', 'setItems'].map((method) =>
        jest.spyOn(storage, method).mockRejectedValue(new Error('Disk is full.'))
      );
      await enterText('What set it off?', 'A sigh');
      await screen.findByRole('alert');
    });

    it('keeps the text in the field', () => {
      expect(screen.getByLabelText('What set it off?')).toHaveDisplayValue('A sigh');
    });

    it('asks before leaving', async () => {
      await pressControl('Back');

      expect(await screen.findByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
    });

    it('saves on request once the device can store it', async () => {
      writeSpies.forEach((spy) => spy.mockRestore());
      await pressControl('Save');

      await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
    });
  });
});

describe('progress', () => {
  it('offers the next lesson on the course list', async () => {
    await renderLesson('text-1');
    await pressControl('Complete and continue');
    await screen.findByRole('heading', { name: 'The pause' });
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'The pause' })).toBeOnTheScreen();
  });

  it('ends on the finished course', async () => {
    await renderLesson('text-1');
    for (const name of ['The first minute', 'The pause', 'Map your loop']) {
      await screen.findByRole('heading', { name });
      await pressControl('Complete and continue');
    }

    expect(await screen.findByText('You have finished this course')).toBeOnTheScreen();
  });
});
