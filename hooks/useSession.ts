import { useSessionStore } from '@/stores/sessionStore';

export const useUser = () => useSessionStore((session) => session.user);

export const useUserId = () => useSessionStore((session) => session.user?.id ?? null);

export const useIsSignedIn = () => useUserId() !== null;
