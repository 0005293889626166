import { fireEvent, render, screen } from '@testing-library/react-native';

import { CrashBoundary } from './CrashBoundary';
import { Text } from './Text';

test('renders its children again after "Try again"', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getText = jest.fn(() => JSON.parse('{'));
  const Child = () => <Text>{getText()}</Text>;
  render(
    <CrashBoundary>
      <Child />
    </CrashBoundary>
  );

  getText.mockReturnValue('Recovered');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
