import { Linking, Text } from 'react-native';
import { createSandboxBilling } from '@/dev/app/sandboxBilling';
import { useEntitlementLifecycle } from '@/hooks/useEntitlement';
import { useServerClockStore } from '@/stores/serverClockStore';
import { COURSE_API, SUBSCRIBER } from '@/test/support/courseFixtures';
import { createMemoryStorage } from '@/test/support/createMemoryStorage';
import { mockApi } from '@/test/support/mockApi';
import { renderScreen } from '@/test/support/renderScreen';
import { TEST_USER } from '@/test/support/testServices';
import { pressControl } from '@/test/support/writingActions';
import { DAY_MS, PREMIUM_PRODUCT_IDS } from '@leeward/domain';
import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { PaywallScreen } from './PaywallScreen';
import { SubscriptionSection } from './SubscriptionSection';

jest.mock('@/services/storage/storage', () => ({ storage: null }));

const EXPIRES_AT_MS = Date.parse(SUBSCRIBER.premiumExpiresAt);
const ACTIVE_STATUS = 'Active until 15 March 2099';
const ENDED_STATUS = 'Premium ended on 15 March 2099';

const createBilling = (purchaseStatus = 'purchased') => createSandboxBilling(createMemoryStorage(), purchaseStatus);

const createBillingWithPurchase = async (accountId) => {
  const billing = createBilling();
  await billing.purchase(PREMIUM_PRODUCT_IDS.monthly, accountId);
  return billing;
};

/** A server that grants premium for any purchase. */
const createApi = (statusFields = {}) => {
  const status = {
    user: TEST_USER,
    store: null,
    isRenewing: false,
    serverTime: new Date().toISOString(),
    ...statusFields
  };
  return {
    ...COURSE_API,
    'GET /me/subscription': () => ({ data: { ...status } }),
    'POST /me/purchases': jest.fn(() => {
      status.user = SUBSCRIBER;
      return { data: SUBSCRIBER };
    })
  };
};

beforeEach(() => useServerClockStore.setState({ reading: null }));

