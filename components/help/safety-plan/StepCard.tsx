import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import phoneIcon from '@iconify-icons/mdi/phone';
import { isSafetyContactStep, type SafetyContact, type SafetyPlanData, type SafetyPlanStep } from '@leeward/domain';

import { callNumber } from '../callNumber';

import { StepHeading } from './StepHeading';

const ContactRow = ({ name, phone }: SafetyContact) => {
  const { t } = useTranslation('help');
  if (phone.trim() === '') return <Text variant="strong">{name}</Text>;

  return (
    <Pressable
      role="button"
      aria-label={t('call.label', { name, number: phone })}
      onPress={() => callNumber(phone)}
      className="min-h-14 flex-row items-center gap-3 rounded-control bg-raised px-4 py-2.5 active:opacity-70"
    >
      <View className="flex-1">
        {name ? <Text variant="strong">{name}</Text> : null}
        <Text variant="small">{phone}</Text>
      </View>
      <Icon icon={phoneIcon} color="sea" />
    </Pressable>
  );
};

type Props = { plan: SafetyPlanData; step: SafetyPlanStep };

export const StepCard = ({ plan, step }: Props) => (
  <Card className="gap-2.5">
    <StepHeading step={step} />
    {isSafetyContactStep(step) ? (
      plan[step].map((contact, index) => <ContactRow key={index} {...contact} />)
    ) : (
      <Text selectable>{plan[step].trim()}</Text>
    )}
  </Card>
);
