import { fetchContentItems, fetchFirstAidItems } from '@/api/content';

import { useLocale } from './useLocale';
import { usePersistedQuery } from './usePersistedQuery';
import { useIsSignedIn } from './useSession';

/** The catalogue in the app's language. Without a session, only the first-aid items. */
export const useContentItems = () => {
  const locale = useLocale();
  const isSignedIn = useIsSignedIn();
  return usePersistedQuery({
    queryKey: ['content', locale],
    queryFn: () => (isSignedIn ? fetchContentItems(locale) : fetchFirstAidItems(locale))
  });
};
