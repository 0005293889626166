import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { GenogramPerson } from '@leeward/domain';

import { PersonSymbol } from './drawing/ShapeSample';
import { describePerson, getPersonName } from './descriptions';

type Props = { person: GenogramPerson; isCompact?: boolean; onPress: () => void };

export const PersonRow = ({ person, isCompact, onPress }: Props) => {
  const description = describePerson(person);
  const maxLineCount = isCompact ? 1 : undefined;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 px-3 py-2.5 active:opacity-70"
    >
      <PersonSymbol person={person} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={maxLineCount} className="text-left">
          {getPersonName(person)}
        </Text>
        {description !== '' && (
          <Text variant="small" numberOfLines={maxLineCount}>
            {description}
          </Text>
        )}
      </View>
    </Pressable>
  );
};