describe('the paywall', () => {
  const renderPaywall = (billing, api = createApi()) =>
    renderScreen(PaywallScreen, {
      params: { courseId: 'course-1', lessonId: 'text-1' },
      otherRoutes: ['Course', 'Lesson'],
      api,
      services: { billing }
    });

  it('opens the requested lesson after a purchase', async () => {
    await renderPaywall(createBilling());
    await pressControl('Subscribe for £7.99 a month');

    expect(await screen.findByText('Route: Lesson')).toBeOnTheScreen();
  });

  it('buys the selected plan for the signed-in account', async () => {
    const purchase = jest.fn().mockResolvedValue({ status: 'cancelled' });
    await renderPaywall({ ...createBilling(), purchase });
    await fireEventAsync.press(await screen.findByRole('radio', { name: '£49.99 a year · save 47%' }));
    await pressControl('Subscribe for £49.99 a year');

    expect(purchase).toHaveBeenCalledWith(PREMIUM_PRODUCT_IDS.yearly, TEST_USER.id);
  });

  it('stays open without a message after a cancelled purchase', async () => {
    await renderPaywall(createBilling('cancelled'));
    await pressControl(/Subscribe/);

    expect(await screen.findByRole('button', { name: /Subscribe/, disabled: false })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['refused', /declined the payment/],
    ['pending', /waiting for approval/]
  ])('stays open and explains a %s purchase', async (purchaseStatus, expectedMessage) => {
    await renderPaywall(createBilling(purchaseStatus));
    await pressControl(/Subscribe/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stays open if the server refuses the purchase', async () => {
    const refusePurchase = () => ({ status: 409, data: { code: 'purchase_in_use' } });
    await renderPaywall(createBilling(), { ...createApi(), 'POST /me/purchases': refusePurchase });
    await pressControl(/Subscribe/);

    expect(await screen.findByText(/belongs to another Leeward account/)).toBeOnTheScreen();
  });

  it('delivers a paid purchase once the server is reachable again', async () => {
    await renderPaywall(createBilling(), {});
    await pressControl(/Subscribe/);
    await screen.findByText('Your payment went through');

    mockApi(createApi());
    await act(async () => focusManager.onFocus());

    expect(await screen.findByText('Route: Lesson')).toBeOnTheScreen();
  });

  it('does not offer a second purchase while one is undelivered', async () => {
    await renderPaywall(await createBillingWithPurchase(TEST_USER.id), {});

    expect(await screen.findByText('Your payment went through')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
  });

  it('restores a purchase that an earlier account made', async () => {
    await renderPaywall(await createBillingWithPurchase('deleted-user'));
    await pressControl('Restore purchases');

    expect(await screen.findByText('Route: Lesson')).toBeOnTheScreen();
  });

  it('says so if there is nothing to restore', async () => {
    await renderPaywall(createBilling());
    await pressControl('Restore purchases');

    expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
  });

  it('loads the plans again after the store failed', async () => {
    const billing = createBilling();
    jest.spyOn(billing, 'getPlans').mockRejectedValueOnce(new Error('The store is unreachable.'));
    await renderPaywall(billing);
    await pressControl('Try again');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  it('says that subscribing is not available without a Billing service', async () => {
    await renderPaywall(undefined);

    expect(await screen.findByText('Subscribing is not available here')).toBeOnTheScreen();
  });
});

const SettingsAtLaunch = () => {
  useEntitlementLifecycle();
  const hasClockReading = useServerClockStore(({ reading }) => reading !== null);
  return hasClockReading ? <SubscriptionSection /> : <Text>Starting</Text>;
};

describe('the check at launch', () => {
  it('delivers a purchase that the server has not seen', async () => {
    await renderScreen(SettingsAtLaunch, {
      api: createApi(),
      services: { billing: await createBillingWithPurchase(TEST_USER.id) }
    });

    expect(await screen.findByText(ACTIVE_STATUS)).toBeOnTheScreen();
  });

  it("does not send another account's purchase", async () => {
    const api = createApi({ store: 'app_store' });
    await renderScreen(SettingsAtLaunch, { api, services: { billing: await createBillingWithPurchase('other-user') } });
    await screen.findByText('Manage or cancel');

    expect(api['POST /me/purchases']).not.toHaveBeenCalled();
  });

  it('ends premium that the server has revoked', async () => {
    await renderScreen(SettingsAtLaunch, { user: SUBSCRIBER, api: createApi() });

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  it('shows the renewal date of a renewing subscription', async () => {
    await renderScreen(SettingsAtLaunch, { api: createApi({ user: SUBSCRIBER, isRenewing: true }) });

    expect(await screen.findByText('Renews on 15 March 2099')).toBeOnTheScreen();
  });

  it('links to the store of the purchase', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderScreen(SettingsAtLaunch, { api: createApi({ user: SUBSCRIBER, store: 'google_play' }) });
    await pressControl('Manage or cancel');

    expect(Linking.openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  });
});

describe("the device's clock", () => {
  let storage;

  /** Launches with the device's clock `dayOffset` days from the expiry, and returns the status line. */
  const getStatusAtLaunch = async (dayOffset, api = {}) => {
    jest.setSystemTime(EXPIRES_AT_MS + dayOffset * DAY_MS);
    useServerClockStore.setState({ reading: null });
    await renderScreen(SettingsAtLaunch, { user: SUBSCRIBER, api, services: { storage } });
    await act(() => jest.advanceTimersByTimeAsync(1000));
    const status = screen.getByText(/15 March 2099/).props.children;
    await screen.unmountAsync();
    return status;
  };

  beforeEach(() => {
    jest.useFakeTimers();
    storage = createMemoryStorage();
  });
  afterEach(() => jest.useRealTimers());

  it.each([
    [-1, ACTIVE_STATUS],
    [1, ENDED_STATUS]
  ])('offline, %i days from the last known expiry, gives "%s"', async (dayOffset, expectedStatus) => {
    expect(await getStatusAtLaunch(dayOffset)).toBe(expectedStatus);
  });

  it('does not restore premium when it is set back after the expiry', async () => {
    await getStatusAtLaunch(1);

    expect(await getStatusAtLaunch(-10)).toBe(ENDED_STATUS);
  });

  it('adds no days when it is set back before the expiry', async () => {
    await getStatusAtLaunch(-1);
    await getStatusAtLaunch(-100);

    expect(await getStatusAtLaunch(-98)).toBe(ENDED_STATUS);
  });

  it("is overridden by the server's time when it is ahead", async () => {
    await getStatusAtLaunch(100);
    const api = createApi({ user: SUBSCRIBER, serverTime: new Date(EXPIRES_AT_MS - DAY_MS).toISOString() });

    expect(await getStatusAtLaunch(100, api)).toBe(ACTIVE_STATUS);
  });

  it('ends premium while the app stays open offline', async () => {
    jest.setSystemTime(EXPIRES_AT_MS - 30_000);
    await renderScreen(SettingsAtLaunch, { user: SUBSCRIBER, api: {} });
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText(ENDED_STATUS)).toBeOnTheScreen();
  });
});
