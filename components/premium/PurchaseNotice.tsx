import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/ApiError';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import type { usePurchase } from '@/hooks/usePurchase';

type Props = Pick<ReturnType<typeof usePurchase>, 'outcome' | 'error'>;

/** A cancelled purchase was the user's own choice, so it gets no message. */
export const PurchaseNotice = ({ outcome, error }: Props) => {
  const { t } = useTranslation('premium');

  if (error instanceof ApiError) return <ErrorNotice error={error} />;
  if (error) return <Notice isError message={t('errors.store_unavailable')} />;
  if (outcome === 'pending') return <Notice message={t('outcomes.pending')} />;
  if (outcome === 'refused' || outcome === 'inactive') return <Notice isError message={t(`outcomes.${outcome}`)} />;
  return null;
};
