import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useIsPremium, useSubscriptionStatus } from '@/hooks/useEntitlement';
import { useUser } from '@/hooks/useSession';
import { formatDate } from '@/utils/dates';
import cardIcon from '@iconify-icons/mdi/credit-card-outline';
import openInNewIcon from '@iconify-icons/mdi/open-in-new';
import starIcon from '@iconify-icons/mdi/star-four-points-outline';
import { useNavigation } from '@react-navigation/native';

import { openStoreLink, SUBSCRIPTION_PAGE_URLS } from './storeLinks';

export const SubscriptionSection = () => {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const expiresAt = useUser()?.premiumExpiresAt;
  const { data: status } = useSubscriptionStatus();
  const date = expiresAt && formatDate(expiresAt);
  const managementUrl = status?.store && SUBSCRIPTION_PAGE_URLS[status.store];

  return (
    <Section title={t('status.heading')}>
      <ListGroup>
        {isPremium ? (
          <ListRow
            icon={starIcon}
            color="lamp"
            title={t('title')}
            subtitle={t(status?.isRenewing ? 'status.renews' : 'status.activeUntil', { date })}
          />
        ) : (
          <ListRow
            icon={starIcon}
            title={t('status.free')}
            subtitle={date ? t('status.ended', { date }) : t('status.seePremium')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {managementUrl ? (
          <ListRow
            icon={cardIcon}
            title={t('status.manage')}
            trailing={<Icon icon={openInNewIcon} color="mist" size={20} />}
            onPress={() => openStoreLink(managementUrl)}
          />
        ) : null}
      </ListGroup>
    </Section>
  );
};
