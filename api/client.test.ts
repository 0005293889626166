import { mockApi } from '@/test/support/mockApi';

import { apiClient, configureApiClient } from './client';

const onUnauthorized = jest.fn();
let token;

beforeEach(() => {
  token = 'first-token';
  configureApiClient({ baseUrl: 'http://api.test', getToken: () => token, onUnauthorized });
});

test('sends the session token as a bearer header', async () => {
  mockApi({ 'GET /me': () => ({}) });
  const { config } = await apiClient.get('/me');
  expect(config.headers.Authorization).toBe('Bearer first-token');
});

test("rejects with the server's error code and details", async () => {
  mockApi({ 'POST /maps': () => ({ status: 409, data: { code: 'retake_locked', opensAt: '2027-02-01' } }) });
  await expect(apiClient.post('/maps')).rejects.toMatchObject({
    code: 'retake_locked',
    details: { opensAt: '2027-02-01' }
  });
});

test("treats a captive portal's page as an unreachable server", async () => {
  mockApi({ 'GET /me': () => ({ data: '<html>Log in to the Wi-Fi</html>' }) });
  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'network_unreachable' });
});

test('reports a 401 for the current token', async () => {
  mockApi({ 'GET /me': () => ({ status: 401, data: { code: 'account_deleted' } }) });
  await expect(apiClient.get('/me')).rejects.toThrow();
  expect(onUnauthorized).toHaveBeenCalledWith('account_deleted');
});

test("ignores a 401 for a previous session's token", async () => {
  mockApi({ 'GET /me': () => ({ status: 401, data: { code: 'unauthorized' } }) });
  const request = apiClient.get('/me');
  token = 'second-token';
  await expect(request).rejects.toThrow();
  expect(onUnauthorized).not.toHaveBeenCalled();
});
