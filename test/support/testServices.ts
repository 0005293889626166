import { registerServices } from '@/services/registry';

import { createMemoryStorage } from './createMemoryStorage';

export const TEST_USER = {
  id: 'user-1',
  email: 'user@example.com',
  displayName: 'Test User',
  locale: 'en',
  createdAt: '2027-01-01T00:00:00.000Z',
  dailyReminderTime: null,
  pushToken: null,
  isPremium: false,
  premiumExpiresAt: null,
  hasPassword: true
};

export const registerTestServices = (overrides = {}) => {
  const secretStorage = createMemoryStorage();
  const services = {
    apiUrl: 'http://api.test',
    storage: createMemoryStorage(),
    secrets: {
      getSecret: secretStorage.getItem,
      setSecret: secretStorage.setItem,
      removeSecret: (key) => secretStorage.removeItems([key])
    },
    fileSharing: { shareFile: jest.fn(), deleteSharedFiles: jest.fn() },
    ...overrides
  };
  registerServices(services);
  return services;
};
