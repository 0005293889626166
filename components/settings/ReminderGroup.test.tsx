import { Linking } from 'react-native';
import { useReminderLifecycle } from '@/hooks/useReminder';
import { endSession } from '@/stores/sessionStore';
import { renderScreen } from '@/test/support/renderScreen';
import { TEST_USER } from '@/test/support/testServices';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { ReminderGroup } from './ReminderGroup';

const ReminderScreen = () => {
  useReminderLifecycle();
  return <ReminderGroup />;
};

const enableReminder = async ({ isGranted }) => {
  const push = { requestPermission: async () => isGranted, schedule: jest.fn(), cancel: jest.fn() };
  const api = { 'PATCH /me': (changes) => ({ data: { ...TEST_USER, ...changes } }) };
  await renderScreen(ReminderScreen, { services: { push }, api });
  await fireEventAsync(screen.getByRole('switch'), 'valueChange', true);
  return push;
};

test('denied permission leaves the switch off and leads to the system settings', async () => {
  await enableReminder({ isGranted: false });
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Open system settings' }));
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('schedules the time that is chosen in the system picker', async () => {
  const push = await enableReminder({ isGranted: true });
  await fireEventAsync.press(await screen.findByRole('button', { name: /Reminder time/ }));
  await fireEventAsync(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 0, 8, 21, 30));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
  expect(push.schedule).toHaveBeenLastCalledWith('21:30');
});

test('cancels the reminder on sign-out', async () => {
  const push = await enableReminder({ isGranted: true });
  push.cancel.mockClear();
  await act(() => endSession('signed_out'));
  expect(push.cancel).toHaveBeenCalled();
});

test('says that reminders are not available in a build without Push', async () => {
  await renderScreen(ReminderScreen);
  expect(screen.getByText('Not available in this version')).toBeOnTheScreen();
});
