import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconData } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';

type Props = { icon: IconData; title: string; text: string };

export const TopicCard = ({ icon, title, text }: Props) => (
  <Card className="gap-2">
    <View className="flex-row flex-wrap items-center gap-3">
      <IconBadge icon={icon} size={36} />
      <Text role="heading" aria-level={2} variant="strong" className="max-w-full">
        {title}
      </Text>
    </View>
    <Text color="mist">{text}</Text>
  </Card>
);
