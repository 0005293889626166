import { useTranslation } from 'react-i18next';
import { useNetworkStore } from '@/stores/networkStore';
import { getErrorMessage } from '@/utils/errorMessages';
import cloudAlertIcon from '@iconify-icons/mdi/cloud-alert';
import cloudOffIcon from '@iconify-icons/mdi/cloud-off-outline';

import { MessageCard } from './MessageCard';
import { Spinner } from './Spinner';

type Props = { query: { error: unknown; isFetching: boolean; refetch: () => unknown } };

/** The loading, offline or error state of a query that has no data yet. */
export const QueryFallback = ({ query }: Props) => {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((network) => network.isOnline);

  if (query.isFetching) return <Spinner />;
  if (!isOnline) {
    return <MessageCard icon={cloudOffIcon} color="mist" title={t('needsConnection')} message={t('offlineMessage')} />;
  }
  if (!query.error) return <Spinner />;
  return (
    <MessageCard
      icon={cloudAlertIcon}
      color="lamp"
      title={t('loadFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('actions.retry'), onPress: () => void query.refetch() }}
    />
  );
};
