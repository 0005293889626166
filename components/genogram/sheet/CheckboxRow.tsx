import { Pressable } from 'react-native';
import { createCheckableProps } from '@/components/ui/createCheckableProps';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import uncheckedIcon from '@iconify-icons/mdi/checkbox-blank-outline';
import checkedIcon from '@iconify-icons/mdi/checkbox-marked';

type Props = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export const CheckboxRow = ({ label, isChecked, onChange }: Props) => (
  <Pressable
    {...createCheckableProps('checkbox', isChecked, () => onChange(!isChecked))}
    className="min-h-touch flex-row items-center gap-3 active:opacity-70"
  >
    <Icon icon={isChecked ? checkedIcon : uncheckedIcon} color={isChecked ? 'sea' : 'outline'} />
    <Text className="flex-1">{label}</Text>
  </Pressable>
);
