import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Section } from '@/components/ui/Section';
import { TitleBlock } from '@/components/ui/TitleBlock';
import phoneIcon from '@iconify-icons/mdi/cellphone-check';
import devicesIcon from '@iconify-icons/mdi/devices';
import historyIcon from '@iconify-icons/mdi/history';

const TOPICS = [
  { key: 'local', icon: phoneIcon, color: 'sea' },
  { key: 'devices', icon: devicesIcon, color: 'freeze' },
  { key: 'conflicts', icon: historyIcon, color: 'fawn' }
] as const;

export const SyncGuide = () => {
  const { t } = useTranslation('sync');
  return (
    <Section title={t('guide.title')}>
      <Card className="gap-4">
        {TOPICS.map(({ key, icon, color }) => (
          <View key={key} className="flex-row gap-3">
            <IconBadge icon={icon} color={color} />
            <TitleBlock title={t(`guide.${key}.title`)} subtitle={t(`guide.${key}.message`)} className="flex-1" />
          </View>
        ))}
      </Card>
    </Section>
  );
};
