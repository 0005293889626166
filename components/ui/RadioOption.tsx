import { Pressable } from 'react-native';
import { clsx } from 'clsx';
import checkedIcon from '@iconify-icons/mdi/check-circle';
import uncheckedIcon from '@iconify-icons/mdi/circle-outline';

import { createCheckableProps } from './createCheckableProps';
import { Icon } from './Icon';
import { TitleBlock } from './TitleBlock';

type Props = { label: string; description?: string; isSelected: boolean; onPress: () => void };

export const RadioOption = ({ label, description, isSelected, onPress }: Props) => (
  <Pressable
    {...createCheckableProps('radio', isSelected, onPress)}
    className={clsx(
      'min-h-12 flex-row items-center gap-3 rounded-control border px-4 py-2.5 active:opacity-70',
      isSelected ? 'border-sea bg-sea/10' : 'border-line bg-surface'
    )}
  >
    <Icon icon={isSelected ? checkedIcon : uncheckedIcon} size={22} color={isSelected ? 'sea' : 'outline'} />
    <TitleBlock title={label} subtitle={description} className="flex-1" />
  </Pressable>
);
