import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { HomeHeader } from './HomeHeader';

test('shows the new date when midnight passes while Home is open', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59, 30) });
  render(<HomeHeader />, { wrapper: NavigationContainer });

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
});
