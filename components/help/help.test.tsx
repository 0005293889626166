import { AccessibilityInfo, Linking } from 'react-native';
import { useLocales } from 'expo-localization';
import { LockNavigatorContext } from '@/hooks/useAppLock';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { showToast } from '@/stores/toastStore';
import { createMemoryStorage } from '@/test/support/createMemoryStorage';
import { renderScreen } from '@/test/support/renderScreen';
import { registerTestServices } from '@/test/support/testServices';
import {
  createFillableStorage,
  enterText,
  pressControl,
  readRecords,
  storeRecords
} from '@/test/support/writingActions';
import { EMPTY_SAFETY_PLAN, SAFETY_PLAN_ID } from '@leeward/domain';
import { screen } from '@testing-library/react-native';

import { HelpScreen } from './HelpScreen';
import { NeedFinder } from './NeedFinder';
import { SafetyPlanScreen } from './SafetyPlanScreen';

jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), useLocales: jest.fn() }));
jest.mock('@/stores/toastStore');

const setDeviceRegion = (regionCode) => jest.mocked(useLocales).mockReturnValue([{ regionCode }]);

beforeEach(() => {
  registerTestServices();
  usePreferencesStore.setState({ helpRegionCode: null });
  setDeviceRegion('GB');
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});

describe('Help', () => {
  test.each([
    ['GB', /Call Samaritans/, 'tel:116123'],
    ['ES', /Call Línea 024/, 'tel:024'],
    ['AU', /Call Emergency services/, 'tel:000']
  ])('a guest in %s taps %s to dial %s', async (regionCode, buttonName, expectedUrl) => {
    setDeviceRegion(regionCode);
    await renderScreen(HelpScreen, { user: null });

    await pressControl(buttonName);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('shows the number when the device has no dialler', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
    await renderScreen(HelpScreen);

    await pressControl(/Call Samaritans/);

    expect(showToast).toHaveBeenCalledWith({ message: expect.stringContaining('116 123') });
  });

  test.each(['JP', null])('gives advice and no number for the region %s', async (regionCode) => {
    setDeviceRegion(regionCode);
    await renderScreen(HelpScreen);

    expect(screen.getByText(/Call your local emergency number/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Call / })).toBeNull();
  });

  test('a chosen region replaces the region of the device', async () => {
    await renderScreen(HelpScreen);

    await pressControl('Change country');
    await pressControl('Mexico', 'radio');

    expect(screen.getByText('800 911 2000')).toBeOnTheScreen();
    expect(usePreferencesStore.getState().helpRegionCode).toBe('MX');
  });

  test('shows nothing of the safety plan while the app is locked', async () => {
    await renderScreen(() => (
      <LockNavigatorContext value={true}>
        <HelpScreen />
      </LockNavigatorContext>
    ));

    expect(screen.getByText('116 123')).toBeOnTheScreen();
    expect(screen.queryByText(/safety plan/i)).toBeNull();
  });
});

describe('the need finder', () => {
  const FIELD_LABEL = 'What is going on, in your own words';
  const BANNER_TEXT = /crisis line or emergency services/;

  const showBanner = async () => {
    await enterText(FIELD_LABEL, 'I want to die');
    await screen.findByText(BANNER_TEXT);
  };

  test('opens the suggested need', async () => {
    await renderScreen(NeedFinder, { otherRoutes: ['FirstAidNeed'] });

    await enterText(FIELD_LABEL, 'I cannot sleep');
    await pressControl(/Insomnia/);

    expect(screen.getByText('Route: FirstAidNeed')).toBeOnTheScreen();
  });

  test('the banner opens Help', async () => {
    await renderScreen(NeedFinder, { otherRoutes: ['Help'] });
    await showBanner();

    await pressControl(BANNER_TEXT);

    expect(screen.getByText('Route: Help')).toBeOnTheScreen();
  });

  test('the banner is announced to a screen reader', async () => {
    await renderScreen(NeedFinder);

    await showBanner();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(BANNER_TEXT));
  });

  test('a match writes nothing to storage', async () => {
    const storage = createMemoryStorage();
    await renderScreen(NeedFinder, { user: null, services: { storage } });
    const initialValues = new Map(storage.values);

    await showBanner();

    expect(storage.values).toEqual(initialValues);
  });
});

describe('the safety plan', () => {
  const storePlan = (fields) =>
    storeRecords('safetyPlan', [{ id: SAFETY_PLAN_ID, data: { ...EMPTY_SAFETY_PLAN, ...fields } }]);

  const savePlan = async () => {
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Change country' });
    const [record] = await readRecords('safetyPlan');
    return record;
  };

  const enterContact = async (phoneNumber) => {
    await pressControl('Make my plan');
    await pressControl('Add a person');
    await enterText('Name', 'My sister');
    await enterText('Phone number', phoneNumber);
  };

  test('a saved contact is called with one tap', async () => {
    await renderScreen(SafetyPlanScreen);
    await enterContact('+44 7700 900-123');
    await savePlan();

    await pressControl(/Call My sister/);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+447700900123');
  });

  test('a number that cannot be dialled is refused', async () => {
    await renderScreen(SafetyPlanScreen);
    await enterContact('ask Mum');

    await pressControl('Save');

    expect(await screen.findByText(/Enter one full phone number/)).toBeOnTheScreen();
  });

  test('removing a contact keeps the others', async () => {
    const people = ['First', 'Second'].map((name) => ({ name, phone: '' }));
    await renderScreen(SafetyPlanScreen);
    await storePlan({ people });
    await pressControl('Edit my plan');

    await pressControl('Remove First');
    await pressControl('Remove');

    expect((await savePlan()).data.people).toEqual([people[1]]);
  });

  test('an empty form stores no record', async () => {
    await renderScreen(SafetyPlanScreen);
    await pressControl('Make my plan');
    await pressControl('Add a person');

    expect(await savePlan()).toBeUndefined();
  });

  test('a draft survives a restart', async () => {
    const storage = createMemoryStorage();
    await renderScreen(SafetyPlanScreen, { services: { storage } });
    await pressControl('Make my plan');
    await enterText('Ways to cope', 'A cold shower');
    const storageAtExit = createMemoryStorage(new Map(storage.values));
    await screen.unmountAsync();

    await renderScreen(SafetyPlanScreen, { services: { storage: storageAtExit } });
    await pressControl(/Continue editing/);

    expect(screen.getByDisplayValue('A cold shower')).toBeOnTheScreen();
  });

  test('a full store keeps the text in the editor and shows an error', async () => {
    const storage = createFillableStorage();
    await renderScreen(SafetyPlanScreen, { services: { storage } });
    await pressControl('Make my plan');
    await enterText('Ways to cope', 'A cold shower');
    storage.isFull = true;

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/not saved/i);
    expect(screen.getByDisplayValue('A cold shower')).toBeOnTheScreen();
  });

  test('a plan that changed during editing is kept as an earlier version', async () => {
    await renderScreen(SafetyPlanScreen);
    await pressControl('Make my plan');
    await enterText('Ways to cope', 'From this device');
    await storePlan({ copingStrategies: 'From another device' });

    const { earlierVersions } = await savePlan();

    expect(earlierVersions.map(({ data }) => data.copingStrategies)).toEqual(['From another device']);
  });
});
