import { makeRedirectUri, useAuthRequest } from 'expo-auth-session';
import { ApiError } from '@/api/ApiError';
import { fetchSignInProviders, getAppleAuthorizationUrl, signInWithApple } from '@/api/auth';
import { useLocale } from '@/hooks/useLocale';
import { useNetworkStore } from '@/stores/networkStore';
import { startSession } from '@/stores/sessionStore';
import { useMutation, useQuery } from '@tanstack/react-query';

/** The server relays Apple's reply as a one-time code, which only the holder of the PKCE verifier can redeem. */
export const useAppleSignIn = () => {
  const locale = useLocale();
  const providers = useQuery({ queryKey: ['signInProviders'], queryFn: fetchSignInProviders });
  const redirectUri = makeRedirectUri({ scheme: 'leeward', path: 'welcome' });
  const [authRequest, , openBrowser] = useAuthRequest(
    { clientId: 'leeward', redirectUri, usePKCE: true },
    // The API URL of a web build may be relative to its origin.
    { authorizationEndpoint: new URL(getAppleAuthorizationUrl(), redirectUri).href }
  );

  const signIn = useMutation({
    mutationFn: async () => {
      if (!useNetworkStore.getState().isOnline) throw new ApiError('network_unreachable');
      const result = await openBrowser();
      const isCancelled = !('params' in result) || result.params.error === 'access_denied';
      if (isCancelled) return;

      const { code } = result.params;
      const codeVerifier = authRequest?.codeVerifier;
      if (result.type !== 'success' || !code || !codeVerifier) throw new ApiError('apple_sign_in_failed');
      await startSession(await signInWithApple({ code, codeVerifier, locale }));
    }
  });

  // The button shows until the server says otherwise, so that Welcome never waits for the network.
  return { isAvailable: providers.data?.apple !== false, signIn };
};
