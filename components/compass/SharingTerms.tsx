import { useTranslation } from 'react-i18next';
import { AbuseHelpCard } from '@/components/help/AbuseHelpCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import eyeIcon from '@iconify-icons/mdi/eye-outline';
import unlinkIcon from '@iconify-icons/mdi/link-variant-off';
import lockIcon from '@iconify-icons/mdi/lock-outline';

const TERMS = [
  { key: 'shared', icon: eyeIcon },
  { key: 'private', icon: lockIcon },
  { key: 'ending', icon: unlinkIcon }
] as const;

export const SharingTerms = () => {
  const { t } = useTranslation('compass');
  return (
    <Section title={t('terms.title')}>
      <ListGroup>
        {TERMS.map(({ key, icon }) => (
          <ListRow key={key} icon={icon} title={t(`terms.${key}.title`)} subtitle={t(`terms.${key}.text`)} />
        ))}
      </ListGroup>
      <AbuseHelpCard />
    </Section>
  );
};
