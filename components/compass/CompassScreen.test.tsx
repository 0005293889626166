import { Share } from 'react-native';
import { useNetworkStore } from '@/stores/networkStore';
import { queryClient } from '@/stores/queryCache';
import { mockApi } from '@/test/support/mockApi';
import { renderScreen } from '@/test/support/renderScreen';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { CompassScreen } from './CompassScreen';

jest.mock('expo-linking', () => ({ createURL: (path) => `leeward://${path}` }));

const PROFILE = {
  displayName: 'Partner Name',
  patternScores: { fight: 0, flight: 25, freeze: 100, fawn: 50 },
  strengths: ['humour']
};
const READY_COMPASS = { state: 'ready', me: PROFILE, partner: PROFILE, tips: [] };

const renderCompass = (data) => renderScreen(CompassScreen, { api: { 'GET /compass': () => ({ data }) } });

test('shares the code and its deep link through the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderCompass({ state: 'invited', invite: { code: 'K7M4XP', expiresAt: '2027-01-15T12:00:00Z' } });
  fireEvent.press(await screen.findByRole('button', { name: 'Share the invite' }));
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('K7M4XP: leeward://join/K7M4XP') });
});

test("does not store the partner's side on the device", async () => {
  const { storage } = await renderCompass(READY_COMPASS);
  await screen.findByLabelText('Freeze: you 100, Partner Name 100');
  expect([...storage.values.values()].join()).not.toContain('Partner Name');
});

test("hides the partner's side while the server cannot confirm the link", async () => {
  await renderCompass(READY_COMPASS);
  await screen.findAllByText('Partner Name');
  mockApi();
  await act(() => queryClient.refetchQueries());
  await screen.findByText('That didn’t load');
  expect(screen.queryByText('Partner Name')).toBeNull();
});

test.each([
  ['a reconnect', (isOnline) => useNetworkStore.setState({ isOnline })],
  ['a return to the foreground', (isActive) => focusManager.setFocused(isActive)]
])("does not show the partner's side again before the reply after %s", async (_event, setIsAvailable) => {
  await renderCompass(READY_COMPASS);
  await screen.findAllByText('Partner Name');
  mockApi({ 'GET /compass': () => new Promise(() => undefined) });

  await act(async () => setIsAvailable(false));
  await act(async () => setIsAvailable(true));

  expect(screen.queryByText('Partner Name')).toBeNull();
});
