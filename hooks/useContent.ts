import { fetchContentItems, fetchFirstAidItems } from '@/api/content';

import { useLocalizedQuery } from './useLocalizedQuery';
import { useIsSignedIn } from './useSession';

/** The catalogue in the app's language. Without a session, only the first-aid items. */
export const useContentItems = () =>
  useLocalizedQuery(['content'], useIsSignedIn() ? fetchContentItems : fetchFirstAidItems);
