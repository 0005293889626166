import type { Locale, SignInResult } from '@leeward/domain';

import { apiClient } from './client';

export type Credentials = { email: string; password: string };
export type Registration = Credentials & { displayName: string };
type CodeSubmission = { pendingId: string; code: string };

const requestCode = async (path: string, body: object) =>
  (await apiClient.post<{ pendingId: string }>(path, body)).data.pendingId;

const requestSession = async (path: string, body: object) => (await apiClient.post<SignInResult>(path, body)).data;

export const requestRegistrationCode = (body: Registration & { locale: Locale }) => requestCode('/auth/register', body);

export const confirmRegistration = (body: CodeSubmission) => requestSession('/auth/verify', body);

export const signInWithPassword = (body: Credentials) => requestSession('/auth/login', body);

export const requestPasswordResetCode = (body: { email: string; locale: Locale }) => requestCode('/auth/reset', body);

export const confirmPasswordReset = (body: CodeSubmission & { password: string }) =>
  requestSession('/auth/reset/confirm', body);

export const fetchSignInProviders = async () => (await apiClient.get<{ apple: boolean }>('/auth/providers')).data;

export const getAppleAuthorizationUrl = () => apiClient.getUri({ url: '/auth/apple/authorize' });

export const signInWithApple = (body: { code: string; codeVerifier: string; locale: Locale }) =>
  requestSession('/auth/apple', body);
