import { FlatList, View } from 'react-native';

import { Chip, type ChipProps } from './Chip';
import { Text } from './Text';

type Props = { label: string; role?: 'group' | 'radiogroup'; isLabelVisible?: boolean; chips: ChipProps[] };

/** One row of chips that scrolls sideways, from edge to edge of the screen. */
export const ChipBar = ({ label, role = 'group', isLabelVisible, chips }: Props) => (
  <View role={role} aria-label={label}>
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="items-center gap-2 px-5 py-1"
      data={chips}
      renderItem={({ item }) => <Chip {...item} />}
      ListHeaderComponent={isLabelVisible ? <Text variant="overline">{label}</Text> : null}
    />
  </View>
);
