import { useTranslation } from 'react-i18next';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { getServices } from '@/services/registry';
import storeIcon from '@iconify-icons/mdi/storefront-outline';

import { PaywallFootnote } from './PaywallFootnote';
import { PaywallHero } from './PaywallHero';
import { PurchasePanel } from './PurchasePanel';
import { usePaywallDestination } from './usePaywallDestination';

export const PaywallScreen = () => {
  const { t } = useTranslation('premium');
  const course = usePaywallDestination();
  const { billing } = getServices();

  return (
    <Screen title={t('title')}>
      <PaywallHero course={course} />
      {billing ? (
        <PurchasePanel billing={billing} />
      ) : (
        <MessageCard icon={storeIcon} color="mist" title={t('unavailable.title')} message={t('unavailable.message')} />
      )}
      <PaywallFootnote />
    </Screen>
  );
};
