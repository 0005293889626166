import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconData } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/tokens';
import peopleIcon from '@iconify-icons/mdi/account-heart-outline';
import anchorIcon from '@iconify-icons/mdi/anchor';
import homeIcon from '@iconify-icons/mdi/shield-home-outline';
import stethoscopeIcon from '@iconify-icons/mdi/stethoscope';
import cloudIcon from '@iconify-icons/mdi/weather-cloudy-alert';
import type { SafetyPlanStep } from '@leeward/domain';

const STEP_APPEARANCE: Record<SafetyPlanStep, { icon: IconData; color: ColorName }> = {
  warningSigns: { icon: cloudIcon, color: 'lamp' },
  copingStrategies: { icon: anchorIcon, color: 'sea' },
  people: { icon: peopleIcon, color: 'fawn' },
  professionals: { icon: stethoscopeIcon, color: 'freeze' },
  saferSurroundings: { icon: homeIcon, color: 'sea' }
};

export const StepHeading = ({ step }: { step: SafetyPlanStep }) => {
  const { t } = useTranslation('help');
  return (
    <View className="flex-row items-center gap-3">
      <IconBadge {...STEP_APPEARANCE[step]} size={36} />
      <Text role="heading" aria-level={2} variant="heading" className="flex-1">
        {t(`plan.steps.${step}.title`)}
      </Text>
    </View>
  );
};
