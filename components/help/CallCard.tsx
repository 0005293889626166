import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type ColorName, COLORS } from '@/constants/tokens';
import phoneIcon from '@iconify-icons/mdi/phone';

import { callNumber } from './callNumber';

// A longer number would wrap on a screen 320 points wide.
const MAX_LARGE_NUMBER_LENGTH = 12;

type Props = { title: string; name: string; number: string; color: ColorName };

export const CallCard = ({ title, name, number, color }: Props) => {
  const { t } = useTranslation('help');
  return (
    <Card
      tint={color}
      label={`${title}. ${t('call.label', { name, number })}`}
      onPress={() => callNumber(number)}
      className="flex-row items-center gap-2"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color={color}>
          {title}
        </Text>
        <Text variant={number.length > MAX_LARGE_NUMBER_LENGTH ? 'heading' : 'title'}>{number}</Text>
        <Text variant="small">{name}</Text>
      </View>
      <View className="h-12 w-12 items-center justify-center rounded-full" style={{ backgroundColor: COLORS[color] }}>
        <Icon icon={phoneIcon} color="night" />
      </View>
    </Card>
  );
};
