import { act, render, screen } from '@testing-library/react-native';

import '@/locales/i18n';

import { Countdown } from './Countdown';

test('counts the time during which timers were frozen', () => {
  jest.useFakeTimers();
  render(<Countdown durationSec={600} />);

  jest.setSystemTime(Date.now() + 539_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByRole('timer')).toHaveTextContent('1:00');
});
