import type { ProfileChanges, User } from '@leeward/domain';

import { apiClient } from './client';

const EXPORT_TIMEOUT_MS = 120_000;

export const updateProfile = async (changes: ProfileChanges) => (await apiClient.patch<User>('/me', changes)).data;

export const changePassword = (body: { currentPassword: string; newPassword: string }) =>
  apiClient.post('/me/password', body);

export const revokeSession = () => apiClient.post('/auth/logout', {});

export const revokeOtherSessions = () => apiClient.post('/auth/logout-others', {});

export const deleteAccount = () => apiClient.delete('/me');

export const fetchUserData = async () =>
  (await apiClient.get<object>('/me/export', { timeout: EXPORT_TIMEOUT_MS })).data;
