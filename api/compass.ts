import type { Compass, Locale, OpenInvite } from '@leeward/domain';

import { apiClient } from './client';

export const fetchCompass = async (locale: Locale) =>
  (await apiClient.get<Compass>('/compass', { params: { locale } })).data;

export const createInvite = async () => (await apiClient.post<OpenInvite>('/invites', {})).data;

export const revokeInvite = () => apiClient.delete('/invites');

export const acceptInvite = (code: string) => apiClient.post('/invites/accept', { code });

export const endLink = () => apiClient.delete('/link');
